"""Every line of the content directory that has audio."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from hanaseba.catalogue.content.faults import ContentError
from hanaseba.catalogue.content.listening import (
    ListeningDrill,
    get_drill_file,
    get_spoken_line,
    load_drill,
)
from hanaseba.catalogue.content.loader import read_course_files
from hanaseba.catalogue.content.models import Line, VocabItem
from hanaseba.catalogue.content.traversal import find_models, format_field_path
from hanaseba.speech.synthesis import Voice


@dataclass(frozen=True)
class SpokenLine:
    file: str
    field: str
    line: Line


def list_spoken_lines(content_directory: Path) -> list[SpokenLine]:
    """Raises ContentError if a file does not match its schema."""
    return [*_list_course_lines(content_directory), *_list_drill_lines(content_directory)]


def _list_course_lines(content_directory: Path) -> Iterator[SpokenLine]:
    files = read_course_files(content_directory)
    if files.faults:
        raise ContentError(files.faults)
    for file, content in files.contents_by_file.items():
        for path, line in find_models(content, Line):
            yield SpokenLine(file, format_field_path(path), line)
        for path, item in find_models(content, VocabItem):
            line = Line(jp=item.word, reading=item.reading, accent=item.accent, voice=item.voice)
            yield SpokenLine(file, format_field_path(path), line)


def _list_drill_lines(content_directory: Path) -> Iterator[SpokenLine]:
    """A drill plays each of its lines in every voice."""
    for drill in ListeningDrill:
        for path, line in find_models(load_drill(content_directory, drill), Line):
            for voice in Voice:
                voiced_line = get_spoken_line(drill, line, voice)
                yield SpokenLine(get_drill_file(drill), format_field_path(path), voiced_line)
