slug: holidays
title: Festivals and holidays
keywords: クリスマス お正月 正月 祭り 祝日 花火
related: [birthdays, family, seasons]
states:
  favourite:
    ask: 一年で一番好きな行事は(何《なに》？/何《なん》ですか。) | What's your favourite celebration of the year?
    easier: クリスマスとお正月、どっちが好き(？/ですか。) | Christmas or New Year?
    answer: 私はお正月。こたつでみかんを(食べるんだ/食べます)。 | New Year. I eat mandarins under the kotatsu.
    asked: 行事 正月 クリスマス
    hints:
      - クリスマスが好き(/です)。 | I like Christmas.
    replies:
      - when: $thing $outing $hobby
        remember: celebration
        say: $it(か。楽しそうだね/ですか。楽しそうですね)。 | $it? That sounds fun.
      - when: クリスマス 正月 お正月 新年 誕生日 夏休み
        say: 待ち遠しく(なるよね/なりますよね)。 | You can't wait for it to come round.
  food:
    ask:
      - $celebrationには、何《なに》を(食べるの？/食べますか。) | What do you eat for $celebration?
      - お祝いの日には、何《なに》を(食べるの？/食べますか。) | What do you eat on special days?
    easier: ケーキやチキンを(食べる？/食べますか。) | Do you have cake, or chicken?
    answer: 日本では、大みそかにそばを(食べるよ/食べます)。 | In Japan we eat soba on New Year's Eve.
    hints:
      - チキンとケーキを(食べるよ/食べます)。 | We have chicken and cake.
    replies:
      - when: 作る 手作り
        say: 手作りの料理が一番(だよね/ですよね)。 | Home cooking is the best.
      - when: edible $thing
        say: $it(か。ごちそうだね/ですか。ごちそうですね)。 | $it? What a feast.
  festival:
    ask: 日本のお祭りに行ったことは(ある？/ありますか。) | Have you been to a Japanese festival?
    easier: お祭りは好き(？/ですか。) | Do you like festivals?
    answer: 私は毎年、花火大会に(行くよ/行きます)。 | I go to the fireworks every year.
    asked: 祭り 花火
    hints:
      - 行ってみたい(/です)。 | I'd like to go.
      - (うん、あるよ/はい、あります)。 | Yes, I have.
    replies:
      - when: no 行ってみたい 行きたい
        say: 行ったら、ぜひ屋台のたこ焼きを食べて(みて/みてください)。 | When you do, try the takoyaki from a stall.
      - when: yes like good $occasions 行く
        say: あの雰囲気は、わくわく(するよね/しますよね)。 | The atmosphere is so exciting.
