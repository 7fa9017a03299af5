slug: exchanging-cards
title: Exchanging cards
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Mr Ono visits Hikari Foods and meets its president for the first time.
    lines:
      - speaker: Mr Ono
        voice: male
        jp: 初めてお目にかかります。青葉デザインの小野でございます。
        reading: はじめておめにかかります。あおばデザインのおのでございます。
        en: It is an honour to meet you. I am Ono, from Aoba Design.
      - speaker: President
        voice: female
        jp: お名刺、頂戴いたします。お名前は存じ上げております。
        reading: おめいし、ちょうだいいたします。おなまえはぞんじあげております。
        en: Thank you for your card. I know your name already.
      - speaker: Mr Ono
        voice: male
        jp: 光栄でございます。御社の新商品、拝見いたしました。
        reading: こうえいでございます。おんしゃのしんしょうひん、はいけんいたしました。
        en: I am honoured. I have seen your company's new product.
      - speaker: President
        voice: female
        jp: 弊社の黒田が、いつも褒めております。
        reading: へいしゃのくろだが、いつもほめております。
        en: Our Mr Kuroda is always singing your praises.
      - speaker: Mr Ono
        voice: male
        jp: 本日は見本をお持ちいたしました。
        reading: ほんじつはみほんをおもちいたしました。
        en: I have brought some samples today.
      - speaker: President
        voice: female
        jp: 楽しみです。ところで、こちらは歯医者の診察券ですね。
        reading: たのしみです。ところで、こちらははいしゃのしんさつけんですね。
        en: I look forward to them. By the way, this is your dentist's appointment card.
  - type: grammar
    slug: pattern
    pattern: お〜いたします
    meaning: humble form of a verb
    explanation: Drop ます and wrap the verb in お and いたします for something you do for the client. Nouns such
      as 説明 and 案内 take ご instead.
    examples:
      - jp: 後ほど資料をお送りいたします。
        reading: のちほどしりょうをおおくりいたします。
        en: I will send you the papers later.
      - jp: お荷物をお持ちいたします。
        reading: おにもつをおもちいたします。
        en: Let me carry your bags.
      - jp: 私からご説明いたします。
        reading: わたくしからごせつめいいたします。
        en: Allow me to explain.
  - type: speak
    slug: honour
    target:
      jp: お目にかかれて光栄でございます。
      reading: おめにかかれてこうえいでございます。
      en: It is an honour to meet you.
    tip: 'Kōei is four beats of vowel: ko-o-e-e.'
  - type: speak
    slug: take-card
    target:
      jp: お名刺、頂戴いたします。
      reading: おめいし、ちょうだいいたします。
      en: Thank you for your card.
    tip: Meishi needs its long e. Meshi is a rough word for food.
  - type: speak
    slug: out-of-cards
    target:
      jp: あいにく名刺を切らしておりまして。
      reading: あいにくめいしをきらしておりまして。
      en: I'm afraid I have run out of cards.
  - type: quiz
    slug: whose-office
    audio:
      jp: 次回は弊社ではなく、御社に伺います。
      reading: じかいはへいしゃではなく、おんしゃにうかがいます。
      en: Next time we will come to you rather than meet at our office.
    question: Where is the next meeting?
    choices:
      - At the speaker's office
      - At your office
      - Online
      - At the factory
    answer_index: 1
    explanation: Heisha is the speaker's company and onsha is yours.
  - type: speak
    slug: will-send
    cue: Say humbly that you will send it tomorrow.
    prompt:
      register: polite
      jp: 見積もりは、いついただけますか。
      reading: みつもりは、いついただけますか。
      en: When can we have the quote?
    answers:
      - jp: 明日、お送りいたします。
        reading: あす、おおくりいたします。
        en: I will send it tomorrow.
      - jp: あした、お送りいたします。
        reading: あした、おおくりいたします。
      - jp: 明日お送りします。
        reading: あすおおくりします。
      - jp: あしたお送りします。
        reading: あしたおおくりします。
  - type: speak
    slug: have-seen-it
    cue: Say humbly that yes, you have seen it.
    prompt:
      jp: 弊社のホームページはご覧になりましたか。
      reading: へいしゃのホームページはごらんになりましたか。
      en: Have you seen our website?
    answers:
      - jp: はい、拝見いたしました。
        reading: はい、はいけんいたしました。
        en: Yes, I have.
      - jp: はい、拝見しました。
        reading: はい、はいけんしました。
      - jp: はい、先ほど拝見いたしました。
        reading: はい、さきほどはいけんいたしました。
      - jp: 拝見いたしました。
        reading: はいけんいたしました。
  - type: quiz
    slug: have-they-met
    audio:
      voice: male
      jp: お名前は存じ上げておりますが、お目にかかったことはございません。
      reading: おなまえはぞんじあげておりますが、おめにかかったことはございません。
      en: I know the name, but we have never met.
    question: How well does he know her?
    choices:
      - They are old friends
      - They have met once
      - He has never heard of her
      - Only by name
    answer_index: 3
    explanation: Zonjiageru is a humble "know", and ome ni kakaru a humble "meet".
  - type: vocab
    slug: words
