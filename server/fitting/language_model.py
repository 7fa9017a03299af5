"""Fits the transcriber's lexicon and n-gram model.

Usage, from server/: python -m fitting.language_model DATA_DIRECTORY
"""

import math
from collections import Counter
from collections.abc import Sequence
from multiprocessing import Pool
from pathlib import Path

import numpy as np
import typer

from fitting.ngram_estimation import estimate_ngrams
from fitting.text_splits import Split, read_chat_turns, read_tatoeba_sentences
from hanaseba.catalogue.content.loader import load_course
from hanaseba.catalogue.content.models import Line
from hanaseba.catalogue.content.traversal import find_models
from hanaseba.japanese.kana import is_kana, split_morae, to_hiragana, to_katakana
from hanaseba.japanese.pronunciation import MORA_PHONES, pronounce_reading
from hanaseba.japanese.tokenizer import list_dictionary_readings
from hanaseba.speech.transcription.language_model import Indices, NgramTable
from hanaseba.speech.transcription.model_file import (
    BOUNDARY_WORD_ID,
    MODEL_PATH,
    RARE_WORD_ID,
    LexiconEntry,
    save_model,
)
from hanaseba.speech.transcription.vocabulary import SpokenWord, split_sentences

Corpus = list[list[SpokenWord]]

CONTENT_DIRECTORY = Path(__file__).parents[1] / "content"
# Tatoeba, RealPersonaChat and the course. Learners' speech lies between the three.
CORPUS_WEIGHTS = (0.6, 0.3, 0.1)
VOCABULARY_SIZE = 30_000
MAX_ORDER = 4
# 3.3 MB. 45,000 words and 2.2 million n-grams take 5.3 MB and are no more accurate.
NGRAM_COUNT = 1_400_000
MIN_PRONUNCIATION_SHARE = 0.02
# Of a dictionary reading that Open JTalk never chose, such as なん for 何.
UNSEEN_READING_LOG_PROBABILITY = -4.0
UNSEEN_READING_WORD_COUNT = 1_000


def fit_language_model(data_directory: Path) -> None:
    course_texts = [line.jp for _, line in find_models(load_course(CONTENT_DIRECTORY), Line)]
    corpus_texts = [
        [text for split in Split for text in read_tatoeba_sentences(data_directory, split)],
        [text for split in Split for text in read_chat_turns(data_directory, split)],
        course_texts,
    ]
    with Pool() as pool:
        corpora = [
            [words for turn in pool.imap(split_sentences, texts, 1000) for words in turn]
            for texts in corpus_texts
        ]
    save_model(*build_model(corpora), MODEL_PATH)


def build_model(corpora: Sequence[Corpus]) -> tuple[list[LexiconEntry], NgramTable]:
    frequencies: Counter[SpokenWord] = Counter()
    for corpus, weight in zip(corpora, CORPUS_WEIGHTS, strict=True):
        counts = Counter(word for words in corpus for word in words)
        scale = weight / counts.total()
        frequencies.update({word: count * scale for word, count in counts.items()})
    pronunciations = select_vocabulary(frequencies)
    word_ids = {spelling: index for index, spelling in enumerate(pronunciations, RARE_WORD_ID + 1)}
    encodings = {word: encode_word(word, word_ids) for word in frequencies}
    table = estimate_ngrams(
        [encode_corpus(corpus, encodings) for corpus in corpora],
        CORPUS_WEIGHTS,
        word_count=len(word_ids) + RARE_WORD_ID + 1,
        max_order=MAX_ORDER,
        ngram_count=NGRAM_COUNT,
    )
    entries = [
        entry
        for spelling, word_id in word_ids.items()
        for entry in build_entries(spelling, word_id, pronunciations[spelling])
    ]
    return entries, table


def select_vocabulary(frequencies: Counter[SpokenWord]) -> dict[str, Counter[str]]:
    """Return the pronunciations of the most frequent spellings, and of every single mora."""
    pronunciations: dict[str, Counter[str]] = {}
    for (spelling, pronunciation), frequency in frequencies.items():
        normalised = "".join(pronounce_reading(pronunciation))
        pronunciations.setdefault(spelling, Counter())[normalised] += frequency
    ranking = sorted(pronunciations, key=lambda spelling: -pronunciations[spelling].total())
    vocabulary = {spelling: pronunciations[spelling] for spelling in ranking[:VOCABULARY_SIZE]}
    for mora in MORA_PHONES:
        for spelling in (mora, f"{mora}ー", to_hiragana(mora)):
            vocabulary.setdefault(spelling, Counter({to_katakana(spelling): 1}))
    return vocabulary


def encode_word(word: SpokenWord, word_ids: dict[str, int]) -> list[int]:
    """Spell out an unknown kana word, so that the model learns which morae follow which."""
    spelling, _ = word
    if spelling in word_ids:
        return [word_ids[spelling]]
    syllables: list[str] = []
    for mora in split_morae(spelling):
        if mora == "ー" and syllables:
            syllables[-1] += mora
        else:
            syllables.append(mora)
    if is_kana(spelling) and all(syllable in word_ids for syllable in syllables):
        return [word_ids[syllable] for syllable in syllables]
    return [RARE_WORD_ID]


def encode_corpus(corpus: Corpus, encodings: dict[SpokenWord, list[int]]) -> Indices:
    stream = [BOUNDARY_WORD_ID]
    for words in corpus:
        for word in words:
            stream += encodings[word]
        stream.append(BOUNDARY_WORD_ID)
    return np.array(stream)


def build_entries(spelling: str, word_id: int, frequencies: Counter[str]) -> list[LexiconEntry]:
    log_probabilities = {
        pronunciation: math.log(frequency / frequencies.total())
        for pronunciation, frequency in frequencies.items()
        if frequency >= MIN_PRONUNCIATION_SHARE * frequencies.total()
    }
    if word_id < UNSEEN_READING_WORD_COUNT and not is_kana(spelling):
        for reading in list_dictionary_readings(spelling):
            pronunciation = "".join(pronounce_reading(reading))
            log_probabilities.setdefault(pronunciation, UNSEEN_READING_LOG_PROBABILITY)
    return [
        LexiconEntry(spelling, pronunciation, word_id, log_probability)
        for pronunciation, log_probability in log_probabilities.items()
    ]


if __name__ == "__main__":
    typer.run(fit_language_model)
