slug: phones
title: Phones and apps
keywords: スマホ アプリ SNS インスタ
related: [photos, games, television]
states:
  use:
    ask: スマホで、何《なに》を一番よく(する？/しますか。) | What do you do most on your phone?
    easier: スマホで動画を(見る？/見ますか。) | Do you watch videos on your phone?
    answer: 私は猫の動画ばかり見て(るよ/います)。 | I watch nothing but cat videos.
    asked: スマホ アプリ
    hints:
      - 動画を(見るよ/見ます)。 | I watch videos.
      - 日本語を勉強(する/します)。 | I study Japanese.
    replies:
      - when: study
        say: スマホで勉強できるのは、便利(だよね/ですよね)。 | It's handy to be able to study on your phone.
      - when: メッセージ ライン LINE メール 電話 チャット 連絡
        say: すぐ連絡できるのは、助か(るよね/りますよね)。 | It's great to be able to get in touch so easily.
      - when: $hobby $thing
        say: $it(か。時間がすぐ過ぎるよね/ですか。時間がすぐ過ぎますよね)。 | $it? The time just disappears.
  hours:
    ask: 1日に何時間ぐらい(使う？/使いますか。) | About how many hours a day do you use it?
    easier: スマホをたくさん(使う？/使いますか。) | Do you use your phone a lot?
    answer: 私は2時間までと決めて(るよ/います)。 | I limit myself to two hours.
    hints:
      - 3時間ぐらい(/です)。 | About three hours.
    replies:
      - when: $duration
        say: $duration(か。気づくと使ってるよね/ですか。気づくと使っていますよね)。 | $duration? It adds up before you notice.
      - when: rarely no 少し
        say: 上手に付き合って(るね/いますね)。 | You have it under control.
      - when: often yes ずっと 一日中《いちにちじゅう》 使いすぎ
        say: たまには目を休めて(ね/くださいね)。 | Give your eyes a rest now and then.
  without:
    ask: スマホなしで1週間、生活(できる？/できますか。) | Could you live for a week without your phone?
    easier: スマホがなくても大丈夫(？/ですか。) | Would you be all right without a phone?
    answer: 私は地図がないと、すぐ迷子に(なるよ/なります)。 | I'd get lost straight away without the map.
    hints:
      - 絶対に無理(/です)。 | No way.
      - たぶん(できるよ/できます)。 | Probably.
    replies:
      - when: no 難しい 困る
        say: もう生活の一部(だよね/ですよね)。 | It's part of life now.
      - when: yes 大丈夫 たぶん 平気
        say: (すごい！意外とすっきりするかもね/すごいですね。意外とすっきりするかもしれません)。 | Impressive! It might even be refreshing.
