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

# What an input method or an editor types in place of YAML's spaces and colons.
_BAD_CHARACTER_MESSAGES = {
    r"[ -]*(?:[\u3000\xa0]|[a-z_]+(?:：|:[\u3000\xa0]))": (
        "has a full-width or no-break space or colon; use ASCII there"
    ),
    r" *\t": "is indented with a tab; use spaces",
}
# YAML itself trims only ASCII spaces from a value.
_NON_ASCII_SPACES = "\u3000\xa0"


class _ContentLoader(yaml.CSafeLoader):
    """Trims values, and rejects a repeated key, of which PyYAML would keep the last value."""

    def resolve(self, kind: Any, value: Any, implicit: Any) -> str:  # noqa: ANN401 (overloaded)
        trimmed_value = value and value.strip(_NON_ASCII_SPACES)
        return str(super().resolve(kind, trimmed_value, implicit))

    def construct_scalar(self, node: yaml.ScalarNode | yaml.MappingNode) -> str:
        return str(super().construct_scalar(node)).strip(_NON_ASCII_SPACES)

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
        return adapter.validate_python(yaml.load(text, Loader=_ContentLoader))
    except OSError as error:
        faults = [("", f"cannot be read: {error.strerror}")]
    except UnicodeDecodeError:
        faults = [("", "is not UTF-8; save it with that encoding")]
    except ValidationError as error:
        faults = _find_bad_characters(text) or [
            _describe_validation_error(details) for details in error.errors()
        ]
    # PyYAML raises ValueError for an impossible date, such as 2025-13-45.
    except (yaml.YAMLError, ValueError) as error:
        faults = _find_bad_characters(text) or [("", _describe_syntax_error(error))]
    raise ContentError(
        [ContentFault(file=file, field=field, message=message) for field, message in faults]
    )


def _find_bad_characters(text: str) -> list[tuple[str, str]]:
    return [
        (f"line {line_number}", message)
        for line_number, line in enumerate(text.split("\n"), start=1)
        for pattern, message in _BAD_CHARACTER_MESSAGES.items()
        if re.match(pattern, line)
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
    elif details["type"] in ("enum", "int_type"):
        message += f", not {details['input']!r}"
    return format_field_path(path), message
