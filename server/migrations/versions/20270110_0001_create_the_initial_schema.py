"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "one_time_codes",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("code_hash", sa.String(length=255), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "publications",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("source_digest", sa.String(length=64), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("theme", sa.String(length=100), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("level", sa.String(length=32), nullable=False),
        sa.Column("colour", sa.String(length=32), nullable=False),
        sa.Column("cover_kanji", sa.String(length=4), nullable=False),
        sa.Column("theme_word", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("free_preview", sa.Boolean(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column("email_verified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "audio_clips",
        sa.Column("key", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("digest", sa.String(length=64), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reading", sa.Text(), nullable=True),
        sa.Column("accent", sa.Text(), nullable=True),
        sa.Column("voice", sa.String(length=32), nullable=False),
        sa.Column("speed", mysql.DOUBLE(), nullable=False),
        sa.Column("is_synthetic", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audio_clips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key"),
        sa.UniqueConstraint("digest", name=op.f("uq_audio_clips_digest")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_audio_clips_user_id"), "audio_clips", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("code_verified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("plan", sa.String(length=32), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("unit_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("register", sa.String(length=32), nullable=False),
        sa.Column("content_version", sa.String(length=16), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("download_bytes", sa.Integer(), nullable=False),
        sa.Column("headline", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("steps", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("passage", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("audio_keys", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("speech_targets", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_lessons_unit_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_lessons_unit_id"), "lessons", ["unit_id"], unique=False)
    op.create_table(
        "phrases",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("unit_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("intent", sa.String(length=100), nullable=False),
        sa.Column("theme", sa.String(length=100), nullable=False),
        sa.Column("register", sa.String(length=32), nullable=False),
        sa.Column("jp", sa.Text(), nullable=False),
        sa.Column("reading", sa.Text(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("line", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_phrases_unit_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_phrases_intent"), "phrases", ["intent"], unique=False)
    op.create_index(op.f("ix_phrases_unit_id"), "phrases", ["unit_id"], unique=False)
    op.create_table(
        "practice_events",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("event_type", sa.String(length=32), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=False),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_practice_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_practice_events_day",
        "practice_events",
        ["user_id", "local_date", "event_type", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_practice_events_user_id_lesson_id_duration_seconds"),
        "practice_events",
        ["user_id", "lesson_id", "duration_seconds"],
        unique=False,
    )
    op.create_table(
        "practice_streaks",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("last_practice_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_practice_streaks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("display_name", sa.String(length=50), nullable=True),
        sa.Column("level", sa.String(length=32), nullable=False),
        sa.Column("daily_goal_min", sa.Integer(), nullable=False),
        sa.Column("register", sa.String(length=32), nullable=False),
        sa.Column("reminder_time", sa.String(length=5), nullable=True),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", name=op.f("uq_profiles_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "recordings",
        sa.Column("key", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("upload_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("content_type", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recordings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key"),
        sa.UniqueConstraint("user_id", "upload_id", name=op.f("uq_recordings_user_id_upload_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_recordings_user_id_created_at"),
        "recordings",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "audio_clip_scopes",
        sa.Column("key", sa.String(length=36), nullable=False),
        sa.Column("scope", sa.String(length=64), nullable=False),
        sa.ForeignKeyConstraint(
            ["key"], ["audio_clips.key"], name=op.f("fk_audio_clip_scopes_key"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key", "scope"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "lesson_progress",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("lesson_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("step_index", sa.Integer(), nullable=False),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_lesson_progress_lesson_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lesson_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "lesson_id", name=op.f("uq_lesson_progress_user_id_lesson_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_lesson_progress_lesson_id"), "lesson_progress", ["lesson_id"], unique=False
    )
    op.create_table(
        "lesson_trials",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("lesson_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_lesson_trials_lesson_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lesson_trials_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "lesson_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "native_recordings",
        sa.Column("line_digest", sa.String(length=64), nullable=False),
        sa.Column("key", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["key"], ["audio_clips.key"], name=op.f("fk_native_recordings_key")
        ),
        sa.PrimaryKeyConstraint("line_digest"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_native_recordings_key"), "native_recordings", ["key"], unique=False)
    op.create_table(
        "quiz_answers",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("step_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("lesson_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("is_correct", sa.Boolean(), nullable=False),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_quiz_answers_lesson_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quiz_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "step_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_quiz_answers_lesson_id"), "quiz_answers", ["lesson_id"], unique=False)
    op.create_table(
        "saved_phrases",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("phrase_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("jp", sa.Text(), nullable=False),
        sa.Column("reading", sa.Text(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("line", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["phrase_id"], ["phrases.id"], name=op.f("fk_saved_phrases_phrase_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_phrases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_saved_phrases_phrase_id"), "saved_phrases", ["phrase_id"], unique=False
    )
    op.create_index(
        op.f("ix_saved_phrases_user_id_created_at"),
        "saved_phrases",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "speech_attempts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("lesson_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("step_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("session_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("audio_key", sa.String(length=36), nullable=True),
        sa.Column("prompt", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("result", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("prompt_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("previous_score", sa.Integer(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("failure_reason", sa.String(length=32), nullable=True),
        sa.Column("try_count", sa.Integer(), nullable=False),
        sa.Column("requeue_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_speech_attempts_lesson_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_speech_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_speech_attempts_lesson_id"), "speech_attempts", ["lesson_id"], unique=False
    )
    op.create_index(
        op.f("ix_speech_attempts_status_requeue_at"),
        "speech_attempts",
        ["status", "requeue_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_speech_attempts_user_id_created_at"),
        "speech_attempts",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_speech_attempts_user_id_lesson_id_step_id_score"),
        "speech_attempts",
        ["user_id", "lesson_id", "step_id", "score"],
        unique=False,
    )
    op.create_index(
        op.f("ix_speech_attempts_user_id_prompt_id_created_at"),
        "speech_attempts",
        ["user_id", "prompt_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "vocab_items",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("lesson_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("word", sa.String(length=100), nullable=False),
        sa.Column("reading", sa.String(length=100), nullable=False),
        sa.Column("meanings", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("kanji", sa.String(length=100), nullable=True),
        sa.Column("line", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("pitch", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("example", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_vocab_items_lesson_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_vocab_items_lesson_id"), "vocab_items", ["lesson_id"], unique=False)
