slug: days-off
title: What do you do for fun?
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Mio and Mr Mori chat while they stretch after a run.
    lines:
      - speaker: Mio
        jp: 森さんって、ほかに趣味ありますか。
        reading: もりさんって、ほかにしゅみありますか。
        en: Do you have any other hobbies, Mr Mori?
      - speaker: Mr Mori
        voice: male
        jp: 釣りに行ったり、絵を描いたりしてます。
        reading: つりにいったり、えをかいたりしてます。
        en: I go fishing and paint, that sort of thing.
      - speaker: Mio
        jp: へえ、意外ですね。何を描くんですか。
        reading: へえ、いがいですね。なにをかくんですか。
        en: Really? I'd never have guessed. What do you paint?
      - speaker: Mr Mori
        voice: male
        jp: 魚です。全然釣れないので。ミオさんは？
        reading: さかなです。ぜんぜんつれないので。ミオさんは？
        en: Fish, since I never catch any. And you?
      - speaker: Mio
        jp: 私は読書ですね。
        reading: わたしはどくしょですね。
        en: For me, it's reading.
      - speaker: Mr Mori
        voice: male
        jp: いいですね。小説ですか。
        reading: いいですね。しょうせつですか。
        en: Nice. Novels?
      - speaker: Mio
        jp: いえ、ほとんど漫画です。
        reading: いえ、ほとんどまんがです。
        en: No, nearly all manga.
  - type: grammar
    slug: pattern
    pattern: 〜たり〜たりします
    meaning: I do things like … and …
    explanation: Add ri to the casual past form of each verb, and finish with shimasu or shitemasu. It gives a couple of examples and hints that there are more.
    examples:
      - jp: 本を読んだり、散歩したりします。
        reading: ほんをよんだり、さんぽしたりします。
        en: I read, go for walks and so on.
      - jp: ゲームしたり、動画を見たりしてます。
        reading: ゲームしたり、どうがをみたりしてます。
        en: I play games, watch videos, things like that.
      - jp: たまにパンを焼いたりします。
        reading: たまにパンをやいたりします。
        en: Now and then I do things like bake bread.
  - type: speak
    slug: ask-days-off
    target:
      jp: 休みの日は何してるんですか。
      reading: やすみのひはなにしてるんですか。
      en: What do you do on your days off?
    tip: The n in shiterun desu takes a whole beat.
  - type: speak
    slug: two-things
    target:
      jp: 釣りに行ったり、絵を描いたりします。
      reading: つりにいったり、えをかいたりします。
      en: I go fishing, paint and so on.
    tip: Pause inside ittari. Without the pause you are saying itari, being somewhere.
  - type: quiz
    slug: her-weekend
    audio:
      jp: 前はよく出かけましたけど、今は家で小説を読んだりしてます。
      reading: まえはよくでかけましたけど、いまはいえでしょうせつをよんだりしてます。
      en: I used to go out a lot, but now I read novels and so on at home.
    question: What does she do these days?
    choices:
      - She goes out a lot
      - She writes novels
      - She reads at home
      - She works in a bookshop
    answer_index: 2
    explanation: Mae wa is how things used to be; ima wa introduces what she does now.
  - type: speak
    slug: no-hobby
    target:
      jp: 趣味は特にないんです。
      reading: しゅみはとくにないんです。
      en: I don't really have a hobby.
  - type: speak
    slug: reading
    cue: Say that your hobby is reading.
    prompt:
      voice: male
      jp: 趣味は何ですか。
      reading: しゅみはなんですか。
      en: What are your hobbies?
    answers:
      - jp: 趣味は読書です。
        reading: しゅみはどくしょです。
        en: My hobby is reading.
      - jp: 読書です。
        reading: どくしょです。
      - jp: 本を読むことです。
        reading: ほんをよむことです。
      - jp: 本を読むのが好きです。
        reading: ほんをよむのがすきです。
      - jp: 私の趣味は読書です。
        reading: わたしのしゅみはどくしょです。
      - jp: 趣味は本を読むことです。
        reading: しゅみはほんをよむことです。
  - type: speak
    slug: films-and-games
    cue: Say that you watch films, play games and so on.
    prompt:
      jp: 週末は何してるんですか。
      reading: しゅうまつはなにしてるんですか。
      en: What do you do at weekends?
    answers:
      - jp: 映画を見たり、ゲームをしたりします。
        reading: えいがをみたり、ゲームをしたりします。
        en: I watch films, play games and so on.
      - jp: 映画見たり、ゲームしたりしてます。
        reading: えいがみたり、ゲームしたりしてます。
      - jp: ゲームをしたり、映画を見たりします。
        reading: ゲームをしたり、えいがをみたりします。
      - jp: 映画を見たり、ゲームをしたりしてます。
        reading: えいがをみたり、ゲームをしたりしてます。
      - jp: 映画を見たり、ゲームしたりします。
        reading: えいがをみたり、ゲームしたりします。
  - type: quiz
    slug: his-hobby
    audio:
      voice: male
      jp: 猫の動画を作ってます。意外と人気なんですよ。
      reading: ねこのどうがをつくってます。いがいとにんきなんですよ。
      en: I make cat videos. They're surprisingly popular.
    question: What is his hobby?
    choices:
      - Making videos
      - Watching cat videos
      - Drawing cats
      - Visiting cat cafés
    answer_index: 0
    explanation: Dōga o tsukuttemasu means that he makes the videos himself.
  - type: vocab
    slug: words
