slug: youll-never-guess
title: You'll never guess
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mika arrives at the pub bursting with something that happened on the way.
    lines:
      - speaker: Mika
        voice: female
        jp: ねえ、聞いてよ。さっき駅で知り合いを見かけてさ。
        reading: ねえ、きいてよ。さっきえきでしりあいをみかけてさ。
        en: Hey, listen to this. I spotted someone I know at the station just now.
      - speaker: Kenta
        voice: male
        jp: うんうん、それで？
        en: Uh-huh, and?
      - speaker: Mika
        voice: female
        jp: てっきり先輩だと思って、思いっきり手を振ったの。
        reading: てっきりせんぱいだとおもって、おもいっきりてをふったの。
        en: I was sure it was a friend from the year above, so I waved like mad.
      - speaker: Kenta
        voice: male
        jp: まさか、人違い？
        reading: まさか、ひとちがい？
        en: Don't tell me it was the wrong person.
      - speaker: Mika
        voice: female
        jp: 全然動かないなと思ったら、なんとポスターだった。
        reading: ぜんぜんうごかないなとおもったら、なんとポスターだった。
        en: I thought, he's very still, and would you believe it, it was a poster.
      - speaker: Kenta
        voice: male
        jp: もう人ですらないじゃん！
        reading: もうひとですらないじゃん！
        en: It wasn't even a person!
  - type: grammar
    slug: pattern
    pattern: 〜と思ったら
    pattern_reading: 〜とおもったら
    meaning: I thought…, but it turned out…
    explanation: Say what you thought or noticed, pause after と思ったら, then give the surprise in the past
      tense. It is a whole anecdote in one sentence.
    examples:
      - jp: 猫だと思ったら、ビニール袋だった。
        reading: ねこだとおもったら、ビニールぶくろだった。
        en: I thought it was a cat, but it was a plastic bag.
      - jp: 静かだなと思ったら、みんな寝てた。
        reading: しずかだなとおもったら、みんなねてた。
        en: I thought it was quiet, and it turned out everyone was asleep.
      - jp: 誰かと思ったら、昔の同級生だった。
        reading: だれかとおもったら、むかしのどうきゅうせいだった。
        en: I wondered who it was, and it was an old classmate.
  - type: speak
    slug: hook
    target:
      jp: 聞いてよ、昨日すごい偶然があってさ。
      reading: きいてよ、きのうすごいぐうぜんがあってさ。
      en: Listen, the most amazing coincidence happened yesterday.
    tip: 'Gūzen has four beats: gu-u-ze-n.'
  - type: speak
    slug: bumped-into
    target:
      jp: 昔の友達に、ばったり会ったんだよ。
      reading: むかしのともだちに、ばったりあったんだよ。
      en: I ran into an old friend.
  - type: quiz
    slug: the-twist
    audio:
      voice: male
      jp: 財布なくしたと思ったら、冷蔵庫に入ってたんだよ。
      reading: さいふなくしたとおもったら、れいぞうこにはいってたんだよ。
      en: I thought I'd lost my wallet, and it was in the fridge.
    question: What happened to his wallet?
    choices:
      - It was stolen on the train
      - It went through the wash
      - It was in the fridge
      - It was handed in
    answer_index: 2
    explanation: 'What comes after to omottara is the truth: reizōko, the fridge.'
  - type: speak
    slug: was-sure
    target:
      jp: てっきり休みだと思い込んでた。
      reading: てっきりやすみだとおもいこんでた。
      en: I'd totally convinced myself it was a day off.
    tip: Stretch the silent beat in tekkiri to show how sure you were.
  - type: speak
    slug: and-then
    cue: 'Keep her going: ask what happened then.'
    prompt:
      jp: でね、ドアを開けたら、知らない人がいたの。
      reading: でね、ドアをあけたら、しらないひとがいたの。
      en: So I opened the door, and there was a stranger.
    answers:
      - jp: え、それでどうなったの？
        en: What? And what happened then?
      - jp: それで、どうしたの？
      - jp: うそ、それで？
      - jp: それでどうなったの？
      - jp: それで？
      - jp: で、どうなったの？
  - type: speak
    slug: cat-or-bag
    cue: Say you thought it was a cat, but it was a plastic bag.
    prompt:
      voice: male
      jp: 今、何に話しかけてたの？
      reading: いま、なににはなしかけてたの？
      en: What were you talking to just then?
    answers:
      - jp: 猫だと思ったら、袋だった。
        reading: ねこだとおもったら、ふくろだった。
        en: I thought it was a cat, but it was a bag.
      - jp: 猫かと思ったら、袋だった。
        reading: ねこかとおもったら、ふくろだった。
      - jp: 猫だと思ったら、ビニール袋だった。
        reading: ねこだとおもったら、ビニールぶくろだった。
      - jp: 猫だと思ったら、かばんだった。
        reading: ねこだとおもったら、かばんだった。
        voice: male
      - jp: 猫かと思ったら、ビニール袋だった。
        reading: ねこかとおもったら、ビニールぶくろだった。
  - type: quiz
    slug: who-was-it
    audio:
      jp: てっきりお母さんだと思ったら、お姉さんだったの。
      reading: てっきりおかあさんだとおもったら、おねえさんだったの。
      en: I was sure she was his mother, but she was his sister.
    question: Who was the woman?
    choices:
      - His sister
      - His mother
      - His wife
      - His teacher
    answer_index: 0
    explanation: Tekkiri introduces a belief that turned out to be wrong.
  - type: vocab
    slug: words
