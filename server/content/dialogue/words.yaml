# Word classes, used in patterns as $class. A key lists spellings or synonyms, and the partner
# repeats the first. The value is the English.
food: {
  寿司/お寿司: sushi, 刺身/お刺身: sashimi, ラーメン: ramen, うどん: udon, そば/蕎麦/おそば: soba,
  天ぷら: tempura, カレー/カレーライス: curry, 焼き肉/焼肉: yakiniku, 焼き鳥: yakitori,
  お好み焼き: okonomiyaki, たこ焼き: takoyaki, 焼きそば: yakisoba, とんかつ: tonkatsu,
  唐揚げ/から揚げ: fried chicken, 餃子: gyoza, 牛丼: beef bowls, 親子丼: oyakodon,
  カツ丼: katsudon, すき焼き: sukiyaki, しゃぶしゃぶ: shabu-shabu, 鍋: hotpot, おでん: oden,
  おにぎり: rice balls, 味噌汁/みそ汁: miso soup, 納豆: natto, 豆腐: tofu, うなぎ: eel,
  オムライス: omurice, オムレツ: omelette, チャーハン: fried rice, ピザ: pizza,
  パスタ/スパゲッティ/スパゲティ: pasta, ハンバーガー: burgers, ハンバーグ: hamburg steak,
  ステーキ: steak, サンドイッチ: sandwiches, サラダ: salad, スープ: soup, シチュー: stew,
  タコス: tacos, フォー: pho, キムチ: kimchi, パン: bread, トースト: toast, シリアル: cereal,
  オートミール: porridge, ヨーグルト: yoghurt, チーズ: cheese, お弁当/弁当: bento,
  お米/白米/ライス: rice, 和食/日本料理/日本食: Japanese food, 中華/中華料理/中国料理: Chinese food,
  イタリアン/イタリア料理: Italian food, 韓国料理: Korean food, タイ料理: Thai food,
  インド料理: Indian food, ポテト/フライドポテト: chips, 枝豆: edamame, 七面鳥/ターキー: turkey,
  じゃがいも: potatoes, バーベキュー: barbecue,
  肉じゃが: nikujaga
  }
ingredient: {
  お肉/肉: meat, 魚/お魚: fish, 野菜: vegetables, 卵/たまご/玉子: eggs,
  鶏肉《とりにく》/チキン: chicken, 牛肉: beef, 豚肉: pork, えび: prawns, かに: crab,
  いか: squid, たこ: octopus, サーモン: salmon, まぐろ: tuna, トマト: tomatoes,
  にんじん: carrots, ピーマン: green peppers, 玉ねぎ: onions, ねぎ: spring onions,
  きのこ: mushrooms, なす: aubergine, セロリ: celery, パクチー: coriander, わさび: wasabi,
  梅干し: umeboshi, ピーナッツ/ナッツ: nuts, 小麦/グルテン: wheat, シーフード: seafood,
  辛《から》い物/辛《から》いもの/辛《から》い食べ物/辛《から》い料理: spicy food
  }
sweet: {
  ケーキ: cake, チーズケーキ: cheesecake, チョコレート/チョコ: chocolate,
  アイス/アイスクリーム: ice cream, クッキー: biscuits, プリン: pudding, ドーナツ: doughnuts,
  パンケーキ: pancakes, お餅/餅: mochi, 和菓子: Japanese sweets, お菓子/スイーツ: sweets,
  甘い物/甘いもの: sweet things, 果物/フルーツ: fruit, りんご: apples, バナナ: bananas,
  いちご: strawberries, みかん/オレンジ: oranges, 桃: peaches, ぶどう: grapes,
  すいか: watermelon, マンゴー: mango, かき氷: shaved ice, たい焼き: taiyaki
  }
