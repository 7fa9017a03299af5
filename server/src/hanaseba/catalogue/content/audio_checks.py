"""Gives the synthetic audio of the content the test that a learner's recording gets."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np

from hanaseba.catalogue.content.models import Line
from hanaseba.japanese.utterance import Utterance, build_utterance
from hanaseba.speech.analyser import SpeechAnalyser
from hanaseba.speech.analysis import MoraFeedback, MoraVerdict, SpeechAnalysis, SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.encoding import resample_audio
from hanaseba.speech.intonation import measure_final_rise
from hanaseba.speech.synthesis import SYNTHESIS_SAMPLE_RATE, Synthesiser

MIN_SCORE = 90
MIN_PASSING_SHARE = 0.97
MAX_PITCH_HINT_SHARE = 0.1
# A whole tone, which is well above the pitch tracker's error on synthetic speech.
MIN_AUDIBLE_SEMITONES = 2.0
# Half of the synthesiser's shortest pause after a question.
_HALF_PAUSE_SECONDS = 0.12
# Longer than most morae, and shorter than a mora with that pause.
_LAST_MORA_SECONDS = 0.3


@dataclass(frozen=True)
class LineAssessment:
    line: Line
    analysis: SpeechAnalysis
    question_rises: list[float]
    """In semitones, for each ？ of the line that does not follow か."""

    @property
    def is_passing(self) -> bool:
        return self.analysis.score >= MIN_SCORE

    @property
    def has_pitch_hint(self) -> bool:
        return any(issue.issue_code == "pitch_accent" for issue in self.analysis.issues)

    @property
    def has_level_question(self) -> bool:
        return any(rise < MIN_AUDIBLE_SEMITONES for rise in self.question_rises)

    def describe_faults(self) -> Iterator[str]:
        if not self.is_passing or self.has_pitch_hint:
            slips = "".join(f"; heard {it.span} for {it.suggestion}" for it in self.analysis.issues)
            yield f"「{self.line.jp}」 ({self.line.voice}) scores {self.analysis.score}{slips}"
        if self.has_level_question:
            yield f"「{self.line.jp}」 ({self.line.voice}) does not rise at its ？"


def synthesise_line(synthesiser: Synthesiser, line: Line) -> Samples:
    samples = synthesiser.synthesise_speech(_build_line_utterance(line), line.voice)
    return resample_audio(samples, SYNTHESIS_SAMPLE_RATE, SAMPLE_RATE)


def assess_line(analyser: SpeechAnalyser, line: Line, samples: Samples) -> LineAssessment:
    target = SpeechTarget(text=line.jp, reading=line.reading, accent=line.accent)
    analysis = analyser.analyse_speech(samples, [target])
    utterance = _build_line_utterance(line)
    rises = []
    for index, phrase in enumerate(utterance.phrases):
        if phrase.is_question and utterance.morae[phrase.end_mora_index - 1].kana != "か":
            is_last = index == len(utterance.phrases) - 1
            end = len(samples) if is_last else _find_phrase_end(analysis, index)
            rises.append(measure_final_rise(samples[:end]))
    return LineAssessment(line, analysis, rises)


def measure_pitch_contrast(first: SpeechAnalysis, second: SpeechAnalysis) -> float:
    """Return the semitones by which two recordings differ as their accents should.

    In the phrases whose accents differ, this is the gap between them on the morae where first
    should be highest against second, less the gap where it should be lowest. It is 0 if too little
    of them is voiced to tell.
    """
    gaps_by_level: dict[int, list[float]] = {}
    pairs = list(zip(_list_target_morae(first), _list_target_morae(second), strict=False))
    phrase_indices = {mora.phrase_index for mora, other in pairs if mora.is_high != other.is_high}
    for mora, other in pairs:
        semitones, other_semitones = _list_voiced(mora), _list_voiced(other)
        if mora.phrase_index in phrase_indices and semitones and other_semitones:
            gap = float(np.mean(semitones) - np.mean(other_semitones))
            gaps_by_level.setdefault(mora.is_high - other.is_high, []).append(gap)
    if not gaps_by_level:
        return 0.0
    highest, lowest = gaps_by_level[max(gaps_by_level)], gaps_by_level[min(gaps_by_level)]
    return float(np.mean(highest) - np.mean(lowest))


def meets_targets(assessments: Sequence[LineAssessment]) -> bool:
    return (
        sum(it.is_passing for it in assessments) >= MIN_PASSING_SHARE * len(assessments)
        and sum(it.has_pitch_hint for it in assessments) <= MAX_PITCH_HINT_SHARE * len(assessments)
        and not any(it.has_level_question for it in assessments)
    )


def summarise_assessments(assessments: Sequence[LineAssessment]) -> str:
    passing_count = sum(it.is_passing for it in assessments)
    hint_count = sum(it.has_pitch_hint for it in assessments)
    rises = [rise for it in assessments for rise in it.question_rises]
    rising_count = sum(rise >= MIN_AUDIBLE_SEMITONES for rise in rises)
    return (
        f"{len(assessments)} lines: {passing_count} ({passing_count / len(assessments):.1%}) score "
        f"{MIN_SCORE} or more, {hint_count} ({hint_count / len(assessments):.1%}) get a pitch "
        f"hint, {rising_count} of {len(rises)} questions rise"
    )


def _build_line_utterance(line: Line) -> Utterance:
    return build_utterance(line.jp, line.reading, line.accent)


def _find_phrase_end(analysis: SpeechAnalysis, phrase_index: int) -> int:
    """Return a sample index in the pause after a phrase.

    The alignment gives the pause to the mora on either side of it, which makes one of the two
    estimates too early.
    """
    starts = [mora.start_seconds for mora in analysis.morae if mora.phrase_index == phrase_index]
    next_starts = [it.start_seconds for it in analysis.morae if it.phrase_index > phrase_index]
    seconds = max(
        max(starts, default=0) + _LAST_MORA_SECONDS,
        min(next_starts, default=0) - _HALF_PAUSE_SECONDS,
    )
    return round(seconds * SAMPLE_RATE)


def _list_target_morae(analysis: SpeechAnalysis) -> list[MoraFeedback]:
    return [mora for mora in analysis.morae if mora.verdict is not MoraVerdict.INSERTED]


def _list_voiced(mora: MoraFeedback) -> list[float]:
    return [value for value in mora.semitones if value is not None]
