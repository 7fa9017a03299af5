- intent: say-feeling-unwell
  meaning: I'm not feeling well.
  casual:
    jp: ちょっと具合悪い。
    reading: ちょっとぐあいわるい。
  polite:
    jp: 少し体調が悪いんです。
    reading: すこしたいちょうがわるいんです。
  formal:
    jp: 少々体調を崩しております。
    reading: しょうしょうたいちょうをくずしております。
- intent: ask-how-patient-feels
  meaning: How are you feeling?
  casual:
    jp: 体調どう？
    reading: たいちょうどう？
  polite:
    jp: 具合はどうですか。
    reading: ぐあいはどうですか。
  formal:
    jp: お加減はいかがでしょうか。
    reading: おかげんはいかがでしょうか。
- intent: wish-quick-recovery
  meaning: Get well soon.
  casual:
    jp: 早くよくなってね。
    reading: はやくよくなってね。
  polite:
    jp: お大事にしてください。
    reading: おだいじにしてください。
  formal:
    jp: どうぞお大事になさってください。
    reading: どうぞおだいじになさってください。
- intent: report-fever
  meaning: I have a temperature.
  casual:
    jp: 熱、出ちゃった。
    reading: ねつ、でちゃった。
    voice: male
  polite:
    jp: 熱があるんです。
    reading: ねつがあるんです。
  formal:
    jp: 昨夜から発熱しております。
    reading: さくやからはつねつしております。
    en: I have had a temperature since last night.
- intent: report-cold
  meaning: I seem to have caught a cold.
  casual:
    jp: 風邪ひいたっぽい。
    reading: かぜひいたっぽい。
  polite:
    jp: 風邪をひいたみたいです。
    reading: かぜをひいたみたいです。
  formal:
    jp: どうやら風邪をひいたようでございます。
    reading: どうやらかぜをひいたようでございます。
- intent: ask-where-it-hurts
  meaning: Where does it hurt?
  casual:
    jp: どこが痛いの？
    reading: どこがいたいの？
  polite:
    jp: どの辺が痛いですか。
    reading: どのへんがいたいですか。
  formal:
    jp: どの辺りが痛みますでしょうか。
    reading: どのあたりがいたみますでしょうか。
- intent: ask-if-injured
  meaning: Are you hurt?
  casual:
    jp: けがしてない？
  polite:
    jp: けがはありませんか。
  formal:
    jp: おけがはございませんか。
- intent: advise-seeing-doctor
  meaning: You should see a doctor.
  casual:
    jp: 病院、行きなよ。
    reading: びょういん、いきなよ。
    voice: male
  polite:
    jp: 病院に行ったほうがいいですよ。
    reading: びょういんにいったほうがいいですよ。
  formal:
    jp: 一度、受診なさってはいかがでしょうか。
    reading: いちど、じゅしんなさってはいかがでしょうか。
- intent: ask-to-lie-down
  meaning: May I lie down for a bit?
  casual:
    jp: ちょっと横になっていい？
    reading: ちょっとよこになっていい？
  polite:
    jp: 少し横になってもいいですか。
    reading: すこしよこになってもいいですか。
  formal:
    jp: 少し横にならせていただけますか。
    reading: すこしよこにならせていただけますか。
- intent: ask-to-see-doctor-today
  meaning: Can I be seen today?
  casual:
    jp: 今日、診てもらえるかな？
    reading: きょう、みてもらえるかな？
  polite:
    jp: 今日、診てもらえますか。
    reading: きょう、みてもらえますか。
  formal:
    jp: 本日、診察していただけますでしょうか。
    reading: ほんじつ、しんさつしていただけますでしょうか。
- intent: ask-for-painkiller
  meaning: Do you have any painkillers?
  casual:
    jp: 痛み止め、持ってない？
    reading: いたみどめ、もってない？
  polite:
    jp: 痛み止めはありますか。
    reading: いたみどめはありますか。
  formal:
    jp: 痛み止めをいただけないでしょうか。
    reading: いたみどめをいただけないでしょうか。
- intent: ask-when-to-take-medicine
  meaning: When do I take this medicine?
  casual:
    jp: この薬、いつ飲むの？
    reading: このくすり、いつのむの？
  polite:
    jp: この薬はいつ飲めばいいですか。
    reading: このくすりはいつのめばいいですか。
  formal:
    jp: こちらの薬は、いつ服用すればよろしいでしょうか。
    reading: こちらのくすりは、いつふくようすればよろしいでしょうか。
- intent: ask-about-current-medicine
  meaning: Are you taking any medicine?
  casual:
    jp: 何か薬飲んでる？
    reading: なにかくすりのんでる？
  polite:
    jp: 飲んでいる薬はありますか。
    reading: のんでいるくすりはありますか。
  formal:
    jp: 服用中のお薬はございますか。
    reading: ふくようちゅうのおくすりはございますか。
- intent: report-asthma
  meaning: I have asthma.
  casual:
    jp: ぜんそく持ちなんだ。
    reading: ぜんそくもちなんだ。
  polite:
    jp: ぜんそくがあります。
  formal:
    jp: ぜんそくの持病がございます。
    reading: ぜんそくのじびょうがございます。
    voice: male
- intent: ask-for-ambulance
  meaning: Call an ambulance.
  casual:
    jp: 救急車呼んで！
    reading: きゅうきゅうしゃよんで！
  polite:
    jp: 救急車を呼んでください。
    reading: きゅうきゅうしゃをよんでください。
  formal:
    jp: 至急、救急車を呼んでいただけますか。
    reading: しきゅう、きゅうきゅうしゃをよんでいただけますか。
- intent: say-feeling-better
  meaning: I'm much better now.
  casual:
    jp: だいぶよくなったよ。
  polite:
    jp: だいぶ楽になりました。
    reading: だいぶらくになりました。
  formal:
    jp: おかげさまで、ずいぶん回復いたしました。
    reading: おかげさまで、ずいぶんかいふくいたしました。
- intent: ask-for-medical-certificate
  meaning: Could I have a doctor's note?
  casual:
    jp: 診断書、もらえる？
    reading: しんだんしょ、もらえる？
  polite:
    jp: 診断書を書いてもらえますか。
    reading: しんだんしょをかいてもらえますか。
  formal:
    jp: 診断書を発行していただけますでしょうか。
    reading: しんだんしょをはっこうしていただけますでしょうか。
- intent: remark-looks-pale
  meaning: You look pale.
  casual:
    jp: 顔色悪いよ。
    reading: かおいろわるいよ。
  polite:
    jp: 顔色がよくないですね。
    reading: かおいろがよくないですね。
  formal:
    jp: お顔の色が優れないようにお見受けします。
    reading: おかおのいろがすぐれないようにおみうけします。
