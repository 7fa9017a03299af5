slug: the-morning-rush
title: The morning rush
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Yuki's brother Riku is staying with her. He is up first, for once.
    lines:
      - speaker: Riku
        voice: male
        jp: おはよう。もう八時だよ。
        reading: おはよう。もうはちじだよ。
        en: Morning. It's eight already.
      - speaker: Yuki
        jp: うそ、寝坊した！急がなきゃ。
        reading: うそ、ねぼうした！いそがなきゃ。
        en: No! I've overslept. I've got to hurry.
      - speaker: Riku
        voice: male
        jp: 朝ご飯は？パン、あるよ。
        reading: あさごはんは？パン、あるよ。
        en: What about breakfast? There's bread.
      - speaker: Yuki
        jp: 要らない。歯磨いて、着替えなきゃ。眼鏡どこ？
        reading: いらない。はみがいて、きがえなきゃ。めがねどこ？
        en: No thanks. I've got to brush my teeth and get dressed. Where are my glasses?
      - speaker: Riku
        voice: male
        jp: 頭の上。ねえ、今日、どこか出かけるの？
        reading: あたまのうえ。ねえ、きょう、どこかでかけるの？
        en: On your head. Hey, are you going out somewhere today?
      - speaker: Yuki
        jp: 会社！行ってきます！
        reading: かいしゃ！いってきます！
        en: To work! See you later!
        register: polite
      - speaker: Riku
        voice: male
        jp: 行ってらっしゃい。日曜日だけどね。
        reading: いってらっしゃい。にちようびだけどね。
        en: See you. It's Sunday, mind.
  - type: speak
    slug: overslept
    target:
      jp: やばい、寝坊した！
      reading: やばい、ねぼうした！
      en: Oh no, I've overslept!
      accent: やば'い/ねぼーした
    tip: Nebō is three beats, ne-bo-o, however much of a hurry you're in.
  - type: grammar
    slug: pattern
    pattern: 〜なきゃ
    meaning: I've got to …
    explanation: Change the nai of a negative verb to nakya. It is short for nakereba naranai, which people rarely
      say in full. You will also hear nakucha.
    examples:
      - jp: もう起きなきゃ。
        reading: もうおきなきゃ。
        en: I've got to get up now.
      - jp: 七時に出なきゃ。
        reading: しちじにでなきゃ。
        en: I've got to leave at seven.
      - jp: 朝ご飯はちゃんと食べなきゃ。
        reading: あさごはんはちゃんとたべなきゃ。
        en: You've got to have a proper breakfast.
  - type: speak
    slug: must-go
    target:
      jp: ごめん、もう行かなきゃ。
      reading: ごめん、もういかなきゃ。
      en: Sorry, I've got to go.
      accent: ごめん/も'ー/いかな'きゃ
    tip: Kya is one beat, not "ki-ya".
  - type: speak
    slug: get-ready
    target:
      jp: 歯を磨いて、着替えなきゃ。
      reading: はをみがいて、きがえなきゃ。
      en: I've got to brush my teeth and get dressed.
      accent: は'お/みがいて/きがえ'なきゃ
  - type: quiz
    slug: early-start
    audio:
      voice: male
      jp: 明日は六時に出かけるから、五時に起きなきゃ。
      reading: あしたはろくじにでかけるから、ごじにおきなきゃ。
      en: I'm going out at six tomorrow, so I've got to be up at five.
    question: When does he have to get up?
    choices:
      - At five
      - At half past five
      - At six
      - At nine
    answer_index: 0
    explanation: Go-ji ni okinakya is "got to get up at five". Six is when he leaves.
  - type: speak
    slug: hurry
    cue: Say that you've got to hurry.
    prompt:
      voice: male
      jp: バス、あと五分で来るよ。
      reading: バス、あとごふんでくるよ。
      en: The bus comes in five minutes.
    answers:
      - jp: えっ、急がなきゃ。
        reading: えっ、いそがなきゃ。
        en: What? I've got to hurry.
      - jp: 急がなきゃ。
        reading: いそがなきゃ。
      - jp: やばい、急がなきゃ。
        reading: やばい、いそがなきゃ。
      - jp: 急がなくちゃ。
        reading: いそがなくちゃ。
      - jp: じゃあ、急がなきゃ。
        reading: じゃあ、いそがなきゃ。
  - type: quiz
    slug: still-to-do
    audio:
      jp: 朝ご飯は食べたけど、まだ着替えてない。
      reading: あさごはんはたべたけど、まだきがえてない。
      en: I've had breakfast, but I'm not dressed yet.
    question: What does she still have to do?
    choices:
      - Have breakfast
      - Brush her teeth
      - Get dressed
      - Find her glasses
    answer_index: 2
    explanation: Mada with tenai means "not yet", and kigaeru is to get changed.
  - type: speak
    slug: see-off
    cue: Your flatmate is leaving. Give the set reply.
    prompt:
      register: polite
      jp: じゃあ、行ってきます。
      reading: じゃあ、いってきます。
      en: Right, I'm off.
    answers:
      - jp: 行ってらっしゃい。
        reading: いってらっしゃい。
        en: See you later.
      - jp: うん、行ってらっしゃい。
        reading: うん、いってらっしゃい。
      - jp: 行ってらっしゃい。気をつけてね。
        reading: いってらっしゃい。きをつけてね。
  - type: vocab
    slug: words
