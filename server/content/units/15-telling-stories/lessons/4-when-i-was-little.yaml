slug: when-i-was-little
title: When I was little
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Kenta and Mika find an old photo album at his parents' house.
    lines:
      - speaker: Mika
        voice: female
        jp: これケンタ？おとなしそうな子だね。
        reading: これケンタ？おとなしそうなこだね。
        en: Is this you? You look like such a quiet child.
      - speaker: Kenta
        voice: male
        jp: とんでもない。当時はいたずらばっかりしてたよ。
        reading: とんでもない。とうじはいたずらばっかりしてたよ。
        en: Far from it. I was always up to mischief back then.
      - speaker: Mika
        voice: female
        jp: じゃあ、しょっちゅう叱られたでしょ。
        reading: じゃあ、しょっちゅうしかられたでしょ。
        en: So you must have been told off all the time.
      - speaker: Kenta
        voice: male
        jp: うん。よく幼なじみと家出したもんだよ。
        reading: うん。よくおさななじみといえでしたもんだよ。
        en: Yep. I used to run away from home with my oldest friend.
      - speaker: Mika
        voice: female
        jp: 家出！どこまで行ったの？
        reading: いえで！どこまでいったの？
        en: Run away! How far did you get?
      - speaker: Kenta
        voice: male
        jp: そいつの家。隣なんだけどね。懐かしいなあ。
        reading: そいつのいえ。となりなんだけどね。なつかしいなあ。
        en: His house. Which was next door. That takes me back.
  - type: grammar
    slug: pattern
    pattern: 〜たもんだ
    meaning: I used to…
    explanation: A past form plus もんだ looks back fondly on something you often did. It is the spoken form
      of ものだ and often comes with よく.
    examples:
      - jp: 昔はよく川で泳いだもんだよ。
        reading: むかしはよくかわでおよいだもんだよ。
        en: We used to swim in the river in the old days.
      - jp: 兄とは毎日けんかしたもんだ。
        reading: あにとはまいにちけんかしたもんだ。
        en: My brother and I used to fight every day.
      - jp: 夢中で虫を追いかけたもんだなあ。
        reading: むちゅうでむしをおいかけたもんだなあ。
        en: How I used to love chasing insects.
  - type: speak
    slug: takes-me-back
    target:
      jp: うわあ、懐かしい！これ、持ってた。
      reading: うわあ、なつかしい！これ、もってた。
      en: Oh, that takes me back! I had one of these.
    tip: The u in natsukashii is whispered, and the last i is long.
  - type: speak
    slug: told-off
    target:
      jp: しょっちゅう先生に叱られたもんだよ。
      reading: しょっちゅうせんせいにしかられたもんだよ。
      en: I was forever being told off by the teacher.
    tip: 'Shotchū is four beats: sho, a silent beat, chu, u.'
  - type: speak
    slug: crazy-about
    target:
      jp: 当時はゲームに夢中だったんだ。
      reading: とうじはゲームにむちゅうだったんだ。
      en: I was mad about games back then.
  - type: speak
    slug: used-to-play
    cue: Say you often used to play in the park.
    prompt:
      jp: 子どものころ、どこで遊んでた？
      reading: こどものころ、どこであそんでた？
      en: Where did you play as a child?
    answers:
      - jp: よく公園で遊んだもんだよ。
        reading: よくこうえんであそんだもんだよ。
        en: I often used to play in the park.
      - jp: よく公園で遊んだもんだ。
        reading: よくこうえんであそんだもんだ。
      - jp: 公園でよく遊んだもんだよ。
        reading: こうえんでよくあそんだもんだよ。
      - jp: よく公園で遊んでた。
        reading: よくこうえんであそんでた。
      - jp: 公園でよく遊んだもんだ。
        reading: こうえんでよくあそんだもんだ。
      - jp: よく公園で遊んだよ。
        reading: よくこうえんであそんだよ。
  - type: quiz
    slug: as-a-child
    audio:
      jp: 今はこんなだけど、昔は人見知りで、よく泣いたもんだよ。
      reading: いまはこんなだけど、むかしはひとみしりで、よくないたもんだよ。
      en: You wouldn't think it now, but I was shy and used to cry a lot.
    question: What was she like as a child?
    choices:
      - Bossy
      - Naughty
      - Chatty
      - Shy
    answer_index: 3
    explanation: Hitomishiri is being shy with strangers.
  - type: speak
    slug: what-kind-of-child
    cue: Ask what kind of child he was.
    prompt:
      voice: male
      jp: この写真、5歳のときの俺。
      reading: このしゃしん、ごさいのときのおれ。
      en: This photo is me aged five.
    answers:
      - jp: どんな子だったの？
        reading: どんなこだったの？
        en: What kind of child were you?
      - jp: どんな子どもだったの？
        reading: どんなこどもだったの？
      - jp: 当時はどんな子だった？
        reading: とうじはどんなこだった？
      - jp: どんな子だった？
        reading: どんなこだった？
      - jp: どんな子どもだった？
        reading: どんなこどもだった？
  - type: quiz
    slug: why-told-off
    audio:
      voice: male
      jp: 壁に落書きしたのは弟なのに、俺が叱られたんだよ。
      reading: かべにらくがきしたのはおとうとなのに、おれがしかられたんだよ。
      en: It was my brother who drew on the wall, but I got told off.
    question: What still rankles?
    choices:
      - He took the blame
      - His drawing was thrown away
      - His brother hit him
      - Nobody noticed him
    answer_index: 0
    explanation: Otōto na no ni says that his brother did it, yet he was the one scolded.
  - type: vocab
    slug: words
