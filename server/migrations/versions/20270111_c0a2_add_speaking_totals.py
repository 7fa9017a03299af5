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
    op.add_column("users", sa.Column("speaking_totals", mysql.MEDIUMTEXT(), nullable=True))
    op.add_column(
        TABLE, sa.Column("is_summed", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.execute(f"UPDATE {TABLE} SET is_summed = TRUE WHERE audio_key IS NULL")
    op.create_index(NEW_INDEX, TABLE, ["user_id", "is_summed", "lesson_id", "speaking_score"])
    op.drop_index(OLD_INDEX, TABLE)


def downgrade() -> None:
    op.create_index(OLD_INDEX, TABLE, ["user_id", "lesson_id", "speaking_score"])
    op.drop_index(NEW_INDEX, TABLE)
    op.drop_column(TABLE, "is_summed")
    op.drop_column("users", "speaking_totals")
