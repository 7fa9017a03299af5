slug: weekend-catch-up
title: Weekend catch-up
description: It's Monday, and your friend Mika wants to hear about your weekend.
role: Mika, the learner's close friend
unit: with-friends
level: elementary
register: casual
voice: female
goals: { tell: Say what you did, ask: Ask back, cheer: Cheer her up }
opening: おはよう！ | Morning!
intents:
  ask_weekend: ミカ+question ask_back+question 週末+question 何+する+question どうした なんで 何があった 何かあった
states:
  tell:
    ask: 週末、何《なに》してたの？ | What did you get up to at the weekend?
    easier: 出かけた？家《いえ》にいた？ | Did you go out or stay in?
    hints:
      - 映画を見たよ。 | I saw a film.
      - 家でのんびりしてた。 | I took it easy at home.
    replies:
      - when: work study $chore
        goal: tell
        next: ask
        say: えー、週末なのに？えらいね。 | What, at the weekend? Good for you.
      - when: activity $outing place edible $title
        goal: tell
        say: $itか、いいね！ | $it, nice!
      - when: rest nothing home
        goal: tell
        next: ask
        say: そういう週末も大事だよね。 | You need weekends like that.
      - when: person
        goal: tell
        next: how
        say: $itと会ったんだ。 | So you saw your $it.
      - when: 出かける 遊ぶ 飲む 食べる 行く
        goal: tell
        say: 出かけたんだ、いいね！ | You went out, nice!
  who:
    ask: 誰と？ | Who with?
    easier: ひとりで？友達と？ | On your own, or with friends?
    may_be_answered_early: true
    hints:
      - 友達と行ったよ。 | I went with a friend.
      - ひとりで。 | On my own.
    replies:
      - when: person
        say: $itと一緒だったんだ。 | Oh, with your $it.
      - when: alone
        say: ひとりも気楽でいいよね。 | It's nice and easy on your own.
      - when: $animal $job $thing
        say: へえ、$itと。 | Oh, with $it.
  how:
    ask: どうだった？ | How was it?
    easier: 楽しかった？ | Was it fun?
    hints:
      - すごく楽しかった。 | It was great fun.
      - まあまあだった。 | It was all right.
    replies:
      - when: good yes
        say: よかったじゃん！ | That's great!
      - when: bad hard so_so no
        say: そっか、そういう日もあるよね。 | Ah well, some days are like that.
  ask:
    ask: 私の週末は最悪だったよ。 | My weekend was awful.
    easier: 私の週末のことも聞いてよ。 | Ask me about my weekend, too.
    hints:
      - え、どうしたの？ | Oh, what happened?
      - ミカは何《なに》してたの？ | What did you do, Mika?
    replies:
      - when: ask_weekend question どうして 教えて
        goal: ask
  cheer:
    ask: 楽しみにしてたライブ、台風で中止になっちゃって。 | The gig I'd been looking forward to was cancelled by the typhoon.
    easier: ライブに行けなかったの。悲しい。 | I couldn't go to the gig. I'm sad.
    hints:
      - それは残念だったね。 | That's such a shame.
      - 今度一緒に行こうよ。 | Let's go together next time.
    replies:
      - when: 一緒 行こう 今度 次 カラオケ おごる
        goal: cheer
        say: ほんと？ありがとう、元気出てきた！ | Really? Thanks, I feel better already!
      - when: bad hard かわいそう 元気出して 大丈夫 ドンマイ ショック ごめん まじ
        goal: cheer
        say: ありがとう。聞いてもらったら、すっきりした！ | Thanks. I feel better for telling you!
anytime:
  - when: ミカ+question そっち+question あなた+question
    goal: ask
    next: cheer
    say: 私？それが、最悪だったの。 | Me? It was awful, actually.
