slug: a-job-well-done
title: A job well done
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: The team is out celebrating the launch of the new rice cracker box.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: 売り上げ、目標達成です。今日は打ち上げですよ。
        reading: うりあげ、もくひょうたっせいです。きょうはうちあげですよ。
        en: We've hit the sales target. Tonight we celebrate.
      - speaker: Mr Ono
        voice: male
        jp: 皆さんが支えてくれたおかげです。
        reading: みなさんがささえてくれたおかげです。
        en: It's all thanks to everyone's support.
      - speaker: Ms Mori
        voice: female
        jp: 取引先の評判もいいですよ。小野さんの手柄です。
        reading: とりひきさきのひょうばんもいいですよ。おのさんのてがらです。
        en: The client thinks highly of it too. The credit is yours.
      - speaker: Mr Ono
        voice: male
        jp: いえいえ、まだまだです。でも、やりがいがありました。
        en: Oh no, I've a long way to go. But it was rewarding.
      - speaker: Ms Mori
        voice: female
        jp: 成果が出たので、今日は私が払います。
        reading: せいかがでたので、きょうはわたしがはらいます。
        en: You got results, so tonight's on me.
      - speaker: Mr Ono
        voice: male
        jp: ごちそうさまです。領収書は今月中にお願いします。
        reading: ごちそうさまです。りょうしゅうしょはこんげつちゅうにおねがいします。
        en: Thank you very much. Please hand the receipt in this month.
  - type: grammar
    slug: pattern
    pattern: 〜おかげです
    meaning: It's thanks to…
    explanation: When you are praised, pass the credit on. Put おかげ after a past form, or after a noun
      with の. Use おかげで to go on to the result.
    examples:
      - jp: 先輩のアドバイスのおかげです。
        reading: せんぱいのアドバイスのおかげです。
        en: It's thanks to your advice.
      - jp: 手伝ってもらったおかげで、間に合いました。
        reading: てつだってもらったおかげで、まにあいました。
        en: Thanks to your help, I made it in time.
      - jp: 早めに相談したおかげで、うまくいきました。
        reading: はやめにそうだんしたおかげで、うまくいきました。
        en: It went well because we talked it over early.
  - type: speak
    slug: hit-target
    target:
      jp: おかげさまで、目標を達成できました。
      reading: おかげさまで、もくひょうをたっせいできました。
      en: I'm glad to say we reached our target.
    tip: In tassei the small っ is a held s, not a silence.
  - type: quiz
    slug: who-gets-credit
    audio:
      voice: male
      jp: 私じゃなくて、工場が急いでくれたおかげですよ。
      reading: わたしじゃなくて、こうじょうがいそいでくれたおかげですよ。
      en: It wasn't me. It's thanks to the factory hurrying for us.
    question: Who does he give the credit to?
    choices:
      - The factory
      - His manager
      - The client
      - Himself
    answer_index: 0
    explanation: 'The words before okage name who helped: kōjō, the factory.'
  - type: speak
    slug: rewarding
    target:
      jp: 大変でしたが、やりがいがありました。
      reading: たいへんでしたが、やりがいがありました。
      en: It was hard, but rewarding.
  - type: speak
    slug: lessons-learnt
    target:
      jp: 今回の反省を、次に生かしたいです。
      reading: こんかいのはんせいを、つぎにいかしたいです。
      en: I'd like to use what I learnt from this next time.
    tip: 'Hansei has four beats: ha-n-se-e.'
  - type: speak
    slug: share-credit
    cue: Say it's thanks to everyone.
    prompt:
      jp: 今回は本当によく頑張りましたね。
      reading: こんかいはほんとうによくがんばりましたね。
      en: You did really well this time.
    answers:
      - jp: いえ、皆さんのおかげです。
        reading: いえ、みなさんのおかげです。
        en: Oh no, it's thanks to everyone.
      - jp: 皆さんのおかげです。
        reading: みなさんのおかげです。
      - jp: ありがとうございます。皆さんのおかげです。
        reading: ありがとうございます。みなさんのおかげです。
      - jp: いえいえ、チームのおかげです。
      - jp: いえいえ、皆さんのおかげです。
        reading: いえいえ、みなさんのおかげです。
  - type: speak
    slug: be-modest
    cue: 'Be modest: say you still have a long way to go.'
    prompt:
      jp: もうすっかり一人前ですね。
      reading: もうすっかりいちにんまえですね。
      en: You're a real professional now.
    answers:
      - jp: いえいえ、まだまだです。
        en: Oh no, I've a long way to go.
      - jp: いえ、まだまだです。
      - jp: とんでもないです。まだまだです。
      - jp: まだまだ勉強中です。
        reading: まだまだべんきょうちゅうです。
      - jp: まだまだです。
      - jp: いいえ、まだまだです。
  - type: quiz
    slug: mixed-result
    audio:
      jp: 評判はよかったんですが、売り上げは去年並みでした。
      reading: ひょうばんはよかったんですが、うりあげはきょねんなみでした。
      en: It was well received, but sales were about the same as last year.
    question: How were sales?
    choices:
      - Far higher
      - Slightly lower than hoped for
      - Much like last year
      - Not known yet
    answer_index: 2
    explanation: Kyonen nami means on a par with last year.
  - type: vocab
    slug: words
