"""The small neural networks that turn a candidate's features into a confidence."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from hanaseba.speech.candidates import Family
from hanaseba.speech.features import Features

# A target of at most this many morae has the threshold of a single word.
MAX_WORD_MORA_COUNT = 6


@dataclass(frozen=True)
class Classifier:
    """A perceptron with one hidden layer of rectified units."""

    feature_names: NDArray[np.str_]
    hidden_weights: NDArray[np.float32]
    hidden_biases: NDArray[np.float32]
    output_weights: NDArray[np.float32]
    output_bias: float
    # How far the threshold of a single word lies below that of a sentence.
    word_bias: float = 0.0

    def compute_confidences(self, rows: Sequence[Features], mora_count: int) -> NDArray[np.float32]:
        """Return log-odds that are shifted so that 0 is the reporting threshold."""
        names = self.feature_names.tolist()
        inputs = np.array([[row.get(name, 0) for name in names] for row in rows], dtype=np.float32)
        outputs = self.compute_outputs(inputs.reshape(-1, len(names)))
        return outputs + np.float32(self.word_bias if mora_count <= MAX_WORD_MORA_COUNT else 0)

    def compute_outputs(self, inputs: NDArray[np.float32]) -> NDArray[np.float32]:
        hidden = inputs @ self.hidden_weights + self.hidden_biases
        return np.asarray(np.maximum(hidden, 0) @ self.output_weights + self.output_bias)


def get_classifier_path(family: Family) -> Path:
    """fitting/speech_slips.py writes these files."""
    return Path(__file__).parent / "parameters" / f"{family}_classifier.npz"


@cache
def load_classifier(family: Family) -> Classifier:
    with np.load(get_classifier_path(family)) as arrays:
        return Classifier(**arrays)
