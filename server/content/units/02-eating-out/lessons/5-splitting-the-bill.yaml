slug: splitting-the-bill
title: Splitting the bill
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: The plates are empty, and Ken is feeling generous.
    lines:
      - speaker: Emma
        jp: おなかいっぱい。お会計、いくら？
        reading: おなかいっぱい。おかいけい、いくら？
        en: I'm full. How much is the bill?
      - speaker: Ken
        voice: male
        jp: 全部で六千円。今日はおごるよ。
        reading: ぜんぶでろくせんえん。きょうはおごるよ。
        en: Six thousand yen in all. It's my treat today.
      - speaker: Emma
        jp: だめだめ、割り勘にしよう。
        reading: だめだめ、わりかんにしよう。
        en: No, no, let's split it.
      - speaker: Ken
        voice: male
        jp: そう？じゃあ、三千円ずつね。
        reading: そう？じゃあ、さんぜんえんずつね。
        en: Sure? Three thousand each, then.
      - speaker: Ken
        voice: male
        jp: あれ、財布がない。
        reading: あれ、さいふがない。
        en: Hang on, I haven't got my wallet.
      - speaker: Emma
        jp: もう。いいよ、私が払う。
        reading: もう。いいよ、わたしがはらう。
        en: Honestly. It's fine, I'll pay.
      - speaker: Ken
        voice: male
        jp: ごめん。ごちそうさま！
        en: Sorry. Thanks for the meal!
  - type: speak
    slug: total
    target:
      jp: 全部でいくら？
      reading: ぜんぶでいくら？
      en: How much is it altogether?
  - type: speak
    slug: split
    target:
      jp: 割り勘にしよう。
      reading: わりかんにしよう。
      en: Let's split it.
    tip: Warikan ni has two n sounds in a row. Hum the first for a full beat.
  - type: grammar
    slug: pattern
    pattern: 〜ずつ
    meaning: … each
    explanation: Put zutsu straight after an amount to share things out equally. It works for money, food and anything
      else that you can count.
    examples:
      - jp: 千円ずつでいい？
        reading: せんえんずつでいい？
        en: Is a thousand yen each OK?
      - jp: 一つずつ食べよう。
        reading: ひとつずつたべよう。
        en: Let's have one each.
      - jp: 半分ずつ払おう。
        reading: はんぶんずつはらおう。
        en: Let's pay half each.
  - type: speak
    slug: each
    target:
      jp: じゃあ、三千円ずつね。
      reading: じゃあ、さんぜんえんずつね。
      en: Three thousand yen each, then.
    tip: Yen is just en. In sanzen-en, let the n stay in your nose so that it doesn't turn into "nen".
  - type: quiz
    slug: share
    audio:
      jp: 四千円だから、二千円ずつね。
      reading: よんせんえんだから、にせんえんずつね。
      en: It's four thousand yen, so two thousand each.
    question: How much does each person pay?
    choices:
      - 1,000 yen
      - 2,000 yen
      - 3,000 yen
      - 4,000 yen
    answer_index: 1
    explanation: The amount before zutsu is the share. Ni-sen is two thousand.
  - type: speak
    slug: suggest-split
    cue: Don't let Ken pay for everything. Suggest splitting it.
    prompt:
      voice: male
      jp: ここは僕が払うよ。
      reading: ここはぼくがはらうよ。
      en: I'll get this.
    answers:
      - jp: 割り勘にしよう。
        reading: わりかんにしよう。
        en: Let's split it.
      - jp: だめだめ、割り勘にしよう。
        reading: だめだめ、わりかんにしよう。
      - jp: 割り勘にしようよ。
        reading: わりかんにしようよ。
      - jp: 半分ずつ払おう。
        reading: はんぶんずつはらおう。
      - jp: ううん、割り勘にしよう。
        reading: ううん、わりかんにしよう。
      - jp: 割り勘でいいよ。
        reading: わりかんでいいよ。
  - type: speak
    slug: thank-for-meal
    cue: Yuki insists on treating you. Thank her for the meal.
    prompt:
      jp: いいの、いいの。今日はおごる。
      reading: いいの、いいの。きょうはおごる。
      en: It's fine, really. My treat today.
    answers:
      - jp: ありがとう。ごちそうさま。
        en: Thanks. That was a lovely meal.
      - jp: ごちそうさま。
      - jp: ごちそうさま。おいしかった。
      - jp: ありがとう。
      - jp: ごちそうさま。ありがとう。
  - type: quiz
    slug: next-time
    audio:
      voice: male
      jp: ありがとう。来週は僕がおごるね。
      reading: ありがとう。らいしゅうはぼくがおごるね。
      en: Thanks. It's my treat next week.
    question: What does he promise?
    choices:
      - To split the bill next week
      - To pay tomorrow
      - To find his wallet
      - To treat her next week
    answer_index: 3
    explanation: Ogoru is to pay for someone, and raishū is next week.
  - type: vocab
    slug: words
vocabulary:
  - slug: kaikei
    word: 会計
    reading: かいけい
    meanings:
      - the bill
    example:
      register: polite
      jp: お会計、お願いします。
      reading: おかいけい、おねがいします。
      en: The bill, please.
  - slug: ikura
    word: いくら
    reading: いくら
    meanings:
      - how much
    example:
      jp: 一人いくら？
      reading: ひとりいくら？
      en: How much is it each?
  - slug: zenbu
    word: 全部
    reading: ぜんぶ
    meanings:
      - all
      - everything
    example:
      jp: 全部おいしかった。
      reading: ぜんぶおいしかった。
      en: It was all delicious.
  - slug: warikan
    word: 割り勘
    reading: わりかん
    meanings:
      - splitting the bill
    example:
      jp: 割り勘でいい？
      reading: わりかんでいい？
      en: OK if we split it?
  - slug: ogoru
    word: おごる
    reading: おごる
    voice: male
    meanings:
      - to treat someone
    example:
      jp: コーヒー、おごるよ。
      en: I'll buy you a coffee.
  - slug: harau
    word: 払う
    reading: はらう
    meanings:
      - to pay
    example:
      jp: どこで払うの？
      reading: どこではらうの？
      en: Where do we pay?
  - slug: saifu
    word: 財布
    reading: さいふ
    meanings:
      - wallet
      - purse
    example:
      jp: これ、ケンの財布？
      reading: これ、ケンのさいふ？
      en: Is this your wallet, Ken?
  - slug: hanbun
    word: 半分
    reading: はんぶん
    meanings:
      - half
    example:
      jp: 半分食べる？
      reading: はんぶんたべる？
      en: Want half?
  - slug: gochisousama
    word: ごちそうさま
    reading: ごちそうさま
    meanings:
      - thanks for the meal
    example:
      register: polite
      jp: ごちそうさまでした。
      en: Thank you for the meal.
passage:
  title: Ken finds his wallet
  lines:
    - jp: エマ、今日はごちそうさま。
      reading: エマ、きょうはごちそうさま。
      en: Emma, thanks for dinner today.
    - jp: 財布、うちのテーブルにあった。
      reading: さいふ、うちのテーブルにあった。
      en: My wallet was on the table at home.
    - jp: 明日、半分払うね。
      reading: あした、はんぶんはらうね。
      en: I'll pay my half tomorrow.
    - jp: コーヒーもおごるよ。
      en: I'll buy you a coffee too.
  questions:
    - question: Where was the wallet?
      choices:
        - At the izakaya
        - At home
        - In his bag
      answer_index: 1
    - question: What will Ken do tomorrow?
      choices:
        - Pay the whole bill himself
        - Cook dinner
        - Pay his half
      answer_index: 2
