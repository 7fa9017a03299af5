from itertools import permutations

import pytest

from tests.factories import (
    FREE_LESSON_ID,
    QUIZ_STEP_ID,
    REPEAT_STEP,
    RESPOND_STEP,
    format_time,
    post_attempt,
    post_recording,
)


def save_progress(learner, **fields):
    body = {"lessonId": FREE_LESSON_ID, "state": "in_progress", "stepIndex": 1, **fields}
    return learner.put("/progress", json=body).json()


def build_quiz_answer(choice_index, minutes):
    time = format_time(minutes=minutes)
    return {"stepId": QUIZ_STEP_ID, "choiceIndex": choice_index, "answeredAt": time}


def test_score_is_null_while_nothing_is_scored(learner):
    assert save_progress(learner)["score"] is None


def test_score_is_null_while_the_only_recording_is_being_analysed(learner):
    post_recording(learner, **REPEAT_STEP).raise_for_status()
    assert save_progress(learner)["score"] is None


def test_recording_that_is_being_analysed_does_not_lower_the_score(learner):
    post_recording(learner, **REPEAT_STEP).raise_for_status()
    post_attempt(learner, typedText="私は友達に会います。", **RESPOND_STEP)
    assert save_progress(learner)["score"] == 100


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_writes_give_the_same_result_in_any_order(learner, order):
    writes = [
        {"stepIndex": 3, "quizAnswers": [build_quiz_answer(0, -30)]},
        {"stepIndex": 6, "state": "completed"},
        {"stepIndex": 2, "quizAnswers": [build_quiz_answer(1, -10)]},
    ]
    for index in order:
        save_progress(learner, **writes[index], updatedAt=format_time(minutes=10 * index - 30))
    [progress] = learner.get("/progress").json()
    assert (progress["state"], progress["stepIndex"], progress["score"]) == ("completed", 2, 0)


def test_future_timestamp_does_not_block_later_writes(learner):
    save_progress(learner, stepIndex=4, updatedAt=format_time(days=365))
    assert save_progress(learner, stepIndex=2)["stepIndex"] == 2


def test_score_averages_best_attempts_and_quizzes(learner):
    save_progress(learner, quizAnswers=[build_quiz_answer(0, -1)])
    post_attempt(learner, typedText="ちょっと待ってください", **REPEAT_STEP)
    post_attempt(learner, typedText="私は友達に会います", **RESPOND_STEP)
    post_attempt(learner, typedText="私は友達を会います", **RESPOND_STEP)
    assert learner.get("/progress").json()[0]["score"] == 67


def test_progress_is_private_to_its_owner(learner, subscriber):
    save_progress(learner)
    assert subscriber.get("/progress").json() == []
