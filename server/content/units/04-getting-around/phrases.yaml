- intent: stop-passer-by
  meaning: Excuse me, may I ask you something?
  casual:
    jp: ねえ、ちょっと聞いていい？
    reading: ねえ、ちょっときいていい？
  polite:
    jp: すみません、ちょっと聞きたいんですけど。
    reading: すみません、ちょっとききたいんですけど。
  formal:
    jp: 恐れ入ります、少々お尋ねします。
    reading: おそれいります、しょうしょうおたずねします。
- intent: ask-way-to-station
  meaning: Which way is the station?
  casual:
    jp: 駅、どっち？
    reading: えき、どっち？
    voice: male
  polite:
    jp: 駅はどっちですか。
    reading: えきはどっちですか。
  formal:
    jp: 駅はどちらの方向でしょうか。
    reading: えきはどちらのほうこうでしょうか。
- intent: ask-for-toilet
  meaning: Where is the toilet?
  casual:
    jp: トイレ、どこ？
  polite:
    jp: トイレはどこですか。
  formal:
    jp: お手洗いはどちらでしょうか。
    reading: おてあらいはどちらでしょうか。
- intent: say-lost
  meaning: I'm lost.
  casual:
    jp: 迷っちゃった。
    reading: まよっちゃった。
  polite:
    jp: 道に迷いました。
    reading: みちにまよいました。
  formal:
    jp: 道に迷ってしまいまして。
    reading: みちにまよってしまいまして。
    en: I am afraid I have lost my way.
- intent: ask-if-walkable
  meaning: Can I walk there?
  casual:
    jp: 歩いて行ける？
    reading: あるいていける？
  polite:
    jp: 歩いて行けますか。
    reading: あるいていけますか。
  formal:
    jp: 徒歩で行ける距離でしょうか。
    reading: とほでいけるきょりでしょうか。
    en: Would it be within walking distance?
- intent: ask-journey-time
  meaning: How long does it take?
  casual:
    jp: どのくらいかかる？
  polite:
    jp: どのくらいかかりますか。
    accent: どのくらい/かかりま'すか
  formal:
    jp: お時間はどれほどかかりますでしょうか。
    reading: おじかんはどれほどかかりますでしょうか。
- intent: direct-straight-on
  meaning: Go straight on.
  casual:
    jp: このまままっすぐ行って。
    reading: このまままっすぐいって。
  polite:
    jp: まっすぐ行ってください。
    reading: まっすぐいってください。
    voice: male
  formal:
    jp: このまままっすぐお進みください。
    reading: このまままっすぐおすすみください。
- intent: direct-to-right-side
  meaning: It's on the right.
  casual:
    jp: 右にあるよ。
    reading: みぎにあるよ。
  polite:
    jp: 右側にあります。
    reading: みぎがわにあります。
  formal:
    jp: 右手にございます。
    reading: みぎてにございます。
- intent: ask-to-show-on-map
  meaning: Could you show me on the map?
  casual:
    jp: 地図で教えて。
    reading: ちずでおしえて。
  polite:
    jp: 地図で教えてください。
    reading: ちずでおしえてください。
  formal:
    jp: 地図で示していただけますか。
    reading: ちずでしめしていただけますか。
- intent: offer-to-lead-the-way
  meaning: I'll show you the way.
  casual:
    jp: 連れてってあげる。
    reading: つれてってあげる。
    en: I'll take you.
  polite:
    jp: そこまで案内しますよ。
    reading: そこまであんないしますよ。
  formal:
    jp: そちらまでご案内いたします。
    reading: そちらまでごあんないいたします。
- intent: ask-if-train-stops
  meaning: Does this stop at Shibuya?
  casual:
    jp: これ、渋谷止まる？
    reading: これ、しぶやとまる？
  polite:
    jp: この電車、渋谷に止まりますか。
    reading: このでんしゃ、しぶやにとまりますか。
  formal:
    jp: こちらの電車は渋谷に停車しますでしょうか。
    reading: こちらのでんしゃはしぶやにていしゃしますでしょうか。
- intent: ask-which-platform
  meaning: Which platform is it?
  casual:
    jp: 何番線？
    reading: なんばんせん？
  polite:
    jp: 何番線ですか。
    reading: なんばんせんですか。
  formal:
    jp: 何番線から出ますでしょうか。
    reading: なんばんせんからでますでしょうか。
- intent: ask-where-to-change
  meaning: Where do I change?
  casual:
    jp: どこで乗り換えるの？
    reading: どこでのりかえるの？
  polite:
    jp: 乗り換えはどこですか。
    reading: のりかえはどこですか。
  formal:
    jp: どちらで乗り換えればよろしいでしょうか。
    reading: どちらでのりかえればよろしいでしょうか。
- intent: ask-last-train-time
  meaning: What time is the last train?
  casual:
    jp: 終電、何時？
    reading: しゅうでん、なんじ？
    voice: male
  polite:
    jp: 終電は何時ですか。
    reading: しゅうでんはなんじですか。
  formal:
    jp: 最終電車は何時でしょうか。
    reading: さいしゅうでんしゃはなんじでしょうか。
- intent: offer-seat
  meaning: Please take this seat.
  casual:
    jp: ここ、座って。
    reading: ここ、すわって。
    voice: male
  polite:
    jp: どうぞ、座ってください。
    reading: どうぞ、すわってください。
    voice: male
  formal:
    jp: よろしければ、おかけください。
- intent: say-getting-off
  meaning: I'm getting off at the next stop.
  casual:
    jp: 次で降りるね。
    reading: つぎでおりるね。
  polite:
    jp: 次で降ります。
    reading: つぎでおります。
  formal:
    jp: 次の駅で失礼いたします。
    reading: つぎのえきでしつれいいたします。
    en: I will take my leave at the next station.
- intent: ask-to-call-taxi
  meaning: Could you call a taxi?
  casual:
    jp: タクシー呼んでくれる？
    reading: タクシーよんでくれる？
  polite:
    jp: タクシーを呼んでください。
    reading: タクシーをよんでください。
  formal:
    jp: タクシーを手配していただけますか。
    reading: タクシーをてはいしていただけますか。
- intent: ask-to-be-dropped-off
  meaning: Please let me out here.
  casual:
    jp: ここで降ろして。
    reading: ここでおろして。
  polite:
    jp: ここで止めてください。
    reading: ここでとめてください。
  formal:
    jp: こちらで降ろしていただけますか。
    reading: こちらでおろしていただけますか。
