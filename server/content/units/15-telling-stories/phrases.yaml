- intent: story-opening
  meaning: Listen to what happened.
  casual:
    jp: ちょっと聞いてよ。
    reading: ちょっときいてよ。
  polite:
    jp: 実は、こんなことがあったんです。
    reading: じつは、こんなことがあったんです。
  formal:
    jp: 一つ、お話ししたいことがございます。
    reading: ひとつ、おはなししたいことがございます。
- intent: story-the-other-day
  meaning: This happened the other day.
  casual:
    jp: この前の話なんだけどさ。
    reading: このまえのはなしなんだけどさ。
  polite:
    jp: この間のことなんですけど。
    reading: このあいだのことなんですけど。
  formal:
    jp: 先日のことでございます。
    reading: せんじつのことでございます。
- intent: story-what-next
  meaning: And what happened then?
  casual:
    jp: で、どうなったの？
  polite:
    jp: それからどうなったんですか。
  formal:
    jp: その後、どうなさったのですか。
    reading: そのご、どうなさったのですか。
- intent: story-between-us
  meaning: This is just between us.
  casual:
    jp: ここだけの話ね。
    reading: ここだけのはなしね。
  polite:
    jp: ほかの人には言わないでくださいね。
    reading: ほかのひとにはいわないでくださいね。
  formal:
    jp: どうかご内密にお願いいたします。
    reading: どうかごないみつにおねがいいたします。
- intent: story-hard-to-believe
  meaning: I can hardly believe it.
  casual:
    jp: まさか、ありえない！
  polite:
    jp: ちょっと信じられないですね。
    reading: ちょっとしんじられないですね。
  formal:
    jp: にわかには信じがたいお話でございます。
    reading: にわかにはしんじがたいおはなしでございます。
- intent: story-coincidence
  meaning: What a coincidence.
  casual:
    jp: すごい偶然じゃん！
    reading: すごいぐうぜんじゃん！
  polite:
    jp: そんな偶然、あるんですね。
    reading: そんなぐうぜん、あるんですね。
  formal:
    jp: それは奇遇でございますね。
    reading: それはきぐうでございますね。
- intent: story-bad-luck
  meaning: That was bad luck.
  casual:
    jp: ついてなかったね。
  polite:
    jp: それは災難でしたね。
    reading: それはさいなんでしたね。
  formal:
    jp: とんだ災難でございましたね。
    reading: とんださいなんでございましたね。
- intent: story-in-short
  meaning: To cut a long story short.
  casual:
    jp: 要するに、こういうこと。
    reading: ようするに、こういうこと。
  polite:
    jp: 簡単に言うと、こうなんです。
    reading: かんたんにいうと、こうなんです。
    voice: male
  formal:
    jp: かいつまんで申し上げます。
    reading: かいつまんでもうしあげます。
- intent: story-digress
  meaning: I've gone off the subject.
  casual:
    jp: ごめん、脱線した。
    reading: ごめん、だっせんした。
    voice: male
  polite:
    jp: 話がそれちゃいましたね。
    reading: はなしがそれちゃいましたね。
  formal:
    jp: 余談が過ぎました。失礼いたしました。
    reading: よだんがすぎました。しつれいいたしました。
- intent: story-back-to-topic
  meaning: Back to what I was saying.
  casual:
    jp: で、さっきの続きね。
    reading: で、さっきのつづきね。
  polite:
    jp: 話を戻しますね。
    reading: はなしをもどしますね。
  formal:
    jp: 本題に戻らせていただきます。
    reading: ほんだいにもどらせていただきます。
- intent: story-lost-thread
  meaning: Where was I?
  casual:
    jp: どこまで話したっけ？
    reading: どこまではなしたっけ？
  polite:
    jp: どこまで話しましたっけ？
    reading: どこまではなしましたっけ？
  formal:
    jp: どこまでお話しいたしましたでしょうか。
    reading: どこまでおはなしいたしましたでしょうか。
- intent: story-tell-more
  meaning: Tell me more.
  casual:
    jp: 何それ、詳しく聞かせて。
    reading: なにそれ、くわしくきかせて。
  polite:
    jp: もっと詳しく聞きたいです。
    reading: もっとくわしくききたいです。
  formal:
    jp: ぜひ詳しくお聞かせください。
    reading: ぜひくわしくおきかせください。
- intent: story-first-heard
  meaning: That's news to me.
  casual:
    jp: え、それ初耳。
    reading: え、それはつみみ。
  polite:
    jp: それは初めて聞きました。
    reading: それははじめてききました。
  formal:
    jp: そのお話は初めて伺いました。
    reading: そのおはなしははじめてうかがいました。
- intent: story-heard-rumour
  meaning: I've heard about that.
  casual:
    jp: それ、うわさで聞いた。
    reading: それ、うわさできいた。
  polite:
    jp: その話なら聞いています。
    reading: そのはなしならきいています。
  formal:
    jp: そのお話は伺っております。
    reading: そのおはなしはうかがっております。
- intent: story-nostalgia
  meaning: That takes me back.
  casual:
    jp: うわ、懐かしいなあ。
    reading: うわ、なつかしいなあ。
    voice: male
  polite:
    jp: 昔を思い出しますね。
    reading: むかしをおもいだしますね。
  formal:
    jp: 当時が懐かしく思い出されます。
    reading: とうじがなつかしくおもいだされます。
- intent: story-interrupt
  meaning: Sorry to interrupt your story.
  casual:
    jp: 話の途中でごめん。
    reading: はなしのとちゅうでごめん。
  polite:
    jp: 話の途中にすみません。
    reading: はなしのとちゅうにすみません。
  formal:
    jp: お話し中、失礼いたします。
    reading: おはなしちゅう、しつれいいたします。
- intent: story-change-subject
  meaning: On a different subject.
  casual:
    jp: 全然関係ないんだけどさ。
    reading: ぜんぜんかんけいないんだけどさ。
  polite:
    jp: 話は変わるんですけど。
    reading: はなしはかわるんですけど。
  formal:
    jp: 話題は変わりますが、よろしいでしょうか。
    reading: わだいはかわりますが、よろしいでしょうか。
- intent: story-went-on-too-long
  meaning: Sorry, I've gone on a bit.
  casual:
    jp: ごめん、しゃべりすぎた。
  polite:
    jp: 話が長くなってすみません。
    reading: はなしがながくなってすみません。
  formal:
    jp: 長々と失礼いたしました。
    reading: ながながとしつれいいたしました。
