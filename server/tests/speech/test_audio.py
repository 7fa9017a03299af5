import io
import wave

import av
import numpy as np
import pytest

from hanaseba.speech.audio import AudioDecodeError, AudioTooLongError, decode_audio
from hanaseba.speech.encoding import build_audio_frame
from tests.speech.clips import CLIP_DIRECTORY

TONE = (0.5 * np.sin(2 * np.pi * 440 * np.arange(48_000) / 48_000)).astype(np.float32)


def encode_audio(samples, container_format, codec, layout="mono"):
    file = io.BytesIO()
    with av.open(file, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=48_000, layout=layout)
        container.mux(stream.encode(build_audio_frame(samples, 48_000)))
        container.mux(stream.encode(None))
    return io.BytesIO(file.getvalue())


def create_silent_wav(seconds):
    file = io.BytesIO()
    with wave.open(file, "wb") as writer:
        writer.setparams((1, 2, 8_000, 0, "NONE", ""))
        writer.writeframes(bytes(16_000 * seconds))
    return io.BytesIO(file.getvalue())


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("ipod", "aac"), ("webm", "libopus"), ("wav", "pcm_s16le"), ("mp3", "mp3"), ("flac", "flac")],
)
def test_each_supported_format_decodes_to_the_same_tone_at_16_khz(container_format, codec):
    samples = decode_audio(encode_audio(TONE, container_format, codec))

    assert np.abs(np.fft.rfft(samples, 16_000)).argmax() == 440


def test_stereo_is_mixed_to_mono():
    assert decode_audio(encode_audio(TONE, "wav", "pcm_s16le", "stereo")).shape == (16_000,)


def test_audio_of_65_seconds_is_accepted():
    assert len(decode_audio(create_silent_wav(65))) == 1_040_000


def test_audio_past_65_seconds_is_refused():
    with pytest.raises(AudioTooLongError, match="65 seconds"):
        decode_audio(create_silent_wav(66))


def test_long_audio_is_refused_before_its_end_is_read():
    file = create_silent_wav(600)

    with pytest.raises(AudioTooLongError):
        decode_audio(file)

    assert file.tell() < 2_000_000


@pytest.mark.parametrize(
    "content", [b"", b"not audio", bytes(4096)], ids=["empty", "text", "zeros"]
)
def test_file_that_is_not_audio_is_refused(content):
    with pytest.raises(AudioDecodeError):
        decode_audio(io.BytesIO(content))


def test_truncated_m4a_is_refused():
    content = encode_audio(TONE, "ipod", "aac").getvalue()

    with pytest.raises(AudioDecodeError):
        decode_audio(io.BytesIO(content[: len(content) // 2]))


def test_wav_without_samples_is_refused():
    with pytest.raises(AudioDecodeError):
        decode_audio(create_silent_wav(0))


def test_nan_samples_are_refused():
    samples = np.full(48_000, np.nan, dtype=np.float32)

    with pytest.raises(AudioDecodeError, match="NaN"):
        decode_audio(encode_audio(samples, "wav", "pcm_f32le"))


def test_concat_list_does_not_open_another_file(monkeypatch):
    monkeypatch.chdir(CLIP_DIRECTORY)

    with pytest.raises(AudioDecodeError):
        decode_audio(io.BytesIO(b"ffconcat version 1.0\nfile hai.flac\n"))
