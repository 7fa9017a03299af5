"""An oversized or highly compressed upload is refused without being held in memory."""

import asyncio
import os
import subprocess
import sys
import tracemalloc

import av
import numpy as np
import pytest

MEGABYTE = 1_000_000

# Runs in a process of its own. RLIMIT_DATA also covers FFmpeg's buffers, but only on Linux.
DECODER_SCRIPT = """
import resource, sys
from hanaseba.speech.audio import decode_audio

resource.setrlimit(resource.RLIMIT_DATA, (256_000_000, resource.RLIM_INFINITY))
try:
    decode_audio(open(sys.argv[1], "rb"))
except Exception as error:
    print(error)
"""


def write_silent_flac(path, *, sample_rate, sample_count):
    with av.open(path, "w") as container:
        stream = container.add_stream("flac", rate=sample_rate, layout="mono")
        samples = np.zeros((1, sample_count), dtype=np.int16)
        frame = av.AudioFrame.from_ndarray(samples, format="s16", layout="mono")
        frame.sample_rate = sample_rate
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


async def post_oversized_body(app, path, content_type, prefix):
    """Stream prefix and then 1 GB without a Content-Length. Return the response's status."""
    chunks = iter([prefix, *[bytes(100_000)] * 10_000])
    messages = []

    async def receive_chunk():
        chunk = next(chunks, b"")
        return {"type": "http.request", "body": chunk, "more_body": bool(chunk)}

    async def send_message(message):
        messages.append(message)

    headers = [(b"content-type", content_type)]
    scope = {"type": "http", "method": "POST", "path": path, "query_string": b""}
    await app(scope | {"headers": headers}, receive_chunk, send_message)
    return messages[0]["status"]


@pytest.mark.parametrize(
    ("sample_rate", "sample_count", "expected_message"),
    [
        pytest.param(4_000, 3 * 3600 * 4_000, "longer than 65 seconds", id="3 hours"),
        pytest.param(1, 3 * 3600, "sample rate is 1 Hz", id="3 hours at 1 Hz"),
        pytest.param(600_001, 1_000, "sample rate is 600001 Hz", id="600 kHz"),
    ],
)
def test_compressed_audio_is_refused_within_256_mb(
    tmp_path, sample_rate, sample_count, expected_message
):
    """Three hours are 691 MB once decoded."""
    path = tmp_path / "silence.flac"
    write_silent_flac(path, sample_rate=sample_rate, sample_count=sample_count)

    result = subprocess.run(
        [sys.executable, "-c", DECODER_SCRIPT, path],
        env=os.environ | {"OPENBLAS_NUM_THREADS": "1"},
        capture_output=True,
        text=True,
    )

    assert expected_message in result.stdout


@pytest.mark.parametrize(
    ("path", "content_type", "prefix"),
    [
        ("/auth/signup", b"application/json", b'{"email": "'),
        (
            "/media",
            b"multipart/form-data; boundary=end",
            b'--end\r\nContent-Disposition: form-data; name="file"; filename="a.m4a"\r\n\r\n',
        ),
    ],
    ids=["json", "recording"],
)
def test_body_of_1_gb_is_refused_within_20_mb(client, path, content_type, prefix):
    tracemalloc.start()
    try:
        status = asyncio.run(post_oversized_body(client.app, path, content_type, prefix))
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert (status, peak_bytes < 20 * MEGABYTE) == (413, True)
