slug: end-of-year-greetings
title: End-of-year greetings
register: formal
steps:
  - type: listen
    slug: dialogue
    situation: In late December, Ms Mori calls on Mr Kuroda with a small gift.
    lines:
      - speaker: Ms Mori
        voice: female
        jp: ご多忙のところ恐れ入ります。年末のご挨拶に伺いました。
        reading: ごたぼうのところおそれいります。ねんまつのごあいさつにうかがいました。
        en: I am sorry to call when you are so busy. I have come with our end-of-year greetings.
      - speaker: Mr Kuroda
        voice: male
        jp: こちらこそ、本年もご尽力いただき、感謝しております。
        reading: こちらこそ、ほんねんもごじんりょくいただき、かんしゃしております。
        en: It is we who should thank you, for all your efforts this year.
      - speaker: Ms Mori
        voice: female
        jp: 心ばかりの品ですが、皆様で召し上がっていただければ幸いです。
        reading: こころばかりのしなですが、みなさまでめしあがっていただければさいわいです。
        en: It is only a small token, but I hope you will all enjoy it.
      - speaker: Mr Kuroda
        voice: male
        jp: お心遣い、ありがとうございます。
        reading: おこころづかい、ありがとうございます。
        en: That is very thoughtful of you.
      - speaker: Ms Mori
        voice: female
        jp: 来年も末永くお付き合いください。では、そろそろおいとまいたします。
        reading: らいねんもすえながくおつきあいください。では、そろそろおいとまいたします。
        en: We hope to work with you next year and long after. Now I must take my leave.
      - speaker: Mr Kuroda
        voice: male
        jp: 森様、傘をお忘れでございます。
        reading: もりさま、かさをおわすれでございます。
        en: Ms Mori, you have forgotten your umbrella.
  - type: grammar
    slug: pattern
    pattern: 〜ていただければ幸いです
    pattern_reading: 〜ていただければさいわいです
    meaning: I would be glad if you would…
    explanation: This is the gentlest request of all, a hope with no demand in it. It closes speeches
      and e-mails. With nouns such as 検討, say ご検討いただければ幸いです.
    examples:
      - jp: 気に入っていただければ幸いです。
        reading: きにいっていただければさいわいです。
        en: I hope you will like it.
      - jp: 年内にお返事をいただければ幸いです。
        reading: ねんないにおへんじをいただければさいわいです。
        en: I would be glad of a reply before the year is out.
      - jp: 今後もお声をかけていただければ幸いです。
        reading: こんごもおこえをかけていただければさいわいです。
        en: I hope you will call on us again.
  - type: speak
    slug: this-year
    target:
      jp: 本年も、大変お世話になりました。
      reading: ほんねんも、たいへんおせわになりました。
      en: Thank you for all your support this year.
    tip: 'Honnen is four beats: ho-n-ne-n.'
  - type: speak
    slug: small-token
    target:
      jp: 心ばかりの品ですが、どうぞお納めください。
      reading: こころばかりのしなですが、どうぞおおさめください。
      en: It is only a small token, but please accept it.
  - type: speak
    slug: long-relationship
    target:
      jp: 今後とも、末永くよろしくお願いいたします。
      reading: こんごとも、すえながくよろしくおねがいいたします。
      en: We look forward to working with you for many years to come.
    tip: Give u and e a beat each in suenagaku.
  - type: quiz
    slug: reopening
    audio:
      voice: male
      jp: 年内は28日まで、年始は5日から営業いたします。
      reading: ねんないはにじゅうはちにちまで、ねんしはいつかからえいぎょういたします。
      en: We are open until the 28th, and from the 5th in the new year.
    question: When do they reopen?
    choices:
      - On the 2nd
      - On the 4th
      - On the 5th
      - On the 8th
    answer_index: 2
    explanation: Nenshi is the start of the year, and itsuka is the fifth.
  - type: speak
    slug: hope-you-like-it
    cue: Say you would be glad if he likes it.
    prompt:
      voice: male
      jp: これはこれは、ご丁寧にありがとうございます。
      reading: これはこれは、ごていねいにありがとうございます。
      en: Well now, how very kind of you.
    answers:
      - jp: 気に入っていただければ幸いです。
        reading: きにいっていただければさいわいです。
        en: I hope you will like it.
      - jp: お気に召していただければ幸いです。
        reading: おきにめしていただければさいわいです。
      - jp: 喜んでいただければ幸いです。
        reading: よろこんでいただければさいわいです。
      - jp: お口に合えば幸いです。
        reading: おくちにあえばさいわいです。
  - type: quiz
    slug: what-she-means
    audio:
      jp: すっかり長居をしてしまいました。そろそろおいとまいたします。
      reading: すっかりながいをしてしまいました。そろそろおいとまいたします。
      en: I have stayed far too long. I must take my leave.
    question: What is she about to do?
    choices:
      - Take a holiday
      - Leave
      - Sit down
      - Give a speech
    answer_index: 1
    explanation: Oitoma suru is a humble way to say that you are leaving.
  - type: speak
    slug: take-your-leave
    cue: Decline politely and say it's time you took your leave.
    prompt:
      voice: male
      jp: お茶をもう一杯いかがですか。
      reading: おちゃをもういっぱいいかがですか。
      en: Would you like another cup of tea?
    answers:
      - jp: いえ、そろそろおいとまいたします。
        en: Thank you, but I must take my leave.
      - jp: いえ、そろそろ失礼いたします。
        reading: いえ、そろそろしつれいいたします。
      - jp: ありがとうございます。そろそろおいとまいたします。
      - jp: せっかくですが、そろそろ失礼いたします。
        reading: せっかくですが、そろそろしつれいいたします。
      - jp: そろそろおいとまいたします。
      - jp: いえ、結構です。そろそろおいとまいたします。
        reading: いえ、けっこうです。そろそろおいとまいたします。
  - type: vocab
    slug: words
