from uuid import UUID

from fastapi import APIRouter

from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.catalogue import service
from hanaseba.catalogue.schemas import LessonResponse, UnitResponse
from hanaseba.dependencies import DatabaseSession
from hanaseba.media.scopes import get_lesson_scope

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue/units")
def list_units(access: CurrentAccess, session: DatabaseSession) -> list[UnitResponse]:
    return service.list_units(session, access=access)


@router.get("/lessons/{lesson_id}")
def get_lesson(lesson_id: UUID, access: CurrentAccess, session: DatabaseSession) -> LessonResponse:
    """Answers 402 for a locked lesson."""
    lesson = service.get_lesson(session, lesson_id=lesson_id)
    access.require_content(get_lesson_scope(lesson.id))
    return LessonResponse.model_validate(lesson)
