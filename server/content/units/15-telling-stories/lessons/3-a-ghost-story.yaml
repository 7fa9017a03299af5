slug: a-ghost-story
title: A ghost story
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: On a summer night, Mika turns the lights down and lowers her voice.
    lines:
      - speaker: Mika
        voice: female
        jp: 古い旅館に泊まったとき、真夜中に物音がしてね。
        reading: ふるいりょかんにとまったとき、まよなかにものおとがしてね。
        en: Once, at an old inn, I heard a noise in the dead of night.
      - speaker: Kenta
        voice: male
        jp: やめてよ、もう鳥肌立ってきた。
        reading: やめてよ、もうとりはだたってきた。
        en: Stop it, I've got goosebumps already.
      - speaker: Mika
        voice: female
        jp: 押し入れに気配を感じて、恐る恐る近づいたの。
        reading: おしいれにけはいをかんじて、おそるおそるちかづいたの。
        en: I sensed something in the cupboard and crept towards it.
      - speaker: Kenta
        voice: male
        jp: なんで近づくんだよ。
        reading: なんでちかづくんだよ。
        en: Why would you go towards it?
      - speaker: Mika
        voice: female
        jp: 開けたとたん、白いものが飛び出してきて！
        reading: あけたとたん、しろいものがとびだしてきて！
        en: The moment I opened it, something white leapt out!
      - speaker: Kenta
        voice: male
        jp: うわっ！で、正体は？
        reading: うわっ！で、しょうたいは？
        en: Argh! So what was it?
      - speaker: Mika
        voice: female
        jp: 旅館の猫。朝まで一緒に寝た。
        reading: りょかんのねこ。あさまでいっしょにねた。
        en: The inn's cat. It slept with me till morning.
  - type: grammar
    slug: pattern
    pattern: 〜たとたん
    meaning: the moment that…
    explanation: After a past form, とたん brings in something sudden that you didn't control. Slow down
      before it, then speed up.
    examples:
      - jp: 電気を消したとたん、電話が鳴ったんだ。
        reading: でんきをけしたとたん、でんわがなったんだ。
        en: The moment I turned off the light, the phone rang.
      - jp: 振り返ったとたん、音が止まった。
        reading: ふりかえったとたん、おとがとまった。
        en: The moment I turned round, the sound stopped.
      - jp: 顔を見たとたん、ぞっとしたよ。
        reading: かおをみたとたん、ぞっとしたよ。
        voice: male
        en: The moment I saw the face, my blood ran cold.
  - type: speak
    slug: dead-of-night
    target:
      jp: 真夜中に、変な物音がしたんだ。
      reading: まよなかに、へんなものおとがしたんだ。
      en: There was a strange noise in the dead of night.
    tip: 'Monooto has two o beats side by side: mo-no-o-to.'
  - type: quiz
    slug: what-stopped-it
    audio:
      voice: male
      jp: ドアに触ったとたん、足音がぴたっと止まったんだ。
      reading: ドアにさわったとたん、あしおとがぴたっととまったんだ。
      en: The moment I touched the door, the footsteps stopped dead.
    question: When did the footsteps stop?
    choices:
      - When he called out
      - When the light came on
      - As he touched the door
      - When he turned to look behind
    answer_index: 2
    explanation: Sawatta totan means the very moment he touched it.
  - type: speak
    slug: crept
    target:
      jp: 恐る恐る振り返ったら、誰もいなかった。
      reading: おそるおそるふりかえったら、だれもいなかった。
      en: I turned round, hardly daring to look, and nobody was there.
  - type: speak
    slug: chill
    target:
      jp: 今思い出しても、ぞっとする。
      reading: いまおもいだしても、ぞっとする。
      en: It still gives me the shivers to think of it.
    tip: Hold the silent beat in zotto for suspense.
  - type: speak
    slug: goosebumps
    cue: Say it gave you goosebumps.
    prompt:
      jp: その部屋、10年前から誰も住んでないんだって。
      reading: そのへや、じゅうねんまえからだれもすんでないんだって。
      en: They say nobody has lived in that flat for ten years.
    answers:
      - jp: うわ、鳥肌立った。
        reading: うわ、とりはだたった。
        en: Whoa, I've got goosebumps.
      - jp: 鳥肌が立ったよ。
        reading: とりはだがたったよ。
      - jp: やめてよ、鳥肌立った。
        reading: やめてよ、とりはだたった。
      - jp: 鳥肌立ってきた。
        reading: とりはだたってきた。
      - jp: 鳥肌立った。
        reading: とりはだたった。
      - jp: 鳥肌が立った。
        reading: とりはだがたった。
  - type: speak
    slug: lights-out
    cue: Say that the moment you went in, the lights went out.
    prompt:
      voice: male
      jp: 部屋に入って、どうなったの？
      reading: へやにはいって、どうなったの？
      en: You went into the room, and what happened?
    answers:
      - jp: 入ったとたん、電気が消えたんだ。
        reading: はいったとたん、でんきがきえたんだ。
        en: The moment I went in, the lights went out.
      - jp: 入ったとたん、電気が消えた。
        reading: はいったとたん、でんきがきえた。
      - jp: 部屋に入ったとたん、電気が消えたの。
        reading: へやにはいったとたん、でんきがきえたの。
      - jp: 入ったとたんに、電気が消えたんだよ。
        reading: はいったとたんに、でんきがきえたんだよ。
      - jp: 部屋に入ったとたん、電気が消えた。
        reading: へやにはいったとたん、でんきがきえた。
  - type: quiz
    slug: the-ghost
    audio:
      jp: 幽霊の正体、パックしてるお母さんだったの。
      reading: ゆうれいのしょうたい、パックしてるおかあさんだったの。
      en: The ghost turned out to be Mum in a face mask.
    question: What was the ghost really?
    choices:
      - A sheet on the line
      - Her mother
      - A neighbour
      - Her reflection
    answer_index: 1
    explanation: Shōtai is what something really is, and pakku is a face mask.
  - type: vocab
    slug: words
