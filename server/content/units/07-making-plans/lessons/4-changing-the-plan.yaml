slug: changing-the-plan
title: Changing the plan
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: For once, it is Mio who has bad news.
    lines:
      - speaker: Mio
        jp: あのさ、明日、行けないかも。
        reading: あのさ、あした、いけないかも。
        en: Listen, I might not make it tomorrow.
      - speaker: Sota
        voice: male
        jp: え、どうしたの？
        en: Oh, what's up?
      - speaker: Mio
        jp: 急に仕事が入っちゃって。直前にごめん。
        reading: きゅうにしごとがはいっちゃって。ちょくぜんにごめん。
        en: Work's suddenly come up. Sorry it's so last-minute.
      - speaker: Sota
        voice: male
        jp: じゃあ、時間ずらす？別の日でもいいけど。
        reading: じゃあ、じかんずらす？べつのひでもいいけど。
        en: Shall we move the time? Or another day's fine.
      - speaker: Mio
        jp: 来週に延期してもいい？
        reading: らいしゅうにえんきしてもいい？
        en: Can we put it off till next week?
      - speaker: Sota
        voice: male
        jp: いいよ。お店はキャンセルするね。
        reading: いいよ。おみせはキャンセルするね。
        en: Sure. I'll cancel the restaurant.
      - speaker: Mio
        jp: ありがとう。今度、埋め合わせするね。
        reading: ありがとう。こんど、うめあわせするね。
        en: Thanks. I'll make it up to you.
  - type: grammar
    slug: pattern
    pattern: 〜かも
    meaning: might …
    explanation: Short for kamo shirenai. Add it to a casual form or straight onto a noun. People also use it to soften bad news that is quite certain.
    examples:
      - jp: 少し遅くなるかも。
        reading: すこしおそくなるかも。
        en: I might be a little late.
      - jp: 雨で中止かも。
        reading: あめでちゅうしかも。
        en: It might be rained off.
      - jp: 予定、変えるかも。
        reading: よてい、かえるかも。
        en: I might change my plans.
  - type: speak
    slug: might-not
    target:
      jp: ごめん、行けないかも。
      reading: ごめん、いけないかも。
      en: Sorry, I might not make it.
  - type: speak
    slug: came-up
    target:
      jp: 急に用事が入っちゃって。
      reading: きゅうにようじがはいっちゃって。
      en: Something's suddenly come up.
    tip: Haitchatte has two silent beats, before cha and before te.
  - type: speak
    slug: move-time
    target:
      jp: 1時間ずらしてもいい？
      reading: いちじかんずらしてもいい？
      en: Can we move it by an hour?
    tip: Whisper the i of shi, so that it sounds like zurashte.
  - type: speak
    slug: another-day
    cue: Ask if another day would be OK.
    prompt:
      voice: male
      jp: 明日、6時でいいよね？
      reading: あした、ろくじでいいよね？
      en: We're still on for six tomorrow, right?
    answers:
      - jp: ごめん、別の日でもいい？
        reading: ごめん、べつのひでもいい？
        en: Sorry, would another day be OK?
      - jp: 別の日にしてもいい？
        reading: べつのひにしてもいい？
      - jp: ほかの日でもいい？
        reading: ほかのひでもいい？
      - jp: 別の日でもいい？
        reading: べつのひでもいい？
      - jp: ごめん、別の日にしてもいい？
        reading: ごめん、べつのひにしてもいい？
  - type: quiz
    slug: what-changed
    audio:
      voice: male
      jp: バーベキュー、中止じゃなくて、来月に延期だって。
      reading: バーベキュー、ちゅうしじゃなくて、らいげつにえんきだって。
      en: They say the barbecue isn't off, just postponed to next month.
    question: What has happened to the barbecue?
    choices:
      - It's next month
      - It's been called off
      - It's next week
      - It's moved indoors
    answer_index: 0
    explanation: Chūshi is called off; enki is only postponed.
  - type: speak
    slug: might-be-late
    cue: Warn your friend that you might be late.
    answers:
      - jp: ちょっと遅れるかも。
        reading: ちょっとおくれるかも。
        en: I might be a bit late.
      - jp: 遅くなるかも。
        reading: おそくなるかも。
      - jp: ごめん、遅れるかもしれない。
        reading: ごめん、おくれるかもしれない。
      - jp: 遅れるかも。
        reading: おくれるかも。
      - jp: ごめん、ちょっと遅れるかも。
        reading: ごめん、ちょっとおくれるかも。
      - jp: 少し遅くなるかも。
        reading: すこしおそくなるかも。
  - type: quiz
    slug: which-part
    audio:
      jp: 映画は無理だけど、そのあとのご飯は行けるかも。
      reading: えいがはむりだけど、そのあとのごはんはいけるかも。
      en: I can't do the film, but I might make the meal afterwards.
    question: What might she come to?
    choices:
      - Only the film
      - The film and the meal
      - Only the meal
      - Neither of them
    answer_index: 2
    explanation: The film is muri, impossible. The meal gets ikeru kamo.
  - type: vocab
    slug: words
