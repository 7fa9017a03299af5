slug: new-neighbour
title: The new neighbour
description: You have just moved in, and you meet the man next door on the stairs.
role: Tanaka, a kind older man who lives next door and is a little hard of hearing
unit: meeting-people
level: beginner
register: polite
voice: male
goals: { greet: Say hello, name: Get your name across, thank: Thank him }
states:
  greet:
    ask: おはようございます。新しい方《かた》ですか。 | Good morning. Are you new here?
    easier: おはようございます。 | Good morning.
    hints:
      - はい、おはようございます。 | Yes, good morning.
      - はじめまして。 | Nice to meet you.
    replies:
      - when: greeting yes pleased_to_meet 引っ越す 来る $name
        goal: greet
        say: となりの田中です。 | I'm Tanaka, from next door.
  name:
    ask: お名前は？ | What's your name?
    easier: 私は田中です。あなたは？ | I'm Tanaka. And you?
    may_be_answered_early: true
    hints:
      - マリアです。 | I'm Maria.
      - トムといいます。 | My name is Tom.
    replies:
      - when: $name
  name_again:
    ask: すみません、耳が遠くて。お名前をもう一度いいですか。 | Sorry, I'm a bit deaf. Could you say your name again?
    easier: お名前を、ゆっくりお願いします。 | Your name, slowly, please.
    hints:
      - はい、マリアです。 | Of course. It's Maria.
      - トムです。よろしくお願いします。 | It's Tom. Pleased to meet you.
    replies:
      - when: $name
        goal: name
        say: ああ、$nameさん。よろしくお願いします。 | Ah, $name. Pleased to meet you.
  origin:
    ask: どちらから来ましたか。 | Where have you come from?
    easier: 国はどこですか。 | Which country are you from?
    hints:
      - オーストラリアから来ました。 | I'm from Australia.
      - フランスです。 | France.
    replies:
      - when: abroad
        say: $itですか。ようこそ。 | $it? Welcome!
      - when: $japan_place $thing
        say: $itからですか。ようこそ。 | From $it? Welcome!
  gift:
    ask: これ、みかんです。どうぞ。 | Here, have some mandarins.
    easier: みかんは好きですか。どうぞ。 | Do you like mandarins? Here you are.
    hints:
      - ありがとうございます。 | Thank you.
      - すみません、いただきます。 | That's kind, I will.
    replies:
      - when: dislike 結構 アレルギー no_word
        goal: thank
        say: そうですか。気にしないでください。 | I see. Don't worry about it.
      - when: thanks いただく すみません 嬉しい いいんですか おいしい
        goal: thank
        say: いえいえ。甘いですよ。 | Not at all. They're nice and sweet.
      - when: like yes
        next: stay
        say: よかった。 | Oh, good.
  goodbye:
    ask: では、いってらっしゃい。 | Well, have a good day.
    easier: では、また。 | See you, then.
    hints:
      - いってきます。 | I'm off, then.
      - 失礼します。 | Goodbye.
    replies:
      - when: closing また
        say: はい、気をつけて。 | Take care.
anytime:
  - when: 元気+question
    say: おかげさまで、元気です。 | I'm well, thank you.
  - when: 名前+question
    say: 田中です。 | It's Tanaka.
