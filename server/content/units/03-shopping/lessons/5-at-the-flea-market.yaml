slug: at-the-flea-market
title: At the flea market
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: You don't haggle in Japanese shops, but at a Sunday flea market Sam can try.
    lines:
      - speaker: Sam
        voice: male
        jp: この時計、いくらですか。
        reading: このとけい、いくらですか。
        en: How much is this clock?
      - speaker: Seller
        jp: 五千円です。古い時計ですよ。
        reading: ごせんえんです。ふるいとけいですよ。
        en: Five thousand yen. It's an old one.
      - speaker: Sam
        voice: male
        jp: 欲しいけど、ちょっと高すぎます。
        reading: ほしいけど、ちょっとたかすぎます。
        en: I want it, but it's a bit too expensive.
      - speaker: Sam
        voice: male
        jp: 少し安くなりませんか。
        reading: すこしやすくなりませんか。
        en: Could you come down a little?
        accent: すこ'し/や'すく/なりませ'んか
      - speaker: Seller
        jp: じゃあ、三千円。お皿もおまけです。
        reading: じゃあ、さんぜんえん。おさらもおまけです。
        en: Three thousand, then. I'll throw in a plate.
      - speaker: Sam
        voice: male
        jp: えっ、その値段でいいんですか。
        reading: えっ、そのねだんでいいんですか。
        en: What, are you sure about that price?
      - speaker: Seller
        jp: はい。うちに持って帰るには重すぎます。
        reading: はい。うちにもってかえるにはおもすぎます。
        en: Yes. It's too heavy to carry home.
  - type: speak
    slug: ask-price
    target:
      jp: この時計、いくらですか。
      reading: このとけい、いくらですか。
      en: How much is this clock?
    tip: The end of tokei is said as one long e, to-ke-e.
  - type: speak
    slug: cheaper
    target:
      jp: 少し安くなりませんか。
      reading: すこしやすくなりませんか。
      en: Could you come down a little?
      accent: すこ'し/や'すく/なりませ'んか
  - type: grammar
    slug: pattern
    pattern: 〜すぎます
    meaning: It's too …
    explanation: Drop the last i of a word like takai and add sugimasu. It is quite direct, so people soften it
      with chotto, "a bit".
    examples:
      - jp: ちょっと大きすぎます。
        reading: ちょっとおおきすぎます。
        en: It's a bit too big.
      - jp: このかばん、重すぎます。
        reading: このかばん、おもすぎます。
        en: This bag is too heavy.
      - jp: 百円？安すぎますよ。
        reading: ひゃくえん？やすすぎますよ。
        en: A hundred yen? That's too cheap!
  - type: speak
    slug: think
    target:
      jp: ちょっと考えます。
      reading: ちょっとかんがえます。
      en: I'll think about it.
    tip: Give the n of kangaemasu its own beat, like the "ng" in "sing".
  - type: quiz
    slug: deal
    audio:
      jp: 一つ六百円、二つで千円です。
      reading: ひとつろっぴゃくえん、ふたつでせんえんです。
      en: Six hundred yen for one, a thousand for two.
    question: How much do two cost?
    choices:
      - 1,000 yen
      - 600 yen
      - 1,200 yen
      - 2,000 yen
    answer_index: 0
    explanation: Futatsu de sen-en is a thousand yen for two. Roppyaku, six hundred, is for one.
  - type: speak
    slug: too-expensive
    cue: Say that it's a bit too expensive (takai).
    prompt:
      jp: そのお皿は一万円です。
      reading: そのおさらはいちまんえんです。
      en: That plate is ten thousand yen.
    answers:
      - jp: ちょっと高すぎます。
        reading: ちょっとたかすぎます。
        en: That's a bit too expensive.
        accent: ちょ'っと/たかすぎま'す
      - jp: 高すぎます。
        reading: たかすぎます。
      - jp: ちょっと高いですね。
        reading: ちょっとたかいですね。
      - jp: ちょっと高いです。
        reading: ちょっとたかいです。
  - type: quiz
    slug: reason
    audio:
      voice: male
      jp: 安いですけど、ちょっと古すぎますね。
      reading: やすいですけど、ちょっとふるすぎますね。
      en: It's cheap, but it's a bit too old.
    question: Why isn't he buying it?
    choices:
      - It's too expensive
      - It's too heavy
      - It's too old
      - It's too small
    answer_index: 2
    explanation: Furusugimasu comes from furui, old. He admits that it's yasui, cheap.
  - type: speak
    slug: take-it
    cue: That's a good price. Say that you'll take it.
    prompt:
      jp: じゃあ、五百円でどうですか。
      reading: じゃあ、ごひゃくえんでどうですか。
      en: How about five hundred yen, then?
    answers:
      - jp: じゃあ、これください。
        en: I'll take it, then.
      - jp: じゃあ、買います。
        reading: じゃあ、かいます。
      - jp: これにします。
      - jp: はい、お願いします。
        reading: はい、おねがいします。
      - jp: 買います。
        reading: かいます。
      - jp: じゃあ、これにします。
      - jp: じゃあ、それください。
  - type: vocab
    slug: words
