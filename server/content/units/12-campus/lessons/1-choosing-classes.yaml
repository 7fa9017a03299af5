slug: choosing-classes
title: Choosing classes
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: It is the first week of term. Hina and Leo compare timetables in the canteen.
    lines:
      - speaker: Hina
        jp: 履修、もう決めた？
        reading: りしゅう、もうきめた？
        en: Have you picked your classes yet?
      - speaker: Leo
        voice: male
        jp: 心理学を取るかどうか迷ってる。
        reading: しんりがくをとるかどうかまよってる。
        en: I can't decide whether to take psychology.
      - speaker: Hina
        jp: あの講義、面白いよ。うちの学部でも人気。
        reading: あのこうぎ、おもしろいよ。うちのがくぶでもにんき。
        en: Those lectures are good. They're popular in my faculty too.
      - speaker: Leo
        voice: male
        jp: でも、月曜の朝なんだよね。出席、取る？
        reading: でも、げつようのあさなんだよね。しゅっせき、とる？
        en: But it's on Monday mornings. Do they take attendance?
      - speaker: Hina
        jp: 毎回。3回休んだら、単位もらえないよ。
        reading: まいかい。さんかいやすんだら、たんいもらえないよ。
        en: Every time. Miss three and you don't get the credits.
      - speaker: Leo
        voice: male
        jp: やめとこうかな。ちょっと時間割見せて。
        reading: やめとこうかな。ちょっとじかんわりみせて。
        en: Maybe I'll skip it. Let me see the timetable.
      - speaker: Hina
        jp: ていうか、それ、レオの学部は必修だよ。
        reading: ていうか、それ、レオのがくぶはひっしゅうだよ。
        en: Hang on, Leo. It's compulsory in your faculty.
  - type: grammar
    slug: pattern
    pattern: 〜かどうか
    meaning: whether or not …
    explanation: Put ka dō ka after a casual form to tuck a yes-or-no question inside a sentence. It is usually followed by can't decide, don't know or I'll ask.
    examples:
      - jp: 留学するかどうか、まだ決めてない。
        reading: りゅうがくするかどうか、まだきめてない。
        en: I haven't decided whether to study abroad.
      - jp: 教科書がいるかどうか、聞いてみる。
        reading: きょうかしょがいるかどうか、きいてみる。
        en: I'll ask whether we need the textbook.
      - jp: 単位が足りるかどうか、わかんない。
        reading: たんいがたりるかどうか、わかんない。
        en: I don't know if I'll have enough credits.
  - type: speak
    slug: undecided
    target:
      jp: この授業、取るかどうか迷ってる。
      reading: このじゅぎょう、とるかどうかまよってる。
      en: I can't decide whether to take this class.
    tip: In jugyō, ju is short and gyō is long.
  - type: speak
    slug: attendance
    target:
      jp: あの講義、毎回出席取るの？
      reading: あのこうぎ、まいかいしゅっせきとるの？
      en: Do they take attendance at every lecture?
    tip: Hold the s of shusseki for an extra beat.
  - type: quiz
    slug: clash
    audio:
      jp: フランス語、取りたかったんだけど、必修と時間がかぶってて。
      reading: フランスご、とりたかったんだけど、ひっしゅうとじかんがかぶってて。
      en: I wanted to take French, but it clashes with a compulsory class.
    question: Why isn't she taking French?
    choices:
      - The class is already full
      - Two classes clash
      - It starts too early
      - It carries no credits
    answer_index: 1
    explanation: Kaburu is everyday speech for overlapping.
  - type: speak
    slug: credits
    target:
      jp: 卒業まで、あと20単位。
      reading: そつぎょうまで、あとにじゅったんい。
      en: Twenty more credits until I graduate.
  - type: speak
    slug: abroad
    cue: Say that you can't decide whether to go.
    prompt:
      jp: 来年の留学、行くの？
      reading: らいねんのりゅうがく、いくの？
      en: Are you going to study abroad next year?
    answers:
      - jp: 行くかどうか迷ってる。
        reading: いくかどうかまよってる。
        en: I can't decide whether to go.
      - jp: 行くかどうか、まだ決めてない。
        reading: いくかどうか、まだきめてない。
      - jp: まだ行くかどうかわからない。
        reading: まだいくかどうかわからない。
      - jp: 行くかどうか、まだ迷ってる。
        reading: いくかどうか、まだまよってる。
      - jp: 留学するかどうか迷ってる。
        reading: りゅうがくするかどうかまよってる。
  - type: speak
    slug: faculty
    cue: Ask a new classmate which faculty they are in.
    answers:
      - jp: 学部、どこ？
        reading: がくぶ、どこ？
        voice: male
        en: Which faculty are you in?
      - jp: 何学部？
        reading: なにがくぶ？
      - jp: どこの学部？
        reading: どこのがくぶ？
      - jp: 学部はどこなの？
        reading: がくぶはどこなの？
      - jp: 学部はどこ？
        reading: がくぶはどこ？
      - jp: どの学部？
        reading: どのがくぶ？
  - type: quiz
    slug: grading
    audio:
      voice: male
      jp: この授業、出席は取らないし、テストもないよ。レポートだけ。
      reading: このじゅぎょう、しゅっせきはとらないし、テストもないよ。レポートだけ。
      en: This class has no register and no test. Just an essay.
    question: What decides your mark?
    choices:
      - Attendance
      - A test
      - A test and an essay
      - An essay
    answer_index: 3
    explanation: Repōto is a university essay, and dake makes it the only thing.
  - type: vocab
    slug: words
