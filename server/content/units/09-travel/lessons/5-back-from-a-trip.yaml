slug: back-from-a-trip
title: Back from a trip
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma knocks next door with a box for her neighbour, Mr Mori.
    lines:
      - speaker: Emma
        jp: これ、金沢のお土産です。よかったらどうぞ。
        reading: これ、かなざわのおみやげです。よかったらどうぞ。
        en: Here's a little something from Kanazawa for you.
      - speaker: Mr Mori
        voice: male
        jp: わあ、どうも。連休の旅行、どうでしたか。
        reading: わあ、どうも。れんきゅうのりょこう、どうでしたか。
        en: Oh, thank you. How was your long weekend away?
      - speaker: Emma
        jp: 初めての一人旅でしたけど、行ってよかったです。
        reading: はじめてのひとりたびでしたけど、いってよかったです。
        en: It was my first trip alone, but I'm glad I went.
      - speaker: Mr Mori
        voice: male
        jp: 一番の思い出は何ですか。
        reading: いちばんのおもいではなんですか。
        en: What was the highlight?
      - speaker: Emma
        jp: 地元の人と話せたことですね。写真も300枚撮りました。
        reading: じもとのひととはなせたことですね。しゃしんもさんびゃくまいとりました。
        en: Talking to the locals. I took 300 photos, too.
      - speaker: Mr Mori
        voice: male
        jp: どれどれ。全部、食べ物ですね。
        reading: どれどれ。ぜんぶ、たべものですね。
        en: Let's see. These are all of food.
  - type: grammar
    slug: pattern
    pattern: 〜てよかったです
    meaning: I'm glad that …
    explanation: Put yokatta after the te form to look back on something with pleasure or relief. For being glad that you didn't, use nakute yokatta.
    examples:
      - jp: 晴れてよかったです。
        reading: はれてよかったです。
        en: I'm glad it was sunny.
      - jp: 日帰りにしなくてよかったです。
        reading: ひがえりにしなくてよかったです。
        en: I'm glad I didn't make it a day trip.
      - jp: 無事に帰れてよかったですね。
        reading: ぶじにかえれてよかったですね。
        en: I'm glad you got home safely.
  - type: speak
    slug: souvenir
    target:
      jp: これ、旅行のお土産です。
      reading: これ、りょこうのおみやげです。
      en: This is a little something from my trip.
    tip: In ryokō, ryo is short and kō is long.
  - type: speak
    slug: glad-i-went
    target:
      jp: 本当に行ってよかったです。
      reading: ほんとうにいってよかったです。
      en: I'm really glad I went.
    tip: One silent beat in itte, and another in yokatta.
  - type: speak
    slug: good-memory
    target:
      jp: いい思い出になりました。
      reading: いいおもいでになりました。
      en: It's a trip I'll always remember.
  - type: quiz
    slug: glad-about
    audio:
      voice: male
      jp: 連休でどこもいっぱいでした。予約しておいてよかったです。
      reading: れんきゅうでどこもいっぱいでした。よやくしておいてよかったです。
      en: Everywhere was full for the long weekend. I'm glad I'd booked.
    question: What is he glad about?
    choices:
      - Staying at home
      - Missing the crowds
      - Booking ahead
      - Having an extra day
    answer_index: 2
    explanation: 'Yoyaku shite oite yokatta: I''m glad that I booked in advance.'
  - type: speak
    slug: far-but-glad
    cue: Say yes, but you are glad that you went.
    prompt:
      voice: male
      jp: 遠かったでしょう？
      reading: とおかったでしょう？
      en: It must have been a long way.
    answers:
      - jp: はい、でも行ってよかったです。
        reading: はい、でもいってよかったです。
        en: Yes, but I'm glad I went.
      - jp: 遠かったですけど、行ってよかったです。
        reading: とおかったですけど、いってよかったです。
      - jp: でも、行ってよかったです。
        reading: でも、いってよかったです。
      - jp: はい、遠かったですけど、行ってよかったです。
        reading: はい、とおかったですけど、いってよかったです。
  - type: speak
    slug: how-was-trip
    cue: Your neighbour is back from holiday. Ask how the trip was.
    answers:
      - jp: 旅行はどうでしたか。
        reading: りょこうはどうでしたか。
        en: How was your trip?
      - jp: 旅行、どうでした？
        reading: りょこう、どうでした？
      - jp: 旅行は楽しかったですか。
        reading: りょこうはたのしかったですか。
      - jp: 旅行、どうでしたか。
        reading: りょこう、どうでしたか。
  - type: quiz
    slug: how-long
    audio:
      jp: 泊まりたかったんですけど、今回は日帰りでした。
      reading: とまりたかったんですけど、こんかいはひがえりでした。
      en: I'd have liked to stay over, but it was a day trip this time.
    question: How long was she away?
    choices:
      - One day
      - One night
      - Two nights
      - A whole week
    answer_index: 0
    explanation: Higaeri is going and coming back on the same day.
  - type: vocab
    slug: words
