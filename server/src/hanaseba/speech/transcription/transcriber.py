"""Writes down free speech."""

from collections.abc import Iterable, Sequence
from dataclasses import replace

import numpy as np

from hanaseba.speech.acoustic_model import LogProbabilities
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.transcription.beam_search import PAUSE_WORD_ID, SearchGraph, search_words
from hanaseba.speech.transcription.course_words import build_course_entries
from hanaseba.speech.transcription.expected_replies import match_expected_reply
from hanaseba.speech.transcription.language_model import LanguageModel
from hanaseba.speech.transcription.lexicon_tree import build_lexicon_tree
from hanaseba.speech.transcription.model_file import (
    BOUNDARY_WORD_ID,
    MODEL_PATH,
    LexiconEntry,
    load_model,
)
from hanaseba.speech.transcription.steps import compute_step_scores
from hanaseba.speech.transcription.vocabulary import split_spoken_words

_SENTENCE_END = LexiconEntry("。", "", BOUNDARY_WORD_ID, 0.0)
_PAUSE = LexiconEntry("", "", PAUSE_WORD_ID, -1.0)
# Makes each word of an expected reply about four times as probable.
_EXPECTED_WORD_BONUS = 1.5


class Transcriber:
    """Safe to share between threads."""

    def __init__(self, course_texts: Iterable[SpeechTarget] = ()) -> None:
        """The words of course_texts are added to the lexicon, with their authored readings."""
        entries, table = load_model(MODEL_PATH)
        entries += [*build_course_entries(course_texts, entries), _SENTENCE_END, _PAUSE]
        language_model = LanguageModel(table)
        word_ids = np.array([entry.word_id for entry in entries])
        scores = np.array([entry.log_probability for entry in entries], dtype=np.float32)
        unigram_scores = language_model.unigram_log_probabilities[word_ids]
        tree = build_lexicon_tree(entries, scores + unigram_scores * (word_ids != PAUSE_WORD_ID))
        self._entries = entries
        self._graph = SearchGraph(tree, language_model, word_ids, scores)
        self._indices_by_spelling: dict[str, list[int]] = {}
        for index, entry in enumerate(entries):
            self._indices_by_spelling.setdefault(entry.spelling, []).append(index)

    def transcribe(
        self, log_probabilities: LogProbabilities, expected_replies: Sequence[str] = ()
    ) -> str:
        """Return what was said, or "" if no word was. A reply that fits is returned as written."""
        words_by_reply = {reply: split_spoken_words(reply) for reply in expected_replies}
        spellings = {spelling for words in words_by_reply.values() for spelling, _ in words}
        indices = search_words(
            self._favour_spellings(spellings), compute_step_scores(log_probabilities)
        )
        entries = [self._entries[index] for index in indices]
        reply = match_expected_reply(
            log_probabilities,
            [entry.pronunciation for entry in entries if entry.pronunciation],
            {reply: [kana for _, kana in words] for reply, words in words_by_reply.items()},
        )
        return reply or "".join(entry.spelling for entry in entries).lstrip(_SENTENCE_END.spelling)

    def _favour_spellings(self, spellings: Iterable[str]) -> SearchGraph:
        scores = self._graph.entry_scores.copy()
        for spelling in spellings:
            scores[self._indices_by_spelling.get(spelling, [])] += _EXPECTED_WORD_BONUS
        return replace(self._graph, entry_scores=scores)
