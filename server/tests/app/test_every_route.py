"""Properties of every route in the OpenAPI document, so that a new route cannot be missed."""

import logging
import re
from functools import partial
from uuid import uuid4

from sqlalchemy import event, select

from hanaseba.models import Base
from tests.app.operations import (
    PRIVATE_TEXT,
    PUBLIC_OPERATION_IDS,
    add_records,
    call_private_routes,
    list_operations,
    send_operation,
)
from tests.factories import PAID_STEP, create_learner


def read_user_rows(services, user_id):
    tables = [table for table in Base.metadata.sorted_tables if "user_id" in table.c]
    with services.session_factory() as session:
        return {
            table.name: session.execute(select(table).filter_by(user_id=user_id)).all()
            for table in tables
        }


def count_queries(services, send_request):
    statements = []
    engine = services.session_factory.kw["bind"]

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    send_request()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_every_route_that_is_not_public_needs_a_token(client):
    statuses = {
        name: client.request(method, re.sub("{.*?}", str(uuid4()), path)).status_code
        for name, (method, path, _) in list_operations(client).items()
        if name not in PUBLIC_OPERATION_IDS
    }
    assert statuses == dict.fromkeys(statuses, 401)


def test_no_route_reveals_another_learners_records(client, subscriber):
    records = add_records(subscriber)

    responses = call_private_routes(create_learner(client, entitled_days=30), records)

    private_values = (
        PRIVATE_TEXT,
        str(subscriber.user_id),
        subscriber.email,
        records.path_parameters["key"],
    )
    leaks = [
        name
        for name, response in responses.items()
        if any(value in response.text for value in private_values)
    ]
    assert leaks == []


def test_no_route_changes_another_learners_records(client, subscriber, services):
    records = add_records(subscriber)
    original_rows = read_user_rows(services, subscriber.user_id)

    call_private_routes(create_learner(client, entitled_days=30), records)

    assert read_user_rows(services, subscriber.user_id) == original_rows


def test_no_route_gives_a_free_learner_a_paid_lessons_steps(learner, subscriber):
    responses = call_private_routes(learner, add_records(subscriber))

    assert [
        name for name, response in responses.items() if PAID_STEP["stepId"] in response.text
    ] == []


def test_routes_to_paid_content_require_payment(learner, subscriber):
    responses = call_private_routes(learner, add_records(subscriber))

    assert {name for name, response in responses.items() if response.status_code == 402} == {
        "create_listening_round",
        "create_session",
        "get_lesson",
        "list_lesson_kanji",
        "save_progress",
        "start_lesson_trial",
    }


def test_no_query_count_grows_with_the_learners_rows(client, services):
    query_counts = []
    # The first round only fills the caches of the process.
    for record_count in (1, 2, 6):
        subscriber = create_learner(client, entitled_days=30)
        records = [add_records(subscriber) for _ in range(record_count)][-1]
        operation_ids = [
            name
            for name, (method, path, _) in list_operations(client).items()
            if method == "get" or path.endswith(("search", "round"))
        ]
        query_counts.append(
            {
                name: count_queries(services, partial(send_operation, subscriber, name, records))
                for name in operation_ids
            }
        )

    assert query_counts[2] == query_counts[1]


def test_no_url_carries_free_text(client):
    text_parameters = {
        parameter["name"]
        for _, _, operation in list_operations(client).values()
        for parameter in operation.get("parameters", [])
        for schema in parameter["schema"].get("anyOf", [parameter["schema"]])
        if schema.get("type") == "string" and not schema.keys() & {"format", "pattern", "enum"}
    }
    assert text_parameters == {"timezone"}


def test_logs_hold_no_token_and_no_learners_text(subscriber, caplog):
    caplog.set_level(logging.INFO)

    call_private_routes(subscriber, add_records(subscriber))

    assert "POST '/attempts' 201" in caplog.text
    assert [
        value for value in (PRIVATE_TEXT, subscriber.tokens.access_token) if value in caplog.text
    ] == []
