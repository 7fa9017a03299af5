"""Fits the accent classifier and its thresholds on the fit split.

Usage, from server/: python -m fitting.pitch_accent DATA_DIRECTORY MODEL_PATH
"""

import zlib
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import typer
from sklearn.neural_network import MLPClassifier

from benchmarks.pitch_data import load_accented_words
from benchmarks.speech_data import Recording, Split, load_sentences
from hanaseba.japanese.utterance import Utterance, build_utterance
from hanaseba.speech.analyser import SpeechAnalyser
from hanaseba.speech.analysis import MoraVerdict
from hanaseba.speech.pitch.accent_check import check_accents
from hanaseba.speech.pitch.accent_model import MODEL_PATH, AccentModel
from hanaseba.speech.pitch.contour import Contour
from hanaseba.speech.pitch.features import compute_features

FOLD_COUNT = 4
# In cross-validation this finds 7 points more wrong accents on words than logistic regression.
HIDDEN_UNIT_COUNT = 16
L2_PENALTY = 5.0
# The shares of correct recordings that may get a hint, under the targets of 5% and 10%.
WORD_FALSE_ALARM_RATE = 0.03
SENTENCE_FALSE_ALARM_RATE = 0.05


@dataclass(frozen=True)
class Example:
    utterance: Utterance
    contour: Contour
    is_word: bool
    fold: int


def fit_pitch_accent(data_directory: Path, model_path: Path) -> None:
    analyser = SpeechAnalyser(model_path)
    recordings = [
        *load_accented_words(data_directory, Split.FIT),
        *load_sentences(data_directory, Split.FIT),
    ]
    examples = [example for it in recordings if (example := build_example(analyser, it))]
    MODEL_PATH.write_text(fit_model(examples).model_dump_json() + "\n")


def build_example(analyser: SpeechAnalyser, recording: Recording) -> Example | None:
    """Return None unless the analyser matched the recording with the predicted reading."""
    target = recording.target
    utterance = build_utterance(target.text, target.reading, target.accent)
    analysis = analyser.analyse_speech(recording.load_samples(), [target])
    morae = [mora for mora in analysis.morae if mora.verdict != MoraVerdict.INSERTED]
    if [mora.kana for mora in morae] != [mora.kana for mora in utterance.morae]:
        return None
    contour = np.array([mora.semitones for mora in morae], dtype=np.float64)
    return Example(utterance, contour, recording.domain == "word", get_fold(recording))


def get_fold(recording: Recording) -> int:
    group = recording.speaker if recording.domain == "general" else recording.target.text
    return zlib.crc32(group.encode()) % FOLD_COUNT


def fit_model(examples: Sequence[Example]) -> AccentModel:
    """Fit on every example, with thresholds from cross-validation."""
    word_probabilities: list[float] = []
    sentence_probabilities: list[float] = []
    for fold in range(FOLD_COUNT):
        model = fit_classifier([example for example in examples if example.fold != fold])
        for example in (example for example in examples if example.fold == fold):
            checks = check_accents(model, example.contour, example.utterance)
            lowest = min((check.expected_probability for check in checks), default=1.0)
            (word_probabilities if example.is_word else sentence_probabilities).append(lowest)
    thresholds = {
        "word_threshold": np.quantile(word_probabilities, WORD_FALSE_ALARM_RATE).item(),
        "sentence_threshold": np.quantile(sentence_probabilities, SENTENCE_FALSE_ALARM_RATE).item(),
    }
    return fit_classifier(examples).model_copy(update=thresholds)


def fit_classifier(examples: Sequence[Example]) -> AccentModel:
    """The labels are the dictionary's accents for words, and Open JTalk's for sentences."""
    rows, labels = [], []
    for example in examples:
        for phrase in example.utterance.phrases:
            features = compute_features(example.contour, example.utterance, phrase)
            if features is not None:
                rows.append(features)
                labels.append(np.arange(1, len(features) + 1) == phrase.accent_position)
    classifier = MLPClassifier(
        (HIDDEN_UNIT_COUNT,), alpha=L2_PENALTY, solver="lbfgs", max_iter=2000, random_state=0
    ).fit(np.vstack(rows), np.concatenate(labels))
    return AccentModel(
        hidden_weights=classifier.coefs_[0].round(4).tolist(),
        hidden_biases=classifier.intercepts_[0].round(4).tolist(),
        output_weights=classifier.coefs_[1].ravel().round(4).tolist(),
        output_bias=classifier.intercepts_[1].round(4).item(),
        word_threshold=0.0,
        sentence_threshold=0.0,
    )


if __name__ == "__main__":
    typer.run(fit_pitch_accent)
