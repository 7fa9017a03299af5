slug: travel
title: Travel
description: Check in, find the sights, brave the hot spring and get home again.
level: elementary
colour: plum
cover_kanji: 旅
theme_word:
  word: 旅行
  reading: りょこう
free_preview: false
