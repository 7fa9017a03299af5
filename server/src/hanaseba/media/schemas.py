from typing import Annotated

from pydantic import Field, StringConstraints

from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.schemas import ApiModel

# iOS chooses a decoder by the file extension.
MEDIA_KEY_SUFFIX = ".m4a"
MEDIA_KEY_DIGIT_COUNT = 32
MEDIA_KEY_LENGTH = MEDIA_KEY_DIGIT_COUNT + len(MEDIA_KEY_SUFFIX)

MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}\.m4a$")]


class Line(AnnotatedText):
    """Japanese that the app can show and play."""

    meaning: str | None
    audio_key: str = Field(description="For GET /media/{key}.")
    is_synthetic: bool


class UploadResponse(ApiModel):
    key: str = Field(description="The audioKey for POST /attempts.")
