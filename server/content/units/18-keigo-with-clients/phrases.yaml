- intent: client-thanks-for-coming
  meaning: Thank you for coming all this way.
  casual:
    jp: わざわざ来てくれてありがとう。
    reading: わざわざきてくれてありがとう。
  polite:
    jp: 遠いところ、ありがとうございます。
    reading: とおいところ、ありがとうございます。
  formal:
    jp: ご足労いただき、恐れ入ります。
    reading: ごそくろういただき、おそれいります。
- intent: client-expecting-you
  meaning: We've been expecting you.
  casual:
    jp: 待ってたよ。
    reading: まってたよ。
  polite:
    jp: 来てくれるのを待っていました。
    reading: きてくれるのをまっていました。
  formal:
    jp: お越しをお待ちしておりました。
    reading: おこしをおまちしておりました。
- intent: client-take-a-seat
  meaning: Please take a seat.
  casual:
    jp: 適当に座って。
    reading: てきとうにすわって。
  polite:
    jp: そちらに座ってください。
    reading: そちらにすわってください。
  formal:
    jp: どうぞおかけになってください。
- intent: client-show-the-way
  meaning: I'll show you the way.
  casual:
    jp: こっち、ついてきて。
  polite:
    jp: 部屋まで案内します。
    reading: へやまであんないします。
  formal:
    jp: 応接室へご案内いたします。
    reading: おうせつしつへごあんないいたします。
- intent: client-coming-shortly
  meaning: They'll be here shortly.
  casual:
    jp: あいつ、もうすぐ来るよ。
    reading: あいつ、もうすぐくるよ。
  polite:
    jp: 担当がすぐ来ます。
    reading: たんとうがすぐきます。
  formal:
    jp: 担当の者がまもなく参ります。
    reading: たんとうのものがまもなくまいります。
- intent: client-honoured-to-meet
  meaning: I've been hoping to meet you.
  casual:
    jp: ずっと会ってみたかったんだ。
    reading: ずっとあってみたかったんだ。
  polite:
    jp: 前から会いたいと思っていました。
    reading: まえからあいたいとおもっていました。
  formal:
    jp: かねてよりお目にかかりたいと存じておりました。
    reading: かねてよりおめにかかりたいとぞんじておりました。
- intent: client-have-you-seen
  meaning: Have you seen the papers?
  casual:
    jp: 資料、もう見た？
    reading: しりょう、もうみた？
  polite:
    jp: 資料はもう見ましたか。
    reading: しりょうはもうみましたか。
  formal:
    jp: 資料はご覧になりましたでしょうか。
    reading: しりょうはごらんになりましたでしょうか。
- intent: client-let-me-look
  meaning: Let me take a look.
  casual:
    jp: どれ、見せて。
    reading: どれ、みせて。
  polite:
    jp: ちょっと見せてもらいますね。
    reading: ちょっとみせてもらいますね。
  formal:
    jp: 拝見いたします。
    reading: はいけんいたします。
- intent: client-are-you-aware
  meaning: Do you know about this?
  casual:
    jp: この話、知ってる？
    reading: このはなし、しってる？
  polite:
    jp: この件は知っていますか。
    reading: このけんはしっていますか。
  formal:
    jp: この件はご存じでしょうか。
    reading: このけんはごぞんじでしょうか。
- intent: client-will-visit
  meaning: I'll come to you.
  casual:
    jp: こっちから行くよ。
    reading: こっちからいくよ。
  polite:
    jp: 私がそちらに行きます。
    reading: わたしがそちらにいきます。
  formal:
    jp: 私が御社へ伺います。
    reading: わたくしがおんしゃへうかがいます。
- intent: client-let-me-explain
  meaning: Let me explain.
  casual:
    jp: ざっと説明するね。
    reading: ざっとせつめいするね。
  polite:
    jp: 私から説明します。
    reading: わたしからせつめいします。
  formal:
    jp: 私からご説明申し上げます。
    reading: わたくしからごせつめいもうしあげます。
- intent: client-anything-unclear
  meaning: Is anything unclear?
  casual:
    jp: わかんないとこ、ある？
  polite:
    jp: わかりにくいところはありますか。
  formal:
    jp: ご不明な点はございますか。
    reading: ごふめいなてんはございますか。
- intent: client-please-consider
  meaning: Please think it over.
  casual:
    jp: 考えといて。
    reading: かんがえといて。
  polite:
    jp: 一度、検討してみてください。
    reading: いちど、けんとうしてみてください。
  formal:
    jp: ご検討いただければ幸いです。
    reading: ごけんとういただければさいわいです。
- intent: client-cannot-decide-alone
  meaning: I can't decide that on my own.
  casual:
    jp: 勝手には決められないな。
    reading: かってにはきめられないな。
  polite:
    jp: 私だけでは決められません。
    reading: わたしだけではきめられません。
  formal:
    jp: 私の一存では決めかねます。
    reading: わたくしのいちぞんではきめかねます。
- intent: client-cannot-accept
  meaning: We can't accept those terms.
  casual:
    jp: その条件じゃ無理だよ。
    reading: そのじょうけんじゃむりだよ。
  polite:
    jp: その条件では難しいです。
    reading: そのじょうけんではむずかしいです。
  formal:
    jp: その条件ではお受けいたしかねます。
    reading: そのじょうけんではおうけいたしかねます。
- intent: client-regards-to-all
  meaning: Give my regards to everyone.
  casual:
    jp: みんなによろしく。
  polite:
    jp: 皆さんによろしく伝えてください。
    reading: みなさんによろしくつたえてください。
  formal:
    jp: 皆様によろしくお伝えくださいませ。
    reading: みなさまによろしくおつたえくださいませ。
- intent: client-thanks-for-time
  meaning: Thank you for your time.
  casual:
    jp: 時間作ってくれてありがとう。
    reading: じかんつくってくれてありがとう。
  polite:
    jp: お忙しいのに、ありがとうございました。
    reading: おいそがしいのに、ありがとうございました。
  formal:
    jp: 貴重なお時間を頂戴し、ありがとうございました。
    reading: きちょうなおじかんをちょうだいし、ありがとうございました。
- intent: client-year-end
  meaning: Have a good New Year.
  casual:
    jp: よいお年を！
    reading: よいおとしを！
  polite:
    jp: 来年もいい年になるといいですね。
    reading: らいねんもいいとしになるといいですね。
  formal:
    jp: どうぞよいお年をお迎えください。
    reading: どうぞよいおとしをおむかえください。
