slug: getting-a-table
title: Getting a table
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam and Yuki walk into a busy restaurant at lunchtime.
    lines:
      - speaker: Server
        register: formal
        jp: いらっしゃいませ。何名様ですか。
        reading: いらっしゃいませ。なんめいさまですか。
        en: Welcome. How many of you are there?
      - speaker: Sam
        voice: male
        jp: 二人です。席、空いてますか。
        reading: ふたりです。せき、あいてますか。
        en: Two. Have you got any seats free?
      - speaker: Server
        jp: すみません、今、テーブルはいっぱいです。
        reading: すみません、いま、テーブルはいっぱいです。
        en: Sorry, the tables are full at the moment.
      - speaker: Sam
        voice: male
        jp: じゃあ、カウンター、いいですか。
        en: Can we sit at the counter, then?
      - speaker: Server
        jp: はい。あ、テーブル、空きました。
        reading: はい。あ、テーブル、あきました。
        en: Yes. Oh, a table has just come free.
      - speaker: Sam
        voice: male
        jp: よかったです。メニュー、いいですか。
        en: Oh, good. Could we have a menu?
      - speaker: Server
        jp: はい、こちらへどうぞ。
        en: Of course. This way, please.
  - type: speak
    slug: two-people
    target:
      jp: 二人です。
      reading: ふたりです。
      en: There are two of us.
    tip: Blow the fu of futari softly between your lips. The u almost disappears.
  - type: speak
    slug: seats-free
    target:
      jp: 席、空いてますか。
      reading: せき、あいてますか。
      en: Have you got any seats free?
  - type: grammar
    slug: pattern
    pattern: 〜、いいですか
    meaning: May I have …?
    explanation: Name a thing or a spot and add ii desu ka, literally "is it good?". It asks for the thing, or for
      permission to use it, with no verb at all.
    examples:
      - jp: ここ、いいですか。
        en: May I sit here?
      - jp: メニュー、いいですか。
        en: Could I have a menu?
      - jp: あのテーブル、いいですか。
        en: Could we have that table?
  - type: speak
    slug: counter
    target:
      jp: カウンター、いいですか。
      en: Can we sit at the counter?
    tip: Kauntā has five beats, ka-u-n-ta-a. Give the last vowel its full length.
  - type: quiz
    slug: party-size
    audio:
      voice: male
      jp: すみません、三人です。
      reading: すみません、さんにんです。
      en: Excuse me, there are three of us.
    question: How many people are in his group?
    choices:
      - One
      - Two
      - Three
      - Four
    answer_index: 2
    explanation: One person is hitori and two are futari. After that, add nin to the number, so san-nin is three.
  - type: speak
    slug: alone
    cue: You're eating alone today. Say that it's one person (hitori).
    prompt:
      register: formal
      jp: 何名様ですか。
      reading: なんめいさまですか。
      en: How many of you are there?
    answers:
      - jp: 一人です。
        reading: ひとりです。
        en: Just me.
      - jp: あ、一人です。
        reading: あ、ひとりです。
      - jp: 一名です。
        reading: いちめいです。
      - jp: 一人なんですけど。
        reading: ひとりなんですけど。
  - type: speak
    slug: ask-for-menu
    cue: You've sat down, but there's no menu. Ask for one.
    answers:
      - jp: メニュー、いいですか。
        en: Could I have a menu?
      - jp: すみません、メニュー、いいですか。
      - jp: メニュー、お願いします。
        reading: メニュー、おねがいします。
      - jp: メニューをください。
      - jp: メニューください。
      - jp: メニューをお願いします。
        reading: メニューをおねがいします。
      - jp: すみません、メニュー、お願いします。
        reading: すみません、メニュー、おねがいします。
  - type: quiz
    slug: full
    audio:
      jp: 今いっぱいです。少し待ってください。
      reading: いまいっぱいです。すこしまってください。
      en: We're full right now. Please wait a little.
    question: What does the server want you to do?
    choices:
      - Wait a little
      - Sit at the counter
      - Come back tomorrow
      - Write your name
    answer_index: 0
    explanation: Ippai means full, and sukoshi matte kudasai asks you to wait a little.
  - type: vocab
    slug: words
vocabulary:
  - slug: hitori
    word: 一人
    reading: ひとり
    meanings:
      - one person
      - alone
    example:
      jp: 今日は一人です。
      reading: きょうはひとりです。
      en: I'm on my own today.
  - slug: futari
    word: 二人
    reading: ふたり
    meanings:
      - two people
    example:
      jp: 二人、大丈夫ですか。
      reading: ふたり、だいじょうぶですか。
      en: Can you fit two in?
  - slug: seki-seat
    word: 席
    reading: せき
    meanings:
      - seat
    example:
      jp: いい席ですね。
      reading: いいせきですね。
      en: These are good seats.
  - slug: aku-free
    word: 空く
    reading: あく
    meanings:
      - to become free
      - to become vacant
    example:
      jp: ここ、空いてますか。
      reading: ここ、あいてますか。
      en: Is this seat free?
  - slug: ima
    word: 今
    reading: いま
    meanings:
      - now
    example:
      jp: 今、いいですか。
      reading: いま、いいですか。
      en: Is now a good time?
  - slug: ippai
    word: いっぱい
    reading: いっぱい
    meanings:
      - full
      - lots
    example:
      jp: 今日はもういっぱいです。
      reading: きょうはもういっぱいです。
      en: We're already full today.
  - slug: teeburu
    word: テーブル
    reading: テーブル
    meanings:
      - table
    example:
      jp: 奥のテーブルへどうぞ。
      reading: おくのテーブルへどうぞ。
      en: Please take the table at the back.
  - slug: menyuu
    word: メニュー
    reading: メニュー
    voice: male
    meanings:
      - menu
    example:
      jp: 英語のメニュー、いいですか。
      reading: えいごのメニュー、いいですか。
      en: Could I have an English menu?
  - slug: koko
    word: ここ
    reading: ここ
    voice: male
    meanings:
      - here
    example:
      jp: ここは初めてです。
      reading: ここははじめてです。
      en: It's my first time here.
passage:
  title: A sign by the door
  lines:
    - jp: 今、テーブルはいっぱいです。
      reading: いま、テーブルはいっぱいです。
      en: The tables are full at the moment.
    - jp: ここに名前を書いてください。
      reading: ここになまえをかいてください。
      en: Please write your name here.
    - jp: お一人の方はカウンターへどうぞ。
      reading: おひとりのかたはカウンターへどうぞ。
      en: If you are on your own, please use the counter.
    - jp: 英語のメニューもあります。
      reading: えいごのメニューもあります。
      en: We also have an English menu.
  questions:
    - question: You want a table. What should you do?
      choices:
        - Go straight to the back
        - Write your name
        - Ring the bell
      answer_index: 1
    - question: Who is asked to use the counter?
      choices:
        - Groups of two or three
        - English speakers
        - People on their own
      answer_index: 2