drink: {
  コーヒー: coffee, アイスコーヒー: iced coffee, ホットコーヒー: hot coffee,
  カフェラテ/ラテ/カフェオレ: latte, カプチーノ: cappuccino, 紅茶: tea, ミルクティー: milk tea,
  アイスティー: iced tea, お茶/緑茶: green tea, 抹茶: matcha, 抹茶ラテ: matcha latte,
  ウーロン茶: oolong tea, 麦茶: barley tea, お水/水: water, ジュース: juice,
  オレンジジュース: orange juice, りんごジュース: apple juice, コーラ: cola, 牛乳/ミルク: milk,
  ココア: cocoa, 炭酸水: sparkling water
  }
alcohol: {
  ビール: beer, 生ビール: draught beer, ワイン: wine, 日本酒《にほんしゅ》: sake,
  ハイボール: highball, 梅酒: plum wine, 焼酎: shochu, ウイスキー: whisky,
  レモンサワー/サワー: lemon sour, カクテル: cocktails, お酒/酒: alcohol
  }
country: {
  アメリカ: America, イギリス/英国/イングランド: Britain, スコットランド: Scotland,
  アイルランド: Ireland, カナダ: Canada, オーストラリア: Australia, ニュージーランド: New Zealand,
  フランス: France, ドイツ: Germany, イタリア: Italy, スペイン: Spain, ポルトガル: Portugal,
  オランダ: the Netherlands, ベルギー: Belgium, スイス: Switzerland, オーストリア: Austria,
  スウェーデン: Sweden, ノルウェー: Norway, フィンランド: Finland, デンマーク: Denmark,
  アイスランド: Iceland, ポーランド: Poland, ウクライナ: Ukraine, ロシア: Russia, ギリシャ: Greece,
  トルコ: Turkey, 中国: China, 韓国: Korea, 台湾: Taiwan, 香港: Hong Kong,
  タイ: Thailand, ベトナム: Vietnam, フィリピン: the Philippines, インドネシア: Indonesia,
  マレーシア: Malaysia, シンガポール: Singapore, インド: India, ネパール: Nepal,
  ミャンマー: Myanmar, モンゴル: Mongolia, パキスタン: Pakistan, ブラジル: Brazil,
  メキシコ: Mexico, アルゼンチン: Argentina, ペルー: Peru, チリ: Chile, コロンビア: Colombia,
  エジプト: Egypt, ケニア: Kenya, ナイジェリア: Nigeria, 南アフリカ: South Africa,
  ヨーロッパ: Europe, ハワイ: Hawaii
  }
world_city: {
  ロンドン: London, マンチェスター: Manchester, パリ: Paris, ベルリン: Berlin, ローマ: Rome,
  マドリード: Madrid, バルセロナ: Barcelona, ニューヨーク: New York, ロサンゼルス: Los Angeles,
  サンフランシスコ: San Francisco, シカゴ: Chicago, シアトル: Seattle, ボストン: Boston,
  カリフォルニア: California, テキサス: Texas, トロント: Toronto, バンクーバー: Vancouver,
  シドニー: Sydney, メルボルン: Melbourne, ソウル: Seoul, 北京: Beijing, 上海: Shanghai,
  バンコク: Bangkok
  }
japan: {
  日本/にっぽん: Japan
  }
japan_place: {
  東京: Tokyo, 京都: Kyoto, 大阪: Osaka, 北海道: Hokkaido, 沖縄: Okinawa, 奈良: Nara,
  広島: Hiroshima, 福岡: Fukuoka, 名古屋: Nagoya, 横浜: Yokohama, 神戸: Kobe,
  札幌: Sapporo, 仙台: Sendai, 金沢: Kanazawa, 長崎: Nagasaki, 長野: Nagano,
  九州: Kyushu, 鎌倉: Kamakura, 箱根: Hakone, 日光: Nikko, 富士山《ふじさん》: Mount Fuji,
  新宿: Shinjuku, 渋谷: Shibuya, 浅草: Asakusa, 秋葉原: Akihabara, 上野: Ueno,
  池袋: Ikebukuro, 品川: Shinagawa, 銀座: Ginza, 原宿: Harajuku, 千葉: Chiba,
  埼玉: Saitama
  }
