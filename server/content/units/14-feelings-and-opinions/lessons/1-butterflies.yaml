slug: butterflies
title: Butterflies
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Kenta's band plays its first gig tomorrow.
    lines:
      - speaker: Mika
        voice: female
        jp: どうしたの？さっきからそわそわして。
        en: What's up? You've been fidgeting for ages.
      - speaker: Kenta
        voice: male
        jp: 明日のライブ、不安でしょうがないんだ。
        reading: あしたのライブ、ふあんでしょうがないんだ。
        en: I'm so anxious about tomorrow's gig.
      - speaker: Mika
        voice: female
        jp: 先週は、わくわくするって言ってたじゃん。
        reading: せんしゅうは、わくわくするっていってたじゃん。
        en: Last week you said you were excited.
      - speaker: Kenta
        voice: male
        jp: 本番が近づくと、自信なくなってきて。
        reading: ほんばんがちかづくと、じしんなくなってきて。
        en: The closer it gets, the less confident I feel.
      - speaker: Mika
        voice: female
        jp: 落ち着いて。お客さん、何人来るの？
        reading: おちついて。おきゃくさん、なんにんくるの？
        en: Calm down. How many people are coming?
      - speaker: Kenta
        voice: male
        jp: 3人。ミカも入れて。
        reading: さんにん。ミカもいれて。
        en: Three. Including you.
  - type: grammar
    slug: pattern
    pattern: 〜てしょうがない
    meaning: I can't help feeling…
    explanation: Add しょうがない to the て form of a feeling that is too strong to control. After words like
      不安 it becomes でしょうがない.
    examples:
      - jp: 結果が気になってしょうがない。
        reading: けっかがきになってしょうがない。
        en: I can't stop wondering about the result.
      - jp: うれしくてしょうがないよ。
        en: I'm over the moon.
      - jp: 明日が楽しみでしょうがない。
        reading: あしたがたのしみでしょうがない。
        en: I just can't wait for tomorrow.
  - type: speak
    slug: heart-pounding
    target:
      jp: やばい、どきどきしてきた。
      en: Oh no, my heart's started pounding.
  - type: speak
    slug: anxious
    target:
      jp: 不安でしょうがないんだよね。
      reading: ふあんでしょうがないんだよね。
      en: I just can't help feeling anxious.
    tip: Shōganai starts with a long o. Give shō two beats.
  - type: speak
    slug: relieved
    target:
      jp: 無事に終わって、ほっとした。
      reading: ぶじにおわって、ほっとした。
      en: I'm relieved it went off all right.
    tip: Leave a silent beat in hotto, like a held breath.
  - type: quiz
    slug: how-she-feels
    audio:
      jp: 昨日までは怖かったけど、今は待ち遠しくてしょうがない。
      reading: きのうまではこわかったけど、いまはまちどおしくてしょうがない。
      en: I was scared until yesterday, but now I can't wait.
    question: How does she feel now?
    choices:
      - Scared
      - Bored
      - Eager
      - Relieved
    answer_index: 2
    explanation: The fear was until yesterday. Machidōshii means she can hardly wait.
  - type: speak
    slug: so-happy
    cue: Say you're so happy you can't contain it.
    prompt:
      voice: male
      jp: 合格したんだって？どんな気分？
      reading: ごうかくしたんだって？どんなきぶん？
      en: I hear you passed. How does it feel?
    answers:
      - jp: うれしくてしょうがない。
        en: I'm over the moon.
      - jp: もう、うれしくてしょうがないよ。
      - jp: うれしくてたまらない。
      - jp: うれしくてしょうがないよ。
  - type: speak
    slug: calm-him
    cue: Tell him it's fine and to calm down.
    prompt:
      voice: male
      jp: どうしよう、手が震えてる。
      reading: どうしよう、てがふるえてる。
      en: What do I do? My hands are shaking.
    answers:
      - jp: 大丈夫、落ち着いて。
        reading: だいじょうぶ、おちついて。
        en: It's fine. Calm down.
      - jp: 大丈夫だから、落ち着いて。
        reading: だいじょうぶだから、おちついて。
      - jp: 落ち着いて。大丈夫だよ。
        reading: おちついて。だいじょうぶだよ。
      - jp: 大丈夫だよ。落ち着いて。
        reading: だいじょうぶだよ。おちついて。
  - type: quiz
    slug: his-worry
    audio:
      voice: male
      jp: 歌は自信あるけど、話すのが心配でしょうがない。
      reading: うたはじしんあるけど、はなすのがしんぱいでしょうがない。
      en: I'm confident about singing, but I'm so worried about talking.
    question: What worries him?
    choices:
      - Talking
      - Singing
      - Being late
      - The guitar
    answer_index: 0
    explanation: He has jishin, confidence, in his singing. The worry is hanasu no.
  - type: vocab
    slug: words
