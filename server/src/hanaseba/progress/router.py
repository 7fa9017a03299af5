from fastapi import APIRouter

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.clock import get_current_time
from hanaseba.dependencies import DatabaseSession
from hanaseba.fields import TimezoneName
from hanaseba.progress import lessons, practice
from hanaseba.progress.schemas import (
    LessonProgressResponse,
    PracticeEventBatch,
    ProgressRequest,
    TodayResponse,
)

router = APIRouter(tags=["progress"])


@router.get("/progress")
def list_progress(user_id: CurrentUserId, session: DatabaseSession) -> list[LessonProgressResponse]:
    return lessons.list_progress(session, user_id=user_id)


@router.put("/progress")
def save_progress(
    body: ProgressRequest, access: CurrentAccess, session: DatabaseSession
) -> LessonProgressResponse:
    """Safe to repeat, and to send out of order or from several devices."""
    return lessons.save_progress(session, access=access, request=body)


@router.post("/practice-events", status_code=204)
def record_practice_events(
    body: PracticeEventBatch, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    practice.record_practice_events(session, user_id=user_id, events=body.events)


@router.get("/today")
def get_today(
    user_id: CurrentUserId, session: DatabaseSession, timezone: TimezoneName | None = None
) -> TodayResponse:
    """timezone is the device's current zone; by default the profile's."""
    return practice.get_today(session, user_id=user_id, timezone=timezone, now=get_current_time())
