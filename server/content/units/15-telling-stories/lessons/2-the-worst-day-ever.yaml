slug: the-worst-day-ever
title: The worst day ever
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Kenta turns up soaked, an hour late and wearing odd shoes.
    lines:
      - speaker: Kenta
        voice: male
        jp: いやあ、今日はさんざんだったよ。
        reading: いやあ、きょうはさんざんだったよ。
        en: Ugh, what a rotten day I've had.
      - speaker: Mika
        voice: female
        jp: うわ、びしょびしょじゃん。何があったの？
        reading: うわ、びしょびしょじゃん。なにがあったの？
        en: Whoa, you're drenched. What happened?
      - speaker: Kenta
        voice: male
        jp: よりによって土砂降りの日に、傘盗まれてさ。
        reading: よりによってどしゃぶりのひに、かさぬすまれてさ。
        en: My umbrella got nicked, on the one day it's pouring.
      - speaker: Mika
        voice: female
        jp: それは災難だったね。
        reading: それはさいなんだったね。
        en: That's rotten luck.
      - speaker: Kenta
        voice: male
        jp: おまけに電車も止まって、三駅歩くはめになった。
        reading: おまけにでんしゃもとまって、さんえきあるくはめになった。
        en: On top of that the trains stopped, and I ended up walking three stops.
      - speaker: Mika
        voice: female
        jp: で、靴が左右違うのは？
        reading: で、くつがさゆうちがうのは？
        en: And the odd shoes?
      - speaker: Kenta
        voice: male
        jp: え？うわ、今気づいた。
        reading: え？うわ、いまきづいた。
        en: What? Oh no, I've only just noticed.
  - type: grammar
    slug: pattern
    pattern: 〜はめになった
    meaning: I ended up having to…
    explanation: After a dictionary form, this says that events landed you with something you didn't want
      to do. It makes a good last line for a tale of woe.
    examples:
      - jp: タクシーで帰るはめになった。
        reading: タクシーでかえるはめになった。
        en: I ended up having to take a taxi home.
      - jp: 最初からやり直すはめになったよ。
        reading: さいしょからやりなおすはめになったよ。
        en: I ended up having to start all over again.
      - jp: なぜか全員の分を払うはめになってさ。
        reading: なぜかぜんいんのぶんをはらうはめになってさ。
        en: Somehow I got landed with paying for everyone.
  - type: speak
    slug: rotten-day
    target:
      jp: もう、朝からさんざんだったよ。
      reading: もう、あさからさんざんだったよ。
      en: It's been one thing after another since this morning.
    tip: 'Sanzan has four even beats: sa-n-za-n.'
  - type: speak
    slug: of-all-days
    target:
      jp: よりによって、そんな日に寝過ごしちゃってさ。
      reading: よりによって、そんなひにねすごしちゃってさ。
      en: Of all days, that was the day I slept past my stop.
  - type: speak
    slug: on-top
    target:
      jp: おまけに、みんなの前で転んじゃった。
      reading: おまけに、みんなのまえでころんじゃった。
      en: On top of that, I fell over in front of everyone.
    tip: 'Koronjatta has both an n beat and a silent beat: ko-ro-n-ja-t-ta.'
  - type: quiz
    slug: where-she-slept
    audio:
      jp: 鍵を会社に忘れて、妹の家に泊まるはめになった。
      reading: かぎをかいしゃにわすれて、いもうとのいえにとまるはめになった。
      en: I left my key at work and ended up having to stay at my sister's.
    question: Where did she spend the night?
    choices:
      - At the office
      - At her sister's
      - In a business hotel
      - In her car
    answer_index: 1
    explanation: The key was at the office. Tomaru hame ni natta goes with imōto no ie.
  - type: speak
    slug: walked-home
    cue: Say you ended up having to walk home.
    prompt:
      jp: 終電逃したの？で、どうしたの？
      reading: しゅうでんのがしたの？で、どうしたの？
      en: You missed the last train? So what did you do?
    answers:
      - jp: 歩いて帰るはめになった。
        reading: あるいてかえるはめになった。
        en: I ended up having to walk home.
      - jp: 歩いて帰るはめになったよ。
        reading: あるいてかえるはめになったよ。
      - jp: 家まで歩くはめになった。
        reading: いえまであるくはめになった。
      - jp: 結局、歩いて帰るはめになった。
        reading: けっきょく、あるいてかえるはめになった。
      - jp: 家まで歩いて帰るはめになった。
        reading: いえまであるいてかえるはめになった。
  - type: quiz
    slug: what-was-stolen
    audio:
      voice: male
      jp: 自転車は無事だったのに、サドルだけ盗まれたんだよ。
      reading: じてんしゃはぶじだったのに、サドルだけぬすまれたんだよ。
      en: The bike was fine, but someone stole just the saddle.
    question: What was stolen?
    choices:
      - The whole bike
      - The lock
      - The front light
      - The saddle
    answer_index: 3
    explanation: The bike was buji, safe. Dake singles out the saddle.
  - type: speak
    slug: rotten-luck
    cue: 'Sympathise: say that was rotten luck.'
    prompt:
      voice: male
      jp: 新しいスマホ、その日に割っちゃってさ。
      reading: あたらしいスマホ、そのひにわっちゃってさ。
      en: I cracked my new phone the day I got it.
    answers:
      - jp: それは災難だったね。
        reading: それはさいなんだったね。
        en: That was rotten luck.
      - jp: うわ、災難だったね。
        reading: うわ、さいなんだったね。
      - jp: それはついてなかったね。
      - jp: それはさんざんだったね。
      - jp: 災難だったね。
        reading: さいなんだったね。
      - jp: ついてなかったね。
  - type: vocab
    slug: words
