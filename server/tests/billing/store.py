"""A certificate chain of the App Store's shape, and the payloads that it signs."""

import base64
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from hanaseba.clock import get_current_time

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
START_TIME = get_current_time().replace(microsecond=0)


def get_time(days):
    return START_TIME + timedelta(days=days)


def get_milliseconds(days):
    return None if days is None else int(get_time(days).timestamp() * 1000)


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name, *, issuer=None, is_authority=True, oid=None, expiry_day=365):
    key = ec.generate_private_key(ec.SECP384R1() if is_authority else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_time(-365),
        not_valid_after=get_time(expiry_day),
    ).add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, SHA256()))


class Store:
    """Days count from START_TIME. `intermediate` and `leaf` override create_signer's options."""

    def __init__(self, *, root=None, intermediate=None, leaf=None):
        self.root = root or create_signer("Root")
        options = {"issuer": self.root, "oid": INTERMEDIATE_OID} | (intermediate or {})
        self.intermediate = create_signer("Intermediate", **options)
        options = {"issuer": self.intermediate, "oid": LEAF_OID} | (leaf or {})
        self.leaf = create_signer("Leaf", is_authority=False, **options)
        self.root_fingerprint = self.root.certificate.fingerprint(SHA256()).hex()

    def sign_payload(self, payload):
        chain = [
            base64.b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]
        claims = {name: value for name, value in payload.items() if value is not None}
        return jwt.encode(claims, jwt.Key.load(self.leaf.key, "ES256"), "ES256", {"x5c": chain})

    def create_proof(
        self,
        buyer_id=None,
        *,
        period=(-10, 80),
        signed_day=-10,
        will_renew=True,
        grace_end_day=None,
        refund_day=None,
        **fields,
    ):
        """Return the body of POST /purchases. `fields` override claims of both payloads."""
        common = {
            "originalTransactionId": "1000",
            "environment": "Production",
            "signedDate": get_milliseconds(signed_day),
        }
        transaction = {
            "transactionId": str(get_milliseconds(period[0])),
            "bundleId": "app.hanaseba",
            "productId": "app.hanaseba.three_month",
            "appAccountToken": buyer_id and str(buyer_id),
            "purchaseDate": get_milliseconds(period[0]),
            "expiresDate": get_milliseconds(period[1]),
            "revocationDate": get_milliseconds(refund_day),
        }
        renewal = {
            "autoRenewStatus": int(will_renew),
            "gracePeriodExpiresDate": get_milliseconds(grace_end_day),
        }
        return {
            "signedTransaction": self.sign_payload(common | transaction | fields),
            "signedRenewalInfo": self.sign_payload(common | renewal | fields),
        }

    def create_notification(self, notification_type, proof=None):
        data = proof and {
            "signedTransactionInfo": proof["signedTransaction"],
            "signedRenewalInfo": proof["signedRenewalInfo"],
        }
        payload = {
            "notificationType": notification_type,
            "version": "2.0",
            "signedDate": get_milliseconds(0),
            "data": data,
        }
        return {"signedPayload": self.sign_payload(payload)}
