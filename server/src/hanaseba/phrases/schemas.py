from datetime import datetime
from uuid import UUID

from pydantic import Field

from hanaseba.clock import get_current_time
from hanaseba.fields import (
    MAX_BATCH_SIZE,
    ClientTimestamp,
    OptionalPhraseText,
    PageOffset,
    PhraseText,
    SearchText,
)
from hanaseba.japanese.register import Register
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel


class PhraseSearchRequest(ApiModel):
    search: SearchText = Field(default="", description="Japanese, romaji or English.")
    speech_register: Register | None = Field(default=None, alias="register")
    theme: str | None = Field(default=None, max_length=100)
    limit: int = Field(default=30, ge=1, le=MAX_BATCH_SIZE)
    offset: PageOffset = 0


class CataloguePhrase(ApiModel):
    id: UUID
    jp: str
    reading: str
    meaning: str
    speech_register: Register = Field(alias="register")
    theme: str = Field(description="The unit's slug.")
    audio_key: str
    line: Line
    requires_subscription: bool = Field(description="To play it; reading and saving are free.")


class CataloguePhrasePage(ApiModel):
    items: list[CataloguePhrase] = Field(description="Best match first, then in course order.")
    total_count: int


class ReadingRequest(ApiModel):
    jp: PhraseText
    reading: OptionalPhraseText = Field(default=None, description="Checked against jp if given.")


class ReadingResponse(ApiModel):
    reading: str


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
    requires_subscription: bool = Field(description="To play a catalogue phrase of a paid unit.")


class SavedPhrasePage(ApiModel):
    items: list[SavedPhraseResponse] = Field(description="Newest first.")
    total_count: int
