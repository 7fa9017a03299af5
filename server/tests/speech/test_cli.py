import json
import shutil

import pytest
from typer.testing import CliRunner

from dev.settings import PACKAGED_MODEL_PATH
from hanaseba.cli import app
from tests.speech.clips import CLIP_DIRECTORY


def run_analyse(manifest_path, model_path=str(PACKAGED_MODEL_PATH)):
    environment = {"HANASEBA_ACOUSTIC_MODEL_PATH": model_path}
    return CliRunner().invoke(app, ["speech", "analyse", str(manifest_path)], env=environment)


@pytest.fixture(scope="module")
def manifest_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("manifest")
    shutil.copy(CLIP_DIRECTORY / "chotto-mate-kudasai.flac", directory / "slip.flac")
    path = directory / "manifest.tsv"
    path.write_text(
        "audio_path\ttarget_text\n"
        "missing.flac\tはい\n"
        "slip.flac\tちょっと待ってください。\n"
        "manifest.tsv\tはい\n"
        "slip.flac\t。\n",
        encoding="utf-8",
    )
    return path


@pytest.fixture(scope="module")
def results(manifest_path):
    return [json.loads(line) for line in run_analyse(manifest_path).stdout.splitlines()]


def test_each_row_prints_one_line_in_order(results):
    paths = [result["audioPath"] for result in results]

    assert paths == ["missing.flac", "slip.flac", "manifest.tsv", "slip.flac"]


def test_analysed_row_has_the_documented_keys(results):
    assert list(results[1]) == [
        "audioPath",
        "transcript",
        "score",
        "issues",
        "audioSeconds",
        "processingSeconds",
    ]


def test_issues_have_the_shape_of_the_api(results):
    issue = results[1]["issues"][0]

    assert (issue["type"], issue["issueCode"]) == ("pronunciation", "geminate")


@pytest.mark.parametrize(
    ("index", "cause"), [(0, "No such file"), (2, "not readable"), (3, "nothing to pronounce")]
)
def test_row_that_cannot_be_analysed_names_the_cause(results, index, cause):
    assert cause in results[index]["error"]


def test_missing_model_names_its_environment_variable(manifest_path):
    assert "HANASEBA_ACOUSTIC_MODEL_PATH" in run_analyse(manifest_path, model_path=None).stderr


def test_file_that_is_not_the_model_is_refused(manifest_path):
    result = run_analyse(manifest_path, model_path=str(manifest_path))

    assert (result.exit_code, "not the acoustic model" in result.stderr) == (1, True)
