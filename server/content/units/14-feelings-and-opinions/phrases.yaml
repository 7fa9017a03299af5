- intent: feeling-delighted
  meaning: I'm so pleased.
  casual:
    jp: めっちゃうれしい！
  polite:
    jp: 本当にうれしいです。
    reading: ほんとうにうれしいです。
  formal:
    jp: 大変うれしく存じます。
    reading: たいへんうれしくぞんじます。
- intent: feeling-relieved
  meaning: That's a relief.
  casual:
    jp: あー、ほっとした。
  polite:
    jp: それを聞いて安心しました。
    reading: それをきいてあんしんしました。
  formal:
    jp: それを伺って安堵いたしました。
    reading: それをうかがってあんどいたしました。
- intent: feeling-moved
  meaning: I was moved.
  casual:
    jp: ぐっときた。
  polite:
    jp: とても感動しました。
    reading: とてもかんどうしました。
  formal:
    jp: 深く感銘を受けました。
    reading: ふかくかんめいをうけました。
- intent: feeling-uneasy
  meaning: I'm a little uneasy about it.
  casual:
    jp: なんか不安だな。
    reading: なんかふあんだな。
  polite:
    jp: 少し気がかりです。
    reading: すこしきがかりです。
  formal:
    jp: 少々懸念しております。
    reading: しょうしょうけねんしております。
- intent: feeling-disappointed
  meaning: I'm disappointed.
  casual:
    jp: がっかりだよ。
    voice: male
  polite:
    jp: 正直、がっかりしました。
    reading: しょうじき、がっかりしました。
  formal:
    jp: 誠に残念でございます。
    reading: まことにざんねんでございます。
- intent: feeling-embarrassed
  meaning: How embarrassing.
  casual:
    jp: うわ、恥ずかしい。
    reading: うわ、はずかしい。
  polite:
    jp: ちょっと恥ずかしいです。
    reading: ちょっとはずかしいです。
  formal:
    jp: お恥ずかしい限りでございます。
    reading: おはずかしいかぎりでございます。
- intent: feeling-envious
  meaning: I envy you.
  casual:
    jp: いいなあ、うらやましい。
  polite:
    jp: それはうらやましいですね。
  formal:
    jp: うらやましい限りでございます。
    reading: うらやましいかぎりでございます。
- intent: opinion-ask-view
  meaning: What's your view?
  casual:
    jp: ぶっちゃけ、どう思う？
    reading: ぶっちゃけ、どうおもう？
  polite:
    jp: 意見を聞かせてください。
    reading: いけんをきかせてください。
  formal:
    jp: ご意見をお聞かせいただけますか。
    reading: ごいけんをおきかせいただけますか。
- intent: opinion-exactly
  meaning: You're exactly right.
  casual:
    jp: ほんと、それ。
  polite:
    jp: そのとおりだと思います。
    reading: そのとおりだとおもいます。
  formal:
    jp: おっしゃるとおりでございます。
- intent: opinion-in-favour
  meaning: I'm in favour.
  casual:
    jp: それ、賛成！
    reading: それ、さんせい！
  polite:
    jp: 私も賛成です。
    reading: わたしもさんせいです。
  formal:
    jp: 異存はございません。
    reading: いぞんはございません。
- intent: opinion-differ
  meaning: I see it differently.
  casual:
    jp: それは違うんじゃない？
    reading: それはちがうんじゃない？
  polite:
    jp: 私は少し違うと思います。
    reading: わたしはすこしちがうとおもいます。
  formal:
    jp: 少々異なる考えを持っております。
    reading: しょうしょうことなるかんがえをもっております。
- intent: opinion-fair-point
  meaning: You have a point.
  casual:
    jp: それも一理あるね。
    reading: それもいちりあるね。
  polite:
    jp: 確かにそうとも言えますね。
    reading: たしかにそうともいえますね。
  formal:
    jp: ごもっともなご意見でございます。
    reading: ごもっともなごいけんでございます。
- intent: opinion-hard-to-say
  meaning: It's hard to say.
  casual:
    jp: 何とも言えないなあ。
    reading: なんともいえないなあ。
    voice: male
  polite:
    jp: どちらとも言えません。
    reading: どちらともいえません。
  formal:
    jp: 一概には申し上げられません。
    reading: いちがいにはもうしあげられません。
- intent: opinion-be-frank
  meaning: May I be frank?
  casual:
    jp: はっきり言っていい？
    reading: はっきりいっていい？
  polite:
    jp: 正直に言ってもいいですか。
    reading: しょうじきにいってもいいですか。
  formal:
    jp: 率直に申し上げてもよろしいでしょうか。
    reading: そっちょくにもうしあげてもよろしいでしょうか。
- intent: opinion-not-convinced
  meaning: I'm not convinced.
  casual:
    jp: なんか納得いかない。
    reading: なんかなっとくいかない。
  polite:
    jp: まだ納得できません。
    reading: まだなっとくできません。
  formal:
    jp: その点は承服いたしかねます。
    reading: そのてんはしょうふくいたしかねます。
- intent: feeling-sympathise
  meaning: I know how you feel.
  casual:
    jp: その気持ち、わかる。
    reading: そのきもち、わかる。
  polite:
    jp: お気持ち、よくわかります。
    reading: おきもち、よくわかります。
  formal:
    jp: お気持ち、お察しいたします。
    reading: おきもち、おさっしいたします。
    voice: male
- intent: feeling-dont-lose-heart
  meaning: Don't lose heart.
  casual:
    jp: 元気出しなよ。
    reading: げんきだしなよ。
  polite:
    jp: あまり落ち込まないでください。
    reading: あまりおちこまないでください。
  formal:
    jp: どうかお気を落とされませんように。
    reading: どうかおきをおとされませんように。
- intent: feeling-rooting-for-you
  meaning: I'm rooting for you.
  casual:
    jp: 応援してるからね。
    reading: おうえんしてるからね。
  polite:
    jp: ずっと応援しています。
    reading: ずっとおうえんしています。
  formal:
    jp: 陰ながら応援しております。
    reading: かげながらおうえんしております。
