"""Fits the phone durations and the slip classifiers in hanaseba/speech/parameters.

Usage: python -m fitting.speech_slips DATA_DIRECTORY

Recordings: Mozilla Common Voice (CC0), and Tofugu and WaniKani (CC BY-SA 4.0). Synthesised text:
Tatoeba (CC BY 2.0 FR). Voices: Tohoku University (CC BY 4.0) and MMDAgent (CC BY 3.0).
"""

import json
from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict
from functools import partial
from pathlib import Path
from typing import Annotated

import numpy as np
import typer
from numpy.typing import NDArray
from tqdm import tqdm

from dev.settings import PACKAGED_MODEL_PATH
from fitting.speech_clips import Clip, compute_clip_frames, list_clips
from fitting.speech_durations import PhoneDurations, fit_duration_weights, list_phone_durations
from fitting.speech_examples import Trial, align_clip, list_trials
from fitting.speech_networks import fit_family
from hanaseba.speech.candidates import Family
from hanaseba.speech.classifier import get_classifier_path
from hanaseba.speech.durations import DURATION_WEIGHTS_PATH
from hanaseba.speech.search import build_trellis


def fit_parameters(
    data_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    clips = list_clips(data_directory)
    natural_clips = [it for it in clips if it.condition == "clean" and not it.is_synthetic]
    with ProcessPoolExecutor() as executor:
        durations = executor.map(partial(_list_durations, data_directory), natural_clips)
        weights = fit_duration_weights(tqdm(durations, "Durations", len(natural_clips)))
        # The workers read this file when they first extract features.
        DURATION_WEIGHTS_PATH.write_text(json.dumps(weights, indent=0) + "\n", encoding="utf-8")
        trials_by_clip = executor.map(partial(_list_trials, data_directory), clips)
        trials = [it for trials in tqdm(trials_by_clip, "Trials", len(clips)) for it in trials]
    write_classifiers(trials)


def write_classifiers(trials: Sequence[Trial]) -> None:
    confidences = []
    for family in Family:
        fitted = fit_family(family, trials)
        np.savez_compressed(get_classifier_path(family), **asdict(fitted.classifier))
        confidences.append(fitted.trial_confidences)
    _print_cross_validation(trials, np.max(confidences, axis=0) > 0)


def _list_durations(data_directory: Path, clip: Clip) -> PhoneDurations:
    frames = compute_clip_frames(clip, data_directory, PACKAGED_MODEL_PATH)
    alignment = align_clip(clip, build_trellis(frames.log_probabilities))
    return list_phone_durations(alignment) if alignment else []


def _list_trials(data_directory: Path, clip: Clip) -> list[Trial]:
    return list_trials(clip, compute_clip_frames(clip, data_directory, PACKAGED_MODEL_PATH))


def _print_cross_validation(trials: Sequence[Trial], is_flagged: NDArray[np.bool_]) -> None:
    """Prints the share of trials flagged, by domain and by what was changed."""
    outcomes = defaultdict(list)
    for trial, flag in zip(trials, is_flagged, strict=True):
        name = f"correct, {trial.clip.condition}"
        if trial.slip_kind:
            name = f"{'speech' if trial.is_slip_spoken else 'target'}: {trial.slip_kind}"
        outcomes[name, trial.clip.domain].append(flag)
    domains = sorted({domain for _, domain in outcomes})
    print(" " * 26, *(f"{domain:>14}" for domain in domains))
    for name in sorted({name for name, _ in outcomes}):
        columns = (outcomes[name, domain] for domain in domains)
        cells = (f"{np.mean(flags):.1%} of {len(flags)}" if flags else "" for flags in columns)
        print(f"{name:26}", *(f"{cell:>14}" for cell in cells))


if __name__ == "__main__":
    typer.run(fit_parameters)
