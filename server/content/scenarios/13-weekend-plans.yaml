slug: weekend-plans
title: Weekend plans
description: Your friend Sota wants to do something together. Settle what, when and where.
role: Sota, the learner's friend
unit: making-plans
level: elementary
register: casual
voice: male
goals: { idea: Suggest something, day: Agree on a day, meet: Fix a time and place }
opening: ねえ、今度どっか遊びに行かない？ | Hey, want to go out somewhere soon?
states:
  idea:
    ask: 何《なに》かしたいことある？ | Anything you'd like to do?
    easier: 映画とカラオケ、どっちがいい？ | A film or karaoke?
    hints:
      - 映画を見に行かない？ | How about seeing a film?
      - 海に行きたい。 | I want to go to the sea.
    replies:
      - when: activity $outing $japan_place edible $thing
        goal: idea
        remember: plan
        say: $it、いいね！ | $it, great idea!
      - when: ご飯 食べる 飲む
        goal: idea
        say: いいね、おいしい店、探しとくよ。 | Great, I'll find us somewhere good.
      - when: either nothing 任せる
        say: じゃあ、カラオケにしよう。 | Karaoke it is, then.
      - when: accept 行こう
        next: stay
        say: やった！ | Yes!
  day:
    ask: 土曜日、空《あ》いてる？ | Are you free on Saturday?
    easier: 土曜日は大丈夫？ | Is Saturday OK?
    hints:
      - うん、空《あ》いてるよ。 | Yes, I'm free.
      - 土曜日はバイトがあるんだ。 | I'm working on Saturday.
    replies:
      - when: 日曜+!busy 日曜+okay
        goal: day
        next: time
        say: じゃあ、日曜日にしよう。 | Sunday, then.
      - when: 暇 -予定 何もない 空《あ》いてる accept+!unavailable 午後 午前
        say: あ、ごめん！俺、土曜日バイトだった。 | Oh, sorry! I forgot I'm working on Saturday.
      - when: unavailable work
        say: そっか、残念。 | Ah, too bad.
  other_day:
    ask: ほかの日はどう？いつがいい？ | How about another day? When's good?
    easier: 日曜日はどう？ | How about Sunday?
    hints:
      - 日曜日なら大丈夫。 | Sunday works.
      - 金曜日はどう？ | How about Friday?
    replies:
      - when: $day+!busy $day+okay
        goal: day
        say: $dayなら行ける！ | I can do $day!
      - when: 来週
        goal: day
        say: じゃあ、来週の日曜日にしよう。 | Sunday next week, then.
      - when: accept either
        goal: day
        say: じゃあ、日曜日で決まり。 | Sunday it is.
      - when: unavailable
        next: stay
        say: そっか。何曜日《なんようび》なら空《あ》いてる？ | Oh well. Which day are you free?
  time:
    ask: 何時に会う？ | What time shall we meet?
    easier: 11時？2時？ | Eleven? Two?
    may_be_answered_early: true
    hints:
      - 2時はどう？ | How about two?
      - 11時半にしよう。 | Let's say half past eleven.
    replies:
      - when: $time
        say: $timeね。 | $time, OK.
      - when: 午後 昼 either
        say: じゃあ、1時にしよう。 | Let's say one o'clock.
      - when: 朝 午前
        say: じゃあ、10時にしよう。 | Let's say ten.
      - when: 夕方 夜
        say: じゃあ、6時にしよう。 | Let's say six.
  place:
    ask: 待ち合わせはどこにする？ | Where shall we meet?
    easier: 駅の前でいい？ | Outside the station?
    hints:
      - 駅の前で会おう。 | Let's meet outside the station.
      - 渋谷のカフェはどう？ | How about a café in Shibuya?
    replies:
      - when: $thing $venue $outing $japan_place
        goal: meet
        say:
          - オッケー、$itで。$plan、楽しみにしてる！ | OK, $it. Can't wait for $plan!
          - オッケー、$itで。楽しみにしてる！ | OK, $it. Can't wait!
      - when: home
        goal: meet
        say: じゃあ、家まで迎えに行くよ。楽しみ！ | I'll come and get you at home, then. Can't wait!
      - when: accept either
        goal: meet
        say: じゃあ、駅の前で。楽しみにしてる！ | Outside the station, then. Can't wait!
