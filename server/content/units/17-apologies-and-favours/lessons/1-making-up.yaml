slug: making-up
title: Making up
register: casual
steps:
  - type: listen
    slug: dialogue
    situation: Kenta made a joke about Mika's singing in front of everyone, and she hasn't replied for
      two days.
    lines:
      - speaker: Kenta
        voice: male
        jp: この前はごめん。傷つけるつもりはなかったんだ。
        reading: このまえはごめん。きずつけるつもりはなかったんだ。
        en: I'm sorry about the other day. I didn't mean to hurt you.
      - speaker: Mika
        voice: female
        jp: 悪気がないのはわかるけど、無神経だよ。
        reading: わるぎがないのはわかるけど、むしんけいだよ。
        en: I know you meant no harm, but it was insensitive.
      - speaker: Kenta
        voice: male
        jp: うん、言い訳はしない。つい調子に乗った。反省してる。
        reading: うん、いいわけはしない。ついちょうしにのった。はんせいしてる。
        en: Yeah, no excuses. I got carried away. I feel bad about it.
      - speaker: Mika
        voice: female
        jp: 私も意地張って、無視してごめん。
        reading: わたしもいじはって、むししてごめん。
        en: And I'm sorry for being stubborn and ignoring you.
      - speaker: Kenta
        voice: male
        jp: じゃあ、許してくれる？仲直りにプリン買ってきた。
        reading: じゃあ、ゆるしてくれる？なかなおりにプリンかってきた。
        en: So you forgive me? I've brought a pudding as a peace offering.
      - speaker: Mika
        voice: female
        jp: それは、前に食べた分でしょ。
        reading: それは、まえにたべたぶんでしょ。
        en: That just replaces the one you ate.
  - type: grammar
    slug: pattern
    pattern: 〜つもりはなかった
    meaning: I didn't mean to…
    explanation: You know つもり for plans. With はなかった it says that the harm wasn't intended. Put ごめん with
      it, or it sounds like an excuse.
    examples:
      - jp: 怒らせるつもりはなかったんだ。
        reading: おこらせるつもりはなかったんだ。
        en: I didn't mean to make you angry.
      - jp: ごめん、隠すつもりはなかったの。
        reading: ごめん、かくすつもりはなかったの。
        en: Sorry, I didn't mean to hide it.
      - jp: あんな言い方するつもりはなかった。
        reading: あんないいかたするつもりはなかった。
        en: I didn't mean to put it like that.
  - type: speak
    slug: went-too-far
    target:
      jp: さっきは言いすぎた。本当にごめん。
      reading: さっきはいいすぎた。ほんとうにごめん。
      en: I went too far earlier. I'm really sorry.
    tip: Iisugita starts with two beats of i.
  - type: speak
    slug: no-harm
    target:
      jp: 悪気はなかったんだけど、無神経だったよね。
      reading: わるぎはなかったんだけど、むしんけいだったよね。
      en: I meant no harm, but it was insensitive of me.
  - type: quiz
    slug: what-he-did
    audio:
      voice: male
      jp: ばらすつもりはなかったんだけど、つい口が滑っちゃって。
      reading: ばらすつもりはなかったんだけど、ついくちがすべっちゃって。
      en: I didn't mean to give it away. It just slipped out.
    question: What is he apologising for?
    choices:
      - Telling a lie
      - Leaking a secret
      - Breaking something
      - Missing her birthday
    answer_index: 1
    explanation: Barasu is to give a secret away, and kuchi ga suberu is a slip of the tongue.
  - type: speak
    slug: make-up
    target:
      jp: 気まずいのは嫌だから、仲直りしよう。
      reading: きまずいのはいやだから、なかなおりしよう。
      en: I hate things being awkward, so let's make up.
    tip: 'Keep a and o apart in nakanaori: na-ka-na-o-ri.'
  - type: speak
    slug: didnt-mean-it
    cue: Say sorry, you didn't mean to hurt her.
    prompt:
      jp: あの言い方、けっこうショックだった。
      reading: あのいいかた、けっこうショックだった。
      en: The way you said it really stung.
    answers:
      - jp: ごめん、傷つけるつもりはなかったんだ。
        reading: ごめん、きずつけるつもりはなかったんだ。
        en: Sorry, I didn't mean to hurt you.
      - jp: ごめん、傷つけるつもりはなかった。
        reading: ごめん、きずつけるつもりはなかった。
      - jp: ごめんね、傷つけるつもりはなかったの。
        reading: ごめんね、きずつけるつもりはなかったの。
      - jp: ごめん、そんなつもりはなかったんだ。
      - jp: ごめん、そんなつもりじゃなかった。
  - type: speak
    slug: my-fault-too
    cue: Say you were in the wrong too.
    prompt:
      voice: male
      jp: 昨日は俺が悪かった。
      reading: きのうはおれがわるかった。
      en: I was in the wrong yesterday.
    answers:
      - jp: ううん、私も悪かった。
        reading: ううん、わたしもわるかった。
        en: No, I was in the wrong too.
      - jp: いや、僕も悪かった。
        reading: いや、ぼくもわるかった。
      - jp: こっちこそ、ごめん。
      - jp: 私も悪かったよ。
        reading: わたしもわるかったよ。
      - jp: こっちも悪かったよ。
        reading: こっちもわるかったよ。
      - jp: 私も悪かった。
        reading: わたしもわるかった。
      - jp: 僕も悪かったよ。
        reading: ぼくもわるかったよ。
  - type: quiz
    slug: forgiven
    audio:
      jp: 今回は許すけど、次はないからね。
      reading: こんかいはゆるすけど、つぎはないからね。
      en: I'll forgive you this time, but there won't be a next time.
    question: What is she saying?
    choices:
      - She never wants to meet again
      - It was her own fault
      - She needs more time
      - This is his last chance
    answer_index: 3
    explanation: She forgives him, but tsugi wa nai warns that she won't do so again.
  - type: vocab
    slug: words
