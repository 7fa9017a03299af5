slug: finding-a-day
title: Finding a day
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mio and Sota have been meaning to have dinner for weeks.
    lines:
      - speaker: Mio
        jp: ねえ、来週の金曜、空いてる？
        reading: ねえ、らいしゅうのきんよう、あいてる？
        en: Hey, are you free next Friday?
      - speaker: Sota
        voice: male
        jp: ごめん、平日はちょっと厳しい。
        reading: ごめん、へいじつはちょっときびしい。
        en: Sorry, weekdays are a bit tricky.
      - speaker: Mio
        jp: じゃあ、土日は？
        reading: じゃあ、どにちは？
        en: What about the weekend, then?
      - speaker: Sota
        voice: male
        jp: 土曜は用事があるけど、日曜なら大丈夫。
        reading: どようはようじがあるけど、にちようならだいじょうぶ。
        en: I've got something on Saturday, but Sunday works.
      - speaker: Mio
        jp: じゃあ、日曜の夕方ね。約束だよ。
        reading: じゃあ、にちようのゆうがたね。やくそくだよ。
        en: Early Sunday evening, then. That's a promise.
      - speaker: Sota
        voice: male
        jp: うん。今度は忘れないよ。
        reading: うん。こんどはわすれないよ。
        en: Yep. I won't forget this time.
  - type: grammar
    slug: pattern
    pattern: 〜なら
    meaning: if it's …
    explanation: Put nara straight after a day, time or place to offer the one that works. It turns a no into a new suggestion.
    examples:
      - jp: 明日なら空いてるよ。
        reading: あしたならあいてるよ。
        en: I'm free tomorrow, if that works.
      - jp: 1時間だけならいいよ。
        reading: いちじかんだけならいいよ。
        en: OK, if it's just for an hour.
      - jp: 再来週ならいつでもいいよ。
        reading: さらいしゅうならいつでもいいよ。
        en: The week after next, any time is fine.
  - type: speak
    slug: when-free
    target:
      jp: 来週、いつ空いてる？
      reading: らいしゅう、いつあいてる？
      en: When are you free next week?
    tip: Hold the end of raishū for two beats.
  - type: speak
    slug: sunday-works
    target:
      jp: 日曜なら大丈夫。
      reading: にちようならだいじょうぶ。
      en: Sunday works for me.
    tip: Both nichiyō and daijōbu have a long ō.
  - type: quiz
    slug: which-day
    audio:
      voice: male
      jp: 火曜と水曜はだめだけど、木曜ならいいよ。
      reading: かようとすいようはだめだけど、もくようならいいよ。
      en: Tuesday and Wednesday are out, but Thursday is fine.
    question: Which day can he make?
    choices:
      - Tuesday
      - Wednesday
      - Thursday
      - Friday
    answer_index: 2
    explanation: 'The day before nara is the one on offer: mokuyō, Thursday.'
  - type: speak
    slug: have-plans
    target:
      jp: その日はもう予定があるんだ。
      reading: そのひはもうよていがあるんだ。
      en: I've already got plans that day.
  - type: speak
    slug: offer-saturday
    cue: Say that Saturday would work instead.
    prompt:
      jp: 金曜の夜はどう？
      reading: きんようのよるはどう？
      en: How about Friday night?
    answers:
      - jp: 土曜なら大丈夫。
        reading: どようならだいじょうぶ。
        en: Saturday would work.
      - jp: 土曜日ならいいよ。
        reading: どようびならいいよ。
      - jp: 土曜なら空いてるよ。
        reading: どようならあいてるよ。
      - jp: 土曜日なら大丈夫。
        reading: どようびならだいじょうぶ。
      - jp: 土曜ならいいよ。
        reading: どようならいいよ。
      - jp: ごめん、土曜なら大丈夫。
        reading: ごめん、どようならだいじょうぶ。
  - type: speak
    slug: ask-tomorrow
    cue: Ask a friend if they are free tomorrow.
    answers:
      - jp: 明日、空いてる？
        reading: あした、あいてる？
        en: Are you free tomorrow?
      - jp: 明日、暇？
        reading: あした、ひま？
        voice: male
      - jp: 明日、時間ある？
        reading: あした、じかんある？
        voice: male
      - jp: 明日は空いてる？
        reading: あしたはあいてる？
      - jp: 明日は暇？
        reading: あしたはひま？
  - type: quiz
    slug: how-soon
    audio:
      jp: 今週も来週も忙しいから、再来週にしない？
      reading: こんしゅうもらいしゅうもいそがしいから、さらいしゅうにしない？
      en: I'm busy this week and next, so how about the week after?
    question: When does she want to meet?
    choices:
      - In two weeks
      - Later this week
      - Next week
      - Next month
    answer_index: 0
    explanation: Saraishū is the week after next.
  - type: vocab
    slug: words
