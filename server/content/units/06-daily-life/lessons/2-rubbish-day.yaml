slug: rubbish-day
title: Rubbish day
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam is putting out a bag late at night when Mrs Tanaka appears.
    lines:
      - speaker: Mrs Tanaka
        jp: あ、サムさん。ごみは夜、出さないでくださいね。
        reading: あ、サムさん。ごみはよる、ださないでくださいね。
        en: Oh, Sam. Please don't put your rubbish out at night.
      - speaker: Sam
        voice: male
        jp: すみません。だめなんですか。
        en: Sorry. Is it not allowed?
      - speaker: Mrs Tanaka
        jp: カラスが来るんです。朝、出してください。
        reading: カラスがくるんです。あさ、だしてください。
        en: The crows get at it. Put it out in the morning.
      - speaker: Sam
        voice: male
        jp: わかりました。燃えるごみは何曜日ですか。
        reading: わかりました。もえるごみはなんようびですか。
        en: I see. Which day is burnable rubbish?
      - speaker: Mrs Tanaka
        jp: 月曜と木曜です。瓶と缶は分けて捨ててくださいね。
        reading: げつようともくようです。びんとかんはわけてすててくださいね。
        en: Monday and Thursday. And throw out bottles and cans separately.
      - speaker: Sam
        voice: male
        jp: 難しいですね。覚えられるかな。
        reading: むずかしいですね。おぼえられるかな。
        en: It's complicated. I wonder if I'll remember.
      - speaker: Mrs Tanaka
        jp: 大丈夫ですよ。カラスも覚えてますから。
        reading: だいじょうぶですよ。カラスもおぼえてますから。
        en: You'll be fine. Even the crows have learnt it.
  - type: speak
    slug: which-day
    target:
      jp: 燃えるごみは何曜日ですか。
      reading: もえるごみはなんようびですか。
      en: Which day is burnable rubbish?
    tip: Keep the n of nan-yōbi apart from the yō, so that it doesn't become "nanyo".
  - type: speak
    slug: where-to-throw
    target:
      jp: これはどこに捨てればいいですか。
      reading: これはどこにすてればいいですか。
      en: Where should I throw this away?
  - type: grammar
    slug: pattern
    pattern: 〜ないでください
    meaning: Please don't …
    explanation: Add de kudasai to the nai form of a verb. A final ne makes it a friendly reminder. With friends,
      stop at naide.
    examples:
      - jp: ここに捨てないでください。
        reading: ここにすてないでください。
        en: Please don't leave rubbish here.
      - jp: 忘れないでくださいね。
        reading: わすれないでくださいね。
        en: Don't forget, will you?
      - jp: どうぞ、気にしないでください。
        reading: どうぞ、きにしないでください。
        en: Please don't worry about it.
  - type: speak
    slug: not-at-night
    target:
      jp: 夜は出さないでください。
      reading: よるはださないでください。
      en: Please don't put it out at night.
  - type: quiz
    slug: cans
    audio:
      jp: 缶は水曜日です。今日は出さないでください。
      reading: かんはすいようびです。きょうはださないでください。
      en: Cans go on Wednesday. Please don't put them out today.
    question: When should the cans go out?
    choices:
      - Today
      - On Monday
      - On Thursday morning
      - On Wednesday
    answer_index: 3
    explanation: Suiyōbi is Wednesday. Dasanaide kudasai rules out today.
  - type: speak
    slug: stop-him
    cue: You still need that box. Ask him not to throw it away.
    prompt:
      voice: male
      jp: この箱、捨ててもいいですか。
      reading: このはこ、すててもいいですか。
      en: May I throw this box away?
    answers:
      - jp: あ、捨てないでください。
        reading: あ、すてないでください。
        en: Oh, please don't throw it away.
        accent: あ'/すてな'いでください
      - jp: 捨てないでください。
        reading: すてないでください。
      - jp: それは捨てないでください。
        reading: それはすてないでください。
      - jp: すみません、捨てないでください。
        reading: すみません、すてないでください。
      - jp: いいえ、捨てないでください。
        reading: いいえ、すてないでください。
      - jp: その箱は捨てないでください。
        reading: そのはこはすてないでください。
  - type: speak
    slug: take-note
    cue: Apologise, and say that you understand.
    prompt:
      jp: 瓶と缶は一緒に入れないでくださいね。
      reading: びんとかんはいっしょにいれないでくださいね。
      en: Please don't put bottles and cans in together.
    answers:
      - jp: すみません、わかりました。
        en: Sorry, I understand.
      - jp: わかりました。すみません。
      - jp: すみません、気をつけます。
        reading: すみません、きをつけます。
      - jp: あ、すみません。わかりました。
      - jp: はい、わかりました。すみません。
  - type: quiz
    slug: bottles
    audio:
      voice: male
      jp: 瓶は洗って、ふたと分けてください。
      reading: びんはあらって、ふたとわけてください。
      en: Rinse the bottles, and separate the lids.
    question: What should you do with bottles?
    choices:
      - Put them in with the empty cans
      - Rinse them and remove lids
      - Return them to the shop
      - Leave the lids on
    answer_index: 1
    explanation: Aratte is "wash", futa is a lid and wakete is "separate".
  - type: vocab
    slug: words
