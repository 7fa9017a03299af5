"""Finds pauses inside a phrase, restarts and very slow speech. None of them lowers the score."""

from collections.abc import Sequence
from difflib import SequenceMatcher
from itertools import groupby, pairwise

from hanaseba.issues import Issue, IssueType
from hanaseba.japanese.grouping import is_phrase_start
from hanaseba.speech.alignment import AlignedMora, Alignment, Segment
from hanaseba.speech.front_end import Frames
from hanaseba.speech.phones import BLANK_COLUMN, GEMINATE, PAUSE, TRANSITIONS
from hanaseba.speech.word_feedback import SpokenWord, build_issue, find_word_index

# Longer than any consonant of careful speech, so that only a hesitation is reported.
_MIN_PAUSE_SECONDS = 0.6
# About two morae: fewer could be a breath or a click.
_MIN_RESTART_PHONES = 3
# Natives read 7 morae a second, and a careful beginner 3 or 4.
_MIN_MORAE_PER_SECOND = 2.5
_MIN_MORAE_FOR_RATE = 8

_PAUSE_NOTE = "You paused in the middle of this phrase. Say it in one breath, then pause after it."
_RESTART_NOTE = "You started this part again. Say it once in your head, then go straight through."
_SLOW_NOTE = "Good and careful. Now try it a little faster, keeping every beat the same length."


def list_extra_phones(frames: Frames, pause: Segment) -> list[str]:
    """Return the phones that the model heard in a pause of the target."""
    tokens = frames.log_probabilities[slice(*pause.inner_frames)].argmax(axis=1)
    phones = (TRANSITIONS[token][1] for token in tokens if token != BLANK_COLUMN)
    return [phone for phone, _ in groupby(phones) if phone not in (PAUSE, GEMINATE)]


def find_fluency_issues(
    frames: Frames, alignment: Alignment, words: Sequence[SpokenWord]
) -> list[Issue]:
    def build_fluency_issue(code: str, note: str, first: AlignedMora, last: AlignedMora) -> Issue:
        covered = words[find_word_index(words, first.mora) : find_word_index(words, last.mora) + 1]
        return build_issue(IssueType.FLUENCY, code, note, covered, frames.timeline)

    morae = alignment.morae
    issues = []
    for pause, following in pairwise(alignment.segments):
        if pause.phone != PAUSE:
            continue
        position = following.positions[0]
        before, after = morae[max(position - 1, 0)], morae[position]
        seconds = frames.timeline.measure_seconds(pause.start_frame, pause.end_frame)
        if _is_restart(list_extra_phones(frames, pause), morae, position):
            issues.append(build_fluency_issue("restart", _RESTART_NOTE, after, after))
        elif seconds > _MIN_PAUSE_SECONDS and _is_inside_phrase(alignment, before, after):
            issues.append(build_fluency_issue("pause", _PAUSE_NOTE, before, after))
    seconds = sum(frames.timeline.measure_seconds(it.start_frame, it.end_frame) for it in morae)
    if len(morae) >= _MIN_MORAE_FOR_RATE and len(morae) < _MIN_MORAE_PER_SECOND * seconds:
        issues.append(build_fluency_issue("slow_speech", _SLOW_NOTE, morae[0], morae[-1]))
    return issues


def _is_restart(extra_phones: list[str], morae: Sequence[AlignedMora], position: int) -> bool:
    """Return whether the phones in the pause before position repeat the morae around it."""
    nearby = morae[max(position - len(extra_phones), 0) : position + len(extra_phones)]
    phones = [phone for aligned in nearby for phone in aligned.phones]
    repeated_count = SequenceMatcher(None, extra_phones, phones).find_longest_match().size
    return repeated_count >= _MIN_RESTART_PHONES


def _is_inside_phrase(alignment: Alignment, before: AlignedMora, after: AlignedMora) -> bool:
    words = alignment.utterance.words
    if before.index + 1 != after.index or before.mora.phrase_index != after.mora.phrase_index:
        return False
    first, second = words[before.mora.word_index], words[after.mora.word_index]
    return first is second or not is_phrase_start(first, second)
