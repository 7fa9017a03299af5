"""Verifies the App Store's JSON Web Signatures, with no network request."""

import base64
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import AwareDatetime, BaseModel

from hanaseba.schemas import ApiModel

ALGORITHM = "ES256"
# SHA-256 of Apple Root CA - G3, which is valid until 2039.
APPLE_ROOT_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# The root also certifies developers' own keys. Only the store's chain has these extensions.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class InvalidProofError(Exception):
    """The payload is not the store's, or not for this app. The message is for the log."""


class _Header(BaseModel):
    x5c: tuple[str, str, str]


class _SignedPayload(ApiModel):
    signed_date: AwareDatetime


def decode_signed_payload(signed_payload: str, *, root_fingerprint: str) -> dict[str, Any]:
    try:
        header = _Header.model_validate(jwt.get_unverified_header(signed_payload))
        chain = [x509.load_der_x509_certificate(base64.b64decode(text)) for text in header.x5c]
        _verify_chain(chain, root_fingerprint)
        payload = jwt.decode(signed_payload, _load_key(chain[0]), [ALGORITHM])
        _verify_validity(chain, _SignedPayload.model_validate(payload).signed_date)
    except (
        jwt.PyJWTError,
        InvalidSignature,
        UnsupportedAlgorithm,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        ValueError,
    ) as error:
        raise InvalidProofError(f"signature check raised {type(error).__name__}") from error
    return payload


def _verify_chain(chain: list[x509.Certificate], root_fingerprint: str) -> None:
    leaf, intermediate, root = chain
    if root.fingerprint(SHA256()).hex() != root_fingerprint:
        raise InvalidProofError("x5c does not end in the trusted root")
    intermediate.verify_directly_issued_by(root)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidProofError("the intermediate certificate is not a certificate authority")
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(LEAF_OID)


def _load_key(leaf: x509.Certificate) -> jwt.Key:
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidProofError("the leaf certificate has no elliptic curve key")
    return jwt.Key.load(public_key, ALGORITHM)


def _verify_validity(chain: list[x509.Certificate], signed_at: datetime) -> None:
    """Use the signing time, because a phone keeps a proof after the leaf has been replaced."""
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidProofError(f"a certificate was not valid at signedDate {signed_at}")
