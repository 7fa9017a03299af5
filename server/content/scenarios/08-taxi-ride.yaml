slug: taxi-ride
title: Taking a taxi
description: Tell the driver where to go, choose a route and say where to stop.
role: a taxi driver
unit: getting-around
level: beginner
register: polite
voice: male
goals: { destination: Give your destination, route: Choose a route, stop: Say where to stop }
opening: ご乗車ありがとうございます。 | Thanks for riding with us.
states:
  destination:
    ask: どちらまでですか。 | Where to?
    easier: 駅ですか、ホテルですか。 | The station or a hotel?
    hints:
      - 東京駅までお願いします。 | To Tokyo Station, please.
      - このホテルに行きたいです。 | I'd like to go to this hotel.
    replies:
      - when: $thing+!住所 $venue $outing $japan_place
        goal: destination
        say: $itですね。わかりました。 | $it. Right you are.
      - when: 住所 ここ+まで ここ+行く
        goal: destination
        say: こちらの住所ですね。わかりました。 | This address? Right you are.
  hurry:
    ask: あれ、道が混んでいますね。お急ぎですか。 | Oh dear, the traffic's bad. Are you in a hurry?
    easier: 急ぎますか。 | Do you need to hurry?
    hints:
      - はい、急いでいます。 | Yes, I'm in a hurry.
      - いいえ、大丈夫です。 | No, it's fine.
    replies:
      - when: -時間 急ぐ 早く 遅れる $time 少し+!negative ちょっと+!negative
        say: では、急ぎましょう。 | Then let's get a move on.
      - when: no_thanks ゆっくり 時間がある
        say: よかったです。 | That's good.
      - when: "yes"
        say: では、急ぎましょう。 | Then let's get a move on.
  route:
    ask: 高速は早いですが、800円かかります。使いますか。 | The expressway is quicker but costs 800 yen. Shall I take it?
    easier: 早い道と安い道、どちらがいいですか。 | The quick way or the cheap way?
    hints:
      - はい、高速でお願いします。 | Yes, the expressway, please.
      - このままでいいです。 | This way is fine.
    replies:
      - when: このまま 安い 普通 下の道 高い+reason 高すぎ no_thanks
        goal: route
        say: では、このまま行きますね。 | We'll stay on this road, then.
      - when: 高速 早い 速い accept either
        goal: route
        say: では、高速に乗りますね。 | We'll take the expressway, then.
      - when: 高い
        next: stay
        say: そうですね。 | It is, rather.
  stop:
    ask: もうすぐです。どこで止めますか。 | Nearly there. Where shall I stop?
    easier: ここでいいですか。 | Is here all right?
    hints:
      - ここで止めてください。 | Please stop here.
      - あの信号の前でお願いします。 | Just before those lights, please.
    replies:
      - when: ここ そこ あそこ この辺 前 角《かど》 信号 入り口 入口 右 左 近く 止める 降りる $venue either yes
        goal: stop
        say: はい、止めますね。 | Right, pulling over.
  pay:
    ask: 着きました。2400円です。 | Here we are. That's 2,400 yen.
    easier: 現金ですか、カードですか。 | Cash or card?
    hints:
      - カードでいいですか。 | Is a card all right?
      - はい、どうぞ。 | Here you are.
    replies:
      - when: 領収書 レシート
        say: はい、領収書です。ありがとうございました。 | Here's your receipt. Thank you.
      - when: card mobile_pay
        say: はい、使えますよ。ありがとうございました。 | Yes, that's fine. Thank you.
      - when: cash どうぞ yes thanks これで
        say: ありがとうございました。お忘れ物のないように。 | Thank you. Don't leave anything behind.
anytime:
  - when: ask_how_long
    say: 20分ぐらいです。高速なら10分です。 | About twenty minutes, or ten by expressway.
  - when: ask_price
    say: 2000円から3000円ぐらいです。 | Between 2,000 and 3,000 yen.
