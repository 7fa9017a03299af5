slug: too-much-on-your-plate
title: Too much on your plate
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: It is eight in the evening and Mr Ono is still at his desk.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: また残業ですか。一人で抱え込んでませんか。
        reading: またざんぎょうですか。ひとりでかかえこんでませんか。
        en: Overtime again? You're not taking it all on yourself, are you?
      - speaker: Mr Ono
        voice: male
        jp: 実は、出張の準備で手一杯なんです。
        reading: じつは、しゅっちょうのじゅんびでていっぱいなんです。
        en: To be honest, I've got my hands full preparing for the business trip.
      - speaker: Ms Mori
        voice: female
        jp: 人手が足りないですからね。優先するものを決めましょう。
        reading: ひとでがたりないですからね。ゆうせんするものをきめましょう。
        en: We are short-staffed. Let's decide what comes first.
      - speaker: Mr Ono
        voice: male
        jp: このままだと、有給はあきらめざるを得ないですね。
        reading: このままだと、ゆうきゅうはあきらめざるをえないですね。
        en: At this rate I'll have no choice but to give up my day off.
      - speaker: Ms Mori
        voice: female
        jp: それはだめです。資料は分担しますから、私に任せてください。
        reading: それはだめです。しりょうはぶんたんしますから、わたしにまかせてください。
        en: Absolutely not. We'll split the handouts, so leave them to me.
      - speaker: Mr Ono
        voice: male
        jp: ありがとうございます。全部で80ページです。
        reading: ありがとうございます。ぜんぶではちじゅうページです。
        en: Thank you. There are eighty pages in all.
  - type: grammar
    slug: pattern
    pattern: 〜ざるを得ない
    pattern_reading: 〜ざるをえない
    meaning: have no choice but to…
    explanation: Replace the ない of a verb with ざるを得ない to say that circumstances force your hand. する becomes
      せざるを得ない.
    examples:
      - jp: 今回は断らざるを得ないですね。
        reading: こんかいはことわらざるをえないですね。
        en: We'll have no choice but to turn it down this time.
      - jp: 予定を見直さざるを得ません。
        reading: よていをみなおさざるをえません。
        en: We have no choice but to review the schedule.
      - jp: この天気では、延期せざるを得ません。
        reading: このてんきでは、えんきせざるをえません。
        en: In this weather we have no choice but to postpone.
  - type: speak
    slug: hands-full
    target:
      jp: すみません、今ちょっと手一杯なんです。
      reading: すみません、いまちょっとていっぱいなんです。
      en: Sorry, I've rather got my hands full at the moment.
    tip: Say te and ippai as separate sounds, then hold the silent beat.
  - type: speak
    slug: which-first
    target:
      jp: どちらを優先すればいいでしょうか。
      reading: どちらをゆうせんすればいいでしょうか。
      en: Which should I do first?
  - type: speak
    slug: day-off
    target:
      jp: 来週の金曜日、有給を取りたいんですが。
      reading: らいしゅうのきんようび、ゆうきゅうをとりたいんですが。
      en: I'd like to take next Friday as paid leave.
    tip: 'Both halves of yūkyū are long: yu-u-kyu-u.'
  - type: quiz
    slug: is-he-going
    audio:
      voice: male
      jp: 気は進みませんが、私が出張せざるを得ないですね。
      reading: きはすすみませんが、わたしがしゅっちょうせざるをえないですね。
      en: I'm not keen, but I'll have to make the trip myself.
    question: Is he going on the trip?
    choices:
      - No, it's been cancelled
      - Yes, reluctantly
      - Yes, gladly
      - No, a colleague is
    answer_index: 1
    explanation: Sezaru o enai sounds negative, but it means that he has to do it.
  - type: speak
    slug: must-postpone
    cue: Say you have no choice but to postpone.
    prompt:
      jp: 材料が届かないそうです。どうしますか。
      reading: ざいりょうがとどかないそうです。どうしますか。
      en: I hear the materials won't arrive. What shall we do?
    answers:
      - jp: 延期せざるを得ないですね。
        reading: えんきせざるをえないですね。
        en: We'll have no choice but to postpone.
      - jp: 延期せざるを得ません。
        reading: えんきせざるをえません。
      - jp: 延期せざるを得ないと思います。
        reading: えんきせざるをえないとおもいます。
      - jp: 延期するしかないですね。
        reading: えんきするしかないですね。
      - jp: 延期せざるを得ないです。
        reading: えんきせざるをえないです。
      - jp: 延期せざるを得ませんね。
        reading: えんきせざるをえませんね。
  - type: quiz
    slug: priority
    audio:
      jp: 報告書は後回しでいいので、見積もりを優先してください。
      reading: ほうこくしょはあとまわしでいいので、みつもりをゆうせんしてください。
      en: The report can wait, so put the quote first.
    question: What should you do first?
    choices:
      - The report
      - The minutes
      - The handouts
      - The quote
    answer_index: 3
    explanation: Atomawashi is leaving something for later. Yūsen marks what comes first.
  - type: speak
    slug: leave-it-to-me
    cue: Tell your colleague to leave it to you.
    prompt:
      voice: male
      jp: この資料、今日中は無理かもしれません。
      reading: このしりょう、きょうじゅうはむりかもしれません。
      en: I may not manage these handouts today.
    answers:
      - jp: それは私に任せてください。
        reading: それはわたしにまかせてください。
        en: Leave that to me.
      - jp: 私に任せてください。
        reading: わたしにまかせてください。
      - jp: 任せてください。
        reading: まかせてください。
      - jp: じゃあ、私がやります。
        reading: じゃあ、わたしがやります。
      - jp: 僕に任せてください。
        reading: ぼくにまかせてください。
      - jp: じゃあ、私に任せてください。
        reading: じゃあ、わたしにまかせてください。
  - type: vocab
    slug: words
