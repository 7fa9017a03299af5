"""Add each learner's speaking totals. Existing recordings start as not summed"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "c0a2"
down_revision = "c0a1"

TABLE = "speech_attempts"
OLD_INDEX = "ix_speech_attempts_user_id_lesson_id_speaking_score"
NEW_INDEX = "ix_speech_attempts_unsummed"


def upgrade() -> None:
    # MySQL commits each ALTER at once, so a run after an interruption skips those that finished.
    if not _has_column("users", "speaking_totals"):
        op.add_column("users", sa.Column("speaking_totals", mysql.MEDIUMTEXT(), nullable=True))
    if not _has_column(TABLE, "is_summed"):
        op.execute(
            f"ALTER TABLE {TABLE} ADD is_summed BOOL NOT NULL DEFAULT FALSE, "
            f"ADD INDEX {NEW_INDEX} (user_id, is_summed, lesson_id, speaking_score), "
            f"DROP INDEX {OLD_INDEX}"
        )
    # A typed answer has no speaking_score to sum.
    op.execute(f"UPDATE {TABLE} SET is_summed = TRUE WHERE audio_key IS NULL")


def downgrade() -> None:
    op.create_index(OLD_INDEX, TABLE, ["user_id", "lesson_id", "speaking_score"])
    op.drop_index(NEW_INDEX, TABLE)
    op.drop_column(TABLE, "is_summed")
    op.drop_column("users", "speaking_totals")


def _has_column(table_name: str, column_name: str) -> bool:
    columns = sa.inspect(op.get_bind()).get_columns(table_name)
    return any(column["name"] == column_name for column in columns)
