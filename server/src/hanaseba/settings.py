"""Settings, read from HANASEBA_* environment variables.

There is one class for each concern, so that a process requires only the values that it uses.
"""

from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from limits import parse
from pydantic import AfterValidator, Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "HANASEBA_"
SERVER_DIRECTORY = Path(__file__).parents[2]
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"


def validate_rate(rate: str) -> str:
    try:
        parse(rate)
    except ValueError:
        raise ValueError("expected a rate such as 100/hour or 10/15 minutes") from None
    return rate


def validate_sender(sender: str) -> str:
    _, address = parseaddr(sender)
    local_part, _, domain = address.rpartition("@")
    if not (local_part and domain):
        raise ValueError("expected ADDRESS or NAME <ADDRESS>")
    return sender


# In the notation of the `limits` package.
Rate = Annotated[str, AfterValidator(validate_rate)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class MediaSettings(EnvironmentSettings):
    media_directory: Path


class StorageSettings(DatabaseSettings, MediaSettings):
    redis_url: str
    redis_prefix: str = "hanaseba"


class ApiSettings(StorageSettings):
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []
    access_token_seconds: int = 15 * 60
    refresh_token_days: int = 90
    daily_upload_bytes: int = 500_000_000
    # One worker process analyses a typical recording in about 0.3 s, so this many wait 12 s.
    max_queued_attempts: int = 40

    signup_client_rate: Rate = "100/hour"
    code_request_address_rate: Rate = "5/hour"
    code_failure_address_rate: Rate = "20/day"
    login_failure_client_rate: Rate = "10/15 minutes"
    login_failure_address_rate: Rate = "100/day"
    analysis_rate: Rate = "60/minute"
    private_synthesis_rate: Rate = "2000/day"


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: Annotated[str, AfterValidator(validate_sender)]


class VoiceSettings(EnvironmentSettings):
    female_voice_path: FilePath
    male_voice_path: FilePath


class AnalyserSettings(EnvironmentSettings):
    acoustic_model_path: FilePath


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line for each missing or invalid variable, without printing its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None
