slug: getting-around
title: Getting around
description: Ask the way, catch the right train and understand the answer.
level: beginner
colour: green
cover_kanji: 駅
theme_word:
  word: 駅
  reading: えき
free_preview: false
