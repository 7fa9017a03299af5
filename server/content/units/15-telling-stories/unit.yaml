slug: telling-stories
title: Telling stories
description: Hook your listener, build the suspense and land the punchline.
level: advanced
colour: plum
cover_kanji: 話
theme_word:
  word: 話
  reading: はなし
free_preview: false
