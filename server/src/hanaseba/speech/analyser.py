"""The speech analyser's entry point."""

from collections.abc import Iterable, Sequence
from pathlib import Path

from hanaseba.speech.acoustic_model import AcousticModel
from hanaseba.speech.alignment import align_morae
from hanaseba.speech.analysis import AnalysisOutcome, SpeechAnalysis, SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.feedback import build_feedback
from hanaseba.speech.front_end import compute_frames
from hanaseba.speech.scoring import MIN_MATCH, compute_match, compute_score
from hanaseba.speech.search import build_trellis
from hanaseba.speech.transcription.transcriber import Transcriber
from hanaseba.speech.voice_activity import has_speech_dynamics
from hanaseba.speech.word_matching import match_words


class SpeechAnalyser:
    def __init__(self, model_path: Path, course_texts: Iterable[SpeechTarget] = ()) -> None:
        """The words of course_texts are added to the lexicon that transcribes free speech."""
        self._model = AcousticModel(model_path)
        self._transcriber = Transcriber(course_texts)

    def analyse_speech(
        self,
        samples: Samples,
        targets: Sequence[SpeechTarget],
        expected_replies: Sequence[str] = (),
    ) -> SpeechAnalysis:
        """Judges samples against the closest of targets, or transcribes them if there is none.

        Raises ValueError for a target that has nothing to pronounce or whose overrides do not fit.
        """
        no_speech = SpeechAnalysis(
            outcome=AnalysisOutcome.NO_SPEECH,
            transcript="",
            score=0,
            issues=[],
            target_index=None,
            morae=[],
            audio_seconds=len(samples) / SAMPLE_RATE,
        )
        if not has_speech_dynamics(samples):
            return no_speech
        frames = compute_frames(self._model, samples)
        changes: dict[str, object] = {"outcome": AnalysisOutcome.FREE_SPEECH}
        if targets:
            trellis = build_trellis(frames.log_probabilities)
            matches = [match_words(trellis, target) for target in targets]
            index = max(range(len(matches)), key=lambda index: matches[index].search_score)
            match = 0.0
            if matches[index].spoken_mora_indices:
                alignment = align_morae(trellis, matches[index])
                match = compute_match(frames, alignment)
                if match >= MIN_MATCH:
                    return build_feedback(samples, frames, alignment, index)
            changes = {
                "outcome": AnalysisOutcome.UNMATCHED,
                "score": compute_score(match, []),
                "target_index": index,
            }
        transcript = self._transcriber.transcribe(frames.log_probabilities, expected_replies)
        if not transcript:
            return no_speech
        return no_speech.model_copy(update=changes | {"transcript": transcript})
