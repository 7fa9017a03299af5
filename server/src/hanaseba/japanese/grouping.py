"""Grouping of words into the units that a reader sees: inflected words and phrases."""

from collections.abc import Sequence
from itertools import pairwise

from hanaseba.japanese.words import Word

_INFLECTING_PARTS_OF_SPEECH = frozenset({"動詞", "形容詞", "助動詞"})
_DEPENDENT_PARTS_OF_SPEECH = frozenset({"助詞", "助動詞", "接尾辞"})
_INFLECTION_PARTICLES = frozenset({"て", "で", "ば", "たり", "だり", "ちゃ", "じゃ", "ながら"})
_FREE_AUXILIARY_LEMMAS = frozenset({"です", "だ", "らしい", "べし"})
_BOUND_INITIAL_KANA = frozenset("ぁぃぅぇぉゃゅょー")


def is_inflection(previous: Word, word: Word) -> bool:
    """Return whether word is an ending of previous, as て is in 待って."""
    if not previous.reading or not word.reading:
        return False
    if word.reading[0] in _BOUND_INITIAL_KANA or word.reading in ("っ", "っー"):
        return True
    if previous.part_of_speech not in _INFLECTING_PARTS_OF_SPEECH:
        return False
    if word.part_of_speech == "助動詞":
        # The past ending of 読んだ has the copula's lemma.
        is_voiced_past = word.lemma == "だ" and previous.part_of_speech == "動詞"
        if is_voiced_past and word.reading in ("だ", "だら"):
            return True
        return word.lemma not in _FREE_AUXILIARY_LEMMAS
    return word.part_of_speech == "助詞" and word.reading in _INFLECTION_PARTICLES


def group_inflections(words: Sequence[Word]) -> list[list[Word]]:
    groups = [[word] for word in words[:1]]
    for previous, word in pairwise(words):
        if is_inflection(previous, word):
            groups[-1].append(word)
        else:
            groups.append([word])
    return groups


def is_phrase_start(previous: Word, word: Word) -> bool:
    """Return whether a line can break between previous and word."""
    if previous.part_of_speech == "接頭辞" or previous.part_of_speech_details[0] == "括弧開":
        return False
    if word.is_punctuation:
        return word.part_of_speech_details[0] == "括弧開"
    if previous.is_punctuation and previous.part_of_speech_details[0] != "括弧閉":
        return True
    return word.part_of_speech not in _DEPENDENT_PARTS_OF_SPEECH
