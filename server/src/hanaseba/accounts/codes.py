"""One-time codes. Guesses are counted in Redis, so a rolled-back request still counts."""

import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hanaseba.accounts import limits
from hanaseba.accounts.hashing import hash_secret, verify_secret
from hanaseba.accounts.models import OneTimeCode
from hanaseba.accounts.schemas import CODE_LENGTH
from hanaseba.clock import get_current_time
from hanaseba.services import Services

CODE_LIFETIME = timedelta(minutes=10)
WRONG_CODE_MESSAGE = "That code is wrong or has expired. Check it, or ask for a new one."
MAIL_BODY = """Your Hanaseba code is {code}.

It works for 10 minutes. If you didn't ask for it, you can ignore this e-mail.
"""


def send_code(session: Session, services: Services, *, email: str, client_address: str) -> None:
    """Replace the address's code. A failed mail keeps the previous code and is not counted."""
    address_limit = limits.get_code_request_limit(services.settings, email)
    services.rate_limiter.consume_limit(limits.get_signup_limit(services.settings, client_address))
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    values = {"code_hash": hash_secret(code), "expires_at": get_current_time() + CODE_LIFETIME}
    session.execute(
        insert(OneTimeCode).values(email=email, **values).on_duplicate_key_update(values)
    )
    # The upsert locks the address's row, so concurrent requests cannot all pass this check.
    services.rate_limiter.check_limit(address_limit)
    services.mailer.send_mail(
        recipient=email, subject="Your Hanaseba code", body=MAIL_BODY.format(code=code)
    )
    services.rate_limiter.consume_limit(address_limit)


def consume_code(session: Session, services: Services, *, email: str, code: str) -> bool:
    """Return whether code is the address's current code, which then stops working."""
    failure_limit = limits.get_code_failure_limit(services.settings, email)
    stored_code = session.get(OneTimeCode, email, with_for_update=True)
    services.rate_limiter.check_limit(failure_limit)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return False
    services.rate_limiter.consume_limit(limits.get_code_guess_limit(stored_code.code_hash))
    if not verify_secret(code, stored_code.code_hash):
        services.rate_limiter.consume_limit(failure_limit)
        return False
    session.delete(stored_code)
    return True


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at < get_current_time()))
