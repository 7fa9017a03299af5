import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import pyopenjtalk
import pytest
from swift_f0 import SwiftF0

from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.audio import SAMPLE_RATE, decode_audio
from hanaseba.speech.encoding import resample_audio, write_aac
from hanaseba.speech.synthesis import (
    SYNTHESIS_SAMPLE_RATE,
    Synthesiser,
    SynthesisError,
    Voice,
    VoiceConfig,
)

MEI_PATH = Path(os.fsdecode(pyopenjtalk.DEFAULT_HTS_VOICE))
UTTERANCE = build_utterance("おはようございます。")


@pytest.fixture(scope="module")
def synthesiser():
    return Synthesiser(
        {Voice.FEMALE: VoiceConfig(MEI_PATH), Voice.MALE: VoiceConfig(MEI_PATH, 42_000, -12)}
    )


def measure_median_hz(samples):
    track = SwiftF0(threads=1).detect(
        resample_audio(samples, SYNTHESIS_SAMPLE_RATE, SAMPLE_RATE), SAMPLE_RATE
    )
    return np.median(track.pitch_hz[track.confidence > 0.5])


def test_output_leaves_headroom(synthesiser):
    samples = synthesiser.synthesise_speech(UTTERANCE, Voice.FEMALE)

    assert np.abs(samples).max() == pytest.approx(0.8)


def test_authored_reading_is_what_is_spoken(synthesiser):
    authored = synthesiser.synthesise_speech(
        build_utterance("辛い", "つらい", "つらい"), Voice.MALE
    )
    spelled = synthesiser.synthesise_speech(build_utterance("つらい", None, "つらい"), Voice.MALE)

    assert np.array_equal(authored, spelled)


def test_lower_speed_gives_longer_audio(synthesiser):
    normal = synthesiser.synthesise_speech(UTTERANCE, Voice.FEMALE)
    slow = synthesiser.synthesise_speech(UTTERANCE, Voice.FEMALE, speed=0.7)

    assert len(slow) > 1.2 * len(normal)


def test_voice_variant_is_lower_at_the_same_tempo(synthesiser):
    original = synthesiser.synthesise_speech(UTTERANCE, Voice.FEMALE)
    variant = synthesiser.synthesise_speech(UTTERANCE, Voice.MALE)

    assert measure_median_hz(variant) / measure_median_hz(original) == pytest.approx(0.44, abs=0.04)
    assert len(variant) == pytest.approx(len(original), rel=0.1)


def test_concurrent_calls_give_the_same_audio_as_serial_calls(synthesiser):
    def synthesise_text(text):
        return synthesiser.synthesise_speech(build_utterance(text), Voice.MALE).tobytes()

    with ThreadPoolExecutor(4) as executor:
        clips = list(executor.map(synthesise_text, ["はい", "いいえ"] * 2))

    assert clips == [synthesise_text("はい"), synthesise_text("いいえ")] * 2


@pytest.mark.parametrize("text", ["", "😀。", "ー"])
def test_text_with_nothing_to_pronounce_is_rejected(synthesiser, text):
    with pytest.raises(SynthesisError, match="no morae"):
        synthesiser.synthesise_speech(build_utterance(text), Voice.FEMALE)


def test_missing_voice_file_is_named(tmp_path):
    with pytest.raises(FileNotFoundError, match=r"missing\.htsvoice"):
        Synthesiser({Voice.MALE: VoiceConfig(tmp_path / "missing.htsvoice")})


def test_aac_file_keeps_the_duration(tmp_path):
    write_aac(np.full(48_000, 0.1, dtype=np.float32), 48_000, tmp_path / "clip.m4a")

    with (tmp_path / "clip.m4a").open("rb") as file:
        assert len(decode_audio(file)) / SAMPLE_RATE == pytest.approx(1.0, abs=0.03)


def test_aac_file_has_its_index_before_its_data(tmp_path):
    write_aac(np.full(48_000, 0.1, dtype=np.float32), 48_000, tmp_path / "clip.m4a")

    data = (tmp_path / "clip.m4a").read_bytes()
    assert data.index(b"moov") < data.index(b"mdat")


def test_female_voice_holds_a_geminate_for_a_whole_beat(synthesiser):
    long, short = (
        synthesiser.synthesise_speech(build_utterance(text, accent=text), Voice.FEMALE)
        for text in ("おっと", "おと")
    )

    assert (len(long) - len(short)) / SYNTHESIS_SAMPLE_RATE > 0.15


def test_long_vowel_mark_after_a_question_is_not_spoken(synthesiser):
    question, marked = (
        synthesiser.synthesise_speech(build_utterance(text), Voice.FEMALE)
        for text in ("なに？", "なに？ー")
    )

    assert len(marked) == len(question)
