slug: birthdays
title: Birthdays
keywords: 誕生日 プレゼント
related: [holidays, sweets, friends]
states:
  when:
    ask: 誕生日はいつ(？/ですか。) | When's your birthday?
    easier: 誕生日は何月《なんがつ》(？/ですか。) | Which month is your birthday?
    answer: 私は2月10日(/です)。雪まつりのころ(だよ/です)。 | Mine is 10 February, around the Snow Festival.
    asked: 誕生日
    hints:
      - 5月(だよ/です)。 | It's in May.
      - 8月3日(/です)。 | The third of August.
    replies:
      - when: 今日
        say: (えっ、おめでとう！/えっ、おめでとうございます！) | Oh, happy birthday!
      - when: $month $season
        say: $it生まれ(なんだね/なんですね)。 | So you were born in $it.
      - when: 来週 来月 明日 もうすぐ
        say: もうすぐ(だね！/ですね。) | That's soon!
  celebrate:
    ask: 誕生日は、いつもどう(過ごすの？/過ごしますか。) | How do you usually spend your birthday?
    easier: 誕生日にケーキを(食べる？/食べますか。) | Do you have cake on your birthday?
    answer: 私は毎年、ちょっと高いお寿司を(食べるよ/食べます)。 | I treat myself to good sushi every year.
    hints:
      - 家族とケーキを(食べるよ/食べます)。 | I have cake with my family.
      - 特に何も(しない/しません)。 | I don't do anything special.
    replies:
      - when: person
        say: $itと一緒にお祝いするん(だ。いいね/ですね。いいですね)。 | So you celebrate with your $it. Lovely.
      - when: edible activity $outing 食べる 飲む yes
        say: 年《ねん》に一度の楽しみ(だね/ですね)。 | A once-a-year treat.
      - when: no nothing work rest 普通
        say: いつもどおりの誕生日も、悪くない(よね/ですよね)。 | An ordinary birthday isn't bad either.
  present:
    ask: 今までで一番うれしかったプレゼントは(何《なに》？/何《なん》ですか。) | What's the best present you've ever had?
    easier: 去年は何《なに》を(もらった？/もらいましたか。) | What did you get last year?
    answer: 私は、弟がくれた手紙(だな/です)。 | For me, a letter from my brother.
    asked: プレゼント
    hints:
      - 時計を(もらったよ/もらいました)。 | I got a watch.
    replies:
      - when: anything
        say: $it(か。すてきなプレゼントだね/ですか。すてきなプレゼントですね)。 | $it? What a lovely present.
