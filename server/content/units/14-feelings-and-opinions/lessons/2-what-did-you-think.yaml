slug: what-did-you-think
title: What did you think?
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mika and Kenta come out of the cinema.
    lines:
      - speaker: Mika
        voice: female
        jp: すごく感動した！感想は？
        reading: すごくかんどうした！かんそうは？
        en: I was so moved! What did you think?
      - speaker: Kenta
        voice: male
        jp: うーん、正直、微妙だったかな。
        reading: うーん、しょうじき、びみょうだったかな。
        en: Hmm. Honestly, I wasn't sure about it.
      - speaker: Mika
        voice: female
        jp: え、意外。つまらなかった？
        reading: え、いがい。つまらなかった？
        en: Oh, I'm surprised. Was it boring?
      - speaker: Kenta
        voice: male
        jp: つまらないってほどじゃないけど、最後が物足りない。
        reading: つまらないってほどじゃないけど、さいごがものたりない。
        en: I wouldn't say boring, but the ending left me wanting more.
      - speaker: Mika
        voice: female
        jp: でも、隣で泣いてたよね？
        reading: でも、となりでないてたよね？
        en: But you were crying next to me, weren't you?
      - speaker: Kenta
        voice: male
        jp: あれは、犬に共感しただけ。
        reading: あれは、いぬにきょうかんしただけ。
        en: I just felt for the dog, that's all.
  - type: grammar
    slug: pattern
    pattern: 〜ってほどじゃない
    meaning: I wouldn't go so far as…
    explanation: Quote a word that is too strong, then take the edge off it. Follow with けど and what you
      really think.
    examples:
      - jp: 嫌いってほどじゃないよ。
        reading: きらいってほどじゃないよ。
        en: I wouldn't say I dislike it.
      - jp: 泣くってほどじゃないけど、よかった。
        reading: なくってほどじゃないけど、よかった。
        en: It didn't make me cry, but it was good.
      - jp: ファンってほどじゃないんだ。
        en: I wouldn't call myself a fan.
  - type: speak
    slug: honestly
    target:
      jp: 正直、ちょっと微妙だった。
      reading: しょうじき、ちょっとびみょうだった。
      en: Honestly, it was a bit so-so.
    tip: Bimyō is three beats, bi-myo-o. Don't split myo in two.
  - type: quiz
    slug: verdict
    audio:
      voice: male
      jp: 期待してなかったけど、意外とよかったよ。
      reading: きたいしてなかったけど、いがいとよかったよ。
      en: I wasn't expecting much, but it was surprisingly good.
    question: What did he think?
    choices:
      - It was as bad as he feared
      - It was too long
      - It let him down
      - Better than he expected
    answer_index: 3
    explanation: Igai to yokatta means surprisingly good.
  - type: speak
    slug: moved
    target:
      jp: 最後のシーン、本当に感動した。
      reading: さいごのシーン、ほんとうにかんどうした。
      en: The last scene really moved me.
  - type: speak
    slug: wanting-more
    target:
      jp: 悪くないけど、なんか物足りない。
      reading: わるくないけど、なんかものたりない。
      en: It's not bad, but something's missing.
  - type: speak
    slug: not-dislike
    cue: Say you wouldn't go so far as to say you dislike it.
    prompt:
      jp: ホラー、嫌いなの？
      reading: ホラー、きらいなの？
      en: Do you dislike horror?
    answers:
      - jp: 嫌いってほどじゃないよ。
        reading: きらいってほどじゃないよ。
        en: I wouldn't say I dislike it.
      - jp: 嫌いってほどじゃない。
        reading: きらいってほどじゃない。
      - jp: いや、嫌いってほどじゃないけど。
        reading: いや、きらいってほどじゃないけど。
      - jp: ううん、嫌いってほどじゃないよ。
        reading: ううん、きらいってほどじゃないよ。
  - type: quiz
    slug: her-complaint
    audio:
      jp: 音楽は好みだけど、話がちょっと退屈だった。
      reading: おんがくはこのみだけど、はなしがちょっとたいくつだった。
      en: The music was my kind of thing, but the story was a bit dull.
    question: What didn't she like?
    choices:
      - The music
      - The story
      - The acting
      - The seats
    answer_index: 1
    explanation: Hanashi ga taikutsu says the story was dull.
  - type: speak
    slug: surprisingly-good
    cue: Say it was surprisingly good.
    prompt:
      voice: male
      jp: あのドラマ、どうだった？
      en: How was that series?
    answers:
      - jp: 意外とよかったよ。
        reading: いがいとよかったよ。
        en: It was surprisingly good.
      - jp: 意外とおもしろかった。
        reading: いがいとおもしろかった。
      - jp: 思ったよりよかったよ。
        reading: おもったよりよかったよ。
      - jp: 意外とよかった。
        reading: いがいとよかった。
      - jp: 思ったよりおもしろかった。
        reading: おもったよりおもしろかった。
  - type: vocab
    slug: words
