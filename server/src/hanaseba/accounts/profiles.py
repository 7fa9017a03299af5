from uuid import UUID

from sqlalchemy.orm import Session

from hanaseba.accounts.models import Profile
from hanaseba.accounts.schemas import ProfileRequest, ProfileResponse
from hanaseba.accounts.users import find_profile, lock_user
from hanaseba.clock import get_current_time, get_local_date
from hanaseba.progress.streaks import get_streak


def get_profile(session: Session, *, user_id: UUID) -> ProfileResponse | None:
    profile = find_profile(session, user_id=user_id)
    return _build_response(session, profile) if profile else None


def save_profile(session: Session, *, user_id: UUID, request: ProfileRequest) -> ProfileResponse:
    lock_user(session, user_id=user_id)
    profile = find_profile(session, user_id=user_id) or Profile(user_id=user_id)
    profile.display_name = request.display_name or None
    profile.level = request.level
    profile.daily_goal_min = request.daily_goal_min
    profile.register = request.preferred_register
    profile.reminder_time = request.reminder_time
    profile.timezone = request.timezone
    session.add(profile)
    session.flush()
    return _build_response(session, profile)


def _build_response(session: Session, profile: Profile) -> ProfileResponse:
    today = get_local_date(get_current_time(), profile.timezone)
    streak = get_streak(session, user_id=profile.user_id, today=today)
    return ProfileResponse(
        **dict(ProfileRequest.model_validate(profile)),
        id=profile.id,
        user_id=profile.user_id,
        streak=streak.day_count,
        last_practice_date=streak.last_practice_date,
        created_at=profile.created_at,
    )
