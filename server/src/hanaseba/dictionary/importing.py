"""Replaces the dictionary tables in the caller's transaction."""

import sqlite3
from collections.abc import Sequence
from importlib.metadata import version

from pydantic_core import to_json
from sqlalchemy import delete
from sqlalchemy.orm import Session
from tqdm import tqdm

from hanaseba.database import Base, insert_missing_rows
from hanaseba.dictionary.indexing import IndexBuilder
from hanaseba.dictionary.models import (
    IMPORT_ID,
    DictionaryEntry,
    DictionaryImport,
    DictionaryTerm,
    Kanji,
)
from hanaseba.dictionary.source import EntryReader, list_entry_ids, open_source, read_kanji_rows

# Raise this after changing what the import writes, so that existing databases import again.
INDEX_VERSION = 2
INSERT_BATCH_SIZE = 10_000


def import_dictionary(session: Session, *, is_common_only: bool, force: bool) -> bool:
    """Return False if the same data is already imported."""
    insert_missing_rows(session, DictionaryImport, [{"id": IMPORT_ID, "version": ""}])
    # The row lock keeps two imports from running at once.
    record = session.get_one(DictionaryImport, IMPORT_ID, with_for_update=True)
    scope = "common" if is_common_only else "all"
    current_version = f"{version('jamdict-data')}/{INDEX_VERSION}/{scope}"
    if record.version == current_version and not force:
        return False
    with open_source() as connection:
        entry_ids = list_entry_ids(connection, is_common_only=is_common_only)
        store_dictionary(session, connection, entry_ids)
    record.version = current_version
    return True


def store_dictionary(
    session: Session, connection: sqlite3.Connection, entry_ids: Sequence[int]
) -> None:
    """Store every kanji, and the entries with entry_ids, from the source at connection."""
    reader, index = EntryReader(connection, entry_ids), IndexBuilder()
    entry_rows = []
    for entry_id in tqdm(entry_ids, desc="Indexing", unit="entry", disable=None):
        source = reader.read_entry(entry_id)
        index.add_entry(source)
        entry_rows.append((entry_id, source.entry))
    _replace_rows(session, Kanji, read_kanji_rows(connection))
    _replace_rows(session, DictionaryEntry, entry_rows)
    _replace_rows(session, DictionaryTerm, list(index.list_rows()))


def _replace_rows(session: Session, model: type[Base], rows: Sequence[Sequence[object]]) -> None:
    """Each row has the table's columns in order, which the driver takes faster than a mapping."""
    session.execute(delete(model))
    placeholders = ", ".join(["%s"] * len(model.__table__.columns))
    statement = f"INSERT INTO {model.__tablename__} VALUES ({placeholders})"
    with tqdm(total=len(rows), desc=model.__tablename__, unit="row", disable=None) as progress:
        for start in range(0, len(rows), INSERT_BATCH_SIZE):
            batch = [
                tuple(map(_encode_value, row)) for row in rows[start : start + INSERT_BATCH_SIZE]
            ]
            session.connection().exec_driver_sql(statement, batch)
            progress.update(len(batch))


def _encode_value(value: object) -> object:
    return value if isinstance(value, (str, int)) else to_json(value).decode()
