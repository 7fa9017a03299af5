"""Trains the phone network on the acoustic model's forced alignments, and exports it to ONNX."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from fitting.speech_augmentation import augment_batch
from fitting.speech_labels import LabelledFrames
from hanaseba.speech.phone_network import STATE_COUNT
from hanaseba.speech.spectrogram import BAND_COUNT

_CHANNEL_COUNT = 128
_DILATIONS = (1, 2, 4, 1, 2, 4)
_POWER_FLOOR = 1e-4
_UPDATE_COUNT = 6000
_BATCH_SIZE = 24
_CROP_FRAMES = 100
_LOG_TEMPO_RANGE = (-0.3, 0.25)
# Dividing by the whole prior would favour phones that the network has hardly seen.
_PRIOR_EXPONENT = 0.6
_PRIOR_SMOOTHING_FRAMES = 20


def train_phone_network(clips: Sequence[LabelledFrames], output_path: Path) -> None:
    torch.set_num_threads(1)
    torch.manual_seed(0)
    power = torch.from_numpy(np.concatenate([clip.spectrogram for clip in clips]))
    states = torch.from_numpy(np.concatenate([clip.states for clip in clips]))
    network = _Network(torch.bincount(states, minlength=STATE_COUNT) + _PRIOR_SMOOTHING_FRAMES)
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=0.1)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 4e-3, _UPDATE_COUNT, pct_start=0.15)
    for _ in range(_UPDATE_COUNT):
        indices = _draw_crops(len(states))
        logits = network.compute_logits(augment_batch(power[indices].transpose(1, 2)))
        loss = nn.functional.cross_entropy(logits, states[indices], label_smoothing=0.05)
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
        schedule.step()
    _export_network(network.eval(), output_path)


class _Network(nn.Module):
    """Works at half the frame rate, and emits two frames for each of its own."""

    def __init__(self, state_frame_counts: Tensor) -> None:
        super().__init__()
        self.log_prior = (state_frame_counts / state_frame_counts.sum()).log()
        self.front = nn.Sequential(
            *(nn.Conv2d(1, 16, (5, 5), (2, 2), 2), nn.BatchNorm2d(16), nn.ReLU()),
            *(nn.Conv2d(16, 32, 3, (2, 1), 1), nn.BatchNorm2d(32), nn.ReLU()),
            nn.MaxPool2d((2, 1)),
            nn.Flatten(1, 2),
            nn.Conv1d(32 * BAND_COUNT // 8, _CHANNEL_COUNT, 1),
        )
        self.blocks = nn.ModuleList(
            _prepend_activation(nn.Conv1d(_CHANNEL_COUNT, _CHANNEL_COUNT, 3, padding=n, dilation=n))
            for n in _DILATIONS
        )
        self.output = _prepend_activation(nn.ConvTranspose1d(_CHANNEL_COUNT, STATE_COUNT, 2, 2))

    def compute_logits(self, power: Tensor) -> Tensor:
        """Maps (clip_count, BAND_COUNT, frame_count) to (clip_count, STATE_COUNT, frame_count)."""
        hidden = self.front(torch.log(power + _POWER_FLOOR).unsqueeze(1) / 4 + 0.5)
        for block in self.blocks:
            hidden = hidden + block(hidden)
        return self.output(hidden)

    def forward(self, spectrogram: Tensor) -> Tensor:
        logits = self.compute_logits(spectrogram.transpose(1, 2)).transpose(1, 2)
        return logits.log_softmax(2) - _PRIOR_EXPONENT * self.log_prior


def _prepend_activation(layer: nn.Module) -> nn.Module:
    return nn.Sequential(nn.BatchNorm1d(_CHANNEL_COUNT), nn.ReLU(), layer)


def _draw_crops(frame_count: int) -> Tensor:
    """Returns the frame indices of a batch, each row at a tempo of its own."""
    tempos = torch.empty(_BATCH_SIZE, 1).uniform_(*_LOG_TEMPO_RANGE).exp()
    starts = torch.randint(frame_count - 2 * _CROP_FRAMES, (_BATCH_SIZE, 1))
    return starts + (torch.arange(_CROP_FRAMES) * tempos).long()


def _export_network(network: _Network, output_path: Path) -> None:
    program = torch.onnx.export(
        network,
        (torch.ones(1, _CROP_FRAMES, BAND_COUNT),),
        input_names=["spectrogram"],
        dynamic_shapes=({1: "frame_count"},),
        verbose=False,
    )
    # The exporter records a stack trace for each node, with the paths of the machine that ran it.
    for node in program.model.graph:
        node.metadata_props.clear()
    program.save(output_path, external_data=False)
