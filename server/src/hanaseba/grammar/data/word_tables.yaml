# A key can be several words separated by spaces; each of them gets the value.

polite_words:
  うん: はい
  ううん: いいえ
  ありがとう: ありがとうございます
  おはよう: おはようございます
  ごめん: すみません
  よろしく: よろしくお願いします
  俺 おれ あたし: 私

# Common readings that Sudachi does not give, for text typed in kana.
extra_readings:
  わたし: 私
  あした: 明日
  にほん: 日本
  にほんご: 日本語
  にほんじん: 日本人
  なに なん: 何
  いえ うち: 家
  ぼん ぽん: 本
  びき ぴき: 匹
  ばい ぱい: 杯
  ぷん: 分
  あい: 空い
  あき: 開き
  あく: 開く
  いう: 言う
  からい: 辛い
  からかっ: 辛かっ
  ひとり: 一人
  ふたり: 二人
  よ よん: 四
  なな しち: 七
  こんにちわ: こんにちは
  こんばんわ: こんばんは

determiners: { これ: この, それ: その, あれ: あの, どれ: どの }
pronouns: { この: これ, その: それ, あの: あれ, どの: どれ }

# Intransitive -> transitive. Left out: verbs that natives also use with を, such as 出る and 終わる.
transitive_verbs:
  閉まる: 閉める
  消える: 消す
  始まる: 始める
  止まる: 止める
  壊れる: 壊す
  落ちる: 落とす
  起きる: 起こす
  決まる: 決める
  見付かる: 見つける
  割れる: 割る
  汚れる: 汚す
  集まる: 集める
  直る: 直す
  治る: 治す
  並ぶ: 並べる
  続く: 続ける
  届く: 届ける
  沸く: 沸かす
  冷える: 冷やす
  増える: 増やす
  減る: 減らす
  無くなる: なくす

# These also take を for a place, so they are corrected only after a thing.
transitive_verbs_for_things:
  入る: 入れる
  出る: 出す
  変わる: 変える
  空く: 開ける

intransitive_verbs:
  開ける: 開く
  閉める: 閉まる
  消す: 消える
  点ける 付ける つける: つく
  始める: 始まる
  止める: 止まる
  壊す: 壊れる
  落とす: 落ちる
  決める: 決まる
  見付ける: 見つかる
  割る: 割れる
  汚す: 汚れる
  変える: 変わる
  終える: 終わる
  直す: 直る
  無くす: なくなる

# Noun -> the counters that it can take, the usual one first.
counters:
  犬 猫 子犬 子猫 金魚 虫 鼠 猿 ペット: 匹
  本 雑誌 辞書 ノート 漫画 教科書: 冊つ
  ペン 鉛筆 傘 ボールペン バナナ 木: 本つ個
  紙 切手 写真 シャツ 皿 切符 チケット 葉書 CD: 枚つ
  車 自転車 パソコン テレビ カメラ バイク: 台つ
  林檎 蜜柑 卵: つ個
  コーヒー お茶 紅茶 ビール 水 ジュース ワイン: 杯本つ個

# Numbers typed in kana without their sound change.
number_readings:
  よんにん: よにん
  いちにん: ひとり
  いちほん いちぼん: いっぽん
  さんほん: さんぼん
  ろくほん: ろっぽん
  いちひき いちびき: いっぴき
  さんひき: さんびき
  ろくひき: ろっぴき
  いちはい: いっぱい
  いちさつ: いっさつ
  いちふん: いっぷん
  じゅうふん: じゅっぷん
  さんひゃく: さんびゃく
  ろくひゃく: ろっぴゃく
  はちひゃく: はっぴゃく
  さんせんえん: さんぜんえん
  はちせん: はっせん
  よんじに: よじに
  よんじです: よじです

# How a correction is spelt for someone who types kana, where Sudachi's reading is not the spoken one.
spoken_readings:
  私: わたし
  明日: あした
  言う: いう
  一人 1人: ひとり
  二人 2人: ふたり
  四人 4人: よにん
  一匹 1匹: いっぴき
  三匹 3匹: さんびき
  六匹 6匹: ろっぴき
  一本 1本: いっぽん
  三本 3本: さんぼん
  六本 6本: ろっぽん
  一杯 1杯: いっぱい
  三杯 3杯: さんばい
  一冊 1冊: いっさつ
  一つ 1つ: ひとつ
  二つ 2つ: ふたつ
  三つ 3つ: みっつ
  四つ 4つ: よっつ
  五つ 5つ: いつつ

honorific_verbs:
  食べる 飲む: 召し上がる
  行く 来る 居る: いらっしゃる
  言う: おっしゃる
  見る: ご覧になる
  為る: なさる
  寝る: お休みになる

honorific_requests:
  待つ: お待ち
  座る: おかけ
  入る: お入り
  見る: ご覧
  来る: お越し
  食べる: お召し上がり

humble_verbs:
  行く 来る: 参る
  言う: 申す
  居る: おる
  見る: 拝見する
  食べる 貰う: いただく

humble_for_honorific:
  召し上がる: いただく
  いらっしゃる: 参る
  仰る おっしゃる: 申す
  為さる: いたす

honorific_for_humble:
  申す: おっしゃる
  参る 伺う おる: いらっしゃる
  致す: なさる
  頂く: 召し上がる

own_family_terms:
  お母さん おかあさん ママ: 母
  お父さん おとうさん パパ: 父
  お兄さん お兄ちゃん おにいさん: 兄
  お姉さん お姉ちゃん おねえさん: 姉
  弟さん: 弟
  妹さん: 妹
  おじいさん お祖父さん: 祖父
  おばあさん お祖母さん: 祖母
  奥さん 奥様: 妻
  ご主人: 夫
  息子さん: 息子
  娘さん: 娘
  ご両親: 両親
  ご家族: 家族
  お子さん: 子供

other_family_terms:
  母: お母さん
  父: お父さん
  兄: お兄さん
  姉: お姉さん
  妻: 奥さん
  夫: ご主人
