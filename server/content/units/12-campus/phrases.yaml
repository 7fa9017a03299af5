- intent: ask-field-of-study
  meaning: What do you study?
  casual:
    jp: 専攻、何？
    reading: せんこう、なに？
  polite:
    jp: 大学で何を勉強してるんですか。
    reading: だいがくでなにをべんきょうしてるんですか。
  formal:
    jp: ご専門は何でいらっしゃいますか。
    reading: ごせんもんはなんでいらっしゃいますか。
- intent: say-studying-economics
  meaning: I study economics.
  casual:
    jp: 経済やってるんだ。
    reading: けいざいやってるんだ。
  polite:
    jp: 経済を勉強してます。
    reading: けいざいをべんきょうしてます。
  formal:
    jp: 経済学を専攻しております。
    reading: けいざいがくをせんこうしております。
- intent: ask-year-of-study
  meaning: What year are you in?
  casual:
    jp: 今、何年生？
    reading: いま、なんねんせい？
  polite:
    jp: 大学の何年生ですか。
    reading: だいがくのなんねんせいですか。
  formal:
    jp: 学年を伺ってもよろしいですか。
    reading: がくねんをうかがってもよろしいですか。
- intent: say-exchange-student
  meaning: I'm here on an exchange.
  casual:
    jp: 交換留学で来てるんだ。
    reading: こうかんりゅうがくできてるんだ。
  polite:
    jp: 交換留学生です。
    reading: こうかんりゅうがくせいです。
  formal:
    jp: 交換留学生として参りました。
    reading: こうかんりゅうがくせいとしてまいりました。
- intent: ask-which-classroom
  meaning: Which room is it in?
  casual:
    jp: 教室、どこだっけ？
    reading: きょうしつ、どこだっけ？
  polite:
    jp: この授業の教室はどこですか。
    reading: このじゅぎょうのきょうしつはどこですか。
  formal:
    jp: 講義はどちらの教室でしょうか。
    reading: こうぎはどちらのきょうしつでしょうか。
- intent: ask-to-sit-in-on-class
  meaning: May I sit in on the class?
  casual:
    jp: 授業、のぞいてもいい？
    reading: じゅぎょう、のぞいてもいい？
  polite:
    jp: 授業を聴講してもいいですか。
    reading: じゅぎょうをちょうこうしてもいいですか。
  formal:
    jp: 講義を聴講させていただけないでしょうか。
    reading: こうぎをちょうこうさせていただけないでしょうか。
- intent: say-will-miss-class
  meaning: I'll miss tomorrow's class.
  casual:
    jp: 明日の授業、休むね。
    reading: あしたのじゅぎょう、やすむね。
  polite:
    jp: 明日の授業は欠席します。
    reading: あしたのじゅぎょうはけっせきします。
  formal:
    jp: 明日の講義は欠席させていただきます。
    reading: あすのこうぎはけっせきさせていただきます。
- intent: ask-to-see-class-notes
  meaning: Could I see your notes?
  casual:
    jp: ノート見せて。
    reading: ノートみせて。
  polite:
    jp: ノートを見せてもらえませんか。
    reading: ノートをみせてもらえませんか。
  formal:
    jp: ノートを拝見してもよろしいでしょうか。
    reading: ノートをはいけんしてもよろしいでしょうか。
- intent: ask-for-missed-handout
  meaning: Could I have last week's handout?
  casual:
    jp: 先週のプリント、もらえる？
    reading: せんしゅうのプリント、もらえる？
  polite:
    jp: 先週のプリントをもらえますか。
    reading: せんしゅうのプリントをもらえますか。
  formal:
    jp: 先週の配布資料をいただけますでしょうか。
    reading: せんしゅうのはいふしりょうをいただけますでしょうか。
- intent: ask-essay-deadline
  meaning: When is the essay due?
  casual:
    jp: レポート、いつまで？
  polite:
    jp: レポートの締め切りはいつですか。
    reading: レポートのしめきりはいつですか。
  formal:
    jp: レポートの提出期限はいつでしょうか。
    reading: レポートのていしゅつきげんはいつでしょうか。
- intent: ask-for-essay-extension
  meaning: Could I hand it in on Monday?
  casual:
    jp: 出すの、月曜でもいい？
    reading: だすの、げつようでもいい？
  polite:
    jp: 提出は月曜でもいいですか。
    reading: ていしゅつはげつようでもいいですか。
  formal:
    jp: 提出を月曜日までお待ちいただけないでしょうか。
    reading: ていしゅつをげつようびまでおまちいただけないでしょうか。
- intent: ask-what-exam-covers
  meaning: What does the exam cover?
  casual:
    jp: テスト、どこ出るの？
    reading: テスト、どこでるの？
  polite:
    jp: 試験の範囲はどこまでですか。
    reading: しけんのはんいはどこまでですか。
  formal:
    jp: 試験の範囲を教えていただけますか。
    reading: しけんのはんいをおしえていただけますか。
- intent: ask-if-dictionary-allowed
  meaning: May I use a dictionary?
  casual:
    jp: 辞書、使っていい？
    reading: じしょ、つかっていい？
  polite:
    jp: 辞書を使ってもいいですか。
    reading: じしょをつかってもいいですか。
  formal:
    jp: 辞書を使用してもよろしいでしょうか。
    reading: じしょをしようしてもよろしいでしょうか。
- intent: ask-to-check-essay
  meaning: Could you check my Japanese?
  casual:
    jp: 日本語、変じゃないか見てくれる？
    reading: にほんご、へんじゃないかみてくれる？
  polite:
    jp: 日本語をチェックしてもらえますか。
    reading: にほんごをチェックしてもらえますか。
  formal:
    jp: 日本語を添削していただけないでしょうか。
    reading: にほんごをてんさくしていただけないでしょうか。
- intent: ask-to-visit-office
  meaning: May I come by the lab later?
  casual:
    jp: あとで研究室、行っていい？
    reading: あとでけんきゅうしつ、いっていい？
  polite:
    jp: あとで研究室に行ってもいいですか。
    reading: あとでけんきゅうしつにいってもいいですか。
  formal:
    jp: 後ほど研究室に伺ってもよろしいでしょうか。
    reading: のちほどけんきゅうしつにうかがってもよろしいでしょうか。
- intent: ask-for-reference-letter
  meaning: Could you write me a reference?
  casual:
    jp: 推薦状、書いてくれない？
    reading: すいせんじょう、かいてくれない？
  polite:
    jp: 推薦状を書いてもらえませんか。
    reading: すいせんじょうをかいてもらえませんか。
  formal:
    jp: 推薦状をお願いできますでしょうか。
    reading: すいせんじょうをおねがいできますでしょうか。
- intent: report-passing-exam
  meaning: I passed the exam.
  casual:
    jp: 試験、受かった！
    reading: しけん、うかった！
  polite:
    jp: 試験に合格しました。
    reading: しけんにごうかくしました。
  formal:
    jp: おかげさまで、無事に合格いたしました。
    reading: おかげさまで、ぶじにごうかくいたしました。
- intent: congratulate-on-graduating
  meaning: Congratulations on graduating.
  casual:
    jp: 卒業おめでとう！
    reading: そつぎょうおめでとう！
    voice: male
  polite:
    jp: 卒業おめでとうございます。
    reading: そつぎょうおめでとうございます。
  formal:
    jp: ご卒業、心よりお祝い申し上げます。
    reading: ごそつぎょう、こころよりおいわいもうしあげます。
