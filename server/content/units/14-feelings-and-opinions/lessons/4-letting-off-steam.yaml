slug: letting-off-steam
title: Letting off steam
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mika has had enough of her younger brother, who is staying with her.
    lines:
      - speaker: Mika
        voice: female
        jp: ちょっと愚痴聞いて。弟がむかつくの。
        reading: ちょっとぐちきいて。おとうとがむかつくの。
        en: Let me have a moan. My brother's driving me mad.
      - speaker: Kenta
        voice: male
        jp: お、いらいらしてるね。どうした？
        en: Ooh, you are wound up. What happened?
      - speaker: Mika
        voice: female
        jp: 何も手伝わないくせに、文句ばっかり言うんだよ。
        reading: なにもてつだわないくせに、もんくばっかりいうんだよ。
        en: He never helps, and yet all he does is complain.
      - speaker: Kenta
        voice: male
        jp: うわ、それはわがままだな。
        en: Wow, that's selfish.
      - speaker: Mika
        voice: female
        jp: しかも、私のプリン食べたし。もう限界。
        reading: しかも、わたしのプリンたべたし。もうげんかい。
        en: And he ate my pudding. I've had it.
      - speaker: Kenta
        voice: male
        jp: あ、ごめん。プリンは俺。
        reading: あ、ごめん。プリンはおれ。
        en: Oh, sorry. The pudding was me.
  - type: grammar
    slug: pattern
    pattern: 〜くせに
    meaning: …, and yet they have the nerve
    explanation: This is のに with a sting. It criticises someone for acting in a way that doesn't fit the
      facts, so keep it for grumbling or for teasing close friends.
    examples:
      - jp: 知らないくせに、偉そうだよね。
        reading: しらないくせに、えらそうだよね。
        en: He knows nothing, yet he acts so superior.
      - jp: 本当はうれしいくせに。
        reading: ほんとうはうれしいくせに。
        en: Come on, you're pleased really.
      - jp: 自分も遅れたくせに、怒るんだよ。
        reading: じぶんもおくれたくせに、おこるんだよ。
        en: She was late herself, and yet she gets cross.
  - type: speak
    slug: have-a-moan
    target:
      jp: ちょっと愚痴ってもいい？
      reading: ちょっとぐちってもいい？
      en: Can I have a bit of a moan?
    tip: Chotto and guchitte each have one silent beat.
  - type: speak
    slug: complains
    target:
      jp: 何もしないくせに、文句ばっかり。
      reading: なにもしないくせに、もんくばっかり。
      en: He does nothing, and yet he's always complaining.
  - type: quiz
    slug: what-annoys
    audio:
      voice: male
      jp: お金ないって言ってたくせに、新しいスマホ買ってるし。
      reading: おかねないっていってたくせに、あたらしいスマホかってるし。
      en: He said he was broke, and yet he's bought a new phone.
    question: Why is he annoyed with his friend?
    choices:
      - He claimed to be broke
      - He broke a borrowed phone
      - He never rings
      - He lost some money
    answer_index: 0
    explanation: Okane nai tte itteta kuse ni sets what the friend said against what he did.
  - type: speak
    slug: feel-better
    target:
      jp: 話したら、すっきりした。
      reading: はなしたら、すっきりした。
      en: I feel better for talking about it.
    tip: The u in sukkiri is whispered, and a silent beat follows it.
  - type: speak
    slug: sympathise
    cue: Sympathise. Say how annoying that is.
    prompt:
      jp: 1時間待ったのに、謝りもしないんだよ。
      reading: いちじかんまったのに、あやまりもしないんだよ。
      en: I waited an hour and he didn't even apologise.
    answers:
      - jp: それはむかつくね。
        en: That's so annoying.
      - jp: それはいらいらするね。
      - jp: それはひどいね。
      - jp: うわ、それはむかつく。
      - jp: それ、むかつくね。
  - type: speak
    slug: tease
    cue: 'Tease him: he''s pleased really.'
    prompt:
      voice: male
      jp: プレゼントなんて、別にいらないのに。
      reading: プレゼントなんて、べつにいらないのに。
      en: You didn't have to get me a present.
    answers:
      - jp: 本当はうれしいくせに。
        reading: ほんとうはうれしいくせに。
        en: Come on, you're pleased really.
      - jp: うれしいくせに。
      - jp: ほんとはうれしいくせに。
  - type: quiz
    slug: beyond-anger
    audio:
      jp: 怒ってるっていうより、もうあきれてる。
      reading: おこってるっていうより、もうあきれてる。
      en: It's not so much that I'm angry. I'm just lost for words.
    question: How does she feel?
    choices:
      - Angrier than ever
      - Guilty
      - Jealous
      - Exasperated
    answer_index: 3
    explanation: Akireru is being so appalled that you are past anger.
  - type: vocab
    slug: words
