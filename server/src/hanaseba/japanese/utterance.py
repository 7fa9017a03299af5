"""How a text is spoken: its words, accent phrases and morae."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher
from functools import lru_cache

from hanaseba.japanese.accent import (
    AccentError,
    AccentPattern,
    AccentPhrase,
    build_phrases,
    compute_pitch_levels,
    format_accent_notation,
    parse_accent_notation,
)
from hanaseba.japanese.alignment import ReadingError
from hanaseba.japanese.frontend import PredictedMora, predict_morae
from hanaseba.japanese.kana import normalise_text, split_morae
from hanaseba.japanese.pronunciation import (
    LONG_VOWEL,
    can_lengthen,
    get_plain_pronunciation,
    get_vowel,
    pronounce_reading,
)
from hanaseba.japanese.words import Word, apply_reading, join_readings, split_words

__all__ = [
    "AccentError",
    "AccentPhrase",
    "Mora",
    "ReadingError",
    "Utterance",
    "Word",
    "build_utterance",
]

# Holds a whole course, whose lines publishing visits more than once, at about 5 kB a line.
_CACHE_SIZE = 8192
_MAX_CACHED_LENGTH = 60
_PAUSE_MARK_PATTERN = re.compile("[、。,.!?:;]")
_PARTICLE_PRONUNCIATIONS = {"は": "ワ", "へ": "エ"}
_NON_INITIAL_PRONUNCIATIONS = frozenset({LONG_VOWEL, "ッ", "ン"})


@dataclass(frozen=True, slots=True)
class Mora:
    kana: str
    """Hiragana as it is spelled: は for the particle, う in がっこう."""
    pronunciation: str
    """Katakana as it is spoken: ワ for the particle, ー for any lengthening."""
    is_high: bool
    is_devoiced: bool
    word_index: int
    phrase_index: int


@dataclass(frozen=True, slots=True)
class Utterance:
    text: str
    words: tuple[Word, ...]
    phrases: tuple[AccentPhrase, ...]
    morae: tuple[Mora, ...]

    @property
    def reading(self) -> str:
        return join_readings(self.words)


def build_utterance(
    text: str,
    reading: str | None = None,
    accent: str | None = None,
    *,
    accent_position: int | None = None,
) -> Utterance:
    """Analyse any text. Whatever is given overrides the prediction.

    accent is in the notation of docs/editing-content.md; accent_position makes the text one accent
    phrase. Raises ReadingError or AccentError if an override does not fit text.
    """
    analyse = _analyse_short_text if len(text) <= _MAX_CACHED_LENGTH else _analyse_text
    return analyse(text, reading, accent, accent_position)


def _analyse_text(
    text: str, reading: str | None, accent: str | None, accent_position: int | None
) -> Utterance:
    predicted_morae = predict_morae(text)
    predicted_words = split_words(text, predicted_morae)
    words = apply_reading(predicted_words, reading) if reading else predicted_words
    if (respelled_text := _respell_misread_words(words, predicted_words)) != text:
        predicted_morae = predict_morae(respelled_text)

    kana_morae = [kana for word in words for kana in split_morae(word.reading)]
    predictions = _match_predictions(kana_morae, predicted_morae)
    pronunciations = [mora for word in words for mora in _pronounce_word(word, predictions)]
    if accent_position is not None:
        accent = format_accent_notation("".join(kana_morae), accent_position)
    if accent:
        accent_morae, pattern = parse_accent_notation(accent)
        pronunciations = _apply_accent_morae(accent_morae, kana_morae, pronunciations)
    else:
        pattern = _get_predicted_pattern(predictions, pronunciations)

    phrases = build_phrases(pattern, _list_pause_marks(words))
    morae = _build_morae(words, phrases, pronunciations, predictions)
    return Utterance(text, tuple(words), tuple(phrases), tuple(morae))


_analyse_short_text = lru_cache(maxsize=_CACHE_SIZE)(_analyse_text)


def _respell_misread_words(words: Sequence[Word], predicted_words: Sequence[Word]) -> str:
    """Write in kana each word that was predicted as a homograph, whose accent would be wrong."""
    return "".join(
        word.surface if word.reading[:1] == predicted.reading[:1] else word.reading
        for word, predicted in zip(words, predicted_words, strict=True)
    )


def _match_predictions(
    kana_morae: Sequence[str], predicted_morae: Sequence[PredictedMora]
) -> dict[int, PredictedMora]:
    """Map indices of kana_morae to the predicted morae at the same position."""
    predicted_kana = [mora.kana for mora in predicted_morae]
    if predicted_kana == kana_morae:
        return dict(enumerate(predicted_morae))
    opcodes = SequenceMatcher(None, kana_morae, predicted_kana).get_opcodes()
    return {
        index: mora
        for _, start, end, predicted_start, predicted_end in opcodes
        for index, mora in zip(
            range(start, end), predicted_morae[predicted_start:predicted_end], strict=False
        )
    }


def _pronounce_word(word: Word, predictions: dict[int, PredictedMora]) -> list[str]:
    if word.part_of_speech == "助詞" and word.reading in _PARTICLE_PRONUNCIATIONS:
        return [_PARTICLE_PRONUNCIATIONS[word.reading]]
    pronunciations = pronounce_reading(word.reading)
    for index, kana in enumerate(split_morae(word.reading)):
        prediction = predictions.get(word.start_mora_index + index)
        if prediction is None or prediction.kana != kana or prediction.pronunciation is None:
            continue
        # The dictionary knows the exceptions to the spelling rules: 思う, ため息, こんにちは.
        predicted = get_plain_pronunciation(prediction.pronunciation)
        is_repeated_vowel = (
            index > 0
            and pronunciations[index] == LONG_VOWEL
            and get_vowel(predicted) == get_vowel(pronunciations[index - 1])
        )
        if not is_repeated_vowel:
            pronunciations[index] = predicted
    return pronunciations


def _apply_accent_morae(
    accent_morae: Sequence[str], kana_morae: Sequence[str], pronunciations: Sequence[str]
) -> list[str]:
    """Check the notation's morae against the reading, and take its わ, え and ー."""
    message = f"accent 「{''.join(accent_morae)}」 does not fit 「{''.join(kana_morae)}」"
    if len(accent_morae) != len(kana_morae):
        raise AccentError(f"{message}: it has {len(accent_morae)} morae, not {len(kana_morae)}")
    result: list[str] = []
    for accent_mora, kana, predicted in zip(accent_morae, kana_morae, pronunciations, strict=True):
        authored = get_plain_pronunciation(accent_mora)
        plain = get_plain_pronunciation(kana)
        previous = result[-1] if result else ""
        spells_long_vowel = predicted == LONG_VOWEL and can_lengthen(previous, authored)
        if authored in (plain, predicted) or spells_long_vowel:
            result.append(predicted)
        elif authored == _PARTICLE_PRONUNCIATIONS.get(kana) or (
            authored == LONG_VOWEL and can_lengthen(previous, plain)
        ):
            result.append(authored)
        else:
            raise AccentError(f"{message}: it has 「{accent_mora}」 for 「{kana}」")
    return result


