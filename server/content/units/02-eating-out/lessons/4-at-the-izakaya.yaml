slug: at-the-izakaya
title: At the izakaya
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Ken and Emma are friends now, so they drop desu and masu. It's her first time at an izakaya, a Japanese
      pub.
    lines:
      - speaker: Ken
        voice: male
        jp: 飲み物、何にする？
        reading: のみもの、なににする？
        en: What are you having to drink?
      - speaker: Emma
        jp: とりあえずビールにする。
        en: I'll start with a beer.
      - speaker: Ken
        voice: male
        jp: じゃあ、僕も。枝豆も頼む？
        reading: じゃあ、ぼくも。えだまめもたのむ？
        en: Same for me, then. Shall we order edamame too?
      - speaker: Emma
        jp: うん。あれ、これ、頼んでないよ。
        reading: うん。あれ、これ、たのんでないよ。
        en: Yeah. Hang on, we didn't order this.
      - speaker: Ken
        voice: male
        jp: お通しだよ。みんなに出るんだ。
        reading: おとおしだよ。みんなにでるんだ。
        en: That's the house starter. Everyone gets one.
      - speaker: Emma
        jp: へえ。ただ？
        en: Oh. Is it free?
      - speaker: Ken
        voice: male
        jp: ううん、ただじゃない。はい、乾杯！
        reading: ううん、ただじゃない。はい、かんぱい！
        en: Nope, it's not. Anyway, cheers!
  - type: speak
    slug: beer-first
    target:
      jp: とりあえずビール。
      en: A beer to start with.
    tip: Stretch the bī of bīru. A short biru is an office building.
  - type: speak
    slug: cheers
    target:
      jp: じゃあ、乾杯！
      reading: じゃあ、かんぱい！
      en: Right, cheers!
    tip: Before p, the ん of kanpai is hummed like an m. It still gets a whole beat.
  - type: grammar
    slug: pattern
    pattern: 〜にする
    meaning: I'll go for …
    explanation: Add ni suru to the thing that you've chosen. With a rising voice it asks what your friend is having.
      To staff, say ni shimasu.
    examples:
      - jp: 私、お茶にする。
        reading: わたし、おちゃにする。
        en: I'll go for tea.
      - jp: どれにする？
        en: Which one are you having?
      - jp: やっぱり焼き鳥にする。
        reading: やっぱりやきとりにする。
        en: Actually, I'll go for yakitori.
  - type: speak
    slug: ask-drink
    target:
      jp: 飲み物、何にする？
      reading: のみもの、なににする？
      en: What are you having to drink?
  - type: quiz
    slug: change-of-mind
    audio:
      jp: ビール。あ、やっぱりワインにする。
      en: Beer. Oh, actually, I'll have wine.
    question: What does she end up choosing?
    choices:
      - Wine
      - Beer
      - Beer and then wine
      - Nothing yet
    answer_index: 0
    explanation: Yappari signals a change of mind, and ni suru marks the final choice.
  - type: speak
    slug: choose-tea
    cue: Tell Ken that you'll go for tea (ocha).
    prompt:
      voice: male
      jp: 次、何飲む？
      reading: つぎ、なにのむ？
      en: What are you drinking next?
    answers:
      - jp: お茶にする。
        reading: おちゃにする。
        en: I'll go for tea.
      - jp: 私、お茶にする。
        reading: わたし、おちゃにする。
      - jp: じゃあ、お茶にする。
        reading: じゃあ、おちゃにする。
      - jp: お茶がいい。
        reading: おちゃがいい。
      - jp: お茶にするよ。
        reading: おちゃにするよ。
      - jp: 僕はお茶にする。
        reading: ぼくはおちゃにする。
      - jp: 私はお茶にする。
        reading: わたしはおちゃにする。
  - type: quiz
    slug: refill
    audio:
      voice: male
      jp: ビール、おかわり頼む？
      reading: ビール、おかわりたのむ？
      en: Shall we order another beer?
    question: What is he asking?
    choices:
      - Whether the beer is any good
      - Who ordered beer
      - If you want another beer
      - If beer is free
    answer_index: 2
    explanation: Okawari is another of the same, and tanomu is to order.
  - type: speak
    slug: yes-eat
    cue: Say yes, casually. A friendly yes is un, and you can repeat his verb.
    prompt:
      voice: male
      jp: 枝豆、食べる？
      reading: えだまめ、たべる？
      en: Want some edamame?
    answers:
      - jp: うん、食べる。
        reading: うん、たべる。
        en: Yeah, I'll have some.
      - jp: 食べる。
        reading: たべる。
      - jp: うん、ありがとう。
        voice: male
      - jp: うん、食べたい。
        reading: うん、たべたい。
      - jp: うん、食べるよ。
        reading: うん、たべるよ。
        voice: male
      - jp: うん。
        voice: male
  - type: vocab
    slug: words
