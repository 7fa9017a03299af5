import os
import subprocess
import sys
import time
from uuid import UUID

import pytest

from dev.settings import PACKAGED_MODEL_PATH
from hanaseba.task_queue import CeleryTaskQueue, create_celery
from tests.factories import REPEAT_STEP, post_recording

WORKER_TIMEOUT_SECONDS = 90


@pytest.fixture
def worker_process(settings):
    environment = os.environ | {
        "HANASEBA_DATABASE_URL": settings.database_url,
        "HANASEBA_REDIS_URL": settings.redis_url,
        "HANASEBA_REDIS_PREFIX": settings.redis_prefix,
        "HANASEBA_MEDIA_DIRECTORY": str(settings.media_directory),
        "HANASEBA_ACOUSTIC_MODEL_PATH": str(PACKAGED_MODEL_PATH),
    }
    command = [sys.executable, "-m", "celery", "--app=hanaseba.worker", "worker", "--concurrency=1"]
    with subprocess.Popen(command, env=environment) as process:
        yield process
        process.terminate()


def wait_until_finished(learner, attempt_id):
    deadline = time.monotonic() + WORKER_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        attempt = learner.get(f"/attempts/{attempt_id}").json()
        if attempt["status"] != "analysing":
            return attempt
        time.sleep(0.2)
    raise TimeoutError(f"attempt {attempt_id} is still analysing")


@pytest.mark.usefixtures("worker_process")
def test_production_worker_analyses_a_queued_attempt(learner, settings):
    attempt_id = UUID(post_recording(learner, **REPEAT_STEP).json()["id"])
    CeleryTaskQueue(create_celery(settings)).enqueue_analysis(attempt_id)
    assert wait_until_finished(learner, attempt_id)["outcome"] == "matched"
