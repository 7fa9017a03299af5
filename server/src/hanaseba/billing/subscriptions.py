"""Records verified purchases, and derives the entitlement from them.

Proofs and notifications repeat and arrive in any order, so each fact replaces only an older one.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.billing.models import Entitlement, StoreRefund, StoreSubscription
from hanaseba.billing.payloads import RenewalPayload
from hanaseba.billing.verification import Purchase
from hanaseba.clock import get_current_time
from hanaseba.database import insert_missing_rows
from hanaseba.errors import ConflictError

OTHER_ACCOUNT_MESSAGE = (
    "The subscription on this Apple Account belongs to another Hanaseba account. "
    "Sign in to that account to use it."
)


def record_purchase(session: Session, *, user_id: UUID, purchase: Purchase) -> None:
    """The caller holds the lock on the user."""
    subscription = _bind_subscription(session, user_id=user_id, purchase=purchase)
    _update_period(subscription, purchase)
    if purchase.renewal is not None:
        _update_renewal(subscription, purchase.renewal)
    record_refund(session, purchase=purchase)
    refresh_entitlement(session, user_id=user_id)


def record_refund(session: Session, *, purchase: Purchase) -> None:
    """Do nothing unless purchase reports a refund or its reversal."""
    transaction = purchase.transaction
    if transaction.revocation_date is None and not purchase.is_refund_reversed:
        return
    row = {
        "transaction_id": transaction.transaction_id,
        "original_transaction_id": transaction.original_transaction_id,
        "purchased_at": transaction.purchase_date,
        "refunded_at": transaction.revocation_date,
        "signed_at": transaction.signed_date,
    }
    insert_missing_rows(session, StoreRefund, [row])
    refund = session.get_one(StoreRefund, transaction.transaction_id, with_for_update=True)
    if transaction.signed_date > refund.signed_at:
        refund.refunded_at = transaction.revocation_date
        refund.signed_at = transaction.signed_date


def refresh_entitlement(session: Session, *, user_id: UUID) -> None:
    """Give access until the last end of the user's subscriptions and of the operator's grant."""
    entitlement = session.get(Entitlement, user_id)
    periods = _list_periods(session, user_id=user_id)
    if entitlement is not None and not entitlement.active:
        # The operator's revocation holds until the learner pays again.
        periods = [period for period in periods if period[0].purchased_at > entitlement.updated_at]
    if not periods:
        return
    subscription, ends_at = max(periods, key=lambda period: period[1])
    entitlement = entitlement or Entitlement(user_id=user_id)
    entitlement.active = True
    entitlement.plan = subscription.plan
    entitlement.expires_at = max(ends_at, entitlement.granted_until or ends_at)
    entitlement.will_renew = subscription.will_renew and entitlement.expires_at == ends_at
    if session.is_modified(entitlement):
        entitlement.updated_at = get_current_time()
    session.add(entitlement)


def is_in_grace_period(session: Session, *, user_id: UUID) -> bool:
    subscription_id = session.scalar(
        select(StoreSubscription.original_transaction_id)
        .join(Entitlement, Entitlement.user_id == StoreSubscription.user_id)
        .where(
            StoreSubscription.user_id == user_id,
            StoreSubscription.grace_period_expires_at == Entitlement.expires_at,
        )
    )
    return subscription_id is not None


def _bind_subscription(session: Session, *, user_id: UUID, purchase: Purchase) -> StoreSubscription:
    subscription_id = purchase.transaction.original_transaction_id
    row = {
        "original_transaction_id": subscription_id,
        "user_id": user_id,
        "will_renew": True,
        **_get_period_columns(purchase),
    }
    # The primary key decides between two accounts that send one proof at the same time.
    insert_missing_rows(session, StoreSubscription, [row])
    subscription = session.get_one(StoreSubscription, subscription_id)
    if subscription.user_id != user_id:
        raise ConflictError(OTHER_ACCOUNT_MESSAGE)
    return subscription


def _get_period_columns(purchase: Purchase) -> dict[str, object]:
    return {
        "plan": purchase.plan,
        "purchased_at": purchase.transaction.purchase_date,
        "expires_at": purchase.transaction.expires_date,
        "transaction_signed_at": purchase.transaction.signed_date,
    }


def _update_period(subscription: StoreSubscription, purchase: Purchase) -> None:
    transaction = purchase.transaction
    # The store signs a period again when it extends it.
    stored_version = (subscription.purchased_at, subscription.transaction_signed_at)
    if (transaction.purchase_date, transaction.signed_date) <= stored_version:
        return
    if transaction.purchase_date > subscription.purchased_at and purchase.renewal is None:
        subscription.will_renew = True
    for column_name, value in _get_period_columns(purchase).items():
        setattr(subscription, column_name, value)


def _update_renewal(subscription: StoreSubscription, renewal: RenewalPayload) -> None:
    signed_at = subscription.renewal_signed_at
    if signed_at is None or renewal.signed_date > signed_at:
        subscription.will_renew = renewal.auto_renew_status
        subscription.grace_period_expires_at = renewal.grace_period_expires_date
        subscription.renewal_signed_at = renewal.signed_date


def _list_periods(session: Session, *, user_id: UUID) -> list[tuple[StoreSubscription, datetime]]:
    """Return each subscription with the time at which its access ends."""
    # A refund also ends earlier periods, whose proofs may be sent after the account is deleted.
    refund_time = (
        select(func.min(StoreRefund.refunded_at))
        .where(
            StoreRefund.original_transaction_id == StoreSubscription.original_transaction_id,
            StoreRefund.purchased_at >= StoreSubscription.purchased_at,
        )
        .scalar_subquery()
    )
    rows = session.execute(
        select(StoreSubscription, refund_time).where(StoreSubscription.user_id == user_id)
    )
    return [(row, _get_end_time(row, refunded_at)) for row, refunded_at in rows]


def _get_end_time(subscription: StoreSubscription, refunded_at: datetime | None) -> datetime:
    expires_at = subscription.expires_at
    ends_at = max(expires_at, subscription.grace_period_expires_at or expires_at)
    return min(ends_at, refunded_at or ends_at)
