from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.catalogue.content.models import UnitColour
from hanaseba.conversations.schemas import MAX_SLUG_LENGTH, Goal, SessionState
from hanaseba.database import TABLE_OPTIONS, Base, CompressedJson, PydanticJson, UserId
from hanaseba.dialogue.partner import TurnRole
from hanaseba.issues import Issue
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.kana import contains_japanese
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line
from hanaseba.media.scopes import SUBSCRIPTION_SCOPE, AccessScope, get_unit_scope
from hanaseba.speech.synthesis import Voice


class ConversationSession(Base):
    __tablename__ = "conversation_sessions"
    __table_args__ = (
        Index(None, "user_id", "state", "updated_at"),
        Index(None, "user_id", "scenario", "completed_goal_count"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    scenario: Mapped[str] = mapped_column(String(MAX_SLUG_LENGTH))
    # A free chat has a topic, and a scenario has a unit.
    topic: Mapped[str | None] = mapped_column(String(MAX_SLUG_LENGTH))
    unit_id: Mapped[UUID | None] = mapped_column(ForeignKey("units.id"), index=True)
    register: Mapped[Register]
    level: Mapped[Level]

    # Copied from the content, so that a summary survives later edits.
    title: Mapped[str] = mapped_column(Text)
    description: Mapped[str] = mapped_column(Text)
    colour: Mapped[UnitColour]
    cover_kanji: Mapped[str] = mapped_column(String(4))
    voice: Mapped[Voice]
    goals: Mapped[list[Goal]] = mapped_column(PydanticJson(list[Goal]))

    state: Mapped[SessionState]
    turn_count: Mapped[int]
    # Derived from goals, as a column that SQL can aggregate.
    completed_goal_count: Mapped[int] = mapped_column(default=0)
    partner_state: Mapped[dict[str, JsonValue]] = mapped_column(PydanticJson(dict[str, JsonValue]))
    started_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]

    @property
    def scope(self) -> AccessScope:
        return get_unit_scope(self.unit_id) if self.unit_id else SUBSCRIPTION_SCOPE

    def end(self, now: datetime) -> None:
        self.state = SessionState.ENDED
        self.ended_at = self.updated_at = now
        self.partner_state = {}


class Turn(Base):
    __tablename__ = "conversation_turns"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["conversation_sessions.user_id", "conversation_sessions.id"],
            name="fk_conversation_turns_session_id",
            ondelete="CASCADE",
        ),
        UniqueConstraint("user_id", "session_id", "id"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    turn_index: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    role: Mapped[TurnRole]
    jp: Mapped[str] = mapped_column(Text)
    text: Mapped[AnnotatedText] = mapped_column(CompressedJson(AnnotatedText))
    created_at: Mapped[datetime]

    # The partner's turns only.
    en: Mapped[str | None] = mapped_column(Text)
    audio_keys: Mapped[list[str]] = mapped_column(PydanticJson(list[str]), default=list)
    hints: Mapped[list[Line]] = mapped_column(CompressedJson(list[Line]), default=list)

    # The learner's turns only.
    attempt_id: Mapped[UUID | None]
    issues: Mapped[list[Issue]] = mapped_column(PydanticJson(list[Issue]), default=list)
    correction: Mapped[str | None] = mapped_column(Text)
    correction_line: Mapped[Line | None] = mapped_column(CompressedJson(Line))

    @property
    def reading(self) -> str:
        return self.text.reading

    @property
    def is_checked(self) -> bool:
        return self.role is TurnRole.USER and contains_japanese(self.jp)
