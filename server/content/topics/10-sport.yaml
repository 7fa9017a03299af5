slug: sport
title: Sport
keywords: スポーツ $sport 試合
related: [health, outdoors, school-days]
states:
  play:
    ask: 何かスポーツは(する？/しますか。) | Do you do any sport?
    easier: サッカーやテニスは(する？/しますか。) | Do you play football or tennis?
    answer: 私は冬にスキーを(するよ/します)。 | I ski in winter.
    asked: スポーツ $sport
    hints:
      - テニスを(するよ/します)。 | I play tennis.
      - あまり(しない/しません)。 | Not really.
    replies:
      - when: $sport
        remember: sport
        say: $it(か。かっこいいね/ですか。かっこいいですね)。 | $it? That's cool.
      - when: no 見るだけ
        next: watch
        say: するほうは、あまり(なんだね/なんですね)。 | So you don't play much.
      - when: ジム 散歩 歩く activity $thing
        say: 体を動かすのは、いいこと(だね/ですね)。 | It's good to keep moving.
      - when: "yes"
        next: stay
        say: (何《なに》をするの？/何《なに》をするんですか。) | Which one?
  since:
    ask:
      - $sportは、いつから(やってるの？/やっていますか。) | How long have you been doing $sport?
      - いつから(やってるの？/やっていますか。) | How long have you been doing it?
    easier: 子どものときから(？/ですか。) | Since you were a child?
    answer: 私は3歳からスキーをして(るよ/います)。 | I've skied since I was three.
    hints:
      - 子どものときから(/です)。 | Since I was a child.
      - 2年前から(/です)。 | For two years.
    replies:
      - when: 子供 小学 中学 高校 昔 小さい $age yes
        say: 長く続けて(るんだね/いるんですね)。 | You've kept it up a long time.
      - when: $duration
        say: $duration(か。続けてるの、えらいね/ですか。続けているのはすごいですね)。 | $duration? Good for you for keeping it up.
      - when: 最近 去年 今年 先月 大学 始める no
        say: これからもっと上手に(なるね/なりますね)。 | You'll only get better from here.
  watch:
    ask: 見るのは好き(？どんなスポーツを見る？/ですか。どんなスポーツを見ますか。) | Do you like watching? Which sports?
    easier: テレビでサッカーを(見る？/見ますか。) | Do you watch football on TV?
    answer: 私はたまに、横浜で野球を(見るよ/見ます)。 | I sometimes watch baseball in Yokohama.
    hints:
      - サッカーをよく(見るよ/見ます)。 | I often watch football.
      - スポーツは(見ない/見ません)。 | I don't watch sport.
    replies:
      - when: $sport
        say: $itは、見ていると熱く(なるよね/なりますよね)。 | $it really gets you going.
      - when: "no"
        say: 見るのは、あまり興味がないん(だね/ですね)。 | So watching isn't your thing.
      - when: yes オリンピック ワールドカップ sometimes
        say: 応援するのは楽しい(よね/ですよね)。 | It's fun to cheer people on.
