import shutil
from unittest.mock import Mock

from sqlalchemy import select

from hanaseba.accounts.models import OneTimeCode
from hanaseba.media import service as media_service
from tests.factories import (
    FREE_LESSON_ID,
    PROFILE,
    QUIZ_STEP_ID,
    RESPOND_STEP,
    post_attempt,
    post_recording,
    upload_audio,
)
from tests.privacy.helpers import PASSWORD, delete_account, set_password


def list_files(services):
    return [path for path in services.settings.media_directory.rglob("*") if path.is_file()]


def play_private_clip(subscriber):
    attempt = post_attempt(subscriber, typedText="雨です。", targetText="雨です。").json()
    return subscriber.get(f"/media/{attempt['target']['audioKey']}")


def test_export_formats_values_as_the_api_does(learner):
    answer = {"stepId": QUIZ_STEP_ID, "choiceIndex": 0, "answeredAt": "2026-03-01T09:00:00+09:00"}
    progress = {"lessonId": FREE_LESSON_ID, "state": "in_progress", "stepIndex": 3}
    learner.put("/progress", json={**progress, "quizAnswers": [answer]})

    assert learner.get("/account/export").json()["quizAnswers"] == [
        {
            "stepId": QUIZ_STEP_ID,
            "lessonId": FREE_LESSON_ID,
            "isCorrect": False,
            "answeredAt": "2026-03-01T00:00:00.000000Z",
        }
    ]


def test_export_has_an_attempts_text_score_and_issues(learner):
    issues = post_attempt(learner, typedText="私は友達を会います。", **RESPOND_STEP).json()[
        "issues"
    ]

    [attempt] = learner.get("/account/export").json()["speechAttempts"]

    assert (attempt["transcript"], attempt["score"]) == ("私は友達を会います。", 75)
    assert (attempt["targetText"], attempt["issues"]) == ("私は友達に会います。", issues)


def test_export_formats_dates_numbers_and_nulls(learner):
    event = {
        "id": "0f8fad5b-d9cb-469f-a165-70867728950e",
        "eventType": "drill",
        "durationSeconds": 90,
        "occurredAt": "2026-03-01T23:00:00.000000Z",
    }
    learner.post("/practice-events", json={"events": [{**event, "timezone": "Asia/Tokyo"}]})

    assert learner.get("/account/export").json()["practiceEvents"] == [
        {**event, "localDate": "2026-03-02", "lessonId": None}
    ]


def test_export_keeps_special_characters(learner):
    name = '"𠮟\\%s\n🙂'
    learner.put("/profile", json={**PROFILE, "displayName": name})

    assert learner.get("/account/export").json()["profiles"][0]["displayName"] == name


def test_export_has_the_address_but_no_password_hash(learner):
    set_password(learner)

    text = learner.get("/account/export").text

    assert learner.email in text
    assert "argon2" not in text


def test_deletion_needs_confirmation(learner):
    response = learner.delete("/account")

    assert (response.status_code, response.json()["code"]) == (403, "confirmation_required")


def test_deletion_with_a_wrong_password_is_refused(learner):
    assert delete_account(learner, "wrong horse").status_code == 403


def test_wrong_password_deletes_nothing(learner, services):
    upload_audio(learner, b"audio")

    delete_account(learner, "wrong horse")

    assert learner.get("/account").status_code == 200
    assert len(list_files(services)) == 1


def test_deletion_ends_tokens_at_once(learner):
    assert delete_account(learner).status_code == 204

    body = {"refreshToken": learner.tokens.refresh_token}
    assert learner.get("/account").status_code == 401
    assert learner.post("/auth/refresh", json=body).status_code == 401


def test_refresh_reports_that_the_account_is_deleted(learner):
    delete_account(learner)

    response = learner.post("/auth/refresh", json={"refreshToken": learner.tokens.refresh_token})

    assert response.json()["code"] == "account_deleted"


def test_refresh_after_sign_out_does_not_report_a_deletion(learner):
    body = {"refreshToken": learner.tokens.refresh_token}
    learner.post("/auth/logout", json=body)

    assert learner.post("/auth/refresh", json=body).json()["code"] == "unauthenticated"


def test_deletion_removes_recordings_and_private_clips(subscriber, services):
    upload_audio(subscriber, b"audio")
    play_private_clip(subscriber)
    assert len(list_files(services)) == 2

    delete_account(subscriber)

    assert list_files(services) == []


def test_clip_requested_during_the_deletion_leaves_no_file(subscriber, services, monkeypatch):
    set_password(subscriber)
    get_clip_path = media_service.get_clip_path

    def delete_account_and_get_path(storage, clip):
        subscriber.request("DELETE", "/account", json={"currentPassword": PASSWORD})
        return get_clip_path(storage, clip)

    monkeypatch.setattr(media_service, "get_clip_path", delete_account_and_get_path)

    assert play_private_clip(subscriber).status_code == 404
    assert list_files(services) == []


def test_deletion_removes_the_pending_code(learner, session):
    learner.post("/auth/code/request", json={"email": learner.email}).raise_for_status()

    delete_account(learner)

    assert session.scalars(select(OneTimeCode)).all() == []


def test_account_remains_if_its_files_cannot_be_removed(learner, monkeypatch):
    upload_audio(learner, b"audio")
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", Mock(side_effect=PermissionError))

        assert delete_account(learner).status_code == 503

    assert learner.get("/account").status_code == 200


def test_address_of_a_deleted_account_starts_afresh(client, learner):
    learner.put("/profile", json=PROFILE)
    delete_account(learner)

    response = client.post("/auth/signup", json={"email": learner.email, "password": PASSWORD})

    assert response.json()["hasProfile"] is False


def test_deleting_recordings_removes_the_audio(learner, services):
    attempt = post_recording(learner, **RESPOND_STEP).json()

    assert learner.delete("/account/recordings").status_code == 204

    assert list_files(services) == []
    assert learner.get(f"/media/{attempt['audioKey']}").status_code == 404


def test_deleting_recordings_keeps_the_attempt(learner):
    attempt = post_recording(learner, **RESPOND_STEP).json()

    learner.delete("/account/recordings")

    assert learner.get(f"/attempts/{attempt['id']}").status_code == 200


def test_deleting_recordings_keeps_private_clips_and_other_learners_files(
    subscriber, learner, services
):
    play_private_clip(subscriber)
    upload_audio(learner, b"audio")

    subscriber.delete("/account/recordings")

    assert len(list_files(services)) == 2
