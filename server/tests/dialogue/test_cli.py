import json

from typer.testing import CliRunner

from hanaseba.cli import app


def run_chat(*arguments, lines=""):
    return CliRunner().invoke(app, ["conversation", "chat", *arguments], input=lines)


def test_chat_prints_the_opening_and_one_line_for_each_reply():
    result = run_chat(
        "--scenario", "cafe-order", "--register", "polite", lines="\n紅茶をください\r\n"
    )
    assert [json.loads(line) for line in result.stdout.splitlines()][1:] == [
        {
            "jp": "紅茶ですね。店内ですか、お持ち帰りですか。",
            "reading": "こうちゃですね。てんないですか、おもちかえりですか。",
            "en": "Tea, certainly. To have here or to take away?",
            "correction": None,
        }
    ]


def test_chat_prints_the_correction_of_the_learners_line():
    result = run_chat("--scenario", "free_chat", "--register", "casual", lines="楽しいだった\n")
    assert json.loads(result.stdout.splitlines()[1])["correction"] == "楽しかった"


def test_line_over_the_limit_is_skipped_with_a_message():
    result = run_chat("--scenario", "cafe-order", lines="あ" * 301)
    assert result.stderr == "Skipped 301 characters; the limit is 300.\n"


def test_unknown_scenario_is_a_usage_error():
    assert run_chat("--scenario", "moon-landing").exit_code == 2
