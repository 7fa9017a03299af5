"""Keeps the edits that are worth classifying."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.edits import Edit, compute_margin, list_edits

# Reported slips of sound have far larger margins, so these limits only save time.
_MIN_MISMATCH = 1.0
_MIN_SOUND_MARGIN = -2.0
_SOUND_EDITS_PER_MORA = 2
# The transitions around a mora lie within this many frames of it.
_TRANSITION_RADIUS_FRAMES = 8


class Family(StrEnum):
    """Edits that share a classifier. Each edit of timing has its own, named as its EditKind."""

    SOUND = "sound"
    DROPPED_GEMINATE = "dropped_geminate"
    ADDED_GEMINATE = "added_geminate"
    SHORTENED_VOWEL = "shortened_vowel"
    LENGTHENED_VOWEL = "lengthened_vowel"


_FAMILIES_BY_NAME = {family.value: family for family in Family}


@dataclass(frozen=True)
class Candidate:
    edit: Edit
    margin: float


def get_family(edit: Edit) -> Family:
    return _FAMILIES_BY_NAME.get(edit.kind, Family.SOUND)


def list_candidates(alignment: Alignment, positions: Iterable[int]) -> list[Candidate]:
    """Return every edit of timing, and at each position the likeliest edits of sound."""
    candidates = []
    for position in positions:
        edits = list_edits(alignment, position)
        candidates += [
            Candidate(edit, compute_margin(alignment, edit))
            for edit in edits
            if get_family(edit) != Family.SOUND
        ]
        # An edit can gain no more than the mismatch at the transitions that it replaces.
        morae = alignment.morae[position : position + 2]
        if (
            alignment.sum_mismatch(
                morae[0].start_frame - _TRANSITION_RADIUS_FRAMES,
                morae[-1].end_frame + _TRANSITION_RADIUS_FRAMES,
            )
            < _MIN_MISMATCH
        ):
            continue
        sounds = [
            Candidate(edit, margin)
            for edit in edits
            if get_family(edit) == Family.SOUND
            and (margin := compute_margin(alignment, edit)) > _MIN_SOUND_MARGIN
        ]
        candidates += sorted(sounds, key=lambda it: -it.margin)[:_SOUND_EDITS_PER_MORA]
    return candidates
