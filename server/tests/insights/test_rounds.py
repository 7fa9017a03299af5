import pytest

from hanaseba.insights.patterns import create_line_predicate
from hanaseba.media.clips import ClipReference, ClipSpec, build_line
from tests.conversations.helpers import send_turns, start_session
from tests.factories import PAID_STEP, RESPOND_STEP, create_learner, format_time, post_attempt
from tests.insights.helpers import add_recording

WAIT_SENTENCE = "ちょっと待ってください。"
FRIEND_SENTENCE = "私は友達に会います。"
SCHOOL_SENTENCE = "学校へ友達を呼びます。"
COFFEE_SENTENCE = "コーヒーをお願いします。"


def post_round(learner, issue_code=None):
    return learner.post("/insights/round", json={"issueCode": issue_code})


def list_lines(learner, issue_code=None):
    lines = post_round(learner, issue_code).json()["lines"]
    return [(line["text"], line["wasMissed"]) for line in lines]


def test_round_has_missed_sentences_then_course_sentences_with_the_sound(learner):
    add_recording(learner, "geminate")
    add_recording(learner, "geminate")

    assert list_lines(learner, "geminate") == [(WAIT_SENTENCE, True), (SCHOOL_SENTENCE, False)]


def test_sentence_since_put_right_comes_after_one_still_missed(learner):
    add_recording(learner, "pause", createdAt=format_time(hours=-2), **RESPOND_STEP)
    add_recording(learner, "pause", createdAt=format_time(hours=-1))
    add_recording(learner, score=100)

    assert list_lines(learner)[:2] == [(FRIEND_SENTENCE, True), (WAIT_SENTENCE, True)]


def test_daily_round_has_a_low_score_without_issues(learner):
    add_recording(learner, score=20)

    assert list_lines(learner)[0] == (WAIT_SENTENCE, True)


def test_daily_round_is_filled_from_the_course(subscriber):
    assert [was_missed for _, was_missed in list_lines(subscriber)] == [False] * 6


def test_round_has_the_correction_of_a_conversation_turn(subscriber):
    send_turns(
        subscriber, start_session(subscriber, "free_chat", register="polite"), "楽しいでした。"
    )

    assert list_lines(subscriber, "adjective_past") == [("楽しかったです。", True)]


def test_round_has_the_correction_of_a_typed_answer(subscriber):
    post_attempt(subscriber, typedText="明日、友達を会います。", **RESPOND_STEP)

    assert list_lines(subscriber, "verb_particle")[0] == ("明日、友達に会います。", True)


def test_pitch_round_finds_the_missed_word_in_another_sentence(learner):
    add_recording(learner, "pitch_accent", offsets=(2, 4), **RESPOND_STEP)

    assert list_lines(learner, "pitch_accent") == [
        (FRIEND_SENTENCE, True),
        (SCHOOL_SENTENCE, False),
    ]


def test_subscriber_gets_sentences_of_paid_lessons(subscriber):
    assert (COFFEE_SENTENCE, False) in list_lines(subscriber, "long_vowel")


def test_lapsed_subscriber_gets_no_sentence_of_a_paid_lesson(client):
    learner = create_learner(client, entitled_days=-1)
    add_recording(learner, "long_vowel", createdAt=format_time(days=-2), **PAID_STEP)

    assert {text for text, _ in list_lines(learner, "long_vowel")} == {
        SCHOOL_SENTENCE,
        "そうですね。",
    }


def test_free_learner_can_practise_every_sentence_of_the_round(learner):
    add_recording(learner, "geminate")

    statuses = [
        post_attempt(
            learner, typedText=line["text"], targetText=line["text"], lessonId=line["lessonId"]
        ).status_code
        for line in post_round(learner).json()["lines"]
    ]

    assert statuses == [201] * 4


def test_round_with_no_free_sentence_needs_a_subscription(learner):
    assert post_round(learner, "humble_verb").status_code == 402


def test_unknown_issue_code_gives_an_empty_round(subscriber):
    assert list_lines(subscriber, "no_such_code") == []


@pytest.mark.parametrize(
    ("issue_code", "relevant_text", "other_text"),
    [
        ("long_vowel", "学校です。", "傘はありますか。"),
        ("moraic_nasal", "本です。", "雨です。"),
        ("contracted_sound", "今日です。", "昨日です。"),
        ("verb_te_form", "読んでください。", "駅で会います。"),
        ("adjective_past", "楽しかったです。", "雨でした。"),
        ("existence_verb", "猫がいます。", "食べています。"),
        ("counter", "二つください。", "水をください。"),
        ("too_polite", "おいしいね。", "おいしいですね。"),
    ],
)
def test_pattern_selects_sentences_that_practise_its_issue(issue_code, relevant_text, other_text):
    is_relevant = create_line_predicate(issue_code, [])
    clip = ClipReference("key", is_synthetic=True)

    lines = [build_line(ClipSpec(text), clip, meaning=None) for text in (relevant_text, other_text)]

    assert list(map(is_relevant, lines)) == [True, False]
