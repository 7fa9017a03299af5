from collections.abc import Callable
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.catalogue.models import Publication

ValueT = TypeVar("ValueT")


class PublicationCache(Generic[ValueT]):
    """Keeps a value derived from the catalogue in this process until the next publish."""

    def __init__(self, load_value: Callable[[Session], ValueT]) -> None:
        self._load_value = load_value
        self._entry: tuple[str | None, ValueT] | None = None

    def get_value(self, session: Session) -> ValueT:
        """The value is shared between requests, so callers must not change it."""
        digest = session.scalar(select(Publication.source_digest))
        entry = self._entry
        if entry is None or entry[0] != digest:
            entry = self._entry = (digest, self._load_value(session))
        return entry[1]
