"""Segmentation of text into words, each with its predicted or authored reading."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import islice

from hanaseba.japanese.alignment import (
    NUMBER_PATTERN,
    ReadingError,
    Run,
    align_furigana,
    align_reading,
    get_literal_reading,
    needs_reading,
)
from hanaseba.japanese.frontend import PredictedMora
from hanaseba.japanese.kana import split_morae
from hanaseba.japanese.latin_words import approximate_reading, is_spelled_out
from hanaseba.japanese.tokenizer import Token, tokenize_text

_COUNTER_TAGS = frozenset({"助数詞", "助数詞可能"})
_LATIN_NAME_PATTERN = re.compile("(?:Ma?c)?[A-ZÀ-Þ]?[a-zß-ž]{2,}")


@dataclass(frozen=True, slots=True)
class Word:
    """A token of the tokenizer, except that a number and its counter are one word."""

    surface: str
    start_offset: int
    end_offset: int
    reading: str
    """Hiragana; empty for punctuation."""
    lemma: str
    part_of_speech: str
    part_of_speech_details: tuple[str, str, str]
    start_mora_index: int
    end_mora_index: int

    @property
    def is_punctuation(self) -> bool:
        return not self.reading and not needs_reading(self.surface)


def split_words(text: str, predicted_morae: Sequence[PredictedMora]) -> list[Word]:
    """Return the words of text with the readings of predicted_morae."""
    tokens = _merge_numbers(text, tokenize_text(text))
    words = [
        Word(
            surface=token.surface,
            start_offset=token.start_offset,
            end_offset=token.end_offset,
            reading="",
            lemma=token.lemma,
            part_of_speech=token.part_of_speech,
            part_of_speech_details=token.part_of_speech_details,
            start_mora_index=0,
            end_mora_index=0,
        )
        for token in tokens
    ]
    readings = [
        reading
        for block, block_reading in _group_blocks(tokens, predicted_morae)
        for reading in _distribute_prediction(block, block_reading)
    ]
    return _assign_readings(words, readings)


def apply_reading(words: Sequence[Word], reading: str) -> list[Word]:
    """Replace the readings of words with an authored one. Punctuation in reading is ignored."""
    # A stored prediction keeps the characters that have no reading, such as Hangul.
    if reading == join_readings(words):
        return list(words)
    try:
        if needs_reading(reading):
            raise ReadingError("it has kanji, digits or letters")
        kana = get_literal_reading(reading)
        is_predicted = all(word.reading or word.is_punctuation for word in words)
        if is_predicted and kana == "".join(word.reading for word in words):
            return list(words)
        predictions = [(word.surface, word.reading) for word in words]
        return _assign_readings(words, _align_words(predictions, kana))
    except ReadingError as error:
        text = "".join(word.surface for word in words)
        raise ReadingError(f"reading 「{reading}」 does not fit 「{text}」: {error}") from None


def join_readings(words: Sequence[Word]) -> str:
    """Return the text of words with its kanji, digits and letters replaced by hiragana."""
    return "".join(
        word.reading if word.reading and needs_reading(word.surface) else word.surface
        for word in words
    )


def _merge_numbers(text: str, tokens: Sequence[Token]) -> list[Token]:
    """Join each number with its counter, since they share a reading: 20歳 is はたち."""
    offsets_in_numbers = {
        offset
        for number in NUMBER_PATTERN.finditer(text)
        for offset in range(number.start() + 1, number.end())
    }
    merged: list[Token] = []
    follows_numeral = False
    for token in tokens:
        is_numeral = token.part_of_speech_details[0] == "数詞"
        is_counter = token.part_of_speech == "接尾辞" or not _COUNTER_TAGS.isdisjoint(
            token.part_of_speech_details
        )
        # The tokenizer takes the end of 三十分 for the adverb じゅうぶん.
        is_number_end = is_counter or token.surface == "十分"
        if token.start_offset in offsets_in_numbers or (follows_numeral and is_number_end):
            first = merged.pop()
            token = replace(
                token,
                surface=first.surface + token.surface,
                start_offset=first.start_offset,
                reading=first.reading + token.reading,
                part_of_speech="名詞",
                part_of_speech_details=("数詞", "*", "*"),
                lemma=token.lemma if first.surface.isdecimal() else first.lemma + token.lemma,
            )
        merged.append(token)
        follows_numeral = is_numeral
    return merged


def _group_blocks(
    tokens: Sequence[Token], predicted_morae: Sequence[PredictedMora]
) -> list[tuple[list[Token], str]]:
    """Group tokens between the boundaries that both analysers agree on, with their reading."""
    offsets_in_morphemes = {
        offset
        for mora in predicted_morae
        for offset in range(mora.start_offset + 1, mora.end_offset)
    }
    blocks: list[list[Token]] = []
    for token in tokens:
        if token.start_offset in offsets_in_morphemes:
            blocks[-1].append(token)
        else:
            blocks.append([token])
    block_offsets = [block[0].start_offset for block in blocks]
    readings = [""] * len(blocks)
    for mora in predicted_morae:
        readings[bisect_right(block_offsets, mora.start_offset) - 1] += mora.kana
    return list(zip(blocks, readings, strict=True))


def _distribute_prediction(block: Sequence[Token], reading: str) -> list[str]:
    predictions = [(token.surface, get_literal_reading(token.reading)) for token in block]
    if not any(needs_reading(token.surface) for token in block):
        return [get_literal_reading(token.surface) for token in block]
    # Open JTalk spells out a name that it lacks, such as Sam, which Sudachi often knows.
    surface, dictionary_reading = predictions[0]
    if len(block) == 1 and _LATIN_NAME_PATTERN.fullmatch(surface):
        is_unknown = not surface.isascii() or is_spelled_out(surface, reading)
        approximation = approximate_reading(surface) if is_unknown else None
        return [dictionary_reading or approximation or reading]
    if len(block) == 1 and reading:
        return [reading]
    try:
        return _align_words(predictions, reading)
    except ReadingError:
        return [prediction for _, prediction in predictions]


def _align_words(predictions: Sequence[tuple[str, str]], reading: str) -> list[str]:
    """Split reading over words that are given as (surface, predicted reading)."""
    runs_by_word = [_build_runs(surface, prediction) for surface, prediction in predictions]
    parts = iter(align_reading([run for runs in runs_by_word for run in runs], reading))
    return ["".join(islice(parts, len(runs))) for runs in runs_by_word]


def _build_runs(surface: str, prediction: str) -> list[Run]:
    if not needs_reading(surface):
        return [Run(surface, False, get_literal_reading(surface))]
    return [
        replace(run, expected_reading=part) for run, part in align_furigana(surface, prediction)
    ]


def _assign_readings(words: Sequence[Word], readings: Sequence[str]) -> list[Word]:
    assigned = []
    start_index = 0
    for word, reading in zip(words, readings, strict=True):
        end_index = start_index + len(split_morae(reading))
        assigned.append(
            replace(word, reading=reading, start_mora_index=start_index, end_mora_index=end_index)
        )
        start_index = end_index
    return assigned
