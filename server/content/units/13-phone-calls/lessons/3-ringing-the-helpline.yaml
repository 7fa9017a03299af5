slug: ringing-the-helpline
title: Ringing the helpline
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Kenta's internet is down, and he has been on hold for twenty minutes.
    lines:
      - speaker: Support
        voice: female
        register: formal
        jp: お待たせいたしました。どのようなお問い合わせでしょうか。
        reading: おまたせいたしました。どのようなおといあわせでしょうか。
        en: Thank you for waiting. What is your enquiry about?
      - speaker: Kenta
        voice: male
        jp: ネットが今朝から切れたままなんです。
        reading: ネットがけさからきれたままなんです。
        en: My internet has been down since this morning.
      - speaker: Support
        voice: female
        jp: 再起動は試されましたか。
        reading: さいきどうはためされましたか。
        en: Have you tried restarting?
      - speaker: Kenta
        voice: male
        jp: はい。でも、ランプが消えたままで、反応しないんです。
        reading: はい。でも、ランプがきえたままで、はんのうしないんです。
        en: Yes, but the light stays off and it doesn't respond.
      - speaker: Support
        voice: female
        jp: 念のため、コンセントを見ていただけますか。
        reading: ねんのため、コンセントをみていただけますか。
        en: Just in case, could you look at the socket?
      - speaker: Kenta
        voice: male
        jp: あ、抜けてました。たぶん、うちの猫です。
        reading: あ、ぬけてました。たぶん、うちのねこです。
        en: Oh, it was unplugged. That'll be my cat.
  - type: grammar
    slug: pattern
    pattern: 〜たままなんです
    meaning: It's still…, and won't change
    explanation: The past form plus まま says that something got into a state and has stayed there. It is
      the handiest way to describe a fault.
    examples:
      - jp: 画面が固まったままなんです。
        reading: がめんがかたまったままなんです。
        en: The screen is frozen and won't move.
      - jp: 赤いランプがついたままなんです。
        reading: あかいランプがついたままなんです。
        en: The red light won't go off.
      - jp: 電話が保留になったままなんです。
        reading: でんわがほりゅうになったままなんです。
        en: I'm still stuck on hold.
  - type: speak
    slug: no-response
    target:
      jp: ボタンを押しても反応しないんです。
      reading: ボタンをおしてもはんのうしないんです。
      en: It doesn't respond when I press the button.
    tip: 'Hannō has four beats: ha-n-no-o.'
  - type: quiz
    slug: which-key
    audio:
      register: formal
      jp: 修理については2番を、料金については3番を押してください。
      reading: しゅうりについてはにばんを、りょうきんについてはさんばんをおしてください。
      en: For repairs press two. For charges press three.
    question: You have a question about your bill. What do you press?
    choices:
      - Key one
      - Key two
      - The hash key
      - Key three
    answer_index: 3
    explanation: Ryōkin means charges, and it goes with sanban.
  - type: speak
    slug: restarted
    target:
      jp: 再起動は、もう試しました。
      reading: さいきどうは、もうためしました。
      en: I've already tried restarting.
  - type: speak
    slug: just-in-case
    target:
      jp: 念のため、お名前を聞いてもいいですか。
      reading: ねんのため、おなまえをきいてもいいですか。
      en: Could I take your name, just in case?
    tip: Let the last n of nen fill a beat before no.
  - type: speak
    slug: frozen-screen
    cue: Say the screen is still frozen.
    prompt:
      jp: 今、画面はどうなっていますか。
      reading: いま、がめんはどうなっていますか。
      en: What is the screen doing now?
    answers:
      - jp: 画面が固まったままなんです。
        reading: がめんがかたまったままなんです。
        en: The screen is still frozen.
      - jp: 固まったままです。
        reading: かたまったままです。
      - jp: まだ固まったままなんです。
        reading: まだかたまったままなんです。
      - jp: まだ固まっています。
        reading: まだかたまっています。
      - jp: 画面が固まったままです。
        reading: がめんがかたまったままです。
      - jp: 固まったままなんです。
        reading: かたまったままなんです。
  - type: quiz
    slug: lights
    audio:
      voice: male
      jp: 緑はついたままで、赤だけ点滅してます。
      reading: みどりはついたままで、あかだけてんめつしてます。
      en: The green stays on, and only the red is flashing.
    question: What is the red light doing?
    choices:
      - Staying on
      - Flashing
      - Staying off
      - Turning green
    answer_index: 1
    explanation: Tenmetsu is flashing. It is the green one that stays on.
  - type: speak
    slug: connected
    cue: Say it has connected, and thank her.
    prompt:
      jp: これで、いかがですか。
      en: How is it now?
    answers:
      - jp: つながりました。ありがとうございます。
        en: It's connected. Thank you.
      - jp: あ、つながりました。ありがとうございました。
      - jp: 直りました。ありがとうございます。
        reading: なおりました。ありがとうございます。
      - jp: あ、つながりました。ありがとうございます。
  - type: vocab
    slug: words
