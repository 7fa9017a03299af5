from io import BytesIO
from uuid import uuid4

import pytest

from hanaseba.speech.audio import SAMPLE_RATE, decode_audio
from tests.factories import FREE_LESSON_ID, upload_audio


@pytest.fixture
def clip_url(learner):
    return f"/media/{learner.get(f'/lessons/{FREE_LESSON_ID}').json()['audioKeys'][0]}"


def test_clip_is_synthesised_on_first_request(learner, clip_url):
    samples = decode_audio(BytesIO(learner.get(clip_url).content))
    assert 1 < len(samples) / SAMPLE_RATE < 3


def test_clip_is_served_in_ranges(learner, clip_url):
    response = learner.get(clip_url, headers={"Range": "bytes=4-7"})
    assert (response.status_code, response.content) == (206, b"ftyp")


def test_clip_is_uncompressed_mp4_audio(learner, clip_url):
    headers = learner.get(clip_url).headers
    assert (headers["Content-Type"], headers.get("Content-Encoding")) == ("audio/mp4", None)


def test_repeated_upload_is_stored_once(learner, services):
    upload_id = uuid4()
    keys = {upload_audio(learner, b"audio", upload_id).json()["key"] for _ in range(2)}
    directory = services.media_storage.get_user_directory(learner.user_id)
    assert [path.name for path in directory.iterdir()] == list(keys)


def test_recording_is_private_to_its_owner(learner, subscriber):
    url = f"/media/{upload_audio(learner, b'audio').json()['key']}"
    assert (learner.get(url).content, subscriber.get(url).status_code) == (b"audio", 404)


@pytest.mark.parametrize(("size", "status"), [(10**7, 201), (10**7 + 1, 413), (11 * 10**6, 413)])
def test_recording_limit_is_10_mb(learner, size, status):
    assert upload_audio(learner, bytes(size)).status_code == status


def test_upload_past_the_daily_quota_is_refused(learner, settings):
    settings.daily_upload_bytes = 9
    upload_audio(learner, b"12345")
    assert upload_audio(learner, b"12345").json()["code"] == "quota_exceeded"


def test_unwritable_media_directory_gives_a_clear_error(learner, settings):
    settings.media_directory.write_text("a file, not a directory")
    assert upload_audio(learner, b"audio").json()["code"] == "storage_unavailable"


def test_malformed_key_is_refused(learner):
    assert learner.get("/media/..m4a").status_code == 422
