# Rules that all scenarios or all topics share. In each list, the first match applies.

# In a scenario, when no rule of its own matches. The question is then asked again.
scenario:
  - when: hesitate unsure
    say: (ゆっくりでいいよ/ゆっくりで大丈夫ですよ/どうぞ、ごゆっくり)。 | Take your time.
  - when: 英語+question
    say: (ごめん、英語はできないんだ/すみません、英語はできないんです/申し訳ございません、日本語のみでございます)。 | Sorry, I don't speak English.
  - when: apology_for_japanese
    say: (大丈夫、伝わってるよ/大丈夫、伝わっていますよ)。 | Don't worry, I can understand you.
  - when: =はじめまして =初めまして =よろしくお願いします
    say: (よろしくね/よろしくお願いします/よろしくお願いいたします)。 | Nice to meet you.
  - when: =おはよう =おはようございます
    say: (おはよう/おはようございます)。 | Good morning.
  - when: =こんばんは
    say: こんばんは。 | Good evening.
  - when: =こんにちは
    say: こんにちは。 | Hello.
  - when: =ありがとう =ありがとうございます =どうも
    say: (いえいえ/いえいえ/とんでもございません)。 | Not at all.
  - when: =すみません
    say: (うん/はい)。 | Yes?
  - when: backchannel
    say: (うん/ええ/はい)。 | Yes.
  - when: yes_word+polar
    say: (オッケー/はい/かしこまりました)。 | All right.
  - when: question+open_question+!okay
    say: (ごめん、それはちょっとわからないな/すみません、それはちょっとわかりません/申し訳ございません、その点はわかりかねます)。 | Sorry, I don't know about that.

# In free chat, before the rules of the current question.
chat_first:
  - when: ^名前+$name 私の名前+$name 僕の名前+$name といいます+$name と言います+$name と申します+$name って呼んで+$name
    remember: learner_name
    next: stay
    say: $itさん(だね。よろしく！/ですね。よろしくお願いします。) | $it, is it? Nice to meet you!
  - when: 亡くなりました 亡くなった 死にました 死んだ 死んじゃ 死んでしま
    next: end
    say: (そうだったんだ。それはつらかったね/そうでしたか。それはつらかったですね)。少し別の話を(しようか/しましょうか)。ええと、 | I'm so sorry. That must have been hard. Let's talk about something else for a bit…
  - when: apology_for_japanese
    next: stay
    say: (大丈夫、ちゃんと伝わってるよ/大丈夫、ちゃんと伝わっていますよ)。 | Don't worry, I can understand you.
  - when: self_correction
    next: stay
    say: (あ、そうだったんだ。気にしないで/あ、そうでしたか。気にしないでください)。 | Oh, I see. No problem.
  - when: long+mishap+!reason
    next: stay
    say:
      - (うわ、それは大変だったね/それは大変でしたね)。 | That must have been a pain.
      - (それは災難だったね/それは災難でしたね)。 | What bad luck.

# In free chat, when no rule of the question matches. The question still stands afterwards.
chat_asides:
  - when: hesitate =そうですね+!polar =そうだね+!polar
    say:
      - (ゆっくり考えていいよ/ゆっくり考えてください)。 | Take your time.
      - (急がなくて大丈夫/急がなくて大丈夫ですよ)。 | There's no hurry.
  - when: greeting+!anything pleased_to_meet+!anything
    say: (どうも！今日はよろしくね/どうも。お会いできてうれしいです)。 | Hello! It's good to see you.
  - when: 元気+!question+!anything
    say: (よかった！/それはよかったです。) | Glad to hear it!
  - when: thanks+!anything
    say: どういたしまして。 | You're welcome.
  - when: 私も+backchannel 僕も+backchannel
    say: (お、一緒だね！/あ、同じですね。) | Oh, same as me!
  - when: backchannel
    say:
      - (でしょ？/そうなんですよ。) | I know, right?
      - (うんうん/ええ)。 | Mm-hm.

