from typing import Any

from fastapi import APIRouter, Response

from hanaseba.accounts.dependencies import ClientAddress, CurrentAuthSession, CurrentUserId
from hanaseba.accounts.schemas import IdentityConfirmation
from hanaseba.accounts.service import confirm_identity
from hanaseba.accounts.users import lock_user
from hanaseba.dependencies import AppServices, DatabaseSession
from hanaseba.privacy import deletion, export

router = APIRouter(tags=["privacy"])


@router.get("/account/export", response_model=dict[str, Any])
def export_account(user_id: CurrentUserId, session: DatabaseSession) -> Response:
    """All of the learner's records, as an array for each table."""
    return Response(
        export.export_records(session, user_id=user_id),
        media_type="application/json",
        headers={"Cache-Control": "no-store"},
    )


@router.delete("/account", status_code=204)
def delete_account(
    auth_session: CurrentAuthSession,
    client: ClientAddress,
    session: DatabaseSession,
    services: AppServices,
    body: IdentityConfirmation | None = None,
) -> None:
    """Removes every row and file of the learner. Their tokens stop working at once."""
    lock_user(session, user_id=auth_session.user_id)
    confirm_identity(
        session,
        services,
        auth_session=auth_session,
        confirmation=body or IdentityConfirmation(),
        client_address=client,
    )
    deletion.delete_account(session, services.media_storage, user=auth_session.user)


@router.delete("/account/recordings", status_code=204)
def delete_recordings(
    user_id: CurrentUserId, session: DatabaseSession, services: AppServices
) -> None:
    lock_user(session, user_id=user_id)
    deletion.delete_recordings(session, services.media_storage, user_id=user_id)
