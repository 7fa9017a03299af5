slug: deadline-extension
title: Asking for more time
description: Your report is due tomorrow and isn't finished. Visit your professor's office.
role: Professor Kobayashi, strict but fair
unit: campus
level: intermediate
register: polite
voice: female
goals: { request: Ask for an extension, reason: Give a reason, date: Agree on a new date }
opening: はい、どうぞ。 | Come in.
states:
  request:
    ask: どうしましたか。 | What can I do for you?
    easier: レポートの相談ですか。 | Is it about the report?
    hints:
      - レポートの締め切りを延ばしていただけませんか。 | Could you extend the deadline for the report?
      - レポートが間に合いそうにないんです。 | I don't think I'll finish the report in time.
    replies:
      - when: ~締め切り ~締切 延ばす 延長 ~レポート -間に合う 待って ~提出 遅れる ~宿題 yes
        goal: request
        say: レポートの締め切りは明日でしたね。 | The report is due tomorrow, isn't it?
      - when: 相談 お願い 時間+question 失礼します
        next: stay
        say: いいですよ。何《なん》の相談ですか。 | Of course. What is it about?
  reason:
    ask: 間に合わない理由を聞かせてください。 | Tell me why it won't be ready.
    easier: 病気でしたか、忙しかったですか。 | Were you ill, or busy?
    hints:
      - 風邪で3日間寝込んでいたんです。 | I was in bed with a cold for three days.
      - 資料を集めるのに時間がかかってしまって。 | It took me a long time to gather sources.
    replies:
      - when: 風邪 病気 熱 ~体調 ~具合 入院 病院 けが インフルエンザ 痛い
        goal: reason
        say: それは大変でしたね。 | I'm sorry to hear that.
      - when: パソコン 壊れる 消える $relative 帰国
        goal: reason
        say: それは仕方がないですね。 | Well, that can't be helped.
      - when: ~資料 難しい 調べる 時間がかかる 日本語 ~データ
        goal: reason
        say: 確かに、難しいテーマですからね。 | It is a hard subject, I grant you.
      - when: hard work study 忘れる -時間 ほかの 他の
        goal: reason
        say: 正直なのはいいですが、計画も大事ですよ。 | I appreciate the honesty, but planning matters too.
  date:
    ask: いつまでなら出せますか。 | When could you hand it in?
    easier: 金曜日ですか、来週ですか。 | Friday, or next week?
    hints:
      - 来週の月曜日までには出せます。 | I can hand it in by next Monday.
      - 金曜日までに出します。 | I'll hand it in by Friday.
    replies:
      - when: 来週 週間 月曜 土曜 日曜 週末 来月
        say: それは困ります。金曜日に成績をつけるんです。 | That won't do. I'm marking on Friday.
      - when: $day
        goal: date
        next: goodbye
        say: では、$dayまで待ちましょう。 | I'll wait until $day, then.
      - when: $duration 二日《ふつか》 三日《みっか》 今週
        goal: date
        next: goodbye
        say: では、金曜日の朝まで待ちましょう。 | I'll wait until Friday morning, then.
  compromise:
    ask: 短くてもいいので、金曜日の朝までに出せませんか。 | It can be short. Could you manage Friday morning?
    easier: 金曜日でいいですか。 | Is Friday all right?
    hints:
      - わかりました。必ず出します。 | Understood. I'll make sure of it.
      - 金曜日の夕方でもよろしいですか。 | Would Friday evening be all right?
    replies:
      - when: 夕方 夜 午後 unavailable
        goal: date
        say: では、金曜日の5時まで。それ以上は待てませんよ。 | Five o'clock on Friday, then, and no later.
      - when: accept 頑張る 出す やってみ
        goal: date
        say: では、そうしましょう。 | That's settled, then.
  goodbye:
    ask: 次からは早めに相談してくださいね。 | Next time, come and see me sooner.
    easier: いいですね？ | All right?
    hints:
      - はい、気をつけます。ありがとうございました。 | I will. Thank you very much.
    replies:
      - when: closing sorry 気をつける
        say: では、がんばってください。 | Good luck with it.
anytime:
  - when: メール+question
    say: メールで送ってくれればいいですよ。 | You can send it by e-mail.
