from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import datetime
from itertools import permutations

import pytest
from sqlalchemy import delete

from hanaseba.accounts.models import User
from hanaseba.billing.schemas import Plan
from hanaseba.billing.service import grant_entitlement, revoke_entitlement
from hanaseba.billing.settings import StoreSettings
from hanaseba.billing.verification import AppStoreVerifier
from tests.billing.store import START_TIME, Store, get_time
from tests.factories import PAID_LESSON_ID, create_learner

STORE = Store()
ENDED_PERIOD = (-92, -2)
NEXT_PERIOD = (-2, 88)


@pytest.fixture(autouse=True)
def store_settings(client, services):
    """Installs the real verifier, trusting STORE's root."""
    settings = StoreSettings()
    verifier = AppStoreVerifier(settings, root_fingerprint=STORE.root_fingerprint)
    client.app.state.services = replace(services, purchase_verifier=verifier)
    yield settings
    client.app.state.services.session_factory.kw["bind"].dispose()


def post_proof(learner, proof, *, allow_transfer=False):
    return learner.post("/purchases", json=proof | {"allowTransfer": allow_transfer})


def purchase_plan(learner, **options):
    proof = STORE.create_proof(learner.user_id, **options)
    post_proof(learner, proof).raise_for_status()
    return proof


def post_notification(client, notification_type, buyer, **options):
    proof = STORE.create_proof(buyer.user_id, **{"signed_day": -1} | options)
    body = STORE.create_notification(notification_type, proof)
    assert client.post("/app-store/notifications", json=body).status_code == 204


def get_state(learner):
    """Return (active, the day of expiry, willRenew)."""
    entitlement = learner.get("/entitlement").json()
    expires_at = entitlement["expiresAt"]
    expiry_day = expires_at and (datetime.fromisoformat(expires_at) - START_TIME).days
    return entitlement["active"], expiry_day, entitlement["willRenew"]


def delete_account(session, learner):
    session.execute(delete(User).where(User.id == learner.user_id))
    session.commit()


def grant_until(session, learner, day):
    grant_entitlement(
        session,
        user_id=learner.user_id,
        plan=Plan.THREE_MONTH,
        expires_at=get_time(day),
        will_renew=False,
    )
    session.commit()


def test_purchase_opens_paid_lessons(learner):
    purchase_plan(learner)
    assert learner.get(f"/lessons/{PAID_LESSON_ID}").status_code == 200


def test_purchase_without_renewal_info_renews(learner):
    post_proof(learner, STORE.create_proof(learner.user_id) | {"signedRenewalInfo": None})
    assert get_state(learner) == (True, 80, True)


def test_proof_from_another_root_changes_nothing(learner):
    assert post_proof(learner, Store().create_proof(learner.user_id)).status_code == 422
    assert get_state(learner) == (False, None, False)


def test_notification_from_another_root_changes_nothing(client, learner):
    body = Store().create_notification("SUBSCRIBED", STORE.create_proof(learner.user_id))
    assert client.post("/app-store/notifications", json=body).status_code == 422
    assert get_state(learner) == (False, None, False)


def test_repeated_proof_changes_nothing(learner):
    proof = purchase_plan(learner)
    entitlement = learner.get("/entitlement").json()
    assert post_proof(learner, proof).json() == entitlement


def test_proof_of_another_accounts_purchase_is_refused(client, learner):
    proof = STORE.create_proof(create_learner(client).user_id)
    assert post_proof(learner, proof, allow_transfer=True).status_code == 409
    assert get_state(learner) == (False, None, False)


def test_subscription_stays_with_its_account_when_another_account_renews_it(client, learner):
    purchase_plan(create_learner(client), period=ENDED_PERIOD)
    proof = STORE.create_proof(learner.user_id, period=NEXT_PERIOD)
    assert post_proof(learner, proof, allow_transfer=True).status_code == 409


def test_only_one_of_two_concurrent_restores_succeeds(client):
    proof = STORE.create_proof()
    learners = [create_learner(client), create_learner(client)]
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda one: post_proof(one, proof, allow_transfer=True), learners)
    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(("allow_transfer", "is_active"), [(True, True), (False, False)])
def test_deleted_accounts_subscription_moves_only_on_restore(
    client, learner, session, allow_transfer, is_active
):
    buyer = create_learner(client)
    proof = purchase_plan(buyer)
    delete_account(session, buyer)
    post_proof(learner, proof, allow_transfer=allow_transfer)
    assert get_state(learner)[0] is is_active


def test_notification_follows_a_moved_subscription(client, learner, session):
    buyer = create_learner(client)
    proof = purchase_plan(buyer, period=ENDED_PERIOD)
    delete_account(session, buyer)
    post_proof(learner, proof, allow_transfer=True)
    post_notification(client, "DID_RENEW", buyer, period=NEXT_PERIOD)
    assert get_state(learner) == (True, 88, True)