vocabulary:
  - slug: kizutsukeru
    word: 傷つける
    reading: きずつける
    meanings:
      - to hurt someone
    example:
      jp: 知らないうちに人を傷つけてた。
      reading: しらないうちにひとをきずつけてた。
      en: I'd been hurting people without knowing it.
  - slug: warugi
    word: 悪気
    reading: わるぎ
    meanings:
      - ill will
    example:
      jp: あの子に悪気はないんだよ。
      reading: あのこにわるぎはないんだよ。
      en: She doesn't mean any harm.
  - slug: mushinkei
    word: 無神経
    reading: むしんけい
    meanings:
      - insensitive
    example:
      jp: 無神経なこと聞いてごめん。
      reading: むしんけいなこときいてごめん。
      en: Sorry for asking such a tactless question.
  - slug: iiwake
    word: 言い訳
    reading: いいわけ
    meanings:
      - excuse
    example:
      jp: 言い訳は聞きたくない。
      reading: いいわけはききたくない。
      en: I don't want to hear excuses.
  - slug: hansei
    word: 反省
    reading: はんせい
    meanings:
      - feeling sorry
      - reflecting on a mistake
    example:
      jp: 本当に反省してる？
      reading: ほんとうにはんせいしてる？
      en: Are you really sorry?
  - slug: iji
    word: 意地
    reading: いじ
    meanings:
      - stubbornness
      - pride
    example:
      jp: 意地を張らないで謝りなよ。
      reading: いじをはらないであやまりなよ。
      en: Swallow your pride and apologise.
  - slug: yurusu
    word: 許す
    reading: ゆるす
    meanings:
      - to forgive
      - to allow
    example:
      jp: もう許してあげたら？
      reading: もうゆるしてあげたら？
      en: Why not forgive him now?
  - slug: nakanaori
    word: 仲直り
    reading: なかなおり
    meanings:
      - making up
    example:
      jp: あの二人、もう仲直りしたって。
      reading: あのふたり、もうなかなおりしたって。
      en: I hear those two have made up already.
  - slug: kimazui
    word: 気まずい
    reading: きまずい
    meanings:
      - awkward
    example:
      jp: けんかのあとって気まずいよね。
      reading: けんかのあとってきまずいよね。
      en: It's awkward after a row, isn't it?
passage:
  title: Mika's diary
  lines:
    - jp: ケンタと仲直りした。
      reading: ケンタとなかなおりした。
      en: Kenta and I have made up.
    - jp: 本当は、最初の夜にもう許していた。
      reading: ほんとうは、さいしょのよるにもうゆるしていた。
      en: In truth, I had forgiven him on the first night.
    - jp: 2日も無視するつもりはなかったけど、返事をするのが気まずかった。
      reading: ふつかもむしするつもりはなかったけど、へんじをするのがきまずかった。
      en: I didn't mean to ignore him for two days, but replying felt awkward.
    - jp: 悔しいから、こっそり歌の教室に申し込んだ。
      reading: くやしいから、こっそりうたのきょうしつにもうしこんだ。
      en: It still rankles, so I've secretly signed up for singing lessons.
  questions:
    - question: Why didn't she reply?
      choices:
        - She was still furious
        - Her phone was broken
        - It felt awkward
      answer_index: 2
    - question: What has she done in secret?
      choices:
        - Booked lessons
        - Written a song about him
        - Eaten his pudding
      answer_index: 0
