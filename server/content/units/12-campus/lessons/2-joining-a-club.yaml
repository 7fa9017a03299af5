slug: joining-a-club
title: Joining a club
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Leo stops at a stall at the club fair. The student behind it is two years above him.
    lines:
      - speaker: Nakano
        jp: 新入生ですか。サークル、もう決めました？
        reading: しんにゅうせいですか。サークル、もうきめました？
        en: Are you a fresher? Have you chosen a club yet?
      - speaker: Leo
        voice: male
        jp: いえ、何か日本らしいことをやろうと思ってるんですけど。
        reading: いえ、なにかにほんらしいことをやろうとおもってるんですけど。
        en: No, but I'm thinking of doing something really Japanese.
      - speaker: Nakano
        jp: じゃあ、和太鼓はどうですか。活動は週2回で、夏は合宿もあります。
        reading: じゃあ、わだいこはどうですか。かつどうはしゅうにかいで、なつはがっしゅくもあります。
        en: How about taiko drumming? We meet twice a week, with a camp in summer.
      - speaker: Leo
        voice: male
        jp: 先輩って、厳しいですか。
        reading: せんぱいって、きびしいですか。
        en: Are the older students strict?
      - speaker: Nakano
        jp: 全然。後輩は大歓迎ですよ。学園祭にもすぐ出られます。
        reading: ぜんぜん。こうはいはだいかんげいですよ。がくえんさいにもすぐでられます。
        en: Not at all. We love new people. You'd be on stage at the festival straight away.
      - speaker: Leo
        voice: male
        jp: すぐにですか。部員は何人いるんですか。
        reading: すぐにですか。ぶいんはなんにんいるんですか。
        en: Straight away? How many members are there?
      - speaker: Nakano
        jp: 入ってくれたら、2人です。
        reading: はいってくれたら、ふたりです。
        en: If you join, two.
  - type: grammar
    slug: pattern
    pattern: 〜ようと思ってます
    pattern_reading: 〜ようとおもってます
    meaning: I'm thinking of …
    explanation: Take the let's form, such as hairō or hajimeyō, and add to omottemasu. It shares a plan that you have had for a while and could still change.
    examples:
      - jp: テニスのサークルに入ろうと思ってます。
        reading: テニスのサークルにはいろうとおもってます。
        en: I'm thinking of joining the tennis club.
      - jp: バイトも始めようと思ってます。
        reading: バイトもはじめようとおもってます。
        en: I'm thinking of getting a part-time job too.
      - jp: まず見学しようと思ってるんです。
        reading: まずけんがくしようとおもってるんです。
        en: I thought I'd come and watch first.
  - type: speak
    slug: how-often
    target:
      jp: 活動は週に何回ですか。
      reading: かつどうはしゅうになんかいですか。
      en: How many times a week do you meet?
  - type: speak
    slug: joining
    target:
      jp: このサークルに入ろうと思ってます。
      reading: このサークルにはいろうとおもってます。
      en: I'm thinking of joining this club.
    tip: Keep the ō of hairō long. It is what carries your intention.
  - type: speak
    slug: camp
    target:
      jp: 合宿には先輩も来るんですか。
      reading: がっしゅくにはせんぱいもくるんですか。
      en: Do the older students come to the camp too?
    tip: Hold the sh of gasshuku and whisper the u after it.
  - type: quiz
    slug: welcome-party
    audio:
      jp: 金曜の歓迎会、新入生はただなので、気軽に来てくださいね。
      reading: きんようのかんげいかい、しんにゅうせいはただなので、きがるにきてくださいね。
      en: Friday's welcome party is free for freshers, so do just come along.
    question: What does she say about Friday's party?
    choices:
      - You have to sign up first
      - It's for members only
      - Freshers pay nothing
      - Freshers give a speech
    answer_index: 2
    explanation: 'Shinnyūsei wa tada: it is free for new students.'
  - type: speak
    slug: summer-plan
    cue: Say that you are thinking of going to the training camp.
    prompt:
      jp: 夏休みはどうするんですか。
      reading: なつやすみはどうするんですか。
      en: What are you doing in the summer holidays?
    answers:
      - jp: 合宿に行こうと思ってます。
        reading: がっしゅくにいこうとおもってます。
        en: I'm thinking of going to the camp.
      - jp: 合宿に行こうと思っています。
        reading: がっしゅくにいこうとおもっています。
      - jp: 合宿に参加しようと思ってます。
        reading: がっしゅくにさんかしようとおもってます。
      - jp: 合宿に行こうと思ってるんです。
        reading: がっしゅくにいこうとおもってるんです。
  - type: quiz
    slug: leaving
    audio:
      voice: male
      jp: 学園祭が終わったら、サークルをやめて勉強しようと思ってます。
      reading: がくえんさいがおわったら、サークルをやめてべんきょうしようとおもってます。
      en: After the festival, I'm thinking of leaving the club to study.
    question: What is he planning after the festival?
    choices:
      - To leave the club
      - To start a new club
      - To study abroad
      - To become club captain
    answer_index: 0
    explanation: Sākuru o yamete means giving up the club.
  - type: speak
    slug: members
    cue: Ask how many members there are.
    answers:
      - jp: 部員は何人いるんですか。
        reading: ぶいんはなんにんいるんですか。
        en: How many members are there?
      - jp: 部員は何人ですか。
        reading: ぶいんはなんにんですか。
      - jp: メンバーは何人いますか。
        reading: メンバーはなんにんいますか。
      - jp: 部員は何人いますか。
        reading: ぶいんはなんにんいますか。
      - jp: 何人いるんですか。
        reading: なんにんいるんですか。
  - type: vocab
    slug: words
