"""A slot's value, and its range in a message."""

from dataclasses import dataclass

from hanaseba.dialogue.keywords import Span
from hanaseba.dialogue.lines import Line


@dataclass(frozen=True)
class Mention:
    slot_name: str
    span: Span
    value: Line
