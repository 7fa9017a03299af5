"""Decides which edits the learner really made."""

from dataclasses import dataclass

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.edits import Edit, EditKind, compute_margin, list_edits
from hanaseba.speech.front_end import Frames

_MARGIN_THRESHOLD = 20.0
_LENGTH_KINDS = (EditKind.SHORTENED_VOWEL, EditKind.LENGTHENED_VOWEL)


@dataclass(frozen=True)
class Suspect:
    edit: Edit
    # Log-odds relative to the reporting threshold: a positive value is reported as a slip.
    confidence: float


def find_suspects(frames: Frames, alignment: Alignment) -> list[Suspect]:
    """Returns the likeliest edit of each neighbourhood, most confident first."""
    candidates = [
        Suspect(edit, (compute_margin(alignment, edit) - _MARGIN_THRESHOLD) / 3)
        for position in range(len(alignment.morae))
        for edit in list_edits(alignment, position)
        if edit.kind not in _LENGTH_KINDS
    ]
    suspects: list[Suspect] = []
    for candidate in sorted(candidates, key=lambda suspect: -suspect.confidence):
        if not any(_are_adjacent(candidate.edit, suspect.edit) for suspect in suspects):
            suspects.append(candidate)
    return suspects


def _are_adjacent(first: Edit, second: Edit) -> bool:
    """Adjacent edits share a transition, so one slip is evidence for both."""
    return first.start <= second.end and second.start <= first.end
