slug: visiting-japan
title: Visiting Japan
keywords: $japan+行く $japan_place 温泉
related: [travel, food, learning-japanese]
states:
  been:
    ask: 日本に来たことは(ある？/ありますか。) | Have you ever been to Japan?
    easier: 日本に(来た？/来ましたか。) | Have you come to Japan?
    answer: 私はずっと日本だけど、四国にはまだ行ったことが(ないんだ/ありません)。 | I've always lived in Japan, but I've never been to Shikoku.
    hints:
      - 1回(あるよ/あります)。 | Once.
      - まだ(ない/ありません)。 | Not yet.
    replies:
      - when: 住む
        say: 日本に住んで(るんだ！/いるんですね。) | Oh, you live in Japan!
      - when: no 行きたい 来年
        next: wish
        say: じゃあ、これからのお楽しみ(だね/ですね)。 | Then you have it to look forward to.
      - when: $japan_place
        next: onsen
        say: $itに行ったん(だ。いいね/ですね。いいですね)。 | So you went to $it. Nice!
      - when: yes $occasions 去年 前 行く
        say: 来たことがあるん(だ！/ですね。) | Oh, you have!
  best:
    ask: 日本では、どこがよかった(？/ですか。) | Where in Japan did you like?
    easier: 東京と京都、どっちが好き(？/ですか。) | Tokyo or Kyoto?
    answer: 私のおすすめは金沢(/です)。お寿司がおいしい(よ/ですよ)。 | I recommend Kanazawa. The sushi is wonderful.
    asked: ask_advice+場所 ask_advice+どこ ask_advice+日本
    hints:
      - 京都がよかった(/です)。 | I liked Kyoto.
    replies:
      - when: $japan_place $outing $thing
        next: onsen
        say: $itは、何回行ってもいい(よね/ですよね)。 | $it is worth going back to again and again.
  wish:
    ask: 日本で何《なに》をしてみたい(？/ですか。) | What would you like to do in Japan?
    easier: 東京と京都、どっちに行きたい(？/ですか。) | Would you rather go to Tokyo or Kyoto?
    answer: 私なら、まず回転寿司に(行くな/行きます)。 | If I were you, I'd start with conveyor-belt sushi.
    hints:
      - 富士山が見たい(/です)。 | I want to see Mount Fuji.
      - ラーメンを食べたい(/です)。 | I want to eat ramen.
    replies:
      - when: edible
        say: 本場の$itは、おいしい(よ/ですよ)。 | $it is delicious here.
      - when: $japan_place $outing activity $clothes $transport $thing
        say: $it、きっと気に入る(よ/と思います)。 | I'm sure you'll love $it.
  onsen:
    ask: 温泉には入ってみたい(？/ですか。) | How do you feel about hot springs?
    easier: 温泉は好き(？/ですか。) | Do you like hot springs?
    answer: 私は雪を見ながら入る露天風呂が大好き(/です)。 | I love an outdoor bath in the snow.
    asked: 温泉
    hints:
      - 入ってみたい(/です)。 | I'd like to try one.
      - ちょっと恥ずかしい(/です)。 | I'd be a bit embarrassed.
    replies:
      - when: 恥ずかしい タトゥー no
        say: 貸し切りのお風呂もあるから、安心(だよ/ですよ)。 | There are private baths too, so don't worry.
      - when: yes like good 入る ぜひ 行く
        say: 温泉は、疲れが全部(取れるよ/取れますよ)。 | A hot spring melts all your tiredness away.
