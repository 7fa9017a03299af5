slug: izakaya-night
title: Out for a drink
description: You and your friend Ken are at an izakaya, choosing what to share.
role: Ken, the learner's easy-going friend
unit: with-friends
level: elementary
register: casual
voice: male
goals: { drink: Pick a drink, food: Suggest a dish, bill: Sort out the bill }
opening: おつかれ！ | Hey, you made it!
states:
  drink:
    ask: とりあえず、何《なに》飲む？ | First things first, what are you drinking?
    easier: ビール？ウーロン茶？ | Beer? Oolong tea?
    hints:
      - ビールにする。 | I'll have a beer.
      - お酒は飲めないから、ウーロン茶。 | I don't drink, so oolong tea.
    replies:
      - when: beverage
        goal: drink
        say: $itね。俺はハイボール。乾杯！ | $it it is. Highball for me. Cheers!
      - when: -$alcohol 同じ either
        goal: drink
        say: じゃあ、ふたりともウーロン茶にしよう。乾杯！ | Then let's both have oolong tea. Cheers!
  food:
    ask: 何《なに》食べたい？ | What do you fancy eating?
    easier: 焼き鳥と刺身、どっちがいい？ | Yakitori or sashimi?
    hints:
      - 焼き鳥が食べたい。 | I fancy yakitori.
      - 枝豆と唐揚げはどう？ | How about edamame and fried chicken?
    replies:
      - when: edible $thing
        goal: food
        say: $it、いいね。頼もう。 | $it, good call. Let's order.
      - when: either 任せる
        goal: food
        say: じゃあ、焼き鳥にしよう。 | Yakitori, then.
  natto:
    ask: 納豆オムレツも頼んでいい？納豆、食べられる？ | Can I get the natto omelette too? Can you eat natto?
    easier: 納豆、好き？ | Do you like natto?
    hints:
      - 納豆はちょっと苦手。 | I'm not keen on natto.
      - うん、大好き。 | Yes, I love it.
    replies:
      - when: ことない ことがない ことはない 初めて 食べてみ
        say: じゃあ、ひと口《くち》挑戦してみなよ。 | Then you should try a bite.
      - when: no dislike 臭い
        say: そっか。じゃあ、俺がひとりで食べるよ。 | Fair enough. I'll eat it myself.
      - when: accept like どうぞ
        say: お、やるね。頼んじゃおう。 | Oh, impressive. I'll order it.
  split:
    ask: あー、食べた食べた。お会計、どうする？ | Ah, I'm stuffed. How shall we do the bill?
    easier: 半分ずつでいい？ | Half each?
    hints:
      - 割り勘にしよう。 | Let's split it.
      - 今日は私が払うよ。 | I'll pay today.
    replies:
      - when: 割り勘 わりかん 半分 別々 半々 accept
        say: オッケー、3000円ずつね。 | OK, 3,000 yen each.
      - when: おごって 払って ケン
        say: しょうがないなあ。 | Oh, go on then.
      - when: おごる 払う 出す ごちそうする
        goal: bill
        next: end
        say: え、いいの？ごちそうさま！次は俺が出すね。 | Really? Thanks! Next one's on me.
  wallet:
    ask: あれ、やばい、財布がない！ごめん、貸してくれない？ | Oh no, I haven't got my wallet! Sorry, could you lend me some?
    easier: お金、貸してくれる？ | Can you lend me some money?
    hints:
      - いいよ、貸すよ。 | Sure, I'll lend it to you.
      - ごめん、私もお金がない。 | Sorry, I haven't got enough either.
    replies:
      - when: accept 貸す 払う 返して おごる 今度
        goal: bill
        say: 助かる！明日、絶対返すね。 | You're a lifesaver! I'll pay you back tomorrow.
      - when: no 探す かばん ポケット 本当 まじ うそ また
        goal: bill
        say: あ、待って、ポケットにあった！ごめんごめん。 | Oh wait, it's in my pocket! Sorry about that.
anytime:
  - when: ask_advice
    say: ここは焼き鳥がうまいよ。 | The yakitori's great here.
  - when: ask_price
    say: ふたりで6000円ぐらいかな。 | About 6,000 yen for the two of us.
  - when: ケン+question そっち+question
    say: 俺はいつもハイボールと焼き鳥。 | I always have a highball and yakitori.
