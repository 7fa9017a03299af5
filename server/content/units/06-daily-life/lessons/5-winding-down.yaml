slug: winding-down
title: Winding down
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam is yawning at the letterboxes, and Mrs Tanaka notices.
    lines:
      - speaker: Mrs Tanaka
        jp: サムさん、眠そうですね。いつも何時に寝るんですか。
        reading: サムさん、ねむそうですね。いつもなんじにねるんですか。
        en: You look sleepy, Sam. What time do you usually go to bed?
      - speaker: Sam
        voice: male
        jp: だいたい二時です。シャワーを浴びてから、スマホを見ちゃうんです。
        reading: だいたいにじです。シャワーをあびてから、スマホをみちゃうんです。
        en: About two. After my shower I end up looking at my phone.
      - speaker: Mrs Tanaka
        jp: それは疲れますよ。お風呂は入らないんですか。
        reading: それはつかれますよ。おふろははいらないんですか。
        en: No wonder you're tired. Don't you have a bath?
      - speaker: Sam
        voice: male
        jp: あまり入りません。田中さんは？
        reading: あまりはいりません。たなかさんは？
        en: Not often. Do you?
      - speaker: Mrs Tanaka
        jp: 毎晩入りますよ。それで、十時には電気を消します。
        reading: まいばんはいりますよ。それで、じゅうじにはでんきをけします。
        en: Every night. And I turn the light off by ten.
      - speaker: Sam
        voice: male
        jp: 早いですね。すぐ寝られますか。
        reading: はやいですね。すぐねられますか。
        en: That's early. Do you get straight to sleep?
      - speaker: Mrs Tanaka
        jp: いえ、消してから、ドラマを三つ見ます。
        reading: いえ、けしてから、ドラマをみっつみます。
        en: No, once it's off I watch three TV dramas.
  - type: speak
    slug: bedtime
    target:
      jp: いつも何時に寝ますか。
      reading: いつもなんじにねますか。
      en: What time do you usually go to bed?
  - type: speak
    slug: after-bath
    target:
      jp: お風呂に入ってから、寝ます。
      reading: おふろにはいってから、ねます。
      en: I go to bed after having a bath.
      accent: おふ'ろに/は'いってから/ねま'す
    tip: For the fu of ofuro, keep your teeth off your lip and blow gently.
  - type: grammar
    slug: pattern
    pattern: 〜てから
    meaning: after doing …
    explanation: Te kara stresses that one thing is finished before the next begins. The actions come in the order
      that they happen.
    examples:
      - jp: 帰ってから、晩ご飯を作ります。
        reading: かえってから、ばんごはんをつくります。
        en: I make dinner after I get home.
      - jp: 電気を消してから、出かけてください。
        reading: でんきをけしてから、でかけてください。
        en: Please turn the lights off before you go out.
      - jp: 日本に来てから、よく歩きます。
        reading: にほんにきてから、よくあるきます。
        en: I walk a lot since coming to Japan.
  - type: quiz
    slug: order
    audio:
      voice: male
      jp: 僕はいつも、シャワーを浴びてから、晩ご飯を食べます。
      reading: ぼくはいつも、シャワーをあびてから、ばんごはんをたべます。
      en: I always have dinner after my shower.
    question: What is his routine?
    choices:
      - A shower, then dinner
      - Dinner, then a shower
      - A shower, then breakfast
      - Dinner, then a bath
    answer_index: 0
    explanation: Whatever comes before te kara happens first. Bangohan is dinner.
  - type: speak
    slug: tired
    target:
      jp: 今日は疲れたので、もう寝ます。
      reading: きょうはつかれたので、もうねます。
      en: I'm tired today, so I'm off to bed.
    tip: Whisper the tsu of tsukareta, but still give it a beat.
  - type: speak
    slug: say-bedtime
    cue: Say that you go to bed at about eleven (jūichi-ji).
    prompt:
      jp: いつも何時に寝るんですか。
      reading: いつもなんじにねるんですか。
      en: What time do you usually go to bed?
    answers:
      - jp: だいたい十一時に寝ます。
        reading: だいたいじゅういちじにねます。
        en: I go to bed at about eleven.
      - jp: だいたい十一時です。
        reading: だいたいじゅういちじです。
      - jp: 十一時ごろ寝ます。
        reading: じゅういちじごろねます。
      - jp: 十一時に寝ます。
        reading: じゅういちじにねます。
      - jp: 十一時ごろです。
        reading: じゅういちじごろです。
      - jp: 十一時ごろに寝ます。
        reading: じゅういちじごろにねます。
      - jp: 十一時ぐらいに寝ます。
        reading: じゅういちじぐらいにねます。
  - type: quiz
    slug: why-sleepy
    audio:
      jp: 昨日は隣の犬がうるさくて、全然寝られませんでした。
      reading: きのうはとなりのいぬがうるさくて、ぜんぜんねられませんでした。
      en: The dog next door was so noisy last night that I couldn't sleep at all.
    question: Why couldn't she sleep?
    choices:
      - She was looking at her phone
      - The light was on
      - A dog was noisy
      - It was too hot
    answer_index: 2
    explanation: Tonari no inu is the dog next door, and urusai is noisy.
  - type: speak
    slug: bath-later
    cue: You're staying with a host family. Say that you'll have your bath after you've eaten.
    prompt:
      jp: お風呂、先に入りますか。
      reading: おふろ、さきにはいりますか。
      en: Would you like your bath first?
    answers:
      - jp: 食べてから入ります。
        reading: たべてからはいります。
        en: I'll have it after I've eaten.
      - jp: ご飯を食べてから入ります。
        reading: ごはんをたべてからはいります。
      - jp: いえ、食べてから入ります。
        reading: いえ、たべてからはいります。
      - jp: 食べてから、お風呂に入ります。
        reading: たべてから、おふろにはいります。
      - jp: いいえ、食べてから入ります。
        reading: いいえ、たべてからはいります。
      - jp: ご飯を食べてから、お風呂に入ります。
        reading: ごはんをたべてから、おふろにはいります。
  - type: vocab
    slug: words
