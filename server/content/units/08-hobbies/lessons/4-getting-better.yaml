slug: getting-better-at-sport
title: Getting the hang of it
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mio has taken up tennis and played her first match yesterday.
    lines:
      - speaker: Sota
        voice: male
        jp: 昨日の試合、どうだった？勝った？
        reading: きのうのしあい、どうだった？かった？
        en: How was yesterday's match? Did you win?
      - speaker: Mio
        jp: 負けた。でも、サーブが入るようになったよ。
        reading: まけた。でも、サーブがはいるようになったよ。
        en: I lost. But I can get my serves in now.
      - speaker: Sota
        voice: male
        jp: すごいじゃん。運動、苦手だったのに。
        reading: すごいじゃん。うんどう、にがてだったのに。
        en: That's great. And you used to be hopeless at sport.
      - speaker: Mio
        jp: 半年続けて、やっとコツがわかった。
        reading: はんとしつづけて、やっとコツがわかった。
        en: After sticking at it for six months, I've finally got the knack.
      - speaker: Sota
        voice: male
        jp: 相手、強かった？
        reading: あいて、つよかった？
        en: Was your opponent good?
      - speaker: Mio
        jp: うん。82歳のおばあちゃん。
        reading: うん。はちじゅうにさいのおばあちゃん。
        en: Very. An 82-year-old granny.
      - speaker: Sota
        voice: male
        jp: 次は応援に行くよ。おばあちゃんの。
        reading: つぎはおうえんにいくよ。おばあちゃんの。
        en: I'll come and cheer next time. For her.
  - type: grammar
    slug: pattern
    pattern: 〜ようになった
    meaning: can now …, have started to …
    explanation: It marks a change from before. After a can form such as oyogeru it is a new skill; after an ordinary verb it is a new habit.
    examples:
      - jp: やっと泳げるようになった。
        reading: やっとおよげるようになった。
        en: I can finally swim.
      - jp: 5キロ走れるようになったよ。
        reading: ごキロはしれるようになったよ。
        en: I can run five kilometres now.
      - jp: 最近、野球を見るようになった。
        reading: さいきん、やきゅうをみるようになった。
        en: I've started watching baseball lately.
  - type: speak
    slug: can-now
    target:
      jp: 少しできるようになった。
      reading: すこしできるようになった。
      en: I can do it a bit now.
    tip: A long yō, then a silent beat in natta.
  - type: speak
    slug: any-tips
    target:
      jp: 何かコツある？
      reading: なにかコツある？
      en: Is there a knack to it?
  - type: speak
    slug: cheering
    target:
      jp: 明日の試合、応援してるね。
      reading: あしたのしあい、おうえんしてるね。
      en: I'll be rooting for you tomorrow.
    tip: 'Ōen has four beats: o-o-e-n.'
  - type: quiz
    slug: result
    audio:
      voice: male
      jp: 途中まで勝ってたのに、最後に負けちゃった。
      reading: とちゅうまでかってたのに、さいごにまけちゃった。
      en: We were winning for a while, but we lost at the end.
    question: How did the match go?
    choices:
      - A late defeat
      - A last-minute win
      - A draw
      - It was stopped halfway
    answer_index: 0
    explanation: 'Saigo ni makechatta: they lost at the very end.'
  - type: speak
    slug: can-swim
    cue: Say that you can swim now.
    prompt:
      voice: male
      jp: プールの練習、どう？
      reading: プールのれんしゅう、どう？
      en: How's the swimming going?
    answers:
      - jp: 泳げるようになったよ。
        reading: およげるようになったよ。
        en: I can swim now.
      - jp: やっと泳げるようになった。
        reading: やっとおよげるようになった。
      - jp: 少し泳げるようになった。
        reading: すこしおよげるようになった。
      - jp: 泳げるようになった。
        reading: およげるようになった。
      - jp: もう泳げるよ。
        reading: もうおよげるよ。
  - type: speak
    slug: who-won
    cue: You missed the end of the match. Ask who won.
    answers:
      - jp: どっちが勝った？
        reading: どっちがかった？
        en: Who won?
      - jp: どっちが勝ったの？
        reading: どっちがかったの？
      - jp: 誰が勝った？
        reading: だれがかった？
        voice: male
      - jp: 試合、どっちが勝った？
        reading: しあい、どっちがかった？
      - jp: 誰が勝ったの？
        reading: だれがかったの？
  - type: quiz
    slug: what-changed
    audio:
      jp: ヨガを始めてから、よく寝られるようになった。
      reading: ヨガをはじめてから、よくねられるようになった。
      en: I've been sleeping well since I took up yoga.
    question: What has yoga done for her?
    choices:
      - She gets up earlier
      - She eats less
      - She sleeps better
      - She can touch her toes
    answer_index: 2
    explanation: Nerareru is can sleep, and yō ni natta shows that it is new.
  - type: vocab
    slug: words
