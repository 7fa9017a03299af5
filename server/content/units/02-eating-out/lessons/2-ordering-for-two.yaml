slug: ordering-for-two
title: Ordering for two
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Yuki has left the ordering to Sam, who is very hungry.
    lines:
      - speaker: Server
        register: formal
        jp: ご注文はお決まりですか。
        reading: ごちゅうもんはおきまりですか。
        en: Are you ready to order?
      - speaker: Sam
        voice: male
        jp: あの、おすすめは何ですか。
        reading: あの、おすすめはなんですか。
        en: Er, what do you recommend?
      - speaker: Server
        jp: この唐揚げ定食です。
        reading: このからあげていしょくです。
        en: This fried chicken set meal.
      - speaker: Sam
        voice: male
        jp: じゃあ、これ、二つお願いします。
        reading: じゃあ、これ、ふたつおねがいします。
        en: Two of these, then, please.
      - speaker: Server
        jp: ご飯の大盛り、無料ですよ。
        reading: ごはんのおおもり、むりょうですよ。
        en: A large rice is free, you know.
      - speaker: Sam
        voice: male
        jp: えっ。じゃあ、一つは大盛りで。
        reading: えっ。じゃあ、ひとつはおおもりで。
        en: Really? Make one of them large, then.
      - speaker: Sam
        voice: male
        jp: あと、お水もお願いします。
        reading: あと、おみずもおねがいします。
        en: And some water too, please.
  - type: grammar
    slug: pattern
    pattern: 〜お願いします
    pattern_reading: 〜おねがいします
    meaning: …, please
    explanation: Name the thing, then how many, then say onegai shimasu. Hitotsu is one, futatsu is two and mittsu
      is three. In speech the particle o is usually dropped.
    examples:
      - jp: 注文、お願いします。
        reading: ちゅうもん、おねがいします。
        en: We're ready to order.
      - jp: コーヒー、一つお願いします。
        reading: コーヒー、ひとつおねがいします。
        en: One coffee, please.
      - jp: お茶、三つお願いします。
        reading: おちゃ、みっつおねがいします。
        en: Three teas, please.
  - type: speak
    slug: order-two
    target:
      jp: これ、二つお願いします。
      reading: これ、ふたつおねがいします。
      en: Two of these, please.
      accent: これ/ふたつ/おねがいしま'す
    tip: Tsu starts like the end of "cats". In futatsu it is a single beat.
  - type: speak
    slug: recommendation
    target:
      jp: おすすめは何ですか。
      reading: おすすめはなんですか。
      en: What do you recommend?
  - type: speak
    slug: large
    target:
      jp: ご飯、大盛りでお願いします。
      reading: ごはん、おおもりでおねがいします。
      en: A large rice, please.
    tip: Ōmori starts with two beats of o. With only one, you've asked for a weight.
  - type: quiz
    slug: how-many
    audio:
      jp: 定食一つと、お茶二つください。
      reading: ていしょくひとつと、おちゃふたつください。
      en: One set meal and two teas, please.
    question: What does she order?
    choices:
      - Two set meals and one tea
      - One set meal and two teas
      - One set meal and three teas
      - Two set meals and two teas
    answer_index: 1
    explanation: The number follows its item. Teishoku hitotsu is one set meal, and ocha futatsu is two teas.
  - type: speak
    slug: ask-for-water
    cue: Ask for some water (omizu).
    answers:
      - jp: お水、お願いします。
        reading: おみず、おねがいします。
        en: Some water, please.
      - jp: すみません、お水お願いします。
        reading: すみません、おみずおねがいします。
      - jp: お水をお願いします。
        reading: おみずをおねがいします。
      - jp: お水ください。
        reading: おみずください。
      - jp: お水、いいですか。
        reading: おみず、いいですか。
      - jp: お水をください。
        reading: おみずをください。
      - jp: すみません、お水ください。
        reading: すみません、おみずください。
  - type: quiz
    slug: recommended
    audio:
      voice: male
      jp: 今日のおすすめはカレーです。
      reading: きょうのおすすめはカレーです。
      en: Today we recommend the curry.
    question: What does he say about the curry?
    choices:
      - It has sold out for today
      - It comes with rice
      - It's a large portion
      - It's recommended
    answer_index: 3
    explanation: Kyō no osusume is today's recommendation.
  - type: speak
    slug: two-coffees
    cue: Order two coffees (kōhī).
    prompt:
      register: formal
      jp: お飲み物はいかがですか。
      reading: おのみものはいかがですか。
      en: Would you like anything to drink?
    answers:
      - jp: コーヒー、二つお願いします。
        reading: コーヒー、ふたつおねがいします。
        en: Two coffees, please.
        accent: こーひ'ー/ふたつ/おねがいしま'す
      - jp: コーヒーを二つお願いします。
        reading: コーヒーをふたつおねがいします。
      - jp: コーヒー、二つください。
        reading: コーヒー、ふたつください。
      - jp: コーヒーを二つください。
        reading: コーヒーをふたつください。
      - jp: はい、コーヒー、二つお願いします。
        reading: はい、コーヒー、ふたつおねがいします。
  - type: vocab
    slug: words
