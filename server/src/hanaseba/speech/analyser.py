"""The speech analyser's entry point."""

from collections.abc import Iterable, Sequence
from pathlib import Path

from hanaseba.speech.acoustic_model import AcousticModel
from hanaseba.speech.alignment import align_morae
from hanaseba.speech.analysis import AnalysisOutcome, SpeechAnalysis, SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.feedback import build_feedback
from hanaseba.speech.front_end import compute_frames
from hanaseba.speech.phone_network import load_phone_network
from hanaseba.speech.scoring import compute_score, measure_match
from hanaseba.speech.search import build_trellis
from hanaseba.speech.transcription.transcriber import Transcriber
from hanaseba.speech.voice_activity import has_speech_dynamics, has_voice
from hanaseba.speech.word_matching import match_words


class SpeechAnalyser:
    def __init__(self, model_path: Path, course_texts: Iterable[SpeechTarget] = ()) -> None:
        """The words of course_texts are added to the lexicon that transcribes free speech."""
        self._model = AcousticModel(model_path)
        # A missing file then stops a worker at its start, and not at each attempt.
        load_phone_network()
        self._transcriber = Transcriber(course_texts)

    def analyse_speech(
        self,
        samples: Samples,
        targets: Sequence[SpeechTarget],
        expected_replies: Sequence[str] = (),
    ) -> SpeechAnalysis:
        """Judge samples against the closest of targets, or transcribe them if there is none.

        Raises ValueError for a target that is too long, has nothing to pronounce or whose overrides
        do not fit. Silent samples give NO_SPEECH before targets are validated.
        """
        if not has_speech_dynamics(samples):
            return _build_plain_analysis(samples, AnalysisOutcome.NO_SPEECH)
        frames = compute_frames(self._model, samples)
        outcome, score, target_index = AnalysisOutcome.FREE_SPEECH, 0, None
        if targets:
            trellis = build_trellis(frames.log_probabilities)
            choices = [match_words(trellis, target) for target in targets]
            target_index, closest = max(enumerate(choices), key=lambda it: it[1].search_score)
            outcome = AnalysisOutcome.UNMATCHED
            if closest.spoken_mora_indices:
                alignment = align_morae(trellis, closest)
                match = measure_match(frames, alignment)
                if match.is_recognisable:
                    analysis = build_feedback(samples, frames, alignment, match, target_index)
                    if _has_pitch(analysis) or has_voice(samples):
                        return analysis
                score = compute_score(match)
        transcript = has_voice(samples) and self._transcriber.transcribe(
            frames.log_probabilities, expected_replies
        )
        if not transcript:
            return _build_plain_analysis(samples, AnalysisOutcome.NO_SPEECH)
        return _build_plain_analysis(samples, outcome, transcript, score, target_index)


def _has_pitch(analysis: SpeechAnalysis) -> bool:
    """Two voiced morae save has_voice from tracking the pitch a second time."""
    return sum(bool(mora.semitones) and None not in mora.semitones for mora in analysis.morae) > 1


def _build_plain_analysis(
    samples: Samples,
    outcome: AnalysisOutcome,
    transcript: str = "",
    score: int = 0,
    target_index: int | None = None,
) -> SpeechAnalysis:
    return SpeechAnalysis(
        outcome=outcome,
        transcript=transcript,
        score=score,
        issues=[],
        target_index=target_index,
        morae=[],
        audio_seconds=len(samples) / SAMPLE_RATE,
    )
