"""Prepares the database, then runs the API, a worker and beat until Ctrl-C."""

import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import uvicorn

from dev import logins
from dev.dictionary_import import run_dictionary_import
from dev.mailer import ConsoleMailer
from dev.preparation import check_redis, prepare_database
from dev.purchases import FakePurchaseVerifier
from dev.settings import DevSettings
from dev.voices import create_dev_synthesiser
from hanaseba.app import create_app
from hanaseba.dialogue.factory import PartnerSettings, create_partner
from hanaseba.dialogue.library import load_dialogue_library
from hanaseba.logs import configure_logging
from hanaseba.services import Services
from hanaseba.settings import SERVER_DIRECTORY, load_settings
from hanaseba.task_queue import CeleryTaskQueue, create_celery


@contextmanager
def run_worker(settings: DevSettings) -> Iterator[None]:
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    command = [
        *(sys.executable, "-m", "celery", "--quiet", "--app=dev.worker", "worker", "--beat"),
        f"--concurrency={settings.worker_count}",
        f"--schedule={settings.data_directory.resolve() / 'beat-schedule'}",
        *("--without-gossip", "--without-mingle", "--without-heartbeat"),
    ]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY) as process:
        try:
            yield
        finally:
            process.terminate()


def run_server(settings: DevSettings) -> None:
    check_redis(settings)
    prepare_database(settings)
    dialogue_library = load_dialogue_library(settings.content_directory)
    services = Services(
        settings=settings,
        mailer=ConsoleMailer(settings.data_directory / "mail"),
        synthesiser=create_dev_synthesiser(settings.female_voice_path, settings.male_voice_path),
        task_queue=CeleryTaskQueue(create_celery(settings)),
        purchase_verifier=FakePurchaseVerifier(),
        dialogue_library=dialogue_library,
        partner=create_partner(dialogue_library, load_settings(PartnerSettings)),
    )
    configure_logging()
    print(
        f"Test logins: {logins.FREE_EMAIL} and {logins.SUBSCRIBED_EMAIL}, "
        f"password {logins.PASSWORD}",
        flush=True,
    )
    with run_worker(settings), run_dictionary_import(settings):
        uvicorn.run(create_app(services), host=settings.host, port=settings.port, access_log=False)


# uvicorn raises the signal again after its shutdown, and the default action would skip the
# `finally` that stops the worker.
signal.signal(signal.SIGTERM, signal.default_int_handler)
with suppress(KeyboardInterrupt):
    run_server(load_settings(DevSettings))
