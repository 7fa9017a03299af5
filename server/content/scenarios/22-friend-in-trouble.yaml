slug: friend-in-trouble
title: A friend needs advice
description: Your friend Nana seems down. Find out why, and tell her what you think.
role: Nana, the learner's close friend, who is unhappy at work
unit: feelings-and-opinions
level: intermediate
register: casual
voice: female
goals: { ask: Ask what's wrong, opinion: Give your opinion, encourage: Encourage her }
states:
  ask:
    ask: はあ。ごめん、今日ちょっと元気なくて。 | Sigh. Sorry, I'm a bit down today.
    easier: ちょっと話、聞いてくれる？ | Can I talk to you about something?
    hints:
      - どうしたの？何《なに》かあった？ | What's wrong? Did something happen?
      - よかったら話、聞くよ。 | I'm here if you want to talk.
    replies:
      - when: question 聞く 話して accept
        goal: ask
        say: ありがとう。 | Thanks.
  sympathy:
    ask: 実は毎日残業で、今日も上司に怒られちゃって。 | I'm doing overtime every day, and my boss told me off again today.
    easier: 仕事が大変なんだ。 | Work is really hard.
    hints:
      - それはつらいね。 | That's rough.
      - え、どうして怒られたの？ | Oh, why were you told off?
    replies:
      - when: どうして なんで なぜ 何+question
        say: 小さいミスなのに、みんなの前でだよ。 | For one tiny mistake, in front of everyone.
      - when: hard bad かわいそう 分かる 大丈夫 嫌 無理しないで 頑張る 気にしない お疲れ そっか そうなんだ 休む
        say: わかってくれる？ | You get it, don't you?
  opinion:
    ask: もう辞めようかと思ってるんだけど、どう思う？ | I'm thinking of quitting. What do you think?
    easier: 辞めたほうがいい？続けたほうがいい？ | Should I quit, or stay?
    hints:
      - 辞めてもいいと思うよ。 | I think it's fine to quit.
      - まず誰かに相談してみたら？ | Why not talk to someone first?
    replies:
      - when: 相談 話す 休む 休み 考える 待つ 続ける -辞める 頑張る もったいない
        goal: opinion
        next: stay_doubt
        say: そっか、すぐ決めなくてもいいのか。 | True, I don't have to decide right away.
      - when: 辞める 転職 探す 新しい accept 健康 大事 大切
        goal: opinion
        say: やっぱりそう思う？ | You think so too?
      - when: unsure 難しい 次第 どうしたい
        goal: opinion
        say: だよね。本当は、辞めたいんだと思う。 | Yeah. Deep down, I think I want to leave.
  quit_doubt:
    ask: でも、次の仕事が見つかるか不安なんだよね。 | But I'm scared I won't find another job.
    easier: 私、大丈夫かな？ | Do you think I'll be OK?
    hints:
      - ナナなら絶対大丈夫だよ。 | You'll be fine, Nana, I know it.
      - 一緒に探すの、手伝うよ。 | I'll help you look.
    replies:
      - when: encourage 見つかる 探す
        goal: encourage
        next: end
        say: ありがとう。話してよかった。今夜、求人見てみる！ | Thank you. I'm glad I told you. I'll look at job ads tonight!
  stay_doubt:
    ask: でも、上司と話すの、怖いんだよね。 | But I'm scared of talking to my boss.
    easier: 私にできるかな？ | Do you think I can do it?
    hints:
      - ナナならできるよ。応援してる。 | You can do it, Nana. I'm behind you.
      - 一緒に練習しようか。 | Shall we practise together?
    replies:
      - when: encourage 練習 メール 同僚 先輩 他の人 ほかの人
        goal: encourage
        say: ありがとう。なんか勇気出てきた。やってみる！ | Thank you. I feel braver now. I'll give it a go!
intents:
  encourage: 大丈夫 できる 応援 頑張る 手伝う 一緒 きっと 絶対 -心配 自信 味方 yes 分かる なんとかなる
