"""Reading of one YAML file into a model, with errors as content faults."""

import re
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails

from hanaseba.catalogue.content.faults import ContentError, ContentFault
from hanaseba.catalogue.content.traversal import format_field_path

ContentT = TypeVar("ContentT")

_FULL_WIDTH_SYNTAX_PATTERN = re.compile(r"[ -]*(?:[\u3000\xa0]|[a-z_]+(?:：|:[\u3000\xa0]))")


class _UniqueKeyLoader(yaml.CSafeLoader):
    """Rejects a repeated key, of which PyYAML would silently keep the last value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Any, Any]:
        keys = [key_node.value for key_node, _ in node.value]
        for index, (key_node, _) in enumerate(node.value):
            if key_node.value in keys[:index]:
                raise yaml.MarkedYAMLError(
                    problem=f"duplicate key {key_node.value!r}", problem_mark=key_node.start_mark
                )
        return super().construct_mapping(node, deep)


def read_yaml_file(content_directory: Path, path: Path, adapter: TypeAdapter[ContentT]) -> ContentT:
    """Raise ContentError with every fault that keeps the file at path from loading."""
    file = path.relative_to(content_directory).as_posix()
    try:
        text = path.read_text(encoding="utf-8-sig")
        return adapter.validate_python(yaml.load(text, Loader=_UniqueKeyLoader))
    except OSError as error:
        faults = [("", f"cannot be read: {error.strerror}")]
    except UnicodeDecodeError:
        faults = [("", "is not UTF-8; save it with that encoding")]
    except ValidationError as error:
        faults = _find_full_width_syntax(text) or [
            _describe_validation_error(details) for details in error.errors()
        ]
    # PyYAML raises ValueError for an impossible date, such as 2025-13-45.
    except (yaml.YAMLError, ValueError) as error:
        faults = _find_full_width_syntax(text) or [("", _describe_syntax_error(error))]
    raise ContentError(
        [ContentFault(file=file, field=field, message=message) for field, message in faults]
    )


def _find_full_width_syntax(text: str) -> list[tuple[str, str]]:
    """Find what an input method types in place of YAML's spaces and colons."""
    return [
        (f"line {line_number}", "has a full-width or no-break space or colon; use ASCII there")
        for line_number, line in enumerate(text.split("\n"), start=1)
        if _FULL_WIDTH_SYNTAX_PATTERN.match(line)
    ]


def _describe_syntax_error(error: Exception) -> str:
    return " ".join(str(error).replace('in "<unicode string>",', "at").split())


def _describe_validation_error(details: ErrorDetails) -> tuple[str, str]:
    # pydantic puts the tag of a step's model in the location, where the file has no such key.
    path = tuple(part for part in details["loc"] if not str(part).endswith("Step"))
    message = details["msg"].removeprefix("Value error, ")
    if details["input"] is None:
        message = "is empty"
    elif details["type"] == "string_type":
        message += f", not {details['input']!r}; put the value in quotation marks"
    return format_field_path(path), message
