slug: shopping
title: Shopping
description: Find it, try it on and get through the questions at the till.
level: beginner
colour: plum
cover_kanji: 買
theme_word:
  word: 買い物
  reading: かいもの
free_preview: false
