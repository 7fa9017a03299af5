slug: leaving-a-message
title: Leaving a message
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Mika rings Hikari Foods, but Mr Kuroda has already left.
    lines:
      - speaker: Mika
        voice: female
        jp: 夜分に失礼いたします。黒田様はいらっしゃいますか。
        reading: やぶんにしつれいいたします。くろださまはいらっしゃいますか。
        en: I'm sorry to ring so late. Is Mr Kuroda there?
      - speaker: Colleague
        voice: male
        jp: 黒田は退社いたしました。お急ぎでしょうか。
        reading: くろだはたいしゃいたしました。おいそぎでしょうか。
        en: He has left for the day. Is it urgent?
      - speaker: Mika
        voice: female
        jp: いえ、至急ではございません。伝言をお願いできますか。
        reading: いえ、しきゅうではございません。でんごんをおねがいできますか。
        en: No, it isn't urgent. Could I leave a message?
      - speaker: Colleague
        voice: male
        jp: はい、どうぞ。
        en: Yes, go ahead.
      - speaker: Mika
        voice: female
        jp: 傘の件で、明日伺うとお伝えください。
        reading: かさのけんで、あすうかがうとおつたえください。
        en: Please tell him we will call in tomorrow about the umbrella.
      - speaker: Colleague
        voice: male
        jp: ああ、あの傘ですね。確かに申し伝えます。
        reading: ああ、あのかさですね。たしかにもうしつたえます。
        en: Ah, that umbrella. I'll be sure to tell him.
  - type: grammar
    slug: pattern
    pattern: 〜とお伝えください
    pattern_reading: 〜とおつたえください
    meaning: Please tell them that…
    explanation: Give the message in the plain form, then add とお伝えください. The other person answers 申し伝えます,
      "I'll pass it on".
    examples:
      - jp: 電話があったとお伝えください。
        reading: でんわがあったとおつたえください。
        en: Please tell him I rang.
      - jp: 少し遅れるとお伝えください。
        reading: すこしおくれるとおつたえください。
        en: Please tell her I'll be a little late.
      - jp: メールを送ったとお伝えください。
        reading: メールをおくったとおつたえください。
        en: Please tell him I've sent an e-mail.
  - type: speak
    slug: leave-message
    target:
      jp: 伝言をお願いできますでしょうか。
      reading: でんごんをおねがいできますでしょうか。
      en: Might I leave a message?
    tip: Dengon has four beats, and each n takes one.
  - type: speak
    slug: about-tomorrow
    target:
      jp: 明日の件でお電話いたしました。
      reading: あすのけんでおでんわいたしました。
      en: I'm ringing about tomorrow.
  - type: quiz
    slug: voicemail
    audio:
      voice: male
      jp: 黒田でございます。明日こちらからかけますので、折り返しは結構です。
      reading: くろだでございます。あすこちらからかけますので、おりかえしはけっこうです。
      en: This is Kuroda. I'll ring tomorrow, so there's no need to call back.
    question: What should you do?
    choices:
      - Ring him back tonight
      - Wait for his call
      - Send him an e-mail
      - Visit him tomorrow
    answer_index: 1
    explanation: Orikaeshi wa kekkō desu means there is no need to ring back.
  - type: speak
    slug: later
    target:
      jp: 後ほど、改めてお電話いたします。
      reading: のちほど、あらためておでんわいたします。
      en: I will ring again later.
  - type: speak
    slug: say-i-rang
    cue: Ask him to pass on that you rang.
    prompt:
      voice: male
      jp: 何かお伝えいたしましょうか。
      reading: なにかおつたえいたしましょうか。
      en: Can I give him a message?
    answers:
      - jp: 電話があったとお伝えください。
        reading: でんわがあったとおつたえください。
        en: Please tell him I rang.
      - jp: 電話があったことをお伝えください。
        reading: でんわがあったことをおつたえください。
      - jp: 電話があったとお伝えいただけますか。
        reading: でんわがあったとおつたえいただけますか。
      - jp: 電話したとお伝えください。
        reading: でんわしたとおつたえください。
  - type: speak
    slug: ring-again
    cue: Decline, and say you will ring again.
    prompt:
      voice: male
      jp: こちらからお電話いたしましょうか。
      reading: こちらからおでんわいたしましょうか。
      en: Shall we ring you back?
    answers:
      - jp: いえ、改めてお電話いたします。
        reading: いえ、あらためておでんわいたします。
        en: No, I will ring again.
      - jp: いえ、こちらからかけ直します。
        reading: いえ、こちらからかけなおします。
      - jp: いえ、後ほどお電話いたします。
        reading: いえ、のちほどおでんわいたします。
      - jp: いえ、後ほど改めてお電話いたします。
        reading: いえ、のちほどあらためておでんわいたします。
      - jp: いえ、またお電話いたします。
        reading: いえ、またおでんわいたします。
      - jp: いえ、結構です。改めてお電話いたします。
        reading: いえ、けっこうです。あらためておでんわいたします。
  - type: quiz
    slug: changed-time
    audio:
      jp: 会議が2時から4時に変わったとお伝えください。
      reading: かいぎがにじからよじにかわったとおつたえください。
      en: Please tell him the meeting has moved from two to four.
    question: What is the message?
    choices:
      - The meeting lasts two hours
      - The meeting is now at two
      - The meeting is cancelled
      - The meeting is now at four
    answer_index: 3
    explanation: With kawatta, kara marks the old time and ni the new one.
  - type: vocab
    slug: words
