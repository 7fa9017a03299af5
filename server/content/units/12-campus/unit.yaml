slug: campus
title: On campus
description: Choose your classes, join a club, talk to a professor and survive exam week.
level: intermediate
colour: teal
cover_kanji: 学
theme_word:
  word: 大学
  reading: だいがく
free_preview: false
