slug: asking-a-neighbour
title: Asking a neighbour
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Kenta is going away for three days and needs someone to feed his cat.
    lines:
      - speaker: Kenta
        voice: male
        jp: あの、厚かましいお願いなんですけど。
        reading: あの、あつかましいおねがいなんですけど。
        en: Er, this is rather a cheeky thing to ask.
      - speaker: Mrs Sato
        voice: female
        jp: あら、何ですか。遠慮しないでください。
        reading: あら、なんですか。えんりょしないでください。
        en: Oh, what is it? Don't be shy.
      - speaker: Kenta
        voice: male
        jp: 留守の間、猫の世話をしてもらえると助かるんですが。
        reading: るすのあいだ、ねこのせわをしてもらえるとたすかるんですが。
        en: It would be a great help if you could look after my cat while I'm away.
      - speaker: Mrs Sato
        voice: female
        jp: いいですよ。困ったときはお互い様ですから。
        reading: いいですよ。こまったときはおたがいさまですから。
        en: Of course. That's what neighbours are for.
      - speaker: Kenta
        voice: male
        jp: 負担じゃないですか。ほかに頼れる人がいなくて。
        reading: ふたんじゃないですか。ほかにたよれるひとがいなくて。
        en: It's not too much trouble? I've nobody else to turn to.
      - speaker: Mrs Sato
        voice: female
        jp: 全然。あの子、毎日うちでお昼寝してますよ。
        reading: ぜんぜん。あのこ、まいにちうちでおひるねしてますよ。
        en: Not at all. She has her nap at my place every day.
  - type: grammar
    slug: pattern
    pattern: 〜てもらえると助かります
    pattern_reading: 〜てもらえるとたすかります
    meaning: It would be a help if you could…
    explanation: You only say how glad you would be, so the other person is free to refuse. Ending with
      助かるんですが is softer still.
    examples:
      - jp: 荷物を預かってもらえると助かります。
        reading: にもつをあずかってもらえるとたすかります。
        en: It would be a help if you could take in my parcel.
      - jp: ついでに水もやってもらえると助かります。
        reading: ついでにみずもやってもらえるとたすかります。
        en: It would be a help if you could water the plants while you're at it.
      - jp: 少し手を貸してもらえると助かるんですが。
        reading: すこしてをかしてもらえるとたすかるんですが。
        en: It would be a great help if you could lend me a hand.
  - type: speak
    slug: cheeky
    target:
      jp: 厚かましいお願いで、すみません。
      reading: あつかましいおねがいで、すみません。
      en: I'm sorry to ask such a cheeky favour.
    tip: The u in atsukamashii is whispered, and the last i is long.
  - type: speak
    slug: no-pressure
    target:
      jp: 負担になるようなら、遠慮なく言ってください。
      reading: ふたんになるようなら、えんりょなくいってください。
      en: If it's too much trouble, please just say.
    tip: 'Enryo has three beats: e-n-ryo.'
  - type: speak
    slug: accept-kindness
    target:
      jp: では、お言葉に甘えます。
      reading: では、おことばにあまえます。
      en: Then I'll take you up on your kind offer.
  - type: quiz
    slug: the-favour
    audio:
      jp: 明日だけ、車を動かしてもらえると助かるんですが。
      reading: あしただけ、くるまをうごかしてもらえるとたすかるんですが。
      en: It would be a help if you could move your car, just for tomorrow.
    question: What does she want you to do?
    choices:
      - Lend her your car
      - Give her a lift
      - Move your car
      - Help her move house
    answer_index: 2
    explanation: Ugokashite is moving something. Lending would be kashite alone.
  - type: speak
    slug: take-parcel
    cue: Say it would be a help if she could take in your parcel.
    prompt:
      jp: お留守の間、何かできることはありますか。
      reading: おるすのあいだ、なにかできることはありますか。
      en: Is there anything I can do while you're away?
    answers:
      - jp: 荷物を預かってもらえると助かります。
        reading: にもつをあずかってもらえるとたすかります。
        en: It would be a help if you could take in my parcel.
      - jp: 荷物を受け取ってもらえると助かります。
        reading: にもつをうけとってもらえるとたすかります。
      - jp: 荷物を預かってもらえると助かるんですが。
        reading: にもつをあずかってもらえるとたすかるんですが。
      - jp: 荷物を預かっていただけると助かります。
        reading: にもつをあずかっていただけるとたすかります。
      - jp: 荷物を受け取ってもらえると助かるんですが。
        reading: にもつをうけとってもらえるとたすかるんですが。
  - type: quiz
    slug: the-condition
    audio:
      voice: male
      jp: 朝は無理ですけど、夕方でよければ引き受けますよ。
      reading: あさはむりですけど、ゆうがたでよければひきうけますよ。
      en: I can't do mornings, but I'll take it on if evenings are all right.
    question: What is his answer?
    choices:
      - Yes, in the evening
      - Yes, first thing in the morning
      - Yes, at any time
      - No, he is away
    answer_index: 0
    explanation: Yūgata de yokereba sets his condition, and hikiukemasu accepts.
  - type: speak
    slug: we-all-help
    cue: Tell her it's fine, you all help each other out.
    prompt:
      jp: いつも頼ってばかりで、すみません。
      reading: いつもたよってばかりで、すみません。
      en: I'm sorry to be always relying on you.
    answers:
      - jp: いえいえ、お互い様ですよ。
        reading: いえいえ、おたがいさまですよ。
        en: Not at all, we all help each other out.
      - jp: 困ったときはお互い様です。
        reading: こまったときはおたがいさまです。
      - jp: いえ、お互い様ですから。
        reading: いえ、おたがいさまですから。
      - jp: お互い様ですよ。
        reading: おたがいさまですよ。
      - jp: 大丈夫です。お互い様ですから。
        reading: だいじょうぶです。おたがいさまですから。
  - type: vocab
    slug: words
