slug: clothes
title: Clothes and colours
keywords: ファッション $clothes 色+like
related: [shopping, seasons, weather]
states:
  colour:
    ask: 好きな色は(何《なに》？/何《なん》ですか。) | What's your favourite colour?
    easier: 青と赤、どっちが好き(？/ですか。) | Blue or red?
    answer: 私は緑が好き(だよ/です)。 | I like green.
    asked: 色 何色《なにいろ》
    hints:
      - 青が好き(/です)。 | I like blue.
    replies:
      - when: $colour
        say: $it、いい色(だよね/ですよね)。 | $it is a lovely colour.
      - when: $thing
        say: $it(か。どんな色か、今度見てみるね/ですか。どんな色か、今度見てみます)。 | $it? I'll look that colour up.
  wear:
    ask: ふだんは、どんな服を(着るの？/着ますか。) | What do you usually wear?
    easier: Tシャツとスーツ、どっちをよく(着る？/着ますか。) | Do you wear T-shirts or suits more?
    answer: 私はだいたい、セーターとジーンズ(だよ/です)。 | I'm usually in a jumper and jeans.
    asked: 服
    hints:
      - Tシャツとジーンズ(だよ/です)。 | A T-shirt and jeans.
    replies:
      - when: カジュアル シンプル 楽 動きやすい
        say: 楽《らく》な服が一番(だよね/ですよね)。 | Comfortable clothes are best.
      - when: $colour
        say: $itの服(か。似合いそう/ですか。似合いそうですね)。 | $it clothes? I bet they suit you.
      - when: $clothes $thing
        say: $it(か。似合いそう/ですか。似合いそうですね)。 | $it? I bet that suits you.
  kimono:
    ask: 着物や浴衣を着たことは(ある？/ありますか。) | Have you ever worn a kimono or a yukata?
    easier: 着物を着てみたい(？/ですか。) | Would you like to try on a kimono?
    answer: 私は夏祭りで、毎年浴衣を(着るよ/着ます)。 | I wear a yukata to the summer festival every year.
    asked: 着物 浴衣
    hints:
      - 着てみたい(/です)。 | I'd like to try.
      - 1回(あるよ/あります)。 | Once.
    replies:
      - when: no 着てみたい
        say: 京都や浅草で、借りて着られ(るよ/ますよ)。 | You can hire one in Kyoto or Asakusa.
      - when: yes $occasions 着る
        say: 帯がちょっと苦しい(よね/ですよね)。 | The sash is a bit tight, isn't it?