vocabulary:
  - slug: gomi
    word: ごみ
    reading: ごみ
    meanings:
      - rubbish
    example:
      jp: 今日はごみの日ですよ。
      reading: きょうはごみのひですよ。
      en: It's rubbish day today.
  - slug: dasu
    word: 出す
    reading: だす
    meanings:
      - to put out
      - to take out
    example:
      jp: ごみ、もう出しましたか。
      reading: ごみ、もうだしましたか。
      en: Have you put the rubbish out yet?
  - slug: suteru
    word: 捨てる
    reading: すてる
    meanings:
      - to throw away
    example:
      jp: 古い靴を捨てました。
      reading: ふるいくつをすてました。
      en: I threw out my old shoes.
  - slug: moeru
    word: 燃える
    reading: もえる
    meanings:
      - to burn
    example:
      jp: これは燃えるごみですか。
      reading: これはもえるごみですか。
      en: Is this burnable rubbish?
  - slug: wakeru
    word: 分ける
    reading: わける
    meanings:
      - to separate
      - to share
    example:
      jp: 袋を二つに分けました。
      reading: ふくろをふたつにわけました。
      en: I split it into two bags.
  - slug: bin-bottle
    word: 瓶
    reading: びん
    meanings:
      - glass bottle
      - jar
    example:
      jp: この瓶、開かないんです。
      reading: このびん、あかないんです。
      en: This jar won't open.
  - slug: kan-can
    word: 缶
    reading: かん
    meanings:
      - can
      - tin
    example:
      jp: 缶はこの箱に入れてください。
      reading: かんはこのはこにいれてください。
      en: Please put cans in this box.
  - slug: asa
    word: 朝
    reading: あさ
    meanings:
      - morning
    example:
      jp: 朝はいつも忙しいです。
      reading: あさはいつもいそがしいです。
      en: I'm always busy in the morning.
  - slug: yoru-night
    word: 夜
    reading: よる
    voice: male
    meanings:
      - night
      - evening
    example:
      jp: 夜は静かですね。
      reading: よるはしずかですね。
      en: It's quiet at night, isn't it?
passage:
  title: The rubbish rules
  lines:
    - jp: 燃えるごみは月曜日と木曜日です。
      reading: もえるごみはげつようびともくようびです。
      en: Burnable rubbish is on Mondays and Thursdays.
    - jp: 瓶と缶は水曜日です。
      reading: びんとかんはすいようびです。
      en: Bottles and cans are on Wednesdays.
    - jp: 朝八時までに出してください。
      reading: あさはちじまでにだしてください。
      en: Please put it out by eight in the morning.
    - jp: 電池はここに捨てないでください。
      reading: でんちはここにすてないでください。
      en: Please do not leave batteries here.
    - jp: 駅前のスーパーで集めています。
      reading: えきまえのスーパーであつめています。
      en: The supermarket by the station collects them.
  questions:
    - question: What can go out on Thursday?
      choices:
        - Burnable rubbish
        - Glass bottles and cans
        - Batteries
      answer_index: 0
    - question: Where do batteries go?
      choices:
        - In with the empty cans
        - To the supermarket
        - To the caretaker
      answer_index: 1
