slug: at-a-hot-spring-inn
title: At a hot spring inn
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: The owner of a small inn shows Emma to her room.
    lines:
      - speaker: Owner
        voice: male
        jp: 旅館に泊まったことはありますか。
        reading: りょかんにとまったことはありますか。
        en: Have you stayed at a Japanese inn before?
      - speaker: Emma
        jp: いえ。温泉も入ったことがないんです。
        reading: いえ。おんせんもはいったことがないんです。
        en: No. I've never been in a hot spring either.
      - speaker: Owner
        voice: male
        jp: 先に体を洗って、タオルはお湯に入れないでくださいね。
        reading: さきにからだをあらって、タオルはおゆにいれないでくださいね。
        en: Wash first, and keep your towel out of the water.
      - speaker: Emma
        jp: わかりました。夕食は浴衣で行ってもいいですか。
        reading: わかりました。ゆうしょくはゆかたでいってもいいですか。
        en: Got it. May I wear the yukata to dinner?
      - speaker: Owner
        voice: male
        jp: もちろんです。露天風呂にはたまに猿も来ますよ。
        reading: もちろんです。ろてんぶろにはたまにさるもきますよ。
        en: Of course. We get the odd monkey in the outdoor bath, by the way.
      - speaker: Emma
        jp: 猿も先に体を洗うんですか。
        reading: さるもさきにからだをあらうんですか。
        en: Do the monkeys wash first too?
  - type: grammar
    slug: pattern
    pattern: 〜たことがあります
    meaning: I have … before
    explanation: Add koto ga arimasu to the casual past form for something that you have done at least once. Use nai desu or arimasen for never. In speech the ga often drops.
    examples:
      - jp: 北海道に行ったことがあります。
        reading: ほっかいどうにいったことがあります。
        en: I've been to Hokkaido.
      - jp: 浴衣、着たことありますか。
        reading: ゆかた、きたことありますか。
        en: Have you ever worn a yukata?
      - jp: 和室で寝たことはないです。
        reading: わしつでねたことはないです。
        en: I've never slept in a Japanese-style room.
  - type: speak
    slug: never-been
    target:
      jp: 温泉に入ったことがないんです。
      reading: おんせんにはいったことがないんです。
      en: I've never been in a hot spring.
    tip: 'Onsen is four beats: o-n-se-n.'
  - type: speak
    slug: bath-hours
    target:
      jp: 露天風呂は何時まで入れますか。
      reading: ろてんぶろはなんじまではいれますか。
      en: How late is the outdoor bath open?
  - type: speak
    slug: yukata-size
    target:
      jp: もう少し大きい浴衣はありますか。
      reading: もうすこしおおきいゆかたはありますか。
      en: Do you have a slightly bigger yukata?
    tip: Ōkii is long at both ends.
  - type: quiz
    slug: private-bath
    audio:
      jp: タトゥーがある方は、貸し切りのお風呂を使ってください。
      reading: タトゥーがあるかたは、かしきりのおふろをつかってください。
      en: Guests with tattoos, please use the private bath.
    question: What should guests with tattoos do?
    choices:
      - Use the private bath
      - Cover them with a plaster
      - Bathe late at night
      - Use the outdoor bath
    answer_index: 0
    explanation: Kashikiri means reserved just for you.
  - type: speak
    slug: been-once
    cue: Say yes, you have been once.
    prompt:
      voice: male
      jp: 京都に行ったことはありますか。
      reading: きょうとにいったことはありますか。
      en: Have you ever been to Kyoto?
    answers:
      - jp: はい、一度行ったことがあります。
        reading: はい、いちどいったことがあります。
        en: Yes, I've been once.
      - jp: はい、1回あります。
        reading: はい、いっかいあります。
      - jp: 一度だけあります。
        reading: いちどだけあります。
      - jp: はい、1回行ったことあります。
        reading: はい、いっかいいったことあります。
      - jp: はい、1回行ったことがあります。
        reading: はい、いっかいいったことがあります。
      - jp: はい、一度あります。
        reading: はい、いちどあります。
      - jp: 一度行ったことがあります。
        reading: いちどいったことがあります。
  - type: quiz
    slug: dinner-place
    audio:
      voice: male
      jp: 夕食はお部屋で、朝食は1階の食堂です。
      reading: ゆうしょくはおへやで、ちょうしょくはいっかいのしょくどうです。
      en: Dinner is in your room, and breakfast is in the dining room downstairs.
    question: Where is dinner served?
    choices:
      - In the dining room
      - In the garden
      - In your room
      - In the lobby
    answer_index: 2
    explanation: Yūshoku is dinner; chōshoku is breakfast.
  - type: speak
    slug: never-eaten
    cue: Say that you have never eaten it.
    prompt:
      jp: これ、あゆっていう魚です。知ってますか。
      reading: これ、あゆっていうさかなです。しってますか。
      en: This fish is called ayu. Do you know it?
    answers:
      - jp: いえ、食べたことがないです。
        reading: いえ、たべたことがないです。
        en: No, I've never had it.
      - jp: 食べたことがありません。
        reading: たべたことがありません。
      - jp: 食べたことないです。
        reading: たべたことないです。
      - jp: いいえ、食べたことがありません。
        reading: いいえ、たべたことがありません。
      - jp: 食べたことがないです。
        reading: たべたことがないです。
  - type: vocab
    slug: words
