# What the built-in partner says to manage a conversation. It says each variant once a session.
greeting:
  - (やっほー、ゆいだよ。/こんにちは、ゆいです。) | Hi, it's Yui.
  - (ゆいだよ。今日も話そう！/ゆいです。今日も話しましょう。) | It's Yui. Let's have a chat!
  - (ゆいだよ。来てくれてありがとう！/ゆいです。よろしくお願いします。) | It's Yui. Good to have you here!
topic_change:
  - ところで、 | By the way…
  - そういえば、 | That reminds me…
  - 話は変わ(るけど/りますが)、 | Changing the subject…
  - そうそう、 | Oh, and…
  - (ねえねえ、/あの、) | Tell me…
  - ちょっと聞きたいん(だけど/ですが)、 | I've been meaning to ask…
  - (じゃあ/では)、別の話(ね/です)。 | Now for something different.
  - それから、 | Another thing…
topic_accepted:
  - (いいよ、そうしよう。/いいですよ、そうしましょう。) | Sure, let's do that.
  - (うん、その話しよう。/はい、その話をしましょう。) | Yes, let's talk about that.
  - (もちろん！/もちろんです。) | Of course!
  - (オッケー。/わかりました。) | All right.
topic_noticed:
  - あ、$itといえば、 | Oh, speaking of $it…
  - それで思い出したん(だけど/ですが)、 | That reminds me…
  - (その話になったから聞くけど/その話になったので聞きますが)、 | While we're on that subject…
rephrase:
  - (ごめん、よくわからなかった。別の言い方《かた》で言ってくれる？/すみません、よくわかりませんでした。別の言い方《かた》でお願いします。/申し訳ございません。別の言い方《かた》でお願いできますか。) | Sorry, I didn't quite follow. Could you put it another way?
  - (あれ、どういうこと？もう少し簡単に言ってみて。/ええと、どういうことですか。もう少し簡単にお願いします。/恐れ入ります。もう少し簡単にお願いできますか。) | Hm, how do you mean? Could you say it a bit more simply?
  - (ごめんね、今のわからなかった。短く言ってみて？/ごめんなさい、今のはわかりませんでした。短く言ってみてください。/失礼いたしました。短くもう一度お願いいたします。) | Sorry, I missed that. Could you try something shorter?
  - (ん？ごめん、ほかの言葉で言える？/すみません、ほかの言葉で言えますか。/恐れ入りますが、ほかの言葉でお願いできますか。) | Sorry, can you say it in other words?
  - (うーん、ちょっとわからないな。言い直してくれる？/うーん、ちょっとわかりません。言い直してもらえますか。/申し訳ございません。言い直していただけますか。) | Hmm, I'm not sure I follow. Could you rephrase that?
  - (ごめん、ついていけなかった。ひと言《こと》で言うと？/すみません、ひと言《こと》で言うと、どうなりますか。/恐れ入ります。ひと言《こと》でお願いできますか。) | Sorry, you've lost me. How would you put it in a word?
  - (えっと、つまりどういうこと？/ええと、つまりどういうことですか。/と、おっしゃいますと？) | Er, what do you mean exactly?
simplify:
  - (じゃあ、簡単に聞くね。/では、簡単に聞きますね。/では、簡単に伺います。) | Let me ask more simply.
  - (聞き方《かた》を変えるね。/聞き方《かた》を変えますね。/言い方《かた》を変えますね。) | Let me put it another way.
  - (じゃあ、これはどう？/では、これはどうですか。/では、こちらはいかがでしょう。) | How about this, then.
  - (大丈夫、ゆっくりいこう。/大丈夫、ゆっくりいきましょう。/ゆっくりで結構ですよ。) | It's fine, we'll take it slowly.
