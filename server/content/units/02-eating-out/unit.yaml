slug: eating-out
title: Eating out
description: Get a table, order and pay without pointing.
level: beginner
colour: orange
cover_kanji: 食
theme_word:
  word: 食事
  reading: しょくじ
free_preview: false
