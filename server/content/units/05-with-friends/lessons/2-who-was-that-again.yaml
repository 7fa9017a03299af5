slug: who-was-that-again
title: Who was that again?
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Yuki is showing Sam her family photos. It is not the first time.
    lines:
      - speaker: Sam
        voice: male
        jp: この写真の人、誰だっけ？
        reading: このしゃしんのひと、だれだっけ？
        en: Who's this in the photo again?
      - speaker: Yuki
        jp: 妹だよ。先月会ったでしょ。
        reading: いもうとだよ。せんげつあったでしょ。
        en: My little sister. You met her last month.
      - speaker: Sam
        voice: male
        jp: そうだっけ？ごめん、名前、忘れた。
        reading: そうだっけ？ごめん、なまえ、わすれた。
        en: Did I? Sorry, I've forgotten her name.
      - speaker: Yuki
        jp: ミカ。で、こっちが弟。家族みんな似てるでしょ。
        reading: ミカ。で、こっちがおとうと。かぞくみんなにてるでしょ。
        en: Mika. And this is my little brother. The whole family looks alike, right?
      - speaker: Sam
        voice: male
        jp: うん。あ、この犬は覚えてる。モモちゃん！
        reading: うん。あ、このいぬはおぼえてる。モモちゃん！
        en: Yeah. Oh, I remember this dog. Momo!
      - speaker: Yuki
        jp: なんで犬の名前だけ覚えてるの？
        reading: なんでいぬのなまえだけおぼえてるの？
        en: Why do you only remember the dog's name?
  - type: grammar
    slug: pattern
    pattern: 〜っけ
    meaning: What was it again?
    explanation: Add kke after da or a past form when you once knew the answer. It tells your friend that you were
      listening, and have only forgotten.
    examples:
      - jp: 名前、何だっけ？
        reading: なまえ、なんだっけ？
        en: What was the name again?
      - jp: 兄弟、いたっけ？
        reading: きょうだい、いたっけ？
        en: Remind me, have you got brothers or sisters?
      - jp: この話、もうしたっけ？
        reading: このはなし、もうしたっけ？
        en: Have I told you this already?
  - type: speak
    slug: who
    target:
      jp: この人、誰だっけ？
      reading: このひと、だれだっけ？
      en: Who's this again?
    tip: Without the silent beat, dakke turns into dake, "only".
  - type: speak
    slug: forgot
    target:
      jp: ごめん、名前、忘れた。
      reading: ごめん、なまえ、わすれた。
      en: Sorry, I've forgotten the name.
      accent: ごめん/なまえ/わすれた
  - type: quiz
    slug: siblings
    audio:
      voice: male
      jp: うちは妹が二人。弟はいないよ。
      reading: うちはいもうとがふたり。おとうとはいないよ。
      en: I've got two little sisters. No little brothers.
    question: Who is in his family?
    choices:
      - Two younger brothers
      - A brother and a sister
      - Two younger sisters
      - Two older sisters
    answer_index: 2
    explanation: Imōto is a younger sister. Otōto wa inai says that there is no younger brother.
  - type: speak
    slug: alike
    target:
      jp: 妹さんと似てるね。
      reading: いもうとさんとにてるね。
      en: You look like your sister.
      accent: いもーとさんと/にてるね
    tip: The long vowel in imōto is the middle one, i-mo-o-to.
  - type: speak
    slug: ask-name-again
    cue: You've met him, but his name has gone. Ask what it was again.
    prompt:
      jp: 明日、弟も来るよ。
      reading: あした、おとうともくるよ。
      en: My little brother's coming tomorrow too.
    answers:
      - jp: 名前、何だっけ？
        reading: なまえ、なんだっけ？
        en: What was his name again?
      - jp: 名前は何だっけ？
        reading: なまえはなんだっけ？
      - jp: ごめん、名前、何だっけ？
        reading: ごめん、なまえ、なんだっけ？
      - jp: 弟さんの名前、何だっけ？
        reading: おとうとさんのなまえ、なんだっけ？
      - jp: 弟の名前、何だっけ？
        reading: おとうとのなまえ、なんだっけ？
  - type: speak
    slug: remember
    cue: Tell her that yes, you remember.
    prompt:
      jp: この写真、覚えてる？
      reading: このしゃしん、おぼえてる？
      en: Do you remember this photo?
    answers:
      - jp: うん、覚えてるよ。
        reading: うん、おぼえてるよ。
        en: Yeah, I remember.
        accent: う'ん/おぼ'えてるよ
      - jp: うん、覚えてる。
        reading: うん、おぼえてる。
      - jp: 覚えてるよ。
        reading: おぼえてるよ。
      - jp: もちろん覚えてるよ。
        reading: もちろんおぼえてるよ。
      - jp: 覚えてる。
        reading: おぼえてる。
  - type: quiz
    slug: forgotten
    audio:
      jp: ケンの家族、どこに住んでるんだっけ？
      reading: ケンのかぞく、どこにすんでるんだっけ？
      en: Where does Ken's family live again?
    question: What has she forgotten?
    choices:
      - Where his family lives
      - How big his family is
      - Where she first met his family
      - When they are visiting
    answer_index: 0
    explanation: Doko ni sunderu is "where do they live", and kke shows that she used to know.
  - type: vocab
    slug: words
