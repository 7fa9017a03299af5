slug: running-late
title: Running late
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: It is five on Sunday. Mio is under the giant cat when her phone rings.
    lines:
      - speaker: Sota
        voice: male
        jp: ごめん、ちょっと遅れそう。
        reading: ごめん、ちょっとおくれそう。
        en: Sorry, looks like I'll be a bit late.
      - speaker: Mio
        jp: また遅刻？今どこ？
        reading: またちこく？いまどこ？
        en: Late again? Where are you?
      - speaker: Sota
        voice: male
        jp: 向かってる途中。バスが渋滞で動かなくて。
        reading: むかってるとちゅう。バスがじゅうたいでうごかなくて。
        en: On my way. The bus is stuck in traffic.
      - speaker: Mio
        jp: 5時半の予約には間に合いそう？
        reading: ごじはんのよやくにはまにあいそう？
        en: Think you'll make our half-five booking?
      - speaker: Sota
        voice: male
        jp: ぎりぎりかな。先に入ってて。
        reading: ぎりぎりかな。さきにはいってて。
        en: Only just. Go in without me.
      - speaker: Mio
        jp: わかった。一番高いの頼むね。
        reading: わかった。いちばんたかいのたのむね。
        en: Fine. I'm ordering the most expensive thing.
  - type: grammar
    slug: pattern
    pattern: 〜そう
    meaning: it looks like … will happen
    explanation: 'Swap masu for sō to say how things are shaping up: okuremasu becomes okuresō. With a rising voice it asks for a best guess.'
    examples:
      - jp: 雨、降りそうだね。
        reading: あめ、ふりそうだね。
        en: Looks like rain.
      - jp: 何時に着きそう？
        reading: なんじにつきそう？
        en: When do you think you'll arrive?
      - jp: もう少しかかりそう。
        reading: もうすこしかかりそう。
        en: Looks like it'll take a bit longer.
  - type: quiz
    slug: how-late
    audio:
      jp: 電車が止まってて、20分ぐらい遅れそう。
      reading: でんしゃがとまってて、にじゅっぷんぐらいおくれそう。
      en: The trains have stopped, so I'll be about 20 minutes late.
    question: How late will she be?
    choices:
      - 2 minutes
      - 20 minutes
      - 12 minutes
      - 10 minutes
    answer_index: 1
    explanation: Nijuppun is 20 minutes; 12 would be jūnifun.
  - type: speak
    slug: five-late
    target:
      jp: ごめん、5分遅れそう。
      reading: ごめん、ごふんおくれそう。
      en: Sorry, I'll be five minutes late.
    tip: Keep the final sō long.
  - type: speak
    slug: on-my-way
    target:
      jp: 今、急いで向かってる。
      reading: いま、いそいでむかってる。
      en: I'm coming as fast as I can.
    tip: Hold a silent beat before te in mukatteru.
  - type: speak
    slug: just-made-it
    target:
      jp: ぎりぎり間に合った。
      reading: ぎりぎりまにあった。
      en: I only just made it.
  - type: speak
    slug: go-ahead
    cue: Tell your friend to go in ahead of you.
    prompt:
      jp: お店の前で待ってようか？
      reading: おみせのまえでまってようか？
      en: Shall I wait outside the restaurant?
    answers:
      - jp: 先に入ってて。
        reading: さきにはいってて。
        en: Go in without me.
      - jp: ううん、先に入って。
        reading: ううん、さきにはいって。
      - jp: 先に入ってていいよ。
        reading: さきにはいってていいよ。
      - jp: 先に入って。
        reading: さきにはいって。
      - jp: ううん、先に入ってて。
        reading: ううん、さきにはいってて。
  - type: speak
    slug: will-make-it
    cue: Say yes, it looks like you will make it.
    prompt:
      voice: male
      jp: 映画、間に合う？
      reading: えいが、まにあう？
      en: Will you make the film?
    answers:
      - jp: うん、間に合いそう。
        reading: うん、まにあいそう。
        en: Yes, looks like it.
      - jp: ぎりぎり間に合いそう。
        reading: ぎりぎりまにあいそう。
      - jp: うん、間に合うと思う。
        reading: うん、まにあうとおもう。
      - jp: 間に合いそう。
        reading: まにあいそう。
      - jp: うん、間に合いそうだよ。
        reading: うん、まにあいそうだよ。
  - type: quiz
    slug: reaction
    audio:
      voice: male
      jp: 急がなくていいよ。こっちもまだ途中だから。
      reading: いそがなくていいよ。こっちもまだとちゅうだから。
      en: No need to rush. I'm still on my way too.
    question: Why is there no rush?
    choices:
      - He has gone home
      - The film has been cancelled
      - He has found a café
      - He isn't there yet
    answer_index: 3
    explanation: Mada tochū means still on the way.
  - type: vocab
    slug: words
