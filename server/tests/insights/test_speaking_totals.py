from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import UUID

import pytest

from hanaseba.attempts import jobs, speaking_totals
from hanaseba.attempts.jobs import AnalysisJob
from hanaseba.attempts.schemas import AttemptResult
from tests.factories import REPEAT_STEP, post_attempt, post_recording
from tests.insights.helpers import add_recording


@pytest.fixture(autouse=True)
def sum_at_every_attempt(monkeypatch):
    monkeypatch.setattr(speaking_totals, "MIN_BATCH_SIZE", 1)


@pytest.fixture
def run_analysis(services, monkeypatch):
    """Runs the job with an analysis that returns, or raises, outcome."""
    job = AnalysisJob(
        session_factory=services.session_factory,
        media_storage=services.media_storage,
        event_publisher=Mock(),
        analyser=Mock(),
    )

    def run_analysis(attempt_id, outcome):
        monkeypatch.setattr(jobs, "analyse_samples", Mock(side_effect=[outcome]))
        job.analyse_attempt(UUID(attempt_id))

    return run_analysis


def trigger_summation(learner):
    post_attempt(learner, typedText="はい。", **REPEAT_STEP).raise_for_status()


def load_sum_and_count(session, learner):
    totals = speaking_totals.list_speaking_totals(session, user_id=learner.user_id)
    return sum(total.score_sum for total in totals), sum(total.score_count for total in totals)


def test_concurrent_attempts_are_each_counted_once(learner, session):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda score: add_recording(learner, score=score), range(1, 21)))

    assert load_sum_and_count(session, learner) == (210, 20)


def test_repeated_analysis_of_a_summed_attempt_changes_nothing(learner, session, run_analysis):
    attempt_id = post_recording(learner, **REPEAT_STEP).json()["id"]
    run_analysis(attempt_id, AttemptResult(score=60))
    trigger_summation(learner)

    run_analysis(attempt_id, AttemptResult(score=90))

    assert load_sum_and_count(session, learner) == (60, 1)


def test_failed_attempt_is_counted_after_its_retry(learner, session, run_analysis):
    attempt_id = post_recording(learner, **REPEAT_STEP).json()["id"]
    run_analysis(attempt_id, RuntimeError())
    trigger_summation(learner)

    learner.post(f"/attempts/{attempt_id}/retry").raise_for_status()
    run_analysis(attempt_id, AttemptResult(score=90))

    assert load_sum_and_count(session, learner) == (90, 1)


def test_deleting_recordings_keeps_summed_and_unsummed_scores(learner, session):
    add_recording(learner, score=60)
    add_recording(learner, score=80)

    learner.delete("/account/recordings").raise_for_status()

    assert load_sum_and_count(session, learner) == (140, 2)
