from uuid import UUID

from fastapi import APIRouter

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.attempts import service
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.responses import build_attempt_response
from hanaseba.attempts.schemas import AttemptRequest, AttemptResponse, AttemptStatus
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.dependencies import AppServices, DatabaseSession

router = APIRouter(tags=["attempts"])


@router.post("/attempts", status_code=201)
def create_attempt(
    body: AttemptRequest, access: CurrentAccess, session: DatabaseSession, services: AppServices
) -> AttemptResponse:
    """A typed answer comes back done. A recording comes back analysing, and an event follows."""
    attempt = service.create_attempt(session, services, access=access, request=body)
    return dispatch_attempt(session, services, attempt)


@router.get("/attempts/{attempt_id}")
def get_attempt(
    attempt_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> AttemptResponse:
    attempt = service.get_attempt(session, user_id=user_id, attempt_id=attempt_id)
    return build_attempt_response(attempt)


@router.post("/attempts/{attempt_id}/retry")
def retry_attempt(
    attempt_id: UUID, access: CurrentAccess, session: DatabaseSession, services: AppServices
) -> AttemptResponse:
    """Analyses a failed attempt again. Any other attempt is returned unchanged."""
    attempt = service.retry_attempt(session, services, access=access, attempt_id=attempt_id)
    return dispatch_attempt(session, services, attempt)


def dispatch_attempt(
    session: DatabaseSession, services: AppServices, attempt: SpeechAttempt
) -> AttemptResponse:
    # The worker reads the row, so it is committed before the task is sent.
    session.commit()
    if attempt.status is AttemptStatus.ANALYSING:
        services.task_queue.enqueue_analysis(attempt.id)
    return build_attempt_response(attempt)
