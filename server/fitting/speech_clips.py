"""The clips that slip detection is fitted on: the fit split, altered copies and synthesis."""

import random
import zlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from benchmarks.audio_conditions import add_noise_and_encode, add_reverberation, stretch_vowels
from benchmarks.simulated_slips import CHANGE_LISTERS, simulate_slip
from benchmarks.speech_data import (
    Recording,
    Split,
    load_sentences,
    load_words,
    synthesise_recording,
)
from dev.voices import create_dev_synthesiser
from fitting import text_splits
from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.acoustic_model import AcousticModel
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE, Samples
from hanaseba.speech.encoding import resample_audio
from hanaseba.speech.front_end import Frames, compute_frames
from hanaseba.speech.synthesis import SYNTHESIS_SAMPLE_RATE, Voice
from hanaseba.speech.tempo import change_tempo

CONDITIONS: dict[str, Callable[[Samples], Samples]] = {
    "clean": lambda samples: samples,
    "noisy": add_noise_and_encode,
    "slow": lambda samples: change_tempo(samples, 0.7),
    "room": lambda samples: add_noise_and_encode(add_reverberation(samples), 30),
    "higher": lambda samples: resample_audio(samples, SAMPLE_RATE, 14_400),
    "higher and slow": lambda samples: change_tempo(
        resample_audio(samples, SAMPLE_RATE, 13_600), 0.7
    ),
    "careful": lambda samples: stretch_vowels(samples, 1.4, 1.7),
    "drawn out": lambda samples: stretch_vowels(samples, 1.1, 1.7),
    "fast": lambda samples: change_tempo(samples, 1.25),
}
# Clips of this domain train the phone network only. It is not trained on production voices.
PACKAGED_VOICE_DOMAIN = "packaged_voice"
SPEAKER_FOLD_COUNT = 3
_PACKAGED_VOICE_SENTENCE_COUNT = 500
_SYNTHETIC_SENTENCE_COUNT = 1500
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

    @property
    def speaker_fold(self) -> int:
        """The everyday recordings name no speaker, and the words have one, so neither is split."""
        hashed_fold = zlib.crc32(self.group.encode()) % SPEAKER_FOLD_COUNT
        return {"everyday": 0, "word": 1}.get(self.domain, hashed_fold)


def list_clips(data_directory: Path) -> list[Clip]:
    sentences = load_sentences(data_directory, Split.FIT)
    words = load_words(data_directory, Split.FIT)
    clips = []
    for index, it in enumerate(sentences):
        group = it.speaker if it.domain == "general" else it.path.stem[:7]
        altered = ["noisy", "slow"] if it.domain == "everyday" else [("noisy", "slow")[index % 2]]
        clips += [Clip(it, name, it.domain, group, it.target) for name in ("clean", *altered)]
    for index, it in enumerate(words):
        altered = [("noisy", "room")[index % 2], ("slow", "fast")[index % 2]]
        altered += ["higher", "higher and slow", "careful", "drawn out"]
        clips += [Clip(it, name, "word", it.path.stem, it.target) for name in ("clean", *altered)]

    rng = random.Random(0)
    texts = text_splits.read_tatoeba_sentences(data_directory, text_splits.Split.TUNING)
    short_texts = [text for text in texts if len(text) <= _MAX_SYNTHETIC_CHARACTERS]
    line_count = _SYNTHETIC_SENTENCE_COUNT + _PACKAGED_VOICE_SENTENCE_COUNT
    lines = [SpeechTarget(text=text) for text in rng.sample(short_texts, line_count)]
    clips += _list_synthetic_clips(lines[:_SYNTHETIC_SENTENCE_COUNT], "synthetic", rng)
    clips += _list_synthetic_clips(lines[_SYNTHETIC_SENTENCE_COUNT:], PACKAGED_VOICE_DOMAIN, rng)
    lines = [word.target for word in words[:_SYNTHETIC_WORD_COUNT]]
    return clips + _list_synthetic_clips(lines, "synthetic_word", rng)


def compute_clip_frames(clip: Clip, data_directory: Path, model_path: Path) -> Frames:
    if isinstance(clip.source, Recording):
        samples = clip.source.load_samples()
    elif clip.domain == PACKAGED_VOICE_DOMAIN:
        utterance = build_utterance(clip.spoken.text, clip.spoken.reading, clip.spoken.accent)
        speech = _load_packaged_voices().synthesise_speech(utterance, clip.source)
        samples = resample_audio(speech, SYNTHESIS_SAMPLE_RATE, SAMPLE_RATE)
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


_load_model = cache(AcousticModel)
_load_packaged_voices = cache(create_dev_synthesiser)
