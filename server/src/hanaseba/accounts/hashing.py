"""Argon2id hashes of passwords and one-time codes."""

import unicodedata

from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters: 19 MiB, two passes, one lane.
_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


def hash_secret(secret: str) -> str:
    return _CONTEXT.hash(_normalise_secret(secret))


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """With no hash, passlib verifies a dummy one, so that timing reveals nothing."""
    return _CONTEXT.verify(_normalise_secret(secret), secret_hash)


def _normalise_secret(secret: str) -> str:
    # Keyboards differ in character width and composition.
    return unicodedata.normalize("NFKC", secret)
