slug: trying-it-on
title: Trying it on
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Sam wears a medium at home. He is about to learn about Japanese sizes.
    lines:
      - speaker: Sam
        voice: male
        jp: このシャツ、試着してもいいですか。
        reading: このシャツ、しちゃくしてもいいですか。
        en: May I try this shirt on?
      - speaker: Assistant
        jp: どうぞ。サイズはどうですか。
        en: Go ahead. How's the size?
      - speaker: Sam
        voice: male
        jp: ちょっと小さいです。
        reading: ちょっとちいさいです。
        en: It's a bit small.
      - speaker: Sam
        voice: male
        jp: もっと大きいの、ありますか。
        reading: もっとおおきいの、ありますか。
        en: Do you have a bigger one?
      - speaker: Assistant
        jp: はい。色はピンクだけですけど。
        reading: はい。いろはピンクだけですけど。
        en: Yes. It only comes in pink, though.
      - speaker: Sam
        voice: male
        jp: 黒はないですか。あ、ぴったりです。
        reading: くろはないですか。あ、ぴったりです。
        en: No black? Oh, it fits perfectly.
      - speaker: Assistant
        jp: ピンク、似合いますね。
        reading: ピンク、にあいますね。
        en: Pink suits you.
  - type: speak
    slug: try-on
    target:
      jp: 試着してもいいですか。
      reading: しちゃくしてもいいですか。
      en: May I try it on?
    tip: Both shi sounds are whispered here, so it comes out like "shchaku shtemo".
  - type: speak
    slug: small
    target:
      jp: ちょっと小さいです。
      reading: ちょっとちいさいです。
      en: It's a bit small.
  - type: speak
    slug: bigger
    target:
      jp: もっと大きいの、ありますか。
      reading: もっとおおきいの、ありますか。
      en: Do you have a bigger one?
    tip: Ōkii is long at both ends, o-o-ki-i.
  - type: grammar
    slug: pattern
    pattern: 〜てもいいですか
    meaning: May I …?
    explanation: Take the te form that you use before kudasai, and add mo ii desu ka to ask permission. A yes is
      usually just dōzo.
    examples:
      - jp: 見てもいいですか。
        reading: みてもいいですか。
        en: May I have a look?
      - jp: この靴、履いてもいいですか。
        reading: このくつ、はいてもいいですか。
        en: May I try these shoes on?
      - jp: 開けてもいいですか。
        reading: あけてもいいですか。
        en: May I open it?
  - type: quiz
    slug: shoes
    audio:
      jp: この靴、色はいいけど、大きいです。
      reading: このくつ、いろはいいけど、おおきいです。
      en: I like the colour of these shoes, but they're big.
    question: What is wrong with the shoes?
    choices:
      - They're big
      - They're small
      - She dislikes the colour
      - They're expensive
    answer_index: 0
    explanation: Iro wa ii says that the colour is good. The problem comes after kedo, and ōkii is big.
  - type: speak
    slug: say-fit
    cue: Say that it fits perfectly (pittari).
    prompt:
      jp: サイズはどうですか。
      en: How's the size?
    answers:
      - jp: ぴったりです。
        en: It fits perfectly.
      - jp: はい、ぴったりです。
      - jp: ちょうどいいです。
      - jp: サイズはぴったりです。
  - type: speak
    slug: ask-black
    cue: You'd rather have black (kuro). Ask whether they have it.
    prompt:
      jp: このピンク、人気ですよ。
      reading: このピンク、にんきですよ。
      en: This pink one is popular.
    answers:
      - jp: 黒はありますか。
        reading: くろはありますか。
        en: Do you have it in black?
      - jp: 黒、ありますか。
        reading: くろ、ありますか。
      - jp: 黒はないですか。
        reading: くろはないですか。
      - jp: 黒いの、ありますか。
        reading: くろいの、ありますか。
      - jp: 黒がありますか。
        reading: くろがありますか。
      - jp: 黒いのはありますか。
        reading: くろいのはありますか。
  - type: quiz
    slug: colours
    audio:
      voice: male
      jp: 黒は小さいサイズだけです。
      reading: くろはちいさいサイズだけです。
      en: Black only comes in the small size.
    question: What does he say about the black one?
    choices:
      - It has completely sold out
      - It only comes in large
      - It only comes in small
      - It suits you
    answer_index: 2
    explanation: Chiisai saizu is the small size, and dake means "only".
  - type: vocab
    slug: words
vocabulary:
  - slug: shichaku
    word: 試着
    reading: しちゃく
    meanings:
      - trying on
    example:
      jp: これ、試着できますか。
      reading: これ、しちゃくできますか。
      en: Can I try this on?
  - slug: saizu
    word: サイズ
    reading: サイズ
    meanings:
      - size
    example:
      jp: サイズがわかりません。
      en: I don't know my size.
  - slug: chiisai
    word: 小さい
    reading: ちいさい
    meanings:
      - small
    example:
      jp: 小さい袋でいいです。
      reading: ちいさいふくろでいいです。
      en: A small bag will do.
  - slug: ookii
    word: 大きい
    reading: おおきい
    voice: male
    meanings:
      - big
    example:
      jp: 大きいのをください。
      reading: おおきいのをください。
      en: The big one, please.
  - slug: iro
    word: 色
    reading: いろ
    meanings:
      - colour
    example:
      jp: ほかの色、ありますか。
      reading: ほかのいろ、ありますか。
      en: Do you have other colours?
  - slug: kuro
    word: 黒
    reading: くろ
    voice: male
    meanings:
      - black
    example:
      jp: 黒にします。
      reading: くろにします。
      en: I'll go for black.
  - slug: pittari
    word: ぴったり
    reading: ぴったり
    meanings:
      - just right
      - exactly
    example:
      jp: このシャツ、ぴったりですね。
      en: This shirt is a perfect fit.
  - slug: niau
    word: 似合う
    reading: にあう
    meanings:
      - to suit
    example:
      jp: これ、似合いますか。
      reading: これ、にあいますか。
      en: Does this suit me?
  - slug: kutsu
    word: 靴
    reading: くつ
    meanings:
      - shoes
    example:
      jp: いい靴ですね。
      reading: いいくつですね。
      en: Those are nice shoes.
passage:
  title: In the fitting room
  lines:
    - jp: ここで靴を脱いでください。
      reading: ここでくつをぬいでください。
      en: Please take your shoes off here.
    - jp: 試着は三点までです。
      reading: しちゃくはさんてんまでです。
      en: You may try on up to three items.
    - jp: 大きいサイズもあります。
      reading: おおきいサイズもあります。
      en: We also have large sizes.
    - jp: ほかの色はスタッフに聞いてください。
      reading: ほかのいろはスタッフにきいてください。
      en: Please ask our staff about other colours.
  questions:
    - question: What must you do first?
      choices:
        - Show your items to the staff
        - Take off your shoes
        - Pay
      answer_index: 1
    - question: How many items may you try on?
      choices:
        - One
        - Two
        - Three
      answer_index: 2
