slug: housework
title: Housework
keywords: $chore
related: [home, cooking, weekend]
states:
  worst:
    ask: 一番苦手な家事は(何《なに》？/何《なん》ですか。) | Which chore do you like least?
    easier: 掃除と洗濯、どっちが嫌い(？/ですか。) | Which do you dislike more, cleaning or laundry?
    answer: 私はアイロンが苦手(なんだ/です)。 | I can't stand ironing.
    asked: ~家事 ~洗濯
    hints:
      - 掃除が苦手(/です)。 | I don't like cleaning.
      - 皿洗い(かな/です)。 | The washing-up.
    replies:
      - when: ~either
        say: (正直だね！/正直ですね。) | That's honest!
      - when: ~$chore ~$hobby ~$thing
        say: $itは、面倒(だよね/ですよね)。 | $it is such a bother.
  tidy:
    ask: 部屋はいつもきれい(？/ですか。) | Is your room always tidy?
    easier: よく掃除(する？/しますか。) | Do you clean often?
    answer: 私の部屋は、本と猫の毛だらけ(だよ/です)。 | My room is all books and cat hair.
    asked: 部屋+きれい 掃除
    hints:
      - だいたいきれい(だよ/です)。 | Mostly tidy.
      - ちょっと汚い(/です)。 | A bit messy.
    replies:
      - when: no 汚い だけ 散らかる so_so sometimes
        say: 少し散らかっているほうが、落ち着(くよね/きますよね)。 | A little mess feels more homely.
      - when: yes きれい often
        say: 私も見習いたい(な/です)。 | I should follow your example.
  robot:
    ask: ロボットに家事を1つ頼めるなら、何《なに》を(頼む？/頼みますか。) | If a robot could do one chore for you, which would it be?
    easier: 料理と掃除、どっちをロボットに頼みたい(？/ですか。) | Would you give a robot the cooking or the cleaning?
    answer: 私は洗濯物をたたんでほしい(な/です)。 | I'd have it fold the laundry.
    hints:
      - 料理をしてほしい(/です)。 | I'd have it cook.
    replies:
      - when: $chore $hobby $thing
        say: $itをしてくれたら、助か(るね/りますね)。 | It would be a real help with $it.
