slug: exam-week
title: Exam week
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Hina finds Leo face down on a library desk on the morning of an exam.
    lines:
      - speaker: Hina
        jp: すごい顔。もしかして徹夜？
        reading: すごいかお。もしかしててつや？
        en: Look at the state of you. Were you up all night?
      - speaker: Leo
        voice: male
        jp: うん。先輩にもらった過去問、全部暗記した。
        reading: うん。せんぱいにもらったかこもん、ぜんぶあんきした。
        en: Yep. I memorised all the past papers I got from an older student.
      - speaker: Hina
        jp: 授業サボってたのに、大丈夫？
        reading: じゅぎょうサボってたのに、だいじょうぶ？
        en: Will you be OK, after skipping all those classes?
      - speaker: Leo
        voice: male
        jp: 範囲は5章まででしょ？同じ問題が出るはず。
        reading: はんいはごしょうまででしょ？おなじもんだいがでるはず。
        en: It covers up to chapter five, right? The same questions should come up.
      - speaker: Hina
        jp: 今年から先生、変わったよ。掲示板に書いてあったはずだけど。
        reading: ことしからせんせい、かわったよ。けいじばんにかいてあったはずだけど。
        en: There's a new lecturer this year. I'm sure it was on the noticeboard.
      - speaker: Leo
        voice: male
        jp: うそでしょ。試験まで、あと何分？
        reading: うそでしょ。しけんまで、あとなんぷん？
        en: You're joking. How long till the exam?
      - speaker: Hina
        jp: 40分。ほら、ノート貸すから、復習しな。
        reading: よんじゅっぷん。ほら、ノートかすから、ふくしゅうしな。
        en: Forty minutes. Here, take my notes and get revising.
  - type: grammar
    slug: pattern
    pattern: 〜はず
    meaning: should be …, is bound to …
    explanation: Hazu is what you expect from what you know, never what someone ought to do. It follows a casual form directly, or a noun with no.
    examples:
      - jp: ここ、絶対試験に出るはず。
        reading: ここ、ぜったいしけんにでるはず。
        en: This is bound to be in the exam.
      - jp: 図書館は10時まで開いてるはずだよ。
        reading: としょかんはじゅうじまであいてるはずだよ。
        en: The library should be open until ten.
      - jp: 成績が出るのは来月のはず。
        reading: せいせきがでるのはらいげつのはず。
        en: The marks should be out next month.
  - type: speak
    slug: coverage
    target:
      jp: 試験の範囲、どこまでだっけ？
      reading: しけんのはんい、どこまでだっけ？
      voice: male
      en: How much does the exam cover again?
    tip: Han'i is three beats, ha-n-i. Keep your tongue down so that it doesn't become ha-ni.
  - type: speak
    slug: should-be-fine
    target:
      jp: ちゃんと復習したから、大丈夫なはず。
      reading: ちゃんとふくしゅうしたから、だいじょうぶなはず。
      en: I've revised properly, so I should be fine.
    tip: Whisper the start of fukushū and hold its last vowel.
  - type: speak
    slug: all-nighter
    target:
      jp: 徹夜で暗記したのに、全部忘れた。
      reading: てつやであんきしたのに、ぜんぶわすれた。
      en: I was up all night memorising it, and I've forgotten the lot.
  - type: quiz
    slug: allowed
    audio:
      jp: 辞書は持ち込んでいいはずだけど、ノートはだめだって。
      reading: じしょはもちこんでいいはずだけど、ノートはだめだって。
      en: I think we can take in a dictionary, but apparently not notes.
    question: What can you probably take into the exam?
    choices:
      - A dictionary
      - Your notes
      - A dictionary and notes
      - Nothing at all
    answer_index: 0
    explanation: 'Mochikonde ii hazu: taking it in should be allowed.'
  - type: speak
    slug: starts-at-ten
    cue: Say that it should be from ten.
    prompt:
      voice: male
      jp: 明日の試験、何時からだっけ？
      reading: あしたのしけん、なんじからだっけ？
      en: What time is tomorrow's exam again?
    answers:
      - jp: 10時からのはずだよ。
        reading: じゅうじからのはずだよ。
        en: It should be at ten.
      - jp: 10時からのはず。
        reading: じゅうじからのはず。
      - jp: たしか、10時のはず。
        reading: たしか、じゅうじのはず。
      - jp: 10時に始まるはずだよ。
        reading: じゅうじにはじまるはずだよ。
      - jp: 10時のはず。
        reading: じゅうじのはず。
  - type: speak
    slug: borrow-notes
    cue: Ask a friend to lend you their notes.
    answers:
      - jp: ノート貸してくれない？
        reading: ノートかしてくれない？
        en: Could you lend me your notes?
      - jp: ノート貸して。
        reading: ノートかして。
      - jp: ノート借りてもいい？
        reading: ノートかりてもいい？
      - jp: ノート見せてくれる？
        reading: ノートみせてくれる？
      - jp: ノート貸してくれる？
        reading: ノートかしてくれる？
      - jp: ノートを貸してくれない？
        reading: ノートをかしてくれない？
  - type: quiz
    slug: result
    audio:
      voice: male
      jp: 落としたと思ってたけど、成績見たら、ぎりぎり受かってた。
      reading: おとしたとおもってたけど、せいせきみたら、ぎりぎりうかってた。
      en: I thought I'd failed, but when I checked my marks I'd just scraped through.
    question: How did he do?
    choices:
      - He only just failed
      - He came top
      - He scraped a pass
      - He doesn't know yet
    answer_index: 2
    explanation: Otoshita, failed, is only what he thought. Ukatteta means that he had passed.
  - type: vocab
    slug: words
