from uuid import UUID

from fastapi import APIRouter

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing import service
from hanaseba.billing.schemas import EntitlementResponse
from hanaseba.dependencies import DatabaseSession

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
def get_entitlement(user_id: CurrentUserId, session: DatabaseSession) -> EntitlementResponse:
    return service.get_entitlement(session, user_id=user_id)


@router.post("/lessons/{lesson_id}/trial", status_code=204)
def start_lesson_trial(lesson_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    """Opens the first lesson of a paid unit to this learner permanently."""
    service.start_lesson_trial(session, user_id=user_id, lesson_id=lesson_id)
