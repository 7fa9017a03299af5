slug: agreeing-to-disagree
title: Agreeing to disagree
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Kenta has been watching videos about moving to the country.
    lines:
      - speaker: Kenta
        voice: male
        jp: やっぱり、田舎で暮らすのが理想だよ。
        reading: やっぱり、いなかでくらすのがりそうだよ。
        en: Living in the country really is the ideal.
      - speaker: Mika
        voice: female
        jp: 確かに。でも、現実は大変じゃない？
        reading: たしかに。でも、げんじつはたいへんじゃない？
        en: True. But isn't the reality hard work?
      - speaker: Kenta
        voice: male
        jp: え、ミカは反対なの？
        reading: え、ミカははんたいなの？
        en: Oh, are you against it?
      - speaker: Mika
        voice: female
        jp: 反対してるわけじゃないよ。価値観は人それぞれだし。
        reading: はんたいしてるわけじゃないよ。かちかんはひとそれぞれだし。
        en: It's not that I'm against it. Everyone has their own values.
      - speaker: Kenta
        voice: male
        jp: じゃあ、賛成ってことで。
        reading: じゃあ、さんせいってことで。
        en: I'll take that as a yes, then.
      - speaker: Mika
        voice: female
        jp: いいけど、虫、平気になったの？
        reading: いいけど、むし、へいきになったの？
        en: Fine, but are you all right with insects now?
  - type: grammar
    slug: pattern
    pattern: 〜わけじゃない
    meaning: It's not that…
    explanation: Use it after a plain form to head off the wrong conclusion. It lets you disagree with
      one part without rejecting the whole.
    examples:
      - jp: 行きたくないわけじゃないよ。
        reading: いきたくないわけじゃないよ。
        en: It's not that I don't want to go.
      - jp: 全部に納得したわけじゃない。
        reading: ぜんぶになっとくしたわけじゃない。
        en: I'm not convinced by all of it.
      - jp: 高ければいいってわけじゃないよね。
        reading: たかければいいってわけじゃないよね。
        en: Expensive doesn't always mean good.
  - type: speak
    slug: true-but
    target:
      jp: 確かにそうだけど、ちょっと極端じゃない？
      reading: たしかにそうだけど、ちょっときょくたんじゃない？
      en: That's true, but isn't it a bit extreme?
    tip: 'The first i in tashika ni is whispered: tash-ka ni.'
  - type: speak
    slug: not-against
    target:
      jp: 別に反対してるわけじゃないよ。
      reading: べつにはんたいしてるわけじゃないよ。
      en: It's not that I'm against it.
  - type: speak
    slug: each-their-own
    target:
      jp: 考え方は人それぞれだよね。
      reading: かんがえかたはひとそれぞれだよね。
      en: Everyone sees things differently.
  - type: speak
    slug: not-angry
    cue: Say it's not that you're angry.
    prompt:
      voice: male
      jp: もしかして、怒ってる？
      reading: もしかして、おこってる？
      en: Are you angry, by any chance?
    answers:
      - jp: 怒ってるわけじゃないよ。
        reading: おこってるわけじゃないよ。
        en: It's not that I'm angry.
      - jp: 別に怒ってるわけじゃない。
        reading: べつにおこってるわけじゃない。
      - jp: ううん、怒ってるわけじゃないよ。
        reading: ううん、おこってるわけじゃないよ。
      - jp: 怒ってるわけじゃない。
        reading: おこってるわけじゃない。
      - jp: 別に怒ってるわけじゃないよ。
        reading: べつにおこってるわけじゃないよ。
  - type: quiz
    slug: real-reason
    audio:
      voice: male
      jp: 都会が嫌なわけじゃないよ。家賃が高すぎるだけ。
      reading: とかいがいやなわけじゃないよ。やちんがたかすぎるだけ。
      en: It's not that I hate the city. The rent's just too high.
    question: What bothers him?
    choices:
      - The crowds
      - The rent
      - The noise
      - His job
    answer_index: 1
    explanation: Wake ja nai rules out hating the city. Dake marks the one real reason.
  - type: speak
    slug: in-favour
    cue: Say you're in favour too.
    prompt:
      jp: 割り勘がいいと思うんだけど、どう？
      reading: わりかんがいいとおもうんだけど、どう？
      en: I think we should split it. What do you say?
    answers:
      - jp: 私も賛成。
        reading: わたしもさんせい。
        en: I'm in favour too.
      - jp: 僕も賛成。
        reading: ぼくもさんせい。
      - jp: うん、賛成。
        reading: うん、さんせい。
      - jp: いいね、賛成だよ。
        reading: いいね、さんせいだよ。
      - jp: 賛成。
        reading: さんせい。
      - jp: 私も賛成だよ。
        reading: わたしもさんせいだよ。
  - type: quiz
    slug: convinced
    audio:
      jp: 言いたいことはわかるけど、まだ納得できないな。
      reading: いいたいことはわかるけど、まだなっとくできないな。
      en: I see what you mean, but I'm still not convinced.
    question: Where does she stand?
    choices:
      - She fully agrees
      - She didn't understand him
      - She isn't convinced
      - She doesn't care
    answer_index: 2
    explanation: Wakaru is understanding. Nattoku is accepting it as well.
  - type: vocab
    slug: words
