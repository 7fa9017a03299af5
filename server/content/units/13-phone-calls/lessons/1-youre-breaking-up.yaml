slug: youre-breaking-up
title: You're breaking up
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Kenta rings Mika back from an underground shopping centre.
    lines:
      - speaker: Kenta
        voice: male
        jp: もしもし、着信あったけど、どうした？
        reading: もしもし、ちゃくしんあったけど、どうした？
        en: Hello? I had a missed call from you. What's up?
      - speaker: Mika
        voice: female
        jp: 今、ケーキ選んでるところなんだけど、何がいい？
        reading: いま、ケーキえらんでるところなんだけど、なにがいい？
        en: I'm just choosing cakes. What do you want?
      - speaker: Kenta
        voice: male
        jp: え、何？地下だから電波悪くて。
        reading: え、なに？ちかだからでんぱわるくて。
        en: Sorry, what? I'm underground and the signal's bad.
      - speaker: Mika
        voice: female
        jp: ケーキ！そっちの声も途切れてるよ。
        reading: ケーキ！そっちのこえもとぎれてるよ。
        en: Cake! You're breaking up too.
      - speaker: Kenta
        voice: male
        jp: ステーキ？いいね！あ、充電切れそう。
        reading: ステーキ？いいね！あ、じゅうでんきれそう。
        en: Steak? Great! Oh, my battery's about to die.
      - speaker: Mika
        voice: female
        jp: 違うって。もう、あとでかけ直すね。
        reading: ちがうって。もう、あとでかけなおすね。
        en: No! Honestly. I'll ring you back later.
  - type: grammar
    slug: pattern
    pattern: 〜てるところ
    meaning: I'm in the middle of…
    explanation: Callers can't see you, so tell them what is going on this very moment. In quick speech
      ところ shrinks to とこ.
    examples:
      - jp: 今、駅に向かってるところ。
        reading: いま、えきにむかってるところ。
        en: I'm on my way to the station now.
      - jp: ごめん、ご飯作ってるとこなんだ。
        reading: ごめん、ごはんつくってるとこなんだ。
        en: Sorry, I'm in the middle of cooking.
      - jp: ちょうど番号を調べてるところだよ。
        reading: ちょうどばんごうをしらべてるところだよ。
        en: I'm just looking up the number.
  - type: speak
    slug: bad-signal
    target:
      jp: ごめん、ここ電波悪いみたい。
      reading: ごめん、ここでんぱわるいみたい。
      en: Sorry, the signal seems bad here.
    tip: Close your lips for the n in denpa and hold it for a whole beat.
  - type: speak
    slug: breaking-up
    target:
      jp: 声が途切れて、よく聞こえない。
      reading: こえがとぎれて、よくきこえない。
      en: You're breaking up. I can't hear you properly.
  - type: quiz
    slug: why-hang-up
    audio:
      voice: male
      jp: 今、レジに並んでるとこだから、いったん切るね。
      reading: いま、レジにならんでるとこだから、いったんきるね。
      en: I'm queuing at the till, so I'll hang up for now.
    question: Why is he hanging up?
    choices:
      - His battery is low
      - His train has come
      - He is in a queue
      - He is about to drive
    answer_index: 2
    explanation: Reji ni naranderu toko means he is queuing at the till right now.
  - type: speak
    slug: hang-up
    target:
      jp: いったん切って、かけ直すね。
      reading: いったんきって、かけなおすね。
      en: I'll hang up and ring you back.
    tip: Leave a silent beat in both ittan and kitte.
  - type: speak
    slug: on-my-way
    cue: Say you're on your way right now.
    prompt:
      voice: male
      jp: もしもし、今どこ？
      reading: もしもし、いまどこ？
      en: Hello? Where are you?
    answers:
      - jp: 今、向かってるところ。
        reading: いま、むかってるところ。
        en: I'm on my way now.
      - jp: 今、向かってるとこ。
        reading: いま、むかってるとこ。
      - jp: 今、そっちに向かってるところだよ。
        reading: いま、そっちにむかってるところだよ。
      - jp: 今、向かってるよ。
        reading: いま、むかってるよ。
      - jp: 今、向かってる。
        reading: いま、むかってる。
      - jp: 今、向かってるところだよ。
        reading: いま、むかってるところだよ。
  - type: speak
    slug: ring-later
    cue: Say sorry, you'll ring back later.
    prompt:
      voice: male
      jp: 今、ちょっと話せる？
      reading: いま、ちょっとはなせる？
      en: Can you talk for a sec?
    answers:
      - jp: ごめん、あとでかけ直すね。
        reading: ごめん、あとでかけなおすね。
        en: Sorry, I'll ring you back later.
      - jp: ごめん、あとでかけ直す。
        reading: ごめん、あとでかけなおす。
      - jp: ごめん、あとで電話するね。
        reading: ごめん、あとででんわするね。
      - jp: ごめん、あとで電話する。
        reading: ごめん、あとででんわする。
  - type: quiz
    slug: missed-call
    audio:
      jp: マナーモードにしてて、全然気づかなかった。
      reading: マナーモードにしてて、ぜんぜんきづかなかった。
      en: I had it on silent and didn't notice at all.
    question: Why did she miss the call?
    choices:
      - It was on silent
      - She had no signal
      - She was in the bath
      - Her phone was at home
    answer_index: 0
    explanation: Manā mōdo, "manner mode", is silent mode.
  - type: vocab
    slug: words
