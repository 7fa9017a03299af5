slug: speaking-up-in-a-meeting
title: Speaking up in a meeting
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: The team is discussing new packaging for Hikari Foods' rice crackers.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: 次の議題です。箱を金色にする企画ですが。
        reading: つぎのぎだいです。はこをきんいろにするきかくですが。
        en: Next on the agenda is the plan to make the box gold.
      - speaker: Mr Ono
        voice: male
        jp: 一点よろしいですか。予算を超えるんじゃないでしょうか。
        reading: いってんよろしいですか。よさんをこえるんじゃないでしょうか。
        en: May I raise one point? Wouldn't that go over budget?
      - speaker: Ms Mori
        voice: female
        jp: 鋭い指摘ですね。何か具体的な提案はありますか。
        reading: するどいしてきですね。なにかぐたいてきなていあんはありますか。
        en: A sharp observation. Do you have a concrete suggestion?
      - speaker: Mr Ono
        voice: male
        jp: 文字だけ金色でも、効果はあるんじゃないでしょうか。
        reading: もじだけきんいろでも、こうかはあるんじゃないでしょうか。
        en: Wouldn't it work with just the lettering in gold?
      - speaker: Ms Mori
        voice: female
        jp: なるほど。その方針で検討しましょう。
        reading: なるほど。そのほうしんでけんとうしましょう。
        en: I see. Let's look into it along those lines.
      - speaker: Mr Ono
        voice: male
        jp: あの、議事録はどなたが取っているんでしょうか。
        reading: あの、ぎじろくはどなたがとっているんでしょうか。
        en: Er, who is taking the minutes?
      - speaker: Ms Mori
        voice: female
        jp: 小野さんですよ。
        reading: おのさんですよ。
        en: You are, Mr Ono.
  - type: grammar
    slug: pattern
    pattern: 〜んじゃないでしょうか
    meaning: Wouldn't you say that…?
    explanation: It looks like a negative question, but it gives your own opinion while leaving others
      room to disagree. Use なんじゃ after a noun or a な adjective.
    examples:
      - jp: 少し早すぎるんじゃないでしょうか。
        reading: すこしはやすぎるんじゃないでしょうか。
        en: Isn't it a little too soon?
      - jp: お客様に聞いたほうがいいんじゃないでしょうか。
        reading: おきゃくさまにきいたほうがいいんじゃないでしょうか。
        en: Wouldn't it be better to ask the client?
      - jp: 課題はコストなんじゃないでしょうか。
        reading: かだいはコストなんじゃないでしょうか。
        en: Isn't the real issue the cost?
  - type: speak
    slug: one-point
    target:
      jp: すみません、一点よろしいでしょうか。
      reading: すみません、いってんよろしいでしょうか。
      en: Excuse me, may I raise one point?
    tip: 'Itten is four beats: i, a silent beat, te, n.'
  - type: speak
    slug: concretely
    target:
      jp: 具体的には、どういう効果がありますか。
      reading: ぐたいてきには、どういうこうかがありますか。
      en: What effect would it have, specifically?
  - type: quiz
    slug: his-view
    audio:
      voice: male
      jp: 値段を下げる必要はないんじゃないでしょうか。
      reading: ねだんをさげるひつようはないんじゃないでしょうか。
      en: I wonder if there's really any need to lower the price.
    question: What does he think about the price?
    choices:
      - It should come down
      - It should go up
      - It needn't drop
      - He has no opinion
    answer_index: 2
    explanation: 'Take away n ja nai deshō ka and his view remains: hitsuyō wa nai, there is no need.'
  - type: speak
    slug: take-it-back
    target:
      jp: 一度、チームで検討してみます。
      reading: いちど、チームでけんとうしてみます。
      en: We'll look into it as a team.
    tip: 'Kentō has four beats: ke-n-to-o.'
  - type: speak
    slug: too-expensive
    cue: Suggest gently that it's a little too expensive.
    prompt:
      jp: この案について、意見はありますか。
      reading: このあんについて、いけんはありますか。
      en: Any thoughts on this proposal?
    answers:
      - jp: 少し高すぎるんじゃないでしょうか。
        reading: すこしたかすぎるんじゃないでしょうか。
        en: Isn't it a little too expensive?
      - jp: ちょっと高すぎるんじゃないでしょうか。
        reading: ちょっとたかすぎるんじゃないでしょうか。
      - jp: 少し高いんじゃないでしょうか。
        reading: すこしたかいんじゃないでしょうか。
      - jp: ちょっと高いんじゃないでしょうか。
        reading: ちょっとたかいんじゃないでしょうか。
      - jp: 高すぎるんじゃないでしょうか。
        reading: たかすぎるんじゃないでしょうか。
  - type: speak
    slug: raise-a-point
    cue: Ask if you may raise one point.
    prompt:
      jp: ほかになければ、次に進みます。
      reading: ほかになければ、つぎにすすみます。
      en: If there's nothing else, we'll move on.
    answers:
      - jp: すみません、一点よろしいでしょうか。
        reading: すみません、いってんよろしいでしょうか。
        en: Excuse me, may I raise one point?
      - jp: 一点よろしいですか。
        reading: いってんよろしいですか。
      - jp: 一点よろしいでしょうか。
        reading: いってんよろしいでしょうか。
      - jp: すみません、一つよろしいですか。
        reading: すみません、ひとつよろしいですか。
      - jp: すみません、一点よろしいですか。
        reading: すみません、いってんよろしいですか。
  - type: quiz
    slug: outcome
    audio:
      jp: 今日は結論を出さずに、来週また話しましょう。
      reading: きょうはけつろんをださずに、らいしゅうまたはなしましょう。
      en: Let's not decide today, and talk again next week.
    question: How does the meeting end?
    choices:
      - The decision is put off
      - The plan is approved
      - The plan is dropped for good
      - They take a vote
    answer_index: 0
    explanation: Ketsuron o dasazu ni means without reaching a conclusion.
  - type: vocab
    slug: words
