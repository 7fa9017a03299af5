import shutil
import unicodedata
from pathlib import Path

import pytest

from hanaseba.catalogue.content.checks import check_course, check_units
from hanaseba.catalogue.content.faults import ContentError
from hanaseba.catalogue.content.loader import load_course, read_course_files

CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"
UNIT_FILE = "units/1-cafe/unit.yaml"
LESSON_FILE = "units/1-cafe/lessons/2-ordering.yaml"
PHRASES_FILE = "units/1-cafe/phrases.yaml"
FILES = {
    UNIT_FILE: """\
slug: cafe
title: At the café
description: Order a drink.
level: beginner
colour: orange
cover_kanji: 茶
theme_word: { word: お茶, reading: おちゃ }
""",
    LESSON_FILE: """\
slug: ordering
title: Ordering
register: polite
steps:
  - type: speak
    slug: water
    target:
      jp: 水をください。
      reading: みずをください。
      en: Water, please.
  - type: speak
    slug: reply
    cue: Say that it is tasty.
    answers:
      - jp: おいしいです。
        en: It's tasty.
      - jp: おいしいですね。
  - type: quiz
    slug: drink
    audio: { jp: ビールです。, en: It's beer. }
    question: What is it?
    choices: [Beer, Tea]
    answer_index: 0
vocabulary:
  - slug: nomu
    word: 飲む
    reading: のむ
    meanings: [drink]
    example: { jp: 飲みました。, reading: のみました。, en: I drank it. }
passage:
  title: A note
  lines: [{ jp: こんにちは。, en: Hello. }]
  questions: [{ question: What is it?, choices: [A greeting, An order], answer_index: 0 }]
""",
    PHRASES_FILE: """\
- intent: thank
  meaning: Thank you.
  casual: { jp: ありがとう。 }
  polite: { jp: ありがとうございます。 }
""",
}


@pytest.fixture
def content_directory(tmp_path):
    for name, text in FILES.items():
        (tmp_path / name).parent.mkdir(parents=True, exist_ok=True)
        (tmp_path / name).write_text(text, encoding="utf-8")
    return tmp_path


def copy_shipped_content(content_directory):
    for name in ("dialogue", "topics", "listening"):
        shutil.copytree(CONTENT_DIRECTORY / name, content_directory / name)


def list_faults(content_directory):
    return check_units(read_course_files(content_directory))


def edit_file(content_directory, name, old, new):
    assert old in FILES[name]
    (content_directory / name).write_text(FILES[name].replace(old, new, 1), encoding="utf-8")


def test_valid_course_is_counted(content_directory):
    copy_shipped_content(content_directory)

    report = check_course(content_directory)

    assert report.model_dump() == {
        "unitCount": 1,
        "lessonCount": 1,
        "phraseCount": 2,
        "vocabItemCount": 1,
        "scenarioCount": 0,
        "errors": [],
    }


def test_shipped_course_has_no_faults():
    assert check_course(CONTENT_DIRECTORY).errors == []


@pytest.mark.parametrize(
    ("old", "new", "field", "cause"),
    [
        ("      en: Water, please.\n", "", "steps[0].target.en", "required"),
        ("title: Ordering", "title: Ordering\ntitel: x", "titel", "not permitted"),
        ("title: Ordering", "title:", "title", "is empty"),
        ("type: quiz", "type: game", "steps[2]", "type must be listen"),
        ("[Beer, Tea]", "[Beer, No]", "steps[2].choices[1]", "quotation marks"),
        ("[Beer, Tea]", "[Beer, Beer]", "steps[2].choices", "duplicate choice"),
        ("answer_index: 0", "answer_index: 2", "steps[2].answer_index", "outside 0 to 1"),
        ("        en: It's tasty.\n", "", "steps[1].answers", "needs en"),
        ("みずをください", "みずください", "steps[0].target.reading", "does not fit"),
        ("      reading: みずをください。\n", "", "steps[0].target.reading", "is required"),
        (
            "水をください。\n      reading: みず",
            "김をください。\n      reading: 김",
            "steps[0].target.reading",
            "has kanji, digits or letters",
        ),
        ("jp: ビールです。", "jp: ビールです。, accent: び'る", "steps[2].audio.accent", "2 morae"),
        ("のむ\n", "のむ\n    accent_position: 3\n", "vocabulary[0].accent_position", "0 to 2"),
        ("おいしいですね。", "おいしいんだよ。", "steps[1].answers[1].jp", "register polite"),
        (
            "飲みました。, reading: のみ",
            "たべました。, reading: たべ",
            "vocabulary[0].example.jp",
            "飲む",
        ),
        ("slug: reply", "slug: water", "steps[1].slug", "duplicate step slug"),
        ("おいしいですね。", "おいしいです。", "steps[1].answers[1].jp", "duplicate answer"),
        ("title: Ordering", "title: Ordering\ntitle: Again", "", "duplicate key 'title'"),
        ("title: Ordering", "title: Ordering: tea", "", "line 2"),
        ("title: Ordering", "title:\u3000Ordering", "line 2", "full-width"),
        ("    slug: water", "\u3000\u3000slug: water", "line 6", "full-width"),
        ("    slug: water", "\tslug: water", "line 6", "tab"),
        ("register: polite", "register: ｐｏｌｉｔｅ", "register", "not 'ｐｏｌｉｔｅ'"),
    ],
)
def test_lesson_fault_names_its_file_field_and_cause(content_directory, old, new, field, cause):
    edit_file(content_directory, LESSON_FILE, old, new)

    [fault] = list_faults(content_directory)

    assert (fault.file, fault.field) == (LESSON_FILE, field)
    assert cause in fault.message


