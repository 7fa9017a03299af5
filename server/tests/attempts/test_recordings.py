import io
import wave
from dataclasses import replace
from uuid import UUID

import pytest
from sqlalchemy import update

from hanaseba.attempts.jobs import requeue_stale_attempts
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.clock import get_current_time
from hanaseba.speech.analysis import SpeechAnalysis
from tests.factories import REPEAT_STEP, RESPOND_STEP, post_attempt, post_recording, upload_audio

ANALYSIS = SpeechAnalysis(
    outcome="matched",
    transcript="はい",
    score=80,
    issues=[],
    target_index=0,
    morae=[],
    audio_seconds=1,
)
MALFORMED_ANALYSIS = ANALYSIS.model_copy(update={"transcript": None})


class ScriptedAnalyser:
    def __init__(self, outputs):
        self.outputs = iter(outputs)

    def analyse_speech(self, samples, targets, expected_replies):
        return next(self.outputs)


@pytest.fixture
def analyse_attempt(learner, analysis_job):
    """Runs the job on a posted attempt, with scripted outputs if any, and fetches the attempt."""

    def analyse_attempt(response, *outputs):
        job = replace(analysis_job, analyser=ScriptedAnalyser(outputs)) if outputs else analysis_job
        job.analyse_attempt(UUID(response.json()["id"]))
        return learner.get(f"/attempts/{response.json()['id']}").json()

    return analyse_attempt


def test_recording_is_queued_as_analysing(learner, services):
    attempt = post_recording(learner, **REPEAT_STEP).json()
    assert attempt["status"] == "analysing"
    assert services.task_queue.attempt_ids == [UUID(attempt["id"])]


def test_target_sentence_scores_high(learner, analyse_attempt):
    assert analyse_attempt(post_recording(learner, **REPEAT_STEP))["score"] >= 75


def test_different_sentence_scores_low(learner, analyse_attempt):
    assert analyse_attempt(post_recording(learner, "unrelated", **REPEAT_STEP))["score"] <= 30


def test_unmatched_response_has_no_score(learner, analyse_attempt):
    attempt = analyse_attempt(post_recording(learner, **RESPOND_STEP))
    assert (attempt["outcome"], attempt["score"]) == ("unmatched", None)


def test_repeated_request_returns_the_stored_attempt(learner, analyse_attempt):
    attempt = analyse_attempt(post_recording(learner, **REPEAT_STEP), ANALYSIS)
    repeat = post_attempt(learner, id=attempt["id"], audioKey=attempt["audioKey"], **REPEAT_STEP)
    assert repeat.json() == attempt


def test_repeated_task_keeps_the_first_result(learner, analyse_attempt):
    response = post_recording(learner, **REPEAT_STEP)
    analyse_attempt(response, ANALYSIS)
    assert analyse_attempt(response, ANALYSIS.model_copy(update={"score": 5}))["score"] == 80


def test_attempt_carries_the_previous_score_of_its_step(learner, analyse_attempt):
    analyse_attempt(post_recording(learner, **REPEAT_STEP), ANALYSIS)
    assert post_recording(learner, **REPEAT_STEP).json()["previousScore"] == 80


def test_slip_is_annotated_with_the_words_of_the_target(subscriber, analysis_job):
    attempt_id = post_recording(subscriber, targetText="おはようございます").json()["id"]
    analysis = ANALYSIS.model_copy(update={"transcript": "おはよございます"})
    replace(analysis_job, analyser=ScriptedAnalyser([analysis])).analyse_attempt(UUID(attempt_id))
    attempt = subscriber.get(f"/attempts/{attempt_id}").json()
    assert attempt["annotatedTranscript"]["romaji"] == "ohayo gozaimasu"


@pytest.mark.parametrize(("score", "expected_score"), [(140, 100), (-3, 0)])
def test_score_is_clamped(learner, analyse_attempt, score, expected_score):
    output = ANALYSIS.model_copy(update={"score": score})
    attempt = analyse_attempt(post_recording(learner, **REPEAT_STEP), output)
    assert attempt["score"] == expected_score


