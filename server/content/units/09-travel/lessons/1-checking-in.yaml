slug: checking-in
title: Checking in
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma reaches her hotel in Kanazawa a little too early.
    lines:
      - speaker: Emma
        jp: すみません、チェックインお願いします。
        reading: すみません、チェックインおねがいします。
        en: Hello, I'd like to check in, please.
      - speaker: Receptionist
        voice: male
        register: formal
        jp: エマ様、朝食付きで2泊でございますね。
        reading: エマさま、ちょうしょくつきでにはくでございますね。
        en: Ms Emma, two nights with breakfast, is that right?
      - speaker: Emma
        jp: はい。もう部屋に入れますか。
        reading: はい。もうへやにはいれますか。
        en: Yes. Can I get into the room yet?
      - speaker: Receptionist
        voice: male
        register: formal
        jp: 申し訳ございません。お部屋は3時からでございます。
        reading: もうしわけございません。おへやはさんじからでございます。
        en: I'm very sorry. Rooms are available from three.
      - speaker: Emma
        jp: じゃあ、荷物を預かってもらえますか。
        reading: じゃあ、にもつをあずかってもらえますか。
        en: Could you look after my luggage, then?
      - speaker: Receptionist
        voice: male
        register: formal
        jp: かしこまりました。貴重品はお持ちください。
        reading: かしこまりました。きちょうひんはおもちください。
        en: Certainly. Please keep your valuables with you.
      - speaker: Emma
        jp: 大丈夫です。中はほとんどお菓子です。
        reading: だいじょうぶです。なかはほとんどおかしです。
        en: That's all right. It's mostly sweets in there.
  - type: grammar
    slug: pattern
    pattern: 〜てもらえますか
    meaning: could you … for me?
    explanation: Put moraemasu ka after the te form. It asks rather than tells, so it is softer than kudasai and right for any small favour from staff or strangers.
    examples:
      - jp: タクシーを呼んでもらえますか。
        reading: タクシーをよんでもらえますか。
        en: Could you call me a taxi?
      - jp: 禁煙の部屋に変えてもらえますか。
        reading: きんえんのへやにかえてもらえますか。
        en: Could you move me to a non-smoking room?
      - jp: 毛布をもう1枚貸してもらえますか。
        reading: もうふをもういちまいかしてもらえますか。
        en: Could you let me have another blanket?
  - type: speak
    slug: booked
    target:
      jp: 今日から2泊で予約してます。
      reading: きょうからにはくでよやくしてます。
      en: I've booked two nights from today.
  - type: speak
    slug: keep-bags
    target:
      jp: 荷物を預かってもらえますか。
      reading: にもつをあずかってもらえますか。
      en: Could you look after my luggage?
    tip: Hold a silent beat before te in azukatte.
  - type: speak
    slug: one-more-night
    target:
      jp: もう1泊、泊まれますか。
      reading: もういっぱく、とまれますか。
      en: Can I stay one more night?
    tip: Close your lips for a whole beat in ippaku.
  - type: quiz
    slug: breakfast
    audio:
      register: formal
      jp: ご朝食は7時から、2階のレストランでございます。
      reading: ごちょうしょくはしちじから、にかいのレストランでございます。
      en: Breakfast is from seven, in the restaurant on floor 2.
    question: When and where is breakfast?
    choices:
      - From 8, on floor 2
      - From 7, on floor 5
      - From 7, on floor 2
      - From 8, in your own room
    answer_index: 2
    explanation: Shichiji is seven o'clock, and nikai is the floor marked 2.
  - type: speak
    slug: taxi
    cue: Ask the front desk to call you a taxi.
    answers:
      - jp: タクシーを呼んでもらえますか。
        reading: タクシーをよんでもらえますか。
        en: Could you call me a taxi?
      - jp: タクシー、呼んでもらえますか。
        reading: タクシー、よんでもらえますか。
      - jp: タクシーを呼んでください。
        reading: タクシーをよんでください。
      - jp: タクシーをお願いします。
        reading: タクシーをおねがいします。
      - jp: すみません、タクシーを呼んでもらえますか。
        reading: すみません、タクシーをよんでもらえますか。
      - jp: タクシーを呼んでもらえませんか。
        reading: タクシーをよんでもらえませんか。
  - type: speak
    slug: breakfast-time
    cue: Ask what time breakfast starts.
    prompt:
      voice: male
      register: formal
      jp: 何かご質問はございますか。
      reading: なにかごしつもんはございますか。
      en: Do you have any questions?
    answers:
      - jp: 朝食は何時からですか。
        reading: ちょうしょくはなんじからですか。
        en: What time does breakfast start?
      - jp: 朝ご飯は何時からですか。
        reading: あさごはんはなんじからですか。
      - jp: 朝食は何時ですか。
        reading: ちょうしょくはなんじですか。
      - jp: 朝ご飯は何時ですか。
        reading: あさごはんはなんじですか。
  - type: quiz
    slug: key
    audio:
      voice: male
      jp: 出かけるときは、鍵をフロントに置いていってください。
      reading: でかけるときは、かぎをフロントにおいていってください。
      en: When you go out, please leave your key at the front desk.
    question: What should you leave at the desk?
    choices:
      - Your key
      - Your passport
      - Your valuables
      - Your phone number
    answer_index: 0
    explanation: Kagi is a key, and furonto is the front desk.
  - type: vocab
    slug: words
