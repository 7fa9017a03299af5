slug: flat-hunting
title: Flat hunting
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma's lease is ending. She sits down with an estate agent.
    lines:
      - speaker: Agent
        voice: male
        jp: どんな物件をお探しですか。
        reading: どんなぶっけんをおさがしですか。
        en: What sort of place are you looking for?
      - speaker: Emma
        jp: 家賃は8万円までで、駅から徒歩10分以内がいいです。
        reading: やちんははちまんえんまでで、えきからとほじゅっぷんいないがいいです。
        en: Rent up to 80,000 yen, within ten minutes' walk of a station.
      - speaker: Agent
        voice: male
        jp: 古くてもよければ、この間取りで7万円のがありますよ。
        reading: ふるくてもよければ、このまどりでななまんえんのがありますよ。
        en: If you don't mind old, there's one with this layout for 70,000.
      - speaker: Emma
        jp: 日当たりがよければ、古くても平気です。敷金と礼金は？
        reading: ひあたりがよければ、ふるくてもへいきです。しききんとれいきんは？
        en: Old is fine as long as it gets the sun. What about deposit and key money?
      - speaker: Agent
        voice: male
        jp: 敷金が1か月分で、礼金はなしです。駅までは徒歩10秒です。
        reading: しききんがいっかげつぶんで、れいきんはなしです。えきまではとほじゅうびょうです。
        en: One month's deposit and no key money. It's ten seconds' walk from the station.
      - speaker: Emma
        jp: 10秒？それ、線路の横ですよね。
        reading: じゅうびょう？それ、せんろのよこですよね。
        en: Ten seconds? That's right by the tracks, isn't it?
      - speaker: Agent
        voice: male
        jp: 目覚まし時計は要りません。内見、行ってみますか。
        reading: めざましどけいはいりません。ないけん、いってみますか。
        en: You won't need an alarm clock. Shall we go and view it?
  - type: grammar
    slug: pattern
    pattern: 〜ければ
    meaning: as long as it's …
    explanation: Swap the last i of an adjective for kereba to name the one condition that matters to you. Ii becomes yokereba, and nai becomes nakereba.
    examples:
      - jp: 駅に近ければ、狭くてもいいです。
        reading: えきにちかければ、せまくてもいいです。
        en: As long as it's near the station, small is fine.
      - jp: もう少し安ければ、契約したいんですけど。
        reading: もうすこしやすければ、けいやくしたいんですけど。
        en: I'd sign if it were a little cheaper.
      - jp: うるさくなければ、1階でも大丈夫です。
        reading: うるさくなければ、いっかいでもだいじょうぶです。
        en: The ground floor is fine as long as it isn't noisy.
  - type: speak
    slug: budget
    target:
      jp: 家賃8万円以内の物件を探してます。
      reading: やちんはちまんえんいないのぶっけんをさがしてます。
      en: I'm looking for a place for 80,000 yen or less.
    tip: In man-en, don't let the n join the next vowel. It isn't ma-nen.
  - type: speak
    slug: sunny
    target:
      jp: 日当たりがよければ、古くてもいいです。
      reading: ひあたりがよければ、ふるくてもいいです。
      en: As long as it gets the sun, old is fine.
  - type: speak
    slug: deposit
    target:
      jp: 敷金と礼金はいくらですか。
      reading: しききんとれいきんはいくらですか。
      en: How much are the deposit and key money?
    tip: 'Whisper the first vowel of shikikin: shkikin.'
  - type: quiz
    slug: total-rent
    audio:
      voice: male
      jp: 家賃は7万円で、管理費が別に5000円かかります。
      reading: やちんはななまんえんで、かんりひがべつにごせんえんかかります。
      en: The rent is 70,000 yen, with a separate service charge of 5,000.
    question: What would you pay each month?
    choices:
      - 65,000 yen
      - 70,000 yen
      - 75,000 yen
      - 120,000 yen
    answer_index: 2
    explanation: 'Betsu ni means on top: 70,000 plus 5,000.'
  - type: speak
    slug: if-cheap
    cue: Say that far is fine as long as it is cheap.
    prompt:
      voice: male
      jp: 駅からちょっと遠いんですが、どうですか。
      reading: えきからちょっととおいんですが、どうですか。
      en: It's a bit far from the station. What do you think?
    answers:
      - jp: 安ければ、遠くてもいいです。
        reading: やすければ、とおくてもいいです。
        en: As long as it's cheap, far is fine.
      - jp: 家賃が安ければ大丈夫です。
        reading: やちんがやすければだいじょうぶです。
      - jp: 安ければ、遠くても大丈夫です。
        reading: やすければ、とおくてもだいじょうぶです。
      - jp: 安ければ大丈夫です。
        reading: やすければだいじょうぶです。
      - jp: 安ければ、遠くても平気です。
        reading: やすければ、とおくてもへいきです。
  - type: speak
    slug: viewing
    cue: Ask if you can view the flat today.
    answers:
      - jp: 今日、内見できますか。
        reading: きょう、ないけんできますか。
        en: Can I view it today?
      - jp: 今日、部屋を見られますか。
        reading: きょう、へやをみられますか。
      - jp: 今日、部屋を見せてもらえますか。
        reading: きょう、へやをみせてもらえますか。
      - jp: 今日、内見してもいいですか。
        reading: きょう、ないけんしてもいいですか。
      - jp: 今日、部屋を見てもいいですか。
        reading: きょう、へやをみてもいいですか。
  - type: quiz
    slug: drawback
    audio:
      jp: 間取りは気に入りました。あとは、もう少し明るければいいんですけどね。
      reading: まどりはきにいりました。あとは、もうすこしあかるければいいんですけどね。
      en: I like the layout. If only it were a bit brighter.
    question: What puts her off?
    choices:
      - It's dark
      - It's noisy
      - The layout
      - The rent
    answer_index: 0
    explanation: 'Akarukereba ii is a wish: if only it were bright.'
  - type: vocab
    slug: words
