slug: registering-your-address
title: Registering your address
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: After forty minutes at the city office, Emma's number is called.
    lines:
      - speaker: Emma
        jp: 先週引っ越してきたので、手続きをしたいんですが。
        reading: せんしゅうひっこしてきたので、てつづきをしたいんですが。
        en: I moved here last week, so I'd like to do the paperwork.
      - speaker: Clerk
        voice: male
        jp: 転入届ですね。在留カードはお持ちですか。
        reading: てんにゅうとどけですね。ざいりゅうカードはおもちですか。
        en: A moving-in notice, then. Do you have your residence card?
      - speaker: Emma
        jp: はい。住所は漢字で書かないといけませんか。
        reading: はい。じゅうしょはかんじでかかないといけませんか。
        en: Yes. Do I have to write the address in kanji?
      - speaker: Clerk
        voice: male
        jp: ひらがなでも大丈夫ですよ。この太い枠の中に記入してください。
        reading: ひらがなでもだいじょうぶですよ。このふといわくのなかにきにゅうしてください。
        en: Hiragana is fine. Fill in the part inside the thick border.
      - speaker: Emma
        jp: あと、住民票も1通ほしいんですけど。
        reading: あと、じゅうみんひょうもいっつうほしいんですけど。
        en: I'd also like a copy of my residence certificate.
      - speaker: Clerk
        voice: male
        jp: それは隣の窓口です。もう一度、番号札を取ってください。
        reading: それはとなりのまどぐちです。もういちど、ばんごうふだをとってください。
        en: That's the next counter. Please take another numbered ticket.
      - speaker: Emma
        jp: えっ、また待たないといけないんですか。
        reading: えっ、またまたないといけないんですか。
        en: What, I have to wait all over again?
  - type: grammar
    slug: pattern
    pattern: 〜ないといけません
    meaning: have to …
    explanation: Add to ikemasen to the nai form. It is the usual spoken way to talk about what is required, and as a question it checks whether a step is really needed.
    examples:
      - jp: 14日以内に届けないといけません。
        reading: じゅうよっかいないにとどけないといけません。
        en: You have to report it within fourteen days.
      - jp: 本人が来ないといけませんか。
        reading: ほんにんがこないといけませんか。
        en: Does it have to be done in person?
      - jp: 明日、市役所に行かないといけないんです。
        reading: あした、しやくしょにいかないといけないんです。
        en: I have to go to the city office tomorrow.
  - type: speak
    slug: moving-in
    target:
      jp: 転入届を出したいんですが。
      reading: てんにゅうとどけをだしたいんですが。
      en: I'd like to register that I've moved in.
    tip: 'Tennyū is four beats: te-n-nyu-u.'
  - type: speak
    slug: which-counter
    target:
      jp: この手続きは、どの窓口ですか。
      reading: このてつづきは、どのまどぐちですか。
      en: Which counter deals with this?
  - type: quiz
    slug: number-called
    audio:
      register: formal
      jp: 番号札128番でお待ちの方、3番の窓口へお越しください。
      reading: ばんごうふだひゃくにじゅうはちばんでおまちのかた、さんばんのまどぐちへおこしください。
      en: Ticket number 128, please come to counter 3.
    question: Who is being called, and where?
    choices:
      - Ticket 182, counter 3
      - Ticket 128, counter 8
      - Ticket 118, counter 3
      - Ticket 128, counter 3
    answer_index: 3
    explanation: Hyaku nijū hachi is 128, and sanban no madoguchi is counter 3.
  - type: speak
    slug: fill-this-in
    target:
      jp: ここも記入しないといけませんか。
      reading: ここもきにゅうしないといけませんか。
      en: Do I have to fill in this part too?
    tip: Kinyū has no extra n beat. With one, it means finance.
  - type: speak
    slug: certificate
    cue: Ask for one copy of your residence certificate.
    prompt:
      voice: male
      jp: 今日はどんなご用件ですか。
      reading: きょうはどんなごようけんですか。
      en: What can I do for you today?
    answers:
      - jp: 住民票を1通お願いします。
        reading: じゅうみんひょうをいっつうおねがいします。
        en: One residence certificate, please.
      - jp: 住民票を1枚お願いします。
        reading: じゅうみんひょうをいちまいおねがいします。
      - jp: 住民票がほしいんですが。
        reading: じゅうみんひょうがほしいんですが。
      - jp: 住民票を取りたいんですけど。
        reading: じゅうみんひょうをとりたいんですけど。
      - jp: 住民票を1通ください。
        reading: じゅうみんひょうをいっつうください。
      - jp: 住民票が1通ほしいんですけど。
        reading: じゅうみんひょうがいっつうほしいんですけど。
  - type: speak
    slug: come-again
    cue: Ask if you have to come again.
    prompt:
      jp: すみません、書類が1枚足りないですね。
      reading: すみません、しょるいがいちまいたりないですね。
      en: I'm sorry, you're one document short.
    answers:
      - jp: また来ないといけませんか。
        reading: またこないといけませんか。
        en: Do I have to come again?
      - jp: もう一度来ないといけませんか。
        reading: もういちどこないといけませんか。
      - jp: また来ないといけないんですか。
        reading: またこないといけないんですか。
      - jp: また来なければなりませんか。
        reading: またこなければなりませんか。
  - type: quiz
    slug: what-is-needed
    audio:
      voice: male
      jp: はんこはなくてもいいですが、在留カードは見せないといけません。
      reading: はんこはなくてもいいですが、ざいりゅうカードはみせないといけません。
      en: You don't need a seal, but you do have to show your residence card.
    question: What must you bring?
    choices:
      - Your personal seal
      - Your residence card
      - Your seal and your card
      - Your passport
    answer_index: 1
    explanation: The seal is nakute mo ii, optional. The card gets nai to ikemasen.
  - type: vocab
    slug: words
