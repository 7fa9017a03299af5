"""Assembles the analysis of a recording that matched its target."""

from hanaseba.speech.alignment import Alignment
from hanaseba.speech.analysis import AnalysisOutcome, MoraFeedback, MoraVerdict, SpeechAnalysis
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.fluency import find_fluency_issues
from hanaseba.speech.front_end import Frames
from hanaseba.speech.mora_feedback import SpokenMora, list_spoken_morae
from hanaseba.speech.pitch.feedback import analyse_pitch
from hanaseba.speech.scoring import Match, compute_score
from hanaseba.speech.slip_detection import find_probable_edits
from hanaseba.speech.timeline import Timeline
from hanaseba.speech.word_feedback import (
    describe_skipped_words,
    describe_slips,
    list_spoken_words,
    write_transcript,
)


def build_feedback(
    samples: Samples, frames: Frames, alignment: Alignment, match: Match, target_index: int
) -> SpeechAnalysis:
    timeline = frames.timeline
    scored_edits = find_probable_edits(frames, alignment)
    slips = [scored_edit.edit for scored_edit in scored_edits if scored_edit.confidence > 0]
    spoken_morae = list_spoken_morae(alignment, slips)
    words = list_spoken_words(alignment.utterance, spoken_morae)
    corrections = [
        *describe_skipped_words(alignment, words, timeline),
        *describe_slips(slips, alignment, words, timeline),
    ]

    morae = [_describe_mora(spoken, timeline) for spoken in spoken_morae]
    target_morae = [mora for mora in morae if mora.verdict != MoraVerdict.INSERTED]
    spans = [
        (mora.start_seconds, mora.end_seconds) if mora.recognised_kana else None
        for mora in target_morae
    ]
    pitch = analyse_pitch(samples, alignment.utterance, spans)
    for mora, semitones in zip(target_morae, pitch.semitones, strict=True):
        mora.semitones = semitones
    # The contour of a mispronounced word says little about its accent.
    pitch_hints = [
        hint
        for hint in pitch.issues
        if all(
            issue.end_offset <= hint.start_offset or hint.end_offset <= issue.start_offset
            for issue in corrections
        )
    ]
    return SpeechAnalysis(
        outcome=AnalysisOutcome.MATCHED,
        transcript=write_transcript(words),
        score=compute_score(match, scored_edits),
        issues=[*corrections, *pitch_hints, *find_fluency_issues(frames, alignment, words)],
        target_index=target_index,
        morae=morae,
        audio_seconds=len(samples) / SAMPLE_RATE,
    )


def _describe_mora(spoken: SpokenMora, timeline: Timeline) -> MoraFeedback:
    return MoraFeedback(
        kana=spoken.kana,
        recognised_kana=spoken.recognised_kana,
        verdict=spoken.verdict,
        phrase_index=spoken.mora.phrase_index,
        is_high=spoken.mora.is_high,
        start_seconds=timeline.get_seconds(spoken.start_frame),
        end_seconds=timeline.get_seconds(spoken.end_frame),
        semitones=[],
    )
