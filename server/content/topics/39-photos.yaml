slug: photos
title: Photos
keywords: 写真 カメラ 撮る
related: [travel, phones, pets]
states:
  take:
    ask: 写真はよく(撮る？/撮りますか。) | Do you take many photos?
    easier: 写真は好き(？/ですか。) | Do you like photos?
    answer: 私のスマホは、猫の写真でいっぱい(だよ/です)。 | My phone is full of cat photos.
    asked: 写真 カメラ
    hints:
      - よく(撮るよ/撮ります)。 | I take lots.
      - あまり(撮らない/撮りません)。 | Not many.
    replies:
      - when: no rarely
        next: end
        say: 自分の目で見るのが一番(だよね/ですよね)。 | Seeing things with your own eyes is best.
      - when: $animal
        next: share
        say: $itの写真、見て(みたいな/みたいです)。 | I'd love to see your photos of $it.
      - when: yes often sometimes like 旅行
        say: あとで見ると、楽しい(よね/ですよね)。 | They're fun to look back on.
  subject:
    ask: 何《なに》の写真が多い(？/ですか。) | What are most of them of?
    easier: 景色(？食べ物？/ですか。食べ物ですか。) | Scenery? Food?
    answer: 私は空《そら》の写真もよく(撮るよ/撮ります)。 | I often photograph the sky, too.
    hints:
      - 景色の写真が多い(/です)。 | Mostly scenery.
      - 食べ物(だよ/です)。 | Food.
    replies:
      - when: person anything
        say: $itの写真、見て(みたいな/みたいです)。 | I'd love to see your photos of $it.
      - when: 食べ物 料理 ご飯
        say: 見ると、おなかがすきそう(だね/ですね)。 | They'd make me hungry.
  share:
    ask: 撮った写真は、誰かに(見せる？/見せますか。) | Do you show them to anyone?
    easier: 写真を友達に(送る？/送りますか。) | Do you send photos to friends?
    answer: 私は毎日、母に猫の写真を(送るよ/送ります)。 | I send my mum a cat photo every day.
    hints:
      - 家族に(送るよ/送ります)。 | I send them to my family.
      - 誰にも(見せない/見せません)。 | I don't show anyone.
    replies:
      - when: インスタ SNS 載せる
        say: たくさんの人に見て(もらえるね/もらえますね)。 | So lots of people get to see them.
      - when: person yes
        say: きっと喜んで(くれるね/くれますね)。 | I'm sure they enjoy them.
      - when: no 自分
        say: 自分だけの思い出(だね/ですね)。 | Memories just for you.
