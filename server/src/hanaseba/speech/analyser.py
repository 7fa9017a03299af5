"""The speech analyser's entry point."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np

from hanaseba.speech.acoustic_model import AcousticModel, convert_frame_to_seconds
from hanaseba.speech.alignment import Alignment, align_morae
from hanaseba.speech.analysis import AnalysisOutcome, MoraFeedback, SpeechAnalysis, SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.mora_feedback import list_spoken_morae
from hanaseba.speech.scoring import compute_match, compute_score
from hanaseba.speech.search import build_trellis
from hanaseba.speech.slip_detection import find_suspects
from hanaseba.speech.timeline import Timeline
from hanaseba.speech.voice_activity import has_speech_dynamics
from hanaseba.speech.word_feedback import (
    describe_skipped_words,
    describe_slip,
    list_spoken_words,
    write_transcript,
)
from hanaseba.speech.word_matching import match_words

_MIN_MATCH = 0.35


class SpeechAnalyser:
    def __init__(self, model_path: Path) -> None:
        self._model = AcousticModel(model_path)

    def analyse_speech(
        self,
        samples: Samples,
        targets: Sequence[SpeechTarget],
        expected_replies: Sequence[str] = (),
    ) -> SpeechAnalysis:
        """Judges samples against the closest of targets, or transcribes them if there is none."""
        if not has_speech_dynamics(samples):
            return _build_unscored_analysis(AnalysisOutcome.NO_SPEECH, samples)
        log_probabilities = self._model.compute_log_probabilities(samples)
        if not targets:
            return _build_unscored_analysis(AnalysisOutcome.FREE_SPEECH, samples)
        timeline = Timeline(
            np.array([*map(convert_frame_to_seconds, range(len(log_probabilities)))])
        )
        trellis = build_trellis(log_probabilities)
        matches = [match_words(trellis, target) for target in targets]
        index = max(range(len(matches)), key=lambda index: matches[index].search_score)
        if matches[index].spoken_mora_indices:
            alignment = align_morae(trellis, matches[index])
            if compute_match(alignment) >= _MIN_MATCH:
                return _judge_alignment(alignment, index, samples, timeline)
        return _build_unscored_analysis(AnalysisOutcome.UNMATCHED, samples, target_index=index)


def _judge_alignment(
    alignment: Alignment, target_index: int, samples: Samples, timeline: Timeline
) -> SpeechAnalysis:
    suspects = find_suspects(alignment)
    slips = [suspect.edit for suspect in suspects if suspect.confidence > 0]
    morae = list_spoken_morae(alignment, slips)
    words = list_spoken_words(alignment.utterance, morae)
    return SpeechAnalysis(
        outcome=AnalysisOutcome.MATCHED,
        transcript=write_transcript(words),
        score=compute_score(compute_match(alignment), suspects),
        issues=[
            *describe_skipped_words(alignment, words, timeline),
            *(describe_slip(slip, alignment, words, timeline) for slip in slips),
        ],
        target_index=target_index,
        morae=[
            MoraFeedback(
                kana=spoken.kana,
                recognised_kana=spoken.recognised_kana,
                verdict=spoken.verdict,
                phrase_index=spoken.mora.phrase_index,
                is_high=spoken.mora.is_high,
                start_seconds=timeline.get_seconds(spoken.start_frame),
                end_seconds=timeline.get_seconds(spoken.end_frame),
                semitones=[],
            )
            for spoken in morae
        ],
        audio_seconds=len(samples) / SAMPLE_RATE,
    )


def _build_unscored_analysis(
    outcome: AnalysisOutcome,
    samples: Samples,
    transcript: str = "",
    target_index: int | None = None,
) -> SpeechAnalysis:
    return SpeechAnalysis(
        outcome=outcome,
        transcript=transcript,
        score=0,
        issues=[],
        target_index=target_index,
        morae=[],
        audio_seconds=len(samples) / SAMPLE_RATE,
    )
