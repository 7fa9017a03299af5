"""Checks that slugs, words, phrases and answers are unique within their scope."""

from collections.abc import Iterator, Mapping

from hanaseba.catalogue.content.faults import ContentFault
from hanaseba.catalogue.content.loader import FileContent
from hanaseba.catalogue.content.models import Lesson, RespondStep, UnitHeader
from hanaseba.catalogue.content.traversal import FieldPath, format_field_path
from hanaseba.japanese.alignment import get_literal_reading

# Two fields are duplicates when their scope and their description are equal.
_UniqueField = tuple[FieldPath, str, str]
_COURSE_SCOPE = ""


def check_duplicates(contents_by_file: Mapping[str, FileContent]) -> Iterator[ContentFault]:
    first_locations: dict[tuple[str, str], str] = {}
    for file, content in contents_by_file.items():
        for path, scope, description in _list_unique_fields(file, content):
            field = format_field_path(path)
            location = f"{file}: {field}"
            first_location = first_locations.setdefault((scope, description), location)
            if first_location != location:
                message = f"duplicate {description}, first in {first_location}"
                yield ContentFault(file=file, field=field, message=message)


def _list_unique_fields(file: str, content: FileContent) -> Iterator[_UniqueField]:
    if isinstance(content, UnitHeader):
        yield ("slug",), _COURSE_SCOPE, f"unit slug {content.slug!r}"
    elif isinstance(content, Lesson):
        yield from _list_lesson_fields(file, content)
    else:
        for index, intent in enumerate(content):
            yield (index, "intent"), _COURSE_SCOPE, f"intent {intent.intent!r}"
            for register, line in intent.lines_by_register.items():
                yield (index, register.value, "jp"), _COURSE_SCOPE, f"phrase 「{line.jp}」"


def _list_lesson_fields(file: str, lesson: Lesson) -> Iterator[_UniqueField]:
    yield ("slug",), _COURSE_SCOPE, f"lesson slug {lesson.slug!r}"
    for index, step in enumerate(lesson.steps):
        yield ("steps", index, "slug"), file, f"step slug {step.slug!r}"
        if isinstance(step, RespondStep):
            for answer_index, answer in enumerate(step.answers):
                path = ("steps", index, "answers", answer_index, "jp")
                yield path, f"{file} {index}", f"answer 「{answer.jp}」"
    for index, item in enumerate(lesson.vocabulary):
        yield ("vocabulary", index, "slug"), _COURSE_SCOPE, f"vocabulary slug {item.slug!r}"
        description = f"word 「{item.word}」 ({get_literal_reading(item.reading)})"
        yield ("vocabulary", index, "word"), _COURSE_SCOPE, description
