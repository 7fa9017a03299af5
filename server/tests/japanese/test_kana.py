import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hanaseba.japanese.kana import (
    contains_japanese,
    normalise_text,
    split_morae,
    to_hiragana,
    to_katakana,
)

HIRAGANA_TEXT = st.text(st.characters(min_codepoint=ord("ぁ"), max_codepoint=ord("ゖ")))


@pytest.mark.parametrize("text", ["ほん", "ホン", "ﾎﾝ", " ほん\u3000"])
def test_spellings_of_one_word_normalise_to_the_same_hiragana(text):
    assert to_hiragana(normalise_text(text)) == "ほん"


def test_normalisation_keeps_small_kana_distinct():
    assert normalise_text("びょういん") != normalise_text("びよういん")


@pytest.mark.parametrize(
    ("kana", "expected"),
    [
        ("びょういん", ["びょ", "う", "い", "ん"]),
        ("まって", ["ま", "っ", "て"]),
        ("パーティー", ["パ", "ー", "ティ", "ー"]),
        ("ねぇ", ["ね", "ぇ"]),
    ],
)
def test_kana_is_split_into_morae(kana, expected):
    assert split_morae(kana) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ok です", True),
        ("𠮟", True),
        ("ﾎﾝ", True),
        ("hello。ー", False),
        ("😀", False),
        ("", False),
    ],
)
def test_contains_japanese_needs_kana_or_kanji(text, expected):
    assert contains_japanese(text) is expected


@given(st.text())
def test_normalisation_is_idempotent(text):
    assert normalise_text(normalise_text(text)) == normalise_text(text)


@given(HIRAGANA_TEXT)
def test_normalisation_composes_decomposed_kana(text):
    assert normalise_text(unicodedata.normalize("NFD", text)) == text


@given(HIRAGANA_TEXT)
def test_script_conversion_round_trips(text):
    assert to_hiragana(to_katakana(text)) == text


@given(HIRAGANA_TEXT)
def test_morae_join_to_their_text(text):
    assert "".join(split_morae(text)) == text
