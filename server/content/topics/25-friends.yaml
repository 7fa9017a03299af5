slug: friends
title: Friends
keywords: 友達 親友 友人
related: [weekend, school-days, birthdays]
states:
  together:
    ask: 友達とは、いつも何《なに》を(するの？/しますか。) | What do you usually do with your friends?
    easier: 友達とごはんを(食べる？/食べますか。) | Do you eat out with friends?
    answer: 私は友達と、カフェで何時間も(しゃべるよ/おしゃべりします)。 | My friends and I talk for hours in cafés.
    asked: 友達
    hints:
      - 一緒にごはんを(食べるよ/食べます)。 | We eat together.
      - カラオケに(行く/行きます)。 | We go to karaoke.
    replies:
      - when: activity $outing
        say: 友達と$it、楽しい(よね/ですよね)。 | $it with friends is great fun.
      - when: 食べる 飲む ご飯 食事 話す しゃべる おしゃべり 遊ぶ yes
        say: そういう時間が、一番楽しい(よね/ですよね)。 | Those are the best times.
      - when: "no"
        next: end
        say: じゃあ、私とたくさん(話そう/話しましょう)。 | Then let's talk lots, you and I.
  met:
    ask: 一番仲のいい友達とは、どこで(知り合ったの？/知り合いましたか。) | Where did you meet your closest friend?
    easier: 学校の友達(？仕事の友達？/ですか。仕事の友達ですか。) | A friend from school, or from work?
    answer: 私の親友は、高校のクラスメート(だよ/です)。 | My best friend was a classmate at high school.
    asked: 親友
    hints:
      - 大学で(会ったよ/会いました)。 | We met at university.
      - 仕事で(知り合った/知り合いました)。 | We met through work.
    replies:
      - when: 学校 小学校 中学 高校 大学 子供 幼なじみ 近所 クラス
        say: 長い付き合い(なんだね/なんですね)。 | So you go back a long way.
      - when: work 会社 職場
        say: 職場に友達がいると、心強い(ね/ですね)。 | It's a comfort to have a friend at work.
      - when: $outing activity place $thing
        say: $itがきっかけ(なんだね/なんですね)。 | So it began with $it.
  character:
    ask: その友達は、どんな人(？/ですか。) | What's that friend like?
    easier: おもしろい人(？優しい人？/ですか。優しい人ですか。) | Funny? Kind?
    answer: 私の親友はよく笑う人で、いつも遅刻(するんだ/します)。 | My best friend laughs a lot and is always late.
    hints:
      - 優しくて、おもしろい(よ/です)。 | Kind and funny.
    replies:
      - when: 面白い おもしろい 明るい 元気 楽しい
        say: 一緒にいると、笑いが止まらなさそう(だね/ですね)。 | You must laugh a lot together.
      - when: good 静か 真面目 頭がいい いい人 賢い 正直
        say: すてきな友達(だね/ですね)。 | What a good friend to have.
