slug: weekend
title: Weekends
keywords: 週末 休みの日 土曜 日曜
related: [hobbies, friends, sleep]
states:
  last:
    ask: この前の週末は、何《なに》(してたの？/をしましたか。) | What did you do last weekend?
    easier: 週末は(出かけた？家《いえ》にいた？/出かけましたか。家にいましたか。) | Did you go out at the weekend, or stay in?
    answer: 私は猫と一緒に、家で本を読んで(たよ/いました)。 | I stayed in reading with my cat.
    asked: 週末+何+!予定+!今度 休みの日 何+する+past
    hints:
      - 映画を(見たよ/見ました)。 | I saw a film.
      - 家でゆっくり(してた/しました)。 | I relaxed at home.
    replies:
      - when: work study $chore
        next: next
        say: 週末なのに、(えらいね/お疲れさまでした)。 | At the weekend, too. Well done.
      - when: activity $outing place edible
        say: $it(か、いいね！/ですか。いいですね。) | $it? Nice!
      - when: rest nothing home
        next: next
        say: のんびりするのも大事(だよね/ですよね)。 | It's important to take it easy, too.
      - when: person
        say: $itと過ごしたん(だね/ですね)。 | So you spent it with your $it.
      - when: 出かける 遊ぶ 行く
        say: 出かけたん(だね/ですね)。 | So you went out.
  how:
    ask: どう(だった？/でしたか。) | How was it?
    easier: 楽しかった(？/ですか。) | Was it fun?
    answer: 私の週末は、静かでよかった(よ/です)。 | My weekend was nice and quiet.
    hints:
      - すごく楽しかった(/です)。 | It was great fun.
      - ちょっと(疲れた/疲れました)。 | It was a bit tiring.
    replies:
      - when: good yes
        say: いい週末(だったね/でしたね)。 | Sounds like a good weekend.
      - when: hard
        say: (おつかれさま/お疲れさまでした)。 | That does sound tiring.
      - when: bad no
        say: それは残念(だったね/でしたね)。 | That's a shame.
  next:
    ask: 今度の週末は、何か予定(ある？/がありますか。) | Any plans for next weekend?
    easier: 次の週末、何《なに》が(したい？/したいですか。) | What would you like to do next weekend?
    answer: 私は日帰りで温泉に行くつもり(だよ/です)。 | I'm planning a day trip to a hot spring.
    asked: 予定
    hints:
      - 友達に(会うよ/会います)。 | I'm seeing a friend.
      - まだ決めて(ない/いません)。 | I haven't decided yet.
    replies:
      - when: work study $chore
        say: 忙しそう(だね。がんばって/ですね。がんばってください)。 | Sounds busy. Good luck!
      - when: activity $outing place
        say: $it、楽しみ(だね/ですね)。 | $it, that's something to look forward to.
      - when: person
        say: $itとの時間、楽しみ(だね/ですね)。 | Enjoy your time with your $it.
      - when: rest unsure nothing no
        say: 予定のない週末も、いい(よね/ですよね)。 | A weekend with no plans is nice too.
      - when: "yes"
        next: stay
        say: (何《なに》するの？/何《なに》をするんですか。) | What are you doing?
