"""Add store subscriptions and refunds"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "b111"
down_revision = "7a1c"


def upgrade() -> None:
    op.add_column("entitlements", sa.Column("granted_until", mysql.DATETIME(fsp=6), nullable=True))
    op.execute("UPDATE entitlements SET granted_until = expires_at WHERE active")
    op.create_table(
        "store_subscriptions",
        sa.Column("original_transaction_id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("plan", sa.String(length=32), nullable=False),
        sa.Column("purchased_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("transaction_signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("grace_period_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("renewal_signed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_store_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("original_transaction_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_store_subscriptions_user_id"), "store_subscriptions", ["user_id"])
    op.create_table(
        "store_refunds",
        sa.Column("transaction_id", sa.String(length=64), nullable=False),
        sa.Column("original_transaction_id", sa.String(length=64), nullable=False),
        sa.Column("purchased_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("refunded_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("transaction_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_store_refunds_original_transaction_id"),
        "store_refunds",
        ["original_transaction_id"],
    )
