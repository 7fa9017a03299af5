slug: city-office
title: At the city office
description: You have moved house and need to register your new address.
role: a clerk at the city office
unit: home-and-city-office
level: intermediate
register: polite
voice: female
goals: { purpose: Explain why you came, form: Get help with the form, copy: Order a certificate }
opening: お待たせしました。 | Thank you for waiting.
states:
  purpose:
    ask: 本日はどのようなご用件ですか。 | How can I help you today?
    easier: お引っ越しの手続きですか。 | Is it about moving house?
    hints:
      - 引っ越してきたので、住所を登録したいんですが。 | I've just moved here and would like to register my address.
      - 転入届を出しに来ました。 | I've come to file a moving-in notice.
    replies:
      - when: 引っ越す 引っ越し 住所 転入 登録 住民 yes
        goal: purpose
        say: 転入の手続きですね。 | A moving-in registration, then.
  date:
    ask: いつお引っ越しされましたか。 | When did you move?
    easier: 今週ですか、先週ですか。 | This week or last week?
    may_be_answered_early: true
    hints:
      - 先週の土曜日です。 | Last Saturday.
      - 3日前に引っ越しました。 | I moved three days ago.
    replies:
      - when: 先週 今週 昨日 おととい 先月 今月 $day $duration $month 三日《みっか》 二日《ふつか》 一日 十日《とおか》
        say: わかりました。 | Thank you.
  card:
    ask: 在留カードはお持ちですか。 | Do you have your residence card?
    easier: 在留カードはありますか。 | Have you got your residence card?
    hints:
      - はい、これです。 | Yes, here it is.
      - すみません、家に忘れてしまいました。 | Sorry, I've left it at home.
    replies:
      - when: no 忘れる パスポート
        say: では、今日は書類だけ書いて、カードは後日お持ちください。 | Then fill in the form today and bring the card another day.
      - when: yes どうぞ これ こちら ある
        say: お預かりします。 | Thank you.
  form:
    ask: あ、こちらの「世帯主《せたいぬし》」の欄が空《あ》いていますね。 | Oh, you've left the “head of household” box empty.
    easier: ここの書き方《かた》はわかりますか。 | Do you know how to fill this in?
    hints:
      - ここには何《なに》を書けばいいですか。 | What should I write here?
      - 書き方《かた》を教えていただけますか。 | Could you show me how to fill it in?
    replies:
      - when: question 教える no
        goal: form
        say: おうちの代表の方《かた》のお名前です。一人暮らしなら、ご自分のお名前で結構です。 | It's the name of whoever represents the household. If you live alone, your own name is fine.
      - when: 書く sorry okay yes alone
        goal: form
        say: はい、ご自分のお名前で結構ですよ。 | Your own name is fine there.
  copy:
    ask: 住民票は必要ですか。1枚300円です。 | Do you need a residence certificate? They're 300 yen each.
    easier: 住民票は何枚《なんまい》いりますか。 | How many certificates do you need?
    hints:
      - はい、2枚お願いします。 | Yes, two, please.
      - 今日は大丈夫です。 | Not today, thanks.
    replies:
      - when: $count
        goal: copy
        say: $countですね。番号でお呼びしますので、おかけになってお待ちください。 | $count. Please take a seat and we'll call your number.
      - when: no_thanks
        say: では、手続きは以上です。お疲れさまでした。 | Then that's everything. Thank you.
      - when: accept 欲しい
        goal: copy
        say: では、1枚ご用意します。おかけになってお待ちください。 | I'll prepare one, then. Please take a seat.
anytime:
  - when: ask_how_long
    say: 15分ほどで終わります。 | It takes about fifteen minutes.
  - when: ローマ字 英語+書く
    say: お名前はローマ字で大丈夫です。 | Roman letters are fine for your name.
  - when: 保険
    say: 保険の手続きは、5番の窓口です。 | Insurance is handled at counter 5.
