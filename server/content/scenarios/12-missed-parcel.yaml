slug: missed-parcel
title: A parcel at the door
description: A courier is on the intercom, but you can't take both parcels right now.
role: a courier
unit: daily-life
level: elementary
register: polite
voice: male
goals: { name: Confirm your name, day: Pick a day, time: Pick a time }
opening: こんにちは、宅配便です。 | Hello, I have a delivery.
states:
  name:
    ask: お名前を確認してもいいですか。 | May I check your name?
    easier: お名前は？ | Your name?
    hints:
      - はい、スミスです。 | Yes, it's Smith.
    replies:
      - when: $name
        goal: name
        say: $name様ですね。 | $name, thank you.
      - when: accept どうぞ
        next: stay
  sign:
    ask: こちらにサインをお願いします。 | Please sign here.
    easier: ここに名前を書いてください。 | Write your name here, please.
    hints:
      - はい、ここですか。 | Sure. Here?
      - ペンを借りてもいいですか。 | May I borrow a pen?
    replies:
      - when: ペン
        say: はい、どうぞ。 | Here you are.
      - when: question
        say: はい、その枠の中にお願いします。ローマ字で大丈夫です。 | Yes, in that box, please. Roman letters are fine.
      - when: accept どうぞ 書く
        say: ありがとうございます。 | Thank you.
  day:
    ask: すみません、もう1つの荷物を営業所に忘れてしまって。いつならご在宅ですか。 | I'm sorry, I left your other parcel at the depot. When will you be at home?
    easier: 明日は家にいますか。 | Will you be at home tomorrow?
    hints:
      - 明日は家にいます。 | I'm at home tomorrow.
      - 土曜日にお願いします。 | Saturday, please.
    replies:
      - when: $day+!busy $day+okay
        goal: day
        say: $dayですね。 | $day, then.
      - when: 週末
        goal: day
        say: では、土曜日に伺います。 | I'll come on Saturday, then.
      - when: either yes
        goal: day
        say: では、明日伺います。 | I'll come tomorrow, then.
      - when: unavailable
        next: stay
        say: では、何曜日《なんようび》がいいですか。 | Which day would suit you, then?
  time:
    ask: 何時ごろがよろしいですか。 | What time would suit you?
    easier: 午前と午後、どちらがいいですか。 | Morning or afternoon?
    may_be_answered_early: true
    hints:
      - 午前中がいいです。 | The morning would be good.
      - 7時ごろにお願いします。 | Around seven, please.
    replies:
      - when: $time 午前 午後 朝 昼 夕方 夜
        goal: time
        say:
          - $timeごろにお届けします。ご迷惑をおかけしました。 | I'll bring it at about $time. Sorry for the trouble.
          - その時間にお届けします。ご迷惑をおかけしました。 | I'll bring it then. Sorry for the trouble.
      - when: either 一日中《いちにちじゅう》
        goal: time
        say: では、午前中にお届けします。ご迷惑をおかけしました。 | I'll bring it in the morning, then. Sorry for the trouble.
anytime:
  - when: 誰から どこから
    say: 海外からのお荷物です。 | It's from overseas.
