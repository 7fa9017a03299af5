import pytest

from tests.factories import RESPOND_STEP, post_attempt


def type_answer(learner, text):
    return post_attempt(learner, typedText=text, **RESPOND_STEP).json()


@pytest.mark.parametrize(
    ("text", "target_index"),
    [
        ("私は友達に会います。", 0),
        ("わたしわともだちにあいます", 0),
        ("ﾜﾀｼﾊ ﾄﾓﾀﾞﾁﾆ ｱｲﾏｽ!", 0),
        ("がっこうえ、ともだちおよびます", 1),
        ("がっこーへともだちをよびます", 1),
    ],
)
def test_any_spelling_of_an_accepted_answer_scores_100(learner, text, target_index):
    attempt = type_answer(learner, text)
    assert (attempt["score"], attempt["issues"], attempt["targetIndex"]) == (100, [], target_index)


@pytest.mark.parametrize("text", ["友達を会います。", "ともだちをあいます", "ともだちおあいます"])
def test_grammar_issue_costs_25_in_any_spelling(learner, text):
    assert type_answer(learner, text)["score"] == 75


def test_answer_comes_back_corrected(learner):
    assert type_answer(learner, "友達を会います。")["correction"]["text"] == "友達に会います。"


def test_register_issue_costs_nothing(learner):
    attempt = type_answer(learner, "友達に会うよ。")
    assert (attempt["score"], [issue["type"] for issue in attempt["issues"]]) == (100, ["register"])


@pytest.mark.parametrize("text", ["今日は先生に会います", "友達と映画を見ます", "友達です"])
def test_unlisted_answer_with_a_word_of_the_prompt_is_scored(learner, text):
    assert type_answer(learner, text)["score"] == 100


@pytest.mark.parametrize(
    ("text", "outcome"),
    [
        ("I meet a friend", "not_japanese"),
        ("明日は雨が降ると思います", "unrelated"),
        ("私は寿司を食べます", "unrelated"),
        ("あああ", "unrelated"),
    ],
)
def test_unusable_answer_gets_no_score(learner, text, outcome):
    attempt = type_answer(learner, text)
    assert (attempt["status"], attempt["outcome"], attempt["score"]) == ("done", outcome, None)
