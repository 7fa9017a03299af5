"""Creating and dropping the databases of development and tests."""

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from hanaseba.database import create_database_engine
from hanaseba.settings import SERVER_DIRECTORY


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name}")
    command.upgrade(get_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}")


def _execute_on_server(database_url: str, template: str) -> None:
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="").render_as_string(hide_password=False))
    with engine.connect() as connection:
        name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
        connection.exec_driver_sql(template.format(name=name))
    engine.dispose()
