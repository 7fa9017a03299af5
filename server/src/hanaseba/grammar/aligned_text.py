"""Text in standard spelling that remembers how, and where, each character was typed.

Rules read and edit the standard spelling. Issues and the correction use the learner's own.
"""

import re
import unicodedata
from dataclasses import dataclass, replace
from itertools import takewhile

from hanaseba.grammar.word_lists import get_word_table
from hanaseba.japanese.kana import contains_kanji, is_kana
from hanaseba.japanese.tokenizer import tokenize_text

# One character with its combining or half-width voicing marks, and the blanks after it.
_CHARACTER_PATTERN = re.compile("(\\S[\u3099\u309aﾞﾟ]?)[\\s\u200b-\u200d\ufeff]*")
_PUNCTUATION = str.maketrans({".": "。", ",": "、"})
# The reading of these depends on what follows, so their typed kana cannot be reused.
_VARIABLE_CHARACTERS = "来出入消一二三四五六七八九123456789"


@dataclass(frozen=True, slots=True)
class Character:
    standard: str
    typed: str
    """The first character of a word in kanji holds the kana of all of them; the rest hold ""."""
    start_offset: int
    end_offset: int


def split_characters(text: str) -> list[Character]:
    """Return the characters of text in NFKC. A blank joins the typed text before it."""
    return [
        Character(standard, text[slice(*match.span())] if index == 0 else "", *match.span(1))
        for match in _CHARACTER_PATTERN.finditer(text)
        for index, standard in enumerate(
            unicodedata.normalize("NFKC", match.group(1)).translate(_PUNCTUATION)
        )
    ]


def respell_characters(characters: list[Character], spelling: str) -> list[Character]:
    """Return the characters of one word with spelling as their standard text."""
    prefix_length, suffix_length = count_shared_ends(join_standard(characters), spelling)
    suffix_start = len(characters) - suffix_length
    changed = characters[prefix_length:suffix_start]
    changed_spelling = spelling[prefix_length : len(spelling) - suffix_length]
    if not changed or not changed_spelling:
        return characters
    offsets = (changed[0].start_offset, changed[-1].end_offset)
    respelled = [
        Character(standard, join_typed(changed) if index == 0 else "", *offsets)
        for index, standard in enumerate(changed_spelling)
    ]
    return characters[:prefix_length] + respelled + characters[suffix_start:]


def rewrite_characters(
    characters: list[Character], replacement: str, *, use_kana: bool
) -> list[Character]:
    """Return the characters of replacement, typed as before where they are unchanged."""
    offsets = (characters[0].start_offset, characters[-1].end_offset)
    typed = _spell_in_kana(replacement) if use_kana else list(replacement)
    rewritten = [Character(*pair, *offsets) for pair in zip(replacement, typed, strict=True)]
    prefix_length, suffix_length = count_shared_ends(join_standard(characters), replacement)
    if use_kana and replacement in get_word_table("spoken_readings"):
        prefix_length = suffix_length = 0
    for index in [*range(prefix_length), *range(-suffix_length, 0)]:
        character = characters[index]
        is_reread = (
            use_kana and character.standard in _VARIABLE_CHARACTERS and is_kana(character.typed)
        )
        if not is_reread:
            rewritten[index] = character
    if rewritten:
        typed_text = characters[-1].typed
        last_typed = rewritten[-1].typed.rstrip() + typed_text[len(typed_text.rstrip()) :]
        rewritten[-1] = replace(rewritten[-1], typed=last_typed)
    return rewritten


def join_standard(characters: list[Character]) -> str:
    return "".join(character.standard for character in characters)


def join_typed(characters: list[Character]) -> str:
    return "".join(character.typed for character in characters)


def count_shared_ends(first: str, second: str) -> tuple[int, int]:
    """Return the lengths of the common prefix and of the common suffix of what follows it."""
    prefix_length = _count_shared_prefix(first, second)
    suffix_length = _count_shared_prefix(first[prefix_length:][::-1], second[prefix_length:][::-1])
    return prefix_length, suffix_length


def convert_to_kana(text: str) -> str:
    return "".join(_spell_in_kana(text))


def _count_shared_prefix(first: str, second: str) -> int:
    pairs = zip(first, second, strict=False)
    return len(list(takewhile(lambda pair: pair[0] == pair[1], pairs)))


def _spell_in_kana(text: str) -> list[str]:
    """Return the kana of each character of text, as Character.typed holds it."""
    spoken_readings = get_word_table("spoken_readings")
    if text in spoken_readings:
        return [spoken_readings[text]] + [""] * (len(text) - 1)
    spellings: list[str] = []
    for token in tokenize_text(text):
        if not contains_kanji(token.surface):
            spellings += token.surface
            continue
        kana = split_characters(spoken_readings.get(token.surface, token.reading))
        typed = [character.typed for character in respell_characters(kana, token.surface)]
        spellings += typed if len(typed) == len(token.surface) else token.surface
    return spellings
