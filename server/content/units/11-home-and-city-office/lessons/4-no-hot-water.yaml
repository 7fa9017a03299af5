slug: no-hot-water
title: No hot water
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sota goes downstairs to see his landlady with a towel round his neck.
    lines:
      - speaker: Sota
        voice: male
        jp: 大家さん、すみません。給湯器が故障したみたいで。
        reading: おおやさん、すみません。きゅうとうきがこしょうしたみたいで。
        en: Sorry to bother you. The boiler seems to have broken down.
      - speaker: Landlady
        jp: あら、お湯が出ないんですか。いつから？
        reading: あら、おゆがでないんですか。いつから？
        en: Oh dear, no hot water? Since when?
      - speaker: Sota
        voice: male
        jp: ゆうべからです。あと、台所の蛇口も漏れてるみたいで。
        reading: ゆうべからです。あと、だいどころのじゃぐちももれてるみたいで。
        en: Since last night. And the kitchen tap seems to be leaking.
      - speaker: Landlady
        jp: じゃあ、業者に修理を頼みますね。あさってになりますけど。
        reading: じゃあ、ぎょうしゃにしゅうりをたのみますね。あさってになりますけど。
        en: I'll get someone in to fix them. It won't be till the day after tomorrow, though.
      - speaker: Sota
        voice: male
        jp: 費用はかかりますか。
        reading: ひようはかかりますか。
        en: Will it cost me anything?
      - speaker: Landlady
        jp: うちで払いますよ。それまでは、角の銭湯へどうぞ。
        reading: うちではらいますよ。それまでは、かどのせんとうへどうぞ。
        en: I'll pay. Until then, try the bathhouse on the corner.
      - speaker: Sota
        voice: male
        jp: あそこも大家さんのお店ですよね。
        reading: あそこもおおやさんのおみせですよね。
        en: You own that too, don't you?
  - type: grammar
    slug: pattern
    pattern: 〜みたいなんです
    meaning: it seems that …
    explanation: Mitai after a casual form reports a problem without blaming anyone or claiming to be an expert. People often trail off with mitai de and let the listener offer help.
    examples:
      - jp: お風呂が詰まってるみたいなんです。
        reading: おふろがつまってるみたいなんです。
        en: The bath seems to be blocked.
      - jp: エアコンが壊れたみたいなんです。
        reading: エアコンがこわれたみたいなんです。
        en: The air conditioner seems to have broken.
      - jp: 上の部屋から水が漏れてるみたいなんです。
        reading: うえのへやからみずがもれてるみたいなんです。
        en: Water seems to be leaking from the flat above.
  - type: speak
    slug: boiler
    target:
      jp: 給湯器が故障したみたいなんです。
      reading: きゅうとうきがこしょうしたみたいなんです。
      en: The boiler seems to have broken down.
    tip: 'Three long vowels: kyū, tō and shō.'
  - type: quiz
    slug: fault
    audio:
      jp: 電気はつくんですけど、台所の水が全然流れないんです。
      reading: でんきはつくんですけど、だいどころのみずがぜんぜんながれないんです。
      en: The lights work, but the water in the kitchen won't drain at all.
    question: What is the problem?
    choices:
      - A power cut
      - A blocked sink
      - A dripping kitchen tap
      - A broken cooker
    answer_index: 1
    explanation: Nagarenai means that the water won't flow away.
  - type: speak
    slug: tap
    target:
      jp: 蛇口から水が漏れてるんです。
      reading: じゃぐちからみずがもれてるんです。
      en: The tap is leaking.
  - type: speak
    slug: repair
    target:
      jp: 早めに修理に来てもらえますか。
      reading: はやめにしゅうりにきてもらえますか。
      en: Could someone come and fix it soon?
    tip: Keep shūri long. Shuri is a castle in Okinawa.
  - type: speak
    slug: toilet
    cue: Say that the toilet seems to be blocked.
    prompt:
      jp: どうかしましたか。
      en: Is something the matter?
    answers:
      - jp: トイレが詰まったみたいなんです。
        reading: トイレがつまったみたいなんです。
        en: The toilet seems to be blocked.
      - jp: トイレが詰まってるみたいなんです。
        reading: トイレがつまってるみたいなんです。
      - jp: トイレが詰まったみたいです。
        reading: トイレがつまったみたいです。
      - jp: トイレが詰まってるみたいです。
        reading: トイレがつまってるみたいです。
  - type: speak
    slug: cost
    cue: Ask how much it will cost.
    prompt:
      voice: male
      jp: これは部品の交換が必要ですね。
      reading: これはぶひんのこうかんがひつようですね。
      en: This part will need replacing.
    answers:
      - jp: 費用はどのくらいかかりますか。
        reading: ひようはどのくらいかかりますか。
        en: How much will it cost?
      - jp: いくらかかりますか。
      - jp: 修理はいくらぐらいですか。
        reading: しゅうりはいくらぐらいですか。
      - jp: 費用はいくらですか。
        reading: ひようはいくらですか。
      - jp: いくらぐらいかかりますか。
  - type: quiz
    slug: visit
    audio:
      voice: male
      jp: 業者は明日の午前中に来るみたいなので、家にいてもらえますか。
      reading: ぎょうしゃはあしたのごぜんちゅうにくるみたいなので、いえにいてもらえますか。
      en: It seems the repairer's coming tomorrow morning, so could you be in?
    question: What are you asked to do?
    choices:
      - Ring the repairer tomorrow
      - Leave a key
      - Pay in advance
      - Be in tomorrow morning
    answer_index: 3
    explanation: Gozenchū is during the morning, and ie ni ite is be at home.
  - type: vocab
    slug: words
