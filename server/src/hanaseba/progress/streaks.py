from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.progress.models import PracticeEvent, PracticeStreak
from hanaseba.progress.schemas import PracticeEventType

PRACTICE_DAY_EVENT_TYPES = (PracticeEventType.STEP, PracticeEventType.CONVERSATION_TURN)
IS_PRACTICE_DAY_EVENT = PracticeEvent.event_type.in_(PRACTICE_DAY_EVENT_TYPES)
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Streak:
    day_count: int = 0
    last_practice_date: date | None = None


def compute_streak(first_practice_times: Mapping[date, datetime]) -> Streak:
    """Replay the practice days in the order in which they began."""
    streak = Streak()
    for local_date in sorted(first_practice_times, key=first_practice_times.__getitem__):
        last_date = streak.last_practice_date
        if last_date is None or local_date > last_date + ONE_DAY:
            streak = Streak(1, local_date)
        elif local_date == last_date + ONE_DAY:
            streak = Streak(streak.day_count + 1, local_date)
        # An earlier date, after crossing the date line, leaves the streak as it is.
    return streak


def update_streak(session: Session, *, user_id: UUID) -> None:
    """Recompute from all events, since an offline day can arrive after later ones."""
    rows = session.execute(
        select(PracticeEvent.local_date, func.min(PracticeEvent.occurred_at))
        .where(PracticeEvent.user_id == user_id)
        .where(IS_PRACTICE_DAY_EVENT)
        .group_by(PracticeEvent.local_date)
    )
    streak = compute_streak(dict(rows.all()))
    session.merge(PracticeStreak(user_id=user_id, **vars(streak)))


def get_streak(session: Session, *, user_id: UUID, today: date) -> Streak:
    """A lapsed streak has a day_count of 0."""
    row = session.get(PracticeStreak, user_id)
    if row is None or row.last_practice_date is None:
        return Streak()
    has_lapsed = row.last_practice_date < today - ONE_DAY
    return Streak(0 if has_lapsed else row.day_count, row.last_practice_date)
