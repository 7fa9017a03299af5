slug: tourist-information
title: What's worth seeing?
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma has one free afternoon and asks at the tourist information desk.
    lines:
      - speaker: Emma
        jp: 半日で観光したいんですけど、どこに行けばいいですか。
        reading: はんにちでかんこうしたいんですけど、どこにいけばいいですか。
        en: I've got half a day for sightseeing. Where should I go?
      - speaker: Guide
        voice: male
        jp: 一番有名なのは、この庭園ですね。
        reading: いちばんゆうめいなのは、このていえんですね。
        en: The most famous sight is this garden.
      - speaker: Emma
        jp: お城も近いですか。
        reading: おしろもちかいですか。
        en: Is the castle nearby too?
      - speaker: Guide
        voice: male
        jp: すぐ隣です。神社も一緒に回れますよ。
        reading: すぐとなりです。じんじゃもいっしょにまわれますよ。
        en: Right next door. You can take in the shrine as well.
      - speaker: Emma
        jp: いいですね。ここの名物は何ですか。
        reading: いいですね。ここのめいぶつはなんですか。
        en: Lovely. What's the local speciality?
      - speaker: Guide
        voice: male
        jp: 金のソフトクリームです。味は普通ですけど。
        reading: きんのソフトクリームです。あじはふつうですけど。
        en: Gold-leaf ice cream. It tastes like any other, mind you.
  - type: grammar
    slug: pattern
    pattern: 〜ばいいですか
    meaning: where, when or how should I …?
    explanation: Start with a question word, then change the last u of the verb to eba and add ii desu ka. It is the everyday way to ask what you are supposed to do.
    examples:
      - jp: チケットはどこで買えばいいですか。
        reading: チケットはどこでかえばいいですか。
        en: Where should I buy a ticket?
      - jp: どのバスに乗ればいいですか。
        reading: どのバスにのればいいですか。
        en: Which bus should I take?
      - jp: お寺には何時に行けばいいですか。
        reading: おてらにはなんじにいけばいいですか。
        en: What time should I go to the temple?
  - type: speak
    slug: see-first
    target:
      jp: まず何を見ればいいですか。
      reading: まずなにをみればいいですか。
      en: What should I see first?
  - type: speak
    slug: admission
    target:
      jp: 入場料はかかりますか。
      reading: にゅうじょうりょうはかかりますか。
      en: Is there an entrance fee?
    tip: 'Three long vowels in a row: nyū-jō-ryō.'
  - type: quiz
    slug: closed
    audio:
      jp: 今日、お城は休みなんです。お寺と庭園は開いてますよ。
      reading: きょう、おしろはやすみなんです。おてらとていえんはあいてますよ。
      en: The castle is closed today. The temple and garden are open.
    question: What is closed today?
    choices:
      - The temple
      - The garden
      - The shrine
      - The castle
    answer_index: 3
    explanation: 'Oshiro wa yasumi: the castle has the day off.'
  - type: speak
    slug: half-a-day
    target:
      jp: 半日で全部回れますか。
      reading: はんにちでぜんぶまわれますか。
      en: Can I get round everything in half a day?
    tip: 'Stay on the n in hannichi: ha-n-ni-chi.'
  - type: speak
    slug: where-tickets
    cue: Ask where you should buy one.
    prompt:
      voice: male
      jp: 庭園はチケットが要りますよ。
      reading: ていえんはチケットがいりますよ。
      en: You'll need a ticket for the garden.
    answers:
      - jp: どこで買えばいいですか。
        reading: どこでかえばいいですか。
        en: Where should I buy one?
      - jp: チケットはどこで買えばいいですか。
        reading: チケットはどこでかえばいいですか。
      - jp: どこで買えますか。
        reading: どこでかえますか。
      - jp: どこでチケットを買えばいいですか。
        reading: どこでチケットをかえばいいですか。
      - jp: チケットはどこで買えますか。
        reading: チケットはどこでかえますか。
  - type: speak
    slug: speciality
    cue: Ask what the local speciality is.
    answers:
      - jp: ここの名物は何ですか。
        reading: ここのめいぶつはなんですか。
        en: What's the speciality here?
      - jp: 名物は何ですか。
        reading: めいぶつはなんですか。
      - jp: ここは何が有名ですか。
        reading: ここはなにがゆうめいですか。
      - jp: 地元の名物は何ですか。
        reading: じもとのめいぶつはなんですか。
  - type: quiz
    slug: early
    audio:
      voice: male
      jp: 朝7時までに入ると、入場料がただなんですよ。
      reading: あさしちじまでにはいると、にゅうじょうりょうがただなんですよ。
      en: If you go in before seven in the morning, entry is free.
    question: Why go early?
    choices:
      - It's less crowded
      - Entry is free
      - The light is better
      - There's a guided tour
    answer_index: 1
    explanation: Tada is the everyday word for free of charge.
  - type: vocab
    slug: words
