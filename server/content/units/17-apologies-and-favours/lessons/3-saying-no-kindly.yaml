slug: saying-no-kindly
title: Saying no kindly
register: polite
steps:
  - type: listen
    slug: dialogue
    situation: Mrs Sato is looking for someone to run the neighbourhood summer festival.
    lines:
      - speaker: Mrs Sato
        voice: female
        jp: 夏祭りの役員、お願いできませんか。
        reading: なつまつりのやくいん、おねがいできませんか。
        en: Could I ask you to be on the summer festival committee?
      - speaker: Kenta
        voice: male
        jp: お手伝いしたいのはやまやまなんですが、事情がありまして。
        reading: おてつだいしたいのはやまやまなんですが、じじょうがありまして。
        en: I'd dearly love to help, but things are a bit difficult.
      - speaker: Mrs Sato
        voice: female
        jp: そこを何とか。無理は承知なんです。
        reading: そこをなんとか。むりはしょうちなんです。
        en: Is there no way? I know it's a lot to ask.
      - speaker: Kenta
        voice: male
        jp: 心苦しいんですが、中途半端になると迷惑ですし。
        reading: こころぐるしいんですが、ちゅうとはんぱになるとめいわくですし。
        en: I hate to refuse, but doing half a job would only cause you trouble.
      - speaker: Mrs Sato
        voice: female
        jp: 残念ですねえ。猫ちゃんはお元気ですか。
        reading: ざんねんですねえ。ねこちゃんはおげんきですか。
        en: What a shame. And how is your little cat?
      - speaker: Kenta
        voice: male
        jp: せめて、当日の受付だけでもやらせてください。
        reading: せめて、とうじつのうけつけだけでもやらせてください。
        en: At least let me do the reception desk on the day.
  - type: grammar
    slug: pattern
    pattern: 〜たいのはやまやまですが
    meaning: I'd dearly love to, but…
    explanation: This says how much you want to before you refuse. The listener already knows the answer
      is no, so a vague reason is enough.
    examples:
      - jp: 行きたいのはやまやまですが、先約があるんです。
        reading: いきたいのはやまやまですが、せんやくがあるんです。
        en: I'd dearly love to go, but I have another engagement.
      - jp: 引き受けたいのはやまやまですが、余裕がなくて。
        reading: ひきうけたいのはやまやまですが、よゆうがなくて。
        en: I'd dearly love to take it on, but I'm too stretched.
      - jp: 貸したいのはやまやまですが、私のじゃないんです。
        reading: かしたいのはやまやまですが、わたしのじゃないんです。
        en: I'd love to lend it to you, but it isn't mine.
  - type: speak
    slug: kind-of-you
    target:
      jp: せっかくですが、今回は辞退します。
      reading: せっかくですが、こんかいはじたいします。
      en: It's kind of you, but I'll decline this time.
    tip: Hold the silent beat in sekkaku. Taking your time sounds more regretful.
  - type: quiz
    slug: yes-or-no
    audio:
      voice: male
      jp: 参加したいのはやまやまなんですが、その日はちょっと。
      reading: さんかしたいのはやまやまなんですが、そのひはちょっと。
      en: I'd dearly love to join you, but that day is a bit difficult.
    question: Is he coming?
    choices:
      - Yes, gladly
      - Yes, but late
      - He will check
      - 'No'
    answer_index: 3
    explanation: Yamayama nan desu ga followed by chotto is a clear no.
  - type: speak
    slug: hate-to-refuse
    target:
      jp: 断るのは、本当に心苦しいんですが。
      reading: ことわるのは、ほんとうにこころぐるしいんですが。
      en: I really hate to say no.
  - type: speak
    slug: next-time
    target:
      jp: これに懲りずに、また誘ってください。
      reading: これにこりずに、またさそってください。
      en: Please don't let this put you off asking me again.
  - type: speak
    slug: prior-engagement
    cue: Say you'd dearly love to go, but you have another engagement.
    prompt:
      jp: 土曜日の食事会、いかがですか。
      reading: どようびのしょくじかい、いかがですか。
      en: Would you like to come to the dinner on Saturday?
    answers:
      - jp: 行きたいのはやまやまですが、先約があるんです。
        reading: いきたいのはやまやまですが、せんやくがあるんです。
        en: I'd dearly love to go, but I have another engagement.
      - jp: 行きたいのはやまやまなんですが、先約がありまして。
        reading: いきたいのはやまやまなんですが、せんやくがありまして。
      - jp: 行きたいのはやまやまですが、先約があります。
        reading: いきたいのはやまやまですが、せんやくがあります。
      - jp: 行きたいのはやまやまですが、予定があるんです。
        reading: いきたいのはやまやまですが、よていがあるんです。
      - jp: 行きたいのはやまやまなんですが、先約があるんです。
        reading: いきたいのはやまやまなんですが、せんやくがあるんです。
  - type: speak
    slug: ask-me-again
    cue: Ask her to invite you again.
    prompt:
      jp: そうですか。残念ですね。
      reading: そうですか。ざんねんですね。
      en: I see. That's a shame.
    answers:
      - jp: これに懲りずに、また誘ってください。
        reading: これにこりずに、またさそってください。
        en: Please don't let this put you off asking me again.
      - jp: また誘ってください。
        reading: またさそってください。
      - jp: すみません、また誘ってください。
        reading: すみません、またさそってください。
      - jp: ぜひまた声をかけてください。
        reading: ぜひまたこえをかけてください。
      - jp: ぜひまた誘ってください。
        reading: ぜひまたさそってください。
  - type: quiz
    slug: her-offer
    audio:
      jp: 司会は無理ですが、せめて片付けは手伝います。
      reading: しかいはむりですが、せめてかたづけはてつだいます。
      en: I can't be the host, but I'll at least help clear up.
    question: What does she offer to do?
    choices:
      - Host the event
      - Help clear up
      - Find someone else
      - Pay for the drinks
    answer_index: 1
    explanation: Semete brings in the smaller thing that she can do.
  - type: vocab
    slug: words
