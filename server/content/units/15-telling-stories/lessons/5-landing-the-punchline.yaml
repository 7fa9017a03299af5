slug: landing-the-punchline
title: Landing the punchline
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Mika wants to know whether the rumour about Kenta's marathon is true.
    lines:
      - speaker: Mika
        voice: female
        jp: うわさで聞いたけど、マラソンで優勝したんだって？
        reading: うわさできいたけど、マラソンでゆうしょうしたんだって？
        en: I heard a rumour that you won a marathon.
      - speaker: Kenta
        voice: male
        jp: それ、大げさ。優勝どころか、ゴールもしてないよ。
        reading: それ、おおげさ。ゆうしょうどころか、ゴールもしてないよ。
        en: That's been blown up. Never mind winning, I didn't even finish.
      - speaker: Mika
        voice: female
        jp: え、どういうこと？もったいぶらないでよ。
        en: What do you mean? Don't keep me in suspense.
      - speaker: Kenta
        voice: male
        jp: 道を間違えて、いつの間にか先頭にいたわけ。
        reading: みちをまちがえて、いつのまにかせんとうにいたわけ。
        en: I took a wrong turn, and before I knew it I was out in front.
      - speaker: Mika
        voice: female
        jp: 要するに、近道しちゃったんだ。で、オチは？
        reading: ようするに、ちかみちしちゃったんだ。で、オチは？
        en: So basically you took a short cut. And the punchline?
      - speaker: Kenta
        voice: male
        jp: テレビに映って、母が親戚中に自慢した。
        reading: テレビにうつって、ははがしんせきじゅうにじまんした。
        en: I was on TV, and Mum boasted to the entire family.
      - speaker: Mika
        voice: female
        jp: あはは、それは一生のネタだね。
        reading: あはは、それはいっしょうのネタだね。
        en: Ha! You'll be telling that one for life.
  - type: grammar
    slug: pattern
    pattern: 〜どころか
    meaning: far from…; never mind…
    explanation: Name what your listener expects, add どころか, then give a truth that is the opposite or
      goes much further.
    examples:
      - jp: 痩せるどころか、3キロ太った。
        reading: やせるどころか、さんキロふとった。
        en: Far from losing weight, I put on three kilos.
      - jp: 怒られるどころか、褒められたよ。
        reading: おこられるどころか、ほめられたよ。
        en: Far from being told off, I was praised.
      - jp: 漢字どころか、ひらがなも読めなかったんだ。
        reading: かんじどころか、ひらがなもよめなかったんだ。
        en: Never mind kanji, I couldn't even read hiragana.
  - type: speak
    slug: no-exaggeration
    target:
      jp: 大げさじゃなくて、本当の話なんだって。
      reading: おおげさじゃなくて、ほんとうのはなしなんだって。
      en: I'm not exaggerating. It's a true story, honestly.
    tip: Ōgesa begins with two beats of o.
  - type: quiz
    slug: audience
    audio:
      voice: male
      jp: 受けるどころか、みんな黙っちゃってさ。
      reading: うけるどころか、みんなだまっちゃってさ。
      en: Far from getting a laugh, it made everyone go silent.
    question: How did his joke go down?
    choices:
      - Everyone roared
      - It met with silence
      - Someone had heard it before
      - One person laughed
    answer_index: 1
    explanation: Ukeru is to get a laugh, and dokoro ka turns it upside down.
  - type: speak
    slug: before-i-knew
    target:
      jp: いつの間にか、全員が爆笑してた。
      reading: いつのまにか、ぜんいんがばくしょうしてた。
      en: Before I knew it, everyone was roaring with laughter.
    tip: In zen'in, finish the n before the i. It isn't ze-nin.
  - type: speak
    slug: in-short
    target:
      jp: 要するに、全部勘違いだったってわけ。
      reading: ようするに、ぜんぶかんちがいだったってわけ。
      en: In short, it was all a misunderstanding.
  - type: speak
    slug: praised
    cue: Say that far from being told off, you were praised.
    prompt:
      jp: で、やっぱり怒られたの？
      reading: で、やっぱりおこられたの？
      en: So did you get told off after all?
    answers:
      - jp: 怒られるどころか、褒められたよ。
        reading: おこられるどころか、ほめられたよ。
        en: Far from being told off, I was praised.
      - jp: 怒られるどころか、褒められた。
        reading: おこられるどころか、ほめられた。
      - jp: それどころか、褒められたよ。
        reading: それどころか、ほめられたよ。
      - jp: 怒られるどころか、褒められちゃった。
        reading: おこられるどころか、ほめられちゃった。
      - jp: いや、怒られるどころか、褒められたよ。
        reading: いや、おこられるどころか、ほめられたよ。
  - type: quiz
    slug: how-long
    audio:
      jp: 1時間どころか、半日も待たされたんだから。
      reading: いちじかんどころか、はんにちもまたされたんだから。
      en: An hour? They kept me waiting half the day.
    question: How long did she wait?
    choices:
      - Half an hour
      - One hour
      - Half a day
      - A whole day
    answer_index: 2
    explanation: Dokoro ka throws out the hour. The truth is hannichi, half a day.
  - type: speak
    slug: out-with-it
    cue: Tell him to stop keeping you in suspense and tell you.
    prompt:
      voice: male
      jp: この続き、聞きたい？どうしようかなあ。
      reading: このつづき、ききたい？どうしようかなあ。
      en: Want to hear the rest? Hmm, shall I tell you?
    answers:
      - jp: もったいぶらないで教えてよ。
        reading: もったいぶらないでおしえてよ。
        en: Stop keeping me in suspense and tell me.
      - jp: もったいぶらないで、早く教えて。
        reading: もったいぶらないで、はやくおしえて。
      - jp: もったいぶらないでよ。
      - jp: もったいぶらずに教えてよ。
        reading: もったいぶらずにおしえてよ。
      - jp: もったいぶらないで教えて。
        reading: もったいぶらないでおしえて。
  - type: vocab
    slug: words
