slug: first-meeting
title: Nice to meet you
description: You are at a language exchange, and someone comes over to say hello.
role: Sato, a friendly woman at a language exchange
unit: meeting-people
level: beginner
register: polite
voice: female
goals: { name: Give your name, origin: Say where you're from, ask: Ask her something }
opening: はじめまして。佐藤です。 | Nice to meet you. I'm Sato.
intents:
  ask_origin: 出身+question どこ+question どちら+question
  ask_job: 仕事+question 学生+question 何+する+question
  ask_hobby: 趣味+question 好き+question
states:
  name:
    ask: お名前は？ | What's your name?
    easier: 私は佐藤です。あなたは？ | I'm Sato. And you?
    hints:
      - はじめまして。サムです。 | Nice to meet you. I'm Sam.
      - アンナといいます。 | My name is Anna.
    replies:
      - when: $name
        goal: name
        remember: learner_name
        say: $nameさんですね。よろしくお願いします。 | $name, is it? Pleased to meet you.
  origin:
    ask: ご出身はどちらですか。 | Where are you from?
    easier: 国はどこですか。アメリカですか、イギリスですか。 | Which country? America? Britain?
    may_be_answered_early: true
    hints:
      - イギリスから来ました。 | I'm from Britain.
      - カナダです。 | Canada.
    replies:
      - when: abroad
        goal: origin
        say: $itですか。行ってみたいです。 | $it? I'd love to go.
      - when: $japan_place $japan $thing+!$name $thing+来る $thing+出身
        goal: origin
        say: $itからですか。 | From $it, are you?
  job:
    ask: 学生さんですよね？ | You're a student, aren't you?
    easier: 学生ですか、会社員ですか。 | Are you a student or an office worker?
    hints:
      - いいえ、会社員です。 | No, I'm an office worker.
      - はい、学生です。 | Yes, I'm a student.
    replies:
      - when: $job
        say: あ、$jobですか。失礼しました。 | Oh, you're $job. My mistake.
      - when: 学生 大学生 留学生 高校生 yes
        say: やっぱり。勉強、がんばってください。 | I thought so. Good luck with your studies.
      - when: no work
        say: あ、違いましたか。失礼しました。 | Oh, you're not? My mistake.
  ask:
    ask: 私にも、何か聞いてください。 | Now ask me something.
    easier: 私の出身や仕事を聞いてください。 | Ask where I'm from, or what I do.
    hints:
      - ご出身はどちらですか。 | Where are you from?
      - お仕事は何《なん》ですか。 | What do you do?
    replies:
      - when: ask_job
        goal: ask
        say: 看護師です。病院で働いています。 | I'm a nurse. I work at a hospital.
      - when: ask_origin 住む+question
        goal: ask
        say: 大阪出身です。今は東京に住んでいます。 | I'm from Osaka. I live in Tokyo now.
      - when: ask_hobby
        goal: ask
        say: 料理と旅行が好きです。 | I like cooking and travelling.
      - when: 何歳 なんさい いくつ
        goal: ask
        say: 30歳です。 | I'm thirty.
  goodbye:
    ask: あ、もう時間ですね。また話しましょう。 | Oh, time's up. Let's talk again.
    easier: では、また。 | See you, then.
    hints:
      - はい、ありがとうございました。 | Yes, thank you.
      - また会いましょう。 | Let's meet again.
    replies:
      - when: closing 会う 話す また 楽しい
        say:
          - $learner_nameさん、ありがとうございました。 | Thank you, $learner_name.
anytime:
  - when: ask_back+question 佐藤+question
    goal: ask
    say: 私は大阪出身で、看護師です。 | I'm from Osaka, and I'm a nurse.
