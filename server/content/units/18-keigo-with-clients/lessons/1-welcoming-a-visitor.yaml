slug: welcoming-a-visitor
title: Welcoming a visitor
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Mr Kuroda arrives at Aoba Design, and Mika meets him at the door.
    lines:
      - speaker: Mika
        voice: female
        jp: 黒田様、本日はご足労いただき、ありがとうございます。
        reading: くろださま、ほんじつはごそくろういただき、ありがとうございます。
        en: Mr Kuroda, thank you for taking the trouble to come today.
      - speaker: Mr Kuroda
        voice: male
        jp: 少し早く着いてしまいました。
        reading: すこしはやくついてしまいました。
        en: I'm afraid I'm a little early.
      - speaker: Mika
        voice: female
        jp: 応接室へどうぞ。こちらにおかけになってください。
        reading: おうせつしつへどうぞ。こちらにおかけになってください。
        en: This way to the meeting room. Please have a seat here.
      - speaker: Mr Kuroda
        voice: male
        jp: 恐れ入ります。森様はもうお戻りになりましたか。
        reading: おそれいります。もりさまはもうおもどりになりましたか。
        en: Thank you. Is Ms Mori back yet?
      - speaker: Mika
        voice: female
        jp: まもなく参ります。おせんべいは召し上がりますか。
        reading: まもなくまいります。おせんべいはめしあがりますか。
        en: She will be here shortly. Would you care for a rice cracker?
      - speaker: Mr Kuroda
        voice: male
        jp: おや、これはライバルの商品でございますね。
        reading: おや、これはライバルのしょうひんでございますね。
        en: Ah. I see these are our rival's.
  - type: grammar
    slug: pattern
    pattern: お〜になる
    meaning: respectful form of a verb
    explanation: Drop ます and wrap the verb in お and になる to honour the person who does it. Never use it
      of yourself. Some verbs have their own word instead, such as 召し上がる and ご覧になる.
    examples:
      - jp: 資料はお読みになりましたか。
        reading: しりょうはおよみになりましたか。
        en: Have you read the papers?
      - jp: 何時ごろお帰りになりますか。
        reading: なんじごろおかえりになりますか。
        en: About what time will you be leaving?
      - jp: こちらのペンをお使いになりますか。
        reading: こちらのペンをおつかいになりますか。
        en: Would you like to use this pen?
  - type: speak
    slug: expecting-you
    target:
      jp: お待ちしておりました。ようこそお越しくださいました。
      reading: おまちしておりました。ようこそおこしくださいました。
      en: We have been expecting you. Thank you for coming.
    tip: Yōkoso opens with a long o, followed by two short ones.
  - type: speak
    slug: have-a-seat
    target:
      jp: こちらにおかけになって、お待ちください。
      reading: こちらにおかけになって、おまちください。
      en: Please have a seat here while you wait.
  - type: quiz
    slug: who-has-arrived
    audio:
      voice: male
      jp: 部長、光食品の社長がお見えになりました。
      reading: ぶちょう、ひかりしょくひんのしゃちょうがおみえになりました。
      en: The president of Hikari Foods has arrived.
    question: What is he reporting?
    choices:
      - The president saw the design
      - The president has left
      - A visitor has arrived
      - A visitor has cancelled
    answer_index: 2
    explanation: Omie ni naru looks like "see", but it is a respectful "come".
  - type: speak
    slug: have-you-seen
    target:
      jp: 新しいカタログは、もうご覧になりましたか。
      reading: あたらしいカタログは、もうごらんになりましたか。
      en: Have you seen our new catalogue yet?
    tip: Hold the n of goran for a beat before ni.
  - type: speak
    slug: offer-coffee
    cue: Ask respectfully if he would like coffee.
    prompt:
      voice: male
      jp: 失礼いたします。外は寒いですね。
      reading: しつれいいたします。そとはさむいですね。
      en: Thank you. It's cold out, isn't it?
    answers:
      - jp: コーヒーを召し上がりますか。
        reading: コーヒーをめしあがりますか。
        en: Would you care for some coffee?
      - jp: コーヒーをお飲みになりますか。
        reading: コーヒーをおのみになりますか。
      - jp: コーヒーはいかがでしょうか。
      - jp: コーヒーはいかがですか。
      - jp: コーヒーは召し上がりますか。
        reading: コーヒーはめしあがりますか。
  - type: quiz
    slug: who-is-coming
    audio:
      jp: 担当の者が参りますので、こちらでお待ちいただけますか。
      reading: たんとうのものがまいりますので、こちらでおまちいただけますか。
      en: The person in charge will come to you, so could you wait here?
    question: Who is on the way?
    choices:
      - Her colleague
      - The visitor
      - She and the visitor
      - Nobody
    answer_index: 0
    explanation: Mairimasu is humble, so she is talking about her colleague, never the visitor.
  - type: speak
    slug: have-you-read
    cue: Ask respectfully if he has read the papers.
    prompt:
      voice: male
      jp: 昨日、資料が届きました。
      reading: さくじつ、しりょうがとどきました。
      en: The papers arrived yesterday.
    answers:
      - jp: 資料はお読みになりましたか。
        reading: しりょうはおよみになりましたか。
        en: Have you read the papers?
      - jp: もうお読みになりましたか。
        reading: もうおよみになりましたか。
      - jp: 資料はご覧になりましたか。
        reading: しりょうはごらんになりましたか。
      - jp: もうご覧になりましたか。
        reading: もうごらんになりましたか。
      - jp: 資料はもうお読みになりましたか。
        reading: しりょうはもうおよみになりましたか。
      - jp: 資料をお読みになりましたか。
        reading: しりょうをおよみになりましたか。
  - type: vocab
    slug: words
