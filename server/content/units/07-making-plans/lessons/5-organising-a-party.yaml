slug: organising-a-party
title: Organising a party
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Mio and Mr Mori, from her running club, plan a send-off for a member.
    lines:
      - speaker: Mio
        jp: 送別会、20日はご都合どうですか。
        reading: そうべつかい、はつかはごつごうどうですか。
        en: Does the 20th suit you for the leaving party?
      - speaker: Mr Mori
        voice: male
        jp: 大丈夫です。人数は決まりましたか。
        reading: だいじょうぶです。にんずうはきまりましたか。
        en: That's fine. Do we know the numbers yet?
      - speaker: Mio
        jp: 8人参加です。お店は私が予約しときます。
        reading: はちにんさんかです。おみせはわたしがよやくしときます。
        en: Eight are coming. I'll get the restaurant booked.
      - speaker: Mr Mori
        voice: male
        jp: さすが幹事ですね。じゃあ、花を用意しときます。
        reading: さすがかんじですね。じゃあ、はなをよういしときます。
        en: What an organiser! I'll have some flowers ready, then.
      - speaker: Mio
        jp: お願いします。本人には内緒ですよ。
        reading: おねがいします。ほんにんにはないしょですよ。
        en: Yes, please. And not a word to her.
      - speaker: Mr Mori
        voice: male
        jp: えっ、もう言っちゃいました。
        reading: えっ、もういっちゃいました。
        en: Oh. I've already told her.
  - type: grammar
    slug: pattern
    pattern: 〜ときます
    meaning: I'll get … done in advance
    explanation: Te okimasu means doing something ready for later. In speech te o shrinks to to, so shite okimasu becomes shitokimasu. With friends it is shitoku.
    examples:
      - jp: みんなに聞いときます。
        reading: みんなにきいときます。
        en: I'll ask everyone beforehand.
      - jp: 会費は私が集めときます。
        reading: かいひはわたしがあつめときます。
        en: I'll collect everyone's share in advance.
      - register: casual
        jp: チケット、買っとくね。
        reading: チケット、かっとくね。
        en: I'll get the tickets.
  - type: speak
    slug: convenient
    target:
      jp: いつが都合いいですか。
      reading: いつがつごういいですか。
      en: When suits you?
    tip: Tsugō ends long, and so does ii.
  - type: speak
    slug: will-book
    target:
      jp: お店、予約しときますね。
      reading: おみせ、よやくしときますね。
      en: I'll get the place booked.
  - type: speak
    slug: love-to
    target:
      jp: ぜひ参加したいです。
      reading: ぜひさんかしたいです。
      en: I'd love to come.
    tip: Give the n in sanka its own beat, or it becomes saka, a hill.
  - type: quiz
    slug: fee
    audio:
      jp: 会費は4000円です。当日、お店で集めます。
      reading: かいひはよんせんえんです。とうじつ、おみせであつめます。
      en: It's 4,000 yen each. I'll collect it at the restaurant on the day.
    question: When do you pay?
    choices:
      - The day before
      - At the party
      - When you reply
      - The following week
    answer_index: 1
    explanation: Tōjitsu means on the day itself.
  - type: speak
    slug: volunteer
    cue: Say that you will buy it in advance.
    prompt:
      jp: ケーキはどうしましょうか。
      en: What shall we do about the cake?
    answers:
      - jp: 私が買っときます。
        reading: わたしがかっときます。
        en: I'll pick it up beforehand.
      - jp: 買っときますね。
        reading: かっときますね。
      - jp: 私が買っておきます。
        reading: わたしがかっておきます。
      - jp: 僕が買っときます。
        reading: ぼくがかっときます。
      - jp: 買っときます。
        reading: かっときます。
      - jp: 買っておきます。
        reading: かっておきます。
      - jp: 私がケーキを買っときます。
        reading: わたしがケーキをかっときます。
  - type: speak
    slug: ask-fee
    cue: Ask how much each person pays.
    answers:
      - jp: 会費はいくらですか。
        reading: かいひはいくらですか。
        en: How much is it each?
      - jp: 1人いくらですか。
        reading: ひとりいくらですか。
      - jp: 会費っていくらですか。
        reading: かいひっていくらですか。
      - jp: 会費は1人いくらですか。
        reading: かいひはひとりいくらですか。
  - type: quiz
    slug: his-job
    audio:
      voice: male
      jp: プレゼントは買いました。お店の地図はあとで送っときます。
      reading: プレゼントはかいました。おみせのちずはあとでおくっときます。
      en: I've bought the present. I'll send the map to the restaurant later.
    question: What does he still have to do?
    choices:
      - Buy a present
      - Book the restaurant
      - Count the guests
      - Send a map
    answer_index: 3
    explanation: Okuttokimasu is okutte okimasu, I'll send it ahead.
  - type: vocab
    slug: words
