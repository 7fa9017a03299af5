slug: sharing-chores
title: Sharing the chores
description: Your flatmate Aya wants to sort out this evening's dinner and housework.
role: Aya, the learner's flatmate
unit: daily-life
level: elementary
register: casual
voice: female
goals: { time: Say when you're back, chore: Take a chore, shop: Help with dinner }
opening: あ、出かけるの？ | Oh, are you heading out?
states:
  time:
    ask: 今日、何時ごろ帰ってくる？ | What time will you be back today?
    easier: 帰るのは6時？7時？ | Back at six? Seven?
    hints:
      - 7時ごろ帰るよ。 | I'll be back around seven.
      - 今日はちょっと遅くなる。 | I'll be a bit late today.
    replies:
      - when: $time
        goal: time
        say: $timeね、了解。 | $time, got it.
      - when: 遅い 夜 残業
        goal: time
        say: 遅くなるんだ。了解。 | A late one, then. Got it.
      - when: 早い 夕方 すぐ 昼 いつも 午後
        goal: time
        say: じゃあ、晩ごはんに間に合うね。 | You'll be in time for dinner, then.
  chore:
    ask: 掃除と洗濯、どっちかお願いしていい？ | Could you do either the cleaning or the laundry?
    easier: 掃除する？洗濯する？ | Cleaning or laundry?
    hints:
      - じゃあ、洗濯するね。 | I'll do the laundry, then.
      - 掃除は私がやるよ。 | I'll do the cleaning.
    replies:
      - when: $chore
        goal: chore
        say: ありがとう！じゃあ、$choreはよろしくね。 | Thanks! I'll leave the $chore to you.
      - when: either accept
        goal: chore
        say: 助かる！じゃあ、洗濯をお願い。 | That's a help! The laundry, then, please.
      - when: unavailable hard
        say: そっか。じゃあ、今日は私がやっとくね。 | Oh, OK. I'll do them today, then.
  dinner:
    ask: 晩ごはん、何《なに》がいい？ | What do you want for dinner?
    easier: カレーとパスタ、どっちがいい？ | Curry or pasta?
    hints:
      - カレーが食べたい。 | I'd like curry.
      - なんでもいいよ。 | Anything's fine.
    replies:
      - when: edible $thing
        say: $itね、いいよ。 | $it, sure.
      - when: either 任せる
        say: それが一番困るんだけど。じゃあ、カレーね。 | That's the least helpful answer. Curry, then.
      - when: -要る 外で 食べてくる
        say: わかった、私の分だけ作るね。 | OK, I'll just cook for myself.
  shop:
    ask: あ、冷蔵庫が空《から》っぽ！帰りにスーパー寄れる？ | Oh, the fridge is empty! Can you stop at the supermarket on your way back?
    easier: 買い物、お願いできる？ | Can you do the shopping?
    hints:
      - いいよ。何《なに》を買えばいい？ | Sure. What should I get?
      - ごめん、今日は無理かも。 | Sorry, I probably can't today.
    replies:
      - when: accept 買う 寄る 要る+question 必要 行く
        goal: shop
        say: ありがとう。卵と玉ねぎをお願い。 | Thanks. Eggs and onions, please.
      - when: unavailable
        say: そっか、じゃあ私が行くね。 | OK, I'll go, then.
  goodbye:
    ask: じゃあ、いってらっしゃい！ | Right, see you later!
    easier: 気をつけてね。 | Take care.
    hints:
      - いってきます！ | See you later!
    replies:
      - when: closing あとで
        say: うん、またあとでね。 | Yep, see you tonight.
