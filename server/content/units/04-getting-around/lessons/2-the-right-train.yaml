slug: the-right-train
title: The right train
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma has one foot on a train, and decides to check.
    lines:
      - speaker: Emma
        jp: この電車、高円寺に止まりますよね。
        reading: このでんしゃ、こうえんじにとまりますよね。
        en: This train stops at Koenji, right?
      - speaker: Passenger
        voice: male
        jp: いえ、これは特急です。止まりません。
        reading: いえ、これはとっきゅうです。とまりません。
        en: No, it's a limited express. It doesn't stop there.
      - speaker: Emma
        jp: えっ。どれに乗ればいいですか。
        reading: えっ。どれにのればいいですか。
        en: Oh! Which one do I take?
      - speaker: Passenger
        voice: male
        jp: 隣のホームの各駅停車です。
        reading: となりのホームのかくえきていしゃです。
        en: The stopping train on the next platform.
      - speaker: Emma
        jp: 乗り換えはないですよね。
        reading: のりかえはないですよね。
        en: I don't have to change, do I?
      - speaker: Passenger
        voice: male
        jp: はい。中野の次で降りてください。
        reading: はい。なかののつぎでおりてください。
        en: No, you don't. Get off at the stop after Nakano.
      - speaker: Emma
        jp: 助かりました。
        reading: たすかりました。
        en: You've saved me.
  - type: grammar
    slug: pattern
    pattern: 〜よね
    meaning: …, right?
    explanation: Add yo ne after desu or masu when you're fairly sure but want to check. It's ideal on a platform,
      because the answer is a simple yes or no.
    examples:
      - jp: 次は渋谷ですよね。
        reading: つぎはしぶやですよね。
        en: Shibuya is next, right?
      - jp: このホームですよね。
        en: It's this platform, right?
      - jp: これ、東京駅に行きますよね。
        reading: これ、とうきょうえきにいきますよね。
        en: This goes to Tokyo Station, right?
  - type: speak
    slug: stops-at
    target:
      jp: この電車、中野に止まりますよね。
      reading: このでんしゃ、なかのにとまりますよね。
      en: This train stops at Nakano, right?
    tip: In densha, the n is a full beat and your tongue doesn't quite touch.
  - type: speak
    slug: change
    target:
      jp: 乗り換えはどこですか。
      reading: のりかえはどこですか。
      en: Where do I change?
  - type: quiz
    slug: announcement
    audio:
      jp: 次は上野です。地下鉄はお乗り換えです。
      reading: つぎはうえのです。ちかてつはおのりかえです。
      en: The next stop is Ueno. Change here for the underground.
    question: What does the announcement say about Ueno?
    choices:
      - You can change there
      - The train won't stop there
      - It's the last stop
      - We have just left it
    answer_index: 0
    explanation: Tsugi is next, and norikae is a change of trains.
  - type: speak
    slug: express
    target:
      jp: これは特急ですか。
      reading: これはとっきゅうですか。
      en: Is this a limited express?
    tip: Tokkyū has both a pause and a long vowel, to-(pause)-kyu-u.
  - type: speak
    slug: getting-off
    cue: The train is packed and this is your stop. Say "Excuse me, I'm getting off" (orimasu).
    answers:
      - jp: すみません、降ります。
        reading: すみません、おります。
        en: Excuse me, I'm getting off.
      - jp: 降ります。
        reading: おります。
      - jp: すみません、ここで降ります。
        reading: すみません、ここでおります。
  - type: speak
    slug: check-next
    cue: You think that Shibuya is next (tsugi). Check with the person beside you.
    answers:
      - jp: 次は渋谷ですよね。
        reading: つぎはしぶやですよね。
        en: Shibuya is next, right?
      - jp: すみません、次は渋谷ですよね。
        reading: すみません、つぎはしぶやですよね。
      - jp: 次、渋谷ですよね。
        reading: つぎ、しぶやですよね。
      - jp: 次は渋谷ですか。
        reading: つぎはしぶやですか。
      - jp: 渋谷は次ですよね。
        reading: しぶやはつぎですよね。
      - jp: すみません、次は渋谷ですか。
        reading: すみません、つぎはしぶやですか。
  - type: quiz
    slug: which-train
    audio:
      voice: male
      jp: これじゃなくて、次の電車に乗ってください。
      reading: これじゃなくて、つぎのでんしゃにのってください。
      en: Take the next train, not this one.
    question: What should you do?
    choices:
      - Get on this train
      - Get off at the next stop
      - Take the next train
      - Change platforms
    answer_index: 2
    explanation: Kore ja nakute is "not this one". Notte is "get on", while orite would be "get off".
  - type: vocab
    slug: words
vocabulary:
  - slug: densha
    word: 電車
    reading: でんしゃ
    meanings:
      - train
    example:
      jp: あ、電車が来ました。
      reading: あ、でんしゃがきました。
      en: Oh, here's the train.
  - slug: tomaru-stop
    word: 止まる
    reading: とまる
    meanings:
      - to stop
    example:
      jp: 特急も止まりますか。
      reading: とっきゅうもとまりますか。
      en: Does the limited express stop there too?
  - slug: tokkyuu
    word: 特急
    reading: とっきゅう
    meanings:
      - limited express
    example:
      jp: 特急はちょっと高いです。
      reading: とっきゅうはちょっとたかいです。
      en: The limited express is a bit expensive.
  - slug: noru
    word: 乗る
    reading: のる
    voice: male
    meanings:
      - to get on
      - to ride
    example:
      jp: これに乗りましょう。
      reading: これにのりましょう。
      en: Let's get on this one.
  - slug: oriru
    word: 降りる
    reading: おりる
    meanings:
      - to get off
    example:
      jp: どこで降りますか。
      reading: どこでおりますか。
      en: Where are you getting off?
  - slug: hoomu
    word: ホーム
    reading: ホーム
    meanings:
      - platform
    example:
      jp: ホームは階段の上です。
      reading: ホームはかいだんのうえです。
      en: The platform is up the stairs.
  - slug: norikae
    word: 乗り換え
    reading: のりかえ
    meanings:
      - change (of trains)
    example:
      jp: 新宿で乗り換えです。
      reading: しんじゅくでのりかえです。
      en: You change at Shinjuku.
  - slug: tsugi
    word: 次
    reading: つぎ
    voice: male
    meanings:
      - next
    example:
      jp: 次の駅で降ります。
      reading: つぎのえきでおります。
      en: I'm getting off at the next station.
  - slug: tonari
    word: 隣
    reading: となり
    meanings:
      - next to
      - next door
    example:
      jp: 隣、いいですか。
      reading: となり、いいですか。
      en: May I sit next to you?
passage:
  title: How to get to my place
  lines:
    - jp: 新宿で黄色い電車に乗ってください。
      reading: しんじゅくできいろいでんしゃにのってください。
      en: Take the yellow train at Shinjuku.
    - jp: 特急は止まりませんよ。
      reading: とっきゅうはとまりませんよ。
      en: The limited express doesn't stop here.
    - jp: 乗り換えはありません。
      reading: のりかえはありません。
      en: You don't need to change.
    - jp: 高円寺で降りてください。
      reading: こうえんじでおりてください。
      en: Get off at Koenji.
    - jp: うちはパン屋の隣です。
      reading: うちはパンやのとなりです。
      en: I live next door to the bakery.
  questions:
    - question: How many times do you change?
      choices:
        - Once
        - Not at all
        - More than once
      answer_index: 1
    - question: Where is the flat?
      choices:
        - Above the bakery
        - In front of the station
        - Next to the bakery
      answer_index: 2
