"""Recognises a transcript as one of the replies that the caller expects."""

from collections.abc import Mapping, Sequence
from difflib import get_close_matches

from hanaseba.speech.acoustic_model import LogProbabilities
from hanaseba.speech.search import Option, Trellis, build_lattice, build_trellis
from hanaseba.speech.transcription.lexicon_tree import list_phones

# A clearly spoken mora outscores another by 20 to 40, so a reply never hides a clear difference.
_MARGIN = 12.0
# Only the replies most like the recognised words are aligned, which bounds the time.
_MIN_SIMILARITY = 0.4
_CANDIDATE_COUNT = 3


def match_expected_reply(
    log_probabilities: LogProbabilities,
    recognised_words: Sequence[str],
    words_by_reply: Mapping[str, Sequence[str]],
) -> str | None:
    """Return the reply that fits the audio about as well as recognised_words, if any.

    Words are given by their pronunciations.
    """
    replies = {"".join(words): reply for reply, words in words_by_reply.items() if words}
    candidates = get_close_matches(
        "".join(recognised_words), replies, _CANDIDATE_COUNT, _MIN_SIMILARITY
    )
    if not candidates:
        return None
    trellis = build_trellis(log_probabilities)
    score, reply = max(
        (_score_words(trellis, words_by_reply[replies[candidate]]), replies[candidate])
        for candidate in candidates
    )
    return reply if score > _score_words(trellis, recognised_words) - _MARGIN else None


def _score_words(trellis: Trellis, pronunciations: Sequence[str]) -> float:
    slots = [[Option(list_phones(pronunciation))] for pronunciation in pronunciations]
    return build_lattice(trellis, slots).best_score
