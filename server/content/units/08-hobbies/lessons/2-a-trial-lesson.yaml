slug: a-trial-lesson
title: A trial lesson
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sota drops in at a pottery studio near his flat.
    lines:
      - speaker: Sota
        voice: male
        jp: すみません、陶芸の体験ってできますか。
        reading: すみません、とうげいのたいけんってできますか。
        en: Excuse me, can I do a pottery taster session?
      - speaker: Teacher
        jp: できますよ。経験はありますか。
        reading: できますよ。けいけんはありますか。
        en: You can. Have you any experience?
      - speaker: Sota
        voice: male
        jp: 初心者です。前から習ってみたくて。
        reading: しょしんしゃです。まえからならってみたくて。
        en: I'm a beginner. I've wanted to try it for ages.
      - speaker: Teacher
        jp: 道具は貸しますよ。何を作ってみたいですか。
        reading: どうぐはかしますよ。なにをつくってみたいですか。
        en: We'll lend you the tools. What would you like to make?
      - speaker: Sota
        voice: male
        jp: 大きいラーメンのどんぶりです。
        reading: おおきいラーメンのどんぶりです。
        en: A great big ramen bowl.
      - speaker: Teacher
        jp: まずは小さいお皿から練習しましょうか。
        reading: まずはちいさいおさらかられんしゅうしましょうか。
        en: Shall we practise on a small plate first?
  - type: grammar
    slug: pattern
    pattern: 〜てみたいです
    meaning: I'd like to try …
    explanation: Put mitai after the te form for something that you have never done and are curious about. It is lighter than a plain tai, so it commits you to nothing.
    examples:
      - jp: 一度やってみたいです。
        reading: いちどやってみたいです。
        en: I'd like to have a go some time.
      - jp: 着物を着てみたいです。
        reading: きものをきてみたいです。
        en: I'd like to try wearing a kimono.
      - jp: 茶道も習ってみたいです。
        reading: さどうもならってみたいです。
        en: I'd like to try learning the tea ceremony too.
  - type: speak
    slug: beginner
    target:
      jp: 初心者でも大丈夫ですか。
      reading: しょしんしゃでもだいじょうぶですか。
      en: Is it OK for beginners?
    tip: 'Four even beats: sho-shi-n-sha.'
  - type: speak
    slug: have-a-go
    target:
      jp: 一度、体験してみたいです。
      reading: いちど、たいけんしてみたいです。
      en: I'd like to try a session.
  - type: speak
    slug: monthly-fee
    target:
      jp: 月謝はいくらですか。
      reading: げっしゃはいくらですか。
      en: How much is it a month?
    tip: The small っ in gessha is a held sh, not a silence.
  - type: quiz
    slug: what-to-bring
    audio:
      jp: 道具はありますから、タオルだけ持ってきてください。
      reading: どうぐはありますから、タオルだけもってきてください。
      en: We have the tools, so just bring a towel.
    question: What do you need to bring?
    choices:
      - Your own tools
      - An apron
      - Tools and a towel
      - A towel
    answer_index: 3
    explanation: Taoru dake means only a towel.
  - type: speak
    slug: first-time
    cue: Say no, this is your first time.
    prompt:
      jp: 経験はありますか。
      reading: けいけんはありますか。
      en: Have you done it before?
    answers:
      - jp: いえ、初めてです。
        reading: いえ、はじめてです。
        en: No, it's my first time.
      - jp: いいえ、初めてです。
        reading: いいえ、はじめてです。
      - jp: いえ、初心者です。
        reading: いえ、しょしんしゃです。
      - jp: 今日が初めてです。
        reading: きょうがはじめてです。
      - jp: 初めてです。
        reading: はじめてです。
      - jp: いいえ、ありません。初めてです。
        reading: いいえ、ありません。はじめてです。
  - type: quiz
    slug: class-days
    audio:
      voice: male
      jp: レッスンは月に2回で、月謝は6000円です。
      reading: レッスンはつきににかいで、げっしゃはろくせんえんです。
      en: Lessons are twice a month, and the monthly fee is 6,000 yen.
    question: How often are the lessons?
    choices:
      - Twice a week
      - Twice a month
      - Every other month
      - Six times a year
    answer_index: 1
    explanation: Tsuki ni nikai is twice a month.
  - type: speak
    slug: make-a-plate
    cue: Say that you would like to try making a plate.
    prompt:
      jp: 今日は何を作りましょうか。
      reading: きょうはなにをつくりましょうか。
      en: What shall we make today?
    answers:
      - jp: お皿を作ってみたいです。
        reading: おさらをつくってみたいです。
        en: I'd like to try making a plate.
      - jp: お皿、作ってみたいです。
        reading: おさら、つくってみたいです。
      - jp: お皿を作りたいです。
        reading: おさらをつくりたいです。
      - jp: 小さいお皿を作ってみたいです。
        reading: ちいさいおさらをつくってみたいです。
  - type: vocab
    slug: words
