"""Builds the search index: for each term, its entries with their scores.

Scores are points that add up. The constants here, in english.py and in search.py were chosen on
the tuning split of benchmarks/dictionary_ranking.py.
"""

import math
from collections import defaultdict
from collections.abc import Iterator
from operator import itemgetter

from hanaseba.dictionary.entries import Entry
from hanaseba.dictionary.models import MAX_TERM_LENGTH, Posting, TermKind
from hanaseba.dictionary.source import COMMON_TAGS, SourceEntry
from hanaseba.dictionary.terms import (
    get_gloss_term,
    get_japanese_term,
    list_content_words,
    split_english,
)
from hanaseba.dictionary.word_counts import load_word_counts
from hanaseba.japanese.kana import to_hiragana

MAX_STORED_PREFIX_LENGTH = 2
MAX_RESULT_COUNT = 30

# Points for each e-fold of a word's count in native text.
FREQUENCY_POINTS = 12
PRIORITY_POINTS = {"ichi1": 35, "spec1": 25, "gai1": 20, "spec2": 10, "news1": 10, "news2": 5}
MAX_PRIORITY_POINTS = 45
# The share of a spelling's count that goes to a common entry with another reading, since the
# tokenizer reads 私 and 明日 one way only.
OTHER_READING_SHARE = 0.02
# The share of an entry's points that a spelling after its first one gets.
COMMON_VARIANT_SHARE = 0.8
RARE_VARIANT_SHARE = 0.3
# A word's frequency says less about its later senses.
SENSE_DECAY = 0.3
LATER_SENSE_PENALTY = 15
GLOSS_POSITION_PENALTY = 25
GLOSS_LENGTH_PENALTY = 8
DATED_NOTES = frozenset({"archaic", "obscure", "obsolete", "vulgar", "derogatory"})
DATED_PENALTY = 30
# Puts the words that merely start with a query after those that match it.
PREFIX_PENALTY = 250

# The score of each entry id for each term.
TermScores = defaultdict[str, dict[int, int]]
_get_score = itemgetter(1)


class IndexBuilder:
    def __init__(self) -> None:
        self._word_counts = load_word_counts()
        self._spellings: TermScores = defaultdict(dict)
        self._prefixes: TermScores = defaultdict(dict)
        self._glosses: TermScores = defaultdict(dict)
        self._gloss_words: TermScores = defaultdict(dict)

    def add_entry(self, source: SourceEntry) -> None:
        entry_id, points = source.entry.id, self._compute_popularity(source)
        # Sorted, so that an entry's best score for a term is the last one written.
        for score, term in sorted(_score_spellings(source, points)):
            self._spellings[term][entry_id] = score
            for length in range(1, min(len(term), MAX_STORED_PREFIX_LENGTH + 1)):
                self._prefixes[term[:length]][entry_id] = score
        for score, gloss in sorted(_score_glosses(source.entry, points)):
            term = get_gloss_term(gloss)
            self._glosses[term][entry_id] = score
            words = list_content_words(" ".join(split_english(gloss)) if "(" in gloss else term)
            for word in words:
                self._gloss_words[word][entry_id] = score - GLOSS_LENGTH_PENALTY * len(words)

    def list_rows(self) -> Iterator[tuple[str, str, int, list[Posting]]]:
        """Yield the rows of DictionaryTerm in primary key order, in which InnoDB is fastest."""
        # Homophones are rescored, and the words of a query intersected, so those lists are whole.
        for kind, term_scores, max_count in (
            (TermKind.GLOSS.value, self._glosses, MAX_RESULT_COUNT),
            (TermKind.JAPANESE.value, self._spellings, None),
            (TermKind.JAPANESE_PREFIX.value, self._prefixes, MAX_RESULT_COUNT),
            (TermKind.GLOSS_WORD.value, self._gloss_words, None),
        ):
            for term in sorted(term_scores):
                if 0 < len(term) <= MAX_TERM_LENGTH:
                    postings = sorted(term_scores[term].items(), key=_get_score, reverse=True)
                    yield kind, term, postings[0][1], postings[:max_count]

    def _compute_popularity(self, source: SourceEntry) -> float:
        spellings = source.kanji_spellings + source.kana_spellings
        tags = {tag for spelling in spellings for tag in spelling.priority_tags}
        priority_points = min(MAX_PRIORITY_POINTS, sum(PRIORITY_POINTS.get(tag, 0) for tag in tags))
        return priority_points + FREQUENCY_POINTS * math.log1p(self._count_uses(source.entry))

    def _count_uses(self, entry: Entry) -> float:
        reading = to_hiragana(entry.headword.reading)
        # A rare entry would inherit the count of a common word that shares one of its spellings.
        forms = entry.forms if entry.is_common else entry.forms[:1]
        other_share = OTHER_READING_SHARE if entry.is_common else 0
        counts = filter(None, (self._word_counts.get(form.word) for form in forms))
        use_count = max((item[reading] + other_share * item.total() for item in counts), default=0)
        return use_count if entry.is_common else math.sqrt(use_count)


def _score_spellings(source: SourceEntry, points: float) -> Iterator[tuple[int, str]]:
    for spellings in (source.kanji_spellings, source.kana_spellings):
        for index, spelling in enumerate(spellings):
            is_rare = COMMON_TAGS.isdisjoint(spelling.priority_tags)
            variant_share = RARE_VARIANT_SHARE if is_rare else COMMON_VARIANT_SHARE
            yield round(points * (variant_share if index else 1)), get_japanese_term(spelling.text)


def _score_glosses(entry: Entry, points: float) -> Iterator[tuple[int, str]]:
    for sense_index, sense in enumerate(entry.senses):
        sense_score = points / (1 + SENSE_DECAY * sense_index)
        sense_score -= LATER_SENSE_PENALTY * (sense_index > 0)
        sense_score -= DATED_PENALTY * (not DATED_NOTES.isdisjoint(sense.notes))
        for gloss_index, gloss in enumerate(sense.glosses):
            yield round(sense_score - GLOSS_POSITION_PENALTY * math.sqrt(gloss_index)), gloss
