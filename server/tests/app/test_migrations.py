"""Each test stores rows as an earlier revision did, upgrades, and reads them through the API."""

from contextlib import contextmanager
from itertools import count

import pytest
from alembic import command
from sqlalchemy import Engine, event, text

from dev.databases import get_alembic_config
from tests.conversations.helpers import send_turns, start_session
from tests.factories import RESPOND_STEP, post_attempt
from tests.insights.helpers import add_recording

UNCOMPRESSED_REVISION = "ac01"
# The ALTER, CREATE, DROP and UPDATE statements from UNCOMPRESSED_REVISION to c0a2.
WRITE_COUNT = 10


@pytest.fixture
def alembic_config(database_url):
    config = get_alembic_config(database_url)
    yield config
    command.upgrade(config, "head")


@contextmanager
def interrupt_before_write(write_index):
    write_indexes = count()

    def check_statement(connection, cursor, statement, *_):
        is_write = statement.lstrip().startswith(("ALTER", "CREATE", "DROP", "UPDATE"))
        if is_write and next(write_indexes) == write_index:
            raise KeyboardInterrupt

    event.listen(Engine, "before_cursor_execute", check_statement)
    try:
        with pytest.raises(KeyboardInterrupt):
            yield
    finally:
        event.remove(Engine, "before_cursor_execute", check_statement)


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


@pytest.mark.parametrize("write_index", range(WRITE_COUNT))
def test_interrupted_upgrade_can_be_run_again(subscriber, alembic_config, write_index):
    add_recording(subscriber, score=60)
    paths = [create_attempt(subscriber), create_conversation(subscriber), "/insights"]
    expected_records = [subscriber.get(path).raise_for_status().json() for path in paths]
    command.downgrade(alembic_config, UNCOMPRESSED_REVISION)
    with interrupt_before_write(write_index):
        command.upgrade(alembic_config, "head")

    command.upgrade(alembic_config, "head")

    assert [subscriber.get(path).json() for path in paths] == expected_records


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
