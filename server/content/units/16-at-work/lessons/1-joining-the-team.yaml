slug: joining-the-team
title: Joining the team
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Mr Ono introduces himself at Aoba Design's morning meeting.
    lines:
      - speaker: Ms Mori
        voice: female
        register: polite
        jp: 朝礼の前に、異動してきた小野さんを紹介します。
        reading: ちょうれいのまえに、いどうしてきたおのさんをしょうかいします。
        en: Before the morning meeting, let me introduce Mr Ono, who has transferred here.
      - speaker: Mr Ono
        voice: male
        jp: 本日から営業部でお世話になることになりました。
        reading: ほんじつからえいぎょうぶでおせわになることになりました。
        en: I will be working with you in Sales from today.
      - speaker: Ms Mori
        voice: female
        register: polite
        jp: 前の部署は経理でしたよね。
        reading: まえのぶしょはけいりでしたよね。
        en: Your last department was Accounts, wasn't it?
      - speaker: Mr Ono
        voice: male
        jp: はい。不慣れですが、ご指導をお願いいたします。
        reading: はい。ふなれですが、ごしどうをおねがいいたします。
        en: Yes. This is all new to me, so I'd be grateful for your guidance.
      - speaker: Ms Mori
        voice: female
        register: polite
        jp: 引き継ぎは午後からです。何かありますか。
        reading: ひきつぎはごごからです。なにかありますか。
        en: The handover starts this afternoon. Anything you'd like to add?
      - speaker: Mr Ono
        voice: male
        jp: 森課長、先月の領収書がまだでございます。
        reading: もりかちょう、せんげつのりょうしゅうしょがまだでございます。
        en: Ms Mori, we are still waiting for last month's receipts.
  - type: grammar
    slug: pattern
    pattern: 〜ことになりました
    meaning: It has been decided that…
    explanation: This announces a change as something that came about, not something you chose. It sounds
      modest, so people use it even for their own decisions.
    examples:
      - jp: 大阪に転勤することになりました。
        reading: おおさかにてんきんすることになりました。
        en: I am being transferred to Osaka.
      - jp: 私が業務を引き継ぐことになりました。
        reading: わたくしがぎょうむをひきつぐことになりました。
        voice: male
        en: I will be taking over the work.
      - jp: 来月から研修を受けることになりました。
        reading: らいげつからけんしゅうをうけることになりました。
        en: I will be starting training next month.
  - type: speak
    slug: assigned
    target:
      jp: このたび、営業部に配属されました。
      reading: このたび、えいぎょうぶにはいぞくされました。
      voice: male
      en: I have just been assigned to Sales.
    tip: 'Eigyō is two long sounds in a row: e-e-gyo-o.'
  - type: speak
    slug: new-to-this
    target:
      jp: 不慣れですが、精一杯努めてまいります。
      reading: ふなれですが、せいいっぱいつとめてまいります。
      en: This is new to me, but I will do my very best.
  - type: speak
    slug: guidance
    target:
      jp: ご指導のほど、よろしくお願いいたします。
      reading: ごしどうのほど、よろしくおねがいいたします。
      en: I would be grateful for your guidance.
    tip: Keep the long o of shidō clear of the short ones in no hodo.
  - type: quiz
    slug: moving-where
    audio:
      jp: 大阪の予定でしたが、福岡に転勤することになりました。
      reading: おおさかのよていでしたが、ふくおかにてんきんすることになりました。
      en: It was going to be Osaka, but I am being transferred to Fukuoka.
    question: Where is she going to work?
    choices:
      - Osaka
      - Fukushima
      - Fukuoka
      - Tokyo
    answer_index: 2
    explanation: Yotei deshita ga drops the old plan. Koto ni narimashita gives the decision.
  - type: speak
    slug: taking-over
    cue: Say it has been decided that you will take it over.
    prompt:
      register: polite
      jp: この仕事、来月から誰がやるんですか。
      reading: このしごと、らいげつからだれがやるんですか。
      en: Who's doing this job from next month?
    answers:
      - jp: 私が引き継ぐことになりました。
        reading: わたくしがひきつぐことになりました。
        en: I will be taking it over.
      - jp: 来月から私が引き継ぐことになりました。
        reading: らいげつからわたしがひきつぐことになりました。
      - jp: わたしが引き継ぐことになりました。
        reading: わたしがひきつぐことになりました。
      - jp: 私が担当することになりました。
        reading: わたしがたんとうすることになりました。
  - type: speak
    slug: last-department
    cue: Say you were in Accounts.
    prompt:
      register: polite
      jp: 前はどちらの部署でしたか。
      reading: まえはどちらのぶしょでしたか。
      en: Which department were you in before?
    answers:
      - jp: 経理部におりました。
        reading: けいりぶにおりました。
        en: I was in Accounts.
      - jp: 以前は経理部におりました。
        reading: いぜんはけいりぶにおりました。
      - jp: 経理におりました。
        reading: けいりにおりました。
      - jp: 経理を担当しておりました。
        reading: けいりをたんとうしておりました。
      - jp: 前は経理部におりました。
        reading: まえはけいりぶにおりました。
      - jp: 経理部でございます。
        reading: けいりぶでございます。
  - type: quiz
    slug: first-week
    audio:
      voice: male
      jp: 今週は研修のみで、業務は来週からでございます。
      reading: こんしゅうはけんしゅうのみで、ぎょうむはらいしゅうからでございます。
      en: This week is training only. The work starts next week.
    question: What happens this week?
    choices:
      - Training
      - Client visits
      - A handover
      - Regular work
    answer_index: 0
    explanation: Nomi is a formal dake, so this week is only kenshū, training.
  - type: vocab
    slug: words
