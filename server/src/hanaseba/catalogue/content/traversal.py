"""Iteration over the models nested in a piece of content."""

from collections.abc import Iterator
from typing import TypeVar

from pydantic import BaseModel

FieldPath = tuple[str | int, ...]
ModelT = TypeVar("ModelT", bound=BaseModel)


def find_models(
    content: object, model_type: type[ModelT], path: FieldPath = ()
) -> Iterator[tuple[FieldPath, ModelT]]:
    """Yield each instance of model_type in content, with its path of field names and indices."""
    if isinstance(content, model_type):
        yield path, content
    elif isinstance(content, BaseModel):
        for name, value in content:
            yield from find_models(value, model_type, (*path, name))
    elif isinstance(content, list):
        for index, value in enumerate(content):
            yield from find_models(value, model_type, (*path, index))


def format_field_path(path: FieldPath) -> str:
    """Return a path as steps[2].target.reading."""
    parts = [f"[{part}]" if isinstance(part, int) else f".{part}" for part in path]
    return "".join(parts).removeprefix(".")
