slug: work
title: Work
keywords: 仕事 会社 働く バイト $job 上司
related: [commute, dreams, relaxing]
states:
  job:
    ask: どんな仕事をして(るの？/いますか。) | What do you do for work?
    easier: 会社員(？学生？/ですか。学生ですか。) | Are you an office worker, or a student?
    answer: 私は本屋で働いて(るよ/います)。 | I work in a bookshop.
    asked: 仕事+!どう+!楽しい+!like 働く 学生 職業
    hints:
      - エンジニア(だよ/です)。 | I'm an engineer.
      - まだ学生(だよ/です)。 | I'm still a student.
    replies:
      - when: 学生 大学生 留学生 高校生 大学院
        next: subject
        say: 学生(なんだね/さんなんですね)。 | So you're a student.
      - when: $job
        say: $it(なんだ！/なんですね。) | Oh, you're $it!
      - when: -work やめました やめた 探す 退職 無職 引退 辞める
        next: end
        say: 今は働いていないん(だね/ですね)。 | So you're not working at the moment.
      - when: $field $venue $outing $thing
        say: $itの仕事(なんだね/なんですね)。 | I see, your work has to do with $it.
  feeling:
    ask: 仕事は楽しい(？/ですか。) | Do you enjoy your work?
    easier: 仕事は好き(？/ですか。) | Do you like your job?
    answer: 私は、本をすすめて喜んでもらえると(うれしいな/うれしいです)。 | I love it when someone enjoys a book that I recommended.
    asked: 仕事+どう 仕事+楽しい 仕事+like
    hints:
      - 忙しいけど、楽しい(よ/です)。 | It's busy but fun.
      - ちょっと大変(/です)。 | It's a bit tough.
    replies:
      - when: hard+good hard+like
        next: after
        say: 大変でも楽しめるのは、すてき(だね/ですね)。 | It's great that you enjoy it even when it's hard.
      - when: hard bad no
        next: after
        say: 毎日(おつかれさま/お疲れさまです)。 | That's a lot to deal with every day.
      - when: good yes like
        next: after
        say: 好きな仕事ができるのは、幸せ(だね/ですね)。 | You're lucky to do work that you like.
      - when: so_so sometimes
        next: after
        say: いい日も悪い日も(あるよね/ありますよね)。 | There are good days and bad days.
  subject:
    ask: 何《なに》を勉強して(るの？/いますか。) | What are you studying?
    easier: 専攻は(何《なに》？経済？/何《なん》ですか。経済ですか。) | What's your subject? Economics?
    answer: 私は大学で文学を勉強(したよ/しました)。 | I studied literature at university.
    asked: 専攻 大学
    hints:
      - 経済を勉強して(るよ/います)。 | I'm studying economics.
    replies:
      - when: $field $genre $thing
        say: $it(か。おもしろそう/ですか。おもしろそうですね)。 | $it? That sounds interesting.
  after:
    ask: 一日が終わったあとは、何《なに》を(するの？/しますか。) | What do you do at the end of the day?
    easier: 夜はすぐ家に(帰る？/帰りますか。) | Do you go straight home in the evening?
    answer: 私はまっすぐ帰って、猫と(遊ぶよ/遊びます)。 | I go straight home and play with my cat.
    hints:
      - ジムに(行くよ/行きます)。 | I go to the gym.
      - 家でゆっくり(する/します)。 | I relax at home.
    replies:
      - when: activity $outing beverage
        say: $it(か。いい気分転換だね/ですか。いい気分転換ですね)。 | $it? A good way to switch off.
      - when: study
        say: 夜も勉強するん(だ。えらいね/ですか。えらいですね)。 | You study in the evenings too? Impressive.
      - when: rest home 帰る 風呂 食べる シャワー yes
        say: 家に帰ると、ほっと(するよね/しますよね)。 | It's such a relief to get home.
