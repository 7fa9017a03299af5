"""Script lines: `Japanese | English`, with register choices, readings and placeholders."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from string import Template

from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.register import Register

_LANGUAGE_SEPARATOR = " | "
_REGISTER_CHOICE = re.compile(r"\(([^()]*/[^()]*)\)")
_AUTHORED_READING = re.compile(r"([0-9A-Za-z々ヶ一-鿿]+)《([^》]+)》")
_SENTENCE = re.compile("[^。！？]*[。！？]|[^。！？]+")
_QUOTED_ENGLISH = re.compile("「[^」ぁ-鿿]+」。")
_SENTENCE_START = re.compile(r"(?:^|(?<=[.!?] ))[a-z]")


@dataclass(frozen=True)
class Line:
    jp: str
    spoken: str
    """jp with each word that has an authored reading replaced by that reading."""
    en: str

    def build_reading(self) -> str:
        """Read each sentence alone, so that a repeated one hits the analyser's cache.

        A sentence of quoted English is kept as written, because its reading would spell it out.
        """
        return "".join(
            sentence if _QUOTED_ENGLISH.fullmatch(sentence) else annotate_text(sentence).reading
            for sentence in _SENTENCE.findall(self.spoken)
        )


def parse_japanese(markup: str, en: str) -> Line:
    """Return the line for markup, in which 何《なに》 gives the reading of the kanji before it."""
    return Line(_AUTHORED_READING.sub(r"\1", markup), _AUTHORED_READING.sub(r"\2", markup), en)


def list_authored_readings(markup: str) -> list[tuple[str, str]]:
    """Return each run of kanji, digits and letters that has a reading, with that reading."""
    return _AUTHORED_READING.findall(markup)


def validate_template(template: str) -> str:
    if template.count(_LANGUAGE_SEPARATOR) != 1:
        raise ValueError(f"expected 'Japanese | English', got {template!r}")
    if not Template(template).is_valid():
        raise ValueError(f"$ must start a placeholder name in {template!r}")
    return template


def list_placeholders(template: str) -> list[str]:
    return Template(template).get_identifiers()


def render_line(template: str, register: Register, slots: Mapping[str, Line]) -> Line:
    """Return template in register. slots must have a value for each of its placeholders."""
    markup, en = template.split(_LANGUAGE_SEPARATOR)
    line = parse_japanese(_REGISTER_CHOICE.sub(lambda m: _choose_form(m[1], register), markup), en)
    # Slots are filled last, so a learner's words are never read as markup.
    en = Template(line.en).substitute({name: slot.en for name, slot in slots.items()})
    return Line(
        jp=Template(line.jp).substitute({name: slot.jp for name, slot in slots.items()}),
        spoken=Template(line.spoken).substitute({name: s.spoken for name, s in slots.items()}),
        en=_SENTENCE_START.sub(lambda match: match[0].upper(), en),
    )


def render_sample(template: str, register: Register) -> Line:
    """Return template with これ for each placeholder."""
    slots = dict.fromkeys(list_placeholders(template), Line("これ", "これ", "this"))
    return render_line(template, register, slots)


def join_lines(lines: Iterable[Line], jp_separator: str = "", en_separator: str = " ") -> Line:
    parts = list(lines)
    return Line(
        jp=jp_separator.join(part.jp for part in parts),
        spoken=jp_separator.join(part.spoken for part in parts),
        en=en_separator.join(part.en for part in parts),
    )


def _choose_form(choice: str, register: Register) -> str:
    """Pick from casual/polite/formal. With two forms, the polite one also serves as formal."""
    forms = choice.split("/")
    return forms[min(list(Register).index(register), len(forms) - 1)]
