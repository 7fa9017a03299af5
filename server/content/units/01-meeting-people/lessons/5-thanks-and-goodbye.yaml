slug: thanks-and-goodbye
title: Thanks and goodbye
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: The language exchange is ending, and Ken has something for Emma.
    lines:
      - speaker: Ken
        voice: male
        jp: これ、どうぞ。お菓子です。
        reading: これ、どうぞ。おかしです。
        en: This is for you. Some sweets.
      - speaker: Emma
        jp: わあ、ありがとうございます。
        en: Oh, thank you!
      - speaker: Ken
        voice: male
        jp: 今日は楽しかったです。
        reading: きょうはたのしかったです。
        en: I had fun today.
      - speaker: Emma
        jp: 私もです。じゃあ、また。
        reading: わたしもです。じゃあ、また。
        en: Me too. Well, see you.
      - speaker: Ken
        voice: male
        jp: はい、また来週。
        reading: はい、またらいしゅう。
        en: Yes, see you next week.
      - speaker: Emma
        jp: あれ、ケンさんも駅ですか。
        reading: あれ、ケンさんもえきですか。
        en: Oh, are you going to the station too?
      - speaker: Ken
        voice: male
        jp: はい。一緒ですね。
        reading: はい。いっしょですね。
        en: Yes. Looks like we're walking together.
  - type: speak
    slug: thanks
    target:
      jp: ありがとうございます。
      en: Thank you.
    tip: The tō of arigatō takes two beats. Keep it one steady vowel.
  - type: speak
    slug: had-fun
    target:
      jp: 楽しかったです。
      reading: たのしかったです。
      en: I had fun.
    tip: Stop for one silent beat in katta, just before ta.
  - type: quiz
    slug: when
    audio:
      voice: male
      jp: じゃあ、また明日。
      reading: じゃあ、またあした。
      en: Well, see you tomorrow.
    question: When will they meet again?
    choices:
      - Next week
      - Tomorrow
      - This evening
      - Next year
    answer_index: 1
    explanation: Ashita is tomorrow. Next week would be raishū.
  - type: grammar
    slug: pattern
    pattern: 〜もです
    meaning: … too
    explanation: Mo means "too". When the same goes for you, there is no need to repeat the sentence. Just say watashi
      mo desu. Add ka to ask about someone else.
    examples:
      - jp: 私もです。
        reading: わたしもです。
        en: Me too.
      - jp: ゆきさんもですか。
        en: You too, Yuki?
      - jp: 明日もです。
        reading: あしたもです。
        en: Tomorrow too.
  - type: speak
    slug: see-you
    target:
      jp: じゃあ、また来週。
      reading: じゃあ、またらいしゅう。
      en: Well, see you next week.
  - type: speak
    slug: accept-gift
    cue: Ken hands you a small gift. Thank him.
    prompt:
      voice: male
      jp: これ、どうぞ。
      en: This is for you.
    answers:
      - jp: ありがとうございます。
        en: Thank you.
      - jp: わあ、ありがとうございます。
      - jp: どうもありがとうございます。
      - jp: あ、ありがとうございます。
  - type: speak
    slug: me-too
    cue: Tell him that you had fun too.
    prompt:
      voice: male
      jp: 今日は楽しかったです。
      reading: きょうはたのしかったです。
      en: I had fun today.
    answers:
      - jp: 私もです。
        reading: わたしもです。
        en: Me too.
      - jp: 私も楽しかったです。
        reading: わたしもたのしかったです。
      - jp: 僕もです。
        reading: ぼくもです。
      - jp: 楽しかったです。
        reading: たのしかったです。
      - jp: はい、楽しかったです。
        reading: はい、たのしかったです。
      - jp: 僕も楽しかったです。
        reading: ぼくもたのしかったです。
  - type: quiz
    slug: offer
    audio:
      jp: お菓子もどうぞ。
      reading: おかしもどうぞ。
      en: Have some sweets too.
    question: What is she doing?
    choices:
      - Asking for some sweets
      - Thanking you for a gift
      - Saying goodbye
      - Offering you sweets
    answer_index: 3
    explanation: Dōzo offers something, like "here you are" or "help yourself".
  - type: vocab
    slug: words
vocabulary:
  - slug: arigatou
    word: ありがとう
    reading: ありがとう
    meanings:
      - thank you
    example:
      jp: お菓子、ありがとうございます。
      reading: おかし、ありがとうございます。
      en: Thank you for the sweets.
  - slug: douzo
    word: どうぞ
    reading: どうぞ
    meanings:
      - here you are
      - go ahead
    example:
      jp: お先にどうぞ。
      reading: おさきにどうぞ。
      en: After you.
  - slug: kore
    word: これ
    reading: これ
    meanings:
      - this
    example:
      jp: これ、何ですか。
      reading: これ、なんですか。
      en: What's this?
  - slug: okashi
    word: お菓子
    reading: おかし
    meanings:
      - sweets
      - snacks
    example:
      jp: 大阪のお菓子です。
      reading: おおさかのおかしです。
      en: They're sweets from Osaka.
  - slug: tanoshii
    word: 楽しい
    reading: たのしい
    meanings:
      - fun
      - enjoyable
    example:
      jp: 日本語は楽しいです。
      reading: にほんごはたのしいです。
      en: Japanese is fun.
  - slug: mata
    word: また
    reading: また
    meanings:
      - again
    example:
      jp: また話しましょう。
      reading: またはなしましょう。
      en: Let's talk again.
  - slug: raishuu
    word: 来週
    reading: らいしゅう
    meanings:
      - next week
    example:
      jp: 来週は大丈夫です。
      reading: らいしゅうはだいじょうぶです。
      en: Next week is fine.
  - slug: ashita
    word: 明日
    reading: あした
    meanings:
      - tomorrow
    example:
      jp: 明日は仕事です。
      reading: あしたはしごとです。
      en: I'm working tomorrow.
  - slug: issho
    word: 一緒
    reading: いっしょ
    meanings:
      - together
      - the same
    example:
      jp: 友達も一緒です。
      reading: ともだちもいっしょです。
      en: My friend is with me.
passage:
  title: Emma says thank you
  lines:
    - jp: ケンさん、こんばんは。
      en: Good evening, Ken.
    - jp: お菓子、ありがとうございました。
      reading: おかし、ありがとうございました。
      en: Thank you for the sweets.
    - jp: 今日は楽しかったです。
      reading: きょうはたのしかったです。
      en: I had fun today.
    - jp: 来週は友達も一緒です。
      reading: らいしゅうはともだちもいっしょです。
      en: Next week a friend is coming with me.
    - jp: じゃあ、また。
      en: See you.
  questions:
    - question: What does Emma thank Ken for?
      choices:
        - The lesson
        - The walk home
        - The sweets
      answer_index: 2
    - question: What will be different next week?
      choices:
        - She will be at work
        - A friend will come
        - She will bring some sweets
      answer_index: 1
