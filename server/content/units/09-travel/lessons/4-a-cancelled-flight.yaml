slug: a-cancelled-flight
title: A cancelled flight
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Snow is falling at the airport. Emma goes to the airline's desk.
    lines:
      - speaker: Emma
        jp: すみません、2時の飛行機、飛びますか。
        reading: すみません、にじのひこうき、とびますか。
        en: Excuse me, is the two o'clock flight going?
      - speaker: Agent
        voice: male
        jp: すみません、雪で欠航になりました。
        reading: すみません、ゆきでけっこうになりました。
        en: I'm sorry, it's been cancelled because of the snow.
      - speaker: Emma
        jp: えっ。明日の朝までに東京に戻りたいんですけど。
        reading: えっ。あしたのあさまでにとうきょうにもどりたいんですけど。
        en: Oh no. I need to be back in Tokyo by tomorrow morning.
      - speaker: Agent
        voice: male
        jp: 7時出発の便に変更できますよ。払い戻しもできます。
        reading: しちじしゅっぱつのびんにへんこうできますよ。はらいもどしもできます。
        en: I can move you to the seven o'clock flight, or give you a refund.
      - speaker: Emma
        jp: じゃあ、7時の便で。窓側はありますか。
        reading: じゃあ、しちじのびんで。まどがわはありますか。
        en: The seven o'clock, then. Is there a window seat?
      - speaker: Agent
        voice: male
        jp: はい。6時半までにゲートに来てください。
        reading: はい。ろくじはんまでにゲートにきてください。
        en: There is. Please be at the gate by half past six.
      - speaker: Emma
        jp: よかったです。空港でもう1回おすしが食べられます。
        reading: よかったです。くうこうでもういっかいおすしがたべられます。
        en: Good. I can fit in one more sushi meal at the airport.
  - type: grammar
    slug: pattern
    pattern: 〜までに
    meaning: by …, no later than …
    explanation: Made ni sets a deadline for something that happens once. Plain made is until, for something that goes on the whole time. That little ni makes all the difference.
    examples:
      - jp: 何時までに空港に行けばいいですか。
        reading: なんじまでにくうこうにいけばいいですか。
        en: What time do I need to be at the airport by?
      - jp: お昼までに到着しますか。
        reading: おひるまでにとうちゃくしますか。
        en: Will we arrive by midday?
      - jp: 出発までに戻ります。
        reading: しゅっぱつまでにもどります。
        en: I'll be back before we leave.
  - type: quiz
    slug: announcement
    audio:
      register: formal
      jp: 札幌行きは、出発が1時間ほど遅れております。
      reading: さっぽろゆきは、しゅっぱつがいちじかんほどおくれております。
      en: The Sapporo flight's departure is delayed by about an hour.
    question: What has happened to the Sapporo flight?
    choices:
      - It has been cancelled
      - It is an hour late
      - It leaves at one
      - Its gate has changed
    answer_index: 1
    explanation: Ichijikan is one hour; one o'clock would be ichiji.
  - type: speak
    slug: change-flight
    target:
      jp: 次の便に変更できますか。
      reading: つぎのびんにへんこうできますか。
      en: Can I change to the next flight?
    tip: Bin is two beats and henkō is four.
  - type: speak
    slug: departure
    target:
      jp: 出発は何時になりますか。
      reading: しゅっぱつはなんじになりますか。
      en: What time will it leave?
    tip: Close your lips for a beat in shuppatsu.
  - type: speak
    slug: by-tonight
    target:
      jp: 夜までに東京に着きたいんです。
      reading: よるまでにとうきょうにつきたいんです。
      en: I need to get to Tokyo by tonight.
  - type: speak
    slug: window
    cue: Choose the window seat.
    prompt:
      voice: male
      jp: 窓側と通路側、どちらがいいですか。
      reading: まどがわとつうろがわ、どちらがいいですか。
      en: Window or aisle?
    answers:
      - jp: 窓側でお願いします。
        reading: まどがわでおねがいします。
        en: Window, please.
      - jp: 窓側がいいです。
        reading: まどがわがいいです。
        voice: male
      - jp: 窓側をお願いします。
        reading: まどがわをおねがいします。
      - jp: 窓側にします。
        reading: まどがわにします。
  - type: speak
    slug: refund
    cue: Ask if you can get a refund.
    prompt:
      jp: 今日の便は、全部欠航です。
      reading: きょうのびんは、ぜんぶけっこうです。
      en: All of today's flights are cancelled.
    answers:
      - jp: 払い戻しはできますか。
        reading: はらいもどしはできますか。
        en: Can I get a refund?
      - jp: 払い戻し、できますか。
        reading: はらいもどし、できますか。
      - jp: 払い戻ししてもらえますか。
        reading: はらいもどししてもらえますか。
      - jp: 払い戻しをお願いできますか。
        reading: はらいもどしをおねがいできますか。
  - type: quiz
    slug: bag-deadline
    audio:
      voice: male
      jp: 出発は5時ですから、荷物は4時半までに預けてください。
      reading: しゅっぱつはごじですから、にもつはよじはんまでにあずけてください。
      en: We leave at five, so please check in your bags by half past four.
    question: When is the deadline for bags?
    choices:
      - '4:00'
      - '5:00'
      - '5:30'
      - '4:30'
    answer_index: 3
    explanation: 'The deadline comes just before made ni: yoji han.'
  - type: vocab
    slug: words
