"""The classifier of accent positions, which fitting/pitch_accent.py fits."""

from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from pydantic import BaseModel

from hanaseba.speech.pitch.features import Features

MODEL_PATH = Path(__file__).parent / "data" / "accent_model.json"


class AccentModel(BaseModel):
    """A perceptron with one hidden layer, for the log-odds that a mora carries the accent."""

    hidden_weights: list[list[float]]
    hidden_biases: list[float]
    output_weights: list[float]
    output_bias: float
    word_threshold: float
    """A word on its own gets a hint when its target accent is less probable than this."""
    sentence_threshold: float
    """The same for a word in a sentence."""

    def predict_positions(self, features: Features) -> NDArray[np.float64]:
        """Return the probability of each accent position, given that a phrase has at most one."""
        hidden = np.maximum(features @ np.array(self.hidden_weights) + self.hidden_biases, 0)
        log_odds = np.pad(hidden @ self.output_weights + self.output_bias, (1, 0))
        odds: NDArray[np.float64] = np.exp(log_odds - log_odds.max())
        return odds / float(odds.sum())


@cache
def load_accent_model() -> AccentModel:
    return AccentModel.model_validate_json(MODEL_PATH.read_bytes())
