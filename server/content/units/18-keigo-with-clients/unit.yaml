slug: keigo-with-clients
title: Keigo with clients
description: Welcome, visit, present to and negotiate with clients.
level: advanced
colour: teal
cover_kanji: 敬
theme_word:
  word: 敬語
  reading: けいご
free_preview: false
