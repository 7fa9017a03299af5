# Each list is one string of words separated by spaces. A word matches by its dictionary form or by
# its standard spelling (Token.lemma and Token.normalised_form).

# Register
set_phrases: >-
  すみません すいません 済みません ありがとうございます ありがとうございました いただきます 頂きます
  ごちそうさまでした ご馳走様でした ごちそう様でした いってきます 行ってきます お疲れ様です お疲れさまです お疲れ様でした
  おつかれさまです おつかれさまでした お疲れさまでした お邪魔します お邪魔しました おじゃまします 失礼します 失礼しました お願いします
  おねがいします どういたしまして はじめまして 初めまして おかげさまで お先に ただいま なるほど お世話になります
exclamations: 凄い 可愛い 美味しい 痛い 危ない 嬉しい 懐かしい 羨ましい 楽しい 面白い 怖い
request_verbs: 待つ 教える 見せる 手伝う 貸す 来る 見る 座る 書く 話す 言う 聞く 開ける 閉める 取る 食べる
question_words: 誰 何 どこ 何処 いつ 何時 どれ どちら どっち どう いくら 幾ら どなた
not_na_adjectives: 同じ こんな そんな あんな どんな 沢山 色々 結構 大分 大変 随分 十分 本当 可成 よう 様 みたい
na_adjectives: 元気 親切 便利 不便 暇 上手 下手 大切 大事 安全 危険 簡単 丁寧 綺麗 有名 静か 賑やか 好き 嫌い 真面目 素敵 大変 大好き 複雑 幸せ 得意 苦手
helper_verbs: 居る 下さる
