"""Reads from the dictionary tables. Each function makes one query."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.dictionary.entries import Entry
from hanaseba.dictionary.indexing import MAX_RESULT_COUNT, MAX_STORED_PREFIX_LENGTH
from hanaseba.dictionary.models import (
    IMPORT_ID,
    DictionaryEntry,
    DictionaryImport,
    DictionaryTerm,
    Posting,
    TermKind,
)


def is_dictionary_imported(session: Session) -> bool:
    return session.get(DictionaryImport, IMPORT_ID) is not None


def load_postings(
    session: Session, kind: TermKind, terms: Iterable[str]
) -> dict[str, list[Posting]]:
    """Return the postings of each indexed term, best first."""
    query = select(DictionaryTerm.term, DictionaryTerm.postings).where(
        DictionaryTerm.kind == kind, DictionaryTerm.term.in_(set(terms))
    )
    return {row.term: row.postings for row in session.execute(query)}


def load_prefix_postings(session: Session, kind: TermKind, prefix: str) -> list[Posting]:
    """Return the best postings of the terms that start with prefix."""
    if kind is TermKind.JAPANESE and len(prefix) <= MAX_STORED_PREFIX_LENGTH:
        return load_postings(session, TermKind.JAPANESE_PREFIX, [prefix]).get(prefix, [])
    query = (
        select(DictionaryTerm.postings)
        .where(DictionaryTerm.kind == kind, DictionaryTerm.term.startswith(prefix, autoescape=True))
        .order_by(DictionaryTerm.top_score.desc())
        .limit(MAX_RESULT_COUNT)
    )
    return [posting for row in session.scalars(query) for posting in row[:MAX_RESULT_COUNT]]


def load_entries(session: Session, entry_ids: Iterable[int]) -> dict[int, Entry]:
    query = select(DictionaryEntry.entry).where(DictionaryEntry.id.in_(set(entry_ids)))
    return {entry.id: entry for entry in session.scalars(query)}
