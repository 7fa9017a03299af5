"""The learner's pitch contour, and a hint when an accent is clearly not the target's."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from hanaseba.issues import Issue, IssueType
from hanaseba.japanese.kana import split_morae
from hanaseba.japanese.romaji import convert_kana_to_romaji
from hanaseba.japanese.utterance import Utterance
from hanaseba.speech.audio import Samples
from hanaseba.speech.pitch.accent_check import AccentCheck, check_accents, is_isolated_word
from hanaseba.speech.pitch.accent_model import load_accent_model
from hanaseba.speech.pitch.contour import Contour, MoraSpan, measure_contour

_FALL_MARK = "＼"


@dataclass(frozen=True)
class PitchFeedback:
    semitones: list[list[float | None]]
    """For each mora of the utterance, evenly spaced F0 samples; None where unvoiced."""
    issues: list[Issue]
    """At most one: the clearest difference."""


def analyse_pitch(
    samples: Samples, utterance: Utterance, mora_spans: Sequence[MoraSpan]
) -> PitchFeedback:
    contour = measure_contour(samples, mora_spans)
    semitones = [
        [None if math.isnan(value) else round(value, 1) for value in mora]
        for mora in contour.tolist()
    ]
    return PitchFeedback(semitones, find_accent_issues(contour, utterance, mora_spans)[:1])


def find_accent_issues(
    contour: Contour, utterance: Utterance, mora_spans: Sequence[MoraSpan]
) -> list[Issue]:
    """Return the issues from the most to the least certain."""
    model = load_accent_model()
    threshold = model.word_threshold if is_isolated_word(utterance) else model.sentence_threshold
    checks = check_accents(model, contour, utterance)
    issues = []
    for check in sorted(checks, key=lambda check: check.expected_probability):
        spans = mora_spans[check.words[0].start_mora_index : check.words[-1].end_mora_index]
        spoken_spans = [span for span in spans if span is not None]
        is_different = check.spoken_position != check.expected_position
        if is_different and check.expected_probability < threshold and spoken_spans == list(spans):
            issues.append(_build_issue(check, spoken_spans[0][0], spoken_spans[-1][1]))
    return issues


def _build_issue(check: AccentCheck, start_seconds: float, end_seconds: float) -> Issue:
    morae = [mora for word in check.words for mora in split_morae(word.reading)]
    return Issue(
        type=IssueType.PRONUNCIATION,
        issue_code="pitch_accent",
        span=_mark_fall(morae, check.spoken_position),
        suggestion=_mark_fall(morae, check.expected_position),
        note=_write_note(morae, check.expected_position),
        start_offset=check.words[0].start_offset,
        end_offset=check.words[-1].end_offset,
        start_seconds=start_seconds,
        end_seconds=end_seconds,
    )


def _mark_fall(morae: Sequence[str], accent_position: int) -> str:
    mark = _FALL_MARK if accent_position else ""
    return "".join([*morae[:accent_position], mark, *morae[accent_position:]])


def _write_note(morae: Sequence[str], accent_position: int) -> str:
    if accent_position == 0:
        return "Start a little low, step up, then stay level. Don’t stress any beat."
    high_part = "".join(morae[:accent_position])
    label = f"{high_part} ({convert_kana_to_romaji(high_part)})"
    if accent_position == 1:
        return f"Start high on {label}, then drop your voice and keep it low."
    return f"Start low and step up. Stay high to the end of {label}, then drop your voice."