vocabulary:
  - slug: gosokurou
    word: ご足労
    reading: ごそくろう
    meanings:
      - the trouble of coming
    example:
      jp: ご足労をおかけいたしました。
      reading: ごそくろうをおかけいたしました。
      en: Thank you for coming all this way.
  - slug: ousetsushitsu
    word: 応接室
    reading: おうせつしつ
    meanings:
      - reception room
    example:
      jp: 応接室は2階でございます。
      reading: おうせつしつはにかいでございます。
      en: The reception room is on floor 2.
  - slug: osoreiru
    word: 恐れ入る
    reading: おそれいる
    meanings:
      - to be much obliged
      - to be sorry to trouble
    example:
      jp: ご丁寧に、恐れ入ります。
      reading: ごていねいに、おそれいります。
      en: That is most kind of you.
  - slug: mairu
    word: 参る
    reading: まいる
    meanings:
      - to come
      - to go (humble)
    example:
      jp: すぐにそちらへ参ります。
      reading: すぐにそちらへまいります。
      en: I will be with you at once.
  - slug: meshiagaru
    word: 召し上がる
    reading: めしあがる
    meanings:
      - to eat
      - to drink (respectful)
    example:
      jp: 温かいうちに召し上がってください。
      reading: あたたかいうちにめしあがってください。
      en: Please have it while it's warm.
  - slug: okoshi
    word: お越し
    reading: おこし
    meanings:
      - coming (respectful)
    example:
      jp: 本日はお車でお越しですか。
      reading: ほんじつはおくるまでおこしですか。
      en: Did you come by car today?
  - slug: goran
    word: ご覧
    reading: ごらん
    meanings:
      - looking
      - seeing (respectful)
    example:
      jp: どうぞご自由にご覧ください。
      reading: どうぞごじゆうにごらんください。
      en: Please feel free to look.
  - slug: raikyaku
    word: 来客
    reading: らいきゃく
    meanings:
      - visitor
    example:
      jp: 午後は来客がございます。
      reading: ごごはらいきゃくがございます。
      en: I have a visitor this afternoon.
  - slug: kamiza
    word: 上座
    reading: かみざ
    meanings:
      - seat of honour
    example:
      jp: どうぞ上座におかけください。
      reading: どうぞかみざにおかけください。
      en: Please take the seat of honour.
passage:
  title: When we have visitors
  lines:
    - register: polite
      jp: 来客の際は、応接室にご案内します。
      reading: らいきゃくのさいは、おうせつしつにごあんないします。
      en: Show visitors to the reception room.
    - register: polite
      jp: ドアから一番遠い席が上座です。
      reading: ドアからいちばんとおいせきがかみざです。
      en: The seat of honour is the one furthest from the door.
    - register: polite
      jp: お客様がおかけになってから、お茶を出します。
      reading: おきゃくさまがおかけになってから、おちゃをだします。
      en: Serve tea once the visitor is seated.
    - register: polite
      jp: お菓子は、どこの会社のものか必ず確かめてください。
      reading: おかしは、どこのかいしゃのものかかならずたしかめてください。
      en: Always check which company made the snacks.
  questions:
    - question: Where should the visitor sit?
      choices:
        - Nearest to the window and the tea
        - Furthest from the door
        - Beside the host
      answer_index: 1
    - question: When is tea served?
      choices:
        - Before they come in
        - After the meeting ends
        - Once they sit down
      answer_index: 2
