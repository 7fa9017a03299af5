slug: client-complaint
title: A late delivery
description: A client rings because an order hasn't arrived. Apologise and put it right.
role: Nakamura of Yamato Trading, a displeased client
unit: apologies-and-favours
level: advanced
register: formal
voice: male
goals: { apologise: Apologise, solve: Offer a solution, prevent: Promise to prevent it }
opening: 大和《やまと》商事の中村です。 | This is Nakamura of Yamato Trading.
states:
  apologise:
    ask: 昨日届くはずの商品が、まだ届いていないのですが。 | The goods that were due yesterday still haven't arrived.
    easier: 商品が来ないんです。困っています。 | The goods haven't come. It's a real problem.
    hints:
      - ご迷惑をおかけして、誠に申し訳ございません。 | I sincerely apologise for the trouble.
    replies:
      - when: sorry 迷惑
        goal: apologise
        say: とにかく、状況を確認してください。 | Please just find out what's going on.
      - when: 確認 調べる 世話
        next: stay
        say: ええ。こちらは本当に困っているんですよ。 | Yes. This has put us in a very difficult position.
  cause:
    ask: 原因は何《なん》だったんですか。 | What was the cause?
    easier: そちらのミスですか、配送の遅れですか。 | Was it your mistake, or a shipping delay?
    hints:
      - 私《わたくし》どもの手違いで、発送が遅れておりました。 | Dispatch was delayed by an error on our side.
      - ただいま確認しております。 | We are looking into it now.
    replies:
      - when: 手違い ミス 間違い 間違える 忘れる 漏れ 不手際 システム 在庫
        say: そうですか。起きたことは仕方ありません。 | I see. What's done is done.
      - when: 配送 天候 雪 台風 渋滞 遅れる 遅れ 事故 トラブル 天気
        say: それなら、ひと言《こと》ご連絡いただきたかったですね。 | In that case, I would have appreciated a call.
      - when: 確認 調べる 調査 unsure
        say: では、わかり次第教えてください。 | Then let me know as soon as you find out.
  solve:
    ask: それで、いつ届けていただけますか。 | So when can you deliver?
    easier: 今日ですか、明日ですか。 | Today or tomorrow?
    hints:
      - 明日の午前中にはお届けいたします。 | We will deliver by tomorrow morning.
      - 本日中に、私《わたくし》が直接お持ちいたします。 | I will bring it myself today.
    replies:
      - when: 確認+!届ける 連絡+!届ける 折り返す
        say: 連絡だけでは困るんです。明日の朝一番で使うんですよ。 | A call alone won't do. We need it first thing tomorrow.
      - when: 本日 今日 直接 すぐ 至急 今から 夕方
        goal: solve
        next: prevent
        say: 今日中なら、なんとか間に合います。 | If it's today, we'll just about manage.
      - when: $day 来週 $duration $time 明朝 早く
        say: それでは間に合いません。明日の朝一番で使うんです。 | That's too late. We need it first thing tomorrow.
  sooner:
    ask: 一部だけでも、今日中に何《なん》とかなりませんか。 | Couldn't you get even part of it to us today?
    easier: 今日、少しだけ持ってこられますか。 | Can you bring some of it today?
    hints:
      - 承知いたしました。すぐに手配いたします。 | Certainly. I will arrange it at once.
      - 上司と相談して、折り返しお電話いたします。 | I will speak to my manager and ring you back.
    replies:
      - when: 相談 確認 折り返す 折り返し
        goal: solve
        say: では、30分以内にお返事をください。 | Then let me have an answer within half an hour.
      - when: accept 手配 届ける 持つ 本日 今日 送る
        goal: solve
        say: それなら助かります。 | That would help.
  prevent:
    ask: 今後は大丈夫なんでしょうね。 | I trust that this won't happen again?
    easier: 次は気をつけてくれますか。 | Will you take more care next time?
    hints:
      - 二度とこのようなことがないよう、確認を徹底いたします。 | We will check thoroughly so that this never happens again.
    replies:
      - when: ~二度と 徹底 気をつける 注意 再発 防止 確認 改善 約束 見直す ないよう accept
        goal: prevent
        say: わかりました。では、よろしくお願いします。 | Very well. I'll leave it with you.
