slug: hometown
title: Your home town
keywords: 出身 地元 ふるさと 故郷
related: [home, family, weather]
states:
  origin:
    ask: 出身はどこ(？/ですか。) | Where are you from?
    easier: どの国から(来たの？/来ましたか。) | Which country are you from?
    answer: 私は北海道の札幌出身(だよ/です)。 | I'm from Sapporo, in Hokkaido.
    asked: 出身 地元 どこから 生まれる
    hints:
      - イギリスのロンドン(だよ/です)。 | London, in Britain.
      - カナダから(来たよ/来ました)。 | I'm from Canada.
    replies:
      - when: place $thing
        remember: hometown
        say: $it(なんだ！/なんですね。) | Oh, $it!
  describe:
    ask:
      - $hometownは、どんなところ(？/ですか。) | What's $hometown like?
      - 地元は、どんなところ(？/ですか。) | What's your home town like?
    easier: にぎやか(？静か？/ですか。静かですか。) | Is it lively, or quiet?
    answer: 札幌は雪が多くて、食べ物がおいしい街(だよ/です)。 | Sapporo has lots of snow and great food.
    asked: 札幌 北海道
    hints:
      - 静かで、自然が多い(よ/です)。 | It's quiet and green.
      - 大きくて、にぎやか(だよ/です)。 | It's big and lively.
    replies:
      - when: 静か 田舎 自然 山 海 小さい 緑 -にぎやか 何もない
        say: のんびりできそう(だね/ですね)。 | It sounds peaceful.
      - when: にぎやか 大きい 都会 人が多い 便利 うるさい 広い
        say: 活気がありそう(だね/ですね)。 | It sounds full of life.
      - when: 寒い 暑い 雨 雪 暖かい
        say: 行くときは、服に気をつけないと(ね/いけませんね)。 | I'll have to pack the right clothes.
      - when: 古い 歴史 有名 good いい
        say: いつか行って(みたいな/みたいです)。 | I'd love to visit one day.
  famous:
    ask: 有名な食べ物は(ある？/ありますか。) | Is it famous for any food?
    easier: そこでは、何《なに》がおいしい(？/ですか。) | What's good to eat there?
    answer: 札幌は、スープカレーが有名(だよ/です)。 | Sapporo is famous for soup curry.
    hints:
      - ピザが有名(だよ/です)。 | It's famous for pizza.
      - 特に(ない/ありません)。 | Not really.
    replies:
      - when: $thing edible beverage
        say: $it(か。本場で試してみたいな/ですか。本場で試してみたいです)。 | $it? I'd love to try the real thing.
      - when: nothing no
        say: 住んでいると、気づかないだけかも(ね/しれませんね)。 | Maybe you just don't notice when you live there.
