import shutil

import pytest

from hanaseba.dialogue.checks import check_dialogue_content
from hanaseba.settings import CONTENT_DIRECTORY

SCENARIO_FILE = "scenarios/03-cafe-order.yaml"
SILENT_PERSONA = "{name: Yui, voice: female, description: Test, answers: [], opinions: []}"


@pytest.fixture
def check_edited_scenario(tmp_path):
    """Check a content directory with only the café scenario, after one replacement in it."""

    def check(old_text, new_text):
        shutil.copytree(CONTENT_DIRECTORY / "dialogue", tmp_path / "dialogue")
        # The shipped persona recalls slots that only the topics define.
        (tmp_path / "dialogue/persona.yaml").write_text(SILENT_PERSONA)
        (tmp_path / "scenarios").mkdir()
        text = (CONTENT_DIRECTORY / SCENARIO_FILE).read_text(encoding="utf-8")
        (tmp_path / SCENARIO_FILE).write_text(text.replace(old_text, new_text), encoding="utf-8")
        faults = check_dialogue_content(tmp_path, ["eating-out"])
        return [(fault.field, fault.message) for fault in faults]

    return check


def test_hint_that_is_not_understood_is_reported(check_edited_scenario):
    faults = check_edited_scenario("紅茶をください。 |", "さようなら。 |")
    assert faults[0] == ("states.drink.hints[1]", "さようなら。 matches no rule")


def test_unreachable_goal_is_reported(check_edited_scenario):
    assert check_edited_scenario("        goal: pay\n", "") == [
        ("goals", "no sequence of hints completes all the goals and reaches the end")
    ]


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected"),
    [
        ("unit: eating-out", "unit: dining", ("unit", "'dining' is not defined")),
        ("next: pay", "next: till", ("states.cake.replies[0].next", "'till' is not defined")),
        (
            "when: $drink",
            "when: $potion",
            ("states.drink.replies[0].when", "the slot $potion is not defined"),
        ),
        (
            "$drinkですね",
            "$potionですね",
            ("states.drink.replies[0].say[0]", "$potion is not defined"),
        ),
    ],
)
def test_undefined_name_is_reported_with_its_field(
    check_edited_scenario, old_text, new_text, expected
):
    assert check_edited_scenario(old_text, new_text)[0] == expected


def test_line_without_a_translation_is_reported(check_edited_scenario):
    assert check_edited_scenario(" | Welcome.", "") == [
        ("opening[0]", "expected 'Japanese | English', got 'いらっしゃいませ。'")
    ]


def test_reading_of_only_the_last_kanji_of_a_run_is_reported(check_edited_scenario):
    assert check_edited_scenario("いらっしゃいませ。 |", "37度5分《ぶ》です。 |") == [
        ("opening[0]", "the reading ぶ is too short: it replaces all of 37度5分")
    ]
