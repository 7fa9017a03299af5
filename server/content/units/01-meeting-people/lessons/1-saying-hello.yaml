slug: saying-hello
title: Saying hello
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: It is Sam's first week in Tokyo. He meets his neighbour, Mrs Tanaka, outside their building.
    lines:
      - speaker: Sam
        voice: male
        jp: おはようございます。
        en: Good morning.
      - speaker: Mrs Tanaka
        jp: あ、おはようございます。
        en: Oh, good morning.
      - speaker: Sam
        voice: male
        jp: いい天気ですね。
        reading: いいてんきですね。
        en: Lovely weather, isn't it?
      - speaker: Mrs Tanaka
        jp: そうですね。散歩ですか。
        reading: そうですね。さんぽですか。
        en: It is. Off for a walk?
      - speaker: Sam
        voice: male
        jp: はい。今日は暑いですね。
        reading: はい。きょうはあついですね。
        en: Yes. Hot today, isn't it?
      - speaker: Mrs Tanaka
        jp: サムさん、元気ですね。
        reading: サムさん、げんきですね。
        en: You're full of energy, Sam.
  - type: speak
    slug: good-morning
    target:
      jp: おはようございます。
      en: Good morning.
    tip: Hold the yō of ohayō for two beats. The last u is barely there, so it ends like "mas".
  - type: speak
    slug: hello
    target:
      jp: こんにちは。
      en: Hello.
    tip: The first n is a beat of its own. Count five even beats, ko-n-ni-chi-wa.
  - type: grammar
    slug: pattern
    pattern: 〜ですね
    meaning: It's …, isn't it?
    explanation: Put desu ne after a word to share a thought and invite agreement. You need no word for "it". To
      agree, answer sō desu ne.
    examples:
      - jp: 暑いですね。
        reading: あついですね。
        en: Hot, isn't it?
      - jp: 寒いですね。
        reading: さむいですね。
        en: Cold, isn't it?
      - jp: いいですね。
        voice: male
        en: That's nice, isn't it?
  - type: speak
    slug: nice-weather
    target:
      jp: いい天気ですね。
      reading: いいてんきですね。
      en: Lovely weather, isn't it?
  - type: speak
    slug: good-evening
    target:
      jp: こんばんは。
      en: Good evening.
      accent: こんばんわ
  - type: quiz
    slug: time-of-day
    audio:
      voice: male
      jp: 田中さん、こんばんは。
      reading: たなかさん、こんばんは。
      en: Good evening, Mrs Tanaka.
    question: When does he meet Mrs Tanaka?
    choices:
      - Early in the morning
      - At midday
      - In the evening
      - In the afternoon
    answer_index: 2
    explanation: Konbanwa is the greeting once it gets dark.
  - type: speak
    slug: greet-back
    cue: It is eight in the morning. Greet your neighbour back.
    prompt:
      jp: あ、おはようございます。
      en: Oh, good morning.
    answers:
      - jp: おはようございます。
        en: Good morning.
      - jp: あ、おはようございます。
      - jp: 田中さん、おはようございます。
        reading: たなかさん、おはようございます。
  - type: speak
    slug: agree
    cue: Agree with her about the heat.
    prompt:
      jp: 今日は暑いですね。
      reading: きょうはあついですね。
      en: Hot today, isn't it?
    answers:
      - jp: そうですね。
        en: It is, isn't it?
      - jp: 暑いですね。
        reading: あついですね。
      - jp: はい、暑いですね。
        reading: はい、あついですね。
      - jp: はい、そうですね。
      - jp: そうですね。暑いですね。
        reading: そうですね。あついですね。
      - jp: 本当に暑いですね。
        reading: ほんとうにあついですね。
  - type: quiz
    slug: weather
    audio:
      jp: 今日は寒いですね。
      reading: きょうはさむいですね。
      en: Cold today, isn't it?
    question: What does she say about today?
    choices:
      - It's cold
      - It's hot
      - It's lovely weather
      - It's good for a walk
    answer_index: 0
    explanation: Samui is cold. Hot would be atsui.
  - type: vocab
    slug: words
vocabulary:
  - slug: konnichiwa
    word: こんにちは
    reading: こんにちは
    meanings:
      - hello
      - good afternoon
    example:
      jp: 田中さん、こんにちは。
      reading: たなかさん、こんにちは。
      en: Hello, Mrs Tanaka.
  - slug: konbanwa
    word: こんばんは
    reading: こんばんは
    meanings:
      - good evening
    accent_position: 0
    example:
      jp: サムさん、こんばんは。
      voice: male
      en: Good evening, Sam.
  - slug: hai
    word: はい
    reading: はい
    meanings:
      - 'yes'
    example:
      jp: はい、そうです。
      en: Yes, that's right.
  - slug: ii
    word: いい
    reading: いい
    voice: male
    meanings:
      - good
      - nice
    example:
      jp: それ、いいですね。
      en: That's nice.
  - slug: tenki
    word: 天気
    reading: てんき
    meanings:
      - weather
    example:
      jp: 今日もいい天気です。
      reading: きょうもいいてんきです。
      en: It's another fine day.
  - slug: kyou
    word: 今日
    reading: きょう
    meanings:
      - today
    example:
      jp: 今日も暑いですね。
      reading: きょうもあついですね。
      en: Hot again today, isn't it?
  - slug: atsui
    word: 暑い
    reading: あつい
    meanings:
      - hot (weather)
    example:
      jp: 東京は暑いです。
      reading: とうきょうはあついです。
      en: Tokyo is hot.
  - slug: samui
    word: 寒い
    reading: さむい
    meanings:
      - cold (weather)
    example:
      jp: ちょっと寒いです。
      reading: ちょっとさむいです。
      en: I'm a bit cold.
  - slug: genki
    word: 元気
    reading: げんき
    meanings:
      - well
      - full of energy
    example:
      jp: お元気ですか。
      reading: おげんきですか。
      en: How have you been?
passage:
  title: A message from Sam
  lines:
    - jp: ゆきさん、こんにちは。
      en: Hello, Yuki.
    - jp: お元気ですか。
      reading: おげんきですか。
      en: How have you been?
    - jp: 東京はいい天気です。
      reading: とうきょうはいいてんきです。
      en: The weather is lovely in Tokyo.
    - jp: でも、暑いです。
      reading: でも、あついです。
      en: But it's hot.
  questions:
    - question: What is Tokyo like today?
      choices:
        - Fine but cold
        - Fine but hot
        - Wet and cold
      answer_index: 1
    - question: What does Sam ask Yuki?
      choices:
        - Where she is
        - If she wants a walk
        - If she is well
      answer_index: 2