vocabulary:
  - slug: guchi
    word: 愚痴
    reading: ぐち
    meanings:
      - grumble
      - moan
    example:
      jp: 愚痴ならいつでも聞くよ。
      reading: ぐちならいつでもきくよ。
      en: You can moan to me any time.
  - slug: mukatsuku
    word: むかつく
    reading: むかつく
    meanings:
      - to be annoyed
      - to be infuriating
    example:
      jp: あの言い方、むかつく。
      reading: あのいいかた、むかつく。
      en: The way he says it is infuriating.
  - slug: iraira
    word: いらいら
    reading: いらいら
    meanings:
      - irritated
    example:
      jp: おなかがすくといらいらする。
      en: I get irritable when I'm hungry.
  - slug: monku
    word: 文句
    reading: もんく
    meanings:
      - complaint
    example:
      jp: 文句があるなら自分でやって。
      reading: もんくがあるならじぶんでやって。
      en: If you don't like it, do it yourself.
  - slug: wagamama
    word: わがまま
    reading: わがまま
    meanings:
      - selfish
      - spoilt
    example:
      jp: うちの猫、わがままなんだ。
      reading: うちのねこ、わがままなんだ。
      voice: male
      en: My cat is so spoilt.
  - slug: genkai
    word: 限界
    reading: げんかい
    meanings:
      - limit
    example:
      jp: 眠くてもう限界。
      reading: ねむくてもうげんかい。
      en: I'm so sleepy I can't go on.
  - slug: erasou
    word: 偉そう
    reading: えらそう
    meanings:
      - self-important
      - bossy
    example:
      jp: 偉そうに言わないでよ。
      reading: えらそうにいわないでよ。
      en: Don't talk down to me.
  - slug: sukkiri
    word: すっきり
    reading: すっきり
    meanings:
      - refreshed
      - unburdened
    example:
      jp: 泣いたらすっきりした。
      reading: ないたらすっきりした。
      en: I felt better after a cry.
  - slug: akireru
    word: あきれる
    reading: あきれる
    meanings:
      - to be appalled
      - to be exasperated
    example:
      jp: あきれて何も言えない。
      reading: あきれてなにもいえない。
      en: I'm too appalled to speak.
passage:
  title: A note on the fridge
  lines:
    - jp: 姉ちゃん、昨日は文句言ってごめん。
      reading: ねえちゃん、きのうはもんくいってごめん。
      en: Sis, sorry for complaining yesterday.
    - jp: 泊めてもらってるくせに、わがままだった。
      reading: とめてもらってるくせに、わがままだった。
      en: It was selfish when you're putting me up.
    - jp: お皿は全部洗っておいた。
      reading: おさらはぜんぶあらっておいた。
      en: I've done all the washing-up.
    - jp: でも、プリンは本当に僕じゃないからね。
      reading: でも、プリンはほんとうにぼくじゃないからね。
      en: But the pudding really wasn't me.
  questions:
    - question: What has he done to make up?
      choices:
        - Bought a new pudding
        - Washed the dishes
        - Moved out
      answer_index: 1
    - question: What does he deny?
      choices:
        - Complaining
        - Being selfish at home
        - Eating the pudding
      answer_index: 2
