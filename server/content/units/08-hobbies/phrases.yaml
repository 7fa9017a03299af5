- intent: ask-about-hobbies
  meaning: What are your hobbies?
  casual:
    jp: 趣味って何？
    reading: しゅみってなに？
  polite:
    jp: 何か趣味はありますか。
    reading: なにかしゅみはありますか。
  formal:
    jp: どのようなご趣味をお持ちですか。
    reading: どのようなごしゅみをおもちですか。
- intent: ask-about-days-off
  meaning: What do you do on your days off?
  casual:
    jp: 休みの日、何してる？
    reading: やすみのひ、なにしてる？
  polite:
    jp: 休みの日は何をしてますか。
    reading: やすみのひはなにをしてますか。
  formal:
    jp: 休日はどのようにお過ごしですか。
    reading: きゅうじつはどのようにおすごしですか。
- intent: ask-how-long-practised
  meaning: How long have you been doing it?
  casual:
    jp: 何年やってるの？
    reading: なんねんやってるの？
  polite:
    jp: どのくらい続けてるんですか。
    reading: どのくらいつづけてるんですか。
  formal:
    jp: 何年ほど続けていらっしゃるんですか。
    reading: なんねんほどつづけていらっしゃるんですか。
- intent: ask-why-started-hobby
  meaning: What got you into it?
  casual:
    jp: なんで始めたの？
    reading: なんではじめたの？
  polite:
    jp: 始めたきっかけは何ですか。
    reading: はじめたきっかけはなんですか。
  formal:
    jp: 始められたきっかけを伺えますか。
    reading: はじめられたきっかけをうかがえますか。
- intent: say-just-started-hobby
  meaning: I've only just started.
  casual:
    jp: まだ始めたばっかり。
    reading: まだはじめたばっかり。
  polite:
    jp: 最近始めたばかりです。
    reading: さいきんはじめたばかりです。
  formal:
    jp: まだ始めたばかりでございます。
    reading: まだはじめたばかりでございます。
- intent: say-keen-to-try
  meaning: I'd love to have a go.
  casual:
    jp: それ、やってみたい！
  polite:
    jp: ぜひやってみたいです。
  formal:
    jp: ぜひ挑戦させていただきたいです。
    reading: ぜひちょうせんさせていただきたいです。
- intent: ask-for-the-knack
  meaning: Can you show me the knack?
  casual:
    jp: コツ教えて。
    reading: コツおしえて。
  polite:
    jp: コツを教えてもらえますか。
    reading: コツをおしえてもらえますか。
  formal:
    jp: コツを教えていただけないでしょうか。
    reading: コツをおしえていただけないでしょうか。
- intent: ask-about-music-taste
  meaning: What music do you listen to?
  casual:
    jp: どんな音楽聴くの？
    reading: どんなおんがくきくの？
  polite:
    jp: どんな音楽が好きですか。
    reading: どんなおんがくがすきですか。
  formal:
    jp: どのような音楽をお聴きになりますか。
    reading: どのようなおんがくをおききになりますか。
- intent: ask-if-plays-sport
  meaning: Do you play any sport?
  casual:
    jp: 何かスポーツやってる？
    reading: なにかスポーツやってる？
  polite:
    jp: 何かスポーツはしますか。
    reading: なにかスポーツはしますか。
  formal:
    jp: 何かスポーツはなさいますか。
    reading: なにかスポーツはなさいますか。
- intent: ask-which-team
  meaning: Which team do you support?
  casual:
    jp: どこのファン？
  polite:
    jp: どのチームを応援してますか。
    reading: どのチームをおうえんしてますか。
  formal:
    jp: どちらのチームを応援していらっしゃいますか。
    reading: どちらのチームをおうえんしていらっしゃいますか。
- intent: say-spectator-only
  meaning: I only watch; I don't play.
  casual:
    jp: 見る専門なんだ。
    reading: みるせんもんなんだ。
  polite:
    jp: 私は見るだけなんです。
    reading: わたしはみるだけなんです。
  formal:
    jp: もっぱら観戦を楽しんでおります。
    reading: もっぱらかんせんをたのしんでおります。
- intent: say-hooked-on-camping
  meaning: I'm really into camping.
  casual:
    jp: キャンプにはまってる。
  polite:
    jp: 最近、キャンプに夢中です。
    reading: さいきん、キャンプにむちゅうです。
  formal:
    jp: 最近はキャンプに凝っております。
    reading: さいきんはキャンプにこっております。
- intent: ask-if-self-made
  meaning: Did you make this yourself?
  casual:
    jp: これ、自分で作ったの？
    reading: これ、じぶんでつくったの？
  polite:
    jp: これ、手作りですか。
    reading: これ、てづくりですか。
  formal:
    jp: こちらはご自分でお作りになったんですか。
    reading: こちらはごじぶんでおつくりになったんですか。
- intent: ask-to-see-artwork
  meaning: Show me your work some time.
  casual:
    jp: 今度、作品見せて。
    reading: こんど、さくひんみせて。
  polite:
    jp: 今度、作品を見せてください。
    reading: こんど、さくひんをみせてください。
  formal:
    jp: ぜひ一度、作品を拝見したいです。
    reading: ぜひいちど、さくひんをはいけんしたいです。
- intent: ask-to-watch-class
  meaning: May I watch the practice?
  casual:
    jp: 練習、見ててもいい？
    reading: れんしゅう、みててもいい？
  polite:
    jp: 練習を見学してもいいですか。
    reading: れんしゅうをけんがくしてもいいですか。
  formal:
    jp: 練習を見学させていただけますか。
    reading: れんしゅうをけんがくさせていただけますか。
- intent: praise-progress
  meaning: You've got much better.
  casual:
    jp: うまくなったね。
  polite:
    jp: すごく上手になりましたね。
    reading: すごくじょうずになりましたね。
  formal:
    jp: ずいぶん上達なさいましたね。
    reading: ずいぶんじょうたつなさいましたね。
- intent: ask-if-read-book
  meaning: Have you read this book?
  casual:
    jp: この本、もう読んだ？
    reading: このほん、もうよんだ？
  polite:
    jp: この本、読んだことありますか。
    reading: このほん、よんだことありますか。
  formal:
    jp: こちらの本はお読みになりましたか。
    reading: こちらのほんはおよみになりましたか。
- intent: say-self-taught
  meaning: I taught myself.
  casual:
    jp: 自分で覚えたんだ。
    reading: じぶんでおぼえたんだ。
  polite:
    jp: 全部、独学です。
    reading: ぜんぶ、どくがくです。
  formal:
    jp: 独学で続けてまいりました。
    reading: どくがくでつづけてまいりました。
