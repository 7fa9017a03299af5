- intent: ask-item-price
  meaning: How much is this?
  casual:
    jp: これ、いくら？
  polite:
    jp: これ、いくらですか。
  formal:
    jp: こちらはおいくらでしょうか。
- intent: ask-if-in-stock
  meaning: Do you still have this?
  casual:
    jp: これ、まだある？
  polite:
    jp: これ、まだありますか。
  formal:
    jp: こちらの在庫はございますか。
    reading: こちらのざいこはございますか。
    en: Do you have this in stock?
- intent: ask-what-shopper-seeks
  meaning: Are you looking for something?
  casual:
    jp: 何か探してる？
    reading: なにかさがしてる？
  polite:
    jp: 何か探してますか。
    reading: なにかさがしてますか。
  formal:
    jp: 何かお探しでしょうか。
    reading: なにかおさがしでしょうか。
- intent: say-just-looking
  meaning: I'm just looking.
  casual:
    jp: 見てるだけ。
    reading: みてるだけ。
  polite:
    jp: ちょっと見てるだけです。
    reading: ちょっとみてるだけです。
  formal:
    jp: 少し拝見しているだけです。
    reading: すこしはいけんしているだけです。
- intent: ask-to-see-item
  meaning: Could you show me that?
  casual:
    jp: それ、見せて。
    reading: それ、みせて。
    en: Let me see that.
  polite:
    jp: それ、見せてください。
    reading: それ、みせてください。
  formal:
    jp: そちらを見せていただけますか。
    reading: そちらをみせていただけますか。
- intent: ask-to-try-on
  meaning: May I try it on?
  casual:
    jp: 着てみていい？
    reading: きてみていい？
  polite:
    jp: 試着してもいいですか。
    reading: しちゃくしてもいいですか。
  formal:
    jp: 試着させていただけますか。
    reading: しちゃくさせていただけますか。
- intent: ask-for-bigger-size
  meaning: Do you have a bigger one?
  casual:
    jp: もっと大きいの、ない？
    reading: もっとおおきいの、ない？
  polite:
    jp: もっと大きいの、ありますか。
    reading: もっとおおきいの、ありますか。
  formal:
    jp: もう一つ上のサイズはございますか。
    reading: もうひとつうえのサイズはございますか。
    en: Do you have the next size up?
- intent: ask-for-other-colour
  meaning: Does it come in other colours?
  casual:
    jp: ほかの色、ある？
    reading: ほかのいろ、ある？
  polite:
    jp: ほかの色はありますか。
    reading: ほかのいろはありますか。
  formal:
    jp: 色違いはございますか。
    reading: いろちがいはございますか。
- intent: say-it-suits
  meaning: It suits you.
  casual:
    jp: それ、似合うね。
    reading: それ、にあうね。
  polite:
    jp: よく似合ってますよ。
    reading: よくにあってますよ。
  formal:
    jp: 大変お似合いでございます。
    reading: たいへんおにあいでございます。
- intent: ask-which-item
  meaning: Which one will you have?
  casual:
    jp: どっちにする？
  polite:
    jp: どっちにしますか。
  formal:
    jp: どちらになさいますか。
- intent: decide-to-buy
  meaning: I'll take this one.
  casual:
    jp: これにする。
  polite:
    jp: これにします。
  formal:
    jp: こちらをいただきます。
- intent: ask-for-lower-price
  meaning: Could you lower the price a little?
  casual:
    jp: ちょっとまけて。
    en: Knock a bit off, will you?
  polite:
    jp: 少し安くなりませんか。
    reading: すこしやすくなりませんか。
    accent: すこ'し/や'すく/なりませ'んか
  formal:
    jp: 少しお値引きいただけないでしょうか。
    reading: すこしおねびきいただけないでしょうか。
- intent: ask-to-pay-by-card
  meaning: Can I pay by card?
  casual:
    jp: カード、使える？
    reading: カード、つかえる？
  polite:
    jp: カードは使えますか。
    reading: カードはつかえますか。
  formal:
    jp: カードでお支払いしてもよろしいでしょうか。
    reading: カードでおしはらいしてもよろしいでしょうか。
- intent: offer-carrier-bag
  meaning: Do you need a bag?
  casual:
    jp: 袋、要る？
    reading: ふくろ、いる？
  polite:
    jp: 袋は要りますか。
    reading: ふくろはいりますか。
  formal:
    jp: レジ袋はご利用になりますか。
    reading: レジぶくろはごりようになりますか。
- intent: ask-for-gift-wrap
  meaning: Could you gift-wrap it?
  casual:
    jp: プレゼント用に包んでくれる？
    reading: プレゼントようにつつんでくれる？
  polite:
    jp: ラッピング、お願いします。
    reading: ラッピング、おねがいします。
  formal:
    jp: 贈り物用に包んでいただけますか。
    reading: おくりものようにつつんでいただけますか。
- intent: say-sold-out
  meaning: It's sold out.
  casual:
    jp: もう売り切れだよ。
    reading: もううりきれだよ。
  polite:
    jp: すみません、売り切れです。
    reading: すみません、うりきれです。
  formal:
    jp: あいにく品切れでございます。
    reading: あいにくしなぎれでございます。
    en: I am afraid it is out of stock.
- intent: ask-to-return-item
  meaning: Can I return this?
  casual:
    jp: これ、返品できる？
    reading: これ、へんぴんできる？
  polite:
    jp: これ、返品できますか。
    reading: これ、へんぴんできますか。
  formal:
    jp: こちらの返品をお願いできますでしょうか。
    reading: こちらのへんぴんをおねがいできますでしょうか。
- intent: ask-shop-closing-time
  meaning: How late is the shop open?
  casual:
    jp: お店、何時まで？
    reading: おみせ、なんじまで？
  polite:
    jp: お店は何時までですか。
    reading: おみせはなんじまでですか。
  formal:
    jp: 何時まで営業なさっていますか。
    reading: なんじまでえいぎょうなさっていますか。
