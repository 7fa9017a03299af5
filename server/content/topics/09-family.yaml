slug: family
title: Family
keywords: 家族 $relative
related: [hometown, pets, birthdays]
states:
  siblings:
    ask: 兄弟は(いる？/いますか。) | Do you have any brothers or sisters?
    easier: お兄さんや妹さんは(いる？/いますか。) | Do you have an older brother or a younger sister, say?
    answer: 私は弟が1人(いるよ/います)。 | I have one younger brother.
    asked: 兄弟 家族 弟 妹 兄 姉
    hints:
      - 姉が1人(いるよ/います)。 | I have one older sister.
      - 一人っ子(だよ/です)。 | I'm an only child.
    replies:
      - when: 一人っ子 ひとりっこ no
        say: 一人っ子(なんだね/なんですね)。 | So you're an only child.
      - when: $relative+!兄弟
        say: $itがいるん(だね/ですね)。 | Oh, so there's your $it.
      - when: yes $people
        say: 兄弟がいると、にぎやか(だよね/ですよね)。 | It's lively with siblings around.
  contact:
    ask: 家族とはよく(話す？/話しますか。) | Do you talk to your family often?
    easier: 家族に電話(する？/しますか。) | Do you phone your family?
    answer: 私は日曜日に、札幌の母と電話(するよ/します)。 | I ring my mum in Sapporo on Sundays.
    asked: 両親 母 父
    hints:
      - 毎週電話(するよ/します)。 | I phone every week.
      - あまり(話さない/話しません)。 | Not very often.
    replies:
      - when: 一緒に住
        say: 一緒に住んでいると、毎日話せていい(ね/ですね)。 | It's nice to live together and talk every day.
      - when: 時差 じさ 遠い 忙しい
        say: なかなか時間が合わない(よね/ですよね)。 | It's hard to find a time that works.
      - when: rarely no
        say: 家族の形は、いろいろ(だよね/ですよね)。 | Every family is different.
      - when: often yes
        say: 仲がいいん(だね/ですね)。 | You must be close.
      - when: sometimes 電話 メッセージ
        say: たまに声を聞くと、安心(するよね/しますよね)。 | It's comforting to hear from them now and then.
  together:
    ask: 家族が集まると、何《なに》を(するの？/しますか。) | What do you do when your family gets together?
    easier: 一緒にごはんを(食べる？/食べますか。) | Do you eat together?
    answer: うちは、みんなで鍋を(食べるよ/食べます)。 | In my family we all share a hotpot.
    hints:
      - 一緒にごはんを(食べるよ/食べます)。 | We eat together.
      - よくゲームを(する/します)。 | We often play games.
    replies:
      - when: activity
        say: みんなで$it、楽しそう(だね/ですね)。 | $it together sounds fun.
      - when: 食べる 食事 ご飯 飲む edible yes
        say: みんなで食べると、おいしい(よね/ですよね)。 | Food tastes better together.
      - when: 話す おしゃべり しゃべる
        say: 話が止まらなく(なるよね/なりますよね)。 | Once you start talking, you can't stop.
      - when: "no"
        say: なかなか集まれない(よね/ですよね)。 | It's hard to get everyone together.
