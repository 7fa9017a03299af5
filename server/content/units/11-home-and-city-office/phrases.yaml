- intent: say-looking-for-flat
  meaning: I'm looking for a flat.
  casual:
    jp: 今、部屋探してるんだ。
    reading: いま、へやさがしてるんだ。
  polite:
    jp: 部屋を探してるんですが。
    reading: へやをさがしてるんですが。
  formal:
    jp: 賃貸の物件を探しております。
    reading: ちんたいのぶっけんをさがしております。
- intent: ask-the-rent
  meaning: How much is the rent?
  casual:
    jp: 家賃いくら？
    reading: やちんいくら？
  polite:
    jp: 家賃は月にいくらですか。
    reading: やちんはつきにいくらですか。
  formal:
    jp: お家賃はおいくらでしょうか。
    reading: おやちんはおいくらでしょうか。
- intent: ask-to-view-flat
  meaning: May I see the flat?
  casual:
    jp: 部屋、見てもいい？
    reading: へや、みてもいい？
  polite:
    jp: 部屋を見せてもらえますか。
    reading: へやをみせてもらえますか。
  formal:
    jp: お部屋を拝見できますでしょうか。
    reading: おへやをはいけんできますでしょうか。
- intent: ask-if-pets-allowed
  meaning: Are pets allowed?
  casual:
    jp: ここ、ペット飼えるの？
    reading: ここ、ペットかえるの？
  polite:
    jp: ペットを飼っても大丈夫ですか。
    reading: ペットをかってもだいじょうぶですか。
  formal:
    jp: ペットを飼ってもよろしいでしょうか。
    reading: ペットをかってもよろしいでしょうか。
- intent: ask-move-in-date
  meaning: When can I move in?
  casual:
    jp: いつから住めるの？
    reading: いつからすめるの？
  polite:
    jp: いつから入居できますか。
    reading: いつからにゅうきょできますか。
  formal:
    jp: 入居はいつから可能でしょうか。
    reading: にゅうきょはいつからかのうでしょうか。
- intent: ask-if-guarantor-needed
  meaning: Do I need a guarantor?
  casual:
    jp: 保証人って要るの？
    reading: ほしょうにんっているの？
  polite:
    jp: 保証人は必要ですか。
    reading: ほしょうにんはひつようですか。
  formal:
    jp: 保証人は必要になりますでしょうか。
    reading: ほしょうにんはひつようになりますでしょうか。
- intent: greet-new-neighbour
  meaning: I've just moved in next door.
  casual:
    jp: 隣に越してきたんだ。
    reading: となりにこしてきたんだ。
  polite:
    jp: 隣に引っ越してきました。
    reading: となりにひっこしてきました。
  formal:
    jp: このたび、隣に越してまいりました。
    reading: このたび、となりにこしてまいりました。
- intent: report-new-address
  meaning: My address has changed.
  casual:
    jp: 住所、変わったんだ。
    reading: じゅうしょ、かわったんだ。
  polite:
    jp: 引っ越して、住所が変わりました。
    reading: ひっこして、じゅうしょがかわりました。
  formal:
    jp: 転居いたしまして、住所が変わりました。
    reading: てんきょいたしまして、じゅうしょがかわりました。
- intent: ask-which-counter
  meaning: Which counter do I go to?
  casual:
    jp: 何番の窓口？
    reading: なんばんのまどぐち？
  polite:
    jp: どの窓口に行けばいいですか。
    reading: どのまどぐちにいけばいいですか。
  formal:
    jp: どちらの窓口に伺えばよろしいでしょうか。
    reading: どちらのまどぐちにうかがえばよろしいでしょうか。
- intent: ask-how-to-fill-in-form
  meaning: How do I fill this in?
  casual:
    jp: これ、どう書くの？
    reading: これ、どうかくの？
  polite:
    jp: 書き方を教えてもらえますか。
    reading: かきかたをおしえてもらえますか。
  formal:
    jp: 記入方法を教えていただけますか。
    reading: きにゅうほうほうをおしえていただけますか。
- intent: ask-which-documents
  meaning: Which documents do I need?
  casual:
    jp: 書類、何がいる？
    reading: しょるい、なにがいる？
  polite:
    jp: どんな書類が必要ですか。
    reading: どんなしょるいがひつようですか。
  formal:
    jp: どのような書類をご用意すればよろしいでしょうか。
    reading: どのようなしょるいをごよういすればよろしいでしょうか。
- intent: ask-if-signature-suffices
  meaning: Will a signature do instead of a seal?
  casual:
    jp: はんこないけど、サインでいい？
  polite:
    jp: はんこの代わりにサインでもいいですか。
    reading: はんこのかわりにサインでもいいですか。
  formal:
    jp: 印鑑ではなく、署名でもよろしいでしょうか。
    reading: いんかんではなく、しょめいでもよろしいでしょうか。
- intent: ask-about-fee
  meaning: Is there a fee?
  casual:
    jp: 手数料ってかかる？
    reading: てすうりょうってかかる？
  polite:
    jp: 手数料はかかりますか。
    reading: てすうりょうはかかりますか。
  formal:
    jp: 手数料は必要でしょうか。
    reading: てすうりょうはひつようでしょうか。
- intent: ask-rubbish-day
  meaning: Which day is burnable rubbish?
  casual:
    jp: 燃えるごみっていつ？
    reading: もえるごみっていつ？
  polite:
    jp: 燃えるごみの日はいつですか。
    reading: もえるごみのひはいつですか。
  formal:
    jp: 可燃ごみの収集は何曜日でしょうか。
    reading: かねんごみのしゅうしゅうはなんようびでしょうか。
- intent: report-no-hot-water
  meaning: There's no hot water.
  casual:
    jp: お湯、出ないんだけど。
    reading: おゆ、でないんだけど。
  polite:
    jp: お湯が出ないんですが。
    reading: おゆがでないんですが。
  formal:
    jp: お湯が出なくて困っております。
    reading: おゆがでなくてこまっております。
- intent: ask-for-repair
  meaning: Could you come and fix it?
  casual:
    jp: 直しに来てくれる？
    reading: なおしにきてくれる？
  polite:
    jp: 修理に来てもらえますか。
    reading: しゅうりにきてもらえますか。
  formal:
    jp: 修理をお願いできますでしょうか。
    reading: しゅうりをおねがいできますでしょうか。
- intent: ask-to-lower-volume
  meaning: Could you turn it down a little?
  casual:
    jp: ちょっと音、下げてくれる？
    reading: ちょっとおと、さげてくれる？
  polite:
    jp: 少し音を小さくしてもらえますか。
    reading: すこしおとをちいさくしてもらえますか。
  formal:
    jp: 少し音量を下げていただけないでしょうか。
    reading: すこしおんりょうをさげていただけないでしょうか。
- intent: give-moving-out-notice
  meaning: I'm moving out at the end of next month.
  casual:
    jp: 来月末で引っ越すんだ。
    reading: らいげつまつでひっこすんだ。
  polite:
    jp: 来月末で部屋を出ます。
    reading: らいげつまつでへやをでます。
  formal:
    jp: 来月末で退去させていただきます。
    reading: らいげつまつでたいきょさせていただきます。
