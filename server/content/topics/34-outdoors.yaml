slug: outdoors
title: The great outdoors
keywords: 自然 キャンプ ハイキング 山 海
related: [travel, seasons, photos]
states:
  prefer:
    ask: 海と山、どっちが好き(？/ですか。) | Which do you prefer, the sea or the mountains?
    easier: 海は好き(？/ですか。) | Do you like the sea?
    answer: 私は山が好き(/です)。帰りに温泉に入《はい》れる(から/ので)。 | I like the mountains, because there's a hot spring on the way home.
    asked: 海 山
    hints:
      - 海が好き(/です)。 | I like the sea.
      - 山のほうが好き(/です)。 | I prefer the mountains.
    replies:
      - when: 山
        say: 山は空気がおいしい(よね/ですよね)。 | The air is so fresh in the mountains.
      - when: 海 yes
        say: 波の音は、落ち着(くよね/きますよね)。 | The sound of the waves is so calming.
  do:
    ask: そこで何《なに》をするのが好き(？/ですか。) | What do you like to do there?
    easier: 泳いだり、歩いたり(する？/しますか。) | Do you swim, or walk?
    answer: 私は景色を見ながら、おにぎりを食べるのが好き(/です)。 | I like eating rice balls with a view.
    hints:
      - 泳ぐのが好き(/です)。 | I like swimming.
      - ハイキングを(するよ/します)。 | I go hiking.
    replies:
      - when: activity
        say: 自然の中で$it、気持ちよさそう(！/ですね。) | $it out in nature sounds wonderful.
      - when: rest 見る 歩く 登る 景色 yes
        say: ぜいたくな時間(だね/ですね)。 | What a way to spend your time.
  camp:
    ask: キャンプをしたことは(ある？/ありますか。) | Have you ever been camping?
    easier: キャンプは好き(？/ですか。) | Do you like camping?
    answer: 私は1回だけ。虫が多くて、びっくり(した/しました)。 | Just once. I was shocked by all the insects.
    asked: キャンプ
    hints:
      - (うん、あるよ/はい、あります)。 | Yes, I have.
      - (ううん、ない/いいえ、ありません)。 | No, I haven't.
    replies:
      - when: "no"
        say: 星がきれいだから、一度はおすすめ(だよ/ですよ)。 | It's worth trying once, for the stars.
      - when: yes like often $occasions 子供
        say: 外で食べるごはんは、特別(だよね/ですよね)。 | Food tastes special outdoors.
