slug: no-way-really
title: No way! Really?
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Emma keeps hearing a word that isn't in her textbook.
    lines:
      - speaker: Emma
        jp: ねえ、やばいって、どういう意味？
        reading: ねえ、やばいって、どういういみ？
        en: Hey, what does yabai mean?
      - speaker: Ken
        voice: male
        jp: 危ないとか、まずいとか。すごいって意味もあるよ。
        reading: あぶないとか、まずいとか。すごいっていみもあるよ。
        en: Dangerous, or bad. It can also mean amazing.
      - speaker: Emma
        jp: うそ！全然違う意味だよね。
        reading: うそ！ぜんぜんちがういみだよね。
        en: No way! Those are totally different meanings.
      - speaker: Ken
        voice: male
        jp: 本当だよ。おいしいときも、かわいいときも使う。
        reading: ほんとうだよ。おいしいときも、かわいいときもつかう。
        en: It's true. You use it for tasty things and cute things too.
      - speaker: Emma
        jp: まじで？じゃあ、どうやってわかるの？
        en: Seriously? How can you tell which, then?
      - speaker: Ken
        voice: male
        jp: 顔を見るんだよ。
        reading: かおをみるんだよ。
        en: You look at their face.
      - speaker: Emma
        jp: なるほど。日本語、やばいね。
        reading: なるほど。にほんご、やばいね。
        en: I see. Japanese is yabai.
  - type: speak
    slug: no-way
    target:
      jp: うそ！まじで？
      en: No way! Seriously?
  - type: speak
    slug: meaning
    target:
      jp: それって、どういう意味？
      reading: それって、どういういみ？
      en: What does that mean?
    tip: Dō iu runs together as "dōyū", with two long vowels.
  - type: grammar
    slug: pattern
    pattern: 〜って何？
    pattern_reading: 〜ってなに？
    meaning: What's …?
    explanation: Tte works like spoken quotation marks. Repeat the word that you didn't know, add tte, and ask what,
      who or where it is.
    examples:
      - jp: タピオカって何？
        reading: タピオカってなに？
        voice: male
        en: What's tapioca?
      - jp: ミカって誰？
        reading: ミカってだれ？
        en: Who's Mika?
      - jp: 下北ってどこ？
        reading: しもきたってどこ？
        en: Where's Shimokita?
  - type: speak
    slug: had-no-idea
    target:
      jp: へえ、全然知らなかった。
      reading: へえ、ぜんぜんしらなかった。
      en: Huh, I had no idea.
    tip: Zenzen is four even beats, ze-n-ze-n.
  - type: quiz
    slug: which-yabai
    audio:
      voice: male
      jp: このラーメン、やばい。毎日食べたい。
      reading: このラーメン、やばい。まいにちたべたい。
      en: This ramen is unreal. I want to eat it every day.
    question: What does he mean by yabai?
    choices:
      - It has gone off
      - It's delicious
      - It's far too spicy
      - It's overpriced
    answer_index: 1
    explanation: Mainichi tabetai, "I want to eat it every day", shows that this is the good kind.
  - type: speak
    slug: ask-word
    cue: You don't know the word purikura. Ask what it is.
    prompt:
      jp: ねえ、プリクラ撮ろうよ。
      reading: ねえ、プリクラとろうよ。
      en: Hey, let's do the photo sticker booth.
    answers:
      - jp: プリクラって何？
        reading: プリクラってなに？
        en: What's purikura?
      - jp: え、プリクラって何？
        reading: え、プリクラってなに？
      - jp: プリクラって、どういう意味？
        reading: プリクラって、どういういみ？
      - jp: それって何？
        reading: それってなに？
      - jp: プリクラって？
      - jp: それって、どういう意味？
        reading: それって、どういういみ？
  - type: quiz
    slug: reaction
    audio:
      jp: えっ、あの二人、兄弟なの？全然似てないね。
      reading: えっ、あのふたり、きょうだいなの？ぜんぜんにてないね。
      en: What, those two are brothers? They look nothing alike.
    question: Why is she surprised?
    choices:
      - The two look exactly alike
      - The two have never met
      - The two are going out
      - The two are brothers
    answer_index: 3
    explanation: Kyōdai means siblings. Zenzen with a negative is "not at all", so they look nothing alike.
  - type: speak
    slug: react
    cue: That's hard to believe. React with surprise.
    prompt:
      voice: male
      jp: 昨日、テレビに出たんだ。
      reading: きのう、テレビにでたんだ。
      en: I was on TV yesterday.
    answers:
      - jp: うそ！まじで？
        en: No way! Seriously?
      - jp: まじで？
      - jp: えっ、本当？
        reading: えっ、ほんとう？
      - jp: えっ、ほんと？
      - jp: へえ、すごい！
        voice: male
      - jp: うそ！
      - jp: 本当？
        reading: ほんとう？
      - jp: えっ、まじで？
  - type: vocab
    slug: words