vocabulary:
  - slug: tokei
    word: 時計
    reading: とけい
    meanings:
      - clock
      - watch
    example:
      jp: その時計、動きますか。
      reading: そのとけい、うごきますか。
      en: Does that clock work?
  - slug: furui
    word: 古い
    reading: ふるい
    meanings:
      - old (of things)
    example:
      jp: 古いカメラを探してます。
      reading: ふるいカメラをさがしてます。
      en: I'm looking for an old camera.
  - slug: hoshii
    word: 欲しい
    reading: ほしい
    meanings:
      - to want
    example:
      jp: 両方欲しいです。
      reading: りょうほうほしいです。
      en: I want both.
  - slug: takai
    word: 高い
    reading: たかい
    meanings:
      - expensive
      - high
    example:
      jp: 今日は野菜が高いですね。
      reading: きょうはやさいがたかいですね。
      en: Vegetables are expensive today.
  - slug: yasui
    word: 安い
    reading: やすい
    meanings:
      - cheap
    example:
      jp: どっちが安いですか。
      reading: どっちがやすいですか。
      en: Which is cheaper?
  - slug: nedan
    word: 値段
    reading: ねだん
    meanings:
      - price
    example:
      jp: 値段は同じです。
      reading: ねだんはおなじです。
      en: The price is the same.
  - slug: sara
    word: 皿
    reading: さら
    meanings:
      - plate
    example:
      jp: このお皿、包んでください。
      reading: このおさら、つつんでください。
      en: Please wrap this plate.
  - slug: omake
    word: おまけ
    reading: おまけ
    meanings:
      - free extra
    example:
      jp: これはおまけです。どうぞ。
      en: Here, this one's free.
  - slug: omoi-heavy
    word: 重い
    reading: おもい
    meanings:
      - heavy
    example:
      jp: この箱、重いですよ。
      reading: このはこ、おもいですよ。
      en: Careful, this box is heavy.
passage:
  title: Sam's listing
  lines:
    - jp: 古い時計を売ります。
      reading: ふるいとけいをうります。
      en: Old clock for sale.
    - jp: いい時計ですが、私の部屋には大きすぎます。
      reading: いいとけいですが、わたしのへやにはおおきすぎます。
      en: It's a good clock, but too big for my room.
    - jp: 値段は二千円です。
      reading: ねだんはにせんえんです。
      en: The price is two thousand yen.
    - jp: おまけはお皿です。
      reading: おまけはおさらです。
      en: A plate comes free with it.
  questions:
    - question: Why is Sam selling the clock?
      choices:
        - It doesn't work
        - It's too noisy
        - It's too big
      answer_index: 2
    - question: What is his price?
      choices:
        - 1,000 yen
        - 2,000 yen
        - 3,000 yen
      answer_index: 1
