slug: nice-to-meet-you
title: Nice to meet you
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma arrives at a language exchange and sits down next to Ken.
    lines:
      - speaker: Ken
        voice: male
        jp: はじめまして。ケンです。
        en: Nice to meet you. I'm Ken.
      - speaker: Ken
        voice: male
        jp: あの、お名前は？
        reading: あの、おなまえは？
        en: Er, and your name?
      - speaker: Emma
        jp: エマです。先生ですか。
        reading: エマです。せんせいですか。
        en: I'm Emma. Are you the teacher?
      - speaker: Ken
        voice: male
        jp: いいえ、学生です。
        reading: いいえ、がくせいです。
        en: No, I'm a student.
      - speaker: Emma
        jp: あ、私も学生です。
        reading: あ、わたしもがくせいです。
        en: Oh, I'm a student too.
      - speaker: Ken
        voice: male
        jp: よろしくお願いします。
        reading: よろしくおねがいします。
        en: I look forward to getting to know you.
        accent: よろしく/おねがいしま'す
      - speaker: Emma
        jp: こちらこそ。
        en: Likewise.
  - type: speak
    slug: first-meeting
    target:
      jp: はじめまして。
      en: Nice to meet you.
    tip: Whisper the i in shi, so that the end sounds like "mashte".
  - type: grammar
    slug: pattern
    pattern: 〜です
    meaning: I'm …, it's …
    explanation: Say a name or a job, then desu. People leave out watashi wa, "I", whenever it is obvious. Add san
      to other people's names, but never to your own.
    examples:
      - jp: エマです。
        en: I'm Emma.
      - jp: 会社員です。
        reading: かいしゃいんです。
        en: I work for a company.
      - jp: 友達のゆきさんです。
        reading: ともだちのゆきさんです。
        en: This is my friend Yuki.
  - type: speak
    slug: ask-name
    target:
      jp: お名前は？
      reading: おなまえは？
      en: And your name?
  - type: quiz
    slug: job
    audio:
      voice: male
      jp: 森です。会社員です。
      reading: もりです。かいしゃいんです。
      en: I'm Mori. I work for a company.
    question: What does Mr Mori do?
    choices:
      - He is a student
      - He works in a company
      - He teaches at a language school
      - He is a doctor
    answer_index: 1
    explanation: A kaishain is anyone employed by a company. It is a very common answer.
  - type: speak
    slug: yoroshiku
    target:
      jp: よろしくお願いします。
      reading: よろしくおねがいします。
      en: I look forward to getting to know you.
      accent: よろしく/おねがいしま'す
    tip: For the r of yoroshiku, tap your tongue once just behind your teeth.
  - type: speak
    slug: say-student
    cue: Ken takes you for the teacher. Say no, you're a student (gakusei).
    prompt:
      voice: male
      jp: 先生ですか。
      reading: せんせいですか。
      en: Are you the teacher?
    answers:
      - jp: いいえ、学生です。
        reading: いいえ、がくせいです。
        voice: male
        en: No, I'm a student.
      - jp: いえ、学生です。
        reading: いえ、がくせいです。
      - jp: 学生です。
        reading: がくせいです。
      - jp: いいえ、私は学生です。
        reading: いいえ、わたしはがくせいです。
      - jp: いいえ、違います。学生です。
        reading: いいえ、ちがいます。がくせいです。
      - jp: 私は学生です。
        reading: わたしはがくせいです。
  - type: quiz
    slug: who
    audio:
      jp: 友達のケンさんです。
      reading: ともだちのケンさんです。
      en: This is my friend Ken.
    question: Who is Ken?
    choices:
      - Her teacher
      - Her neighbour
      - Her student
      - Her friend
    answer_index: 3
    explanation: Tomodachi no Ken-san means "my friend Ken".
  - type: speak
    slug: likewise
    cue: Ken finishes his introduction. Return the greeting.
    prompt:
      voice: male
      jp: よろしくお願いします。
      reading: よろしくおねがいします。
      en: I look forward to getting to know you.
      accent: よろしく/おねがいしま'す
    answers:
      - jp: よろしくお願いします。
        reading: よろしくおねがいします。
        en: I look forward to getting to know you too.
        accent: よろしく/おねがいしま'す
      - jp: こちらこそ。
      - jp: こちらこそ、よろしくお願いします。
        reading: こちらこそ、よろしくおねがいします。
      - jp: どうぞよろしくお願いします。
        reading: どうぞよろしくおねがいします。
  - type: vocab
    slug: words
vocabulary:
  - slug: hajimemashite
    word: はじめまして
    reading: はじめまして
    meanings:
      - nice to meet you
    example:
      jp: はじめまして。ゆきです。
      en: Nice to meet you. I'm Yuki.
  - slug: namae
    word: 名前
    reading: なまえ
    meanings:
      - name
    example:
      jp: いい名前ですね。
      reading: いいなまえですね。
      en: That's a nice name.
  - slug: watashi
    word: 私
    reading: わたし
    meanings:
      - I
      - me
    example:
      jp: あ、それ、私です。
      reading: あ、それ、わたしです。
      en: Oh, that's me.
  - slug: sensei
    word: 先生
    reading: せんせい
    voice: male
    meanings:
      - teacher
    example:
      jp: 先生、こんにちは。
      reading: せんせい、こんにちは。
      en: Hello. (to your teacher)
  - slug: gakusei
    word: 学生
    reading: がくせい
    meanings:
      - student
    example:
      jp: 学生さんですか。
      reading: がくせいさんですか。
      en: Are you a student?
  - slug: kaishain
    word: 会社員
    reading: かいしゃいん
    meanings:
      - company employee
    example:
      jp: 私も会社員です。
      reading: わたしもかいしゃいんです。
      en: I work for a company too.
  - slug: tomodachi
    word: 友達
    reading: ともだち
    meanings:
      - friend
    example:
      jp: サムさんの友達です。
      reading: サムさんのともだちです。
      en: I'm a friend of Sam's.
  - slug: iie
    word: いいえ
    reading: いいえ
    voice: male
    meanings:
      - 'no'
      - not at all
    example:
      jp: いいえ、違います。
      reading: いいえ、ちがいます。
      voice: male
      en: No, that's not right.
  - slug: yoroshiku
    word: よろしく
    reading: よろしく
    meanings:
      - pleased to meet you
      - best regards
    example:
      jp: どうぞよろしくお願いします。
      reading: どうぞよろしくおねがいします。
      en: Very pleased to meet you.
passage:
  title: Yuki's profile
  lines:
    - jp: はじめまして。ゆきです。
      en: Nice to meet you. I'm Yuki.
    - jp: 会社員です。
      reading: かいしゃいんです。
      en: I work for a company.
    - jp: ケンさんの友達です。
      reading: ケンさんのともだちです。
      en: I'm a friend of Ken's.
    - jp: よろしくお願いします。
      reading: よろしくおねがいします。
      en: I look forward to getting to know you.
      accent: よろしく/おねがいしま'す
  questions:
    - question: What does Yuki do?
      choices:
        - Office work
        - Teaching
        - Studying at university
      answer_index: 0
    - question: How does she know Ken?
      choices:
        - She is his teacher
        - They are friends
        - They work together
      answer_index: 1
