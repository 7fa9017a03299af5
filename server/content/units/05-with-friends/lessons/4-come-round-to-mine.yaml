slug: come-round-to-mine
title: Come round to mine
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Sam and Yuki are walking back from the station, and it is still early.
    lines:
      - speaker: Sam
        voice: male
        jp: このあと、うちに来ない？映画でも見ようよ。
        reading: このあと、うちにこない？えいがでもみようよ。
        en: Want to come round to mine? We could watch a film or something.
      - speaker: Yuki
        jp: いいね。みんなも呼ばない？
        reading: いいね。みんなもよばない？
        en: Sounds good. Why don't we invite the others too?
      - speaker: Sam
        voice: male
        jp: いいよ。部屋、狭いけど。
        reading: いいよ。へや、せまいけど。
        en: Sure. My room's tiny though.
      - speaker: Yuki
        jp: 何見る？私、怖いのが好き。
        reading: なにみる？わたし、こわいのがすき。
        en: What shall we watch? I like scary ones.
      - speaker: Sam
        voice: male
        jp: 怖いのはちょっと。面白いのにしない？
        reading: こわいのはちょっと。おもしろいのにしない？
        en: I'm not keen on scary. How about something funny?
      - speaker: Yuki
        jp: 大丈夫だよ。みんないるし。
        reading: だいじょうぶだよ。みんないるし。
        en: You'll be fine. We'll all be there.
      - speaker: Sam
        voice: male
        jp: でも、そのあと、みんな帰るよね。
        reading: でも、そのあと、みんなかえるよね。
        en: But afterwards you all go home, don't you?
  - type: speak
    slug: invite
    target:
      jp: このあと、うちに来ない？
      reading: このあと、うちにこない？
      en: Want to come round to mine after this?
      accent: このあと/うちに/こ'ない
    tip: Rise at the end of konai. If you fall, you're saying that someone isn't coming.
  - type: grammar
    slug: pattern
    pattern: 〜ない？
    meaning: Why don't we …?
    explanation: A negative verb with a rising voice is a friendly invitation. To accept, say ii ne or repeat the
      verb in the positive. To refuse, chotto is enough.
    examples:
      - jp: 一緒にご飯食べない？
        reading: いっしょにごはんたべない？
        en: Want to get something to eat together?
      - jp: カラオケ行かない？
        reading: カラオケいかない？
        en: Fancy going to karaoke?
      - jp: そろそろ帰らない？
        reading: そろそろかえらない？
        en: Shall we head home soon?
  - type: speak
    slug: accept
    target:
      jp: いいね。みんなも呼ぼうよ。
      reading: いいね。みんなもよぼうよ。
      en: Sounds good. Let's invite the others too.
    tip: Minna has three beats, mi-n-na. Stay on the n.
  - type: speak
    slug: soft-no
    target:
      jp: ごめん、怖いのはちょっと。
      reading: ごめん、こわいのはちょっと。
      en: Sorry, I'm not keen on scary ones.
  - type: quiz
    slug: answer
    audio:
      jp: あー、今日はちょっと。また誘って。
      reading: あー、きょうはちょっと。またさそって。
      en: Ah, today's not great. Ask me again sometime.
    question: Is she coming?
    choices:
      - Yes, for a little while
      - Yes, but later
      - No, not today
      - She hasn't decided
    answer_index: 2
    explanation: Kyō wa chotto is a complete, gentle no. Mata sasotte asks you to invite her another time.
  - type: speak
    slug: suggest-film
    cue: Invite Ken to watch a film.
    prompt:
      voice: male
      jp: 暇だなあ。何かしたいなあ。
      reading: ひまだなあ。なにかしたいなあ。
      en: I'm bored. I feel like doing something.
    answers:
      - jp: 映画、見ない？
        reading: えいが、みない？
        voice: male
        en: Want to watch a film?
      - jp: 一緒に映画見ない？
        reading: いっしょにえいがみない？
      - jp: 映画でも見ない？
        reading: えいがでもみない？
      - jp: 映画を見ない？
        reading: えいがをみない？
      - jp: 映画、見ようよ。
        reading: えいが、みようよ。
        voice: male
      - jp: じゃあ、映画見ない？
        reading: じゃあ、えいがみない？
        voice: male
      - jp: 一緒に映画を見ない？
        reading: いっしょにえいがをみない？
  - type: quiz
    slug: review
    audio:
      voice: male
      jp: あの映画、全然怖くなかった。面白かったけどね。
      reading: あのえいが、ぜんぜんこわくなかった。おもしろかったけどね。
      en: That film wasn't scary at all. It was good though.
    question: What did he think of the film?
    choices:
      - Good but not scary
      - Scary but not much good
      - Both scary and good
      - Too long to finish
    answer_index: 0
    explanation: Kowakunakatta is "wasn't scary", and omoshirokatta is "was good".
  - type: speak
    slug: say-yes
    cue: You'd love to go. Accept.
    prompt:
      jp: これからケンのうち、行かない？
      reading: これからケンのうち、いかない？
      en: Want to go to Ken's now?
    answers:
      - jp: いいね。行こう。
        reading: いいね。いこう。
        voice: male
        en: Sounds good. Let's go.
      - jp: うん、行く。
        reading: うん、いく。
      - jp: 行く、行く！
        reading: いく、いく！
      - jp: うん、行きたい。
        reading: うん、いきたい。
      - jp: いいね。
      - jp: うん、行こう。
        reading: うん、いこう。
      - jp: うん、いいよ。
  - type: vocab
    slug: words
