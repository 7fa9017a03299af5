slug: owning-a-mistake
title: Owning a mistake
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: A thousand leaflets have gone out with a misprint, and Ms Mori visits the client.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: このたびは、私どもの不手際で申し訳ございません。
        reading: このたびは、わたくしどものふてぎわでもうしわけございません。
        en: I am very sorry for our mishandling of this.
      - speaker: Mr Kuroda
        voice: male
        register: polite
        jp: 500円が50円とは、驚きましたよ。原因は何ですか。
        reading: ごひゃくえんがごじゅうえんとは、おどろきましたよ。げんいんはなんですか。
        en: Fifty yen instead of five hundred was quite a shock. What caused it?
      - speaker: Ms Mori
        voice: female
        jp: 私が誤りを見落としたばかりに、ご迷惑をおかけしました。
        reading: わたくしがあやまりをみおとしたばかりに、ごめいわくをおかけしました。
        en: All this trouble came about simply because I overlooked the error.
      - speaker: Mr Kuroda
        voice: male
        register: polite
        jp: それで、どう対応してもらえますか。
        reading: それで、どうたいおうしてもらえますか。
        en: So how are you going to deal with it?
      - speaker: Ms Mori
        voice: female
        jp: 責任を持って訂正し、再発の防止に努めます。
        reading: せきにんをもってていせいし、さいはつのぼうしにつとめます。
        en: We will see that it is corrected and work to stop it happening again.
      - speaker: Mr Kuroda
        voice: male
        register: polite
        jp: お願いします。まあ、行列は初めてできましたけどね。
        reading: おねがいします。まあ、ぎょうれつははじめてできましたけどね。
        en: Please do. Mind you, it's the first time we've ever had a queue.
  - type: grammar
    slug: pattern
    pattern: 〜たばかりに
    meaning: simply because…, sadly
    explanation: This traces a bad result to one small cause. Used about yourself, it takes the blame
      squarely. It is unrelated to たばかり for "have just".
    examples:
      - jp: 確認を怠ったばかりに、ご迷惑をおかけしました。
        reading: かくにんをおこたったばかりに、ごめいわくをおかけしました。
        en: I caused you trouble, all because I neglected to check.
      - jp: ご連絡が遅れたばかりに、お待たせしてしまいました。
        reading: ごれんらくがおくれたばかりに、おまたせしてしまいました。
        en: You were kept waiting, all because I was slow to contact you.
      - jp: 私が急いだばかりに、誤りが生じました。
        reading: わたくしがいそいだばかりに、あやまりがしょうじました。
        en: The error arose simply because I rushed.
  - type: speak
    slug: deeply-sorry
    target:
      jp: ご迷惑をおかけし、誠に申し訳ございません。
      reading: ごめいわくをおかけし、まことにもうしわけございません。
      en: I am truly sorry for the trouble we have caused.
    tip: Meiwaku and mōshiwake each open with a long vowel. Don't rush an apology.
  - type: speak
    slug: apologise
    target:
      jp: 心よりお詫び申し上げます。
      reading: こころよりおわびもうしあげます。
      en: Please accept my sincere apologies.
  - type: quiz
    slug: the-cause
    audio:
      voice: male
      jp: 古い住所に送ったばかりに、到着が遅れてしまいました。
      reading: ふるいじゅうしょにおくったばかりに、とうちゃくがおくれてしまいました。
      en: It arrived late, all because we sent it to the old address.
    question: What caused the delay?
    choices:
      - It had only just been sent
      - Heavy snow
      - An old address
      - A missing stamp
    answer_index: 2
    explanation: Bakari ni marks the cause. It doesn't mean "just sent" here.
  - type: speak
    slug: not-again
    target:
      jp: 今後は再発の防止に努めてまいります。
      reading: こんごはさいはつのぼうしにつとめてまいります。
      en: We will work to stop this happening again.
    tip: Bōshi has a long o. A short one gives a different word.
  - type: speak
    slug: my-oversight
    cue: Apologise, and say you overlooked it.
    prompt:
      voice: male
      register: polite
      jp: ここ、日付が違っていますよ。
      reading: ここ、ひづけがちがっていますよ。
      en: The date is wrong here.
    answers:
      - jp: 申し訳ございません。見落としておりました。
        reading: もうしわけございません。みおとしておりました。
        en: I am very sorry. I overlooked it.
      - jp: 申し訳ございません。私の見落としでございます。
        reading: もうしわけございません。わたくしのみおとしでございます。
      - jp: 申し訳ございません。見落としました。
        reading: もうしわけございません。みおとしました。
      - jp: 大変失礼いたしました。見落としておりました。
        reading: たいへんしつれいいたしました。みおとしておりました。
      - jp: 申し訳ございません。見落としてしまいました。
        reading: もうしわけございません。みおとしてしまいました。
  - type: speak
    slug: correct-at-once
    cue: Say you will correct it at once.
    prompt:
      voice: male
      register: polite
      jp: いつ直してもらえますか。
      reading: いつなおしてもらえますか。
      en: When can you fix it?
    answers:
      - jp: 直ちに訂正いたします。
        reading: ただちにていせいいたします。
        en: I will correct it at once.
      - jp: すぐに訂正いたします。
        reading: すぐにていせいいたします。
      - jp: 至急、訂正いたします。
        reading: しきゅう、ていせいいたします。
      - jp: すぐに修正いたします。
        reading: すぐにしゅうせいいたします。
      - jp: 直ちに修正いたします。
        reading: ただちにしゅうせいいたします。
  - type: quiz
    slug: who-pays
    audio:
      jp: 刷り直しの費用は、すべて私どもが負担いたします。
      reading: すりなおしのひようは、すべてわたくしどもがふたんいたします。
      en: We will bear the whole cost of reprinting.
    question: Who pays for the reprint?
    choices:
      - Her company
      - The client
      - The printer
      - Both sides equally
    answer_index: 0
    explanation: Watakushidomo is the humble "we", and subete means all of it.
  - type: vocab
    slug: words