vocabulary:
  - slug: nichiyou
    word: 日曜
    reading: にちよう
    meanings:
      - Sunday
    example:
      jp: 日曜の午後は空いてるよ。
      reading: にちようのごごはあいてるよ。
      en: I'm free on Sunday afternoon.
  - slug: heijitsu
    word: 平日
    reading: へいじつ
    meanings:
      - weekday
    example:
      jp: 平日は仕事なんだ。
      reading: へいじつはしごとなんだ。
      en: I work on weekdays.
  - slug: donichi
    word: 土日
    reading: どにち
    voice: male
    meanings:
      - Saturday and Sunday
    example:
      jp: 土日は家にいるよ。
      reading: どにちはいえにいるよ。
      en: I'll be home at the weekend.
  - slug: youji
    word: 用事
    reading: ようじ
    meanings:
      - something to do
      - errand
    example:
      jp: ちょっと用事があって。
      reading: ちょっとようじがあって。
      en: I've got something on.
  - slug: yuugata
    word: 夕方
    reading: ゆうがた
    meanings:
      - early evening
    example:
      jp: 夕方、また電話するね。
      reading: ゆうがた、またでんわするね。
      en: I'll ring again this evening.
  - slug: yakusoku
    word: 約束
    reading: やくそく
    meanings:
      - promise
      - arrangement to meet
    example:
      jp: 友達と約束があるんだ。
      reading: ともだちとやくそくがあるんだ。
      en: I've arranged to see a friend.
  - slug: saraishuu
    word: 再来週
    reading: さらいしゅう
    meanings:
      - the week after next
    example:
      jp: 再来週はどう？
      reading: さらいしゅうはどう？
      en: How about the week after next?
  - slug: yotei
    word: 予定
    reading: よてい
    meanings:
      - plan
      - schedule
    example:
      jp: 何か予定ある？
      reading: なにかよていある？
      en: Got any plans?
  - slug: kibishii
    word: 厳しい
    reading: きびしい
    meanings:
      - tough to manage
      - strict
    example:
      jp: 朝7時は厳しいな。
      reading: あさしちじはきびしいな。
      en: Seven in the morning is a stretch.
passage:
  title: A message from Sota
  lines:
    - jp: 日曜のことだけど、5時でいい？
      reading: にちようのことだけど、ごじでいい？
      en: About Sunday, is five OK?
    - jp: 3時まで、妹と約束があるんだ。
      reading: さんじまで、いもうととやくそくがあるんだ。
      en: I'm seeing my little sister until three.
    - jp: 新宿なら、4時半でも大丈夫。
      reading: しんじゅくなら、よじはんでもだいじょうぶ。
      en: If it's Shinjuku, I can even do half past four.
    - jp: 今度はちゃんとカレンダーに書いたよ。
      reading: こんどはちゃんとカレンダーにかいたよ。
      en: I actually put it on my calendar this time.
  questions:
    - question: Who is Sota seeing first?
      choices:
        - His mother
        - His sister
        - A colleague
      answer_index: 1
    - question: How early can he be in Shinjuku?
      choices:
        - '3:00'
        - '4:00'
        - '4:30'
      answer_index: 2
