slug: right-platform
title: The right platform
description: You need a train, and you are not sure that this is the right platform.
role: a station attendant
unit: getting-around
level: beginner
register: polite
voice: male
goals: { destination: Say where you're going, platform: Find the platform, time: Ask about the time }
intents:
  ask_platform: 何番 なんばん ホーム+question ask_where どう+行く どの+電車
states:
  destination:
    ask: どうしましたか。どちらまで行きますか。 | Can I help? Where are you going?
    easier: 新宿ですか、横浜ですか。 | Shinjuku or Yokohama?
    hints:
      - 新宿に行きたいです。 | I want to go to Shinjuku.
      - この電車は横浜に行きますか。 | Does this train go to Yokohama?
    replies:
      - when: $japan_place 空港+$venue $outing $thing+行く $thing+まで
        goal: destination
        remember: destination
        say: $itですか。 | $it?
  platform:
    ask: あ、このホームじゃないですよ。 | Oh, this isn't the right platform.
    easier: ここは1番線です。何番線《なんばんせん》か、聞いてください。 | This is platform 1. Ask me which platform you need.
    hints:
      - 何番線《なんばんせん》ですか。 | Which platform is it?
      - どこに行けばいいですか。 | Where should I go?
    replies:
      - when: ask_platform どうすれば どうしたら 教えて
        goal: platform
        say: $destinationは3番線です。階段を上がって、右です。 | Platform 3 for $destination. Go up the stairs and turn right.
      - when: acknowledge 本当 間違える sorry
        next: stay
        say: ええ、よく間違える方《かた》がいます。 | Yes, lots of people make that mistake.
  train:
    ask: 急行と普通、どちらに乗りますか。 | Will you take the express or the local?
    easier: 速い電車がいいですか。 | Do you want the fast train?
    hints:
      - 急行に乗ります。 | I'll take the express.
      - どちらが速いですか。 | Which is faster?
    replies:
      - when: 速い+question 早い+question どちら+question どっち+question 違い
        say: 急行のほうが速いです。料金は同じですよ。 | The express is faster, and the fare is the same.
      - when: 普通 各駅 no
        say: 普通なら、座れますよ。 | You'll get a seat on the local.
      - when: 急行 速い 早い yes either
        say: では、急行がいいですね。 | The express it is.
  time:
    ask: 時間は大丈夫ですか。何か聞きたいことは？ | Are you all right for time? Anything you'd like to ask?
    easier: 電車の時間を知りたいですか。 | Do you want to know the train times?
    hints:
      - 次の電車は何時ですか。 | What time is the next train?
      - どのくらいかかりますか。 | How long does it take?
    replies:
      - when: ask_how_long
        goal: time
        say: $destinationまで、急行で20分ぐらいです。 | About twenty minutes to $destination by express.
      - when: ask_when 次 知りたい
        goal: time
        say: 次は10時15分です。あと5分ですよ。 | The next is at 10:15, in five minutes.
      - when: no_thanks okay thanks
        next: end
        say: では、お気をつけて。 | Have a safe trip, then.
  goodbye:
    ask: 3番線ですよ。わかりましたか。 | Platform 3, remember. Got it?
    easier: 大丈夫ですか。 | Are you all right?
    hints:
      - はい、ありがとうございます。 | Yes, thank you.
    replies:
      - when: closing $number
        say: お気をつけて。 | Have a safe trip.
anytime:
  - when: ask_price
    say: 320円です。 | It's 320 yen.
  - when: 乗り換え 乗り換える
    say: 乗り換えはありません。 | You don't need to change.
  - when: 切符
    say: 切符は改札の横で買えます。 | You can buy tickets beside the gates.
