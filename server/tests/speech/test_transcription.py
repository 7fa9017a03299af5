import math

import numpy as np
import pytest

from fitting.ngram_estimation import estimate_ngrams
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.phones import BLANK_COLUMN, PAUSE, TRANSITION_COLUMNS
from hanaseba.speech.transcription.language_model import EMPTY_STATE, LanguageModel
from hanaseba.speech.transcription.lexicon_tree import list_phones
from hanaseba.speech.transcription.model_file import LexiconEntry, load_model, save_model
from hanaseba.speech.transcription.transcriber import Transcriber

FRAMES_PER_PHONE = 7
WORD_COUNT = 6


@pytest.fixture(scope="module")
def transcriber():
    return Transcriber(
        [
            SpeechTarget(text="木耳", reading="きくらげ"),
            SpeechTarget(text="小鳥遊さんです。", reading="たかなしさんです。"),
        ]
    )


@pytest.fixture(scope="module")
def ngram_table():
    corpus = np.random.default_rng(0).choice(WORD_COUNT, 400, p=[0.2, 0, 0.4, 0.2, 0.1, 0.1])
    corpora = [np.pad(corpus[:300], 1), np.pad(corpus[300:], 1)]
    return estimate_ngrams(corpora, [0.7, 0.3], word_count=WORD_COUNT, max_order=4, ngram_count=60)


def simulate_posteriors(*sentences):
    """Return what the acoustic model gives for clear speech: one confident frame a token."""
    phones = [PAUSE, *(phone for kana in sentences for phone in (*list_phones(kana), PAUSE))]
    log_probabilities = np.full((len(phones) * FRAMES_PER_PHONE, BLANK_COLUMN + 1), -22.0)
    log_probabilities[:, BLANK_COLUMN] = 0
    for index in range(1, len(phones)):
        frame = log_probabilities[index * FRAMES_PER_PHONE]
        frame[BLANK_COLUMN] = -10
        frame[TRANSITION_COLUMNS[phones[index - 1], phones[index]]] = 0
    return log_probabilities.astype(np.float32)


@pytest.mark.parametrize(
    ("pronunciation", "expected"),
    [
        ("アメガフッテイマス", "雨が降っています。"),
        ("ハシオワタリマシタ", "橋を渡りました。"),
        ("ネコオカッテイマス", "猫を飼っています。"),
    ],
)
def test_context_chooses_the_spelling(transcriber, pronunciation, expected):
    assert transcriber.transcribe(simulate_posteriors(pronunciation)) == expected


def test_pause_inside_a_sentence_is_not_written(transcriber):
    assert transcriber.transcribe(simulate_posteriors("エーガガ", "スキデス")) == "映画が好きです。"


def test_unknown_word_is_written_in_kana(transcriber):
    assert transcriber.transcribe(simulate_posteriors("ザピロガスキデス")) == "ザピロが好きです。"


def test_course_word_is_written_with_its_authored_reading(transcriber):
    assert (
        transcriber.transcribe(simulate_posteriors("タカナシサンガキマシタ"))
        == "小鳥遊さんが来ました。"
    )


def test_no_tokens_give_an_empty_transcript(transcriber):
    assert transcriber.transcribe(simulate_posteriors()) == ""


def test_expected_reply_is_returned_as_written(transcriber):
    replies = ["はい。", "飴がすきです！", "😀", ""]

    assert (
        transcriber.transcribe(simulate_posteriors("アメガスキデス"), replies) == "飴がすきです！"
    )


def test_expected_reply_does_not_repair_a_wrong_particle(transcriber):
    posteriors = simulate_posteriors("エーガニスキデス")

    assert transcriber.transcribe(posteriors, ["映画が好きです。"]) == "映画に好きです。"


def test_probabilities_sum_to_one_in_every_state(ngram_table):
    model = LanguageModel(ngram_table)
    state_count = len(ngram_table.word_ids) + 1
    states, word_ids = np.divmod(np.arange(state_count * WORD_COUNT), WORD_COUNT)

    scores, _ = model.score_words(states, word_ids)

    assert np.exp(scores).reshape(state_count, -1).sum(axis=1) == pytest.approx(1, abs=1e-4)


def test_model_file_keeps_probabilities_to_its_quantisation_step(ngram_table, tmp_path):
    entries = [LexiconEntry("猫", "ネコ", 2, -0.5)]
    save_model(entries, ngram_table, tmp_path / "model.npz")

    loaded_entries, table = load_model(tmp_path / "model.npz")

    scores, _ = LanguageModel(table).score_words(np.array([EMPTY_STATE]), np.array([2]))
    assert loaded_entries == entries
    assert math.isclose(scores[0], ngram_table.log_probabilities[2], abs_tol=0.125)
