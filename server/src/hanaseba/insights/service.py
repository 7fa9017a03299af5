"""The figures of the Progress screen."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.models import ScoreTotal
from hanaseba.accounts.users import find_profile, get_profile_timezone
from hanaseba.attempts.speaking_totals import list_speaking_totals
from hanaseba.catalogue.models import Lesson, Unit
from hanaseba.clock import get_local_date, get_monday
from hanaseba.insights.mistakes import ISSUE_PERIOD, choose_weak_spot, count_mistakes, group_issues
from hanaseba.insights.schemas import InsightsResponse, PracticeWeek, ThemeScore
from hanaseba.progress.models import LessonProgress, PracticeEvent

WEEK_COUNT = 6


def get_insights(
    session: Session, *, user_id: UUID, timezone: str | None, now: datetime
) -> InsightsResponse:
    timezone = timezone or get_profile_timezone(find_profile(session, user_id=user_id))
    monday = get_monday(get_local_date(now, timezone))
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
        seconds[get_monday(local_date)] += int(day_seconds)
    lesson_counts = Counter(map(get_monday, completion_dates))
    return [
        PracticeWeek(
            start_date=monday, minutes=seconds[monday] // 60, lesson_count=lesson_counts[monday]
        )
        for monday in mondays
    ]


def _compute_scores(session: Session, user_id: UUID) -> tuple[int | None, list[ThemeScore]]:
    """Return the average of all recordings, and that of each unit."""
    totals = list_speaking_totals(session, user_id=user_id)
    if not totals:
        return None, []
    lesson_themes = dict(session.execute(select(Lesson.id, Unit.theme).join(Unit)).all())
    theme_totals: defaultdict[str, list[ScoreTotal]] = defaultdict(list)
    for total in totals:
        # Practice outside a lesson has no unit.
        if total.lesson_id is not None:
            theme_totals[lesson_themes[total.lesson_id]].append(total)
    units = session.execute(select(Unit.theme, Unit.title, Unit.colour).order_by(Unit.order))
    themes = [
        ThemeScore(theme=theme, title=title, colour=colour, average_score=_compute_mean(members))
        for theme, title, colour in units
        if (members := theme_totals[theme])
    ]
    return _compute_mean(totals), themes


def _compute_mean(totals: Sequence[ScoreTotal]) -> int:
    """Halves round up, as in a lesson's score."""
    count = sum(total.score_count for total in totals)
    return (2 * sum(total.score_sum for total in totals) + count) // (2 * count)
