slug: learning-japanese
title: Learning Japanese
keywords: 日本語 漢字 勉強 文法
related: [visiting-japan, anime, school-days]
states:
  why:
    ask: どうして日本語を勉強して(るの？/いるんですか。) | Why are you learning Japanese?
    easier: 日本語は、仕事のため(？趣味？/ですか。趣味ですか。) | Is Japanese for work, or a hobby?
    answer: 私は旅行のために、中国語を少し勉強して(るよ/います)。 | I'm learning a little Chinese for travelling.
    asked: 勉強 外国語
    hints:
      - アニメが好き(だから/だからです)。 | Because I like anime.
      - 日本で働きたい(から/からです)。 | Because I want to work in Japan.
    replies:
      - when: アニメ 漫画 ゲーム ドラマ 音楽 映画 $title
        say: 好きなものがあると、続けやすい(よね/ですよね)。 | It's easier to keep going when there's something you love.
      - when: work 住む 留学 大学
        say: 目標があるん(だね。応援してるよ/ですね。応援しています)。 | So you have a goal. I'm rooting for you.
      - when: person 日本人 話す
        say: 直接話せたら、うれしい(よね/ですよね)。 | It's wonderful to be able to talk to people directly.
      - when: 旅行 行く
        say: 話せると、旅行がもっと楽しくなる(よ/と思います)。 | Speaking it makes a trip much more fun.
      - when: 文化 趣味 like good 興味
        say: そう言ってもらえると、うれしい(な/です)。 | It makes me happy to hear that.
  how_long:
    ask: どのくらい勉強して(るの？/いますか。) | How long have you been studying?
    easier: 1年ぐらい(？/ですか。) | About a year?
    answer: 私の中国語は、まだ半年(だよ/です)。 | I've only done six months of Chinese.
    hints:
      - 1年ぐらい(/です)。 | About a year.
      - 3か月(だよ/です)。 | Three months.
    replies:
      - when: $duration
        say: $duration(か。がんばってるね/ですか。がんばっていますね)。 | $duration? You're doing well.
      - when: 半年 去年 今年 最近 始める 先月 から yes 長い 少し
        say: その調子で続けて(ね/くださいね)。 | Keep it up.
  hardest:
    ask: 日本語で一番難しいのは(何《なに》？/何《なん》ですか。) | What's the hardest thing about Japanese?
    easier: 漢字と文法、どっちが難しい(？/ですか。) | Which is harder, kanji or grammar?
    answer: 私も、敬語はときどき(間違えるよ/間違えます)。 | Even I get keigo wrong sometimes.
    asked: 難しい+日本語 敬語 漢字
    hints:
      - 漢字が難しい(/です)。 | Kanji are hard.
      - 話すのが難しい(/です)。 | Speaking is hard.
    replies:
      - when: ~漢字 ~書く ~読む ~カタカナ
        say: 文字が多い(よね。日本人も漢字を忘れるよ/ですよね。日本人も漢字を忘れますよ)。 | There are so many characters. Japanese people forget kanji too.
      - when: ~話す ~会話 ~発音 ~聞く ~リスニング 聞き取り 速い アクセント
        say: 毎日少しずつ話せば、きっと(慣れるよ/慣れますよ)。 | Talk a little every day and you'll get used to it.
      - when: ~文法 ~助詞 ~敬語 ~単語 ~言葉 ~動詞 either
        say: 使いながら覚えるのが一番(だよ/ですよ)。 | The best way to learn it is to use it.
