"""Loads and joins the synthesised clips of tests/fixtures/speech."""

from pathlib import Path

import numpy as np

from hanaseba.speech.audio import SAMPLE_RATE, decode_audio

CLIP_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "speech"


def load_clip(name):
    with (CLIP_DIRECTORY / f"{name}.flac").open("rb") as file:
        return decode_audio(file)


def create_noise(seconds, amplitude=1e-4):
    noise = np.random.default_rng(0).standard_normal(round(seconds * SAMPLE_RATE))
    return (amplitude * noise).astype(np.float32)


def join_with_pauses(clips, seconds=0.4):
    return np.concatenate([part for clip in clips for part in (clip, create_noise(seconds))])