vocabulary:
  - slug: tetsuya
    word: 徹夜
    reading: てつや
    meanings:
      - staying up all night
    example:
      jp: もう徹夜はしたくない。
      reading: もうてつやはしたくない。
      en: No more all-nighters for me.
  - slug: kakomon
    word: 過去問
    reading: かこもん
    meanings:
      - past exam paper
    example:
      jp: 誰か過去問持ってない？
      reading: だれかかこもんもってない？
      en: Has anyone got the past papers?
  - slug: anki
    word: 暗記
    reading: あんき
    meanings:
      - memorising
    example:
      jp: 暗記は苦手なんだよね。
      reading: あんきはにがてなんだよね。
      en: I'm no good at learning by heart.
  - slug: saboru
    word: サボる
    reading: サボる
    meanings:
      - to skip class
      - to skive
    example:
      jp: 今日もサボるの？
      reading: きょうもサボるの？
      en: Skiving again today?
  - slug: han-i
    word: 範囲
    reading: はんい
    meanings:
      - range
      - what an exam covers
    example:
      jp: 今回、範囲広すぎない？
      reading: こんかい、はんいひろすぎない？
      en: Isn't there way too much on this one?
  - slug: keijiban
    word: 掲示板
    reading: けいじばん
    meanings:
      - noticeboard
    example:
      jp: 教室は掲示板に出てるよ。
      reading: きょうしつはけいじばんにでてるよ。
      en: The room is up on the noticeboard.
  - slug: shiken
    word: 試験
    reading: しけん
    meanings:
      - exam
    example:
      jp: 試験が終わったら、遊ぼう。
      reading: しけんがおわったら、あそぼう。
      en: Let's go out once exams are over.
  - slug: fukushuu
    word: 復習
    reading: ふくしゅう
    meanings:
      - revision
    example:
      jp: 一緒に復習しない？
      reading: いっしょにふくしゅうしない？
      en: Shall we revise together?
  - slug: seiseki
    word: 成績
    reading: せいせき
    meanings:
      - marks
      - grades
    example:
      jp: 去年より成績が上がった。
      reading: きょねんよりせいせきがあがった。
      en: My marks are up on last year.
passage:
  title: Leo's thank-you message
  lines:
    - jp: ヒナ、今朝はノートありがとう。
      reading: ヒナ、けさはノートありがとう。
      en: Hina, thanks for the notes this morning.
    - jp: 過去問からは、本当に1問も出なかった。
      reading: かこもんからは、ほんとうにいちもんもでなかった。
      en: Not one question came from the past papers.
    - jp: でも、赤いペンで書いてあったところが全部出た。
      reading: でも、あかいペンでかいてあったところがぜんぶでた。
      en: But everything you'd written in red came up.
    - jp: 60点は取れたはず。受かってたら、学食で1週間おごる。
      reading: ろくじゅってんはとれたはず。うかってたら、がくしょくでいっしゅうかんおごる。
      en: I should have got at least 60. If I've passed, your canteen lunches are on me for a week.
  questions:
    - question: What came up in the exam?
      choices:
        - Last year's questions
        - Hina's points in red
        - Only chapter five
      answer_index: 1
    - question: What will Leo do if he passes?
      choices:
        - Buy Hina lunches
        - Stop skipping class
        - Lend Hina his notes
      answer_index: 0
