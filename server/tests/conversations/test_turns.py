from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier, Semaphore
from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.clock import get_current_time
from hanaseba.conversations.models import ConversationSession
from hanaseba.conversations.turns import split_sentences
from hanaseba.dialogue.partner import PartnerBusyError, PartnerError, PartnerTimeoutError
from hanaseba.media.models import AudioClip
from tests.conversations.helpers import (
    get_turn_count,
    post_session,
    post_turn,
    send_turns,
    start_session,
)
from tests.factories import post_recording
from tests.reviews.helpers import add_card


def send_concurrently(learner, session_id, turn_ids):
    def send_turn(turn_id):
        return post_turn(learner, session_id, id=str(turn_id)).status_code

    with ThreadPoolExecutor(len(turn_ids)) as executor:
        return sorted(executor.map(send_turn, turn_ids))


def set_idle_time(session, **duration):
    updated_at = get_current_time() - timedelta(**duration)
    session.execute(update(ConversationSession).values(updated_at=updated_at))
    session.commit()


def test_reply_completes_a_goal(learner):
    goals = send_turns(learner, start_session(learner), "サムです。")["goals"]
    assert [goal["isCompleted"] for goal in goals] == [True, False, False]


def test_turn_with_a_mistake_gets_a_correction(learner):
    turn = send_turns(learner, start_session(learner), "楽しいでした。")["turns"][1]
    assert (turn["isChecked"], turn["correction"]) == (True, "楽しかったです。")


def test_correction_has_romaji_with_word_spaces(learner):
    turn = send_turns(learner, start_session(learner), "寒いでした。")["turns"][1]
    assert turn["correctionLine"]["romaji"] == "samukatta desu."


def test_question_about_a_word_in_another_script_is_answered(learner):
    turn = send_turns(learner, start_session(learner), "한국ってどういう意味？")["turns"][2]
    assert "「한국」" in turn["jp"]


def test_english_turn_is_not_marked_as_checked(learner):
    turn = send_turns(learner, start_session(learner), "I have no idea")["turns"][1]
    assert (turn["isChecked"], turn["issues"]) == (False, [])


@pytest.mark.parametrize(
    "jp", ["Samです。", "𠮟です😀", "<b>$name</b> %s {0}", "。", "ｻﾑです", "サム\nです", "123"]
)
def test_unusual_text_is_stored_as_sent(learner, jp):
    assert send_turns(learner, start_session(learner), jp)["turns"][1]["jp"] == jp


def test_request_to_slow_down_gets_slow_audio(learner, session):
    turn = send_turns(learner, start_session(learner), "ゆっくりお願いします。")["turns"][2]
    assert session.get(AudioClip, turn["audioKeys"][0]).speed == 0.7


def test_each_sentence_of_a_reply_has_a_clip(learner, session):
    audio_keys = post_session(learner).json()["turns"][0]["audioKeys"]
    texts = [session.get(AudioClip, key).text for key in audio_keys]
    assert texts == ["はじめまして。", "佐藤です。", "お名前は？"]


def test_english_gloss_is_shown_without_furigana_and_not_spoken(learner, session):
    turn = send_turns(learner, start_session(learner), "料理ってどういう意味？")["turns"][2]
    words = [word for phrase in turn["text"]["phrases"] for word in phrase["words"]]
    assert [{"text": "cooking", "furigana": None}] in [word["segments"] for word in words]
    assert not any("cooking" in session.get(AudioClip, key).text for key in turn["audioKeys"])


def test_quotation_and_emoji_do_not_become_sentences():
    assert split_sentences("「何？」って！😀", "「なに？」って！😀") == [
        ("「何？」って！", "「なに？」って！")
    ]


def test_partner_ends_a_finished_scenario(learner):
    lines = (
        "サムです。",
        "カナダです。",
        "はい、学生です。",
        "お仕事は何ですか。",
        "また会いましょう。",
    )
    assert send_turns(learner, start_session(learner), *lines)["state"] == "ended"


@pytest.mark.parametrize(("jp", "status"), [("𠮟" * 300, 201), ("あ" * 301, 422), (" 　", 422)])
def test_length_limit_counts_code_points(learner, jp, status):
    assert post_turn(learner, start_session(learner), jp).status_code == status


def test_turn_40_is_corrected_and_ends_the_session(learner, model_partner):
    result = send_turns(learner, start_session(learner), *["はい。"] * 19, "楽しいでした。")
    assert (result["state"], len(result["turns"]), result["hints"]) == ("ended", 40, [])
    assert result["turns"][-1]["correction"] == "楽しかったです。"


