"""The file that holds the fitted lexicon and n-gram model."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np

from hanaseba.speech.transcription.language_model import NgramTable

MODEL_PATH = Path(__file__).parent / "data" / "language_model.npz"

# The language model's first two words: the start or end of a sentence, and any rare word.
BOUNDARY_WORD_ID = 0
RARE_WORD_ID = 1

# Log-probabilities are stored as one byte each, in steps of this size.
_QUANTISATION_STEP = 0.25


@dataclass(frozen=True, slots=True)
class LexiconEntry:
    spelling: str
    pronunciation: str
    word_id: int
    log_probability: float
    """Of this entry, given word_id."""


def save_model(entries: list[LexiconEntry], table: NgramTable, path: Path) -> None:
    lexicon = "\n".join(
        f"{entry.spelling}\t{entry.pronunciation}\t{entry.word_id}\t{entry.log_probability:.1f}"
        for entry in entries
    )
    word_ids = table.word_ids.astype(np.uint16)
    np.savez_compressed(
        path,
        lexicon=np.frombuffer(lexicon.encode(), dtype=np.uint8),
        context_steps=np.diff(table.context_states, prepend=0).astype(np.uint32),
        # The two bytes of a word ID compress better apart.
        word_id_bytes=np.stack(np.divmod(word_ids, 256)).astype(np.uint8),
        log_probabilities=np.round(table.log_probabilities / _QUANTISATION_STEP).astype(np.int8),
        log_backoffs=np.round(table.log_backoffs / _QUANTISATION_STEP).astype(np.int8),
    )


def load_model(path: Path) -> tuple[list[LexiconEntry], NgramTable]:
    with np.load(path) as arrays:
        rows = (line.split("\t") for line in arrays["lexicon"].tobytes().decode().split("\n"))
        entries = [
            LexiconEntry(spelling, pronunciation, int(word_id), float(log_probability))
            for spelling, pronunciation, word_id, log_probability in rows
        ]
        high_bytes, low_bytes = arrays["word_id_bytes"].astype(np.int64)
        table = NgramTable(
            context_states=arrays["context_steps"].cumsum(dtype=np.int64),
            word_ids=high_bytes * 256 + low_bytes,
            log_probabilities=arrays["log_probabilities"] * np.float32(_QUANTISATION_STEP),
            log_backoffs=arrays["log_backoffs"] * np.float32(_QUANTISATION_STEP),
        )
    return entries, table
