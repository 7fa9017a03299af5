"""Route parameters that every feature uses."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from hanaseba.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


def open_session(services: AppServices) -> Iterator[Session]:
    """Commit once when the route returns, or roll back when it raises."""
    with services.session_factory() as session:
        yield session
        session.commit()


# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