vocabulary:
  - slug: omenikakaru
    word: お目にかかる
    reading: おめにかかる
    meanings:
      - to meet (humble)
    example:
      jp: 来週、お目にかかるのを楽しみにしております。
      reading: らいしゅう、おめにかかるのをたのしみにしております。
      en: I look forward to meeting you next week.
  - slug: meishi
    word: 名刺
    reading: めいし
    meanings:
      - business card
    example:
      jp: 名刺をお渡ししてもよろしいでしょうか。
      reading: めいしをおわたししてもよろしいでしょうか。
      en: May I give you my card?
  - slug: choudai
    word: 頂戴
    reading: ちょうだい
    meanings:
      - receiving (humble)
    example:
      jp: 少々お時間を頂戴いたします。
      reading: しょうしょうおじかんをちょうだいいたします。
      en: This will take a little of your time.
  - slug: zonjiageru
    word: 存じ上げる
    reading: ぞんじあげる
    meanings:
      - to know someone (humble)
    example:
      jp: お父様をよく存じ上げております。
      reading: おとうさまをよくぞんじあげております。
      en: I know your father well.
  - slug: kouei
    word: 光栄
    reading: こうえい
    meanings:
      - honour
    example:
      jp: お招きいただき、光栄でございます。
      reading: おまねきいただき、こうえいでございます。
      en: I am honoured to be invited.
  - slug: onsha
    word: 御社
    reading: おんしゃ
    meanings:
      - your company
    example:
      jp: 御社のご要望をお聞かせください。
      reading: おんしゃのごようぼうをおきかせください。
      en: Please tell us what your company needs.
  - slug: haiken
    word: 拝見
    reading: はいけん
    meanings:
      - looking
      - seeing (humble)
    example:
      jp: メールを拝見いたしました。
      reading: メールをはいけんいたしました。
      en: I have read your e-mail.
  - slug: heisha
    word: 弊社
    reading: へいしゃ
    voice: male
    meanings:
      - our company (humble)
    example:
      jp: 弊社は横浜にございます。
      reading: へいしゃはよこはまにございます。
      en: Our company is in Yokohama.
  - slug: ukagau
    word: 伺う
    reading: うかがう
    meanings:
      - to visit
      - to ask
      - to hear (humble)
    example:
      jp: 10時に伺います。
      reading: じゅうじにうかがいます。
      en: I will call on you at ten.
passage:
  title: After the visit
  lines:
    - jp: 本日はお目にかかれて、大変光栄でございました。
      reading: ほんじつはおめにかかれて、たいへんこうえいでございました。
      en: It was a great honour to meet you today.
    - jp: 名刺の件では、失礼いたしました。
      reading: めいしのけんでは、しつれいいたしました。
      en: I apologise for the business with the card.
    - jp: 木曜日に御社へ伺い、正しいものをお渡しいたします。
      reading: もくようびにおんしゃへうかがい、ただしいものをおわたしいたします。
      en: I will call at your office on Thursday and give you the right one.
    - jp: その際、診察券をお返しいただけますでしょうか。
      reading: そのさい、しんさつけんをおかえしいただけますでしょうか。
      en: Might I have my appointment card back at the same time?
  questions:
    - question: What will he bring on Thursday?
      choices:
        - His business card
        - Some more samples
        - A box of sweets
      answer_index: 0
    - question: What does the president still have?
      choices:
        - His favourite fountain pen
        - His dentist's card
        - His umbrella
      answer_index: 1
