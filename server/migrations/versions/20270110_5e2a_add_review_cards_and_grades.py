"""Add review cards and grades"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "5e2a"
down_revision = "d1c7"


def upgrade() -> None:
    op.create_table(
        "review_cards",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("vocab_item_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("custom_word", sa.Text(), nullable=True),
        sa.Column("custom_reading", sa.Text(), nullable=True),
        sa.Column("custom_meaning", sa.Text(), nullable=True),
        sa.Column("custom_line", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("custom_pitch", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("word_digest", sa.String(length=64), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("ease_percent", sa.Integer(), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("lapses", sa.Integer(), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_cards_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["vocab_item_id"], ["vocab_items.id"], name=op.f("fk_review_cards_vocab_item_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        sa.UniqueConstraint(
            "user_id", "word_digest", name=op.f("uq_review_cards_user_id_word_digest")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_review_cards_user_id_due_at"), "review_cards", ["user_id", "due_at"])
    op.create_index(op.f("ix_review_cards_vocab_item_id"), "review_cards", ["vocab_item_id"])
    op.create_table(
        "review_grades",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("card_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("grade", sa.String(length=32), nullable=False),
        sa.Column("graded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "card_id"],
            ["review_cards.user_id", "review_cards.id"],
            name="fk_review_grades_card_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_grades_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_review_grades_user_id_card_id"), "review_grades", ["user_id", "card_id"]
    )
