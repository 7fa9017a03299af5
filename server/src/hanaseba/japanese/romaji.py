"""Modified Hepburn romanisation: gakkō e, kin'en, sensei."""

import re
from collections.abc import Sequence

from hanaseba.japanese.alignment import get_literal_reading
from hanaseba.japanese.grouping import is_inflection
from hanaseba.japanese.kana import contains_japanese, normalise_text, split_morae
from hanaseba.japanese.pronunciation import (
    LONG_VOWEL,
    MORA_PHONES,
    get_plain_pronunciation,
    pronounce_reading,
)
from hanaseba.japanese.utterance import Utterance, Word

_PUNCTUATION = str.maketrans("、。「」『』・〜", ",.“”“” ~")
_MACRONS = str.maketrans("aiueo", "āīūēō")
_HONORIFIC_SUFFIXES = frozenset({"さん", "さま", "くん", "ちゃん"})
# Placeholders for the morae whose spelling depends on the next letter.
_MORAIC_NASAL, _GEMINATE = "ン", "ッ"
_CONTEXT_RULES = (
    # The tokenizer takes set phrases such as おはようございます for one word.
    (re.compile("(?<=[oō])(?=gozai)|(?<=onegai)(?=shi|ita)"), " "),
    (re.compile(f"{_MORAIC_NASAL}(?=[aiueoāīūēōy])"), "n'"),
    (re.compile(_MORAIC_NASAL), "n"),
    (re.compile(f"{_GEMINATE}(?=ch)"), "t"),
    (re.compile(f"{_GEMINATE}(?=([b-df-hj-np-tv-z]))"), r"\1"),
    (re.compile(_GEMINATE), ""),
    # The tokenizer splits these words in two: dōmo, nanka, and dewa or demo starting a clause.
    (re.compile(r"\b((?:dō|itsu)(?= mo\b)|nan(?= ka\b)|oto(?= toi\b)) "), r"\1"),
    (re.compile(r"(^|[.,?!] )de (wa|mo)\b"), r"\1de\2"),
)


def convert_to_romaji(utterance: Utterance) -> str:
    return convert_words_to_romaji(utterance.words, list_word_pronunciations(utterance))


def list_word_pronunciations(utterance: Utterance) -> list[list[str]]:
    pronunciations = [mora.pronunciation for mora in utterance.morae]
    return [pronunciations[word.start_mora_index : word.end_mora_index] for word in utterance.words]


def convert_words_to_romaji(words: Sequence[Word], pronunciations: Sequence[Sequence[str]]) -> str:
    """pronunciations has, for each word, one for each mora of its reading."""
    romaji = ""
    for index, word in enumerate(words):
        if index > 0 and _needs_space(words[index - 1], word):
            romaji += " "
        is_latin = word.surface[0].isalpha() and not contains_japanese(word.surface)
        if not word.reading or (is_latin and word.reading != LONG_VOWEL):
            romaji += (normalise_text(word.surface) or " ").translate(_PUNCTUATION)
            continue
        for mora in zip(split_morae(word.reading), pronunciations[index], strict=True):
            romaji = _append_mora(romaji, *mora)
    return _apply_context_rules(romaji)


def convert_kana_to_romaji(kana: str) -> str:
    """Romanise one word or a part of one by its spelling, so は is ha. A final っ is dropped."""
    reading = get_literal_reading(kana)
    romaji = ""
    for mora, pronunciation in zip(split_morae(reading), pronounce_reading(reading), strict=True):
        romaji = _append_mora(romaji, mora, pronunciation)
    return _apply_context_rules(romaji)


def _apply_context_rules(romaji: str) -> str:
    for pattern, replacement in _CONTEXT_RULES:
        romaji = pattern.sub(replacement, romaji)
    return " ".join(romaji.split())


def _needs_space(previous: Word, word: Word) -> bool:
    if previous.part_of_speech == "接頭辞" or previous.part_of_speech_details[0] == "括弧開":
        return False
    if word.is_punctuation:
        return word.part_of_speech_details[0] == "括弧開"
    if previous.is_punctuation:
        return True
    if word.part_of_speech == "接尾辞":
        # After a common noun the suffix is part of the word: okāsan, minasama.
        is_name = previous.part_of_speech_details[0] == "固有名詞" or previous.surface.isascii()
        return is_name and word.reading in _HONORIFIC_SUFFIXES
    has_geminate_between = previous.reading.endswith("っ") or word.reading.startswith("っ")
    return not (has_geminate_between or is_inflection(previous, word))


def _append_mora(romaji: str, kana: str, pronunciation: str) -> str:
    # Hepburn keeps ii, ei and the iu of 言う as they are spelled.
    if kana == "い" or (kana == "う" and romaji.endswith("i")):
        pronunciation = get_plain_pronunciation(kana)
    if pronunciation == LONG_VOWEL:
        return romaji[:-1] + romaji[-1:].translate(_MACRONS)
    if pronunciation in (_MORAIC_NASAL, _GEMINATE):
        return romaji + pronunciation
    return romaji + "".join(MORA_PHONES[pronunciation])
