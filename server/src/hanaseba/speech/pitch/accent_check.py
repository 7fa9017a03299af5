"""Compares the accent that was spoken with the target's, where the target's is dependable."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from hanaseba.japanese.pronunciation import get_vowel
from hanaseba.japanese.utterance import AccentPhrase, Utterance, Word
from hanaseba.speech.pitch.accent_model import AccentModel
from hanaseba.speech.pitch.contour import Contour
from hanaseba.speech.pitch.features import compute_features

_FUNCTION_PARTS_OF_SPEECH = frozenset({"助詞", "助動詞"})
_NOUN_PARTS_OF_SPEECH = frozenset({"名詞", "代名詞"})


@dataclass(frozen=True)
class AccentCheck:
    """Positions count morae of words from 1; 0 means that the pitch falls after none of them."""

    words: list[Word]
    expected_position: int
    spoken_position: int
    expected_probability: float


def is_isolated_word(utterance: Utterance) -> bool:
    return len(utterance.phrases) == 1 and not any(
        word.part_of_speech in _FUNCTION_PARTS_OF_SPEECH for word in utterance.words
    )


def check_accents(
    model: AccentModel, contour: Contour, utterance: Utterance
) -> Iterator[AccentCheck]:
    for phrase in utterance.phrases:
        words = _select_words(utterance, phrase)
        features = compute_features(contour, utterance, phrase) if words else None
        if features is None:
            continue
        morae = utterance.morae[phrase.start_mora_index : words[-1].end_mora_index]
        # A fall after a later mora, such as a particle's, leaves the words themselves unaccented.
        probabilities = model.predict_positions(features)[: len(morae) + 1]
        probabilities[0] = 1 - probabilities[1:].sum()
        expected = phrase.accent_position if phrase.accent_position < len(probabilities) else 0
        # ー, ン and ッ cannot carry an accent, so a fall there belongs to the mora before.
        for position in range(len(probabilities) - 1, 1, -1):
            if get_vowel(morae[position - 1].pronunciation) is None:
                probabilities[position - 1] += probabilities[position]
                probabilities[position] = 0
                expected = position - 1 if expected == position else expected
        # In running speech, a native speaker's fall often comes a mora early or late.
        tolerance = 0 if expected == 0 or is_isolated_word(utterance) else 1
        accepted = probabilities[max(expected - tolerance, tolerance) : expected + tolerance + 1]
        yield AccentCheck(words, expected, int(np.argmax(probabilities)), float(accepted.sum()))


def _select_words(utterance: Utterance, phrase: AccentPhrase) -> list[Word]:
    """Return the words at the start of phrase whose accent is judged, if any.

    In a sentence this is one noun. Native speakers depart so often from the predicted accents of
    compounds, numbers, verbs and adjectives that a hint there would often be wrong.
    """
    words = [
        word
        for word in utterance.words
        if phrase.start_mora_index <= word.start_mora_index < word.end_mora_index
        and word.end_mora_index <= phrase.end_mora_index
    ]
    if phrase.is_question or not words or words[0].start_mora_index != phrase.start_mora_index:
        return []
    if is_isolated_word(utterance):
        return words
    noun, *following_words = words
    is_plain_noun = (
        noun.part_of_speech in _NOUN_PARTS_OF_SPEECH
        and noun.part_of_speech_details[0] != "数詞"
        and noun.end_mora_index - noun.start_mora_index > 1
        and all(word.part_of_speech in _FUNCTION_PARTS_OF_SPEECH for word in following_words[:1])
    )
    return [noun] if is_plain_noun else []
