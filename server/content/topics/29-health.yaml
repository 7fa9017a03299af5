slug: health
title: Keeping well
keywords: 健康 運動 ダイエット ジム
related: [sport, sleep, relaxing]
states:
  habit:
    ask: 健康のために、何かして(る？/いますか。) | Do you do anything to stay healthy?
    easier: 運動は(する？/しますか。) | Do you exercise?
    answer: 私は毎朝、ラジオ体操をして(るよ/います)。 | I do the radio exercises every morning.
    asked: 健康 運動
    hints:
      - 毎日散歩して(るよ/います)。 | I go for a walk every day.
      - 特に何もして(ない/いません)。 | Nothing in particular.
    replies:
      - when: activity
        say: $itは体にいい(よね/ですよね)。 | $it is good for you.
      - when: ジム 歩く 野菜 水 寝る ストレッチ 食事 -酒 -たばこ -甘い yes
        say: ちゃんと気をつけて(るんだね/いるんですね)。 | So you do look after yourself.
      - when: no nothing
        say: 始めるのが、一番難しい(よね/ですよね)。 | Starting is the hardest part.
  vegetables:
    ask: 野菜はちゃんと食べて(る？/いますか。) | Do you eat your vegetables?
    easier: 野菜は好き(？/ですか。) | Do you like vegetables?
    answer: 私は味噌汁に、野菜をたくさん(入れるよ/入れます)。 | I put lots of vegetables in my miso soup.
    asked: 野菜
    hints:
      - 毎日食べて(るよ/います)。 | I eat them every day.
      - あまり(食べない/食べません)。 | Not much.
    replies:
      - when: no rarely sometimes
        say: スープにすると、食べやすい(よ/ですよ)。 | They're easier to eat in a soup.
      - when: yes often like edible
        say: (えらい！/すばらしいです。) | Well done!
  cold:
    ask: 風邪をひいたときは、どう(する？/しますか。) | What do you do when you catch a cold?
    easier: 風邪のとき、薬を(飲む？/飲みますか。) | Do you take medicine for a cold?
    answer: 私はおかゆを食べて、ずっと(寝るよ/寝ます)。 | I eat rice porridge and sleep and sleep.
    asked: 風邪
    hints:
      - 薬を飲んで(寝るよ/寝ます)。 | I take medicine and sleep.
    replies:
      - when: rest
        say: やっぱり、休むのが一番の薬(だね/ですね)。 | Rest really is the best medicine.
      - when: 薬 病院 医者 yes
        say: 早めに治すのが大事(だよね/ですよね)。 | It's best to deal with it early.
      - when: edible beverage
        say: $it(か。今度試してみるね/ですか。今度試してみます)。 | $it? I'll try that next time.
