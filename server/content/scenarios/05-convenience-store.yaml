slug: convenience-store
title: The convenience store
description: Buy a bento and get through the quick questions at the till.
role: a convenience store cashier
unit: shopping
level: beginner
register: polite
voice: male
goals: { heat: Answer about heating, bag: Answer about a bag, pay: Find a way to pay }
opening: いらっしゃいませ。 | Welcome.
states:
  heat:
    ask: お弁当、温めますか。 | Shall I heat the bento?
    easier: お弁当を温かくしますか。はい、ですか、いいえ、ですか。 | Do you want the bento hot? Yes or no?
    hints:
      - はい、お願いします。 | Yes, please.
      - そのままで大丈夫です。 | It's fine as it is.
    replies:
      - when: no_thanks
        goal: heat
        say: では、そのままで。 | As it is, then.
      - when: accept 温める
        goal: heat
        say: はい、温めますね。 | I'll heat it up.
  bag:
    ask: 袋はいりますか。 | Do you need a bag?
    easier: 袋は3円です。使いますか。 | Bags are 3 yen. Do you want one?
    hints:
      - はい、1枚ください。 | Yes, one, please.
      - 袋はいりません。 | I don't need a bag.
    replies:
      - when: no_thanks 持つ ある マイバッグ エコバッグ
        goal: bag
        say: 袋はなしですね。 | No bag.
      - when: accept $count 欲しい
        goal: bag
        say: 袋にお入れします。 | I'll put it in a bag.
  chopsticks:
    ask: お箸はつけますか。 | Would you like chopsticks?
    easier: お箸はいりますか。 | Do you need chopsticks?
    hints:
      - はい、お願いします。 | Yes, please.
      - スプーンをください。 | A spoon, please.
    replies:
      - when: スプーン フォーク
        say: はい、おつけします。 | Certainly, I'll put one in.
      - when: no_thanks
        say: かしこまりました。 | Certainly.
      - when: accept $count $number 箸
        say: お箸、おつけします。 | I'll put chopsticks in.
  pay:
    ask: 580円です。お支払いは？ | That's 580 yen. How will you pay?
    easier: 現金ですか、カードですか。 | Cash or card?
    hints:
      - カードでお願いします。 | By card, please.
      - 現金で払います。 | I'll pay cash.
    replies:
      - when: mobile_pay cash
        goal: pay
        next: receipt
        say: はい、ありがとうございます。 | Thank you.
      - when: card
        say: すみません、今カードが使えないんです。 | Sorry, we can't take cards at the moment.
  no_card:
    ask: 現金かスイカはありますか。 | Do you have cash or a Suica?
    easier: 現金はありますか。 | Do you have cash?
    hints:
      - じゃあ、現金で。 | Cash, then.
      - スイカでお願いします。 | Suica, please.
    replies:
      - when: cash mobile_pay yes
        goal: pay
        say: ありがとうございます。助かります。 | Thank you, that's a help.
      - when: no ATM
        next: stay
        say: ATMは入り口の横にあります。どうぞ。 | There's a cash machine by the door. Go ahead.
  receipt:
    ask: レシートはいりますか。 | Would you like the receipt?
    easier: レシート、どうぞ。 | Here's your receipt.
    hints:
      - はい、ください。 | Yes, please.
      - 大丈夫です。 | No, thanks.
    replies:
      - when: no_thanks
        say: ありがとうございました。 | Thank you very much.
      - when: accept thanks
        say: どうぞ。ありがとうございました。 | Here you are. Thank you very much.
anytime:
  - when: 袋+ask_price
    say: 袋は1枚3円です。 | Bags are 3 yen each.
  - when: ask_price
    say: お弁当は580円です。 | The bento is 580 yen.
  - when: トイレ お手洗い
    say: トイレは奥にあります。 | The toilet is at the back.
