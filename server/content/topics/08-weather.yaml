slug: weather
title: The weather
keywords: 天気 雨 雪 暑い 寒い 晴れ
related: [seasons, clothes, outdoors]
states:
  today:
    ask: 今日、そっちの天気はどう(？/ですか。) | What's the weather like where you are today?
    easier: 今日は晴れ(？雨？/ですか。雨ですか。) | Is it sunny today, or raining?
    answer: 私はずっと部屋にいて、まだ外を見て(ないんだ/いないんです)。 | I've been indoors and haven't looked outside yet.
    asked: 天気
    hints:
      - 晴れて(るよ/います)。 | It's sunny.
      - 雨が降って(る/います)。 | It's raining.
    replies:
      - when: 雪
        say: 雪(か！転ばないようにね/ですか。転ばないようにしてくださいね)。 | Snow! Mind you don't slip.
      - when: 雨 台風 嵐
        say: 雨(か。傘を忘れないでね/ですか。傘を忘れないでくださいね)。 | Rain? Don't forget your umbrella.
      - when: 寒い 風
        say: 暖かくして(ね/くださいね)。 | Wrap up warm.
      - when: 暑い 蒸し暑い
        say: 暑いん(だ。水をたくさん飲んでね/ですね。水をたくさん飲んでくださいね)。 | So it's hot. Drink plenty of water.
      - when: 曇り 曇る 悪い bad
        say: すっきりしない天気(だね/ですね)。 | A bit gloomy, then.
      - when: 晴れ 晴れる いい 暖かい 涼しい
        say: 気持ちよさそう(だね/ですね)。 | That sounds lovely.
  prefer:
    ask: 暑いのと寒いの、どっちが好き(？/ですか。) | Which do you prefer, heat or cold?
    easier: 夏と冬、どっちがいい(？/ですか。) | Summer or winter?
    answer: 私は札幌育ちだから、寒いのは平気(だよ/です)。 | I grew up in Sapporo, so I don't mind the cold.
    asked: 暑い 寒い
    hints:
      - 寒いほうが好き(/です)。 | I prefer the cold.
      - 暑いほうがいい(な/です)。 | I prefer the heat.
    replies:
      - when: ~either 暖かい 涼しい
        say: ちょうどいいのが一番(だよね/ですよね)。 | Somewhere in between is best.
      - when: 寒い 冬 -暑い
        say: 寒い日の温かい飲み物は最高(だよね/ですよね)。 | Nothing beats a hot drink on a cold day.
      - when: 暑い 夏 -寒い
        say: 暑い日は、アイスがおいしい(よね/ですよね)。 | Ice cream tastes so good on a hot day.
  rainy_day:
    ask: 雨の日は、何《なに》を(するの？/しますか。) | What do you do on rainy days?
    easier: 雨の日は、家に(いる？/いますか。) | Do you stay in when it rains?
    answer: 私は雨の音を聞きながら、本を(読むよ/読みます)。 | I read and listen to the rain.
    asked: 雨の日
    hints:
      - 家で映画を(見るよ/見ます)。 | I watch films at home.
    replies:
      - when: activity $chore $outing
        say: $it(か。雨の日にぴったりだね/ですか。雨の日にぴったりですね)。 | $it? Just right for a rainy day.
      - when: rest home yes nothing 読む study
        say: 雨の日は、家が一番(だよね/ですよね)。 | Home is the best place on a rainy day.
