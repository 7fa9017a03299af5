slug: whats-for-dinner
title: What's for dinner?
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Yuki gets home hungry. Riku has promised to cook.
    lines:
      - speaker: Yuki
        jp: ただいま。おなかすいた。晩ご飯、何？
        reading: ただいま。おなかすいた。ばんごはん、なに？
        en: I'm home. I'm starving. What's for dinner?
      - speaker: Riku
        voice: male
        jp: おかえり。オムライス作るよ。
        reading: おかえり。オムライスつくるよ。
        en: Welcome back. I'm making a rice omelette.
      - speaker: Yuki
        jp: やった。手伝うよ。玉ねぎ、切る？
        reading: やった。てつだうよ。たまねぎ、きる？
        en: Yes! I'll help. Shall I chop the onion?
      - speaker: Riku
        voice: male
        jp: うん。あれ、冷蔵庫に卵がない。
        reading: うん。あれ、れいぞうこにたまごがない。
        en: Yeah. Hang on, there are no eggs in the fridge.
      - speaker: Yuki
        jp: じゃあ、スーパーで買ってくる。ほかには？
        reading: じゃあ、スーパーでかってくる。ほかには？
        en: I'll pop to the supermarket for some. Anything else?
      - speaker: Riku
        voice: male
        jp: 牛乳と、鶏肉と、玉ねぎと、お米。
        reading: ぎゅうにゅうと、とりにくと、たまねぎと、おこめ。
        en: Milk, chicken, onions and rice.
      - speaker: Yuki
        jp: 全部じゃん。もう、お弁当買ってくる。
        reading: ぜんぶじゃん。もう、おべんとうかってくる。
        en: That's everything! Forget it, I'm getting us bentos.
  - type: speak
    slug: home
    target:
      jp: ただいま。おなかすいた。
      en: I'm home. I'm starving.
      accent: ただいま/おなか/すいた
  - type: speak
    slug: pop-out
    target:
      jp: スーパーで牛乳買ってくる。
      reading: スーパーでぎゅうにゅうかってくる。
      en: I'll pop to the supermarket for milk.
    tip: Sūpā and gyūnyū each have two long vowels, so each word takes four beats.
  - type: quiz
    slug: shopping-list
    audio:
      voice: male
      jp: 卵はまだあるから、お米だけ買ってきて。
      reading: たまごはまだあるから、おこめだけかってきて。
      en: We've still got eggs, so just get rice.
    question: What should you buy?
    choices:
      - Eggs and rice
      - Only eggs
      - Only rice
      - Rice and milk
    answer_index: 2
    explanation: Mada aru means that there are still some. Okome dake is "only rice".
  - type: grammar
    slug: pattern
    pattern: 〜てくる
    meaning: go and do, then come back
    explanation: English says "I'll go and buy it". Japanese says "I'll buy it and come". Use te kuru for any quick
      errand, and te kite to send someone else.
    examples:
      - jp: ちょっとコンビニ行ってくる。
        reading: ちょっとコンビニいってくる。
        en: I'm just popping to the convenience store.
      - jp: 手、洗ってくるね。
        reading: て、あらってくるね。
        en: I'll go and wash my hands.
      - jp: 冷蔵庫からお茶、持ってきて。
        reading: れいぞうこからおちゃ、もってきて。
        en: Fetch the tea from the fridge.
  - type: speak
    slug: offer-help
    target:
      jp: 晩ご飯、作るの手伝うよ。
      reading: ばんごはん、つくるのてつだうよ。
      en: I'll help make dinner.
      accent: ばんご'はん/つく'るの/てつだ'うよ
    tip: The first u of tsukuru is whispered, so it sounds like "tskuru".
  - type: speak
    slug: fetch-milk
    cue: Say that you'll go and buy some.
    prompt:
      jp: あ、牛乳がもうない。
      reading: あ、ぎゅうにゅうがもうない。
      en: Oh, we're out of milk.
    answers:
      - jp: じゃあ、買ってくるよ。
        reading: じゃあ、かってくるよ。
        en: I'll go and get some, then.
      - jp: 買ってくる。
        reading: かってくる。
      - jp: 買ってくるね。
        reading: かってくるね。
      - jp: じゃあ、買ってくる。
        reading: じゃあ、かってくる。
      - jp: 牛乳、買ってくるよ。
        reading: ぎゅうにゅう、かってくるよ。
      - jp: スーパーで買ってくる。
        reading: スーパーでかってくる。
      - jp: じゃあ、牛乳買ってくる。
        reading: じゃあ、ぎゅうにゅうかってくる。
  - type: speak
    slug: welcome-back
    cue: Your flatmate has just come in. Give the set reply.
    prompt:
      voice: male
      jp: ただいま。
      en: I'm home.
    answers:
      - jp: おかえり。
        en: Welcome back.
      - jp: あ、おかえり。
      - jp: おかえり。早かったね。
        reading: おかえり。はやかったね。
  - type: quiz
    slug: dinner-plan
    audio:
      jp: 今日は友達と食べてくるから、晩ご飯は要らないよ。
      reading: きょうはともだちとたべてくるから、ばんごはんはいらないよ。
      en: I'm eating out with a friend today, so I won't need dinner.
    question: What is her plan for dinner?
    choices:
      - To eat out first
      - To bring a friend home
      - To cook for everyone
      - To buy a takeaway
    answer_index: 0
    explanation: Tabete kuru is to eat and then come home, so she won't need dinner.
  - type: vocab
    slug: words
