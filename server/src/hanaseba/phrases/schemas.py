from datetime import datetime
from uuid import UUID

from pydantic import Field

from hanaseba.clock import get_current_time
from hanaseba.fields import ClientTimestamp, OptionalPhraseText, PhraseText
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel


class SavedPhraseRequest(ApiModel):
    phrase_id: UUID | None = Field(default=None, description="Set for a catalogue phrase.")
    jp: PhraseText
    reading: OptionalPhraseText = Field(default=None, description="Filled in when omitted.")
    meaning: OptionalPhraseText = None
    note: OptionalPhraseText = None
    created_at: ClientTimestamp = Field(default_factory=get_current_time)


class SavedPhraseResponse(ApiModel):
    id: UUID
    phrase_id: UUID | None
    jp: str
    reading: str
    meaning: str
    note: str | None
    line: Line
    created_at: datetime


class SavedPhrasePage(ApiModel):
    items: list[SavedPhraseResponse] = Field(description="Newest first.")
    total_count: int