vocabulary:
  - slug: risou
    word: 理想
    reading: りそう
    meanings:
      - ideal
    example:
      jp: 理想が高すぎるよ。
      reading: りそうがたかすぎるよ。
      en: Your standards are too high.
  - slug: tashikani
    word: 確かに
    reading: たしかに
    meanings:
      - 'true'
      - certainly
    example:
      jp: 確かに、そのほうが早いね。
      reading: たしかに、そのほうがはやいね。
      en: True, that way's quicker.
  - slug: genjitsu
    word: 現実
    reading: げんじつ
    meanings:
      - reality
    example:
      jp: 現実は甘くないね。
      reading: げんじつはあまくないね。
      en: Real life isn't that easy.
  - slug: hantai-suru
    word: 反対する
    reading: はんたいする
    meanings:
      - to oppose
      - to be against
    example:
      jp: 親は留学に反対してる。
      reading: おやはりゅうがくにはんたいしてる。
      en: My parents are against me studying abroad.
  - slug: kachikan
    word: 価値観
    reading: かちかん
    meanings:
      - values
    example:
      jp: あの二人、価値観が似てる。
      reading: あのふたり、かちかんがにてる。
      en: Those two have similar values.
  - slug: sorezore
    word: それぞれ
    reading: それぞれ
    meanings:
      - each
      - each their own
    example:
      jp: それぞれ好きなの選ぼう。
      reading: それぞれすきなのえらぼう。
      en: Let's each pick what we like.
  - slug: sansei
    word: 賛成
    reading: さんせい
    meanings:
      - agreement
      - being in favour
    example:
      jp: 賛成の人、手を挙げて。
      reading: さんせいのひと、てをあげて。
      en: Hands up if you're in favour.
  - slug: nattoku
    word: 納得
    reading: なっとく
    meanings:
      - being convinced
    example:
      jp: 理由を聞いて納得した。
      reading: りゆうをきいてなっとくした。
      en: It made sense once I heard why.
  - slug: kyokutan
    word: 極端
    reading: きょくたん
    meanings:
      - extreme
    example:
      jp: それは極端な例だよ。
      reading: それはきょくたんなれいだよ。
      en: That's an extreme example.
passage:
  title: A trial weekend
  lines:
    - jp: 週末だけ、山の村に泊まってみた。
      reading: しゅうまつだけ、やまのむらにとまってみた。
      en: I tried staying in a mountain village for the weekend.
    - jp: 星はきれいで、まさに理想どおりだった。
      reading: ほしはきれいで、まさにりそうどおりだった。
      en: The stars were beautiful, just as I'd dreamed.
    - jp: でも、お風呂に大きなクモがいた。
      reading: でも、おふろにおおきなクモがいた。
      en: But there was a big spider in the bath.
    - jp: あきらめたわけじゃないけど、もう少し考える。
      reading: あきらめたわけじゃないけど、もうすこしかんがえる。
      en: I haven't given up, but I'll think about it a bit more.
  questions:
    - question: What did he love?
      choices:
        - The bath
        - The local food
        - The stars
      answer_index: 2
    - question: What has he decided?
      choices:
        - To think it over
        - To give up the idea
        - To move at once
      answer_index: 0
