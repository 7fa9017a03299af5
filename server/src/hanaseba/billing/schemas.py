from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hanaseba.schemas import ApiModel


class Plan(StrEnum):
    THREE_MONTH = "three_month"
    SIX_MONTH = "six_month"


class EntitlementResponse(ApiModel):
    user_id: UUID
    active: bool = Field(description="Whether paid content is open now, by the server's clock.")
    plan: Plan | None
    expires_at: datetime | None
    will_renew: bool
    updated_at: datetime
