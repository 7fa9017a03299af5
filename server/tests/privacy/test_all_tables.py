"""Walks the metadata, so that a new table with a learner's data is covered without a new test."""

import re
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import Date, Enum, String, Uuid, column, func, insert, select, table

from hanaseba.database import PydanticJson, UtcDateTime
from hanaseba.models import Base
from hanaseba.privacy.export import OMITTED_COLUMNS
from tests.factories import create_learner
from tests.privacy.helpers import delete_account

USER_TABLES = [entry for entry in Base.metadata.sorted_tables if "user_id" in entry.c]


def generate_value(table_column):
    match table_column.type:
        case PydanticJson():
            return "[]"
        case UtcDateTime() | Date():
            return "2027-01-04"
        case Enum(enums=values):
            return values[0]
        case Uuid():
            return uuid4().hex
        case String(length=length):
            return uuid4().hex[:length]
    return 1


def fill_tables(session, user_id):
    """Insert one row for user_id into each of USER_TABLES, bypassing the column types."""
    rows = {"users": {"id": user_id.hex}}
    for entry in USER_TABLES:
        row = {table_column.name: generate_value(table_column) for table_column in entry.c}
        for key in entry.foreign_keys:
            if parent_row := rows.get(key.column.table.name):
                row[key.parent.name] = parent_row[key.column.name]
            else:
                value = session.scalar(select(key.column).limit(1))
                row[key.parent.name] = getattr(value, "hex", value)
        session.execute(insert(table(entry.name, *map(column, row))).values(row))
        rows[entry.name] = row
    session.commit()


def count_rows(session, user_id):
    return {
        entry.name: session.scalar(select(func.count()).where(entry.c.user_id == user_id))
        for entry in USER_TABLES
    }


@pytest.fixture
def other_learner(client, learner, session):
    """Both learners have a row in every table."""
    other_learner = create_learner(client)
    for user_id in (learner.user_id, other_learner.user_id):
        fill_tables(session, user_id)
    return other_learner


def test_only_known_tables_lack_user_id():
    names = set(Base.metadata.tables) - {entry.name for entry in USER_TABLES}

    assert {name for name in names if not name.startswith("dictionary_")} == {
        # Deleted by id and by e-mail address.
        *("users", "one_time_codes"),
        # No learner's data.
        *("units", "lessons", "vocab_items", "phrases", "publications"),
        *("audio_clip_scopes", "native_recordings", "store_refunds"),
    }


def test_export_has_only_the_learners_rows_of_every_table(learner, other_learner, session):
    records = learner.get("/account/export").json()

    row_counts = {entry.name: len(records[to_camel(entry.name)]) for entry in USER_TABLES}
    assert row_counts == count_rows(session, learner.user_id)
    assert min(row_counts.values()) == 1


def test_export_has_no_column_named_like_a_secret(learner, other_learner):
    records = learner.get("/account/export").json()
    del records["exportedAt"]

    names = {name for rows in records.values() for name in rows[0]}
    assert list(filter(re.compile("(?i)password|hash|secret|token").search, names)) == []


def test_omitted_columns_exist():
    for table_name, column_names in OMITTED_COLUMNS.items():
        assert column_names <= set(Base.metadata.tables[table_name].c.keys())


def test_deletion_empties_every_table(learner, other_learner, session):
    delete_account(learner)

    assert set(count_rows(session, learner.user_id).values()) == {0}


def test_deletion_keeps_other_learners_rows(learner, other_learner, session):
    expected_counts = count_rows(session, other_learner.user_id)

    delete_account(learner)

    assert count_rows(session, other_learner.user_id) == expected_counts
