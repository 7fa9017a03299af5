"""Resampling and AAC encoding of mono float32 audio."""

from fractions import Fraction
from pathlib import Path

import av
import numpy as np
from numpy.typing import NDArray

# Transparent for mono speech, at 6 kB a second.
_AAC_BIT_RATE = 48_000


def resample_audio(
    samples: NDArray[np.float32], sample_rate: int, output_sample_rate: int
) -> NDArray[np.float32]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=output_sample_rate)
    frames = [
        *resampler.resample(build_audio_frame(samples, sample_rate)),
        *resampler.resample(None),
    ]
    return np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float32)


def write_aac(samples: NDArray[np.float32], sample_rate: int, path: Path) -> None:
    """Write an .m4a file whose index comes first, so that a player can stream it."""
    with av.open(str(path), "w", format="ipod", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream(
            "aac", rate=sample_rate, layout="mono", bit_rate=_AAC_BIT_RATE
        )
        container.mux(stream.encode(build_audio_frame(samples, sample_rate)))
        container.mux(stream.encode(None))


def build_audio_frame(samples: NDArray[np.float32], sample_rate: int) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(
        np.ascontiguousarray(samples).reshape(1, -1), format="flt", layout="mono"
    )
    frame.sample_rate = sample_rate
    frame.pts = 0
    frame.time_base = Fraction(1, sample_rate)
    return frame
