- intent: ask-which-day-suits
  meaning: Which day suits you?
  casual:
    jp: 何曜日がいい？
    reading: なんようびがいい？
  polite:
    jp: 何曜日が都合いいですか。
    reading: なんようびがつごういいですか。
  formal:
    jp: 何曜日がご都合よろしいでしょうか。
    reading: なんようびがごつごうよろしいでしょうか。
- intent: ask-if-free-next-week
  meaning: Are you free next week?
  casual:
    jp: 来週、空いてる？
    reading: らいしゅう、あいてる？
  polite:
    jp: 来週、時間ありますか。
    reading: らいしゅう、じかんありますか。
  formal:
    jp: 来週のご予定はいかがでしょうか。
    reading: らいしゅうのごよていはいかがでしょうか。
- intent: say-any-day-works
  meaning: Any time is fine.
  casual:
    jp: いつでもいいよ。
  polite:
    jp: いつでも大丈夫です。
    reading: いつでもだいじょうぶです。
  formal:
    jp: いつでも結構でございます。
    reading: いつでもけっこうでございます。
- intent: say-day-is-taken
  meaning: I already have plans that day.
  casual:
    jp: その日、予定あるんだ。
    reading: そのひ、よていあるんだ。
  polite:
    jp: その日はちょっと用事があるんです。
    reading: そのひはちょっとようじがあるんです。
  formal:
    jp: あいにく、その日は先約がございます。
    reading: あいにく、そのひはせんやくがございます。
- intent: ask-meeting-place
  meaning: Where shall we meet?
  casual:
    jp: どこ集合？
    reading: どこしゅうごう？
  polite:
    jp: どこで待ち合わせしましょうか。
    reading: どこでまちあわせしましょうか。
  formal:
    jp: どちらで待ち合わせいたしましょうか。
    reading: どちらでまちあわせいたしましょうか。
- intent: ask-when-to-come
  meaning: What time should I come?
  casual:
    jp: 何時に行けばいい？
    reading: なんじにいけばいい？
  polite:
    jp: 何時に行きましょうか。
    reading: なんじにいきましょうか。
  formal:
    jp: 何時に伺えばよろしいでしょうか。
    reading: なんじにうかがえばよろしいでしょうか。
- intent: warn-ten-minutes-late
  meaning: I'll be about ten minutes late.
  casual:
    jp: 10分ぐらい遅れそう。
    reading: じゅっぷんぐらいおくれそう。
  polite:
    jp: すみません、10分ぐらい遅れます。
    reading: すみません、じゅっぷんぐらいおくれます。
  formal:
    jp: 申し訳ございません、10分ほど遅れます。
    reading: もうしわけございません、じゅっぷんほどおくれます。
- intent: say-on-the-way
  meaning: I'm on my way.
  casual:
    jp: 今、向かってる。
    reading: いま、むかってる。
  polite:
    jp: 今、そっちに向かってます。
    reading: いま、そっちにむかってます。
  formal:
    jp: ただいま、そちらに向かっております。
    reading: ただいま、そちらにむかっております。
- intent: say-just-arrived
  meaning: I've just got here myself.
  casual:
    jp: こっちも今来たとこ。
    reading: こっちもいまきたとこ。
  polite:
    jp: 私も今着いたところです。
    reading: わたしもいまついたところです。
  formal:
    jp: 私も先ほど参ったところでございます。
    reading: わたしもさきほどまいったところでございます。
- intent: tell-to-start-without-me
  meaning: Start without me.
  casual:
    jp: 先に始めてて。
    reading: さきにはじめてて。
  polite:
    jp: 先に始めていてください。
    reading: さきにはじめていてください。
  formal:
    jp: どうぞお先に始めていらしてください。
    reading: どうぞおさきにはじめていらしてください。
- intent: ask-for-another-day
  meaning: Could we make it another day?
  casual:
    jp: 別の日でもいい？
    reading: べつのひでもいい？
  polite:
    jp: 別の日にしてもらえますか。
    reading: べつのひにしてもらえますか。
  formal:
    jp: 別の日に変更していただけないでしょうか。
    reading: べつのひにへんこうしていただけないでしょうか。
- intent: say-cannot-come-now
  meaning: I can't make it after all.
  casual:
    jp: 行けなくなっちゃった。
    reading: いけなくなっちゃった。
  polite:
    jp: 急用で行けなくなりました。
    reading: きゅうようでいけなくなりました。
  formal:
    jp: 急用で伺えなくなってしまいました。
    reading: きゅうようでうかがえなくなってしまいました。
- intent: offer-to-book
  meaning: I'll make the booking.
  casual:
    jp: 予約しとくね。
    reading: よやくしとくね。
  polite:
    jp: 私が予約しておきます。
    reading: わたしがよやくしておきます。
  formal:
    jp: 予約はこちらで手配いたします。
    reading: よやくはこちらでてはいいたします。
- intent: say-will-check-diary
  meaning: I'll check my diary.
  casual:
    jp: 予定、見てみるね。
    reading: よてい、みてみるね。
  polite:
    jp: 予定を確認してみます。
    reading: よていをかくにんしてみます。
  formal:
    jp: 予定を確認してまいります。
    reading: よていをかくにんしてまいります。
- intent: ask-to-bring-friend
  meaning: Can I bring a friend?
  casual:
    jp: 友達も呼んでいい？
    reading: ともだちもよんでいい？
  polite:
    jp: 友達を連れていってもいいですか。
    reading: ともだちをつれていってもいいですか。
  formal:
    jp: 友人と伺ってもよろしいでしょうか。
    reading: ゆうじんとうかがってもよろしいでしょうか。
- intent: ask-what-to-bring
  meaning: Shall I bring anything?
  casual:
    jp: 何か持ってく？
    reading: なにかもってく？
  polite:
    jp: 何か持っていきましょうか。
    reading: なにかもっていきましょうか。
  formal:
    jp: 何かお持ちいたしましょうか。
    reading: なにかおもちいたしましょうか。
- intent: ask-to-hear-when-decided
  meaning: Let me know when it's decided.
  casual:
    jp: 決まったら教えて。
    reading: きまったらおしえて。
  polite:
    jp: 決まったら連絡してください。
    reading: きまったられんらくしてください。
  formal:
    jp: 決まりましたら、お知らせいただけますか。
    reading: きまりましたら、おしらせいただけますか。
- intent: offer-to-fit-schedule
  meaning: I'll fit in with you.
  casual:
    jp: そっちに合わせるよ。
    reading: そっちにあわせるよ。
  polite:
    jp: 時間はそちらに合わせます。
    reading: じかんはそちらにあわせます。
  formal:
    jp: ご都合に合わせて伺います。
    reading: ごつごうにあわせてうかがいます。