vocabulary:
  - slug: toiawase
    word: 問い合わせ
    reading: といあわせ
    meanings:
      - enquiry
    example:
      jp: 問い合わせは電話だけですか。
      reading: といあわせはでんわだけですか。
      en: Are enquiries by phone only?
  - slug: saikidou
    word: 再起動
    reading: さいきどう
    meanings:
      - restart
      - reboot
    example:
      jp: 再起動したら直りました。
      reading: さいきどうしたらなおりました。
      en: A restart fixed it.
  - slug: hannou
    word: 反応
    reading: はんのう
    meanings:
      - response
      - reaction
    example:
      jp: リモコンの反応が悪いです。
      reading: リモコンのはんのうがわるいです。
      en: The remote isn't responding well.
  - slug: nennotame
    word: 念のため
    reading: ねんのため
    meanings:
      - just in case
    example:
      jp: 念のため、メモしておきます。
      reading: ねんのため、メモしておきます。
      en: I'll note it down just in case.
  - slug: gamen
    word: 画面
    reading: がめん
    meanings:
      - screen
    example:
      jp: 画面が真っ暗です。
      reading: がめんがまっくらです。
      en: The screen is completely black.
  - slug: katamaru
    word: 固まる
    reading: かたまる
    meanings:
      - to freeze up
      - to harden
    example:
      jp: パソコンがよく固まります。
      reading: パソコンがよくかたまります。
      en: My computer often freezes.
  - slug: horyuu
    word: 保留
    reading: ほりゅう
    meanings:
      - hold
      - putting on hold
    example:
      jp: 一度、保留にしますね。
      reading: いちど、ほりゅうにしますね。
      en: I'll just put you on hold.
  - slug: tenmetsu
    word: 点滅
    reading: てんめつ
    voice: male
    meanings:
      - flashing
      - blinking
    example:
      jp: 信号が点滅しています。
      reading: しんごうがてんめつしています。
      en: The traffic light is flashing.
  - slug: kaisen
    word: 回線
    reading: かいせん
    meanings:
      - line
      - connection
    example:
      jp: 夜は回線が遅いです。
      reading: よるはかいせんがおそいです。
      en: The connection is slow at night.
passage:
  title: A notice from your provider
  lines:
    - jp: 火曜日の午前2時から4時まで、回線の工事をします。
      reading: かようびのごぜんにじからよじまで、かいせんのこうじをします。
      en: We will be working on the line from 2 to 4 a.m. on Tuesday.
    - jp: その間、ネットは使えません。
      reading: そのあいだ、ネットはつかえません。
      en: You won't be able to use the internet during that time.
    - jp: 朝もランプが点滅したままなら、再起動してください。
      reading: あさもランプがてんめつしたままなら、さいきどうしてください。
      en: If the light is still flashing in the morning, please restart.
    - jp: お問い合わせは9時から受け付けます。
      reading: おといあわせはくじからうけつけます。
      en: We take enquiries from nine.
  questions:
    - question: How long will the work take?
      choices:
        - One hour
        - Two hours
        - Four hours
      answer_index: 1
    - question: What should you do if the light keeps flashing?
      choices:
        - Restart
        - Wait a day
        - Change the cable
      answer_index: 0