vocabulary:
  - slug: soubetsukai
    word: 送別会
    reading: そうべつかい
    meanings:
      - leaving party
    example:
      jp: 送別会は金曜日です。
      reading: そうべつかいはきんようびです。
      en: The leaving party is on Friday.
  - slug: tsugou
    word: 都合
    reading: つごう
    meanings:
      - convenience
      - availability
    example:
      jp: その日は都合が悪いです。
      reading: そのひはつごうがわるいです。
      en: That day doesn't work for me.
  - slug: ninzuu
    word: 人数
    reading: にんずう
    meanings:
      - number of people
    example:
      jp: 人数が増えました。
      reading: にんずうがふえました。
      en: More people are coming now.
  - slug: sanka
    word: 参加
    reading: さんか
    meanings:
      - taking part
    example:
      jp: 途中から参加します。
      reading: とちゅうからさんかします。
      en: I'll join you partway through.
  - slug: kanji-organiser
    word: 幹事
    reading: かんじ
    meanings:
      - party organiser
    example:
      jp: 幹事は誰ですか。
      reading: かんじはだれですか。
      voice: male
      en: Who's organising it?
  - slug: youi
    word: 用意
    reading: ようい
    meanings:
      - getting ready
      - providing
    example:
      jp: 飲み物は用意します。
      reading: のみものはよういします。
      en: We'll provide the drinks.
  - slug: naisho
    word: 内緒
    reading: ないしょ
    meanings:
      - secret
    example:
      jp: これ、内緒ですよ。
      reading: これ、ないしょですよ。
      en: This is between us.
  - slug: kaihi
    word: 会費
    reading: かいひ
    meanings:
      - cost per person
      - membership fee
    example:
      jp: 会費はもう払いました。
      reading: かいひはもうはらいました。
      en: I've already paid my share.
  - slug: toujitsu
    word: 当日
    reading: とうじつ
    meanings:
      - the day itself
    example:
      jp: 当日は早めに行きます。
      reading: とうじつははやめにいきます。
      en: I'll go early on the day.
passage:
  title: To the running club
  lines:
    - jp: 20日の夜7時から、リンさんの送別会をします。
      reading: はつかのよるしちじから、リンさんのそうべつかいをします。
      en: Lin's leaving party is on the 20th, from seven.
    - jp: 場所は駅前のイタリアンです。
      reading: ばしょはえきまえのイタリアンです。
      en: It's at the Italian by the station.
    - jp: メッセージカードを書いておいてください。
      reading: メッセージカードをかいておいてください。
      en: Please write your card beforehand.
    - jp: もう内緒ではありませんが、花はまだ秘密です。
      reading: もうないしょではありませんが、はなはまだひみつです。
      en: The party is no longer a surprise, but the flowers still are.
  questions:
    - question: What should guests do first?
      choices:
        - Write a card
        - Buy some flowers
        - Choose a dish
      answer_index: 0
    - question: What doesn't Lin know about?
      choices:
        - The restaurant
        - The flowers
        - The party
      answer_index: 1
