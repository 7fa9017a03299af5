from functools import reduce

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hanaseba.reviews.scheduling import Grade, Schedule, apply_grade, compute_interval

grades = st.sampled_from(Grade)
schedules = st.lists(grades, max_size=40).map(
    lambda history: reduce(apply_grade, history, Schedule())
)


@pytest.mark.parametrize(
    ("grade", "expected"), [("again", 1), ("hard", 1), ("good", 1), ("easy", 4)]
)
def test_first_interval(grade, expected):
    assert compute_interval(Schedule(), Grade(grade)) == expected


@pytest.mark.parametrize(
    ("grade", "expected"),
    [
        ("again", Schedule(ease_percent=230, interval_days=1, reps=3, lapses=1)),
        ("hard", Schedule(ease_percent=235, interval_days=4, reps=3)),
        ("good", Schedule(ease_percent=250, interval_days=8, reps=3)),
        ("easy", Schedule(ease_percent=265, interval_days=10, reps=3)),
    ],
)
def test_grade_uses_previous_ease_and_rounds_up(grade, expected):
    assert apply_grade(Schedule(interval_days=3, reps=2), Grade(grade)) == expected


def test_exact_product_is_not_rounded_up():
    # In floating point, 25 * 2.2 is 55.00000000000001.
    assert compute_interval(Schedule(ease_percent=220, interval_days=25, reps=5), Grade.GOOD) == 55


@given(schedules, grades)
def test_interval_and_ease_stay_within_limits(schedule, grade):
    result = apply_grade(schedule, grade)
    assert 1 <= result.interval_days <= 3650
    assert result.ease_percent >= 130


@given(schedules)
def test_better_grade_never_gives_shorter_interval(schedule):
    intervals = [compute_interval(schedule, grade) for grade in Grade]
    assert intervals == sorted(intervals)


@given(schedules, st.sampled_from([Grade.HARD, Grade.GOOD, Grade.EASY]))
def test_passing_grade_lengthens_interval_up_to_maximum(schedule, grade):
    assert compute_interval(schedule, grade) >= min(schedule.interval_days + 1, 3650)


@given(st.lists(grades))
def test_reps_and_lapses_count_the_history(history):
    result = reduce(apply_grade, history, Schedule())
    assert (result.reps, result.lapses) == (len(history), history.count(Grade.AGAIN))
