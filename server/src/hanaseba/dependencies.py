"""Route parameters that every feature uses."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from hanaseba.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def reserve_connection(services: AppServices) -> AsyncIterator[None]:
    """Make surplus requests wait in the event loop.

    A request keeps its connection between threads. If surplus requests waited for a connection in
    threads instead, they could take every thread and deadlock with those that hold one.
    """
    async with services.session_semaphore:
        yield


def open_session(
    services: AppServices, _: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    """Commit once when the route returns, or roll back when it raises."""
    with services.session_factory() as session:
        yield session
        session.commit()


# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
