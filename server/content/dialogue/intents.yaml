# Named patterns that any scenario or topic can use.

# Requests about the conversation itself. The interpreter looks these up by name.
repeat: >-
  again+言う again+お願い again+いい again+よろしい =again again+話して again+教えて 繰り返す -聞こえる
  -聞き取る 聞き取れません 聞き取れなかった =何《なに》 =なんて なんて言った なんて言いました =え =はい?
again: もう一度 もういちど もう一回 もういっかい もう1回 もう1度
slower: >-
  ゆっくり+話して ゆっくり+言って ゆっくり+お願い ゆっくり+しゃべって ゆっくり+話せ =ゆっくり
  =もっとゆっくり =もう少しゆっくり =もうちょっとゆっくり 速すぎ+!$thing =速い =ちょっと速い
not_understood: >-
  =わかりません =分かりません =わからない =分からない =わかんない =分かんない =よくわかりません
  =よくわからない =ちょっとわかりません =ちょっとわからない =わかりませんでした =わからなかった
  -分かる+~意味 -分かる+~質問 どういう意味 =どういうこと =難しい 簡単+言って やさしい日本語
goodbye: >-
  さようなら さよなら バイバイ またね じゃあね また明日 おやすみなさい =おやすみ
  そろそろ+行く そろそろ+帰る そろそろ+寝る そろそろ+失礼 もう行かな 終わりにし =失礼します
change_topic: >-
  話題+変える 話+変える 別の話 他の話 ほかの話 違う話 の話をし の話がし の話しよう の話しない
  について話 について聞きたい
revision: ^やっぱり ^やっぱ ^間違えました に変えて
digression: ^ところで ^そういえば ^それより 話は変わ 話変《はなしか》わ
# A liking or a past event that gives no yes or no to a question that needs one.
unprompted_remark: polar+like+anything+!takes_side polar+past+anything+!takes_side+!negative
story: long+past+!takes_side
takes_side: yes_word no_word echo
volunteered_answer: like+!polar 今日+!polar 週末+past+!polar 降る+!polar+!past 晴れる+!polar+!past $job echo
ask_back: >-
  ask_advice あなた ゆい ユイ そっち そちら 君は きみは どうですか =どう どう思う
bare_ask_back: ask_back+!何《なに》+!何《なん》+!どこ+!誰+!いつ+!どんな+!like
open_question: 何《なに》 何《なん》 何時 なんで どこ 誰 いつ どう どんな どれ どっち なぜ どうして いくら ですか ますか あなた ゆい

# Agreeing and refusing.
yes_word: ^はい+!^入る ^うん ^ええ+!^ええと ^そうです+!^そうですね+!^そうですか+!^そうですよね =そうですね =そう ^そうだよ ^そうそう もちろん ^イエス
no_word: ^いいえ ^ううん ^いえ+!^家 ^いや ^ノー 違う ^まだ ^全然+!大丈夫+!いい+!平気 ^別に
"yes": yes_word+!no_word echo+!no_word+!negative
"no": no_word negative+!yes_word
accept: >-
  yes_word+!no_word+!結構 okay+!no_word お願い+!no_word+!negative ください+!no_word+!negative
  echo+!no_word+!negative
okay: >-
  いいよ いいですよ いいですね いいね いいじゃん でいい がいい =いい 大丈夫 オッケー OK 了解 分かる+!question
  承知 かしこまりました かまいません 構いません 問題ない 問題ありません 問題ございません ぜひ 喜んで
  そうしよう そうします そうしましょう そうする 賛成 それで それにし 平気 任せて しょうがない 仕方ない
  仕方がない
decline: no_word 結構 -要る やめる 遠慮 ダイエット おなかいっぱい お腹がいっぱい negative+!yes_word
no_thanks: decline 大丈夫+!yes_word =いいです そのまま
busy: 用事 予定がある 都合が悪い 忙しい 厳しい バイト 仕事がある
unavailable: no busy 難しい ごめん
nothing: 特に+negative 別に ~何《なに》も なんにも =ない =ありません =ないです 特になし
unsure: -分かる わかんない -知る -決める -決まる 迷う どうかな どうだろう 微妙 覚えてない 覚えていません 忘れた 忘れました 考《かんが》え中《ちゅう》
either: どっちも どちらも 両方 どっちでも どちらでも 何《なん》でも なんでも 全部 どこでも いつでも お任せ

