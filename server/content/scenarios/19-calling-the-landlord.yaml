slug: calling-the-landlord
title: Something's broken
description: Something in your flat has stopped working. Ask the landlord to have it fixed.
role: the learner's landlord
unit: home-and-city-office
level: intermediate
register: polite
voice: male
goals: { problem: Explain the problem, sooner: Respond to the delay, visit: Arrange a visit }
words:
  fixture: { エアコン/クーラー/冷房/暖房: the air conditioner, お湯/給湯器: the hot water, シャワー: the shower, トイレ: the toilet, お風呂/風呂: the bath, 電気/ライト: the lights, 水道/蛇口/水: the tap, 冷蔵庫: the fridge, 洗濯機: the washing machine, ドア: the door, 窓: the window, 鍵: the lock, ガス/コンロ: the cooker, インターネット/ネット: the internet }
states:
  problem:
    ask: はい、大家の山本です。どうしました？ | Yamamoto, the landlord, speaking. What's the matter?
    easier: 何《なに》が壊れましたか。エアコンですか、シャワーですか。 | What's broken? The air conditioner? The shower?
    hints:
      - エアコンが動かないんです。 | The air conditioner isn't working.
      - お湯が出なくなってしまいました。 | The hot water has stopped.
    replies:
      - when: ~$fixture ~$thing+壊れる ~$thing+故障 -$thing+-動く
        goal: problem
        remember: fixture
        say: $itですか。それは困りましたね。 | $it? That's a nuisance.
  onset:
    ask: いつからですか。 | Since when?
    easier: 今日からですか、昨日からですか。 | Since today, or since yesterday?
    may_be_answered_early: true
    hints:
      - 昨日の夜からです。 | Since last night.
      - 今朝からです。 | Since this morning.
    replies:
      - when: ~昨日 ~今朝 ~おととい ~昨夜 ~先週 ~さっき ~前から ~$day ~$duration ~朝から 週末 二日《ふつか》 三日《みっか》
        say: なるほど。業者に聞いてみますね。 | I see. Let me ask the repair firm.
  delay:
    ask: 修理は来週になるそうですが、それでもいいですか。 | They say that it'll be next week. Is that all right?
    easier: 来週まで待てますか。 | Can you wait until next week?
    hints:
      - もう少し早くなりませんか。 | Could it be any sooner?
      - はい、来週で大丈夫です。 | Yes, next week is fine.
    replies:
      - when: 早い 困る no 今週 今日 明日 すぐ 遅い 暑い 寒い 急ぐ hard
        goal: sooner
        say: そうですよね。では、明日私が見に行きます。 | No, of course. I'll come and look at it myself tomorrow.
      - when: accept 待つ
        goal: sooner
        say: すみませんね。では、月曜日に伺います。 | Sorry about that. We'll come on Monday, then.
  visit:
    ask: 何時ごろなら家にいますか。 | What time will you be at home?
    easier: 午前と午後、どちらがいいですか。 | Morning or afternoon?
    hints:
      - 6時以降なら家にいます。 | I'm at home after six.
      - 午前中でお願いします。 | The morning, please.
    replies:
      - when: $time
        goal: visit
        say: では、$timeに伺います。 | $time it is, then.
      - when: 午前 朝 either 一日中《いちにちじゅう》 ずっと
        goal: visit
        say: では、朝10時に伺います。 | Ten in the morning, then.
      - when: 午後 昼 夕方 夜
        goal: visit
        say: では、午後、お電話してから伺います。 | I'll ring before I come, later in the day.
  goodbye:
    ask: それまで、$fixtureには触らないでくださいね。 | Please leave $fixture alone until then.
    easier: では、よろしいですか。 | Is that all right, then?
    hints:
      - わかりました。よろしくお願いします。 | I will. Thank you.
    replies:
      - when: closing
        say: はい、失礼します。 | Goodbye.
anytime:
  - when: ask_price お金+question 費用 修理代
    say: 修理代はこちらで払いますよ。 | I'll cover the cost of the repair.
