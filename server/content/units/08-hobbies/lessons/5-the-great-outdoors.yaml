slug: the-great-outdoors
title: The great outdoors
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mio has talked Sota into climbing a mountain.
    lines:
      - speaker: Sota
        voice: male
        jp: ねえ、頂上まだ？ちょっと休憩しよう。
        reading: ねえ、ちょうじょうまだ？ちょっときゅうけいしよう。
        en: Are we near the top yet? Let's have a break.
      - speaker: Mio
        jp: まだ15分しか登ってないよ。
        reading: まだじゅうごふんしかのぼってないよ。
        en: We've only been climbing for fifteen minutes.
      - speaker: Sota
        voice: male
        jp: 登山って、こんなにきついの？
        reading: とざんって、こんなにきついの？
        en: Is hiking always this hard?
      - speaker: Mio
        jp: 上の景色は最高だよ。紅葉は今しか見られないし。
        reading: うえのけしきはさいこうだよ。こうようはいましかみられないし。
        en: The view up there is amazing. And you can only see the autumn leaves now.
      - speaker: Sota
        voice: male
        jp: リュックが重くてさ。
        reading: リュックがおもくてさ。
        en: It's this heavy rucksack.
      - speaker: Mio
        jp: 何が入ってるの？
        reading: なにがはいってるの？
        en: What have you got in there?
      - speaker: Sota
        voice: male
        jp: テント。買ったばかりだから、見せたくて。
        reading: テント。かったばかりだから、みせたくて。
        en: A tent. I've just bought it, and I wanted to show you.
  - type: grammar
    slug: pattern
    pattern: 〜しか〜ない
    meaning: only …, nothing but …
    explanation: Shika always takes a negative verb. Unlike dake, it adds the feeling that this is not much, or that there is no other chance.
    examples:
      - jp: 水、これしかないよ。
        reading: みず、これしかないよ。
        en: This is all the water we've got.
      - jp: キャンプは1回しかしたことない。
        reading: キャンプはいっかいしかしたことない。
        en: I've only been camping once.
      - jp: こんな星、山でしか見られないよ。
        reading: こんなほし、やまでしかみられないよ。
        en: You only get stars like this in the mountains.
  - type: quiz
    slug: what-is-left
    audio:
      jp: パンは全部食べちゃったから、バナナしかないよ。
      reading: パンはぜんぶたべちゃったから、バナナしかないよ。
      en: We've eaten all the bread, so there are only bananas.
    question: What is left to eat?
    choices:
      - Bread
      - Bread and bananas
      - Nothing at all
      - Bananas
    answer_index: 3
    explanation: Banana shika nai sounds negative, but it means that there are bananas and nothing else.
  - type: speak
    slug: take-a-break
    target:
      jp: ちょっと休憩しない？
      reading: ちょっときゅうけいしない？
      en: Shall we have a little break?
    tip: 'Kyūkei is two long sounds: kyū, kē.'
  - type: speak
    slug: view
    target:
      jp: うわあ、すごい景色！
      reading: うわあ、すごいけしき！
      en: Wow, what a view!
    tip: 'Whisper the first i of keshiki: keshki.'
  - type: speak
    slug: only-here
    target:
      jp: ここでしか見られないよ。
      reading: ここでしかみられないよ。
      en: You can't see this anywhere else.
  - type: speak
    slug: only-one
    cue: Say that you only have one.
    prompt:
      voice: male
      jp: おにぎり、まだある？
      en: Any rice balls left?
    answers:
      - jp: 1個しかないよ。
        reading: いっこしかないよ。
        en: I've only got one.
      - jp: 1つしかない。
        reading: ひとつしかない。
      - jp: もう1個しかない。
        reading: もういっこしかない。
      - jp: あと1つだけ。
        reading: あとひとつだけ。
      - jp: 1つしかないよ。
        reading: ひとつしかないよ。
      - jp: 1個しかない。
        reading: いっこしかない。
      - jp: 1つだけあるよ。
        reading: ひとつだけあるよ。
  - type: quiz
    slug: way-down
    audio:
      voice: male
      jp: 頂上までは歩いて、帰りはロープウェイに乗ろう。
      reading: ちょうじょうまではあるいて、かえりはロープウェイにのろう。
      en: Let's walk to the top and take the cable car back.
    question: What is his plan?
    choices:
      - Ride up, walk down
      - Walk up, ride down
      - Walk there and back again
      - Camp at the top
    answer_index: 1
    explanation: Kaeri wa, on the way back, goes with the cable car.
  - type: speak
    slug: how-far
    cue: Ask how much further it is to the top.
    answers:
      - jp: 頂上まで、あとどのくらい？
        reading: ちょうじょうまで、あとどのくらい？
        en: How much further to the top?
      - jp: 頂上まで、あと何分？
        reading: ちょうじょうまで、あとなんぷん？
      - jp: 頂上まで、どれくらい？
        reading: ちょうじょうまで、どれくらい？
      - jp: あとどのくらい？
      - jp: 頂上まで、どのくらい？
        reading: ちょうじょうまで、どのくらい？
      - jp: 頂上まで、あとどれくらい？
        reading: ちょうじょうまで、あとどれくらい？
  - type: vocab
    slug: words
