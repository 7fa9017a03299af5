slug: job-interview
title: The job interview
description: Introduce yourself, make your case and handle an awkward question.
role: a hiring manager at a Japanese company
unit: at-work
level: advanced
register: formal
voice: male
goals: { introduce: Introduce yourself, motive: Say why you applied, ask: Ask a question }
opening: 本日はお越しいただき、ありがとうございます。 | Thank you for coming in today.
states:
  introduce:
    ask: まず、簡単に自己紹介をお願いします。 | First, please introduce yourself briefly.
    easier: お名前をお願いします。 | Your name, please.
    hints:
      - ミラーと申します。本日はよろしくお願いいたします。 | My name is Miller. Thank you for seeing me today.
    replies:
      - when: $name
        goal: introduce
        say: $nameさんですね。よろしくお願いいたします。 | $name. A pleasure to meet you.
  experience:
    ask: これまで、どのようなお仕事をされてきましたか。 | What kind of work have you done so far?
    easier: 前のお仕事は何《なん》ですか。 | What was your last job?
    hints:
      - 5年間、エンジニアとして働いてまいりました。 | I have worked as an engineer for five years.
      - 営業を担当しておりました。 | I was in sales.
    replies:
      - when: 学生 卒業 -経験 新卒
        say: では、これからのご活躍に期待ですね。 | Then your career is all ahead of you.
      - when: $job $field $venue $thing
        say: $itのご経験がおありなんですね。 | $it, I see. That is useful experience.
  motive:
    ask: 弊社を志望された理由をお聞かせください。 | Please tell me why you applied to us.
    easier: どうして、この会社で働きたいですか。 | Why do you want to work here?
    hints:
      - これまでの経験を生かせると考えたからです。 | Because I believe I can put my experience to use.
      - 御社の製品に魅力を感じたからです。 | Because I admire your products.
    replies:
      - when: 製品 商品 サービス 理念 技術 魅力 共感 有名 興味 like 雰囲気
        goal: motive
        say: 弊社に関心を持っていただき、うれしく思います。 | I'm glad that you take an interest in us.
      - when: 経験 生かす 活かす スキル 成長 挑戦 貢献 学ぶ 海外 国際 グローバル 語学 英語 日本 働きたい
        goal: motive
        say: なるほど。意欲がよく伝わりました。 | I see. Your motivation comes across clearly.
      - when: 給料 お金 近い
        goal: motive
        say: 率直なお答えですね。 | That is a frank answer.
  transfer:
    ask: 実は、この職種は大阪勤務になる可能性がございます。転勤は可能ですか。 | This post may in fact be based in Osaka. Could you relocate?
    easier: 大阪で働けますか。 | Can you work in Osaka?
    hints:
      - はい、問題ございません。 | Yes, that would be no problem.
      - 家族と相談させていただけますか。 | May I discuss it with my family?
    replies:
      - when: 相談 考える 検討
        say: もちろんです。お返事は後日で結構です。 | Of course. You can let us know later.
      - when: accept+!難しい 可能 できる either
        say: それは心強いです。 | That is good to hear.
      - when: unavailable 東京
        say: 承知しました。ご希望は考慮いたします。 | Understood. We'll take that into account.
  ask:
    ask: 最後に、何かご質問はございますか。 | Finally, do you have any questions?
    easier: 聞きたいことはありますか。 | Is there anything you'd like to ask?
    hints:
      - 入社後の研修について伺えますか。 | May I ask about training for new staff?
      - 結果はいつごろいただけますか。 | When might I hear the result?
    replies:
      - when: 研修 勉強 準備
        goal: ask
        say: 最初の3か月は、先輩がついて指導いたします。 | A senior colleague guides you for the first three months.
      - when: 結果 連絡
        goal: ask
        say: 1週間以内にメールでご連絡いたします。 | We'll e-mail you within a week.
      - when: 残業 休み 休暇 勤務時間 リモート 在宅 給料 給与
        goal: ask
        say: 条件は、こちらの資料にまとめてございます。どうぞお持ちください。 | The terms are all in this document. Please take it with you.
      - when: チーム 雰囲気 外国人 社員 職場
        goal: ask
        say: 10名ほどのチームで、外国出身の社員も3名おります。 | It's a team of about ten, three of them from abroad.
      - when: question 教えて
        goal: ask
        say: その点は私ではお答えできませんので、確認してご連絡いたします。 | I can't answer that myself, so I'll check and get back to you.
      - when: no nothing 大丈夫
        say: 承知しました。 | Very well.
  goodbye:
    ask: 面接は以上です。お疲れさまでした。 | That concludes the interview. Thank you.
    easier: 本日はありがとうございました。 | Thank you for today.
    hints:
      - 本日は貴重なお時間をありがとうございました。 | Thank you for your valuable time today.
    replies:
      - when: closing
        say: お気をつけてお帰りください。 | Have a safe journey home.
