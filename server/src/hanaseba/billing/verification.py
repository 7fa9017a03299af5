"""Turns the store's signed payloads into purchases that can be trusted."""

from dataclasses import dataclass, replace
from typing import Any, Protocol, TypeVar

from pydantic import ValidationError

from hanaseba.billing.payloads import NotificationPayload, RenewalPayload, TransactionPayload
from hanaseba.billing.schemas import Plan
from hanaseba.billing.settings import StoreEnvironment, StoreSettings
from hanaseba.billing.signatures import (
    APPLE_ROOT_FINGERPRINT,
    InvalidProofError,
    decode_signed_payload,
)
from hanaseba.schemas import ApiModel

PayloadT = TypeVar("PayloadT", bound=ApiModel)


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """What the store said about one subscription at one time."""

    plan: Plan
    transaction: TransactionPayload
    renewal: RenewalPayload | None
    is_refund_reversed: bool = False


class PurchaseVerifier(Protocol):
    """The verify methods raise InvalidProofError."""

    def verify_purchase(
        self, signed_transaction: str, signed_renewal_info: str | None
    ) -> Purchase: ...

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Return None for a notification with no transaction, such as TEST."""

    def accepts_environment(self, environment: StoreEnvironment, *, email: str | None) -> bool: ...


class AppStoreVerifier:
    def __init__(
        self, settings: StoreSettings, *, root_fingerprint: str = APPLE_ROOT_FINGERPRINT
    ) -> None:
        self._settings = settings
        self._root_fingerprint = root_fingerprint
        self._plans_by_product_id = {f"{settings.store_bundle_id}.{plan}": plan for plan in Plan}

    def verify_purchase(self, signed_transaction: str, signed_renewal_info: str | None) -> Purchase:
        transaction = self._parse_payload(signed_transaction, TransactionPayload)
        if transaction.bundle_id != self._settings.store_bundle_id:
            raise InvalidProofError(f"bundleId {transaction.bundle_id!r} is another app's")
        plan = self._plans_by_product_id.get(transaction.product_id)
        if plan is None:
            raise InvalidProofError(f"productId {transaction.product_id!r} is not a plan")
        if signed_renewal_info is None:
            return Purchase(plan=plan, transaction=transaction, renewal=None)
        renewal = self._parse_payload(signed_renewal_info, RenewalPayload)
        if (
            renewal.original_transaction_id != transaction.original_transaction_id
            or renewal.environment != transaction.environment
        ):
            raise InvalidProofError("the renewal info is for another subscription")
        return Purchase(plan=plan, transaction=transaction, renewal=renewal)

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        notification = self._parse_payload(signed_payload, NotificationPayload)
        data = notification.data
        if data.signed_transaction_info is None:
            return None
        return replace(
            self.verify_purchase(data.signed_transaction_info, data.signed_renewal_info),
            is_refund_reversed=notification.notification_type == "REFUND_REVERSED",
        )

    def accepts_environment(self, environment: StoreEnvironment, *, email: str | None) -> bool:
        return environment == self._settings.store_environment or (
            environment == StoreEnvironment.SANDBOX and email in self._settings.store_sandbox_emails
        )

    def decode_payload(self, signed_payload: str) -> dict[str, Any]:
        return decode_signed_payload(signed_payload, root_fingerprint=self._root_fingerprint)

    def _parse_payload(self, signed_payload: str, model: type[PayloadT]) -> PayloadT:
        try:
            return model.model_validate(self.decode_payload(signed_payload))
        except ValidationError as error:
            raise InvalidProofError(f"the payload is not a {model.__name__}") from error