vocabulary:
  - slug: yakuin
    word: 役員
    reading: やくいん
    meanings:
      - committee member
      - executive
    example:
      jp: 今年は町内会の役員です。
      reading: ことしはちょうないかいのやくいんです。
      en: I'm on the residents' committee this year.
  - slug: jijou
    word: 事情
    reading: じじょう
    meanings:
      - circumstances
      - reasons
    example:
      jp: 家庭の事情で行けません。
      reading: かていのじじょうでいけません。
      en: I can't go, for family reasons.
  - slug: kokorogurushii
    word: 心苦しい
    reading: こころぐるしい
    meanings:
      - painful
      - feeling bad about
    example:
      jp: 何度も頼むのは心苦しいです。
      reading: なんどもたのむのはこころぐるしいです。
      en: I feel bad asking again and again.
  - slug: chuutohanpa
    word: 中途半端
    reading: ちゅうとはんぱ
    meanings:
      - half-done
      - half-hearted
    example:
      jp: 中途半端な返事はしたくありません。
      reading: ちゅうとはんぱなへんじはしたくありません。
      en: I don't want to give a half-hearted answer.
  - slug: semete
    word: せめて
    reading: せめて
    meanings:
      - at least
    example:
      jp: せめてお茶代は払わせてください。
      reading: せめておちゃだいははらわせてください。
      en: At least let me pay for the tea.
  - slug: senyaku
    word: 先約
    reading: せんやく
    meanings:
      - prior engagement
    example:
      jp: その日は先約が入っています。
      reading: そのひはせんやくがはいっています。
      en: I'm already booked that day.
  - slug: jitai
    word: 辞退
    reading: じたい
    meanings:
      - declining
    example:
      jp: お礼は辞退しました。
      reading: おれいはじたいしました。
      en: I declined the reward.
  - slug: kotowaru
    word: 断る
    reading: ことわる
    meanings:
      - to refuse
      - to turn down
    example:
      jp: 頼まれると断れないんです。
      reading: たのまれるとことわれないんです。
      en: I can't say no when I'm asked.
  - slug: koriru
    word: 懲りる
    reading: こりる
    meanings:
      - to be put off
      - to learn your lesson
    example:
      jp: 去年の失敗で懲りました。
      reading: きょねんのしっぱいでこりました。
      en: I learnt my lesson from last year's disaster.
passage:
  title: The festival newsletter
  lines:
    - jp: 今年の夏祭りは、8月3日に行います。
      reading: ことしのなつまつりは、はちがつみっかにおこないます。
      en: This year's summer festival will be held on 3 August.
    - jp: 予定していた歌手は、事情により出演を辞退しました。
      reading: よていしていたかしゅは、じじょうによりしゅつえんをじたいしました。
      en: The singer we had booked has withdrawn for personal reasons.
    - jp: 代わりに、受付のケンタさんが歌ってくれます。
      reading: かわりに、うけつけのケンタさんがうたってくれます。
      en: Kenta from the reception desk will sing instead.
    - jp: 一度は断られましたが、役員も引き受けてくれました。
      reading: いちどはことわられましたが、やくいんもひきうけてくれました。
      en: He turned us down once, but he has joined the committee too.
  questions:
    - question: Why is Kenta singing?
      choices:
        - The singer withdrew
        - He won a local contest
        - He asked to
      answer_index: 0
    - question: Did he stay off the committee?
      choices:
        - Yes, he held firm
        - No, he gave in
        - Nobody asked him
      answer_index: 1
