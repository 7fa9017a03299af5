slug: at-the-pharmacy
title: At the pharmacy
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: It is cedar pollen season. Emma comes into the pharmacy sneezing.
    lines:
      - speaker: Emma
        jp: すみません、花粉症に効く薬ってありますか。
        reading: すみません、かふんしょうにきくくすりってありますか。
        en: Excuse me, have you anything for hay fever?
      - speaker: Pharmacist
        voice: male
        jp: 鼻水ですか。それとも目ですか。
        reading: はなみずですか。それともめですか。
        en: Is it your nose or your eyes?
      - speaker: Emma
        jp: 両方です。何回洗っても、目がかゆくて。
        reading: りょうほうです。なんかいあらっても、めがかゆくて。
        en: Both. However often I rinse my eyes, they itch.
      - speaker: Pharmacist
        voice: male
        jp: でしたら、この錠剤ですね。1日2回、食後に飲んでください。
        reading: でしたら、このじょうざいですね。いちにちにかい、しょくごにのんでください。
        en: These tablets, then. Take them twice a day after meals.
      - speaker: Emma
        jp: 副作用はありますか。
        reading: ふくさようはありますか。
        en: Are there any side effects?
      - speaker: Pharmacist
        voice: male
        jp: これは、飲んでも眠くなりにくいですよ。
        reading: これは、のんでもねむくなりにくいですよ。
        en: These aren't likely to make you drowsy.
      - speaker: Emma
        jp: 助かります。飲まなくても眠いので。
        reading: たすかります。のまなくてもねむいので。
        en: Just as well. I'm sleepy enough without them.
  - type: grammar
    slug: pattern
    pattern: 〜ても
    meaning: even if …, even though …
    explanation: Add mo to the te form when the result is not what you would expect. With a question word it means however much or however often.
    examples:
      - jp: 薬を飲んでも、よくならないんです。
        reading: くすりをのんでも、よくならないんです。
        en: Even with the medicine, it isn't getting better.
      - jp: いくら寝ても、疲れが取れません。
        reading: いくらねても、つかれがとれません。
        en: However much I sleep, I still feel tired.
      - jp: 処方箋がなくても買えますか。
        reading: しょほうせんがなくてもかえますか。
        en: Can I buy it without a prescription?
  - type: speak
    slug: for-hay-fever
    target:
      jp: 花粉症に効く薬はありますか。
      reading: かふんしょうにきくくすりはありますか。
      en: Do you have anything for hay fever?
    tip: 'Kafunshō has five beats: ka-fu-n-sho-o.'
  - type: speak
    slug: still-running
    target:
      jp: 薬を飲んでも、鼻水が止まらないんです。
      reading: くすりをのんでも、はなみずがとまらないんです。
      en: Even with medicine, my nose won't stop running.
  - type: speak
    slug: together
    target:
      jp: ほかの薬と一緒に飲んでも大丈夫ですか。
      reading: ほかのくすりといっしょにのんでもだいじょうぶですか。
      en: Is it safe to take with other medicines?
    tip: Hold the sh of issho for an extra beat.
  - type: quiz
    slug: dose
    audio:
      jp: 1回2錠を、1日3回、食後に飲んでください。
      reading: いっかいにじょうを、いちにちさんかい、しょくごにのんでください。
      en: Take two tablets three times a day, after meals.
    question: What is the dose?
    choices:
      - Three tablets, twice a day
      - Three tablets, three times a day
      - Two tablets, once a day
      - Two tablets, three times a day
    answer_index: 3
    explanation: Ikkai nijō is two tablets at a time; ichinichi sankai is three times a day.
  - type: speak
    slug: itchy-eyes
    cue: Say that your eyes are itchy.
    prompt:
      voice: male
      jp: どんな症状ですか。
      reading: どんなしょうじょうですか。
      en: What are your symptoms?
    answers:
      - jp: 目がかゆいんです。
        reading: めがかゆいんです。
        en: My eyes are itchy.
      - jp: 目がかゆいです。
        reading: めがかゆいです。
      - jp: 目がすごくかゆいんです。
        reading: めがすごくかゆいんです。
      - jp: 目がかゆくて。
        reading: めがかゆくて。
  - type: quiz
    slug: finish-course
    audio:
      voice: male
      jp: 熱が下がっても、この薬は最後まで飲んでくださいね。
      reading: ねつがさがっても、このくすりはさいごまでのんでくださいね。
      en: Even if your fever goes, please finish this medicine.
    question: What should you do when the fever goes?
    choices:
      - Stop taking the medicine
      - Finish the course
      - Halve the dose
      - See the doctor again
    answer_index: 1
    explanation: Sagatte mo means even if it goes down, so you carry on to the end.
  - type: speak
    slug: side-effects
    cue: Ask whether it has any side effects.
    answers:
      - jp: 副作用はありますか。
        reading: ふくさようはありますか。
        en: Are there any side effects?
      - jp: 副作用ってありますか。
        reading: ふくさようってありますか。
      - jp: この薬、副作用はないですか。
        reading: このくすり、ふくさようはないですか。
      - jp: 副作用がありますか。
        reading: ふくさようがありますか。
      - jp: この薬は副作用がありますか。
        reading: このくすりはふくさようがありますか。
  - type: vocab
    slug: words
