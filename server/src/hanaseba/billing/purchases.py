"""Decides which account a proof from the app, or a notification from the store, applies to."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.accounts.models import User
from hanaseba.accounts.users import lock_user
from hanaseba.billing.models import StoreSubscription
from hanaseba.billing.payloads import TransactionPayload
from hanaseba.billing.schemas import PurchaseRequest
from hanaseba.billing.signatures import InvalidProofError
from hanaseba.billing.subscriptions import OTHER_ACCOUNT_MESSAGE, record_purchase, record_refund
from hanaseba.billing.verification import PurchaseVerifier
from hanaseba.errors import ConflictError, InvalidInputError

logger = logging.getLogger(__name__)


def submit_purchase(
    session: Session, verifier: PurchaseVerifier, *, user_id: UUID, request: PurchaseRequest
) -> None:
    with _refuse_invalid_proof():
        purchase = verifier.verify_purchase(request.signed_transaction, request.signed_renewal_info)
    lock_user(session, user_id=user_id)
    user = session.get_one(User, user_id)
    if not verifier.accepts_environment(purchase.transaction.environment, email=user.email):
        raise InvalidInputError("Test purchases don't work on this account.")
    owner = _find_owner(session, purchase.transaction)
    if owner is None and not request.allow_transfer:
        raise ConflictError("Choose Restore to use this subscription on this account.")
    if owner is not None and owner.id != user_id:
        raise ConflictError(OTHER_ACCOUNT_MESSAGE)
    record_purchase(session, user_id=user_id, purchase=purchase)


def process_notification(
    session: Session, verifier: PurchaseVerifier, *, signed_payload: str
) -> None:
    with _refuse_invalid_proof():
        purchase = verifier.verify_notification(signed_payload)
    if purchase is None:
        return
    owner = _find_owner(session, purchase.transaction)
    email = owner.email if owner else None
    if not verifier.accepts_environment(purchase.transaction.environment, email=email):
        return
    if owner is None:
        record_refund(session, purchase=purchase)
        return
    lock_user(session, user_id=owner.id)
    record_purchase(session, user_id=owner.id, purchase=purchase)


def _find_owner(session: Session, transaction: TransactionPayload) -> User | None:
    """Return the account that holds the subscription, or else its buyer unless that is deleted."""
    holder_id = session.scalar(
        select(StoreSubscription.user_id).where(
            StoreSubscription.original_transaction_id == transaction.original_transaction_id
        )
    )
    owner_id = holder_id or transaction.app_account_token
    return session.get(User, owner_id) if owner_id else None


@contextmanager
def _refuse_invalid_proof() -> Iterator[None]:
    try:
        yield
    except InvalidProofError as error:
        logger.warning("Refused a store proof: %s", error)
        raise InvalidInputError(
            "We couldn't confirm that purchase with the App Store. Please try Restore."
        ) from error