vocabulary:
  - slug: nomimono
    word: 飲み物
    reading: のみもの
    meanings:
      - drink
    example:
      jp: 飲み物、来たよ。
      reading: のみもの、きたよ。
      en: The drinks are here.
  - slug: nomu
    word: 飲む
    reading: のむ
    meanings:
      - to drink
    example:
      jp: お水も飲む？
      reading: おみずものむ？
      en: Want some water too?
  - slug: biiru
    word: ビール
    reading: ビール
    meanings:
      - beer
    example:
      jp: このビール、おいしい。
      voice: male
      en: This beer is good.
  - slug: toriaezu
    word: とりあえず
    reading: とりあえず
    meanings:
      - for now
      - to start with
    example:
      jp: とりあえず、これでいい？
      en: Will this do for now?
  - slug: tanomu
    word: 頼む
    reading: たのむ
    meanings:
      - to order
      - to ask for
    example:
      jp: サラダも頼む？
      reading: サラダもたのむ？
      en: Shall we order a salad too?
  - slug: kanpai
    word: 乾杯
    reading: かんぱい
    meanings:
      - cheers
      - a toast
    example:
      jp: みんなで乾杯しよう。
      reading: みんなでかんぱいしよう。
      en: Let's all raise a glass.
  - slug: edamame
    word: 枝豆
    reading: えだまめ
    meanings:
      - edamame
      - green soya beans
    example:
      jp: 枝豆、もうないよ。
      reading: えだまめ、もうないよ。
      en: The edamame are all gone.
  - slug: yakitori
    word: 焼き鳥
    reading: やきとり
    meanings:
      - grilled chicken skewers
    example:
      jp: ここの焼き鳥、おすすめだよ。
      reading: ここのやきとり、おすすめだよ。
      en: I recommend the yakitori here.
  - slug: okawari
    word: おかわり
    reading: おかわり
    meanings:
      - refill
      - second helping
    accent_position: 2
    example:
      jp: ご飯、おかわりする？
      reading: ごはん、おかわりする？
      en: Want some more rice?
passage:
  title: Sam is running late
  lines:
    - jp: サム、今どこ？
      reading: サム、いまどこ？
      en: Sam, where are you?
    - jp: エマと先に飲んでるよ。
      reading: エマとさきにのんでるよ。
      en: Emma and I have started without you.
    - jp: 焼き鳥はもう頼んだ。
      reading: やきとりはもうたのんだ。
      en: We've already ordered yakitori.
    - jp: 枝豆はエマが全部食べた。
      reading: えだまめはエマがぜんぶたべた。
      en: Emma ate all the edamame.
    - jp: 飲み物、ビールにする？
      reading: のみもの、ビールにする？
      en: Are you having beer?
  questions:
    - question: What happened to the edamame?
      choices:
        - They had sold out
        - Nobody ordered any
        - Emma ate them
      answer_index: 2
    - question: What does Ken want to know?
      choices:
        - If Sam wants beer
        - If Sam likes yakitori
        - Where Emma is
      answer_index: 0
