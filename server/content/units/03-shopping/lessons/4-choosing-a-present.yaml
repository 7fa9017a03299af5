slug: choosing-a-present
title: Choosing a present
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma is in a sweet shop, looking for something to give Mrs Tanaka.
    lines:
      - speaker: Emma
        jp: これとこれ、どっちが人気ですか。
        reading: これとこれ、どっちがにんきですか。
        en: Which of these two is more popular?
      - speaker: Shopkeeper
        voice: male
        jp: 抹茶ですね。あまり甘くないですよ。
        reading: まっちゃですね。あまりあまくないですよ。
        en: The matcha one. It's not very sweet.
      - speaker: Emma
        jp: でも、いちごの箱もかわいいですね。
        reading: でも、いちごのはこもかわいいですね。
        en: The strawberry one has a cute box, though.
      - speaker: Shopkeeper
        voice: male
        jp: プレゼントですか。
        en: Is it a present?
      - speaker: Emma
        jp: はい。じゃあ、両方ください。
        reading: はい。じゃあ、りょうほうください。
        en: Yes. I'll take both, then.
      - speaker: Shopkeeper
        voice: male
        jp: 両方、包みますか。
        reading: りょうほう、つつみますか。
        en: Shall I wrap them both?
      - speaker: Emma
        jp: 抹茶だけで。いちごは私が食べます。
        reading: まっちゃだけで。いちごはわたしがたべます。
        en: Just the matcha. I'm eating the strawberry one.
  - type: grammar
    slug: pattern
    pattern: どっちが〜ですか
    meaning: Which is more …?
    explanation: Dotchi asks which of two. The describing word doesn't change, as there is no "more" or "-er" to
      add. To answer, point and say kotchi, "this one".
    examples:
      - jp: どっちが甘いですか。
        reading: どっちがあまいですか。
        en: Which is sweeter?
      - jp: どっちがいいですか。
        en: Which would you prefer?
      - jp: どっちがおすすめですか。
        en: Which do you recommend?
  - type: speak
    slug: popular
    target:
      jp: どっちが人気ですか。
      reading: どっちがにんきですか。
      en: Which is more popular?
    tip: Stop for a beat in the middle of dotchi, with your tongue ready for "ch".
  - type: speak
    slug: cute-box
    target:
      jp: この箱、かわいいですね。
      reading: このはこ、かわいいですね。
      en: This box is cute, isn't it?
  - type: quiz
    slug: sweeter
    audio:
      voice: male
      jp: いちごは甘いです。抹茶は甘くないです。
      reading: いちごはあまいです。まっちゃはあまくないです。
      en: The strawberry one is sweet. The matcha one isn't.
    question: Which one is sweet?
    choices:
      - Both of them are
      - The strawberry
      - The matcha
      - Neither
    answer_index: 1
    explanation: Amai is sweet, and amakunai is not sweet. Ichigo is strawberry.
  - type: speak
    slug: both
    target:
      jp: じゃあ、両方ください。
      reading: じゃあ、りょうほうください。
      en: I'll take both, then.
    tip: Ryōhō is four beats, ryo-o-ho-o. Say ryo in one go, not "ri-yo".
  - type: speak
    slug: wrap-it
    cue: Say yes, you'd like it wrapped.
    prompt:
      voice: male
      jp: プレゼントですか。包みますか。
      reading: プレゼントですか。つつみますか。
      en: Is it a present? Shall I wrap it?
    answers:
      - jp: はい、お願いします。
        reading: はい、おねがいします。
        en: Yes, please.
      - jp: はい、包んでください。
        reading: はい、つつんでください。
      - jp: お願いします。
        reading: おねがいします。
      - jp: 包んでください。
        reading: つつんでください。
      - jp: はい、プレゼントです。お願いします。
        reading: はい、プレゼントです。おねがいします。
  - type: speak
    slug: ask-advice
    cue: Ask which of the two he recommends.
    prompt:
      voice: male
      jp: 抹茶といちごがあります。
      reading: まっちゃといちごがあります。
      en: We have matcha and strawberry.
    answers:
      - jp: どっちがおすすめですか。
        en: Which do you recommend?
      - jp: おすすめはどっちですか。
      - jp: どちらがおすすめですか。
      - jp: どっちがおいしいですか。
      - jp: おすすめは何ですか。
        reading: おすすめはなんですか。
  - type: quiz
    slug: box-choice
    audio:
      jp: 小さい箱を二つ、包んでください。
      reading: ちいさいはこをふたつ、つつんでください。
      en: Please wrap two of the small boxes.
    question: What does she want wrapped?
    choices:
      - Just one small box
      - Two big boxes
      - One of each size
      - Two small boxes
    answer_index: 3
    explanation: Chiisai hako is a small box, and futatsu is two.
  - type: vocab
    slug: words
vocabulary:
  - slug: docchi
    word: どっち
    reading: どっち
    meanings:
      - which (of two)
    example:
      jp: どっちにしますか。
      en: Which will you have?
  - slug: ninki
    word: 人気
    reading: にんき
    meanings:
      - popular
      - popularity
    example:
      jp: これが一番人気です。
      reading: これがいちばんにんきです。
      en: This is our most popular one.
  - slug: amai
    word: 甘い
    reading: あまい
    meanings:
      - sweet
    example:
      jp: このいちご、甘いですね。
      reading: このいちご、あまいですね。
      en: These strawberries are sweet.
  - slug: hako
    word: 箱
    reading: はこ
    meanings:
      - box
    example:
      jp: 箱に入れてください。
      reading: はこにいれてください。
      en: Please put it in a box.
  - slug: kawaii
    word: かわいい
    reading: かわいい
    meanings:
      - cute
    example:
      jp: かわいい色ですね。
      reading: かわいいいろですね。
      en: That's a cute colour.
  - slug: purezento
    word: プレゼント
    reading: プレゼント
    meanings:
      - present
      - gift
    example:
      jp: 友達へのプレゼントです。
      reading: ともだちへのプレゼントです。
      en: It's a present for a friend.
  - slug: ryouhou
    word: 両方
    reading: りょうほう
    voice: male
    meanings:
      - both
    example:
      jp: 両方おいしいですよ。
      reading: りょうほうおいしいですよ。
      en: They're both delicious.
  - slug: tsutsumu
    word: 包む
    reading: つつむ
    meanings:
      - to wrap
    example:
      jp: 別々に包んでください。
      reading: べつべつにつつんでください。
      en: Please wrap them separately.
  - slug: matcha
    word: 抹茶
    reading: まっちゃ
    meanings:
      - matcha
      - powdered green tea
    example:
      jp: 抹茶のアイス、ありますか。
      reading: まっちゃのアイス、ありますか。
      en: Do you have matcha ice cream?
passage:
  title: A note from Mrs Tanaka
  lines:
    - jp: エマさん、プレゼント、ありがとうございました。
      en: Emma, thank you for the present.
    - jp: 抹茶のお菓子、おいしかったです。
      reading: まっちゃのおかし、おいしかったです。
      en: The matcha sweets were delicious.
    - jp: サムさんと半分ずつ食べました。
      reading: サムさんとはんぶんずつたべました。
      en: Sam and I ate half each.
    - jp: 箱は今、猫のベッドです。
      reading: はこはいま、ねこのベッドです。
      en: The box is now the cat's bed.
  questions:
    - question: Who ate the sweets?
      choices:
        - Mrs Tanaka and Sam
        - Mrs Tanaka and Emma
        - The cat
      answer_index: 0
    - question: What became of the box?
      choices:
        - Sam took it home
        - The cat sleeps in it
        - It was sent back to Emma
      answer_index: 1
