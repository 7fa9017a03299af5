from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from hanaseba.billing.models import Entitlement
from hanaseba.conversations.models import ConversationSession
from tests.conversations.helpers import (
    PAID_SCENARIO,
    post_session,
    post_turn,
    send_turns,
    start_session,
)
from tests.factories import PROFILE, post_attempt, post_recording

MISTAKE = "楽しいでした。"
CORRECTION = "楽しかったです。"


def expire_subscription(session):
    session.execute(update(Entitlement).values(expires_at=datetime(2021, 1, 1, tzinfo=UTC)))
    session.commit()


def test_scenarios_of_published_units_are_listed_with_their_locks(learner):
    scenarios = learner.get("/scenarios").json()["scenarios"]
    assert [(item["slug"], item["requiresSubscription"]) for item in scenarios] == [
        ("first-meeting", False),
        ("cafe-order", True),
        ("weekend-plans", True),
    ]


def test_preferred_register_orders_scenarios(learner):
    learner.put("/profile", json=PROFILE | {"register": "casual"})
    assert learner.get("/scenarios").json()["scenarios"][0]["slug"] == "weekend-plans"


def test_preferred_register_is_the_default_of_free_chat(subscriber):
    subscriber.put("/profile", json=PROFILE | {"register": "casual"})
    assert post_session(subscriber, "free_chat").json()["register"] == "casual"


def test_topic_of_the_day_follows_the_time_zone(learner):
    # These zones are 25 hours apart, so their dates always differ.
    responses = [
        learner.get("/scenarios", params={"timezone": timezone}).json()
        for timezone in ("Pacific/Kiritimati", "Pacific/Pago_Pago")
    ]
    assert len({response["freeChat"]["topicOfDay"]["slug"] for response in responses}) == 2


def test_partner_opens_the_session(learner):
    [turn] = post_session(learner).json()["turns"]
    assert (turn["role"], turn["jp"]) == ("ai", "はじめまして。佐藤です。お名前は？")


def test_only_the_learner_can_play_a_partner_turn(learner, subscriber):
    path = f"/media/{post_session(learner).json()['turns'][0]['audioKeys'][0]}"
    assert (learner.get(path).status_code, subscriber.get(path).status_code) == (200, 404)


@pytest.mark.parametrize("scenario", [PAID_SCENARIO, "free_chat"])
def test_free_learner_cannot_start_paid_content(learner, scenario):
    assert post_session(learner, scenario).status_code == 402


@pytest.mark.parametrize(
    ("fields", "status"),
    [
        ({"scenario": "unknown"}, 404),
        ({"scenario": "free_chat", "topic": "unknown"}, 404),
        ({"scenario": "free_chat", "register": "formal"}, 422),
    ],
)
def test_invalid_choice_is_refused(subscriber, fields, status):
    assert post_session(subscriber, **fields).status_code == status


def test_repeated_start_returns_the_same_session(learner):
    session_id = str(uuid4())
    first_response = post_session(learner, id=session_id)
    assert post_session(learner, id=session_id).json() == first_response.json()


def test_new_session_ends_the_active_one_of_its_scenario(learner):
    send_turns(learner, start_session(learner), "サムです。")
    start_session(learner)
    items = learner.get("/sessions").json()["items"]
    assert sorted((item["turnCount"], item["state"]) for item in items) == [
        (1, "active"),
        (3, "ended"),
    ]


def test_session_ended_without_a_reply_is_not_listed(learner):
    learner.post(f"/sessions/{start_session(learner)}/end").raise_for_status()
    assert learner.get("/sessions").json() == {"items": [], "totalCount": 0}


def test_another_learner_cannot_use_a_session(learner, subscriber):
    session_id = start_session(learner)
    responses = [
        subscriber.get(f"/sessions/{session_id}"),
        subscriber.get(f"/sessions/{session_id}/summary"),
        subscriber.post(f"/sessions/{session_id}/end"),
        post_turn(subscriber, session_id),
        post_recording(subscriber, "hai", sessionId=session_id),
    ]
    assert [response.status_code for response in responses] == [404] * 5


def test_expired_subscriber_can_read_but_not_send(subscriber, session):
    session_id = start_session(subscriber, PAID_SCENARIO)
    expire_subscription(session)
    assert subscriber.get(f"/sessions/{session_id}").status_code == 200
    assert post_turn(subscriber, session_id).status_code == 402


def test_removed_scenario_refuses_turns(learner, session):
    session_id = start_session(learner)
    session.execute(update(ConversationSession).values(scenario="removed"))
    session.commit()
    assert post_turn(learner, session_id).status_code == 404


def test_scenario_list_has_the_best_goal_count(learner):
    send_turns(learner, start_session(learner), "サムです。", "カナダです。")
    start_session(learner)
    assert learner.get("/scenarios").json()["scenarios"][0]["bestGoalCount"] == 2


def test_summary_counts_turns_and_lists_each_correction_once(learner, model_partner):
    session_id = start_session(learner)
    send_turns(learner, session_id, MISTAKE, MISTAKE, "はい。", "No idea")
    summary = learner.get(f"/sessions/{session_id}/summary").json()
    assert (summary["replyCount"], summary["cleanCount"]) == (4, 1)
    assert [item["line"]["text"] for item in summary["corrections"]] == [CORRECTION]


def test_summary_offers_hints_that_were_not_used(learner, model_partner):
    session_id = start_session(learner)
    send_turns(learner, session_id, "そうですね")
    phrases = learner.get(f"/sessions/{session_id}/summary").json()["phrases"]
    assert [(line["text"], line["meaning"]) for line in phrases] == [("はい。", "Yes.")]


def test_recording_in_a_free_scenario_is_free(learner):
    assert post_recording(learner, "hai", sessionId=start_session(learner)).status_code == 201


def test_recording_without_a_session_needs_a_subscription(learner):
    assert post_recording(learner, "hai").status_code == 402


def test_recording_in_a_paid_scenario_needs_a_subscription(subscriber, session):
    session_id = start_session(subscriber, PAID_SCENARIO)
    expire_subscription(session)
    assert post_recording(subscriber, "hai", sessionId=session_id).status_code == 402


def test_correction_from_a_free_scenario_is_free_to_practise(learner):
    send_turns(learner, start_session(learner), MISTAKE)
    assert post_recording(learner, "hai", targetText=CORRECTION).status_code == 201


def test_correction_from_a_paid_scenario_needs_a_subscription(subscriber, session):
    send_turns(subscriber, start_session(subscriber, PAID_SCENARIO), MISTAKE)
    expire_subscription(session)
    assert post_recording(subscriber, "hai", targetText=CORRECTION).status_code == 402


def test_free_session_does_not_open_other_sentences(learner):
    fields = {"typedText": "はい", "targetText": "はい", "sessionId": start_session(learner)}
    assert post_attempt(learner, **fields).status_code == 402
