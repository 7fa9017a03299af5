slug: at-the-clinic
title: At the clinic
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sota has finally gone to the local clinic.
    lines:
      - speaker: Doctor
        jp: 今日はどうしましたか。
        reading: きょうはどうしましたか。
        en: What seems to be the trouble?
      - speaker: Sota
        voice: male
        jp: おとといから喉が痛くて、寒気がするんです。
        reading: おとといからのどがいたくて、さむけがするんです。
        en: I've had a sore throat for two days, and I feel shivery.
      - speaker: Doctor
        jp: ほかに症状は？吐き気はしますか。
        reading: ほかにしょうじょうは？はきけはしますか。
        en: Any other symptoms? Do you feel sick?
      - speaker: Sota
        voice: male
        jp: いえ。ネットで調べたら、すごく珍しい病気みたいで。
        reading: いえ。ネットでしらべたら、すごくめずらしいびょうきみたいで。
        en: No. I looked it up online, and it seems to be a very rare disease.
      - speaker: Doctor
        jp: 口を開けてください。ああ、腫れてますね。食欲は？
        reading: くちをあけてください。ああ、はれてますね。しょくよくは？
        en: Open wide. Ah, it's swollen. How's your appetite?
      - speaker: Sota
        voice: male
        jp: 今朝はカレーを2杯食べました。
        reading: けさはカレーをにはいたべました。
        en: I had two helpings of curry this morning.
      - speaker: Doctor
        jp: ただの風邪ですね。
        reading: ただのかぜですね。
        en: It's just a cold.
  - type: grammar
    slug: pattern
    pattern: 〜がするんです
    meaning: I feel …, I have …
    explanation: 'Sensations that come over you take ga suru: chills, nausea, dizziness, a headache. Ending in n desu presents it as the reason that you have come.'
    examples:
      - jp: 朝から頭痛がするんです。
        reading: あさからずつうがするんです。
        en: I've had a headache since this morning.
      - jp: ときどき、めまいがするんです。
        en: I get dizzy spells.
      - jp: 耳の中で変な音がするんです。
        reading: みみのなかでへんなおとがするんです。
        en: There's a strange noise in my ear.
  - type: speak
    slug: first-visit
    target:
      jp: 初めてなんですけど、診てもらえますか。
      reading: はじめてなんですけど、みてもらえますか。
      en: I'm a new patient. Could someone see me?
  - type: quiz
    slug: reception
    audio:
      jp: 保険証をお預かりしますね。こちらの問診票を書いて、お待ちください。
      reading: ほけんしょうをおあずかりしますね。こちらのもんしんひょうをかいて、おまちください。
      en: I'll take your insurance card. Please fill in this questionnaire and wait.
    question: What should you do while you wait?
    choices:
      - Take your temperature
      - Pay the bill
      - Fill in a form
      - Put on a mask
    answer_index: 2
    explanation: The monshinhyō is the form that asks about your symptoms.
  - type: speak
    slug: throat
    target:
      jp: 喉が痛くて、寒気がするんです。
      reading: のどがいたくて、さむけがするんです。
      en: I have a sore throat and I feel shivery.
    tip: 'Whisper the u of itakute: itakte.'
  - type: speak
    slug: no-appetite
    target:
      jp: 頭痛がひどくて、食欲もないんです。
      reading: ずつうがひどくて、しょくよくもないんです。
      en: I have a bad headache and no appetite.
    tip: Zutsū ends in a long ū.
  - type: speak
    slug: nausea
    cue: Say that you have felt sick since yesterday.
    prompt:
      jp: 今日はどうしましたか。
      reading: きょうはどうしましたか。
      en: What seems to be the trouble?
    answers:
      - jp: 昨日から吐き気がするんです。
        reading: きのうからはきけがするんです。
        en: I've felt sick since yesterday.
      - jp: 昨日から吐き気がします。
        reading: きのうからはきけがします。
      - jp: 昨日から気持ちが悪いんです。
        reading: きのうからきもちがわるいんです。
      - jp: 昨日から気持ちが悪いです。
        reading: きのうからきもちがわるいです。
  - type: speak
    slug: since-when
    cue: Say that it started about three days ago.
    prompt:
      voice: male
      jp: その症状はいつからですか。
      reading: そのしょうじょうはいつからですか。
      en: When did the symptoms start?
    answers:
      - jp: 3日ぐらい前からです。
        reading: みっかぐらいまえからです。
        en: About three days ago.
      - jp: 3日前からです。
        reading: みっかまえからです。
      - jp: 3日ほど前からです。
        reading: みっかほどまえからです。
      - jp: 3日前ぐらいからです。
        reading: みっかまえぐらいからです。
      - jp: 3日くらい前からです。
        reading: みっかくらいまえからです。
  - type: quiz
    slug: symptom
    audio:
      voice: male
      jp: 頭痛はないんですけど、立つときにめまいがするんです。
      reading: ずつうはないんですけど、たつときにめまいがするんです。
      en: I don't have a headache, but I feel dizzy when I stand up.
    question: What happens when he stands up?
    choices:
      - He feels dizzy
      - He gets a headache
      - He feels sick
      - His knees hurt
    answer_index: 0
    explanation: Memai is dizziness. He rules out zutsū, a headache.
  - type: vocab
    slug: words
