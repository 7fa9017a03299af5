slug: school-days
title: School days
keywords: 学校 高校 子供のころ 子どものころ 部活
related: [friends, dreams, learning-japanese]
states:
  subject:
    ask: 学校で好きだった科目は(何《なに》？/何《なん》ですか。) | What was your favourite subject at school?
    easier: 数学と歴史、どっちが好き(だった？/でしたか。) | Did you prefer maths or history?
    answer: 私は国語が好きで、数学は苦手(だった/でした)。 | I liked Japanese and was bad at maths.
    asked: 科目 学校
    hints:
      - 歴史が好き(だった/でした)。 | I liked history.
      - 数学(だよ/です)。 | Maths.
    replies:
      - when: $field $genre $hobby $thing
        say: $itが好きだったん(だね/ですね)。 | So you liked $it.
  club:
    ask: 部活やクラブには入って(た？/いましたか。) | Were you in any clubs?
    easier: 学校でスポーツを(した？/しましたか。) | Did you do sport at school?
    answer: 私は吹奏楽部(だったよ/でした)。 | I was in the school band.
    asked: 部活 クラブ
    hints:
      - サッカーをやって(たよ/いました)。 | I played football.
      - 入って(なかった/いませんでした)。 | I wasn't in any.
    replies:
      - when: activity $thing
        say: $it(か。青春だね/ですか。青春ですね)。 | $it? Those were the days.
      - when: "no"
        say: 日本では、それを「帰宅部」と(言うんだよ/言うんですよ)。 | In Japan we call that the going-home club.
      - when: "yes"
        say: いい思い出(だね/ですね)。 | That's a good memory to have.
  child:
    ask: どんな子ども(だった？/でしたか。) | What were you like as a child?
    easier: 元気な子(だった？静かな子だった？/でしたか。静かな子でしたか。) | Were you lively, or quiet?
    answer: 私は図書室にばかりいる子(だったよ/でした)。 | I was always in the school library.
    asked: どんな+子供
    hints:
      - 静かな子(だった/でした)。 | I was quiet.
      - 元気な子(だったよ/でした)。 | I was lively.
    replies:
      - when: 静か おとなしい 恥ずかしがり シャイ 真面目 本
        say: 私と似て(るね/いますね)。 | A lot like me.
      - when: 元気 うるさい いたずら 遊ぶ 明るい 外 やんちゃ
        say: 毎日走り回っていそう(だね/ですね)。 | I can picture you running about all day.
