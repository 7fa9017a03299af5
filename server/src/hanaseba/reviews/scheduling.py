"""Review scheduling as a pure state transition, in integer arithmetic."""

from dataclasses import dataclass
from enum import StrEnum

INITIAL_EASE_PERCENT = 250
MIN_EASE_PERCENT = 130
MAX_INTERVAL_DAYS = 3650
HARD_FACTOR_PERCENT = 120
EASY_BONUS_PERCENT = 130
FIRST_EASY_INTERVAL_DAYS = 4


class Grade(StrEnum):
    AGAIN = "again"
    HARD = "hard"
    GOOD = "good"
    EASY = "easy"


EASE_CHANGES = {Grade.AGAIN: -20, Grade.HARD: -15, Grade.GOOD: 0, Grade.EASY: 15}


@dataclass(frozen=True, kw_only=True)
class Schedule:
    """The defaults are those of a new card. reps counts every grade."""

    ease_percent: int = INITIAL_EASE_PERCENT
    interval_days: int = 0
    reps: int = 0
    lapses: int = 0


def apply_grade(schedule: Schedule, grade: Grade) -> Schedule:
    return Schedule(
        ease_percent=max(MIN_EASE_PERCENT, schedule.ease_percent + EASE_CHANGES[grade]),
        interval_days=compute_interval(schedule, grade),
        reps=schedule.reps + 1,
        lapses=schedule.lapses + (grade is Grade.AGAIN),
    )


def compute_interval(schedule: Schedule, grade: Grade) -> int:
    """Return the days until the next review, rounded up, with the ease from before the grade."""
    if grade is Grade.AGAIN:
        return 1
    if schedule.reps == 0:
        return FIRST_EASY_INTERVAL_DAYS if grade is Grade.EASY else 1
    factor_percent = HARD_FACTOR_PERCENT if grade is Grade.HARD else schedule.ease_percent
    bonus_percent = EASY_BONUS_PERCENT if grade is Grade.EASY else 100
    days, remainder = divmod(schedule.interval_days * factor_percent * bonus_percent, 100 * 100)
    return min(MAX_INTERVAL_DAYS, days + (remainder > 0))
