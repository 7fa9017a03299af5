import pytest

from hanaseba.grammar.checker import check_text
from hanaseba.japanese.register import Register
from tests.grammar.outcomes import get_outcome


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("明日行きます。", "明日行く。", "too_polite"),
        ("食べませんでした。", "食べなかった。", "too_polite"),
        ("一緒に行きましょう。", "一緒に行こう。", "too_polite"),
        ("何を食べますか。", "何を食べる？", "too_polite"),
        ("寒いですね。", "寒いね。", "too_polite"),
        ("学生です。", "学生だ。", "too_polite"),
        ("どこに行くんですか？", "どこに行くの？", "too_polite"),
        ("待ってください。", "待って。", "too_polite"),
        ("さようなら！", "またね！", "textbook_phrasing"),
    ],
)
def test_polite_ending_among_friends_is_made_plain(text, expected_correction, expected_code):
    assert get_outcome(text, Register.CASUAL) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("明日行く。", "明日行きます。", "too_casual"),
        ("何を食べる？", "何を食べますか？", "too_casual"),
        ("今日は寒いね。", "今日は寒いですね。", "too_casual"),
        ("学生だよ。", "学生ですよ。", "too_casual"),
        ("駅はどこ？", "駅はどこですか？", "too_casual"),
        ("どこに行くの？", "どこに行くんですか？", "too_casual"),
        ("ちょっと待って。", "ちょっと待ってください。", "too_casual"),
        ("ありがとう。", "ありがとうございます。", "too_casual"),
        ("私のお母さんは先生です。", "私の母は先生です。", "family_term"),
        ("田中さんの母は元気ですか。", "田中さんのお母さんは元気ですか。", "family_term"),
    ],
)
def test_plain_ending_in_polite_talk_is_made_polite(text, expected_correction, expected_code):
    assert get_outcome(text, Register.POLITE) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("社長は何を食べますか。", "社長は何を召し上がりますか。", "honorific_verb"),
        ("先生が言いました。", "先生がおっしゃいました。", "honorific_verb"),
        ("部長を知っていますか。", "部長をご存じですか。", "honorific_verb"),
        ("先生が申しました。", "先生がおっしゃいました。", "honorific_verb"),
        ("少し待ってください。", "少しお待ちください。", "honorific_verb"),
        ("お座りしてください。", "お座りください。", "honorific_verb"),
        ("私がご覧になりました。", "私が拝見しました。", "humble_verb"),
        ("お母さんは医者です。", "母は医者です。", "family_term"),
        ("私が行きます。", "私が参ります。", "humble_verb"),
        ("スミスと言います。", "スミスと申します。", "humble_verb"),
        ("私が召し上がります。", "私がいただきます。", "humble_verb"),
    ],
)
def test_formal_talk_gets_honorific_and_humble_verbs(text, expected_correction, expected_code):
    assert get_outcome(text, Register.FORMAL) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    "text",
    [
        "すみません！",
        "いただきます。",
        "ありがとうございます。",
        "晴れますように。",
        "「行きます」って言った。",
    ],
)
def test_set_phrase_or_quotation_among_friends_is_accepted(text):
    assert check_text(text, Register.CASUAL).issues == []


@pytest.mark.parametrize(
    "text",
    [
        "行くと思います。",
        "いいなあ。",
        "すごい！",
        "ちょっと用事があって。",
        "コーヒーで。",
    ],
)
def test_plain_form_that_polite_talk_allows_is_accepted(text):
    assert check_text(text, Register.POLITE).issues == []


@pytest.mark.parametrize(
    "text",
    [
        "明日行く。",
        "明日行きます。",
    ],
)
def test_no_register_accepts_both(text):
    assert check_text(text, None).issues == []
