slug: hobbies
title: Hobbies
keywords: 趣味 $hobby+!映画+!音楽+!アニメ+!漫画+!ゲーム+!料理+!旅行+!買い物+!読書+!写真+!ドラマ+!テレビ+!スポーツ+like
related: [weekend, sport, music]
states:
  hobby:
    ask: 趣味は(何《なに》？/何《なん》ですか。) | What are your hobbies?
    easier: 暇なとき、何《なに》を(する？/しますか。) | What do you do in your free time?
    answer: 私の趣味は、読書と温泉めぐり(だよ/です)。 | My hobbies are reading and visiting hot springs.
    asked: 趣味 暇
    hints:
      - 写真を撮るのが好き(/です)。 | I like taking photos.
      - 趣味は料理(だよ/です)。 | My hobby is cooking.
    replies:
      - when: activity $thing
        remember: hobby
        say: $it(か。いい趣味だね/ですか。いい趣味ですね)。 | $it? That's a good hobby.
      - when: rest
        next: new
        say: 休むのも立派な趣味(だよ/ですよ)。 | Resting is a perfectly good hobby.
      - when: nothing no
        next: new
        say: これから見つけるのも楽しい(よね/ですよね)。 | Finding one is half the fun.
  frequency:
    ask:
      - $hobbyは、どのくらい(するの？/しますか。) | How often do you make time for $hobby?
      - それは、どのくらい(するの？/しますか。) | How often do you do that?
    easier: 毎日(する？/しますか。) | Every day?
    answer: 私は毎晩、寝る前に本を(読むよ/読みます)。 | I read every night before bed.
    hints:
      - ほとんど毎日(/です)。 | Almost every day.
      - 週末だけ(/です)。 | Only at weekends.
    replies:
      - when: sometimes rarely no
        say: 自分のペースで楽しむのが一番(だね/ですね)。 | It's best to enjoy it at your own pace.
      - when: often yes $duration
        say: 本当に好き(なんだなあ/なんですね)。 | You must really love it.
  new:
    ask: 新しく始めてみたいことは(ある？/ありますか。) | Is there anything new you'd like to try?
    easier: ピアノやヨガをやってみたい(？/ですか。) | Would you like to try the piano, or yoga?
    answer: 私は陶芸をやって(みたいな/みたいです)。 | I'd like to try pottery.
    hints:
      - ヨガをやってみたい(/です)。 | I'd like to try yoga.
    replies:
      - when: activity $thing
        say: $it、おもしろそう(！/ですね。) | $it sounds interesting!
      - when: "no"
        say: 今の生活で十分《じゅうぶん》楽しいん(だね/ですね)。 | So you're happy as you are.
