"""Search of the published phrases. They are few, so each process matches them in memory."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from hanaseba.catalogue.models import Phrase, Unit
from hanaseba.catalogue.publication_cache import PublicationCache
from hanaseba.errors import NotFoundError
from hanaseba.phrases.matching import PhraseMatcher, PhraseTerms, build_phrase_terms
from hanaseba.phrases.schemas import CataloguePhrase, CataloguePhrasePage, PhraseSearchRequest

NOT_FOUND_MESSAGE = "We couldn't find that phrase."


@dataclass(frozen=True, slots=True)
class IndexedPhrase:
    phrase: CataloguePhrase
    terms: PhraseTerms


def search_phrases(session: Session, request: PhraseSearchRequest) -> CataloguePhrasePage:
    matcher = PhraseMatcher(request.search)
    matches = [
        (quality, item.phrase)
        for item in _phrase_index.get_value(session)
        if request.speech_register in (None, item.phrase.speech_register)
        and request.theme in (None, item.phrase.theme)
        and (quality := matcher.rate_match(item.terms))
    ]
    matches.sort(key=lambda match: -match[0])
    return CataloguePhrasePage(
        items=[phrase for _, phrase in matches[request.offset :][: request.limit]],
        total_count=len(matches),
    )


def list_variants(session: Session, *, phrase_id: UUID) -> list[CataloguePhrase]:
    """Return the phrase in each of its registers, from casual to formal."""
    phrase = session.get(Phrase, phrase_id)
    if phrase is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return _load_phrases(session, Phrase.intent == phrase.intent)


def _load_index(session: Session) -> list[IndexedPhrase]:
    phrases = _load_phrases(session)
    return [IndexedPhrase(phrase, build_phrase_terms(phrase.line)) for phrase in phrases]


_phrase_index = PublicationCache(_load_index)


def _load_phrases(session: Session, *conditions: ColumnElement[bool]) -> list[CataloguePhrase]:
    rows = session.execute(
        select(Phrase, Unit.free_preview)
        .join(Unit)
        .where(~Phrase.is_retired, *conditions)
        .order_by(Unit.order, Phrase.order)
    )
    return [
        CataloguePhrase(
            id=phrase.id,
            jp=phrase.jp,
            reading=phrase.reading,
            meaning=phrase.meaning,
            speech_register=phrase.register,
            theme=phrase.theme,
            audio_key=phrase.line.audio_key,
            line=phrase.line,
            requires_subscription=not is_free,
        )
        for phrase, is_free in rows
    ]