vocabulary:
  - slug: hikkosu
    word: 引っ越す
    reading: ひっこす
    meanings:
      - to move house
    example:
      jp: 来月、横浜に引っ越します。
      reading: らいげつ、よこはまにひっこします。
      en: I'm moving to Yokohama next month.
  - slug: tetsuzuki
    word: 手続き
    reading: てつづき
    meanings:
      - procedure
      - paperwork
    example:
      jp: 手続きはこれで終わりです。
      reading: てつづきはこれでおわりです。
      en: That's all the paperwork done.
  - slug: tennyuu-todoke
    word: 転入届
    reading: てんにゅうとどけ
    meanings:
      - moving-in notice
    example:
      jp: 転入届はもう出しましたか。
      reading: てんにゅうとどけはもうだしましたか。
      en: Have you handed in your moving-in notice?
  - slug: zairyuu-kaado
    word: 在留カード
    reading: ざいりゅうカード
    meanings:
      - residence card
    example:
      jp: 在留カードの裏に新しい住所が入ります。
      reading: ざいりゅうカードのうらにあたらしいじゅうしょがはいります。
      en: Your new address goes on the back of your residence card.
  - slug: juusho
    word: 住所
    reading: じゅうしょ
    meanings:
      - address
    example:
      jp: 住所が変わりました。
      reading: じゅうしょがかわりました。
      en: My address has changed.
  - slug: kinyuu-fill-in
    word: 記入
    reading: きにゅう
    meanings:
      - filling in a form
    example:
      jp: ボールペンで記入してください。
      reading: ボールペンできにゅうしてください。
      en: Please fill it in with a ballpoint pen.
  - slug: juuminhyou
    word: 住民票
    reading: じゅうみんひょう
    meanings:
      - residence certificate
    example:
      jp: 住民票はコンビニでも取れます。
      reading: じゅうみんひょうはコンビニでもとれます。
      en: You can get a residence certificate at a convenience store too.
  - slug: madoguchi
    word: 窓口
    reading: まどぐち
    meanings:
      - service counter
    example:
      jp: 窓口は5時までです。
      reading: まどぐちはごじまでです。
      en: The counters close at five.
  - slug: shiyakusho
    word: 市役所
    reading: しやくしょ
    meanings:
      - city office
    example:
      jp: 月曜の市役所は混みますよ。
      reading: げつようのしやくしょはこみますよ。
      en: The city office is busy on Mondays.
passage:
  title: Welcome to the city
  lines:
    - jp: 引っ越してから14日以内に、転入届を出してください。
      reading: ひっこしてからじゅうよっかいないに、てんにゅうとどけをだしてください。
      en: Please hand in a moving-in notice within fourteen days of your move.
    - jp: 外国の方は、家族全員の在留カードが必要です。
      reading: がいこくのかたは、かぞくぜんいんのざいりゅうカードがひつようです。
      en: Foreign residents need the residence cards of everyone in the family.
    - jp: 窓口は平日だけですが、3月は日曜日も開いています。
      reading: まどぐちはへいじつだけですが、さんがつはにちようびもあいています。
      en: The counters open on weekdays only, but in March they open on Sundays too.
    - jp: 水曜日には、英語が話せる職員がいます。
      reading: すいようびには、えいごがはなせるしょくいんがいます。
      en: English-speaking staff are here on Wednesdays.
  questions:
    - question: How long do you have to register?
      choices:
        - Two weeks
        - Four days
        - One month
      answer_index: 0
    - question: What is special about March?
      choices:
        - Help in English
        - Sunday opening
        - No fees
      answer_index: 1
