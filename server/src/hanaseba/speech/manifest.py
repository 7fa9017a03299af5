"""Reads the tab-separated manifest of `hanaseba speech analyse`."""

import csv
from dataclasses import dataclass
from pathlib import Path

from hanaseba.japanese.accent import format_accent_notation
from hanaseba.japanese.kana import normalise_text
from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.analysis import SpeechTarget

_REQUIRED_COLUMNS = ("audio_path", "target_text")


class ManifestError(ValueError):
    """The manifest, or one of its rows, is malformed."""


@dataclass(frozen=True)
class ManifestRow:
    line_number: int
    cells: dict[str, str]
    has_surplus_cells: bool

    @property
    def audio_path(self) -> str:
        return self.cells.get("audio_path", "")

    def build_targets(self) -> list[SpeechTarget]:
        """Return no target for an empty target_text. Raises ValueError for a malformed row."""
        if self.has_surplus_cells:
            raise ManifestError(f"line {self.line_number} has more cells than the header")
        if not self.audio_path:
            raise ManifestError(f"line {self.line_number} has no audio_path")
        text = self.cells.get("target_text")
        if not text:
            return []
        reading = self.cells.get("target_reading") or None
        return [SpeechTarget(text=text, reading=reading, accent=self._build_accent(text, reading))]

    def _build_accent(self, text: str, reading: str | None) -> str | None:
        position = normalise_text(self.cells.get("accent_position", ""))
        if not position:
            return None
        # Spreadsheets and pandas write a column of integers with gaps as 2.0.
        digits = position.removesuffix(".0")
        if not digits.isdecimal():
            raise ManifestError(f"accent_position must be a whole number, not {position!r}")
        kana = "".join(mora.kana for mora in build_utterance(text, reading).morae)
        return format_accent_notation(kana, int(digits))


def read_manifest(path: Path) -> list[ManifestRow]:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.reader(file, delimiter="\t", strict=True)
            lines = [(reader.line_num, [cell.strip() for cell in cells]) for cells in reader]
    except UnicodeDecodeError as error:
        raise ManifestError(f"{path} is not UTF-8 text; save it as UTF-8") from error
    except csv.Error as error:
        raise ManifestError(f"{path} has bad quoting by line {reader.line_num}: {error}") from error
    lines = [(number, cells) for number, cells in lines if any(cells)]
    columns = [name.lower().replace(" ", "_") for name in lines[0][1]] if lines else []
    for column in _REQUIRED_COLUMNS:
        if columns.count(column) != 1:
            raise ManifestError(
                f"the first row of {path} must be a tab-separated header with one {column} column"
            )
    return [
        ManifestRow(number, dict(zip(columns, cells, strict=False)), any(cells[len(columns) :]))
        for number, cells in lines[1:]
    ]
