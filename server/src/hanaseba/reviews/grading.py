"""Stores grades, and derives each card's schedule by replaying them in the order graded.

Replaying makes the result independent of the order in which devices sync.
"""

from collections.abc import Mapping, Sequence
from dataclasses import asdict, fields
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, literal, select, update
from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.database import UtcDateTime, insert_missing_rows
from hanaseba.reviews.models import ReviewCard, ReviewGrade
from hanaseba.reviews.scheduling import Grade, Schedule, apply_grade, compute_interval
from hanaseba.reviews.schemas import CardSchedule, GradeRequest, NextIntervals


def sync_grades(
    session: Session, *, user_id: UUID, grades: Sequence[GradeRequest]
) -> list[CardSchedule]:
    """Return the graded cards' schedules. Grades of a card since removed are dropped."""
    lock_user(session, user_id=user_id)
    card_query = select(ReviewCard.id).where(
        ReviewCard.user_id == user_id, ReviewCard.id.in_({grade.card_id for grade in grades})
    )
    card_ids = set(session.scalars(card_query))
    rows = [{"user_id": user_id, **dict(grade)} for grade in grades if grade.card_id in card_ids]
    insert_missing_rows(session, ReviewGrade, rows)
    schedules, due_times = _replay_grades(session, user_id, card_ids)
    if schedules:
        _store_schedules(session, user_id, schedules, due_times)
    return [
        describe_schedule(card_id, schedule, due_times[card_id])
        for card_id, schedule in schedules.items()
    ]


def describe_schedule(card_id: UUID, schedule: Schedule, due_at: datetime) -> CardSchedule:
    intervals = {grade.value: compute_interval(schedule, grade) for grade in Grade}
    return CardSchedule(
        id=card_id,
        ease=schedule.ease_percent / 100,
        interval_days=schedule.interval_days,
        due_at=due_at,
        reps=schedule.reps,
        lapses=schedule.lapses,
        next_intervals=NextIntervals(**intervals),
    )


def _replay_grades(
    session: Session, user_id: UUID, card_ids: set[UUID]
) -> tuple[dict[UUID, Schedule], dict[UUID, datetime]]:
    history = session.execute(
        select(ReviewGrade.card_id, ReviewGrade.grade, ReviewGrade.graded_at)
        .where(ReviewGrade.user_id == user_id, ReviewGrade.card_id.in_(card_ids))
        .order_by(ReviewGrade.graded_at, ReviewGrade.id)
    )
    schedules: dict[UUID, Schedule] = {}
    due_times: dict[UUID, datetime] = {}
    for card_id, grade, graded_at in history:
        schedules[card_id] = apply_grade(schedules.get(card_id, Schedule()), grade)
        due_times[card_id] = graded_at + timedelta(days=schedules[card_id].interval_days)
    return schedules, due_times


def _store_schedules(
    session: Session,
    user_id: UUID,
    schedules: Mapping[UUID, Schedule],
    due_times: Mapping[UUID, datetime],
) -> None:
    """Update every card in one statement; the driver would send one for each row of a batch."""
    values_by_card = {
        card_id: {**asdict(schedule), "due_at": literal(due_times[card_id], UtcDateTime())}
        for card_id, schedule in schedules.items()
    }
    assignments = {
        name: case(
            *((ReviewCard.id == card_id, row[name]) for card_id, row in values_by_card.items())
        )
        for name in [*(field.name for field in fields(Schedule)), "due_at"]
    }
    session.execute(
        update(ReviewCard)
        .where(ReviewCard.user_id == user_id, ReviewCard.id.in_(schedules))
        .values(assignments),
        execution_options={"synchronize_session": False},
    )
