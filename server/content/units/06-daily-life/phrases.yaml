- intent: leave-the-house
  meaning: I'm off now.
  casual:
    jp: 行ってくるね。
    reading: いってくるね。
  polite:
    jp: 行ってきます。
    reading: いってきます。
  formal:
    jp: 行ってまいります。
    reading: いってまいります。
- intent: see-someone-off
  meaning: Take care, see you later.
  casual:
    jp: 行ってらっしゃい。
    reading: いってらっしゃい。
  polite:
    jp: 気をつけて行ってきてください。
    reading: きをつけていってきてください。
  formal:
    jp: 行ってらっしゃいませ。
    reading: いってらっしゃいませ。
- intent: arrive-home
  meaning: I'm back.
  casual:
    jp: ただいま。
    en: I'm home.
  polite:
    jp: 今、帰りました。
    reading: いま、かえりました。
  formal:
    jp: ただいま帰宅いたしました。
    reading: ただいまきたくいたしました。
    en: I have just returned home.
- intent: welcome-home
  meaning: Welcome back.
  casual:
    jp: おかえり。
  polite:
    jp: おかえりなさい。
  formal:
    jp: おかえりなさいませ。
- intent: say-good-night
  meaning: Good night.
  casual:
    jp: おやすみ。
    en: Night.
  polite:
    jp: おやすみなさい。
  formal:
    jp: ごゆっくりお休みくださいませ。
    reading: ごゆっくりおやすみくださいませ。
    en: I wish you a restful night.
- intent: ask-if-slept-well
  meaning: Did you sleep well?
  casual:
    jp: よく寝れた？
    reading: よくねれた？
  polite:
    jp: よく眠れましたか。
    reading: よくねむれましたか。
  formal:
    jp: よくお休みになれましたか。
    reading: よくおやすみになれましたか。
- intent: ask-wake-up-time
  meaning: What time do you get up?
  casual:
    jp: いつも何時に起きる？
    reading: いつもなんじにおきる？
  polite:
    jp: いつも何時に起きますか。
    reading: いつもなんじにおきますか。
  formal:
    jp: 普段は何時にお目覚めになりますか。
    reading: ふだんはなんじにおめざめになりますか。
- intent: ask-time-of-day
  meaning: What time is it?
  casual:
    jp: 今、何時？
    reading: いま、なんじ？
  polite:
    jp: 今、何時ですか。
    reading: いま、なんじですか。
  formal:
    jp: ただいま何時でしょうか。
    reading: ただいまなんじでしょうか。
- intent: ask-time-coming-home
  meaning: What time will you be home?
  casual:
    jp: 今日、何時に帰る？
    reading: きょう、なんじにかえる？
  polite:
    jp: 今日は何時に帰りますか。
    reading: きょうはなんじにかえりますか。
  formal:
    jp: お帰りは何時ごろになりますか。
    reading: おかえりはなんじごろになりますか。
- intent: ask-if-eaten
  meaning: Have you eaten?
  casual:
    jp: もうご飯食べた？
    reading: もうごはんたべた？
  polite:
    jp: もうご飯は食べましたか。
    reading: もうごはんはたべましたか。
    voice: male
  formal:
    jp: お食事はもうお済みですか。
    reading: おしょくじはもうおすみですか。
    voice: male
- intent: announce-meal
  meaning: The meal is ready.
  casual:
    jp: ご飯、できたよ。
    reading: ごはん、できたよ。
  polite:
    jp: ご飯ができましたよ。
    reading: ごはんができましたよ。
  formal:
    jp: お食事のご用意ができております。
    reading: おしょくじのごよういができております。
- intent: offer-to-wash-up
  meaning: I'll do the washing-up.
  casual:
    jp: お皿、洗っとくね。
    reading: おさら、あらっとくね。
  polite:
    jp: お皿は私が洗いますよ。
    reading: おさらはわたしがあらいますよ。
  formal:
    jp: 後片付けは私がいたします。
    reading: あとかたづけはわたくしがいたします。
    en: Allow me to clear up.
- intent: say-popping-to-shops
  meaning: I'm just going to the shops.
  casual:
    jp: ちょっと買い物行ってくる。
    reading: ちょっとかいものいってくる。
  polite:
    jp: ちょっと買い物に行ってきます。
    reading: ちょっとかいものにいってきます。
  formal:
    jp: 少し買い物に出てまいります。
    reading: すこしかいものにでてまいります。
- intent: ask-where-to-throw-away
  meaning: Where should I throw this away?
  casual:
    jp: これ、どこに捨てる？
    reading: これ、どこにすてる？
  polite:
    jp: これはどこに捨てればいいですか。
    reading: これはどこにすてればいいですか。
  formal:
    jp: こちらはどちらに捨てればよろしいでしょうか。
    reading: こちらはどちらにすてればよろしいでしょうか。
- intent: say-rain-has-started
  meaning: It's started to rain.
  casual:
    jp: 雨、降ってきたよ。
    reading: あめ、ふってきたよ。
  polite:
    jp: 雨が降ってきましたね。
    reading: あめがふってきましたね。
  formal:
    jp: 雨が降ってまいりました。
    reading: あめがふってまいりました。
- intent: ask-to-turn-off-light
  meaning: Please turn off the light.
  casual:
    jp: 電気、消して。
    reading: でんき、けして。
  polite:
    jp: 電気を消してください。
    reading: でんきをけしてください。
  formal:
    jp: 明かりを消していただけますか。
    reading: あかりをけしていただけますか。
- intent: offer-first-bath
  meaning: Have your bath first.
  casual:
    jp: お風呂、先に入っていいよ。
    reading: おふろ、さきにはいっていいよ。
  polite:
    jp: お風呂、先に入ってください。
    reading: おふろ、さきにはいってください。
  formal:
    jp: どうぞお先にお風呂をお使いください。
    reading: どうぞおさきにおふろをおつかいください。
- intent: say-going-to-bed
  meaning: I'm going to bed.
  casual:
    jp: もう寝るね。
    reading: もうねるね。
  polite:
    jp: そろそろ寝ます。
    reading: そろそろねます。
  formal:
    jp: お先に休ませていただきます。
    reading: おさきにやすませていただきます。
    en: If you will excuse me, I will turn in.
