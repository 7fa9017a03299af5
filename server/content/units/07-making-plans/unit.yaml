slug: making-plans
title: Making plans
description: Pick a day, find each other and change the plan without losing a friend.
level: elementary
colour: indigo
cover_kanji: 約
theme_word:
  word: 約束
  reading: やくそく
free_preview: false
