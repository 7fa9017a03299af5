import numpy as np
import pytest

from hanaseba.speech.phones import BLANK_COLUMN, TRANSITION_COLUMNS
from hanaseba.speech.search import Option, build_lattice, build_trellis, trace_transitions

KA = {5: ("pau", "k"), 10: ("k", "a"), 20: ("a", "pau")}
KA_PAUSE_KI = KA | {30: ("pau", "k"), 35: ("k", "i"), 45: ("i", "pau")}
KAKI = {5: ("pau", "k"), 10: ("k", "a"), 20: ("a", "k"), 25: ("k", "i"), 35: ("i", "pau")}


def create_trellis(transitions_by_frame):
    """Each frame's own token, or else blank, is 10 more likely than every other."""
    log_probabilities = np.full((50, BLANK_COLUMN + 1), -10, dtype=np.float32)
    for frame in range(50):
        transition = transitions_by_frame.get(frame)
        log_probabilities[frame, TRANSITION_COLUMNS.get(transition, BLANK_COLUMN)] = 0
    return build_trellis(log_probabilities)


def create_slots(*morae):
    return [[Option(tuple(mora))] for mora in morae]


def test_spoken_phones_gain_every_transition():
    assert build_lattice(create_trellis(KA), create_slots("ka")).best_score == pytest.approx(30)


def test_replacing_a_wrong_mora_restores_the_full_score():
    lattice = build_lattice(create_trellis(KAKI), create_slots("ka", "gi"))

    assert lattice.score_replacement(1, 2, ("k", "i")) == pytest.approx(50)


def test_long_vowel_scores_as_a_short_one():
    lattice = build_lattice(create_trellis(KA), create_slots("ka", "a"))

    assert lattice.best_score == pytest.approx(30)


def test_spoken_option_is_chosen():
    slots = [[Option(("k", "o")), Option(("k", "a"), penalty=2)]]

    assert build_lattice(create_trellis(KA), slots).choose_option(0).phones == ("k", "a")


@pytest.mark.parametrize(("transitions", "expected"), [(KA_PAUSE_KI, True), (KAKI, False)])
def test_pause_is_found_only_where_it_was_made(transitions, expected):
    lattice = build_lattice(create_trellis(transitions), create_slots("ka", "ki"))

    assert lattice.has_pause_before(1) is expected


def test_trace_returns_the_frame_of_each_transition():
    frames = trace_transitions(create_trellis(KA), ("pau", "k", "a", "pau"))

    assert frames == [range(5, 6), range(10, 11), range(20, 21)]
