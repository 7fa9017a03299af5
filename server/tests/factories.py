"""Builders of test data, and the ids of tests/fixtures/course."""

from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from fastapi.testclient import TestClient

from hanaseba.accounts.models import User
from hanaseba.accounts.sessions import start_session
from hanaseba.billing.schemas import Plan
from hanaseba.billing.service import grant_entitlement
from hanaseba.catalogue.ids import get_lesson_id, get_step_id
from hanaseba.clock import get_current_time

COURSE_DIRECTORY = Path(__file__).parent / "fixtures" / "course"
SPEECH_DIRECTORY = Path(__file__).parent / "fixtures" / "speech"

FREE_LESSON_ID = str(get_lesson_id("free"))
TRIAL_LESSON_ID = str(get_lesson_id("trial"))
PAID_LESSON_ID = str(get_lesson_id("paid"))
QUIZ_STEP_ID = str(get_step_id("free", "quiz"))
REPEAT_STEP = {"lessonId": FREE_LESSON_ID, "stepId": str(get_step_id("free", "repeat"))}
RESPOND_STEP = {"lessonId": FREE_LESSON_ID, "stepId": str(get_step_id("free", "respond"))}
PAID_STEP = {"lessonId": PAID_LESSON_ID, "stepId": str(get_step_id("paid", "repeat"))}
PROFILE = {"level": "beginner", "dailyGoalMin": 10, "register": "mixed", "timezone": "Asia/Tokyo"}


def format_time(**offset):
    """Return the current time plus timedelta(**offset) in ISO 8601."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def create_learner(client, *, entitled_days=None):
    """Return a signed-in client. A negative entitled_days gives an expired subscription."""
    services = client.app.state.services
    with services.session_factory.begin() as session:
        user = User(email=f"{uuid4().hex}@example.com")
        session.add(user)
        session.flush()
        tokens = start_session(session, services.settings, user_id=user.id, code_verified_at=None)
        if entitled_days is not None:
            grant_entitlement(
                session,
                user_id=user.id,
                plan=Plan.THREE_MONTH,
                expires_at=get_current_time() + timedelta(days=entitled_days),
                will_renew=False,
            )
    learner = TestClient(client.app, headers={"Authorization": f"Bearer {tokens.access_token}"})
    learner.user_id, learner.email, learner.tokens = user.id, user.email, tokens
    return learner


def upload_audio(learner, content, upload_id=None):
    data = {"id": str(upload_id or uuid4())}
    return learner.post("/media", data=data, files={"file": ("a.flac", content, "audio/flac")})


def post_attempt(learner, **fields):
    return learner.post("/attempts", json={"id": str(uuid4()), **fields})


def post_recording(learner, clip_name="chotto-matte-kudasai", **fields):
    content = (SPEECH_DIRECTORY / f"{clip_name}.flac").read_bytes()
    return post_attempt(learner, audioKey=upload_audio(learner, content).json()["key"], **fields)
