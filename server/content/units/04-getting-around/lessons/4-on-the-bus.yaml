slug: on-the-bus
title: On the bus
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma wants to see the sea, and checks with the bus driver before she gets on.
    lines:
      - speaker: Emma
        jp: あの、海に行きたいんですけど。
        reading: あの、うみにいきたいんですけど。
        en: Er, I'd like to get to the sea.
      - speaker: Driver
        voice: male
        jp: このバスで大丈夫ですよ。終点です。
        reading: このバスでだいじょうぶですよ。しゅうてんです。
        en: You're on the right bus. It's the last stop.
      - speaker: Emma
        jp: 切符は要りますか。
        reading: きっぷはいりますか。
        en: Do I need a ticket?
      - speaker: Driver
        voice: male
        jp: いえ、カードをここにタッチしてください。
        en: No, just tap your card here.
      - speaker: Emma
        jp: あれ。チャージしたいんですけど。
        en: Oh. I need to top it up.
      - speaker: Driver
        voice: male
        jp: できますよ。千円札、ありますか。
        reading: できますよ。せんえんさつ、ありますか。
        en: You can do that here. Have you got a thousand-yen note?
      - speaker: Emma
        jp: はい。帰りのバス停も同じですか。
        reading: はい。かえりのバスていもおなじですか。
        en: Yes. Is the stop for the way back the same?
      - speaker: Driver
        voice: male
        jp: 同じです。最後のバスは五時ですよ。
        reading: おなじです。さいごのバスはごじですよ。
        en: It is. The last bus is at five, mind.
  - type: speak
    slug: want-to-go
    target:
      jp: 海に行きたいんですけど。
      reading: うみにいきたいんですけど。
      en: I'd like to get to the sea.
    tip: The small n before desu is a beat too, i-ki-ta-i-n-de-su.
  - type: grammar
    slug: pattern
    pattern: 〜たいんですけど
    meaning: I'd like to … (can you help?)
    explanation: Swap masu for tai n desu kedo and simply stop. The sentence sounds unfinished on purpose, and the
      other person fills the gap with help.
    examples:
      - jp: 切符を買いたいんですけど。
        reading: きっぷをかいたいんですけど。
        en: I'd like to buy a ticket.
      - jp: 次で降りたいんですけど。
        reading: つぎでおりたいんですけど。
        en: I'd like to get off at the next stop.
      - jp: ちょっと聞きたいんですけど。
        reading: ちょっとききたいんですけど。
        en: I'd like to ask you something.
  - type: speak
    slug: ticket
    target:
      jp: 切符は要りますか。
      reading: きっぷはいりますか。
      en: Do I need a ticket?
    tip: In kippu, close your lips and wait one beat before pu.
  - type: speak
    slug: last-bus
    target:
      jp: 最後のバスは何時ですか。
      reading: さいごのバスはなんじですか。
      en: What time is the last bus?
  - type: quiz
    slug: bus-time
    audio:
      jp: 次のバスは三時半です。
      reading: つぎのバスはさんじはんです。
      en: The next bus is at half past three.
    question: When is the next bus?
    choices:
      - Three o'clock
      - Half past three
      - Half past four
      - In thirty minutes
    answer_index: 1
    explanation: San-ji is three o'clock, and han adds the half hour.
  - type: speak
    slug: to-station
    cue: Tell the driver that you'd like to get to the station (eki).
    prompt:
      voice: male
      jp: どちらまでですか。
      en: Where are you going?
    answers:
      - jp: 駅に行きたいんですけど。
        reading: えきにいきたいんですけど。
        en: I'd like to get to the station.
      - jp: 駅まで行きたいんですけど。
        reading: えきまでいきたいんですけど。
      - jp: 駅に行きたいです。
        reading: えきにいきたいです。
      - jp: 駅までです。
        reading: えきまでです。
      - jp: 駅までお願いします。
        reading: えきまでおねがいします。
  - type: speak
    slug: top-up
    cue: Your travel card is empty. Say that you'd like to top it up (chāji).
    prompt:
      voice: male
      jp: あ、ちょっと足りませんね。
      reading: あ、ちょっとたりませんね。
      en: Oh, you're a bit short.
    answers:
      - jp: チャージしたいんですけど。
        en: I'd like to top it up.
      - jp: チャージ、お願いします。
        reading: チャージ、おねがいします。
      - jp: チャージできますか。
      - jp: チャージしたいです。
      - jp: すみません、チャージしたいんですけど。
      - jp: じゃあ、チャージ、お願いします。
        reading: じゃあ、チャージ、おねがいします。
  - type: quiz
    slug: last-stop
    audio:
      voice: male
      jp: お客さん、起きてください。終点ですよ。
      reading: おきゃくさん、おきてください。しゅうてんですよ。
      en: Wake up, please. It's the last stop.
    question: Why is the driver speaking to you?
    choices:
      - Your card didn't work
      - You've got on the wrong bus
      - You dropped a ticket
      - It's the last stop
    answer_index: 3
    explanation: Shūten is the end of the line. Okite kudasai means that you had also fallen asleep.
  - type: vocab
    slug: words
