"""Random changes of speaker, room and microphone, applied to a batch of spectrograms."""

import numpy as np
import torch
from torch import Tensor

from hanaseba.speech.spectrogram import BAND_COUNT, FFT_HERTZ, convert_to_band

# Every batch has the shape (clip_count, BAND_COUNT, frame_count).
_BANDS = torch.arange(BAND_COUNT)
_BAND_HERTZ = np.interp(np.arange(BAND_COUNT), convert_to_band(FFT_HERTZ), FFT_HERTZ)
# Smooth curves over the bands, the first of which is flat.
_CURVES = torch.stack(
    [torch.cos(torch.pi * n * (_BANDS + 0.5) / BAND_COUNT) / (1 + 0.4 * n) for n in range(7)]
)
# About the difference between a man's formants and a woman's, in each direction.
_MAX_LOG_WARP = 0.18
_MAX_MASK_RADIUS_BANDS = 5


def augment_batch(power: Tensor) -> Tensor:
    power = _add_reverberation(_warp_frequencies(power))
    power = power * _draw_curves(len(power), 0.9).exp()
    return _mask_bands(_add_noise(power))


def _draw_uniform(clip_count: int, low: float, high: float) -> Tensor:
    return torch.empty(clip_count, 1, 1).uniform_(low, high)


def _draw_curves(clip_count: int, deviation: float) -> Tensor:
    return (deviation * torch.randn(clip_count, len(_CURVES)) @ _CURVES).unsqueeze(2)


def _warp_frequencies(power: Tensor) -> Tensor:
    factors = _draw_uniform(len(power), -_MAX_LOG_WARP, _MAX_LOG_WARP).exp().numpy()
    sources = torch.tensor(convert_to_band(factors * _BAND_HERTZ[:, np.newaxis])).float()
    weights = 1 - (sources.clamp(0, BAND_COUNT - 1) - _BANDS).abs()
    return weights.clamp(min=0) @ power


def _add_reverberation(power: Tensor) -> Tensor:
    frames = torch.arange(power.shape[2])
    lags = frames - frames.unsqueeze(1)
    decay = torch.exp(-lags.clamp(min=0) / _draw_uniform(len(power), 1, 4.5)) * (lags > 0)
    # The cube leaves most clips nearly dry.
    return power + power @ decay * 0.12 * _draw_uniform(len(power), 0, 1) ** 3


def _add_noise(power: Tensor) -> Tensor:
    log_level = _draw_uniform(len(power), -12, -1) + _draw_curves(len(power), 1.2)
    return power + torch.exp(log_level + 0.6 * torch.randn(power.shape))


def _mask_bands(power: Tensor) -> Tensor:
    """Sets a run of bands to the batch's median power."""
    distances = (_BANDS.unsqueeze(1) - _draw_uniform(len(power), 0, BAND_COUNT)).abs()
    is_masked = distances < _draw_uniform(len(power), 0, _MAX_MASK_RADIUS_BANDS)
    return torch.where(is_masked, power.median(), power)
