"""Loads catalogue rows as plain JSON values in the shape of their response models.

A lesson is over a thousand nested models. It was validated when it was published, and building
those models again for each request takes several times as long as passing the JSON through.
"""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import ColumnElement, Dialect, Text, TypeDecorator, select, type_coerce
from sqlalchemy.orm import InstrumentedAttribute, Session

from hanaseba.billing.access import Access, can_try_lesson
from hanaseba.catalogue.models import Lesson, Unit, VocabItem
from hanaseba.catalogue.publication_cache import PublicationCache
from hanaseba.catalogue.schemas import LessonHeader, UnitHeader
from hanaseba.media.scopes import AccessScope, get_lesson_scope

Document = dict[str, Any]


class PlainJson(TypeDecorator[Any]):
    """Reads a PydanticJson column without building its models."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> object:
        return None if value is None else from_json(value)


@dataclass(frozen=True, slots=True)
class LessonOutline:
    """The part of a LessonSummary that is the same for every learner."""

    document: Document
    scope: AccessScope
    has_trial: bool


def list_unit_documents(session: Session, *, access: Access) -> list[Document]:
    """Return the course in the shape of list[UnitResponse]."""
    return [
        unit | {"lessons": [_summarise_lesson(lesson, access) for lesson in lessons]}
        for unit, lessons in _course_outline.get_value(session)
    ]


def load_lesson_document(session: Session, lesson: Lesson) -> Document:
    """Return lesson in the shape of LessonResponse."""
    content_query = select(
        _read_as_json(Lesson.steps), _read_as_json(Lesson.passage), Lesson.audio_keys
    ).where(Lesson.id == lesson.id)
    steps, passage, audio_keys = session.execute(content_query).one()
    return LessonHeader.model_validate(lesson).model_dump() | {
        "steps": steps,
        "vocabulary": _load_vocabulary(session, lesson.id),
        "passage": passage,
        "audioKeys": audio_keys,
    }


def _read_as_json(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    return type_coerce(column, PlainJson).label(column.key)


def _load_vocabulary(session: Session, lesson_id: UUID) -> list[Document]:
    rows = session.execute(
        select(
            VocabItem.id,
            VocabItem.lesson_id.label("lessonId"),
            VocabItem.word,
            VocabItem.reading,
            VocabItem.meanings,
            VocabItem.kanji,
            *map(_read_as_json, (VocabItem.line, VocabItem.pitch, VocabItem.example)),
        )
        .where(VocabItem.lesson_id == lesson_id, ~VocabItem.is_retired)
        .order_by(VocabItem.order)
    )
    return [
        row._asdict() | {"exampleJp": row.example["text"], "exampleEn": row.example["meaning"]}
        for row in rows
    ]


def _load_course_outline(session: Session) -> list[tuple[Document, list[LessonOutline]]]:
    outlines: defaultdict[UUID, list[LessonOutline]] = defaultdict(list)
    for lesson in session.scalars(select(Lesson).where(~Lesson.is_retired).order_by(Lesson.order)):
        document = LessonHeader.model_validate(lesson).model_dump() | {
            "stepCount": lesson.step_count,
            "headline": lesson.headline.model_dump(),
            "downloadBytes": lesson.download_bytes,
        }
        outline = LessonOutline(document, get_lesson_scope(lesson.id), can_try_lesson(lesson))
        outlines[lesson.unit_id].append(outline)
    units = session.scalars(select(Unit).where(~Unit.is_retired).order_by(Unit.order))
    return [(UnitHeader.model_validate(unit).model_dump(), outlines[unit.id]) for unit in units]


_course_outline = PublicationCache(_load_course_outline)


def _summarise_lesson(lesson: LessonOutline, access: Access) -> Document:
    is_locked = not access.can_open(lesson.scope)
    return lesson.document | {
        "requiresSubscription": not access.is_free(lesson.scope),
        "isLocked": is_locked,
        "canTryFree": is_locked and lesson.has_trial,
    }
