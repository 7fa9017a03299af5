"""The Celery configuration that the API and the workers share, and the sending side."""

import logging
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from hanaseba.redis_client import REDIS_TIMEOUT_SECONDS
from hanaseba.settings import StorageSettings

logger = logging.getLogger(__name__)

ANALYSE_ATTEMPT_TASK = "attempts.analyse"


class TaskQueue(Protocol):
    def enqueue_analysis(self, attempt_id: UUID) -> None: ...


def create_celery(settings: StorageSettings) -> Celery:
    celery = Celery("hanaseba", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:celery:",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        # Both are needed for the task of a killed child process to be delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        # A child process loads the acoustic model before it reports that it is alive.
        worker_proc_alive_timeout=60,
        # Beat notices a shutdown only when it wakes.
        beat_max_loop_interval=1,
        worker_enable_remote_control=False,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def enqueue_analysis(self, attempt_id: UUID) -> None:
        try:
            self._celery.send_task(ANALYSE_ATTEMPT_TASK, args=[str(attempt_id)])
        except OperationalError:
            logger.warning("Broker unreachable; attempt %s awaits the periodic requeue", attempt_id)