vocabulary:
  - slug: chekkuin
    word: チェックイン
    reading: チェックイン
    meanings:
      - check-in
    example:
      jp: チェックインは何時からですか。
      reading: チェックインはなんじからですか。
      en: When does check-in open?
  - slug: choushoku
    word: 朝食
    reading: ちょうしょく
    meanings:
      - breakfast
    example:
      jp: 朝食は付いてますか。
      reading: ちょうしょくはついてますか。
      en: Is breakfast included?
  - slug: nimotsu
    word: 荷物
    reading: にもつ
    meanings:
      - luggage
      - parcel
    example:
      jp: 荷物はこれだけです。
      reading: にもつはこれだけです。
      en: This is all my luggage.
  - slug: azukaru
    word: 預かる
    reading: あずかる
    meanings:
      - to look after
      - to keep for someone
    example:
      jp: 夕方まで預かってください。
      reading: ゆうがたまであずかってください。
      en: Please keep it until this evening.
  - slug: kichouhin
    word: 貴重品
    reading: きちょうひん
    meanings:
      - valuables
    example:
      jp: 貴重品は入ってません。
      reading: きちょうひんははいってません。
      en: There are no valuables in it.
  - slug: moufu
    word: 毛布
    reading: もうふ
    meanings:
      - blanket
    example:
      jp: 毛布はどこにありますか。
      reading: もうふはどこにありますか。
      en: Where are the blankets?
  - slug: tomaru-stay
    word: 泊まる
    reading: とまる
    meanings:
      - to stay the night
    example:
      jp: 駅の近くに泊まってます。
      reading: えきのちかくにとまってます。
      en: I'm staying near the station.
  - slug: furonto
    word: フロント
    reading: フロント
    meanings:
      - front desk
    example:
      jp: フロントで聞いてみます。
      reading: フロントできいてみます。
      en: I'll ask at the front desk.
  - slug: ippaku
    word: 1泊
    reading: いっぱく
    meanings:
      - one night's stay
    example:
      jp: 1泊いくらですか。
      reading: いっぱくいくらですか。
      en: How much is it a night?
passage:
  title: A card in the room
  lines:
    - jp: チェックアウトは午前10時です。
      reading: チェックアウトはごぜんじゅうじです。
      en: Check-out is at 10 am.
    - jp: そのあとも、荷物は無料でお預かりします。
      reading: そのあとも、にもつはむりょうでおあずかりします。
      en: We will keep your luggage after that, free of charge.
    - jp: 毛布が必要なときは、フロントに電話してください。
      reading: もうふがひつようなときは、フロントにでんわしてください。
      en: If you need a blanket, ring the front desk.
    - jp: 夜9時から、ロビーで無料のラーメンが食べられます。
      reading: よるくじから、ロビーでむりょうのラーメンがたべられます。
      en: There is free ramen in the lobby from 9 pm.
  questions:
    - question: What does it cost to leave your luggage?
      choices:
        - 100 yen an hour
        - Nothing
        - 1,000 yen
      answer_index: 1
    - question: What happens at 9 pm?
      choices:
        - The front desk closes
        - The doors are locked
        - Noodles are served
      answer_index: 2
