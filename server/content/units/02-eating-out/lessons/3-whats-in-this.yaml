slug: whats-in-this
title: What's in this?
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Emma doesn't eat meat, so she checks before ordering the vegetable curry.
    lines:
      - speaker: Emma
        jp: この野菜カレー、肉、入ってますか。
        reading: このやさいカレー、にく、はいってますか。
        en: Is there meat in this vegetable curry?
      - speaker: Cook
        voice: male
        jp: いえ、ベーコンだけです。
        en: No, only bacon.
      - speaker: Emma
        jp: あの、ベーコンも食べられません。
        reading: あの、ベーコンもたべられません。
        en: Er, I can't eat bacon either.
      - speaker: Cook
        voice: male
        jp: あ、すみません。魚と卵は？
        reading: あ、すみません。さかなとたまごは？
        en: Oh, sorry. What about fish and eggs?
      - speaker: Emma
        jp: 大丈夫です。これ、辛いですか。
        reading: だいじょうぶです。これ、からいですか。
        en: They're fine. Is it spicy?
      - speaker: Cook
        voice: male
        jp: 少し。でも、おいしいですよ。
        reading: すこし。でも、おいしいですよ。
        en: A little. It's tasty though.
      - speaker: Emma
        jp: じゃあ、ベーコン抜きでお願いします。
        reading: じゃあ、ベーコンぬきでおねがいします。
        en: I'll have it without the bacon, then.
  - type: speak
    slug: whats-in-it
    target:
      jp: これ、何が入ってますか。
      reading: これ、なにがはいってますか。
      en: What's in this?
    tip: Haitte has four beats, ha-i-(pause)-te. Don't skip the pause.
  - type: grammar
    slug: pattern
    pattern: 〜、入ってますか
    pattern_reading: 〜、はいってますか
    meaning: Is there … in it?
    explanation: Name an ingredient and ask haittemasu ka. Listen to how the answer ends. Haittemasu means that
      it's in there, and haittemasen means that it isn't.
    examples:
      - jp: 魚、入ってますか。
        reading: さかな、はいってますか。
        en: Is there fish in it?
      - jp: わさび、入ってますか。
        reading: わさび、はいってますか。
        en: Is there wasabi in it?
      - jp: これ、お酒、入ってますか。
        reading: これ、おさけ、はいってますか。
        en: Is there alcohol in this?
  - type: speak
    slug: no-meat
    target:
      jp: 肉は食べられません。
      reading: にくはたべられません。
      en: I can't eat meat.
  - type: speak
    slug: allergy
    target:
      jp: 卵アレルギーがあります。
      reading: たまごアレルギーがあります。
      en: I'm allergic to eggs.
    tip: Arerugī has a hard g, as in "geese", and ends in a long i.
  - type: quiz
    slug: ingredients
    audio:
      voice: male
      jp: 卵は入ってますけど、肉は入ってません。
      reading: たまごははいってますけど、にくははいってません。
      en: There's egg in it, but no meat.
    question: What is in the dish?
    choices:
      - Meat but no egg
      - Both egg and meat
      - Neither egg nor meat
      - Egg but no meat
    answer_index: 3
    explanation: Tamago, egg, gets haittemasu. Niku, meat, gets the negative haittemasen.
  - type: speak
    slug: ask-egg
    cue: Ask whether there is egg (tamago) in it.
    prompt:
      voice: male
      jp: このスープ、おいしいですよ。
      en: This soup is really good.
    answers:
      - jp: 卵、入ってますか。
        reading: たまご、はいってますか。
        en: Is there egg in it?
      - jp: 卵は入ってますか。
        reading: たまごははいってますか。
      - jp: これ、卵、入ってますか。
        reading: これ、たまご、はいってますか。
      - jp: 卵は入っていますか。
        reading: たまごははいっていますか。
      - jp: 卵が入ってますか。
        reading: たまごがはいってますか。
      - jp: 卵が入っていますか。
        reading: たまごがはいっていますか。
  - type: speak
    slug: no-wasabi
    cue: Ask to have it without wasabi.
    prompt:
      voice: male
      jp: わさびは大丈夫ですか。
      reading: わさびはだいじょうぶですか。
      en: Are you all right with wasabi?
    answers:
      - jp: わさび抜きでお願いします。
        reading: わさびぬきでおねがいします。
        en: Without wasabi, please.
        accent: わさびぬきで/おねがいしま'す
      - jp: 抜きでお願いします。
        reading: ぬきでおねがいします。
      - jp: わさびなしでお願いします。
        reading: わさびなしでおねがいします。
      - jp: いいえ、わさび抜きでお願いします。
        reading: いいえ、わさびぬきでおねがいします。
      - jp: すみません、わさび抜きでお願いします。
        reading: すみません、わさびぬきでおねがいします。
  - type: quiz
    slug: verdict
    audio:
      jp: 辛いですけど、おいしいです。
      reading: からいですけど、おいしいです。
      en: It's spicy, but it's good.
    question: What does she think of it?
    choices:
      - Too spicy to eat
      - Spicy but tasty
      - Tasty and mild
      - Good but cold
    answer_index: 1
    explanation: Karai is spicy, kedo is "but", and oishii is tasty.
  - type: vocab
    slug: words
