slug: where-does-it-hurt
title: Where does it hurt?
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Mio limps into the surgery in her tennis kit.
    lines:
      - speaker: Mio
        jp: 転んで、足首をひねっちゃったんです。
        reading: ころんで、あしくびをひねっちゃったんです。
        en: I fell over and twisted my ankle.
      - speaker: Doctor
        voice: male
        jp: テニスでのけがですか。ここを押すと、どうですか。
        reading: テニスでのけがですか。ここをおすと、どうですか。
        en: A tennis injury? How is it when I press here?
      - speaker: Mio
        jp: 痛いです！歩くと、ずきずきします。
        reading: いたいです！あるくと、ずきずきします。
        en: Ow! It throbs when I walk.
      - speaker: Doctor
        voice: male
        jp: 骨は大丈夫ですね。湿布を出しますから、よく冷やしてください。
        reading: ほねはだいじょうぶですね。しっぷをだしますから、よくひやしてください。
        en: The bone's fine. I'll give you some medicated patches. Keep it cool.
      - speaker: Mio
        jp: どのくらいで治りますか。
        reading: どのくらいでなおりますか。
        en: How long will it take to heal?
      - speaker: Doctor
        voice: male
        jp: 2週間ですね。激しい試合だったんですか。
        reading: にしゅうかんですね。はげしいしあいだったんですか。
        en: Two weeks. Was it a fierce match?
      - speaker: Mio
        jp: いえ、行く途中の、駅の階段です。
        reading: いえ、いくとちゅうの、えきのかいだんです。
        en: No, it was the station stairs on the way there.
  - type: grammar
    slug: pattern
    pattern: 〜と痛いです
    pattern_reading: 〜といたいです
    meaning: it hurts whenever I …
    explanation: After a dictionary form, the particle to means that one thing always brings on the other. It tells a doctor or dentist exactly what sets off the pain.
    examples:
      - jp: 膝を曲げると痛いです。
        reading: ひざをまげるといたいです。
        en: It hurts when I bend my knee.
      - jp: 冷たいものを飲むと、歯が痛いんです。
        reading: つめたいものをのむと、はがいたいんです。
        en: My tooth hurts when I drink anything cold.
      - jp: 長く座ってると、腰が痛くなります。
        reading: ながくすわってると、こしがいたくなります。
        en: My back starts to hurt when I sit for long.
  - type: speak
    slug: twisted
    target:
      jp: 階段で転んで、足首をひねりました。
      reading: かいだんでころんで、あしくびをひねりました。
      en: I fell on the stairs and twisted my ankle.
    tip: 'Whisper the first i of ashikubi: ashkubi.'
  - type: speak
    slug: throbs
    target:
      jp: ここを押すと、ずきずきします。
      reading: ここをおすと、ずきずきします。
      en: It throbs when I press here.
  - type: quiz
    slug: when-hurts
    audio:
      voice: male
      jp: 歩くのは平気なんですけど、階段を下りると膝が痛いんです。
      reading: あるくのはへいきなんですけど、かいだんをおりるとひざがいたいんです。
      en: Walking is fine, but my knee hurts when I go down stairs.
    question: When does his knee hurt?
    choices:
      - Whenever he walks
      - Going up stairs
      - Going downstairs
      - When he sits down
    answer_index: 2
    explanation: Oriru to is whenever I go down.
  - type: speak
    slug: patches
    target:
      jp: 湿布を出してもらえますか。
      reading: しっぷをだしてもらえますか。
      en: Could you prescribe some pain relief patches?
    tip: Close your lips for a whole beat in shippu.
  - type: speak
    slug: when-i-walk
    cue: Say that it hurts when you walk.
    prompt:
      voice: male
      jp: どんなときに痛みますか。
      reading: どんなときにいたみますか。
      en: When does it hurt?
    answers:
      - jp: 歩くと痛いです。
        reading: あるくといたいです。
        en: It hurts when I walk.
      - jp: 歩くと痛いんです。
        reading: あるくといたいんです。
      - jp: 歩くときに痛いです。
        reading: あるくときにいたいです。
      - jp: 歩くと痛みます。
        reading: あるくといたみます。
      - jp: 歩くとき、痛いです。
        reading: あるくとき、いたいです。
  - type: speak
    slug: how-long
    cue: Ask how long it will take to heal.
    prompt:
      jp: 骨は折れてませんよ。
      reading: ほねはおれてませんよ。
      en: Nothing's broken.
    answers:
      - jp: どのくらいで治りますか。
        reading: どのくらいでなおりますか。
        en: How long will it take to heal?
      - jp: どれくらいで治りますか。
        reading: どれくらいでなおりますか。
      - jp: いつごろ治りますか。
        reading: いつごろなおりますか。
      - jp: 治るまで、どのくらいかかりますか。
        reading: なおるまで、どのくらいかかりますか。
  - type: quiz
    slug: no-bath
    audio:
      jp: 温めるともっと腫れるので、今日はシャワーだけにしてください。
      reading: あたためるともっとはれるので、きょうはシャワーだけにしてください。
      en: Heat will make it swell more, so just have a shower today.
    question: What should you avoid today?
    choices:
      - A hot bath
      - A quick shower
      - An ice pack
      - Any walking
    answer_index: 0
    explanation: Shawā dake means a shower only, so no soaking.
  - type: vocab
    slug: words
