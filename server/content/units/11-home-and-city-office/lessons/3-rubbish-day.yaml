slug: rubbish-day
title: Rubbish day
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma meets the caretaker of her new building with a bin bag in each hand.
    lines:
      - speaker: Caretaker
        voice: male
        jp: あ、ちょっと待ってください。今日は資源ごみの日ですよ。
        reading: あ、ちょっとまってください。きょうはしげんごみのひですよ。
        en: Oh, just a moment. It's recycling day today.
      - speaker: Emma
        jp: すみません、まだ分別がよくわからなくて。
        reading: すみません、まだぶんべつがよくわからなくて。
        en: Sorry, I haven't got the hang of the sorting yet.
      - speaker: Caretaker
        voice: male
        jp: 生ごみは、月曜と木曜の朝に出すことになってるんです。
        reading: なまごみは、げつようともくようのあさにだすことになってるんです。
        en: Food waste is supposed to go out on Monday and Thursday mornings.
      - speaker: Emma
        jp: 前の晩じゃだめなんですか。
        reading: まえのばんじゃだめなんですか。
        en: Can't I put it out the night before?
      - speaker: Caretaker
        voice: male
        jp: 回収の前にカラスが来るんですよ。
        reading: かいしゅうのまえにカラスがくるんですよ。
        en: The crows get here before the lorry does.
      - speaker: Emma
        jp: そういう決まりなんですね。カラスも曜日がわかるんですか。
        reading: そういうきまりなんですね。カラスもようびがわかるんですか。
        en: So that's why it's the rule. Do the crows know the days too?
      - speaker: Caretaker
        voice: male
        jp: ここの住人より詳しいですよ。
        reading: ここのじゅうにんよりくわしいですよ。
        en: Better than the residents do.
  - type: grammar
    slug: pattern
    pattern: 〜ことになってます
    meaning: you're supposed to …
    explanation: It presents a rule as simply how things are, with nobody giving orders. That makes it the tactful way to correct a neighbour, and the way that you will be corrected.
    examples:
      - jp: 段ボールは、ひもで縛ることになってます。
        reading: だんボールは、ひもでしばることになってます。
        en: Cardboard is supposed to be tied up with string.
      - jp: 廊下には物を置かないことになってます。
        reading: ろうかにはものをおかないことになってます。
        en: You're not supposed to leave things in the corridor.
      - jp: 粗大ごみは、先に申し込むことになってます。
        reading: そだいごみは、さきにもうしこむことになってます。
        en: Bulky items have to be booked in advance.
  - type: speak
    slug: which-day
    target:
      jp: 燃えるごみは何曜日ですか。
      reading: もえるごみはなんようびですか。
      en: Which day is burnable rubbish?
    tip: 'Keep the n and the yō apart: na-n-yō-bi, not na-nyō-bi.'
  - type: speak
    slug: how-to-sort
    target:
      jp: 分別のしかたを教えてもらえますか。
      reading: ぶんべつのしかたをおしえてもらえますか。
      en: Could you show me how to sort the rubbish?
  - type: speak
    slug: by-eight
    target:
      jp: 朝8時までに出すことになってます。
      reading: あさはちじまでにだすことになってます。
      en: It's supposed to be out by eight in the morning.
    tip: Hold a silent beat in nattemasu.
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
  - type: quiz
    slug: holiday
    audio:
      jp: 今週の木曜は回収がないので、生ごみは金曜に出してくださいね。
      reading: こんしゅうのもくようはかいしゅうがないので、なまごみはきんようにだしてくださいね。
      en: There's no collection this Thursday, so put food waste out on Friday.
    question: When does food waste go out this week?
    choices:
      - Wednesday
      - Thursday
      - Friday
      - Saturday
    answer_index: 2
    explanation: Thursday has no kaishū, collection, so it moves to kin'yō.
  - type: speak
    slug: explain-rule
    cue: Tell a new neighbour that it is supposed to go out in the morning.
    prompt:
      voice: male
      jp: ごみって、夜に出してもいいんですか。
      reading: ごみって、よるにだしてもいいんですか。
      en: Is it OK to put rubbish out at night?
    answers:
      - jp: 朝出すことになってるんです。
        reading: あさだすことになってるんです。
        en: It's supposed to go out in the morning.
      - jp: 朝に出すことになってます。
        reading: あさにだすことになってます。
      - jp: いえ、朝出すことになっています。
        reading: いえ、あさだすことになっています。
  - type: vocab
    slug: words
vocabulary:
  - slug: shigen-gomi
    word: 資源ごみ
    reading: しげんごみ
    meanings:
      - recyclables
    example:
      jp: 缶と瓶は資源ごみです。
      reading: かんとびんはしげんごみです。
      en: Cans and bottles go in the recycling.
  - slug: bunbetsu
    word: 分別
    reading: ぶんべつ
    meanings:
      - sorting rubbish
    example:
      jp: この町は分別が細かいですね。
      reading: このまちはぶんべつがこまかいですね。
      en: They're very particular about sorting in this town.
  - slug: namagomi
    word: 生ごみ
    reading: なまごみ
    meanings:
      - food waste
    example:
      jp: 夏は生ごみがすぐにおいます。
      reading: なつはなまごみがすぐにおいます。
      en: Food waste soon smells in summer.
  - slug: kaishuu
    word: 回収
    reading: かいしゅう
    meanings:
      - collection
    example:
      jp: 回収はもう来ましたか。
      reading: かいしゅうはもうきましたか。
      en: Has the collection been yet?
  - slug: kimari
    word: 決まり
    reading: きまり
    meanings:
      - rule
    example:
      jp: このアパートの決まりなんです。
      reading: このアパートのきまりなんです。
      en: It's a rule of this building.
  - slug: juunin
    word: 住人
    reading: じゅうにん
    meanings:
      - resident
    example:
      jp: 前の住人の手紙が届きます。
      reading: まえのじゅうにんのてがみがとどきます。
      en: I keep getting the last tenant's post.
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
  - slug: sodai-gomi
    word: 粗大ごみ
    reading: そだいごみ
    meanings:
      - bulky waste
    example:
      jp: この椅子は粗大ごみですか。
      reading: このいすはそだいごみですか。
      en: Does this chair count as bulky waste?
  - slug: moeru
    word: 燃える
    reading: もえる
    meanings:
      - to burn
    example:
      jp: 傘は燃えないごみです。
      reading: かさはもえないごみです。
      en: Umbrellas are non-burnable rubbish.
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
