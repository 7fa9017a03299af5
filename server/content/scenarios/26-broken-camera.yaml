slug: broken-camera
title: Owning up
description: You borrowed your friend Haruka's camera, and you dropped it.
role: Haruka, the learner's friend, who lent them her camera
unit: apologies-and-favours
level: advanced
register: casual
voice: female
goals: { confess: Own up, explain: Explain what happened, amend: Make it right }
states:
  confess:
    ask: あ、貸してたカメラ、どうだった？いい写真撮れた？ | Oh, how was the camera I lent you? Get any good shots?
    easier: カメラ、何《なに》かあったの？ | Did something happen to the camera?
    hints:
      - 実は、壊しちゃったんだ。本当にごめん。 | The thing is, I broke it. I'm so sorry.
      - それが、謝らなきゃいけないことがあって。 | About that. I owe you an apology.
    replies:
      - when: 壊す 壊れる 落とす 割れる 傷 -動く 謝る sorry 故障
        goal: confess
        say: えっ、うそでしょ。 | What? You're joking.
      - when: good yes thanks
        next: stay
        say: よかった。あれ、なんか顔色悪くない？ | Good. Hang on, why do you look so pale?
  explain:
    ask: 何《なに》があったの？ちゃんと説明して。 | What happened? Tell me properly.
    easier: 落としたの？ぬらしたの？ | Did you drop it? Get it wet?
    hints:
      - 写真を撮ってたら、手が滑って落としちゃって。 | I was taking a photo and it slipped out of my hand.
      - 急に雨が降ってきて、ぬれちゃったんだ。 | It suddenly rained and it got wet.
    replies:
      - when: 落とす 落ちる 滑る 転ぶ ぶつかる ぶつける ぬれる 濡れる ぬらす 雨 水 こぼす 割れる 踏む 不注意 うっかり
        goal: explain
        say: そっか。わざとじゃないのはわかるけど。 | I see. I know you didn't mean to.
  amend:
    ask: あれ、おじいちゃんにもらった大事なカメラなんだよね。どうするつもり？ | That camera was a present from my grandad. What are you going to do?
    easier: 直してくれる？ | Will you get it fixed?
    hints:
      - 修理代は全部出させて。 | Let me pay for the whole repair.
      - 新しいのを買って返すよ。 | I'll buy you a new one.
    replies:
      - when: 修理 直す 直る yes
        goal: amend
        next: deadline
        say: うん、直るならそれが一番うれしい。 | Yes, if it can be fixed, that's what I'd like most.
      - when: 新しい 買う 弁償 払う お金 同じ
        next: stay
        say: 新しいのじゃ意味ないの。なんとか直せない？ | A new one wouldn't be the same. Can't it be repaired?
      - when: sorry 何《なん》でも どうすれば どうしたら
        next: stay
        say: 気持ちはわかったよ。修理に出してくれる？ | I know you're sorry. Will you take it for repair?
  deadline:
    ask: 来月の旅行で使いたいんだけど、いつお店に持っていける？ | I want it for my trip next month. When can you take it in?
    easier: 明日、持っていける？ | Can you take it in tomorrow?
    hints:
      - 明日の朝、すぐ持っていくよ。 | I'll take it first thing tomorrow.
    replies:
      - when: $day すぐ 今から これから 今週 週末 来週 accept
        say: ありがとう。正直に言ってくれたから、許す。今度ケーキおごってね。 | Thanks. You were honest, so I forgive you. You owe me a cake.
