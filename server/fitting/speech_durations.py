"""Fits the log-linear model of phone durations."""

from collections.abc import Iterable

import numpy as np
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import Ridge

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.durations import describe_context, join_geminates
from hanaseba.speech.phones import PAUSE

# The context names and the duration in frames of each phone of one clip.
PhoneDurations = list[tuple[list[str], float]]

_RIDGE_PENALTY = 5.0
_RATE_PREFIX = "clip "


def list_phone_durations(alignment: Alignment) -> PhoneDurations:
    segments = join_geminates(alignment.segments)
    return [
        (describe_context(alignment, segments, index), segment.frame_count)
        for index, segment in enumerate(segments)
        if segment.phone != PAUSE
    ]


def fit_duration_weights(clips: Iterable[PhoneDurations]) -> dict[str, float]:
    """Each clip has a weight of its own that absorbs its speaking rate, and is then discarded."""
    contexts, durations = [], []
    for index, phones in enumerate(clips):
        for names, frame_count in phones:
            contexts.append(dict.fromkeys([*names, f"{_RATE_PREFIX}{index}"], 1))
            durations.append(frame_count)
    vectorizer = DictVectorizer()
    model = Ridge(_RIDGE_PENALTY).fit(vectorizer.fit_transform(contexts), np.log(durations))
    weights = dict(zip(vectorizer.feature_names_, model.coef_, strict=True))
    weights["intercept"] += model.intercept_
    return {
        name: round(float(weight), 3)
        for name, weight in weights.items()
        if not name.startswith(_RATE_PREFIX)
    }
