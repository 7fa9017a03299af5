"""Practice events, and the minutes and practice days that follow from them."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import find_profile, get_profile_timezone, lock_user
from hanaseba.clock import get_local_date, get_monday
from hanaseba.database import insert_missing_rows
from hanaseba.progress.models import PracticeEvent
from hanaseba.progress.schemas import PracticeDay, PracticeEventRequest, TodayResponse
from hanaseba.progress.streaks import (
    IS_PRACTICE_DAY_EVENT,
    PRACTICE_DAY_EVENT_TYPES,
    get_streak,
    update_streak,
)


def record_practice_events(
    session: Session, *, user_id: UUID, events: Sequence[PracticeEventRequest]
) -> None:
    lock_user(session, user_id=user_id)
    default_timezone = get_profile_timezone(find_profile(session, user_id=user_id))
    rows = [
        event.model_dump(by_alias=False, exclude={"timezone"})
        | {
            "user_id": user_id,
            "local_date": get_local_date(event.occurred_at, event.timezone or default_timezone),
        }
        for event in events
    ]
    dates = {row["local_date"] for row in rows if row["event_type"] in PRACTICE_DAY_EVENT_TYPES}
    known_dates = session.scalars(
        select(PracticeEvent.local_date)
        .where(PracticeEvent.user_id == user_id, PracticeEvent.local_date.in_(dates))
        .where(IS_PRACTICE_DAY_EVENT)
        .distinct()
    ).all()
    insert_missing_rows(session, PracticeEvent, rows)
    if dates.difference(known_dates):
        update_streak(session, user_id=user_id)


def get_today(
    session: Session, *, user_id: UUID, timezone: str | None, now: datetime
) -> TodayResponse:
    profile = find_profile(session, user_id=user_id)
    today = get_local_date(now, timezone or get_profile_timezone(profile))
    streak = get_streak(session, user_id=user_id, today=today)
    week_dates = [get_monday(today) + timedelta(days=index) for index in range(7)]
    seconds, practice_dates = _summarise_days(session, user_id, week_dates)
    return TodayResponse(
        local_date=today,
        streak=streak.day_count,
        last_practice_date=streak.last_practice_date,
        seconds_today=seconds[today],
        minutes_today=seconds[today] // 60,
        daily_goal_min=profile.daily_goal_min if profile else None,
        week=[
            PracticeDay(
                local_date=local_date,
                minutes=seconds[local_date] // 60,
                is_practice_day=local_date in practice_dates,
            )
            for local_date in week_dates
        ],
    )


def _summarise_days(
    session: Session, user_id: UUID, dates: Sequence[date]
) -> tuple[dict[date, int], set[date]]:
    """Return the seconds practised on each of dates, and those that are practice days."""
    rows = session.execute(
        select(
            PracticeEvent.local_date,
            func.sum(PracticeEvent.duration_seconds),
            func.max(IS_PRACTICE_DAY_EVENT),
        )
        .where(PracticeEvent.user_id == user_id, PracticeEvent.local_date.in_(dates))
        .group_by(PracticeEvent.local_date)
    ).all()
    seconds = dict.fromkeys(dates, 0) | {local_date: int(total) for local_date, total, _ in rows}
    return seconds, {local_date for local_date, _, is_practice_day in rows if is_practice_day}
