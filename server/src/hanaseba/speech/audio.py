"""Decodes uploaded recordings into mono samples."""

from collections.abc import Iterator
from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

SAMPLE_RATE = 16_000
MAX_AUDIO_SECONDS = 65
# The resampler's memory grows with the ratio of the rates: an 8 kB FLAC at 1 Hz would take 2 GB.
_MIN_SOURCE_SAMPLE_RATE = 4_000
_MAX_SOURCE_SAMPLE_RATE = 384_000

# Without these options FFmpeg treats an uploaded playlist or concat list as a request to open
# other files.
_CONTAINER_OPTIONS = {
    "format_whitelist": "mov,matroska,wav,mp3,flac,ogg",
    "protocol_whitelist": "none",
}


class AudioDecodeError(ValueError):
    """The file is not a supported audio format, is corrupt or holds no samples."""


class AudioTooLongError(ValueError):
    """The decoded audio is longer than MAX_AUDIO_SECONDS."""


def decode_audio(file: BinaryIO, sample_rate: int = SAMPLE_RATE) -> Samples:
    """Return mono samples at sample_rate from AAC, WebM, Ogg, WAV, MP3 or FLAC.

    Samples are counted while decoding, because a container's stated duration can be missing or
    wrong, so an over-long file is refused without being decoded to its end.
    """
    blocks = []
    sample_count = 0
    for block in _decode_blocks(file, sample_rate):
        sample_count += len(block)
        if sample_count > MAX_AUDIO_SECONDS * sample_rate:
            raise AudioTooLongError(f"The audio is longer than {MAX_AUDIO_SECONDS} seconds.")
        blocks.append(block)
    if sample_count == 0:
        raise AudioDecodeError("The audio contains no samples.")
    samples = np.concatenate(blocks)
    if not np.isfinite(samples).all():
        raise AudioDecodeError("The audio contains NaN or infinite samples.")
    return samples


def _decode_blocks(file: BinaryIO, sample_rate: int) -> Iterator[Samples]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=sample_rate)
    try:
        with av.open(file, "r", options=_CONTAINER_OPTIONS) as container:
            for frame in container.decode(audio=0):
                _check_sample_rate(frame.sample_rate)
                yield from map(_get_samples, resampler.resample(frame))
            yield from map(_get_samples, resampler.resample(None))
    except AudioDecodeError:
        raise
    except (av.FFmpegError, IndexError, ValueError, OSError) as error:
        raise AudioDecodeError(
            "The file is not readable AAC, WebM, Ogg, WAV, MP3 or FLAC audio."
        ) from error


def _check_sample_rate(sample_rate: int) -> None:
    if not _MIN_SOURCE_SAMPLE_RATE <= sample_rate <= _MAX_SOURCE_SAMPLE_RATE:
        raise AudioDecodeError(
            f"The sample rate is {sample_rate} Hz, but must be from {_MIN_SOURCE_SAMPLE_RATE} "
            f"to {_MAX_SOURCE_SAMPLE_RATE} Hz."
        )


def _get_samples(frame: av.AudioFrame) -> Samples:
    return np.asarray(frame.to_ndarray()[0], dtype=np.float32)