vocabulary:
  - slug: choujou
    word: 頂上
    reading: ちょうじょう
    meanings:
      - summit
    example:
      jp: 頂上でお昼にしよう。
      reading: ちょうじょうでおひるにしよう。
      en: Let's have lunch at the top.
  - slug: kyuukei
    word: 休憩
    reading: きゅうけい
    meanings:
      - break
      - rest
    example:
      jp: ここで5分休憩ね。
      reading: ここでごふんきゅうけいね。
      en: Five minutes' rest here.
  - slug: noboru
    word: 登る
    reading: のぼる
    voice: male
    meanings:
      - to climb
    example:
      jp: いつか富士山に登りたい。
      reading: いつかふじさんにのぼりたい。
      en: I want to climb Mount Fuji one day.
  - slug: tozan
    word: 登山
    reading: とざん
    meanings:
      - mountain hiking
    example:
      jp: 登山の靴、持ってる？
      reading: とざんのくつ、もってる？
      en: Have you got hiking boots?
  - slug: keshiki
    word: 景色
    reading: けしき
    meanings:
      - view
      - scenery
    example:
      jp: ここ、景色いいね。
      reading: ここ、けしきいいね。
      voice: male
      en: Nice view from here.
  - slug: kouyou
    word: 紅葉
    reading: こうよう
    meanings:
      - autumn leaves
    example:
      jp: 紅葉、見に行かない？
      reading: こうよう、みにいかない？
      en: Fancy going to see the autumn leaves?
  - slug: ryukku
    word: リュック
    reading: リュック
    voice: male
    meanings:
      - rucksack
    example:
      jp: 地図はリュックの中だよ。
      reading: ちずはリュックのなかだよ。
      en: The map's in the rucksack.
  - slug: kyanpu
    word: キャンプ
    reading: キャンプ
    meanings:
      - camping
    example:
      jp: 夏はキャンプに行こう。
      reading: なつはキャンプにいこう。
      en: Let's go camping this summer.
  - slug: hoshi
    word: 星
    reading: ほし
    meanings:
      - star
    example:
      jp: 今日は星がきれいだね。
      reading: きょうはほしがきれいだね。
      en: The stars are lovely tonight.
passage:
  title: Sota's photo post
  lines:
    - jp: 初めての登山。頂上まで3時間かかった。
      reading: はじめてのとざん。ちょうじょうまでさんじかんかかった。
      en: My first hike. It took three hours to reach the top.
    - jp: でも、曇ってて、上からは雲しか見えなかった。
      reading: でも、くもってて、うえからはくもしかみえなかった。
      en: But it was overcast, and all we could see was cloud.
    - jp: 頂上で食べたカップラーメンは最高だった。
      reading: ちょうじょうでたべたカップラーメンはさいこうだった。
      en: The instant noodles at the summit were the best ever.
    - jp: テントは1回も使わなかった。
      reading: テントはいっかいもつかわなかった。
      en: I didn't use the tent once.
  questions:
    - question: What could they see from the top?
      choices:
        - Only cloud
        - Mount Fuji
        - Autumn leaves
      answer_index: 0
    - question: What did Sota enjoy most?
      choices:
        - Sleeping in the tent
        - The noodles
        - The climb
      answer_index: 1
