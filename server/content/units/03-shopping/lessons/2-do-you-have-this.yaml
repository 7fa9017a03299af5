slug: do-you-have-this
title: Do you have this?
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma went into the hundred-yen shop for just one thing.
    lines:
      - speaker: Assistant
        voice: male
        register: formal
        jp: 何かお探しですか。
        reading: なにかおさがしですか。
        en: Are you looking for something?
      - speaker: Emma
        jp: はい。電池、ありますか。
        reading: はい。でんち、ありますか。
        en: Yes. Do you have batteries?
      - speaker: Assistant
        voice: male
        jp: あそこです。あの棚の下です。
        reading: あそこです。あのたなのしたです。
        en: Over there, at the bottom of those shelves.
      - speaker: Emma
        jp: あと、傘も探してます。
        reading: あと、かさもさがしてます。
        en: I'm looking for an umbrella too.
      - speaker: Assistant
        voice: male
        jp: すみません、傘は売り切れです。
        reading: すみません、かさはうりきれです。
        en: Sorry, umbrellas are sold out.
      - speaker: Emma
        jp: そうですか。あ、このコップも買います。
        reading: そうですか。あ、このコップもかいます。
        en: I see. Oh, I'll buy this glass too.
      - speaker: Assistant
        voice: male
        jp: かご、使いますか。
        reading: かご、つかいますか。
        en: Would you like a basket?
  - type: speak
    slug: batteries
    target:
      jp: 電池、ありますか。
      reading: でんち、ありますか。
      en: Do you have batteries?
    tip: Denchi is three beats, de-n-chi. Rest on the n.
  - type: grammar
    slug: pattern
    pattern: 〜、ありますか
    meaning: Do you have …?
    explanation: Name what you want and ask arimasu ka. Yes is arimasu. No is arimasen or, very often, nai desu.
      If you don't know the word, show a photo and say kore.
    examples:
      - jp: これ、ありますか。
        en: Do you have this?
      - jp: タオル、ありますか。
        en: Do you have towels?
      - jp: 同じの、ありますか。
        reading: おなじの、ありますか。
        en: Do you have one the same?
  - type: speak
    slug: looking-for
    target:
      jp: 傘を探してます。
      reading: かさをさがしてます。
      en: I'm looking for an umbrella.
  - type: quiz
    slug: location
    audio:
      jp: タオルはこの棚の上です。
      reading: タオルはこのたなのうえです。
      en: Towels are at the top of these shelves.
    question: Where are the towels?
    choices:
      - On the bottom shelf
      - Next to the till
      - By the door
      - On the top shelf
    answer_index: 3
    explanation: Tana is a shelf. Ue is the top, and shita is the bottom.
  - type: speak
    slug: just-looking
    target:
      jp: 見てるだけです。
      reading: みてるだけです。
      en: I'm just looking.
      accent: み'てるだけです
  - type: speak
    slug: ask-umbrella
    cue: It has started to rain. Ask whether they have umbrellas (kasa).
    prompt:
      voice: male
      register: formal
      jp: いらっしゃいませ。
      en: Welcome.
    answers:
      - jp: 傘、ありますか。
        reading: かさ、ありますか。
        en: Do you have umbrellas?
      - jp: 傘はありますか。
        reading: かさはありますか。
      - jp: すみません、傘、ありますか。
        reading: すみません、かさ、ありますか。
      - jp: 傘を探してます。
        reading: かさをさがしてます。
      - jp: すみません、傘はありますか。
        reading: すみません、かさはありますか。
      - jp: 傘がありますか。
        reading: かさがありますか。
  - type: quiz
    slug: stock
    audio:
      voice: male
      jp: 今日は売り切れです。明日入ります。
      reading: きょうはうりきれです。あしたはいります。
      en: They're sold out today. We get more tomorrow.
    question: When can you buy one?
    choices:
      - Right now
      - Tomorrow
      - Next week
      - Later today
    answer_index: 1
    explanation: Urikire is sold out. Ashita hairimasu says that stock comes in tomorrow.
  - type: speak
    slug: browse
    cue: You don't need help. Say that you're just looking.
    prompt:
      register: formal
      jp: 何かお探しですか。
      reading: なにかおさがしですか。
      en: Are you looking for something?
    answers:
      - jp: 見てるだけです。
        reading: みてるだけです。
        en: I'm just looking.
        accent: み'てるだけです
      - jp: いえ、見てるだけです。
        reading: いえ、みてるだけです。
      - jp: 大丈夫です。見てるだけです。
        reading: だいじょうぶです。みてるだけです。
      - jp: 見ているだけです。
        reading: みているだけです。
      - jp: いいえ、見てるだけです。
        reading: いいえ、みてるだけです。
      - jp: ちょっと見てるだけです。
        reading: ちょっとみてるだけです。
  - type: vocab
    slug: words
vocabulary:
  - slug: sagasu
    word: 探す
    reading: さがす
    meanings:
      - to look for
    example:
      jp: これを探してます。
      reading: これをさがしてます。
      en: I'm looking for this.
  - slug: denchi
    word: 電池
    reading: でんち
    meanings:
      - battery
    example:
      jp: 電池は入ってますか。
      reading: でんちははいってますか。
      en: Are batteries included?
  - slug: kasa
    word: 傘
    reading: かさ
    meanings:
      - umbrella
    example:
      jp: この傘、いくらですか。
      reading: このかさ、いくらですか。
      en: How much is this umbrella?
  - slug: tana
    word: 棚
    reading: たな
    meanings:
      - shelf
    example:
      jp: この棚は全部百円です。
      reading: このたなはぜんぶひゃくえんです。
      en: Everything on this shelf is a hundred yen.
  - slug: ue
    word: 上
    reading: うえ
    meanings:
      - top
      - above
    example:
      jp: 上にもありますよ。
      reading: うえにもありますよ。
      en: There are more up above.
  - slug: shita
    word: 下
    reading: した
    meanings:
      - bottom
      - below
    example:
      jp: かごはテーブルの下です。
      reading: かごはテーブルのしたです。
      en: The baskets are under the table.
  - slug: urikire
    word: 売り切れ
    reading: うりきれ
    meanings:
      - sold out
    example:
      jp: もう売り切れですか。
      reading: もううりきれですか。
      en: Is it sold out already?
  - slug: kau-buy
    word: 買う
    reading: かう
    meanings:
      - to buy
    example:
      jp: じゃあ、二つ買います。
      reading: じゃあ、ふたつかいます。
      en: I'll buy two, then.
  - slug: miru
    word: 見る
    reading: みる
    meanings:
      - to look
      - to watch
    example:
      jp: もう少し見ます。
      reading: もうすこしみます。
      en: I'll look around a bit more.
passage:
  title: Emma's diary
  lines:
    - jp: 今日は百円ショップに行きました。
      reading: きょうはひゃくえんショップにいきました。
      en: Today I went to the hundred-yen shop.
    - jp: 傘は売り切れでした。
      reading: かさはうりきれでした。
      en: The umbrellas were sold out.
    - jp: コップとタオルとお菓子を買いました。
      reading: コップとタオルとおかしをかいました。
      en: I bought a glass, a towel and some sweets.
    - jp: 電池は忘れました。
      reading: でんちはわすれました。
      en: I forgot the batteries.
  questions:
    - question: Why didn't Emma buy an umbrella?
      choices:
        - She forgot
        - They cost too much
        - They were sold out
      answer_index: 2
    - question: Which of these did she buy?
      choices:
        - A towel
        - Batteries
        - A basket
      answer_index: 0
