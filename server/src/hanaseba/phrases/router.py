from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.dependencies import DatabaseSession
from hanaseba.fields import MAX_BATCH_SIZE
from hanaseba.phrases import service
from hanaseba.phrases.schemas import SavedPhrasePage, SavedPhraseRequest, SavedPhraseResponse

router = APIRouter(tags=["phrases"])


@router.get("/saved-phrases")
def list_saved_phrases(
    user_id: CurrentUserId,
    session: DatabaseSession,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = 100,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> SavedPhrasePage:
    return service.list_saved_phrases(session, user_id=user_id, limit=limit, offset=offset)


@router.put("/saved-phrases/{saved_phrase_id}")
def save_phrase(
    saved_phrase_id: UUID,
    body: SavedPhraseRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> SavedPhraseResponse:
    """Creates or replaces the phrase with this client-made id."""
    saved_phrase = service.save_phrase(
        session, user_id=user_id, saved_phrase_id=saved_phrase_id, request=body
    )
    return SavedPhraseResponse.model_validate(saved_phrase)


@router.delete("/saved-phrases/{saved_phrase_id}", status_code=204)
def delete_saved_phrase(
    saved_phrase_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    """Succeeds even if the phrase is already deleted."""
    service.delete_saved_phrase(session, user_id=user_id, saved_phrase_id=saved_phrase_id)