vocabulary:
  - slug: korobu
    word: 転ぶ
    reading: ころぶ
    meanings:
      - to fall over
    example:
      jp: 自転車で転びました。
      reading: じてんしゃでころびました。
      en: I came off my bike.
  - slug: ashikubi
    word: 足首
    reading: あしくび
    meanings:
      - ankle
    example:
      jp: 右の足首が腫れてます。
      reading: みぎのあしくびがはれてます。
      en: My right ankle is swollen.
  - slug: kega
    word: けが
    reading: けが
    meanings:
      - injury
    example:
      jp: けがはないですか。
      en: Are you hurt?
  - slug: zukizuki
    word: ずきずき
    reading: ずきずき
    voice: male
    meanings:
      - throbbing
    example:
      jp: 奥の歯がずきずきします。
      reading: おくのはがずきずきします。
      en: A back tooth is throbbing.
  - slug: hone
    word: 骨
    reading: ほね
    meanings:
      - bone
    example:
      jp: スキーで骨を折りました。
      reading: スキーでほねをおりました。
      en: I broke a bone skiing.
  - slug: shippu
    word: 湿布
    reading: しっぷ
    voice: male
    meanings:
      - pain relief patch
      - compress
    example:
      jp: 寝る前に湿布を貼ります。
      reading: ねるまえにしっぷをはります。
      en: I put on a patch before bed.
  - slug: naoru-heal
    word: 治る
    reading: なおる
    meanings:
      - to heal
      - to get better
    example:
      jp: おかげさまで、もう治りました。
      reading: おかげさまで、もうなおりました。
      en: It's all better now, thank you.
  - slug: hiza
    word: 膝
    reading: ひざ
    meanings:
      - knee
    example:
      jp: 机に膝をぶつけました。
      reading: つくえにひざをぶつけました。
      en: I banged my knee on the desk.
  - slug: koshi
    word: 腰
    reading: こし
    meanings:
      - lower back
    example:
      jp: 引っ越しで腰を痛めました。
      reading: ひっこしでこしをいためました。
      en: I hurt my back moving house.
passage:
  title: A message to the coach
  lines:
    - jp: 今日は急に休んで、すみませんでした。
      reading: きょうはきゅうにやすんで、すみませんでした。
      en: I'm sorry that I missed today without warning.
    - jp: 駅で転んで、左の足首をけがしてしまいました。
      reading: えきでころんで、ひだりのあしくびをけがしてしまいました。
      en: I fell at the station and hurt my left ankle.
    - jp: 骨は折れていませんが、走るとまだ痛いです。
      reading: ほねはおれていませんが、はしるとまだいたいです。
      en: Nothing is broken, but it still hurts to run.
    - jp: 来週は見学だけして、治ったらまた練習に出ます。
      reading: らいしゅうはけんがくだけして、なおったらまたれんしゅうにでます。
      en: Next week I'll just watch, and I'll join in again once it has healed.
  questions:
    - question: How bad is the injury?
      choices:
        - A bone is broken
        - She can't stand up
        - Running hurts
      answer_index: 2
    - question: What will she do next week?
      choices:
        - Stay at home
        - Come and watch
        - Play a gentle match
      answer_index: 1
