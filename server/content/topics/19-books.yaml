slug: books
title: Books
keywords: 本 読書 小説 図書館
related: [films, anime, relaxing]
states:
  read:
    ask: 本はよく(読む？/読みますか。) | Do you read much?
    easier: 本は好き(？/ですか。) | Do you like books?
    answer: 私は月《つき》に5冊ぐらい(読むよ/読みます)。 | I read about five books a month.
    asked: 本+!どんな+!おすすめ 読書
    hints:
      - 毎晩(読むよ/読みます)。 | I read every night.
      - あまり(読まない/読みません)。 | Not much.
    replies:
      - when: no rarely
        next: end
        say: 読む時間を作るのは、難しい(よね/ですよね)。 | It's hard to make time to read.
      - when: $genre
        next: format
        say: $itを読むん(だね/ですね)。 | So you read $it.
      - when: yes often sometimes like 冊
        say: 本屋の店員として、うれしい(な/です)。 | As a bookseller, I'm delighted.
  genre:
    ask: どんな本が好き(？/ですか。) | What kind of books do you like?
    easier: ミステリーとファンタジー、どっちが好き(？/ですか。) | Mysteries or fantasy?
    answer: 私はミステリーが好き(/です)。でも犯人はいつも(わからないんだ/わかりません)。 | I like mysteries, though I never guess who did it.
    asked: 本+どんな 本+ask_advice 小説
    hints:
      - ファンタジーが好き(/です)。 | I like fantasy.
    replies:
      - when: $genre $title 漫画+$hobby
        remember: liked_thing
        say: $itは、時間を忘れ(るよね/ますよね)。 | You lose track of time with $it.
      - when: $thing
        say: $it(か。今度お店で探してみるね/ですか。今度お店で探してみます)。 | $it? I'll look for that in the shop.
  format:
    ask: 紙の本と電子書籍、どっちが好き(？/ですか。) | Do you prefer paper books or e-books?
    easier: 紙の本を(読む？/読みますか。) | Do you read paper books?
    answer: 私は紙のにおいが好き(なんだ/なんです)。 | I love the smell of paper.
    asked: 電子書籍
    hints:
      - 紙の本が好き(/です)。 | I like paper books.
      - 電子書籍が便利(/です)。 | E-books are handy.
    replies:
      - when: 電子 キンドル スマホ タブレット デジタル オーディオ no
        say: 何冊でも持ち歩けて、便利(だよね/ですよね)。 | It's handy to carry as many as you like.
      - when: 紙 yes
        say: ページをめくる感じがいい(よね/ですよね)。 | There's nothing like turning the pages.
