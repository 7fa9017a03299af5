"""Field types that several request schemas share."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints
from pydantic_core import PydanticCustomError

from hanaseba.clock import get_current_time

MAX_BATCH_SIZE = 500
MAX_PHRASE_LENGTH = 500
MAX_SEARCH_LENGTH = 100
MAX_PAGE_OFFSET = 1_000_000
# Keeps time zone arithmetic in range when a device's clock has been reset.
EARLIEST_CLIENT_TIME = datetime(2020, 1, 1, tzinfo=UTC)
LEARNER_MESSAGE_ERROR_TYPE = "learner_message"


def build_input_error(message: str) -> PydanticCustomError:
    """Build a validation error whose message is shown to the learner unchanged."""
    return PydanticCustomError(LEARNER_MESSAGE_ERROR_TYPE, "{message}", {"message": message})


def clamp_timestamp(timestamp: datetime) -> datetime:
    return max(EARLIEST_CLIENT_TIME, min(timestamp, get_current_time())).astimezone(UTC)


@cache
def list_timezones() -> set[str]:
    return available_timezones()


def validate_timezone(name: str) -> str:
    if name not in list_timezones():
        raise build_input_error("We don't recognise that time zone.")
    return name


ClientTimestamp = Annotated[AwareDatetime, AfterValidator(clamp_timestamp)]
TimezoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_timezone)]
PageOffset = Annotated[int, Field(ge=0, le=MAX_PAGE_OFFSET)]
SearchText = Annotated[str, StringConstraints(max_length=MAX_SEARCH_LENGTH)]
PhraseText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PHRASE_LENGTH)
]
OptionalPhraseText = Annotated[
    Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_PHRASE_LENGTH)] | None,
    AfterValidator(lambda text: text or None),
]
