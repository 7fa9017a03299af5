slug: anime
title: Anime and manga
keywords: アニメ 漫画 マンガ $title+!マリオ+!ゼルダ
related: [games, films, learning-japanese]
states:
  watch:
    ask: アニメは(見る？/見ますか。) | Do you watch anime?
    easier: アニメは好き(？/ですか。) | Do you like anime?
    answer: 私はコナンを、子どものころからずっと見て(るよ/います)。 | I've watched Detective Conan since I was little.
    asked: アニメ
    hints:
      - よく(見るよ/見ます)。 | I watch it a lot.
      - あまり(見ない/見ません)。 | Not much.
    replies:
      - when: $title
        next: subtitles
        say: $it、人気(だよね/ですよね)。 | $it is so popular.
      - when: no rarely
        next: manga
        say: アニメはあまり見ないん(だね/ですね)。 | So you don't watch much anime.
      - when: yes like often sometimes
        say: (お、仲間だ！/私と同じですね。) | Same as me!
  favourite:
    ask: 一番好きなアニメは(何《なに》？/何《なん》ですか。) | What's your favourite anime?
    easier: ワンピースやナルトは好き(？/ですか。) | Do you like One Piece or Naruto?
    answer: 私の一番は「千と千尋《ちひろ》」(だよ/です)。 | My favourite is Spirited Away.
    hints:
      - ワンピースが好き(/です)。 | I like One Piece.
    replies:
      - when: $title
        remember: liked_thing
        say: $it、名作(だよね/ですよね)。 | $it is a classic.
      - when: $thing
        say: それはまだ見て(ないな。今度見てみるね/いません。今度見てみます)。 | I haven't seen that yet. I'll give it a try.
  subtitles:
    ask: 字幕で(見るの？/見ますか。) | Do you watch with subtitles?
    easier: 英語の字幕を(使う？/使いますか。) | Do you use English subtitles?
    answer: 私も外国の映画は、字幕で(見るよ/見ます)。 | I watch foreign films with subtitles too.
    hints:
      - 英語の字幕で(見るよ/見ます)。 | I use English subtitles.
      - 字幕は(使わない/使いません)。 | I don't use subtitles.
    replies:
      - when: 吹き替え
        say: 吹き替えは楽《らく》(だよね/ですよね)。 | Dubs are easy to watch.
      - when: 字幕 英語 yes
        say: 聞いているだけでも、耳の練習に(なるよ/なりますよ)。 | Just listening is good practice.
      - when: no 日本語
        say: (すごい！いい練習になるね/すごいですね。いい練習になります)。 | Wow! That's great practice.
  manga:
    ask: 漫画は(読む？/読みますか。) | Do you read manga?
    easier: 漫画は好き(？/ですか。) | Do you like manga?
    answer: 私は本屋で働いているから、つい買って(しまうんだ/しまいます)。 | I work in a bookshop, so I can't help buying it.
    asked: 漫画 マンガ
    hints:
      - ときどき(読むよ/読みます)。 | Sometimes.
      - (読まない/読みません)。 | I don't.
    replies:
      - when: no rarely
        say: 「よつばと」は簡単で、最初の1冊におすすめ(だよ/ですよ)。 | Yotsuba is easy, and a good one to start with.
      - when: yes sometimes often like $title
        say: 読み始めると、止まらない(よね/ですよね)。 | Once you start, you can't stop.
