slug: cheering-someone-up
title: Cheering someone up
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: The woman Kenta likes has turned him down, and Mika has brought coffee.
    lines:
      - speaker: Mika
        voice: female
        jp: まだ落ち込んでるの？
        reading: まだおちこんでるの？
        en: Are you still feeling down?
      - speaker: Kenta
        voice: male
        jp: うん。告白なんかして、後悔してる。
        reading: うん。こくはくなんかして、こうかいしてる。
        en: Yeah. I regret ever telling her how I feel.
      - speaker: Mika
        voice: female
        jp: 後悔することないよ。勇気出したんだから。
        reading: こうかいすることないよ。ゆうきだしたんだから。
        en: There's no need to regret it. You were brave.
      - speaker: Kenta
        voice: male
        jp: でも、振られて泣くなんて情けないよ。
        reading: でも、ふられてなくなんてなさけないよ。
        en: But it's pathetic to cry over being turned down.
      - speaker: Mika
        voice: female
        jp: 自分を責めないの。ほら、ラーメンおごるから。
        reading: じぶんをせめないの。ほら、ラーメンおごるから。
        en: Don't blame yourself. Come on, I'll buy you ramen.
      - speaker: Kenta
        voice: male
        jp: 餃子もつけたら、立ち直れるかも。
        reading: ぎょうざもつけたら、たちなおれるかも。
        en: Throw in some gyoza and I might recover.
  - type: grammar
    slug: pattern
    pattern: 〜ことないよ
    meaning: There's no need to…
    explanation: After a dictionary form, this tells a friend they needn't feel or do something. It is
      warmer than telling them not to.
    examples:
      - jp: そんなに落ち込むことないよ。
        reading: そんなにおちこむことないよ。
        en: There's no need to feel so down.
      - jp: 謝ることないよ。
        reading: あやまることないよ。
        en: You've nothing to apologise for.
      - jp: 一人で悩むことないよ。
        reading: ひとりでなやむことないよ。
        en: You don't have to worry about it alone.
  - type: speak
    slug: feeling-down
    target:
      jp: 最近、ちょっと落ち込んでて。
      reading: さいきん、ちょっとおちこんでて。
      en: I've been a bit down lately.
  - type: speak
    slug: no-blame
    target:
      jp: 自分を責めることないよ。
      reading: じぶんをせめることないよ。
      en: There's no need to blame yourself.
  - type: speak
    slug: on-your-side
    target:
      jp: 私はずっと味方だからね。
      reading: わたしはずっとみかただからね。
      en: I'm always on your side.
    tip: Hold the silent beat in zutto. A longer one sounds more heartfelt.
  - type: quiz
    slug: how-is-he
    audio:
      voice: male
      jp: 先週はつらかったけど、だいぶ立ち直ったよ。
      reading: せんしゅうはつらかったけど、だいぶたちなおったよ。
      en: Last week was tough, but I've pretty much got over it.
    question: How is he now?
    choices:
      - Worse than last week
      - Much better
      - Just the same
      - Angry
    answer_index: 1
    explanation: Daibu tachinaotta means he has largely recovered.
  - type: speak
    slug: no-apology
    cue: Tell him there's no need to apologise.
    prompt:
      voice: male
      jp: 暗い話ばっかりでごめん。
      reading: くらいはなしばっかりでごめん。
      en: Sorry for being so gloomy.
    answers:
      - jp: 謝ることないよ。
        reading: あやまることないよ。
        en: You've nothing to apologise for.
      - jp: 謝らなくていいよ。
        reading: あやまらなくていいよ。
      - jp: 全然、謝ることないよ。
        reading: ぜんぜん、あやまることないよ。
      - jp: 謝ることないって。
        reading: あやまることないって。
      - jp: ううん、謝ることないよ。
        reading: ううん、あやまることないよ。
  - type: quiz
    slug: her-advice
    audio:
      jp: 急いで忘れることないよ。ゆっくりでいいんだから。
      reading: いそいでわすれることないよ。ゆっくりでいいんだから。
      en: There's no need to rush to forget. You can take it slowly.
    question: What is her advice?
    choices:
      - Take your time
      - Forget it quickly
      - Ask her again
      - Keep yourself busy
    answer_index: 0
    explanation: Koto nai yo cancels the hurry, and yukkuri de ii says slowly is fine.
  - type: speak
    slug: feel-better
    cue: Thank her and say you feel better.
    prompt:
      jp: どう？少しは元気出た？
      reading: どう？すこしはげんきでた？
      en: Well? Feeling any better?
    answers:
      - jp: ありがとう、元気出た。
        reading: ありがとう、げんきでた。
        en: Thanks, I feel better.
      - jp: うん、元気出た。ありがとう。
        reading: うん、げんきでた。ありがとう。
      - jp: ありがとう、元気が出たよ。
        reading: ありがとう、げんきがでたよ。
      - jp: うん、ありがとう。元気出た。
        reading: うん、ありがとう。げんきでた。
  - type: vocab
    slug: words
