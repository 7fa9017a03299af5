slug: after-graduation
title: After graduation
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Hina turns up on campus in a black interview suit.
    lines:
      - speaker: Leo
        voice: male
        jp: あれ、スーツじゃん。もう就活？
        reading: あれ、スーツじゃん。もうしゅうかつ？
        en: Whoa, a suit. Job hunting already?
      - speaker: Hina
        jp: うん、このあと面接。卒業までに内定もらわないと。
        reading: うん、このあとめんせつ。そつぎょうまでにないていもらわないと。
        en: Yep, I've got an interview later. I need an offer before I graduate.
      - speaker: Hina
        jp: レオは将来どうするの？
        reading: レオはしょうらいどうするの？
        en: What are you going to do, Leo?
      - speaker: Leo
        voice: male
        jp: 大学院に進むつもり。奨学金が取れたらだけど。
        reading: だいがくいんにすすむつもり。しょうがくきんがとれたらだけど。
        en: I plan to go on to graduate school. If I get a scholarship, that is.
      - speaker: Hina
        jp: えっ、あんなにサボってたのに？専攻は？
        reading: えっ、あんなにサボってたのに？せんこうは？
        en: What, after all that skiving? In what subject?
      - speaker: Leo
        voice: male
        jp: 心理学。人はなぜサボるのか、研究するつもり。
        reading: しんりがく。ひとはなぜサボるのか、けんきゅうするつもり。
        en: Psychology. I intend to research why people skive.
  - type: grammar
    slug: pattern
    pattern: 〜つもり
    meaning: I intend to …
    explanation: 'After a dictionary form or a nai form, tsumori says that your mind is made up. Ask it only of friends: to a teacher it can sound like a challenge.'
    examples:
      - jp: 卒業したら、日本で就職するつもり。
        reading: そつぎょうしたら、にほんでしゅうしょくするつもり。
        en: I intend to get a job in Japan after I graduate.
      - jp: しばらく地元には帰らないつもり。
        reading: しばらくじもとにはかえらないつもり。
        en: I don't plan to move back home for a while.
      - jp: 何社ぐらい受けるつもり？
        reading: なんしゃぐらいうけるつもり？
        en: How many companies are you planning to apply to?
  - type: quiz
    slug: her-decision
    audio:
      jp: 内定はもらったんだけど、断って、大学院に行くつもり。
      reading: ないていはもらったんだけど、ことわって、だいがくいんにいくつもり。
      en: I got a job offer, but I'm going to turn it down and go to graduate school.
    question: What has she decided to do?
    choices:
      - Take the job
      - Look for a better offer
      - Take a year off
      - Keep studying
    answer_index: 3
    explanation: She will turn down the naitei, the offer, for daigakuin, graduate school.
  - type: speak
    slug: after-graduating
    target:
      jp: 卒業したら、どうするつもり？
      reading: そつぎょうしたら、どうするつもり？
      voice: male
      en: What do you plan to do after you graduate?
    tip: Start tsumori with the ts of cats, not with a plain s.
  - type: speak
    slug: scholarship
    target:
      jp: 奨学金をもらって、大学院に行くつもり。
      reading: しょうがくきんをもらって、だいがくいんにいくつもり。
      en: I plan to get a scholarship and go to graduate school.
  - type: speak
    slug: job-hunt
    target:
      jp: そろそろ就活、始めないと。
      reading: そろそろしゅうかつ、はじめないと。
      en: It's about time I started job hunting.
    tip: Give shū two full beats.
  - type: speak
    slug: work-in-japan
    cue: Say that you intend to work in Japan.
    prompt:
      jp: 将来のこと、何か考えてる？
      reading: しょうらいのこと、なにかかんがえてる？
      en: Have you thought about the future at all?
    answers:
      - jp: 日本で働くつもり。
        reading: にほんではたらくつもり。
        en: I intend to work in Japan.
      - jp: 日本で就職するつもり。
        reading: にほんでしゅうしょくするつもり。
      - jp: うん、日本で働くつもりだよ。
        reading: うん、にほんではたらくつもりだよ。
      - jp: 日本で働くつもりだよ。
        reading: にほんではたらくつもりだよ。
      - jp: うん、日本で働くつもり。
        reading: うん、にほんではたらくつもり。
  - type: quiz
    slug: interviews
    audio:
      voice: male
      jp: 10社受けて、面接まで行けたのは2社だけ。内定はまだ。
      reading: じゅっしゃうけて、めんせつまでいけたのはにしゃだけ。ないていはまだ。
      en: I applied to ten companies and only got interviews at two. No offers yet.
    question: How is his job hunt going?
    choices:
      - Ten interviews, two offers
      - Two interviews, no offer
      - Two interviews, one offer
      - No interviews so far
    answer_index: 1
    explanation: Nisha dake is only two companies, and naitei wa mada is no offer yet.
  - type: speak
    slug: wish-luck
    cue: Wish your friend luck with the interview.
    prompt:
      jp: じゃあ、そろそろ面接、行ってくる。
      reading: じゃあ、そろそろめんせつ、いってくる。
      en: Right, I'm off to my interview.
    answers:
      - jp: 面接、頑張ってね。
        reading: めんせつ、がんばってね。
        en: Good luck with the interview.
      - jp: 頑張って。
        reading: がんばって。
      - jp: 頑張ってね。応援してる。
        reading: がんばってね。おうえんしてる。
      - jp: 頑張ってね。
        reading: がんばってね。
      - jp: 面接、頑張って。
        reading: めんせつ、がんばって。
  - type: vocab
    slug: words
