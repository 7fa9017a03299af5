from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.dependencies import AppServices, DatabaseSession
from hanaseba.media import recordings, service
from hanaseba.media.schemas import MediaKey, UploadResponse

MULTIPART_OVERHEAD_BYTES = 10_000

router = APIRouter(
    tags=["media"], max_body_size=recordings.MAX_RECORDING_BYTES + MULTIPART_OVERHEAD_BYTES
)


@router.post("/media", status_code=201)
async def upload_recording(
    id: Annotated[UUID, Form(description="Made by the client; a repeat returns the same key.")],
    file: UploadFile,
    user_id: CurrentUserId,
    session: DatabaseSession,
    services: AppServices,
) -> UploadResponse:
    key = await recordings.store_recording(
        session, services, user_id=user_id, recording_id=id, file=file
    )
    return UploadResponse(key=key)


@router.get(
    "/media/{key}",
    response_class=FileResponse,
    responses={200: {"content": {"audio/mp4": {"schema": {"type": "string", "format": "binary"}}}}},
)
def get_media(
    key: MediaKey, access: CurrentAccess, session: DatabaseSession, services: AppServices
) -> FileResponse:
    """Serves ranges. A synthetic clip is rendered on its first request."""
    media_file = service.get_media_file(session, services, access=access, key=key)
    return FileResponse(
        media_file.path,
        media_type=media_file.content_type,
        headers={"Cache-Control": "private, max-age=3600", "Vary": "Authorization"},
    )