vocabulary:
  - slug: shinnyuusei
    word: 新入生
    reading: しんにゅうせい
    voice: male
    meanings:
      - new student
      - fresher
    example:
      jp: 今年は新入生が多いですね。
      reading: ことしはしんにゅうせいがおおいですね。
      en: There are a lot of freshers this year.
  - slug: saakuru
    word: サークル
    reading: サークル
    meanings:
      - university club
      - society
    example:
      jp: 写真のサークルに入ってます。
      reading: しゃしんのサークルにはいってます。
      en: I'm in the photography society.
  - slug: katsudou
    word: 活動
    reading: かつどう
    meanings:
      - activity
    example:
      jp: 体育館で活動してます。
      reading: たいいくかんでかつどうしてます。
      en: We meet in the sports hall.
  - slug: gasshuku
    word: 合宿
    reading: がっしゅく
    meanings:
      - training camp
      - club trip
    example:
      jp: 合宿は長野でやります。
      reading: がっしゅくはながのでやります。
      en: The camp is in Nagano.
  - slug: senpai
    word: 先輩
    reading: せんぱい
    meanings:
      - someone in a year above
      - senior
    example:
      jp: 先輩に教えてもらいました。
      reading: せんぱいにおしえてもらいました。
      en: One of the older students showed me.
  - slug: kouhai
    word: 後輩
    reading: こうはい
    meanings:
      - someone in a year below
      - junior
    example:
      jp: 彼は高校の後輩です。
      reading: かれはこうこうのこうはいです。
      en: He was below me at school.
  - slug: gakuensai
    word: 学園祭
    reading: がくえんさい
    meanings:
      - campus festival
    example:
      jp: 学園祭で焼きそばを売ります。
      reading: がくえんさいでやきそばをうります。
      en: We're selling fried noodles at the festival.
  - slug: buin
    word: 部員
    reading: ぶいん
    meanings:
      - club member
    example:
      jp: 新しい部員を探してます。
      reading: あたらしいぶいんをさがしてます。
      en: We're looking for new members.
  - slug: kengaku
    word: 見学
    reading: けんがく
    meanings:
      - visiting to watch
    example:
      jp: 見学だけでもいいですか。
      reading: けんがくだけでもいいですか。
      en: Is it all right just to watch?
passage:
  title: A flyer for the taiko club
  lines:
    - jp: 新入生のみなさん、一緒に太鼓をたたきませんか。
      reading: しんにゅうせいのみなさん、いっしょにたいこをたたきませんか。
      en: Freshers, come and drum with us!
    - jp: 活動は火曜と金曜の5時から、体育館の地下です。
      reading: かつどうはかようときんようのごじから、たいいくかんのちかです。
      en: We meet on Tuesdays and Fridays at five, under the sports hall.
    - jp: 今年は、学園祭で3曲やろうと思っています。
      reading: ことしは、がくえんさいでさんきょくやろうとおもっています。
      en: This year we hope to play three pieces at the festival.
    - jp: 部員が5人にならないと、来年は部屋が使えません。助けてください。
      reading: ぶいんがごにんにならないと、らいねんはへやがつかえません。たすけてください。
      en: Unless we reach five members, we lose our room next year. Please help.
  questions:
    - question: When does the club meet?
      choices:
        - Mondays and Thursdays
        - Tuesdays and Fridays
        - Every day at five
      answer_index: 1
    - question: Why do they need five members?
      choices:
        - To keep their room
        - To enter the festival
        - To carry the drums
      answer_index: 0