vocabulary:
  - slug: tougei
    word: 陶芸
    reading: とうげい
    meanings:
      - pottery
    example:
      jp: 陶芸に興味があります。
      reading: とうげいにきょうみがあります。
      en: I'm interested in pottery.
  - slug: taiken
    word: 体験
    reading: たいけん
    meanings:
      - trying something first-hand
      - taster session
    example:
      jp: 体験は無料です。
      reading: たいけんはむりょうです。
      en: The taster session is free.
  - slug: keiken
    word: 経験
    reading: けいけん
    voice: male
    meanings:
      - experience
    example:
      jp: 少しだけ経験があります。
      reading: すこしだけけいけんがあります。
      en: I have a little experience.
  - slug: shoshinsha
    word: 初心者
    reading: しょしんしゃ
    meanings:
      - beginner
    example:
      jp: 初心者のクラスはありますか。
      reading: しょしんしゃのクラスはありますか。
      en: Is there a beginners' class?
  - slug: narau
    word: 習う
    reading: ならう
    voice: male
    meanings:
      - to learn
      - to take lessons in
    example:
      jp: ダンスを習ってます。
      reading: ダンスをならってます。
      en: I take dance lessons.
  - slug: dougu
    word: 道具
    reading: どうぐ
    meanings:
      - tools
      - equipment
    example:
      jp: 道具は借りられますか。
      reading: どうぐはかりられますか。
      en: Can I borrow the equipment?
  - slug: renshuu
    word: 練習
    reading: れんしゅう
    meanings:
      - practice
    example:
      jp: 家でも練習します。
      reading: いえでもれんしゅうします。
      en: I'll practise at home too.
  - slug: sadou
    word: 茶道
    reading: さどう
    voice: male
    meanings:
      - tea ceremony
    example:
      jp: 母は茶道の先生です。
      reading: はははさどうのせんせいです。
      en: My mother teaches the tea ceremony.
  - slug: gessha
    word: 月謝
    reading: げっしゃ
    meanings:
      - monthly lesson fee
    example:
      jp: 月謝は来週払います。
      reading: げっしゃはらいしゅうはらいます。
      en: I'll pay this month's fee next week.
passage:
  title: A sign at the studio
  lines:
    - jp: 自分のお皿を作ってみませんか。
      reading: じぶんのおさらをつくってみませんか。
      en: Why not try making your own plate?
    - jp: 陶芸の体験は、毎週土曜日の2時からです。
      reading: とうげいのたいけんは、まいしゅうどようびのにじからです。
      en: Pottery taster sessions are every Saturday from two.
    - jp: 汚れてもいい服で来てください。
      reading: よごれてもいいふくできてください。
      en: Come in clothes that can get dirty.
    - jp: お皿は1か月後に家に送ります。
      reading: おさらはいっかげつごにいえにおくります。
      en: We'll post your plate to you a month later.
  questions:
    - question: What should you wear?
      choices:
        - A white apron
        - Indoor shoes
        - Old clothes
      answer_index: 2
    - question: When do you get your plate?
      choices:
        - On the same day
        - In a month
        - Next Saturday
      answer_index: 1
