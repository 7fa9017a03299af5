"""Prepares the database, then runs the API, a worker and beat until Ctrl-C."""

import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import uvicorn

from dev import logins
from dev.dictionary_import import run_dictionary_import
from dev.preparation import check_redis, prepare_database
from dev.services import create_dev_services
from dev.settings import DevSettings
from hanaseba.app import create_app
from hanaseba.logs import configure_logging
from hanaseba.settings import SERVER_DIRECTORY, load_settings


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
    services = create_dev_services(settings)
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
