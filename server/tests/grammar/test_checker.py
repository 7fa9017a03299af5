import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hanaseba.grammar.checker import TextTooLongError, check_text
from hanaseba.grammar.issue_codes import ISSUE_TITLES, IssueCode
from hanaseba.japanese.register import Register
from tests.grammar.outcomes import get_outcome


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("わたしわがくせいます", "わたしわがくせいです", "copula"),
        ("きのうともだちおあいました", "きのうともだちにあいました", "verb_particle"),
        ("おおさかですんでいます", "おおさかにすんでいます", "place_particle"),
        ("くすりおたべます", "くすりおのみます", "collocation"),
        ("みずおのみてください", "みずおのんでください", "verb_te_form"),
        ("きのうわたのしいでした", "きのうわたのしかったです", "adjective_past"),
        ("きょうわさむいくない", "きょうわさむくない", "adjective_negative"),
        ("かれわくるない", "かれわこない", "verb_negative_form"),
        ("こどもがふたついます", "こどもがふたりいます", "counter"),
        ("かぞくわよんにんです", "かぞくわよにんです", "counter"),
        ("ゴミをでてください", "ゴミをだしてください", "transitivity"),
        ("ねこがあります", "ねこがいます", "existence_verb"),
    ],
)
def test_error_in_kana_is_corrected_in_kana(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


def test_issue_locates_its_span_in_the_typed_text():
    (issue,) = check_text("😀 ﾊﾞｽを乗ります", None).issues

    assert issue.model_dump(exclude_none=True) == {
        "type": "grammar",
        "issueCode": "verb_particle",
        "span": "ﾊﾞｽを",
        "suggestion": "ﾊﾞｽに",
        "note": "乗る takes に, not を.",
        "startOffset": 2,
        "endOffset": 6,
    }


def test_spaces_between_words_are_kept():
    assert check_text("でんしゃ お のります", None).correction == "でんしゃ に のります"


def test_decomposed_kana_gives_the_same_issue():
    assert get_outcome("楽しいて\u3099した", None) == ("楽しかったです", ["adjective_past"])


def test_several_errors_are_listed_in_text_order():
    assert get_outcome("友達を会って、薬を食べました", None) == (
        "友達に会って、薬を飲みました",
        ["verb_particle", "collocation"],
    )


def test_register_is_judged_on_the_corrected_form():
    assert check_text("楽しいでした。", Register.CASUAL).correction == "楽しかった。"


def test_preference_particle_is_a_tip():
    assert check_text("寿司を好きです", None).issues[0].type == "word_choice"


@pytest.mark.parametrize("text", ["", "　", "hello", " 元気です "])
def test_text_without_issues_is_returned_unchanged(text):
    assert get_outcome(text, Register.POLITE) == (text, [])


def test_text_past_the_limit_is_refused():
    with pytest.raises(TextTooLongError, match="the limit is 2000"):
        check_text("あ" * 2001, None)


def test_every_issue_code_has_a_title():
    assert set(ISSUE_TITLES) == set(IssueCode)


FRAGMENTS = [
    "私",
    "友達",
    "行",
    "飲み",
    "寒い",
    "好き",
    "する",
    "ます",
    "です",
    "だ",
    "た",
    "て",
    "ない",
    "を",
    "お",
    "わ",
    "に",
    "の",
    "か",
    "。",
    "？",
    "「",
    "ﾞ",
    "㍿",
    "…",
    "\u3000",
]


@settings(deadline=None, derandomize=True)
@given(st.lists(st.sampled_from(FRAGMENTS)).map("".join), st.sampled_from([None, *Register]))
def test_span_is_the_text_between_the_offsets(text, register):
    for issue in check_text(text, register).issues:
        assert text[issue.start_offset : issue.end_offset] == issue.span != ""


def test_note_for_text_in_kana_is_in_kana():
    assert check_text("でんしゃおのります", None).issues[0].note == "のる takes に, not を."


def test_error_typed_in_katakana_is_found():
    assert get_outcome("ﾃﾞﾝｼｬｦﾉﾘﾏｽ", None)[1] == ["verb_particle"]


def test_note_on_a_casual_adjective_past_names_the_typed_ending():
    [issue] = check_text("楽しいだった", None).issues
    assert issue.note == "For the past, the final い becomes かった, with no だった after it."
