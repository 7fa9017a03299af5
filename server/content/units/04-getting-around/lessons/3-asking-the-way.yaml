slug: asking-the-way
title: Asking the way
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam's phone has died, so he stops a woman who is walking her dog.
    lines:
      - speaker: Sam
        voice: male
        jp: すみません、公園はこの道ですか。
        reading: すみません、こうえんはこのみちですか。
        en: Excuse me, is this the way to the park?
      - speaker: Woman
        jp: はい。まっすぐ行って、信号を右です。
        reading: はい。まっすぐいって、しんごうをみぎです。
        en: Yes. Go straight on, then right at the lights.
      - speaker: Sam
        voice: male
        jp: 信号を右ですね。
        reading: しんごうをみぎですね。
        en: Right at the lights.
      - speaker: Woman
        jp: で、橋を渡って、左に曲がって、また右です。
        reading: で、はしをわたって、ひだりにまがって、またみぎです。
        en: Then cross the bridge, turn left, and right again.
      - speaker: Sam
        voice: male
        jp: えっと、遠いですか。
        reading: えっと、とおいですか。
        en: Um, is it far?
      - speaker: Woman
        jp: 近いですよ。この犬も今から行きます。
        reading: ちかいですよ。このいぬもいまからいきます。
        en: It's close. This dog is on his way there too.
      - speaker: Sam
        voice: male
        jp: じゃあ、一緒に行ってもいいですか。
        reading: じゃあ、いっしょにいってもいいですか。
        en: May I come with you, then?
  - type: speak
    slug: straight
    target:
      jp: この道をまっすぐですか。
      reading: このみちをまっすぐですか。
      en: Is it straight down this road?
    tip: The small っ in massugu is a beat of hissing s.
  - type: speak
    slug: repeat-back
    target:
      jp: 信号を右ですね。
      reading: しんごうをみぎですね。
      en: So it's right at the lights.
  - type: grammar
    slug: pattern
    pattern: 〜て、〜
    meaning: Do this, then that
    explanation: The te form chains actions in order, and only the last verb is polite. In directions, each te is
      your moment to nod and say hai.
    examples:
      - jp: 駅を出て、左です。
        reading: えきをでて、ひだりです。
        en: Leave the station and it's on the left.
      - jp: 道を渡って、まっすぐ行きます。
        reading: みちをわたって、まっすぐいきます。
        en: You cross the road and go straight on.
      - jp: 右に曲がって、すぐです。
        reading: みぎにまがって、すぐです。
        en: Turn right and you're there.
  - type: quiz
    slug: route
    audio:
      jp: 二つ目の信号を左に曲がってください。
      reading: ふたつめのしんごうをひだりにまがってください。
      en: Turn left at the second set of lights.
    question: Where do you turn?
    choices:
      - Right at the second lights
      - Left at the first lights
      - Left at the second lights
      - Right at the first lights
    answer_index: 2
    explanation: Futatsu-me is the second, and hidari is left.
  - type: speak
    slug: far
    target:
      jp: ここから遠いですか。
      reading: ここからとおいですか。
      en: Is it far from here?
      accent: ここから/とー'いですか
    tip: Tōi is three beats, to-o-i, so it's longer than the English "toy".
  - type: speak
    slug: give-directions
    cue: Now someone asks you. Tell her to go straight on, then left (hidari).
    prompt:
      jp: すみません、駅はどっちですか。
      reading: すみません、えきはどっちですか。
      en: Excuse me, which way is the station?
    answers:
      - jp: まっすぐ行って、左です。
        reading: まっすぐいって、ひだりです。
        en: Go straight on, then left.
      - jp: まっすぐ行って、左に曲がってください。
        reading: まっすぐいって、ひだりにまがってください。
        voice: male
      - jp: まっすぐ行って、左に曲がります。
        reading: まっすぐいって、ひだりにまがります。
      - jp: この道をまっすぐ行って、左です。
        reading: このみちをまっすぐいって、ひだりです。
      - jp: まっすぐ行って、左に行ってください。
        reading: まっすぐいって、ひだりにいってください。
        voice: male
  - type: quiz
    slug: distance
    audio:
      voice: male
      jp: 近いですよ。道を渡って、すぐです。
      reading: ちかいですよ。みちをわたって、すぐです。
      en: It's close. Cross the road and you're there.
    question: Where is the place?
    choices:
      - Just across the road
      - A long way down this road
      - Round the corner
      - Over the bridge
    answer_index: 0
    explanation: Michi o watatte is "cross the road", and sugu means "right there".
  - type: speak
    slug: ask-near
    cue: Ask whether it's near (chikai).
    prompt:
      jp: コンビニはあっちにありますよ。
      en: There's a convenience store that way.
    answers:
      - jp: 近いですか。
        reading: ちかいですか。
        en: Is it near?
      - jp: ここから近いですか。
        reading: ここからちかいですか。
      - jp: この近くですか。
        reading: このちかくですか。
      - jp: コンビニは近いですか。
        reading: コンビニはちかいですか。
  - type: vocab
    slug: words
