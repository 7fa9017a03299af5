slug: the-annual-check-up
title: The annual check-up
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: A nurse goes through Mr Mori's check-up results with him.
    lines:
      - speaker: Nurse
        jp: 健康診断の結果ですが、血圧が少し高いですね。
        reading: けんこうしんだんのけっかですが、けつあつがすこしたかいですね。
        en: 'About your check-up results: your blood pressure is a little high.'
      - speaker: Mr Mori
        voice: male
        jp: えっ。週に2回は走るようにしてるんですけど。
        reading: えっ。しゅうににかいははしるようにしてるんですけど。
        en: Really? I make a point of running twice a week.
      - speaker: Nurse
        jp: いい習慣ですね。睡眠は取れてますか。
        reading: いいしゅうかんですね。すいみんはとれてますか。
        en: That's a good habit. Are you getting enough sleep?
      - speaker: Mr Mori
        voice: male
        jp: はい。夜更かしはしないようにしてます。
        reading: はい。よふかしはしないようにしてます。
        en: Yes. I try not to stay up late.
      - speaker: Nurse
        jp: でも、体重も増えてますね。走ったあとは何を？
        reading: でも、たいじゅうもふえてますね。はしったあとはなにを？
        en: But your weight's up too. What do you do after a run?
      - speaker: Mr Mori
        voice: male
        jp: ラーメンとビールです。そのために走ってるので。
        reading: ラーメンとビールです。そのためにはしってるので。
        en: Ramen and beer. That's what I run for.
      - speaker: Nurse
        jp: せめてスープは残して、塩分を控えましょう。
        reading: せめてスープはのこして、えんぶんをひかえましょう。
        en: At least leave the soup, and let's go easy on the salt.
  - type: grammar
    slug: pattern
    pattern: 〜ようにしてます
    meaning: I make a point of …
    explanation: After a dictionary form or a nai form, it describes a habit that you work at, and admits that you sometimes slip. Yō ni shimasu promises to start.
    examples:
      - jp: なるべく階段を使うようにしてます。
        reading: なるべくかいだんをつかうようにしてます。
        en: I take the stairs whenever I can.
      - jp: 夜遅くに食べないようにしてます。
        reading: よるおそくにたべないようにしてます。
        en: I try not to eat late at night.
      - jp: これからは、お酒を減らすようにします。
        reading: これからは、おさけをへらすようにします。
        en: I'll try to drink less from now on.
  - type: quiz
    slug: results
    audio:
      jp: 体重は去年と同じですが、血圧はだいぶ下がりましたね。
      reading: たいじゅうはきょねんとおなじですが、けつあつはだいぶさがりましたね。
      en: Your weight is the same as last year, but your blood pressure has come down a lot.
    question: What has changed since last year?
    choices:
      - Weight is down
      - Blood pressure is down
      - Weight is up a great deal
      - Blood pressure is up
    answer_index: 1
    explanation: Ketsuatsu is blood pressure, and sagarimashita means that it fell.
  - type: speak
    slug: check-up
    target:
      jp: 年に1回、健康診断を受けてます。
      reading: ねんにいっかい、けんこうしんだんをうけてます。
      en: I have a check-up once a year.
    tip: Kenkō shindan has eight beats. Three of them are n.
  - type: speak
    slug: less-salt
    target:
      jp: 塩分を控えるようにしてます。
      reading: えんぶんをひかえるようにしてます。
      en: I try to go easy on salt.
  - type: speak
    slug: weight
    target:
      jp: 最近、運動不足で体重が増えました。
      reading: さいきん、うんどうぶそくでたいじゅうがふえました。
      en: I've put on weight lately from lack of exercise.
    tip: Both undō and taijū end in a long vowel.
  - type: speak
    slug: walk-daily
    cue: Say that you make a point of walking every day.
    prompt:
      jp: 健康のために、何かしてますか。
      reading: けんこうのために、なにかしてますか。
      en: Do you do anything to stay healthy?
    answers:
      - jp: 毎日歩くようにしてます。
        reading: まいにちあるくようにしてます。
        en: I make a point of walking every day.
      - jp: 毎日歩くようにしています。
        reading: まいにちあるくようにしています。
      - jp: 毎日散歩するようにしてます。
        reading: まいにちさんぽするようにしてます。
      - jp: はい、毎日歩くようにしてます。
        reading: はい、まいにちあるくようにしてます。
  - type: speak
    slug: earlier-nights
    cue: Promise to try to go to bed early.
    prompt:
      voice: male
      jp: 睡眠が5時間では、ちょっと足りませんね。
      reading: すいみんがごじかんでは、ちょっとたりませんね。
      en: Five hours' sleep isn't quite enough.
    answers:
      - jp: 早く寝るようにします。
        reading: はやくねるようにします。
        en: I'll try to get to bed early.
      - jp: これからは早く寝るようにします。
        reading: これからははやくねるようにします。
      - jp: 夜更かししないようにします。
        reading: よふかししないようにします。
      - jp: はい、早く寝るようにします。
        reading: はい、はやくねるようにします。
      - jp: もっと早く寝るようにします。
        reading: もっとはやくねるようにします。
  - type: quiz
    slug: still-drinks
    audio:
      voice: male
      jp: たばこはやめました。お酒は、週末しか飲まないようにしてます。
      reading: たばこはやめました。おさけは、しゅうまつしかのまないようにしてます。
      en: I've given up smoking. As for drink, I try to keep it to weekends.
    question: What does he still do?
    choices:
      - Smokes at weekends
      - Drinks every evening
      - Smokes when he drinks
      - Drinks at weekends
    answer_index: 3
    explanation: Shūmatsu shika nomanai means that he drinks only at weekends.
  - type: vocab
    slug: words
