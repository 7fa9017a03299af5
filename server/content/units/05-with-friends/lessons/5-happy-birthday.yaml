slug: happy-birthday
title: Happy birthday
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Ken turns up at Emma's door, hiding something behind his back.
    lines:
      - speaker: Ken
        voice: male
        jp: エマ、誕生日おめでとう！これ、あげる。
        reading: エマ、たんじょうびおめでとう！これ、あげる。
        en: Happy birthday, Emma! This is for you.
      - speaker: Emma
        jp: わあ、びっくりした。開けていい？
        reading: わあ、びっくりした。あけていい？
        en: Oh, you surprised me. Can I open it?
      - speaker: Ken
        voice: male
        jp: もちろん。ゆきと一緒に選んだんだ。
        reading: もちろん。ゆきといっしょにえらんだんだ。
        en: Of course. Yuki and I chose it together.
      - speaker: Emma
        jp: 帽子だ！かわいいじゃん。うれしい。
        reading: ぼうしだ！かわいいじゃん。うれしい。
        en: A hat! Hey, it's cute. I love it.
      - speaker: Ken
        voice: male
        jp: お、似合うじゃん。
        reading: お、にあうじゃん。
        en: Hey, it suits you.
      - speaker: Emma
        jp: ありがとう。でも、誕生日、来月だよ。
        reading: ありがとう。でも、たんじょうび、らいげつだよ。
        en: Thanks. But my birthday's next month.
      - speaker: Ken
        voice: male
        jp: えっ。まあ、いいじゃん。僕が一番だ。
        reading: えっ。まあ、いいじゃん。ぼくがいちばんだ。
        en: What? Oh well, who cares. I got in first.
  - type: speak
    slug: congratulate
    target:
      jp: 誕生日おめでとう！
      reading: たんじょうびおめでとう！
      en: Happy birthday!
    tip: There are two long vowels to hold, the jō of tanjōbi and the tō of omedetō.
  - type: speak
    slug: open-it
    target:
      jp: うれしい！開けていい？
      reading: うれしい！あけていい？
      en: How lovely! Can I open it?
      accent: うれし'ー/あけて/い'ー
  - type: quiz
    slug: giver
    audio:
      jp: この帽子？誕生日に妹がくれたんだ。
      reading: このぼうし？たんじょうびにいもうとがくれたんだ。
      en: This hat? My sister gave it to me for my birthday.
    question: What is the story of the hat?
    choices:
      - She bought it for her sister
      - Her sister gave it to her
      - She borrowed it
      - She chose it herself
    answer_index: 1
    explanation: Kureta means that someone gave it to her. If she had given it away, she would say ageta.
  - type: grammar
    slug: pattern
    pattern: 〜じゃん
    meaning: Hey, it's …! See?
    explanation: Jan comes from ja nai, but it isn't negative. It points out something that you've just noticed,
      or that your friend should know. Keep it for friends.
    examples:
      - jp: それ、いいじゃん。
        en: Hey, that's nice.
      - jp: すごいじゃん。おめでとう！
        en: That's brilliant. Congratulations!
      - jp: 昨日、言ったじゃん。
        reading: きのう、いったじゃん。
        en: I told you yesterday, didn't I?
  - type: speak
    slug: suits-you
    target:
      jp: その帽子、似合うじゃん。
      reading: そのぼうし、にあうじゃん。
      en: Hey, that hat suits you.
    tip: End jan in your nose, with your tongue touching nothing.
  - type: speak
    slug: praise
    cue: Tell Ken that's amazing (sugoi). Try it with jan.
    prompt:
      voice: male
      jp: このケーキ、僕が作ったんだ。
      reading: このケーキ、ぼくがつくったんだ。
      en: I made this cake.
    answers:
      - jp: すごいじゃん！
        en: Hey, that's amazing!
      - jp: えっ、すごいじゃん！
      - jp: すごいね。
      - jp: 上手じゃん。
        reading: じょうずじゃん。
      - jp: すごい！
  - type: speak
    slug: of-course
    cue: You've given Yuki a present. Tell her of course (mochiron) she can.
    prompt:
      jp: ありがとう。今、開けていい？
      reading: ありがとう。いま、あけていい？
      en: Thanks. Can I open it now?
    answers:
      - jp: うん、もちろん。
        en: Yeah, of course.
      - jp: もちろん。
      - jp: もちろん、いいよ。
      - jp: うん、いいよ。
      - jp: もちろん、開けていいよ。
        reading: もちろん、あけていいよ。
  - type: quiz
    slug: realise
    audio:
      voice: male
      jp: やばい、ゆきの誕生日、昨日じゃん。
      reading: やばい、ゆきのたんじょうび、きのうじゃん。
      en: Oh no, Yuki's birthday was yesterday!
    question: What has he just realised?
    choices:
      - Her birthday wasn't yesterday
      - Her birthday is today
      - Her birthday is next month
      - He missed her birthday
    answer_index: 3
    explanation: Kinō jan means "it was yesterday!". Jan is not a negative.
  - type: vocab
    slug: words
