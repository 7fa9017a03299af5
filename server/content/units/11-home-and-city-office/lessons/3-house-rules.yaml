slug: house-rules
title: House rules
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: The caretaker finds Emma dragging an old sofa through the lobby of her new building.
    lines:
      - speaker: Caretaker
        voice: male
        jp: あ、それは粗大ごみなので、先に申し込むことになってるんですよ。
        reading: あ、それはそだいごみなので、さきにもうしこむことになってるんですよ。
        en: Ah, that's bulky waste, so you're supposed to book it in first.
      - speaker: Emma
        jp: そういう決まりなんですね。回収はいつになりますか。
        reading: そういうきまりなんですね。かいしゅうはいつになりますか。
        en: I didn't know that was the rule. When would they collect it?
      - speaker: Caretaker
        voice: male
        jp: 今は混んでて、3週間後ですね。
        reading: いまはこんでて、さんしゅうかんごですね。
        en: They're busy at the moment, so in three weeks.
      - speaker: Emma
        jp: それまで、廊下に置いといちゃだめですか。
        reading: それまで、ろうかにおいといちゃだめですか。
        en: Can't I leave it in the corridor till then?
      - speaker: Caretaker
        voice: male
        jp: ほかの住人も通るので、物は置かないことになってまして。
        reading: ほかのじゅうにんもとおるので、ものはおかないことになってまして。
        en: Other residents need to get past, so nothing's supposed to be left there.
      - speaker: Emma
        jp: 困ったなあ。管理人さん、ソファー要りませんか。
        reading: こまったなあ。かんりにんさん、ソファーいりませんか。
        en: Oh dear. I don't suppose you want a sofa?
      - speaker: Caretaker
        voice: male
        jp: ちょっと座ってみてもいいですか。
        reading: ちょっとすわってみてもいいですか。
        en: May I just try sitting on it?
  - type: grammar
    slug: pattern
    pattern: 〜ことになってます
    meaning: you're supposed to …
    explanation: It presents a rule as simply how things are, with nobody giving orders. That makes it the tactful way to correct a neighbour, and the way that you will be corrected.
    examples:
      - jp: 段ボールは、ひもで縛ることになってます。
        reading: だんボールは、ひもでしばることになってます。
        en: Cardboard is supposed to be tied up with string.
      - jp: 自転車は駐輪場に止めることになってます。
        reading: じてんしゃはちゅうりんじょうにとめることになってます。
        en: Bikes are supposed to go in the bike park.
      - jp: 夜9時以降は、楽器を弾かないことになってます。
        reading: よるくじいこうは、がっきをひかないことになってます。
        en: You're not supposed to play instruments after nine at night.
  - type: speak
    slug: book-collection
    target:
      jp: 粗大ごみの回収をお願いしたいんですが。
      reading: そだいごみのかいしゅうをおねがいしたいんですが。
      en: I'd like to have some bulky waste collected.
    tip: Hold the end of kaishū for two beats.
  - type: speak
    slug: how-to-sort
    target:
      jp: 分別のしかたを教えてもらえますか。
      reading: ぶんべつのしかたをおしえてもらえますか。
      en: Could you show me how to sort the rubbish?
  - type: speak
    slug: corridor
    target:
      jp: 廊下には物を置かないことになってます。
      reading: ろうかにはものをおかないことになってます。
      en: You're not supposed to leave things in the corridor.
    tip: A long ō in rōka, and a silent beat in nattemasu.
  - type: quiz
    slug: bottles
    audio:
      voice: male
      jp: ペットボトルは、ふたとラベルを取ってから出すことになってます。
      reading: ペットボトルは、ふたとラベルをとってからだすことになってます。
      en: With plastic bottles, you're supposed to take off the cap and label first.
    question: What must you do with plastic bottles?
    choices:
      - Remove cap and label
      - Crush them flat
      - Take them back to the shop
      - Put the caps back on
    answer_index: 0
    explanation: Futa is the cap, and totte kara means after taking off.
  - type: speak
    slug: cardboard
    cue: Ask when you should put out cardboard.
    answers:
      - jp: 段ボールはいつ出せばいいですか。
        reading: だんボールはいつだせばいいですか。
        en: When should I put out cardboard?
      - jp: 段ボールは何曜日ですか。
        reading: だんボールはなんようびですか。
      - jp: 段ボールの回収はいつですか。
        reading: だんボールのかいしゅうはいつですか。
      - jp: 段ボールは何曜日に出せばいいですか。
        reading: だんボールはなんようびにだせばいいですか。
      - jp: いつ段ボールを出せばいいですか。
        reading: いつだんボールをだせばいいですか。
  - type: quiz
    slug: bike-sticker
    audio:
      jp: 駐輪場は無料ですけど、自転車にこのシールを貼ることになってるんです。
      reading: ちゅうりんじょうはむりょうですけど、じてんしゃにこのシールをはることになってるんです。
      en: The bike park is free, but you're supposed to put this sticker on your bike.
    question: What must you do to use the bike park?
    choices:
      - Pay a monthly fee
      - Borrow a key
      - Put on a sticker
      - Join a waiting list
    answer_index: 2
    explanation: Shīru is a sticker, and haru is to stick it on.
  - type: speak
    slug: explain-rule
    cue: Tell a new neighbour that bikes are supposed to go in the bike park.
    prompt:
      voice: male
      jp: 自転車って、ここに止めてもいいんですか。
      reading: じてんしゃって、ここにとめてもいいんですか。
      en: Is it OK to leave my bike here?
    answers:
      - jp: 駐輪場に止めることになってるんです。
        reading: ちゅうりんじょうにとめることになってるんです。
        en: It's supposed to go in the bike park.
      - jp: 自転車は駐輪場に止めることになってます。
        reading: じてんしゃはちゅうりんじょうにとめることになってます。
      - jp: いえ、駐輪場に置くことになっています。
        reading: いえ、ちゅうりんじょうにおくことになっています。
      - jp: 駐輪場に止めることになってます。
        reading: ちゅうりんじょうにとめることになってます。
  - type: vocab
    slug: words
