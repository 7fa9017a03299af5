"""The mel spectrogram that the phone network reads."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import ArrayLike, NDArray

from hanaseba.speech.acoustic_model import FRAME_SAMPLES
from hanaseba.speech.audio import SAMPLE_RATE, Samples

# Power, not its logarithm. Shape (frame_count, BAND_COUNT).
Spectrogram = NDArray[np.float32]

BAND_COUNT = 64

_WINDOW_SAMPLES = 2 * FRAME_SAMPLES
_FFT_SAMPLES = 512


def convert_to_band(hertz: ArrayLike) -> NDArray[np.float64]:
    """Return the fractional index of the band that is centred on hertz."""
    mel_fraction = np.log1p(np.divide(hertz, 700)) / np.log1p(SAMPLE_RATE / 2 / 700)
    return np.asarray(mel_fraction * (BAND_COUNT + 1) - 1)


FFT_HERTZ = np.fft.rfftfreq(_FFT_SAMPLES, 1 / SAMPLE_RATE)
_FILTERS = np.maximum(
    1 - np.abs(convert_to_band(FFT_HERTZ)[:, np.newaxis] - np.arange(BAND_COUNT)), 0
)


def compute_spectrogram(waveform: Samples, frame_count: int) -> Spectrogram:
    """Frame t is centred on sample t * FRAME_SAMPLES, as the acoustic model's is."""
    windows = sliding_window_view(np.pad(waveform, FRAME_SAMPLES), _WINDOW_SAMPLES)
    tapered = windows[::FRAME_SAMPLES][:frame_count] * np.hanning(_WINDOW_SAMPLES)
    return np.asarray(np.abs(np.fft.rfft(tapered, _FFT_SAMPLES)) ** 2 @ _FILTERS, dtype=np.float32)
