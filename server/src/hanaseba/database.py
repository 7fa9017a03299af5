"""Engine, declarative base and column types. All SQL runs on both MySQL and MariaDB."""

import zlib
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    Dialect,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    TypeDecorator,
    Uuid,
    create_engine,
    inspect,
    make_url,
)
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

SessionFactory = sessionmaker[Session]

# The default collation treats はは, ばば and ぱぱ as equal.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}
# One for each of the 40 threads that run synchronous routes.
MAX_CONNECTION_COUNT = 40
IDLE_CONNECTION_COUNT = 10
COMPRESSION_HEADER_BYTES = 4


class UtcDateTime(TypeDecorator[datetime]):
    """MySQL drops offsets and rounds to seconds, so values are stored in UTC with microseconds."""

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class _ValidatedType(TypeDecorator[Any]):
    def __init__(self, value_type: Any) -> None:  # noqa: ANN401
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[object] = TypeAdapter(value_type)


class PydanticJson(_ValidatedType):
    """Stores a value of any type that pydantic can validate as JSON text."""

    impl = mysql.MEDIUMTEXT
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> str | None:
        return None if value is None else self.adapter.dump_json(value).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_json(value)


class CompressedJson(_ValidatedType):
    """Like PydanticJson, for a large value that no query filters on and the export omits.

    Short rows keep a scan of the other columns in InnoDB's buffer pool. The format is that of
    SQL's COMPRESS, so UNCOMPRESS(column) shows the JSON: its size in bytes, then a zlib stream.
    """

    impl = mysql.MEDIUMBLOB
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        data = self.adapter.dump_json(value)
        return len(data).to_bytes(COMPRESSION_HEADER_BYTES, "little") + zlib.compress(data)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        if value is None:
            return None
        header, stream = value[:COMPRESSION_HEADER_BYTES], value[COMPRESSION_HEADER_BYTES:]
        # A process of release 1.0.0 that was left running during the upgrade writes plain JSON.
        # JSON has no zero byte, whereas the last byte of a size below 16 MB is always zero.
        is_compressed = header.endswith(b"\0")
        return self.adapter.validate_json(zlib.decompress(stream) if is_compressed else value)


class Base(DeclarativeBase):
    """A model that sets __table_args__ must end the tuple with TABLE_OPTIONS."""

    __table_args__: Any = TABLE_OPTIONS
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        UUID: Uuid(native_uuid=False),
        datetime: UtcDateTime(),
        float: mysql.DOUBLE(asdecimal=False),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


# Every table with a learner's data has a user_id column of this type.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # REPEATABLE READ hides new rows and deadlocks a concurrent lock-then-insert.
        isolation_level="READ COMMITTED",
        pool_size=IDLE_CONNECTION_COUNT,
        max_overflow=MAX_CONNECTION_COUNT - IDLE_CONNECTION_COUNT,
        pool_pre_ping=True,
        # Parameters hold learners' text, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"charset": "utf8mb4", "connect_timeout": 3},
    )


def create_session_factory(database_url: str) -> SessionFactory:
    return sessionmaker(create_database_engine(database_url), expire_on_commit=False)


def insert_missing_rows(
    session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert rows, leaving unchanged any existing row with the same primary or unique key."""
    if not rows:
        return
    # INSERT IGNORE would also hide truncation and foreign key errors.
    key_column = inspect(model).primary_key[0]
    statement = mysql.insert(model).on_duplicate_key_update({key_column.name: key_column})
    # Without render_nulls, each run of rows with the same None values is a separate statement.
    session.execute(statement.execution_options(render_nulls=True), rows)
