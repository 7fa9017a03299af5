slug: the-neighbours
title: A word with the neighbours
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma catches the man from upstairs by the letterboxes.
    lines:
      - speaker: Emma
        jp: あの、下の階に越してきたエマです。ちょっといいですか。
        reading: あの、したのかいにこしてきたエマです。ちょっといいですか。
        en: Hello, I'm Emma. I've moved in downstairs. Have you got a moment?
      - speaker: Neighbour
        voice: male
        jp: あ、どうも。もしかして、足音、響いてますか。
        reading: あ、どうも。もしかして、あしおと、ひびいてますか。
        en: Oh, hello. Is it my footsteps? Do they carry?
      - speaker: Emma
        jp: いえ、夜中にテレビの音がちょっと。壁が薄いみたいで。
        reading: いえ、よなかにテレビのおとがちょっと。かべがうすいみたいで。
        en: No, it's just the television late at night. The walls seem to be thin.
      - speaker: Neighbour
        voice: male
        jp: すみません。つけっぱなしで寝ちゃうんです。
        reading: すみません。つけっぱなしでねちゃうんです。
        en: I'm sorry. I fall asleep with it on.
      - speaker: Emma
        jp: 苦情っていうほどじゃないんですけど。
        reading: くじょうっていうほどじゃないんですけど。
        en: It's not a complaint, exactly.
      - speaker: Neighbour
        voice: male
        jp: いえ、近所迷惑ですよね。気をつけます。
        reading: いえ、きんじょめいわくですよね。きをつけます。
        en: No, it's a nuisance for everyone. I'll be careful.
      - speaker: Emma
        jp: お互い様ですから。ところで、あのドラマ、犯人は誰でした？
        reading: おたがいさまですから。ところで、あのドラマ、はんにんはだれでした？
        en: 'We all make some noise. By the way, that drama: who did it?'
  - type: grammar
    slug: pattern
    pattern: 〜っぱなし
    meaning: left on, left open, left out
    explanation: Swap masu for ppanashi when something has been left as it shouldn't be. Ni natte masu yo points it out kindly, without saying whose fault it is.
    examples:
      - jp: 玄関が開けっぱなしになってますよ。
        reading: げんかんがあけっぱなしになってますよ。
        en: Your front door has been left open.
      - jp: ベランダに布団を干しっぱなしでした。
        reading: ベランダにふとんをほしっぱなしでした。
        en: I'd left my futon out on the balcony.
      - jp: 自転車がずっと置きっぱなしなんです。
        reading: じてんしゃがずっとおきっぱなしなんです。
        en: A bike's been left there for ages.
  - type: speak
    slug: introduce
    target:
      jp: 隣に引っ越してきた者です。
      reading: となりにひっこしてきたものです。
      en: I've just moved in next door.
  - type: speak
    slug: carries
    target:
      jp: 夜中はけっこう音が響くんです。
      reading: よなかはけっこうおとがひびくんです。
      en: Sound carries quite a lot at night.
    tip: Kekkō has a silent beat and then a long ō.
  - type: speak
    slug: left-on
    target:
      jp: すみません、テレビをつけっぱなしでした。
      en: Sorry, I'd left the television on.
    tip: Close your lips for a beat before panashi.
  - type: quiz
    slug: kind-warning
    audio:
      voice: male
      jp: あの、ドアに鍵がさしっぱなしになってますよ。
      reading: あの、ドアにかぎがさしっぱなしになってますよ。
      en: Excuse me, your key's been left in the door.
    question: What has he noticed?
    choices:
      - Your door is wide open
      - Your key is on the floor
      - Your key is in the lock
      - Your light is still on
    answer_index: 2
    explanation: Sasu is to stick in, so sashippanashi is left sticking in.
  - type: speak
    slug: apologise
    cue: Apologise and say that you will be careful.
    prompt:
      jp: 夜の洗濯機の音が、少し気になるんですけど。
      reading: よるのせんたくきのおとが、すこしきになるんですけど。
      en: I can hear your washing machine a bit at night.
    answers:
      - jp: すみません、気をつけます。
        reading: すみません、きをつけます。
        en: I'm sorry, I'll be careful.
      - jp: すみません、これから気をつけます。
        reading: すみません、これからきをつけます。
      - jp: すみませんでした。気をつけます。
        reading: すみませんでした。きをつけます。
      - jp: すみません、これからは気をつけます。
        reading: すみません、これからはきをつけます。
  - type: speak
    slug: window-open
    cue: Tell a neighbour that their window has been left open.
    answers:
      - jp: 窓が開けっぱなしになってますよ。
        reading: まどがあけっぱなしになってますよ。
        en: Your window's been left open.
      - jp: 窓、開けっぱなしですよ。
        reading: まど、あけっぱなしですよ。
      - jp: 窓が開いてますよ。
        reading: まどがあいてますよ。
      - jp: 窓が開けっぱなしですよ。
        reading: まどがあけっぱなしですよ。
  - type: quiz
    slug: children
    audio:
      jp: お子さんの足音ですか。全然気になりませんよ。お互い様ですから。
      reading: おこさんのあしおとですか。ぜんぜんきになりませんよ。おたがいさまですから。
      en: Your child's footsteps? They don't bother me at all. We all make some noise.
    question: How does she feel about the noise?
    choices:
      - She doesn't mind it
      - She wants it to stop at night
      - She has told the landlord
      - She is planning to move
    answer_index: 0
    explanation: Otagaisama means that it goes both ways, so there is nothing to apologise for.
  - type: vocab
    slug: words
