"""Everything that happens before the processes start."""

from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import create_database
from dev.logins import create_test_logins
from dev.settings import DevSettings
from hanaseba.catalogue.content.faults import ContentError
from hanaseba.catalogue.publishing import publish_course
from hanaseba.database import create_session_factory
from hanaseba.redis_client import create_redis_client


def check_redis(settings: DevSettings) -> None:
    try:
        create_redis_client(settings.redis_url).ping()
    except RedisError as error:
        raise SystemExit(
            f"Cannot reach Redis ({error}) Start it, or set HANASEBA_REDIS_URL=redis://HOST:PORT"
        ) from None


def prepare_database(settings: DevSettings) -> None:
    try:
        create_database(settings.database_url)
    except OperationalError as error:
        raise SystemExit(
            f"Cannot use MySQL at {make_url(settings.database_url)} {error.orig}. Start it, or set "
            "HANASEBA_DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/hanaseba_dev"
        ) from None
    try:
        with create_session_factory(settings.database_url).begin() as session:
            publish_course(session, content_directory=settings.content_directory)
            create_test_logins(session)
    except ContentError as error:
        raise SystemExit(f"{error}\nThe course was not published; fix these files.") from None
