from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.database import TABLE_OPTIONS, Base, PydanticJson, UserId
from hanaseba.media.schemas import Line


class SavedPhrase(Base):
    __tablename__ = "saved_phrases"
    __table_args__ = (Index(None, "user_id", "created_at"), TABLE_OPTIONS)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    phrase_id: Mapped[UUID | None] = mapped_column(ForeignKey("phrases.id"), index=True)
    jp: Mapped[str] = mapped_column(Text)
    reading: Mapped[str] = mapped_column(Text)
    meaning: Mapped[str] = mapped_column(Text)
    note: Mapped[str | None] = mapped_column(Text)
    line: Mapped[Line] = mapped_column(PydanticJson(Line))
    created_at: Mapped[datetime]
