slug: a-big-request
title: A big request
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Mr Ono has to ask the printer to bring a job forward by three days.
    lines:
      - speaker: Mr Ono
        voice: male
        jp: 折り入って、お願いがございます。
        reading: おりいって、おねがいがございます。
        en: I have a special favour to ask.
      - speaker: Printer
        voice: female
        register: polite
        jp: 改まって、どうされましたか。
        reading: あらたまって、どうされましたか。
        en: How formal. What's the matter?
      - speaker: Mr Ono
        voice: male
        jp: 恐縮ですが、納品を3日早めていただけないでしょうか。
        reading: きょうしゅくですが、のうひんをみっかはやめていただけないでしょうか。
        en: I hate to ask, but could you possibly deliver three days earlier?
      - speaker: Printer
        voice: female
        register: polite
        jp: 全部は厳しいですが、半分なら融通が利きますよ。
        reading: ぜんぶはきびしいですが、はんぶんならゆうずうがききますよ。
        en: All of it would be hard, but we could manage half.
      - speaker: Mr Ono
        voice: male
        jp: 勝手を申しまして。ご配慮に感謝いたします。
        reading: かってをもうしまして。ごはいりょにかんしゃいたします。
        en: Forgive me for imposing. I am grateful for your consideration.
      - speaker: Printer
        voice: female
        register: polite
        jp: その代わり、今度はゼロの数を確かめてくださいね。
        reading: そのかわり、こんどはゼロのかずをたしかめてくださいね。
        en: In return, do count the zeros this time.
  - type: grammar
    slug: pattern
    pattern: 〜ていただけないでしょうか
    meaning: Could you possibly…?
    explanation: The negative and でしょうか each make the request easier to refuse, so this suits a big favour.
      Lead in with 恐縮ですが or お手数ですが.
    examples:
      - jp: もう一日待っていただけないでしょうか。
        reading: もういちにちまっていただけないでしょうか。
        en: Could you possibly wait one more day?
      - jp: お手数ですが、送り直していただけないでしょうか。
        reading: おてすうですが、おくりなおしていただけないでしょうか。
        en: I'm sorry to trouble you, but could you possibly send it again?
      - jp: 差し支えなければ、理由を教えていただけないでしょうか。
        reading: さしつかえなければ、りゆうをおしえていただけないでしょうか。
        en: If you don't mind, could you possibly tell me why?
  - type: speak
    slug: special-favour
    target:
      jp: 折り入って、ご相談がございます。
      reading: おりいって、ごそうだんがございます。
      en: There is something I particularly wish to ask you about.
    tip: 'Oriitte is five beats: o-ri-i, a silent beat, te.'
  - type: speak
    slug: imposing
    target:
      jp: 勝手なお願いで、大変恐縮でございます。
      reading: かってなおねがいで、たいへんきょうしゅくでございます。
      en: I am terribly sorry to make such a selfish request.
    tip: Kyōshuku has a long o, and the u of shu is whispered.
  - type: speak
    slug: i-beg-you
    target:
      jp: 何卒、よろしくお願い申し上げます。
      reading: なにとぞ、よろしくおねがいもうしあげます。
      en: I would be most grateful for your help.
  - type: speak
    slug: one-more-day
    cue: Ask if she could possibly wait one more day.
    prompt:
      register: polite
      jp: 原稿は今日いただけますよね。
      reading: げんこうはきょういただけますよね。
      en: We'll have the copy today, won't we?
    answers:
      - jp: もう一日待っていただけないでしょうか。
        reading: もういちにちまっていただけないでしょうか。
        en: Could you possibly wait one more day?
      - jp: あと一日待っていただけないでしょうか。
        reading: あといちにちまっていただけないでしょうか。
      - jp: 恐縮ですが、もう一日待っていただけないでしょうか。
        reading: きょうしゅくですが、もういちにちまっていただけないでしょうか。
      - jp: もう一日お待ちいただけないでしょうか。
        reading: もういちにちおまちいただけないでしょうか。
      - jp: 申し訳ございませんが、もう一日待っていただけないでしょうか。
        reading: もうしわけございませんが、もういちにちまっていただけないでしょうか。
  - type: quiz
    slug: the-request
    audio:
      voice: male
      jp: お手数ですが、メールではなく郵送していただけないでしょうか。
      reading: おてすうですが、メールではなくゆうそうしていただけないでしょうか。
      en: I'm sorry to trouble you, but could you post it instead of e-mailing it?
    question: How does he want it sent?
    choices:
      - By e-mail
      - By post
      - By fax
      - By hand
    answer_index: 1
    explanation: De wa naku rules out e-mail, and yūsō is sending by post.
  - type: speak
    slug: thank-for-consideration
    cue: Thank her for her consideration.
    prompt:
      register: polite
      jp: わかりました。今回は何とかしましょう。
      reading: わかりました。こんかいはなんとかしましょう。
      en: All right. We'll manage it somehow this time.
    answers:
      - jp: ご配慮に感謝いたします。
        reading: ごはいりょにかんしゃいたします。
        en: I am grateful for your consideration.
      - jp: ご配慮いただき、ありがとうございます。
        reading: ごはいりょいただき、ありがとうございます。
      - jp: ご配慮ありがとうございます。
        reading: ごはいりょありがとうございます。
      - jp: 誠にありがとうございます。
        reading: まことにありがとうございます。
      - jp: ご配慮、感謝いたします。
        reading: ごはいりょ、かんしゃいたします。
  - type: quiz
    slug: optional
    audio:
      jp: 差し支えなければ、ご予算を教えていただけないでしょうか。
      reading: さしつかえなければ、ごよさんをおしえていただけないでしょうか。
      en: If you don't mind, could you possibly tell me your budget?
    question: What does she want to know?
    choices:
      - Your deadline
      - Your schedule
      - Your reasons
      - Your budget
    answer_index: 3
    explanation: Go-yosan is your budget. Sashitsukae nakereba leaves you free not to say.
  - type: vocab
    slug: words
