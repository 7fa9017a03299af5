from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from hanaseba.accounts.dependencies import CurrentUserId, get_user_id
from hanaseba.dependencies import AppServices, DatabaseSession
from hanaseba.fields import MAX_BATCH_SIZE, PageOffset
from hanaseba.phrases import catalogue, service
from hanaseba.phrases.schemas import (
    CataloguePhrase,
    CataloguePhrasePage,
    PhraseSearchRequest,
    ReadingRequest,
    ReadingResponse,
    SavedPhrasePage,
    SavedPhraseRequest,
    SavedPhraseResponse,
)

router = APIRouter(tags=["phrases"], dependencies=[Depends(get_user_id)])


@router.post("/catalogue/phrases/search")
def search_phrases(body: PhraseSearchRequest, session: DatabaseSession) -> CataloguePhrasePage:
    """Without search text or filters, every phrase is listed."""
    return catalogue.search_phrases(session, body)


@router.get("/catalogue/phrases/{phrase_id}/variants")
def list_phrase_variants(phrase_id: UUID, session: DatabaseSession) -> list[CataloguePhrase]:
    """The phrase in each of its registers, from casual to formal, itself included."""
    return catalogue.list_variants(session, phrase_id=phrase_id)


@router.get("/saved-phrases")
def list_saved_phrases(
    user_id: CurrentUserId,
    session: DatabaseSession,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = 100,
    offset: PageOffset = 0,
) -> SavedPhrasePage:
    return service.list_saved_phrases(session, user_id=user_id, limit=limit, offset=offset)


@router.post("/phrase-readings")
def preview_reading(body: ReadingRequest) -> ReadingResponse:
    """The reading that saving this personal phrase would store, or the error that it would get."""
    return ReadingResponse(reading=service.preview_reading(body))


@router.put("/saved-phrases/{saved_phrase_id}")
def save_phrase(
    saved_phrase_id: UUID,
    body: SavedPhraseRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
    services: AppServices,
) -> SavedPhraseResponse:
    """Creates or replaces the phrase with this client-made id."""
    return service.save_phrase(
        session,
        services.media_storage,
        user_id=user_id,
        saved_phrase_id=saved_phrase_id,
        request=body,
    )


@router.delete("/saved-phrases/{saved_phrase_id}", status_code=204)
def delete_saved_phrase(
    saved_phrase_id: UUID, user_id: CurrentUserId, session: DatabaseSession, services: AppServices
) -> None:
    """Succeeds even if the phrase is already deleted."""
    service.delete_saved_phrase(
        session, services.media_storage, user_id=user_id, saved_phrase_id=saved_phrase_id
    )
