"""Fits one family's classifier, and sets its threshold by cross-validation."""

import math
import warnings
import zlib
from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray
from sklearn.exceptions import ConvergenceWarning
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.neural_network import MLPClassifier

from fitting.speech_examples import Example, Trial
from hanaseba.speech.candidates import Family
from hanaseba.speech.classifier import MAX_WORD_MORA_COUNT, Classifier
from hanaseba.speech.edits import EditKind

# The share of correct sentences that each family may flag. Together they stay under 8%, and the
# slips of timing, which learners make most, get half.
_FALSE_ALARM_RATES = {
    Family.SOUND: 0.032,
    Family.DROPPED_GEMINATE: 0.005,
    Family.ADDED_GEMINATE: 0.008,
    Family.SHORTENED_VOWEL: 0.014,
    Family.LENGTHENED_VOWEL: 0.012,
}
# A word gets a lower threshold than a sentence where that flags no more than this share of
# correct words. Only a dropped っ, which few words allow, is that far below its budget.
_WORD_FALSE_ALARM_RATE = 0.001
# False alarms are budgeted by the recording, so a short one can afford a lower threshold, and
# weighting its correct morae less gives it one.
_TYPICAL_MORA_COUNT = 20
_MIN_WEIGHTED_MORA_COUNT = 7
# Synthetic voices show how slips sound, but not how people vary. The word weights flag about 2%
# of correct words in cross-validation. A new speaker gets more.
_SOUND_DOMAIN_WEIGHTS = {"word": 1.1, "synthetic": 0.06, "synthetic_word": 0.8}
_TIMING_DOMAIN_WEIGHTS = {"word": 0.45, "synthetic": 0.02, "synthetic_word": 0.6}
# A slip that was spoken counts for more than one that was made by changing the target.
_SPOKEN_SOUND_SLIP_WEIGHT = 12.0
_SPOKEN_TIMING_SLIP_WEIGHT = 24.0
# びよ for びょ is common among English speakers, but few recordings have a びよ to simulate it on.
_SPLIT_GLIDE_WEIGHT = 5.0
_MAX_REFERENCE_CHARACTERS = 20
_FOLD_COUNT = 3
_NETWORK_COUNT = 3
_HIDDEN_UNIT_COUNT = 32
_UPDATE_COUNT = 2400
_BATCH_SIZE = 256
# Too sparse to help with timing.
_SOUND_ONLY_FEATURES = ("pair", "spoken", "expected onset")


@dataclass(frozen=True)
class FittedFamily:
    classifier: Classifier
    # For each trial, its highest confidence from a classifier that did not see its group.
    trial_confidences: NDArray[np.float64]


def fit_family(family: Family, trials: Sequence[Trial]) -> FittedFamily:
    rows = [
        (index, example)
        for index, trial in enumerate(trials)
        for example in trial.examples
        if example.family == family
    ]
    vectorizer = DictVectorizer(sparse=False, dtype=np.float32)
    inputs = vectorizer.fit_transform([example.features for _, example in rows])
    names = np.array(vectorizer.feature_names_)
    column_mask = [
        family == Family.SOUND or not name.startswith(_SOUND_ONLY_FEATURES) for name in names
    ]
    inputs, names = inputs[:, column_mask], names[column_mask]
    labels = np.array([example.is_slip for _, example in rows])
    weights = np.array([_weigh_example(trials[index], example) for index, example in rows])
    trial_indices = np.array([index for index, _ in rows])
    folds = np.array([zlib.crc32(it.clip.group.encode()) % _FOLD_COUNT for it in trials])

    def fit_rows(is_selected: NDArray[np.bool_]) -> Classifier:
        return _fit_ensemble(names, inputs[is_selected], labels[is_selected], weights[is_selected])

    held_out_outputs = np.zeros(len(rows))
    for fold in range(_FOLD_COUNT):
        is_held_out = folds[trial_indices] == fold
        fold_classifier = fit_rows(~is_held_out & (weights > 0))
        held_out_outputs[is_held_out] = fold_classifier.compute_outputs(inputs[is_held_out])
    confidences = np.full(len(trials), -np.inf)
    np.maximum.at(confidences, trial_indices, held_out_outputs)
    reference = confidences[[is_reference(trial) for trial in trials]]
    threshold = float(np.quantile(reference, 1 - _FALSE_ALARM_RATES[family], method="higher"))
    is_word = np.array([_is_word(trial) for trial in trials])
    is_correct = np.array([not trial.slip_kind for trial in trials])
    word_reference = confidences[is_word & is_correct]
    word_bias = max(threshold - float(np.quantile(word_reference, 1 - _WORD_FALSE_ALARM_RATE)), 0)

    classifier = fit_rows(weights > 0)
    # Outputs drift by up to a logit from one fit to the next. The threshold carries over once the
    # final classifier scores slips as the folds' classifiers did.
    drift = float(np.median(classifier.compute_outputs(inputs[labels]) - held_out_outputs[labels]))
    output_bias = classifier.output_bias - drift - threshold
    return FittedFamily(
        replace(classifier, output_bias=output_bias, word_bias=word_bias),
        confidences - threshold + word_bias * is_word,
    )