vocabulary:
  - slug: niku
    word: 肉
    reading: にく
    meanings:
      - meat
    example:
      jp: これ、何の肉ですか。
      reading: これ、なんのにくですか。
      en: What kind of meat is this?
  - slug: sakana
    word: 魚
    reading: さかな
    meanings:
      - fish
    example:
      jp: 魚は大丈夫です。
      reading: さかなはだいじょうぶです。
      en: I'm fine with fish.
  - slug: tamago
    word: 卵
    reading: たまご
    meanings:
      - egg
    example:
      jp: 卵、一つお願いします。
      reading: たまご、ひとつおねがいします。
      en: One egg, please.
  - slug: yasai
    word: 野菜
    reading: やさい
    meanings:
      - vegetables
    example:
      jp: 野菜がいっぱいですね。
      reading: やさいがいっぱいですね。
      en: That's a lot of vegetables.
  - slug: taberu
    word: 食べる
    reading: たべる
    meanings:
      - to eat
    example:
      jp: 何を食べますか。
      reading: なにをたべますか。
      en: What are you going to eat?
  - slug: karai
    word: 辛い
    reading: からい
    meanings:
      - spicy
      - hot
    example:
      jp: このスープ、辛いですね。
      reading: このスープ、からいですね。
      voice: male
      en: This soup is spicy, isn't it?
  - slug: oishii
    word: おいしい
    reading: おいしい
    meanings:
      - tasty
      - delicious
    example:
      jp: これ、すごくおいしいです。
      en: This is really good.
  - slug: nuki
    word: 抜き
    reading: ぬき
    meanings:
      - without
      - leaving out
    example:
      jp: ねぎ抜き、できますか。
      reading: ねぎぬき、できますか。
      en: Can you leave out the spring onion?
  - slug: hairu
    word: 入る
    reading: はいる
    meanings:
      - to go in
      - to be inside
    example:
      jp: チーズが入ってます。
      reading: チーズがはいってます。
      en: It has cheese in it.
passage:
  title: Emma's review
  lines:
    - jp: 今日は野菜カレーを食べました。
      reading: きょうはやさいカレーをたべました。
      en: I had the vegetable curry today.
    - jp: ベーコンが入ってます。
      reading: ベーコンがはいってます。
      en: It has bacon in it.
    - jp: でも、ベーコン抜きもできます。
      reading: でも、ベーコンぬきもできます。
      en: But they can leave the bacon out.
    - jp: 少し辛いですけど、おすすめです。
      reading: すこしからいですけど、おすすめです。
      en: It's a little spicy, but I recommend it.
  questions:
    - question: What does the curry normally contain?
      choices:
        - Fish
        - Bacon
        - Boiled egg
      answer_index: 1
    - question: How spicy is it?
      choices:
        - A little
        - Very
        - Not at all
      answer_index: 0
