"""A small convolutional network that labels each frame with a third of a phone.

Its receptive field is about 0.3 s on each side, so it cannot repair a slip from the rest of the
word as the acoustic model does. Unlike that model, it tells long vowels from short ones.
"""

from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from hanaseba.japanese.pronunciation import VOWELS
from hanaseba.speech.inference import create_session
from hanaseba.speech.phones import CONSONANTS, GEMINATE, MORAIC_NASAL, PAUSE
from hanaseba.speech.spectrogram import Spectrogram

# Scaled log-likelihoods. Shape (frame_count, STATE_COUNT).
StateScores = NDArray[np.float32]

# Written by fitting/speech_slips.py.
PHONE_NETWORK_PATH = Path(__file__).parent / "parameters" / "phone_network.onnx"

LONG_VOWELS = {vowel: f"{vowel}:" for vowel in VOWELS}
_UNITS = (*CONSONANTS, *VOWELS, *LONG_VOWELS.values(), MORAIC_NASAL, GEMINATE)
# The columns of each unit's start, middle and end. A pause has no parts.
UNIT_STATES = {unit: range(3 * index, 3 * index + 3) for index, unit in enumerate(_UNITS)}
UNIT_STATES[PAUSE] = range(3 * len(_UNITS), 3 * len(_UNITS) + 1)
STATE_COUNT = UNIT_STATES[PAUSE].stop


def get_unit(phone: str, mora_count: int) -> str:
    return LONG_VOWELS.get(phone, phone) if mora_count > 1 else phone


class PhoneNetwork:
    def __init__(self, path: Path) -> None:
        self._session = create_session(path)

    def compute_state_scores(self, spectrogram: Spectrogram) -> StateScores:
        (scores,) = self._session.run(None, {"spectrogram": spectrogram[np.newaxis]})
        # The network emits frames in pairs.
        return np.asarray(scores[0, : len(spectrogram)])


@cache
def load_phone_network(path: Path = PHONE_NETWORK_PATH) -> PhoneNetwork:
    return PhoneNetwork(path)
