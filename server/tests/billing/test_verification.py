import json

import pytest

from hanaseba.billing.settings import StoreSettings
from hanaseba.billing.signatures import InvalidProofError
from hanaseba.billing.verification import AppStoreVerifier
from tests.billing.store import Store, create_signer, get_time

STORE = Store()
VERIFIER = AppStoreVerifier(StoreSettings(), root_fingerprint=STORE.root_fingerprint)


def verify_proof(proof, verifier=VERIFIER):
    return verifier.verify_purchase(proof["signedTransaction"], proof["signedRenewalInfo"])


def test_signed_proof_gives_its_plan_and_expiry():
    purchase = verify_proof(STORE.create_proof(productId="app.hanaseba.six_month"))
    assert (purchase.plan, purchase.transaction.expires_date) == ("six_month", get_time(80))


def test_default_verifier_refuses_the_test_root():
    with pytest.raises(InvalidProofError, match="trusted root"):
        verify_proof(STORE.create_proof(), AppStoreVerifier(StoreSettings()))


@pytest.mark.parametrize(
    "chain_options",
    [
        pytest.param({"root": None}, id="other root"),
        pytest.param({"intermediate": {"issuer": create_signer("Root")}}, id="unrelated root"),
        pytest.param({"leaf": {"issuer": create_signer("Intermediate")}}, id="unrelated leaf"),
        pytest.param({"intermediate": {"is_authority": False}}, id="intermediate is no authority"),
        pytest.param({"intermediate": {"oid": None}}, id="intermediate without its extension"),
        pytest.param({"leaf": {"oid": None}}, id="leaf without its extension"),
        pytest.param({"leaf": {"expiry_day": -11}}, id="leaf expired before signing"),
    ],
)
def test_invalid_chain_is_refused(chain_options):
    with pytest.raises(InvalidProofError):
        verify_proof(Store(**{"root": STORE.root} | chain_options).create_proof())


def test_proof_outlives_the_certificate_that_signed_it():
    store = Store(root=STORE.root, leaf={"expiry_day": -5})
    assert verify_proof(store.create_proof(signed_day=-10)).plan == "three_month"


@pytest.mark.parametrize("field_name", ["signedTransaction", "signedRenewalInfo"])
def test_changed_payload_is_refused(field_name):
    proof = STORE.create_proof()
    changed_proof = STORE.create_proof(period=(-10, 9000), grace_end_day=9000)
    signature = proof[field_name].rpartition(".")[2]
    proof[field_name] = f"{changed_proof[field_name].rpartition('.')[0]}.{signature}"
    with pytest.raises(InvalidProofError, match="InvalidSignatureError"):
        verify_proof(proof)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "a.b.c",
        "はなせば",
        pytest.param("eyJhbGciOiJub25lIn0.e30.", id="alg none"),
        pytest.param(json.dumps({"bundleId": "app.hanaseba"}), id="fake proof"),
    ],
)
def test_unsigned_text_is_refused(text):
    with pytest.raises(InvalidProofError):
        VERIFIER.verify_purchase(text, None)


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"bundleId": "com.example.other"}, "bundleId"),
        ({"productId": "app.hanaseba.lifetime"}, "productId"),
        ({"expiresDate": None}, "TransactionPayload"),
        ({"environment": "Xcode"}, "TransactionPayload"),
    ],
)
def test_transaction_for_something_else_is_refused(fields, message):
    with pytest.raises(InvalidProofError, match=message):
        verify_proof(STORE.create_proof(**fields))


@pytest.mark.parametrize("fields", [{"originalTransactionId": "2"}, {"environment": "Sandbox"}])
def test_renewal_info_of_another_subscription_is_refused(fields):
    renewal_info = STORE.create_proof(**fields)["signedRenewalInfo"]
    with pytest.raises(InvalidProofError, match="another subscription"):
        VERIFIER.verify_purchase(STORE.create_proof()["signedTransaction"], renewal_info)
