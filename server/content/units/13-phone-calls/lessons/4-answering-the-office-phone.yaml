slug: answering-the-office-phone
title: Answering the office phone
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: The phone rings at Aoba Design, and Mika is the only one at her desk.
    lines:
      - speaker: Mika
        voice: female
        jp: お電話ありがとうございます。青葉デザインでございます。
        reading: おでんわありがとうございます。あおばデザインでございます。
        en: Thank you for calling Aoba Design.
      - speaker: Mr Kuroda
        voice: male
        jp: 黒田と申します。担当の森様はいらっしゃいますか。
        reading: くろだともうします。たんとうのもりさまはいらっしゃいますか。
        en: My name is Kuroda. Is Ms Mori, who handles our account, there?
      - speaker: Mika
        voice: female
        jp: あいにく、森は外出しております。
        reading: あいにく、もりはがいしゅつしております。
        en: I'm afraid Ms Mori is out.
      - speaker: Mr Kuroda
        voice: male
        jp: では、折り返しお電話をいただけますか。
        reading: では、おりかえしおでんわをいただけますか。
        en: Then could she ring me back?
      - speaker: Mika
        voice: female
        jp: かしこまりました。ご用件を伺えますか。
        reading: かしこまりました。ごようけんをうかがえますか。
        en: Certainly. May I ask what it is about?
      - speaker: Mr Kuroda
        voice: male
        jp: 実は、森様の傘をお預かりしております。
        reading: じつは、もりさまのかさをおあずかりしております。
        en: As it happens, we have her umbrella.
  - type: grammar
    slug: pattern
    pattern: 〜ております
    meaning: is …ing (humble)
    explanation: This is the humble 〜ています, for yourself and your colleagues. To an outside caller, even
      your boss goes without さん.
    examples:
      - jp: 森はただいま席を外しております。
        reading: もりはただいませきをはずしております。
        en: Ms Mori is away from her desk at the moment.
      - jp: ほかの電話に出ております。
        reading: ほかのでんわにでております。
        en: She is on another call.
      - jp: 本日は休みを取っております。
        reading: ほんじつはやすみをとっております。
        en: She has the day off today.
  - type: speak
    slug: greeting
    target:
      jp: いつもお世話になっております。
      reading: いつもおせわになっております。
      en: Thank you for your continued support.
    tip: Keep the silent beat in natte, even when you say it fast.
  - type: speak
    slug: away
    target:
      jp: あいにく、席を外しております。
      reading: あいにく、せきをはずしております。
      en: I'm afraid she is away from her desk.
  - type: speak
    slug: read-back
    target:
      jp: お電話番号を復唱いたします。
      reading: おでんわばんごうをふくしょういたします。
      en: I'll read your number back.
    tip: Bangō and fukushō both end in a long o.
  - type: speak
    slug: she-is-out
    cue: Say you're afraid Ms Mori is out.
    prompt:
      voice: male
      jp: 森様はいらっしゃいますか。
      reading: もりさまはいらっしゃいますか。
      en: Is Ms Mori there?
    answers:
      - jp: あいにく、森は外出しております。
        reading: あいにく、もりはがいしゅつしております。
        en: I'm afraid Ms Mori is out.
      - jp: あいにく、外出しております。
        reading: あいにく、がいしゅつしております。
      - jp: 申し訳ございません。森は外出しております。
        reading: もうしわけございません。もりはがいしゅつしております。
      - jp: あいにく、森はただいま外出しております。
        reading: あいにく、もりはただいまがいしゅつしております。
      - jp: 申し訳ございません。あいにく外出しております。
        reading: もうしわけございません。あいにくがいしゅつしております。
  - type: quiz
    slug: where-is-he
    audio:
      jp: 田中は会議に出ておりまして、3時に戻る予定でございます。
      reading: たなかはかいぎにでておりまして、さんじにもどるよていでございます。
      en: Mr Tanaka is in a meeting and is due back at three.
    question: Where is Mr Tanaka?
    choices:
      - In a meeting
      - On another call
      - Out at lunch
      - At home
    answer_index: 0
    explanation: Kaigi ni dete orimashite means he is attending a meeting.
  - type: speak
    slug: what-about
    cue: Ask what the call is about.
    prompt:
      voice: male
      jp: ご担当の方をお願いできますか。
      reading: ごたんとうのかたをおねがいできますか。
      en: Could I speak to the person in charge?
    answers:
      - jp: ご用件を伺えますか。
        reading: ごようけんをうかがえますか。
        en: May I ask what it is about?
      - jp: どのようなご用件でしょうか。
        reading: どのようなごようけんでしょうか。
      - jp: ご用件を伺ってもよろしいでしょうか。
        reading: ごようけんをうかがってもよろしいでしょうか。
      - jp: ご用件をお伺いできますか。
        reading: ごようけんをおうかがいできますか。
  - type: quiz
    slug: distant-phone
    audio:
      voice: male
      jp: 恐れ入ります。少々お電話が遠いようでございます。
      reading: おそれいります。しょうしょうおでんわがとおいようでございます。
      en: I'm sorry, the line seems a little faint.
    question: What is the problem?
    choices:
      - He is too far to visit
      - You have the wrong number
      - He can't hear you
      - He is too busy
    answer_index: 2
    explanation: '"The phone is distant" blames the line instead of your voice.'
  - type: vocab
    slug: words
