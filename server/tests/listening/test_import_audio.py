import shutil
import wave

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.databases import create_database, drop_database
from hanaseba.catalogue.cli import app
from hanaseba.catalogue.models import VocabItem
from hanaseba.database import create_session_factory
from hanaseba.media.models import NativeRecording
from hanaseba.settings import CONTENT_DIRECTORY
from tests.factories import COURSE_DIRECTORY, SPEECH_DIRECTORY

RAIN_PATH = SPEECH_DIRECTORY / "ame-accented.flac"


@pytest.fixture(scope="module")
def environment(database_url, tmp_path_factory):
    """The command commits, so it gets a database of its own."""
    directory = tmp_path_factory.mktemp("import")
    shutil.copytree(COURSE_DIRECTORY, directory / "content")
    shutil.copytree(CONTENT_DIRECTORY / "listening", directory / "content/listening")
    url = f"{database_url}_import"
    try:
        create_database(url)
        yield {
            "HANASEBA_DATABASE_URL": url,
            "HANASEBA_MEDIA_DIRECTORY": str(directory / "media"),
            "HANASEBA_CONTENT_DIRECTORY": str(directory / "content"),
        }
    finally:
        drop_database(url)


def import_audio(environment, *arguments):
    return CliRunner().invoke(app, ["import-audio", *map(str, arguments)], env=environment)


def test_recording_replaces_the_synthetic_voice_of_a_published_word(environment):
    result = import_audio(environment, RAIN_PATH, "--text", "雨")

    with create_session_factory(environment["HANASEBA_DATABASE_URL"])() as session:
        line = session.scalars(select(VocabItem).filter_by(word="雨")).one().line
        assert line.audio_key in session.scalars(select(NativeRecording.key))
    assert (result.exit_code, line.is_synthetic) == (0, False)


def test_manifest_rows_are_imported_past_a_missing_file(environment, tmp_path):
    shutil.copy(RAIN_PATH, tmp_path / "a.flac")
    (tmp_path / "manifest.tsv").write_text(
        "audio_path\ttarget_text\ttarget_reading\nb.flac\t猫\tねこ\na.flac\t雨\tあめ\n",
        encoding="utf-8",
    )

    result = import_audio(environment, tmp_path)

    assert result.exit_code == 1
    assert "b.flac: " in result.output
    assert "Imported 1 of 2 recordings; 1 match" in result.output


def test_file_names_stand_in_for_a_manifest(environment, tmp_path):
    shutil.copy(RAIN_PATH, tmp_path / "ビール【びーる】.flac")

    assert "Imported 1 of 1 recordings; 1 match" in import_audio(environment, tmp_path).output


def test_silent_recording_is_refused(environment, tmp_path):
    with wave.open(str(tmp_path / "a.wav"), "wb") as file:
        file.setparams((1, 2, 16_000, 0, "NONE", ""))
        file.writeframes(bytes(32_000))

    assert "is silent" in import_audio(environment, tmp_path / "a.wav", "--text", "雨").output


@pytest.mark.parametrize(
    ("arguments", "cause"),
    [
        ((), "is required for a single file"),
        (("--text", "鰐"), "its reading must be given"),
        (("--text", "雨です", "--reading", "あめ"), "does not fit"),
    ],
)
def test_unusable_text_is_refused_with_its_cause(environment, arguments, cause):
    result = import_audio(environment, RAIN_PATH, *arguments)

    assert result.exit_code != 0
    assert cause in result.output
