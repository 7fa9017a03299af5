slug: client-visit
title: Receiving a client
description: An important client arrives early, and your manager is still in a meeting.
role: Takahashi of Sakura Industries, a visiting client
unit: keigo-with-clients
level: advanced
register: formal
voice: female
goals: { welcome: Welcome her, explain: Explain the wait, offer: Offer a drink }
states:
  welcome:
    ask: 恐れ入ります。さくら工業の高橋と申します。山田部長と3時にお約束しております。 | Excuse me. I'm Takahashi of Sakura Industries. I have a three o'clock with Mr Yamada.
    easier: こんにちは。高橋と申します。 | Good afternoon. My name is Takahashi.
    hints:
      - 高橋様、お待ちしておりました。 | We've been expecting you, Ms Takahashi.
      - いつもお世話になっております。 | Thank you for your continued business.
    replies:
      - when: 待つ お待ち 世話 いらっしゃいませ ようこそ お越し 案内 どうぞ greeting okay thanks
        goal: welcome
        say: お世話になっております。 | Thank you for having me.
  explain:
    ask: 少し早く着いてしまいまして。山田部長はいらっしゃいますか。 | I'm afraid I'm a little early. Is Mr Yamada in?
    easier: 山田さんは、今会議中ですか。 | Is Mr Yamada in a meeting?
    hints:
      - 申し訳ございません。山田はただいま会議中でございます。 | I'm very sorry. Yamada is in a meeting at present.
      - あいにく、席を外しております。 | Unfortunately, he is away from his desk.
    replies:
      - when: 会議 外す 外出 打ち合わせ ミーティング 電話中 no 待つ 参る 呼ぶ yes
        goal: explain
        say: さようでございますか。 | I see.
  wait:
    ask: どのくらいかかりそうでしょうか。4時には失礼しなければならないのですが。 | How long is he likely to be? I have to leave by four.
    easier: 10分ぐらいですか。 | About ten minutes?
    hints:
      - あと10分ほどで参ります。 | He will be here in about ten minutes.
      - すぐに確認してまいります。 | I will go and check at once.
    replies:
      - when: $duration
        say: $durationでしたら、待たせていただきます。 | If it's $duration, I'll wait.
      - when: $time すぐ まもなく もうすぐ 確認 呼ぶ 少々 yes
        say: 恐れ入ります。では、待たせていただきます。 | Thank you. I'll wait, then.
  offer:
    ask: それにしても、今日は暑いですね。喉が渇いてしまいました。 | It's so hot today, isn't it? I'm quite parched.
    easier: 何か飲み物をいただけますか。 | Might I have something to drink?
    hints:
      - 冷たいお茶はいかがですか。 | Would you care for some cold tea?
      - ただいまお飲み物をお持ちいたします。 | I will bring you a drink straight away.
    replies:
      - when: $drink
        goal: offer
        say: では、$drinkをいただきます。 | $drink would be lovely.
      - when: 飲み物 飲む 召し上がる 持つ 用意 かしこまりました
        goal: offer
        say: ありがとうございます。では、冷たいお茶をお願いいたします。 | Thank you. Some cold tea, then, please.
  card:
    ask: ご丁寧にどうも。失礼ですが、お名前を伺ってもよろしいですか。 | That's very kind. May I ask your name?
    easier: お名前は？ | Your name?
    hints:
      - 申し遅れました。営業部のキムと申します。 | Forgive me for not saying so earlier. I'm Kim, from Sales.
    replies:
      - when: $name
        say: $name様ですね。今後ともよろしくお願いいたします。 | $name. I look forward to working with you.