vocabulary:
  - slug: tanjoubi
    word: 誕生日
    reading: たんじょうび
    meanings:
      - birthday
    example:
      jp: 誕生日、いつだっけ？
      reading: たんじょうび、いつだっけ？
      en: When's your birthday again?
  - slug: omedetou
    word: おめでとう
    reading: おめでとう
    meanings:
      - congratulations
    example:
      jp: 結婚おめでとう！
      reading: けっこんおめでとう！
      en: Congratulations on your marriage!
  - slug: ageru
    word: あげる
    reading: あげる
    meanings:
      - to give (to someone else)
    example:
      jp: ゆきに何あげる？
      reading: ゆきになにあげる？
      en: What are you giving Yuki?
  - slug: bikkuri
    word: びっくり
    reading: びっくり
    meanings:
      - surprise
    example:
      jp: 値段見て、びっくりした。
      reading: ねだんみて、びっくりした。
      en: I got a shock when I saw the price.
  - slug: akeru
    word: 開ける
    reading: あける
    meanings:
      - to open
    example:
      jp: 早く開けてよ。
      reading: はやくあけてよ。
      en: Hurry up and open it.
  - slug: mochiron
    word: もちろん
    reading: もちろん
    meanings:
      - of course
    example:
      jp: もちろん行くよ。
      reading: もちろんいくよ。
      en: Of course I'm going.
  - slug: erabu
    word: 選ぶ
    reading: えらぶ
    meanings:
      - to choose
    example:
      jp: これ、誰が選んだの？
      reading: これ、だれがえらんだの？
      en: Who chose this?
  - slug: boushi
    word: 帽子
    reading: ぼうし
    meanings:
      - hat
      - cap
    example:
      jp: その帽子、どこで買ったの？
      reading: そのぼうし、どこでかったの？
      en: Where did you buy that hat?
  - slug: ureshii
    word: うれしい
    reading: うれしい
    meanings:
      - glad
      - happy
    example:
      jp: 来てくれて、うれしい。
      reading: きてくれて、うれしい。
      en: I'm glad you came.
passage:
  title: Yuki sets Ken straight
  lines:
    - jp: ケン、もう帽子あげたの？
      reading: ケン、もうぼうしあげたの？
      en: Ken, you've already given her the hat?
    - jp: 誕生日は来月って言ったじゃん。
      reading: たんじょうびはらいげつっていったじゃん。
      en: I told you her birthday was next month!
    - jp: まあ、エマはうれしいって言ってたけど。
      reading: まあ、エマはうれしいっていってたけど。
      en: Well, Emma did say she was pleased.
    - jp: 来月はケーキにしよう。私が選ぶね。
      reading: らいげつはケーキにしよう。わたしがえらぶね。
      en: Let's do a cake next month. I'll choose it.
    - jp: もちろん、払うのはケンだよ。
      reading: もちろん、はらうのはケンだよ。
      en: You're paying, of course.
  questions:
    - question: What will Emma get next month?
      choices:
        - Another hat
        - Some flowers
        - A cake
      answer_index: 2
    - question: Who will pay?
      choices:
        - Yuki
        - Ken
        - Both of them
      answer_index: 1
