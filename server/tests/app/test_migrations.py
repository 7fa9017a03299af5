"""Each test stores rows as an earlier revision did, upgrades, and reads them through the API."""

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import get_alembic_config
from tests.conversations.helpers import send_turns, start_session
from tests.factories import RESPOND_STEP, post_attempt
from tests.insights.helpers import add_recording

UNCOMPRESSED_REVISION = "ac01"


@pytest.fixture
def alembic_config(database_url):
    config = get_alembic_config(database_url)
    yield config
    command.upgrade(config, "head")


def create_attempt(learner):
    response = post_attempt(learner, typedText="私は友達を会います。", **RESPOND_STEP)
    return f"/attempts/{response.json()['id']}"


def create_conversation(subscriber):
    session_id = start_session(subscriber, "free_chat", register="polite")
    send_turns(subscriber, session_id, "楽しいでした。")
    return f"/sessions/{session_id}"


@pytest.mark.parametrize(
    ("create_record", "query"),
    [
        (create_attempt, "SELECT JSON_VALID(prompt) AND JSON_VALID(result) FROM speech_attempts"),
        (create_conversation, "SELECT MIN(JSON_VALID(text)) FROM conversation_turns"),
    ],
)
def test_uncompressed_record_is_unchanged_by_the_upgrade(
    subscriber, session, alembic_config, create_record, query
):
    path = create_record(subscriber)
    expected_record = subscriber.get(path).raise_for_status().json()
    command.downgrade(alembic_config, UNCOMPRESSED_REVISION)
    assert session.scalar(text(query)) == 1
    session.rollback()

    command.upgrade(alembic_config, "head")

    assert subscriber.get(path).json() == expected_record


def test_scores_stored_before_the_speaking_totals_are_averaged(learner, alembic_config):
    add_recording(learner, score=60)
    add_recording(learner, score=80)
    command.downgrade(alembic_config, "c0a1")

    command.upgrade(alembic_config, "head")

    assert learner.get("/insights").json()["averageScore"] == 70


def test_attempt_that_the_previous_release_writes_after_the_upgrade_is_readable(learner, session):
    path = create_attempt(learner)
    expected_record = learner.get(path).json()

    session.execute(text("UPDATE speech_attempts SET result = UNCOMPRESS(result)"))
    session.commit()

    assert learner.get(path).json() == expected_record