vocabulary:
  - slug: chakushin
    word: 着信
    reading: ちゃくしん
    meanings:
      - incoming call
      - missed call
    example:
      jp: 知らない番号から着信があった。
      reading: しらないばんごうからちゃくしんがあった。
      en: I had a call from a number I don't know.
  - slug: denpa
    word: 電波
    reading: でんぱ
    meanings:
      - signal
      - reception
    example:
      jp: 山の上でも電波入るんだね。
      reading: やまのうえでもでんぱはいるんだね。
      en: So you get a signal even up a mountain.
  - slug: togireru
    word: 途切れる
    reading: とぎれる
    meanings:
      - to break up
      - to be interrupted
    example:
      jp: トンネルで音が途切れた。
      reading: トンネルでおとがとぎれた。
      en: The sound cut out in the tunnel.
  - slug: kakenaosu
    word: かけ直す
    reading: かけなおす
    meanings:
      - to ring back
      - to call again
    example:
      jp: 家に着いたらかけ直すよ。
      reading: いえについたらかけなおすよ。
      en: I'll ring back when I get home.
  - slug: ittan
    word: いったん
    reading: いったん
    meanings:
      - for now
      - for a moment
    example:
      jp: いったん外に出るね。
      reading: いったんそとにでるね。
      en: I'll step outside for a moment.
  - slug: manaa-moodo
    word: マナーモード
    reading: マナーモード
    meanings:
      - silent mode
    example:
      jp: 映画の前にマナーモードにして。
      reading: えいがのまえにマナーモードにして。
      en: Put it on silent before the film.
  - slug: kengai
    word: 圏外
    reading: けんがい
    voice: male
    meanings:
      - out of range
      - no service
    example:
      jp: うそ、ここ圏外だ。
      reading: うそ、ここけんがいだ。
      en: No way, there's no service here.
  - slug: tsunagaru
    word: つながる
    reading: つながる
    meanings:
      - to get through
      - to connect
    example:
      jp: あ、やっとつながった。
      en: Oh, I've finally got through.
  - slug: nagadenwa
    word: 長電話
    reading: ながでんわ
    meanings:
      - long phone call
    example:
      jp: また母と長電話しちゃった。
      reading: またははとながでんわしちゃった。
      en: I was on the phone to Mum for ages again.
passage:
  title: A message from Kenta
  lines:
    - jp: さっきはごめん。圏外で全然つながらなかった。
      reading: さっきはごめん。けんがいでぜんぜんつながらなかった。
      en: Sorry about earlier. I had no service and couldn't get through.
    - jp: 昨日、兄と長電話して、充電も忘れてた。
      reading: きのう、あにとながでんわして、じゅうでんもわすれてた。
      en: I had a long call with my brother yesterday and forgot to charge it, too.
    - jp: 今、スーパーでソースを選んでるところ。
      reading: いま、スーパーでソースをえらんでるところ。
      en: I'm at the supermarket choosing a sauce.
    - jp: ステーキ、楽しみにしてるね！
      reading: ステーキ、たのしみにしてるね！
      en: Looking forward to the steak!
  questions:
    - question: Where is Kenta now?
      choices:
        - At his brother's flat
        - At the supermarket
        - On the train
      answer_index: 1
    - question: What has he misunderstood?
      choices:
        - The time to meet
        - Who is coming along
        - What Mika is buying
      answer_index: 2
