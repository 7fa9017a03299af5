"""Modified Hepburn romanisation: gakkō e, kin'en, sensei."""

import re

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
    (re.compile("(?<=ō)(?=gozai)|(?<=onegai)(?=shi|ita)"), " "),
    (re.compile(f"{_MORAIC_NASAL}(?=[aiueoāīūēōy])"), "n'"),
    (re.compile(_MORAIC_NASAL), "n"),
    (re.compile(f"{_GEMINATE}(?=ch)"), "t"),
    (re.compile(f"{_GEMINATE}(?=([b-df-hj-np-tv-z]))"), r"\1"),
    (re.compile(_GEMINATE), ""),
)


def convert_to_romaji(utterance: Utterance) -> str:
    romaji = ""
    for index, word in enumerate(utterance.words):
        if index > 0 and _needs_space(utterance.words[index - 1], word):
            romaji += " "
        is_latin = word.surface[0].isalpha() and not contains_japanese(word.surface)
        if not word.reading or (is_latin and word.reading != LONG_VOWEL):
            romaji += (normalise_text(word.surface) or " ").translate(_PUNCTUATION)
            continue
        for mora in utterance.morae[word.start_mora_index : word.end_mora_index]:
            romaji = _append_mora(romaji, mora.kana, mora.pronunciation)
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
        return word.reading in _HONORIFIC_SUFFIXES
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
