slug: laundry-day
title: Laundry day
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Yuki comes home in a downpour. Riku was in charge of the housework.
    lines:
      - speaker: Yuki
        jp: すごい雨。洗濯物、中に入れた？
        reading: すごいあめ。せんたくもの、なかにいれた？
        en: It's pouring. Did you bring the washing in?
      - speaker: Riku
        voice: male
        jp: あっ。ごめん、ソファで寝ちゃった。
        reading: あっ。ごめん、ソファでねちゃった。
        en: Ah. Sorry, I fell asleep on the sofa.
      - speaker: Yuki
        jp: えー、全部ぬれちゃったじゃん。布団も干してたのに。
        reading: えー、ぜんぶぬれちゃったじゃん。ふとんもほしてたのに。
        en: Oh no, it's all soaked! I had the futon airing too.
      - speaker: Riku
        voice: male
        jp: でも、掃除はしたよ。お皿も洗った。
        reading: でも、そうじはしたよ。おさらもあらった。
        en: I did the cleaning though. And the washing-up.
      - speaker: Yuki
        jp: ありがとう。あれ、私のコップは？
        reading: ありがとう。あれ、わたしのコップは？
        en: Thanks. Wait, where's my glass?
      - speaker: Riku
        voice: male
        jp: それが、割れちゃった。
        reading: それが、われちゃった。
        en: The thing is, it broke.
      - speaker: Yuki
        jp: もう。布団が乾くまで、ソファは私のね。
        reading: もう。ふとんがかわくまで、ソファはわたしのね。
        en: Honestly. The sofa's mine until the futon dries.
  - type: grammar
    slug: pattern
    pattern: 〜ちゃった
    meaning: Oops, I went and …
    explanation: Swap the te of a verb for chatta, or de for jatta, when something happened that you didn't intend.
      It is short for te shimatta.
    examples:
      - jp: 傘、忘れちゃった。
        reading: かさ、わすれちゃった。
        en: I've gone and forgotten my umbrella.
      - jp: セーターが小さくなっちゃった。
        reading: セーターがちいさくなっちゃった。
        en: My jumper's shrunk.
      - jp: ごめん、牛乳、全部飲んじゃった。
        reading: ごめん、ぎゅうにゅう、ぜんぶのんじゃった。
        en: Sorry, I drank all the milk.
  - type: speak
    slug: fell-asleep
    target:
      jp: ごめん、寝ちゃった。
      reading: ごめん、ねちゃった。
      en: Sorry, I fell asleep.
      accent: ごめん/ねちゃった
    tip: Chatta is three beats, cha-(pause)-ta.
  - type: speak
    slug: soaked
    target:
      jp: 雨で洗濯物がぬれちゃった。
      reading: あめでせんたくものがぬれちゃった。
      en: The washing got wet in the rain.
      accent: あ'めで/せんたくものが/ぬれちゃった
    tip: Ame starts high and drops. Said low to high, it's a boiled sweet.
  - type: speak
    slug: chores
    target:
      jp: 今日は掃除して、布団を干す。
      reading: きょうはそうじして、ふとんをほす。
      en: Today I'm going to clean and air the futon.
  - type: quiz
    slug: pocket
    audio:
      voice: male
      jp: やばい、ズボンと一緒に財布も洗っちゃった。
      reading: やばい、ズボンといっしょにさいふもあらっちゃった。
      en: Oh no, I washed my wallet along with my trousers.
    question: What happened to his wallet?
    choices:
      - He left it out in the rain
      - It went in the wash
      - He threw it away
      - It fell off the balcony
    answer_index: 1
    explanation: Aratchatta is "washed by mistake", from arau.
  - type: speak
    slug: confess
    cue: Own up. Say sorry, you ate it.
    prompt:
      jp: ねえ、私のプリン、知らない？
      reading: ねえ、わたしのプリン、しらない？
      en: Hey, have you seen my pudding?
    answers:
      - jp: ごめん、食べちゃった。
        reading: ごめん、たべちゃった。
        en: Sorry, I ate it.
        accent: ごめん/た'べちゃった
      - jp: 食べちゃった。ごめん。
        reading: たべちゃった。ごめん。
        voice: male
      - jp: ごめんね、食べちゃった。
        reading: ごめんね、たべちゃった。
        voice: male
      - jp: 食べちゃった。
        reading: たべちゃった。
        voice: male
      - jp: ごめん、プリン、食べちゃった。
        reading: ごめん、プリン、たべちゃった。
        voice: male
      - jp: ごめん、食べた。
        reading: ごめん、たべた。
  - type: quiz
    slug: dry-yet
    audio:
      jp: タオルは乾いたけど、シャツはまだぬれてる。
      reading: タオルはかわいたけど、シャツはまだぬれてる。
      en: The towels are dry, but the shirts are still wet.
    question: How is the washing?
    choices:
      - It's all dry
      - Everything is still soaking wet
      - Only the shirts are dry
      - Only the towels are dry
    answer_index: 3
    explanation: Kawaita is "has dried", and mada nureteru is "still wet".
  - type: speak
    slug: forgot-chore
    cue: Admit that you forgot.
    prompt:
      voice: male
      jp: お風呂の掃除、した？
      reading: おふろのそうじ、した？
      en: Did you clean the bath?
    answers:
      - jp: ごめん、忘れちゃった。
        reading: ごめん、わすれちゃった。
        en: Sorry, I forgot.
        accent: ごめん/わすれちゃった
      - jp: あ、忘れちゃった。
        reading: あ、わすれちゃった。
      - jp: 忘れちゃった。
        reading: わすれちゃった。
      - jp: ごめん、忘れてた。
        reading: ごめん、わすれてた。
      - jp: ごめん、忘れた。
        reading: ごめん、わすれた。
  - type: vocab
    slug: words
