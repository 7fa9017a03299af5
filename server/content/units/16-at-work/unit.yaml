slug: at-work
title: At work
description: Join a team, report progress and speak up in meetings.
level: advanced
colour: green
cover_kanji: 働
theme_word:
  word: 仕事
  reading: しごと
free_preview: false