vocabulary:
  - slug: tantou
    word: 担当
    reading: たんとう
    meanings:
      - person in charge
      - responsibility
    example:
      jp: 担当の者に代わります。
      reading: たんとうのものにかわります。
      en: I'll hand you over to the person in charge.
  - slug: ainiku
    word: あいにく
    reading: あいにく
    meanings:
      - unfortunately
      - I'm afraid
    example:
      jp: あいにく、全員出ております。
      reading: あいにく、ぜんいんでております。
      en: I'm afraid everyone is out.
  - slug: gaishutsu
    word: 外出
    reading: がいしゅつ
    meanings:
      - being out
      - going out
    example:
      jp: 午後は外出いたします。
      reading: ごごはがいしゅついたします。
      en: I will be out this afternoon.
  - slug: orikaeshi
    word: 折り返し
    reading: おりかえし
    meanings:
      - by return
      - calling back
    example:
      jp: 折り返しご連絡いたします。
      reading: おりかえしごれんらくいたします。
      en: I will get straight back to you.
  - slug: youken
    word: 用件
    reading: ようけん
    meanings:
      - matter
      - reason for calling
    example:
      jp: ご用件をお話しください。
      reading: ごようけんをおはなしください。
      en: Please state your reason for calling.
  - slug: hazusu
    word: 外す
    reading: はずす
    meanings:
      - to leave (one's seat)
      - to remove
    example:
      jp: 少し席を外します。
      reading: すこしせきをはずします。
      en: I'll be away from my desk briefly.
  - slug: fukushou
    word: 復唱
    reading: ふくしょう
    meanings:
      - reading back
    example:
      jp: ご住所を復唱いたします。
      reading: ごじゅうしょをふくしょういたします。
      en: I'll read your address back.
  - slug: naisen
    word: 内線
    reading: ないせん
    meanings:
      - extension
    example:
      jp: 内線におつなぎいたします。
      reading: ないせんにおつなぎいたします。
      en: I'll put you through to the extension.
  - slug: toritsugu
    word: 取り次ぐ
    reading: とりつぐ
    meanings:
      - to put a call through
    example:
      jp: 担当者に電話を取り次ぎました。
      reading: たんとうしゃにでんわをとりつぎました。
      en: I put the call through to the person in charge.
passage:
  title: A note beside the phone
  lines:
    - register: polite
      jp: 電話は、3回鳴る前に出ましょう。
      reading: でんわは、さんかいなるまえにでましょう。
      en: Answer before the third ring.
    - register: polite
      jp: 相手の名前は必ず復唱します。
      reading: あいてのなまえはかならずふくしょうします。
      en: Always repeat the caller's name.
    - register: polite
      jp: 取り次ぐときは、保留にしてから内線を押します。
      reading: とりつぐときは、ほりゅうにしてからないせんをおします。
      en: To put a call through, place it on hold and then dial the extension.
    - register: polite
      jp: 担当が外出中なら、用件をメモしてください。
      reading: たんとうががいしゅつちゅうなら、ようけんをメモしてください。
      en: If the person is out, note down what the call is about.
  questions:
    - question: What should you always repeat?
      choices:
        - The extension number
        - The time of the call
        - The caller's name
      answer_index: 2
    - question: What comes before dialling the extension?
      choices:
        - Pressing hold
        - Writing a note
        - Standing up
      answer_index: 0