vocabulary:
  - slug: nebou
    word: 寝坊
    reading: ねぼう
    meanings:
      - oversleeping
    example:
      jp: また寝坊したの？
      reading: またねぼうしたの？
      en: Did you oversleep again?
  - slug: okiru
    word: 起きる
    reading: おきる
    meanings:
      - to get up
      - to wake up
    example:
      jp: ごめん、今起きた。
      reading: ごめん、いまおきた。
      en: Sorry, I've only just woken up.
  - slug: isogu
    word: 急ぐ
    reading: いそぐ
    meanings:
      - to hurry
    example:
      jp: 急いで！電車、来るよ。
      reading: いそいで！でんしゃ、くるよ。
      en: Hurry! The train's coming.
  - slug: asagohan
    word: 朝ご飯
    reading: あさごはん
    meanings:
      - breakfast
    accent_position: 3
    example:
      jp: 朝ご飯、できたよ。
      reading: あさごはん、できたよ。
      en: Breakfast is ready.
  - slug: migaku
    word: 磨く
    reading: みがく
    meanings:
      - to brush
      - to polish
    example:
      jp: もう歯、磨いた？
      reading: もうは、みがいた？
      en: Have you brushed your teeth yet?
  - slug: kigaeru
    word: 着替える
    reading: きがえる
    meanings:
      - to get changed
    example:
      jp: すぐ着替えるから、待ってて。
      reading: すぐきがえるから、まってて。
      en: Hang on, I'll just get changed.
  - slug: megane
    word: 眼鏡
    reading: めがね
    meanings:
      - glasses
    example:
      jp: 私の眼鏡、見なかった？
      reading: わたしのめがね、みなかった？
      en: Have you seen my glasses?
  - slug: dekakeru
    word: 出かける
    reading: でかける
    meanings:
      - to go out
    example:
      jp: 今日は何時に出かける？
      reading: きょうはなんじにでかける？
      en: What time are you going out today?
  - slug: pan
    word: パン
    reading: パン
    meanings:
      - bread
    example:
      jp: パンとご飯、どっちがいい？
      reading: パンとごはん、どっちがいい？
      en: Would you like bread or rice?
passage:
  title: A note on the table
  lines:
    - jp: 姉ちゃん、おかえり。
      reading: ねえちゃん、おかえり。
      en: Welcome back, sis.
    - jp: 会社、誰もいなかったでしょ。
      reading: かいしゃ、だれもいなかったでしょ。
      en: I bet there was nobody at the office.
    - jp: バイトに行かなきゃいけないから、出かけるね。
      reading: バイトにいかなきゃいけないから、でかけるね。
      en: I've got to go to my part-time job, so I'm heading out.
    - jp: パンは全部食べた。ごめん。
      reading: パンはぜんぶたべた。ごめん。
      en: I ate all the bread. Sorry.
    - jp: 明日は本当に月曜日だから、ちゃんと起きてね。
      reading: あしたはほんとうにげつようびだから、ちゃんとおきてね。
      en: Tomorrow really is Monday, so make sure you get up.
  questions:
    - question: Where has Riku gone?
      choices:
        - To buy some more bread
        - To his job
        - To Yuki's office
      answer_index: 1
    - question: What is he sorry about?
      choices:
        - Not waking her up
        - Taking her glasses
        - Eating the bread
      answer_index: 2
