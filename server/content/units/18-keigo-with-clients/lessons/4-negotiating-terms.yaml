slug: negotiating-terms
title: Negotiating terms
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: Mr Kuroda likes the proposal, but not the price.
    lines:
      - speaker: Mr Kuroda
        voice: male
        jp: 率直に申し上げて、2割ほどお安くなりませんか。
        reading: そっちょくにもうしあげて、にわりほどおやすくなりませんか。
        en: To be frank, could you come down by about twenty per cent?
      - speaker: Mr Ono
        voice: male
        jp: ご要望は承りましたが、2割はお受けいたしかねます。
        reading: ごようぼうはうけたまわりましたが、にわりはおうけいたしかねます。
        en: I have noted your request, but I'm afraid we cannot accept twenty per cent.
      - speaker: Mr Kuroda
        voice: male
        jp: では、1割ではいかがでしょうか。
        reading: では、いちわりではいかがでしょうか。
        en: Then how about ten?
      - speaker: Mr Ono
        voice: male
        jp: 私の一存では決めかねますので、社内で検討いたします。
        reading: わたくしのいちぞんではきめかねますので、しゃないでけんとういたします。
        en: I cannot decide that on my own, so we will discuss it internally.
      - speaker: Mr Kuroda
        voice: male
        jp: 数量は倍にいたします。おせんべいも一年分おつけします。
        reading: すうりょうはばいにいたします。おせんべいもいちねんぶんおつけします。
        en: We will double the quantity. And throw in a year's rice crackers.
      - speaker: Mr Ono
        voice: male
        jp: 前向きに検討させていただきます。
        reading: まえむきにけんとうさせていただきます。
        en: We will give it our most positive consideration.
  - type: grammar
    slug: pattern
    pattern: 〜かねます
    meaning: I'm afraid I cannot…
    explanation: Drop ます and add かねます to refuse without saying できません. It has no negative ending, but it
      is a firm no.
    examples:
      - jp: その点はお答えいたしかねます。
        reading: そのてんはおこたえいたしかねます。
        en: I'm afraid I cannot answer that.
      - jp: 私ではわかりかねます。
        reading: わたくしではわかりかねます。
        en: I'm afraid I wouldn't know.
      - jp: ご希望には沿いかねます。
        reading: ごきぼうにはそいかねます。
        en: I'm afraid we cannot meet your wishes.
  - type: speak
    slug: not-my-call
    target:
      jp: 私の一存では決めかねます。
      reading: わたくしのいちぞんではきめかねます。
      en: I'm afraid I cannot decide that on my own.
    tip: Let the n of ichizon fill a beat before de wa.
  - type: speak
    slug: frankly
    target:
      jp: 率直に申し上げますと、難しい状況でございます。
      reading: そっちょくにもうしあげますと、むずかしいじょうきょうでございます。
      en: To be frank, it would be difficult.
    tip: Sotchoku has a silent beat before cho.
  - type: quiz
    slug: can-they
    audio:
      jp: 今月中の納品は、お約束いたしかねます。
      reading: こんげつちゅうののうひんは、おやくそくいたしかねます。
      en: I'm afraid we cannot promise delivery this month.
    question: What is she saying about delivery this month?
    choices:
      - It is guaranteed
      - It will cost extra
      - It has already been made
      - She can't promise it
    answer_index: 3
    explanation: Itashikanemasu sounds positive, but it means that she cannot.
  - type: speak
    slug: understanding
    target:
      jp: 何卒、ご了承くださいませ。
      reading: なにとぞ、ごりょうしょうくださいませ。
      en: We ask for your kind understanding.
  - type: speak
    slug: cannot-answer
    cue: Say you're afraid you cannot answer that.
    prompt:
      voice: male
      jp: 他社には、おいくらで出されているんですか。
      reading: たしゃには、おいくらでだされているんですか。
      en: How much do you charge other companies?
    answers:
      - jp: 申し訳ございませんが、お答えいたしかねます。
        reading: もうしわけございませんが、おこたえいたしかねます。
        en: I'm sorry, but I cannot answer that.
      - jp: その点はお答えいたしかねます。
        reading: そのてんはおこたえいたしかねます。
      - jp: それはお答えしかねます。
        reading: それはおこたえしかねます。
      - jp: お答えいたしかねます。
        reading: おこたえいたしかねます。
      - jp: 申し訳ございませんが、その点はお答えいたしかねます。
        reading: もうしわけございませんが、そのてんはおこたえいたしかねます。
  - type: quiz
    slug: the-terms
    audio:
      voice: male
      jp: 価格はそのままですが、送料は弊社で負担いたします。
      reading: かかくはそのままですが、そうりょうはへいしゃでふたんいたします。
      en: The price stays as it is, but we will cover the delivery charge.
    question: What does he offer?
    choices:
      - A lower price
      - Free delivery
      - Faster delivery
      - A larger quantity
    answer_index: 1
    explanation: The price is sono mama, unchanged. His company will bear the sōryō.
  - type: speak
    slug: discuss-internally
    cue: Say you will consider it internally.
    prompt:
      voice: male
      jp: この場でお返事をいただけますか。
      reading: このばでおへんじをいただけますか。
      en: Could you give me an answer here and now?
    answers:
      - jp: 一度、社内で検討させていただきます。
        reading: いちど、しゃないでけんとうさせていただきます。
        en: Allow us to consider it internally first.
      - jp: 社内で検討いたします。
        reading: しゃないでけんとういたします。
      - jp: 社内で検討させていただきます。
        reading: しゃないでけんとうさせていただきます。
      - jp: 持ち帰って検討いたします。
        reading: もちかえってけんとういたします。
      - jp: 一度、社内で検討いたします。
        reading: いちど、しゃないでけんとういたします。
  - type: vocab
    slug: words