vocabulary:
  - slug: ochikomu
    word: 落ち込む
    reading: おちこむ
    meanings:
      - to feel down
    example:
      jp: 試合に負けて落ち込んだ。
      reading: しあいにまけておちこんだ。
      en: I felt low after we lost the match.
  - slug: kokuhaku
    word: 告白
    reading: こくはく
    voice: male
    meanings:
      - declaring your feelings
      - confession
    example:
      jp: どっちから告白したの？
      reading: どっちからこくはくしたの？
      voice: male
      en: Who asked who out?
  - slug: koukai
    word: 後悔
    reading: こうかい
    meanings:
      - regret
    example:
      jp: やらないと後悔するよ。
      reading: やらないとこうかいするよ。
      en: You'll regret it if you don't.
  - slug: yuuki
    word: 勇気
    reading: ゆうき
    voice: male
    meanings:
      - courage
    example:
      jp: 話しかける勇気がない。
      reading: はなしかけるゆうきがない。
      en: I haven't the courage to say hello.
  - slug: nasakenai
    word: 情けない
    reading: なさけない
    meanings:
      - pathetic
    example:
      jp: そんな情けない顔しないで。
      reading: そんななさけないかおしないで。
      en: Don't look so pitiful.
  - slug: semeru
    word: 責める
    reading: せめる
    meanings:
      - to blame
    example:
      jp: 誰も責めてないよ。
      reading: だれもせめてないよ。
      en: Nobody's blaming you.
  - slug: tachinaoru
    word: 立ち直る
    reading: たちなおる
    meanings:
      - to get over it
      - to recover
    example:
      jp: 立ち直るの、早いね。
      reading: たちなおるの、はやいね。
      en: You bounce back fast.
  - slug: mikata
    word: 味方
    reading: みかた
    meanings:
      - ally
      - someone on your side
    example:
      jp: どっちの味方なの？
      reading: どっちのみかたなの？
      en: Whose side are you on?
  - slug: hagemasu
    word: 励ます
    reading: はげます
    meanings:
      - to encourage
      - to cheer up
    example:
      jp: みんなが励ましてくれた。
      reading: みんながはげましてくれた。
      en: Everyone cheered me up.
passage:
  title: A late-night message
  lines:
    - jp: 今日は励ましてくれてありがとう。
      reading: きょうははげましてくれてありがとう。
      en: Thanks for cheering me up today.
    - jp: 味方がいるって、いいね。
      reading: みかたがいるって、いいね。
      en: It's good to have someone on my side.
    - jp: もう後悔はしてない。この気持ちは歌にする。
      reading: もうこうかいはしてない。このきもちはうたにする。
      en: I don't regret it any more. I'll turn this feeling into a song.
    - jp: 餃子を3皿も食べたのは、ごめん。
      reading: ぎょうざをさんさらもたべたのは、ごめん。
      en: Sorry I ate three whole plates of gyoza.
  questions:
    - question: What will he do with his feelings?
      choices:
        - Write a song
        - Write her a letter
        - Forget them
      answer_index: 0
    - question: What is he sorry for?
      choices:
        - Crying in the restaurant
        - Eating so much
        - Being late
      answer_index: 1
