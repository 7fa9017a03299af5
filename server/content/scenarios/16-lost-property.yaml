slug: lost-property
title: Lost property
description: You left something on the train. Describe it at the lost property office.
role: a clerk at a station's lost property office
unit: travel
level: elementary
register: polite
voice: male
goals: { report: Say what you lost, describe: Describe it, claim: Get it back }
states:
  report:
    ask: 忘れ物ですか。何《なに》をなくしましたか。 | Lost something? What was it?
    easier: かばんですか、財布ですか。 | A bag or a wallet?
    hints:
      - 電車にかばんを忘れました。 | I left my bag on the train.
      - 財布をなくしました。 | I've lost my wallet.
    replies:
      - when: $belonging $clothes $instrument $thing+!電車 -$thing+-見つかる -$belonging+-見つかる
        goal: report
        remember: item
        say: $itですね。それは大変。 | Your $it? Oh dear.
  when:
    ask: 何時ごろの電車でしたか。 | About what time was the train?
    easier: 朝ですか、午後ですか。 | Morning or afternoon?
    hints:
      - 9時ごろです。 | Around nine.
      - 30分ぐらい前です。 | About half an hour ago.
    replies:
      - when: $time
        say: $timeごろですね。 | Around $time.
      - when: $duration+前
        say: $duration前ですね。 | $duration ago.
      - when: 朝 今朝 午前 午後 昼 夜 さっき 昨日 夕方 unsure
        say: わかりました。広めに調べてみます。 | I see. I'll check a few trains.
  describe:
    ask: どんな$itemですか。色を教えてください。 | What's it like? Tell me the colour.
    easier: 何色《なにいろ》ですか。黒ですか、白ですか。 | What colour? Black? White?
    hints:
      - 黒くて、小さいです。 | It's black and small.
      - 青です。 | It's blue.
    replies:
      - when: $colour
        goal: describe
        say: $colourですね。少々お待ちください。 | $colour. One moment, please.
      - when: 大きい 小さい 革 新しい 古い
        next: stay
        say: なるほど。色は？ | I see. And the colour?
  wrong_item:
    ask: 「山田」と名前が書いてありますが、これですか。 | This one has the name Yamada on it. Is it yours?
    easier: あなたは山田さんですか。 | Are you Yamada?
    hints:
      - いいえ、私のじゃありません。 | No, that's not mine.
      - 似ていますが、違います。 | It's similar, but no.
    replies:
      - when: no 似る $name+!山田
        say: 失礼しました。あ、もう1つ届いていました。こちらですね。 | My apologies. Ah, another one was handed in. This must be it.
      - when: yes それです これです
        say: よく見てください。あ、もう1つありました。こちらのほうですね。 | Take a good look. Ah, there's another. This must be the one.
  claim:
    ask: 何か身分証はお持ちですか。 | Do you have any ID?
    easier: パスポートはありますか。 | Do you have your passport?
    hints:
      - はい、パスポートがあります。 | Yes, I have my passport.
      - すみません、今は持っていません。 | Sorry, I don't have any on me.
    replies:
      - when: パスポート 在留カード 免許 学生証 どうぞ yes
        goal: claim
        say: 確認しました。はい、$itemをどうぞ。見つかってよかったですね。 | That's fine. Here's your $item. I'm glad it turned up.
      - when: no 中に ホテル
        goal: claim
        say: では、こちらにお名前と電話番号をお願いします。はい、$itemをどうぞ。 | Then write your name and number here, please. Here's your $item.
