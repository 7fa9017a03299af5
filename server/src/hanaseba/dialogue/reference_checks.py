"""Finds names in the dialogue files that refer to nothing."""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass

from pydantic import BaseModel

from hanaseba.catalogue.content.faults import ContentFault
from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.lines import Line, list_authored_readings, list_placeholders, render_line
from hanaseba.dialogue.patterns import BUILT_IN_INTENTS, FIRST_CAPTURE_NAME, iterate_terms
from hanaseba.dialogue.scripts import END_STATE, SAME_STATE, Scenario, Topic
from hanaseba.dialogue.slots import BUILT_IN_SLOT_NAMES
from hanaseba.japanese.register import Register

_PATTERN_KEYS = frozenset({"when", "asked", "keywords", "intents"})
_LINE_KEYS = frozenset({"opening", "ask", "easier", "answer", "hints", "say"})
_UNRESOLVED_MARKUP = re.compile("[()/《》]")


@dataclass(frozen=True)
class _Field:
    path: str
    key: str
    """The model field that holds value, directly or in a list or mapping."""
    value: str


@dataclass(frozen=True)
class _Scope:
    slots: set[str]
    intents: set[str]
    placeholders: set[str]
    names_by_key: dict[str, Collection[str]]


def check_references(
    library: DialogueLibrary, unit_slugs: Collection[str]
) -> Iterator[ContentFault]:
    scripts: list[Scenario | Topic] = [*library.scenarios.values(), *library.topics.values()]
    shared_files = {
        "dialogue/intents.yaml": list(_list_fields(library.intents, "", "intents")),
        "dialogue/reactions.yaml": list(_list_fields(library.reactions)),
        "dialogue/persona.yaml": list(_list_fields(library.persona)),
    }
    remembered = {
        field.value
        for content in (library.reactions, *scripts)
        for field in _list_fields(content)
        if field.key == "remember"
    }
    for file, fields in shared_files.items():
        yield from _check_fields(file, fields, _build_scope(library, None, remembered, unit_slugs))
    for script in scripts:
        scope = _build_scope(library, script, remembered, unit_slugs)
        yield from _check_fields(library.files_by_slug[script.slug], [*_list_fields(script)], scope)


def _list_fields(node: object, path: str = "", key: str = "") -> Iterator[_Field]:
    if isinstance(node, str):
        yield _Field(path.lstrip("."), key, node)
    elif isinstance(node, BaseModel):
        for name, info in type(node).model_fields.items():
            yield from _list_fields(getattr(node, name), f"{path}.{info.alias or name}", name)
    elif isinstance(node, dict):
        for name, value in node.items():
            yield from _list_fields(value, f"{path}.{name}", key)
    elif isinstance(node, list):
        for index, value in enumerate(node):
            yield from _list_fields(value, f"{path}[{index}]", key)


def _build_scope(
    library: DialogueLibrary,
    script: Scenario | Topic | None,
    remembered: set[str],
    unit_slugs: Collection[str],
) -> _Scope:
    slots = {*BUILT_IN_SLOT_NAMES, *library.words, *(script.words if script else ())}
    return _Scope(
        slots=slots,
        intents={*BUILT_IN_INTENTS, *library.intents, *(script.intents if script else ())},
        placeholders={*slots, *remembered, FIRST_CAPTURE_NAME},
        names_by_key={
            "next": {END_STATE, SAME_STATE, *(script.states if script else ())},
            "goal": script.goals if isinstance(script, Scenario) else (),
            "related": library.topics,
            "unit_slug": unit_slugs,
        },
    )


def _check_fields(file: str, fields: list[_Field], scope: _Scope) -> Iterator[ContentFault]:
    for field in fields:
        for message in _check_field(field, scope):
            yield ContentFault(file=file, field=field.path, message=message)


def _check_field(field: _Field, scope: _Scope) -> Iterator[str]:
    if field.key in _PATTERN_KEYS:
        yield from _check_pattern(field.value, scope)
    elif field.key in _LINE_KEYS:
        yield from _check_line(field.value, scope)
    elif field.key in scope.names_by_key and field.value not in scope.names_by_key[field.key]:
        yield f"{field.value!r} is not defined"


def _check_pattern(pattern: str, scope: _Scope) -> Iterator[str]:
    try:
        terms = list(iterate_terms(pattern))
    except ValueError as error:
        yield str(error)
        return
    for term in terms:
        if term.slot_name and term.slot_name not in scope.slots:
            yield f"the slot {term.body} is not defined"
        elif term.is_intent and term.body not in scope.intents:
            yield f"the intent {term.body!r} is not defined"


def _check_line(template: str, scope: _Scope) -> Iterator[str]:
    names = list_placeholders(template)
    yield from (f"${name} is not defined" for name in names if name not in scope.placeholders)
    line = render_line(template, Register.POLITE, dict.fromkeys(names, Line("", "", "")))
    if _UNRESOLVED_MARKUP.search(line.jp):
        yield "has a malformed register choice or reading"
    for text, reading in list_authored_readings(template):
        if len(reading) < len(text):
            yield f"the reading {reading} is too short: it replaces all of {text}"