vocabulary:
  - slug: okureru
    word: 遅れる
    reading: おくれる
    meanings:
      - to be late
    example:
      jp: 遅れてごめん。
      reading: おくれてごめん。
      en: Sorry I'm late.
  - slug: chikoku
    word: 遅刻
    reading: ちこく
    meanings:
      - being late
    example:
      jp: 明日は遅刻しないでね。
      reading: あしたはちこくしないでね。
      en: Don't be late tomorrow.
  - slug: mukau
    word: 向かう
    reading: むかう
    meanings:
      - to head for
    example:
      jp: 今から向かうね。
      reading: いまからむかうね。
      en: Heading over now.
  - slug: tochuu
    word: 途中
    reading: とちゅう
    meanings:
      - on the way
      - partway
    example:
      jp: 途中でコンビニに寄るね。
      reading: とちゅうでコンビニによるね。
      en: I'll pop into a shop on the way.
  - slug: juutai
    word: 渋滞
    reading: じゅうたい
    meanings:
      - traffic jam
    example:
      jp: すごい渋滞だね。
      reading: すごいじゅうたいだね。
      en: The traffic's terrible.
  - slug: maniau
    word: 間に合う
    reading: まにあう
    meanings:
      - to be in time
    example:
      jp: 走れば間に合うよ。
      reading: はしればまにあうよ。
      en: You'll make it if you run.
  - slug: girigiri
    word: ぎりぎり
    reading: ぎりぎり
    meanings:
      - only just
      - at the last moment
    example:
      jp: いつもぎりぎりだね。
      en: You always cut it fine.
  - slug: saki-ni
    word: 先に
    reading: さきに
    meanings:
      - ahead
      - first
    example:
      jp: 先に食べてて。
      reading: さきにたべてて。
      en: Start eating without me.
  - slug: ugoku
    word: 動く
    reading: うごく
    meanings:
      - to move
      - to be running
    example:
      jp: 電車、やっと動いた。
      reading: でんしゃ、やっとうごいた。
      en: The train's finally moving.
passage:
  title: Mio's diary
  lines:
    - jp: ソウタは今日も遅刻した。
      reading: ソウタはきょうもちこくした。
      en: Sota was late again today.
    - jp: 途中でバスを降りて、お店まで走ってきた。
      reading: とちゅうでバスをおりて、おみせまではしってきた。
      en: He got off the bus partway and ran to the restaurant.
    - jp: 泣きそうな顔だったから、怒らなかった。
      reading: なきそうなかおだったから、おこらなかった。
      en: He looked about to cry, so I didn't get cross.
    - jp: でも、デザートは2つ頼んだ。
      reading: でも、デザートはふたつたのんだ。
      en: I did order two puddings, though.
  questions:
    - question: How did Sota finish his journey?
      choices:
        - By taxi
        - By train
        - On foot
      answer_index: 2
    - question: What did Mio do?
      choices:
        - Ordered extra
        - Told him off loudly
        - Went home
      answer_index: 0
