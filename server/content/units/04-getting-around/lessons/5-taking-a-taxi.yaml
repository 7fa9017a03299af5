slug: taking-a-taxi
title: Taking a taxi
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam has missed the last train. He reaches for the taxi door, and it opens by itself.
    lines:
      - speaker: Driver
        jp: ドアは自動ですよ。どちらまで？
        reading: ドアはじどうですよ。どちらまで？
        en: The door's automatic. Where to?
      - speaker: Sam
        voice: male
        jp: 中野駅までお願いします。
        reading: なかのえきまでおねがいします。
        en: To Nakano Station, please.
      - speaker: Driver
        jp: はい。終電、行っちゃいましたか。
        reading: はい。しゅうでん、いっちゃいましたか。
        en: Right. Missed the last train?
      - speaker: Sam
        voice: male
        jp: はい。どのくらいかかりますか。
        en: Yes. How long will it take?
      - speaker: Driver
        jp: 今は混んでないので、十分くらいです。
        reading: いまはこんでないので、じゅっぷんくらいです。
        en: It's not busy now, so about ten minutes.
      - speaker: Sam
        voice: male
        jp: あ、もう三千円。その角で止めてください。
        reading: あ、もうさんぜんえん。そのかどでとめてください。
        en: Oh, three thousand yen already. Please stop at that corner.
      - speaker: Driver
        jp: 駅はまだですよ。
        reading: えきはまだですよ。
        en: We're not at the station yet.
      - speaker: Sam
        voice: male
        jp: 大丈夫です。ここから歩きます。
        reading: だいじょうぶです。ここからあるきます。
        en: That's fine. I'll walk from here.
  - type: grammar
    slug: pattern
    pattern: 〜まで
    meaning: as far as …
    explanation: Made, said ma-de, follows the end point of a journey. Its partner kara follows the start. In a
      taxi, a place and made are all that you need.
    examples:
      - jp: この住所までお願いします。
        reading: このじゅうしょまでおねがいします。
        en: To this address, please.
      - jp: 空港までいくらですか。
        reading: くうこうまでいくらですか。
        en: How much is it to the airport?
      - jp: ここから駅まで歩きます。
        reading: ここからえきまであるきます。
        en: I'll walk from here to the station.
  - type: speak
    slug: destination
    target:
      jp: 東京駅までお願いします。
      reading: とうきょうえきまでおねがいします。
      en: To Tokyo Station, please.
      accent: とーきょ'ーえきまで/おねがいしま'す
    tip: Tōkyō is four beats, to-o-kyo-o. There is no "kee" in the middle.
  - type: speak
    slug: how-long
    target:
      jp: どのくらいかかりますか。
      en: How long will it take?
      accent: どのくらい/かかりま'すか
  - type: speak
    slug: corner
    target:
      jp: その角で止めてください。
      reading: そのかどでとめてください。
      en: Please stop at that corner.
    tip: Keep kado short this time. A long kādo is a card.
  - type: quiz
    slug: duration
    audio:
      voice: male
      jp: 道が混んでるので、三十分かかります。
      reading: みちがこんでるので、さんじゅっぷんかかります。
      en: The roads are busy, so it'll take thirty minutes.
    question: How long will it take?
    choices:
      - Three minutes
      - Thirteen minutes
      - Thirty minutes
      - Twenty minutes
    answer_index: 2
    explanation: San-juppun is three tens of minutes. Thirteen would put the ten first, as jū-sanpun.
  - type: speak
    slug: to-airport
    cue: Ask to go to the airport (kūkō).
    prompt:
      jp: どちらまで？
      en: Where to?
    answers:
      - jp: 空港までお願いします。
        reading: くうこうまでおねがいします。
        en: To the airport, please.
      - jp: 空港まで行ってください。
        reading: くうこうまでいってください。
      - jp: 空港に行きたいんですけど。
        reading: くうこうにいきたいんですけど。
      - jp: 空港まで。
        reading: くうこうまで。
        voice: male
      - jp: 空港に行きたいです。
        reading: くうこうにいきたいです。
  - type: quiz
    slug: advice
    audio:
      jp: タクシーは要りませんよ。歩いて五分です。
      reading: タクシーはいりませんよ。あるいてごふんです。
      en: You don't need a taxi. It's five minutes on foot.
    question: What does she suggest?
    choices:
      - Walking there
      - Taking a taxi
      - Waiting five minutes
      - Catching the last train
    answer_index: 0
    explanation: Aruite go-fun is five minutes on foot.
  - type: speak
    slug: stop-here
    cue: You've arrived. Say that here is fine, or ask her to stop here.
    prompt:
      jp: この辺ですか。
      reading: このへんですか。
      en: Is it around here?
    answers:
      - jp: はい、ここで大丈夫です。
        reading: はい、ここでだいじょうぶです。
        en: Yes, here is fine.
      - jp: ここで大丈夫です。
        reading: ここでだいじょうぶです。
      - jp: ここで止めてください。
        reading: ここでとめてください。
      - jp: はい、ここで止めてください。
        reading: はい、ここでとめてください。
      - jp: ここでいいです。
      - jp: はい、ここでいいです。
  - type: vocab
    slug: words
