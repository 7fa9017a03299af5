slug: shopping
title: Shopping
keywords: 買い物 買う ショッピング
related: [clothes, phones, birthdays]
states:
  recent:
    ask: 最近、何か(買った？/買いましたか。) | Have you bought anything lately?
    easier: 服や本を(買った？/買いましたか。) | Did you buy any clothes or books?
    answer: 私は猫のベッドを買ったのに、猫は箱で寝て(るよ/います)。 | I bought my cat a bed, and she sleeps in the box.
    asked: 買う+何
    hints:
      - 新しい靴を(買ったよ/買いました)。 | I bought new shoes.
      - 何も買って(ない/いません)。 | I haven't bought anything.
    replies:
      - when: anything
        say: $it(か。いい買い物をしたね/ですか。いい買い物をしましたね)。 | $it? A good buy.
      - when: no nothing 食べ物
        say: 節約して(るんだね/いるんですね)。 | So you're saving your money.
      - when: "yes"
        next: stay
        say: (何《なに》を買ったの？/何《なに》を買ったんですか。) | What did you buy?
  where:
    ask: ネットとお店、どっちで買うことが多い(？/ですか。) | Do you mostly shop online or in shops?
    easier: ネットで買い物(する？/しますか。) | Do you shop online?
    answer: 私は見てから買いたいから、お店に(行くよ/行きます)。 | I like to see things first, so I go to shops.
    asked: 買い物
    hints:
      - ネットで(買うよ/買います)。 | I buy online.
      - お店が多い(/です)。 | Mostly in shops.
    replies:
      - when: ネット+店 either
        say: 上手に使い分けて(るんだね/いるんですね)。 | So you get the best of both.
      - when: ネット オンライン インターネット アマゾン 通販 yes
        say: 便利で、つい買いすぎ(るよね/ますよね)。 | It's so easy that you end up buying too much.
      - when: 店 スーパー デパート モール no
        say: 実物を見られると、安心(だよね/ですよね)。 | It's reassuring to see the real thing.
  wish:
    ask: 今、一番欲しいものは(何《なに》？/何《なん》ですか。) | What do you want most right now?
    easier: 新しいスマホは欲しい(？/ですか。) | Would you like a new phone?
    answer: 私は大きい本棚が欲しい(な/です)。 | I want a big bookcase.
    asked: 欲しい
    hints:
      - 新しいパソコンが欲しい(/です)。 | I want a new computer.
    replies:
      - when: 時間 休み お金
        say: それは、みんな欲しい(よね/ですよね)。 | Don't we all!
      - when: anything
        say: $it、手に入るといい(ね/ですね)。 | $it? I hope you get it.
