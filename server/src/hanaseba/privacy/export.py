"""Exports every table that has a user_id column, so a new table needs no change here.

The database writes each row's JSON: three years of practice are over 100,000 rows, and converting
their values one by one in Python takes several times as long.
"""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    Date,
    Float,
    Integer,
    LargeBinary,
    String,
    Table,
    Uuid,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.orm import Session

from hanaseba.clock import get_current_time
from hanaseba.database import PydanticJson, UtcDateTime
from hanaseba.models import Base

OMITTED_COLUMNS = {
    # Secrets, the values from which tokens are made, and sums of the exported scores.
    "users": {"password_hash", "speaking_totals"},
    "auth_sessions": {"id", "used_generation"},
    # Furigana, beat timings, copies of the course and search keys. The text itself is exported.
    "audio_clips": {"digest", "accent", "voice", "speed", "is_synthetic"},
    "conversation_sessions": {"partner_state"},
    "conversation_turns": {"text", "hints", "correction_line"},
    "review_cards": {"custom_line", "custom_pitch", "word_digest", "search_text"},
    "saved_phrases": {"line"},
    "speech_attempts": {"prompt", "result", "prompt_id", "try_count", "requeue_at", "is_summed"},
}
# Where a UUID's hyphens go, counted from 1 and from the right-most, so that none moves another.
UUID_HYPHEN_POSITIONS = (21, 17, 13, 9)


def export_records(session: Session, *, user_id: UUID) -> bytes:
    """Return a JSON object in UTF-8, with an array for each table and one record on each line."""
    parts = [b'{\n"exportedAt": "%s"' % get_current_time().isoformat().encode()]
    for table in Base.metadata.tables.values():
        owner_column = table.c.id if table.name == "users" else table.c.get("user_id")
        if owner_column is None:
            continue
        query = select(_build_json_object(table)).where(owner_column == user_id)
        records = b",\n".join(session.connection().scalars(query).all())
        parts += [f',\n"{to_camel(table.name)}": ['.encode(), records, b"]"]
    return b"".join([*parts, b"\n}\n"])


def _build_json_object(table: Table) -> ColumnElement[bytes]:
    """Concatenate text, since JSON_OBJECT takes twice as long and parses stored JSON again."""
    omitted_names = {"user_id", *OMITTED_COLUMNS.get(table.name, ())}
    columns = [column for column in table.columns if column.name not in omitted_names]
    arguments: list[object] = []
    for column in columns:
        prefix = f'{"," if arguments else ""}"{to_camel(column.name)}":'
        arguments += [prefix, func.ifnull(_build_json_value(column), "null")]
    return cast(func.concat("{", *arguments, "}"), LargeBinary)


def _build_json_value(column: Column[Any]) -> ColumnElement[Any]:
    """Format a value as the API does, or return NULL for NULL."""
    match column.type:
        case PydanticJson() | Integer() | Float():
            return column
        case Boolean():
            return case((column, "true"), (~column, "false"))
        case Date():
            return func.date_format(column, '"%Y-%m-%d"')
        case UtcDateTime():
            return func.date_format(column, '"%Y-%m-%dT%H:%i:%s.%fZ"')
        case Uuid():
            value: ColumnElement[Any] = column
            for position in UUID_HYPHEN_POSITIONS:
                value = func.insert(value, position, 0, "-")
            return func.concat('"', value, '"')
        case String():
            return func.json_quote(column)
    raise TypeError(f"column {column} has type {column.type!r}, which the export cannot format")
