slug: music-and-karaoke
title: Music and karaoke
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Sota turns up to karaoke with a guitar case on his back.
    lines:
      - speaker: Mio
        jp: え、楽器できるの？
        reading: え、がっきできるの？
        en: What, you play an instrument?
      - speaker: Sota
        voice: male
        jp: 先週始めたばかり。まだ1曲も弾けない。
        reading: せんしゅうはじめたばかり。まだいっきょくもひけない。
        en: I only started last week. I can't play a single song yet.
      - speaker: Mio
        jp: 陶芸も始めたばかりじゃん。
        reading: とうげいもはじめたばかりじゃん。
        en: You've only just taken up pottery, too!
      - speaker: Sota
        voice: male
        jp: 最近、この歌手にはまってて。
        reading: さいきん、このかしゅにはまってて。
        en: I've been really into this singer lately.
      - speaker: Mio
        jp: あ、私もよく聴く。歌詞がいいよね。
        reading: あ、わたしもよくきく。かしがいいよね。
        en: Oh, I listen to her a lot. Great lyrics, aren't they?
      - speaker: Sota
        voice: male
        jp: じゃあ歌って。俺、音痴だから。
        reading: じゃあうたって。おれ、おんちだから。
        en: You sing, then. I'm tone-deaf.
  - type: grammar
    slug: pattern
    pattern: 〜たばかり
    meaning: have only just …
    explanation: Add bakari to the casual past form when something feels recent, whether it was a minute or a month ago. Friends often say bakkari.
    examples:
      - jp: このギター、買ったばかりなんだ。
        reading: このギター、かったばかりなんだ。
        en: I've only just bought this guitar.
      - jp: 昨日出たばかりの曲だよ。
        reading: きのうでたばかりのきょくだよ。
        en: This song only came out yesterday.
      - jp: さっき歌ったばっかりだよ。
        reading: さっきうたったばっかりだよ。
        en: I've only just had a turn singing.
  - type: speak
    slug: what-music
    target:
      jp: 普段、どんな曲聴くの？
      reading: ふだん、どんなきょくきくの？
      en: What kind of music do you usually listen to?
    tip: Kyo is a single beat. Don't let it split into ki-yo.
  - type: quiz
    slug: which-instrument
    audio:
      jp: ピアノは10年弾いてるけど、ドラムは始めたばかり。
      reading: ピアノはじゅうねんひいてるけど、ドラムははじめたばかり。
      en: I've played the piano for ten years, but I've only just started the drums.
    question: What is new for her?
    choices:
      - The piano
      - The drums
      - The guitar
      - Singing in a band
    answer_index: 1
    explanation: Hajimeta bakari follows doramu.
  - type: speak
    slug: into-it
    target:
      jp: 最近、このバンドにはまってる。
      reading: さいきん、このバンドにはまってる。
      en: I'm really into this band at the moment.
  - type: speak
    slug: instrument
    target:
      jp: 何か楽器弾ける？
      reading: なにかがっきひける？
      voice: male
      en: Can you play any instruments?
    tip: Hold a silent beat in gakki. Gaki is a rude word for a child.
  - type: speak
    slug: just-started
    cue: Say that you have only just started.
    prompt:
      jp: ギター、もう長くやってるの？
      reading: ギター、もうながくやってるの？
      en: Have you been playing the guitar long?
    answers:
      - jp: ううん、始めたばかり。
        reading: ううん、はじめたばかり。
        en: No, I've only just started.
      - jp: まだ始めたばかりだよ。
        reading: まだはじめたばかりだよ。
      - jp: 始めたばっかり。
        reading: はじめたばっかり。
      - jp: 始めたばかり。
        reading: はじめたばかり。
      - jp: ううん、始めたばかりだよ。
        reading: ううん、はじめたばかりだよ。
  - type: speak
    slug: sing-together
    cue: Suggest singing it together.
    prompt:
      voice: male
      jp: この曲、知ってる？
      reading: このきょく、しってる？
      en: Do you know this song?
    answers:
      - jp: うん、一緒に歌おう。
        reading: うん、いっしょにうたおう。
        en: Yes, let's sing it together.
      - jp: 一緒に歌わない？
        reading: いっしょにうたわない？
      - jp: 知ってる。一緒に歌おうよ。
        reading: しってる。いっしょにうたおうよ。
      - jp: 一緒に歌おう。
        reading: いっしょにうたおう。
      - jp: うん、一緒に歌わない？
        reading: うん、いっしょにうたわない？
  - type: quiz
    slug: why-not-sing
    audio:
      voice: male
      jp: 好きな曲だけど、歌詞が速くて歌えないんだよね。
      reading: すきなきょくだけど、かしがはやくてうたえないんだよね。
      en: I love the song, but the words are too fast for me to sing.
    question: Why can't he sing it?
    choices:
      - The notes are too high
      - He doesn't know the tune
      - His throat hurts
      - The words are too fast
    answer_index: 3
    explanation: Kashi ga hayakute means that the lyrics are fast.
  - type: vocab
    slug: words
