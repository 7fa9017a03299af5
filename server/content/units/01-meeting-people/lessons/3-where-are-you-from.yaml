slug: where-are-you-from
title: Where are you from?
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Over tea, Ken and Emma find out a little more about each other.
    lines:
      - speaker: Ken
        voice: male
        jp: 出身はどこですか。
        reading: しゅっしんはどこですか。
        en: Where are you from?
      - speaker: Emma
        jp: イギリスです。ケンさんは？
        en: The UK. And you, Ken?
      - speaker: Ken
        voice: male
        jp: 大阪です。
        reading: おおさかです。
        en: Osaka.
      - speaker: Emma
        jp: あ、そうですか。
        en: Oh, I see.
      - speaker: Ken
        voice: male
        jp: 日本は初めてですか。
        reading: にほんははじめてですか。
        en: Is it your first time in Japan?
      - speaker: Emma
        jp: はい、初めてです。
        reading: はい、はじめてです。
        en: Yes, it's my first time.
      - speaker: Ken
        voice: male
        jp: 日本語、上手ですね。
        reading: にほんご、じょうずですね。
        en: Your Japanese is good.
      - speaker: Emma
        jp: いえいえ、まだまだです。
        en: Oh no, I've a long way to go.
        accent: いえいえ/ま'だまだです
  - type: grammar
    slug: pattern
    pattern: 〜は？
    meaning: And what about …?
    explanation: Name a person or a topic, add wa and let your voice rise. The rest of the question is understood.
      Use the person's name rather than a word for "you".
    examples:
      - jp: ゆきさんは？
        en: And you, Yuki?
      - jp: お仕事は？
        reading: おしごとは？
        en: What do you do?
      - jp: ご出身は？
        reading: ごしゅっしんは？
        en: Where are you from?
  - type: speak
    slug: ask-origin
    target:
      jp: 出身はどこですか。
      reading: しゅっしんはどこですか。
      en: Where are you from?
    tip: The small っ in shusshin is a full beat. Let the "sh" hiss a little longer.
  - type: speak
    slug: first-time
    target:
      jp: 日本は初めてです。
      reading: にほんははじめてです。
      en: It's my first time in Japan.
  - type: speak
    slug: modest
    target:
      jp: いえいえ、まだまだです。
      en: Oh no, I've a long way to go.
      accent: いえいえ/ま'だまだです
  - type: quiz
    slug: hometown
    audio:
      jp: 出身は京都です。
      reading: しゅっしんはきょうとです。
      en: I'm from Kyoto.
    question: What is she telling you?
    choices:
      - She's from Kyoto
      - She's from Tokyo
      - It's her first time in Kyoto
      - She works in Tokyo
    answer_index: 0
    explanation: Shusshin is where you come from. Kyōto has one long vowel, and Tōkyō has two.
  - type: speak
    slug: say-origin
    cue: Play Emma. Say you're from the UK (Igirisu).
    prompt:
      voice: male
      jp: ご出身は？
      reading: ごしゅっしんは？
      en: Where are you from?
    answers:
      - jp: イギリスです。
        en: The UK.
      - jp: 出身はイギリスです。
        reading: しゅっしんはイギリスです。
      - jp: イギリス出身です。
        reading: イギリスしゅっしんです。
      - jp: イギリスから来ました。
        reading: イギリスからきました。
      - jp: 私はイギリスから来ました。
        reading: わたしはイギリスからきました。
  - type: speak
    slug: take-compliment
    cue: Ken praises your Japanese. Be modest, or just thank him.
    prompt:
      voice: male
      jp: 日本語、上手ですね。
      reading: にほんご、じょうずですね。
      en: Your Japanese is good.
    answers:
      - jp: いえいえ、まだまだです。
        en: Oh no, I've a long way to go.
        accent: いえいえ/ま'だまだです
      - jp: まだまだです。
      - jp: いいえ、まだまだです。
      - jp: ありがとうございます。
      - jp: いえいえ。
      - jp: どうもありがとうございます。
  - type: quiz
    slug: question
    audio:
      voice: male
      jp: エマさん、お仕事は？
      reading: エマさん、おしごとは？
      en: What do you do, Emma?
    question: What is he asking Emma about?
    choices:
      - Her home town
      - Her name
      - Her job
      - Her Japanese
    answer_index: 2
    explanation: Shigoto is work. The o in front makes it polite.
  - type: vocab
    slug: words
vocabulary:
  - slug: shusshin
    word: 出身
    reading: しゅっしん
    meanings:
      - where one is from
    example:
      jp: 大阪出身です。
      reading: おおさかしゅっしんです。
      en: I'm from Osaka.
  - slug: doko
    word: どこ
    reading: どこ
    meanings:
      - where
    example:
      jp: ケンさんはどこですか。
      en: Where is Ken?
  - slug: nihon
    word: 日本
    reading: にほん
    meanings:
      - Japan
    example:
      jp: 日本は暑いですね。
      reading: にほんはあついですね。
      en: Japan is hot, isn't it?
  - slug: nihongo
    word: 日本語
    reading: にほんご
    meanings:
      - Japanese (language)
    example:
      jp: 日本語の先生です。
      reading: にほんごのせんせいです。
      en: I teach Japanese.
  - slug: igirisu
    word: イギリス
    reading: イギリス
    meanings:
      - the UK
      - Britain
    example:
      jp: イギリスは寒いです。
      reading: イギリスはさむいです。
      en: The UK is cold.
  - slug: hajimete
    word: 初めて
    reading: はじめて
    meanings:
      - for the first time
    example:
      jp: 東京は初めてです。
      reading: とうきょうははじめてです。
      en: It's my first time in Tokyo.
  - slug: jouzu
    word: 上手
    reading: じょうず
    meanings:
      - good at
      - skilful
    example:
      jp: わあ、上手ですね。
      reading: わあ、じょうずですね。
      voice: male
      en: Wow, you're good.
  - slug: madamada
    word: まだまだ
    reading: まだまだ
    meanings:
      - still a long way to go
    accent_position: 1
    example:
      jp: 日本語はまだまだです。
      reading: にほんごはまだまだです。
      en: My Japanese isn't there yet.
  - slug: shigoto
    word: 仕事
    reading: しごと
    meanings:
      - work
      - job
    example:
      jp: 今日は仕事です。
      reading: きょうはしごとです。
      en: I'm working today.
passage:
  title: Sam introduces himself
  lines:
    - jp: こんにちは。サムです。
      en: Hello. I'm Sam.
    - jp: 出身はカナダです。
      reading: しゅっしんはカナダです。
      en: I'm from Canada.
    - jp: 仕事はエンジニアです。
      reading: しごとはエンジニアです。
      en: I work as an engineer.
    - jp: 日本は初めてです。
      reading: にほんははじめてです。
      en: It's my first time in Japan.
    - jp: 日本語はまだまだです。
      reading: にほんごはまだまだです。
      en: My Japanese isn't there yet.
  questions:
    - question: Where is Sam from?
      choices:
        - The UK
        - Australia
        - Canada
      answer_index: 2
    - question: Has he been to Japan before?
      choices:
        - No, never
        - Yes, once
        - Yes, many times
      answer_index: 0
