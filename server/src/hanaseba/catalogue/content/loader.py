"""Loading of the course from its directory."""

import re
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from hanaseba.catalogue.content.faults import ContentError, ContentFault
from hanaseba.catalogue.content.models import Course, Lesson, PhraseIntent, Unit, UnitHeader
from hanaseba.catalogue.content.yaml_files import read_yaml_file

_UNIT_ADAPTER = TypeAdapter(UnitHeader)
_LESSON_ADAPTER = TypeAdapter(Lesson)
_PHRASES_ADAPTER = TypeAdapter(list[PhraseIntent])
_ORDER_NUMBER_PATTERN = re.compile(r"\d+")

FileContent = UnitHeader | Lesson | list[PhraseIntent]
FileContentT = TypeVar("FileContentT", bound=FileContent)


@dataclass
class CourseFiles:
    """Whatever could be loaded, and the faults of the rest."""

    units: list[Unit] = field(default_factory=list)
    contents_by_file: dict[str, FileContent] = field(default_factory=dict)
    faults: list[ContentFault] = field(default_factory=list)


def load_course(content_directory: Path) -> Course:
    """Load every unit in order. Raises ContentError if a file does not match its schema.

    checks.check_course finds the faults that the schema cannot.
    """
    files = read_course_files(content_directory)
    if files.faults:
        raise ContentError(files.faults)
    return Course(units=files.units)


def read_course_files(content_directory: Path) -> CourseFiles:
    reader = _CourseReader(content_directory)
    for unit_directory in reader.list_in_order(content_directory / "units"):
        reader.read_unit(unit_directory)
    return reader.files


class _CourseReader:
    def __init__(self, content_directory: Path) -> None:
        self._content_directory = content_directory
        self.files = CourseFiles()

    def read_unit(self, unit_directory: Path) -> None:
        header = self._read_file(unit_directory / "unit.yaml", _UNIT_ADAPTER)
        lessons = [
            self._read_file(path, _LESSON_ADAPTER)
            for path in self.list_in_order(unit_directory / "lessons")
        ]
        phrases = self._read_file(unit_directory / "phrases.yaml", _PHRASES_ADAPTER)
        if header is not None:
            loaded_lessons = [lesson for lesson in lessons if lesson is not None]
            self.files.units.append(
                Unit(**dict(header), lessons=loaded_lessons, phrases=phrases or [])
            )

    def list_in_order(self, directory: Path) -> list[Path]:
        """Return the entries of directory by the number that starts their names."""
        paths = sorted(directory.glob("[!.]*"))
        if not paths:
            self._add_fault(directory, "is missing or empty")
        paths_by_number: dict[int, Path] = {}
        for path in paths:
            match = _ORDER_NUMBER_PATTERN.match(path.name)
            if match is None:
                self._add_fault(path, "name must start with the number that sets its order")
            elif (other := paths_by_number.setdefault(int(match.group()), path)) != path:
                self._add_fault(path, f"duplicate order number, also used by {other.name}")
        return [path for _, path in sorted(paths_by_number.items())]

    def _read_file(self, path: Path, adapter: TypeAdapter[FileContentT]) -> FileContentT | None:
        try:
            content = read_yaml_file(self._content_directory, path, adapter)
        except ContentError as error:
            self.files.faults += error.faults
            return None
        self.files.contents_by_file[self._get_file_name(path)] = content
        return content

    def _add_fault(self, path: Path, message: str) -> None:
        fault = ContentFault(file=self._get_file_name(path), field="", message=message)
        self.files.faults.append(fault)

    def _get_file_name(self, path: Path) -> str:
        return path.relative_to(self._content_directory).as_posix()
