"""Searches are POST requests, because proxies log URLs and the text is the learner's."""

from typing import Annotated

from fastapi import APIRouter, Depends, Path

from hanaseba.accounts.dependencies import get_user_id
from hanaseba.dependencies import DatabaseSession
from hanaseba.dictionary import service
from hanaseba.dictionary.schemas import (
    DictionaryEntryResponse,
    DictionaryResults,
    DictionarySearchRequest,
    LookupRequest,
)
from hanaseba.dictionary.search import match_word, search_entries

router = APIRouter(prefix="/dictionary", tags=["dictionary"], dependencies=[Depends(get_user_id)])


@router.post("/search")
def search_dictionary(body: DictionarySearchRequest, session: DatabaseSession) -> DictionaryResults:
    return service.build_results(session, search_entries(session, body.search), body.search)


@router.post("/lookup")
def look_up_word(body: LookupRequest, session: DatabaseSession) -> DictionaryResults:
    """The entries for a word of annotated text."""
    matches = match_word(session, lemma=body.lemma, reading=body.reading)
    return service.build_results(session, matches, body.lemma)


@router.get("/entries/{entry_id}")
def get_dictionary_entry(
    entry_id: Annotated[int, Path(ge=0, lt=2**31)], session: DatabaseSession
) -> DictionaryEntryResponse:
    return service.get_entry(session, entry_id=entry_id)