vocabulary:
  - slug: kuru
    word: 来る
    reading: くる
    voice: male
    meanings:
      - to come
    example:
      jp: エマも来るって。
      reading: エマもくるって。
      en: Emma says she's coming too.
  - slug: eiga
    word: 映画
    reading: えいが
    meanings:
      - film
    example:
      jp: この映画、前に見たっけ？
      reading: このえいが、まえにみたっけ？
      voice: male
      en: Have we seen this film before?
  - slug: minna
    word: みんな
    reading: みんな
    meanings:
      - everyone
    example:
      jp: みんな、もう来てるよ。
      reading: みんな、もうきてるよ。
      en: Everyone's already here.
  - slug: yobu
    word: 呼ぶ
    reading: よぶ
    meanings:
      - to call
      - to invite
    example:
      jp: 友達、呼んでいい？
      reading: ともだち、よんでいい？
      en: Can I invite a friend?
  - slug: heya
    word: 部屋
    reading: へや
    voice: male
    meanings:
      - room
    example:
      jp: いい部屋だね。
      reading: いいへやだね。
      voice: male
      en: Nice room.
  - slug: kowai
    word: 怖い
    reading: こわい
    meanings:
      - scary
      - scared
    example:
      jp: 怖いから、電気つけて。
      reading: こわいから、でんきつけて。
      en: I'm scared. Put the light on.
  - slug: suki
    word: 好き
    reading: すき
    meanings:
      - to like
      - favourite
    example:
      jp: 好きなの、選んでいいよ。
      reading: すきなの、えらんでいいよ。
      en: Pick whichever you like.
  - slug: omoshiroi
    word: 面白い
    reading: おもしろい
    meanings:
      - funny
      - interesting
    example:
      jp: ケンって面白いよね。
      reading: ケンっておもしろいよね。
      en: Ken's funny, isn't he?
  - slug: kaeru-go-home
    word: 帰る
    reading: かえる
    meanings:
      - to go home
    example:
      jp: えっ、もう帰るの？
      reading: えっ、もうかえるの？
      en: What, you're going already?
passage:
  title: A message at 2 a.m.
  lines:
    - jp: ケン、まだ起きてる？
      reading: ケン、まだおきてる？
      en: Ken, are you still up?
    - jp: さっきの映画、面白かったね。
      reading: さっきのえいが、おもしろかったね。
      en: That film was good, wasn't it?
    - jp: みんな帰って、部屋がすごく静か。
      reading: みんなかえって、へやがすごくしずか。
      en: Everyone's gone home, and the room is very quiet.
    - jp: 全然怖くないけど、今からうちに来ない？
      reading: ぜんぜんこわくないけど、いまからうちにこない？
      en: I'm not scared at all, but do you want to come round now?
    - jp: タクシー代は払うよ。
      reading: タクシーだいははらうよ。
      en: I'll pay for the taxi.
  questions:
    - question: What does Sam want Ken to do?
      choices:
        - Lend him another film
        - Come round now
        - Ring him
      answer_index: 1
    - question: What does he offer?
      choices:
        - The taxi fare
        - Breakfast tomorrow
        - A cinema ticket
      answer_index: 0