vocabulary:
  - slug: takushii
    word: タクシー
    reading: タクシー
    meanings:
      - taxi
    example:
      jp: タクシーで行きましょう。
      reading: タクシーでいきましょう。
      en: Let's go by taxi.
  - slug: shuuden
    word: 終電
    reading: しゅうでん
    meanings:
      - last train
    example:
      jp: 終電は何時ですか。
      reading: しゅうでんはなんじですか。
      en: What time is the last train?
  - slug: kakaru
    word: かかる
    reading: かかる
    meanings:
      - to take (time)
      - to cost
    example:
      jp: バスで一時間かかります。
      reading: バスでいちじかんかかります。
      en: It takes an hour by bus.
  - slug: komu
    word: 混む
    reading: こむ
    meanings:
      - to be crowded
    example:
      jp: 今日は混んでますね。
      reading: きょうはこんでますね。
      en: It's busy today, isn't it?
  - slug: kado
    word: 角
    reading: かど
    meanings:
      - corner
    example:
      jp: 次の角を右です。
      reading: つぎのかどをみぎです。
      en: It's right at the next corner.
  - slug: tomeru
    word: 止める
    reading: とめる
    meanings:
      - to stop (something)
    example:
      jp: コンビニの前で止めてください。
      reading: コンビニのまえでとめてください。
      en: Please stop outside the convenience store.
  - slug: aruku
    word: 歩く
    reading: あるく
    meanings:
      - to walk
    example:
      jp: 少し歩きませんか。
      reading: すこしあるきませんか。
      en: Shall we walk a little?
  - slug: doa
    word: ドア
    reading: ドア
    voice: male
    meanings:
      - door
    example:
      jp: ドアが閉まります。
      reading: ドアがしまります。
      en: The doors are closing.
  - slug: jidou
    word: 自動
    reading: じどう
    meanings:
      - automatic
    example:
      jp: このドア、自動じゃないですよ。
      reading: このドア、じどうじゃないですよ。
      en: This door isn't automatic.
passage:
  title: Sam's long night
  lines:
    - jp: 昨日は終電に乗れませんでした。
      reading: きのうはしゅうでんにのれませんでした。
      en: I missed the last train yesterday.
    - jp: タクシーは高いので、少しだけ乗りました。
      reading: タクシーはたかいので、すこしだけのりました。
      en: Taxis are expensive, so I only rode a short way.
    - jp: そこからうちまで歩きました。
      reading: そこからうちまであるきました。
      en: I walked home from there.
    - jp: 道に迷って、二時間かかりました。
      reading: みちにまよって、にじかんかかりました。
      en: I got lost, and it took two hours.
  questions:
    - question: Why did Sam leave the taxi early?
      choices:
        - The roads were busy
        - It was expensive
        - He wanted some air
      answer_index: 1
    - question: How long did his walk take?
      choices:
        - Ten minutes
        - About one hour
        - Two hours
      answer_index: 2
