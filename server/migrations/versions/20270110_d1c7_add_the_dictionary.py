"""Add the dictionary"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "d1c7"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "dictionary_entries",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("entry", mysql.MEDIUMTEXT(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "dictionary_terms",
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("term", sa.String(length=100), nullable=False),
        sa.Column("top_score", sa.Integer(), nullable=False),
        sa.Column("postings", mysql.MEDIUMTEXT(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "term"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "dictionary_kanji",
        sa.Column("character", sa.String(length=1), nullable=False),
        sa.Column("meanings", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("on_readings", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("kun_readings", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("stroke_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("character"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "dictionary_imports",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.String(length=64), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("dictionary_imports")
    op.drop_table("dictionary_kanji")
    op.drop_table("dictionary_terms")
    op.drop_table("dictionary_entries")
