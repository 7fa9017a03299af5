from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query

from hanaseba.accounts.dependencies import get_user_id
from hanaseba.dependencies import DatabaseSession
from hanaseba.dictionary import service
from hanaseba.dictionary.schemas import (
    MAX_SEARCH_LENGTH,
    DictionaryEntryResponse,
    DictionaryResults,
)
from hanaseba.dictionary.search import match_word, search_entries

SearchParameter = Annotated[str, Query(max_length=MAX_SEARCH_LENGTH)]

router = APIRouter(prefix="/dictionary", tags=["dictionary"], dependencies=[Depends(get_user_id)])


@router.get("/search")
def search_dictionary(search: SearchParameter, session: DatabaseSession) -> DictionaryResults:
    """Takes kanji, kana, romaji or English, a conjugated form, or a whole sentence."""
    return service.build_results(session, search_entries(session, search), search)


@router.get("/lookup")
def look_up_word(
    lemma: SearchParameter, reading: SearchParameter, session: DatabaseSession
) -> DictionaryResults:
    """For a word of annotated text: its lemma, and its reading as it is inflected there."""
    matches = match_word(session, lemma=lemma, reading=reading)
    return service.build_results(session, matches, lemma)


@router.get("/entries/{entry_id}")
def get_dictionary_entry(
    entry_id: Annotated[int, Path(ge=0, lt=2**31)], session: DatabaseSession
) -> DictionaryEntryResponse:
    return service.get_entry(session, entry_id=entry_id)
