slug: office-hours
title: Asking for an extension
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Leo knocks on his professor's door two days before an essay is due.
    lines:
      - speaker: Leo
        voice: male
        jp: 失礼します。ゼミの課題のことで、ちょっといいですか。
        reading: しつれいします。ゼミのかだいのことで、ちょっといいですか。
        en: Excuse me. Have you a moment to talk about the seminar assignment?
      - speaker: Professor
        jp: どうぞ。締め切りは金曜でしたね。
        reading: どうぞ。しめきりはきんようでしたね。
        en: Come in. It's due on Friday, isn't it?
      - speaker: Leo
        voice: male
        jp: はい。実は、論文が難しくて、読みきれなくて。
        reading: はい。じつは、ろんぶんがむずかしくて、よみきれなくて。
        en: Yes. The thing is, the paper's hard and I can't get through it.
      - speaker: Leo
        voice: male
        jp: 提出を月曜まで延ばしてもらえないでしょうか。
        reading: ていしゅつをげつようまでのばしてもらえないでしょうか。
        en: Could I possibly have until Monday to hand it in?
      - speaker: Professor
        jp: いいですよ。研究室に持ってきてください。どの論文ですか。
        reading: いいですよ。けんきゅうしつにもってきてください。どのろんぶんですか。
        en: All right. Bring it to my office. Which paper is it?
      - speaker: Leo
        voice: male
        jp: これです。文が長くて、すごくわかりにくいんです。
        reading: これです。ぶんがながくて、すごくわかりにくいんです。
        en: This one. The sentences are so long that it's really hard to follow.
      - speaker: Professor
        jp: それ、私が書いたんですけどね。
        reading: それ、わたしがかいたんですけどね。
        en: I wrote that, you know.
  - type: grammar
    slug: pattern
    pattern: 〜きれません
    meaning: can't … all of it
    explanation: Swap masu for kiremasen when there is too much to finish. It shows that you tried, so it sounds far better than a flat can't. Kirenakute trails off into a request.
    examples:
      - jp: 専門の言葉が多くて、覚えきれません。
        reading: せんもんのことばがおおくて、おぼえきれません。
        en: There are more technical terms than I can remember.
      - jp: レポート1枚には書ききれません。
        reading: レポートいちまいにはかききれません。
        en: I can't fit it all into a one-page essay.
      - jp: 時間がなくて、調べきれませんでした。
        reading: じかんがなくて、しらべきれませんでした。
        en: I didn't have time to look into all of it.
  - type: speak
    slug: a-question
    target:
      jp: 課題のことで、質問があるんですが。
      reading: かだいのことで、しつもんがあるんですが。
      en: I have a question about the assignment.
  - type: quiz
    slug: how-to-submit
    audio:
      jp: レポートはメールじゃなくて、印刷して研究室の前の箱に入れてください。
      reading: レポートはメールじゃなくて、いんさつしてけんきゅうしつのまえのはこにいれてください。
      en: Don't e-mail your essay. Print it and put it in the box outside my office.
    question: How should you hand in the essay?
    choices:
      - By e-mail
      - On paper, in class
      - Through the website
      - On paper, in a box
    answer_index: 3
    explanation: Ja nakute rules out e-mail; hako ni irete is put it in the box.
  - type: speak
    slug: cannot-finish
    target:
      jp: 金曜までには読みきれません。
      reading: きんようまでにはよみきれません。
      en: I can't finish reading it by Friday.
    tip: Keep the n of kin'yō apart from the yō.
  - type: speak
    slug: extend
    target:
      jp: 締め切りを延ばしてもらえないでしょうか。
      reading: しめきりをのばしてもらえないでしょうか。
      en: Could you possibly extend the deadline?
    tip: Keep deshō long, and let your voice fall on ka.
  - type: speak
    slug: deadline
    cue: Ask when the deadline is.
    prompt:
      jp: では、今日の内容をレポートにまとめてください。
      reading: では、きょうのないようをレポートにまとめてください。
      en: Now, please write up today's class as an essay.
    answers:
      - jp: 締め切りはいつですか。
        reading: しめきりはいつですか。
        en: When is the deadline?
      - jp: いつまでに提出すればいいですか。
        reading: いつまでにていしゅつすればいいですか。
      - jp: いつまでに出せばいいですか。
        reading: いつまでにだせばいいですか。
      - jp: 締め切りはいつまでですか。
        reading: しめきりはいつまでですか。
      - jp: レポートの締め切りはいつですか。
        reading: レポートのしめきりはいつですか。
  - type: speak
    slug: confess
    cue: Apologise and say that you couldn't get through it all.
    prompt:
      jp: 先週の論文は、全部読みましたか。
      reading: せんしゅうのろんぶんは、ぜんぶよみましたか。
      en: Did you read all of last week's paper?
    answers:
      - jp: すみません、読みきれませんでした。
        reading: すみません、よみきれませんでした。
        en: I'm sorry, I couldn't get through it.
      - jp: すみません、全部は読みきれませんでした。
        reading: すみません、ぜんぶはよみきれませんでした。
      - jp: すみません、全部は読めませんでした。
        reading: すみません、ぜんぶはよめませんでした。
      - jp: すみません、全部読みきれませんでした。
        reading: すみません、ぜんぶよみきれませんでした。
  - type: quiz
    slug: professor-away
    audio:
      voice: male
      jp: 教授は今、授業中です。4時には研究室に戻ると思いますよ。
      reading: きょうじゅはいま、じゅぎょうちゅうです。よじにはけんきゅうしつにもどるとおもいますよ。
      en: The professor's teaching now. She should be back in her office by four.
    question: Where is the professor now?
    choices:
      - In her office
      - In class
      - At a conference
      - On her way home
    answer_index: 1
    explanation: Jugyōchū means in the middle of a class.
  - type: vocab
    slug: words
