slug: at-the-konbini
title: At the konbini
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam buys lunch at a konbini, or convenience store. The questions are the same every time.
    lines:
      - speaker: Cashier
        jp: お弁当、温めますか。
        reading: おべんとう、あたためますか。
        en: Shall I heat up your lunch?
      - speaker: Sam
        voice: male
        jp: はい、お願いします。
        reading: はい、おねがいします。
        en: Yes, please.
      - speaker: Cashier
        jp: 袋は要りますか。
        reading: ふくろはいりますか。
        en: Do you need a bag?
      - speaker: Sam
        voice: male
        jp: 袋は大丈夫です。お箸ください。
        reading: ふくろはだいじょうぶです。おはしください。
        en: No bag, thanks. Chopsticks, please.
      - speaker: Cashier
        jp: 五百円です。現金ですか。
        reading: ごひゃくえんです。げんきんですか。
        en: That's five hundred yen. Are you paying cash?
      - speaker: Sam
        voice: male
        jp: カードでお願いします。
        reading: カードでおねがいします。
        en: By card, please.
      - speaker: Cashier
        jp: レシートです。お弁当、熱いですよ。
        reading: レシートです。おべんとう、あついですよ。
        en: Here's your receipt. Careful, it's hot.
      - speaker: Sam
        voice: male
        jp: あ、やっぱり袋ください。
        reading: あ、やっぱりふくろください。
        en: Oh. I'll have that bag after all.
  - type: grammar
    slug: pattern
    pattern: 〜は大丈夫です
    pattern_reading: 〜はだいじょうぶです
    meaning: I'm fine without …
    explanation: When something is offered, daijōbu desu means "no, thanks". It is softer than iie. To accept, say
      onegai shimasu instead.
    examples:
      - jp: レシートは大丈夫です。
        reading: レシートはだいじょうぶです。
        en: I don't need the receipt.
      - jp: お箸は大丈夫です。
        reading: おはしはだいじょうぶです。
        en: No chopsticks, thanks.
      - jp: あ、スプーンは大丈夫です。
        reading: あ、スプーンはだいじょうぶです。
        en: Oh, I don't need a spoon.
  - type: speak
    slug: no-bag
    target:
      jp: 袋は大丈夫です。
      reading: ふくろはだいじょうぶです。
      en: No bag, thanks.
    tip: Daijōbu has five beats, da-i-jo-o-bu. Don't clip the long jō.
  - type: speak
    slug: by-card
    target:
      jp: カードでお願いします。
      reading: カードでおねがいします。
      en: By card, please.
    tip: Hold the kā of kādo. A short kado is a corner.
  - type: speak
    slug: heat-it
    target:
      jp: これ、温めてください。
      reading: これ、あたためてください。
      en: Please heat this up.
  - type: quiz
    slug: price
    audio:
      jp: 全部で七百円です。
      reading: ぜんぶでななひゃくえんです。
      en: That's seven hundred yen in all.
    question: How much is it?
    choices:
      - 200 yen
      - 500 yen
      - 700 yen
      - 7,000 yen
    answer_index: 2
    explanation: Nana is seven and hyaku is a hundred. A thousand would be sen.
  - type: speak
    slug: refuse-receipt
    cue: Say politely that you don't need it.
    prompt:
      jp: レシートは要りますか。
      reading: レシートはいりますか。
      en: Do you need the receipt?
    answers:
      - jp: レシートは大丈夫です。
        reading: レシートはだいじょうぶです。
        en: No receipt, thanks.
      - jp: 大丈夫です。
        reading: だいじょうぶです。
      - jp: いえ、大丈夫です。
        reading: いえ、だいじょうぶです。
      - jp: 要りません。
        reading: いりません。
      - jp: いいえ、大丈夫です。
        reading: いいえ、だいじょうぶです。
      - jp: いいえ、要りません。
        reading: いいえ、いりません。
  - type: quiz
    slug: cutlery
    audio:
      voice: male
      jp: お箸、おつけしますか。
      reading: おはし、おつけしますか。
      en: Shall I put in some chopsticks?
    question: What is the cashier offering?
    choices:
      - Chopsticks
      - A carrier bag
      - A receipt
      - To heat your food
    answer_index: 0
    explanation: Listen for the first word. Ohashi is chopsticks, and the rest asks whether to include them.
  - type: speak
    slug: pay-cash
    cue: Say that you'll pay in cash (genkin).
    prompt:
      jp: お支払いは？
      reading: おしはらいは？
      en: How would you like to pay?
    answers:
      - jp: 現金でお願いします。
        reading: げんきんでおねがいします。
        en: Cash, please.
      - jp: 現金です。
        reading: げんきんです。
      - jp: 現金で払います。
        reading: げんきんではらいます。
      - jp: 現金で。
        reading: げんきんで。
  - type: vocab
    slug: words
vocabulary:
  - slug: bentou
    word: 弁当
    reading: べんとう
    meanings:
      - boxed meal
    example:
      jp: このお弁当、おいしいですよ。
      reading: このおべんとう、おいしいですよ。
      voice: male
      en: This boxed lunch is really good.
  - slug: atatameru
    word: 温める
    reading: あたためる
    meanings:
      - to heat up
    example:
      jp: おにぎりも温めますか。
      reading: おにぎりもあたためますか。
      en: Shall I heat the rice ball too?
  - slug: fukuro
    word: 袋
    reading: ふくろ
    meanings:
      - bag
      - carrier bag
    example:
      jp: 袋は五円です。
      reading: ふくろはごえんです。
      en: Bags are five yen.
  - slug: iru-need
    word: 要る
    reading: いる
    voice: male
    meanings:
      - to need
    example:
      jp: ストローは要りません。
      reading: ストローはいりません。
      en: I don't need a straw.
  - slug: hashi-chopsticks
    word: 箸
    reading: はし
    meanings:
      - chopsticks
    example:
      jp: お箸、もらえますか。
      reading: おはし、もらえますか。
      en: Could I have some chopsticks?
  - slug: genkin
    word: 現金
    reading: げんきん
    meanings:
      - cash
    example:
      jp: すみません、現金だけです。
      reading: すみません、げんきんだけです。
      en: Sorry, it's cash only.
  - slug: kaado
    word: カード
    reading: カード
    meanings:
      - card
    example:
      jp: カード、使えますか。
      reading: カード、つかえますか。
      en: Do you take cards?
  - slug: reshiito
    word: レシート
    reading: レシート
    meanings:
      - receipt
    example:
      jp: レシート、お願いします。
      reading: レシート、おねがいします。
      en: The receipt, please.
  - slug: en-yen
    word: 円
    reading: えん
    meanings:
      - yen
    example:
      jp: お茶は百円です。
      reading: おちゃはひゃくえんです。
      en: The tea is a hundred yen.
passage:
  title: A notice at the till
  lines:
    - jp: 今日はカードが使えません。
      reading: きょうはカードがつかえません。
      en: Cards cannot be used today.
    - jp: 現金でお願いします。
      reading: げんきんでおねがいします。
      en: Please pay in cash.
    - jp: 袋は五円です。
      reading: ふくろはごえんです。
      en: Bags are five yen.
    - jp: お箸とスプーンは無料です。
      reading: おはしとスプーンはむりょうです。
      en: Chopsticks and spoons are free.
  questions:
    - question: How can you pay today?
      choices:
        - By card only
        - In cash only
        - By card or in cash
      answer_index: 1
    - question: What costs five yen?
      choices:
        - A bag
        - A spoon
        - Chopsticks
      answer_index: 0
