"""The fields that are used of the App Store's signed payloads. Dates arrive in milliseconds."""

from uuid import UUID

from pydantic import AwareDatetime

from hanaseba.billing.settings import StoreEnvironment
from hanaseba.schemas import ApiModel


class TransactionPayload(ApiModel):
    """One paid period: JWSTransactionDecodedPayload."""

    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: StoreEnvironment
    app_account_token: UUID | None = None
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    signed_date: AwareDatetime


class RenewalPayload(ApiModel):
    """JWSRenewalInfoDecodedPayload."""

    original_transaction_id: str
    environment: StoreEnvironment
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None
    signed_date: AwareDatetime


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(ApiModel):
    """responseBodyV2DecodedPayload."""

    notification_type: str
    data: NotificationData = NotificationData()