vocabulary:
  - slug: futegiwa
    word: 不手際
    reading: ふてぎわ
    voice: male
    meanings:
      - mishandling
      - blunder
    example:
      jp: こちらの不手際でございます。
      reading: こちらのふてぎわでございます。
      en: The fault is ours.
  - slug: ayamari
    word: 誤り
    reading: あやまり
    meanings:
      - error
    example:
      jp: 金額に誤りがございました。
      reading: きんがくにあやまりがございました。
      en: There was an error in the amount.
  - slug: miotosu
    word: 見落とす
    reading: みおとす
    meanings:
      - to overlook
    example:
      jp: メールを見落としておりました。
      reading: メールをみおとしておりました。
      en: I had overlooked your e-mail.
  - slug: taiou
    word: 対応
    reading: たいおう
    meanings:
      - response
      - dealing with
    example:
      jp: 私が対応いたします。
      reading: わたくしがたいおういたします。
      en: I will deal with it.
  - slug: sekinin
    word: 責任
    reading: せきにん
    meanings:
      - responsibility
    example:
      jp: すべて私の責任でございます。
      reading: すべてわたくしのせきにんでございます。
      en: It is entirely my responsibility.
  - slug: teisei
    word: 訂正
    reading: ていせい
    voice: male
    meanings:
      - correction
    example:
      jp: 一点、訂正がございます。
      reading: いってん、ていせいがございます。
      en: There is one correction.
  - slug: saihatsu
    word: 再発
    reading: さいはつ
    meanings:
      - recurrence
    example:
      jp: 再発しないよう注意いたします。
      reading: さいはつしないようちゅういいたします。
      en: We will take care that it doesn't recur.
  - slug: okotaru
    word: 怠る
    reading: おこたる
    meanings:
      - to neglect
    example:
      jp: ご報告を怠っておりました。
      reading: ごほうこくをおこたっておりました。
      en: I had neglected to report it.
  - slug: owabi
    word: お詫び
    reading: おわび
    meanings:
      - apology
    example:
      jp: 本日はお詫びに参りました。
      reading: ほんじつはおわびにまいりました。
      en: I have come today to apologise.
passage:
  title: An apology and correction
  lines:
    - jp: 昨日のチラシの価格に、誤りがございました。
      reading: さくじつのチラシのかかくに、あやまりがございました。
      en: There was an error in a price in yesterday's leaflet.
    - jp: おせんべいは、正しくは500円でございます。
      reading: おせんべいは、ただしくはごひゃくえんでございます。
      en: The correct price of the rice crackers is 500 yen.
    - jp: お詫びとして、チラシをお持ちの方に一枚差し上げます。
      reading: おわびとして、チラシをおもちのかたにいちまいさしあげます。
      en: By way of apology, anyone bringing the leaflet will be given a cracker.
    - jp: 今後は二人で確認し、再発を防いでまいります。
      reading: こんごはふたりでかくにんし、さいはつをふせいでまいります。
      en: In future two people will check, so that it doesn't happen again.
  questions:
    - question: What do you get if you bring the leaflet?
      choices:
        - A box for fifty yen
        - A refund
        - A free cracker
      answer_index: 2
    - question: What will change?
      choices:
        - Two people will check
        - There will be no more leaflets
        - Prices will drop
      answer_index: 0