vocabulary:
  - slug: shiai
    word: 試合
    reading: しあい
    meanings:
      - match
      - game
    example:
      jp: 試合、何時から？
      reading: しあい、なんじから？
      en: When does the match start?
  - slug: katsu-win
    word: 勝つ
    reading: かつ
    meanings:
      - to win
    example:
      jp: 次は絶対勝つ。
      reading: つぎはぜったいかつ。
      en: I'm definitely winning next time.
  - slug: makeru
    word: 負ける
    reading: まける
    meanings:
      - to lose a game
    example:
      jp: また弟に負けた。
      reading: またおとうとにまけた。
      en: I lost to my little brother again.
  - slug: undou
    word: 運動
    reading: うんどう
    meanings:
      - exercise
      - sport
    example:
      jp: 何か運動してる？
      reading: なにかうんどうしてる？
      en: Do you do any exercise?
  - slug: tsuzukeru
    word: 続ける
    reading: つづける
    meanings:
      - to keep something up
    example:
      jp: テニスはずっと続けたい。
      reading: テニスはずっとつづけたい。
      en: I want to keep playing tennis for good.
  - slug: kotsu
    word: コツ
    reading: コツ
    meanings:
      - knack
      - trick
    example:
      jp: コツを教えて。
      reading: コツをおしえて。
      en: Show me the trick.
  - slug: aite
    word: 相手
    reading: あいて
    meanings:
      - opponent
      - partner
    example:
      jp: 練習の相手になって。
      reading: れんしゅうのあいてになって。
      en: Be my practice partner.
  - slug: ouen
    word: 応援
    reading: おうえん
    meanings:
      - cheering
      - support
    example:
      jp: どのチームを応援してるの？
      reading: どのチームをおうえんしてるの？
      en: Which team do you support?
  - slug: oyogu
    word: 泳ぐ
    reading: およぐ
    meanings:
      - to swim
    example:
      jp: 海で泳ぎたいな。
      reading: うみでおよぎたいな。
      en: I fancy a swim in the sea.
passage:
  title: The rematch
  lines:
    - jp: 今日、またハルさんと試合をした。
      reading: きょう、またハルさんとしあいをした。
      en: I played Haru again today.
    - jp: ハルさんは、テニスを60年続けてる。
      reading: ハルさんは、テニスをろくじゅうねんつづけてる。
      en: She has been playing tennis for sixty years.
    - jp: また負けたけど、速いボールも返せるようになった。
      reading: またまけたけど、はやいボールもかえせるようになった。
      en: I lost again, but I can return fast balls now.
    - jp: コツは、ボールを最後まで見ることだって。
      reading: コツは、ボールをさいごまでみることだって。
      en: She says the trick is to watch the ball right to the end.
  questions:
    - question: What can Mio do now?
      choices:
        - Beat Haru
        - Return fast balls
        - Serve faster than Haru
      answer_index: 1
    - question: What is Haru's tip?
      choices:
        - Practise every morning
        - Stay near the net
        - Watch the ball
      answer_index: 2