vocabulary:
  - slug: michi
    word: 道
    reading: みち
    meanings:
      - road
      - way
    example:
      jp: 道がわかりません。
      reading: みちがわかりません。
      en: I don't know the way.
  - slug: massugu
    word: まっすぐ
    reading: まっすぐ
    voice: male
    meanings:
      - straight on
    example:
      jp: ずっとまっすぐです。
      en: It's straight on all the way.
  - slug: shingou
    word: 信号
    reading: しんごう
    meanings:
      - traffic lights
    example:
      jp: 信号、赤ですよ。
      reading: しんごう、あかですよ。
      en: The light's red!
  - slug: migi
    word: 右
    reading: みぎ
    meanings:
      - right
    example:
      jp: 右に公園があります。
      reading: みぎにこうえんがあります。
      en: There's a park on the right.
  - slug: hidari
    word: 左
    reading: ひだり
    meanings:
      - left
    example:
      jp: 出口は左です。
      reading: でぐちはひだりです。
      en: The exit is on the left.
  - slug: magaru
    word: 曲がる
    reading: まがる
    meanings:
      - to turn
    example:
      jp: ここで曲がりますか。
      reading: ここでまがりますか。
      en: Do we turn here?
  - slug: wataru
    word: 渡る
    reading: わたる
    meanings:
      - to cross
    example:
      jp: ここで渡りましょう。
      reading: ここでわたりましょう。
      en: Let's cross here.
  - slug: tooi
    word: 遠い
    reading: とおい
    meanings:
      - far
    example:
      jp: 駅はちょっと遠いです。
      reading: えきはちょっととおいです。
      en: The station is a bit far.
  - slug: chikai
    word: 近い
    reading: ちかい
    meanings:
      - near
      - close
    example:
      jp: どっちの駅が近いですか。
      reading: どっちのえきがちかいですか。
      en: Which station is closer?
passage:
  title: How to find our café
  lines:
    - jp: 東口を出て、まっすぐ来てください。
      reading: ひがしぐちをでて、まっすぐきてください。
      en: Leave by the east exit and come straight on.
    - jp: 信号を渡って、右に曲がります。
      reading: しんごうをわたって、みぎにまがります。
      en: Cross at the lights and turn right.
    - jp: お店は公園の隣です。
      reading: おみせはこうえんのとなりです。
      en: We are next to the park.
    - jp: 犬も一緒にどうぞ。
      reading: いぬもいっしょにどうぞ。
      en: Dogs are welcome too.
  questions:
    - question: What do you do after crossing at the lights?
      choices:
        - Turn left
        - Turn right
        - Go straight on
      answer_index: 1
    - question: What is the café next to?
      choices:
        - The park
        - The station
        - A bridge
      answer_index: 0
