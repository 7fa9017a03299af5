from enum import StrEnum

from hanaseba.accounts.schemas import Email
from hanaseba.settings import EnvironmentSettings


class StoreEnvironment(StrEnum):
    PRODUCTION = "Production"
    SANDBOX = "Sandbox"


class StoreSettings(EnvironmentSettings):
    store_bundle_id: str = "app.hanaseba"
    store_environment: StoreEnvironment = StoreEnvironment.PRODUCTION
    # Store reviewers buy in the sandbox against the production server.
    store_sandbox_emails: list[Email] = []  # noqa: RUF012
