from datetime import datetime
from uuid import uuid4

import pytest

from hanaseba.progress.practice import get_today
from tests.factories import FREE_LESSON_ID, PROFILE, format_time


def build_event(time, timezone="UTC", **fields):
    defaults = {"id": str(uuid4()), "eventType": "step", "durationSeconds": 90}
    return defaults | {"occurredAt": time, "timezone": timezone} | fields


def post_events(learner, *events):
    return learner.post("/practice-events", json={"events": events})


@pytest.fixture
def load_today(learner, session):
    return lambda time, timezone="UTC": get_today(
        session, user_id=learner.user_id, timezone=timezone, now=datetime.fromisoformat(time)
    )


def test_acceptance_1_new_learner_has_no_streak_or_minutes(learner):
    learner.put("/profile", json=PROFILE)
    today = learner.get("/today").json()
    assert (today["streak"], today["minutesToday"], today["dailyGoalMin"]) == (0, 0, 10)


def test_new_york_late_evening_counts_on_its_local_day(learner, load_today):
    for time in ["2025-06-02T10:00-04:00", "2025-06-03T22:26-04:00"]:
        post_events(learner, build_event(time, "America/New_York"))
    assert load_today("2025-06-03T23:00-04:00", "America/New_York").streak == 2


def test_berlin_streak_spans_the_change_to_summer_time(learner, load_today):
    for time in ["2025-03-29T23:30+01:00", "2025-03-30T23:30+02:00", "2025-03-31T00:10+02:00"]:
        post_events(learner, build_event(time, "Europe/Berlin"))
    assert load_today("2025-03-31T09:00+02:00", "Europe/Berlin").streak == 3


def test_streak_is_kept_on_the_earlier_date_in_honolulu(learner, load_today):
    for time in ["2025-06-02T08:00+09:00", "2025-06-03T08:00+09:00"]:
        post_events(learner, build_event(time, "Asia/Tokyo"))
    post_events(learner, build_event("2025-06-02T22:00-10:00", "Pacific/Honolulu"))
    assert load_today("2025-06-02T22:30-10:00", "Pacific/Honolulu").streak == 2


def test_offline_day_that_syncs_late_fills_the_gap(learner, load_today):
    for day in (2, 4, 3):
        post_events(learner, build_event(f"2025-06-0{day}T12:00Z"))
    assert load_today("2025-06-04T13:00Z").streak == 3


def test_streak_restarts_after_a_gap(learner, load_today):
    post_events(learner, *(build_event(f"2025-06-0{day}T12:00Z") for day in (1, 2, 4)))
    assert load_today("2025-06-04T13:00Z").streak == 1


@pytest.mark.parametrize(("time", "streak"), [("2025-06-03T23:59Z", 1), ("2025-06-04T00:00Z", 0)])
def test_streak_lapses_after_a_whole_day_without_practice(learner, load_today, time, streak):
    post_events(learner, build_event("2025-06-02T23:59:59.600Z"))
    assert load_today(time).streak == streak


def test_review_counts_for_minutes_but_not_for_the_streak(learner, load_today):
    post_events(learner, build_event("2025-06-02T12:00Z", eventType="review"))
    today = load_today("2025-06-02T13:00Z")
    assert (today.minutes_today, today.streak, today.week[0].is_practice_day) == (1, 0, False)


def test_week_runs_from_monday(learner, load_today):
    post_events(learner, *(build_event(f"2025-06-0{day}T12:00Z") for day in (1, 2, 4)))
    week = load_today("2025-06-04T13:00Z").week
    assert [day.is_practice_day for day in week] == [True, False, True] + [False] * 4


def test_repeated_event_counts_once(learner):
    event = build_event(format_time(), lessonId=FREE_LESSON_ID)
    post_events(learner, event, event)
    post_events(learner, event)
    body = {"lessonId": FREE_LESSON_ID, "state": "in_progress", "stepIndex": 1}
    assert learner.put("/progress", json=body).json()["minutes"] == 1


def test_batch_of_501_events_is_refused(learner):
    response = post_events(learner, *[build_event(format_time())] * 501)
    assert response.json()["message"] == "At most 500 events can be sent at once."
