"""Turns an alignment and its suspected slips into a score from 0 to 100."""

import math
from collections.abc import Sequence

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.front_end import Frames
from hanaseba.speech.slip_detection import Suspect

MIN_MATCH = 0.35
_HALF_SCORE_MISMATCH = 11.0
_MISMATCH_EXPONENT = 4
_SLIP_COST = 0.22


def compute_match(frames: Frames, alignment: Alignment) -> float:
    """Returns how much of the target the recording resembles, from 0 to 1."""
    morae = alignment.morae
    mismatch = alignment.sum_mismatch(morae[0].start_frame - 2, morae[-1].end_frame + 2)
    similarity = 1 / (
        1 + (mismatch / (len(morae) + 1) / _HALF_SCORE_MISMATCH) ** _MISMATCH_EXPONENT
    )
    return similarity * len(morae) / len(alignment.utterance.morae)


def compute_score(match: float, suspects: Sequence[Suspect]) -> int:
    factors = (1 - _SLIP_COST / (1 + math.exp(-2 * suspect.confidence)) for suspect in suspects)
    return round(100 * match * math.prod(factors))