vocabulary:
  - slug: itsumo
    word: いつも
    reading: いつも
    meanings:
      - always
      - usually
    example:
      jp: いつもこの時間に帰ります。
      reading: いつもこのじかんにかえります。
      en: I always get home at this time.
  - slug: neru
    word: 寝る
    reading: ねる
    meanings:
      - to sleep
      - to go to bed
    example:
      jp: 日曜日は昼まで寝ます。
      reading: にちようびはひるまでねます。
      en: On Sundays I sleep until noon.
  - slug: daitai
    word: だいたい
    reading: だいたい
    meanings:
      - roughly
      - mostly
    example:
      jp: 夜はだいたい家にいます。
      reading: よるはだいたいいえにいます。
      en: I'm mostly at home in the evening.
  - slug: abiru
    word: 浴びる
    reading: あびる
    meanings:
      - to take (a shower)
    example:
      jp: 朝、シャワーを浴びます。
      reading: あさ、シャワーをあびます。
      voice: male
      en: I shower in the morning.
  - slug: sumaho
    word: スマホ
    reading: スマホ
    meanings:
      - smartphone
    example:
      jp: スマホを家に忘れました。
      reading: スマホをいえにわすれました。
      en: I left my phone at home.
  - slug: tsukareru
    word: 疲れる
    reading: つかれる
    meanings:
      - to get tired
    example:
      jp: たくさん歩いて、疲れました。
      reading: たくさんあるいて、つかれました。
      en: I'm tired from all that walking.
  - slug: ofuro
    word: お風呂
    reading: おふろ
    meanings:
      - bath
    accent_position: 2
    example:
      jp: お風呂、お先にどうぞ。
      reading: おふろ、おさきにどうぞ。
      en: Do have your bath first.
  - slug: denki
    word: 電気
    reading: でんき
    meanings:
      - light
      - electricity
    example:
      jp: 電気をつけてもいいですか。
      reading: でんきをつけてもいいですか。
      en: May I put the light on?
  - slug: kesu
    word: 消す
    reading: けす
    meanings:
      - to turn off
      - to erase
    example:
      jp: テレビ、消しましょうか。
      reading: テレビ、けしましょうか。
      en: Shall I turn the TV off?
passage:
  title: Sam's early night
  lines:
    - jp: 昨日は久しぶりにお風呂に入りました。
      reading: きのうはひさしぶりにおふろにはいりました。
      en: Yesterday I had a bath for the first time in ages.
    - jp: スマホを台所に置いてから、電気を消しました。
      reading: スマホをだいどころにおいてから、でんきをけしました。
      en: I left my phone in the kitchen, then turned off the light.
    - jp: 十時に寝て、本当によく眠れました。
      reading: じゅうじにねて、ほんとうによくねむれました。
      en: I went to bed at ten and slept really well.
    - jp: でも、アラームが聞こえなくて、寝坊しました。
      reading: でも、アラームがきこえなくて、ねぼうしました。
      en: But I couldn't hear the alarm, and overslept.
  questions:
    - question: Where did Sam leave his phone?
      choices:
        - Beside his pillow
        - In the kitchen
        - By the bath
      answer_index: 1
    - question: What went wrong?
      choices:
        - He overslept
        - He couldn't sleep
        - He left the light on
      answer_index: 0