vocabulary:
  - slug: oriitte
    word: 折り入って
    reading: おりいって
    meanings:
      - earnestly
      - as a special favour
    example:
      jp: 折り入ってお話がございます。
      reading: おりいっておはなしがございます。
      en: There is something important I wish to discuss.
  - slug: kyoushuku
    word: 恐縮
    reading: きょうしゅく
    meanings:
      - feeling obliged
      - sorry to impose
    example:
      jp: お忙しいところ、恐縮でございます。
      reading: おいそがしいところ、きょうしゅくでございます。
      en: I am sorry to trouble you when you are busy.
  - slug: hayameru
    word: 早める
    reading: はやめる
    meanings:
      - to bring forward
    example:
      jp: 開始を30分早めております。
      reading: かいしをさんじゅっぷんはやめております。
      en: We have brought the start forward by thirty minutes.
  - slug: yuuzuu
    word: 融通
    reading: ゆうずう
    meanings:
      - flexibility
    example:
      jp: 日程は融通が利きます。
      reading: にっていはゆうずうがききます。
      en: The dates are flexible.
  - slug: katte
    word: 勝手
    reading: かって
    meanings:
      - selfish
      - suiting yourself
    example:
      jp: 勝手ながら、本日は休業いたします。
      reading: かってながら、ほんじつはきゅうぎょういたします。
      en: With apologies, we are closed today.
  - slug: hairyo
    word: 配慮
    reading: はいりょ
    meanings:
      - consideration
    example:
      jp: 配慮が足りず、失礼いたしました。
      reading: はいりょがたりず、しつれいいたしました。
      en: I apologise for being inconsiderate.
  - slug: otesuu
    word: お手数
    reading: おてすう
    meanings:
      - trouble
      - inconvenience
    example:
      jp: お手数をおかけいたします。
      reading: おてすうをおかけいたします。
      en: I am sorry to put you to the trouble.
  - slug: sashitsukae
    word: 差し支え
    reading: さしつかえ
    meanings:
      - objection
      - hindrance
    example:
      jp: 明日でも差し支えございません。
      reading: あすでもさしつかえございません。
      en: Tomorrow would be no problem.
  - slug: nanitozo
    word: 何卒
    reading: なにとぞ
    meanings:
      - please (very formal)
    example:
      jp: 何卒ご理解ください。
      reading: なにとぞごりかいください。
      en: We ask for your kind understanding.
passage:
  title: A thank-you letter
  lines:
    - jp: 先日は勝手なお願いを聞いていただき、ありがとうございました。
      reading: せんじつはかってなおねがいをきいていただき、ありがとうございました。
      en: Thank you for granting my selfish request the other day.
    - jp: おかげさまで、発売日に間に合いました。
      reading: おかげさまで、はつばいびにまにあいました。
      en: Thanks to you, we were in time for the launch.
    - jp: 残りの半分は、予定どおり金曜日で差し支えございません。
      reading: のこりのはんぶんは、よていどおりきんようびでさしつかえございません。
      en: Friday, as planned, is fine for the other half.
    - jp: お手数ですが、請求書は私に送っていただけないでしょうか。
      reading: おてすうですが、せいきゅうしょはわたくしにおくっていただけないでしょうか。
      en: I'm sorry to trouble you, but could you send the invoice to me?
  questions:
    - question: When does he need the rest?
      choices:
        - Three days early
        - On Friday
        - On launch day
      answer_index: 1
    - question: What else does he ask for?
      choices:
        - A discount on the order
        - More samples
        - The invoice
      answer_index: 2