vocabulary:
  - slug: gakki-instrument
    word: 楽器
    reading: がっき
    meanings:
      - musical instrument
    example:
      jp: この楽器、何ていうの？
      reading: このがっき、なんていうの？
      en: What's this instrument called?
  - slug: kyoku
    word: 曲
    reading: きょく
    meanings:
      - song
      - piece of music
    example:
      jp: この曲、懐かしい。
      reading: このきょく、なつかしい。
      en: This song takes me back.
  - slug: hiku-play
    word: 弾く
    reading: ひく
    meanings:
      - to play strings or keys
    example:
      jp: ちょっと弾いてみて。
      reading: ちょっとひいてみて。
      en: Play us a bit.
  - slug: kashu
    word: 歌手
    reading: かしゅ
    meanings:
      - singer
    example:
      jp: 好きな歌手、いる？
      reading: すきなかしゅ、いる？
      en: Got a favourite singer?
  - slug: hamaru
    word: はまる
    reading: はまる
    meanings:
      - to get hooked on
    example:
      jp: 今、何にはまってる？
      reading: いま、なににはまってる？
      en: What are you into at the moment?
  - slug: kiku-listen
    word: 聴く
    reading: きく
    meanings:
      - to listen to
    example:
      jp: 電車でいつもジャズを聴いてる。
      reading: でんしゃでいつもジャズをきいてる。
      en: I always listen to jazz on the train.
  - slug: kashi-lyrics
    word: 歌詞
    reading: かし
    meanings:
      - lyrics
    example:
      jp: 歌詞、全部覚えたよ。
      reading: かし、ぜんぶおぼえたよ。
      en: I've learnt all the words.
  - slug: utau
    word: 歌う
    reading: うたう
    meanings:
      - to sing
    example:
      jp: 次、誰が歌う？
      reading: つぎ、だれがうたう？
      en: Who's singing next?
  - slug: onchi
    word: 音痴
    reading: おんち
    voice: male
    meanings:
      - tone-deaf
    example:
      jp: 音痴だけど、カラオケは好き。
      reading: おんちだけど、カラオケはすき。
      en: I can't hold a tune, but I love karaoke.
passage:
  title: Sota's practice diary
  lines:
    - jp: ギターを始めて2週間。
      reading: ギターをはじめてにしゅうかん。
      en: Two weeks since I took up the guitar.
    - jp: 指は痛いけど、毎晩30分弾いてる。
      reading: ゆびはいたいけど、まいばんさんじゅっぷんひいてる。
      en: My fingers hurt, but I play for half an hour every night.
    - jp: 今日、覚えたばかりの曲をミオに送った。
      reading: きょう、おぼえたばかりのきょくをミオにおくった。
      en: Today I sent Mio the song that I'd just learnt.
    - jp: 返事は、これ何の曲、だった。
      reading: へんじは、これなんのきょく、だった。
      en: 'Her reply was: what song is this?'
  questions:
    - question: How much does Sota practise?
      choices:
        - 30 minutes a night
        - Two hours every week
        - 13 minutes a night
      answer_index: 0
    - question: What did Mio make of the song?
      choices:
        - She said it was her favourite
        - She sang along
        - She didn't recognise it
      answer_index: 2
