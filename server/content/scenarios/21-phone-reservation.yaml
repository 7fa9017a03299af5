slug: phone-reservation
title: Booking by phone
description: Ring a popular restaurant and book a table.
role: a restaurant host answering the phone
unit: phone-calls
level: intermediate
register: polite
voice: female
goals: { request: Ask for a table, time: Find a time that's free, name: Leave your name }
opening: お電話ありがとうございます。レストランさくらです。 | Thank you for calling Restaurant Sakura.
states:
  request:
    ask: ご予約でしょうか。お日にちはいつですか。 | Is it for a booking? Which day?
    easier: 何曜日《なんようび》がいいですか。 | Which day of the week?
    hints:
      - 金曜日に予約をお願いしたいんですが。 | I'd like to book for Friday.
      - 明日の夜、空《あ》いていますか。 | Do you have anything tomorrow evening?
    replies:
      - when: $day
        goal: request
        remember: booking_day
        say: $dayですね。 | $day.
      - when: $month $duration 週末
        goal: request
        say: はい、その日は営業しております。 | Yes, we're open that day.
      - when: 予約 yes
        next: stay
        say: ありがとうございます。 | Thank you.
  people:
    ask: 何名様《なんめいさま》でしょうか。 | For how many?
    easier: 何人《なんにん》ですか。 | How many people?
    may_be_answered_early: true
    hints:
      - 4人です。 | Four.
      - 2名でお願いします。 | For two, please.
    replies:
      - when: $people
        remember: party
        say: $peopleですね。 | $people.
      - when: $number $count
        say: かしこまりました。 | Certainly.
  time:
    ask: お時間は何時がよろしいですか。 | What time would you like?
    easier: 何時に来ますか。 | What time will you come?
    may_be_answered_early: true
    hints:
      - 7時でお願いします。 | Seven, please.
    replies:
      - when: $time
        say: 申し訳ございません、$timeは満席でして。 | I'm sorry, we're full at $time.
      - when: 夜 夕方 昼
        next: stay
  full:
    ask: 30分後か、カウンター席でしたらご用意できますが、いかがですか。 | We could do half an hour later, or seats at the counter. Would either suit?
    easier: 30分後でもいいですか。 | Is half an hour later all right?
    hints:
      - では、30分後でお願いします。 | Half an hour later, then, please.
      - カウンターで大丈夫です。 | The counter is fine.
    replies:
      - when: カウンター
        goal: time
        say: では、カウンター席をお取りします。 | I'll reserve the counter, then.
      - when: $time
        goal: time
        say: $timeですね。お取りできます。 | $time. Yes, we can do that.
      - when: accept $duration テーブル 後 待つ either
        goal: time
        say: では、30分後にテーブル席をお取りします。 | I'll reserve a table for half an hour later, then.
      - when: -カウンター
        next: stay
        say: では、30分後のテーブル席はいかがですか。 | Then how about a table half an hour later?
      - when: decline また
        next: end
        say: 申し訳ございません。またのお電話をお待ちしております。 | I'm very sorry. We hope to hear from you again.
  name:
    ask: お名前をお願いいたします。 | May I have your name?
    easier: お名前は？ | Your name?
    hints:
      - ジョンソンと申します。 | My name is Johnson.
    replies:
      - when: $name
        goal: name
        say:
          - $name様、$booking_dayに$partyで承りました。 | $name, I have you down for $party, $booking_day.
          - $name様、ご予約を承りました。 | $name, your booking is confirmed.
  allergy:
    ask: アレルギーや苦手なものはございますか。 | Any allergies, or anything you don't eat?
    easier: 食べられないものはありますか。 | Is there anything you can't eat?
    hints:
      - 特にありません。 | Nothing in particular.
      - 1人、えびが食べられません。 | One of us can't eat prawns.
    replies:
      - when: ベジタリアン ビーガン ヴィーガン
        say: 野菜のコースをご用意します。お待ちしております。 | We'll prepare the vegetable course. We look forward to seeing you.
      - when: ~edible ~$drink
        say: $itは使わないようにいたします。お待ちしております。 | We'll leave out the $it. We look forward to seeing you.
      - when: no nothing 大丈夫 either
        say: かしこまりました。お待ちしております。 | Very good. We look forward to seeing you.
anytime:
  - when: ask_price
    say: コースは4000円からです。 | Set menus start at 4,000 yen.
  - when: 個室
    say: 申し訳ございません、個室はないんです。 | I'm sorry, we have no private rooms.
