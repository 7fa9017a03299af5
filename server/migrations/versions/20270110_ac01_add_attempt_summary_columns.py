"""Add the attempt columns that Progress and the export read"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "ac01"
down_revision = "7a2d"

TABLE = "speech_attempts"
INDEX = "ix_speech_attempts_user_id_lesson_id_speaking_score"


def upgrade() -> None:
    op.add_column(TABLE, sa.Column("speaking_score", sa.Integer(), nullable=True))
    op.add_column(TABLE, sa.Column("target_text", sa.Text(), nullable=True))
    op.add_column(TABLE, sa.Column("transcript", sa.Text(), nullable=False))
    op.add_column(TABLE, sa.Column("issues", mysql.MEDIUMTEXT(), nullable=False))
    op.execute(
        """
        UPDATE speech_attempts SET
            speaking_score = IF(audio_key IS NULL, NULL, score),
            target_text = JSON_UNQUOTE(JSON_EXTRACT(prompt, CONCAT(
                '$.answers[',
                REPLACE(JSON_UNQUOTE(JSON_EXTRACT(result, '$.targetIndex')), 'null', '0'),
                '].text'
            ))),
            transcript = JSON_UNQUOTE(JSON_EXTRACT(result, '$.transcript')),
            issues = JSON_EXTRACT(result, '$.issues')
        """
    )
    op.create_index(INDEX, TABLE, ["user_id", "lesson_id", "speaking_score"])


def downgrade() -> None:
    op.drop_index(INDEX, TABLE)
    for column in ("issues", "transcript", "target_text", "speaking_score"):
        op.drop_column(TABLE, column)
