- intent: work-leaving-first
  meaning: I'm off home now.
  casual:
    jp: お先に。お疲れ！
    reading: おさきに。おつかれ！
  polite:
    jp: お先に失礼します。
    reading: おさきにしつれいします。
  formal:
    jp: 本日はこれで失礼いたします。
    reading: ほんじつはこれでしつれいいたします。
- intent: work-spare-a-moment
  meaning: Could you spare a moment?
  casual:
    jp: 今、手空いてる？
    reading: いま、てあいてる？
  polite:
    jp: 今、少し時間をもらえますか。
    reading: いま、すこしじかんをもらえますか。
  formal:
    jp: 少々お時間をいただけますでしょうか。
    reading: しょうしょうおじかんをいただけますでしょうか。
- intent: work-look-this-over
  meaning: Please look this over.
  casual:
    jp: これ、ざっと見といて。
    reading: これ、ざっとみといて。
  polite:
    jp: この資料、チェックをお願いします。
    reading: このしりょう、チェックをおねがいします。
  formal:
    jp: こちらの資料にお目通しいただけますか。
    reading: こちらのしりょうにおめとおしいただけますか。
- intent: work-ask-progress
  meaning: How is it coming along?
  casual:
    jp: あれ、どこまで進んだ？
    reading: あれ、どこまですすんだ？
  polite:
    jp: 進捗はどうですか。
    reading: しんちょくはどうですか。
  formal:
    jp: 進捗状況はいかがでしょうか。
    reading: しんちょくじょうきょうはいかがでしょうか。
- intent: work-on-track
  meaning: It's on schedule.
  casual:
    jp: いい感じに進んでる。
    reading: いいかんじにすすんでる。
  polite:
    jp: 予定どおり進んでいます。
    reading: よていどおりすすんでいます。
  formal:
    jp: 滞りなく進んでおります。
    reading: とどこおりなくすすんでおります。
- intent: work-behind-schedule
  meaning: We're a little behind.
  casual:
    jp: ちょっと押してる。
    reading: ちょっとおしてる。
  polite:
    jp: 作業が少し遅れています。
    reading: さぎょうがすこしおくれています。
  formal:
    jp: 若干の遅れが生じております。
    reading: じゃっかんのおくれがしょうじております。
- intent: work-when-needed
  meaning: When do you need it by?
  casual:
    jp: それ、いつまでに要る？
    reading: それ、いつまでにいる？
  polite:
    jp: いつまでに仕上げればいいですか。
    reading: いつまでにしあげればいいですか。
  formal:
    jp: 期日はいつごろをご希望でしょうか。
    reading: きじつはいつごろをごきぼうでしょうか。
- intent: work-start-now
  meaning: I'll get on to it at once.
  casual:
    jp: すぐやっとく。
  polite:
    jp: すぐに取りかかります。
    reading: すぐにとりかかります。
  formal:
    jp: 早急に対応いたします。
    reading: さっきゅうにたいおういたします。
- intent: work-leave-to-me
  meaning: Leave it to me.
  casual:
    jp: 任せといて。
    reading: まかせといて。
  polite:
    jp: 私に任せてください。
    reading: わたしにまかせてください。
  formal:
    jp: 私にお任せください。
    reading: わたくしにおまかせください。
- intent: work-hands-full
  meaning: I've got my hands full.
  casual:
    jp: 今、いっぱいいっぱい。
    reading: いま、いっぱいいっぱい。
  polite:
    jp: 今は手が離せないんです。
    reading: いまはてがはなせないんです。
  formal:
    jp: ただいま立て込んでおります。
    reading: ただいまたてこんでおります。
- intent: work-report-back
  meaning: I'll let you know as soon as I hear.
  casual:
    jp: わかったらすぐ言うね。
    reading: わかったらすぐいうね。
  polite:
    jp: わかり次第、知らせます。
    reading: わかりしだい、しらせます。
  formal:
    jp: 判明次第、ご報告いたします。
    reading: はんめいしだい、ごほうこくいたします。
- intent: work-raise-point
  meaning: May I raise one point?
  casual:
    jp: 一個だけいい？
    reading: いっこだけいい？
  polite:
    jp: 一点、確認してもいいですか。
    reading: いってん、かくにんしてもいいですか。
  formal:
    jp: 一点、申し上げてもよろしいでしょうか。
    reading: いってん、もうしあげてもよろしいでしょうか。
- intent: work-check-with-boss
  meaning: I'll check with my manager.
  casual:
    jp: 上に聞いてみる。
    reading: うえにきいてみる。
  polite:
    jp: 上司に確認してみます。
    reading: じょうしにかくにんしてみます。
  formal:
    jp: 上の者に確認いたします。
    reading: うえのものにかくにんいたします。
- intent: work-begin-meeting
  meaning: Let's begin the meeting.
  casual:
    jp: じゃ、始めよっか。
    reading: じゃ、はじめよっか。
  polite:
    jp: では、会議を始めます。
    reading: では、かいぎをはじめます。
  formal:
    jp: 定刻ですので、始めさせていただきます。
    reading: ていこくですので、はじめさせていただきます。
- intent: work-request-leave
  meaning: I'd like Friday off.
  casual:
    jp: 金曜、休んでもいい？
    reading: きんよう、やすんでもいい？
  polite:
    jp: 金曜日に有給を取りたいです。
    reading: きんようびにゆうきゅうをとりたいです。
  formal:
    jp: 金曜日に休暇をいただけますでしょうか。
    reading: きんようびにきゅうかをいただけますでしょうか。
- intent: work-working-from-home
  meaning: I'm working from home today.
  casual:
    jp: 今日は在宅なんだ。
    reading: きょうはざいたくなんだ。
  polite:
    jp: 今日は家で仕事をしています。
    reading: きょうはいえでしごとをしています。
  formal:
    jp: 本日は在宅で勤務しております。
    reading: ほんじつはざいたくできんむしております。
- intent: work-file-attached
  meaning: I've attached the file.
  casual:
    jp: ファイル、つけといたよ。
  polite:
    jp: ファイルを添付しました。
    reading: ファイルをてんぷしました。
  formal:
    jp: 資料を添付しておりますので、ご確認ください。
    reading: しりょうをてんぷしておりますので、ごかくにんください。
- intent: work-share-credit
  meaning: It's thanks to everyone.
  casual:
    jp: みんなのおかげだよ。
  polite:
    jp: 皆さんに助けてもらいました。
    reading: みなさんにたすけてもらいました。
  formal:
    jp: 皆様のお力添えのおかげでございます。
    reading: みなさまのおちからぞえのおかげでございます。
