slug: presenting-a-proposal
title: Presenting a proposal
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Ms Mori presents the spring campaign to Hikari Foods.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: それでは、企画の概要を説明させていただきます。
        reading: それでは、きかくのがいようをせつめいさせていただきます。
        en: Allow me to take you through the outline of the plan.
      - speaker: Ms Mori
        voice: female
        jp: お手元の資料をご覧ください。詳細は割愛いたします。
        reading: おてもとのしりょうをごらんください。しょうさいはかつあいいたします。
        en: Please look at the papers in front of you. I will skip the details.
      - speaker: Mr Kuroda
        voice: male
        jp: 従来のものとは、どこが違うのでしょうか。
        reading: じゅうらいのものとは、どこがちがうのでしょうか。
        en: How does it differ from what we have had so far?
      - speaker: Ms Mori
        voice: female
        jp: ご存じのとおり、若い方には猫が人気でございます。
        reading: ごぞんじのとおり、わかいかたにはねこがにんきでございます。
        en: As you know, cats are popular with young people.
      - speaker: Mr Kuroda
        voice: male
        jp: おっしゃるとおりですが、猫はせんべいを食べませんよ。
        reading: おっしゃるとおりですが、ねこはせんべいをたべませんよ。
        en: Quite so, but cats don't eat rice crackers.
      - speaker: Ms Mori
        voice: female
        jp: 補足させていただきます。猫は箱に入ります。
        reading: ほそくさせていただきます。ねこははこにはいります。
        en: Allow me to add something. The cat gets into the box.
  - type: grammar
    slug: pattern
    pattern: 〜させていただきます
    meaning: Allow me to…
    explanation: It presents your action as something the listener kindly permits. Keep it for when their
      consent matters. In every sentence it gets heavy, and いたします will do.
    examples:
      - jp: 一点、確認させていただきます。
        reading: いってん、かくにんさせていただきます。
        en: Allow me to confirm one point.
      - jp: 画面を共有させていただきます。
        reading: がめんをきょうゆうさせていただきます。
        en: Allow me to share my screen.
      - jp: 先に進ませていただきます。
        reading: さきにすすませていただきます。
        en: With your permission, I will move on.
  - type: speak
    slug: outline
    target:
      jp: まず、概要から説明させていただきます。
      reading: まず、がいようからせつめいさせていただきます。
      en: Allow me to begin with the outline.
    tip: Keep every beat of sasete itadakimasu the same length, and whisper the last u.
  - type: quiz
    slug: which-page
    audio:
      jp: お手元の資料、4ページは割愛し、7ページをご覧ください。
      reading: おてもとのしりょう、よんページはかつあいし、ななページをごらんください。
      en: In your papers, we will skip page four. Please look at page seven.
    question: Which page should you look at?
    choices:
      - Page one
      - Page four
      - Page seven
      - Page seventeen
    answer_index: 2
    explanation: Katsuai is leaving something out, so page four is skipped.
  - type: speak
    slug: any-questions
    target:
      jp: ご不明な点はございませんか。
      reading: ごふめいなてんはございませんか。
      en: Is there anything that is unclear?
  - type: speak
    slug: thanks-for-listening
    target:
      jp: ご清聴、ありがとうございました。
      reading: ごせいちょう、ありがとうございました。
      en: Thank you for your kind attention.
    tip: 'Seichō is two long sounds: se-e-cho-o.'
  - type: speak
    slug: allow-me
    cue: Say "allow me to explain".
    prompt:
      voice: male
      jp: この数字は、どういう意味でしょうか。
      reading: このすうじは、どういういみでしょうか。
      en: What does this figure mean?
    answers:
      - jp: 説明させていただきます。
        reading: せつめいさせていただきます。
        en: Allow me to explain.
      - jp: ご説明させていただきます。
        reading: ごせつめいさせていただきます。
      - jp: では、説明させていただきます。
        reading: では、せつめいさせていただきます。
      - jp: ご説明いたします。
        reading: ごせつめいいたします。
      - jp: 私から説明させていただきます。
        reading: わたくしからせつめいさせていただきます。
  - type: speak
    slug: quite-right
    cue: Tell him respectfully that he is quite right.
    prompt:
      voice: male
      jp: つまり、費用は変わらないということですね。
      reading: つまり、ひようはかわらないということですね。
      en: So you are saying the cost stays the same.
    answers:
      - jp: おっしゃるとおりでございます。
        en: You are quite right.
      - jp: はい、おっしゃるとおりです。
      - jp: はい、おっしゃるとおりでございます。
      - jp: はい、さようでございます。
      - jp: おっしゃるとおりです。
  - type: quiz
    slug: when-questions
    audio:
      voice: male
      jp: ご質問には、最後にまとめて回答させていただきます。
      reading: ごしつもんには、さいごにまとめてかいとうさせていただきます。
      en: With your permission, I will answer all questions at the end.
    question: When will he answer questions?
    choices:
      - At the end
      - At any time
      - After each slide
      - Only by e-mail
    answer_index: 0
    explanation: Saigo ni matomete means all together at the end.
  - type: vocab
    slug: words