def is_reference(trial: Trial) -> bool:
    """Returns whether trial is a real, correct sentence of everyday length, at either speed."""
    clip = trial.clip
    is_short = clip.domain == "general" and len(clip.spoken.text) <= _MAX_REFERENCE_CHARACTERS
    is_sentence = clip.domain == "everyday" or is_short
    return is_sentence and clip.condition != "noisy" and not trial.slip_kind


def _is_word(trial: Trial) -> bool:
    return any(_get_mora_count(it) <= MAX_WORD_MORA_COUNT for it in trial.examples)


def _get_mora_count(example: Example) -> int:
    return round(math.exp(example.features["recording mora_count"]))


def _weigh_example(trial: Trial, example: Example) -> float:
    is_sound = example.family == Family.SOUND
    if example.is_slip:
        spoken_weight = _SPOKEN_SOUND_SLIP_WEIGHT if is_sound else _SPOKEN_TIMING_SLIP_WEIGHT
        weight = spoken_weight if trial.is_slip_spoken else 1.0
        is_split_glide = f"kind {EditKind.SPLIT_GLIDE}" in example.features
        return weight * _SPLIT_GLIDE_WEIGHT if is_split_glide else weight
    if trial.slip_kind:
        # Next to a real slip, another edit is neither right nor a false alarm.
        return 0.0
    weights = _SOUND_DOMAIN_WEIGHTS if is_sound else _TIMING_DOMAIN_WEIGHTS
    mora_count = _get_mora_count(example)
    length_weight: float = (max(mora_count, _MIN_WEIGHTED_MORA_COUNT) / _TYPICAL_MORA_COUNT) ** 1.3
    return weights.get(trial.clip.domain, 1.0) * length_weight


def _fit_ensemble(
    names: NDArray[np.str_],
    inputs: NDArray[np.float32],
    labels: NDArray[np.bool_],
    weights: NDArray[np.float64],
) -> Classifier:
    """Returns the mean of a logistic regression and of several networks, as one network."""
    is_indicator = np.isin(inputs, (0, 1)).all(axis=0)
    means = inputs.mean(axis=0)
    scales = np.where(is_indicator, 1, np.maximum(inputs.std(axis=0), 1e-3))
    scaled = (inputs - means) / scales

    linear = LogisticRegression(C=0.3, solver="newton-cholesky", tol=1e-3)
    linear.fit(scaled, labels, sample_weight=weights)
    # A linear function z is max(z, 0) - max(-z, 0).
    signs = np.array([1, -1])
    hidden_weights, hidden_biases = [linear.coef_.T * signs], [linear.intercept_ * signs]
    output_weights, output_bias = [signs / 2], 0.0
    for seed in range(_NETWORK_COUNT):
        network = MLPClassifier(
            (_HIDDEN_UNIT_COUNT,),
            alpha=0.1,
            batch_size=_BATCH_SIZE,
            learning_rate_init=5e-3,
            max_iter=max(8, _UPDATE_COUNT * _BATCH_SIZE // len(labels)),
            random_state=seed,
        )
        # Stopping after a fixed number of updates is the regularisation.
        with warnings.catch_warnings(action="ignore", category=ConvergenceWarning):
            network.fit(scaled, labels, sample_weight=weights)
        hidden_weights.append(network.coefs_[0])
        hidden_biases.append(network.intercepts_[0])
        output_weights.append(network.coefs_[1][:, 0] / (2 * _NETWORK_COUNT))
        output_bias += float(network.intercepts_[1][0]) / (2 * _NETWORK_COUNT)

    unscaled_weights = np.hstack(hidden_weights) / scales[:, np.newaxis]
    return Classifier(
        feature_names=names,
        hidden_weights=unscaled_weights.astype(np.float32),
        hidden_biases=(np.concatenate(hidden_biases) - means @ unscaled_weights).astype(np.float32),
        output_weights=np.concatenate(output_weights).astype(np.float32),
        output_bias=output_bias,
    )
