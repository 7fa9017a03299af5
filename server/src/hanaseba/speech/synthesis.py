"""Speech synthesis with HTS voices, which speaks exactly the morae and accents of an utterance."""

import os
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from threading import Lock

import numpy as np
import pyopenjtalk
from numpy.typing import NDArray
from pyopenjtalk.htsengine import HTSEngine
from pyopenjtalk.types import NJDFeature

from hanaseba.japanese.frontend import DEVOICING_MARK
from hanaseba.japanese.pronunciation import LONG_VOWEL
from hanaseba.japanese.utterance import AccentPhrase, Utterance
from hanaseba.speech.encoding import resample_audio
from hanaseba.speech.intonation import deepen_final_rise
from hanaseba.speech.tempo import change_tempo

SYNTHESIS_SAMPLE_RATE = 48_000
# Leaves headroom for the overshoot of AAC encoding.
_PEAK_AMPLITUDE = 0.8
# The voices put about 0.3 to 0.6 s of silence at each end, which delays playback.
_SILENCE_THRESHOLD = 0.01
_MARGIN_SECONDS = 0.12


class Voice(StrEnum):
    FEMALE = "female"
    MALE = "male"


class SynthesisError(ValueError):
    """The utterance has nothing to pronounce."""


@dataclass(frozen=True, slots=True)
class VoiceConfig:
    path: Path
    """An .htsvoice file."""
    playback_sample_rate: int | None = None
    """Plays the voice at this rate instead of its own, which scales its formants and pitch."""
    pitch_shift_semitones: float = 0.0


class Synthesiser:
    """Safe to share between threads."""

    def __init__(self, voices: Mapping[Voice, VoiceConfig]) -> None:
        for voice, config in voices.items():
            if not config.path.is_file():
                raise FileNotFoundError(f"{voice} voice file {config.path} does not exist")
        self._configs = dict(voices)
        self._engines = {
            voice: HTSEngine(os.fsencode(config.path)) for voice, config in voices.items()
        }
        # Speed and pitch are state of the engine, so a lock spans setting them and synthesising.
        self._locks = {voice: Lock() for voice in voices}

    def synthesise_speech(
        self, utterance: Utterance, voice: Voice, speed: float = 1.0
    ) -> NDArray[np.float32]:
        """Return mono samples in [-1, 1] at SYNTHESIS_SAMPLE_RATE. speed is at least 0.5."""
        groups = [
            phrases
            for phrases in _split_after_questions(utterance.phrases)
            if _has_sound(utterance, phrases)
        ]
        if not groups:
            raise SynthesisError(f"text {utterance.text!r} has no morae to pronounce")
        samples = np.concatenate(
            [self._synthesise_phrases(utterance, phrases, voice) for phrases in groups]
        )
        if speed != 1.0:
            # The engine's own speed goes mostly into the silences at each end.
            samples = change_tempo(samples, speed, SYNTHESIS_SAMPLE_RATE)
        return prepare_clip(samples)

    def _synthesise_phrases(
        self, utterance: Utterance, phrases: Sequence[AccentPhrase], voice: Voice
    ) -> NDArray[np.float32]:
        labels = pyopenjtalk.make_label(_build_features(utterance, phrases))
        if voice is Voice.FEMALE:
            labels = _lengthen_geminates(labels)
        config, engine = self._configs[voice], self._engines[voice]
        with self._locks[voice]:
            engine_sample_rate = engine.get_sampling_frequency()
            sample_rate = config.playback_sample_rate or engine_sample_rate
            engine.set_speed(engine_sample_rate / sample_rate)
            engine.add_half_tone(config.pitch_shift_semitones)
            waveform = engine.synthesize(labels)
        samples = resample_audio(waveform.astype(np.float32), sample_rate, SYNTHESIS_SAMPLE_RATE)
        if phrases[-1].is_question:
            samples = deepen_final_rise(_normalise_peak(samples), SYNTHESIS_SAMPLE_RATE)
        return prepare_clip(samples)


def _split_after_questions(phrases: Sequence[AccentPhrase]) -> list[list[AccentPhrase]]:
    """Put every question at the end of a group, where deepen_final_rise looks for it."""
    groups: list[list[AccentPhrase]] = [[]]
    for phrase in phrases:
        groups[-1].append(phrase)
        if phrase.is_question:
            groups.append([])
    return [group for group in groups if group]


def _has_sound(utterance: Utterance, phrases: Sequence[AccentPhrase]) -> bool:
    morae = utterance.morae[phrases[0].start_mora_index : phrases[-1].end_mora_index]
    return any(mora.pronunciation not in (LONG_VOWEL, "ッ") for mora in morae)


def _lengthen_geminates(labels: Sequence[str]) -> list[str]:
    """Repeat the closure of each っ, which adds about 0.11 s.

    The female production voice holds it so briefly that the analyser hears 夫 as おと.
    """
    return [label for label in labels for _ in range(2 if "-cl+" in label else 1)]


def _build_features(utterance: Utterance, phrases: Sequence[AccentPhrase]) -> list[NJDFeature]:
    features = []
    for phrase in phrases:
        morae = utterance.morae[phrase.start_mora_index : phrase.end_mora_index]
        pronunciation = "".join(
            mora.pronunciation + (DEVOICING_MARK if mora.is_devoiced else "") for mora in morae
        )
        mora_count = len(morae)
        if phrase.is_question and morae[-1].pronunciation == "ス":
            # The す of 行きます？ carries the rise, and the voices whisper it unless it is long.
            pronunciation = pronunciation.removesuffix(DEVOICING_MARK) + LONG_VOWEL
            mora_count += 1
        features.append(_build_feature(pronunciation, "名詞", phrase.accent_position, mora_count))
        if phrase.is_followed_by_pause:
            features.append(_build_feature("？" if phrase.is_question else "、", "記号", 0, 0))
    return features


def _build_feature(
    pronunciation: str, part_of_speech: str, accent_position: int, mora_count: int
) -> NJDFeature:
    return NJDFeature(
        string=pronunciation,
        pos=part_of_speech,
        pos_group1="一般",
        pos_group2="*",
        pos_group3="*",
        ctype="*",
        cform="*",
        orig=pronunciation,
        read=pronunciation,
        pron=pronunciation,
        acc=accent_position,
        mora_size=mora_count,
        chain_rule="*",
        chain_flag=0,
        is_reading_protected=False,
        is_reading_rewritten=False,
    )


def prepare_clip(samples: NDArray[np.float32]) -> NDArray[np.float32]:
    """Give samples at SYNTHESIS_SAMPLE_RATE the peak level and margins that every clip has."""
    samples = _normalise_peak(samples)
    audible_indices = np.flatnonzero(np.abs(samples) > _SILENCE_THRESHOLD)
    margin = round(_MARGIN_SECONDS * SYNTHESIS_SAMPLE_RATE)
    return samples[max(0, audible_indices[0] - margin) : audible_indices[-1] + margin]


def _normalise_peak(samples: NDArray[np.float32]) -> NDArray[np.float32]:
    return samples * (_PEAK_AMPLITUDE / float(np.abs(samples).max()))