vocabulary:
  - slug: yabun
    word: 夜分
    reading: やぶん
    meanings:
      - late in the evening
    example:
      jp: 夜分に申し訳ございません。
      reading: やぶんにもうしわけございません。
      en: I'm very sorry to disturb you so late.
  - slug: taisha
    word: 退社
    reading: たいしゃ
    meanings:
      - leaving the office
    example:
      jp: 本日は5時に退社いたします。
      reading: ほんじつはごじにたいしゃいたします。
      en: I will leave the office at five today.
  - slug: shikyuu
    word: 至急
    reading: しきゅう
    meanings:
      - urgent
      - urgently
    example:
      jp: 至急、ご連絡ください。
      reading: しきゅう、ごれんらくください。
      en: Please contact us urgently.
  - slug: dengon
    word: 伝言
    reading: でんごん
    meanings:
      - message
    example:
      jp: ご伝言はございますか。
      reading: ごでんごんはございますか。
      en: Is there any message?
  - slug: ken-matter
    word: 件
    reading: けん
    meanings:
      - matter
      - subject
    example:
      jp: その件は伺っております。
      reading: そのけんはうかがっております。
      en: I have heard about that matter.
  - slug: moushitsutaeru
    word: 申し伝える
    reading: もうしつたえる
    meanings:
      - to pass on a message (humble)
    example:
      jp: 森に申し伝えます。
      reading: もりにもうしつたえます。
      en: I will pass that on to Ms Mori.
  - slug: nochihodo
    word: 後ほど
    reading: のちほど
    meanings:
      - later (formal)
    example:
      jp: 後ほどお送りいたします。
      reading: のちほどおおくりいたします。
      en: I will send it later.
  - slug: aratamete
    word: 改めて
    reading: あらためて
    meanings:
      - again
      - another time
    example:
      jp: 改めてご連絡いたします。
      reading: あらためてごれんらくいたします。
      en: I will be in touch again.
  - slug: rusuden
    word: 留守電
    reading: るすでん
    voice: male
    meanings:
      - voicemail
    example:
      jp: 留守電にメッセージを残しました。
      reading: るすでんにメッセージをのこしました。
      en: I left a message on your voicemail.
passage:
  title: Mr Kuroda's reply
  lines:
    - jp: 留守電に失礼いたします。黒田でございます。
      reading: るすでんにしつれいいたします。くろだでございます。
      en: Excuse the voicemail. This is Kuroda.
    - jp: 傘の件、伝言を伺いました。
      reading: かさのけん、でんごんをうかがいました。
      en: I received your message about the umbrella.
    - jp: あいにく、明日は一日中外出しております。
      reading: あいにく、あすはいちにちじゅうがいしゅつしております。
      en: Unfortunately I am out all day tomorrow.
    - jp: 受付に預けておくと、森様にお伝えください。
      reading: うけつけにあずけておくと、もりさまにおつたえください。
      en: Please tell Ms Mori that I will leave it at reception.
  questions:
    - question: Why can't he meet them?
      choices:
        - He is unwell
        - He will be out
        - He has visitors all day
      answer_index: 1
    - question: Where will the umbrella be?
      choices:
        - At reception
        - On his office desk
        - In the post
      answer_index: 0
