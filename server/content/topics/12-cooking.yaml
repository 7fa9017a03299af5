slug: cooking
title: Cooking
keywords: 料理 自炊 作る+edible
related: [food, breakfast, housework]
states:
  cook:
    ask: 料理はよく(する？/しますか。) | Do you cook much?
    easier: 家でごはんを(作る？/作りますか。) | Do you make meals at home?
    answer: 私は夜だけ、簡単なものを(作るよ/作ります)。 | I make something simple in the evenings.
    asked: 料理+!得意 自炊
    hints:
      - 毎日(作るよ/作ります)。 | I cook every day.
      - あまり(しない/しません)。 | Not much.
    replies:
      - when: no rarely 下手 外食 コンビニ
        next: wish
        say: 毎日作るのは大変(だよね/ですよね)。 | Cooking every day is hard work.
      - when: sometimes
        say: 時間があるときに作るん(だね/ですね)。 | So you cook when you have time.
      - when: yes often like 作る
        say: (えらいね！/すばらしいですね。) | Good for you!
  speciality:
    ask: 得意な料理は(何《なに》？/何《なん》ですか。) | What's your best dish?
    easier: 何《なに》をよく(作る？/作りますか。) | What do you often make?
    answer: 私の得意料理はオムライス(だよ/です)。 | My best dish is omurice.
    asked: 得意 何+作る
    hints:
      - パスタが得意(だよ/です)。 | I'm good at pasta.
      - よくカレーを(作る/作ります)。 | I often make curry.
    replies:
      - when: edible $thing
        say: $it(か。食べてみたいな/ですか。食べてみたいです)。 | $it? I'd love to try yours.
  wish:
    ask: 作ってみたい日本料理は(ある？/ありますか。) | Is there a Japanese dish you'd like to try making?
    easier: 餃子や寿司を作ってみたい(？/ですか。) | Would you like to make gyoza or sushi?
    answer: 私はいつか、そばを粉《こな》から作って(みたいな/みたいです)。 | One day I want to make soba from scratch.
    hints:
      - 餃子を作ってみたい(/です)。 | I'd like to make gyoza.
    replies:
      - when: edible $thing
        say: $it、うまくできたら教えて(ね/くださいね)。 | Let me know how the $it turns out.
      - when: no 食べるだけ
        say: 食べるほうが楽しい(よね/ですよね)。 | Eating is more fun, isn't it?
      - when: "yes"
        say: ぜひ挑戦して(みて/みてください)。 | Do give it a go.
