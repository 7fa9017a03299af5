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


@pytest.mark.parametrize(
    ("target_text", "typed_text"),
    [
        pytest.param("コーヒーをください。", "こうひいをください。", id="kōhī o kudasai"),
        pytest.param("コーヒーをください。", "こひをください", id="kohi o kudasai"),
        pytest.param("そうですね。", "そですね", id="so desu ne"),
        pytest.param("よく公園で遊んだよ。", "よくこえんであそんだよ", id="yoku koen de asonda yo"),
    ],
)
def test_romaji_with_or_without_macrons_scores_100(subscriber, target_text, typed_text):
    attempt = post_attempt(subscriber, targetText=target_text, typedText=typed_text).json()
    assert (attempt["score"], attempt["issues"]) == (100, [])


@pytest.mark.parametrize(
    ("target_text", "typed_text"),
    [
        pytest.param("何人いますか。", "なんににますか", id="nanninimasuka"),
        pytest.param("うん、ありがとう。", "うなりがと", id="unarigato"),
        pytest.param("えっ、本当？", "え、ほんとう？", id="e, hontō?"),
        pytest.param("もっと大きいの。", "もっとおうきいの", id="motto ōkii no"),
        pytest.param("信号を右です。", "しんごをみぎです", id="shingo o migi desu"),
    ],
)
def test_romaji_that_converts_to_other_kana_scores_100(subscriber, target_text, typed_text):
    attempt = post_attempt(subscriber, targetText=target_text, typedText=typed_text).json()
    assert (attempt["score"], attempt["issues"]) == (100, [])


@pytest.mark.parametrize(
    ("target_text", "typed_text", "romaji"),
    [
        ("おはようございます。", "おはよございます", "ohayo gozaimasu"),
        ("卵、入ってますか。", "たまごはいってますか", "tamago haittemasu ka"),
        ("こんばんは。", "こんばわ", "konbawa"),
    ],
)
def test_typed_romaji_is_shown_as_it_was_typed(subscriber, target_text, typed_text, romaji):
    attempt = post_attempt(subscriber, targetText=target_text, typedText=typed_text).json()
    assert attempt["annotatedTranscript"]["romaji"] == romaji


def test_answer_past_300_characters_is_refused(learner):
    message = type_answer(learner, "あ" * 301)["message"]
    assert message == "The answer can have at most 300 characters."


def test_mistyped_target_is_pointed_out_at_no_cost(subscriber):
    attempt = post_attempt(subscriber, targetText="こんにちは", typedText="こにちわ").json()
    suggestions = [issue["suggestion"] for issue in attempt["issues"]]
    assert (attempt["score"], suggestions) == (100, ["こんにちは"])


def test_target_with_an_unreadable_character_can_be_answered(subscriber):
    response = post_attempt(
        subscriber, targetText="김さんは友達です", typedText="さんはともだちです"
    )
    assert response.json()["score"] == 100
