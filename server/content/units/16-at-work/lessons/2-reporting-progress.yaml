slug: reporting-progress
title: Reporting progress
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Ms Mori stops by Mr Ono's desk on Thursday afternoon.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: 小野さん、例の案件、進捗はどうですか。
        reading: おのさん、れいのあんけん、しんちょくはどうですか。
        en: Mr Ono, how is that project coming along?
      - speaker: Mr Ono
        voice: male
        jp: おおむね順調です。見積もりは8割できています。
        reading: おおむねじゅんちょうです。みつもりははちわりできています。
        en: Mostly on track. The quote is eighty per cent done.
      - speaker: Ms Mori
        voice: female
        jp: 納期には間に合いそうですか。
        reading: のうきにはまにあいそうですか。
        en: Are we likely to make the delivery date?
      - speaker: Mr Ono
        voice: male
        jp: 工場の返事待ちです。わかり次第、報告します。
        reading: こうじょうのへんじまちです。わかりしだい、ほうこくします。
        en: I'm waiting to hear from the factory. I'll report as soon as I know.
      - speaker: Ms Mori
        voice: female
        jp: じゃあ、仕上がったらチームにも共有してください。
        reading: じゃあ、しあがったらチームにもきょうゆうしてください。
        en: Then share it with the team when it's finished.
      - speaker: Mr Ono
        voice: male
        jp: はい。ところで、月曜にお願いしたはんこは、まだですか。
        reading: はい。ところで、げつようにおねがいしたはんこは、まだですか。
        en: Will do. By the way, have you stamped the form I gave you on Monday?
  - type: grammar
    slug: pattern
    pattern: 〜次第
    pattern_reading: 〜しだい
    meaning: as soon as…
    explanation: Drop ます from a verb and add 次第 to promise that you will act the moment something happens.
      It is only for the future.
    examples:
      - jp: 終わり次第、送ります。
        reading: おわりしだい、おくります。
        en: I'll send it as soon as it's done.
      - jp: 返事が来次第、共有します。
        reading: へんじがきしだい、きょうゆうします。
        en: I'll share the reply as soon as it comes.
      - jp: 会社に戻り次第、取りかかります。
        reading: かいしゃにもどりしだい、とりかかります。
        en: I'll get started as soon as I'm back at the office.
  - type: speak
    slug: on-track
    target:
      jp: 今のところ、おおむね順調です。
      reading: いまのところ、おおむねじゅんちょうです。
      en: So far it's mostly on track.
    tip: Ōmune starts long and junchō ends long.
  - type: quiz
    slug: what-is-left
    audio:
      voice: male
      jp: 資料は仕上がりましたが、見積もりはこれからです。
      reading: しりょうはしあがりましたが、みつもりはこれからです。
      en: The handouts are finished, but I have yet to start the quote.
    question: What is the state of the quote?
    choices:
      - Finished
      - Half done
      - With the client
      - Not started
    answer_index: 3
    explanation: Kore kara desu is a tactful way to say that you haven't begun.
  - type: speak
    slug: will-report
    target:
      jp: わかり次第、すぐに報告します。
      reading: わかりしだい、すぐにほうこくします。
      en: I'll report as soon as I know.
  - type: speak
    slug: running-behind
    target:
      jp: 納期のことで、少し相談があるんですが。
      reading: のうきのことで、すこしそうだんがあるんですが。
      en: I'd like a word about the delivery date.
    tip: Nōki has a long o. With a short one it means the eaves of a house.
  - type: speak
    slug: send-when-done
    cue: Say you'll send it as soon as it's finished.
    prompt:
      jp: 見積もり、いつもらえますか。
      reading: みつもり、いつもらえますか。
      en: When can I have the quote?
    answers:
      - jp: 終わり次第、送ります。
        reading: おわりしだい、おくります。
        en: I'll send it as soon as it's finished.
      - jp: でき次第、送ります。
        reading: できしだい、おくります。
      - jp: 仕上がり次第、送ります。
        reading: しあがりしだい、おくります。
      - jp: でき次第、お送りします。
        reading: できしだい、おおくりします。
      - jp: 終わり次第、お送りします。
        reading: おわりしだい、おおくりします。
      - jp: 終わり次第、すぐに送ります。
        reading: おわりしだい、すぐにおくります。
  - type: quiz
    slug: when-start
    audio:
      jp: 部長の許可が出次第、取りかかります。
      reading: ぶちょうのきょかがでしだい、とりかかります。
      en: I'll start as soon as the director gives permission.
    question: What is she waiting for?
    choices:
      - The client's reply
      - Permission
      - A delivery
      - More staff
    answer_index: 1
    explanation: Kyoka ga de shidai means as soon as permission is given.
  - type: speak
    slug: give-status
    cue: Say it's mostly on track.
    prompt:
      jp: 進捗はどうですか。
      reading: しんちょくはどうですか。
      en: How is it coming along?
    answers:
      - jp: おおむね順調です。
        reading: おおむねじゅんちょうです。
        en: It's mostly on track.
      - jp: 今のところ順調です。
        reading: いまのところじゅんちょうです。
      - jp: おおむね順調に進んでいます。
        reading: おおむねじゅんちょうにすすんでいます。
      - jp: だいたい順調です。
        reading: だいたいじゅんちょうです。
      - jp: 今のところ、おおむね順調です。
        reading: いまのところ、おおむねじゅんちょうです。
  - type: vocab
    slug: words
