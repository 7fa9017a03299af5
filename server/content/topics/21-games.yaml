slug: games
title: Games
keywords: ゲーム マリオ ゼルダ マインクラフト
related: [anime, friends, phones]
states:
  play:
    ask: ゲームは(する？/しますか。) | Do you play games?
    easier: ゲームは好き(？/ですか。) | Do you like games?
    answer: 私は「どうぶつの森」をのんびりやって(るよ/います)。 | I potter about in Animal Crossing.
    asked: ゲーム
    hints:
      - よく(するよ/します)。 | I play a lot.
      - あまり(しない/しません)。 | Not much.
    replies:
      - when: $title
        next: company
        say: $it、楽しい(よね/ですよね)。 | $it is great fun.
      - when: no rarely
        next: end
        say: ゲームはあまりしないん(だね/ですね)。 | So you're not much of a gamer.
      - when: yes often sometimes like やる
        say: (お、いいね！/いいですね。) | Oh, nice!
  which:
    ask: 最近は、どんなゲームをして(るの？/いますか。) | What have you been playing lately?
    easier: マリオやポケモンは(する？/しますか。) | Do you play Mario or Pokémon?
    answer: 私はマリオカートだと、いつも最下位(だよ/です)。 | I always come last in Mario Kart.
    hints:
      - ゼルダをやって(るよ/います)。 | I'm playing Zelda.
    replies:
      - when: $title
        say: $itは、やめどきが難しい(よね/ですよね)。 | It's hard to put $it down.
      - when: $genre $sport $thing
        say: $it(か。やったことないから、気になるな/ですか。やったことがないので、気になります)。 | $it? I've never played that, so I'm curious.
  company:
    ask: ひとりで(やるの？誰かと一緒に？/やりますか。誰かと一緒ですか。) | Do you play alone, or with others?
    easier: 友達と(する？/しますか。) | Do you play with friends?
    answer: 私はときどき、弟とオンラインで(遊ぶよ/遊びます)。 | I sometimes play online with my brother.
    hints:
      - 友達と(やるよ/やります)。 | With friends.
      - ひとりで(やる/やります)。 | On my own.
    replies:
      - when: person
        say: $itと一緒だと、盛り上が(るよね/りますよね)。 | It's livelier with your $it.
      - when: alone no
        say: ひとりだと、集中できていい(よね/ですよね)。 | You can really focus on your own.
      - when: オンライン みんな yes
        say: 誰かと一緒だと、盛り上が(るよね/りますよね)。 | It's livelier with company.
