"""The tuning and report splits of the text corpora that the grammar checker uses."""

import csv
import gzip
from collections.abc import Iterator
from enum import StrEnum
from pathlib import Path

_REPORT_ID_MODULUS = 10


class Split(StrEnum):
    TUNING = "tuning"
    REPORT = "report"


def read_chat_turns(data_directory: Path, split: Split) -> list[str]:
    """Return RealPersonaChat turns. Every tenth dialogue is in the report split."""
    return list(_read_texts(data_directory / "text/real_persona_chat.tsv.gz", "dialogue_id", split))


def read_tatoeba_sentences(data_directory: Path, split: Split) -> list[str]:
    """Return Tatoeba sentences. Every tenth sentence ID is in the report split."""
    return list(_read_texts(data_directory / "text/tatoeba.tsv.gz", "sentence_id", split))


def read_register_pairs(data_directory: Path, split: Split) -> list[dict[str, str]]:
    """Return CoCoA-MT rows with the keys polite and casual. Odd rows are the report split."""
    with (data_directory / "text/register_pairs.tsv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))
    return rows[1::2] if split is Split.REPORT else rows[::2]


def _read_texts(path: Path, id_column: str, split: Split) -> Iterator[str]:
    with gzip.open(path, "rt", encoding="utf-8") as file:
        for row in csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE):
            is_report_row = int(row[id_column]) % _REPORT_ID_MODULUS == 0
            if is_report_row == (split is Split.REPORT):
                yield row["text"]