vocabulary:
  - slug: yabai
    word: やばい
    reading: やばい
    meanings:
      - terrible
      - amazing (slang)
    example:
      jp: やばい、終電だ。
      reading: やばい、しゅうでんだ。
      en: Oh no, it's the last train.
  - slug: imi
    word: 意味
    reading: いみ
    meanings:
      - meaning
    example:
      jp: この漢字の意味、わかる？
      reading: このかんじのいみ、わかる？
      en: Do you know what this kanji means?
  - slug: sugoi
    word: すごい
    reading: すごい
    meanings:
      - amazing
      - incredible
    example:
      jp: 一人で作ったの？すごいね。
      reading: ひとりでつくったの？すごいね。
      en: You made it by yourself? That's amazing.
  - slug: uso
    word: うそ
    reading: うそ
    meanings:
      - lie
      - no way
    example:
      jp: それ、絶対うそでしょ。
      reading: それ、ぜったいうそでしょ。
      en: You're definitely making that up.
  - slug: zenzen
    word: 全然
    reading: ぜんぜん
    meanings:
      - not at all
      - totally
    example:
      jp: これ、全然辛くないよ。
      reading: これ、ぜんぜんからくないよ。
      en: This isn't spicy at all.
  - slug: chigau
    word: 違う
    reading: ちがう
    meanings:
      - to be different
      - to be wrong
    example:
      jp: 違う、違う。そっちじゃない。
      reading: ちがう、ちがう。そっちじゃない。
      en: No, no. Not that one.
  - slug: hontou
    word: 本当
    reading: ほんとう
    meanings:
      - 'true'
      - really
    example:
      jp: その話、本当？
      reading: そのはなし、ほんとう？
      en: Is that story true?
  - slug: kao
    word: 顔
    reading: かお
    meanings:
      - face
    example:
      jp: 顔、赤いよ。
      reading: かお、あかいよ。
      en: Your face is red.
  - slug: naruhodo
    word: なるほど
    reading: なるほど
    meanings:
      - I see
      - that makes sense
    example:
      jp: なるほど、そういう意味か。
      reading: なるほど、そういういみか。
      en: I see, so that's what it means.
passage:
  title: Emma tries it out
  lines:
    - jp: 今日、田中さんのうちでケーキを食べた。
      reading: きょう、たなかさんのうちでケーキをたべた。
      en: Today I had cake at Mrs Tanaka's.
    - jp: 本当においしかったから、やばいって言った。
      reading: ほんとうにおいしかったから、やばいっていった。
      en: It was really good, so I said yabai.
    - jp: 田中さんは悲しい顔をした。
      reading: たなかさんはかなしいかおをした。
      en: Mrs Tanaka looked sad.
    - jp: すぐに、違う、すごいって意味だと説明した。
      reading: すぐに、ちがう、すごいっていみだとせつめいした。
      en: I quickly explained that no, I meant it was amazing.
    - jp: これからは友達にだけ使う。
      reading: これからはともだちにだけつかう。
      en: From now on I'll only use it with friends.
  questions:
    - question: What did Emma think of the cake?
      choices:
        - It was delicious
        - It was awful
        - It was far too sweet
      answer_index: 0
    - question: What has she decided about yabai?
      choices:
        - Never to say it
        - To teach it to Mrs Tanaka
        - To keep it for friends
      answer_index: 2
