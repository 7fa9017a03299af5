from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.billing.schemas import Plan
from hanaseba.clock import get_current_time
from hanaseba.database import Base, UserId


class Entitlement(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    active: Mapped[bool]
    plan: Mapped[Plan | None]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    updated_at: Mapped[datetime]


class LessonTrial(Base):
    """A paid unit's first lesson that the learner chose to try free."""

    __tablename__ = "lesson_trials"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id"), primary_key=True)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
