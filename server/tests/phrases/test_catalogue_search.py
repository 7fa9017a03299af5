import pytest

from hanaseba.catalogue.ids import get_phrase_id
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line
from hanaseba.phrases.matching import MatchQuality, PhraseMatcher, build_phrase_terms


def list_texts(learner, **parameters):
    return [
        item["jp"]
        for item in learner.post("/catalogue/phrases/search", json=parameters).json()["items"]
    ]


def rate_match(search, text="学校へ行こう。", meaning="Let's go to school."):
    line = Line(**dict(annotate_text(text)), meaning=meaning, audio_key="", is_synthetic=True)
    return PhraseMatcher(search).rate_match(build_phrase_terms(line))


@pytest.mark.parametrize(
    "search",
    [
        "学校",
        "がっこう",
        "ｶﾞｯｺｳ",
        "gakkō e",
        "gakkou e",
        "GAKKO",
        "gakkouhe",
        "school",
        "let’s go",
        "scho",
        " ",
    ],
)
def test_phrase_matches_however_it_is_typed(search):
    assert rate_match(search) is not MatchQuality.NONE


@pytest.mark.parametrize("search", ["%", "_", "c++", "🙂", "かっこう", "cool", ".*"])
def test_symbols_and_other_words_do_not_match(search):
    assert rate_match(search) is MatchQuality.NONE


def test_whole_word_outranks_the_start_of_one():
    assert rate_match("go") > rate_match("go", "いいね。", "Good.")


def test_romaji_finds_a_published_phrase(learner):
    assert list_texts(learner, search="oishii desu") == ["おいしいです。"]


def test_register_filters_the_catalogue(learner):
    assert list_texts(learner, register="casual") == ["ありがとう。", "おいしい。"]


def test_theme_filters_the_catalogue(learner):
    assert list_texts(learner, theme="paid", search="delicious") == ["おいしい。", "おいしいです。"]


def test_page_counts_every_match(learner):
    page = learner.post("/catalogue/phrases/search", json={"limit": 1, "offset": 1}).json()
    assert ([item["jp"] for item in page["items"]], page["totalCount"]) == (
        ["ありがとうございます。"],
        4,
    )


def test_only_phrases_of_paid_units_require_a_subscription(learner):
    items = learner.post("/catalogue/phrases/search", json={}).json()["items"]
    assert [item["requiresSubscription"] for item in items] == [False, False, True, True]


def test_variants_run_from_casual_to_formal(learner):
    phrase_id = get_phrase_id("thank", Register.POLITE)
    variants = learner.get(f"/catalogue/phrases/{phrase_id}/variants").json()
    assert [variant["register"] for variant in variants] == ["casual", "polite"]


def test_search_past_100_characters_is_refused(learner):
    response = learner.post("/catalogue/phrases/search", json={"search": "a" * 101})
    assert response.json()["message"] == "The search can have at most 100 characters."