vocabulary:
  - slug: iku
    word: 行く
    reading: いく
    meanings:
      - to go
    example:
      jp: このバス、駅に行きますか。
      reading: このバス、えきにいきますか。
      en: Does this bus go to the station?
  - slug: basu
    word: バス
    reading: バス
    meanings:
      - bus
    example:
      jp: バス、来ませんね。
      reading: バス、きませんね。
      en: No sign of the bus, is there?
  - slug: basutei
    word: バス停
    reading: バスてい
    meanings:
      - bus stop
    example:
      jp: バス停はどこですか。
      reading: バスていはどこですか。
      en: Where's the bus stop?
  - slug: shuuten
    word: 終点
    reading: しゅうてん
    meanings:
      - last stop
      - end of the line
    example:
      jp: 終点で降ります。
      reading: しゅうてんでおります。
      en: I'm getting off at the last stop.
  - slug: kippu
    word: 切符
    reading: きっぷ
    meanings:
      - ticket
    example:
      jp: あれ、切符がありません。
      reading: あれ、きっぷがありません。
      en: Oh no, I can't find my ticket.
  - slug: chaaji
    word: チャージ
    reading: チャージ
    meanings:
      - top-up
    example:
      jp: 千円、チャージします。
      reading: せんえん、チャージします。
      en: I'll top up a thousand yen.
  - slug: onaji
    word: 同じ
    reading: おなじ
    meanings:
      - the same
    example:
      jp: 私も同じバスです。
      reading: わたしもおなじバスです。
      en: I'm on the same bus.
  - slug: saigo
    word: 最後
    reading: さいご
    meanings:
      - last
      - the end
    example:
      jp: これが最後のバスです。
      reading: これがさいごのバスです。
      en: This is the last bus.
  - slug: umi
    word: 海
    reading: うみ
    meanings:
      - sea
    example:
      jp: あ、海が見えます。
      reading: あ、うみがみえます。
      en: Oh, I can see the sea.
passage:
  title: A notice at the bus stop
  lines:
    - jp: バスは前から乗ってください。
      reading: バスはまえからのってください。
      en: Please board at the front.
    - jp: 終点まで三百円です。
      reading: しゅうてんまでさんびゃくえんです。
      en: It is three hundred yen to the last stop.
    - jp: チャージは千円札でお願いします。
      reading: チャージはせんえんさつでおねがいします。
      en: Please use thousand-yen notes to top up.
    - jp: 最後のバスは五時です。
      reading: さいごのバスはごじです。
      en: The last bus is at five.
  questions:
    - question: Where do you get on?
      choices:
        - At the front
        - At the back
        - At either door
      answer_index: 0
    - question: What is the fare to the last stop?
      choices:
        - 500 yen
        - 1,000 yen
        - 300 yen
      answer_index: 2
