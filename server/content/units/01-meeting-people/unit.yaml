slug: meeting-people
title: Meeting people
description: Say hello, give your name and keep a first chat going.
level: beginner
colour: indigo
cover_kanji: 会
theme_word:
  word: 挨拶
  reading: あいさつ
free_preview: true
