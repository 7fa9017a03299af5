from typing import Literal

from alembic import context
from sqlalchemy import Enum

from hanaseba.database import CompressedJson, PydanticJson, UtcDateTime, create_database_engine
from hanaseba.models import Base
from hanaseba.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Write the underlying column types, so that a migration imports no application code."""
    if isinstance(item, UtcDateTime):
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, PydanticJson):
        return "mysql.MEDIUMTEXT()"
    if isinstance(item, CompressedJson):
        return "mysql.MEDIUMBLOB()"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
