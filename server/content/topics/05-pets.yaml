slug: pets
title: Pets and animals
keywords: ペット 動物 $animal 飼う
related: [family, home, outdoors]
states:
  own:
    ask: ペットは飼って(る？/いますか。) | Do you have any pets?
    easier: 家に犬や猫は(いる？/いますか。) | Do you have a dog or a cat at home?
    answer: 私は、もちという白い猫を飼って(るよ/います)。 | I have a white cat called Mochi.
    asked: ペット 飼う
    hints:
      - 犬を飼って(るよ/います)。 | I have a dog.
      - 飼って(ない/いません)。 | I don't have any.
    replies:
      - when: no 欲しい 飼いたい 昔 前は
        next: prefer
        say: 今はいないん(だね/ですね)。 | So you don't have one at the moment.
      - when: $animal
        say: $it(か。いいなあ！/ですか。いいですね。) | $it? Lovely!
      - when: "yes"
        say: (いいなあ！/いいですね。) | Lovely!
  character:
    ask: どんな子(？/ですか。) | What's your pet like?
    easier: 元気な子(？おとなしい子？/ですか。おとなしい子ですか。) | Lively, or quiet?
    answer: うちのもちは、一日中寝て(るよ/います)。 | My Mochi sleeps all day.
    hints:
      - 元気で、かわいい(よ/です)。 | Lively and sweet.
      - いつも寝て(る/います)。 | Always asleep.
    replies:
      - when: 寝る おとなしい 静か 怖がり
        next: zoo
        say: うちの猫と似て(るかも/いるかもしれません)。 | Sounds a bit like my cat.
      - when: 元気 遊ぶ うるさい いたずら 散歩 食べる
        next: zoo
        say: 毎日にぎやかで楽しそう(だね/ですね)。 | Never a dull day, then.
      - when: good 大きい 小さい $colour $age 賢い 甘《あま》えん坊《ぼう》 名前 $name
        next: zoo
        say: 会って(みたいな/みたいです)。 | I'd love to meet them.
  prefer:
    ask: 飼うなら、犬と猫、どっちがいい(？/ですか。) | If you had one, would it be a dog or a cat?
    easier: 犬と猫、どっちが好き(？/ですか。) | Do you prefer dogs or cats?
    answer: 私はやっぱり猫派(だな/です)。 | I'm a cat person through and through.
    asked: 犬+猫
    hints:
      - 猫がいい(な/です)。 | I'd like a cat.
      - 犬のほうが好き(/です)。 | I prefer dogs.
    replies:
      - when: either+!negative
        say: どっちもかわいい(よね/ですよね)。 | They're both adorable.
      - when: 犬
        say: 犬(か。一緒に散歩できていいよね/ですか。一緒に散歩できていいですよね)。 | Dogs? It's nice to go for walks together.
      - when: $animal
        say: $it、かわいい(よね/ですよね)。 | $it are adorable.
  zoo:
    ask: 動物園で見たい動物は(何《なに》？/何《なん》ですか。) | Which animal do you like to see at the zoo?
    easier: パンダとペンギン、どっちが好き(？/ですか。) | Pandas or penguins?
    answer: 私は、温泉に入るカピバラが好き(/です)。 | I like the capybaras that bathe in hot springs.
    asked: 動物+like
    hints:
      - パンダが見たい(な/です)。 | I want to see the pandas.
    replies:
      - when: $animal
        say: $it、ずっと見ていられ(るよね/ますよね)。 | You could watch $it all day.
      - when: $thing
        say: $it(か。見たことないなあ/ですか。見たことがないです)。 | $it? I've never seen one.
