slug: television
title: TV and videos
keywords: テレビ ドラマ ユーチューブ ネットフリックス 番組
related: [films, anime, relaxing]
states:
  watch:
    ask: テレビや動画では、何《なに》をよく(見る？/見ますか。) | What do you watch on TV or online?
    easier: ドラマとニュース、どっちを(見る？/見ますか。) | Dramas or the news?
    answer: 私は料理番組をよく(見るよ/見ます)。 | I watch a lot of cookery shows.
    asked: テレビ ドラマ 番組
    hints:
      - ドラマをよく(見るよ/見ます)。 | I often watch dramas.
      - ニュースを(見る/見ます)。 | I watch the news.
    replies:
      - when: $title $genre $sport $hobby $thing
        say: $itを見るん(だね/ですね)。 | So you watch $it.
      - when: no rarely
        next: end
        say: ほかのことに時間を使うん(だね/ですね)。 | So you spend your time on other things.
  binge:
    ask: おもしろいと、一気に全部(見ちゃう？/見てしまいますか。) | When it's good, do you watch it all in one go?
    easier: 1日にたくさん(見る？/見ますか。) | Do you watch a lot in one day?
    answer: 私はこの前、朝の4時まで見て(しまったよ/しまいました)。 | The other day I watched until four in the morning.
    hints:
      - (うん、見ちゃう/はい、見てしまいます)。 | Yes, I do.
      - 少しずつ(見るよ/見ます)。 | A little at a time.
    replies:
      - when: 少しずつ ずつ no
        say: 楽しみが長く続いて、いい(ね/ですね)。 | That way the fun lasts longer.
      - when: yes often sometimes 全部 一気
        say: 続きが気になって、止められない(よね/ですよね)。 | You just have to know what happens next.
  japanese:
    ask: 日本のドラマは見たこと(ある？/がありますか。) | Have you seen any Japanese dramas?
    easier: 日本の番組を(見る？/見ますか。) | Do you watch Japanese programmes?
    answer: 私のおすすめは「深夜食堂」(だよ/です)。 | I recommend Midnight Diner.
    hints:
      - (うん、あるよ/はい、あります)。 | Yes, I have.
      - まだ(ない/ありません)。 | Not yet.
    replies:
      - when: "no"
        say: ふだんの会話が聞けるから、おすすめ(だよ/ですよ)。 | They're worth it for the everyday conversation.
      - when: yes $thing 見る
        say: 自然な日本語の勉強に(なるよね/なりますよね)。 | They're good for learning natural Japanese.
