slug: films
title: Films
keywords: 映画 映画館 $genre+見る
related: [television, books, anime]
states:
  genre:
    ask: どんな映画が好き(？/ですか。) | What kind of films do you like?
    easier: アクションとコメディ、どっちが好き(？/ですか。) | Action or comedy?
    answer: 私はジブリが好き(/です)。トトロは10回(見たよ/見ました)。 | I like Ghibli. I've seen Totoro ten times.
    asked: 映画+!映画館
    hints:
      - コメディが好き(だよ/です)。 | I like comedies.
      - アクション映画をよく(見る/見ます)。 | I often watch action films.
    replies:
      - when: ホラー 怖い
        say: (すごい！私は怖くて見られないよ/すごいですね。私は怖くて見られません)。 | Wow. I'm too scared to watch those.
      - when: $genre $title アニメ+$hobby
        remember: liked_thing
        say: $it、おもしろい(よね/ですよね)。 | $it, great fun!
      - when: rarely -見る -映画
        next: end
        say: 映画はあまり見ないん(だね/ですね)。 | So you're not much of a film person.
      - when: $japan $country
        say: $itの映画(か。いいね/ですか。いいですね)。 | Films from $it? Nice.
      - when: $thing
        say: $it(か。詳しくないけど、気になるな/ですか。詳しくないですが、気になります)。 | $it? I don't know much about that, but I'm curious.
  where:
    ask: 映画館と家、どっちで見ることが多い(？/ですか。) | Do you mostly watch at the cinema or at home?
    easier: 映画館に(行く？/行きますか。) | Do you go to the cinema?
    answer: 私は映画館派。ポップコーンは必ず(買うよ/買います)。 | I'm a cinema person, and I always buy popcorn.
    asked: 映画館
    hints:
      - 家で見ることが多い(/です)。 | Mostly at home.
      - 映画館で(見るよ/見ます)。 | At the cinema.
    replies:
      - when: home ネットフリックス パソコン テレビ スマホ no
        say: 家だと、好きなときに止められていい(よね/ですよね)。 | At home you can pause whenever you like.
      - when: 映画館 yes
        say: 大きい画面は、やっぱり迫力が(あるよね/ありますよね)。 | Nothing beats the big screen.
  japanese:
    ask: 日本の映画は見たこと(ある？/がありますか。) | Have you seen any Japanese films?
    easier: ジブリは知って(る？/いますか。) | Do you know Ghibli?
    answer: 私のおすすめは「魔女の宅急便」(だよ/です)。 | I recommend Kiki's Delivery Service.
    asked: 映画+ask_advice
    hints:
      - トトロを(見たよ/見ました)。 | I've seen Totoro.
      - まだ(ない/ありません)。 | Not yet.
    replies:
      - when: $title
        say: $it、いい(よね/ですよね)。 | $it is wonderful.
      - when: "no"
        say: 日本語の勉強にもなるから、ぜひ見て(みて/みてください)。 | Do try one. It's good for your Japanese, too.
      - when: yes $thing
        say: 見たことがあるん(だ。うれしいな/ですね。うれしいです)。 | So you have. That makes me happy.
