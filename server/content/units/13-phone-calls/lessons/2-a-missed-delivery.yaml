slug: a-missed-delivery
title: A missed delivery
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Mika finds a slip in her letterbox and rings the driver.
    lines:
      - speaker: Mika
        voice: female
        jp: すみません、不在票が入ってたんですけど。
        reading: すみません、ふざいひょうがはいってたんですけど。
        en: Hello, I found a missed-delivery slip.
      - speaker: Driver
        voice: male
        jp: はい、伝票の番号をお願いします。
        reading: はい、でんぴょうのばんごうをおねがいします。
        en: Right, can I have the number on the slip?
      - speaker: Mika
        voice: female
        jp: 最後が八七です。今日届くはずだったんです。
        reading: さいごがはちななです。きょうとどくはずだったんです。
        en: It ends in eight seven. It was supposed to come today.
      - speaker: Driver
        voice: male
        jp: ああ、りんごですね。再配達の時間帯は？
        reading: ああ、りんごですね。さいはいたつのじかんたいは？
        en: Ah, the apples. What time slot for redelivery?
      - speaker: Mika
        voice: female
        jp: 7時以降なら家にいるはずです。
        reading: しちじいこうならいえにいるはずです。
        en: I should be home any time from seven.
      - speaker: Driver
        voice: male
        jp: わかりました。3箱あるので、重いですよ。
        reading: わかりました。さんぱこあるので、おもいですよ。
        en: Got it. There are three boxes, so it's heavy.
      - speaker: Mika
        voice: female
        jp: えっ、3箱もですか。
        reading: えっ、さんぱこもですか。
        en: What, three whole boxes?
  - type: grammar
    slug: pattern
    pattern: 〜はずだったんです
    meaning: It was supposed to…
    explanation: You know はず for what should be so. In the past tense it says that what was arranged didn't
      happen. It raises the problem without blaming anyone. Add けど and let them respond.
    examples:
      - jp: 午前中に届くはずだったんですけど。
        reading: ごぜんちゅうにとどくはずだったんですけど。
        en: It was supposed to arrive in the morning.
      - jp: 家族が受け取るはずだったんです。
        reading: かぞくがうけとるはずだったんです。
        en: My family were supposed to take it in.
      - jp: 昨日、電話をもらうはずだったんですが。
        reading: きのう、でんわをもらうはずだったんですが。
        en: I was supposed to get a call yesterday.
  - type: speak
    slug: redelivery
    target:
      jp: 再配達をお願いしたいんですけど。
      reading: さいはいたつをおねがいしたいんですけど。
      en: I'd like to arrange a redelivery.
  - type: speak
    slug: time-slot
    target:
      jp: 時間帯は指定できますか。
      reading: じかんたいはしていできますか。
      en: Can I choose a time slot?
    tip: 'Shitei ends in a long e. Give it three beats: shi-te-e.'
  - type: speak
    slug: parcel-locker
    target:
      jp: 宅配ボックスに入れておいてください。
      reading: たくはいボックスにいれておいてください。
      en: Please leave it in the parcel locker.
    tip: Hold a silent beat before the k in bokkusu.
  - type: quiz
    slug: why-not-locker
    audio:
      voice: male
      jp: 冷凍なので、置き配はできないんですよ。
      reading: れいとうなので、おきはいはできないんですよ。
      en: It's frozen, so I can't leave it at the door.
    question: Why can't he leave the parcel?
    choices:
      - It is too big
      - It is frozen
      - It needs a signature
      - It is raining
    answer_index: 1
    explanation: Reitō means frozen, and okihai is leaving a parcel at the door.
  - type: speak
    slug: after-six
    cue: Ask for any time from six onwards.
    prompt:
      voice: male
      jp: 何時ごろがいいですか。
      reading: なんじごろがいいですか。
      en: About what time suits you?
    answers:
      - jp: 6時以降でお願いします。
        reading: ろくじいこうでおねがいします。
        en: From six onwards, please.
      - jp: 6時以降がいいです。
        reading: ろくじいこうがいいです。
      - jp: 6時以降なら大丈夫です。
        reading: ろくじいこうならだいじょうぶです。
      - jp: 6時以降にお願いします。
        reading: ろくじいこうにおねがいします。
      - jp: 6時以降ならいつでもいいです。
        reading: ろくじいこうならいつでもいいです。
  - type: speak
    slug: due-yesterday
    cue: Say your parcel was supposed to arrive yesterday.
    prompt:
      voice: male
      jp: はい、どうされましたか。
      en: Hello, how can I help?
    answers:
      - jp: 荷物が昨日届くはずだったんですけど。
        reading: にもつがきのうとどくはずだったんですけど。
        en: My parcel was supposed to arrive yesterday.
      - jp: 昨日届くはずだったんです。
        reading: きのうとどくはずだったんです。
      - jp: 昨日、荷物が届くはずだったんですが。
        reading: きのう、にもつがとどくはずだったんですが。
      - jp: 荷物が昨日届くはずだったんです。
        reading: にもつがきのうとどくはずだったんです。
      - jp: 昨日届くはずだったんですけど。
        reading: きのうとどくはずだったんですけど。
  - type: quiz
    slug: arrival-time
    audio:
      voice: male
      jp: 8時に着くはずだったんですが、30分遅れます。
      reading: はちじにつくはずだったんですが、さんじゅっぷんおくれます。
      en: I was meant to arrive at eight, but I'll be thirty minutes late.
    question: When will he arrive?
    choices:
      - At half past seven
      - At eight
      - At nine
      - At half past eight
    answer_index: 3
    explanation: Eight was the plan. Sanjuppun okuremasu adds half an hour.
  - type: vocab
    slug: words
