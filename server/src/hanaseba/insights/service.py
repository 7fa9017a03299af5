"""The figures of the Progress screen."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.users import find_profile
from hanaseba.attempts.models import SpeechAttempt
from hanaseba.catalogue.content.models import UnitColour
from hanaseba.catalogue.models import Lesson, Unit
from hanaseba.insights.mistakes import ISSUE_PERIOD, choose_weak_spot, count_mistakes, group_issues
from hanaseba.insights.schemas import InsightsResponse, PracticeWeek, ThemeScore
from hanaseba.progress.models import LessonProgress, PracticeEvent
from hanaseba.progress.practice import get_profile_timezone
from hanaseba.progress.streaks import get_local_date

WEEK_COUNT = 6


def get_insights(
    session: Session, *, user_id: UUID, timezone: str | None, now: datetime
) -> InsightsResponse:
    timezone = timezone or get_profile_timezone(find_profile(session, user_id=user_id))
    monday = _get_monday(get_local_date(now, timezone))
    week_start = datetime.combine(monday, time.min, ZoneInfo(timezone))
    completion_times = session.scalars(
        select(LessonProgress.completed_at).filter_by(user_id=user_id)
    )
    completion_dates = [get_local_date(value, timezone) for value in completion_times if value]
    average_score, themes = _compute_scores(session, user_id)
    mistake_counts = count_mistakes(session, user_id=user_id, now=now, week_start=week_start)
    return InsightsResponse(
        completed_lesson_count=len(completion_dates),
        average_score=average_score,
        weeks=_list_weeks(session, user_id, monday, completion_dates),
        themes=themes,
        issue_period_days=ISSUE_PERIOD.days,
        issue_groups=group_issues(mistake_counts),
        weak_spot=choose_weak_spot(mistake_counts),
    )


def _get_monday(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())


def _list_weeks(
    session: Session, user_id: UUID, last_monday: date, completion_dates: Sequence[date]
) -> list[PracticeWeek]:
    mondays = [last_monday - timedelta(weeks=index) for index in reversed(range(WEEK_COUNT))]
    day_rows = session.execute(
        select(PracticeEvent.local_date, func.sum(PracticeEvent.duration_seconds))
        .where(PracticeEvent.user_id == user_id, PracticeEvent.local_date >= mondays[0])
        .group_by(PracticeEvent.local_date)
    )
    seconds: Counter[date] = Counter()
    for local_date, day_seconds in day_rows:
        seconds[_get_monday(local_date)] += int(day_seconds)
    lesson_counts = Counter(map(_get_monday, completion_dates))
    return [
        PracticeWeek(
            start_date=monday, minutes=seconds[monday] // 60, lesson_count=lesson_counts[monday]
        )
        for monday in mondays
    ]


@cache
def _select_unit_scores() -> Select[str, str, UnitColour, int, int]:
    """Built once, with the parameter user_id, since building it takes a millisecond.

    The subquery reads only the index on (user_id, lesson_id, speaking_score), never the rows.
    """
    score = SpeechAttempt.speaking_score
    lessons = (
        select(
            SpeechAttempt.lesson_id,
            func.sum(score).label("score_sum"),
            func.count(score).label("score_count"),
        )
        .where(SpeechAttempt.user_id == bindparam("user_id"))
        .group_by(SpeechAttempt.lesson_id)
        .subquery()
    )
    unit_columns = (Unit.theme, Unit.title, Unit.colour)
    return (
        select(*unit_columns, func.sum(lessons.c.score_sum), func.sum(lessons.c.score_count))
        .select_from(lessons)
        .outerjoin(Lesson, Lesson.id == lessons.c.lesson_id)
        .outerjoin(Unit)
        .where(lessons.c.score_count > 0)
        .group_by(Unit.order, *unit_columns)
        .order_by(Unit.order)
    )


def _compute_scores(session: Session, user_id: UUID) -> tuple[int | None, list[ThemeScore]]:
    """Return the average of all recordings, and that of each unit."""
    rows = session.execute(_select_unit_scores(), {"user_id": user_id}).all()
    if not rows:
        return None, []
    themes = [
        ThemeScore(theme=theme, title=title, colour=colour, average_score=_round_mean(total, count))
        for theme, title, colour, total, count in rows
        # Practice outside a lesson has no unit.
        if theme is not None
    ]
    return _round_mean(sum(row[3] for row in rows), sum(row[4] for row in rows)), themes


def _round_mean(total: int, count: int) -> int:
    """Halves round up, as in a lesson's score."""
    return int((2 * total + count) // (2 * count))
