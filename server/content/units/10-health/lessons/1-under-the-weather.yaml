slug: under-the-weather
title: Under the weather
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Sota arrives for lunch in two scarves, insisting that he is fine.
    lines:
      - speaker: Mio
        jp: ねえ、顔色悪いよ。具合悪いの？
        reading: ねえ、かおいろわるいよ。ぐあいわるいの？
        en: Hey, you look pale. Are you feeling ill?
      - speaker: Sota
        voice: male
        jp: 平気平気。ちょっと体がだるいだけ。
        reading: へいきへいき。ちょっとからだがだるいだけ。
        en: I'm fine, I'm fine. Just a bit sluggish.
      - speaker: Mio
        jp: 咳も出てるじゃん。熱、測った？
        reading: せきもでてるじゃん。ねつ、はかった？
        en: You've got a cough, too. Have you taken your temperature?
      - speaker: Sota
        voice: male
        jp: 測ってない。見たら本当に風邪になる気がして。
        reading: はかってない。みたらほんとうにかぜになるきがして。
        en: No. I feel like if I look, it'll turn into a real cold.
      - speaker: Mio
        jp: もうなってるよ。早く帰って寝たほうがいいって。
        reading: もうなってるよ。はやくかえってねたほうがいいって。
        en: It already has. Seriously, you should go home to bed.
      - speaker: Sota
        voice: male
        jp: そうする。うつしたら悪いし。
        reading: そうする。うつしたらわるいし。
        en: I will. I'd hate to give it to you.
      - speaker: Mio
        jp: あとでおかゆ持ってくね。お大事に。
        reading: あとでおかゆもってくね。おだいじに。
        en: I'll bring some rice porridge round later. Get well soon.
  - type: grammar
    slug: pattern
    pattern: 〜たほうがいい
    meaning: you'd better …
    explanation: Advice to do something takes the casual past form, though it is about the future. Advice not to takes the nai form. A final yo makes it sound caring rather than bossy.
    examples:
      - jp: 病院、行ったほうがいいよ。
        reading: びょういん、いったほうがいいよ。
        en: You'd better see a doctor.
      - jp: 今日は無理しないほうがいいよ。
        reading: きょうはむりしないほうがいいよ。
        en: You'd better not overdo it today.
      - jp: マスクしたほうがいいかな？
        en: Should I wear a mask, do you think?
  - type: speak
    slug: caught-cold
    target:
      jp: なんか、風邪ひいたっぽい。
      reading: なんか、かぜひいたっぽい。
      en: I think I've caught a cold.
    tip: Close your lips for a beat before poi.
  - type: speak
    slug: sluggish
    target:
      jp: 朝から体がだるくて、咳も出るんだ。
      reading: あさからからだがだるくて、せきもでるんだ。
      en: I've felt sluggish all morning, and I've got a cough.
  - type: speak
    slug: see-doctor
    target:
      jp: 早めに病院に行ったほうがいいよ。
      reading: はやめにびょういんにいったほうがいいよ。
      voice: male
      en: You'd better see a doctor sooner rather than later.
    tip: Byō is one sound, held long. Biyōin would send your friend to the hairdresser.
  - type: quiz
    slug: what-remains
    audio:
      jp: 熱はもう下がったんだけど、咳だけ止まらなくて。
      reading: ねつはもうさがったんだけど、せきだけとまらなくて。
      en: My temperature's gone down, but the cough just won't stop.
    question: What is still bothering her?
    choices:
      - A fever
      - A cough
      - A sore throat
      - A runny nose
    answer_index: 1
    explanation: 'Seki dake tomaranai: only the cough won''t stop.'
  - type: speak
    slug: advise-rest
    cue: Tell your friend that they had better rest today.
    prompt:
      voice: male
      jp: 38度あるけど、仕事行こうかな。
      reading: さんじゅうはちどあるけど、しごといこうかな。
      en: I've got a temperature of 38, but I might go to work.
    answers:
      - jp: 今日は休んだほうがいいよ。
        reading: きょうはやすんだほうがいいよ。
        en: You'd better take today off.
      - jp: 休んだほうがいいって。
        reading: やすんだほうがいいって。
      - jp: 今日は寝たほうがいいよ。
        reading: きょうはねたほうがいいよ。
      - jp: 行かないほうがいいよ。
        reading: いかないほうがいいよ。
      - jp: 休んだほうがいいよ。
        reading: やすんだほうがいいよ。
      - jp: 今日は休んだほうがいい。
        reading: きょうはやすんだほうがいい。
  - type: speak
    slug: slight-fever
    cue: Say that you have a slight temperature.
    prompt:
      jp: どうしたの？顔、赤いよ。
      reading: どうしたの？かお、あかいよ。
      en: What's wrong? You look flushed.
    answers:
      - jp: ちょっと熱があるんだ。
        reading: ちょっとねつがあるんだ。
        en: I've got a slight temperature.
      - jp: 少し熱があって。
        reading: すこしねつがあって。
      - jp: ちょっと熱があるみたい。
        reading: ちょっとねつがあるみたい。
      - jp: ちょっと熱っぽい。
        reading: ちょっとねつっぽい。
      - jp: ちょっと熱がある。
        reading: ちょっとねつがある。
      - jp: 少し熱があるんだ。
        reading: すこしねつがあるんだ。
  - type: quiz
    slug: stay-away
    audio:
      voice: male
      jp: うつしたくないから、来ないほうがいいよ。食べ物はあるし。
      reading: うつしたくないから、こないほうがいいよ。たべものはあるし。
      en: I don't want to give it to you, so you'd better not come. I've got food, anyway.
    question: What does he want you to do?
    choices:
      - Bring some food
      - Come round in a mask
      - Ring a doctor
      - Stay away
    answer_index: 3
    explanation: Konai hō ga ii is you'd better not come.
  - type: vocab
    slug: words
