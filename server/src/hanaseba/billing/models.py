from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.billing.schemas import Plan
from hanaseba.clock import get_current_time
from hanaseba.database import Base, UserId

STORE_ID_LENGTH = 64


class Entitlement(Base):
    """active is false only after the operator's revocation; expires_at ends access otherwise."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    active: Mapped[bool]
    plan: Mapped[Plan | None]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    granted_until: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class StoreSubscription(Base):
    """The latest period and the latest renewal info that the store has signed."""

    __tablename__ = "store_subscriptions"

    original_transaction_id: Mapped[str] = mapped_column(String(STORE_ID_LENGTH), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    plan: Mapped[Plan]
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    transaction_signed_at: Mapped[datetime]
    will_renew: Mapped[bool]
    grace_period_expires_at: Mapped[datetime | None]
    renewal_signed_at: Mapped[datetime | None]


class StoreRefund(Base):
    """Has no user data, so it outlives the account. refunded_at is null after a reversal."""

    __tablename__ = "store_refunds"

    transaction_id: Mapped[str] = mapped_column(String(STORE_ID_LENGTH), primary_key=True)
    original_transaction_id: Mapped[str] = mapped_column(String(STORE_ID_LENGTH), index=True)
    purchased_at: Mapped[datetime]
    refunded_at: Mapped[datetime | None]
    signed_at: Mapped[datetime]


class LessonTrial(Base):
    """A paid unit's first lesson that the learner chose to try free."""

    __tablename__ = "lesson_trials"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"), primary_key=True)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
