from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hanaseba.dictionary.schemas import KanjiResponse
from hanaseba.fields import MAX_BATCH_SIZE, ClientTimestamp, PageOffset, PhraseText, SearchText
from hanaseba.japanese.annotated_text import PitchMora
from hanaseba.media.schemas import Line
from hanaseba.reviews.scheduling import Grade
from hanaseba.schemas import ApiModel

MAX_WORD_LENGTH = 100
MAX_PAGE_LENGTH = 100

WordText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_WORD_LENGTH)
]


class NextIntervals(ApiModel):
    """The days until the following review, for each grade."""

    again: int
    hard: int
    good: int
    easy: int


class CardSchedule(ApiModel):
    id: UUID
    ease: float
    interval_days: int
    due_at: datetime
    reps: int = Field(description="How many times the card was graded; 0 for a new card.")
    lapses: int
    next_intervals: NextIntervals


class ReviewCardResponse(CardSchedule):
    vocab_item_id: UUID | None
    custom_word: str | None
    custom_reading: str | None
    custom_meaning: str | None
    lesson_id: UUID | None
    word: str
    reading: str
    meanings: list[str]
    line: Line = Field(description="The word itself.")
    pitch: list[PitchMora]
    example: Line | None = Field(description="Null for a card from the dictionary.")


class DueCardsResponse(ApiModel):
    cards: list[ReviewCardResponse] = Field(
        description="Due now or within a week, for offline use; the earliest dueAt first."
    )
    kanji: list[KanjiResponse] = Field(description="Every kanji in the words of cards.")
    omitted_due_count: int = Field(description="Cards that are due now and come after this page.")
    card_count: int = Field(description="The size of the whole deck.")


class DeckSearchRequest(ApiModel):
    search: SearchText = ""
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_LENGTH)
    offset: PageOffset = 0


class DeckPage(ApiModel):
    items: list[ReviewCardResponse]
    total_count: int


class CardWordRequest(ApiModel):
    word: WordText
    reading: WordText


class CustomCardRequest(CardWordRequest):
    meaning: PhraseText


class GradeRequest(ApiModel):
    id: UUID = Field(description="Made by the client; a repeat changes nothing.")
    card_id: UUID
    grade: Grade
    graded_at: ClientTimestamp


class GradeBatch(ApiModel):
    grades: list[GradeRequest] = Field(max_length=MAX_BATCH_SIZE)
