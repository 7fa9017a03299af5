- intent: say-good-morning
  meaning: Good morning.
  casual:
    jp: おはよう。
    en: Morning.
  polite:
    jp: おはようございます。
  formal:
    jp: 皆様、おはようございます。
    reading: みなさま、おはようございます。
    en: Good morning, everyone.
- intent: greet-new-person
  meaning: Nice to meet you.
  casual:
    jp: どうも、よろしくね。
  polite:
    jp: はじめまして。よろしくお願いします。
    reading: はじめまして。よろしくおねがいします。
  formal:
    jp: お初にお目にかかります。
    reading: おはつにおめにかかります。
    en: It is a pleasure to meet you.
- intent: give-name
  meaning: I'm Sam.
  casual:
    jp: サムだよ。
  polite:
    jp: サムです。
  formal:
    jp: サムと申します。
    reading: サムともうします。
    en: My name is Sam.
- intent: ask-name
  meaning: What's your name?
  casual:
    jp: 名前、なんていうの？
    reading: なまえ、なんていうの？
  polite:
    jp: お名前は何ですか。
    reading: おなまえはなんですか。
  formal:
    jp: お名前を伺ってもよろしいでしょうか。
    reading: おなまえをうかがってもよろしいでしょうか。
    en: May I ask your name?
- intent: ask-origin
  meaning: Where are you from?
  casual:
    jp: 出身どこ？
    reading: しゅっしんどこ？
  polite:
    jp: 出身はどこですか。
    reading: しゅっしんはどこですか。
  formal:
    jp: ご出身はどちらでいらっしゃいますか。
    reading: ごしゅっしんはどちらでいらっしゃいますか。
- intent: give-origin
  meaning: I'm from the UK.
  casual:
    jp: イギリスから来たんだ。
    reading: イギリスからきたんだ。
  polite:
    jp: イギリスから来ました。
    reading: イギリスからきました。
  formal:
    jp: イギリスから参りました。
    reading: イギリスからまいりました。
- intent: ask-occupation
  meaning: What do you do?
  casual:
    jp: 仕事、何してるの？
    reading: しごと、なにしてるの？
  polite:
    jp: お仕事は何ですか。
    reading: おしごとはなんですか。
  formal:
    jp: どのようなお仕事をなさっていますか。
    reading: どのようなおしごとをなさっていますか。
- intent: ask-how-been
  meaning: How have you been?
  casual:
    jp: 元気？
    reading: げんき？
    en: How's it going?
  polite:
    jp: お元気ですか。
    reading: おげんきですか。
  formal:
    jp: お変わりございませんか。
    reading: おかわりございませんか。
    en: I trust you are keeping well.
- intent: say-thanks
  meaning: Thank you.
  casual:
    jp: ありがとう。
    en: Thanks.
  polite:
    jp: ありがとうございます。
  formal:
    jp: 誠にありがとうございます。
    reading: まことにありがとうございます。
    en: Thank you very much indeed.
- intent: answer-thanks
  meaning: You're welcome.
  casual:
    jp: ううん、いいよ。
    en: No worries.
  polite:
    jp: いえいえ、どういたしまして。
  formal:
    jp: とんでもないことでございます。
    en: Not at all.
- intent: ask-to-wait
  meaning: One moment, please.
  casual:
    jp: ちょっと待って。
    reading: ちょっとまって。
    en: Hang on.
  polite:
    jp: ちょっと待ってください。
    reading: ちょっとまってください。
  formal:
    jp: 少々お待ちください。
    reading: しょうしょうおまちください。
- intent: ask-to-repeat
  meaning: Please say that again.
  casual:
    jp: もう一回言って。
    reading: もういっかいいって。
    en: Say that again?
  polite:
    jp: もう一度言ってください。
    reading: もういちどいってください。
  formal:
    jp: もう一度おっしゃっていただけますか。
    reading: もういちどおっしゃっていただけますか。
- intent: ask-to-slow-down
  meaning: Please speak slowly.
  casual:
    jp: もっとゆっくりしゃべって。
    en: Slow down a bit.
  polite:
    jp: ゆっくり話してください。
    reading: ゆっくりはなしてください。
  formal:
    jp: ゆっくりお話しいただけますか。
    reading: ゆっくりおはなしいただけますか。
- intent: say-not-known
  meaning: I don't know.
  casual:
    jp: わかんない。
    voice: male
    en: No idea.
  polite:
    jp: ちょっとわかりません。
  formal:
    jp: 私にはわかりかねます。
    reading: わたくしにはわかりかねます。
    en: I am afraid I couldn't say.
- intent: say-understood
  meaning: I understand.
  casual:
    jp: わかった。
    en: Got it.
  polite:
    jp: わかりました。
  formal:
    jp: かしこまりました。
    en: Certainly.
- intent: ask-if-english-spoken
  meaning: Do you speak English?
  casual:
    jp: 英語、話せる？
    reading: えいご、はなせる？
  polite:
    jp: 英語は話せますか。
    reading: えいごははなせますか。
  formal:
    jp: 英語はお話しになりますか。
    reading: えいごはおはなしになりますか。
- intent: say-goodbye
  meaning: Goodbye.
  casual:
    jp: じゃあね。
    en: See you.
  polite:
    jp: じゃあ、失礼します。
    reading: じゃあ、しつれいします。
  formal:
    jp: それでは、失礼いたします。
    reading: それでは、しつれいいたします。
- intent: hope-to-meet-again
  meaning: Let's meet again.
  casual:
    jp: また会おうね。
    reading: またあおうね。
  polite:
    jp: また会いましょう。
    reading: またあいましょう。
  formal:
    jp: またお目にかかれれば幸いです。
    reading: またおめにかかれればさいわいです。
    en: I hope to see you again.
