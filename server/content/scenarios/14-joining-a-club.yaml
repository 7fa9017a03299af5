slug: joining-a-club
title: Joining a club
description: You visit the community centre to find a class that suits you.
role: a receptionist at a community centre
unit: hobbies
level: elementary
register: polite
voice: female
goals: { interest: Say what you enjoy, experience: Describe your experience, book: Book a trial }
opening: こんにちは。いろいろな教室がありますよ。 | Hello. We run all sorts of classes.
states:
  interest:
    ask: どんなことに興味がありますか。 | What are you interested in?
    easier: スポーツと音楽、どちらが好きですか。 | Which do you prefer, sport or music?
    hints:
      - テニスをやってみたいです。 | I'd like to try tennis.
      - 料理に興味があります。 | I'm interested in cooking.
    replies:
      - when: activity $thing
        goal: interest
        remember: interest
        say: $itですね。ちょうど教室があります。 | $it? We have just the class.
  experience:
    ask: $interestの経験はありますか。 | Do you have any experience of $interest?
    easier: 前にやったことがありますか。 | Have you done it before?
    hints:
      - いいえ、初めてです。 | No, it's my first time.
      - 3年ぐらいやっていました。 | I did it for about three years.
    replies:
      - when: $duration
        goal: experience
        say: $durationですか。では、経験者のクラスがいいですね。 | $duration? Then the experienced class would suit you.
      - when: 初めて 初心者 no
        goal: experience
        say: 大丈夫です。初めての方《かた》も多いですよ。 | That's fine. We get lots of beginners.
      - when: yes 少し ちょっと 子供 昔 高校 学生 大学 やる often
        goal: experience
        say: 経験があるなら、すぐ慣れますよ。 | With some experience, you'll soon settle in.
  day:
    ask: 体験レッスンは火曜日と土曜日です。どちらがいいですか。 | Trial lessons are on Tuesdays and Saturdays. Which suits you?
    easier: 火曜日ですか、土曜日ですか。 | Tuesday or Saturday?
    hints:
      - 土曜日がいいです。 | Saturday would be good.
      - 火曜日でお願いします。 | Tuesday, please.
    replies:
      - when: 土曜 週末 -火曜
        say: あ、すみません。今週の土曜日はいっぱいでした。 | Oh, I'm sorry. This Saturday is full.
      - when: 火曜 either 平日 -土曜
        goal: book
        next: questions
        say: では、火曜日の7時にお待ちしています。 | We'll see you on Tuesday at seven, then.
  full:
    ask: 来週の土曜日でもいいですか。 | Would next Saturday be all right?
    easier: 来週は大丈夫ですか。 | Is next week OK?
    hints:
      - はい、来週で大丈夫です。 | Yes, next week is fine.
      - じゃあ、火曜日にします。 | I'll take Tuesday, then.
    replies:
      - when: 火曜
        goal: book
        say: では、火曜日で予約しますね。 | I'll book you in for Tuesday, then.
      - when: $day+!土曜 平日
        next: stay
        say: 体験は火曜日と土曜日だけなんです。どちらかは、いかがですか。 | Trials are only on Tuesdays and Saturdays. Could you do either?
      - when: accept 来週 土曜
        goal: book
        say: では、来週の土曜日で予約しますね。 | I'll book you in for next Saturday, then.
      - when: unavailable
        say: では、空《あ》きが出たらご連絡しますね。 | Then we'll let you know when a place comes up.
  questions:
    ask: 何か質問はありますか。 | Do you have any questions?
    easier: ほかは大丈夫ですか。 | Is that everything?
    hints:
      - 何《なに》を持っていけばいいですか。 | What should I bring?
      - 大丈夫です。ありがとうございます。 | That's all, thank you.
    replies:
      - when: no_thanks closing
        say: では、お待ちしています。 | We look forward to seeing you.
      - when: 持つ 必要
        next: stay
        say: 飲み物だけ持ってきてください。 | Just bring something to drink.
anytime:
  - when: ask_price お金+question
    say: 体験は無料で、そのあとは月《つき》3000円です。 | The trial is free, and then it's 3,000 yen a month.
  - when: ask_when ask_how_long
    say: 夜7時から1時間です。 | It's one hour, from seven in the evening.
  - when: どんな+教室 ask_advice
    say: テニス、ヨガ、料理、書道などがあります。 | There's tennis, yoga, cooking, calligraphy and more.
  - when: 持つ+question 必要+question 借りる+question 道具 ~ラケット
    say: 道具はお貸しします。飲み物だけ持ってきてください。 | We lend you the equipment. Just bring a drink.
