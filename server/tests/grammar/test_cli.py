import json

import pytest
from typer.testing import CliRunner

from hanaseba.grammar.cli import app


@pytest.fixture
def run_check(tmp_path):
    def run(content, *options):
        path = tmp_path / "sentences.txt"
        path.write_bytes(content)
        return CliRunner().invoke(app, [str(path), *options])

    return run


def parse_lines(result):
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_each_input_line_gives_one_json_line(run_check):
    result = run_check("明日行く。\n\n元気です。".encode(), "--register", "polite")

    assert [(line["text"], line["correction"]) for line in parse_lines(result)] == [
        ("明日行く。", "明日行きます。"),
        ("", ""),
        ("元気です。", "元気です。"),
    ]


def test_mixed_register_raises_no_register_issue(run_check):
    result = run_check("明日行く。\n明日行きます。\n".encode(), "--register", "mixed")

    assert [line["issues"] for line in parse_lines(result)] == [[], []]


def test_byte_order_mark_and_windows_line_endings_are_not_text(run_check):
    result = run_check("\ufeff元気です。\r\nはい。\r\n".encode())

    assert [line["text"] for line in parse_lines(result)] == ["元気です。", "はい。"]


@pytest.mark.parametrize("encoding", ["shift_jis", "utf-16"])
def test_other_encoding_is_refused_with_the_cause(run_check, encoding):
    result = run_check("元気です。".encode(encoding))

    assert (result.exit_code, result.stdout) == (2, "")
    assert "UTF-8" in result.stderr


def test_line_past_the_limit_is_named(run_check):
    result = run_check(("はい\n" + "あ" * 2001).encode())

    assert result.exit_code == 2
    assert "line 2" in result.stderr
