from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.catalogue.service import get_lesson
from hanaseba.clock import get_current_time
from hanaseba.dependencies import AppServices, DatabaseSession
from hanaseba.dictionary.schemas import KanjiResponse
from hanaseba.fields import PageOffset
from hanaseba.media.scopes import get_lesson_scope
from hanaseba.reviews import deck, grading, service
from hanaseba.reviews.schemas import (
    MAX_PAGE_LENGTH,
    CardSchedule,
    CardWordRequest,
    CustomCardRequest,
    DeckPage,
    DeckSearchRequest,
    DueCardsResponse,
    GradeBatch,
)

router = APIRouter(tags=["reviews"])


@router.get("/review/due", response_model=DueCardsResponse)
def list_due_cards(
    user_id: CurrentUserId,
    session: DatabaseSession,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_LENGTH)] = MAX_PAGE_LENGTH,
    offset: PageOffset = 0,
) -> Response:
    page = service.list_due_cards(
        session, user_id=user_id, now=get_current_time(), limit=limit, offset=offset
    )
    return Response(to_json(page), media_type="application/json")


@router.post("/review/sync")
def sync_grades(
    body: GradeBatch, user_id: CurrentUserId, session: DatabaseSession
) -> list[CardSchedule]:
    """Applies each grade once, in the order of gradedAt, whichever device sends it and when."""
    return grading.sync_grades(session, user_id=user_id, grades=body.grades)


# Learners' text goes in a POST body, because proxies log URLs.
@router.post("/review/cards/search", response_model=DeckPage)
def search_cards(
    body: DeckSearchRequest, user_id: CurrentUserId, session: DatabaseSession
) -> Response:
    """Matches Japanese, romaji or English. The earliest dueAt comes first."""
    page = service.search_cards(
        session, user_id=user_id, search=body.search, limit=body.limit, offset=body.offset
    )
    return Response(to_json(page), media_type="application/json")


@router.post("/review/cards/lookup")
def find_card_id(
    body: CardWordRequest, user_id: CurrentUserId, session: DatabaseSession
) -> UUID | None:
    """Null if the word is not in the deck."""
    return service.find_card_id(session, user_id=user_id, word=body.word, reading=body.reading)


@router.put("/review/cards/{card_id}", status_code=204)
def add_custom_card(
    card_id: UUID, body: CustomCardRequest, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    """Changes nothing if the deck already has this client-made id, or this word and reading."""
    deck.add_custom_card(session, user_id=user_id, card_id=card_id, request=body)


@router.delete("/review/cards/{card_id}", status_code=204)
def remove_card(
    card_id: UUID, user_id: CurrentUserId, session: DatabaseSession, services: AppServices
) -> None:
    """Succeeds even if the card is already removed."""
    deck.remove_card(session, services.media_storage, user_id=user_id, card_id=card_id)


@router.get("/lessons/{lesson_id}/kanji")
def list_lesson_kanji(
    lesson_id: UUID, access: CurrentAccess, session: DatabaseSession
) -> list[KanjiResponse]:
    """The kanji of the lesson's vocabulary. Answers 402 for a locked lesson."""
    lesson = get_lesson(session, lesson_id=lesson_id)
    access.require_content(get_lesson_scope(lesson.id))
    return service.list_word_kanji(session, (item.word for item in lesson.vocabulary))