vocabulary:
  - slug: tadaima
    word: ただいま
    reading: ただいま
    meanings:
      - I'm home
    accent_position: 0
    example:
      jp: ただいま。外、寒かった。
      reading: ただいま。そと、さむかった。
      en: I'm home. It was cold out.
  - slug: bangohan
    word: 晩ご飯
    reading: ばんごはん
    meanings:
      - dinner
    accent_position: 3
    example:
      jp: 晩ご飯、何がいい？
      reading: ばんごはん、なにがいい？
      en: What do you fancy for dinner?
  - slug: tsukuru
    word: 作る
    reading: つくる
    voice: male
    meanings:
      - to make
      - to cook
    example:
      jp: カレー、作りすぎた。
      reading: カレー、つくりすぎた。
      en: I made too much curry.
  - slug: tetsudau
    word: 手伝う
    reading: てつだう
    meanings:
      - to help
    example:
      jp: 見てないで、手伝ってよ。
      reading: みてないで、てつだってよ。
      en: Don't just watch, give me a hand.
  - slug: kiru-cut
    word: 切る
    reading: きる
    meanings:
      - to cut
    example:
      jp: 野菜、小さく切って。
      reading: やさい、ちいさくきって。
      en: Cut the vegetables up small.
  - slug: reizouko
    word: 冷蔵庫
    reading: れいぞうこ
    meanings:
      - fridge
    example:
      jp: 冷蔵庫のプリン、食べた？
      reading: れいぞうこのプリン、たべた？
      voice: male
      en: Did you eat the pudding in the fridge?
  - slug: suupaa
    word: スーパー
    reading: スーパー
    meanings:
      - supermarket
    example:
      jp: スーパー、まだ開いてるかな。
      reading: スーパー、まだあいてるかな。
      en: I wonder if the supermarket's still open.
  - slug: gyuunyuu
    word: 牛乳
    reading: ぎゅうにゅう
    meanings:
      - milk
    example:
      jp: この牛乳、いつ買ったっけ？
      reading: このぎゅうにゅう、いつかったっけ？
      voice: male
      en: When did we buy this milk again?
  - slug: tamanegi
    word: 玉ねぎ
    reading: たまねぎ
    meanings:
      - onion
    example:
      jp: 泣いてないよ。玉ねぎだよ。
      reading: ないてないよ。たまねぎだよ。
      en: I'm not crying. It's the onions.
passage:
  title: Riku tries again
  lines:
    - jp: 今日こそ晩ご飯、作るよ。
      reading: きょうこそばんごはん、つくるよ。
      en: Today I really am making dinner.
    - jp: スーパーで肉と玉ねぎを買ってきた。
      reading: スーパーでにくとたまねぎをかってきた。
      en: I've been to the supermarket for meat and onions.
    - jp: 野菜も全部切った。
      reading: やさいもぜんぶきった。
      en: I've chopped all the vegetables too.
    - jp: でも、カレーのルーを忘れた。
      reading: でも、カレーのルーをわすれた。
      en: But I forgot the curry roux.
    - jp: 帰りに買ってきてくれない？
      reading: かえりにかってきてくれない？
      en: Could you get some on your way home?
  questions:
    - question: What has Riku already done?
      choices:
        - Cooked the meat and the rice
        - Laid the table
        - Cut the vegetables
      answer_index: 2
    - question: What should Yuki buy?
      choices:
        - Curry roux
        - Onions
        - A carton of milk
      answer_index: 0