outing: {
  公園: the park, 海/ビーチ: the sea, 山: the mountains, 川: the river, 湖: the lake,
  温泉: hot springs, 美術館: the art gallery, 博物館: the museum, 動物園: the zoo,
  水族館: the aquarium, 遊園地: the amusement park, ディズニーランド: Disneyland,
  映画館: the cinema, 図書館: the library, お寺/寺: temples, 神社: shrines,
  お城/城: castles, カフェ/喫茶店: the café, レストラン: restaurants, 居酒屋: the izakaya,
  バー/パブ: the pub, デパート: the department store,
  ショッピングモール/モール: the shopping centre, ジム: the gym, プール: the pool,
  お祭り/祭り: festivals, コンサート/ライブ: concerts, パーティー: parties, 教会: church
  }
venue: {
  駅: the station, 空港: the airport, ホテル: the hotel, スーパー: the supermarket,
  コンビニ: the convenience store, 病院: the hospital, 銀行: the bank,
  郵便局: the post office, 学校: school, 大学: university, 会社/オフィス/職場: the office,
  本屋: the bookshop, 教室: the classroom, 交番: the police box
  }
sport: {
  サッカー/フットボール: football, 野球: baseball, テニス: tennis,
  バスケ/バスケットボール: basketball, バレーボール/バレー: volleyball, 卓球: table tennis,
  バドミントン: badminton, ゴルフ: golf, ラグビー: rugby, クリケット: cricket,
  アメフト: American football, 水泳/泳ぐ: swimming, ランニング/走る: running,
  ジョギング: jogging, マラソン: marathons, サイクリング: cycling, スキー: skiing,
  スノボ/スノーボード: snowboarding, スケート: skating, サーフィン: surfing, ヨガ: yoga,
  筋トレ: weight training, 柔道: judo, 空手: karate, 剣道: kendo, 相撲: sumo,
  ボクシング: boxing, ボルダリング/クライミング: climbing, ボウリング: bowling, ダンス/踊る: dancing
  }
hobby: {
  映画: films, 読書/本を読む: reading, 音楽: music, アニメ: anime, 漫画/マンガ: manga,
  ゲーム: games, ドラマ: dramas, テレビ: TV, ユーチューブ/YouTube/動画: online videos,
  ネットフリックス/Netflix: Netflix, 料理: cooking, お菓子《かし》作《づく》り: baking, 旅行: travelling,
  買い物/ショッピング: shopping, 散歩: walks, 写真/カメラ: photography, 絵/イラスト: drawing,
  カラオケ: karaoke, 歌/歌う: singing, キャンプ: camping, ハイキング: hiking,
  山登り/登山: mountain climbing, 釣り: fishing, ドライブ: driving, ガーデニング: gardening,
  編み物: knitting, チェス: chess, ボードゲーム: board games, スポーツ: sport, 運動: exercise,
  ピクニック: picnics, 花見/お花見: blossom viewing, 花火: fireworks, 書道: calligraphy,
  茶道: the tea ceremony, プログラミング: programming, デート: a date
  }
chore: {
  掃除/片付ける: cleaning, 洗濯: laundry, 皿洗い/洗い物/お皿: washing-up, アイロン: ironing,
  ゴミ出し/ゴミ: taking out the rubbish, 家事: housework
  }
instrument: {
  ピアノ: the piano, ギター: the guitar, バイオリン: the violin, ドラム: the drums,
  ベース: the bass, フルート: the flute, サックス: the saxophone, ウクレレ: the ukulele,
  トランペット: the trumpet
  }
music: {
  ロック: rock, ポップス/ポップ: pop, ジャズ: jazz, クラシック: classical music,
  ヒップホップ/ラップ: hip-hop, メタル: metal, Jポップ/ジェイポップ/J-POP/JPOP: J-pop,
  Kポップ/ケーポップ/K-POP/KPOP: K-pop, アニソン/アニメの歌/アニメの曲: anime songs,
  シティポップ: city pop, テクノ: techno, 演歌: enka
  }
