"""Lexicon entries for the words of a course that the fitted lexicon lacks."""

from collections.abc import Iterable, Sequence

from hanaseba.japanese.alignment import get_literal_reading
from hanaseba.japanese.pronunciation import pronounce_reading
from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.transcription.model_file import RARE_WORD_ID, LexiconEntry
from hanaseba.speech.transcription.vocabulary import SpokenWord, split_spoken_words

# Makes a new word about as probable as the 3,000th most frequent one.
_NEW_WORD_LOG_PROBABILITY = -4.0
_NEW_PRONUNCIATION_LOG_PROBABILITY = -2.0
_PARTICLE_SPELLINGS = str.maketrans("はへ", "わえ")


def build_course_entries(
    course_texts: Iterable[SpeechTarget], entries: Sequence[LexiconEntry]
) -> list[LexiconEntry]:
    word_ids = {entry.spelling: entry.word_id for entry in entries}
    known_words = {(entry.spelling, entry.pronunciation) for entry in entries}
    words = {word for target in course_texts for word in _list_words(target)}
    return [
        LexiconEntry(
            spelling, pronunciation, word_ids[spelling], _NEW_PRONUNCIATION_LOG_PROBABILITY
        )
        if spelling in word_ids
        else LexiconEntry(spelling, pronunciation, RARE_WORD_ID, _NEW_WORD_LOG_PROBABILITY)
        for spelling, pronunciation in sorted(words - known_words)
    ]


def _list_words(target: SpeechTarget) -> list[SpokenWord]:
    """Use the slow alignment only where the authored reading is not the predicted one."""
    words = split_spoken_words(target.text)
    predicted = "".join(pronunciation for _, pronunciation in words)
    if target.reading and _get_sounds(target.reading) != _get_sounds(predicted):
        utterance = build_utterance(target.text, target.reading)
        pronunciations = [mora.pronunciation for mora in utterance.morae]
        words = [
            (word.surface, "".join(pronunciations[word.start_mora_index : word.end_mora_index]))
            for word in utterance.words
            if word.reading
        ]
    return [(spelling, "".join(pronounce_reading(kana))) for spelling, kana in words]


def _get_sounds(kana: str) -> list[str]:
    return pronounce_reading(get_literal_reading(kana).translate(_PARTICLE_SPELLINGS))