vocabulary:
  - slug: fuzaihyou
    word: 不在票
    reading: ふざいひょう
    meanings:
      - missed-delivery slip
    example:
      jp: ポストに不在票がありました。
      reading: ポストにふざいひょうがありました。
      en: There was a missed-delivery slip in the letterbox.
  - slug: denpyou
    word: 伝票
    reading: でんぴょう
    voice: male
    meanings:
      - slip
      - docket
    example:
      jp: 伝票は箱に貼ってあります。
      reading: でんぴょうははこにはってあります。
      en: The slip is stuck on the box.
  - slug: saihaitatsu
    word: 再配達
    reading: さいはいたつ
    meanings:
      - redelivery
    example:
      jp: 再配達は無料です。
      reading: さいはいたつはむりょうです。
      en: Redelivery is free.
  - slug: jikantai
    word: 時間帯
    reading: じかんたい
    meanings:
      - time slot
      - time of day
    example:
      jp: この時間帯は電話が多いです。
      reading: このじかんたいはでんわがおおいです。
      en: We get a lot of calls at this time of day.
  - slug: ikou
    word: 以降
    reading: いこう
    meanings:
      - from then on
      - onwards
    example:
      jp: 来週以降ならいつでもいいです。
      reading: らいしゅういこうならいつでもいいです。
      en: Any time from next week is fine.
  - slug: shitei
    word: 指定
    reading: してい
    meanings:
      - specifying
      - designation
    example:
      jp: 土曜日を指定しました。
      reading: どようびをしていしました。
      en: I specified Saturday.
  - slug: takuhai
    word: 宅配
    reading: たくはい
    meanings:
      - home delivery
    example:
      jp: お米は宅配で頼んでいます。
      reading: おこめはたくはいでたのんでいます。
      en: I have my rice delivered.
  - slug: okihai
    word: 置き配
    reading: おきはい
    meanings:
      - leaving a parcel at the door
    example:
      jp: 次から置き配でお願いします。
      reading: つぎからおきはいでおねがいします。
      en: From now on, please leave it at the door.
  - slug: sashidashinin
    word: 差出人
    reading: さしだしにん
    meanings:
      - sender
    example:
      jp: 差出人は誰ですか。
      reading: さしだしにんはだれですか。
      en: Who is the sender?
passage:
  title: Too many apples
  lines:
    - jp: 夜7時半に、荷物が届きました。
      reading: よるしちじはんに、にもつがとどきました。
      en: The delivery came at half past seven in the evening.
    - jp: 差出人は青森の祖母でした。
      reading: さしだしにんはあおもりのそぼでした。
      en: The sender was my grandmother in Aomori.
    - jp: 電話で聞くと、1箱だけ送るつもりだったそうです。
      reading: でんわできくと、ひとはこだけおくるつもりだったそうです。
      en: When I rang, she said she had only meant to send one box.
    - jp: 明日、残りを会社で配ります。
      reading: あした、のこりをかいしゃでくばります。
      en: Tomorrow I'll hand the rest out at work.
  questions:
    - question: How many boxes did Grandma mean to send?
      choices:
        - One
        - Two
        - Three
      answer_index: 0
    - question: What will Mika do with the rest?
      choices:
        - Send them back
        - Turn them into jam
        - Take them to work
      answer_index: 2