genre: {
  アクション: action, コメディ/コメディー: comedy, ホラー: horror, SF/エスエフ: science fiction,
  ファンタジー: fantasy, ミステリー/推理/サスペンス: mysteries, ラブストーリー/恋愛/ロマンス: romance,
  ドキュメンタリー: documentaries, 歴史: history, 小説: novels, ノンフィクション: non-fiction
  }
title: {
  ジブリ: Ghibli, トトロ: Totoro, 千と千尋《ちひろ》: Spirited Away, 君の名は: Your Name,
  ワンピース: One Piece, ナルト: Naruto, ドラゴンボール: Dragon Ball,
  鬼滅《きめつ》の刃《やいば》/鬼滅《きめつ》: Demon Slayer, 進撃の巨人: Attack on Titan,
  ドラえもん: Doraemon, コナン: Detective Conan, ポケモン: Pokémon, マリオ/マリオカート: Mario,
  ゼルダ: Zelda, マインクラフト/マイクラ: Minecraft, どうぶつの森: Animal Crossing,
  ハリーポッター/ハリー・ポッター: Harry Potter, スターウォーズ: Star Wars
  }
animal: {
  犬/ワンちゃん: dogs, 猫: cats, うさぎ: rabbits, 鳥/インコ: birds, ハムスター: hamsters,
  金魚: goldfish, 亀: turtles, 馬: horses, パンダ: pandas, ペンギン: penguins,
  イルカ: dolphins, 象: elephants, ライオン: lions, キリン: giraffes, コアラ: koalas,
  猿: monkeys, 熊: bears, ヘビ: snakes, 虎: tigers, カピバラ: capybaras
  }
relative: {
  家族: family, ご両親/両親/親: parents, お母さん/母/母親/ママ: mother, お父さん/父/父親/パパ: father,
  お兄さん/兄: older brother, お姉さん/姉: older sister, 弟さん/弟: younger brother,
  妹さん/妹: younger sister, ご兄弟/兄弟: siblings, 奥さん/妻: wife,
  旦那さん/夫/旦那/主人: husband, お子さん/子供/子ども: children, 息子さん/息子: son,
  娘さん/娘: daughter, おばあさん/祖母/おばあちゃん: grandmother,
  おじいさん/祖父/おじいちゃん: grandfather, いとこ: cousin
  }
companion: {
  友達/友だち/友人: friends, 彼氏: boyfriend, 彼女: girlfriend, 恋人/パートナー: partner,
  同僚/会社の人: colleagues, クラスメート/クラスメイト: classmates, ルームメイト: flatmate,
  先輩: senior
  }
student: { 学生: a student, 大学生: a university student, 高校生: a high-school student, 留学生: an international student }
job: {
  会社員/サラリーマン: an office worker, エンジニア: an engineer, プログラマー: a programmer,
  先生/教師: a teacher, お医者さん/医者: a doctor, 看護師: a nurse, デザイナー: a designer,
  弁護士: a lawyer, 会計士: an accountant, 公務員: a civil servant,
  研究者: a researcher, 店員: a shop assistant, 料理人/シェフ/コック: a chef,
  銀行員: a bank clerk, 翻訳家/翻訳者/通訳: a translator, 主婦: a homemaker,
  運転手: a driver, 美容師: a hairdresser, 警察官: a police officer, パイロット: a pilot,
  作家: a writer, 歌手: a singer, 漫画家: a manga artist, 宇宙飛行士: an astronaut,
  サッカー選手: a footballer, 獣医: a vet, フリーランス: a freelancer, マネージャー: a manager,
  科学者: a scientist
  }
