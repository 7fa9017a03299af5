# A noun, a wrong particle and a verb. The first row that matches is used.
#   wrong, correct: particles. verbs: dictionary forms; the noun alone for a する verb.
#   noun_lists, verb_lists: names in word_lists.yaml. Without noun_lists, any noun matches.
#   allows_other_arguments: other phrases may come between the particle and the verb.

- issue_code: verb_particle
  wrong: を
  correct: に
  verbs: 会う あう 乗る 似る 勝つ 負ける 慣れる 答える 間に合う 参加 遅れる 勤める 出席 入学 合格 気付く 成る
  note: "{verb} takes に, not を."
- issue_code: place_particle
  wrong: を で
  correct: に
  verbs: 住む 着く 到着
  note: "The place that goes with {verb} takes に."
  noun_lists: [places, positions]
- issue_code: place_particle
  wrong: を で
  correct: に
  verbs: 行く 来る 帰る 戻る 引っ越す
  noun_lists: [places]
  note: The place that you go to takes に or へ.
- issue_code: place_particle
  wrong: を
  correct: に
  verbs: 入る 座る 泊まる
  note: "{verb} takes に, not を."
- issue_code: place_particle
  wrong: で
  correct: に
  verbs: 座る 置く 入る
  noun_lists: [things]
  note: The place where something ends up takes に.
- issue_code: verb_particle
  wrong: を
  correct: に
  verbs: 電話 質問 相談 連絡 メール 謝る 挨拶
  noun_lists: [people]
  note: The person that you contact takes に.
- issue_code: verb_particle
  wrong: を に
  correct: と
  verbs: 結婚 喧嘩 離婚
  noun_lists: [people]
  note: "{verb} is done with someone, so it takes と."
- issue_code: verb_particle
  wrong: を
  correct: が
  verbs: 有る 居る 要る 降る
  note: "{verb} takes が, not を."
- issue_code: preference_particle
  wrong: を
  correct: が
  verbs: 分かる 出来る
  note: "{verb} usually takes が rather than を."
- issue_code: verb_particle
  wrong: に
  correct: を
  verbs: 待つ 手伝う 誘う 愛する 助ける 探す
  noun_lists: [people, vehicles]
  note: "{verb} takes を, not に."
- issue_code: verb_particle
  wrong: に
  correct: を
  verbs: 降りる 下りる 降る 運転
  noun_lists: [vehicles]
  note: "{verb} takes を, not に."
- issue_code: verb_particle
  wrong: に から
  correct: を
  verbs: 卒業
  noun_lists: [schools]
  note: "{verb} takes を."
- issue_code: verb_particle
  wrong: に で
  correct: を
  verbs: 渡る
  noun_lists: [crossings]
  note: The place that you cross takes を.
- issue_code: verb_particle
  wrong: で
  correct: に
  verbs: 乗る
  noun_lists: [vehicles]
  note: The vehicle that you get on takes に.
- issue_code: verb_particle
  wrong: に を
  correct: で
  verbs: 行く 来る 帰る 通う
  noun_lists: [vehicles]
  allows_other_arguments: true
  note: The way that you travel takes で.
- issue_code: verb_particle
  wrong: に と
  correct: で
  verbs: 食べる 書く 切る 払う
  noun_lists: [tools]
  allows_other_arguments: true
  note: The tool that you use takes で.
- issue_code: verb_particle
  wrong: に
  correct: で
  verbs: 話す 書く 言う 説明
  noun_lists: [languages]
  allows_other_arguments: true
  note: The language that you use takes で.
- issue_code: verb_particle
  wrong: が に
  correct: を
  verbs: 食べる 飲む 作る 買う
  noun_lists: [foods]
  note: "What you eat, drink, make or buy takes を."
- issue_code: place_particle
  wrong: に へ
  correct: で
  verb_lists: [action_verbs]
  noun_lists: [places]
  allows_other_arguments: true
  note: The place where you do something takes で.
- issue_code: place_particle
  wrong: を
  correct: で
  verbs: 遊ぶ 働く 会う
  noun_lists: [places]
  note: The place where you do something takes で.
- issue_code: verb_particle
  wrong: を に
  correct: と
  verbs: 遊ぶ デート
  noun_lists: [people]
  note: The person that you do it with takes と.
- issue_code: verb_particle
  wrong: を
  correct: と
  verbs: 話す
  noun_lists: [people]
  note: The person that you talk with takes と.
- issue_code: verb_particle
  wrong: を
  correct: に
  verbs: 聞く
  noun_lists: [respected_people]
  note: The person that you ask takes に.
- issue_code: verb_particle
  wrong: が に
  correct: を
  verbs: 読む 見る 勉強
  noun_lists: [media, languages]
  note: What you read, watch or study takes を.
- issue_code: verb_particle
  wrong: に
  correct: を
  verbs: 探す 洗う 読む 買う 開ける 閉める 無くす
  noun_lists: [things]
  note: "{verb} takes を, not に."
- issue_code: verb_particle
  wrong: に
  correct: を
  verbs: 聞く 聴く
  noun_lists: [sounds]
  note: What you listen to takes を.
- issue_code: verb_particle
  wrong: に
  correct: を
  verbs: 引く ひく
  noun_lists: [illnesses]
  note: Catching a cold is 風邪を引く.
- issue_code: verb_particle
  wrong: を
  correct: が
  verbs: 見える 聞こえる
  note: "{verb} takes が, not を."
- issue_code: verb_particle
  wrong: を
  correct: が
  verbs: 空く すく 渇く
  noun_lists: [appetites]
  note: "{verb} takes が, not を."
- issue_code: place_particle
  wrong: で
  correct: を
  verbs: 出る
  noun_lists: [homes]
  note: The place that you leave takes を.
- issue_code: place_particle
  wrong: に
  correct: を
  verbs: 歩く 曲がる 走る
  noun_lists: [streets]
  allows_other_arguments: true
  note: The way that you go along takes を.
- issue_code: verb_particle
  wrong: で
  correct: に
  verbs: 答える
  noun_lists: [questions]
  note: What you answer takes に.
