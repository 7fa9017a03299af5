"""Runs the speech analyser and validates what it returns."""

import logging
from collections.abc import Sequence
from typing import Protocol

from pydantic import ValidationError

from hanaseba.attempts.schemas import AttemptOutcome, AttemptResult, Prompt
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.utterance import build_utterance
from hanaseba.japanese.variants import annotate_variant
from hanaseba.speech.analysis import AnalysisOutcome, SpeechAnalysis, SpeechTarget
from hanaseba.speech.audio import Samples

logger = logging.getLogger(__name__)

ANALYSER_CALL_COUNT = 2


class Analyser(Protocol):
    def analyse_speech(
        self, samples: Samples, targets: Sequence[SpeechTarget], expected_replies: Sequence[str]
    ) -> SpeechAnalysis: ...


class MalformedAnalysisError(Exception):
    pass


def analyse_samples(analyser: Analyser, samples: Samples, prompt: Prompt) -> AttemptResult:
    """Malformed output is retried once, then raises MalformedAnalysisError."""
    for _ in range(ANALYSER_CALL_COUNT):
        try:
            output = analyser.analyse_speech(samples, prompt.targets, prompt.expected_replies)
            return _convert_analysis(_validate_analysis(output, prompt), prompt)
        except (ValidationError, MalformedAnalysisError) as error:
            # The exception's text would quote what the learner said.
            logger.warning("Analyser output is malformed: %s", type(error).__name__)
    raise MalformedAnalysisError(f"output was malformed {ANALYSER_CALL_COUNT} times")


def _validate_analysis(output: SpeechAnalysis, prompt: Prompt) -> SpeechAnalysis:
    # pydantic does not revalidate an instance, whose fields can be assigned after construction.
    fields = SpeechAnalysis.model_validate(output).model_dump(warnings=False)
    analysis = SpeechAnalysis.model_validate(fields)
    if analysis.target_index not in (None, *range(len(prompt.targets))):
        raise MalformedAnalysisError(f"target_index {analysis.target_index} is out of range")
    return analysis


def _convert_analysis(analysis: SpeechAnalysis, prompt: Prompt) -> AttemptResult:
    # An unmatched answer to an open question may be right; it is scored once confirmed as text.
    is_scored = analysis.outcome is AnalysisOutcome.MATCHED or (
        analysis.outcome is AnalysisOutcome.UNMATCHED and not prompt.is_open_ended
    )
    return AttemptResult(
        outcome=AttemptOutcome(analysis.outcome),
        transcript=analysis.transcript,
        annotated_transcript=_annotate_transcript(analysis, prompt),
        score=min(100, max(0, analysis.score)) if is_scored else None,
        issues=analysis.issues,
        morae=analysis.morae,
        audio_seconds=analysis.audio_seconds,
        target_index=analysis.target_index,
    )


def _annotate_transcript(analysis: SpeechAnalysis, prompt: Prompt) -> AnnotatedText | None:
    if not analysis.transcript:
        return None
    if analysis.outcome is not AnalysisOutcome.MATCHED or analysis.target_index is None:
        return annotate_text(analysis.transcript)
    target = prompt.targets[analysis.target_index]
    return annotate_variant(analysis.transcript, build_utterance(target.text, target.reading))