vocabulary:
  - slug: omiyage
    word: お土産
    reading: おみやげ
    meanings:
      - souvenir
      - gift from a trip
    example:
      jp: お土産、何がいいですか。
      reading: おみやげ、なにがいいですか。
      en: What shall I bring you back?
  - slug: renkyuu
    word: 連休
    reading: れんきゅう
    meanings:
      - long weekend
      - run of days off
    example:
      jp: 連休はどこか行きますか。
      reading: れんきゅうはどこかいきますか。
      en: Are you going anywhere for the long weekend?
  - slug: ryokou
    word: 旅行
    reading: りょこう
    meanings:
      - trip
      - travel
    example:
      jp: 来月、家族と旅行します。
      reading: らいげつ、かぞくとりょこうします。
      en: I'm going away with my family next month.
  - slug: hitoritabi
    word: 一人旅
    reading: ひとりたび
    meanings:
      - travelling alone
    example:
      jp: 一人旅は気楽ですよ。
      reading: ひとりたびはきらくですよ。
      voice: male
      en: Travelling alone is so easy-going.
  - slug: omoide
    word: 思い出
    reading: おもいで
    meanings:
      - a memory
    example:
      jp: ここは思い出の場所です。
      reading: ここはおもいでのばしょです。
      en: This place is full of memories.
  - slug: jimoto
    word: 地元
    reading: じもと
    meanings:
      - local area
      - home town
    example:
      jp: 地元の人に人気の店です。
      reading: じもとのひとににんきのみせです。
      en: It's a favourite with the locals.
  - slug: toru-photograph
    word: 撮る
    reading: とる
    meanings:
      - to take a photo
    example:
      jp: 写真を撮ってもらえますか。
      reading: しゃしんをとってもらえますか。
      en: Could you take a photo for me?
  - slug: higaeri
    word: 日帰り
    reading: ひがえり
    meanings:
      - day trip
    example:
      jp: 奈良は日帰りで行けますよ。
      reading: ならはひがえりでいけますよ。
      en: You can do Nara in a day.
  - slug: buji
    word: 無事
    reading: ぶじ
    voice: male
    meanings:
      - safe and sound
    example:
      jp: 無事に着きました。
      reading: ぶじにつきました。
      en: I've arrived safely.
passage:
  title: A postcard to the inn
  lines:
    - jp: 先週泊まったエマです。
      reading: せんしゅうとまったエマです。
      en: This is Emma, who stayed last week.
    - jp: 飛行機は雪で遅くなりましたが、無事に帰りました。
      reading: ひこうきはゆきでおそくなりましたが、ぶじにかえりました。
      en: The snow made my flight late, but I got home safely.
    - jp: 忘れた手袋を送ってくださって、ありがとうございました。
      reading: わすれたてぶくろをおくってくださって、ありがとうございました。
      en: Thank you for sending on the gloves that I left behind.
    - jp: この旅館を選んでよかったです。
      reading: このりょかんをえらんでよかったです。
      en: I'm glad that I chose your inn.
    - jp: 次は母と一緒に行きます。
      reading: つぎはははといっしょにいきます。
      en: Next time I'll come with my mother.
  questions:
    - question: What did the inn send her?
      choices:
        - Some photos
        - Her gloves
        - Local sweets
      answer_index: 1
    - question: Who will she bring next time?
      choices:
        - Her mother
        - Her neighbour
        - Her sister
      answer_index: 0
