slug: with-friends
title: With friends
description: Drop desu and masu, and chat the way friends really do.
level: elementary
colour: gold
cover_kanji: 友
theme_word:
  word: 友達
  reading: ともだち
free_preview: false
