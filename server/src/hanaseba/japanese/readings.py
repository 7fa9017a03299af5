"""Other valid ways to say a word, which the speech analyser must not report as errors."""

from hanaseba.japanese.kana import contains_kanji
from hanaseba.japanese.pronunciation import pronounce_reading
from hanaseba.japanese.tokenizer import list_dictionary_readings
from hanaseba.japanese.words import Word

# Numbers are composed, so no dictionary lists these interchangeable parts.
_NUMERAL_VARIANTS = (
    ("じゅっ", "じっ"),
    ("なな", "しち"),
    ("ぜろ", "れい"),
    ("はっ", "はち"),
)


def list_alternative_readings(word: Word) -> list[str]:
    """Return the katakana pronunciations of word's readings other than word.reading."""
    readings = list_dictionary_readings(word.surface) if contains_kanji(word.surface) else []
    if word.part_of_speech_details[0] == "数詞":
        for first, second in _NUMERAL_VARIANTS:
            readings += [word.reading.replace(first, second), word.reading.replace(second, first)]
    own_pronunciation = "".join(pronounce_reading(word.reading))
    pronunciations = dict.fromkeys("".join(pronounce_reading(reading)) for reading in readings)
    return [pronunciation for pronunciation in pronunciations if pronunciation != own_pronunciation]