vocabulary:
  - slug: kandou
    word: 感動
    reading: かんどう
    voice: male
    meanings:
      - being moved
    example:
      jp: 手紙を読んで感動した。
      reading: てがみをよんでかんどうした。
      en: I was moved by the letter.
  - slug: kansou
    word: 感想
    reading: かんそう
    meanings:
      - impressions
      - thoughts
    example:
      jp: 読んだら感想聞かせて。
      reading: よんだらかんそうきかせて。
      en: Tell me what you think when you've read it.
  - slug: shoujiki
    word: 正直
    reading: しょうじき
    meanings:
      - honestly
      - honest
    example:
      jp: 正直に言っていいよ。
      reading: しょうじきにいっていいよ。
      en: You can be honest.
  - slug: bimyou
    word: 微妙
    reading: びみょう
    meanings:
      - so-so
      - iffy
    example:
      jp: この色、微妙じゃない？
      reading: このいろ、びみょうじゃない？
      en: Isn't this colour a bit iffy?
  - slug: konomi
    word: 好み
    reading: このみ
    meanings:
      - taste
      - preference
    example:
      jp: こういう映画、好みでしょ。
      reading: こういうえいが、このみでしょ。
      en: This kind of film is your sort of thing, isn't it?
  - slug: monotarinai
    word: 物足りない
    reading: ものたりない
    meanings:
      - not quite enough
    example:
      jp: サラダだけじゃ物足りない。
      reading: サラダだけじゃものたりない。
      en: Just a salad isn't quite enough.
  - slug: kyoukan
    word: 共感
    reading: きょうかん
    meanings:
      - empathy
      - relating to
    example:
      jp: この歌詞、すごく共感できる。
      reading: このかし、すごくきょうかんできる。
      en: I can really relate to these lyrics.
  - slug: kitai
    word: 期待
    reading: きたい
    meanings:
      - expectation
      - hope
    example:
      jp: あんまり期待しないでね。
      reading: あんまりきたいしないでね。
      en: Don't get your hopes up.
  - slug: taikutsu
    word: 退屈
    reading: たいくつ
    meanings:
      - dull
      - bored
    example:
      jp: 雨の日は退屈だな。
      reading: あめのひはたいくつだな。
      en: Rainy days are so dull.
passage:
  title: Kenta's review
  lines:
    - jp: 期待しすぎたせいか、前半は少し退屈だった。
      reading: きたいしすぎたせいか、ぜんはんはすこしたいくつだった。
      en: Maybe I expected too much, but the first half was a little dull.
    - jp: 名作ってほどじゃないと思う。
      reading: めいさくってほどじゃないとおもう。
      en: I wouldn't call it a masterpiece.
    - jp: ただ、犬の演技には感動した。
      reading: ただ、いぬのえんぎにはかんどうした。
      en: The dog's acting did move me, though.
    - jp: 来週、一人でもう一回見に行く。
      reading: らいしゅう、ひとりでもういっかいみにいく。
      en: Next week I'm going to see it again on my own.
  questions:
    - question: What was dull?
      choices:
        - The first half
        - The final scene
        - The dog
      answer_index: 0
    - question: What will he do next week?
      choices:
        - Adopt a dog of his own
        - Read the book
        - See it again
      answer_index: 2
