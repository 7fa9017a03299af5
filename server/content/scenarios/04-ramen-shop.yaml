slug: ramen-shop
title: Ramen for lunch
description: Get a seat and order ramen. Check what arrives at your table.
role: a waiter at a busy ramen shop
unit: eating-out
level: beginner
register: polite
voice: male
goals: { seat: Get a seat, order: Order ramen, bill: Ask for the bill }
opening: いらっしゃいませ！ | Welcome!
words:
  ramen: { 味噌/みそ: miso, しょうゆ/醤油: soy sauce, 塩/しお: salt, とんこつ/豚骨: pork broth }
states:
  seat:
    ask: 何名様《なんめいさま》ですか。 | How many of you?
    easier: 1人ですか、2人ですか。 | One person or two?
    hints:
      - 2人です。 | Two of us.
      - 1人です。 | Just me.
    replies:
      - when: $people+大人 $people+子供
        goal: seat
        say: ご家族ですね。テーブル席へどうぞ。 | A family? Take a table, please.
      - when: $people
        goal: seat
        say: $peopleですね。こちらへどうぞ。 | $people. This way, please.
      - when: $number $count 私だけ alone
        goal: seat
        say: はい、こちらへどうぞ。 | This way, please.
  order:
    ask: 味噌、しょうゆ、塩があります。ご注文は？ | We have miso, soy sauce and salt. What will you have?
    easier: 味噌ラーメンですか、塩ラーメンですか。 | Miso ramen or salt ramen?
    hints:
      - 味噌ラーメンをお願いします。 | Miso ramen, please.
      - しょうゆラーメンをください。 | Soy sauce ramen, please.
    replies:
      - when: $ramen+$count
        goal: order
        remember: order
        say: $ramenラーメン、$countですね。 | $ramen ramen ×$count.
      - when: $ramen
        goal: order
        remember: order
        say: $ramenラーメンですね。 | $ramen ramen.
      - when: ラーメン
        next: stay
        say: はい。味はどれにしますか。 | Sure. Which flavour?
  drink:
    ask: お飲み物は？ | Anything to drink?
    easier: お水ですか、ビールですか。 | Water or beer?
    hints:
      - お水をください。 | Water, please.
      - 大丈夫です。 | I'm fine, thanks.
    replies:
      - when: beverage
        say: $itですね。少々お待ちください。 | $it. One moment, please.
      - when: no_thanks
        say: はい。少々お待ちください。 | All right. One moment, please.
  wrong_dish:
    ask: お待たせしました。チャーハンです！ | Here you are. Fried rice!
    easier: チャーハンを頼みましたか。 | Did you order fried rice?
    hints:
      - すみません、頼んでいません。 | Sorry, I didn't order that.
      - ラーメンを頼みました。 | I ordered ramen.
    replies:
      - when: no ラーメン $ramen 間違い 間違える チャーハン+question
        say: あ、失礼しました！こちら、$orderラーメンです。 | Oh, I'm sorry! Here's your $order ramen.
      - when: thanks いただきます yes おいしい
        say: あ、すみません、間違えました！こちらが$orderラーメンです。 | Oh, sorry, my mistake! This is your $order ramen.
  bill:
    ask: お味はいかがでしたか。ほかにご注文は？ | How was it? Anything else?
    easier: お会計にしますか。 | Would you like the bill?
    hints:
      - おいしかったです。お会計お願いします。 | It was delicious. The bill, please.
      - ごちそうさまでした。 | Thank you for the meal.
    replies:
      - when: 会計 勘定 払う ask_price ごちそうさま チェック =はい =お願いします
        goal: bill
        say: ありがとうございます！お会計はレジでお願いします。またどうぞ！ | Thank you! Please pay at the till. Come again!
      - when: edible+ください edible+お願い beverage
        next: stay
        say: $itですね。すぐお持ちします。 | $it. I'll bring it right over.
      - when: good no_thanks いっぱい
        next: stay
        say: ありがとうございます！ | Thank you!
anytime:
  - when: ask_advice
    say: 味噌ラーメンが一番人気です。 | The miso ramen is the most popular.
  - when: ask_price+!会計+!全部
    say: ラーメンは、どれも900円です。 | All the ramen is 900 yen.
  - when: 辛《から》い+question
    say: いえ、辛《から》くないですよ。 | No, it isn't spicy.
  - when: ベジタリアン ~肉+question 肉なし -肉 -豚肉
    say: 塩ラーメンは、肉なしにできます。 | We can make the salt ramen without meat.
