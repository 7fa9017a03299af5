"""Splits text into the words of the language model, for fitting and at run time alike."""

import re

import pyopenjtalk

from hanaseba.japanese.kana import extract_kana, normalise_text
from hanaseba.japanese.pronunciation import LONG_VOWEL
from hanaseba.japanese.tokenizer import split_into_chunks

# A word's spelling and its katakana pronunciation.
SpokenWord = tuple[str, str]

_SENTENCE_END_PATTERN = re.compile("[。！？!?]+")


def split_spoken_words(text: str) -> list[SpokenWord]:
    """Return the words of text without its punctuation. Numbers are spelled in kanji.

    This is ten times as fast as build_utterance, which a corpus and a whole course need.
    """
    words: list[SpokenWord] = []
    for _, chunk in split_into_chunks(text):
        for feature in pyopenjtalk.run_frontend(chunk, use_vanilla=True):
            spelling, pronunciation = (
                normalise_text(feature["string"]),
                extract_kana(feature["pron"]),
            )
            if pronunciation.startswith(LONG_VOWEL) and words:
                # The う of 行こう has no sound of its own.
                words[-1] = (words[-1][0] + spelling, words[-1][1] + pronunciation)
            elif pronunciation:
                words.append((spelling, pronunciation))
    return words


def split_sentences(text: str) -> list[list[SpokenWord]]:
    sentences = (split_spoken_words(part) for part in _SENTENCE_END_PATTERN.split(text) if part)
    return [words for words in sentences if words]
