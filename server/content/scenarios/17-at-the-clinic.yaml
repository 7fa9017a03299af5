slug: at-the-clinic
title: At the clinic
description: You feel unwell. Tell the doctor what's wrong and get some medicine.
role: a doctor at a small clinic
unit: health
level: intermediate
register: polite
voice: male
goals: { symptom: Describe the symptoms, onset: Say when it began, medicine: Get the right medicine }
opening: どうぞ、おかけください。 | Please, have a seat.
words:
  symptom: { 熱: a fever, 咳/せき: a cough, 鼻水: a runny nose, 頭痛: a headache, 腹痛: stomach ache, 吐き気: nausea, めまい: dizziness, 寒気《さむけ》: chills, 下痢: diarrhoea, くしゃみ: sneezing }
states:
  symptom:
    ask: 今日はどうされましたか。 | What brings you in today?
    easier: どこが痛いですか。頭ですか、喉ですか。 | Where does it hurt? Your head? Your throat?
    hints:
      - 喉が痛くて、咳も出ます。 | I have a sore throat and a cough.
      - お腹が痛いんです。 | My stomach hurts.
    replies:
      - when: $body
        goal: symptom
        say: $bodyですか。それはつらいですね。 | Your $body? That must be unpleasant.
      - when: $symptom ~$symptom+-止まる
        goal: symptom
        say: $symptomですか。それはつらいですね。 | $symptom? That must be unpleasant.
      - when: 風邪 だるい 気持ち悪い 具合 調子 気分 -眠る 痛い ~食欲
        goal: symptom
        say: それはつらいですね。 | That must be unpleasant.
  onset:
    ask: いつからですか。 | Since when?
    easier: 今日からですか、昨日からですか。 | Since today, or since yesterday?
    may_be_answered_early: true
    hints:
      - 昨日の夜からです。 | Since last night.
      - 3日前からです。 | For three days.
    replies:
      - when: 昨日 きのう 今朝 おととい 一昨日 昨夜 ゆうべ 先週 週末 前から $day+から $duration 二日《ふつか》 三日《みっか》 朝から
        goal: onset
        say: わかりました。 | I see.
  fever:
    ask: 熱は測りましたか。 | Have you taken your temperature?
    easier: 熱はありますか。 | Do you have a fever?
    hints:
      - 38度ありました。 | It was 38 degrees.
      - いいえ、測っていません。 | No, I haven't.
    replies:
      - when: -測る まだ
        say: では、測りましょう。37度5分《さんじゅうななどごぶ》ですね。軽い風邪でしょう。 | Let's take it, then. 37.5. It's probably a mild cold.
      - when: no 平熱 36
        say: 熱はないんですね。疲れから来る軽い風邪でしょう。 | No fever, then. It's probably a mild cold from being run down.
      - when: $number yes 少し 熱
        say: なるほど。風邪のようですね。 | I see. It looks like a cold.
  allergy:
    ask: お薬を出します。アレルギーはありますか。 | I'll prescribe something. Do you have any allergies?
    easier: 飲めない薬はありますか。 | Is there any medicine you can't take?
    hints:
      - いいえ、特にありません。 | No, none.
      - ペニシリンのアレルギーがあります。 | I'm allergic to penicillin.
    replies:
      - when: edible $drink $animal -edible+-食べる -$drink+-飲む $thing+!question+!$month+!$day+!$past_day+!$duration+!$time
        say: $itですね。それに気をつけて選びます。 | $it. I'll bear that in mind.
      - when: 花粉 花粉症
        say: 花粉症ですね。それに気をつけて選びます。 | Hay fever. I'll bear that in mind.
      - when: no nothing 大丈夫
        say: では、いつもの薬で大丈夫ですね。 | Then the usual medicine will be fine.
      - when: "yes"
        next: stay
        say: 何《なん》のアレルギーですか。 | What are you allergic to?
  drowsy:
    ask: ただ、この薬は眠くなります。車の運転はしますか。 | This medicine makes you drowsy, though. Do you drive?
    easier: 運転しますか。 | Do you drive?
    hints:
      - はい、毎日運転します。 | Yes, I drive every day.
      - いいえ、しません。 | No, I don't.
    replies:
      - when: -眠い 困る 運転+!no_word
        goal: medicine
        say: では、眠くならない薬にしましょう。食後に飲んでください。お大事に。 | Then I'll give you a non-drowsy one. Take it after meals. Get well soon.
      - when: no 電車 自転車 バス 歩く 大丈夫
        goal: medicine
        say: では、これを1日3回、食後に飲んでください。お大事に。 | Then take this three times a day after meals. Get well soon.
      - when: yes often sometimes 運転
        goal: medicine
        say: では、眠くならない薬にしましょう。食後に飲んでください。お大事に。 | Then I'll give you a non-drowsy one. Take it after meals. Get well soon.
anytime:
  - when: 副作用
    say: 少し眠くなることがあります。 | It can make you a little drowsy.
  - when: 仕事+question 学校+question
    say: 2、3日は休んだほうがいいですね。 | You'd better take two or three days off.
  - when: いつ+飲む 何回
    say: 1日3回、食後です。 | Three times a day, after meals.