vocabulary:
  - slug: chourei
    word: 朝礼
    reading: ちょうれい
    voice: male
    meanings:
      - morning meeting
    example:
      jp: 朝礼は9時からでございます。
      reading: ちょうれいはくじからでございます。
      en: The morning meeting is at nine.
  - slug: idou-transfer
    word: 異動
    reading: いどう
    meanings:
      - transfer to another department
    example:
      jp: 4月に異動いたしました。
      reading: しがつにいどういたしました。
      en: I transferred in April.
  - slug: busho
    word: 部署
    reading: ぶしょ
    meanings:
      - department
    example:
      jp: どちらの部署でいらっしゃいますか。
      reading: どちらのぶしょでいらっしゃいますか。
      en: Which department are you in?
  - slug: keiri
    word: 経理
    reading: けいり
    voice: male
    meanings:
      - accounts
      - accounting
    example:
      jp: 経理に確認いたします。
      reading: けいりにかくにんいたします。
      en: I will check with Accounts.
  - slug: funare
    word: 不慣れ
    reading: ふなれ
    meanings:
      - inexperienced
      - unfamiliar
    example:
      jp: 不慣れで申し訳ございません。
      reading: ふなれでもうしわけございません。
      en: I apologise for my inexperience.
  - slug: hikitsugu
    word: 引き継ぐ
    reading: ひきつぐ
    voice: male
    meanings:
      - to take over
      - to hand over
    example:
      jp: 前任者から引き継いでおります。
      reading: ぜんにんしゃからひきついでおります。
      en: I have taken over from my predecessor.
  - slug: tenkin
    word: 転勤
    reading: てんきん
    meanings:
      - transfer to another office
    example:
      jp: 転勤のご挨拶に参りました。
      reading: てんきんのごあいさつにまいりました。
      en: I have come to say goodbye before my transfer.
  - slug: gyoumu
    word: 業務
    reading: ぎょうむ
    voice: male
    meanings:
      - duties
      - work
    example:
      jp: 本日の業務は終了いたしました。
      reading: ほんじつのぎょうむはしゅうりょういたしました。
      voice: male
      en: We have closed for the day.
  - slug: haizoku
    word: 配属
    reading: はいぞく
    meanings:
      - assignment to a department
    example:
      jp: 配属は来週決まります。
      reading: はいぞくはらいしゅうきまります。
      en: Postings will be decided next week.
passage:
  title: An e-mail to the team
  lines:
    - jp: このたび、経理部から異動してまいりました小野です。
      reading: このたび、けいりぶからいどうしてまいりましたおのです。
      en: My name is Ono, and I have just transferred from Accounts.
    - jp: 来月から、光食品様を担当することになりました。
      reading: らいげつから、ひかりしょくひんさまをたんとうすることになりました。
      en: From next month I will be looking after Hikari Foods.
    - jp: 営業は初めてですが、数字には自信がございます。
      reading: えいぎょうははじめてですが、すうじにはじしんがございます。
      en: I am new to sales, but confident with figures.
    - jp: 机の上のお菓子は、ご自由にお取りください。
      reading: つくえのうえのおかしは、ごじゆうにおとりください。
      en: Please help yourselves to the sweets on my desk.
  questions:
    - question: What is he confident about?
      choices:
        - Selling
        - Figures
        - Public speaking
      answer_index: 1
    - question: What does he invite people to do?
      choices:
        - Join him for lunch today
        - Send in receipts
        - Take some sweets
      answer_index: 2
