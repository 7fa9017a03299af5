"""Finds the files of an editor's recordings, and the line that each one says."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from hanaseba.catalogue.content.models import Line
from hanaseba.japanese.alignment import needs_reading
from hanaseba.japanese.kana import contains_japanese, normalise_text
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.clips import ClipSpec
from hanaseba.speech.manifest import read_manifest

MANIFEST_NAME = "manifest.tsv"
# 注文【ちゅうもん】, as Tofugu's pack names its files.
_FILE_STEM_PATTERN = re.compile(r"(?P<text>[^.].*)【(?P<reading>.+)】")


@dataclass(frozen=True)
class RecordingFile:
    path: Path
    text: str
    reading: str | None

    def build_spec(self, lines: Sequence[Line]) -> ClipSpec:
        """A missing reading is taken from lines. Raises ValueError if the text is unusable."""
        reading = self.reading or _find_reading(self.text, lines)
        if not contains_japanese(reading):
            raise ValueError(f"text {self.text!r} is empty or not Japanese")
        # Raises ReadingError, because a recording under a wrong reading would never play.
        build_utterance(self.text, reading)
        return ClipSpec(self.text, reading)


def _find_reading(text: str, lines: Sequence[Line]) -> str:
    if not needs_reading(text):
        return text
    normalised_text = normalise_text(text)
    readings = {
        line.reading
        for line in lines
        if line.reading and normalise_text(line.jp) == normalised_text
    }
    if len(readings) != 1:
        raise ValueError(
            f"「{text}」 has {len(readings)} readings in the content, so its reading must be given"
        )
    return readings.pop()


def list_recording_files(directory: Path) -> list[RecordingFile]:
    """Read the directory's manifest, or without one its file names. Raises ManifestError."""
    manifest_path = directory / MANIFEST_NAME
    if manifest_path.exists():
        return [
            RecordingFile(
                path=directory / row.audio_path,
                text=row.cells.get("target_text", ""),
                reading=row.cells.get("target_reading") or None,
            )
            for row in read_manifest(manifest_path)
        ]
    return [
        RecordingFile(path, match["text"], match["reading"])
        for path in sorted(directory.iterdir())
        if (match := _FILE_STEM_PATTERN.fullmatch(normalise_text(path.stem)))
    ]
