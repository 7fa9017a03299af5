# A key can be several words separated by spaces; each of them gets the value.

polite_words:
  うん: はい
  ううん: いいえ
  ありがとう: ありがとうございます
  おはよう: おはようございます
  ごめん: すみません
  よろしく: よろしくお願いします
  俺 おれ あたし: 私