vocabulary:
  - slug: mayonaka
    word: 真夜中
    reading: まよなか
    meanings:
      - the dead of night
    example:
      jp: 真夜中に目が覚めた。
      reading: まよなかにめがさめた。
      en: I woke up in the dead of night.
  - slug: monooto
    word: 物音
    reading: ものおと
    meanings:
      - noise
      - sound of something moving
    example:
      jp: 今、物音しなかった？
      reading: いま、ものおとしなかった？
      en: Did you hear something just then?
  - slug: torihada
    word: 鳥肌
    reading: とりはだ
    meanings:
      - goosebumps
    example:
      jp: 見て、すごい鳥肌。
      reading: みて、すごいとりはだ。
      en: Look, I'm covered in goosebumps.
  - slug: kehai
    word: 気配
    reading: けはい
    meanings:
      - sense of a presence
      - sign
    example:
      jp: 後ろに人の気配がした。
      reading: うしろにひとのけはいがした。
      en: I sensed someone behind me.
  - slug: osoruosoru
    word: 恐る恐る
    reading: おそるおそる
    meanings:
      - fearfully
      - gingerly
    example:
      jp: 恐る恐る箱を開けた。
      reading: おそるおそるはこをあけた。
      en: I gingerly opened the box.
  - slug: tobidasu
    word: 飛び出す
    reading: とびだす
    meanings:
      - to leap out
      - to rush out
    example:
      jp: 怖くて部屋を飛び出した。
      reading: こわくてへやをとびだした。
      en: I was so scared I ran out of the room.
  - slug: shoutai-identity
    word: 正体
    reading: しょうたい
    meanings:
      - true identity
    example:
      jp: 音の正体は冷蔵庫だった。
      reading: おとのしょうたいはれいぞうこだった。
      en: The noise turned out to be the fridge.
  - slug: furikaeru
    word: 振り返る
    reading: ふりかえる
    meanings:
      - to turn round
      - to look back
    example:
      jp: 絶対に振り返っちゃだめだよ。
      reading: ぜったいにふりかえっちゃだめだよ。
      en: Whatever you do, don't look back.
  - slug: zottosuru
    word: ぞっとする
    reading: ぞっとする
    meanings:
      - to shudder
    example:
      jp: 考えただけでぞっとする。
      reading: かんがえただけでぞっとする。
      en: The very thought makes me shudder.
passage:
  title: The part Mika left out
  lines:
    - jp: 次の朝、起きると猫はいなかった。
      reading: つぎのあさ、おきるとねこはいなかった。
      en: When I woke the next morning, the cat was gone.
    - jp: 帰るとき、おかみさんに白い猫の話をした。
      reading: かえるとき、おかみさんにしろいねこのはなしをした。
      en: As I was leaving, I mentioned the white cat to the landlady.
    - jp: それを聞いたとたん、おかみさんは黙ってしまった。
      reading: それをきいたとたん、おかみさんはだまってしまった。
      en: The moment she heard that, she fell silent.
    - jp: その猫は、5年前に死んだそうだ。
      reading: そのねこは、ごねんまえにしんだそうだ。
      en: The cat, she said, had died five years before.
  questions:
    - question: How did the landlady react?
      choices:
        - She laughed out loud
        - She apologised
        - She went quiet
      answer_index: 2
    - question: What did Mika learn about the cat?
      choices:
        - It had died
        - It was a stray
        - It lived next door
      answer_index: 0