vocabulary:
  - slug: uriage
    word: 売り上げ
    reading: うりあげ
    meanings:
      - sales
      - takings
    example:
      jp: 売り上げが伸びています。
      reading: うりあげがのびています。
      en: Sales are growing.
  - slug: tassei
    word: 達成
    reading: たっせい
    meanings:
      - achievement
      - reaching a goal
    example:
      jp: 達成まであと少しです。
      reading: たっせいまであとすこしです。
      en: We're nearly there.
  - slug: uchiage
    word: 打ち上げ
    reading: うちあげ
    meanings:
      - party at the end of a project
    example:
      jp: 打ち上げは焼肉にしましょう。
      reading: うちあげはやきにくにしましょう。
      en: Let's have a barbecue to celebrate.
  - slug: sasaeru
    word: 支える
    reading: ささえる
    meanings:
      - to support
    example:
      jp: チームを支えるのが私の役目です。
      reading: チームをささえるのがわたしのやくめです。
      en: My role is to support the team.
  - slug: torihikisaki
    word: 取引先
    reading: とりひきさき
    meanings:
      - client
      - business partner
    example:
      jp: 午後は取引先を回ります。
      reading: ごごはとりひきさきをまわります。
      en: I'm visiting clients this afternoon.
  - slug: hyouban
    word: 評判
    reading: ひょうばん
    meanings:
      - reputation
      - reception
    example:
      jp: 新しいデザインは評判がいいです。
      reading: あたらしいデザインはひょうばんがいいです。
      en: The new design is going down well.
  - slug: tegara
    word: 手柄
    reading: てがら
    meanings:
      - credit
      - achievement
    example:
      jp: これはチーム全員の手柄です。
      reading: これはチームぜんいんのてがらです。
      en: The whole team deserves the credit.
  - slug: yarigai
    word: やりがい
    reading: やりがい
    meanings:
      - sense of reward
    example:
      jp: やりがいのある仕事です。
      reading: やりがいのあるしごとです。
      en: It's a rewarding job.
  - slug: seika
    word: 成果
    reading: せいか
    meanings:
      - results
      - fruits of effort
    example:
      jp: 努力の成果が出ましたね。
      reading: どりょくのせいかがでましたね。
      en: Your hard work has paid off.
passage:
  title: The morning after
  lines:
    - jp: 課長、昨日はごちそうさまでした。
      reading: かちょう、きのうはごちそうさまでした。
      en: Thank you for dinner last night, Ms Mori.
    - jp: 異動したばかりのころは、経理に戻りたいと思っていました。
      reading: いどうしたばかりのころは、けいりにもどりたいとおもっていました。
      en: When I had just transferred, I wanted to go back to Accounts.
    - jp: 仕事を任せてもらったおかげで、今はやりがいを感じています。
      reading: しごとをまかせてもらったおかげで、いまはやりがいをかんじています。
      en: Because you trusted me with the work, I now find it rewarding.
    - jp: ところで、お店に傘を忘れていませんか。
      reading: ところで、おみせにかさをわすれていませんか。
      en: By the way, did you leave your umbrella at the restaurant?
  questions:
    - question: How did he feel at first?
      choices:
        - He wanted to go back
        - He was bored
        - He was sure he would do well
      answer_index: 0
    - question: What changed his mind?
      choices:
        - A pay rise in the spring
        - Being trusted
        - A new colleague
      answer_index: 1
