slug: travel-mishap
title: You won't believe it
description: Your friend Riku wants to hear about a time that a trip went wrong.
role: Riku, the learner's friend, who loves a good story
unit: telling-stories
level: advanced
register: casual
voice: male
goals: { scene: Set the scene, trouble: Tell what went wrong, ending: Say how it ended }
opening: この前、旅行で大変な目にあったんだって？ | I hear you had a nightmare on your trip.
states:
  scene:
    ask: どこ行ったときの話？ | Where was this?
    easier: 京都？海外？どこ行ったの？ | Kyoto? Abroad? Where did you go?
    hints:
      - 先月、友達と京都に行ったときなんだけど。 | It was when I went to Kyoto with a friend last month.
      - タイを旅行してたときの話なんだけどね。 | So, I was travelling in Thailand.
    replies:
      - when: place $outing $thing+行く
        goal: scene
        remember: destination
        say: $itね。うんうん。 | $it, right. Go on.
  trouble:
    ask: で、何《なに》があったの？ | So what happened?
    easier: 何《なに》かなくした？電車に遅れた？ | Did you lose something? Miss a train?
    hints:
      - 気づいたら、財布がなくなってたんだよ。 | I suddenly realised my wallet was gone.
      - 寝坊して、飛行機に乗り遅れちゃって。 | I overslept and missed my flight.
    replies:
      - when: ~$belonging
        goal: trouble
        say: えっ、$it？それは焦るわ。 | What, your $it? I'd have panicked.
      - when: 乗り遅れる 遅れる 寝坊 -間に合う 欠航 キャンセル 止まる 台風 雪 雨
        goal: trouble
        say: うわ、予定めちゃくちゃじゃん。 | Oh no, there go your plans.
      - when: 迷う 迷子 間違える 反対 -分かる
        goal: trouble
        say: うわ、知らない場所でそれはきつい。 | Oh no, that's rough somewhere you don't know.
      - when: 病気 熱 風邪 お腹 けが 痛い 転ぶ 事故
        goal: trouble
        say: えっ、旅先でそれはつらいね。 | Oh no, that's miserable when you're away.
      - when: なくす なくなる 落とす 盗む 忘れる 壊れる ~予約 ~荷物
        goal: trouble
        say: まじで？最悪じゃん。 | Seriously? What a disaster.
  mix_up:
    ask: ちょっと待って、それ、ハワイでの話だっけ？ | Hang on, this was in Hawaii, right?
    easier: 場所はハワイ？ | Was it in Hawaii?
    hints:
      - 違う違う、ちゃんと聞いてよ。 | No, no, pay attention!
      - ハワイじゃないってば。 | I told you, it wasn't Hawaii.
    replies:
      - when: no place+!ハワイ 聞いて 言った
        say: ごめんごめん、$destinationだったね。 | Sorry, sorry, it was $destination.
      - when: yes ハワイ
        say: あ、$destinationって言ってたよね。 | Oh, you did say $destination.
  action:
    ask: それで、どうしたの？ | So what did you do?
    easier: 誰かに助けてもらった？ | Did anyone help you?
    hints:
      - とりあえず、近くの人に聞いてみたんだ。 | First I tried asking someone nearby.
      - しょうがないから、ずっと待ってた。 | There was nothing for it but to wait.
    replies:
      - when: 届く 見つかる 戻ってくる
        goal: ending
        next: end
        say: 見つかったの？よかったあ！それ、一生使えるネタじゃん。 | It turned up? What a relief! You'll be telling that one for life.
      - when: 交番 警察 駅員 聞く 電話 連絡 相談 助ける 頼む 病院 大使館 スタッフ 借りる yes
        say: やっぱり、そういうときは人に頼るのが一番だよね。 | Asking for help really is the best thing at times like that.
      - when: 待つ 探す 戻る 歩く 走る タクシー 買う 泊まる 調べる 次の 寝る 薬 乗る
        say: うわあ、よくがんばったね。 | Wow, you did well.
      - when: 泣く 諦める パニック no
        say: そりゃそうなるよね。 | No wonder.
  ending:
    ask: で、結局どうなったの？ | And how did it end?
    easier: 最後は大丈夫だった？ | Was it all right in the end?
    hints:
      - 結局なんとかなって、今ではいい思い出だよ。 | It worked out in the end, and now it's a good memory.
      - 結局だめで、そのまま帰ってきた。 | It was no good, and I just came home.
    replies:
      - when: 見つかる 戻る 届く 届ける くれる 返す なんとか 無事 間に合う 治る 思い出 着く ある 帰れた good okay
        goal: ending
        say: よかったあ！それ、一生使えるネタじゃん。 | What a relief! You'll be telling that one for life.
      - when: no 諦める bad 帰る 高い
        goal: ending
        say: うわあ、災難だったね。次は$destinationでリベンジしよう。 | What rotten luck. You'll have to give $destination another go.
