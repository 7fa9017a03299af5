"""Condenses the acoustic model's frames into the steps of the word search.

The model emits each token in one or two frames and blank in the rest, so a step that emits at most
one token can span several frames. The constants minimise character error on the fit split.
"""

import numpy as np

from hanaseba.speech.acoustic_model import LogProbabilities
from hanaseba.speech.phones import BLANK_COLUMN
from hanaseba.speech.transcription.language_model import Scores

# The acoustic model is overconfident beside the language model.
_ACOUSTIC_SCALE = 0.4
# Offsets the model's tendency to drop phones.
_TOKEN_BONUS = 1.0
_MIN_TOKEN_GAIN = -14.0
# A frame is active when a token has more than this log-odds against blank.
_ACTIVE_GAIN = -3.0
_ACTIVE_STEP_FRAMES = 2


def compute_step_scores(log_probabilities: LogProbabilities) -> Scores:
    """Return, for each step and column, the score of emitting that token instead of blank."""
    gains = log_probabilities[:, :BLANK_COLUMN] - log_probabilities[:, BLANK_COLUMN:]
    starts = _find_step_starts(gains)
    gains += _TOKEN_BONUS
    positive_sums = np.add.reduceat(np.maximum(gains, 0), starts)
    scores = np.where(positive_sums > 0, positive_sums, np.maximum.reduceat(gains, starts))
    return np.pad(_ACOUSTIC_SCALE * np.maximum(scores, _MIN_TOKEN_GAIN), ((0, 0), (0, 1)))


def _find_step_starts(gains: Scores) -> list[int]:
    """A run of inactive frames is one step, and two different tokens never share one."""
    is_active = (gains.max(axis=1) > _ACTIVE_GAIN).tolist()
    best_columns = gains.argmax(axis=1).tolist()
    starts = [0]
    for frame in range(1, len(gains)):
        is_full = frame - starts[-1] >= _ACTIVE_STEP_FRAMES
        if is_active[frame] and is_active[frame - 1]:
            is_full = is_full or best_columns[frame] != best_columns[frame - 1]
        if is_full and any(is_active[starts[-1] : frame + 1]):
            starts.append(frame)
    return starts
