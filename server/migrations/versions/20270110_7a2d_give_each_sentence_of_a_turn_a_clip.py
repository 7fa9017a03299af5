"""Give each sentence of a turn a clip"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "7a2d"
down_revision = "b111"

TABLE = "conversation_turns"


def upgrade() -> None:
    op.add_column(TABLE, sa.Column("audio_keys", mysql.MEDIUMTEXT(), nullable=False))
    op.execute(
        "UPDATE conversation_turns "
        "SET audio_keys = IF(audio_key IS NULL, '[]', JSON_ARRAY(audio_key))"
    )
    op.drop_column(TABLE, "audio_key")


def downgrade() -> None:
    op.add_column(TABLE, sa.Column("audio_key", sa.String(length=36), nullable=True))
    op.execute(
        "UPDATE conversation_turns SET audio_key = JSON_UNQUOTE(JSON_EXTRACT(audio_keys, '$[0]'))"
    )
    op.drop_column(TABLE, "audio_keys")