vocabulary:
  - slug: sanzan
    word: さんざん
    reading: さんざん
    meanings:
      - terrible
      - one thing after another
    example:
      jp: 試合はさんざんな結果だった。
      reading: しあいはさんざんなけっかだった。
      en: The match was a disaster.
  - slug: bishobisho
    word: びしょびしょ
    reading: びしょびしょ
    meanings:
      - soaking wet
    example:
      jp: 靴下までびしょびしょだよ。
      reading: くつしたまでびしょびしょだよ。
      en: Even my socks are soaked.
  - slug: yoriniyotte
    word: よりによって
    reading: よりによって
    meanings:
      - of all things
      - of all times
    example:
      jp: よりによって、隣の席が社長だった。
      reading: よりによって、となりのせきがしゃちょうだった。
      en: Of all people, I was sitting next to the company president.
  - slug: doshaburi
    word: 土砂降り
    reading: どしゃぶり
    meanings:
      - downpour
    example:
      jp: 外に出たら土砂降りだった。
      reading: そとにでたらどしゃぶりだった。
      en: I went outside and it was pouring.
  - slug: nusumu
    word: 盗む
    reading: ぬすむ
    meanings:
      - to steal
    example:
      jp: 猿がお弁当を盗んだんだよ。
      reading: さるがおべんとうをぬすんだんだよ。
      en: A monkey stole my lunch.
  - slug: sainan
    word: 災難
    reading: さいなん
    meanings:
      - misfortune
      - rotten luck
    example:
      jp: とんだ災難だったね。
      reading: とんださいなんだったね。
      en: What a dreadful bit of luck.
  - slug: omakeni
    word: おまけに
    reading: おまけに
    meanings:
      - on top of that
    example:
      jp: 高いし、おまけにまずかった。
      reading: たかいし、おまけにまずかった。
      en: It was expensive, and it tasted awful too.
  - slug: nesugosu
    word: 寝過ごす
    reading: ねすごす
    meanings:
      - to sleep past your stop
      - to oversleep
    example:
      jp: 終点まで寝過ごした。
      reading: しゅうてんまでねすごした。
      en: I slept right through to the last stop.
  - slug: kekkyoku
    word: 結局
    reading: けっきょく
    meanings:
      - in the end
    example:
      jp: 結局、誰も来なかった。
      reading: けっきょく、だれもこなかった。
      en: In the end, nobody came.
passage:
  title: It wasn't over yet
  lines:
    - jp: 帰りの電車で寝過ごして、起きたら海が見えた。
      reading: かえりのでんしゃでねすごして、おきたらうみがみえた。
      en: I slept past my stop on the way home and woke up to a view of the sea.
    - jp: 戻る電車はもうなくて、始発を待つはめになった。
      reading: もどるでんしゃはもうなくて、しはつをまつはめになった。
      en: There were no trains back, so I had to wait for the first one.
    - jp: 結局、家に着いたのは朝の7時。
      reading: けっきょく、いえについたのはあさのしちじ。
      en: In the end I got home at seven in the morning.
    - jp: 盗まれたと思ってた傘は、玄関にあった。
      reading: ぬすまれたとおもってたかさは、げんかんにあった。
      en: The umbrella I thought had been stolen was in the hall.
  questions:
    - question: How did he get home?
      choices:
        - On the first train
        - In a shared late-night taxi
        - On foot
      answer_index: 0
    - question: What had happened to his umbrella?
      choices:
        - It was left on the train
        - It was at home
        - Mika had it
      answer_index: 1
