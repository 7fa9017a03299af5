import shutil

import pytest

from hanaseba.catalogue.content.audio_checks import (
    assess_line,
    measure_pitch_contrast,
    meets_targets,
    synthesise_line,
)
from hanaseba.catalogue.content.checks import check_listening
from hanaseba.catalogue.content.models import Line
from hanaseba.settings import CONTENT_DIRECTORY
from hanaseba.speech.audio import decode_audio
from hanaseba.speech.intonation import measure_final_rise
from tests.factories import SPEECH_DIRECTORY


def assess_clip(analyser, clip_name, **fields):
    with (SPEECH_DIRECTORY / f"{clip_name}.flac").open("rb") as file:
        return assess_line(analyser, Line(**fields), decode_audio(file))


def test_clip_that_says_its_line_meets_the_targets(analyser):
    assessment = assess_clip(analyser, "chotto-matte-kudasai", jp="ちょっと待ってください。")

    assert (meets_targets([assessment]), list(assessment.describe_faults())) == (True, [])


def test_clip_with_a_slip_is_named_with_what_was_heard(analyser):
    assessment = assess_clip(analyser, "chotto-mate-kudasai", jp="ちょっと待ってください。")

    assert not meets_targets([assessment])
    assert "heard まて for まって" in next(assessment.describe_faults())


def test_question_that_falls_misses_the_targets(analyser):
    assessment = assess_clip(analyser, "chotto-matte", jp="ちょっと待って？")

    assert assessment.has_level_question
    assert not meets_targets([assessment])


@pytest.mark.parametrize("text", ["明日、空いてる？", "行きます？", "お名前は？"])
def test_question_rises_even_in_a_voice_that_does_not_raise_it(synthesiser, text):
    assert measure_final_rise(synthesise_line(synthesiser, Line(jp=text))) > 3


@pytest.mark.parametrize(("clip_name", "is_distinct"), [("unaccented", True), ("accented", False)])
def test_pitch_pair_is_distinct_only_if_its_contours_differ(analyser, clip_name, is_distinct):
    rain = assess_clip(analyser, "ame-accented", jp="雨が好きです。", accent="あ'めが/すき'です")
    sweet = assess_clip(
        analyser, f"ame-{clip_name}", jp="飴が好きです。", accent="あめが/すき'です"
    )

    assert (measure_pitch_contrast(rain.analysis, sweet.analysis) >= 2) == is_distinct


@pytest.mark.parametrize(
    ("old", "new", "field"),
    [
        ("accent: あ'め,", "accent: あめ,", "[0].options"),
        ("accent: あ'め,", "accent: あ'さ,", "[0].options[0].accent"),
    ],
)
def test_fault_in_a_drill_is_named_by_file_and_field(tmp_path, old, new, field):
    path = (
        shutil.copytree(CONTENT_DIRECTORY / "listening", tmp_path / "listening")
        / "pitch_accent.yaml"
    )
    path.write_text(path.read_text("utf-8").replace(old, new), "utf-8")

    [fault] = check_listening(tmp_path)

    assert (fault.file, fault.field) == ("listening/pitch_accent.yaml", field)
