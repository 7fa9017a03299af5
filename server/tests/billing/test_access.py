import pytest
from typer.testing import CliRunner

from hanaseba.cli import app
from tests.factories import (
    FREE_LESSON_ID,
    PAID_LESSON_ID,
    PAID_STEP,
    TRIAL_LESSON_ID,
    create_learner,
    format_time,
    post_recording,
)


def list_locks(learner):
    units = learner.get("/catalogue/units").json()
    return [(row["isLocked"], row["canTryFree"]) for unit in units for row in unit["lessons"]]


def run_command(settings, *arguments):
    environment = {"HANASEBA_DATABASE_URL": settings.database_url}
    return CliRunner().invoke(app, ["entitlement", *arguments], env=environment)


@pytest.mark.parametrize(
    ("lesson_id", "status"), [(FREE_LESSON_ID, 200), (TRIAL_LESSON_ID, 402), (PAID_LESSON_ID, 402)]
)
def test_free_learner_opens_only_the_preview_unit(learner, lesson_id, status):
    assert learner.get(f"/lessons/{lesson_id}").status_code == status


def test_catalogue_offers_a_trial_of_a_paid_units_first_lesson(learner):
    assert list_locks(learner) == [(False, False), (True, True), (True, False)]


def test_trial_unlocks_only_its_lesson(learner):
    learner.post(f"/lessons/{TRIAL_LESSON_ID}/trial")
    assert list_locks(learner) == [(False, False), (False, False), (True, False)]


def test_second_lesson_has_no_trial(learner):
    assert learner.post(f"/lessons/{PAID_LESSON_ID}/trial").status_code == 402


@pytest.mark.parametrize(("entitled_days", "status"), [(1, 200), (-0.001, 402)])
def test_acceptance_4_cancelled_plan_is_open_until_it_expires(client, entitled_days, status):
    learner = create_learner(client, entitled_days=entitled_days)
    assert learner.get(f"/lessons/{PAID_LESSON_ID}").status_code == status


def test_paid_lesson_audio_needs_a_subscription(learner, subscriber):
    key = subscriber.get(f"/lessons/{PAID_LESSON_ID}").json()["steps"][0]["audioKey"]
    assert learner.get(f"/media/{key}").status_code == 402


@pytest.mark.parametrize(("days_ago", "status"), [(31, 200), (29, 402)])
def test_progress_syncs_only_if_made_while_entitled(client, days_ago, status):
    learner = create_learner(client, entitled_days=-30)
    body = {"lessonId": PAID_LESSON_ID, "state": "completed", "stepIndex": 1}
    response = learner.put("/progress", json=body | {"updatedAt": format_time(days=-days_ago)})
    assert response.status_code == status


@pytest.mark.parametrize(("entitled_days", "status"), [(-6.9, 201), (-7.1, 402)])
def test_recording_made_while_entitled_is_analysed_for_seven_days(client, entitled_days, status):
    learner = create_learner(client, entitled_days=entitled_days)
    response = post_recording(learner, **PAID_STEP, createdAt=format_time(days=-10))
    assert response.status_code == status


@pytest.mark.parametrize(
    ("fields", "status"),
    [
        ({"targetText": "雨", "lessonId": FREE_LESSON_ID}, 201),
        ({"targetText": "こんにちは", "lessonId": FREE_LESSON_ID}, 402),
        ({"targetText": "雨"}, 402),
        ({}, 402),
    ],
)
def test_speaking_outside_a_free_lesson_is_paid(learner, fields, status):
    assert post_recording(learner, **fields).status_code == status


def test_grant_command_activates_the_entitlement(learner, settings):
    run_command(settings, "grant", learner.email.upper(), "--plan", "six_month")
    entitlement = learner.get("/entitlement").json()
    assert (entitlement["active"], entitlement["plan"]) == (True, "six_month")


def test_revoke_command_locks_paid_lessons(subscriber, settings):
    run_command(settings, "revoke", subscriber.email)
    assert subscriber.get(f"/lessons/{PAID_LESSON_ID}").status_code == 402


def test_grant_command_fails_for_an_unknown_address(settings):
    assert run_command(settings, "grant", "nobody@example.com").exit_code == 2