def test_malformed_output_is_retried_once(learner, analyse_attempt):
    attempt = analyse_attempt(post_recording(learner, **REPEAT_STEP), MALFORMED_ANALYSIS, ANALYSIS)
    assert attempt["status"] == "done"


def test_output_that_is_malformed_twice_fails_the_attempt(learner, analyse_attempt):
    outputs = [MALFORMED_ANALYSIS, MALFORMED_ANALYSIS, ANALYSIS]
    attempt = analyse_attempt(post_recording(learner, **REPEAT_STEP), *outputs)
    assert (attempt["status"], attempt["failureReason"]) == ("failed", "analysis_failed")


def test_failed_attempt_can_be_retried(learner, analyse_attempt):
    attempt = analyse_attempt(post_recording(learner, **REPEAT_STEP), None, None)
    retried = analyse_attempt(learner.post(f"/attempts/{attempt['id']}/retry"), ANALYSIS)
    assert (retried["status"], retried["failureReason"]) == ("done", None)


def test_zero_byte_recording_fails_as_unreadable(learner, analyse_attempt):
    key = upload_audio(learner, b"").json()["key"]
    attempt = analyse_attempt(post_attempt(learner, audioKey=key, **REPEAT_STEP))
    assert attempt["failureReason"] == "unreadable_audio"


def test_recording_past_65_seconds_fails_as_too_long(learner, analyse_attempt):
    file = io.BytesIO()
    with wave.open(file, "wb") as writer:
        writer.setparams((1, 2, 8000, 0, "NONE", ""))
        writer.writeframes(bytes(2 * 8000 * 66))
    key = upload_audio(learner, file.getvalue()).json()["key"]
    attempt = analyse_attempt(post_attempt(learner, audioKey=key, **REPEAT_STEP))
    assert attempt["failureReason"] == "recording_too_long"


def test_recording_that_killed_three_workers_is_failed(learner, session, analyse_attempt):
    response = post_recording(learner, **REPEAT_STEP)
    session.execute(update(SpeechAttempt).values(try_count=3))
    session.commit()
    assert analyse_attempt(response, ANALYSIS)["status"] == "failed"


def test_only_stale_attempts_are_requeued(learner, session, services):
    stale_id = UUID(post_recording(learner, **REPEAT_STEP).json()["id"])
    session.execute(update(SpeechAttempt).values(requeue_at=get_current_time()))
    session.commit()
    post_recording(learner, **REPEAT_STEP)
    services.task_queue.attempt_ids.clear()
    requeue_stale_attempts(services.session_factory, services.task_queue)
    assert services.task_queue.attempt_ids == [stale_id]


@pytest.mark.parametrize(
    ("setting", "value"), [("max_queued_attempts", 1), ("analysis_rate", "1/minute")]
)
def test_attempt_past_a_limit_is_answered_as_busy(learner, settings, setting, value):
    setattr(settings, setting, value)
    post_recording(learner, **REPEAT_STEP)
    response = post_recording(learner, **REPEAT_STEP)
    assert response.status_code == 429
    assert response.json()["message"] == "Feedback busy, try again shortly"


def test_attempt_is_private_to_its_owner(learner, subscriber):
    attempt_id = post_recording(learner, **REPEAT_STEP).json()["id"]
    assert subscriber.get(f"/attempts/{attempt_id}").status_code == 404


def test_another_learners_recording_cannot_be_analysed(learner, subscriber):
    key = upload_audio(learner, b"audio").json()["key"]
    assert post_attempt(subscriber, audioKey=key, **REPEAT_STEP).status_code == 404


def test_socket_receives_only_its_owners_finished_attempt(
    client, learner, subscriber, analyse_attempt
):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": learner.tokens.access_token})
        assert socket.receive_json() == {"type": "ready"}
        analyse_attempt(post_recording(subscriber, **REPEAT_STEP), ANALYSIS)
        attempt = analyse_attempt(post_recording(learner, **REPEAT_STEP), ANALYSIS)
        assert socket.receive_json() == {"type": "attempt", "attempt": attempt}


def test_socket_with_a_wrong_token_is_closed(client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": "wrong"})
        assert socket.receive()["code"] == 4401