# Social formulas.
greeting: こんにちは こんばんは おはよう はじめまして 初めまして やあ 久しぶり もしもし お疲れ様 お疲れ
thanks: ありがとう どうも 助かる 感謝 サンキュー 恐れ入ります おおきに
sorry: すみません すいません ごめん 申し訳 失礼しました 失礼いたしました 悪い お詫び
pleased_to_meet: よろしく 宜しく こちらこそ
farewell: goodbye 失礼します 失礼いたします また来 では また =じゃあ 行ってきます お疲れ ごちそうさま
acknowledge: okay yes_word なるほど そうですか そうなんだ そっか へえ そうなんですね そうですね そうだね
backchannel: =realisation =approval ^realisation+approval+!anything+!question
realisation: なるほど へえ そうなんだ そっか そうですか そうなんですね そうなんですか
approval: いいね いいですね いいなあ 私も 僕も すごい おもしろい 面白い かわいい 楽しそう おいしそう うらやましい
apology_for_japanese: 日本語+下手+sorry 日本語+-上手+sorry
self_correction: さっき+間違い さっき+間違える =間違えました =間違えた
hesitate: =えっと =ええと =えーと =うーん =あの =あのう ちょっと待って 待ってください 少々お待ち
closing: thanks farewell acknowledge pleased_to_meet お願い 楽しみ

# Feelings and opinions.
like: 好き 大好き 好む 気に入る はまる ハマる お気に入り 夢中 ファン 大好物
dislike: -好き ~嫌い ~大嫌い ~苦手 いやだ 嫌だ -興味
good: >-
  楽しい 面白い おもしろい おもろい 最高 よかった 良かった 素晴らしい 素敵 嬉しい きれい 感動 すごい
  幸せ 気持ちいい 楽しむ いい感じ =いい 順調 かっこいい かわいい 優しい 親切 おいしい 美味しい うまい
bad: >-
  つまらない 退屈 最悪 ひどい 残念 悲しい 寂しい つらい まずい いまいち -楽しい -面白い -おいしい
  -よい -いい
hard: 大変 難しい きつい しんどい 忙しい 疲れる ストレス 面倒 めんどくさい 残業
mishap: >-
  past+最悪 past+ひどい past+落とす past+なくす past+盗む past+壊れる past+遅れる past+事故 past+迷子
so_so: まあまあ まあね 普通 そこそこ ぼちぼち 悪くない まずまず
well: 元気 いい 絶好調 おかげさまで 大丈夫 good
often: 毎日 毎朝 毎晩 毎週 いつも よく+!negative しょっちゅう たくさん ほとんど+!negative
sometimes: 時々 ときどき たまに 少し ちょっとだけ 週末 週に 月に 年に $occasions
rarely: ~あまり+negative ~あんまり ~全然+negative めったに ~ほとんど+negative
rest: 寝る 休む のんびり ゆっくり ごろごろ ゴロゴロ だらだら リラックス 昼寝 家にいる うちにいる 家で過ごす
work: 仕事 働く バイト アルバイト 残業 会議 出張
study: 勉強 宿題 授業 試験 テスト レポート 習う
alone: 一人《ひとり》 1人 ひとり 自分で 一人暮らし
home: 家 うち 自宅 部屋 おうち

# Unions of word classes.
edible: $food $sweet $ingredient
beverage: $drink $alcohol
abroad: $world_city $country
place: $japan_place abroad $japan
activity: $sport $instrument $hobby
person: $relative $companion
anything: >-
  $title $food $sweet $ingredient beverage $music $genre activity $animal place $outing $season
  $venue $belonging $clothes $transport $field $chore $thing
clock: $time $number

# Common questions and payment.
ask_price: いくら 値段 料金 何円 なんえん おいくら
ask_where: どこ どちら どのへん どの辺 場所
ask_when: いつ 何時 なんじ
ask_how_long: どのくらい どれくらい どのぐらい どれぐらい 何分 なんぷん 時間+かかる
ask_advice: おすすめ お勧め オススメ 人気 何がいい どれがいい 何がおいしい
card: カード クレジット クレカ ビザ
cash: 現金 キャッシュ $price
mobile_pay: スイカ Suica パスモ ペイペイ PayPay 電子マネー スマホ IC アップルペイ タッチ
