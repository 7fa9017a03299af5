slug: home
title: Where you live
keywords: 住む アパート マンション 引っ越す 部屋
related: [housework, hometown, pets]
states:
  where:
    ask: 今、どこに住んで(るの？/いますか。) | Where do you live now?
    easier: どの町に住んで(る？/いますか。) | Which town do you live in?
    answer: 私は横浜の小さいアパートに住んで(るよ/います)。 | I live in a small flat in Yokohama.
    hints:
      - 東京に住んで(るよ/います)。 | I live in Tokyo.
      - ロンドン(だよ/です)。 | In London.
    replies:
      - when: 横浜
        say: (え、私も横浜だよ！/え、私も横浜です。) | Oh, I'm in Yokohama too!
      - when: $japan_place $world_city place $thing
        say: $itに住んで(るんだね/いるんですね)。 | So you live in $it.
  who:
    ask: 一人暮らし(？/ですか。) | Do you live alone?
    easier: 家族と住んで(る？/いますか。) | Do you live with family?
    answer: 私は猫とふたり暮らし(だよ/です)。 | It's just me and my cat.
    asked: 一人暮らし 誰+住む
    hints:
      - 一人で住んで(るよ/います)。 | I live alone.
      - 家族と住んで(る/います)。 | I live with my family.
    replies:
      - when: person $animal
        say: $itと一緒なら、さびしくない(ね/ですね)。 | You won't be lonely with your $it.
      - when: alone
        say: 一人は自由でいい(よね/ですよね)。 | Living alone gives you freedom.
      - when: yes no シェア 寮
        say: 自分に合った暮らしが一番(だね/ですね)。 | Whatever suits you is best.
  nearby:
    ask: 家の近くには、何《なに》が(ある？/ありますか。) | What is there near your home?
    easier: 近くに公園やお店は(ある？/ありますか。) | Is there a park or a shop nearby?
    answer: うちの近くには、おいしいパン屋さんが(あるよ/あります)。 | There's a lovely bakery near me.
    asked: 近く
    hints:
      - 大きい公園が(あるよ/あります)。 | There's a big park.
      - スーパーと駅が(ある/あります)。 | There's a supermarket and a station.
    replies:
      - when: $outing $venue $thing
        say: $itが近いのは、いい(ね/ですね)。 | It's good to have $it nearby.
      - when: no nothing
        say: 静かに暮らせそう(だね/ですね)。 | It sounds like a quiet life.
      - when: yes たくさん 色々
        say: 便利そう(だね/ですね)。 | That sounds convenient.
