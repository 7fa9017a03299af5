"""Ranked search. A query is read in every way that fits it, and the readings compete on points."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy.orm import Session

from hanaseba.dictionary import index
from hanaseba.dictionary.deinflection import STEM_LABEL, Deinflection, list_deinflections
from hanaseba.dictionary.english import find_english
from hanaseba.dictionary.entries import Entry
from hanaseba.dictionary.indexing import MAX_RESULT_COUNT, PREFIX_PENALTY
from hanaseba.dictionary.models import Posting, TermKind
from hanaseba.dictionary.romaji import convert_romaji_to_kana, has_long_vowel_mark, list_respellings
from hanaseba.dictionary.terms import (
    clean_japanese,
    get_japanese_term,
)
from hanaseba.japanese.kana import contains_japanese, to_hiragana
from hanaseba.japanese.tokenizer import tokenize_text

# Added to an entry's points for the term; see indexing.py.
HEADWORD_POINTS = 50
SAME_SPELLING_POINTS = 50
COMMON_EXACT_POINTS = 60
INFLECTION_STEP_PENALTY = 10
# A bare stem, such as いき of 行く, is more often another word.
STEM_PENALTY = 80
ROMAJI_PENALTY = 70
# Larger than any score, so that the words of a sentence keep their order.
SENTENCE_POSITION_PENALTY = 1000

# A whole gloss scores above this, and a stray word of the query rarely does.
MIN_ENGLISH_PHRASE_SCORE = 50
MAX_INFLECTED_HOMOPHONE_COUNT = 15
MAX_ROMAJI_INDEX = 2
_TRAILING_CONSONANTS_PATTERN = re.compile("[b-df-hj-np-tv-z]+$")


@dataclass(frozen=True, slots=True)
class Candidate:
    entry_id: int
    score: int
    deinflection: Deinflection | None = None
    """Set when a whole Japanese spelling matched."""


@dataclass(frozen=True, slots=True)
class Match:
    entry: Entry
    score: int
    inflections: tuple[str, ...]


def search_entries(session: Session, query: str) -> list[Match]:
    if contains_japanese(query):
        candidates = _find_japanese(session, query) + _find_completions(session, query)
        return _rank_candidates(session, candidates, query) or _search_sentence(session, query)
    # JMdict also has headwords in Latin letters, such as ＡＴＭ.
    candidates = _find_japanese(session, query, -ROMAJI_PENALTY)
    kana = convert_romaji_to_kana(query)
    if kana and has_long_vowel_mark(query):
        # ō stands for おお as well as おう.
        other_kana = convert_romaji_to_kana(query.lower().replace("ō", "oo")) or kana
        candidates += _find_japanese(session, other_kana, -ROMAJI_PENALTY)
    else:
        candidates += _list_candidates(find_english(session, query), 0)
    if kana:
        candidates += _find_romaji(session, kana)
    if matches := _rank_candidates(session, candidates):
        # Part of a romaji sentence can be a gloss, as the e of "gakkō e" is.
        if kana and " " in kana and matches[0].score < MIN_ENGLISH_PHRASE_SCORE:
            return _search_sentence(session, kana) or matches
        return _promote_reading(matches, kana) if kana else matches
    # Romaji that is still being typed, such as tabem.
    if kana_prefix := convert_romaji_to_kana(_TRAILING_CONSONANTS_PATTERN.sub("", query.lower())):
        matches = _rank_candidates(session, _find_completions(session, kana_prefix))
    return matches or _search_sentence(session, kana or "")


def match_word(session: Session, *, lemma: str, reading: str) -> list[Match]:
    """Match a word of annotated text. Its reading, as inflected there, decides among homographs."""
    reading_terms = {get_japanese_term(item.lemma) for item in list_deinflections(reading)}
    matches = _rank_candidates(session, _find_japanese(session, lemma), lemma)
    return sorted(
        matches or _search_sentence(session, lemma),
        key=lambda match: reading_terms.isdisjoint(
            get_japanese_term(form.reading) for form in match.entry.forms
        ),
    )


def _list_candidates(postings: Iterable[Posting], points: int) -> list[Candidate]:
    return [Candidate(entry_id, score + points) for entry_id, score in postings]


def _find_japanese(session: Session, text: str, points: int = 0) -> list[Candidate]:
    deinflections = list_deinflections(clean_japanese(text))
    terms = [get_japanese_term(deinflection.lemma) for deinflection in deinflections]
    postings = index.load_postings(session, TermKind.JAPANESE, terms)
    return [
        Candidate(entry_id, score + points, deinflection)
        for deinflection, term in zip(deinflections, terms, strict=True)
        for entry_id, score in postings.get(term, [])[
            : MAX_INFLECTED_HOMOPHONE_COUNT if deinflection.word_class else None
        ]
    ]


def _find_completions(session: Session, text: str) -> list[Candidate]:
    postings = index.load_prefix_postings(session, TermKind.JAPANESE, get_japanese_term(text))
    return _list_candidates(postings, -PREFIX_PENALTY)


def _find_romaji(session: Session, kana: str) -> list[Candidate]:
    terms = map(get_japanese_term, list_respellings(kana))
    candidates = _find_japanese(session, kana, -ROMAJI_PENALTY) + _find_completions(session, kana)
    for postings in index.load_postings(session, TermKind.JAPANESE, terms).values():
        candidates += _list_candidates(postings, 0)
    return candidates


def _promote_reading(matches: list[Match], kana: str) -> list[Match]:
    """Keep the best common word that is read kana in view: man is also 万, not only 男."""
    term = get_japanese_term(kana)
    for rank, match in enumerate(matches):
        if match.entry.is_common and get_japanese_term(match.entry.headword.reading) == term:
            others = [*matches[:rank], *matches[rank + 1 :]]
            others.insert(min(rank, MAX_ROMAJI_INDEX), match)
            return others
    return matches


def _search_sentence(session: Session, text: str) -> list[Match]:
    """Return the best entry for each word of text, in order."""
    words = [
        [get_japanese_term(token.lemma), get_japanese_term(token.normalised_form)]
        for token in tokenize_text(text)
        if contains_japanese(token.surface) and token.part_of_speech not in ("助詞", "助動詞")
    ]
    postings = index.load_postings(
        session, TermKind.JAPANESE, (term for terms in words for term in terms)
    )
    candidates = []
    for position, (lemma_term, standard_term) in enumerate(words):
        best_postings = (postings.get(standard_term) or postings.get(lemma_term, []))[:1]
        candidates += _list_candidates(best_postings, -SENTENCE_POSITION_PENALTY * position)
    return _rank_candidates(session, candidates)


def _rank_candidates(
    session: Session, candidates: list[Candidate], typed_text: str = ""
) -> list[Match]:
    """An entry whose headword is typed_text, in the same script, goes before its homophones."""
    spelling = clean_japanese(typed_text)
    # The score of a whole spelling depends on its entry; the others are final and can be cut.
    final_candidates = [item for item in candidates if item.deinflection is None]
    final_candidates.sort(key=lambda candidate: -candidate.score)
    final_ids = list(dict.fromkeys(item.entry_id for item in final_candidates))[:MAX_RESULT_COUNT]
    spelling_ids = [item.entry_id for item in candidates if item.deinflection]
    entries = index.load_entries(session, final_ids + spelling_ids)
    matches = [
        match
        for candidate in candidates
        if candidate.entry_id in entries
        and (match := _build_match(candidate, entries[candidate.entry_id], spelling))
    ]
    best_matches: dict[int, Match] = {}
    for match in sorted(matches, key=lambda match: (-match.score, match.entry.id)):
        best_matches.setdefault(match.entry.id, match)
    return list(best_matches.values())[:MAX_RESULT_COUNT]


def _build_match(candidate: Candidate, entry: Entry, typed_spelling: str) -> Match | None:
    """Return None if the entry cannot inflect as the candidate assumed."""
    if candidate.deinflection is None:
        return Match(entry, candidate.score, ())
    lemma, labels = candidate.deinflection.lemma, candidate.deinflection.labels
    word_class = candidate.deinflection.word_class
    spellings = {clean_japanese(text) for form in entry.forms for text in (form.word, form.reading)}
    is_same_spelling = to_hiragana(lemma) in map(to_hiragana, spellings)
    if word_class and not (is_same_spelling and word_class in entry.word_classes):
        return None
    score = (
        candidate.score
        + SAME_SPELLING_POINTS * is_same_spelling
        + HEADWORD_POINTS * (entry.headword.word == typed_spelling)
        + COMMON_EXACT_POINTS * (entry.is_common and not labels)
        - INFLECTION_STEP_PENALTY * len(labels)
        - STEM_PENALTY * (STEM_LABEL in labels)
    )
    return Match(entry, score, labels)