def _get_predicted_pattern(
    predictions: dict[int, PredictedMora], pronunciations: Sequence[str]
) -> AccentPattern:
    return AccentPattern(
        start_indices=frozenset(
            index
            for index, mora in predictions.items()
            if mora.is_phrase_start and pronunciations[index] not in _NON_INITIAL_PRONUNCIATIONS
        ),
        nucleus_indices=frozenset(
            index for index, mora in predictions.items() if mora.is_accent_nucleus
        ),
    )


def _list_pause_marks(words: Sequence[Word]) -> list[str]:
    """Return, for each mora, the normalised punctuation after it that makes a speaker pause."""
    marks: list[str] = []
    for word in words:
        marks += [""] * (word.end_mora_index - word.start_mora_index)
        if marks and word.is_punctuation:
            marks[-1] += "".join(_PAUSE_MARK_PATTERN.findall(normalise_text(word.surface)))
    return marks


def _build_morae(
    words: Sequence[Word],
    phrases: Sequence[AccentPhrase],
    pronunciations: Sequence[str],
    predictions: dict[int, PredictedMora],
) -> list[Mora]:
    spellings = [
        (word_index, kana)
        for word_index, word in enumerate(words)
        for kana in split_morae(word.reading)
    ]
    morae = []
    for phrase_index, phrase in enumerate(phrases):
        mora_count = phrase.end_mora_index - phrase.start_mora_index
        levels = compute_pitch_levels(mora_count, phrase.accent_position)
        for index, is_high in enumerate(levels, start=phrase.start_mora_index):
            word_index, kana = spellings[index]
            prediction = predictions.get(index)
            morae.append(
                Mora(
                    kana=kana,
                    pronunciation=pronunciations[index],
                    is_high=is_high,
                    is_devoiced=bool(
                        prediction and prediction.kana == kana and prediction.is_devoiced
                    ),
                    word_index=word_index,
                    phrase_index=phrase_index,
                )
            )
    return morae
