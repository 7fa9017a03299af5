slug: daily-life
title: Daily life
description: Mornings, meals, laundry and the rules of rubbish day.
level: elementary
colour: teal
cover_kanji: 家
theme_word:
  word: 家
  reading: いえ
free_preview: false
