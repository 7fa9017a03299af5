"""The normal forms in which words are indexed and queries are looked up."""

import re
import unicodedata

from hanaseba.japanese.kana import normalise_text, to_hiragana
from hanaseba.japanese.pronunciation import LONG_VOWEL, MORA_PHONES

VERB_PREFIX = "to "

_LENGTHENING_KANA = {"a": "あ", "i": "い", "u": "う", "e": "えい", "o": "おう"}
_HOMOPHONES = str.maketrans("ぢづを", "じずお")
_NON_WORD_PATTERN = re.compile(r"[\W_]+")
_QUALIFIER_PATTERN = re.compile(r"\((?:[^()]|\([^()]*\))*\)")
# + and # distinguish c++ and c# from c.
_ENGLISH_WORD_PATTERN = re.compile(r"[a-z0-9][a-z0-9+#]*")
_DROPPED_MARK_PATTERN = re.compile("['’\u0300-\u036f]")
_ARTICLES = frozenset({"a", "an", "the"})
_STOP_WORDS = _ARTICLES | {"to", "of", "in", "be", "on", "or", "and", "for", "with", "ones", "etc"}


def list_kana_with_vowel(vowel: str) -> str:
    final_kana = {mora[-1] for mora, phones in MORA_PHONES.items() if phones[-1] == vowel}
    return to_hiragana("".join(sorted(final_kana)))


_LENGTHENING_PATTERN = re.compile(
    "|".join(
        f"[{kana}](?<=[{list_kana_with_vowel(vowel)}].)"
        for vowel, kana in _LENGTHENING_KANA.items()
    )
)


def clean_japanese(text: str) -> str:
    """Return text in NFKC and lower case, without spaces or punctuation."""
    return _NON_WORD_PATTERN.sub("", normalise_text(text)).lower()


def get_japanese_term(text: str) -> str:
    """Give spellings that sound alike one term: ゲーム, げえむ and げいむ all become げーむ."""
    hiragana = to_hiragana(clean_japanese(text)).translate(_HOMOPHONES)
    return _LENGTHENING_PATTERN.sub(LONG_VOWEL, hiragana)


def split_english(text: str) -> list[str]:
    """Return the words of text in lower case, without accents or apostrophes."""
    plain_text = _DROPPED_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())
    return _ENGLISH_WORD_PATTERN.findall(plain_text)


def get_gloss_term(gloss: str) -> str:
    """Drop qualifiers and a leading article: "(the) world (as a whole)" becomes "world"."""
    words = split_english(_QUALIFIER_PATTERN.sub(" ", gloss)) or split_english(gloss)
    return " ".join(words[1:] if len(words) > 1 and words[0] in _ARTICLES else words)


def list_content_words(gloss_term: str) -> list[str]:
    return [word for word in gloss_term.split() if word not in _STOP_WORDS]
