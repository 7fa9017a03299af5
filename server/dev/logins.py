"""The two test logins."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.history import add_history
from hanaseba.accounts.hashing import hash_secret
from hanaseba.accounts.models import Profile, User
from hanaseba.accounts.schemas import RegisterPreference
from hanaseba.accounts.users import find_user
from hanaseba.billing.schemas import Plan
from hanaseba.billing.service import grant_entitlement
from hanaseba.clock import get_current_time
from hanaseba.japanese.level import Level
from hanaseba.progress.models import PracticeEvent

FREE_EMAIL = "free@example.com"
SUBSCRIBED_EMAIL = "subscribed@example.com"
PASSWORD = "hanaseba-dev"


def create_test_logins(session: Session) -> None:
    """Create the logins that are missing, renew the subscription and give it a history once."""
    _find_or_create_user(session, FREE_EMAIL, "Sam")
    subscriber = _find_or_create_user(session, SUBSCRIBED_EMAIL, "Alex")
    expires_at = get_current_time() + timedelta(days=90)
    grant_entitlement(
        session,
        user_id=subscriber.id,
        plan=Plan.THREE_MONTH,
        expires_at=expires_at,
        will_renew=True,
    )
    if not session.scalar(select(exists().where(PracticeEvent.user_id == subscriber.id))):
        add_history(session, user_id=subscriber.id)


def _find_or_create_user(session: Session, email: str, display_name: str) -> User:
    if existing_user := find_user(session, email=email):
        return existing_user
    user = User(
        email=email, password_hash=hash_secret(PASSWORD), email_verified_at=get_current_time()
    )
    session.add(user)
    session.flush()
    session.add(
        Profile(
            user_id=user.id,
            display_name=display_name,
            level=Level.BEGINNER,
            daily_goal_min=10,
            register=RegisterPreference.MIXED,
            timezone="UTC",
        )
    )
    return user