vocabulary:
  - slug: sodai-gomi
    word: 粗大ごみ
    reading: そだいごみ
    meanings:
      - bulky waste
    example:
      jp: この椅子は粗大ごみですか。
      reading: このいすはそだいごみですか。
      en: Does this chair count as bulky waste?
  - slug: kimari
    word: 決まり
    reading: きまり
    meanings:
      - rule
    example:
      jp: このアパートの決まりなんです。
      reading: このアパートのきまりなんです。
      en: It's a rule of this building.
  - slug: kaishuu
    word: 回収
    reading: かいしゅう
    meanings:
      - collection
    example:
      jp: 回収はもう来ましたか。
      reading: かいしゅうはもうきましたか。
      en: Has the collection been yet?
  - slug: rouka
    word: 廊下
    reading: ろうか
    meanings:
      - corridor
    example:
      jp: 廊下の電気が切れてます。
      reading: ろうかのでんきがきれてます。
      en: The corridor light has gone.
  - slug: juunin
    word: 住人
    reading: じゅうにん
    meanings:
      - resident
    example:
      jp: 前の住人の手紙が届きます。
      reading: まえのじゅうにんのてがみがとどきます。
      en: I keep getting the last tenant's post.
  - slug: kanrinin
    word: 管理人
    reading: かんりにん
    meanings:
      - caretaker
    example:
      jp: 管理人さんに聞いてみます。
      reading: かんりにんさんにきいてみます。
      en: I'll ask the caretaker.
  - slug: danbooru
    word: 段ボール
    reading: だんボール
    meanings:
      - cardboard
      - cardboard box
    example:
      jp: 部屋がまだ段ボールだらけです。
      reading: へやがまだだんボールだらけです。
      en: My flat is still full of boxes.
  - slug: chuurinjou
    word: 駐輪場
    reading: ちゅうりんじょう
    meanings:
      - bike park
    example:
      jp: 駐輪場は建物の裏です。
      reading: ちゅうりんじょうはたてもののうらです。
      en: The bike park is behind the building.
  - slug: bunbetsu
    word: 分別
    reading: ぶんべつ
    meanings:
      - sorting rubbish
    example:
      jp: この町は分別が細かいですね。
      reading: このまちはぶんべつがこまかいですね。
      en: They're very particular about sorting in this town.
passage:
  title: Throwing out furniture
  lines:
    - jp: 30センチより大きいものは、粗大ごみです。
      reading: さんじゅっセンチよりおおきいものは、そだいごみです。
      en: Anything larger than 30 centimetres is bulky waste.
    - jp: まず、電話かネットで回収を申し込んでください。
      reading: まず、でんわかネットでかいしゅうをもうしこんでください。
      en: First, book a collection by phone or online.
    - jp: 次に、コンビニでシールを買って、貼ることになっています。
      reading: つぎに、コンビニでシールをかって、はることになっています。
      en: Next, you need to buy a sticker at a convenience store and put it on.
    - jp: テレビと冷蔵庫は回収できません。買ったお店に相談してください。
      reading: テレビとれいぞうこはかいしゅうできません。かったおみせにそうだんしてください。
      en: We cannot collect televisions or fridges. Ask the shop where you bought them.
  questions:
    - question: What do you do first?
      choices:
        - Buy a sticker for it
        - Book a collection
        - Carry it outside
      answer_index: 1
    - question: What won't the city collect?
      choices:
        - A bookcase
        - A bed
        - A fridge
      answer_index: 2