vocabulary:
  - slug: zangyou
    word: 残業
    reading: ざんぎょう
    voice: male
    meanings:
      - overtime
    example:
      jp: 今月は残業が多いです。
      reading: こんげつはざんぎょうがおおいです。
      en: There's a lot of overtime this month.
  - slug: kakaekomu
    word: 抱え込む
    reading: かかえこむ
    meanings:
      - to take on alone
    example:
      jp: 仕事を抱え込まないでください。
      reading: しごとをかかえこまないでください。
      en: Don't try to do it all yourself.
  - slug: shutchou
    word: 出張
    reading: しゅっちょう
    voice: male
    meanings:
      - business trip
    example:
      jp: 明日は名古屋に出張です。
      reading: あしたはなごやにしゅっちょうです。
      en: I'm in Nagoya on business tomorrow.
  - slug: teippai
    word: 手一杯
    reading: ていっぱい
    meanings:
      - having your hands full
    example:
      jp: 自分の仕事で手一杯です。
      reading: じぶんのしごとでていっぱいです。
      en: I've got my hands full with my own work.
  - slug: hitode
    word: 人手
    reading: ひとで
    meanings:
      - staff
      - hands
    example:
      jp: 年末は人手が必要です。
      reading: ねんまつはひとでがひつようです。
      en: We need extra hands at the end of the year.
  - slug: yuusen
    word: 優先
    reading: ゆうせん
    meanings:
      - priority
    example:
      jp: 安全を優先しましょう。
      reading: あんぜんをゆうせんしましょう。
      en: Let's put safety first.
  - slug: yuukyuu
    word: 有給
    reading: ゆうきゅう
    meanings:
      - paid leave
    example:
      jp: 有給がまだ10日残っています。
      reading: ゆうきゅうがまだとおかのこっています。
      en: I still have ten days of leave left.
  - slug: makaseru
    word: 任せる
    reading: まかせる
    meanings:
      - to leave to
      - to entrust
    example:
      jp: 司会は小野さんに任せます。
      reading: しかいはおのさんにまかせます。
      en: I'll leave the chairing to Mr Ono.
  - slug: atomawashi
    word: 後回し
    reading: あとまわし
    meanings:
      - putting off until later
    example:
      jp: 面倒な仕事を後回しにしがちです。
      reading: めんどうなしごとをあとまわしにしがちです。
      en: I tend to put off tiresome jobs.
passage:
  title: A notice from Personnel
  lines:
    - jp: 来月から、水曜日は残業ができなくなります。
      reading: らいげつから、すいようびはざんぎょうができなくなります。
      en: From next month, there will be no overtime on Wednesdays.
    - jp: 午後6時に、事務所の電気を消します。
      reading: ごごろくじに、じむしょのでんきをけします。
      en: The office lights will go off at 6 p.m.
    - jp: 残らざるを得ない場合は、前日までに上司に相談してください。
      reading: のこらざるをえないばあいは、ぜんじつまでにじょうしにそうだんしてください。
      en: If you have no choice but to stay, speak to your manager by the day before.
    - jp: 仕事を家に持ち帰るのも禁止です。
      reading: しごとをいえにもちかえるのもきんしです。
      en: Taking work home is not allowed either.
  questions:
    - question: What changes on Wednesdays?
      choices:
        - Work starts earlier
        - No overtime
        - Everyone works at home
      answer_index: 1
    - question: What if you have to stay?
      choices:
        - Bring your own desk lamp
        - Take the work home
        - Ask by Tuesday
      answer_index: 2
