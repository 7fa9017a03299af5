"""Signed-in sessions and their access and refresh tokens."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt
from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.orm import Session

from hanaseba.accounts.models import AuthSession, User
from hanaseba.accounts.schemas import TokenResponse
from hanaseba.accounts.users import SIGNED_OUT_MESSAGE
from hanaseba.clock import get_current_time
from hanaseba.errors import AuthenticationError, ErrorCode
from hanaseba.settings import ApiSettings

ALGORITHM = "HS256"
ACCOUNT_DELETED_MESSAGE = "Your account has been deleted."

TokenAudience = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    aud: TokenAudience
    exp: int
    session_id: UUID
    generation: int
    # None in a token issued by release 1.0.0.
    user_id: UUID | None = None


def start_session(
    session: Session, settings: ApiSettings, *, user_id: UUID, code_verified_at: datetime | None
) -> TokenResponse:
    auth_session = AuthSession(
        user_id=user_id,
        code_verified_at=code_verified_at,
        expires_at=_get_session_expiry(settings),
    )
    session.add(auth_session)
    session.flush()
    return _issue_tokens(settings, auth_session)


def authenticate_access_token(
    session: Session, settings: ApiSettings, *, access_token: str
) -> AuthSession:
    claims = _decode_token(settings, access_token, "access")
    auth_session = session.get(AuthSession, claims.session_id)
    if auth_session is None:
        raise AuthenticationError(SIGNED_OUT_MESSAGE)
    return auth_session


def rotate_tokens(session: Session, settings: ApiSettings, *, refresh_token: str) -> TokenResponse:
    claims = _decode_token(settings, refresh_token, "refresh")
    auth_session = session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None and claims.user_id and session.get(User, claims.user_id) is None:
        # On this code the app erases its data; after any other refusal it keeps the outbox.
        raise AuthenticationError(ACCOUNT_DELETED_MESSAGE, code=ErrorCode.ACCOUNT_DELETED)
    if auth_session is None or claims.generation < auth_session.used_generation:
        raise AuthenticationError(SIGNED_OUT_MESSAGE)
    auth_session.used_generation = claims.generation
    auth_session.expires_at = _get_session_expiry(settings)
    return _issue_tokens(settings, auth_session)


def end_session(session: Session, settings: ApiSettings, *, refresh_token: str) -> None:
    claims = _decode_token(settings, refresh_token, "refresh")
    session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))


def end_other_sessions(session: Session, *, user_id: UUID, kept_session_id: UUID | None) -> None:
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )


def delete_expired_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))


def _get_session_expiry(settings: ApiSettings) -> datetime:
    return get_current_time() + timedelta(days=settings.refresh_token_days)


def _issue_tokens(settings: ApiSettings, auth_session: AuthSession) -> TokenResponse:
    def encode_token(audience: TokenAudience, expires_at: datetime) -> str:
        claims = TokenClaims(
            aud=audience,
            exp=int(expires_at.timestamp()),
            session_id=auth_session.id,
            generation=auth_session.used_generation + 1,
            user_id=auth_session.user_id,
        )
        return jwt.encode(claims.model_dump(mode="json"), _load_key(settings), ALGORITHM)

    access_expiry = get_current_time() + timedelta(seconds=settings.access_token_seconds)
    return TokenResponse(
        access_token=encode_token("access", access_expiry),
        refresh_token=encode_token("refresh", auth_session.expires_at),
        expires_in_seconds=settings.access_token_seconds,
    )


def _decode_token(settings: ApiSettings, token: str, audience: TokenAudience) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise AuthenticationError(SIGNED_OUT_MESSAGE) from None
    return TokenClaims.model_validate(payload)


def _load_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)
