slug: business-call
title: Taking a message
description: A client phones for a colleague who is out. Take the message accurately.
role: Ito of Aoba Bank, a client on the phone
unit: keigo-with-clients
level: advanced
register: formal
voice: male
goals: { absent: Say she's out, offer: Offer to help, confirm: Confirm the message }
opening: あおば銀行の伊藤と申します。いつもお世話になっております。 | This is Ito of Aoba Bank. Thank you for your continued support.
states:
  absent:
    ask: 鈴木様はいらっしゃいますでしょうか。 | Is Ms Suzuki available?
    easier: 鈴木さんは、今いますか。 | Is Ms Suzuki there now?
    hints:
      - 申し訳ございません。鈴木はただいま外出しております。 | I'm very sorry. Suzuki is out at the moment.
    replies:
      - when: 外出 外す 会議 出張 休み 不在 出かける no
        goal: absent
        say: さようでございますか。 | I see.
      - when: 待つ お待ち 確認 yes
        next: stay
        say: はい、お待ちします。あの、もしかして、ご不在ですか。 | Yes, I'll hold. Er, is she out, by any chance?
      - when: 世話
        next: stay
        say: こちらこそ。 | Likewise.
  return:
    ask: 何時ごろお戻りでしょうか。 | When do you expect her back?
    easier: 何時に戻りますか。 | What time will she be back?
    may_be_answered_early: true
    hints:
      - 4時ごろ戻る予定でございます。 | She is due back at about four.
    replies:
      - when: $time $day $duration
        say: $itですか。 | $it, I see.
      - when: 夕方 午後 来週 unsure negative かねます
        say: そうですか。 | I see.
  offer:
    ask: 困りましたね。私《わたくし》はこれから出張に出てしまうんです。 | That's awkward. I'm about to leave on a business trip.
    easier: 伝言をお願いできますか。 | Could I leave a message?
    hints:
      - よろしければ、ご伝言を承ります。 | I would be glad to take a message.
      - 戻り次第、折り返しお電話させましょうか。 | Shall I have her ring you as soon as she's back?
    replies:
      - when: 伝言 伝える 用件 メッセージ 承る 伺う accept
        goal: offer
        say: では、お願いいたします。 | Yes, please.
      - when: 折り返す 折り返し 電話 連絡 メール 携帯
        goal: offer
        say: 移動中は出られませんので、伝言をお願いいたします。 | I can't be reached while travelling, so I'll leave a message.
  confirm:
    ask: 火曜日の打ち合わせを、木曜日の2時に変更したいとお伝えください。念のため、復唱いただけますか。 | Please tell her that I'd like to move Tuesday's meeting to Thursday at two. Could you read that back?
    easier: 木曜日の2時です。繰り返してください。 | Thursday at two. Please repeat that.
    hints:
      - 木曜日の2時に変更でございますね。 | That's a change to Thursday at two.
    replies:
      - when: 木曜+2時 木曜+二時 木曜+にじ 木曜+14時
        goal: confirm
        say: はい、そのとおりです。 | Yes, that's right.
      - when: $day $time
        next: stay
        say: いえ、木曜日の2時です。もう一度よろしいですか。 | No, Thursday at two. Once more, if you would?
      - when: accept 伝える
        next: stay
        say: 恐れ入ります。日時を復唱いただけますか。 | Thank you. Would you read back the day and time?
  goodbye:
    ask: では、よろしくお伝えください。 | Please give her my regards.
    easier: よろしくお願いいたします。 | Thank you for your help.
    hints:
      - かしこまりました。確かに申し伝えます。 | Certainly. I will be sure to tell her.
    replies:
      - when: closing 伝える 申し伝える
        say: ありがとうございます。失礼いたします。 | Thank you. Goodbye.