vocabulary:
  - slug: nodo
    word: 喉
    reading: のど
    voice: male
    meanings:
      - throat
    example:
      jp: 喉を見せてください。
      reading: のどをみせてください。
      en: Let me see your throat.
  - slug: samuke
    word: 寒気
    reading: さむけ
    meanings:
      - chills
      - shivers
    example:
      jp: 寒気が止まりません。
      reading: さむけがとまりません。
      en: I can't stop shivering.
  - slug: shoujou
    word: 症状
    reading: しょうじょう
    meanings:
      - symptom
    example:
      jp: 家族も同じ症状です。
      reading: かぞくもおなじしょうじょうです。
      en: My family have the same symptoms.
  - slug: hakike
    word: 吐き気
    reading: はきけ
    meanings:
      - nausea
    example:
      jp: 吐き気はもうありません。
      reading: はきけはもうありません。
      en: I don't feel sick any more.
  - slug: hareru-swell
    word: 腫れる
    reading: はれる
    meanings:
      - to swell
    example:
      jp: 起きたら目が腫れてました。
      reading: おきたらめがはれてました。
      en: I woke up with swollen eyes.
  - slug: shokuyoku
    word: 食欲
    reading: しょくよく
    meanings:
      - appetite
    example:
      jp: やっと食欲が戻りました。
      reading: やっとしょくよくがもどりました。
      en: My appetite's finally back.
  - slug: zutsuu
    word: 頭痛
    reading: ずつう
    voice: male
    meanings:
      - headache
    example:
      jp: 雨の日は頭痛がします。
      reading: あめのひはずつうがします。
      en: I get headaches on rainy days.
  - slug: memai
    word: めまい
    reading: めまい
    voice: male
    meanings:
      - dizziness
    example:
      jp: めまいで歩けませんでした。
      reading: めまいであるけませんでした。
      en: I was too dizzy to walk.
  - slug: monshinhyou
    word: 問診票
    reading: もんしんひょう
    meanings:
      - medical questionnaire
    example:
      jp: 英語の問診票はありますか。
      reading: えいごのもんしんひょうはありますか。
      en: Do you have the questionnaire in English?
passage:
  title: On the clinic door
  lines:
    - jp: 熱や咳の症状がある方は、入る前にお電話ください。
      reading: ねつやせきのしょうじょうがあるかたは、はいるまえにおでんわください。
      en: If you have a fever or a cough, please ring before coming in.
    - jp: 初めての方には、問診票を書いていただきます。
      reading: はじめてのかたには、もんしんひょうをかいていただきます。
      en: New patients are asked to fill in a questionnaire.
    - jp: 受付は、午前9時から12時と、午後3時から6時です。
      reading: うけつけは、ごぜんくじからじゅうにじと、ごごさんじからろくじです。
      en: Reception is open from 9 to 12 and from 3 to 6.
    - jp: 木曜日の午後と日曜日は休みです。
      reading: もくようびのごごとにちようびはやすみです。
      en: We are closed on Thursday afternoons and Sundays.
  questions:
    - question: What should you do if you have a fever?
      choices:
        - Use the back door
        - Ring first
        - Come after three
      answer_index: 1
    - question: When could you be seen?
      choices:
        - Thursday at 4 pm
        - Monday at 1 pm
        - Friday at 5 pm
      answer_index: 2
