from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from itertools import permutations

import pytest

from hanaseba.clock import get_current_time
from tests.reviews.helpers import add_card, build_grade, list_cards, sync_grades


def get_schedule(learner):
    [card] = list_cards(learner)
    return card["intervalDays"], card["ease"], card["reps"], card["lapses"]


def test_due_time_counts_from_the_grade_not_the_sync(learner):
    grade = {**build_grade(add_card(learner), "good"), "gradedAt": "2026-03-01T18:30:00+09:00"}
    sync_grades(learner, grade)
    assert list_cards(learner)[0]["dueAt"] == "2026-03-02T09:30:00Z"


def test_again_after_good_resets_interval_and_lowers_ease(learner):
    card_id = add_card(learner)
    sync_grades(learner, build_grade(card_id, "good", days=-1), build_grade(card_id, "again"))
    assert get_schedule(learner) == (1, 2.3, 2, 1)


def test_reply_has_the_next_intervals(learner):
    [schedule] = sync_grades(learner, build_grade(add_card(learner), "easy")).json()
    assert schedule["nextIntervals"] == {"again": 1, "hard": 5, "good": 11, "easy": 14}


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_grades_apply_in_graded_order_whichever_device_syncs_first(learner, order):
    card_id = add_card(learner)
    names = ["easy", "again", "good"]
    for index in order:
        sync_grades(learner, build_grade(card_id, names[index], days=index - 5))
    assert get_schedule(learner) == (3, 2.45, 3, 1)


def test_repeated_batch_of_300_grades_applies_each_once(learner):
    card_ids = [add_card(learner, f"{number}円", "えん" * number, "yen") for number in (1, 2, 3)]
    grades = [build_grade(card_ids[index % 3], "hard", seconds=-index) for index in range(300)]
    sync_grades(learner, *grades)
    sync_grades(learner, *grades)
    assert [card["reps"] for card in list_cards(learner)] == [100, 100, 100]


def test_concurrent_syncs_lose_no_grade(learner):
    card_id = add_card(learner)
    grades = [build_grade(card_id, "again", minutes=-index) for index in range(6)]
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda grade: sync_grades(learner, grade), grades))
    assert get_schedule(learner) == (1, 1.3, 6, 6)


def test_future_grade_time_is_clamped_to_now(learner):
    [schedule] = sync_grades(learner, build_grade(add_card(learner), "good", days=400)).json()
    assert datetime.fromisoformat(schedule["dueAt"]) <= get_current_time() + timedelta(days=1)


def test_grade_of_removed_card_does_not_block_the_batch(learner):
    removed_id, kept_id = add_card(learner), add_card(learner, "水", "みず", "water")
    learner.delete(f"/review/cards/{removed_id}")
    sync_grades(learner, build_grade(removed_id, "good"), build_grade(kept_id, "good"))
    assert get_schedule(learner) == (1, 2.5, 1, 0)


def test_another_learner_cannot_grade_a_card(learner, subscriber):
    sync_grades(subscriber, build_grade(add_card(learner), "good"))
    assert get_schedule(learner) == (0, 2.5, 0, 0)


def test_batch_of_501_grades_is_refused(learner):
    assert sync_grades(learner, *[build_grade(add_card(learner), "good")] * 501).status_code == 422
