slug: drinks
title: Coffee or tea
keywords: 飲み物 beverage カフェ
related: [sweets, breakfast, relaxing]
states:
  favourite:
    ask: ふだん、何《なに》をよく(飲む？/飲みますか。) | What do you usually drink?
    easier: コーヒーとお茶、どっちが好き(？/ですか。) | Coffee or tea?
    answer: 私は毎朝、ブラックコーヒーを(飲むよ/飲みます)。 | I have black coffee every morning.
    asked: 飲み物 何+飲む コーヒー
    hints:
      - コーヒーをよく(飲むよ/飲みます)。 | I drink a lot of coffee.
      - お茶が好き(/です)。 | I like green tea.
    replies:
      - when: beverage $thing
        remember: usual_drink
        say: $it(か。いいね/ですか。いいですね)。 | $it? Good choice.
  cafe:
    ask: カフェにはよく(行く？/行きますか。) | Do you go to cafés much?
    easier: カフェは好き(？/ですか。) | Do you like cafés?
    answer: 私は近所の古い喫茶店がお気に入り(なんだ/です)。 | My favourite is an old coffee shop near home.
    asked: カフェ 喫茶店
    hints:
      - 週末によく(行くよ/行きます)。 | I often go at weekends.
      - あまり(行かない/行きません)。 | Not much.
    replies:
      - when: no rarely home
        say:
          - 家で飲む$usual_drinkが一番(かもね/かもしれませんね)。 | Maybe $usual_drink at home is best.
          - 家で飲むほうが安い(しね/ですしね)。 | It's cheaper at home, after all.
      - when: yes often sometimes like
        say: カフェにいると、落ち着(くよね/きますよね)。 | Cafés are so calming.
  alcohol:
    ask: お酒は(飲む？/飲みますか。) | Do you drink alcohol?
    easier: ビールやワインは好き(？/ですか。) | Do you like beer or wine?
    answer: 私は弱いから、梅酒を1杯だけ(飲むよ/飲みます)。 | I'm a lightweight, so I have just one plum wine.
    asked: $alcohol
    hints:
      - ビールが好き(/です)。 | I like beer.
      - お酒は(飲まない/飲みません)。 | I don't drink.
    replies:
      - when: $alcohol+!酒
        say: $it(か。ごはんに合うよね/ですか。ごはんに合いますよね)。 | $it? It goes well with a meal.
      - when: no rarely 弱い 未成年
        say: 飲まなくても、十分《じゅうぶん》楽しめ(るよね/ますよね)。 | You can have plenty of fun without it.
      - when: yes sometimes often like
        say: 楽しく飲むのが一番(だね/ですね)。 | The main thing is to enjoy it.
