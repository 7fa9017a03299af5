from uuid import uuid4

from tests.factories import FREE_LESSON_ID, format_time


def add_card(learner, word="学校", reading="がっこう", meaning="school"):
    card_id = str(uuid4())
    body = {"word": word, "reading": reading, "meaning": meaning}
    learner.put(f"/review/cards/{card_id}", json=body).raise_for_status()
    return card_id


def complete_lesson(learner):
    body = {"lessonId": FREE_LESSON_ID, "state": "completed", "stepIndex": 6}
    learner.put("/progress", json=body).raise_for_status()


def build_grade(card_id, grade, **offset):
    return {
        "id": str(uuid4()),
        "cardId": card_id,
        "grade": grade,
        "gradedAt": format_time(**offset),
    }


def sync_grades(learner, *grades):
    return learner.post("/review/sync", json={"grades": grades})


def list_cards(learner, **fields):
    return learner.post("/review/cards/search", json=fields).json()["items"]
