slug: clothes-shop
title: Finding your size
description: Look for something to wear, try it on and decide whether to buy it.
role: an assistant in a clothes shop
unit: shopping
level: beginner
register: polite
voice: female
goals: { item: Say what you want, size: Get the right size, decide: Buy it or say no }
opening: いらっしゃいませ。 | Welcome.
intents:
  buy: 買う これにし それにし ください お願い もらう いただく 欲しい
states:
  item:
    ask: 何かお探しですか。 | Are you looking for anything?
    easier: シャツですか、セーターですか。 | A shirt or a jumper?
    hints:
      - セーターを探しています。 | I'm looking for a jumper.
      - シャツはありますか。 | Do you have shirts?
    replies:
      - when: $clothes $belonging $thing+探す $thing+見たい $thing+欲しい $thing+ある
        goal: item
        remember: item
        say: $itですね。こちらです。 | $it? Over here.
      - when: 見る no_thanks
        next: stay
        say: どうぞ、ごゆっくり。 | Please take your time.
      - when: "yes"
        next: stay
        say: 何《なに》をお探しですか。 | What are you looking for?
  colour:
    ask: 何色《なにいろ》がいいですか。 | What colour would you like?
    easier: 黒ですか、白ですか。 | Black or white?
    may_be_answered_early: true
    hints:
      - 青がいいです。 | I'd like blue.
      - 黒はありますか。 | Do you have black?
    replies:
      - when: $colour
        say: $colourもありますよ。どうぞ、試してみてください。 | We have it in $colour. Do try it on.
      - when: either 明るい 暗い
        say: では、こちらの色はどうでしょう。試してみてください。 | Then how about this colour? Do try it on.
  size:
    ask: あ、少し小さいでしょうか。サイズはいかがですか。 | Oh, is it a little small? How's the size?
    easier: 小さいですか、ちょうどいいですか。 | Is it small, or just right?
    hints:
      - もっと大きいのはありますか。 | Do you have a bigger one?
      - ちょうどいいです。 | It's just right.
    replies:
      - when: ちょうど ぴったり 大丈夫 -小さい =いい
        goal: size
        say: よかったです。お似合いですよ。 | Oh, good. It suits you.
      - when: 大きすぎ 小さいの 小さいサイズ ちょっと大きいです 少し大きいです
        goal: size
        say: では、ひとつ下《した》のサイズをどうぞ。ぴったりですね。 | Then try one size down. A perfect fit.
      - when: 小さい 大きい きつい 短い エル L XL yes サイズ+question
        goal: size
        say: では、ひとつ上のサイズをどうぞ。ぴったりですね。 | Then try one size up. A perfect fit.
  decide:
    ask: こちら、5000円です。どうなさいますか。 | It's 5,000 yen. What would you like to do?
    easier: この$item、買いますか。 | Will you buy it?
    hints:
      - これにします。 | I'll take it.
      - ちょっと高いですね。 | That's a bit expensive.
    replies:
      - when: 高い 安く 安い+question 割引 セール
        next: discount
        say: 実は、今日からセールなんです。 | Actually, our sale starts today.
      - when: decline 考える また来
        goal: decide
        next: end
        say: わかりました。またお越しください。 | Of course. Please come again.
      - when: buy accept card cash
        goal: decide
        next: end
        say: ありがとうございます。$item、お包みしますね。 | Thank you. I'll wrap it up for you.
  discount:
    ask: 4000円になりますが、いかがですか。 | It comes to 4,000 yen. How about that?
    easier: 4000円です。買いますか。 | It's 4,000 yen. Will you buy it?
    hints:
      - じゃあ、買います。 | I'll buy it, then.
      - ちょっと考えます。 | I'll think about it.
    replies:
      - when: decline 考える 高い また来
        goal: decide
        say: わかりました。またお越しください。 | Of course. Please come again.
      - when: buy accept thanks card cash
        goal: decide
        say: ありがとうございます。お包みしますね。 | Thank you. I'll wrap it up for you.
anytime:
  - when: ask_price
    say: 5000円です。 | It's 5,000 yen.
  - when: 試着 着てみ 試す
    say: はい、試着室はあちらです。 | Yes, the fitting room is over there.
