from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hanaseba.schemas import ApiModel

# A notification holds three certificate chains, about 20,000 characters in all.
SignedPayload = Annotated[str, StringConstraints(max_length=100_000)]


class Plan(StrEnum):
    THREE_MONTH = "three_month"
    SIX_MONTH = "six_month"


class EntitlementResponse(ApiModel):
    user_id: UUID
    active: bool = Field(description="Whether paid content is open now, by the server's clock.")
    plan: Plan | None
    expires_at: datetime | None
    will_renew: bool
    is_in_grace_period: bool = Field(
        description="A renewal failed, and the store keeps access open until expiresAt."
    )
    updated_at: datetime


class PurchaseRequest(ApiModel):
    signed_transaction: SignedPayload
    signed_renewal_info: SignedPayload | None = None
    allow_transfer: bool = Field(
        default=False,
        description="Whether to take over a subscription that belongs to no existing account.",
    )


class StoreNotificationRequest(ApiModel):
    signed_payload: SignedPayload
