- intent: ask-for-room-tonight
  meaning: Is there a room for tonight?
  casual:
    jp: 今夜、部屋空いてる？
    reading: こんや、へやあいてる？
  polite:
    jp: 今夜、空いてる部屋はありますか。
    reading: こんや、あいてるへやはありますか。
  formal:
    jp: 今晩、空室はございますか。
    reading: こんばん、くうしつはございますか。
- intent: ask-to-leave-luggage
  meaning: Could you look after my luggage?
  casual:
    jp: 荷物、預かってくれる？
    reading: にもつ、あずかってくれる？
  polite:
    jp: 荷物を預けてもいいですか。
    reading: にもつをあずけてもいいですか。
  formal:
    jp: 荷物を預かっていただけますでしょうか。
    reading: にもつをあずかっていただけますでしょうか。
- intent: ask-check-out-time
  meaning: What time is check-out?
  casual:
    jp: チェックアウト、何時？
    reading: チェックアウト、なんじ？
  polite:
    jp: チェックアウトは何時までですか。
    reading: チェックアウトはなんじまでですか。
  formal:
    jp: チェックアウトの時間を伺えますか。
    reading: チェックアウトのじかんをうかがえますか。
- intent: ask-if-breakfast-included
  meaning: Is breakfast included?
  casual:
    jp: 朝ご飯、付いてる？
    reading: あさごはん、ついてる？
  polite:
    jp: 朝食付きですか。
    reading: ちょうしょくつきですか。
  formal:
    jp: 朝食は料金に含まれておりますでしょうか。
    reading: ちょうしょくはりょうきんにふくまれておりますでしょうか。
- intent: ask-to-stay-extra-night
  meaning: Can I stay one more night?
  casual:
    jp: もう1泊していい？
    reading: もういっぱくしていい？
  polite:
    jp: もう1泊できますか。
    reading: もういっぱくできますか。
  formal:
    jp: 1泊延長させていただけますか。
    reading: いっぱくえんちょうさせていただけますか。
- intent: ask-for-sights
  meaning: What's worth seeing here?
  casual:
    jp: この辺、何が有名？
    reading: このへん、なにがゆうめい？
    voice: male
  polite:
    jp: この辺の見どころはどこですか。
    reading: このへんのみどころはどこですか。
  formal:
    jp: この辺りの名所を教えていただけますか。
    reading: このあたりのめいしょをおしえていただけますか。
- intent: ask-someone-to-take-photo
  meaning: Could you take a photo for us?
  casual:
    jp: 写真撮ってくれる？
    reading: しゃしんとってくれる？
  polite:
    jp: 写真、撮ってもらえますか。
    reading: しゃしん、とってもらえますか。
  formal:
    jp: 写真を1枚撮っていただけませんか。
    reading: しゃしんをいちまいとっていただけませんか。
- intent: ask-if-photos-allowed
  meaning: May I take photos here?
  casual:
    jp: ここ、撮っていいの？
    reading: ここ、とっていいの？
  polite:
    jp: ここで写真を撮ってもいいですか。
    reading: ここでしゃしんをとってもいいですか。
  formal:
    jp: こちらで撮影してもよろしいでしょうか。
    reading: こちらでさつえいしてもよろしいでしょうか。
- intent: offer-to-take-photo
  meaning: Shall I take your photo?
  casual:
    jp: 撮ってあげようか？
    reading: とってあげようか？
  polite:
    jp: 写真、撮りましょうか。
    reading: しゃしん、とりましょうか。
  formal:
    jp: よろしければ、お撮りいたしましょうか。
    reading: よろしければ、おとりいたしましょうか。
- intent: ask-if-been-to-kyoto
  meaning: Have you been to Kyoto?
  casual:
    jp: 京都、行ったことある？
    reading: きょうと、いったことある？
  polite:
    jp: 京都に行ったことはありますか。
    reading: きょうとにいったことはありますか。
  formal:
    jp: 京都にいらっしゃったことはございますか。
    reading: きょうとにいらっしゃったことはございますか。
- intent: ask-where-staying
  meaning: Where are you staying?
  casual:
    jp: どこに泊まってるの？
    reading: どこにとまってるの？
  polite:
    jp: ホテルはどこですか。
  formal:
    jp: どちらにお泊まりでいらっしゃいますか。
    reading: どちらにおとまりでいらっしゃいますか。
- intent: ask-length-of-stay
  meaning: How long are you here for?
  casual:
    jp: いつまでこっちにいるの？
  polite:
    jp: 何泊する予定ですか。
    reading: なんぱくするよていですか。
  formal:
    jp: いつまでご滞在の予定でしょうか。
    reading: いつまでごたいざいのよていでしょうか。
- intent: say-here-for-sightseeing
  meaning: I'm here on holiday.
  casual:
    jp: 旅行で来てるんだ。
    reading: りょこうできてるんだ。
  polite:
    jp: 観光で来てます。
    reading: かんこうできてます。
  formal:
    jp: 観光で参りました。
    reading: かんこうでまいりました。
- intent: ask-to-change-flight
  meaning: Can I change my flight?
  casual:
    jp: 飛行機、変えられる？
    reading: ひこうき、かえられる？
  polite:
    jp: 便を変更できますか。
    reading: びんをへんこうできますか。
  formal:
    jp: 便の変更をお願いできますでしょうか。
    reading: びんのへんこうをおねがいできますでしょうか。
- intent: report-missing-suitcase
  meaning: My suitcase hasn't come out.
  casual:
    jp: スーツケースが出てこない。
    reading: スーツケースがでてこない。
  polite:
    jp: スーツケースが出てこないんです。
    reading: スーツケースがでてこないんです。
  formal:
    jp: 預けた荷物がまだ届いておりません。
    reading: あずけたにもつがまだとどいておりません。
- intent: give-souvenir
  meaning: Here's a souvenir for you.
  casual:
    jp: はい、これお土産。
    reading: はい、これおみやげ。
  polite:
    jp: お土産です。よかったらどうぞ。
    reading: おみやげです。よかったらどうぞ。
  formal:
    jp: 旅先のものですが、皆様で召し上がってください。
    reading: たびさきのものですが、みなさまでめしあがってください。
- intent: ask-how-trip-was
  meaning: How was your trip?
  casual:
    jp: 旅行、どうだった？
    reading: りょこう、どうだった？
  polite:
    jp: 旅行は楽しかったですか。
    reading: りょこうはたのしかったですか。
  formal:
    jp: ご旅行はいかがでしたか。
    reading: ごりょこうはいかがでしたか。
- intent: wish-good-trip
  meaning: Have a good trip.
  casual:
    jp: 旅行、楽しんできてね。
    reading: りょこう、たのしんできてね。
  polite:
    jp: 旅行、楽しんできてくださいね。
    reading: りょこう、たのしんできてくださいね。
  formal:
    jp: どうぞお気をつけて行っていらっしゃいませ。
    reading: どうぞおきをつけていっていらっしゃいませ。
