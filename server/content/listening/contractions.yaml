# audio is the contraction. The first option is its full form; a round shuffles the options.
- audio: { jp: 食べちゃった。, reading: たべちゃった。, en: I ate it all. }
  options:
    - { jp: 食べてしまった。, reading: たべてしまった。, en: I ate it all. }
    - { jp: 食べていた。, reading: たべていた。, en: I was eating. }
    - { jp: 食べておいた。, reading: たべておいた。, en: I ate beforehand. }
  note: 〜ちゃった (chatta) is short for 〜てしまった (te shimatta).
- audio: { jp: 飲んじゃった。, reading: のんじゃった。, en: I drank it all. }
  options:
    - { jp: 飲んでしまった。, reading: のんでしまった。, en: I drank it all. }
    - { jp: 飲んでいった。, reading: のんでいった。, en: I had a drink and left. }
    - { jp: 飲んでみた。, reading: のんでみた。, en: I tried drinking it. }
  note: 〜じゃった (jatta) is short for 〜でしまった (de shimatta).
- audio: { jp: 待ってる。, reading: まってる。, en: I'm waiting. }
  options:
    - { jp: 待っている。, reading: まっている。, en: I'm waiting. }
    - { jp: 待っておく。, reading: まっておく。, en: I'll wait for now. }
    - { jp: 待ってみる。, reading: まってみる。, en: I'll try waiting. }
  note: The い (i) of 〜ている (te iru) drops out.
- audio: { jp: 買っとく。, reading: かっとく。, en: I'll buy it ahead of time. }
  options:
    - { jp: 買っておく。, reading: かっておく。, en: I'll buy it ahead of time. }
    - { jp: 買っていく。, reading: かっていく。, en: I'll buy it on the way. }
    - { jp: 買ってくる。, reading: かってくる。, en: I'll go and buy it. }
  note: 〜とく (toku) is short for 〜ておく (te oku).
- audio: { jp: 持ってく。, reading: もってく。, en: I'll take it along. }
  options:
    - { jp: 持っていく。, reading: もっていく。, en: I'll take it along. }
    - { jp: 持っておく。, reading: もっておく。, en: I'll hold on to it. }
    - { jp: 持ってくる。, reading: もってくる。, en: I'll bring it. }
  note: The い (i) of 〜ていく (te iku) drops out.
- audio: { jp: 行かなきゃ。, reading: いかなきゃ。, en: I have to go. }
  options:
    - { jp: 行かなければ。, reading: いかなければ。, en: I have to go. }
    - { jp: 行かないで。, reading: いかないで。, en: Don't go. }
    - { jp: 行かなかった。, reading: いかなかった。, en: I didn't go. }
  note: 〜なきゃ (nakya) is short for 〜なければ (nakereba).
- audio: { jp: 帰らなくちゃ。, reading: かえらなくちゃ。, en: I must get home. }
  options:
    - { jp: 帰らなくては。, reading: かえらなくては。, en: I must get home. }
    - { jp: 帰らなくても。, reading: かえらなくても。, en: Even if I don't go home. }
    - { jp: 帰らなかった。, reading: かえらなかった。, en: I didn't go home. }
  note: 〜ちゃ (cha) is short for 〜ては (te wa).
- audio: { jp: 見ちゃだめ。, reading: みちゃだめ。, en: You mustn't look. }
  options:
    - { jp: 見てはだめ。, reading: みてはだめ。, en: You mustn't look. }
    - { jp: 見てもだめ。, reading: みてもだめ。, en: Looking won't help. }
    - { jp: 見ないとだめ。, reading: みないとだめ。, en: You have to look. }
  note: 〜ちゃ (cha) is short for 〜ては (te wa).
- audio: { jp: 分かんない。, reading: わかんない。, en: I don't get it. }
  options:
    - { jp: 分からない。, reading: わからない。, en: I don't get it. }
    - { jp: 分けない。, reading: わけない。, en: I won't share it. }
    - { jp: 変わらない。, reading: かわらない。, en: It doesn't change. }
  note: ら (ra) turns into ん (n) before ない (nai).
- audio: { jp: 何してんの？, reading: なにしてんの？, en: "What are you doing?" }
  options:
    - { jp: 何をしているの？, reading: なにをしているの？, en: "What are you doing?" }
    - { jp: 何をしたの？, reading: なにをしたの？, en: "What did you do?" }
    - { jp: 何をしたいの？, reading: なにをしたいの？, en: "What do you want to do?" }
  note: 〜てんの (ten no) is short for 〜ているの (te iru no).
- audio: { jp: そりゃ大変だ。, reading: そりゃたいへんだ。, en: That's tough. }
  options:
    - { jp: それは大変だ。, reading: それはたいへんだ。, en: That's tough. }
    - { jp: それも大変だ。, reading: それもたいへんだ。, en: That's tough too. }
    - { jp: そこは大変だ。, reading: そこはたいへんだ。, en: That part is tough. }
  note: そりゃ (sorya) is short for それは (sore wa).
- audio: { jp: 学生じゃない。, reading: がくせいじゃない。, en: I'm not a student. }
  options:
    - { jp: 学生ではない。, reading: がくせいではない。, en: I'm not a student. }
    - { jp: 学生がいない。, reading: がくせいがいない。, en: There are no students. }
    - { jp: 学生でもない。, reading: がくせいでもない。, en: I'm not a student either. }
  note: じゃ (ja) is short for では (de wa).
- audio: { jp: 見といて。, reading: みといて。, en: Look at it beforehand. }
  options:
    - { jp: 見ておいて。, reading: みておいて。, en: Look at it beforehand. }
    - { jp: 見ていて。, reading: みていて。, en: Keep watching. }
    - { jp: 見てみて。, reading: みてみて。, en: Take a look. }
  note: 〜といて (toite) is short for 〜ておいて (te oite).
- audio: { jp: まだ食べてない。, reading: まだたべてない。, en: I haven't eaten yet. }
  options:
    - { jp: まだ食べていない。, reading: まだたべていない。, en: I haven't eaten yet. }
    - { jp: まだ食べたくない。, reading: まだたべたくない。, en: I don't want to eat yet. }
    - { jp: まだ食べられない。, reading: まだたべられない。, en: I can't eat yet. }
  note: The い (i) of 〜ていない (te inai) drops out.
- audio: { jp: 明日来るって。, reading: あしたくるって。, en: She says she's coming tomorrow. }
  options:
    - { jp: 明日来ると言っていた。, reading: あしたくるといっていた。, en: She says she's coming tomorrow. }
    - { jp: 明日来てください。, reading: あしたきてください。, en: Please come tomorrow. }
    - { jp: 明日来るはずだ。, reading: あしたくるはずだ。, en: She should be coming tomorrow. }
  note: A final って (tte) passes on what someone said.
- audio: { jp: 僕んちに来て。, reading: ぼくんちにきて。, en: Come to my place. }
  options:
    - { jp: 僕のうちに来て。, reading: ぼくのうちにきて。, en: Come to my place. }
    - { jp: 僕の町に来て。, reading: ぼくのまちにきて。, en: Come to my town. }
    - { jp: 僕の近くに来て。, reading: ぼくのちかくにきて。, en: Come close to me. }
  note: 〜んち (nchi) is short for 〜のうち (no uchi).