vocabulary:
  - slug: bukken
    word: 物件
    reading: ぶっけん
    meanings:
      - property to rent or buy
    example:
      jp: ほかの物件も見たいです。
      reading: ほかのぶっけんもみたいです。
      en: I'd like to see some other places too.
  - slug: yachin
    word: 家賃
    reading: やちん
    meanings:
      - rent
    example:
      jp: この辺は家賃が高いですね。
      reading: このへんはやちんがたかいですね。
      en: Rents are high round here.
  - slug: toho
    word: 徒歩
    reading: とほ
    meanings:
      - on foot
    example:
      jp: スーパーまで徒歩5分です。
      reading: スーパーまでとほごふんです。
      en: It's five minutes' walk to the supermarket.
  - slug: madori
    word: 間取り
    reading: まどり
    meanings:
      - floor plan
      - layout
    example:
      jp: 使いやすい間取りですね。
      reading: つかいやすいまどりですね。
      en: That's a practical layout.
  - slug: hiatari
    word: 日当たり
    reading: ひあたり
    meanings:
      - how much sun a place gets
    example:
      jp: 南向きで、日当たりがいいです。
      reading: みなみむきで、ひあたりがいいです。
      en: It faces south and gets plenty of sun.
  - slug: shikikin
    word: 敷金
    reading: しききん
    meanings:
      - rental deposit
    example:
      jp: 敷金は返ってきますか。
      reading: しききんはかえってきますか。
      en: Do I get the deposit back?
  - slug: reikin
    word: 礼金
    reading: れいきん
    meanings:
      - key money
      - non-refundable payment to a landlord
    example:
      jp: 礼金なしの部屋がいいです。
      reading: れいきんなしのへやがいいです。
      en: I'd like a flat with no key money.
  - slug: naiken
    word: 内見
    reading: ないけん
    meanings:
      - property viewing
    example:
      jp: 土曜日に内見をお願いします。
      reading: どようびにないけんをおねがいします。
      en: I'd like a viewing on Saturday.
  - slug: keiyaku
    word: 契約
    reading: けいやく
    meanings:
      - contract
      - lease
    example:
      jp: 契約は2年です。
      reading: けいやくはにねんです。
      en: The lease is for two years.
passage:
  title: In the agent's window
  lines:
    - jp: 駅から徒歩12分、公園の前の静かな物件です。
      reading: えきからとほじゅうにふん、こうえんのまえのしずかなぶっけんです。
      en: A quiet flat facing a park, twelve minutes' walk from the station.
    - jp: 3階で日当たりがよく、エレベーターはありません。
      reading: さんがいでひあたりがよく、エレベーターはありません。
      en: On floor 3, with plenty of sun and no lift.
    - jp: 家賃は7万5000円で、礼金は要りません。
      reading: やちんはななまんごせんえんで、れいきんはいりません。
      en: The rent is 75,000 yen, with no key money.
    - jp: 小さければペットも飼えますが、敷金が2か月分になります。
      reading: ちいさければペットもかえますが、しききんがにかげつぶんになります。
      en: Pets are allowed if they are small, but the deposit becomes two months' rent.
  questions:
    - question: What does the flat lack?
      choices:
        - Sunlight
        - A lift
        - Peace and quiet
      answer_index: 1
    - question: What changes if you have a pet?
      choices:
        - The monthly rent
        - The key money
        - The deposit
      answer_index: 2
