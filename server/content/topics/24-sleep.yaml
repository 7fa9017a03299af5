slug: sleep
title: Sleep
keywords: 睡眠 眠い 昼寝 眠れない
related: [breakfast, health, relaxing]
states:
  bedtime:
    ask: いつも何時ごろ(寝る？/寝ますか。) | What time do you usually go to bed?
    easier: 寝るのは、11時ごろ(？/ですか。) | Do you go to bed at about eleven?
    answer: 私は11時には(寝るよ/寝ます)。 | I'm in bed by eleven.
    asked: 寝る+!前
    hints:
      - 11時ごろ(寝るよ/寝ます)。 | At about eleven.
    replies:
      - when: $time
        say: $timeごろ(なんだね/なんですね)。 | About $time, I see.
      - when: 遅い 夜中
        say: 夜ふかし(なんだね/なんですね)。 | So you're a night owl.
      - when: 早い yes $number
        say: 規則正しくて、いい(ね/ですね)。 | That's a good routine.
  before:
    ask: 寝る前に、何《なに》を(する？/しますか。) | What do you do before bed?
    easier: 寝る前にスマホを(見る？/見ますか。) | Do you look at your phone before bed?
    answer: 私はお風呂に入ってから、少し本を(読むよ/読みます)。 | I have a bath and then read a little.
    asked: 寝る前
    hints:
      - スマホを(見るよ/見ます)。 | I look at my phone.
      - 本を(読む/読みます)。 | I read a book.
    replies:
      - when: スマホ 携帯 動画 ユーチューブ ゲーム テレビ SNS インスタ ドラマ アニメ yes
        say: 画面を見ていると、つい遅く(なるよね/なりますよね)。 | It's easy to stay up late in front of a screen.
      - when: 読む 読書 風呂 シャワー 音楽 ストレッチ ヨガ 歯 日記 beverage study
        say: よく眠れそう(だね/ですね)。 | That should help you sleep.
      - when: no nothing すぐ
        say: すぐ寝るのが一番(だね/ですね)。 | Going straight to sleep is best.
  last_night:
    ask: 昨日はよく(眠れた？/眠れましたか。) | Did you sleep well last night?
    easier: 昨日、たくさん(寝た？/寝ましたか。) | Did you get plenty of sleep yesterday?
    answer: 私は夜中に、猫に踏まれて(起きたよ/起きました)。 | My cat trod on me in the night and woke me up.
    asked: 眠れる
    hints:
      - よく(寝たよ/寝ました)。 | I slept well.
      - あまり(眠れなかった/眠れませんでした)。 | I didn't sleep much.
    replies:
      - when: no rarely 眠い 寝不足 だけ しか
        say: 今夜はゆっくり休めるといい(ね/ですね)。 | I hope you get a good rest tonight.
      - when: yes 寝る ぐっすり $duration
        say: それは(よかった/よかったです)。 | I'm glad to hear it.