vocabulary:
  - slug: ryokan
    word: 旅館
    reading: りょかん
    meanings:
      - Japanese inn
    example:
      jp: 静かな旅館ですね。
      reading: しずかなりょかんですね。
      en: What a peaceful inn.
  - slug: onsen
    word: 温泉
    reading: おんせん
    meanings:
      - hot spring
    example:
      jp: 温泉でのんびりしたいです。
      reading: おんせんでのんびりしたいです。
      en: I want to unwind at a hot spring.
  - slug: oyu
    word: お湯
    reading: おゆ
    meanings:
      - hot water
    example:
      jp: お湯がちょっと熱いです。
      reading: おゆがちょっとあついです。
      en: The water's a bit hot.
  - slug: yuushoku
    word: 夕食
    reading: ゆうしょく
    meanings:
      - evening meal
    example:
      jp: 夕食は6時でお願いします。
      reading: ゆうしょくはろくじでおねがいします。
      en: Dinner at six, please.
  - slug: yukata
    word: 浴衣
    reading: ゆかた
    meanings:
      - light cotton kimono
    example:
      jp: 浴衣の着方を教えてください。
      reading: ゆかたのきかたをおしえてください。
      en: Please show me how to put on the yukata.
  - slug: rotenburo
    word: 露天風呂
    reading: ろてんぶろ
    meanings:
      - outdoor bath
    example:
      jp: 露天風呂から海が見えます。
      reading: ろてんぶろからうみがみえます。
      en: You can see the sea from the outdoor bath.
  - slug: saru-monkey
    word: 猿
    reading: さる
    meanings:
      - monkey
    example:
      jp: 山で猿を見ました。
      reading: やまでさるをみました。
      en: I saw a monkey in the mountains.
  - slug: washitsu
    word: 和室
    reading: わしつ
    meanings:
      - Japanese-style room
    example:
      jp: 和室は空いてますか。
      reading: わしつはあいてますか。
      en: Is there a Japanese-style room free?
  - slug: kashikiri
    word: 貸し切り
    reading: かしきり
    meanings:
      - reserved for private use
    example:
      jp: お風呂は貸し切りにできますか。
      reading: おふろはかしきりにできますか。
      en: Can we book the bath for ourselves?
passage:
  title: Emma's review
  lines:
    - jp: 山の中の小さな旅館です。
      reading: やまのなかのちいさなりょかんです。
      en: It is a little inn up in the mountains.
    - jp: 夕食には、見たことがない野菜がたくさん出ました。
      reading: ゆうしょくには、みたことがないやさいがたくさんでました。
      en: Dinner had lots of vegetables that I had never seen.
    - jp: 露天風呂には、夜に2回、朝に1回入りました。
      reading: ろてんぶろには、よるににかい、あさにいっかいはいりました。
      en: I used the outdoor bath twice at night and once in the morning.
    - jp: 猿に会えなかったので、また冬に来ます。
      reading: さるにあえなかったので、またふゆにきます。
      en: I didn't meet a monkey, so I'll be back in winter.
  questions:
    - question: How many baths did Emma have?
      choices:
        - Two
        - Three
        - Twelve
      answer_index: 1
    - question: Why will she come back?
      choices:
        - To see a monkey
        - To try the winter menu
        - To go skiing
      answer_index: 0