vocabulary:
  - slug: gidai
    word: 議題
    reading: ぎだい
    voice: male
    meanings:
      - agenda item
    example:
      jp: 今日の議題は三つです。
      reading: きょうのぎだいはみっつです。
      en: There are three items on today's agenda.
  - slug: kikaku
    word: 企画
    reading: きかく
    meanings:
      - plan
      - project proposal
    example:
      jp: 私の企画が通りました。
      reading: わたしのきかくがとおりました。
      en: My proposal was approved.
  - slug: shiteki
    word: 指摘
    reading: してき
    meanings:
      - pointing out
      - observation
    example:
      jp: ご指摘ありがとうございます。
      reading: ごしてきありがとうございます。
      en: Thank you for pointing that out.
  - slug: gutaiteki
    word: 具体的
    reading: ぐたいてき
    meanings:
      - concrete
      - specific
    example:
      jp: 具体的な数字はありますか。
      reading: ぐたいてきなすうじはありますか。
      en: Do you have specific figures?
  - slug: teian
    word: 提案
    reading: ていあん
    meanings:
      - suggestion
      - proposal
    example:
      jp: 一つ提案があります。
      reading: ひとつていあんがあります。
      en: I have a suggestion.
  - slug: houshin
    word: 方針
    reading: ほうしん
    meanings:
      - policy
      - course of action
    example:
      jp: 会社の方針が変わりました。
      reading: かいしゃのほうしんがかわりました。
      en: Company policy has changed.
  - slug: kentou
    word: 検討
    reading: けんとう
    meanings:
      - consideration
      - looking into
    example:
      jp: 別の方法も検討しています。
      reading: べつのほうほうもけんとうしています。
      en: We're looking into other ways too.
  - slug: gijiroku
    word: 議事録
    reading: ぎじろく
    meanings:
      - minutes of a meeting
    example:
      jp: 議事録はあとで送ります。
      reading: ぎじろくはあとでおくります。
      en: I'll send the minutes later.
  - slug: ketsuron
    word: 結論
    reading: けつろん
    meanings:
      - conclusion
    example:
      jp: 結論から言います。
      reading: けつろんからいいます。
      en: I'll start with the conclusion.
passage:
  title: The minutes
  lines:
    - jp: 箱全体を金色にすると、予算を2割超えます。
      reading: はこぜんたいをきんいろにすると、よさんをにわりこえます。
      en: An all-gold box would be twenty per cent over budget.
    - jp: 結論として、文字だけを金色にします。
      reading: けつろんとして、もじだけをきんいろにします。
      en: It was decided that only the lettering will be gold.
    - jp: 金曜日までに見本を作り、来週お客様に提案します。
      reading: きんようびまでにみほんをつくり、らいしゅうおきゃくさまにていあんします。
      en: A sample will be made by Friday and put to the client next week.
    - jp: なお、前半の記録はありません。
      reading: なお、ぜんはんのきろくはありません。
      en: Please note that there is no record of the first half.
  questions:
    - question: How far over budget is the all-gold box?
      choices:
        - Two per cent
        - Twelve per cent
        - Twenty per cent
      answer_index: 2
    - question: What is due by Friday?
      choices:
        - A sample
        - The client's answer
        - A new budget
      answer_index: 0