@pytest.mark.parametrize(
    ("notification_type", "period", "options", "expected_state"),
    [
        ("DID_RENEW", ENDED_PERIOD, {"period": NEXT_PERIOD}, (True, 88, True)),
        ("DID_CHANGE_RENEWAL_STATUS", (-10, 80), {"will_renew": False}, (True, 80, False)),
        ("RENEWAL_EXTENDED", (-10, 80), {"period": (-10, 87)}, (True, 87, True)),
        ("DID_FAIL_TO_RENEW", ENDED_PERIOD, {"grace_end_day": 14}, (True, 14, True)),
        ("DID_FAIL_TO_RENEW", ENDED_PERIOD, {}, (False, -2, True)),
        ("GRACE_PERIOD_EXPIRED", ENDED_PERIOD, {"grace_end_day": -1}, (False, -1, True)),
        ("EXPIRED", ENDED_PERIOD, {"will_renew": False}, (False, -2, False)),
        ("REFUND", (-10, 80), {"refund_day": -1, "will_renew": False}, (False, -1, False)),
    ],
)
def test_notification_updates_the_entitlement(
    client, learner, notification_type, period, options, expected_state
):
    purchase_plan(learner, period=period)
    post_notification(client, notification_type, learner, **{"period": period} | options)
    assert get_state(learner) == expected_state


@pytest.mark.parametrize(("period", "expected"), [(ENDED_PERIOD, True), (NEXT_PERIOD, False)])
def test_grace_period_is_reported_only_after_the_paid_period(learner, period, expected):
    purchase_plan(learner, period=period, grace_end_day=14)
    assert learner.get("/entitlement").json()["isInGracePeriod"] is expected


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_notifications_give_one_result_in_any_order(client, learner, order):
    notifications = [
        ("DID_FAIL_TO_RENEW", {"period": ENDED_PERIOD, "signed_day": -3, "grace_end_day": 14}),
        ("DID_RENEW", {"period": NEXT_PERIOD, "signed_day": -2}),
        ("DID_CHANGE_RENEWAL_STATUS", {"period": NEXT_PERIOD, "will_renew": False}),
    ]
    for notification_type, options in (notifications[index] for index in order):
        post_notification(client, notification_type, learner, **options)
    assert get_state(learner) == (True, 88, False)


def test_notification_without_a_transaction_is_acknowledged(client):
    body = STORE.create_notification("TEST")
    assert client.post("/app-store/notifications", json=body).status_code == 204


@pytest.mark.parametrize("is_deleted_first", [True, False])
def test_refunded_proof_gives_a_new_account_nothing(client, learner, session, is_deleted_first):
    buyer = create_learner(client)
    proof = purchase_plan(buyer)
    if is_deleted_first:
        delete_account(session, buyer)
    post_notification(client, "REFUND", buyer, refund_day=-1)
    delete_account(session, buyer)
    assert post_proof(learner, proof, allow_transfer=True).json()["active"] is False


def test_refund_also_ends_the_grace_period_before_it(client, learner, session):
    buyer = create_learner(client)
    proof = purchase_plan(buyer, period=ENDED_PERIOD, grace_end_day=14)
    post_notification(client, "REFUND", buyer, period=NEXT_PERIOD, refund_day=-1)
    delete_account(session, buyer)
    assert post_proof(learner, proof, allow_transfer=True).json()["active"] is False


def test_refund_of_an_earlier_period_keeps_the_current_one(client, learner):
    purchase_plan(learner, period=NEXT_PERIOD)
    post_notification(client, "REFUND", learner, period=ENDED_PERIOD, refund_day=-1)
    assert get_state(learner) == (True, 88, True)


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_reversed_refund_restores_access_in_any_order(client, learner, order):
    notifications = [("REFUND", {"refund_day": -3, "signed_day": -3}), ("REFUND_REVERSED", {})]
    for notification_type, options in (notifications[index] for index in order):
        post_notification(client, notification_type, learner, **options)
    assert get_state(learner) == (True, 80, True)


@pytest.mark.parametrize(("is_listed", "status"), [(True, 200), (False, 422)])
def test_sandbox_proof_needs_a_listed_account(learner, store_settings, is_listed, status):
    store_settings.store_sandbox_emails = [learner.email] if is_listed else []
    proof = STORE.create_proof(learner.user_id, environment="Sandbox")
    assert post_proof(learner, proof).status_code == status


def test_sandbox_notification_for_an_unlisted_account_changes_nothing(client, learner):
    post_notification(client, "SUBSCRIBED", learner, environment="Sandbox")
    assert get_state(learner) == (False, None, False)


def test_grant_does_not_shorten_a_subscription(learner, session):
    purchase_plan(learner)
    grant_until(session, learner, 7)
    assert get_state(learner) == (True, 80, True)


def test_grant_outlasts_a_refund(client, learner, session):
    grant_until(session, learner, 7)
    purchase_plan(learner)
    post_notification(client, "REFUND", learner, refund_day=-1)
    assert get_state(learner) == (True, 7, False)


@pytest.mark.parametrize(("period", "is_active"), [((-10, 80), False), ((80, 170), True)])
def test_revocation_holds_until_the_next_payment(learner, session, period, is_active):
    purchase_plan(learner)
    revoke_entitlement(session, user_id=learner.user_id)
    session.commit()
    purchase_plan(learner, period=period, signed_day=0)
    assert get_state(learner)[0] is is_active