vocabulary:
  - slug: uwasa
    word: うわさ
    reading: うわさ
    meanings:
      - rumour
    example:
      jp: そのうわさ、誰から聞いたの？
      reading: そのうわさ、だれからきいたの？
      en: Who did you hear that rumour from?
  - slug: oogesa
    word: 大げさ
    reading: おおげさ
    meanings:
      - exaggerated
      - over the top
    example:
      jp: 父の話はいつも大げさだ。
      reading: ちちのはなしはいつもおおげさだ。
      en: Dad's stories are always over the top.
  - slug: mottaiburu
    word: もったいぶる
    reading: もったいぶる
    meanings:
      - to keep someone in suspense
      - to put on airs
    example:
      jp: もったいぶるほどの話じゃないけどね。
      reading: もったいぶるほどのはなしじゃないけどね。
      en: It's not a story that deserves a big build-up.
  - slug: itsunomanika
    word: いつの間にか
    reading: いつのまにか
    meanings:
      - before you know it
    example:
      jp: いつの間にか朝になってた。
      reading: いつのまにかあさになってた。
      en: Before I knew it, it was morning.
  - slug: yousuruni
    word: 要するに
    reading: ようするに
    meanings:
      - in short
      - basically
    example:
      jp: 要するに、忘れてたんでしょ。
      reading: ようするに、わすれてたんでしょ。
      en: So basically, you forgot.
  - slug: ochi
    word: オチ
    reading: オチ
    meanings:
      - punchline
    example:
      jp: この話、オチはないよ。
      reading: このはなし、オチはないよ。
      en: There's no punchline to this story.
  - slug: jiman
    word: 自慢
    reading: じまん
    meanings:
      - boasting
      - pride
    example:
      jp: 自慢じゃないけど、道にはよく迷う。
      reading: じまんじゃないけど、みちにはよくまよう。
      en: Not to boast, but I get lost a lot.
  - slug: neta
    word: ネタ
    reading: ネタ
    meanings:
      - material for a story or joke
    example:
      jp: いい話のネタができた。
      reading: いいはなしのネタができた。
      en: That'll make a good story.
  - slug: bakushou
    word: 爆笑
    reading: ばくしょう
    meanings:
      - roar of laughter
    example:
      jp: 写真を見て家族で爆笑した。
      reading: しゃしんをみてかぞくでばくしょうした。
      en: The whole family roared at the photo.
passage:
  title: Setting the record straight
  lines:
    - jp: 正月に、親戚の前で本当のことを話した。
      reading: しょうがつに、しんせきのまえでほんとうのことをはなした。
      en: At New Year I told my relatives the truth.
    - jp: がっかりされるどころか、みんな爆笑だった。
      reading: がっかりされるどころか、みんなばくしょうだった。
      en: Far from being disappointed, they all roared with laughter.
    - jp: ただ、祖父だけは今も近所で自慢している。
      reading: ただ、そふだけはいまもきんじょでじまんしている。
      en: Only Grandad is still boasting to the neighbours.
    - jp: いつの間にか、俺は日本代表ということになっている。
      reading: いつのまにか、おれはにほんだいひょうということになっている。
      en: Somewhere along the way, I've become a member of the national team.
  questions:
    - question: How did the family take the truth?
      choices:
        - They laughed
        - They were let down
        - They didn't believe it
      answer_index: 0
    - question: What is Grandad doing?
      choices:
        - Training for next year's race
        - Making the story bigger
        - Keeping it secret
      answer_index: 1
