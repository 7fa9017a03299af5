"""Creating attempts. Recordings are then analysed by jobs.py."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.attempts.jobs import mark_queued
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.prompts import resolve_prompt
from hanaseba.attempts.schemas import AttemptRequest, AttemptResult, AttemptStatus
from hanaseba.attempts.speaking_totals import sum_scored_attempts
from hanaseba.attempts.typed_answers import assess_typed_answer
from hanaseba.billing.access import Access
from hanaseba.errors import ConflictError, ErrorCode, NotFoundError, RateLimitError
from hanaseba.media.recordings import find_recording
from hanaseba.rate_limits import RateLimit
from hanaseba.services import Services

BUSY_MESSAGE = "Feedback busy, try again shortly"
BUSY_RETRY_SECONDS = 5


def create_attempt(
    session: Session, services: Services, *, access: Access, request: AttemptRequest
) -> SpeechAttempt:
    lock_user(session, user_id=access.user_id)
    if existing_attempt := session.get(SpeechAttempt, request.id):
        if existing_attempt.user_id != access.user_id:
            raise ConflictError("We couldn't save that answer. Please try it again.")
        return existing_attempt
    consume_analysis_limit(services, user_id=access.user_id)
    prompt = resolve_prompt(session, access=access, request=request)
    attempt = SpeechAttempt(
        id=request.id,
        user_id=access.user_id,
        lesson_id=request.lesson_id,
        step_id=request.step_id,
        session_id=request.session_id,
        audio_key=request.audio_key,
        prompt=prompt,
        prompt_id=prompt.id,
        result=AttemptResult(),
        created_at=request.created_at,
    )
    if request.typed_text is None:
        _queue_recording(session, services, access, attempt)
    else:
        access.require_sync(prompt.scope, occurred_at=request.created_at)
        attempt.finish(assess_typed_answer(request.typed_text, prompt))
    attempt.previous_score = _find_previous_score(session, attempt)
    sum_scored_attempts(session, user_id=access.user_id)
    session.add(attempt)
    return attempt


def get_attempt(session: Session, *, user_id: UUID, attempt_id: UUID) -> SpeechAttempt:
    attempt = session.scalar(select(SpeechAttempt).filter_by(id=attempt_id, user_id=user_id))
    if attempt is None:
        raise NotFoundError("We couldn't find that attempt.")
    return attempt


def retry_attempt(
    session: Session, services: Services, *, access: Access, attempt_id: UUID
) -> SpeechAttempt:
    lock_user(session, user_id=access.user_id)
    attempt = get_attempt(session, user_id=access.user_id, attempt_id=attempt_id)
    if attempt.status is AttemptStatus.FAILED:
        consume_analysis_limit(services, user_id=access.user_id)
        _queue_recording(session, services, access, attempt)
    return attempt


def consume_analysis_limit(services: Services, *, user_id: UUID) -> None:
    """Attempts and conversation turns share this limit."""
    rate = services.settings.analysis_rate
    services.rate_limiter.consume_limit(
        RateLimit("analysis", rate, user_id.hex, BUSY_MESSAGE, ErrorCode.FEEDBACK_BUSY)
    )


def _queue_recording(
    session: Session, services: Services, access: Access, attempt: SpeechAttempt
) -> None:
    access.require_analysis(attempt.prompt.scope, recorded_at=attempt.created_at)
    if not find_recording(session, user_id=attempt.user_id, key=attempt.audio_key or ""):
        raise NotFoundError("We couldn't find that recording. Please record it again.")
    queued_count = session.scalars(
        select(func.count()).where(SpeechAttempt.status == AttemptStatus.ANALYSING)
    ).one()
    if queued_count >= services.settings.max_queued_attempts:
        raise RateLimitError(
            BUSY_MESSAGE, code=ErrorCode.FEEDBACK_BUSY, retry_after_seconds=BUSY_RETRY_SECONDS
        )
    mark_queued(attempt)


def _find_previous_score(session: Session, attempt: SpeechAttempt) -> int | None:
    if attempt.prompt_id is None:
        return None
    return session.scalar(
        select(SpeechAttempt.score)
        .filter_by(user_id=attempt.user_id, prompt_id=attempt.prompt_id)
        .where(SpeechAttempt.score.is_not(None), SpeechAttempt.created_at <= attempt.created_at)
        .order_by(SpeechAttempt.created_at.desc())
        .limit(1)
    )
