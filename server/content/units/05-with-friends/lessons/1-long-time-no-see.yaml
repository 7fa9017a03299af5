slug: long-time-no-see
title: Long time no see
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Yuki bumps into Ken outside a café and almost walks straight past him.
    lines:
      - speaker: Yuki
        jp: あれ、ケン？久しぶり！髪、切った？
        reading: あれ、ケン？ひさしぶり！かみ、きった？
        en: Ken? Long time no see! Have you had your hair cut?
      - speaker: Ken
        voice: male
        jp: うん、自分で。ゆきは最近どうしてる？
        reading: うん、じぶんで。ゆきはさいきんどうしてる？
        en: Yeah, did it myself. What are you up to these days?
      - speaker: Yuki
        jp: 相変わらず忙しいよ。そっちは？
        reading: あいかわらずいそがしいよ。そっちは？
        en: Busy as ever. You?
      - speaker: Ken
        voice: male
        jp: すごく暇。毎日ゲームしてる。
        reading: すごくひま。まいにちゲームしてる。
        en: Nothing to do at all. I play games every day.
      - speaker: Yuki
        jp: いいなあ。エマとは会ってる？
        reading: いいなあ。エマとはあってる？
        en: Lucky you. Do you see much of Emma?
      - speaker: Ken
        voice: male
        jp: うん、よく遊んでるよ。今も待ってる。
        reading: うん、よくあそんでるよ。いまもまってる。
        en: Yeah, we hang out a lot. I'm waiting for her now.
      - speaker: Yuki
        jp: へえ。だから髪、切ったんだ。
        reading: へえ。だからかみ、きったんだ。
        en: Oh really. So that's why you cut your hair.
  - type: speak
    slug: greet
    target:
      jp: 久しぶり！元気だった？
      reading: ひさしぶり！げんきだった？
      en: Long time no see! How have you been?
    tip: The hi of hisashiburi is only a breath. Don't stress it.
  - type: grammar
    slug: pattern
    pattern: 〜てる
    meaning: be doing, do these days
    explanation: Books write te iru, but in speech the i disappears. It covers both what you're doing this minute
      and what you do regularly. The negative is tenai.
    examples:
      - jp: 今、何してる？
        reading: いま、なにしてる？
        en: What are you doing right now?
      - jp: 毎日、日本語勉強してる。
        reading: まいにち、にほんごべんきょうしてる。
        en: I study Japanese every day.
      - jp: 最近、サムと会ってない。
        reading: さいきん、サムとあってない。
        en: I haven't seen Sam lately.
  - type: speak
    slug: these-days
    target:
      jp: 最近どうしてる？
      reading: さいきんどうしてる？
      en: What are you up to these days?
      accent: さいきん/ど'ーしてる
    tip: With no ka, only your voice asks the question. Lift it on the very last beat.
  - type: speak
    slug: busy
    target:
      jp: 相変わらず忙しいよ。
      reading: あいかわらずいそがしいよ。
      en: Busy as ever.
  - type: quiz
    slug: free-when
    audio:
      jp: 先週は忙しかったけど、今週は暇だよ。
      reading: せんしゅうはいそがしかったけど、こんしゅうはひまだよ。
      en: I was busy last week, but I'm free this week.
    question: How is her week?
    choices:
      - As busy as last week
      - Busier than last week
      - Free from next week
      - Free at last
    answer_index: 3
    explanation: Isogashikatta is in the past. This week, konshū, she is hima, free.
  - type: speak
    slug: waiting
    cue: Say that you're waiting for a friend.
    prompt:
      voice: male
      jp: あれ、こんなとこで何してるの？
      reading: あれ、こんなとこでなにしてるの？
      en: Hey, what are you doing here?
    answers:
      - jp: 友達、待ってる。
        reading: ともだち、まってる。
        en: Waiting for a friend.
        accent: ともだち/ま'ってる
      - jp: 友達を待ってる。
        reading: ともだちをまってる。
      - jp: 友達を待ってるんだ。
        reading: ともだちをまってるんだ。
      - jp: 友達、待ってるの。
        reading: ともだち、まってるの。
      - jp: 友達を待ってるよ。
        reading: ともだちをまってるよ。
      - jp: 友達を待っている。
        reading: ともだちをまっている。
  - type: speak
    slug: ask-back
    cue: Tell Yuki that you're well, and ask her back.
    prompt:
      jp: 久しぶり！元気？
      reading: ひさしぶり！げんき？
      en: Long time no see! How are you?
    answers:
      - jp: 元気だよ。そっちは？
        reading: げんきだよ。そっちは？
        en: I'm good. You?
      - jp: うん、元気。そっちは？
        reading: うん、げんき。そっちは？
      - jp: 元気だよ。ゆきは？
        reading: げんきだよ。ゆきは？
      - jp: うん、元気。ゆきは？
        reading: うん、げんき。ゆきは？
      - jp: うん、元気だよ。そっちは？
        reading: うん、げんきだよ。そっちは？
      - jp: うん、元気だよ。ゆきは？
        reading: うん、げんきだよ。ゆきは？
      - jp: 元気。そっちは？
        reading: げんき。そっちは？
  - type: quiz
    slug: seen-him
    audio:
      voice: male
      jp: サム？最近会ってないけど、毎日話してるよ。
      reading: サム？さいきんあってないけど、まいにちはなしてるよ。
      en: Sam? I haven't seen him lately, but we talk every day.
    question: How is he keeping up with Sam?
    choices:
      - They meet up every single day
      - They talk every day
      - They've lost touch
      - They met last week
    answer_index: 1
    explanation: Attenai means that they haven't been meeting, but mainichi hanashiteru says that they talk daily.
  - type: vocab
    slug: words