vocabulary:
  - slug: tabou
    word: 多忙
    reading: たぼう
    meanings:
      - very busy
    example:
      jp: ご多忙とは存じますが、ぜひお越しください。
      reading: ごたぼうとはぞんじますが、ぜひおこしください。
      en: I know how busy you are, but please do come.
  - slug: honnen
    word: 本年
    reading: ほんねん
    meanings:
      - this year (formal)
    example:
      jp: 本年もよろしくお願いいたします。
      reading: ほんねんもよろしくおねがいいたします。
      en: We look forward to working with you this year.
  - slug: jinryoku
    word: 尽力
    reading: じんりょく
    meanings:
      - great efforts
    example:
      jp: ご尽力に感謝いたします。
      reading: ごじんりょくにかんしゃいたします。
      en: We are grateful for all your efforts.
  - slug: kokorobakari
    word: 心ばかり
    reading: こころばかり
    meanings:
      - a small token
    example:
      jp: 心ばかりのお礼でございます。
      reading: こころばかりのおれいでございます。
      en: This is a small token of our thanks.
  - slug: saiwai
    word: 幸い
    reading: さいわい
    meanings:
      - fortunate
      - glad
    example:
      jp: お役に立てれば幸いでございます。
      reading: おやくにたてればさいわいでございます。
      en: I hope it will be of use.
  - slug: kokorozukai
    word: 心遣い
    reading: こころづかい
    meanings:
      - thoughtfulness
    example:
      jp: 温かいお心遣いをいただきました。
      reading: あたたかいおこころづかいをいただきました。
      en: You have been most thoughtful.
  - slug: suenagaku
    word: 末永く
    reading: すえながく
    meanings:
      - for many years to come
    example:
      jp: 末永くお使いいただけます。
      reading: すえながくおつかいいただけます。
      en: It will serve you for many years.
  - slug: oitoma
    word: おいとま
    reading: おいとま
    meanings:
      - taking your leave
    example:
      jp: 5時にはおいとまいたします。
      reading: ごじにはおいとまいたします。
      en: I will take my leave by five.
  - slug: jiai
    word: 自愛
    reading: じあい
    meanings:
      - looking after your health
    example:
      jp: どうぞご自愛ください。
      reading: どうぞごじあいください。
      en: Please take good care of yourself.
passage:
  title: A New Year card
  lines:
    - jp: 明けましておめでとうございます。
      reading: あけましておめでとうございます。
      en: Happy New Year.
    - jp: 昨年のご尽力に、心より感謝申し上げます。
      reading: さくねんのごじんりょくに、こころよりかんしゃもうしあげます。
      en: We thank you sincerely for all your efforts last year.
    - jp: 猫の箱は、予約だけで完売いたしました。
      reading: ねこのはこは、よやくだけでかんばいいたしました。
      en: The cat boxes have sold out on advance orders alone.
    - jp: 別便の折りたたみ傘は、かばんに入れていただければ幸いです。
      reading: べつびんのおりたたみがさは、かばんにいれていただければさいわいです。
      en: I hope you will keep the folding umbrella, sent separately, in your bag.
    - jp: 寒い日が続きますので、どうぞご自愛ください。
      reading: さむいひがつづきますので、どうぞごじあいください。
      en: Please take good care of yourself in this cold weather.
  questions:
    - question: How are the cat boxes doing?
      choices:
        - They have been delayed
        - They have sold out
        - They are selling slowly
      answer_index: 1
    - question: What has Mr Kuroda sent?
      choices:
        - An umbrella
        - A new handbag
        - Rice crackers
      answer_index: 0