vocabulary:
  - slug: mikakeru
    word: 見かける
    reading: みかける
    meanings:
      - to spot
      - to happen to see
    example:
      jp: 最近、あの猫見かけないね。
      reading: さいきん、あのねこみかけないね。
      en: I haven't seen that cat around lately.
  - slug: tekkiri
    word: てっきり
    reading: てっきり
    meanings:
      - surely (but wrongly)
    example:
      jp: てっきり帰ったと思ってた。
      reading: てっきりかえったとおもってた。
      en: I was sure you'd gone home.
  - slug: omoikkiri
    word: 思いっきり
    reading: おもいっきり
    meanings:
      - with all your might
    example:
      jp: 思いっきり笑っちゃった。
      reading: おもいっきりわらっちゃった。
      en: I laughed my head off.
  - slug: masaka
    word: まさか
    reading: まさか
    meanings:
      - surely not
      - no way
    example:
      jp: まさか本人が来るとはね。
      reading: まさかほんにんがくるとはね。
      en: I never thought she'd come in person.
  - slug: hitochigai
    word: 人違い
    reading: ひとちがい
    meanings:
      - mistaking one person for another
    example:
      jp: 声かけたら人違いだった。
      reading: こえかけたらひとちがいだった。
      en: I said hello and it was the wrong person.
  - slug: nanto
    word: なんと
    reading: なんと
    meanings:
      - would you believe it
    example:
      jp: なんと、一等が当たったんだ。
      reading: なんと、いっとうがあたったんだ。
      en: Would you believe it, I won first prize.
  - slug: guuzen
    word: 偶然
    reading: ぐうぜん
    meanings:
      - coincidence
      - by chance
    example:
      jp: 偶然、同じ電車だったんだ。
      reading: ぐうぜん、おなじでんしゃだったんだ。
      en: We happened to be on the same train.
  - slug: battari
    word: ばったり
    reading: ばったり
    meanings:
      - running into someone
    example:
      jp: 旅先で先生にばったり会った。
      reading: たびさきでせんせいにばったりあった。
      en: I ran into my teacher on holiday.
  - slug: omoikomu
    word: 思い込む
    reading: おもいこむ
    meanings:
      - to be convinced
      - to assume wrongly
    example:
      jp: ずっと年下だと思い込んでた。
      reading: ずっととししただとおもいこんでた。
      en: I'd always assumed he was younger than me.
passage:
  title: The poster, part two
  lines:
    - jp: 今日、本物の先輩にばったり会った。
      reading: きょう、ほんもののせんぱいにばったりあった。
      en: Today I ran into the real one.
    - jp: 笑われるかと思いながら、ポスターの話をした。
      reading: わらわれるかとおもいながら、ポスターのはなしをした。
      en: I told him about the poster, expecting to be laughed at.
    - jp: 急に赤くなったと思ったら、なんと、あれは本人だと言う。
      reading: きゅうにあかくなったとおもったら、なんと、あれはほんにんだという。
      en: He suddenly went red and, would you believe it, said it was him.
    - jp: 頼まれて、歯医者の広告に出たらしい。
      reading: たのまれて、はいしゃのこうこくにでたらしい。
      en: Apparently he had been asked to appear in a dentist's advert.
  questions:
    - question: Who was on the poster?
      choices:
        - A well-known television actor
        - The man she knows
        - His brother
      answer_index: 1
    - question: What was it advertising?
      choices:
        - A railway
        - A language school
        - A dentist
      answer_index: 2
