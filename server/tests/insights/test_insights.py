from datetime import datetime
from uuid import UUID, uuid4

import pytest

from hanaseba.attempts import speaking_totals
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.schemas import AttemptResult
from hanaseba.insights.service import get_insights
from tests.conversations.helpers import send_turns, start_session
from tests.factories import (
    FREE_LESSON_ID,
    PAID_STEP,
    RESPOND_STEP,
    format_time,
    post_attempt,
    post_recording,
)
from tests.insights.helpers import add_recording

# Sunday evening in New York, and Monday morning in Tokyo.
WEEK_BOUNDARY_TIME = "2025-06-01T22:30:00-04:00"


def load_weeks(session, learner, timezone):
    now = datetime.fromisoformat("2025-06-04T12:00:00Z")
    return get_insights(session, user_id=learner.user_id, timezone=timezone, now=now).weeks


def post_event(learner, seconds, occurred_at, timezone="UTC"):
    event = {"eventType": "drill", "durationSeconds": seconds, "occurredAt": occurred_at}
    body = {"events": [{"id": str(uuid4()), "timezone": timezone, **event}]}
    learner.post("/practice-events", json=body).raise_for_status()


def list_issue_counts(learner):
    return [
        (group["type"], group["count"], [(row["title"], row["count"]) for row in group["issues"]])
        for group in learner.get("/insights").json()["issueGroups"]
    ]


def test_new_learner_has_six_empty_weeks(learner, subscriber):
    add_recording(subscriber, "geminate", "geminate")

    insights = learner.get("/insights").json()

    assert [(week["minutes"], week["lessonCount"]) for week in insights.pop("weeks")] == [
        (0, 0)
    ] * 6
    assert insights == {
        "completedLessonCount": 0,
        "averageScore": None,
        "themes": [],
        "issuePeriodDays": 30,
        "issueGroups": [],
        "weakSpot": None,
    }


def test_weeks_start_on_mondays_and_end_with_the_current_one(learner, session):
    weeks = load_weeks(session, learner, "UTC")

    assert (str(weeks[0].start_date), str(weeks[-1].start_date)) == ("2025-04-28", "2025-06-02")


def test_seconds_of_a_week_are_summed_before_rounding(learner, session):
    post_event(learner, 90, "2025-06-02T10:00:00Z")
    post_event(learner, 90, "2025-06-03T10:00:00Z")

    assert load_weeks(session, learner, "UTC")[-1].minutes == 3


@pytest.mark.parametrize(
    ("timezone", "expected_counts"), [("America/New_York", [1, 0]), ("Asia/Tokyo", [0, 1])]
)
def test_weeks_follow_the_learners_time_zone(learner, session, timezone, expected_counts):
    post_event(learner, 60, WEEK_BOUNDARY_TIME, timezone)
    progress = {"lessonId": FREE_LESSON_ID, "state": "completed", "stepIndex": 6}
    learner.put("/progress", json={**progress, "updatedAt": WEEK_BOUNDARY_TIME})

    weeks = load_weeks(session, learner, timezone)[-2:]

    assert [week.minutes for week in weeks] == expected_counts
    assert [week.lesson_count for week in weeks] == expected_counts


def test_scores_are_averaged_by_theme(subscriber):
    add_recording(subscriber, score=60, **PAID_STEP)
    add_recording(subscriber, score=80)
    add_recording(subscriber, score=91)

    themes = subscriber.get("/insights").json()["themes"]

    assert [(theme["title"], theme["averageScore"]) for theme in themes] == [
        ("Free unit", 86),
        ("Paid unit", 60),
    ]


@pytest.mark.parametrize(("batch_size", "expected_summed_count"), [(1, 4), (3, 3), (20, 0)])
def test_averages_are_the_same_however_many_attempts_are_summed(
    subscriber, session, monkeypatch, batch_size, expected_summed_count
):
    monkeypatch.setattr(speaking_totals, "MIN_BATCH_SIZE", batch_size)
    add_recording(subscriber, score=0, lessonId=None, stepId=None, targetText="雨です。")
    add_recording(subscriber, score=60, **PAID_STEP)
    for score in (80, 91, 72):
        add_recording(subscriber, score=score)

    insights = subscriber.get("/insights").json()

    assert session.query(SpeechAttempt).filter_by(is_summed=True).count() == expected_summed_count
    assert insights["averageScore"] == 61
    assert [theme["averageScore"] for theme in insights["themes"]] == [81, 60]


def test_recording_scored_after_a_later_one_was_summed_is_counted(learner, session, monkeypatch):
    monkeypatch.setattr(speaking_totals, "MIN_BATCH_SIZE", 1)
    attempt_id = UUID(post_recording(learner, **RESPOND_STEP).json()["id"])
    add_recording(learner, score=60)
    add_recording(learner, score=60)

    session.get_one(SpeechAttempt, attempt_id).finish(AttemptResult(score=90))
    session.commit()

    assert learner.get("/insights").json()["averageScore"] == 70


def test_practice_outside_a_lesson_counts_only_in_the_overall_average(subscriber):
    add_recording(subscriber, score=80, lessonId=None, stepId=None, targetText="雨です。")

    insights = subscriber.get("/insights").json()

    assert (insights["averageScore"], insights["themes"]) == (80, [])


def test_typed_answer_is_left_out_of_speaking_averages(learner):
    add_recording(learner, score=60)
    post_attempt(learner, typedText="私は友達に会います。", **RESPOND_STEP)

    assert learner.get("/insights").json()["averageScore"] == 60


def test_deleting_recordings_keeps_the_average(learner):
    add_recording(learner, score=60)

    learner.delete("/account/recordings")

    assert learner.get("/insights").json()["averageScore"] == 60


def test_issues_are_grouped_by_type_with_the_most_frequent_first(learner):
    add_recording(learner, "pause", issue_type="fluency")
    add_recording(learner, "long_vowel", "geminate")
    add_recording(learner, "geminate")

    assert list_issue_counts(learner) == [
        ("pronunciation", 3, [("The small っ", 2), ("Long vowels", 1)]),
        ("fluency", 1, [("Long pauses", 1)]),
    ]


def test_conversation_corrections_count_as_issues(subscriber):
    send_turns(
        subscriber, start_session(subscriber, "free_chat", register="polite"), "楽しいでした。"
    )

    assert list_issue_counts(subscriber) == [("grammar", 1, [("Past tense of い-adjectives", 1)])]


def test_issue_older_than_30_days_is_not_counted(learner):
    add_recording(learner, "geminate", createdAt=format_time(days=-31))

    assert list_issue_counts(learner) == []


def test_weak_spot_counts_this_week_separately(learner):
    add_recording(learner, "geminate", createdAt=format_time(days=-8))
    add_recording(learner, "geminate")

    assert learner.get("/insights").json()["weakSpot"] == {
        "issueCode": "geminate",
        "title": "The small っ",
        "count": 2,
        "weekCount": 1,
    }


def test_single_mistake_is_no_weak_spot(learner):
    add_recording(learner, "geminate")

    assert learner.get("/insights").json()["weakSpot"] is None


def test_weak_spot_prefers_a_specific_issue_to_a_vague_one(learner):
    add_recording(learner, "sound", "sound", "sound", "long_vowel", "long_vowel")

    assert learner.get("/insights").json()["weakSpot"]["issueCode"] == "long_vowel"