vocabulary:
  - slug: chuumon
    word: 注文
    reading: ちゅうもん
    meanings:
      - order
      - request
    example:
      jp: すみません、注文いいですか。
      reading: すみません、ちゅうもんいいですか。
      en: Excuse me, can we order?
  - slug: osusume
    word: おすすめ
    reading: おすすめ
    meanings:
      - recommendation
    example:
      jp: これ、おすすめですよ。
      en: I recommend this one.
  - slug: teishoku
    word: 定食
    reading: ていしょく
    voice: male
    meanings:
      - set meal
    example:
      jp: 今日の定食は何ですか。
      reading: きょうのていしょくはなんですか。
      en: What's today's set meal?
  - slug: hitotsu
    word: 一つ
    reading: ひとつ
    meanings:
      - one (thing)
    example:
      jp: もう一つください。
      reading: もうひとつください。
      en: One more, please.
  - slug: futatsu
    word: 二つ
    reading: ふたつ
    meanings:
      - two (things)
    example:
      jp: カレー、二つですね。
      reading: カレー、ふたつですね。
      en: That's two curries, then.
  - slug: gohan
    word: ご飯
    reading: ごはん
    meanings:
      - cooked rice
      - meal
    example:
      jp: ご飯は少しでいいです。
      reading: ごはんはすこしでいいです。
      en: Just a little rice is fine.
  - slug: oomori
    word: 大盛り
    reading: おおもり
    meanings:
      - large portion
    example:
      jp: 大盛り、できますか。
      reading: おおもり、できますか。
      en: Can you do a large portion?
  - slug: mizu
    word: 水
    reading: みず
    meanings:
      - water
    example:
      jp: お水、どうぞ。
      reading: おみず、どうぞ。
      en: Here's some water.
  - slug: ocha
    word: お茶
    reading: おちゃ
    meanings:
      - tea
      - green tea
    example:
      jp: 冷たいお茶、お願いします。
      reading: つめたいおちゃ、おねがいします。
      en: A cold tea, please.
passage:
  title: Today's lunch board
  lines:
    - jp: 今日のおすすめは唐揚げ定食です。
      reading: きょうのおすすめはからあげていしょくです。
      en: Today we recommend the fried chicken set meal.
    - jp: ご飯の大盛りは無料です。
      reading: ごはんのおおもりはむりょうです。
      en: A large rice is free.
    - jp: お水とお茶はカウンターにあります。
      reading: おみずとおちゃはカウンターにあります。
      en: Water and tea are on the counter.
    - jp: ご注文は二時までです。
      reading: ごちゅうもんはにじまでです。
      en: Orders are taken until two.
  questions:
    - question: What does the board say is free?
      choices:
        - A large rice
        - Extra fried chicken
        - Coffee
      answer_index: 0
    - question: Where is the tea?
      choices:
        - Already on your table
        - By the door
        - On the counter
      answer_index: 2
