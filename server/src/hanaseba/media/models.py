from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanaseba.clock import get_current_time
from hanaseba.database import TABLE_OPTIONS, Base, UserId
from hanaseba.media.schemas import MEDIA_KEY_LENGTH
from hanaseba.speech.synthesis import Voice


class Recording(Base):
    """A learner's upload."""

    __tablename__ = "recordings"
    __table_args__ = (
        UniqueConstraint("user_id", "upload_id"),
        Index(None, "user_id", "created_at"),
        TABLE_OPTIONS,
    )

    key: Mapped[str] = mapped_column(String(MEDIA_KEY_LENGTH), primary_key=True)
    user_id: Mapped[UserId]
    upload_id: Mapped[UUID]
    size_bytes: Mapped[int]
    content_type: Mapped[str] = mapped_column(String(32))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AudioClip(Base):
    """A spoken line. A synthetic clip has no file until its first request."""

    __tablename__ = "audio_clips"

    key: Mapped[str] = mapped_column(String(MEDIA_KEY_LENGTH), primary_key=True)
    # Set for a learner's own text. Otherwise audio_clip_scopes decides who can play the clip.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Finds the clip again when the same line is registered, since a private key is random.
    digest: Mapped[str] = mapped_column(String(64), unique=True)
    text: Mapped[str] = mapped_column(Text)
    reading: Mapped[str | None] = mapped_column(Text)
    accent: Mapped[str | None] = mapped_column(Text)
    voice: Mapped[Voice]
    speed: Mapped[float]
    is_synthetic: Mapped[bool]


class AudioClipScope(Base):
    """A shared clip is open to whoever can open any one of its scopes."""

    __tablename__ = "audio_clip_scopes"

    key: Mapped[str] = mapped_column(
        ForeignKey("audio_clips.key", ondelete="CASCADE"), primary_key=True
    )
    scope: Mapped[str] = mapped_column(String(64), primary_key=True)


class NativeRecording(Base):
    """An editor's recording, which is used instead of synthesis for one text and reading."""

    __tablename__ = "native_recordings"

    line_digest: Mapped[str] = mapped_column(String(64), primary_key=True)
    key: Mapped[str] = mapped_column(ForeignKey("audio_clips.key"), index=True)
