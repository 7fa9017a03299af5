slug: seasons
title: The seasons
keywords: 季節 $season 桜 紅葉
related: [weather, holidays, outdoors]
states:
  favourite:
    ask: どの季節が一番好き(？/ですか。) | Which season do you like best?
    easier: 春と秋、どっちが好き(？/ですか。) | Spring or autumn?
    answer: 私は秋が好き。食べ物がおいしい(から/ですから)。 | I like autumn, because the food is so good.
    asked: 季節 $season
    hints:
      - 春が好き(だよ/です)。 | I like spring.
      - 夏が一番好き(/です)。 | I like summer best.
    replies:
      - when: $season+きれい $season+暖かい $season+涼しい $season+activity $season+誕生日
        next: blossom
        say: (わかる！$itならではだよね/わかります。$itならではですよね)。 | I know! You only get that in $it.
      - when: $season
        remember: season
        say: $it、いい(よね/ですよね)。 | $it is lovely.
  why:
    ask:
      - $seasonのどんなところが好き(？/ですか。) | What do you like about $season?
      - 季節の楽しみは(何《なに》？/何《なん》ですか。) | What do you enjoy about the seasons?
    easier: 天気がいいから(？/ですか。) | Is it the weather?
    answer: 私は、紅葉《こうよう》を見ながら歩くのが好き(/です)。 | I like walking among the autumn leaves.
    hints:
      - 花がきれい(だから/だからです)。 | Because the flowers are pretty.
      - 天気がいい(から/からです)。 | Because the weather is good.
    replies:
      - when: 花 桜 紅葉 もみじ 雪 景色 葉 きれい
        say: あの景色は、毎年見たく(なるよね/なりますよね)。 | It's a sight you want to see every year.
      - when: 天気 暖かい 涼しい ~暑い ~寒い 気持ちいい 太陽 yes
        say: 好きな気候だと、元気が(出るよね/出ますよね)。 | The right weather gives you energy.
      - when: activity $outing edible
        say: $itの季節(だもんね/ですからね)。 | It is the season for $it.
      - when: 休み 誕生日 クリスマス 夏休み
        say: それは楽しみに(なるね/なりますね)。 | That is something to look forward to.
  blossom:
    ask: お花見をしたことは(ある？/ありますか。) | Have you ever been to see the cherry blossom?
    easier: 桜を見たことが(ある？/ありますか。) | Have you seen cherry blossom?
    answer: 私は毎年、川沿いでお花見を(するよ/します)。 | I go blossom viewing by the river every year.
    asked: 花見 桜
    hints:
      - (うん、あるよ/はい、あります)。 | Yes, I have.
      - まだ(ない/ありません)。 | Not yet.
    replies:
      - when: no してみたい 見たい
        say: いつかぜひ。お弁当も忘れずに(ね/どうぞ)。 | You must one day. Don't forget a bento.
      - when: yes good place $occasions 去年
        say: 満開の桜は、忘れられない(よね/ですよね)。 | You never forget it in full bloom.