vocabulary:
  - slug: shuukatsu
    word: 就活
    reading: しゅうかつ
    meanings:
      - student job hunting
    example:
      jp: 就活、うまくいってる？
      reading: しゅうかつ、うまくいってる？
      en: Is the job hunt going well?
  - slug: mensetsu
    word: 面接
    reading: めんせつ
    meanings:
      - interview
    example:
      jp: 面接で何聞かれた？
      reading: めんせつでなにきかれた？
      en: What did they ask in the interview?
  - slug: sotsugyou
    word: 卒業
    reading: そつぎょう
    voice: male
    meanings:
      - graduation
    example:
      jp: 卒業しても、また会おうね。
      reading: そつぎょうしても、またあおうね。
      en: Let's still meet up after we graduate.
  - slug: naitei
    word: 内定
    reading: ないてい
    meanings:
      - job offer
    example:
      jp: やっと内定もらえた！
      reading: やっとないていもらえた！
      en: I've finally got an offer!
  - slug: shourai
    word: 将来
    reading: しょうらい
    meanings:
      - one's future
    example:
      jp: 将来は先生になりたい。
      reading: しょうらいはせんせいになりたい。
      en: I want to be a teacher one day.
  - slug: daigakuin
    word: 大学院
    reading: だいがくいん
    meanings:
      - graduate school
    example:
      jp: 大学院の試験は夏だよ。
      reading: だいがくいんのしけんはなつだよ。
      en: The graduate school exam is in the summer.
  - slug: shougakukin
    word: 奨学金
    reading: しょうがくきん
    meanings:
      - scholarship
      - student loan
    example:
      jp: 奨学金、申し込んだ？
      reading: しょうがくきん、もうしこんだ？
      voice: male
      en: Have you applied for the scholarship?
  - slug: senkou
    word: 専攻
    reading: せんこう
    voice: male
    meanings:
      - main subject of study
    example:
      jp: 大学では経済を専攻してた。
      reading: だいがくではけいざいをせんこうしてた。
      en: I did economics at university.
  - slug: shuushoku
    word: 就職
    reading: しゅうしょく
    meanings:
      - getting a job
    example:
      jp: 兄は銀行に就職した。
      reading: あにはぎんこうにしゅうしょくした。
      en: My big brother got a job at a bank.
passage:
  title: Hina's news
  lines:
    - jp: さっき電話があって、内定もらえた！
      reading: さっきでんわがあって、ないていもらえた！
      en: They've just rung, and I got the offer!
    - jp: 大阪の、おもちゃを作ってる会社。
      reading: おおさかの、おもちゃをつくってるかいしゃ。
      en: It's a company in Osaka that makes toys.
    - jp: 卒業したら、すぐ引っ越すつもり。
      reading: そつぎょうしたら、すぐひっこすつもり。
      en: I plan to move as soon as I graduate.
    - jp: だから、4月からは自分で起きてね。もう朝の電話はしないよ。
      reading: だから、しがつからはじぶんでおきてね。もうあさのでんわはしないよ。
      en: So from April you can get yourself up. No more wake-up calls.
  questions:
    - question: What does the company make?
      choices:
        - Sweets
        - Alarm clocks
        - Toys
      answer_index: 2
    - question: What must Leo do from April?
      choices:
        - Wake up by himself
        - Ring her every morning
        - Move to Osaka
      answer_index: 0