vocabulary:
  - slug: otonashii
    word: おとなしい
    reading: おとなしい
    meanings:
      - quiet
      - well-behaved
    example:
      jp: 妹はおとなしい子だった。
      reading: いもうとはおとなしいこだった。
      en: My sister was a quiet child.
  - slug: touji
    word: 当時
    reading: とうじ
    meanings:
      - back then
      - at the time
    example:
      jp: 当時はスマホなんてなかった。
      reading: とうじはスマホなんてなかった。
      en: There were no smartphones back then.
  - slug: itazura
    word: いたずら
    reading: いたずら
    meanings:
      - mischief
      - prank
    example:
      jp: いたずらがすぐにばれた。
      en: Our prank was found out straight away.
  - slug: shotchuu
    word: しょっちゅう
    reading: しょっちゅう
    meanings:
      - all the time
      - constantly
    example:
      jp: しょっちゅう忘れ物してた。
      reading: しょっちゅうわすれものしてた。
      en: I was always forgetting things.
  - slug: shikaru
    word: 叱る
    reading: しかる
    meanings:
      - to tell off
      - to scold
    example:
      jp: 祖父は一度も私を叱らなかった。
      reading: そふはいちどもわたしをしからなかった。
      en: My grandfather never once told me off.
  - slug: osananajimi
    word: 幼なじみ
    reading: おさななじみ
    meanings:
      - childhood friend
    example:
      jp: 姉は幼なじみと結婚した。
      reading: あねはおさななじみとけっこんした。
      en: My sister married her childhood friend.
  - slug: iede
    word: 家出
    reading: いえで
    meanings:
      - running away from home
    example:
      jp: 初めての家出は5分で終わった。
      reading: はじめてのいえではごふんでおわった。
      en: My first go at running away lasted five minutes.
  - slug: natsukashii
    word: 懐かしい
    reading: なつかしい
    meanings:
      - bringing back memories
    example:
      jp: この匂い、懐かしいな。
      reading: このにおい、なつかしいな。
      en: This smell takes me back.
  - slug: hitomishiri
    word: 人見知り
    reading: ひとみしり
    meanings:
      - shyness with strangers
    example:
      jp: こう見えて人見知りなんだ。
      reading: こうみえてひとみしりなんだ。
      en: You wouldn't think so, but I'm shy.
passage:
  title: His mother's version
  lines:
    - jp: ケンタは叱られるたびに、家出をしたものだ。
      reading: ケンタはしかられるたびに、いえでをしたものだ。
      en: Kenta used to run away every time he was told off.
    - jp: リュックの中は、いつもお菓子と漫画だけ。
      reading: リュックのなかは、いつもおかしとまんがだけ。
      en: His rucksack only ever held sweets and comics.
    - jp: 着くとすぐ、隣の奥さんがこっそり電話をくれた。
      reading: つくとすぐ、となりのおくさんがこっそりでんわをくれた。
      en: As soon as he arrived, the woman next door would quietly ring me.
    - jp: 夕飯はカレーだと伝えてもらうと、必ず帰ってきた。
      reading: ゆうはんはカレーだとつたえてもらうと、かならずかえってきた。
      en: I'd have her tell him it was curry for dinner, and he always came home.
  questions:
    - question: How did she know where he was?
      choices:
        - She followed him there
        - A neighbour rang
        - He left a note
      answer_index: 1
    - question: What brought him home?
      choices:
        - The dark
        - A new comic
        - Curry
      answer_index: 2
