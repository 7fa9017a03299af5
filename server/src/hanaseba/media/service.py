"""Finds the file of a media key, for a learner who may play it."""

from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.billing.access import Access
from hanaseba.errors import NotFoundError
from hanaseba.media.models import AudioClip, AudioClipScope
from hanaseba.media.recordings import AAC_CONTENT_TYPE, find_recording
from hanaseba.media.rendering import get_clip_path, render_clip
from hanaseba.media.scopes import AccessScope
from hanaseba.rate_limits import RateLimit
from hanaseba.services import Services
from hanaseba.speech.synthesis import SynthesisError

# Another learner's key gets the same answer as an unknown one.
NOT_FOUND_MESSAGE = "We couldn't find that audio."


@dataclass(frozen=True)
class MediaFile:
    path: Path
    content_type: str


def get_media_file(session: Session, services: Services, *, access: Access, key: str) -> MediaFile:
    if clip := session.get(AudioClip, key):
        _check_clip_access(session, access, clip)
        media_file = MediaFile(get_clip_path(services.media_storage, clip), AAC_CONTENT_TYPE)
        if clip.is_synthetic and not media_file.path.exists():
            _render_on_request(session, services, clip, media_file.path)
    elif recording := find_recording(session, user_id=access.user_id, key=key):
        path = services.media_storage.get_path(key, user_id=access.user_id)
        media_file = MediaFile(path, recording.content_type)
    else:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    if not media_file.path.exists():
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return media_file


def _check_clip_access(session: Session, access: Access, clip: AudioClip) -> None:
    if clip.user_id is None:
        scopes = session.scalars(select(AudioClipScope.scope).where(AudioClipScope.key == clip.key))
        access.require_content(*map(AccessScope, scopes))
    elif clip.user_id != access.user_id:
        raise NotFoundError(NOT_FOUND_MESSAGE)


def _render_on_request(session: Session, services: Services, clip: AudioClip, path: Path) -> None:
    if clip.user_id is not None:
        # Locks out a deletion of the clip or the account, which would miss a file written later.
        query = select(AudioClip.key).filter_by(key=clip.key).with_for_update(read=True)
        if session.scalar(query) is None:
            raise NotFoundError(NOT_FOUND_MESSAGE)
        rate = services.settings.private_synthesis_rate
        message = "You've reached today's limit of new audio. Please try again tomorrow."
        services.rate_limiter.consume_limit(RateLimit("synthesis", rate, clip.user_id.hex, message))
    try:
        render_clip(services.synthesiser, clip, path)
    except SynthesisError:
        raise NotFoundError("There's nothing to say aloud in that text.") from None
