"""Add conversation sessions and turns"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "7a1c"
down_revision = "5e2a"


def upgrade() -> None:
    op.create_table(
        "conversation_sessions",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("scenario", sa.String(length=100), nullable=False),
        sa.Column("topic", sa.String(length=100), nullable=True),
        sa.Column("unit_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("register", sa.String(length=32), nullable=False),
        sa.Column("level", sa.String(length=32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("colour", sa.String(length=32), nullable=False),
        sa.Column("cover_kanji", sa.String(length=4), nullable=False),
        sa.Column("voice", sa.String(length=32), nullable=False),
        sa.Column("goals", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("state", sa.String(length=32), nullable=False),
        sa.Column("turn_count", sa.Integer(), nullable=False),
        sa.Column("completed_goal_count", sa.Integer(), nullable=False),
        sa.Column("partner_state", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_conversation_sessions_unit_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversation_sessions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_conversation_sessions_unit_id"), "conversation_sessions", ["unit_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversation_sessions_user_id_scenario_completed_goal_count"),
        "conversation_sessions",
        ["user_id", "scenario", "completed_goal_count"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_sessions_user_id_state_updated_at"),
        "conversation_sessions",
        ["user_id", "state", "updated_at"],
        unique=False,
    )
    op.create_table(
        "conversation_turns",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("session_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("turn_index", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("jp", sa.Text(), nullable=False),
        sa.Column("text", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("en", sa.Text(), nullable=True),
        sa.Column("audio_key", sa.String(length=36), nullable=True),
        sa.Column("hints", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("issues", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("correction", sa.Text(), nullable=True),
        sa.Column("correction_line", mysql.MEDIUMTEXT(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["conversation_sessions.user_id", "conversation_sessions.id"],
            name="fk_conversation_turns_session_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversation_turns_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "session_id", "turn_index"),
        sa.UniqueConstraint(
            "user_id", "session_id", "id", name=op.f("uq_conversation_turns_user_id_session_id_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("conversation_turns")
    op.drop_table("conversation_sessions")