vocabulary:
  - slug: atsukamashii
    word: 厚かましい
    reading: あつかましい
    meanings:
      - cheeky
      - presumptuous
    example:
      jp: 自分でも厚かましいと思います。
      reading: じぶんでもあつかましいとおもいます。
      en: Even I think it's cheeky of me.
  - slug: enryo
    word: 遠慮
    reading: えんりょ
    meanings:
      - holding back
      - reserve
    example:
      jp: 遠慮は要りませんよ。
      reading: えんりょはいりませんよ。
      en: There's no need to hold back.
  - slug: sewa
    word: 世話
    reading: せわ
    voice: male
    meanings:
      - looking after
      - care
    example:
      jp: 花の世話なら得意ですよ。
      reading: はなのせわならとくいですよ。
      en: I'm good at looking after flowers.
  - slug: futan
    word: 負担
    reading: ふたん
    meanings:
      - burden
    example:
      jp: 負担をかけてすみません。
      reading: ふたんをかけてすみません。
      en: I'm sorry to burden you.
  - slug: tayoru
    word: 頼る
    reading: たよる
    meanings:
      - to rely on
    example:
      jp: いつでも頼ってください。
      reading: いつでもたよってください。
      en: You can turn to me any time.
  - slug: tsuideni
    word: ついでに
    reading: ついでに
    voice: male
    meanings:
      - while you're at it
    example:
      jp: ついでに私の分もお願いできますか。
      reading: ついでにわたしのぶんもおねがいできますか。
      en: Could you do mine while you're at it?
  - slug: amaeru
    word: 甘える
    reading: あまえる
    meanings:
      - to accept someone's kindness
      - to depend on
    example:
      jp: いつも甘えてしまってすみません。
      reading: いつもあまえてしまってすみません。
      en: I'm sorry to keep imposing on your kindness.
  - slug: hikiukeru
    word: 引き受ける
    reading: ひきうける
    meanings:
      - to take on
      - to agree to do
    example:
      jp: 喜んで引き受けます。
      reading: よろこんでひきうけます。
      en: I'll gladly take it on.
  - slug: okaeshi
    word: お返し
    reading: おかえし
    meanings:
      - something in return
    example:
      jp: お返しは何がいいでしょうか。
      reading: おかえしはなにがいいでしょうか。
      en: What should I give in return?
passage:
  title: A note for Mrs Sato
  lines:
    - jp: 引き受けてくださって、ありがとうございます。
      reading: ひきうけてくださって、ありがとうございます。
      en: Thank you for agreeing to help.
    - jp: えさは朝と夜に、半分ずつお願いします。
      reading: えさはあさとよるに、はんぶんずつおねがいします。
      en: Please give her half her food in the morning and half at night.
    - jp: 甘えた声で鳴いても、おやつはあげないでください。
      reading: あまえたこえでないても、おやつはあげないでください。
      en: No treats, however sweetly she miaows.
    - jp: ついでに、コンセントが抜けていないか見てもらえると助かります。
      reading: ついでに、コンセントがぬけていないかみてもらえるとたすかります。
      en: While you're there, it would help if you could check that nothing is unplugged.
    - jp: お返しに、京都のお茶を買ってきます。
      reading: おかえしに、きょうとのおちゃをかってきます。
      en: I'll bring you some tea from Kyoto in return.
  questions:
    - question: What must Mrs Sato not do?
      choices:
        - Let the cat outside
        - Give treats
        - Unplug anything
      answer_index: 1
    - question: How will Kenta thank her?
      choices:
        - With sweets
        - With a meal out
        - With tea
      answer_index: 2
