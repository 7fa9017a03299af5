slug: sweets
title: Something sweet
keywords: お菓子 デザート おやつ $sweet
related: [drinks, food, birthdays]
states:
  like:
    ask: 甘いものは好き(？/ですか。) | Do you have a sweet tooth?
    easier: ケーキは(食べる？/食べますか。) | Do you eat cake?
    answer: 私はプリンに目が(ないんだ/ないんです)。 | I can't resist pudding.
    asked: 甘い お菓子 デザート
    hints:
      - 大好き(！/です。) | I love sweet things.
      - あまり好きじゃない(/です)。 | Not really.
    replies:
      - when: no dislike
        next: fruit
        say: しょっぱいもののほうが好き(なのかな/なんでしょうか)。 | More of a savoury person, perhaps.
      - when: $sweet+!甘い
        next: japanese
        say: $it、最高(だよね/ですよね)。 | $it is the best.
      - when: yes like sometimes often
        say: 食べると幸せに(なるよね/なりますよね)。 | They do make you happy.
  favourite:
    ask: 一番好きなデザートは(何《なに》？/何《なん》ですか。) | What's your favourite dessert?
    easier: ケーキとアイス、どっちが好き(？/ですか。) | Cake or ice cream?
    answer: 私はコンビニの新しいスイーツを、毎週チェックして(るよ/います)。 | I check the convenience store's new desserts every week.
    hints:
      - チョコレートが一番好き(/です)。 | I like chocolate best.
    replies:
      - when: $sweet $thing
        remember: liked_thing
        say: $it(か。食べたくなってきた/ですか。食べたくなってきました)。 | $it? Now I want some.
  japanese:
    ask: 日本のお菓子は食べたこと(ある？/がありますか。) | Have you tried Japanese sweets?
    easier: お餅を食べたことが(ある？/ありますか。) | Have you had mochi?
    answer: 私のおすすめは、いちご大福(だよ/です)。 | I recommend strawberry daifuku.
    asked: 和菓子
    hints:
      - お餅を(食べたよ/食べました)。 | I've had mochi.
      - まだ(ない/ありません)。 | Not yet.
    replies:
      - when: "no"
        next: end
        say: 最初は、たい焼きがおすすめ(だよ/ですよ)。 | Taiyaki is a good one to start with.
      - when: $sweet $thing
        next: end
        say: $itを知って(るんだ！/いるんですね。) | Oh, you know $it!
      - when: yes good
        next: end
        say: お茶と一緒だと、もっとおいしい(よ/ですよ)。 | They're even better with green tea.
  fruit:
    ask: 果物なら、何《なに》が好き(？/ですか。) | What fruit do you like?
    easier: りんごとバナナ、どっちが好き(？/ですか。) | Apples or bananas?
    answer: 私は桃が一番好き(/です)。 | I like peaches best.
    asked: 果物 フルーツ
    hints:
      - いちごが好き(/です)。 | I like strawberries.
    replies:
      - when: $sweet $thing
        say: $it、さっぱりしていておいしい(よね/ですよね)。 | $it, so refreshing.
