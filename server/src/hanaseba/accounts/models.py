from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hanaseba.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, RegisterPreference
from hanaseba.clock import get_current_time
from hanaseba.database import Base, PydanticJson, UserId
from hanaseba.japanese.level import Level


class ScoreTotal(NamedTuple):
    # None for practice outside a lesson.
    lesson_id: UUID | None
    score_sum: int
    score_count: int


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    password_hash: Mapped[str | None] = mapped_column(String(255))
    email_verified_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Covers only the attempts that are is_summed: read it with list_speaking_totals.
    speaking_totals: Mapped[list[ScoreTotal] | None] = mapped_column(
        PydanticJson(list[ScoreTotal]), deferred=True
    )

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(Base):
    """One signed-in device. Deleting the row invalidates its tokens at once."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Generation of the newest refresh token that has been used. Older tokens are refused.
    used_generation: Mapped[int] = mapped_column(default=0)
    code_verified_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class OneTimeCode(Base):
    """The latest code of an address. It has no user_id, since the account may not exist yet."""

    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(255))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(unique=True)
    display_name: Mapped[str | None] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    level: Mapped[Level]
    daily_goal_min: Mapped[int]
    register: Mapped[RegisterPreference]
    reminder_time: Mapped[str | None] = mapped_column(String(5))
    timezone: Mapped[str] = mapped_column(String(64))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