vocabulary:
  - slug: gaiyou
    word: 概要
    reading: がいよう
    voice: male
    meanings:
      - outline
      - overview
    example:
      jp: 概要は以上でございます。
      reading: がいようはいじょうでございます。
      en: That concludes the outline.
  - slug: temoto
    word: 手元
    reading: てもと
    meanings:
      - at hand
      - in front of you
    example:
      jp: お手元に届いておりますでしょうか。
      reading: おてもとにとどいておりますでしょうか。
      en: Has it reached you?
  - slug: shousai
    word: 詳細
    reading: しょうさい
    meanings:
      - details
    example:
      jp: 詳細は追ってご連絡いたします。
      reading: しょうさいはおってごれんらくいたします。
      en: We will be in touch with the details.
  - slug: katsuai
    word: 割愛
    reading: かつあい
    meanings:
      - leaving out
      - skipping
    example:
      jp: 時間の都合で割愛いたします。
      reading: じかんのつごうでかつあいいたします。
      en: I will skip this for reasons of time.
  - slug: juurai
    word: 従来
    reading: じゅうらい
    meanings:
      - up to now
      - conventional
    example:
      jp: 従来の半分の重さでございます。
      reading: じゅうらいのはんぶんのおもさでございます。
      en: It is half the weight of the existing one.
  - slug: gozonji
    word: ご存じ
    reading: ごぞんじ
    meanings:
      - knowing (respectful)
    example:
      jp: こちらの商品はご存じでしょうか。
      reading: こちらのしょうひんはごぞんじでしょうか。
      en: Are you familiar with this product?
  - slug: ossharu
    word: おっしゃる
    reading: おっしゃる
    meanings:
      - to say (respectful)
    example:
      jp: おっしゃることは、よくわかります。
      en: I quite understand what you are saying.
  - slug: hosoku
    word: 補足
    reading: ほそく
    meanings:
      - additional explanation
    example:
      jp: 少々補足がございます。
      reading: しょうしょうほそくがございます。
      en: I have a little to add.
  - slug: fumei
    word: 不明
    reading: ふめい
    meanings:
      - unclear
      - unknown
    example:
      jp: ご不明な点はお尋ねください。
      reading: ごふめいなてんはおたずねください。
      en: Please ask if anything is unclear.
passage:
  title: The proposal in brief
  lines:
    - jp: 春の企画の概要をお送りいたします。
      reading: はるのきかくのがいようをおおくりいたします。
      en: Here is the outline of the spring campaign.
    - jp: 従来より大きい、猫が入れる箱をご用意いたします。
      reading: じゅうらいよりおおきい、ねこがはいれるはこをごよういいたします。
      en: We will make a bigger box than before, one that a cat can get into.
    - jp: お客様から写真を募集し、広告に使わせていただきます。
      reading: おきゃくさまからしゃしんをぼしゅうし、こうこくにつかわせていただきます。
      en: We will invite customers to send in photos and use them in adverts.
    - jp: 費用の詳細は、来週ご説明いたします。
      reading: ひようのしょうさいは、らいしゅうごせつめいいたします。
      en: We will explain the details of the cost next week.
  questions:
    - question: What is new about the box?
      choices:
        - It is cheaper
        - It is bigger
        - It is shaped like a cat
      answer_index: 1
    - question: What is still to be explained?
      choices:
        - The size
        - The choice of photos
        - The cost
      answer_index: 2
