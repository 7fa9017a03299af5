slug: one-more-time
title: One more time, please
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Mrs Tanaka is friendly, and very fast. Sam needs her to slow down.
    lines:
      - speaker: Mrs Tanaka
        jp: お住まいは何階ですか。
        reading: おすまいはなんがいですか。
        en: Which floor do you live on?
      - speaker: Sam
        voice: male
        jp: すみません、わかりません。
        en: Sorry, I don't understand.
      - speaker: Sam
        voice: male
        jp: もう一度言ってください。
        reading: もういちどいってください。
        en: Please say that again.
      - speaker: Mrs Tanaka
        jp: 英語、大丈夫ですか。
        reading: えいご、だいじょうぶですか。
        en: Is English all right?
      - speaker: Sam
        voice: male
        jp: えっ、英語、話せますか。
        reading: えっ、えいご、はなせますか。
        en: Oh, do you speak English?
      - speaker: Mrs Tanaka
        jp: 少し。英語の先生です。
        reading: すこし。えいごのせんせいです。
        en: A little. I'm an English teacher.
  - type: speak
    slug: not-understood
    target:
      jp: すみません、わかりません。
      en: Sorry, I don't understand.
  - type: speak
    slug: again
    target:
      jp: もう一度言ってください。
      reading: もういちどいってください。
      en: Please say that again.
    tip: Mō is two beats long. Stay on the o before you start ichido.
  - type: grammar
    slug: pattern
    pattern: 〜てください
    meaning: Please do …
    explanation: A verb ending in te, plus kudasai, asks someone to do something. For now, learn these three as
      whole phrases. They will rescue most conversations.
    examples:
      - jp: 待ってください。
        reading: まってください。
        en: Please wait.
      - jp: ゆっくり話してください。
        reading: ゆっくりはなしてください。
        en: Please speak slowly.
      - jp: 書いてください。
        reading: かいてください。
        en: Please write it down.
  - type: speak
    slug: wait
    target:
      jp: ちょっと待ってください。
      reading: ちょっとまってください。
      en: One moment, please.
    tip: Hold a silent beat for each small っ, before the to of chotto and the te of matte.
  - type: quiz
    slug: request
    audio:
      jp: 名前を書いてください。
      reading: なまえをかいてください。
      en: Please write your name.
    question: What should you do?
    choices:
      - Say your name again
      - Wait for your name
      - Speak more slowly
      - Write your name
    answer_index: 3
    explanation: Kaite kudasai asks you to write.
  - type: speak
    slug: slow-down
    cue: That was too fast. Ask her to speak slowly (yukkuri).
    prompt:
      jp: お仕事は何ですか。
      reading: おしごとはなんですか。
      en: What do you do?
    answers:
      - jp: ゆっくり話してください。
        reading: ゆっくりはなしてください。
        en: Please speak slowly.
      - jp: ゆっくり言ってください。
        reading: ゆっくりいってください。
      - jp: ゆっくりお願いします。
        reading: ゆっくりおねがいします。
      - jp: すみません、ゆっくり話してください。
        reading: すみません、ゆっくりはなしてください。
      - jp: もう少しゆっくり話してください。
        reading: もうすこしゆっくりはなしてください。
      - jp: すみません、ゆっくりお願いします。
        reading: すみません、ゆっくりおねがいします。
  - type: quiz
    slug: how-much
    audio:
      voice: male
      jp: 英語は少しわかります。
      reading: えいごはすこしわかります。
      en: I understand a little English.
    question: How much English does he understand?
    choices:
      - None at all
      - A little
      - Almost everything
      - Only writing
    answer_index: 1
    explanation: Sukoshi is "a little". Wakarimasu means he understands, and wakarimasen would mean he doesn't.
  - type: speak
    slug: say-fine
    cue: She checks that you're following. Say yes, you're fine (daijōbu).
    prompt:
      jp: 大丈夫ですか。
      reading: だいじょうぶですか。
      en: Are you all right?
    answers:
      - jp: はい、大丈夫です。
        reading: はい、だいじょうぶです。
        en: Yes, I'm fine.
      - jp: 大丈夫です。
        reading: だいじょうぶです。
      - jp: はい、わかりました。
  - type: vocab
    slug: words
vocabulary:
  - slug: sumimasen
    word: すみません
    reading: すみません
    meanings:
      - sorry
      - excuse me
    example:
      jp: あの、すみません。
      en: Er, excuse me.
  - slug: wakaru
    word: わかる
    reading: わかる
    meanings:
      - to understand
    example:
      jp: はい、わかりました。
      en: Yes, I've got it.
  - slug: yukkuri
    word: ゆっくり
    reading: ゆっくり
    meanings:
      - slowly
    example:
      jp: ゆっくりお願いします。
      reading: ゆっくりおねがいします。
      en: Slowly, please.
  - slug: eigo
    word: 英語
    reading: えいご
    meanings:
      - English (language)
    example:
      jp: 英語、わかりますか。
      reading: えいご、わかりますか。
      en: Do you understand English?
  - slug: daijoubu
    word: 大丈夫
    reading: だいじょうぶ
    meanings:
      - all right
      - fine
    example:
      jp: 日本語で大丈夫です。
      reading: にほんごでだいじょうぶです。
      en: Japanese is fine.
  - slug: sukoshi
    word: 少し
    reading: すこし
    meanings:
      - a little
    example:
      jp: 少しわかります。
      reading: すこしわかります。
      en: I understand a little.
  - slug: matsu
    word: 待つ
    reading: まつ
    meanings:
      - to wait
    example:
      jp: ここで待ちます。
      reading: ここでまちます。
      en: I'll wait here.
  - slug: hanasu
    word: 話す
    reading: はなす
    meanings:
      - to speak
      - to talk
    example:
      jp: 日本語で話しましょう。
      reading: にほんごではなしましょう。
      en: Let's talk in Japanese.
  - slug: kaku
    word: 書く
    reading: かく
    meanings:
      - to write
    example:
      jp: ここに書いてください。
      reading: ここにかいてください。
      en: Please write it here.
passage:
  title: Language exchange rules
  lines:
    - jp: 名前を書いてください。
      reading: なまえをかいてください。
      en: Please write your name.
    - jp: 今日は日本語の日です。
      reading: きょうはにほんごのひです。
      en: Today is Japanese day.
    - jp: ゆっくり話してください。
      reading: ゆっくりはなしてください。
      en: Please speak slowly.
    - jp: 英語も少しは大丈夫です。
      reading: えいごもすこしはだいじょうぶです。
      en: A little English is fine too.
  questions:
    - question: What should you write?
      choices:
        - Your home town
        - Your name
        - Your job
      answer_index: 1
    - question: Can you use English today?
      choices:
        - Yes, a little
        - No, not at all
        - Only with the teacher
      answer_index: 0
