"""The evidence, in a phrase's contour, that the accent falls after each of its morae."""

import numpy as np
from numpy.typing import NDArray

from hanaseba.japanese.pronunciation import get_vowel
from hanaseba.japanese.utterance import AccentPhrase, Utterance
from hanaseba.speech.pitch.contour import Contour

Features = NDArray[np.float64]

_MIN_VOICED_SAMPLES = 3
# A typical accentual fall, which brings the features to about unit variance.
_SEMITONE_SCALE = 3.0
# In half morae from the end of the candidate mora. The fall often comes a mora late.
_WINDOW_OFFSETS = np.array([-3, -2, -1, 1, 2, 3, 4])


def compute_features(
    contour: Contour, utterance: Utterance, phrase: AccentPhrase
) -> Features | None:
    """Return a row for each mora of phrase but the last; None if too little of it is voiced."""
    start, end = phrase.start_mora_index, phrase.end_mora_index
    mora_count = end - start
    if mora_count < 2 or np.isfinite(contour[start:end]).sum() < _MIN_VOICED_SAMPLES:
        return None
    is_before_pause = phrase.is_followed_by_pause or end == len(contour)
    window = contour[start : end if is_before_pause else end + 1]
    halves = _fill_gaps(window).reshape(len(window) * 2, -1).mean(axis=1) / _SEMITONE_SCALE
    voicing = np.pad(np.isfinite(window).mean(axis=1), 1)
    pronunciations = [mora.pronunciation for mora in utterance.morae[start:end]]
    rows = [
        [
            *_describe_shape(halves, index, mora_count),
            *voicing[index : index + 3],
            index == 0,
            index == mora_count - 2,
            is_before_pause,
            is_before_pause and index == mora_count - 2,
            get_vowel(pronunciations[index]) is None,
            pronunciations[index + 1] in ("ー", "ン", "イ"),
            pronunciations[index + 1] == "ッ",
            np.log(mora_count),
            len(utterance.phrases) == 1,
        ]
        for index in range(mora_count - 1)
    ]
    return np.array(rows, dtype=np.float64)


def _fill_gaps(contour: Contour) -> Contour:
    values = contour.ravel()
    voiced_indices = np.flatnonzero(np.isfinite(values))
    return np.interp(np.arange(len(values)), voiced_indices, values[voiced_indices])


def _describe_shape(halves: Contour, index: int, mora_count: int) -> list[float]:
    """Compare the pitch at the mora at index with its neighbours and with the whole phrase."""
    half_index = 2 * index + 1
    level = halves[half_index]
    phrase_halves = halves[: 2 * mora_count]
    means = phrase_halves.reshape(-1, 2).mean(axis=1)
    return [
        *(halves.take(half_index + _WINDOW_OFFSETS, mode="clip") - level),
        level,
        level - phrase_halves.max(),
        level - phrase_halves[half_index:].min(),
        means[index] - means[0],
        means[index] - means[index + 1 :].mean(),
        means[index] - means[: index + 1].max(),
        means[index] - means[index:].max(),
    ]