vocabulary:
  - slug: hisashiburi
    word: 久しぶり
    reading: ひさしぶり
    meanings:
      - long time no see
      - for the first time in ages
    example:
      jp: ここ来るの、久しぶりだね。
      reading: ここくるの、ひさしぶりだね。
      en: We haven't been here for ages.
  - slug: saikin
    word: 最近
    reading: さいきん
    meanings:
      - lately
      - these days
    example:
      jp: 最近、寒いね。
      reading: さいきん、さむいね。
      en: It's been cold lately, hasn't it?
  - slug: aikawarazu
    word: 相変わらず
    reading: あいかわらず
    meanings:
      - as ever
      - same as always
    example:
      jp: ケンは相変わらずだね。
      reading: ケンはあいかわらずだね。
      en: Ken never changes.
  - slug: isogashii
    word: 忙しい
    reading: いそがしい
    meanings:
      - busy
    example:
      jp: ごめん、今ちょっと忙しい。
      reading: ごめん、いまちょっといそがしい。
      en: Sorry, I'm a bit busy right now.
  - slug: hima
    word: 暇
    reading: ひま
    voice: male
    meanings:
      - free
      - with nothing to do
    example:
      jp: ねえ、今、暇？
      reading: ねえ、いま、ひま？
      en: Hey, are you free right now?
  - slug: mainichi
    word: 毎日
    reading: まいにち
    meanings:
      - every day
    example:
      jp: 毎日カレー食べてるの？
      reading: まいにちカレーたべてるの？
      en: You eat curry every day?
  - slug: au-meet
    word: 会う
    reading: あう
    meanings:
      - to meet
      - to see someone
    example:
      jp: 昨日、駅でゆきに会ったよ。
      reading: きのう、えきでゆきにあったよ。
      en: I ran into Yuki at the station yesterday.
  - slug: asobu
    word: 遊ぶ
    reading: あそぶ
    meanings:
      - to hang out
      - to play
    example:
      jp: また遊ぼうね。
      reading: またあそぼうね。
      en: Let's hang out again.
  - slug: kami-hair
    word: 髪
    reading: かみ
    meanings:
      - hair
    example:
      jp: 髪、長くなったね。
      reading: かみ、ながくなったね。
      en: Your hair's got long.
passage:
  title: Yuki has news
  lines:
    - jp: サム、今、暇？
      reading: サム、いま、ひま？
      en: Sam, have you got a minute?
    - jp: さっき、久しぶりにケンに会ったよ。
      reading: さっき、ひさしぶりにケンにあったよ。
      en: I just saw Ken for the first time in ages.
    - jp: 自分で髪切って、前がすごく短いの。
      reading: じぶんでかみきって、まえがすごくみじかいの。
      en: He cut his own hair, and it's really short at the front.
    - jp: 最近、エマとよく遊んでるみたい。
      reading: さいきん、エマとよくあそんでるみたい。
      en: It seems he's been hanging out with Emma a lot.
    - jp: 何か聞いてる？
      reading: なにかきいてる？
      en: Have you heard anything?
  questions:
    - question: Who cut Ken's hair?
      choices:
        - Ken did
        - Emma did
        - A barber did
      answer_index: 0
    - question: Why is Yuki writing?
      choices:
        - To invite Sam to a café
        - To get the gossip
        - To find Ken
      answer_index: 1
