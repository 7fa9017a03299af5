"""A learner with one record of each kind, and a request to each route that refers to them."""

from types import SimpleNamespace
from uuid import uuid4

from tests.factories import PAID_LESSON_ID, PAID_STEP, PROFILE, format_time, post_recording

PUBLIC_OPERATION_IDS = {
    *("sign_up", "log_in", "request_code", "verify_code", "refresh_tokens", "log_out"),
    *("check_health", "check_readiness", "receive_store_notification"),
}
PRIVATE_TEXT = "ひみつのことば"


def list_operations(client):
    """Return the method, path template and OpenAPI object of each route, by operation id."""
    return {
        operation["operationId"]: (method, path, operation)
        for path, operations in client.app.openapi()["paths"].items()
        for method, operation in operations.items()
    }


def create_grade(card_id):
    return {"id": str(uuid4()), "cardId": card_id, "grade": "good", "gradedAt": format_time()}


def create_event():
    return {
        "id": str(uuid4()),
        "eventType": "step",
        "durationSeconds": 30,
        "occurredAt": format_time(),
    }


def add_records(subscriber):
    def send(method, url, body):
        response = subscriber.request(method, url, json=body).raise_for_status()
        return response.json() if response.content else None

    card_id, phrase_id, session_id, turn_id = (str(uuid4()) for _ in range(4))
    event = create_event()
    send("PUT", "/profile", PROFILE | {"displayName": PRIVATE_TEXT})
    send("PUT", "/progress", {"lessonId": PAID_LESSON_ID, "state": "completed", "stepIndex": 1})
    send("POST", "/practice-events", {"events": [event]})
    send(
        "PUT",
        f"/review/cards/{card_id}",
        {"word": card_id, "reading": "あ", "meaning": PRIVATE_TEXT},
    )
    send("POST", "/review/sync", {"grades": [create_grade(card_id)]})
    send(
        "PUT", f"/saved-phrases/{phrase_id}", {"jp": PRIVATE_TEXT + phrase_id, "meaning": "secret"}
    )
    send(
        "POST",
        "/attempts",
        {"id": str(uuid4()), "typedText": "コーヒーをお願いしますです", **PAID_STEP},
    )
    send("POST", "/sessions", {"id": session_id, "scenario": "free_chat"})
    send("POST", f"/sessions/{session_id}/turns", {"id": turn_id, "jp": PRIVATE_TEXT})
    attempt = post_recording(subscriber, targetText=PRIVATE_TEXT).raise_for_status().json()
    phrase = send("POST", "/catalogue/phrases/search", {})["items"][0]
    return SimpleNamespace(
        event=event,
        path_parameters={
            "attempt_id": attempt["id"],
            "card_id": card_id,
            "entry_id": 1,
            "key": attempt["audioKey"],
            "lesson_id": PAID_LESSON_ID,
            "phrase_id": phrase["id"],
            "saved_phrase_id": phrase_id,
            "session_id": session_id,
            "turn_id": turn_id,
        },
    )


def build_bodies(records):
    """The body of each route that takes JSON. A new route fails the tests until it has one."""
    ids = records.path_parameters
    return {
        "add_custom_card": {"word": "水", "reading": "みず", "meaning": "water"},
        "create_attempt": {"id": ids["attempt_id"], "audioKey": ids["key"], **PAID_STEP},
        "create_listening_round": {"drill": "long_vowel"},
        "create_round": {},
        "create_session": {"id": ids["session_id"], "scenario": "free_chat"},
        "create_turn": {"id": ids["turn_id"], "jp": "はい", "attemptId": ids["attempt_id"]},
        "find_card_id": {"word": ids["card_id"], "reading": "あ"},
        "look_up_word": {"lemma": "水", "reading": "みず"},
        "preview_reading": {"jp": "水"},
        "record_practice_events": {"events": [records.event | {"durationSeconds": 1}]},
        "save_phrase": {"jp": "はい", "meaning": "yes"},
        "save_profile": PROFILE,
        "save_progress": {"lessonId": PAID_LESSON_ID, "state": "in_progress", "stepIndex": 0},
        "search_cards": {},
        "search_dictionary": {"search": "水"},
        "search_phrases": {},
        "set_password": {"newPassword": "correct horse"},
        "submit_purchase": {"signedTransaction": "not a proof"},
        "sync_grades": {"grades": [create_grade(ids["card_id"])]},
        "delete_account": {},
    }


def send_operation(learner, operation_id, records):
    method, path, operation = list_operations(learner)[operation_id]
    url = path.format(**records.path_parameters)
    content_types = operation.get("requestBody", {}).get("content", {})
    if "multipart/form-data" in content_types:
        data = {"id": records.path_parameters["attempt_id"]}
        return learner.request(method, url, data=data, files={"file": ("a.m4a", b"audio")})
    body = build_bodies(records)[operation_id] if content_types else None
    return learner.request(method, url, json=body)


def call_private_routes(learner, records):
    operation_ids = sorted(list_operations(learner).keys() - PUBLIC_OPERATION_IDS)
    return {name: send_operation(learner, name, records) for name in operation_ids}
