"""Signing up, signing in and passwords."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from hanaseba.accounts import codes, limits, sessions
from hanaseba.accounts.hashing import hash_secret, verify_secret
from hanaseba.accounts.models import AuthSession, User
from hanaseba.accounts.schemas import AccountResponse, IdentityConfirmation, SignInResponse
from hanaseba.accounts.users import find_profile
from hanaseba.clock import get_current_time
from hanaseba.database import insert_missing_rows
from hanaseba.errors import AuthenticationError, ConfirmationError, ConflictError, ErrorCode
from hanaseba.services import Services


def sign_up(
    session: Session, services: Services, *, email: str, password: str, client_address: str
) -> SignInResponse:
    services.rate_limiter.consume_limit(limits.get_signup_limit(services.settings, client_address))
    user = User(email=email, password_hash=hash_secret(password))
    session.add(user)
    try:
        session.flush()
    except IntegrityError:
        raise ConflictError(
            "That address already has an account. Sign in, or ask for a code.",
            code=ErrorCode.EMAIL_TAKEN,
        ) from None
    return _complete_sign_in(session, services, user)


def log_in(
    session: Session, services: Services, *, email: str, password: str, client_address: str
) -> SignInResponse:
    user = _lock_user_by_email(session, email)
    password_hash = user.password_hash if user else None
    if not _check_password(services, email, password, password_hash, client_address) or not user:
        raise AuthenticationError(
            "That e-mail address and password don't match.", code=ErrorCode.WRONG_CREDENTIALS
        )
    return _complete_sign_in(session, services, user)


def log_in_with_code(
    session: Session, services: Services, *, email: str, code: str
) -> SignInResponse:
    if not codes.consume_code(session, services, email=email, code=code):
        raise AuthenticationError(codes.WRONG_CODE_MESSAGE, code=ErrorCode.WRONG_CODE)
    # The upsert also locks an existing row.
    insert_missing_rows(session, User, [{"email": email}])
    user = session.scalars(select(User).where(User.email == email)).one()
    was_password_cleared = _record_verified_email(session, user, kept_session_id=None)
    response = _complete_sign_in(session, services, user, code_verified_at=get_current_time())
    return response.model_copy(update={"was_password_cleared": was_password_cleared})


def confirm_identity(
    session: Session,
    services: Services,
    *,
    auth_session: AuthSession,
    confirmation: IdentityConfirmation,
    client_address: str,
) -> None:
    """Require the password, a code, or a sign-in by code in the last 10 minutes."""
    user = auth_session.user
    password = confirmation.current_password
    if password is not None:
        # The lock keeps a password from confirming anything once a concurrent code has cleared it.
        session.refresh(user, with_for_update=True)
        if not _check_password(services, user.email, password, user.password_hash, client_address):
            raise ConfirmationError("That password isn't right.", code=ErrorCode.WRONG_CREDENTIALS)
    elif confirmation.code is not None:
        if not codes.consume_code(session, services, email=user.email, code=confirmation.code):
            raise ConfirmationError(codes.WRONG_CODE_MESSAGE, code=ErrorCode.WRONG_CODE)
        _record_verified_email(session, user, kept_session_id=auth_session.id)
    elif not _has_recent_code(auth_session):
        raise ConfirmationError("Please confirm it's you with your password or a code.")


def set_password(session: Session, *, auth_session: AuthSession, password: str) -> None:
    auth_session.user.password_hash = hash_secret(password)
    session.flush()
    sessions.end_other_sessions(
        session, user_id=auth_session.user_id, kept_session_id=auth_session.id
    )


def _lock_user_by_email(session: Session, email: str) -> User | None:
    """The lock keeps a sign-in from outliving a concurrent change of the password."""
    return session.scalar(select(User).where(User.email == email).with_for_update())


def _has_recent_code(auth_session: AuthSession) -> bool:
    verified_at = auth_session.code_verified_at
    return verified_at is not None and get_current_time() < verified_at + codes.CODE_LIFETIME


def _check_password(
    services: Services, email: str, password: str, password_hash: str | None, client_address: str
) -> bool:
    failure_limits = limits.list_login_failure_limits(services.settings, email, client_address)
    for limit in failure_limits:
        services.rate_limiter.check_limit(limit)
    if verify_secret(password, password_hash):
        return True
    for limit in failure_limits:
        services.rate_limiter.consume_limit(limit)
    return False


def _record_verified_email(session: Session, user: User, *, kept_session_id: UUID | None) -> bool:
    """Return whether a password was cleared.

    Until the first verified code, someone else may have registered the address, so their password
    and sessions end here.
    """
    if user.email_verified_at is not None:
        return False
    had_password = user.has_password
    user.email_verified_at = get_current_time()
    user.password_hash = None
    sessions.end_other_sessions(session, user_id=user.id, kept_session_id=kept_session_id)
    return had_password


def _complete_sign_in(
    session: Session, services: Services, user: User, code_verified_at: datetime | None = None
) -> SignInResponse:
    tokens = sessions.start_session(
        session, services.settings, user_id=user.id, code_verified_at=code_verified_at
    )
    return SignInResponse(
        **dict(tokens),
        account=AccountResponse.model_validate(user),
        has_profile=find_profile(session, user_id=user.id) is not None,
        was_password_cleared=False,
    )