vocabulary:
  - slug: zemi
    word: ゼミ
    reading: ゼミ
    voice: male
    meanings:
      - seminar group
    example:
      jp: 歴史のゼミに入りました。
      reading: れきしのゼミにはいりました。
      en: I've joined a history seminar.
  - slug: kadai
    word: 課題
    reading: かだい
    meanings:
      - assignment
    example:
      jp: 毎週、課題が出ます。
      reading: まいしゅう、かだいがでます。
      en: We get an assignment every week.
  - slug: shimekiri
    word: 締め切り
    reading: しめきり
    meanings:
      - deadline
    example:
      jp: 締め切りに間に合いました。
      reading: しめきりにまにあいました。
      en: I made the deadline.
  - slug: ronbun
    word: 論文
    reading: ろんぶん
    meanings:
      - academic paper
      - thesis
    example:
      jp: 日本語で論文を書いてます。
      reading: にほんごでろんぶんをかいてます。
      en: I'm writing my thesis in Japanese.
  - slug: teishutsu
    word: 提出
    reading: ていしゅつ
    voice: male
    meanings:
      - handing in
    example:
      jp: メールで提出してもいいですか。
      reading: メールでていしゅつしてもいいですか。
      en: May I hand it in by e-mail?
  - slug: nobasu-extend
    word: 延ばす
    reading: のばす
    meanings:
      - to extend
      - to put back
    example:
      jp: これ以上は延ばせません。
      reading: これいじょうはのばせません。
      en: I can't extend it any further.
  - slug: kenkyuushitsu
    word: 研究室
    reading: けんきゅうしつ
    meanings:
      - professor's office
      - lab
    example:
      jp: 先生の研究室は5階です。
      reading: せんせいのけんきゅうしつはごかいです。
      en: The professor's office is on floor 5.
  - slug: repooto
    word: レポート
    reading: レポート
    meanings:
      - essay
      - term paper
    example:
      jp: レポートがまだ2つ残ってます。
      reading: レポートがまだふたつのこってます。
      en: I've still got two essays to do.
  - slug: kyouju
    word: 教授
    reading: きょうじゅ
    meanings:
      - professor
    example:
      jp: 教授に相談してみます。
      reading: きょうじゅにそうだんしてみます。
      en: I'll talk it over with my professor.
passage:
  title: From Professor Ueda
  lines:
    - jp: レオさん、レポートを受け取りました。
      reading: レオさん、レポートをうけとりました。
      en: Leo, I have received your essay.
    - jp: 自分の意見がしっかり書けていて、よかったです。
      reading: じぶんのいけんがしっかりかけていて、よかったです。
      en: It was good, and you set out your own view clearly.
    - jp: メールでは説明しきれないので、木曜に研究室に来てください。
      reading: メールではせつめいしきれないので、もくようにけんきゅうしつにきてください。
      en: I can't explain everything by e-mail, so come to my office on Thursday.
    - jp: 私も、次の論文は文を短くします。
      reading: わたしも、つぎのろんぶんはぶんをみじかくします。
      en: For my part, my next paper will have shorter sentences.
  questions:
    - question: What did she like about the essay?
      choices:
        - Its short sentences
        - Its sources
        - Leo's own view
      answer_index: 2
    - question: Why should Leo come on Thursday?
      choices:
        - To hand it in again
        - To hear more
        - To sit a test
      answer_index: 1
