slug: relaxing
title: Switching off
keywords: ストレス リラックス 疲れる 風呂
related: [sleep, music, weekend]
states:
  today:
    ask: 今日の調子はどう(？/ですか。) | How are you feeling today?
    easier: 今日は元気(？/ですか。) | Are you well today?
    answer: 私は元気(だよ。よく寝たから/です。よく寝たので)。 | I'm well. I had a good sleep.
    hints:
      - 元気(だよ/です)。 | I'm well.
      - ちょっと疲れて(る/います)。 | I'm a bit tired.
    replies:
      - when: hard bad 眠い no 悪い
        say: そんな日に来てくれて、(ありがとう/ありがとうございます)。 | Thank you for coming even on a day like that.
      - when: so_so
        say: ふつうの日も、いい日(だよね/ですよね)。 | An ordinary day is a good day too.
      - when: well yes
        say: それは(よかった！/よかったです。) | I'm glad!
  method:
    ask: 疲れたとき、どうやってリラックス(する？/しますか。) | How do you relax when you're tired?
    easier: 音楽を聞いたり、寝たり(する？/しますか。) | Do you listen to music, or sleep?
    answer: 私は猫をなでると、元気に(なるよ/なります)。 | Stroking my cat puts me right.
    asked: リラックス ストレス
    hints:
      - 音楽を(聞くよ/聞きます)。 | I listen to music.
      - たくさん(寝る/寝ます)。 | I sleep a lot.
    replies:
      - when: activity edible beverage
        say: $it(か。効きそうだね/ですか。効きそうですね)。 | $it? I bet that works.
      - when: $animal
        say: 動物には、癒《いや》され(るよね/ますよね)。 | Animals are so soothing.
      - when: rest 風呂 シャワー 瞑想 話す yes nothing
        say: それが一番(だよね/ですよね)。 | There's nothing better.
  bath:
    ask: お風呂とシャワー、どっちが好き(？/ですか。) | Do you prefer baths or showers?
    easier: お風呂に(入る？/入りますか。) | Do you take baths?
    answer: 私は毎晩、30分お風呂に(入るよ/入ります)。 | I have a half-hour bath every night.
    asked: 風呂 シャワー
    hints:
      - お風呂が好き(/です)。 | I like baths.
      - いつもシャワー(だよ/です)。 | I always shower.
    replies:
      - when: シャワー no
        say: シャワーは早くて楽《らく》(だよね/ですよね)。 | Showers are quick and easy.
      - when: 風呂 お風呂 yes
        say: 体が温まって、よく眠れ(るよね/ますよね)。 | It warms you up and helps you sleep.
