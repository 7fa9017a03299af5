from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hanaseba.accounts import sessions
from hanaseba.accounts.models import AuthSession
from hanaseba.dependencies import AppServices, DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, services: AppServices
) -> AuthSession:
    access_token = credentials.credentials if credentials else ""
    return sessions.authenticate_access_token(session, services.settings, access_token=access_token)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_user_id(auth_session: CurrentAuthSession) -> UUID:
    return auth_session.user_id


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


CurrentUserId = Annotated[UUID, Depends(get_user_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