vocabulary:
  - slug: kyuu-ni
    word: 急に
    reading: きゅうに
    meanings:
      - suddenly
      - at short notice
    example:
      jp: 急に誘ってごめんね。
      reading: きゅうにさそってごめんね。
      en: Sorry to ask at such short notice.
  - slug: chokuzen
    word: 直前
    reading: ちょくぜん
    meanings:
      - just before
      - the last minute
    example:
      jp: 直前までわからないんだ。
      reading: ちょくぜんまでわからないんだ。
      en: I won't know till the last minute.
  - slug: zurasu
    word: ずらす
    reading: ずらす
    meanings:
      - to shift
      - to move slightly
    example:
      jp: ランチ、少しずらそう。
      reading: ランチ、すこしずらそう。
      en: Let's move lunch a little.
  - slug: enki
    word: 延期
    reading: えんき
    meanings:
      - postponement
    example:
      jp: 花火は延期になった。
      reading: はなびはえんきになった。
      en: The fireworks were postponed.
  - slug: kyanseru
    word: キャンセル
    reading: キャンセル
    meanings:
      - cancellation
    example:
      jp: まだキャンセルできる？
      en: Can we still cancel?
  - slug: umeawase
    word: 埋め合わせ
    reading: うめあわせ
    meanings:
      - making up for something
    example:
      jp: 埋め合わせにおごるよ。
      reading: うめあわせにおごるよ。
      en: My treat, to make up for it.
  - slug: chuushi
    word: 中止
    reading: ちゅうし
    meanings:
      - calling off
    example:
      jp: お祭り、中止だって。
      reading: おまつり、ちゅうしだって。
      en: I hear the festival's off.
  - slug: kaeru-change
    word: 変える
    reading: かえる
    meanings:
      - to change something
    example:
      jp: 場所、変えない？
      reading: ばしょ、かえない？
      en: Shall we go somewhere else?
  - slug: betsu
    word: 別
    reading: べつ
    meanings:
      - another
      - different
    example:
      jp: 別のお店にしよう。
      reading: べつのおみせにしよう。
      en: Let's try another place.
passage:
  title: Typhoon on the way
  lines:
    - jp: みんな、土曜は台風が来るかも。
      reading: みんな、どようはたいふうがくるかも。
      en: Everyone, there might be a typhoon on Saturday.
    - jp: だから、海に行くのは来月に延期するね。
      reading: だから、うみにいくのはらいげつにえんきするね。
      en: So I'm putting the beach off till next month.
    - jp: レンタカーはもうキャンセルしたよ。
      reading: レンタカーはもうキャンセルしたよ。
      en: I've already cancelled the hire car.
    - jp: 行ける日を金曜までに教えて。
      reading: いけるひをきんようまでにおしえて。
      en: Tell me by Friday which days you can do.
  questions:
    - question: What has been cancelled?
      choices:
        - A hotel
        - A car
        - A restaurant
      answer_index: 1
    - question: What should everyone send?
      choices:
        - Their share of the cost
        - Their addresses
        - Their free days
      answer_index: 2
