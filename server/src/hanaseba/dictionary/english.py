"""Finds the entries for an English query."""

import re

from sqlalchemy.orm import Session

from hanaseba.dictionary import index
from hanaseba.dictionary.indexing import MAX_RESULT_COUNT, PREFIX_PENALTY
from hanaseba.dictionary.models import Posting, TermKind
from hanaseba.dictionary.terms import VERB_PREFIX, get_gloss_term, list_content_words

# Added to an entry's points for the term; see indexing.py.
WHOLE_GLOSS_POINTS = 70
ENDING_PENALTY = 50
PARTIAL_QUERY_PENALTY = 90
DROPPED_WORD_PENALTY = 45
# "five things" is about five, and "men's suit" about a suit; the first kind is more frequent.
DROPPED_FIRST_WORD_PENALTY = 40

MIN_PREFIX_LENGTH = 3
MAX_SPLIT_WORD_COUNT = 8
_ENDINGS = (
    (re.compile("ie[sd]$"), "y"),
    (re.compile(r"\B(s|ed|ing|ly|ness)$"), ""),
    (re.compile(r"\Bes$"), ""),
    (re.compile(r"\B(ed|ing)$"), "e"),
    (re.compile(r"(\w)\1(ed|ing)$"), r"\1"),
)


def find_english(session: Session, query: str) -> list[Posting]:
    """Return entry ids with their scores. An id can occur several times."""
    term = get_gloss_term(query)
    if not term:
        return []
    points_by_term = _score_gloss_terms(term)
    postings = [
        (entry_id, score + points_by_term[text])
        for text, row in index.load_postings(session, TermKind.GLOSS, points_by_term).items()
        for entry_id, score in row
    ]
    postings += _find_all_words(session, list_content_words(term))
    if len(term) >= MIN_PREFIX_LENGTH and len(postings) < MAX_RESULT_COUNT:
        for prefix in (term, VERB_PREFIX + term):
            completions = index.load_prefix_postings(session, TermKind.GLOSS, prefix)
            postings += [(entry_id, score - PREFIX_PENALTY) for entry_id, score in completions]
    return postings


def _score_gloss_terms(term: str) -> dict[str, int]:
    """Map the glosses that could answer term to their points: itself, its base form, its parts."""
    penalties = _score_parts(term) | {term: 0}
    for pattern, ending in _ENDINGS:
        penalties.setdefault(pattern.sub(ending, term), ENDING_PENALTY)
    return {
        prefix + text: WHOLE_GLOSS_POINTS - penalty
        for text, penalty in sorted(penalties.items(), key=lambda item: -item[1])
        for prefix in ("", VERB_PREFIX, f"{VERB_PREFIX}be ")
    }


def _score_parts(term: str) -> dict[str, int]:
    """Map each run of the words of term to its penalty. A verb's first word keeps its "to"."""
    words = term.removeprefix(VERB_PREFIX).split()[:MAX_SPLIT_WORD_COUNT]
    content_word_count = len(list_content_words(term))
    penalties = {}
    for start in range(len(words)):
        prefix = VERB_PREFIX if start == 0 and term.startswith(VERB_PREFIX) else ""
        for end in range(start + 1, len(words) + 1):
            part = " ".join(words[start:end])
            if kept_count := len(list_content_words(part)):
                penalties[prefix + part] = (
                    PARTIAL_QUERY_PENALTY
                    + DROPPED_WORD_PENALTY * (content_word_count - kept_count)
                    + DROPPED_FIRST_WORD_PENALTY * (start > 0)
                )
    return penalties


def _find_all_words(session: Session, words: list[str]) -> list[Posting]:
    """Return the best entries whose glosses have every one of words."""
    postings = index.load_postings(session, TermKind.GLOSS_WORD, words)
    if not words or set(words) != set(postings):
        return []
    score_maps = [dict(row) for row in postings.values()]
    shared_postings = [
        (entry_id, min(scores[entry_id] for scores in score_maps))
        for entry_id in set(score_maps[0]).intersection(*score_maps[1:])
    ]
    return sorted(shared_postings, key=lambda posting: (-posting[1], posting[0]))[:MAX_RESULT_COUNT]
