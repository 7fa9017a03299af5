slug: finding-the-exit
title: Finding the exit
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam has been trying to leave Shinjuku Station for twenty minutes.
    lines:
      - speaker: Sam
        voice: male
        jp: すみません、出口はどこですか。
        reading: すみません、でぐちはどこですか。
        en: Excuse me, where's the exit?
      - speaker: Attendant
        jp: どの出口ですか。たくさんありますよ。
        reading: どのでぐちですか。たくさんありますよ。
        en: Which exit? There are lots.
      - speaker: Sam
        voice: male
        jp: えっと、東口です。
        reading: えっと、ひがしぐちです。
        en: Um, the east exit.
      - speaker: Attendant
        jp: ここは西口です。東口はあっちです。
        reading: ここはにしぐちです。ひがしぐちはあっちです。
        en: This is the west exit. The east exit is that way.
      - speaker: Attendant
        jp: あの階段の先に改札があります。
        reading: あのかいだんのさきにかいさつがあります。
        en: The ticket gates are past those stairs.
      - speaker: Sam
        voice: male
        jp: トイレの前の階段ですか。
        reading: トイレのまえのかいだんですか。
        en: The stairs in front of the toilets?
      - speaker: Attendant
        jp: そうです。この駅、私も迷います。
        reading: そうです。このえき、わたしもまよいます。
        en: That's right. I get lost in this station too.
  - type: speak
    slug: exit
    target:
      jp: すみません、出口はどこですか。
      reading: すみません、でぐちはどこですか。
      en: Excuse me, where's the exit?
  - type: grammar
    slug: pattern
    pattern: 〜はどこですか
    meaning: Where is …?
    explanation: Name the place, then ask wa doko desu ka. The answer usually comes with a gesture. Koko is here,
      asoko is over there and atchi is that way.
    examples:
      - jp: 駅はどこですか。
        reading: えきはどこですか。
        en: Where's the station?
      - jp: エレベーターはどこですか。
        en: Where's the lift?
      - jp: あの、ここはどこですか。
        en: Er, where am I?
  - type: speak
    slug: gates
    target:
      jp: 改札はあっちですか。
      reading: かいさつはあっちですか。
      en: Are the ticket gates that way?
    tip: Atchi is three beats, a-(pause)-chi.
  - type: speak
    slug: lost
    target:
      jp: ちょっと道に迷いました。
      reading: ちょっとみちにまよいました。
      en: I'm a bit lost.
    tip: Whisper the i of mashita, so that it sounds like "mashta".
  - type: quiz
    slug: lift
    audio:
      voice: male
      jp: エレベーターは改札の前です。
      reading: エレベーターはかいさつのまえです。
      en: The lift is in front of the ticket gates.
    question: Where is the lift?
    choices:
      - Behind the stairs
      - By the ticket gates
      - In front of the toilets
      - At the east exit
    answer_index: 1
    explanation: Kaisatsu no mae is "in front of the ticket gates". The landmark comes first.
  - type: speak
    slug: ask-toilet
    cue: Ask where the toilets (toire) are.
    prompt:
      jp: はい、どうしましたか。
      en: Yes, can I help?
    answers:
      - jp: トイレはどこですか。
        en: Where are the toilets?
      - jp: すみません、トイレはどこですか。
      - jp: トイレ、どこですか。
      - jp: お手洗いはどこですか。
        reading: おてあらいはどこですか。
  - type: speak
    slug: name-exit
    cue: Tell her that you want the east exit (higashi-guchi).
    prompt:
      jp: どの出口ですか。
      reading: どのでぐちですか。
      en: Which exit?
    answers:
      - jp: 東口です。
        reading: ひがしぐちです。
        en: The east exit.
      - jp: えっと、東口です。
        reading: えっと、ひがしぐちです。
      - jp: 東口を探してます。
        reading: ひがしぐちをさがしてます。
      - jp: 東口はどこですか。
        reading: ひがしぐちはどこですか。
      - jp: 東口に行きたいです。
        reading: ひがしぐちにいきたいです。
  - type: quiz
    slug: where-she-is
    audio:
      jp: 今、西口の階段の下にいます。
      reading: いま、にしぐちのかいだんのしたにいます。
      en: I'm at the bottom of the west exit stairs.
    question: Where is she waiting?
    choices:
      - East exit, bottom of the stairs
      - West exit, top of the stairs
      - East exit, by the lift
      - West exit, foot of the stairs
    answer_index: 3
    explanation: Nishi is west, kaidan is stairs and shita is the bottom.
  - type: vocab
    slug: words
vocabulary:
  - slug: eki
    word: 駅
    reading: えき
    meanings:
      - station
    example:
      jp: 大きい駅ですね。
      reading: おおきいえきですね。
      en: It's a big station, isn't it?
  - slug: deguchi
    word: 出口
    reading: でぐち
    meanings:
      - exit
    example:
      jp: 出口で待ってます。
      reading: でぐちでまってます。
      en: I'll be waiting at the exit.
  - slug: higashiguchi
    word: 東口
    reading: ひがしぐち
    meanings:
      - east exit
    accent_position: 0
    example:
      jp: 東口はこっちです。
      reading: ひがしぐちはこっちです。
      en: The east exit is this way.
  - slug: nishiguchi
    word: 西口
    reading: にしぐち
    meanings:
      - west exit
    example:
      jp: バスは西口です。
      reading: バスはにしぐちです。
      en: The buses are at the west exit.
  - slug: kaidan
    word: 階段
    reading: かいだん
    meanings:
      - stairs
    example:
      jp: 階段で行きます。
      reading: かいだんでいきます。
      en: I'll take the stairs.
  - slug: kaisatsu
    word: 改札
    reading: かいさつ
    meanings:
      - ticket gates
    example:
      jp: 改札は二つあります。
      reading: かいさつはふたつあります。
      en: There are two sets of ticket gates.
  - slug: toire
    word: トイレ
    reading: トイレ
    voice: male
    meanings:
      - toilet
    example:
      jp: トイレはあそこです。
      en: The toilets are over there.
  - slug: mae
    word: 前
    reading: まえ
    meanings:
      - in front
      - before
    example:
      jp: 今、コンビニの前です。
      reading: いま、コンビニのまえです。
      en: I'm outside the convenience store.
  - slug: mayou
    word: 迷う
    reading: まよう
    meanings:
      - to get lost
      - to be undecided
    example:
      jp: また迷いました。
      reading: またまよいました。
      en: I'm lost again.
passage:
  title: Yuki's directions
  lines:
    - jp: サムさん、今どこですか。
      reading: サムさん、いまどこですか。
      en: Where are you, Sam?
    - jp: 私は東口の改札の前です。
      reading: わたしはひがしぐちのかいさつのまえです。
      en: I'm in front of the east exit ticket gates.
    - jp: 西口じゃないですよ。
      reading: にしぐちじゃないですよ。
      en: Not the west exit!
    - jp: 迷いましたか。じゃあ、そこで待っていてください。
      reading: まよいましたか。じゃあ、そこでまっていてください。
      en: Are you lost? Then wait where you are.
  questions:
    - question: Where is Yuki?
      choices:
        - At the east exit
        - At the west exit
        - On the stairs
      answer_index: 0
    - question: What should Sam do if he is lost?
      choices:
        - Ask a station attendant
        - Go outside
        - Stay where he is
      answer_index: 2
