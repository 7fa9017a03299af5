slug: phone-calls
title: Phone calls
description: Cope with a bad line, sort things out and leave a message.
level: intermediate
colour: indigo
cover_kanji: 電
theme_word:
  word: 電話
  reading: でんわ
free_preview: false
