slug: feelings-and-opinions
title: Feelings and opinions
description: Say how you feel, disagree kindly and cheer a friend up.
level: intermediate
colour: orange
cover_kanji: 心
theme_word:
  word: 気持ち
  reading: きもち
free_preview: false
