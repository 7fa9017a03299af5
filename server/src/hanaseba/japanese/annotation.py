"""Furigana, romaji and phrase boundaries of a text, in the form that the app renders."""

import re
from collections.abc import Sequence

from hanaseba.japanese.alignment import Run, align_furigana
from hanaseba.japanese.annotated_text import (
    AnnotatedText,
    PitchMora,
    TextPhrase,
    TextSegment,
    TextWord,
)
from hanaseba.japanese.grouping import group_inflections, is_phrase_start
from hanaseba.japanese.latin_words import is_spelled_out
from hanaseba.japanese.romaji import convert_to_romaji
from hanaseba.japanese.utterance import Utterance, Word, build_utterance


def annotate_text(text: str, reading: str | None = None) -> AnnotatedText:
    """Annotate any text. Raises ReadingError if reading is given and does not fit text."""
    utterance = build_utterance(text, reading)
    return AnnotatedText(
        text=text,
        reading=reading or utterance.reading,
        romaji=convert_to_romaji(utterance),
        phrases=annotate_words(utterance.words, is_authored=bool(reading)),
    )


def annotate_pattern(text: str, reading: str | None = None) -> AnnotatedText:
    """Annotate a grammar pattern, whose 〜 is a gap: in a sentence it lengthens a vowel."""
    utterance = build_utterance(text.replace("〜", "…"), reading and reading.replace("〜", "…"))
    romaji = re.sub(r" ?\.\.\. ?", " ~ ", convert_to_romaji(utterance))
    romaji = re.sub(r" (?=[,.?!])", "", romaji).strip()
    return annotate_text(text, reading).model_copy(update={"romaji": romaji})


def annotate_words(words: Sequence[Word], *, is_authored: bool) -> list[TextPhrase]:
    phrases: list[TextPhrase] = []
    previous: Word | None = None
    for group in group_inflections(words):
        if previous is None or is_phrase_start(previous, group[0]):
            phrases.append(TextPhrase(words=[]))
        phrases[-1].words.append(_annotate_word(group, is_authored=is_authored))
        previous = group[-1]
    return phrases


def list_pitch_morae(utterance: Utterance) -> list[PitchMora]:
    return [PitchMora(kana=mora.kana, is_high=mora.is_high) for mora in utterance.morae]


def _annotate_word(group: Sequence[Word], *, is_authored: bool) -> TextWord:
    segments: list[TextSegment] = []
    for word in group:
        for run, reading in align_furigana(word.surface, word.reading):
            furigana = reading if _shows_furigana(run, reading, is_authored=is_authored) else None
            if furigana is None and segments and segments[-1].furigana is None:
                segments[-1].text += run.text
            else:
                segments.append(TextSegment(text=run.text, furigana=furigana))
    return TextWord(segments=segments, lemma=None if group[0].is_punctuation else group[0].lemma)


def _shows_furigana(run: Run, reading: str, *, is_authored: bool) -> bool:
    if not (run.text.isascii() and run.text.isalpha()):
        return run.needs_reading and bool(reading)
    # A predicted reading can spell a word out letter by letter, and be passed back as authored.
    is_pronounced = run.text.isupper() or not is_spelled_out(run.text, reading)
    return is_authored and bool(reading) and is_pronounced
