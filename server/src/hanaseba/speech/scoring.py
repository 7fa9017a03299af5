"""Scores how closely a recording matches its target, from 0 to 100."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.fluency import list_extra_phones
from hanaseba.speech.front_end import Frames
from hanaseba.speech.phones import PAUSE
from hanaseba.speech.slip_detection import ScoredEdit

# On the fit split the mismatch per mora is below 3 for 92% of correct sentences, which these
# values score at 87, and around 10 for unrelated text.
_HALF_SCORE_MISMATCH = 11.0
_MISMATCH_EXPONENT = 1.5
# Without these, one slip in a word of two morae would look like unrelated speech.
_PRIOR_MORA_COUNT = 2
# A complete target may come with this many other phones, as えーと has, and with a false start.
_FILLER_PHONE_COUNT = 5
_MIN_RECOGNISABILITY = 0.35
# The share of the score that a certain slip costs. A doubtful one costs part of it.
_SLIP_COST = 0.2


@dataclass(frozen=True)
class Match:
    """Both values run from 0 to 1."""

    similarity: float  # How much of what was said is the target.
    coverage: float  # How much of the target was said.

    @property
    def is_recognisable(self) -> bool:
        """Whether this is an attempt at the target, which may be unfinished."""
        return self.similarity * math.sqrt(self.coverage) >= _MIN_RECOGNISABILITY


def measure_match(frames: Frames, alignment: Alignment) -> Match:
    pauses = [segment for segment in alignment.segments if segment.phone == PAUSE]
    coverage = len(alignment.morae) / len(alignment.utterance.morae)

    mismatch = float(alignment.mismatch.sum()) - sum(
        alignment.sum_mismatch(*pause.inner_frames) for pause in pauses
    )
    mora_mismatch = max(mismatch, 0) / (len(alignment.morae) + _PRIOR_MORA_COUNT)
    fit = 1 / (1 + (mora_mismatch / _HALF_SCORE_MISMATCH) ** _MISMATCH_EXPONENT)

    phone_count = len(alignment.segments) - len(pauses)
    extra_count = sum(len(list_extra_phones(frames, pause)) for pause in pauses)
    excess_count = max(extra_count - (_FILLER_PHONE_COUNT + phone_count) * coverage**3, 0)
    return Match(fit * phone_count / (phone_count + excess_count), coverage)


def compute_score(match: Match, scored_edits: Sequence[ScoredEdit] = ()) -> int:
    factors = (1 - _SLIP_COST * (1 + math.tanh(it.confidence)) / 2 for it in scored_edits)
    return round(100 * match.similarity * match.coverage * math.prod(factors))