def test_concurrent_sends_cannot_pass_the_cap(learner, model_partner):
    session_id = start_session(learner)
    send_turns(learner, session_id, *["はい。"] * 19)
    statuses = send_concurrently(learner, session_id, [uuid4() for _ in range(4)])
    assert (statuses, get_turn_count(learner, session_id)) == ([201, 409, 409, 409], 40)


def test_only_one_of_two_overlapping_sends_is_stored(learner, model_partner):
    session_id = start_session(learner)
    model_partner.before_reply = Barrier(2, timeout=20).wait
    statuses = send_concurrently(learner, session_id, [uuid4(), uuid4()])
    assert (statuses, get_turn_count(learner, session_id)) == ([201, 409], 3)


def test_overlapping_repeats_of_a_send_are_stored_once(learner, model_partner):
    session_id = start_session(learner)
    model_partner.before_reply = Barrier(2, timeout=20).wait
    statuses = send_concurrently(learner, session_id, [uuid4()] * 2)
    assert (statuses, get_turn_count(learner, session_id)) == ([201, 201], 3)


def test_ended_session_refuses_a_turn(learner):
    session_id = start_session(learner)
    learner.post(f"/sessions/{session_id}/end")
    assert post_turn(learner, session_id).json()["message"] == "This conversation has ended."


def test_repeated_send_counts_once_for_streak_and_minutes(learner, session):
    session_id, turn_id = start_session(learner), str(uuid4())
    for _ in range(2):
        set_idle_time(session, hours=3)
        post_turn(learner, session_id, id=turn_id).raise_for_status()
    today = learner.get("/today").json()
    assert (today["streak"], today["secondsToday"]) == (1, 120)


def test_opening_alone_is_not_practice(learner):
    start_session(learner)
    assert learner.get("/today").json()["streak"] == 0


@pytest.mark.parametrize(
    ("error", "status", "message"),
    [
        (PartnerBusyError, 429, "Feedback busy, try again shortly"),
        (PartnerTimeoutError, 503, "Your partner took too long to answer. Please try again."),
        (PartnerError, 503, "Your partner couldn't answer. Please try again."),
    ],
)
def test_partner_failure_stores_nothing(learner, model_partner, error, status, message):
    session_id = start_session(learner)
    model_partner.before_reply = Mock(side_effect=error)
    response = post_turn(learner, session_id)
    assert (response.status_code, response.json()["message"]) == (status, message)
    assert get_turn_count(learner, session_id) == 1


def test_partner_failure_is_logged_with_its_reason(learner, model_partner, caplog):
    model_partner.before_reply = Mock(side_effect=PartnerError("status 404"))
    post_session(learner)
    assert "The partner produced no reply: status 404" in caplog.messages


def test_model_call_past_the_concurrency_limit_is_refused(learner, model_partner, monkeypatch):
    monkeypatch.setattr("hanaseba.conversations.replies._model_call_semaphore", Semaphore(0))
    assert post_session(learner).json()["code"] == "feedback_busy"


def test_turns_are_rate_limited(learner, settings):
    settings.analysis_rate = "2/minute"
    session_id = start_session(learner)
    assert [post_turn(learner, session_id).status_code for _ in range(2)] == [201, 429]


def test_translation_is_generated_once_and_stored(learner, model_partner):
    conversation = post_session(learner).json()
    path = f"/sessions/{conversation['id']}"
    for _ in range(2):
        learner.post(f"{path}/turns/{conversation['turns'][0]['id']}/translation")
    assert learner.get(path).json()["turns"][0]["en"] == "Nice."
    assert model_partner.translation_count == 1


def test_partner_is_given_the_due_words(learner, model_partner):
    add_card(learner, "猫", "ねこ", "cat")
    start_session(learner)
    assert model_partner.requests[0].due_words == ("猫",)


def test_hints_bias_the_recogniser(learner, model_partner, session):
    attempt_id = post_recording(learner, "hai", sessionId=start_session(learner)).json()["id"]
    prompt = session.get(SpeechAttempt, UUID(attempt_id)).prompt
    assert prompt.expected_replies == ["はい。", "そうですね。"]


def test_turn_refuses_a_recording_of_another_session(learner):
    attempt_id = post_recording(learner, "hai", sessionId=start_session(learner)).json()["id"]
    assert post_turn(learner, start_session(learner), attemptId=attempt_id).status_code == 404
