slug: home-and-city-office
title: Home and city office
description: Find a flat, register your address and stay on good terms with the neighbours.
level: intermediate
colour: gold
cover_kanji: 住
theme_word:
  word: 住まい
  reading: すまい
free_preview: false
