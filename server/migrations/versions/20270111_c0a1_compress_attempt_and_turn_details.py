"""Compress the large columns of attempts and turns, and index the duration of practice events"""

from alembic import op

revision = "c0a1"
down_revision = "ac01"


def upgrade() -> None:
    # MySQL commits each ALTER at once, so each is safe to repeat after an interruption.
    _replace_day_index("user_id, local_date, event_type, occurred_at, duration_seconds")
    _set_column_type("MEDIUMBLOB")
    # These come last, so that they commit with the revision and no value is compressed twice.
    _convert_values("COMPRESS")


def downgrade() -> None:
    _convert_values("UNCOMPRESS")
    _set_column_type("MEDIUMTEXT")
    _replace_day_index("user_id, local_date, event_type, occurred_at")


def _replace_day_index(column_names: str) -> None:
    op.execute(
        "ALTER TABLE practice_events DROP INDEX ix_practice_events_day, "
        f"ADD INDEX ix_practice_events_day ({column_names})"
    )


def _set_column_type(column_type: str) -> None:
    op.execute(
        f"ALTER TABLE speech_attempts MODIFY prompt {column_type} NOT NULL, "
        f"MODIFY result {column_type} NOT NULL"
    )
    op.execute(
        f"ALTER TABLE conversation_turns MODIFY text {column_type} NOT NULL, "
        f"MODIFY hints {column_type} NOT NULL, MODIFY correction_line {column_type} NULL"
    )


def _convert_values(function: str) -> None:
    op.execute(
        f"UPDATE speech_attempts SET prompt = {function}(prompt), result = {function}(result)"
    )
    op.execute(
        f"UPDATE conversation_turns SET text = {function}(text), hints = {function}(hints), "
        f"correction_line = {function}(correction_line)"
    )
