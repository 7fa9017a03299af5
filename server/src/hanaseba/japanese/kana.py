"""Character classes, script conversion and mora splitting."""

import re
import unicodedata

_HIRAGANA = "".join(map(chr, range(ord("ぁ"), ord("ゖ") + 1))) + "ゝゞ"
_KATAKANA = "".join(map(chr, range(ord("ァ"), ord("ヶ") + 1))) + "ヽヾ"
_HIRAGANA_TO_KATAKANA = str.maketrans(_HIRAGANA, _KATAKANA)
_KATAKANA_TO_HIRAGANA = str.maketrans(_KATAKANA, _HIRAGANA)

# ヵ and ヶ are excluded from kana: they abbreviate the kanji 箇, as in 3ヶ月.
_KANA_CLASS = "ぁ-ゔァ-ヴー"
_KANJI_CLASS = "々〆〇ヵヶ\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\U00020000-\U000323af"
_KANA_PATTERN = re.compile(f"[{_KANA_CLASS}]+")
_KANJI_PATTERN = re.compile(f"[{_KANJI_CLASS}]")
_JAPANESE_PATTERN = re.compile(f"[ぁ-ゔァ-ヴｦ-ｯｱ-ﾝ{_KANJI_CLASS}]")
# A small vowel forms a mora with these kana only (ふぁ, てぃ); elsewhere it lengthens (ねぇ).
_HIRAGANA_MORA = (
    "[きぎしじちぢにひびぴみりてでふゔ][ゃゅょ]|[くぐ]ゎ|[ふゔつくぐ][ぁぃぇぉ]|う[ぃぇぉ]"
    "|[てですず]ぃ|[とど]ぅ|[いきぎしじちにひびぴみり]ぇ"
)
_MORA_PATTERN = re.compile(
    f"{_HIRAGANA_MORA}|{_HIRAGANA_MORA.translate(_HIRAGANA_TO_KATAKANA)}|.", re.DOTALL
)


def normalise_text(text: str) -> str:
    """Return text in NFKC, with each run of whitespace as one space and none at either end.

    NFKC composes decomposed kana, widens half-width katakana and narrows full-width ASCII, so ？
    becomes ?. The result is for comparison: its offsets can differ from those of text.
    """
    return " ".join(unicodedata.normalize("NFKC", text).split())


def to_hiragana(text: str) -> str:
    return text.translate(_KATAKANA_TO_HIRAGANA)


def to_katakana(text: str) -> str:
    return text.translate(_HIRAGANA_TO_KATAKANA)


def is_kana(text: str) -> bool:
    """Return whether text is non-empty and has only full-width kana and ー."""
    return _KANA_PATTERN.fullmatch(text) is not None


def contains_kanji(text: str) -> bool:
    return _KANJI_PATTERN.search(text) is not None


def contains_japanese(text: str) -> bool:
    """Return whether text has any kana or kanji. Punctuation and ー do not count."""
    return _JAPANESE_PATTERN.search(text) is not None


def extract_kana(text: str) -> str:
    """Return text without the characters that are not kana."""
    return "".join(_KANA_PATTERN.findall(text))


def split_morae(kana: str) -> list[str]:
    """Split kana of either script into morae. きょ is one mora; so is each of っ, ん and ー."""
    return _MORA_PATTERN.findall(kana)
