from sqlalchemy import select

from hanaseba.media.clips import ClipSpec, register_clip, register_clips
from hanaseba.media.models import AudioClip, AudioClipScope
from hanaseba.media.scopes import OPEN_SCOPE, SUBSCRIPTION_SCOPE

SPEC = ClipSpec("虹が出ました。")


def test_registered_clip_gains_a_second_scope(session):
    register_clip(session, SPEC, scope=SUBSCRIPTION_SCOPE)

    key = register_clip(session, SPEC, scope=OPEN_SCOPE).key

    scopes = session.scalars(select(AudioClipScope.scope).filter_by(key=key))
    assert set(scopes) == {OPEN_SCOPE, SUBSCRIPTION_SCOPE}


def test_new_clip_is_stored_beside_a_registered_one(session):
    new_spec = ClipSpec("霧です。", reading="きりです。")
    register_clip(session, SPEC, scope=OPEN_SCOPE)

    clips = register_clips(session, [SPEC, new_spec], scope=OPEN_SCOPE)

    assert session.get_one(AudioClip, clips[new_spec].key).reading == "きりです。"