field: {
  経済/経済学: economics, 経営/ビジネス: business, 法律: law, 文学: literature,
  数学/算数: maths, 物理: physics, 化学: chemistry, 理科/科学: science, 生物: biology,
  医学: medicine, 工学: engineering, 心理学: psychology, 言語学: linguistics,
  政治: politics, コンピューター/IT/アイティー/情報: computing, 美術/アート: art, デザイン: design,
  体育: PE, 地理: geography, 英語: English, 営業: sales, マーケティング: marketing,
  開発: development, 経理: accounting, 教育: education, 金融: finance
  }
season: {
  春: spring, 夏: summer, 秋: autumn, 冬: winter
  }
transport: {
  電車: train, バス: bus, 地下鉄: underground, 車: car, 自転車: bike, バイク: motorbike,
  タクシー: taxi, 飛行機: plane, 新幹線: bullet train, 船: boat
  }
colour: {
  赤/赤い/レッド: red, 青/青い/ブルー: blue, 黒/黒い/ブラック: black, 白/白い/ホワイト: white,
  緑/グリーン: green, 黄色/黄色い: yellow, 茶色/茶色い/ブラウン: brown, ピンク: pink, 紫: purple,
  グレー/灰色: grey, 紺/ネイビー: navy, ベージュ: beige,
  透明: clear
  }
clothes: {
  Tシャツ/ティーシャツ: a T-shirt, シャツ: a shirt, セーター: a jumper, ジャケット: a jacket,
  コート: a coat, ズボン/パンツ: trousers, ジーンズ: jeans, スカート: a skirt, ワンピース/ドレス: a dress,
  スーツ: a suit, パーカー: a hoodie, 靴: shoes, スニーカー: trainers, 帽子: a hat,
  着物: a kimono, 服/洋服: clothes
  }
belonging: {
  財布/お財布: wallet, かばん/バッグ: bag, リュック: rucksack, 傘: umbrella,
  携帯/スマホ/携帯電話/スマートフォン: phone, 鍵: keys, パスポート: passport, パソコン: computer,
  時計/腕時計: watch, 眼鏡/メガネ: glasses, イヤホン/ヘッドホン: earphones, 本: book,
  スーツケース: suitcase
  }
day: {
  今日: today, 明日/あす: tomorrow, あさって/明後日: the day after tomorrow,
  月曜日/月曜: Monday, 火曜日/火曜: Tuesday, 水曜日/水曜: Wednesday, 木曜日/木曜: Thursday,
  金曜日/金曜: Friday, 土曜日/土曜: Saturday, 日曜日/日曜: Sunday, 今夜/今晩: tonight
  }
# Listed so that they are never taken for a $thing.
past_day: { 昨日: yesterday, おととい/一昨日: the day before yesterday }
month: {
  1月/一月/いちがつ: January, 2月/二月/にがつ: February, 3月/三月/さんがつ: March,
  4月/四月/しがつ: April, 5月/五月/ごがつ: May, 6月/六月/ろくがつ: June, 7月/七月/しちがつ: July,
  8月/八月/はちがつ: August, 9月/九月/くがつ: September, 10月/十月/じゅうがつ: October,
  11月/十一月/じゅういちがつ: November, 12月/十二月/じゅうにがつ: December
  }
body: {
  頭: head, 喉/のど: throat, お腹/おなか/胃: stomach, 歯: tooth, 腰: lower back,
  背中: back, 足: leg, 膝: knee, 肩: shoulder, 首: neck, 目: eye, 耳: ear, 胸: chest,
  腕: arm, 手: hand
  }
# Nouns that are too vague to be repeated as $thing.
vague: {
  こと/もの/物/ところ/所/感じ/方/ほう/やつ/人/自分/名前/意味/質問/言葉/話/最初/最後/本当/普通/全部/色々/一番/趣味/好み/予定/気分/気持ち/理由/問題/気/楽しみ/イメージ/レベル/程度/原因/場所/町/街/上/下/中/横/種類/食べ物/飲み物/おすすめ/お願い/一緒/ごめん/ゆい/ゆいさん/ユイ/あなた/出身/経験/興味/大好物/ファン/お気に入り/休み/家/うち/曲/番組/作品/系/派/オッケー/OK: something
  }
