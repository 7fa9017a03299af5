"""Annotation of a mispronounced sentence, which the tokenizer would split in the wrong places."""

from collections.abc import Iterator
from dataclasses import replace
from difflib import SequenceMatcher
from itertools import accumulate, pairwise

from hanaseba.japanese.alignment import get_literal_reading
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.annotation import annotate_words
from hanaseba.japanese.pronunciation import pronounce_reading
from hanaseba.japanese.romaji import convert_words_to_romaji, list_word_pronunciations
from hanaseba.japanese.utterance import Utterance, build_utterance
from hanaseba.japanese.words import Word, join_readings


def annotate_variant(text: str, original: Utterance) -> AnnotatedText:
    """Annotate text, which is original with some words respelled, with the words of original."""
    pairs = list(_respell_words(text, original))
    words = [word for word, _ in pairs]
    return AnnotatedText(
        text=text,
        reading=join_readings(words),
        romaji=convert_words_to_romaji(words, [pronunciations for _, pronunciations in pairs]),
        phrases=annotate_words(words, is_authored=True),
    )


def annotate_kana_variant(text: str, original: Utterance) -> AnnotatedText:
    """Annotate text, which spells roughly original in hiragana, with the words of original."""
    surfaces = [word.reading or word.surface for word in original.words]
    offsets = pairwise([0, *accumulate(map(len, surfaces))])
    words = tuple(
        replace(word, surface=surface, start_offset=start, end_offset=end)
        for word, surface, (start, end) in zip(original.words, surfaces, offsets, strict=True)
    )
    return annotate_variant(text, replace(original, text="".join(surfaces), words=words))


def _respell_words(text: str, original: Utterance) -> Iterator[tuple[Word, list[str]]]:
    offsets = _map_offsets(original.text, text)
    boundaries = [0, *(offsets[word.start_offset] for word in original.words[1:]), len(text)]
    for word, pronunciations, (start, end) in zip(
        original.words, list_word_pronunciations(original), pairwise(boundaries), strict=True
    ):
        surface = text[start:end]
        if surface == word.surface:
            yield word, pronunciations
        elif surface:
            reading = get_literal_reading(build_utterance(surface).reading)
            respelled = pronounce_reading(reading)
            # The は of こんにちは keeps its pronunciation.
            if reading.endswith("は") and word.reading.endswith("は"):
                respelled[-1] = pronunciations[-1]
            yield replace(word, surface=surface, reading=reading), respelled


def _map_offsets(original_text: str, text: str) -> list[int]:
    """Return the offset in text of each character of original_text."""
    opcodes = SequenceMatcher(None, original_text, text, autojunk=False).get_opcodes()
    return [
        new_start + index if tag == "equal" or index == 0 else new_end
        for tag, start, end, new_start, new_end in opcodes
        for index in range(end - start)
    ]
