slug: apologies-and-favours
title: Apologies and favours
description: Say sorry, ask a big favour and say no without hurting anyone.
level: advanced
colour: gold
cover_kanji: 謝
theme_word:
  word: お願い
  reading: おねがい
free_preview: false
