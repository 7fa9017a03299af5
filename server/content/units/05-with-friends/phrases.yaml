- intent: greet-after-long-time
  meaning: It's been a long time.
  casual:
    jp: 久しぶり！
    reading: ひさしぶり！
    en: Long time no see!
  polite:
    jp: お久しぶりです。
    reading: おひさしぶりです。
  formal:
    jp: ご無沙汰しております。
    reading: ごぶさたしております。
    en: Forgive me for not being in touch.
- intent: ask-for-recent-news
  meaning: How are things these days?
  casual:
    jp: 最近どう？
    reading: さいきんどう？
  polite:
    jp: 最近どうですか。
    reading: さいきんどうですか。
  formal:
    jp: 近頃はいかがお過ごしですか。
    reading: ちかごろはいかがおすごしですか。
- intent: say-same-as-ever
  meaning: I'm doing fine, as always.
  casual:
    jp: まあ、相変わらずだよ。
    reading: まあ、あいかわらずだよ。
    en: Oh, same as ever.
  polite:
    jp: おかげさまで、元気です。
    reading: おかげさまで、げんきです。
  formal:
    jp: おかげさまで、変わりなく過ごしております。
    reading: おかげさまで、かわりなくすごしております。
- intent: ask-about-siblings
  meaning: Do you have brothers or sisters?
  casual:
    jp: 兄弟いる？
    reading: きょうだいいる？
  polite:
    jp: 兄弟はいますか。
    reading: きょうだいはいますか。
  formal:
    jp: ご兄弟はいらっしゃいますか。
    reading: ごきょうだいはいらっしゃいますか。
- intent: ask-who-person-is
  meaning: Who is that?
  casual:
    jp: あの人、誰？
    reading: あのひと、だれ？
  polite:
    jp: あの人は誰ですか。
    reading: あのひとはだれですか。
  formal:
    jp: あちらの方はどなたでしょうか。
    reading: あちらのかたはどなたでしょうか。
- intent: ask-if-remembered
  meaning: Do you remember me?
  casual:
    jp: 私のこと、覚えてる？
    reading: わたしのこと、おぼえてる？
  polite:
    jp: 私のこと、覚えてますか。
    reading: わたしのこと、おぼえてますか。
  formal:
    jp: 私を覚えていらっしゃいますか。
    reading: わたくしをおぼえていらっしゃいますか。
- intent: ask-word-meaning
  meaning: What does that mean?
  casual:
    jp: それって、どういう意味？
    reading: それって、どういういみ？
  polite:
    jp: それはどういう意味ですか。
    reading: それはどういういみですか。
  formal:
    jp: それはどのような意味でしょうか。
    reading: それはどのようないみでしょうか。
- intent: react-with-surprise
  meaning: Really?
  casual:
    jp: まじで？
    en: Seriously?
  polite:
    jp: 本当ですか。
    reading: ほんとうですか。
  formal:
    jp: さようでございますか。
    en: Is that so?
- intent: say-had-no-idea
  meaning: I had no idea.
  casual:
    jp: 全然知らなかった。
    reading: ぜんぜんしらなかった。
  polite:
    jp: それは知りませんでした。
    reading: それはしりませんでした。
  formal:
    jp: それは存じませんでした。
    reading: それはぞんじませんでした。
- intent: invite-home
  meaning: Would you like to come over?
  casual:
    jp: うち、来ない？
    reading: うち、こない？
    voice: male
  polite:
    jp: うちに来ませんか。
    reading: うちにきませんか。
  formal:
    jp: ぜひ我が家にお越しください。
    reading: ぜひわがやにおこしください。
    en: Please do come and visit us.
- intent: accept-invitation-gladly
  meaning: I'd love to come.
  casual:
    jp: 行く、行く！
    reading: いく、いく！
    en: I'm in!
  polite:
    jp: ぜひ行きたいです。
    reading: ぜひいきたいです。
  formal:
    jp: 喜んでお伺いします。
    reading: よろこんでおうかがいします。
- intent: welcome-guest-inside
  meaning: Come in.
  casual:
    jp: 上がって、上がって。
    reading: あがって、あがって。
  polite:
    jp: どうぞ、上がってください。
    reading: どうぞ、あがってください。
  formal:
    jp: どうぞお上がりくださいませ。
    reading: どうぞおあがりくださいませ。
- intent: tell-guest-to-relax
  meaning: Make yourself at home.
  casual:
    jp: ゆっくりしてってね。
  polite:
    jp: ゆっくりしていってください。
  formal:
    jp: どうぞおくつろぎください。
- intent: say-time-to-go-home
  meaning: I should be going.
  casual:
    jp: そろそろ帰るね。
    reading: そろそろかえるね。
  polite:
    jp: そろそろ帰ります。
    reading: そろそろかえります。
  formal:
    jp: そろそろおいとまいたします。
- intent: wish-happy-birthday
  meaning: Happy birthday!
  casual:
    jp: 誕生日おめでとう！
    reading: たんじょうびおめでとう！
  polite:
    jp: お誕生日おめでとうございます。
    reading: おたんじょうびおめでとうございます。
  formal:
    jp: お誕生日を心よりお祝い申し上げます。
    reading: おたんじょうびをこころよりおいわいもうしあげます。
    en: My warmest wishes on your birthday.
- intent: hand-over-present
  meaning: This is for you.
  casual:
    jp: これ、あげる。
  polite:
    jp: これ、よかったらどうぞ。
  formal:
    jp: ささやかですが、お受け取りください。
    reading: ささやかですが、おうけとりください。
    en: Please accept this small gift.
- intent: ask-to-open-present
  meaning: May I open it?
  casual:
    jp: 開けていい？
    reading: あけていい？
  polite:
    jp: 開けてもいいですか。
    reading: あけてもいいですか。
  formal:
    jp: 開けてもよろしいでしょうか。
    reading: あけてもよろしいでしょうか。
- intent: send-regards-to-family
  meaning: Give my regards to your family.
  casual:
    jp: 家族のみんなによろしくね。
    reading: かぞくのみんなによろしくね。
    en: Say hi to the family.
  polite:
    jp: ご家族によろしく伝えてください。
    reading: ごかぞくによろしくつたえてください。
  formal:
    jp: ご家族の皆様によろしくお伝えください。
    reading: ごかぞくのみなさまによろしくおつたえください。
