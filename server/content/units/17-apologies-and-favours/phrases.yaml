- intent: apology-my-fault
  meaning: It was my fault.
  casual:
    jp: 完全にこっちが悪かった。
    reading: かんぜんにこっちがわるかった。
  polite:
    jp: 私のミスです。すみません。
    reading: わたしのミスです。すみません。
  formal:
    jp: 私の不手際でございます。
    reading: わたくしのふてぎわでございます。
- intent: apology-caused-trouble
  meaning: I'm sorry for the trouble I caused.
  casual:
    jp: 迷惑かけてごめんね。
    reading: めいわくかけてごめんね。
  polite:
    jp: 迷惑をかけてすみませんでした。
    reading: めいわくをかけてすみませんでした。
  formal:
    jp: 多大なご迷惑をおかけいたしました。
    reading: ただいなごめいわくをおかけいたしました。
- intent: apology-unintended
  meaning: I didn't mean it that way.
  casual:
    jp: そんなつもりじゃなかったんだ。
  polite:
    jp: 悪気はなかったんです。
    reading: わるぎはなかったんです。
  formal:
    jp: 決してそのような意図はございませんでした。
    reading: けっしてそのようないとはございませんでした。
- intent: apology-said-too-much
  meaning: I went too far.
  casual:
    jp: ごめん、言いすぎた。
    reading: ごめん、いいすぎた。
  polite:
    jp: 少し言いすぎました。
    reading: すこしいいすぎました。
  formal:
    jp: 言葉が過ぎました。お詫びいたします。
    reading: ことばがすぎました。おわびいたします。
- intent: apology-not-again
  meaning: It won't happen again.
  casual:
    jp: もう二度としないから。
    reading: もうにどとしないから。
  polite:
    jp: これからは気をつけます。
    reading: これからはきをつけます。
  formal:
    jp: 以後、このようなことのないようにいたします。
    reading: いご、このようなことのないようにいたします。
- intent: apology-forgive-me
  meaning: Please forgive me.
  casual:
    jp: お願い、許して。
    reading: おねがい、ゆるして。
  polite:
    jp: どうか許してください。
    reading: どうかゆるしてください。
  formal:
    jp: 何卒ご容赦ください。
    reading: なにとぞごようしゃください。
- intent: apology-slipped-mind
  meaning: It slipped my mind.
  casual:
    jp: ごめん、すっかり忘れてた。
    reading: ごめん、すっかりわすれてた。
  polite:
    jp: うっかり忘れていました。
    reading: うっかりわすれていました。
  formal:
    jp: 失念しておりました。
    reading: しつねんしておりました。
- intent: apology-slow-reply
  meaning: Sorry for the slow reply.
  casual:
    jp: 返事遅くなってごめん。
    reading: へんじおそくなってごめん。
  polite:
    jp: 返事が遅くなってすみません。
    reading: へんじがおそくなってすみません。
  formal:
    jp: ご返信が遅くなり、申し訳ございません。
    reading: ごへんしんがおそくなり、もうしわけございません。
- intent: apology-no-excuse
  meaning: I have no excuse.
  casual:
    jp: 言い訳できないよ。
    reading: いいわけできないよ。
  polite:
    jp: 返す言葉もありません。
    reading: かえすことばもありません。
  formal:
    jp: 弁解の余地もございません。
    reading: べんかいのよちもございません。
- intent: apology-accept
  meaning: There's no need to apologise.
  casual:
    jp: もういいって。謝らないで。
    reading: もういいって。あやまらないで。
  polite:
    jp: 謝らなくても大丈夫ですよ。
    reading: あやまらなくてもだいじょうぶですよ。
  formal:
    jp: どうぞお顔をお上げください。
    reading: どうぞおかおをおあげください。
- intent: favour-opening
  meaning: I have a favour to ask.
  casual:
    jp: ちょっと頼みがあるんだけど。
    reading: ちょっとたのみがあるんだけど。
  polite:
    jp: 一つお願いがあるんですが。
    reading: ひとつおねがいがあるんですが。
  formal:
    jp: 折り入ってお願いがございます。
    reading: おりいっておねがいがございます。
- intent: favour-lend-a-hand
  meaning: Could you lend me a hand?
  casual:
    jp: ちょっと手貸してくれない？
    reading: ちょっとてかしてくれない？
  polite:
    jp: 手を貸してもらえると助かります。
    reading: てをかしてもらえるとたすかります。
  formal:
    jp: お力をお貸しいただけないでしょうか。
    reading: おちからをおかしいただけないでしょうか。
- intent: favour-big-ask
  meaning: I know it's a lot to ask.
  casual:
    jp: 無理言ってごめん。
    reading: むりいってごめん。
  polite:
    jp: 無理なお願いですみません。
    reading: むりなおねがいですみません。
  formal:
    jp: ご無理を申しまして、恐縮でございます。
    reading: ごむりをもうしまして、きょうしゅくでございます。
- intent: favour-plead
  meaning: Is there really no way?
  casual:
    jp: そこを何とか！
    reading: そこをなんとか！
  polite:
    jp: 何とかなりませんか。
    reading: なんとかなりませんか。
  formal:
    jp: ご再考いただけないでしょうか。
    reading: ごさいこういただけないでしょうか。
- intent: favour-gladly
  meaning: I'd be glad to.
  casual:
    jp: いいよ、それくらい。
    voice: male
  polite:
    jp: 喜んで引き受けます。
    reading: よろこんでひきうけます。
  formal:
    jp: 謹んでお引き受けいたします。
    reading: つつしんでおひきうけいたします。
- intent: favour-cannot-help
  meaning: I'm sorry I can't help.
  casual:
    jp: 力になれなくてごめん。
    reading: ちからになれなくてごめん。
  polite:
    jp: 役に立てなくてすみません。
    reading: やくにたてなくてすみません。
  formal:
    jp: お役に立てず、申し訳ございません。
    reading: おやくにたてず、もうしわけございません。
- intent: favour-accept-offer
  meaning: I'll take you up on that.
  casual:
    jp: じゃあ、甘えちゃおうかな。
    reading: じゃあ、あまえちゃおうかな。
  polite:
    jp: では、お言葉に甘えます。
    reading: では、おことばにあまえます。
  formal:
    jp: ご厚意に甘えさせていただきます。
    reading: ごこういにあまえさせていただきます。
- intent: favour-owe-you
  meaning: I owe you one.
  casual:
    jp: 恩に着るよ。
    reading: おんにきるよ。
  polite:
    jp: このお礼は必ずします。
    reading: このおれいはかならずします。
  formal:
    jp: このご恩は決して忘れません。
    reading: このごおんはけっしてわすれません。
