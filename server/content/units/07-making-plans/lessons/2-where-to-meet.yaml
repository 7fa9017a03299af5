slug: where-to-meet
title: Where shall we meet?
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mio and Sota need a meeting spot in the busiest station in Japan.
    lines:
      - speaker: Sota
        voice: male
        jp: 明日の待ち合わせ、どこにする？
        reading: あしたのまちあわせ、どこにする？
        en: Where shall we meet tomorrow?
      - speaker: Mio
        jp: 新宿の東口に5時集合は？
        reading: しんじゅくのひがしぐちにごじしゅうごうは？
        en: How about five at Shinjuku's east exit?
      - speaker: Sota
        voice: male
        jp: あそこ、人が多いよね。何か目印ある？
        reading: あそこ、ひとがおおいよね。なにかめじるしある？
        en: It's so crowded there. Is there a landmark?
      - speaker: Mio
        jp: 広場から大きい猫が見えるよ。
        reading: ひろばからおおきいねこがみえるよ。
        en: You can see a giant cat from the square.
      - speaker: Sota
        voice: male
        jp: え、猫？
        reading: え、ねこ？
        en: What, a cat?
      - speaker: Mio
        jp: ビルの看板だよ。着いたら連絡して。
        reading: ビルのかんばんだよ。ついたられんらくして。
        en: It's a billboard. Message me when you get there.
  - type: grammar
    slug: pattern
    pattern: 〜たら
    meaning: when …, if …
    explanation: Add ra to the casual past form. It says what you will do once something has happened, even though it is still in the future.
    examples:
      - jp: 仕事が終わったら行くね。
        reading: しごとがおわったらいくね。
        en: I'll come when I finish work.
      - jp: 場所が決まったら教えて。
        reading: ばしょがきまったらおしえて。
        en: Tell me once the place is decided.
      - jp: 雨だったら、中で待ってて。
        reading: あめだったら、なかでまってて。
        en: If it's raining, wait inside.
  - type: speak
    slug: where
    target:
      jp: 待ち合わせ、どこにする？
      reading: まちあわせ、どこにする？
      en: Where shall we meet?
  - type: speak
    slug: will-message
    target:
      jp: 着いたら連絡するね。
      reading: ついたられんらくするね。
      en: I'll message you when I get there.
    tip: 'The n in renraku is a whole beat: re-n-ra-ku.'
  - type: speak
    slug: meet-there
    target:
      jp: じゃあ、現地集合にしよう。
      reading: じゃあ、げんちしゅうごうにしよう。
      en: Let's just meet at the venue, then.
    tip: Shūgō is four beats, with two long vowels.
  - type: quiz
    slug: which-spot
    audio:
      jp: 駅は混むから、本屋の前で待ってるね。
      reading: えきはこむから、ほんやのまえでまってるね。
      en: The station gets busy, so I'll wait outside the bookshop.
    question: Where will she wait?
    choices:
      - In front of the station
      - Inside a bookshop
      - On the platform
      - Outside a bookshop
    answer_index: 3
    explanation: Hon'ya no mae is in front of the bookshop.
  - type: speak
    slug: suggest-exit
    cue: Suggest the east exit.
    prompt:
      voice: male
      jp: どこで会う？
      reading: どこであう？
      en: Where shall we meet?
    answers:
      - jp: 東口はどう？
        reading: ひがしぐちはどう？
        en: How about the east exit?
      - jp: 東口にしよう。
        reading: ひがしぐちにしよう。
      - jp: 東口で会おう。
        reading: ひがしぐちであおう。
      - jp: 東口にしない？
        reading: ひがしぐちにしない？
      - jp: 東口で会わない？
        reading: ひがしぐちであわない？
  - type: quiz
    slug: when-ring
    audio:
      voice: male
      jp: 電車を降りたら電話するよ。
      reading: でんしゃをおりたらでんわするよ。
      en: I'll ring when I get off the train.
    question: When will he ring?
    choices:
      - Before getting on the train
      - After getting off
      - When he leaves home
      - When he finishes work
    answer_index: 1
    explanation: Oritara means once I have got off.
  - type: speak
    slug: tell-me
    cue: Ask your friend to let you know when they arrive.
    answers:
      - jp: 着いたら連絡して。
        reading: ついたられんらくして。
        en: Let me know when you arrive.
      - jp: 着いたら教えて。
        reading: ついたらおしえて。
      - jp: 着いたら電話してね。
        reading: ついたらでんわしてね。
      - jp: 着いたら連絡してね。
        reading: ついたられんらくしてね。
      - jp: 着いたら教えてね。
        reading: ついたらおしえてね。
  - type: vocab
    slug: words
