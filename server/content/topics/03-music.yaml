slug: music
title: Music
keywords: 音楽 $music $instrument カラオケ 歌 歌う バンド
related: [films, hobbies, commute]
states:
  genre:
    ask: どんな音楽を(聞くの？/聞きますか。) | What kind of music do you listen to?
    easier: ロックとポップス、どっちが好き(？/ですか。) | Rock or pop?
    answer: 私は昔のシティポップをよく(聞くよ/聞きます)。 | I listen to a lot of old city pop.
    asked: 音楽 歌手 バンド
    hints:
      - ロックをよく(聞くよ/聞きます)。 | I listen to a lot of rock.
      - ジャズが好き(/です)。 | I like jazz.
    replies:
      - when: $music
        remember: liked_thing
        say: $it、いい(よね/ですよね)。 | $it is great.
      - when: either 色々 いろいろ いろんな
        say: 幅広く聞くん(だね/ですね)。 | You have broad taste.
      - when: $japan $country
        say: $itの音楽(か。いいね/ですか。いいですね)。 | Music from $it? Nice.
      - when: rarely -聞く -聴く -音楽
        next: end
        say: 静かなほうが好きな人も(いるよね/いますよね)。 | Some people prefer the quiet.
      - when: $thing
        say: $it(か。詳しくないから、今度聞いてみるね/ですか。詳しくないので、今度聞いてみます)。 | $it? I don't know much about that, so I'll have a listen.
  instrument:
    ask: 何か楽器は(できる？/できますか。) | Can you play an instrument?
    easier: ピアノは(弾《ひ》ける？/弾けますか。) | Can you play the piano?
    answer: 私は子どものころ、ピアノを習って(たよ/いました)。 | I had piano lessons as a child.
    asked: 楽器 $instrument
    hints:
      - ギターが少し(弾《ひ》けるよ/弾けます)。 | I play the guitar a little.
      - 何も(できない/できません)。 | I can't play anything.
    replies:
      - when: $instrument
        say: $it(か。かっこいいね！/ですか。かっこいいですね。) | $it? That's cool!
      - when: 歌う 歌
        say: 歌も立派な楽器(だよ/ですよ)。 | The voice is an instrument too.
      - when: "no"
        say: 聞くだけでも、十分《じゅうぶん》楽しい(よね/ですよね)。 | Just listening is fun enough.
      - when: yes 少し
        say: (すごい！いつか聞かせてね/すごいですね。いつか聞かせてください)。 | Impressive! Play for me some time.
  karaoke:
    ask: カラオケは好き(？/ですか。) | Do you like karaoke?
    easier: 歌を(歌う？/歌いますか。) | Do you sing?
    answer: 私は下手だけど、カラオケは大好き(/です)。 | I'm bad at it, but I love karaoke.
    asked: カラオケ 歌う
    hints:
      - (うん、大好き/はい、大好きです)。 | Yes, I love it.
      - 歌は苦手(/です)。 | I'm not good at singing.
    replies:
      - when: ことない ことがない ことがありません
        say: 一度行くと、はまるかも(よ/しれませんよ)。 | Go once and you may be hooked.
      - when: no dislike 恥ずかしい 下手
        say: 人の前で歌うのは、緊張(するよね/しますよね)。 | Singing in front of people is nerve-racking.
      - when: yes like good sometimes often
        say: 歌うと、すっきり(するよね/しますよね)。 | Singing makes you feel so much better.
