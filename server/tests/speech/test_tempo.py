import numpy as np
import pytest

from hanaseba.speech.tempo import change_tempo, speed_up

TONE = np.sin(2 * np.pi * 200 * np.arange(32_000) / 16_000).astype(np.float32)


@pytest.mark.parametrize("factor", [1.25, 2.5])
def test_speeding_up_divides_the_duration(factor):
    assert len(speed_up(TONE, factor)) == 32_000 / factor


def test_speeding_up_keeps_the_pitch():
    assert np.abs(np.fft.rfft(speed_up(TONE, 1.6), 16_000)).argmax() == 200


def test_half_tempo_doubles_the_duration():
    assert len(change_tempo(TONE, 0.5)) == pytest.approx(64_000, rel=0.05)
