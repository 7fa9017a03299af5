"""The analysis job. Its state is the attempt's row, so a task can be lost or repeated safely."""

import logging
import traceback
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.attempts.analysis import Analyser, analyse_samples
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.responses import build_attempt_response
from hanaseba.attempts.schemas import AttemptResult, AttemptStatus, FailureReason
from hanaseba.clock import get_current_time
from hanaseba.database import SessionFactory
from hanaseba.events.publisher import EventPublisher
from hanaseba.events.schemas import AttemptEvent
from hanaseba.media.storage import MediaStorage
from hanaseba.speech.audio import AudioDecodeError, AudioTooLongError, decode_audio
from hanaseba.task_queue import TaskQueue

logger = logging.getLogger(__name__)

# A recording that kills its worker process this many times is failed.
MAX_TRY_COUNT = 3
# Several times the analysis of the longest recording, and still a recovery within a minute.
REQUEUE_DELAY = timedelta(seconds=30)


def mark_queued(attempt: SpeechAttempt) -> None:
    attempt.status = AttemptStatus.ANALYSING
    attempt.failure_reason = None
    attempt.try_count = 0
    attempt.requeue_at = get_current_time() + REQUEUE_DELAY


@dataclass(frozen=True, kw_only=True)
class AnalysisJob:
    session_factory: SessionFactory
    media_storage: MediaStorage
    event_publisher: EventPublisher
    analyser: Analyser

    def analyse_attempt(self, attempt_id: UUID) -> None:
        """No transaction is open during the analysis itself."""
        attempt = self._claim_attempt(attempt_id)
        if attempt is None:
            return
        if attempt.try_count > MAX_TRY_COUNT:
            self._store_result(attempt_id, FailureReason.ANALYSIS_FAILED)
        else:
            self._store_result(attempt_id, self._analyse_recording(attempt))

    def _claim_attempt(self, attempt_id: UUID) -> SpeechAttempt | None:
        with self.session_factory.begin() as session:
            attempt = _lock_pending_attempt(session, attempt_id)
            if attempt is not None:
                attempt.try_count += 1
                attempt.requeue_at = get_current_time() + REQUEUE_DELAY
            return attempt

    def _analyse_recording(self, attempt: SpeechAttempt) -> AttemptResult | FailureReason:
        path = self.media_storage.get_path(attempt.audio_key or "", user_id=attempt.user_id)
        try:
            with path.open("rb") as file:
                samples = decode_audio(file)
            return analyse_samples(self.analyser, samples, attempt.prompt)
        except (AudioDecodeError, FileNotFoundError):
            return FailureReason.UNREADABLE_AUDIO
        except AudioTooLongError:
            return FailureReason.RECORDING_TOO_LONG
        except Exception as error:
            # The learner is waiting: fail now with Retry, not after MAX_TRY_COUNT requeues.
            # The exception's message is left out because it can quote the learner's text.
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Analysis of %s raised %s\n%s", attempt.id, type(error).__name__, stack)
            return FailureReason.ANALYSIS_FAILED

    def _store_result(self, attempt_id: UUID, result: AttemptResult | FailureReason) -> None:
        with self.session_factory.begin() as session:
            attempt = _lock_pending_attempt(session, attempt_id)
            if attempt is None:
                return
            if isinstance(result, FailureReason):
                attempt.fail(result)
            else:
                attempt.finish(result)
        event = AttemptEvent(attempt=build_attempt_response(attempt))
        self.event_publisher.publish_event(attempt.user_id, event)


def requeue_stale_attempts(session_factory: SessionFactory, task_queue: TaskQueue) -> None:
    """Send again the tasks that were lost with a worker or with Redis."""
    now = get_current_time()
    with session_factory.begin() as session:
        attempts = session.scalars(
            select(SpeechAttempt)
            .where(SpeechAttempt.status == AttemptStatus.ANALYSING, SpeechAttempt.requeue_at <= now)
            .with_for_update(skip_locked=True)
        ).all()
        for attempt in attempts:
            attempt.requeue_at = now + REQUEUE_DELAY
    for attempt in attempts:
        task_queue.enqueue_analysis(attempt.id)


def _lock_pending_attempt(session: Session, attempt_id: UUID) -> SpeechAttempt | None:
    """Return None if the attempt has been finished by another task, or deleted."""
    attempt = session.get(SpeechAttempt, attempt_id, with_for_update=True)
    return attempt if attempt and attempt.status is AttemptStatus.ANALYSING else None