move_on:
  - (ごめんね、わからなかった。別の話にしよう。/すみません、わかりませんでした。別の話にしましょう。) | Sorry, I couldn't follow. Let's talk about something else.
  - (うまくわからなくてごめん。次いこう！/うまくわからなくてすみません。次にいきましょう。) | Sorry I'm not getting it. Let's move on!
  - (その話はまた今度聞かせて。/その話は、また今度聞かせてください。) | Tell me about that another time.
  - (私には難しかったみたい。質問を変えるね。/私には難しかったみたいです。質問を変えますね。) | That one's beyond me. I'll ask something else.
  - (ごめん、やっぱりわからないや。じゃあ、/すみません、やっぱりわかりません。では、) | Sorry, I still don't follow. So…
  - (いったん置いとこうか。/いったん置いておきましょう。) | Let's leave that for now.
suggest:
  - 例えば、「$hint」と言って(みて/みてください)。 | You could try saying “$hint”
  - 「$hint」でも(いいよ/いいですよ/結構ですよ)。 | Something like “$hint” is fine.
use_japanese:
  - 日本語で言って(みよう！/みましょう。)例えば、「$hint」。 | Let's try it in Japanese! For example, “$hint”
  - (英語はちょっと苦手なんだ。/英語は少し苦手なんです。)「$hint」みたいに言って(みて/みてください)。 | My English isn't great. Try something like “$hint”
  - 短くていいので、日本語でどうぞ。「$hint」でも大丈夫(だよ/です)。 | Short is fine, but have a go in Japanese. “$hint” would do.
# The gloss is a quoted sentence of its own, which is shown and not spoken.
meaning:
  - 「$word」の意味は、英語で(書くね/書きますね/お書《か》きします)。「$gloss」。 | “$word” means “$gloss”.
unknown_meaning:
  - (ごめん/すみません/申し訳ございません)、「$word」はうまく説明(できないや/できません)。 | Sorry, I can't explain “$word”.
reading:
  - 「$word」は「$reading」(って読むよ/と読みます)。 | “$word” is read “$reading”.
use_dictionary:
  - (ごめん/すみません/申し訳ございません)、英語は(苦手なんだ。辞書で調べてみて/苦手なんです。辞書で調べてみてください)。 | Sorry, my English isn't good. Try looking it up in the dictionary.
acknowledgement:
  - (へえ、そうなんだ/へえ、そうなんですね)。 | Oh, is that so?
  - (なるほどね/なるほど、そうなんですか)。 | I see.
  - (そっかそっか/そうですか)。 | Right, I see.
  - (教えてくれてありがとう/教えてくれて、ありがとうございます)。 | Thanks for telling me.
unknown_answer:
  - (うーん、それはわからないなあ。/うーん、それはちょっとわかりません。) | Hmm, I don't know the answer to that.
  - (ごめん、その質問にはうまく答えられないや。/すみません、その質問にはうまく答えられません。) | Sorry, I can't really answer that one.
  - (難しい質問だね。ちょっと答えられないな。/難しい質問ですね。ちょっと答えられません。) | That's a hard one. I can't answer it.
said_before:
  - さっきも(言ったけど/言いましたが)、 | As I was saying…
your_turn:
  - (それで、さっきの質問はどう？/それで、さっきの質問はどうですか。) | So, what about my question?
  - (そっちの話も聞かせて。/あなたの話も聞かせてください。) | Now tell me about you.
goodbye:
  - (話せて楽しかった！またね。/お話しできて楽しかったです。また話しましょう。) | It was lovely talking to you. See you!
  - (うん、今日はありがとう。また明日ね！/今日はありがとうございました。また明日！) | Thanks for today. See you tomorrow!
chat_wind_up:
  - (あ、もうこんな時間！今日は楽しかった。また話そうね。/あ、もうこんな時間ですね。今日は楽しかったです。また話しましょう。) | Oh, is that the time? I've enjoyed today. Let's talk again.
scenario_wind_up:
  - (ごめん、そろそろ時間だ。続きはまた今度ね。/すみません、そろそろ時間です。続きはまた今度にしましょう。/恐れ入りますが、そろそろお時間です。本日はありがとうございました。) | I'm afraid our time is up. Let's carry on another day.
wind_up_hints:
  - (ありがとう、またね！/ありがとうございました。) | Thank you!
  - (楽しかった！/また話しましょう。/失礼いたします。) | Until next time!