# In free chat, when nothing else matches. The chat then moves on.
chat:
  - when: either+!negative
    say: ひとつに決めるのは難しい(よね/ですよね)。 | It's hard to pick just one, isn't it?
  - when: 風邪 病気 具合が悪い 熱がある 痛い けが -元気
    say:
      - (え、大丈夫？無理しないでね/大丈夫ですか。無理しないでくださいね)。 | Oh, are you all right? Take it easy.
      - (それは心配だな。お大事にね/それは心配ですね。お大事に)。 | I'm sorry to hear that. Look after yourself.
  - when: $student
    say: $it(なんだね/なんですね)。 | So you're $it.
  - when: like+anything
    remember: liked_thing
    say:
      - $itが好き(なんだ。いいね！/なんですね。いいですね。) | So you like $it. Nice!
      - へえ、$itが好き(なんだね/なんですね)。 | Oh, so you're a fan of $it.
      - $it(か。覚えとくね/ですか。覚えておきますね)。 | $it, is it? I'll remember that.
  - when: dislike+-anything
    say:
      - $itは好きじゃないん(だね/ですね)。 | So you're not keen on $it.
      - (そっか/そうですか)、$itは苦手(なんだ/なんですね)。 | I see, $it isn't for you.
  - when: dislike
    say:
      - (そっか、好きじゃないんだね/そうですか、好きじゃないんですね)。 | I see, it's not your thing.
      - 好みは人それぞれ(だよね/ですよね)。 | Everyone has their own taste.
  - when: 食べる+edible
    say:
      - $it(か。おなかすいてきちゃった/ですか。おなかがすいてきました)。 | $it? Now I'm getting hungry.
      - $it、おいしい(よね/ですよね)。 | $it, delicious!
  - when: 飲む+beverage
    say: $it(か。いいね/ですか。いいですね)。 | $it? Nice.
  - when: 行きたい+place 行きたい+$outing
    say: $it、行けると(いいね/いいですね)。 | I hope you get to go to $it.
  - when: 行く+place 行く+$outing
    say:
      - $it(か。いいなあ/ですか。いいですね)。 | $it? Lucky you.
      - $it、私も行きたい(な/です)。 | I'd like to go to $it too.
  - when: wish
    say:
      - それ、できると(いいね/いいですね)。 | I hope you get to do that.
      - (かなうといいね/かなうといいですね)。 | I hope it happens for you.
  - when: 疲れる 眠い
    say:
      - (おつかれさま。ゆっくり休んでね/お疲れさまです。ゆっくり休んでくださいね)。 | You must be tired. Get some rest.
      - 無理しないで(ね/くださいね)。 | Don't overdo it.
  - when: 心配 不安 緊張
    say: (そっか、気になるよね。うまくいくといいね/気になりますよね。うまくいくといいですね)。 | That would be on my mind too. I hope it goes well.
  - when: おなか+すく お腹+空く
    say: (何か食べてね/何か食べてくださいね)。 | Do have something to eat.
  - when: 忙しい -時間
    say:
      - 忙しいと、なかなか時間がない(よね/ですよね)。 | It's hard to find time when you're busy.
      - 毎日忙しいん(だね/ですね)。 | You do have a lot on.
  - when: hard
    say:
      - それは大変(だね/ですね)。 | That sounds tough.
      - (そっか、楽《らく》じゃないよね/そうですか、楽《らく》じゃないですよね)。 | I see, it isn't easy.
  - when: bad
    say:
      - それは残念(だね/ですね)。 | That's a shame.
      - (そっか、そういうこともあるよね/そういうこともありますよね)。 | That's how it goes sometimes.
  - when: unsure
    say:
      - すぐには答えられない(よね/ですよね)。 | It's hard to say on the spot, isn't it?
      - (思いついたら教えてね/思いついたら教えてください)。 | Tell me if it comes to you.
  - when: nothing
    say:
      - 特にないん(だね/ですね)。 | Nothing in particular, then.
      - (そっか、それもありだね/そうですか。それもいいと思います)。 | I see. That's fine too.
  - when: 秘密 内緒 言いたくない 話したくない
    next: end
    say: (わかった、聞かないでおくね/わかりました。聞かないでおきますね)。 | All right, I won't ask.
  - when: activity
    say:
      - $it(か。楽しそう！/ですか。楽しそうですね。) | $it? That sounds fun.
      - へえ、$it(もいいね/もいいですね)。 | Oh, $it sounds good too.
  - when: good
    say:
      - それは(いいね！/いいですね。) | That's great!
      - 聞いて(るだけで楽しくなるよ/いるだけで楽しくなります)。 | It makes me happy just hearing it.
      - (いいなあ、うらやましい/いいですね、うらやましいです)。 | Nice, I'm envious.
  - when: so_so
    say: まあまあ(ってところか/というところですか)。 | So-so, then.
  - when: rarely
    say: (そっか、あんまりなんだね/そうですか、あまりないんですね)。 | I see, not much, then.
  - when: yes+polar
    say:
      - (お、そうなんだ/あ、そうなんですね)。 | Oh, really?
      - (へえ、そっか/へえ、そうですか)。 | Oh, I see.
  - when: no+polar
    say:
      - (そっか、違うんだね/そうですか、違うんですね)。 | Ah, so that's a no.
      - (なるほどね/なるほど)。 | I see.
