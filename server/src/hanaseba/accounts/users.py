from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.accounts.models import Profile, User
from hanaseba.errors import AuthenticationError

SIGNED_OUT_MESSAGE = "Please sign in again."


def find_user(session: Session, *, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def lock_user(session: Session, *, user_id: UUID) -> None:
    """Serialise one learner's writes until the transaction ends.

    Call it before any insert: a foreign key check takes a shared lock on the same row, and two
    transactions that both upgrade such a lock deadlock.
    """
    if session.scalar(select(User.id).where(User.id == user_id).with_for_update()) is None:
        raise AuthenticationError(SIGNED_OUT_MESSAGE)


def find_profile(session: Session, *, user_id: UUID) -> Profile | None:
    return session.scalar(select(Profile).where(Profile.user_id == user_id))


def get_profile_timezone(profile: Profile | None) -> str:
    return profile.timezone if profile else "UTC"