vocabulary:
  - slug: anken
    word: 案件
    reading: あんけん
    meanings:
      - project
      - job
      - case
    example:
      jp: 新しい案件が入りました。
      reading: あたらしいあんけんがはいりました。
      en: A new job has come in.
  - slug: shinchoku
    word: 進捗
    reading: しんちょく
    meanings:
      - progress
    example:
      jp: 毎週、進捗を確認します。
      reading: まいしゅう、しんちょくをかくにんします。
      en: We check progress every week.
  - slug: oomune
    word: おおむね
    reading: おおむね
    meanings:
      - mostly
      - on the whole
    example:
      jp: 内容はおおむね問題ありません。
      reading: ないようはおおむねもんだいありません。
      en: The content is fine on the whole.
  - slug: junchou
    word: 順調
    reading: じゅんちょう
    meanings:
      - going smoothly
    example:
      jp: 準備は順調ですか。
      reading: じゅんびはじゅんちょうですか。
      en: Are the preparations going smoothly?
  - slug: mitsumori
    word: 見積もり
    reading: みつもり
    meanings:
      - quote
      - estimate
    example:
      jp: 見積もりを出してもらえますか。
      reading: みつもりをだしてもらえますか。
      en: Could you give us a quote?
  - slug: nouki
    word: 納期
    reading: のうき
    meanings:
      - delivery date
    example:
      jp: 納期は今月末です。
      reading: のうきはこんげつまつです。
      en: Delivery is due at the end of this month.
  - slug: houkoku
    word: 報告
    reading: ほうこく
    meanings:
      - report
    example:
      jp: 悪い報告ほど早くしてください。
      reading: わるいほうこくほどはやくしてください。
      en: The worse the news, the sooner you should report it.
  - slug: kyouyuu
    word: 共有
    reading: きょうゆう
    meanings:
      - sharing
    example:
      jp: ファイルを共有しました。
      reading: ファイルをきょうゆうしました。
      en: I've shared the file.
  - slug: torikakaru
    word: 取りかかる
    reading: とりかかる
    meanings:
      - to get started on
    example:
      jp: 午後から取りかかります。
      reading: ごごからとりかかります。
      en: I'll get started this afternoon.
passage:
  title: Mr Ono's daily report
  lines:
    - jp: 見積もりは、本日仕上がりました。
      reading: みつもりは、ほんじつしあがりました。
      en: The quote was finished today.
    - jp: 工場によると、材料が届くのが2日遅れるそうです。
      reading: こうじょうによると、ざいりょうがとどくのがふつかおくれるそうです。
      en: The factory says the materials will be two days late.
    - jp: ただ、余裕があるので、納期は変わりません。
      reading: ただ、よゆうがあるので、のうきはかわりません。
      en: We have time in hand, though, so the delivery date stands.
    - jp: 課長のはんこをもらい次第、お客様に送ります。
      reading: かちょうのはんこをもらいしだい、おきゃくさまにおくります。
      en: I will send it to the client as soon as I have the manager's seal.
  questions:
    - question: What happens to the delivery date?
      choices:
        - Nothing
        - It slips by two days
        - It comes forward
      answer_index: 0
    - question: What is holding up the quote?
      choices:
        - The factory's prices
        - The manager's seal
        - The client
      answer_index: 1