vocabulary:
  - slug: shashin
    word: 写真
    reading: しゃしん
    meanings:
      - photo
    example:
      jp: その写真、あとで送って。
      reading: そのしゃしん、あとでおくって。
      en: Send me that photo later.
  - slug: dare
    word: 誰
    reading: だれ
    meanings:
      - who
    example:
      jp: 今日、誰が来るの？
      reading: きょう、だれがくるの？
      en: Who's coming today?
  - slug: imouto
    word: 妹
    reading: いもうと
    meanings:
      - younger sister
    example:
      jp: 妹はまだ高校生だよ。
      reading: いもうとはまだこうこうせいだよ。
      en: My sister's still at high school.
  - slug: otouto
    word: 弟
    reading: おとうと
    meanings:
      - younger brother
    example:
      jp: これ、弟のシャツなんだ。
      reading: これ、おとうとのシャツなんだ。
      en: This is my little brother's shirt.
  - slug: kazoku
    word: 家族
    reading: かぞく
    meanings:
      - family
    example:
      jp: 家族はみんな元気？
      reading: かぞくはみんなげんき？
      en: Is the family all well?
  - slug: wasureru
    word: 忘れる
    reading: わすれる
    meanings:
      - to forget
    example:
      jp: あ、傘、忘れた。
      reading: あ、かさ、わすれた。
      en: Oh, I forgot my umbrella.
  - slug: oboeru
    word: 覚える
    reading: おぼえる
    meanings:
      - to remember
      - to learn
    example:
      jp: よく覚えてるね。
      reading: よくおぼえてるね。
      en: You've got a good memory.
  - slug: niru-resemble
    word: 似る
    reading: にる
    meanings:
      - to resemble
    example:
      jp: 声がお母さんに似てる。
      reading: こえがおかあさんににてる。
      en: You sound like your mum.
  - slug: inu
    word: 犬
    reading: いぬ
    meanings:
      - dog
    example:
      jp: うちの犬、見る？
      reading: うちのいぬ、みる？
      en: Want to see my dog?
passage:
  title: Sam's crib sheet
  lines:
    - jp: ゆきの家族、今度は忘れない。
      reading: ゆきのかぞく、こんどはわすれない。
      en: Yuki's family. This time I won't forget.
    - jp: 妹はミカ。ゆきに似てる。
      reading: いもうとはミカ。ゆきににてる。
      en: Her sister is Mika. She looks like Yuki.
    - jp: 犬はモモ。白くて、かわいい。
      reading: いぬはモモ。しろくて、かわいい。
      en: The dog is Momo. White and cute.
    - jp: 弟は背が高い。名前、何だっけ？
      reading: おとうとはせがたかい。なまえ、なんだっけ？
      en: Her brother is tall. What was his name again?
  questions:
    - question: Whose name is Sam missing?
      choices:
        - The younger sister's
        - The dog's
        - The brother's
      answer_index: 2
    - question: What does he note about Mika?
      choices:
        - She has a white dog of her own
        - She looks like Yuki
        - She is tall
      answer_index: 1