vocabulary:
  - slug: shumi
    word: 趣味
    reading: しゅみ
    meanings:
      - hobby
      - taste
    example:
      jp: 趣味が同じですね。
      reading: しゅみがおなじですね。
      en: We're into the same things.
  - slug: tsuri
    word: 釣り
    reading: つり
    meanings:
      - fishing
    example:
      jp: 父とよく釣りをします。
      reading: ちちとよくつりをします。
      en: I often go fishing with my dad.
  - slug: e-picture
    word: 絵
    reading: え
    meanings:
      - picture
      - painting
    example:
      jp: きれいな絵ですね。
      reading: きれいなえですね。
      en: What a lovely picture.
  - slug: kaku-draw
    word: 描く
    reading: かく
    meanings:
      - to draw
      - to paint
    example:
      jp: これ、自分で描いたんですか。
      reading: これ、じぶんでかいたんですか。
      en: Did you draw this yourself?
  - slug: igai
    word: 意外
    reading: いがい
    meanings:
      - unexpected
      - surprising
    example:
      jp: 意外と簡単ですよ。
      reading: いがいとかんたんですよ。
      en: It's easier than you'd think.
  - slug: dokusho
    word: 読書
    reading: どくしょ
    meanings:
      - reading books
    example:
      jp: 寝る前に読書します。
      reading: ねるまえにどくしょします。
      en: I read before bed.
  - slug: shousetsu
    word: 小説
    reading: しょうせつ
    meanings:
      - novel
    example:
      jp: この小説、おすすめです。
      reading: このしょうせつ、おすすめです。
      en: I recommend this novel.
  - slug: manga
    word: 漫画
    reading: まんが
    meanings:
      - manga
      - comics
    example:
      jp: 漫画で日本語を覚えました。
      reading: まんがでにほんごをおぼえました。
      en: I learnt Japanese from manga.
  - slug: douga
    word: 動画
    reading: どうが
    meanings:
      - video
    example:
      jp: 料理の動画をよく見ます。
      reading: りょうりのどうがをよくみます。
      en: I watch a lot of cookery videos.
passage:
  title: Member of the month
  lines:
    - jp: こんにちは、森です。走るのは週に2回です。
      reading: こんにちは、もりです。はしるのはしゅうににかいです。
      en: Hello, I'm Mori. I run twice a week.
    - jp: 日曜日は、川で釣りをしたり、昼寝をしたりしています。
      reading: にちようびは、かわでつりをしたり、ひるねをしたりしています。
      en: On Sundays I fish in the river, have a nap and so on.
    - jp: 今年釣れた魚は、まだ1匹です。
      reading: ことしつれたさかなは、まだいっぴきです。
      en: So far this year I have caught one fish.
    - jp: でも、魚の絵は30枚描きました。
      reading: でも、さかなのえはさんじゅうまいかきました。
      en: But I have painted thirty pictures of fish.
  questions:
    - question: Where does Mr Mori fish?
      choices:
        - In the sea
        - In a river
        - In a large lake
      answer_index: 1
    - question: How many fish has he caught this year?
      choices:
        - One
        - Two
        - Thirty
      answer_index: 0