def test_polite_ending_in_a_casual_phrase_is_a_fault(content_directory):
    edit_file(content_directory, PHRASES_FILE, "ありがとう。", "たすかりました。")

    [fault] = list_faults(content_directory)

    assert (fault.file, fault.field) == (PHRASES_FILE, "[0].casual.jp")


def test_duplicates_across_files_are_reported_in_the_later_file(content_directory):
    copy_file = "units/1-cafe/lessons/3-copy.yaml"
    shutil.copy(content_directory / LESSON_FILE, content_directory / copy_file)

    faults = list_faults(content_directory)

    assert [(fault.file, fault.field) for fault in faults] == [
        (copy_file, "slug"),
        (copy_file, "vocabulary[0].slug"),
        (copy_file, "vocabulary[0].word"),
    ]


def test_scenario_of_an_unknown_unit_is_a_fault(content_directory):
    copy_shipped_content(content_directory)
    scenario_path = min((CONTENT_DIRECTORY / "scenarios").glob("*.yaml"))
    (content_directory / "scenarios").mkdir()
    shutil.copy(scenario_path, content_directory / "scenarios/1-scenario.yaml")

    [fault] = check_course(content_directory).errors

    assert (fault.file, fault.field) == ("scenarios/1-scenario.yaml", "unit")


def test_lessons_are_ordered_by_number_rather_than_by_name(content_directory):
    text = FILES[LESSON_FILE].replace("slug: ordering", "slug: paying")
    (content_directory / "units/1-cafe/lessons/10-paying.yaml").write_text(text, encoding="utf-8")

    lessons = load_course(content_directory).units[0].lessons

    assert [lesson.slug for lesson in lessons] == ["ordering", "paying"]


def test_phrase_translation_defaults_to_the_meaning_of_its_intent(content_directory):
    [intent] = load_course(content_directory).units[0].phrases

    assert [line.en for line in intent.lines_by_register.values()] == ["Thank you.", "Thank you."]


@pytest.mark.parametrize(
    "data",
    [
        FILES[LESSON_FILE].replace("\n", "\r\n").encode(),
        FILES[LESSON_FILE].encode("utf-8-sig"),
        unicodedata.normalize("NFD", FILES[LESSON_FILE]).encode(),
        FILES[LESSON_FILE].replace("ください。\n", "ください。\u3000\n").encode(),
        FILES[LESSON_FILE].replace("polite\n", "polite\u3000\n").encode(),
        FILES[LESSON_FILE].replace("answer_index: 0\n", "answer_index: 0\u3000\n").encode(),
        FILES[LESSON_FILE].replace("をください", "を\u3000ください").encode(),
    ],
    ids=[
        "crlf",
        "byte-order-mark",
        "decomposed-kana",
        "trailing-full-width-space",
        "space-after-choice",
        "space-after-number",
        "space-in-japanese",
    ],
)
def test_file_as_editors_save_it_loads_the_same(content_directory, data):
    expected = load_course(content_directory)
    (content_directory / LESSON_FILE).write_bytes(data)

    assert load_course(content_directory) == expected


def test_file_in_another_encoding_names_the_cause(content_directory):
    (content_directory / LESSON_FILE).write_bytes(FILES[LESSON_FILE].encode("shift_jis"))

    with pytest.raises(ContentError, match=r"2-ordering\.yaml: is not UTF-8"):
        load_course(content_directory)


def test_missing_file_is_a_fault(content_directory):
    (content_directory / PHRASES_FILE).unlink()

    with pytest.raises(ContentError, match=r"phrases\.yaml: cannot be read"):
        load_course(content_directory)


def test_directory_without_units_is_a_fault(tmp_path):
    with pytest.raises(ContentError, match="units: is missing or empty"):
        load_course(tmp_path)