vocabulary:
  - slug: kafunshou
    word: 花粉症
    reading: かふんしょう
    meanings:
      - hay fever
    example:
      jp: 日本に来て花粉症になりました。
      reading: にほんにきてかふんしょうになりました。
      en: I got hay fever after coming to Japan.
  - slug: kiku-take-effect
    word: 効く
    reading: きく
    meanings:
      - to work
      - to be effective
    example:
      jp: これ、よく効きますよ。
      reading: これ、よくききますよ。
      en: This works well.
  - slug: kusuri
    word: 薬
    reading: くすり
    meanings:
      - medicine
    example:
      jp: 今、飲んでる薬はありますか。
      reading: いま、のんでるくすりはありますか。
      en: Are you taking any medicine at the moment?
  - slug: hanamizu
    word: 鼻水
    reading: はなみず
    meanings:
      - runny nose
    example:
      jp: 鼻水がひどいんです。
      reading: はなみずがひどいんです。
      en: My nose is streaming.
  - slug: kayui
    word: かゆい
    reading: かゆい
    meanings:
      - itchy
    example:
      jp: 蚊に刺されて、かゆいです。
      reading: かにさされて、かゆいです。
      en: I've got an itchy mosquito bite.
  - slug: jouzai
    word: 錠剤
    reading: じょうざい
    meanings:
      - tablet
      - pill
    example:
      jp: 粉より錠剤がいいです。
      reading: こなよりじょうざいがいいです。
      en: I'd prefer tablets to a powder.
  - slug: shokugo
    word: 食後
    reading: しょくご
    meanings:
      - after a meal
    example:
      jp: 食後の薬を忘れました。
      reading: しょくごのくすりをわすれました。
      en: I forgot my after-meal medicine.
  - slug: fukusayou
    word: 副作用
    reading: ふくさよう
    meanings:
      - side effect
    example:
      jp: 副作用で眠くなります。
      reading: ふくさようでねむくなります。
      en: One side effect is drowsiness.
  - slug: shohousen
    word: 処方箋
    reading: しょほうせん
    meanings:
      - prescription
    example:
      jp: この処方箋、お願いします。
      reading: このしょほうせん、おねがいします。
      en: I have a prescription here.
passage:
  title: On the medicine bag
  lines:
    - jp: 白い錠剤は、朝と夜の食後に飲んでください。
      reading: しろいじょうざいは、あさとよるのしょくごにのんでください。
      en: Take the white tablets after breakfast and dinner.
    - jp: 黄色い錠剤は、寝る前だけです。
      reading: きいろいじょうざいは、ねるまえだけです。
      en: The yellow tablets are for bedtime only.
    - jp: 飲み忘れても、2回分を一度に飲まないでください。
      reading: のみわすれても、にかいぶんをいちどにのまないでください。
      en: Even if you miss a dose, do not take two at once.
    - jp: 1週間飲んでも効かないときは、ご相談ください。
      reading: いっしゅうかんのんでもきかないときは、ごそうだんください。
      en: If they have not worked after a week, please talk to us.
  questions:
    - question: When are the yellow tablets taken?
      choices:
        - At bedtime
        - After breakfast
        - Twice a day
      answer_index: 0
    - question: What if you miss a dose?
      choices:
        - Take two next time
        - Don't double up
        - Ring the pharmacy
      answer_index: 1
