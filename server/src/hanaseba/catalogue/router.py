from uuid import UUID

from fastapi import APIRouter, Response
from pydantic_core import to_json

from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.catalogue import documents, service
from hanaseba.catalogue.schemas import LessonResponse, UnitResponse
from hanaseba.dependencies import DatabaseSession
from hanaseba.media.scopes import get_lesson_scope

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue/units", response_model=list[UnitResponse])
def list_units(access: CurrentAccess, session: DatabaseSession) -> Response:
    units = documents.list_unit_documents(session, access=access)
    return Response(to_json(units), media_type="application/json")


@router.get("/lessons/{lesson_id}", response_model=LessonResponse)
def get_lesson(lesson_id: UUID, access: CurrentAccess, session: DatabaseSession) -> Response:
    """Answers 402 for a locked lesson."""
    lesson = service.get_lesson(session, lesson_id=lesson_id)
    access.require_content(get_lesson_scope(lesson.id))
    document = documents.load_lesson_document(session, lesson)
    return Response(to_json(document), media_type="application/json")
