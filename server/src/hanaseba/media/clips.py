"""Gives any Japanese text an audio key. Registering is cheap: nothing is synthesised here."""

import hashlib
import json
from collections.abc import Sequence
from dataclasses import asdict, astuple, dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.database import insert_missing_rows
from hanaseba.japanese.alignment import ReadingError
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.kana import normalise_text, to_hiragana
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.models import AudioClip, AudioClipScope, NativeRecording
from hanaseba.media.schemas import MEDIA_KEY_DIGIT_COUNT, MEDIA_KEY_SUFFIX, Line
from hanaseba.media.scopes import AccessScope
from hanaseba.media.storage import generate_media_key
from hanaseba.speech.synthesis import Voice


@dataclass(frozen=True)
class ClipSpec:
    text: str
    reading: str | None = None
    accent: str | None = None
    voice: Voice = Voice.FEMALE
    speed: float = 1.0

    @property
    def line_digest(self) -> str:
        """Identifies the words alone, whichever voice says them."""
        reading = to_hiragana(normalise_text(self.reading or self.text))
        return compute_digest(normalise_text(self.text), reading)


@dataclass(frozen=True)
class ClipReference:
    key: str
    is_synthetic: bool


def compute_digest(*values: object) -> str:
    return hashlib.sha256(json.dumps(values).encode()).hexdigest()


def convert_digest_to_key(digest: str) -> str:
    return digest[:MEDIA_KEY_DIGIT_COUNT] + MEDIA_KEY_SUFFIX


def choose_headword_spec(word: str, reading: str) -> ClipSpec:
    """A headword whose reading cannot be aligned with it, such as 宣ふ, is shown in kana."""
    try:
        build_utterance(word, reading)
    except ReadingError:
        return ClipSpec(reading)
    return ClipSpec(word, reading)


def register_clips(
    session: Session, specs: Sequence[ClipSpec], *, scope: AccessScope, allow_native: bool = True
) -> dict[ClipSpec, ClipReference]:
    """Register shared clips for whoever can open scope, in at most four statements for any number.

    An editor's recording of the same text and reading is used at normal speed, if allow_native.
    """
    native_keys = _find_native_keys(session, specs) if allow_native else {}
    references: dict[ClipSpec, ClipReference] = {}
    clip_rows: dict[str, dict[str, object]] = {}
    for spec in specs:
        if spec in native_keys:
            references[spec] = ClipReference(native_keys[spec], is_synthetic=False)
            continue
        fields = vars(spec)
        digest = compute_digest(*fields.values())
        key = convert_digest_to_key(digest)
        references[spec] = ClipReference(key, is_synthetic=True)
        clip_rows[key] = {**fields, "key": key, "digest": digest, "is_synthetic": True}
    keys = {reference.key for reference in references.values()}
    # Most clips are already registered, and inserting one again would lock a shared row.
    registered_keys = session.scalars(
        select(AudioClipScope.key).where(AudioClipScope.key.in_(keys)).filter_by(scope=scope)
    ).all()
    # Sorted, so that concurrent transactions lock rows in the same order.
    new_keys = sorted(keys.difference(registered_keys))
    new_clip_rows = [clip_rows[key] for key in new_keys if key in clip_rows]
    insert_missing_rows(session, AudioClip, new_clip_rows)
    insert_missing_rows(session, AudioClipScope, [{"key": key, "scope": scope} for key in new_keys])
    return references


def _find_native_keys(session: Session, specs: Sequence[ClipSpec]) -> dict[ClipSpec, str]:
    digests = {spec: spec.line_digest for spec in specs if spec.speed == 1}
    query = select(NativeRecording).where(NativeRecording.line_digest.in_(set(digests.values())))
    keys = {row.line_digest: row.key for row in session.scalars(query)}
    return {spec: keys[digest] for spec, digest in digests.items() if digest in keys}


def register_clip(session: Session, spec: ClipSpec, *, scope: AccessScope) -> ClipReference:
    return register_clips(session, [spec], scope=scope)[spec]


def register_private_clip(
    session: Session, spec: ClipSpec, *, user_id: UUID, record_id: UUID | None = None
) -> ClipReference:
    """Register a learner's own text under a random key that only they can play.

    With record_id, no other record shares the clip, so it can be deleted with that record.
    """
    digest = compute_digest(user_id.hex, record_id and record_id.hex, *astuple(spec))
    row = {"key": generate_media_key(), "user_id": user_id, "digest": digest, "is_synthetic": True}
    insert_missing_rows(session, AudioClip, [asdict(spec) | row])
    key = session.scalars(select(AudioClip.key).where(AudioClip.digest == digest)).one()
    return ClipReference(key, is_synthetic=True)


def build_line(spec: ClipSpec, clip: ClipReference, *, meaning: str | None) -> Line:
    return Line(
        **dict(annotate_text(spec.text, spec.reading)),
        meaning=meaning,
        audio_key=clip.key,
        is_synthetic=clip.is_synthetic,
    )
