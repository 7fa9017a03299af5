# A noun with を and the wrong verb, or with が and the wrong い-adjective. Words are dictionary forms.

- { nouns: 薬 錠剤, wrong: 食べる 取る, correct: 飲む, note: "Medicine is 飲む, even as a tablet." }
- { nouns: スープ 味噌汁, wrong: 食う, correct: 飲む, note: Soup is 飲む. }
- { nouns: 水 コーヒー お茶 ジュース ビール 牛乳, wrong: 食べる, correct: 飲む, note: Drinks take 飲む. }
- { nouns: 帽子 ヘルメット, wrong: 着る 履く 切る 来る, correct: かぶる, note: What goes on your head takes かぶる. }
- nouns: 靴 靴下 ズボン スカート パンツ ジーンズ ブーツ スニーカー サンダル
  wrong: 着る 被る 来る
  correct: 履く
  note: What goes on your legs or feet takes 履く.
- { nouns: シャツ セーター コート 着物 ジャケット 服 スーツ, wrong: 履く, correct: 着る, note: What goes on your upper body takes 着る. }
- { nouns: 眼鏡 サングラス, wrong: 着る 履く 被る 来る, correct: かける, note: Glasses take かける. }
- { nouns: 時計 腕時計 ネクタイ 指輪 マスク 手袋 マフラー ネックレス, wrong: 着る 履く 来る, correct: する, note: Accessories take する. }
- nouns: テニス サッカー 野球 バスケットボール バスケ ゴルフ スポーツ バレーボール 卓球 ゲーム バドミントン
  wrong: 遊ぶ
  correct: する
  note: Sports and games take する.
- { nouns: ピアノ ギター バイオリン ヴァイオリン, wrong: 遊ぶ, correct: 弾く, note: Keys and strings take 弾く. }
- { nouns: シャワー, wrong: 取る とる 撮る 持つ, correct: 浴びる, note: A shower takes 浴びる. }
- { nouns: 写真, wrong: 作る する, correct: 撮る, note: Taking a photo is 撮る. }
- { nouns: 煙草, wrong: 食べる 飲む, correct: 吸う, note: Smoking is 吸う. }
- { nouns: 傘, wrong: 着る, correct: 差す, note: An umbrella takes 差す. }
- { nouns: 夢, wrong: する, correct: 見る, note: In Japanese you see a dream. }
- { nouns: 風邪, wrong: 持つ 取る 捕まえる, correct: 引く, note: Catching a cold is 風邪を引く. }
- { nouns: 試験 テスト, wrong: 取る とる, correct: 受ける, note: Taking a test is 受ける. }
- { nouns: 電気 テレビ エアコン, wrong: 開ける, correct: つける, note: Switching on is つける. }
- { nouns: 電気 テレビ エアコン, wrong: 閉める 閉じる, correct: 消す, note: Switching off is 消す. }
- { nouns: 宿題 間違い ミス, wrong: 作る, correct: する, note: This word goes with する. }
- { nouns: 歯, wrong: 洗う, correct: 磨く, note: Cleaning your teeth is 磨く. }
- { nouns: 嘘, wrong: 話す, correct: つく, note: Telling a lie is 嘘をつく. }
- { nouns: 犬 猫 ペット, wrong: 持つ, correct: 飼う, note: Keeping a pet is 飼う. }
- { nouns: 背, wrong: 長い, correct: 高い, note: A tall person is 背が高い. }
- { nouns: 背, wrong: 短い, correct: 低い, note: A short person is 背が低い. }
- { nouns: 水 ジュース ビール コーヒー お茶 牛乳, wrong: 寒い, correct: 冷たい, note: 寒い is for weather; things are 冷たい. }
- { nouns: 値段 物価, wrong: 大きい, correct: 高い, note: Prices are 高い. }
- { nouns: 電気 テレビ エアコン, wrong: つく 付く 点く, correct: つける, note: Switching on is つける. }
- { nouns: バス 電車 タクシー, wrong: 取る とる, correct: 使う, note: "To take transport, say 使う or に乗る." }
