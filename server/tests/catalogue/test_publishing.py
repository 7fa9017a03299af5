import shutil
from uuid import UUID

import pytest

from hanaseba.catalogue.content.faults import ContentError
from hanaseba.catalogue.models import Lesson
from hanaseba.catalogue.publishing import publish_course
from hanaseba.catalogue.schemas import LessonResponse, UnitResponse
from hanaseba.media.clips import ClipSpec
from hanaseba.media.native import store_native_recording
from tests.factories import COURSE_DIRECTORY, FREE_LESSON_ID, PAID_LESSON_ID, SPEECH_DIRECTORY


@pytest.fixture
def course(tmp_path):
    return shutil.copytree(COURSE_DIRECTORY, tmp_path / "course")


def edit_paid_lesson(course, old_text, new_text):
    path = course / "units/2-paid/lessons/2-paid.yaml"
    path.write_text(path.read_text("utf-8").replace(old_text, new_text), "utf-8")


def load_paid_lesson(session):
    session.expire_all()
    return session.get_one(Lesson, UUID(PAID_LESSON_ID))


def test_lesson_has_its_steps_in_authored_order(learner):
    steps = learner.get(f"/lessons/{FREE_LESSON_ID}").json()["steps"]
    expected_types = ["speak", "speak", "quiz", "listen", "grammar", "vocab"]
    assert [step["type"] for step in steps] == expected_types


def test_vocabulary_has_its_pitch(learner):
    [item] = learner.get(f"/lessons/{FREE_LESSON_ID}").json()["vocabulary"]
    assert item["pitch"] == [{"kana": "あ", "isHigh": True}, {"kana": "め", "isHigh": False}]


def test_passed_through_lesson_equals_the_declared_model(learner, session):
    model = LessonResponse.model_validate(session.get_one(Lesson, UUID(FREE_LESSON_ID)))
    assert learner.get(f"/lessons/{FREE_LESSON_ID}").json() == model.model_dump(mode="json")


def test_passed_through_units_equal_the_declared_model(learner):
    units = learner.get("/catalogue/units").json()
    assert [UnitResponse.model_validate(unit).model_dump(mode="json") for unit in units] == units


def test_unchanged_course_is_not_published_again(session):
    assert publish_course(session, content_directory=COURSE_DIRECTORY) is False


def test_forced_publish_keeps_the_content_version(session):
    version = load_paid_lesson(session).content_version
    publish_course(session, content_directory=COURSE_DIRECTORY, force=True)
    assert load_paid_lesson(session).content_version == version


def test_edit_changes_the_content_version(session, course):
    version = load_paid_lesson(session).content_version
    edit_paid_lesson(course, "Coffee, please.", "A coffee, please.")
    publish_course(session, content_directory=course)
    assert load_paid_lesson(session).content_version != version


def test_reordered_lesson_keeps_its_id(session, course):
    lessons = course / "units/2-paid/lessons"
    (lessons / "2-paid.yaml").rename(lessons / "0-renamed.yaml")
    publish_course(session, content_directory=course)
    assert load_paid_lesson(session).order == 1


def test_removed_lesson_is_retired(session, course):
    (course / "units/2-paid/lessons/2-paid.yaml").unlink()
    publish_course(session, content_directory=course)
    assert load_paid_lesson(session).is_retired is True


def test_duplicate_slug_is_refused(session, course):
    edit_paid_lesson(course, "slug: paid\n", "slug: trial\n")
    with pytest.raises(ContentError, match=r"2-paid\.yaml: slug: duplicate lesson slug 'trial'"):
        publish_course(session, content_directory=course)


def test_reading_that_does_not_fit_is_refused_with_its_field(session, course):
    edit_paid_lesson(course, "コーヒーをおねがいします。", "こんにちは")
    with pytest.raises(ContentError, match=r"2-paid\.yaml: steps\[0\]\.target\.reading"):
        publish_course(session, content_directory=course)


def test_native_recording_replaces_the_synthetic_clip(session, services):
    spec = ClipSpec("コーヒーをお願いします。", "コーヒーをおねがいします。")
    audio_path = SPEECH_DIRECTORY / "koohii-o-onegai-shimasu.flac"
    key = store_native_recording(session, services.media_storage, spec=spec, audio_path=audio_path)
    publish_course(session, content_directory=COURSE_DIRECTORY)
    line = load_paid_lesson(session).steps[0].answers[0]
    assert (line.audio_key, line.is_synthetic) == (key, False)
