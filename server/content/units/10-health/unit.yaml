slug: health
title: Health
description: Say where it hurts, follow the doctor's advice and get the right medicine.
level: intermediate
colour: green
cover_kanji: 体
theme_word:
  word: 体
  reading: からだ
free_preview: false