vocabulary:
  - slug: ooya
    word: 大家
    reading: おおや
    meanings:
      - landlord
      - landlady
    example:
      jp: 大家さんは1階に住んでます。
      reading: おおやさんはいっかいにすんでます。
      en: My landlady lives on the ground floor.
  - slug: kyuutouki
    word: 給湯器
    reading: きゅうとうき
    voice: male
    meanings:
      - water heater
      - boiler
    example:
      jp: 給湯器のスイッチはどこですか。
      reading: きゅうとうきのスイッチはどこですか。
      en: Where's the switch for the hot water?
  - slug: koshou-breakdown
    word: 故障
    reading: こしょう
    meanings:
      - breakdown
      - fault
    example:
      jp: エレベーターが故障してます。
      reading: エレベーターがこしょうしてます。
      en: The lift is out of order.
  - slug: jaguchi
    word: 蛇口
    reading: じゃぐち
    meanings:
      - tap
    example:
      jp: 蛇口が固くて回りません。
      reading: じゃぐちがかたくてまわりません。
      en: The tap is too stiff to turn.
  - slug: moreru
    word: 漏れる
    reading: もれる
    meanings:
      - to leak
    example:
      jp: 洗濯機から水が漏れてます。
      reading: せんたくきからみずがもれてます。
      en: The washing machine is leaking.
  - slug: gyousha
    word: 業者
    reading: ぎょうしゃ
    voice: male
    meanings:
      - contractor
      - tradesperson
    example:
      jp: 業者さんは何時に来ますか。
      reading: ぎょうしゃさんはなんじにきますか。
      en: What time is the repairer coming?
  - slug: shuuri
    word: 修理
    reading: しゅうり
    voice: male
    meanings:
      - repair
    example:
      jp: 修理は1時間で終わりました。
      reading: しゅうりはいちじかんでおわりました。
      en: The repair took an hour.
  - slug: hiyou
    word: 費用
    reading: ひよう
    voice: male
    meanings:
      - cost
      - expense
    example:
      jp: 費用は誰が払うんですか。
      reading: ひようはだれがはらうんですか。
      en: Who pays for it?
  - slug: tsumaru
    word: 詰まる
    reading: つまる
    meanings:
      - to get blocked
    example:
      jp: 油を流すと詰まりますよ。
      reading: あぶらをながすとつまりますよ。
      en: It'll block if you pour oil down it.
passage:
  title: A note from the landlady
  lines:
    - jp: 給湯器の修理は、水曜日の10時からになりました。
      reading: きゅうとうきのしゅうりは、すいようびのじゅうじからになりました。
      en: The boiler repair is set for Wednesday at ten.
    - jp: かなり古いみたいなので、新しいものに替えるそうです。
      reading: かなりふるいみたいなので、あたらしいものにかえるそうです。
      en: It seems to be very old, so they say they will fit a new one.
    - jp: 12時までは、水も使えません。
      reading: じゅうにじまでは、みずもつかえません。
      en: The water will be off until twelve.
    - jp: おわびに、銭湯の無料券を2枚入れておきます。
      reading: おわびに、せんとうのむりょうけんをにまいいれておきます。
      en: By way of apology, I enclose two free tickets for the bathhouse.
  questions:
    - question: What will happen to the boiler?
      choices:
        - It'll be replaced
        - It'll be given a clean
        - It'll be moved
      answer_index: 0
    - question: What came with the note?
      choices:
        - A bill
        - A spare key to the flat
        - Bathhouse tickets
      answer_index: 2
