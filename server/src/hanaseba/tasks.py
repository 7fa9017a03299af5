"""The Celery application of the workers and of beat."""

from functools import cache
from pathlib import Path
from uuid import UUID

from celery import Celery
from celery.signals import setup_logging, worker_process_init

from hanaseba.accounts.codes import delete_expired_codes
from hanaseba.accounts.sessions import delete_expired_sessions
from hanaseba.attempts.jobs import AnalysisJob, requeue_stale_attempts
from hanaseba.catalogue.service import list_course_texts
from hanaseba.database import create_session_factory
from hanaseba.events.publisher import EventPublisher
from hanaseba.logs import configure_logging, request_id_variable
from hanaseba.media.storage import MediaStorage
from hanaseba.models import Base
from hanaseba.settings import StorageSettings
from hanaseba.speech.analyser import SpeechAnalyser
from hanaseba.task_queue import ANALYSE_ATTEMPT_TASK, CeleryTaskQueue, create_celery

REQUEUE_INTERVAL_SECONDS = 10
CLEANUP_INTERVAL_SECONDS = 3600
# Ten times the analysis of the longest recording. The attempt is then failed.
ANALYSIS_TIMEOUT_SECONDS = 60
# Celery's soft limit is a signal, which cannot interrupt FFmpeg or onnxruntime. This limit replaces
# the child process, and the periodic requeue then retries the attempt.
PROCESS_TIMEOUT_SECONDS = 90


def create_worker(settings: StorageSettings, acoustic_model_path: Path) -> Celery:
    # A foreign key resolves only if its table has been imported, which hanaseba.models ensures.
    Base.registry.configure()
    celery = create_celery(settings)
    # Nothing connects before the fork, so each child process gets connections of its own.
    session_factory = create_session_factory(settings.database_url)

    @cache
    def get_analysis_job() -> AnalysisJob:
        with session_factory() as session:
            course_texts = list_course_texts(session)
        return AnalysisJob(
            session_factory=session_factory,
            media_storage=MediaStorage(settings.media_directory),
            event_publisher=EventPublisher(settings),
            analyser=SpeechAnalyser(acoustic_model_path, course_texts=course_texts),
        )

    @celery.task(
        name=ANALYSE_ATTEMPT_TASK,
        shared=False,
        soft_time_limit=ANALYSIS_TIMEOUT_SECONDS,
        time_limit=PROCESS_TIMEOUT_SECONDS,
    )
    def analyse_attempt(attempt_id: str) -> None:
        request_id_variable.set(attempt_id)
        get_analysis_job().analyse_attempt(UUID(attempt_id))

    @celery.task(name="attempts.requeue", shared=False)
    def requeue_attempts() -> None:
        requeue_stale_attempts(session_factory, CeleryTaskQueue(celery))

    @celery.task(name="accounts.delete_expired", shared=False)
    def delete_expired_credentials() -> None:
        with session_factory.begin() as session:
            delete_expired_codes(session)
            delete_expired_sessions(session)

    celery.conf.beat_schedule = {
        name: {"task": name, "schedule": seconds, "options": {"expires": seconds}}
        for name, seconds in [
            (requeue_attempts.name, REQUEUE_INTERVAL_SECONDS),
            (delete_expired_credentials.name, CLEANUP_INTERVAL_SECONDS),
        ]
    }
    worker_process_init.connect(lambda **_: get_analysis_job(), weak=False)
    setup_logging.connect(lambda loglevel, **_: configure_logging(loglevel), weak=False)
    return celery
