- intent: ask-for-free-table
  meaning: Is there a table free?
  casual:
    jp: 席、空いてる？
    reading: せき、あいてる？
  polite:
    jp: 席、空いてますか。
    reading: せき、あいてますか。
  formal:
    jp: お席は空いておりますでしょうか。
    reading: おせきはあいておりますでしょうか。
- intent: ask-party-size
  meaning: How many people?
  casual:
    jp: 全部で何人？
    reading: ぜんぶでなんにん？
    en: How many of us altogether?
  polite:
    jp: 何人ですか。
    reading: なんにんですか。
  formal:
    jp: 何名様でいらっしゃいますか。
    reading: なんめいさまでいらっしゃいますか。
- intent: ask-to-sit-here
  meaning: May I sit here?
  casual:
    jp: ここ、座っていい？
    reading: ここ、すわっていい？
    voice: male
  polite:
    jp: ここ、座ってもいいですか。
    reading: ここ、すわってもいいですか。
  formal:
    jp: こちらに座ってもよろしいでしょうか。
    reading: こちらにすわってもよろしいでしょうか。
- intent: ask-for-menu
  meaning: Could I see the menu?
  casual:
    jp: メニュー見せて。
    reading: メニューみせて。
    en: Let me see the menu.
  polite:
    jp: メニュー、お願いします。
    reading: メニュー、おねがいします。
  formal:
    jp: メニューを拝見できますか。
    reading: メニューをはいけんできますか。
- intent: ask-recommended-dish
  meaning: What do you recommend?
  casual:
    jp: ここ、何がおいしい？
    reading: ここ、なにがおいしい？
    en: What's good here?
  polite:
    jp: おすすめは何ですか。
    reading: おすすめはなんですか。
  formal:
    jp: おすすめを教えていただけますか。
    reading: おすすめをおしえていただけますか。
- intent: ask-food-choice
  meaning: What will you have to eat?
  casual:
    jp: 何食べる？
    reading: なにたべる？
  polite:
    jp: 何を食べますか。
    reading: なにをたべますか。
  formal:
    jp: 何を召し上がりますか。
    reading: なにをめしあがりますか。
- intent: ask-drink-choice
  meaning: What would you like to drink?
  casual:
    jp: 何飲む？
    reading: なにのむ？
  polite:
    jp: 飲み物は何にしますか。
    reading: のみものはなににしますか。
  formal:
    jp: お飲み物は何になさいますか。
    reading: おのみものはなにになさいますか。
- intent: order-the-same
  meaning: I'll have the same.
  casual:
    jp: 同じのにする。
    reading: おなじのにする。
  polite:
    jp: 同じのをお願いします。
    reading: おなじのをおねがいします。
  formal:
    jp: 同じものをお願いいたします。
    reading: おなじものをおねがいいたします。
- intent: ask-for-water
  meaning: Could I have some water?
  casual:
    jp: お水ちょうだい。
    reading: おみずちょうだい。
  polite:
    jp: お水、もらえますか。
    reading: おみず、もらえますか。
  formal:
    jp: お水をいただけますでしょうか。
    reading: おみずをいただけますでしょうか。
- intent: ask-ingredients
  meaning: What's in this?
  casual:
    jp: これ、何入ってるの？
    reading: これ、なにはいってるの？
  polite:
    jp: これ、何が入ってますか。
    reading: これ、なにがはいってますか。
  formal:
    jp: こちらの材料を教えていただけますか。
    reading: こちらのざいりょうをおしえていただけますか。
    en: Could you tell me the ingredients of this dish?
- intent: decline-meat
  meaning: I can't eat meat.
  casual:
    jp: 肉、だめなんだ。
    reading: にく、だめなんだ。
    voice: male
  polite:
    jp: 肉は食べられません。
    reading: にくはたべられません。
  formal:
    jp: お肉は控えております。
    reading: おにくはひかえております。
    en: I avoid meat.
- intent: ask-disliked-food
  meaning: Is there anything you don't eat?
  casual:
    jp: 嫌いな食べ物、ある？
    reading: きらいなたべもの、ある？
    voice: male
  polite:
    jp: 苦手な食べ物はありますか。
    reading: にがてなたべものはありますか。
  formal:
    jp: 苦手な食材はございますか。
    reading: にがてなしょくざいはございますか。
- intent: invite-to-eat
  meaning: Please start eating.
  casual:
    jp: 食べて、食べて。
    reading: たべて、たべて。
    en: Tuck in.
  polite:
    jp: どうぞ、食べてください。
    reading: どうぞ、たべてください。
  formal:
    jp: どうぞお召し上がりください。
    reading: どうぞおめしあがりください。
- intent: praise-food
  meaning: This is delicious.
  casual:
    jp: これ、めっちゃおいしい。
  polite:
    jp: これ、すごくおいしいです。
  formal:
    jp: 大変おいしくいただいております。
    reading: たいへんおいしくいただいております。
    en: I am enjoying this very much.
- intent: say-full
  meaning: I'm full.
  casual:
    jp: もうおなかいっぱい。
  polite:
    jp: もうおなかがいっぱいです。
  formal:
    jp: もう十分いただきました。
    reading: もうじゅうぶんいただきました。
    en: I have had plenty, thank you.
- intent: ask-for-bill
  meaning: The bill, please.
  casual:
    jp: お会計、お願い。
    reading: おかいけい、おねがい。
  polite:
    jp: お会計、お願いします。
    reading: おかいけい、おねがいします。
  formal:
    jp: お会計をお願いできますでしょうか。
    reading: おかいけいをおねがいできますでしょうか。
- intent: offer-to-pay
  meaning: It's my treat.
  casual:
    jp: 今日はおごるよ。
    reading: きょうはおごるよ。
  polite:
    jp: 今日は私が払います。
    reading: きょうはわたしがはらいます。
  formal:
    jp: 本日はこちらで持たせていただきます。
    reading: ほんじつはこちらでもたせていただきます。
    en: Please allow us to pay today.
- intent: thank-for-meal
  meaning: Thank you for the meal.
  casual:
    jp: ごちそうさま。
  polite:
    jp: ごちそうさまでした。
  formal:
    jp: すっかりごちそうになり、恐れ入ります。
    reading: すっかりごちそうになり、おそれいります。
    en: Thank you for treating me so generously.
