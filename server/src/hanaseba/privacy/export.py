"""Exports every table that has a user_id column, so a new table needs no change here.

The database writes each row's JSON: three years of practice are over 100,000 rows, and converting
their values one by one in Python takes several times as long.
"""

import json
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Boolean, Column, ColumnElement, Table, Text, Uuid, case, func, select
from sqlalchemy.orm import Session

from hanaseba.clock import get_current_time
from hanaseba.database import PydanticJson, UtcDateTime
from hanaseba.models import Base

OMITTED_COLUMNS = {
    # Secrets, and the values from which tokens are made.
    "users": {"password_hash"},
    "auth_sessions": {"id", "used_generation"},
    # Furigana, beat timings, copies of the course and search keys. The text itself is exported.
    "audio_clips": {"digest", "accent", "voice", "speed", "is_synthetic"},
    "conversation_sessions": {"partner_state"},
    "conversation_turns": {"text", "hints", "correction_line"},
    "review_cards": {"custom_line", "custom_pitch", "word_digest", "search_text"},
    "saved_phrases": {"line"},
    "speech_attempts": {"prompt", "result", "prompt_id", "try_count", "requeue_at"},
}
# Where a UUID's hyphens go, counted from 1 and from the right-most, so that none moves another.
UUID_HYPHEN_POSITIONS = (21, 17, 13, 9)


def export_records(session: Session, *, user_id: UUID) -> str:
    """Return a JSON object with an array for each table, and one record on each line."""
    members = [f'"exportedAt": {json.dumps(get_current_time().isoformat())}']
    for table in Base.metadata.tables.values():
        owner_column = table.c.id if table.name == "users" else table.c.get("user_id")
        if owner_column is None:
            continue
        query = select(_build_json_object(table)).where(owner_column == user_id)
        records = ",\n".join(session.connection().scalars(query))
        members.append(f'"{to_camel(table.name)}": [{records}]')
    return "{\n" + ",\n".join(members) + "\n}\n"


def _build_json_object(table: Table) -> ColumnElement[str]:
    omitted_names = {"user_id", *OMITTED_COLUMNS.get(table.name, ())}
    arguments: list[object] = []
    for column in table.columns:
        if column.name not in omitted_names:
            arguments += [to_camel(column.name), _build_json_value(column)]
    return func.json_object(*arguments, type_=Text)


def _build_json_value(column: Column[Any]) -> ColumnElement[Any]:
    """Format a value as the API does."""
    match column.type:
        case PydanticJson():
            return func.json_extract(column, "$")
        case Boolean():
            return func.json_extract(case((column, "true"), (~column, "false")), "$")
        case UtcDateTime():
            return func.date_format(column, "%Y-%m-%dT%H:%i:%s.%fZ")
        case Uuid():
            value: ColumnElement[Any] = column
            for position in UUID_HYPHEN_POSITIONS:
                value = func.insert(value, position, 0, "-")
            return value
    return column