vocabulary:
  - slug: hikouki
    word: 飛行機
    reading: ひこうき
    meanings:
      - aeroplane
    example:
      jp: 沖縄まで飛行機で行きます。
      reading: おきなわまでひこうきでいきます。
      en: I'm flying to Okinawa.
  - slug: kekkou-cancelled
    word: 欠航
    reading: けっこう
    meanings:
      - cancelled flight or sailing
    example:
      jp: 台風でフェリーは欠航です。
      reading: たいふうでフェリーはけっこうです。
      en: The ferry is cancelled because of the typhoon.
  - slug: shuppatsu
    word: 出発
    reading: しゅっぱつ
    meanings:
      - departure
    example:
      jp: 明日の朝、出発します。
      reading: あしたのあさ、しゅっぱつします。
      en: I set off tomorrow morning.
  - slug: bin-flight
    word: 便
    reading: びん
    meanings:
      - flight
      - service
    example:
      jp: もっと早い便はありますか。
      reading: もっとはやいびんはありますか。
      en: Is there an earlier flight?
  - slug: henkou
    word: 変更
    reading: へんこう
    voice: male
    meanings:
      - change
      - alteration
    example:
      jp: 席を変更したいんですけど。
      reading: せきをへんこうしたいんですけど。
      en: I'd like to change my seat.
  - slug: haraimodoshi
    word: 払い戻し
    reading: はらいもどし
    meanings:
      - refund on a ticket
    example:
      jp: 払い戻しは、あちらのカウンターです。
      reading: はらいもどしは、あちらのカウンターです。
      en: Refunds are at that counter.
  - slug: madogawa
    word: 窓側
    reading: まどがわ
    meanings:
      - window side
    example:
      jp: 窓側から富士山が見えました。
      reading: まどがわからふじさんがみえました。
      en: I saw Mount Fuji from my window seat.
  - slug: kuukou
    word: 空港
    reading: くうこう
    voice: male
    meanings:
      - airport
    example:
      jp: 今、空港に着きました。
      reading: いま、くうこうにつきました。
      en: I've just got to the airport.
  - slug: touchaku
    word: 到着
    reading: とうちゃく
    meanings:
      - arrival
    example:
      jp: 到着は何時ですか。
      reading: とうちゃくはなんじですか。
      en: What time do we arrive?
passage:
  title: A text from the airline
  lines:
    - jp: 雪のため、本日2時の東京行きは欠航になりました。
      reading: ゆきのため、ほんじつにじのとうきょうゆきはけっこうになりました。
      en: Because of snow, today's two o'clock flight to Tokyo is cancelled.
    - jp: ほかの便への変更は無料です。
      reading: ほかのびんへのへんこうはむりょうです。
      en: Changing to another flight is free.
    - jp: 払い戻しは、今月の30日までに申し込んでください。
      reading: はらいもどしは、こんげつのさんじゅうにちまでにもうしこんでください。
      en: For a refund, please apply by the 30th of this month.
    - jp: 空港のカウンターは混んでいますので、アプリが便利です。
      reading: くうこうのカウンターはこんでいますので、アプリがべんりです。
      en: The airport desks are busy, so the app is easier.
  questions:
    - question: What must be done by the 30th?
      choices:
        - Paying for a new flight
        - Collecting your bags
        - Asking for a refund
      answer_index: 2
    - question: Why use the app?
      choices:
        - It is much cheaper
        - The desks are busy
        - The desks are closed
      answer_index: 1
