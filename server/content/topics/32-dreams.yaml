slug: dreams
title: Hopes and dreams
keywords: 夢 将来 目標 宝くじ
related: [work, travel, school-days]
states:
  future:
    ask: 将来の夢は(ある？/ありますか。) | Do you have a dream for the future?
    easier: いつか日本に住みたい(？/ですか。) | Would you like to live in Japan one day?
    answer: 私の夢は、猫がいる小さい本屋を開《ひら》くこと(だよ/です)。 | My dream is to open a little bookshop with a cat.
    asked: 夢 将来
    hints:
      - 日本に住みたい(/です)。 | I want to live in Japan.
      - 先生になりたい(/です)。 | I want to be a teacher.
    replies:
      - when: $job
        say: $it(か。きっとなれるよ/ですか。きっとなれますよ)。 | $it? I'm sure you'll get there.
      - when: wish 住む 旅行 結婚 世界 会社 店 ペラペラ 話せる
        say: すてきな夢(だね。応援してるよ/ですね。応援しています)。 | What a lovely dream. I'm rooting for you.
      - when: no unsure
        say: ゆっくり見つければいい(よ/と思います)。 | There's plenty of time to find one.
      - when: "yes"
        next: stay
        say: どんな夢(？/ですか。) | What is it?
  childhood:
    ask: 子どものころは、何《なに》になりたかった(？/ですか。) | What did you want to be as a child?
    easier: 先生やお医者さんになりたかった(？/ですか。) | Did you want to be a teacher or a doctor?
    answer: 私はケーキ屋さんになりたかった(んだ/です)。 | I wanted to run a cake shop.
    hints:
      - パイロットになりたかった(/です)。 | I wanted to be a pilot.
    replies:
      - when: $job $thing
        say: $it(か。あこがれるよね/ですか。あこがれますよね)。 | $it? I can see the appeal.
  lottery:
    ask: もし宝くじが当たったら、何《なに》を(する？/しますか。) | What would you do if you won the lottery?
    easier: お金がたくさんあったら、何《なに》を(買う？/買いますか。) | If you had lots of money, what would you buy?
    answer: 私は温泉つきの家を(買うな/買います)。 | I'd buy a house with its own hot spring.
    asked: 宝くじ
    hints:
      - 世界中を旅行したい(/です)。 | I'd travel the world.
      - 家を(買う/買います)。 | I'd buy a house.
    replies:
      - when: 貯金 投資
        say: しっかりして(るね/いますね)。 | Very sensible.
      - when: 寄付 あげる person
        say: 優しい(ね/ですね)。 | That's kind of you.
      - when: 旅行 世界 行く
        say: 私も連れて行って(ほしいな/ほしいです)。 | Take me with you!
      - when: 買う 辞める home $thing
        say: 考えるだけで、わくわく(するね/しますね)。 | It's exciting just to think about.
