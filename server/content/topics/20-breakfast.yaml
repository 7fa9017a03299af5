slug: breakfast
title: Mornings
keywords: 朝ごはん 朝ご飯 朝食 起きる
related: [sleep, drinks, commute]
states:
  wake:
    ask: 毎朝、何時に(起きる？/起きますか。) | What time do you get up?
    easier: 起きるのは、7時ごろ(？/ですか。) | Do you get up at about seven?
    answer: 私は6時に、猫に起こされ(るよ/ます)。 | My cat wakes me at six.
    asked: 起きる
    hints:
      - 7時に(起きるよ/起きます)。 | I get up at seven.
      - 6時半ごろ(/です)。 | At about half past six.
    replies:
      - when: $time+4時 $time+5時 $time+五時 $time+ごじ
        say: $time(！早起きだね/ですか。早起きですね)。 | $time! You're an early bird.
      - when: $time
        say: $time(なんだね/なんですね)。 | $time, I see.
      - when: 早い 遅い 昼 違う 日による yes $number
        say: 自分のリズムが一番(だよね/ですよね)。 | Your own rhythm is best.
  eat:
    ask: 朝ごはんは、何《なに》を(食べる？/食べますか。) | What do you have for breakfast?
    easier: 朝はパン(？ごはん？/ですか。ごはんですか。) | Bread or rice in the morning?
    answer: 私は毎朝、トーストとヨーグルト(だよ/です)。 | I have toast and yoghurt every morning.
    asked: 朝ごはん 朝ご飯 朝食
    hints:
      - パンと卵を(食べるよ/食べます)。 | I have bread and eggs.
      - 朝は(食べない/食べません)。 | I skip breakfast.
    replies:
      - when: edible
        say: $it(か。いい朝ごはんだね/ですか。いい朝ごはんですね)。 | $it? That's a good breakfast.
      - when: -食べる beverage nothing
        say: お昼まで、おなかがすきそう(だね/ですね)。 | You must be hungry by lunchtime.
      - when: ご飯 ごはん $thing
        say: しっかり食べるん(だね/ですね)。 | So you have a proper breakfast.
  type:
    ask: 朝は強いほう(？/ですか。) | Are you a morning person?
    easier: 朝と夜、どっちが好き(？/ですか。) | Which do you prefer, morning or night?
    answer: 私はコーヒーを飲むまで、頭が(動かないんだ/動きません)。 | My brain doesn't work until I've had coffee.
    asked: 朝型 夜型
    hints:
      - 朝は苦手(/です)。 | I'm bad at mornings.
      - 朝が好き(/です)。 | I like mornings.
    replies:
      - when: no 弱い 夜 夜型 眠い
        say: 布団から出るのは、つらい(よね/ですよね)。 | Getting out of bed is hard.
      - when: yes 朝 朝型
        say: 朝から元気なのは、うらやましい(な/です)。 | I envy people who are bright in the morning.
