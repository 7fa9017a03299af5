"""Every check of the content directory. None needs a database."""

from pathlib import Path

from hanaseba.catalogue.content.duplicate_checks import check_duplicates
from hanaseba.catalogue.content.faults import ContentError, ContentFault
from hanaseba.catalogue.content.line_checks import check_examples, check_readings, check_registers
from hanaseba.catalogue.content.listening import ListeningDrill, get_drill_file, load_drill
from hanaseba.catalogue.content.loader import CourseFiles, read_course_files
from hanaseba.catalogue.content.traversal import format_field_path
from hanaseba.dialogue.checks import check_dialogue_content
from hanaseba.schemas import ApiModel


class CourseReport(ApiModel):
    """The counts cover the files that could be loaded."""

    unit_count: int
    lesson_count: int
    phrase_count: int
    vocab_item_count: int
    scenario_count: int
    errors: list[ContentFault]


def check_course(content_directory: Path) -> CourseReport:
    files = read_course_files(content_directory)
    faults = [
        *check_units(files),
        *check_listening(content_directory),
        *check_dialogue_content(content_directory, [unit.slug for unit in files.units]),
    ]
    lessons = [lesson for unit in files.units for lesson in unit.lessons]
    intents = [intent for unit in files.units for intent in unit.phrases]
    return CourseReport(
        unit_count=len(files.units),
        lesson_count=len(lessons),
        phrase_count=sum(len(intent.lines_by_register) for intent in intents),
        vocab_item_count=sum(len(lesson.vocabulary) for lesson in lessons),
        scenario_count=len(list((content_directory / "scenarios").glob("*.yaml"))),
        errors=sorted(faults, key=lambda fault: fault.file),
    )


def check_units(files: CourseFiles) -> list[ContentFault]:
    return [
        *files.faults,
        *(
            ContentFault(file=file, field=format_field_path(path), message=message)
            for file, content in files.contents_by_file.items()
            for check in (check_readings, check_registers, check_examples)
            for path, message in check(content)
        ),
        *check_duplicates(files.contents_by_file),
    ]


def check_listening(content_directory: Path) -> list[ContentFault]:
    faults = []
    for drill in ListeningDrill:
        try:
            items = load_drill(content_directory, drill)
        except ContentError as error:
            faults += error.faults
            continue
        faults += [
            ContentFault(file=get_drill_file(drill), field=format_field_path(path), message=message)
            for path, message in check_readings(items)
        ]
    return faults