vocabulary:
  - slug: ashioto
    word: 足音
    reading: あしおと
    meanings:
      - footsteps
    example:
      jp: 上の階の足音が聞こえます。
      reading: うえのかいのあしおとがきこえます。
      en: I can hear footsteps from upstairs.
  - slug: hibiku
    word: 響く
    reading: ひびく
    meanings:
      - to carry
      - to echo
    example:
      jp: 廊下は声が響きますね。
      reading: ろうかはこえがひびきますね。
      en: Voices really carry in the corridor.
  - slug: yonaka
    word: 夜中
    reading: よなか
    meanings:
      - middle of the night
    example:
      jp: 夜中に目が覚めました。
      reading: よなかにめがさめました。
      en: I woke up in the night.
  - slug: kabe
    word: 壁
    reading: かべ
    meanings:
      - wall
    example:
      jp: 壁に穴を開けないでください。
      reading: かべにあなをあけないでください。
      en: Please don't make holes in the walls.
  - slug: kujou
    word: 苦情
    reading: くじょう
    meanings:
      - complaint
    example:
      jp: ギターの音で苦情が来ました。
      reading: ギターのおとでくじょうがきました。
      en: There's been a complaint about my guitar.
  - slug: kinjo
    word: 近所
    reading: きんじょ
    meanings:
      - neighbourhood
    example:
      jp: 近所の人はみんな親切です。
      reading: きんじょのひとはみんなしんせつです。
      en: The neighbours are all kind.
  - slug: otagaisama
    word: お互い様
    reading: おたがいさま
    meanings:
      - it goes both ways
    example:
      jp: 困ったときはお互い様です。
      reading: こまったときはおたがいさまです。
      en: You'd do the same for me.
  - slug: genkan
    word: 玄関
    reading: げんかん
    meanings:
      - front door
      - entrance hall
    example:
      jp: 玄関の前に置いておきますね。
      reading: げんかんのまえにおいておきますね。
      en: I'll leave it outside your door.
  - slug: beranda
    word: ベランダ
    reading: ベランダ
    meanings:
      - balcony
    example:
      jp: ベランダでトマトを育ててます。
      reading: ベランダでトマトをそだててます。
      en: I grow tomatoes on my balcony.
passage:
  title: A note from upstairs
  lines:
    - jp: 先日は、テレビの音ですみませんでした。
      reading: せんじつは、テレビのおとですみませんでした。
      en: I'm sorry about the television the other day.
    - jp: つけっぱなしにしないように、タイマーを使うことにしました。
      reading: つけっぱなしにしないように、タイマーをつかうことにしました。
      en: I have decided to use the timer so that I don't leave it on.
    - jp: 実家からみかんが届いたので、玄関に置いておきます。
      reading: じっかからみかんがとどいたので、げんかんにおいておきます。
      en: My parents sent some satsumas, so I'm leaving a few at your door.
    - jp: ちなみに、犯人は大家さんでした。ドラマの話です。
      reading: ちなみに、はんにんはおおやさんでした。ドラマのはなしです。
      en: By the way, the landlord did it. In the drama, I mean.
  questions:
    - question: How will he keep the noise down?
      choices:
        - With headphones
        - With a timer
        - By moving the television
      answer_index: 1
    - question: What has he left at her door?
      choices:
        - Fruit
        - A recording
        - Earplugs
      answer_index: 0
