"""Editors' recordings, which replace synthetic audio."""

import hashlib
from pathlib import Path

import numpy as np
from sqlalchemy.orm import Session

from hanaseba.media.clips import ClipSpec, compute_digest, convert_digest_to_key
from hanaseba.media.models import AudioClip, NativeRecording
from hanaseba.media.storage import MediaStorage, write_atomically
from hanaseba.speech.audio import AudioDecodeError, decode_audio
from hanaseba.speech.encoding import write_aac
from hanaseba.speech.synthesis import SYNTHESIS_SAMPLE_RATE, prepare_clip

# -60 dBFS, which is below any usable recording.
_MIN_PEAK_AMPLITUDE = 0.001


def store_native_recording(
    session: Session, storage: MediaStorage, *, spec: ClipSpec, audio_path: Path
) -> str:
    """Store a recording of spec's text and reading, and return its key.

    Published lines take it up at the next publish. The key depends on the audio, so apps that
    cached the previous clip fetch this one. Raises OSError or ValueError for an unusable file.
    """
    with audio_path.open("rb") as file:
        samples = decode_audio(file, SYNTHESIS_SAMPLE_RATE)
    if np.abs(samples).max() < _MIN_PEAK_AMPLITUDE:
        raise AudioDecodeError("The audio is silent.")
    digest = compute_digest(spec.line_digest, hashlib.sha256(samples.tobytes()).hexdigest())
    key = convert_digest_to_key(digest)
    with write_atomically(storage.get_path(key, user_id=None)) as temporary_path:
        write_aac(prepare_clip(samples), SYNTHESIS_SAMPLE_RATE, temporary_path)
    session.merge(AudioClip(**vars(spec), key=key, digest=digest, is_synthetic=False))
    session.flush()
    session.merge(NativeRecording(line_digest=spec.line_digest, key=key))
    return key