vocabulary:
  - slug: rishuu
    word: 履修
    reading: りしゅう
    meanings:
      - taking a course
      - course registration
    example:
      jp: 履修の登録、今日までだよ。
      reading: りしゅうのとうろく、きょうまでだよ。
      en: Course registration closes today.
  - slug: kougi
    word: 講義
    reading: こうぎ
    meanings:
      - lecture
    example:
      jp: 次の講義、どの教室？
      reading: つぎのこうぎ、どのきょうしつ？
      en: Which room is the next lecture in?
  - slug: gakubu
    word: 学部
    reading: がくぶ
    meanings:
      - faculty
    example:
      jp: 姉と同じ学部なんだ。
      reading: あねとおなじがくぶなんだ。
      en: I'm in the same faculty as my big sister.
  - slug: shusseki
    word: 出席
    reading: しゅっせき
    meanings:
      - attendance
    example:
      jp: 今のところ、全部出席してる。
      reading: いまのところ、ぜんぶしゅっせきしてる。
      en: I've been to every one so far.
  - slug: tan-i
    word: 単位
    reading: たんい
    meanings:
      - course credit
    example:
      jp: 英語の単位、落としちゃった。
      reading: えいごのたんい、おとしちゃった。
      en: I failed English.
  - slug: jikanwari
    word: 時間割
    reading: じかんわり
    meanings:
      - class timetable
    example:
      jp: 時間割、写真で送って。
      reading: じかんわり、しゃしんでおくって。
      en: Send me a photo of your timetable.
  - slug: hisshuu
    word: 必修
    reading: ひっしゅう
    meanings:
      - compulsory course
    example:
      jp: 1年生は必修が多いね。
      reading: いちねんせいはひっしゅうがおおいね。
      en: First-years have a lot of compulsory classes.
  - slug: ryuugaku
    word: 留学
    reading: りゅうがく
    meanings:
      - studying abroad
    example:
      jp: 半年、カナダに留学してた。
      reading: はんとし、カナダにりゅうがくしてた。
      en: I studied in Canada for six months.
  - slug: jugyou
    word: 授業
    reading: じゅぎょう
    voice: male
    meanings:
      - class
      - lesson
    example:
      jp: 今日、授業何時まで？
      reading: きょう、じゅぎょうなんじまで？
      en: When do your classes finish today?
passage:
  title: Leo's new timetable
  lines:
    - jp: やっと時間割ができた。
      reading: やっとじかんわりができた。
      en: My timetable's finally done.
    - jp: 金曜は授業がないから、毎週3連休。
      reading: きんようはじゅぎょうがないから、まいしゅうさんれんきゅう。
      en: No classes on Fridays, so every weekend is a long one.
    - jp: その代わり、月曜は朝から講義が5つある。
      reading: そのかわり、げつようはあさからこうぎがいつつある。
      en: The catch is five lectures on Monday, from first thing.
    - jp: 起きられるかどうか心配だから、ヒナに電話を頼んだ。
      reading: おきられるかどうかしんぱいだから、ヒナにでんわをたのんだ。
      en: I'm not sure I'll get up, so I've asked Hina to ring me.
  questions:
    - question: Which day does Leo have off?
      choices:
        - Friday
        - Monday
        - Wednesday
      answer_index: 0
    - question: What has he asked Hina to do?
      choices:
        - Take notes for him
        - Save him a seat
        - Wake him up
      answer_index: 2
