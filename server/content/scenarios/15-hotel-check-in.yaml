slug: hotel-check-in
title: Checking in
description: Check in at your hotel. Your room isn't quite what you booked.
role: a hotel receptionist
unit: travel
level: elementary
register: polite
voice: female
goals: { name: Give your booking, room: Sort out the room, ask: Ask about the hotel }
opening: いらっしゃいませ。チェックインですね。 | Welcome. Checking in?
states:
  name:
    ask: ご予約のお名前をお願いします。 | What name is the booking under?
    easier: お名前は？ | Your name?
    hints:
      - ブラウンです。 | It's Brown.
      - 予約したリーです。 | I have a booking. The name is Lee.
    replies:
      - when: $name
        goal: name
        say: $name様ですね。 | $name, thank you.
      - when: yes チェックイン 予約
        next: stay
        say: かしこまりました。 | Certainly.
  nights:
    ask: 何泊《なんぱく》のご予定ですか。 | How many nights are you staying?
    easier: 1泊ですか、2泊ですか。 | One night or two?
    hints:
      - 2泊です。 | Two nights.
      - 日曜日までです。 | Until Sunday.
    replies:
      - when: $duration
        say: $durationですね。 | $duration, that's right.
      - when: $day
        say: $dayまでですね。 | Until $day.
      - when: $number $count 二日《ふつか》 三日《みっか》 四日《よっか》 一晩《ひとばん》
        say: はい、確認できました。 | Yes, I have it here.
  room:
    ask: 申し訳ありません、禁煙のお部屋が満室でして。喫煙のお部屋でもよろしいですか。 | I'm sorry, our non-smoking rooms are full. Would a smoking room be all right?
    easier: たばこの部屋でもいいですか。 | Is a smoking room OK?
    hints:
      - 禁煙の部屋を予約したんですが。 | But I booked a non-smoking room.
      - はい、大丈夫です。 | Yes, that's fine.
    replies:
      - when: 禁煙 no 困る ほか 他 別の 嫌 アレルギー
        say: 失礼しました。すぐお調べします。 | I do apologise. Let me check.
      - when: accept
        goal: room
        next: ask
        say: ありがとうございます。お詫びに朝食を無料にいたします。 | Thank you. Breakfast is on us, by way of apology.
  other_room:
    ask: 和室なら禁煙でご用意できます。同じ料金ですが、いかがですか。 | We have a non-smoking Japanese-style room at the same price. How about that?
    easier: 畳の部屋でもいいですか。 | Is a tatami room OK?
    hints:
      - それでお願いします。 | I'll take that, please.
      - ベッドの部屋がいいです。 | I'd prefer a room with a bed.
    replies:
      - when: ベッド 洋室 decline
        goal: room
        say: では、特別にスイートをご用意します。 | In that case, we'll give you the suite.
      - when: accept 和室 畳 thanks
        goal: room
        say: では、和室をご用意します。 | The Japanese-style room it is.
  ask:
    ask:
      - こちらが鍵です。何かご質問はありますか。 | Here's your key. Do you have any questions?
      - ほかにご質問はありますか。 | Any other questions?
    easier: 朝食やチェックアウトの時間は大丈夫ですか。 | Do you know the breakfast and check-out times?
    hints:
      - 朝ごはんは何時からですか。 | What time does breakfast start?
      - 大丈夫です。ありがとうございます。 | That's all, thank you.
    replies:
      - when: no_thanks thanks okay
        say: ごゆっくりお過ごしください。 | Enjoy your stay.
anytime:
  - when: 朝ごはん 朝ご飯 朝食 レストラン
    goal: ask
    say: 朝食は7時から9時まで、1階のレストランです。 | Breakfast is from seven to nine in the ground-floor restaurant.
  - when: チェックアウト
    goal: ask
    say: チェックアウトは10時です。 | Check-out is at ten.
  - when: ワイファイ WiFi Wi-Fi パスワード インターネット
    goal: ask
    say: パスワードは、お部屋の机の上にあります。 | The password is on the desk in your room.
  - when: 風呂 温泉
    goal: ask
    say: 大浴場は最上階で、夜12時までです。 | The baths are on the top floor, open until midnight.
  - when: コンビニ 駅+question エレベーター
    goal: ask
    say: そちらの角を曲がって、すぐです。 | It's just round that corner.
  - when: 荷物
    goal: ask
    say: お荷物はフロントでお預かりできます。 | We can keep your luggage at the front desk.
