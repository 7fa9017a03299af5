"""The rate limits of signing up and signing in."""

from hanaseba.rate_limits import RateLimit
from hanaseba.settings import ApiSettings

GUESSES_PER_CODE = 5


def get_signup_limit(settings: ApiSettings, client_address: str) -> RateLimit:
    """Sign-ups and code requests share it, since either can create an account."""
    message = "There have been too many sign-ups from this network. Please try again later."
    return RateLimit("signup", settings.signup_client_rate, client_address, message)


def get_code_request_limit(settings: ApiSettings, email: str) -> RateLimit:
    message = "We've sent too many codes to this address. Use the latest, or try again in an hour."
    return RateLimit("code_request", settings.code_request_address_rate, email, message)


def get_code_guess_limit(code_hash: str) -> RateLimit:
    message = f"That code has been tried {GUESSES_PER_CODE} times. Please ask for a new one."
    return RateLimit("code_guess", f"{GUESSES_PER_CODE}/hour", code_hash, message)


def get_code_failure_limit(settings: ApiSettings, email: str) -> RateLimit:
    message = "There have been too many wrong codes for this address. Please try again tomorrow."
    return RateLimit("code_failure", settings.code_failure_address_rate, email, message)


def list_login_failure_limits(
    settings: ApiSettings, email: str, client_address: str
) -> list[RateLimit]:
    message = "There have been too many failed sign-ins. Try again later, or ask for a code."
    client_subject = f"{email} {client_address}"
    return [
        RateLimit("login_client", settings.login_failure_client_rate, client_subject, message),
        RateLimit("login_address", settings.login_failure_address_rate, email, message),
    ]