vocabulary:
  - slug: machiawase
    word: 待ち合わせ
    reading: まちあわせ
    meanings:
      - meeting up
    example:
      jp: 待ち合わせは何時？
      reading: まちあわせはなんじ？
      en: What time are we meeting?
  - slug: shuugou
    word: 集合
    reading: しゅうごう
    voice: male
    meanings:
      - gathering
      - meeting as a group
    example:
      jp: 10時に集合ね。
      reading: じゅうじにしゅうごうね。
      en: We meet at ten, OK?
  - slug: mejirushi
    word: 目印
    reading: めじるし
    meanings:
      - landmark
      - thing to look out for
    example:
      jp: 赤い帽子が目印だよ。
      reading: あかいぼうしがめじるしだよ。
      en: Look out for my red hat.
  - slug: hiroba
    word: 広場
    reading: ひろば
    voice: male
    meanings:
      - square
      - plaza
    example:
      jp: 駅前の広場にいるよ。
      reading: えきまえのひろばにいるよ。
      en: I'm in the square by the station.
  - slug: kanban
    word: 看板
    reading: かんばん
    meanings:
      - sign
      - billboard
    example:
      jp: 青い看板、見える？
      reading: あおいかんばん、みえる？
      en: Can you see a blue sign?
  - slug: renraku
    word: 連絡
    reading: れんらく
    meanings:
      - contact
      - getting in touch
    example:
      jp: あとで連絡するね。
      reading: あとでれんらくするね。
      en: I'll be in touch later.
  - slug: basho
    word: 場所
    reading: ばしょ
    meanings:
      - place
      - location
    example:
      jp: 場所、わかる？
      reading: ばしょ、わかる？
      en: Do you know where it is?
  - slug: kimaru
    word: 決まる
    reading: きまる
    meanings:
      - to be decided
    example:
      jp: お店、決まった？
      reading: おみせ、きまった？
      en: Have we settled on a restaurant?
  - slug: genchi
    word: 現地
    reading: げんち
    meanings:
      - the place itself
      - on site
    example:
      jp: 現地で会おう。
      reading: げんちであおう。
      en: See you there.
passage:
  title: Saturday's fireworks
  lines:
    - jp: 土曜の花火、6時に公園の広場に集合ね。
      reading: どようのはなび、ろくじにこうえんのひろばにしゅうごうね。
      en: For Saturday's fireworks, meet at six in the square in the park.
    - jp: 目印は大きい時計。
      reading: めじるしはおおきいとけい。
      en: Look for the big clock.
    - jp: 場所がわからなかったら、電話して。
      reading: ばしょがわからなかったら、でんわして。
      en: Ring me if you can't find it.
    - jp: 雨が降ったら、うちでピザにしよう。
      reading: あめがふったら、うちでピザにしよう。
      en: If it rains, let's have pizza at mine.
  questions:
    - question: What should everyone look for?
      choices:
        - A clock
        - A fountain
        - A blue sign
      answer_index: 0
    - question: What happens if it rains?
      choices:
        - They go on Sunday instead
        - They eat at home
        - They see a film
      answer_index: 1
