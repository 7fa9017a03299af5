slug: travel
title: Travel
keywords: 旅行 海外 旅 abroad+行く
related: [visiting-japan, photos, outdoors]
states:
  best:
    ask: 今まで行った中で、どこが一番よかった(？/ですか。) | Where's the best place you've been?
    easier: どこに旅行したことが(ある？/ありますか。) | Where have you travelled?
    answer: 私は台湾。夜市《よいち》が最高(だった/でした)。 | For me it's Taiwan. The night markets were brilliant.
    asked: 旅行 海外
    hints:
      - イタリアが一番よかった(/です)。 | Italy was the best.
      - 京都に行ったことが(あるよ/あります)。 | I've been to Kyoto.
    replies:
      - when: place $outing $thing
        remember: best_trip
        say: $it(か。いいなあ/ですか。いいですね)。 | $it? Lucky you.
      - when: "no"
        next: wish
        say: じゃあ、これからの楽しみ(だね/ですね)。 | Then it's all still to come.
  why:
    ask:
      - $best_tripの何《なに》がよかった(？/ですか。) | What did you like about $best_trip?
      - 旅行では、何《なに》が楽しみ(？/ですか。) | What do you enjoy when you travel?
    easier: 食べ物と景色、どっちがよかった(？/ですか。) | Which was better, the food or the scenery?
    answer: 私は旅行では、食べ歩きが一番の楽しみ(なんだ/です)。 | When I travel, I look forward most to the street food.
    hints:
      - 食べ物がおいしかった(/です)。 | The food was delicious.
      - 景色がきれい(だった/でした)。 | The scenery was beautiful.
    replies:
      - when: 食べ物 料理 ご飯 おいしい edible
        say: ごはんがおいしいと、それだけで幸せ(だよね/ですよね)。 | Good food alone makes a trip.
      - when: 景色 きれい 自然 海 山 街 町 建物 天気
        say: 写真を見て(みたいな/みたいです)。 | I'd love to see your photos.
      - when: 親切 優しい 人
        say: 人との出会いは、心に(残るよね/残りますよね)。 | It's the people who stay with you.
      - when: 歴史 文化 $outing
        say: 見るものがたくさんあったん(だね/ですね)。 | So there was plenty to see.
  wish:
    ask: 次はどこに行きたい(？/ですか。) | Where would you like to go next?
    easier: 海と山、どっちに行きたい(？/ですか。) | The sea or the mountains?
    answer: 私はいつか、フィンランドでオーロラを(見たいな/見たいです)。 | One day I want to see the northern lights in Finland.
    asked: どこ+行きたい
    hints:
      - 北海道に行きたい(な/です)。 | I want to go to Hokkaido.
    replies:
      - when: 北海道 札幌
        say: 私の地元(だ！ぜひ行ってみて/です。ぜひ行ってみてください)。 | That's where I'm from! Do go.
      - when: place $outing $thing
        say: $it、行けるといい(ね/ですね)。 | I hope you make it to $it.
