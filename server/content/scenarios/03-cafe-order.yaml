slug: cafe-order
title: At the café
description: Order a drink and something sweet at the counter, then pay.
role: a café cashier
unit: eating-out
level: beginner
register: polite
voice: female
goals: { drink: Order a drink, cake: Choose a cake, pay: Pay }
opening: いらっしゃいませ。 | Welcome.
intents:
  ask_payment: card+question mobile_pay+question
states:
  drink:
    ask: お飲み物は何《なに》にしますか。 | What would you like to drink?
    easier: コーヒーですか、紅茶ですか。 | Coffee or tea?
    hints:
      - コーヒーを2つお願いします。 | Two coffees, please.
      - 紅茶をください。 | Tea, please.
    replies:
      - when: $drink+チーズケーキ
        goal: drink
        remember: order
        next: sold_out
        say: $drinkですね。すみません、チーズケーキは売り切れなんです。 | $drink, certainly. I'm sorry, the cheesecake has sold out.
      - when: $drink
        goal: drink
        remember: order
        say: $drinkですね。 | $drink, certainly.
      - when: $alcohol
        next: stay
        say: すみません、お酒はないんです。 | Sorry, we don't serve alcohol.
      - when: edible
        next: stay
        say: 食べ物は、あとで伺いますね。 | I'll take your food order in a moment.
  place:
    ask: 店内ですか、お持ち帰りですか。 | To have here or to take away?
    easier: ここで飲みますか。 | Will you drink it here?
    hints:
      - 店内でお願いします。 | For here, please.
      - 持ち帰りで。 | To take away.
    replies:
      - when: 持ち帰り 持ち帰る 持って帰る 持っていく テイクアウト 外 no
        say: お持ち帰りですね。 | To take away.
      - when: 店内 ここ 中 こちら 店 イートイン yes
        say: 店内ですね。 | For here.
  cake:
    ask: ケーキもいかがですか。チーズケーキが人気です。 | Would you like cake too? The cheesecake is popular.
    easier: チーズケーキを食べますか。 | Will you have cheesecake?
    hints:
      - じゃあ、チーズケーキをお願いします。 | The cheesecake, then, please.
      - いいえ、大丈夫です。 | No, thank you.
    replies:
      - when: チョコ プリン
        goal: cake
        next: pay
        say: はい、そちらもご用意します。 | Certainly, I'll get that too.
      - when: no_thanks
        next: pay
        say: かしこまりました。 | Certainly.
      - when: accept ケーキ 食べる $count おいしい
        say: あ、すみません。チーズケーキは売り切れでした。 | Oh, I'm sorry. The cheesecake has sold out.
  sold_out:
    ask: チョコレートケーキかプリンはいかがですか。 | How about chocolate cake or pudding?
    easier: チョコレートケーキですか、プリンですか。 | Chocolate cake or pudding?
    hints:
      - じゃあ、プリンにします。 | I'll have the pudding, then.
      - チョコレートケーキをください。 | Chocolate cake, please.
    replies:
      - when: either
        goal: cake
        say: では、おすすめのプリンをご用意します。 | Then I'll get you the pudding. It's our best.
      - when: プリン+!チョコ
        goal: cake
        say: プリンですね。 | The pudding.
      - when: チョコ チョコレート ケーキ+!チーズ
        goal: cake
        say: チョコレートケーキですね。 | The chocolate cake.
      - when: no_thanks だけ
        say: わかりました。すみません。 | I understand. Sorry about that.
  pay:
    ask: お支払いはどうしますか。 | How would you like to pay?
    easier: 現金ですか、カードですか。 | Cash or card?
    hints:
      - カードでお願いします。 | By card, please.
      - 現金で。 | Cash.
    replies:
      - when: card mobile_pay ask_payment
        goal: pay
        say: はい、こちらにタッチしてください。$order、すぐにご用意します。 | Tap here, please. $order coming right up.
      - when: cash
        goal: pay
        say: ありがとうございます。$order、すぐにご用意します。 | Thank you. $order coming right up.
anytime:
  - when: ask_price
    say: 飲み物は400円、ケーキは500円です。 | Drinks are 400 yen and cakes are 500.
  - when: ask_advice メニュー 何+ある+question
    say: コーヒー、紅茶、ジュースがあります。おすすめはカフェラテです。 | We have coffee, tea and juice. I recommend the latte.
  - when: ask_payment
    say: はい、お使いいただけます。 | Yes, we take that.
  - when: トイレ お手洗い
    say: お手洗いは奥の右側です。 | The toilet is at the back, on the right.
  - when: ワイファイ WiFi Wi-Fi
    say: はい、無料で使えます。 | Yes, it's free to use.
