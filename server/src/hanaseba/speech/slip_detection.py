"""Decides which edits the learner really made."""

from dataclasses import dataclass

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.candidates import Candidate, Family, get_family, list_candidates
from hanaseba.speech.classifier import load_classifier
from hanaseba.speech.edits import Edit
from hanaseba.speech.features import extract_features
from hanaseba.speech.front_end import Frames
from hanaseba.speech.phone_network import load_phone_network

# Below this confidence an edit would not change the score by a point.
_MIN_CONFIDENCE = -3.0


@dataclass(frozen=True)
class ScoredEdit:
    edit: Edit
    # Log-odds relative to the reporting threshold: a positive value is reported as a slip.
    confidence: float


def find_probable_edits(frames: Frames, alignment: Alignment) -> list[ScoredEdit]:
    """Return the likeliest edit of each neighbourhood, most confident first."""
    candidates = list_candidates(alignment, range(len(alignment.morae)))
    state_scores = load_phone_network().compute_state_scores(frames.spectrogram)
    features = extract_features(frames, state_scores, alignment, candidates)
    remaining: list[tuple[float, Candidate]] = []
    for family in Family:
        indices = [i for i, it in enumerate(candidates) if get_family(it.edit) == family]
        confidences = load_classifier(family).compute_confidences(
            [features[i] for i in indices], len(alignment.morae)
        )
        remaining += [
            (float(it), candidates[i]) for i, it in zip(indices, confidences, strict=True)
        ]

    scored_edits = []
    remaining.sort(key=lambda item: -item[0])
    while remaining and remaining[0][0] > _MIN_CONFIDENCE:
        confidence, best = remaining[0]
        adjacent_candidates = [it for _, it in remaining if it.edit.is_adjacent(best.edit)]
        edit = _choose_edit(best, adjacent_candidates)
        scored_edits.append(ScoredEdit(edit, confidence))
        remaining = [
            (other_confidence, it)
            for other_confidence, it in remaining[1:]
            if it not in adjacent_candidates and not it.edit.is_adjacent(edit)
        ]
    return scored_edits


def _choose_edit(best: Candidate, adjacent_candidates: list[Candidate]) -> Edit:
    """The classifier says that a sound was wrong, and the acoustic model says which was made."""
    if get_family(best.edit) != Family.SOUND:
        return best.edit
    return max(adjacent_candidates, key=lambda it: it.margin).edit