vocabulary:
  - slug: sowasowa
    word: そわそわ
    reading: そわそわ
    meanings:
      - restless
      - fidgety
    example:
      jp: 返事が来なくてそわそわする。
      reading: へんじがこなくてそわそわする。
      en: No reply yet, and I can't sit still.
  - slug: fuan
    word: 不安
    reading: ふあん
    meanings:
      - anxious
      - uneasy
    example:
      jp: 一人だとちょっと不安だな。
      reading: ひとりだとちょっとふあんだな。
      en: I'm a bit uneasy on my own.
  - slug: wakuwaku
    word: わくわく
    reading: わくわく
    meanings:
      - excited
    example:
      jp: 旅行の前ってわくわくするよね。
      reading: りょこうのまえってわくわくするよね。
      en: It's exciting before a trip, isn't it?
  - slug: honban
    word: 本番
    reading: ほんばん
    meanings:
      - the real thing
      - the performance
    example:
      jp: 姉は本番に強い。
      reading: あねはほんばんにつよい。
      en: My sister is at her best when it counts.
  - slug: jishin-confidence
    word: 自信
    reading: じしん
    meanings:
      - confidence
    example:
      jp: もっと自信持ちなよ。
      reading: もっとじしんもちなよ。
      en: Have more confidence in yourself.
  - slug: ochitsuku
    word: 落ち着く
    reading: おちつく
    meanings:
      - to calm down
    example:
      jp: この店、落ち着くね。
      reading: このみせ、おちつくね。
      en: This place is so relaxing.
  - slug: dokidoki
    word: どきどき
    reading: どきどき
    meanings:
      - with a pounding heart
    example:
      jp: 名前を呼ばれてどきどきした。
      reading: なまえをよばれてどきどきした。
      en: My heart raced when they called my name.
  - slug: hottosuru
    word: ほっとする
    reading: ほっとする
    meanings:
      - to feel relieved
    example:
      jp: 声を聞いてほっとした。
      reading: こえをきいてほっとした。
      en: It was a relief to hear your voice.
  - slug: machidooshii
    word: 待ち遠しい
    reading: まちどおしい
    meanings:
      - long-awaited
      - can't come soon enough
    example:
      jp: 春が待ち遠しいな。
      reading: はるがまちどおしいな。
      en: Spring can't come soon enough.
passage:
  title: After the gig
  lines:
    - jp: 朝からどきどきして、何も食べられなかった。
      reading: あさからどきどきして、なにもたべられなかった。
      en: My heart was racing all morning and I couldn't eat a thing.
    - jp: でも、ミカが友達を10人連れてきてくれた。
      reading: でも、ミカがともだちをじゅうにんつれてきてくれた。
      en: But Mika brought ten friends along.
    - jp: 本番は、楽しくてしょうがなかった。
      reading: ほんばんは、たのしくてしょうがなかった。
      en: The gig itself was such fun.
    - jp: ほっとしたら、急におなかがすいた。
      reading: ほっとしたら、きゅうにおなかがすいた。
      en: Once I relaxed, I was suddenly hungry.
  questions:
    - question: What did Mika do?
      choices:
        - She sang a song on stage
        - She brought friends
        - She cooked
      answer_index: 1
    - question: How did he feel afterwards?
      choices:
        - Sleepy
        - Embarrassed
        - Hungry
      answer_index: 2