vocabulary:
  - slug: kankou
    word: 観光
    reading: かんこう
    meanings:
      - sightseeing
    example:
      jp: 観光で来ました。
      reading: かんこうできました。
      en: I'm here on holiday.
  - slug: yuumei
    word: 有名
    reading: ゆうめい
    meanings:
      - famous
    example:
      jp: ここは桜で有名です。
      reading: ここはさくらでゆうめいです。
      en: This place is famous for its cherry blossom.
  - slug: teien
    word: 庭園
    reading: ていえん
    meanings:
      - landscape garden
    example:
      jp: 広い庭園ですね。
      reading: ひろいていえんですね。
      en: What a big garden.
  - slug: oshiro
    word: お城
    reading: おしろ
    meanings:
      - castle
    example:
      jp: お城の中に入れますか。
      reading: おしろのなかにはいれますか。
      en: Can you go inside the castle?
  - slug: jinja
    word: 神社
    reading: じんじゃ
    meanings:
      - Shinto shrine
    example:
      jp: 神社でお守りを買いました。
      reading: じんじゃでおまもりをかいました。
      en: I bought a charm at the shrine.
  - slug: otera
    word: お寺
    reading: おてら
    meanings:
      - Buddhist temple
    example:
      jp: 古いお寺が好きです。
      reading: ふるいおてらがすきです。
      en: I like old temples.
  - slug: mawaru
    word: 回る
    reading: まわる
    meanings:
      - to go round
      - to tour
    example:
      jp: 自転車で町を回りました。
      reading: じてんしゃでまちをまわりました。
      en: I went round the town by bike.
  - slug: meibutsu
    word: 名物
    reading: めいぶつ
    voice: male
    meanings:
      - local speciality
    example:
      jp: 名物のおでんを食べました。
      reading: めいぶつのおでんをたべました。
      en: I had the oden that the town is known for.
  - slug: nyuujouryou
    word: 入場料
    reading: にゅうじょうりょう
    meanings:
      - entrance fee
    example:
      jp: 入場料は500円です。
      reading: にゅうじょうりょうはごひゃくえんです。
      en: Entry is 500 yen.
passage:
  title: A half-day walk
  lines:
    - jp: まず、駅からバスで市場へ行きましょう。
      reading: まず、えきからバスでいちばへいきましょう。
      en: First, take the bus from the station to the market.
    - jp: 名物のおすしを食べたら、お城まで歩いて10分です。
      reading: めいぶつのおすしをたべたら、おしろまであるいてじゅっぷんです。
      en: After some of our famous sushi, it is a ten-minute walk to the castle.
    - jp: 最後に、隣の庭園をゆっくり回ります。
      reading: さいごに、となりのていえんをゆっくりまわります。
      en: Last, take your time round the garden next door.
    - jp: 雨が多い町ですから、傘を忘れないでください。
      reading: あめがおおいまちですから、かさをわすれないでください。
      en: It rains a lot here, so don't forget your umbrella.
  questions:
    - question: Where does the route go first?
      choices:
        - The market
        - The castle
        - The old garden
      answer_index: 0
    - question: What should you take?
      choices:
        - A packed lunch
        - Small change
        - An umbrella
      answer_index: 2