vocabulary:
  - slug: sotchoku
    word: 率直
    reading: そっちょく
    meanings:
      - frank
    example:
      jp: 率直なご意見をお聞かせください。
      reading: そっちょくなごいけんをおきかせください。
      en: Please give us your frank opinion.
  - slug: moushiageru
    word: 申し上げる
    reading: もうしあげる
    meanings:
      - to say (humble)
    example:
      jp: 先ほど申し上げたとおりでございます。
      reading: さきほどもうしあげたとおりでございます。
      en: It is as I said earlier.
  - slug: youbou
    word: 要望
    reading: ようぼう
    meanings:
      - request
      - requirement
    example:
      jp: ほかにご要望はございますか。
      reading: ほかにごようぼうはございますか。
      en: Do you have any other requests?
  - slug: uketamawaru
    word: 承る
    reading: うけたまわる
    meanings:
      - to receive
      - to take note of (humble)
    example:
      jp: ご注文を承りました。
      reading: ごちゅうもんをうけたまわりました。
      en: We have received your order.
  - slug: ichizon
    word: 一存
    reading: いちぞん
    meanings:
      - your own judgement alone
    example:
      jp: 私の一存で進めてしまいました。
      reading: わたくしのいちぞんですすめてしまいました。
      en: I went ahead on my own authority.
  - slug: suuryou
    word: 数量
    reading: すうりょう
    meanings:
      - quantity
    example:
      jp: 数量の変更も承ります。
      reading: すうりょうのへんこうもうけたまわります。
      en: We can also change the quantity.
  - slug: maemuki
    word: 前向き
    reading: まえむき
    meanings:
      - positive
      - forward-looking
    example:
      jp: 前向きなお返事をお待ちしております。
      reading: まえむきなおへんじをおまちしております。
      en: We look forward to a favourable reply.
  - slug: nouhin
    word: 納品
    reading: のうひん
    voice: male
    meanings:
      - delivery of goods
    example:
      jp: 納品は来月でございます。
      reading: のうひんはらいげつでございます。
      en: Delivery is next month.
  - slug: ryoushou
    word: 了承
    reading: りょうしょう
    voice: male
    meanings:
      - understanding
      - consent
    example:
      jp: あらかじめご了承ください。
      reading: あらかじめごりょうしょうください。
      en: Please be aware of this in advance.
passage:
  title: Aoba Design's answer
  lines:
    - jp: 先日のご要望について、社内で検討いたしました。
      reading: せんじつのごようぼうについて、しゃないでけんとういたしました。
      en: We have discussed your recent request.
    - jp: 数量が倍でしたら、1割のお値引きを承ります。
      reading: すうりょうがばいでしたら、いちわりのおねびきをうけたまわります。
      en: If the quantity is doubled, we can accept a ten per cent discount.
    - jp: ただし、納品は1週間遅くなりますので、ご了承ください。
      reading: ただし、のうひんはいっしゅうかんおそくなりますので、ごりょうしょうください。
      en: Please note, however, that delivery will be a week later.
    - jp: なお、おせんべいは規則により、お受け取りいたしかねます。
      reading: なお、おせんべいはきそくにより、おうけとりいたしかねます。
      en: Our rules do not, sadly, allow us to accept the rice crackers.
  questions:
    - question: What is the catch with the discount?
      choices:
        - Later delivery
        - Cheaper materials
        - Payment in advance
      answer_index: 0
    - question: What do they turn down?
      choices:
        - The ten per cent discount
        - The bigger order
        - The crackers
      answer_index: 2
