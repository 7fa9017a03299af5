"""Fixtures on real MySQL and Redis. Each pytest process has a database and key prefix of its own.

HANASEBA_DATABASE_URL and HANASEBA_REDIS_URL name the servers; the URL's database is not touched.
"""

import secrets

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, make_url

from dev.databases import create_database, drop_database
from dev.purchases import FakePurchaseVerifier
from dev.settings import PACKAGED_MODEL_PATH, DevSettings
from dev.voices import create_dev_synthesiser
from hanaseba.accounts.models import OneTimeCode, User
from hanaseba.app import create_app
from hanaseba.attempts.jobs import AnalysisJob
from hanaseba.billing.models import StoreRefund
from hanaseba.catalogue.publishing import publish_course
from hanaseba.database import create_session_factory
from hanaseba.dialogue.library import load_dialogue_library
from hanaseba.dialogue.scripted_partner import ScriptedPartner
from hanaseba.events.publisher import EventPublisher
from hanaseba.services import Services
from hanaseba.settings import CONTENT_DIRECTORY, ApiSettings
from hanaseba.speech.analyser import SpeechAnalyser
from tests.factories import COURSE_DIRECTORY, create_learner
from tests.fakes import FakeMailer, FakeTaskQueue


@pytest.fixture(scope="session")
def database_url():
    """A migrated database in which tests/fixtures/course is published."""
    server_url = make_url(DevSettings().database_url)
    url = server_url.set(database=f"hanaseba_test_{secrets.token_hex(6)}").render_as_string(False)
    try:
        create_database(url)
        with create_session_factory(url).begin() as session:
            publish_course(session, content_directory=COURSE_DIRECTORY)
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    """Mutable: a test can lower a limit before its requests."""
    return ApiSettings(
        database_url=database_url,
        redis_url=DevSettings().redis_url,
        redis_prefix=f"hanaseba_test_{secrets.token_hex(6)}",
        media_directory=tmp_path / "media",
        secret_key=secrets.token_hex(32),
    )


@pytest.fixture(scope="session")
def synthesiser():
    return create_dev_synthesiser()


@pytest.fixture(scope="session")
def analyser():
    return SpeechAnalyser(PACKAGED_MODEL_PATH)


@pytest.fixture(scope="session")
def create_services(synthesiser):
    dialogue_library = load_dialogue_library(CONTENT_DIRECTORY)
    return lambda settings: Services(
        settings=settings,
        mailer=FakeMailer(),
        synthesiser=synthesiser,
        task_queue=FakeTaskQueue(),
        purchase_verifier=FakePurchaseVerifier(),
        dialogue_library=dialogue_library,
        partner=ScriptedPartner(dialogue_library),
    )


@pytest.fixture
def services(settings, create_services):
    services = create_services(settings)
    yield services
    with services.session_factory.begin() as session:
        session.execute(delete(User))
        session.execute(delete(OneTimeCode))
        session.execute(delete(StoreRefund))
    session.bind.dispose()
    for key in services.redis.scan_iter(f"{settings.redis_prefix}:*", count=1000):
        services.redis.delete(key)


@pytest.fixture
def session(services):
    """Rolled back after the test, unless the test commits."""
    with services.session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def shared_app(database_url, create_services, tmp_path_factory):
    """Building the routes is slow, so tests share one app and replace its services."""
    settings = DevSettings(database_url=database_url, data_directory=tmp_path_factory.mktemp("app"))
    return create_app(create_services(settings))


@pytest.fixture
def client(shared_app, services):
    """Not signed in."""
    shared_app.state.services = services
    with TestClient(shared_app) as client:
        yield client


@pytest.fixture
def learner(client):
    """A client that is signed in as a free learner, with a `user_id` attribute."""
    return create_learner(client)


@pytest.fixture
def subscriber(client):
    return create_learner(client, entitled_days=30)


@pytest.fixture
def analysis_job(services, analyser):
    """What a worker runs for each id in services.task_queue.attempt_ids."""
    return AnalysisJob(
        session_factory=services.session_factory,
        media_storage=services.media_storage,
        event_publisher=EventPublisher(services.settings),
        analyser=analyser,
    )
