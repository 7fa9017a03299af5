"""Accepts the unsigned proofs of the app's dev/billing.fake.ts."""

import json
from typing import Any

from hanaseba.billing.settings import StoreEnvironment, StoreSettings
from hanaseba.billing.signatures import InvalidProofError
from hanaseba.billing.verification import AppStoreVerifier


class FakePurchaseVerifier(AppStoreVerifier):
    """Reads plain JSON in place of a signed payload. Every other check is the real one."""

    def __init__(self) -> None:
        super().__init__(
            StoreSettings(
                store_bundle_id="app.hanaseba", store_environment=StoreEnvironment.SANDBOX
            )
        )

    def decode_payload(self, signed_payload: str) -> dict[str, Any]:
        try:
            payload: dict[str, Any] = json.loads(signed_payload)
        except ValueError as error:
            raise InvalidProofError("a fake proof must be JSON") from error
        return payload
