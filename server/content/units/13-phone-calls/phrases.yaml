- intent: phone-free-to-talk
  meaning: Can you talk now?
  casual:
    jp: 今、電話平気？
    reading: いま、でんわへいき？
  polite:
    jp: 今、お電話大丈夫ですか。
    reading: いま、おでんわだいじょうぶですか。
  formal:
    jp: ただいま、お話ししてもよろしいでしょうか。
    reading: ただいま、おはなししてもよろしいでしょうか。
- intent: phone-ring-back
  meaning: I'll ring you back.
  casual:
    jp: あとでかけ直すね。
    reading: あとでかけなおすね。
  polite:
    jp: あとでこちらから電話します。
    reading: あとでこちらからでんわします。
  formal:
    jp: 後ほど折り返しお電話いたします。
    reading: のちほどおりかえしおでんわいたします。
- intent: phone-faint-line
  meaning: I can't hear you very well.
  casual:
    jp: ごめん、声が遠い。
    reading: ごめん、こえがとおい。
  polite:
    jp: すみません、電話がよく聞こえません。
    reading: すみません、でんわがよくきこえません。
  formal:
    jp: 少々お電話が遠いようでございます。
    reading: しょうしょうおでんわがとおいようでございます。
- intent: phone-who-is-calling
  meaning: Who's calling?
  casual:
    jp: もしもし、誰？
    reading: もしもし、だれ？
  polite:
    jp: すみません、どなたですか。
  formal:
    jp: 失礼ですが、どちら様でいらっしゃいますか。
    reading: しつれいですが、どちらさまでいらっしゃいますか。
- intent: phone-ask-for-person
  meaning: Is Ms Mori there?
  casual:
    jp: 森さん、いる？
    reading: もりさん、いる？
  polite:
    jp: 森さんをお願いします。
    reading: もりさんをおねがいします。
  formal:
    jp: 森様はおいででしょうか。
    reading: もりさまはおいででしょうか。
- intent: phone-hand-over
  meaning: I'll put them on.
  casual:
    jp: 今、代わるね。
    reading: いま、かわるね。
  polite:
    jp: 電話を代わりますね。
    reading: でんわをかわりますね。
  formal:
    jp: ただいまおつなぎいたします。
- intent: phone-person-is-out
  meaning: They're out at the moment.
  casual:
    jp: 今、出かけてる。
    reading: いま、でかけてる。
  polite:
    jp: 今、外に出ています。
    reading: いま、そとにでています。
  formal:
    jp: あいにく外出しております。
    reading: あいにくがいしゅつしております。
- intent: phone-say-i-rang
  meaning: Tell them I rang.
  casual:
    jp: 電話あったって言っといて。
    reading: でんわあったっていっといて。
  polite:
    jp: 電話があったと伝えてください。
    reading: でんわがあったとつたえてください。
  formal:
    jp: 電話があった旨、お伝えいただけますか。
    reading: でんわがあったむね、おつたえいただけますか。
- intent: phone-take-message
  meaning: Can I take a message?
  casual:
    jp: 何か伝えとく？
    reading: なにかつたえとく？
  polite:
    jp: 何か伝言はありますか。
    reading: なにかでんごんはありますか。
  formal:
    jp: ご伝言を承りましょうか。
    reading: ごでんごんをうけたまわりましょうか。
- intent: phone-will-pass-on
  meaning: I'll pass that on.
  casual:
    jp: 言っとくね。
    reading: いっとくね。
  polite:
    jp: 伝えておきます。
    reading: つたえておきます。
  formal:
    jp: 確かに申し伝えます。
    reading: たしかにもうしつたえます。
- intent: phone-wrong-number
  meaning: I think you have the wrong number.
  casual:
    jp: 番号、間違えてない？
    reading: ばんごう、まちがえてない？
  polite:
    jp: 番号が違うと思います。
    reading: ばんごうがちがうとおもいます。
  formal:
    jp: おかけ間違いではございませんか。
    reading: おかけまちがいではございませんか。
- intent: phone-missed-call
  meaning: Sorry I missed your call.
  casual:
    jp: さっき出られなくてごめん。
    reading: さっきでられなくてごめん。
  polite:
    jp: 電話に出られなくてすみません。
    reading: でんわにでられなくてすみません。
  formal:
    jp: お電話に出られず、失礼いたしました。
    reading: おでんわにでられず、しつれいいたしました。
- intent: phone-late-call
  meaning: Sorry to ring so late.
  casual:
    jp: こんな時間にごめんね。
    reading: こんなじかんにごめんね。
  polite:
    jp: 夜遅くにすみません。
    reading: よるおそくにすみません。
  formal:
    jp: 夜分に恐れ入ります。
    reading: やぶんにおそれいります。
- intent: phone-cut-off
  meaning: Sorry, we got cut off.
  casual:
    jp: ごめん、切れちゃった。
    reading: ごめん、きれちゃった。
  polite:
    jp: すみません、電話が切れてしまいました。
    reading: すみません、でんわがきれてしまいました。
  formal:
    jp: お電話が途切れてしまい、失礼いたしました。
    reading: おでんわがとぎれてしまい、しつれいいたしました。
- intent: phone-ask-callback-number
  meaning: What number can I reach you on?
  casual:
    jp: 何番にかければいい？
    reading: なんばんにかければいい？
  polite:
    jp: 折り返しの番号を教えてください。
    reading: おりかえしのばんごうをおしえてください。
  formal:
    jp: ご連絡先を伺ってもよろしいでしょうか。
    reading: ごれんらくさきをうかがってもよろしいでしょうか。
- intent: phone-when-back
  meaning: When will they be back?
  casual:
    jp: いつごろ戻る？
    reading: いつごろもどる？
  polite:
    jp: 何時ごろ戻りますか。
    reading: なんじごろもどりますか。
  formal:
    jp: 何時ごろお戻りになりますか。
    reading: なんじごろおもどりになりますか。
- intent: phone-stay-on-line
  meaning: Please stay on the line.
  casual:
    jp: 切らないで待ってて。
    reading: きらないでまってて。
  polite:
    jp: 切らずに待っていてください。
    reading: きらずにまっていてください。
  formal:
    jp: お切りにならずにお待ちください。
    reading: おきりにならずにおまちください。
- intent: phone-end-call
  meaning: I'll hang up now.
  casual:
    jp: じゃ、切るね。
    reading: じゃ、きるね。
  polite:
    jp: じゃあ、そろそろ切りますね。
    reading: じゃあ、そろそろきりますね。
  formal:
    jp: それでは、ごめんくださいませ。