vocabulary:
  - slug: kaoiro
    word: 顔色
    reading: かおいろ
    meanings:
      - complexion
      - colour in one's face
    example:
      jp: 顔色、よくなったね。
      reading: かおいろ、よくなったね。
      en: You've got your colour back.
  - slug: guai
    word: 具合
    reading: ぐあい
    voice: male
    meanings:
      - condition
      - how one feels
    example:
      jp: 具合、どう？
      reading: ぐあい、どう？
      voice: male
      en: How are you feeling?
  - slug: karada
    word: 体
    reading: からだ
    meanings:
      - body
      - health
    example:
      jp: 体に気をつけてね。
      reading: からだにきをつけてね。
      en: Look after yourself.
  - slug: darui
    word: だるい
    reading: だるい
    meanings:
      - sluggish
      - drained
    example:
      jp: だるくて起きられない。
      reading: だるくておきられない。
      en: I'm too drained to get up.
  - slug: seki-cough
    word: 咳
    reading: せき
    meanings:
      - cough
    example:
      jp: 咳で全然寝られなかった。
      reading: せきでぜんぜんねられなかった。
      en: My cough kept me up all night.
  - slug: netsu
    word: 熱
    reading: ねつ
    meanings:
      - fever
      - temperature
    example:
      jp: 夜中に熱が出た。
      reading: よなかにねつがでた。
      en: I got a fever in the night.
  - slug: hakaru
    word: 測る
    reading: はかる
    meanings:
      - to measure
    example:
      jp: もう1回測ってみて。
      reading: もういっかいはかってみて。
      en: Try taking it again.
  - slug: kaze-cold
    word: 風邪
    reading: かぜ
    meanings:
      - a cold
    example:
      jp: 風邪、はやってるね。
      reading: かぜ、はやってるね。
      en: There's a cold going round.
  - slug: utsusu-infect
    word: うつす
    reading: うつす
    meanings:
      - to pass on an illness
    example:
      jp: 風邪、うつさないでよ。
      reading: かぜ、うつさないでよ。
      en: Don't give me your cold.
passage:
  title: A note on the door handle
  lines:
    - jp: 寝てるみたいだから、ドアにかけとくね。
      reading: ねてるみたいだから、ドアにかけとくね。
      en: You seem to be asleep, so I'm hanging this on the door.
    - jp: 中身は、おかゆとゼリーと体温計。
      reading: なかみは、おかゆとゼリーとたいおんけい。
      en: Inside are rice porridge, jelly and a thermometer.
    - jp: 明日も熱が下がらなかったら、病院に行ったほうがいいよ。
      reading: あしたもねつがさがらなかったら、びょういんにいったほうがいいよ。
      en: If your temperature isn't down tomorrow, you'd better see a doctor.
    - jp: プリンも買ったけど、途中で私が食べた。
      reading: プリンもかったけど、とちゅうでわたしがたべた。
      en: I bought a crème caramel too, but I ate it on the way.
  questions:
    - question: When should Sota see a doctor?
      choices:
        - If the fever lasts
        - As soon as he wakes up
        - If he can't eat
      answer_index: 0
    - question: What is not in the bag?
      choices:
        - The pot of rice porridge
        - The thermometer
        - The crème caramel
      answer_index: 2