vocabulary:
  - slug: kenkou-shindan
    word: 健康診断
    reading: けんこうしんだん
    meanings:
      - health check-up
    example:
      jp: 明日は健康診断なんです。
      reading: あしたはけんこうしんだんなんです。
      en: I've got my check-up tomorrow.
  - slug: ketsuatsu
    word: 血圧
    reading: けつあつ
    meanings:
      - blood pressure
    example:
      jp: 血圧を測りますね。
      reading: けつあつをはかりますね。
      en: I'll just take your blood pressure.
  - slug: shuukan-habit
    word: 習慣
    reading: しゅうかん
    meanings:
      - habit
    example:
      jp: 朝の散歩が習慣になりました。
      reading: あさのさんぽがしゅうかんになりました。
      en: A morning walk has become a habit.
  - slug: suimin
    word: 睡眠
    reading: すいみん
    meanings:
      - sleep
    example:
      jp: やっぱり睡眠は大事ですね。
      reading: やっぱりすいみんはだいじですね。
      en: Sleep really does matter.
  - slug: yofukashi
    word: 夜更かし
    reading: よふかし
    meanings:
      - staying up late
    example:
      jp: つい夜更かししちゃいます。
      reading: ついよふかししちゃいます。
      en: I can't help staying up late.
  - slug: taijuu
    word: 体重
    reading: たいじゅう
    meanings:
      - body weight
    example:
      jp: 体重が2キロ減りました。
      reading: たいじゅうがにキロへりました。
      en: I've lost two kilos.
  - slug: enbun
    word: 塩分
    reading: えんぶん
    meanings:
      - salt content
    example:
      jp: 漬物は塩分が多いです。
      reading: つけものはえんぶんがおおいです。
      en: Pickles are high in salt.
  - slug: hikaeru
    word: 控える
    reading: ひかえる
    meanings:
      - to cut down on
      - to refrain from
    example:
      jp: 甘いものを控えてます。
      reading: あまいものをひかえてます。
      en: I'm cutting down on sweet things.
  - slug: narubeku
    word: なるべく
    reading: なるべく
    meanings:
      - as far as possible
    example:
      jp: なるべく野菜から食べます。
      reading: なるべくやさいからたべます。
      en: I eat my vegetables first when I can.
passage:
  title: Before your check-up
  lines:
    - jp: 健康診断の前の日は、夜9時までに食事を済ませてください。
      reading: けんこうしんだんのまえのひは、よるくじまでにしょくじをすませてください。
      en: On the day before your check-up, finish eating by 9 pm.
    - jp: お酒と激しい運動は控えてください。
      reading: おさけとはげしいうんどうはひかえてください。
      en: Avoid alcohol and hard exercise.
    - jp: 当日の朝は、水だけは飲んでもかまいません。
      reading: とうじつのあさは、みずだけはのんでもかまいません。
      en: On the morning itself you may drink water only.
    - jp: 結果は、3週間後にご自宅に届きます。
      reading: けっかは、さんしゅうかんごにごじたくにとどきます。
      en: Your results will reach your home three weeks later.
  questions:
    - question: What may you have that morning?
      choices:
        - Water
        - Black coffee
        - A light breakfast
      answer_index: 0
    - question: How do you get the results?
      choices:
        - In person on the day
        - By phone
        - By post
      answer_index: 2
