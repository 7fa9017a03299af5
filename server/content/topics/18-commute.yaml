slug: commute
title: Getting around
keywords: 通勤 通学 $transport 運転
related: [work, home, phones]
states:
  how:
    ask: 仕事や学校には、どうやって(行くの？/行きますか。) | How do you get to work or school?
    easier: 電車(？車？/ですか。車ですか。) | By train? By car?
    answer: 私は自転車で15分(だよ/です)。 | I cycle, and it takes fifteen minutes.
    asked: 通勤 どうやって+行く
    hints:
      - 電車で(行くよ/行きます)。 | I go by train.
      - 歩いて(行く/行きます)。 | I walk.
    replies:
      - when: 在宅 リモート テレワーク 家で オンライン -行く
        next: drive
        say: 通わなくていいのは、楽《らく》(だね/ですね)。 | It must be nice not to commute.
      - when: $transport
        say: $it(なんだね/なんですね)。 | By $it, then.
      - when: 歩く 徒歩
        say: 歩くのは、体にいい(ね/ですね)。 | Walking is good for you.
  time:
    ask: どのくらい(かかる？/かかりますか。) | How long does it take?
    easier: 30分ぐらい(？/ですか。) | About half an hour?
    answer: 私は雨の日だけバスで、20分ぐらい(だよ/です)。 | On rainy days I take the bus, which is twenty minutes.
    hints:
      - 30分ぐらい(/です)。 | About half an hour.
      - 1時間(かかる/かかります)。 | It takes an hour.
    replies:
      - when: $duration+時間
        say: $duration(か。けっこう遠いね/ですか。けっこう遠いですね)。 | $duration? That's quite a way.
      - when: $duration
        say: $durationなら、悪くない(ね/ですね)。 | $duration isn't bad.
      - when: 近い すぐ yes
        say: そのくらいなら、楽《らく》(だね/ですね)。 | That's easy enough.
  drive:
    ask: 車の運転は(できる？/できますか。) | Can you drive?
    easier: 車を運転(する？/しますか。) | Do you drive a car?
    answer: 私は免許はあるけど、ほとんど運転(しないんだ/しません)。 | I have a licence, but I hardly ever drive.
    asked: 運転 免許 車
    hints:
      - (うん、できるよ/はい、できます)。 | Yes, I can.
      - 免許が(ない/ありません)。 | I don't have a licence.
    replies:
      - when: yes+-車 yes+-運転
        say: 私と同じ(だね/ですね)。 | Same as me.
      - when: yes often like 免許
        say: 運転できると、どこでも行けて便利(だね/ですね)。 | It's handy to be able to go anywhere.
      - when: "no"
        say: 日本の都会なら、車がなくても大丈夫(だよ/ですよ)。 | You don't need a car in a Japanese city.
