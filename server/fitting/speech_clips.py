"""The clips that slip detection is fitted on: the fit split, altered copies and synthesis."""

import random
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from benchmarks.audio_conditions import add_noise_and_encode, add_reverberation
from benchmarks.simulated_slips import CHANGE_LISTERS, simulate_slip
from benchmarks.speech_data import (
    Recording,
    Split,
    load_sentences,
    load_words,
    synthesise_recording,
)
from fitting import text_splits
from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.acoustic_model import AcousticModel
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.encoding import resample_audio
from hanaseba.speech.front_end import Frames, compute_frames
from hanaseba.speech.synthesis import Voice
from hanaseba.speech.tempo import change_tempo

CONDITIONS: dict[str, Callable[[Samples], Samples]] = {
    "clean": lambda samples: samples,
    "noisy": add_noise_and_encode,
    "slow": lambda samples: change_tempo(samples, 0.7),
    "room": lambda samples: add_noise_and_encode(add_reverberation(samples), 30),
    "higher": lambda samples: resample_audio(samples, SAMPLE_RATE, 14_400),
}
_SYNTHETIC_SENTENCE_COUNT = 750
_SYNTHETIC_WORD_COUNT = 600
_MAX_SYNTHETIC_CHARACTERS = 15


@dataclass(frozen=True)
class Clip:
    """spoken is what the audio says. intended differs from it if a slip was synthesised."""

    source: Recording | Voice
    condition: str
    domain: str
    group: str  # Clips of one group stay in one cross-validation fold.
    spoken: SpeechTarget
    intended: SpeechTarget | None = None
    slip_kind: str = ""
    slip_index: int = 0

    @property
    def is_synthetic(self) -> bool:
        return isinstance(self.source, Voice)


def list_clips(data_directory: Path) -> list[Clip]:
    sentences = load_sentences(data_directory, Split.FIT)
    words = load_words(data_directory, Split.FIT)
    clips = []
    for index, it in enumerate(sentences):
        group = it.speaker if it.domain == "general" else it.path.stem[:7]
        altered = ["noisy", "slow"] if it.domain == "everyday" else [("noisy", "slow")[index % 2]]
        clips += [Clip(it, name, it.domain, group, it.target) for name in ("clean", *altered)]
    for index, it in enumerate(words):
        altered = [("noisy", "slow", "room", "higher")[index % 4]]
        clips += [Clip(it, name, "word", it.path.stem, it.target) for name in ("clean", *altered)]

    rng = random.Random(0)
    texts = text_splits.read_tatoeba_sentences(data_directory, text_splits.Split.TUNING)
    short_texts = [text for text in texts if len(text) <= _MAX_SYNTHETIC_CHARACTERS]
    lines = [SpeechTarget(text=text) for text in rng.sample(short_texts, _SYNTHETIC_SENTENCE_COUNT)]
    clips += _list_synthetic_clips(lines, "synthetic", rng)
    lines = [word.target for word in words[:_SYNTHETIC_WORD_COUNT]]
    return clips + _list_synthetic_clips(lines, "synthetic_word", rng)


def compute_clip_frames(clip: Clip, data_directory: Path, model_path: Path) -> Frames:
    if isinstance(clip.source, Recording):
        samples = clip.source.load_samples()
    else:
        samples = synthesise_recording(data_directory, clip.spoken, clip.source)
    return compute_frames(_load_model(model_path), CONDITIONS[clip.condition](samples))


def _list_synthetic_clips(lines: list[SpeechTarget], domain: str, rng: random.Random) -> list[Clip]:
    clips = []
    for line in lines:
        voice = rng.choice(list(Voice))
        condition = rng.choice(["clean", "clean", "clean", "slow", "noisy"])
        kind = rng.choice(list(CHANGE_LISTERS))
        slip = simulate_slip(build_utterance(line.text, line.reading), kind, rng)
        if slip is None:
            clips.append(Clip(voice, condition, domain, line.text, line))
        else:
            clips.append(
                Clip(voice, condition, domain, line.text, slip.target, line, kind, slip.mora_index)
            )
    return clips


@cache
def _load_model(model_path: Path) -> AcousticModel:
    return AcousticModel(model_path)
