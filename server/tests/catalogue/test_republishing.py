"""What learners see after a committed publish of changed content."""

import shutil

import pytest

from hanaseba.attempts import speaking_totals
from hanaseba.catalogue.publishing import publish_course
from tests.factories import COURSE_DIRECTORY, PAID_LESSON_ID, PAID_STEP, post_attempt
from tests.insights.helpers import add_recording
from tests.reviews.helpers import build_grade, list_cards, sync_grades

LESSON_FILE = "units/2-paid/lessons/2-paid.yaml"
COMPLETION = {"lessonId": PAID_LESSON_ID, "state": "completed", "stepIndex": 1}


@pytest.fixture
def publish_change(services, tmp_path):
    """Publishes a copy of the course after change(lesson_path), and restores it afterwards."""

    def publish_directory(content_directory):
        with services.session_factory.begin() as session:
            publish_course(session, content_directory=content_directory, force=True)

    def publish_change(change):
        course = shutil.copytree(COURSE_DIRECTORY, tmp_path / "course")
        change(course / LESSON_FILE)
        publish_directory(course)

    yield publish_change
    publish_directory(COURSE_DIRECTORY)


def edit_meaning(path):
    text = path.read_text("utf-8")
    path.write_text(text.replace("meanings: [", "meanings: [edited, "), "utf-8")


def move_first(path):
    path.rename(path.with_name("0-first.yaml"))


def move_to_free_unit(path):
    path.rename(path.parents[2] / "1-free" / "lessons" / path.name)


def retire_lesson(path):
    path.unlink()


def load_records(learner):
    cards = [(card["id"], card["reps"], card["dueAt"]) for card in list_cards(learner)]
    return learner.get("/progress").json(), cards


def list_paid_unit_titles(learner):
    return [lesson["title"] for lesson in learner.get("/catalogue/units").json()[1]["lessons"]]


@pytest.mark.parametrize(
    "change",
    [pytest.param(lambda path: None, id="repeat"), edit_meaning, move_first, retire_lesson],
)
def test_publish_keeps_progress_and_cards(subscriber, publish_change, change):
    post_attempt(subscriber, typedText="コーヒーをお願いします", **PAID_STEP).raise_for_status()
    subscriber.put("/progress", json=COMPLETION).raise_for_status()
    sync_grades(subscriber, build_grade(list_cards(subscriber)[0]["id"], "good"))
    records = load_records(subscriber)
    publish_change(change)
    assert load_records(subscriber) == records


def test_card_is_found_by_its_edited_meaning(subscriber, publish_change):
    subscriber.put("/progress", json=COMPLETION)
    publish_change(edit_meaning)
    assert len(list_cards(subscriber, search="edited")) == 1


def test_queued_progress_of_a_retired_lesson_still_syncs(subscriber, publish_change):
    publish_change(retire_lesson)
    assert subscriber.put("/progress", json=COMPLETION).json()["state"] == "completed"


def test_course_list_follows_a_publish(learner, publish_change):
    titles = list_paid_unit_titles(learner)
    publish_change(move_first)
    assert list_paid_unit_titles(learner) == titles[::-1]


@pytest.mark.parametrize(
    ("change", "expected_scores"),
    [(move_to_free_unit, [("free", 70)]), (retire_lesson, [("free", 80), ("paid", 60)])],
)
def test_summed_scores_count_in_their_lessons_current_theme(
    subscriber, publish_change, monkeypatch, change, expected_scores
):
    monkeypatch.setattr(speaking_totals, "MIN_BATCH_SIZE", 1)
    add_recording(subscriber, score=60, **PAID_STEP)
    add_recording(subscriber, score=80)

    publish_change(change)

    themes = subscriber.get("/insights").json()["themes"]
    assert [(theme["theme"], theme["averageScore"]) for theme in themes] == expected_scores
