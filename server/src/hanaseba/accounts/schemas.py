import re
import unicodedata
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from hanaseba.fields import TimezoneName, build_input_error
from hanaseba.japanese.level import Level
from hanaseba.schemas import ApiModel

CODE_LENGTH = 6
MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 50


def normalise_email(text: str) -> str:
    address = unicodedata.normalize("NFKC", text).strip().lower()
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError:
        raise build_input_error("That doesn't look like an e-mail address.") from None


def normalise_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", text))
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise build_input_error(f"The code has {CODE_LENGTH} digits.")
    return code


Email = Annotated[
    str, StringConstraints(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalise_email)
]
Code = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalise_code)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]
# No minimum, so that a short wrong password gets the same answer as any other.
SubmittedPassword = Annotated[str, StringConstraints(max_length=256)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_DISPLAY_NAME_LENGTH)
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword


class LogInRequest(ApiModel):
    email: Email
    password: SubmittedPassword


class CodeRequest(ApiModel):
    email: Email


class CodeVerificationRequest(ApiModel):
    email: Email
    code: Code


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(max_length=1024)


class IdentityConfirmation(ApiModel):
    """Both can be omitted for 10 minutes after signing in with a code."""

    current_password: SubmittedPassword | None = None
    code: Code | None = None


class PasswordRequest(IdentityConfirmation):
    new_password: NewPassword


class AccountResponse(ApiModel):
    id: UUID
    email: str
    has_password: bool


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    expires_in_seconds: int = Field(description="Lifetime of accessToken.")


class SignInResponse(TokenResponse):
    account: AccountResponse
    has_profile: bool = Field(description="False until Onboarding is finished.")
    was_password_cleared: bool = Field(
        description="The first verified code cleared the password; offer to set a new one."
    )


class RegisterPreference(StrEnum):
    CASUAL = "casual"
    POLITE = "polite"
    MIXED = "mixed"


class ProfileRequest(ApiModel):
    display_name: DisplayName | None = None
    level: Level
    daily_goal_min: Literal[5, 10, 15, 20]
    # An attribute named `register` would shadow ABCMeta.register on the model class.
    preferred_register: RegisterPreference = Field(alias="register")
    reminder_time: str | None = Field(default=None, pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    timezone: TimezoneName


class ProfileResponse(ProfileRequest):
    id: UUID
    user_id: UUID
    streak: int
    last_practice_date: date | None
    created_at: datetime
