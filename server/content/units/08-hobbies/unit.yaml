slug: hobbies
title: Hobbies
description: Talk about what you love, join a class and get invited along.
level: elementary
colour: orange
cover_kanji: 遊
theme_word:
  word: 趣味
  reading: しゅみ
free_preview: false
