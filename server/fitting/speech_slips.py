"""Fits the phone durations, phone network and slip classifiers in hanaseba/speech/parameters.

Usage, after `poetry install --with fitting`: python -m fitting.speech_slips DATA_DIRECTORY

Recordings: Mozilla Common Voice (CC0), and Tofugu and WaniKani (CC BY-SA 4.0). Synthesised text:
Tatoeba (CC BY 2.0 FR). Voices: Tohoku University (CC BY 4.0) and MMDAgent (CC BY 3.0).
"""

import json
import pickle
import random
from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict, dataclass
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import numpy as np
import typer
from numpy.typing import NDArray
from tqdm import tqdm

from dev.settings import PACKAGED_MODEL_PATH
from fitting.speech_classifiers import fit_family
from fitting.speech_clips import (
    PACKAGED_VOICE_DOMAIN,
    SPEAKER_FOLD_COUNT,
    Clip,
    compute_clip_frames,
    list_clips,
)
from fitting.speech_durations import PhoneDurations, fit_duration_weights, list_phone_durations
from fitting.speech_examples import Trial, align_clip, list_trials
from fitting.speech_labels import LabelledFrames, label_frames, label_frames_with_length_changes
from fitting.speech_phone_network import train_phone_network
from hanaseba.speech.candidates import Family
from hanaseba.speech.classifier import get_classifier_path
from hanaseba.speech.durations import DURATION_WEIGHTS_PATH
from hanaseba.speech.phone_network import PHONE_NETWORK_PATH, load_phone_network
from hanaseba.speech.search import build_trellis

# A recording with a larger mismatch for each mora may not say its text.
_MAX_TRAINING_MISMATCH = 6.0


@dataclass(frozen=True)
class _AlignedClip:
    clip: Clip
    durations: PhoneDurations
    labelled_frames: list[LabelledFrames]


def fit_parameters(
    data_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    clips = list_clips(data_directory)
    with TemporaryDirectory() as name, ProcessPoolExecutor() as executor:
        directory = Path(name)
        frame_paths = [directory / f"{index}.pickle" for index in range(len(clips))]
        results = executor.map(partial(_decode_clip, data_directory), clips, frame_paths)
        aligned_clips = [it for it in tqdm(results, "Alignments", len(clips)) if it]

        weights = fit_duration_weights(
            it.durations for it in aligned_clips if not it.clip.is_synthetic
        )
        # The workers read this file when they first extract features.
        DURATION_WEIGHTS_PATH.write_text(json.dumps(weights, indent=0) + "\n", encoding="utf-8")

        # The classifiers must learn how the network scores a speaker outside its training set.
        fold_paths = [directory / f"fold_{fold}.onnx" for fold in range(SPEAKER_FOLD_COUNT)]
        held_out_folds = [*range(SPEAKER_FOLD_COUNT), None]
        training_sets = [_list_training_frames(aligned_clips, fold) for fold in held_out_folds]
        networks = executor.map(
            train_phone_network, training_sets, [*fold_paths, PHONE_NETWORK_PATH]
        )
        list(tqdm(networks, "Phone networks", len(training_sets)))

        trials_by_clip = executor.map(partial(_list_trials, fold_paths), clips, frame_paths)
        trials = [it for trials in tqdm(trials_by_clip, "Trials", len(clips)) for it in trials]
    write_classifiers(trials)


def write_classifiers(trials: Sequence[Trial]) -> None:
    confidences = []
    for family in Family:
        fitted = fit_family(family, trials)
        np.savez_compressed(get_classifier_path(family), **asdict(fitted.classifier))
        confidences.append(fitted.trial_confidences)
    _print_cross_validation(trials, np.max(confidences, axis=0) > 0)


def _decode_clip(data_directory: Path, clip: Clip, frames_path: Path) -> _AlignedClip | None:
    """Saves the frames of clip. Returns None unless it trains the durations or the network."""
    frames = compute_clip_frames(clip, data_directory, PACKAGED_MODEL_PATH)
    frames_path.write_bytes(pickle.dumps(frames))
    is_clean_recording = not clip.is_synthetic and clip.condition == "clean"
    if not is_clean_recording and clip.domain != PACKAGED_VOICE_DOMAIN:
        return None
    alignment = align_clip(clip, build_trellis(frames.log_probabilities))
    if not alignment or alignment.mismatch.sum() > _MAX_TRAINING_MISMATCH * len(alignment.morae):
        return None
    original = label_frames(frames.spectrogram, alignment.segments)
    changed = label_frames_with_length_changes(
        frames.spectrogram, alignment.segments, random.Random(clip.spoken.text)
    )
    # The original is listed twice, so that two thirds of the training frames are unchanged.
    return _AlignedClip(clip, list_phone_durations(alignment), [original, original, changed])


def _list_training_frames(
    clips: Sequence[_AlignedClip], held_out_fold: int | None
) -> list[LabelledFrames]:
    return [
        frames
        for it in clips
        if it.clip.is_synthetic or it.clip.speaker_fold != held_out_fold
        for frames in it.labelled_frames
    ]


def _list_trials(network_paths: Sequence[Path], clip: Clip, frames_path: Path) -> list[Trial]:
    if clip.domain == PACKAGED_VOICE_DOMAIN:
        return []
    frames = pickle.loads(frames_path.read_bytes())
    network = load_phone_network(network_paths[clip.speaker_fold])
    return list_trials(clip, frames, network.compute_state_scores(frames.spectrogram))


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
