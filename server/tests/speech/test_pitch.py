import numpy as np
import pytest

from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.audio import SAMPLE_RATE
from hanaseba.speech.pitch.feedback import analyse_pitch

MORA_SECONDS = 0.15


def render_contour(semitones):
    """Return a vowel-like tone with one pitch for each mora; None is a silent mora."""
    mora_sample_count = int(MORA_SECONDS * SAMPLE_RATE)
    frequencies = np.repeat([130 * 2 ** ((it or 0) / 12) for it in semitones], mora_sample_count)
    amplitudes = np.repeat([it is not None for it in semitones], mora_sample_count)
    phases = 2 * np.pi * np.cumsum(frequencies) / SAMPLE_RATE
    tone = sum(np.sin(harmonic * phases) / harmonic for harmonic in range(1, 12))
    return (0.2 * amplitudes * tone).astype(np.float32)


def list_spans(mora_count):
    return [(index * MORA_SECONDS, (index + 1) * MORA_SECONDS) for index in range(mora_count)]


def analyse_contour(semitones, text, accent):
    utterance = build_utterance(text, accent=accent)
    return analyse_pitch(render_contour(semitones), utterance, list_spans(len(semitones)))


def test_contour_is_in_semitones_from_the_median():
    feedback = analyse_contour([0, 3, 6], "桜", "さくら")

    assert [mora[2] for mora in feedback.semitones] == pytest.approx([-3, 0, 3], abs=0.3)


def test_unvoiced_mora_has_no_pitch():
    feedback = analyse_contour([4, None, 0], "待って", "ま'って")

    assert feedback.semitones[1][1:3] == [None, None]


def test_skipped_mora_has_no_pitch():
    spans = [*list_spans(2), None]

    feedback = analyse_pitch(render_contour([0, 3]), build_utterance("桜"), spans)

    assert feedback.semitones[2] == [None, None, None, None]


def test_silence_gets_no_hint():
    assert analyse_contour([None, None, None], "桜", "さくら").issues == []


@pytest.mark.parametrize(
    ("semitones", "text", "accent"),
    [([0, 4, 4], "桜", "さくら"), ([7, 2, -2], "命", "い'のち"), ([2, 7, -2], "卵", "たま'ご")],
)
def test_right_accent_gets_no_hint(semitones, text, accent):
    assert analyse_contour(semitones, text, accent).issues == []


def test_final_accent_of_a_word_on_its_own_needs_no_fall():
    assert analyse_contour([0, 4, 4], "男", "おとこ'").issues == []


def test_fall_in_an_unaccented_word_gets_a_hint():
    [issue] = analyse_contour([7, 2, -2], "桜", "さくら").issues

    assert (issue.issue_code, issue.span, issue.suggestion) == (
        "pitch_accent",
        "さ＼くら",
        "さくら",
    )


def test_missing_fall_gets_a_hint_that_names_the_high_beat():
    [issue] = analyse_contour([0, 4, 4], "命", "い'のち").issues

    assert issue.note == "Start high on い (i), then drop your voice and keep it low."


def test_hint_in_a_sentence_locates_the_noun():
    [issue] = analyse_contour(
        [1, 2, -1, 4, 4, 4, 0, -3], "この命がいい", "この/い'のちが/い'い"
    ).issues

    assert (issue.start_offset, issue.end_offset) == (2, 3)
    assert (issue.start_seconds, issue.end_seconds) == pytest.approx((0.3, 0.75))


def test_fall_one_mora_late_in_a_sentence_gets_no_hint():
    assert analyse_contour([3, 7, 0, -3, 0, -3], "命がいい", "い'のちが/い'い").issues == []


def test_rise_of_a_question_gets_no_hint():
    assert analyse_contour([0, 4, 8], "命？", "い'のち").issues == []
