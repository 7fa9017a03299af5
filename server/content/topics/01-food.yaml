slug: food
title: Favourite food
keywords: 食べ物 $food $ingredient
related: [cooking, sweets, drinks]
states:
  favourite:
    ask: 好きな食べ物は(何《なに》？/何《なん》ですか。) | What's your favourite food?
    easier: 寿司とラーメン、どっちが好き(？/ですか。) | Which do you like, sushi or ramen?
    answer: 私は味噌ラーメンが大好き(なんだ/です)。 | I love miso ramen.
    asked: 食べ物+like 料理+like+どんな
    hints:
      - 寿司が好き(だよ/です)。 | I like sushi.
      - カレーが一番好き(/です)。 | I like curry best.
    replies:
      - when: edible
        remember: favourite_food
        say: $it、おいしい(よね/ですよね)。 | $it, delicious!
      - when: either
        say: 選べない(よね/ですよね)。 | It's hard to choose, isn't it?
      - when: $thing
        remember: favourite_food
        say: $it(か。食べたことないから、気になるな/ですか。食べたことがないので、気になります)。 | $it? I've never had that, so I'm curious.
  frequency:
    ask:
      - $favourite_foodは、よく(食べるの？/食べますか。) | Do you have $favourite_food often?
      - 外食はよく(する？/しますか。) | Do you eat out often?
    easier: 週に何回ぐらい(食べる？/食べますか。) | About how many times a week?
    answer: 私は週に1回、ラーメン屋さんに(行くよ/行きます)。 | I go out for ramen once a week.
    asked: 外食
    hints:
      - 週に1回ぐらい(かな/です)。 | About once a week.
      - あまり(食べない/食べません)。 | Not very often.
    replies:
      - when: $occasions+!高い
        say: そのくらいだと、毎回楽しみに(なるね/なりますね)。 | At that rate it's always something to look forward to.
      - when: rarely sometimes no 高い
        say: たまに食べるから、おいしいん(だよね/ですよね)。 | It tastes all the better as a treat.
      - when: often yes
        say: 本当に好き(なんだね/なんですね)。 | You really do love it.
  dislike:
    ask: 苦手な食べ物は(ある？/ありますか。) | Is there any food you don't like?
    easier: 納豆は(食べられる？/食べられますか。) | Can you eat natto?
    answer: 私はパクチーだけは(だめなんだ/だめなんです)。 | Coriander is the one thing I can't eat.
    asked: ~苦手+食べ物 ~嫌い+食べ物
    hints:
      - 納豆が苦手(/です)。 | I don't like natto.
      - なんでも(食べるよ/食べます)。 | I eat anything.
    replies:
      - when: -edible edible+dislike edible+!食べる+!like+!大丈夫
        say: $it(か。苦手な人、けっこういるよね/ですか。苦手な人、けっこういますよね)。 | $it? Quite a few people feel that way.
      - when: ベジタリアン ビーガン ヴィーガン
        say: じゃあ、お店を探すのが少し大変(だね/ですね)。 | It must be a bit tricky finding restaurants, then.
      - when: -$thing+dislike -辛《から》い 辛《から》い+dislike 苦い
        say: そういうのは苦手(なんだね/なんですね)。 | So that's not for you.
      - when: either nothing no 食べる like
        say: 好き嫌《ぎら》いがないのは、(いいことだね/いいことですね)。 | It's good not to be fussy.
      - when: "yes"
        next: stay
        say: (何《なに》が苦手なの？/何《なに》が苦手ですか。) | What don't you like?
