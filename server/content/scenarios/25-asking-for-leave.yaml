slug: asking-for-leave
title: Asking for time off
description: You need a day off next week, and your manager has a lot on.
role: the learner's section manager
unit: at-work
level: advanced
register: polite
voice: female
goals: { request: Ask for leave, solve: Solve the clash, thank: Close politely }
states:
  request:
    ask: お疲れさまです。相談というのは何《なん》ですか。 | Hello. What did you want to discuss?
    easier: お休みの相談ですか。 | Is it about time off?
    hints:
      - 来週、お休みをいただきたいのですが。 | I'd like to take some time off next week.
      - 有給を取らせていただけないでしょうか。 | Might I take some paid leave?
    replies:
      - when: 休み 休む 有給 有休 休暇 yes
        goal: request
        say: お休みですね。 | Time off, I see.
  day:
    ask: いつですか。 | When?
    easier: 何曜日《なんようび》ですか。 | Which day?
    may_be_answered_early: true
    hints:
      - 来週の金曜日です。 | Next Friday.
    replies:
      - when: $day
        remember: leave_day
        say: $dayですか。 | $day?
      - when: 来週 来月 $month $duration
        say: なるほど。 | I see.
  reason:
    ask: 差し支えなければ、理由を聞いてもいいですか。 | May I ask why, if you don't mind?
    easier: 旅行ですか、家族の用事ですか。 | A trip, or a family matter?
    hints:
      - 国から両親が来るんです。 | My parents are visiting from home.
      - 私用がありまして。 | It's a personal matter.
    replies:
      - when: 病院 通院 手術 検査 歯医者 葬式 ~体調 病気
        say: それは休んだほうがいいですね。 | Then you should certainly take the day.
      - when: 結婚式 結婚
        say: それはおめでたいですね。 | How lovely.
      - when: person 旅行 帰国 帰る place
        say: それは大事な時間ですね。 | That's time well spent.
      - when: 私用 用事 個人 プライベート ビザ 手続き 引っ越し 試験 役所 negative
        say: わかりました。 | I understand.
  clash:
    ask: ただ、その日はお客様との会議がありますよね。どうしましょうか。 | You have a client meeting that day, though. What shall we do?
    easier: 誰かに頼みますか、会議の日を変えますか。 | Will you ask someone to cover, or move the meeting?
    hints:
      - 佐藤さんに代わりをお願いしてみます。 | I'll ask Sato to cover for me.
      - 会議の日程を変更していただけるか、確認します。 | I'll see whether the meeting can be moved.
    replies:
      - when: 代わり 代わる 頼む お願い 引き継ぐ 引き継ぎ 任せる 同僚
        goal: solve
        say: では、引き継ぎをしっかりお願いします。 | Then make sure that you hand over properly.
      - when: オンライン リモート 午後 午前 半日《はんにち》 出る 参加 出席
        goal: solve
        say: 会議に出てもらえるなら、助かります。 | If you can join the meeting, that's a help.
      - when: 変更 変える ずらす 別の日 他の日 ほかの日 調整 延期 $day 連絡
        goal: solve
        say: 日程を調整できるなら、問題ありません。 | If the dates can be rearranged, that's no problem.
      - when: 資料 準備
        goal: solve
        say: 資料があれば、私が代わりに出ましょう。 | If the materials are ready, I'll go in your place.
  thank:
    ask: あとは、申請を出しておいてください。 | Go ahead and put in the request, then.
    easier: 休んでいいですよ。 | You can have the day off.
    hints:
      - ありがとうございます。ご迷惑をおかけします。 | Thank you. I'm sorry for the trouble.
    replies:
      - when: closing sorry 迷惑
        goal: thank
        say: いえいえ。休みのときは、仕事を忘れてくださいね。 | Not at all. Forget about work while you're off.
