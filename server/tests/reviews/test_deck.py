from uuid import uuid4

import pytest
from sqlalchemy import select

from hanaseba.clock import get_current_time
from hanaseba.dictionary.models import Kanji
from hanaseba.media.models import AudioClip
from hanaseba.reviews.schemas import DeckPage, DueCardsResponse
from hanaseba.reviews.service import list_due_cards
from tests.factories import PAID_LESSON_ID
from tests.reviews.helpers import add_card, build_grade, complete_lesson, list_cards, sync_grades


def list_due_words(learner):
    return [card["word"] for card in learner.get("/review/due").json()["cards"]]


def test_new_learner_has_no_cards(learner):
    expected = {"cards": [], "kanji": [], "omittedDueCount": 0, "cardCount": 0}
    assert learner.get("/review/due").json() == expected


def test_completing_a_lesson_twice_adds_its_words_once(learner):
    complete_lesson(learner)
    complete_lesson(learner)
    assert list_due_words(learner) == ["雨"]


def test_lesson_does_not_duplicate_a_word_from_the_dictionary(learner):
    add_card(learner, "雨", "アメ", "rain")
    complete_lesson(learner)
    assert list_due_words(learner) == ["雨"]


def test_replaying_a_lesson_does_not_restore_a_removed_card(learner):
    complete_lesson(learner)
    learner.delete(f"/review/cards/{list_cards(learner)[0]['id']}")
    complete_lesson(learner)
    assert list_due_words(learner) == []


def test_custom_card_is_due_at_once_with_its_custom_fields(learner):
    add_card(learner)
    [card] = learner.get("/review/due").json()["cards"]
    fields = card["customWord"], card["customReading"], card["customMeaning"], card["example"]
    assert fields == ("学校", "がっこう", "school", None)


def test_free_learner_can_play_a_custom_card(learner):
    add_card(learner)
    assert learner.get(f"/media/{list_cards(learner)[0]['line']['audioKey']}").status_code == 200


def test_headword_without_japanese_characters_is_accepted(learner):
    add_card(learner, "ＣＤ", "シーディー", "compact disc")
    assert list_due_words(learner) == ["ＣＤ"]


def test_headword_that_does_not_align_with_its_reading_is_shown_in_kana(learner):
    add_card(learner, "宣ふ", "のたまう", "to say")
    [card] = list_cards(learner)
    assert (card["word"], card["line"]["text"]) == ("宣ふ", "のたまう")


def test_card_with_a_reading_that_is_not_japanese_is_refused(learner):
    body = {"word": "食べる", "reading": "eat", "meaning": "to eat"}
    assert learner.put(f"/review/cards/{uuid4()}", json=body).status_code == 422


def test_adding_a_word_again_keeps_its_schedule(learner):
    sync_grades(learner, build_grade(add_card(learner), "easy"))
    add_card(learner)
    assert [card["intervalDays"] for card in list_cards(learner)] == [4]


def test_due_list_ends_a_week_ahead(learner):
    soon_id, late_id = add_card(learner), add_card(learner, "水", "みず", "water")
    sync_grades(learner, *(build_grade(card_id, "easy") for card_id in (soon_id, late_id, late_id)))
    assert list_due_words(learner) == ["学校"]


@pytest.mark.parametrize(("offset", "expected"), [(0, ("学校", 1)), (1, ("雨", 0))])
def test_due_list_page_counts_the_due_cards_after_it(learner, offset, expected):
    add_card(learner)
    complete_lesson(learner)
    page = learner.get("/review/due", params={"limit": 1, "offset": offset}).json()
    assert (page["cards"][0]["word"], page["omittedDueCount"]) == expected


@pytest.mark.parametrize(
    ("method", "path", "model"),
    [("GET", "/review/due", DueCardsResponse), ("POST", "/review/cards/search", DeckPage)],
)
def test_passed_through_json_equals_the_declared_model(learner, method, path, model):
    add_card(learner)
    complete_lesson(learner)
    body = learner.request(method, path, json={}).json()
    assert model.model_validate(body).model_dump(mode="json") == body


@pytest.mark.parametrize(
    "search", ["学", "がっこう", "ｶﾞｯｺｳ", "gakkou", "gakko", "gakkō", " SCHOOL "]
)
def test_search_matches_japanese_romaji_and_english(learner, search):
    add_card(learner)
    complete_lesson(learner)
    assert [card["word"] for card in list_cards(learner, search=search)] == ["学校"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "かっこう"])
def test_search_treats_wildcards_and_voicing_as_text(learner, search):
    add_card(learner)
    assert list_cards(learner, search=search) == []


def test_card_id_is_found_only_for_the_same_reading(learner):
    card_id = add_card(learner, "辛い", "からい", "spicy")
    found_ids = [
        learner.post("/review/cards/lookup", json={"word": "辛い", "reading": reading}).json()
        for reading in ("からい", "つらい")
    ]
    assert found_ids == [card_id, None]


def test_another_learner_cannot_see_or_remove_a_card(learner, subscriber):
    subscriber.delete(f"/review/cards/{add_card(learner)}")
    assert (list_due_words(learner), list_due_words(subscriber)) == (["学校"], [])


def test_kanji_of_a_locked_lesson_need_a_subscription(learner):
    assert learner.get(f"/lessons/{PAID_LESSON_ID}/kanji").status_code == 402


def test_due_list_has_the_kanji_of_its_words(learner, session):
    complete_lesson(learner)
    session.merge(
        Kanji(
            character="雨", meanings=["rain"], on_readings=["ウ"], kun_readings=[], stroke_count=8
        )
    )
    page = list_due_cards(
        session, user_id=learner.user_id, now=get_current_time(), limit=1, offset=0
    )
    assert [(kanji.character, kanji.on_readings) for kanji in page["kanji"]] == [("雨", ["ウ"])]


@pytest.mark.parametrize(("offset", "expected_words"), [(1, ["学生"]), (2, [])])
def test_search_page_counts_every_match(learner, offset, expected_words):
    add_card(learner)
    add_card(learner, "学生", "がくせい", "student")
    add_card(learner, "猫", "ねこ", "cat")
    body = {"search": "学", "limit": 1, "offset": offset}
    page = learner.post("/review/cards/search", json=body).json()
    assert ([card["word"] for card in page["items"]], page["totalCount"]) == (expected_words, 2)


def test_search_past_100_characters_is_refused(learner):
    assert learner.post("/review/cards/search", json={"search": "a" * 101}).status_code == 422


def test_removed_custom_card_leaves_no_clip(learner, session):
    card_id = add_card(learner)
    add_card(learner)
    learner.delete(f"/review/cards/{card_id}")
    assert session.scalars(select(AudioClip).filter_by(user_id=learner.user_id)).all() == []