vocabulary:
  - slug: ame-rain
    word: 雨
    reading: あめ
    meanings:
      - rain
    example:
      jp: あ、雨、降ってきた。
      reading: あ、あめ、ふってきた。
      en: Oh, it's started to rain.
  - slug: sentakumono
    word: 洗濯物
    reading: せんたくもの
    meanings:
      - laundry
      - the washing
    example:
      jp: 洗濯物、たたんでくれる？
      reading: せんたくもの、たたんでくれる？
      en: Could you fold the washing?
  - slug: nureru
    word: ぬれる
    reading: ぬれる
    meanings:
      - to get wet
    example:
      jp: 靴下までぬれちゃった。
      reading: くつしたまでぬれちゃった。
      en: Even my socks got wet.
  - slug: futon
    word: 布団
    reading: ふとん
    meanings:
      - futon
      - bedding
    example:
      jp: 布団から出たくない。
      reading: ふとんからでたくない。
      en: I don't want to get out of bed.
  - slug: hosu
    word: 干す
    reading: ほす
    meanings:
      - to hang out to dry
      - to air
    example:
      jp: 今日は部屋の中に干そう。
      reading: きょうはへやのなかにほそう。
      en: Let's hang it up indoors today.
  - slug: souji
    word: 掃除
    reading: そうじ
    meanings:
      - cleaning
    example:
      jp: 友達が来るから、掃除しなきゃ。
      reading: ともだちがくるから、そうじしなきゃ。
      en: A friend's coming, so I've got to clean.
  - slug: arau
    word: 洗う
    reading: あらう
    meanings:
      - to wash
    example:
      jp: お皿は私が洗うよ。
      reading: おさらはわたしがあらうよ。
      en: I'll do the dishes.
  - slug: wareru
    word: 割れる
    reading: われる
    meanings:
      - to break
      - to crack
    example:
      jp: 卵が一つ割れてる。
      reading: たまごがひとつわれてる。
      en: One of the eggs is cracked.
  - slug: kawaku
    word: 乾く
    reading: かわく
    meanings:
      - to dry
    example:
      jp: 天気がいいから、すぐ乾くよ。
      reading: てんきがいいから、すぐかわくよ。
      en: It'll dry in no time in this weather.
passage:
  title: A peace offering
  lines:
    - jp: 姉ちゃん、昨日はごめん。
      reading: ねえちゃん、きのうはごめん。
      en: Sorry about yesterday, sis.
    - jp: 洗濯物はもう一回洗って、干したよ。
      reading: せんたくものはもういっかいあらって、ほしたよ。
      en: I washed everything again and hung it out.
    - jp: 布団も乾いた。新しいコップも買ってきた。
      reading: ふとんもかわいた。あたらしいコップもかってきた。
      en: The futon's dry. I've bought you a new glass too.
    - jp: あと、白いシャツがピンクになっちゃった。
      reading: あと、しろいシャツがピンクになっちゃった。
      en: Also, your white shirt has turned pink.
    - jp: ピンクも似合うと思う。
      reading: ピンクもにあうとおもう。
      en: I think pink will suit you too.
  questions:
    - question: What did Riku buy?
      choices:
        - A pink shirt
        - A glass
        - A futon
      answer_index: 1
    - question: What has gone wrong this time?
      choices:
        - The futon is still soaking wet
        - A plate broke
        - A shirt changed colour
      answer_index: 2
