"""The built-in partner's memory of a session, and the reply that it is composing."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from pydantic import BaseModel

from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.lines import Line, list_placeholders, render_line
from hanaseba.dialogue.partner import PartnerRequest
from hanaseba.dialogue.patterns import FIRST_CAPTURE_NAME, Captures, Matcher
from hanaseba.dialogue.scripts import Rule, State


class Memory(BaseModel):
    script_slug: str = ""
    state_name: str = ""
    visited_states: list[str] = []
    """Each as script_slug/state_name."""
    slots: dict[str, Line] = {}
    used_lines: list[str] = []
    """The templates and the Japanese of everything said so far."""
    completed_goals: list[str] = []
    miss_count: int = 0
    """Replies to the current question that were not understood."""
    question: str = ""
    last_reply: Line | None = None


@dataclass(frozen=True)
class RuleMatch:
    rule: Rule
    captures: Captures


def find_rule(rules: Iterable[Rule], matcher: Matcher) -> RuleMatch | None:
    for rule in rules:
        captures = matcher.match_pattern(rule.when)
        if captures is not None:
            return RuleMatch(rule, captures)
    return None


@dataclass
class Turn:
    library: DialogueLibrary
    request: PartnerRequest
    memory: Memory
    lines: list[Line] = field(default_factory=list)
    is_slow: bool = False
    is_over: bool = False

    def render_variants(self, variants: Sequence[str], captures: Captures) -> dict[str, Line]:
        """Return, by template, the variants whose placeholders all have a value."""
        slots = self.memory.slots | captures
        return {
            template: render_line(template, self.request.settings.register, slots)
            for template in variants
            if slots.keys() >= set(list_placeholders(template))
        }

    def say_new_line(self, variants: Sequence[str], captures: Captures | None = None) -> bool:
        """Add a variant that has not been said yet, and return whether there was one."""
        used_lines = self.memory.used_lines
        rendered = self.render_variants(variants, captures or {})
        templates = [template for template, line in rendered.items() if line.jp not in used_lines]
        if not templates:
            return False
        template = min(templates, key=used_lines.count)
        self.lines.append(rendered[template])
        used_lines += [template, rendered[template].jp]
        return True

    def say_line(self, variants: Sequence[str], captures: Captures | None = None) -> None:
        """Add a variant, repeating one if all have been said."""
        if not self.say_new_line(variants, captures):
            self.lines += list(self.render_variants(variants, captures or {}).values())[:1]

    def say_phrase(self, variants: Sequence[str], captures: Captures | None = None) -> bool:
        """Like say_new_line, for interchangeable variants: sessions start on different ones."""
        offset = self.request.settings.seed % len(variants)
        return self.say_new_line([*variants[offset:], *variants[:offset]], captures)

    def say_link(self, variants: Sequence[str], captures: Captures | None = None) -> bool:
        """Like say_phrase, for a phrase that expects more talk: the wind-up omits it.

        It is also omitted after a line that ends in a comma, which makes its own link.
        """
        is_linked = bool(self.lines) and self.lines[-1].jp.endswith("、")
        return (
            not self.request.should_wind_up
            and not is_linked
            and self.say_phrase(variants, captures)
        )

    def keep_last_line_as_question(self) -> bool:
        """If the reply already ends in a question, make it the current one and return True."""
        if not self.lines or not self.lines[-1].en.endswith("?"):
            return False
        self.memory.question = self.lines[-1].jp
        return True

    def ask_question(self, variants: Sequence[str]) -> bool:
        """Like say_new_line, and keep the line as the question that the next reply answers."""
        if self.request.should_wind_up or not self.say_new_line(variants):
            return False
        self.memory.question = self.lines[-1].jp
        return True

    def ask_again(self, state: State) -> bool:
        return self.ask_question([*state.ask, state.easier])

    def enter_state(self, script_slug: str, state_name: str) -> None:
        self.memory.script_slug = script_slug
        self.memory.state_name = state_name
        self.memory.visited_states.append(f"{script_slug}/{state_name}")
        self.memory.miss_count = 0

    def has_visited(self, script_slug: str, state_name: str) -> bool:
        return f"{script_slug}/{state_name}" in self.memory.visited_states

    def record_match(self, match: RuleMatch) -> None:
        rule = match.rule
        if rule.goal and rule.goal not in self.memory.completed_goals:
            self.memory.completed_goals.append(rule.goal)
        if rule.remember and FIRST_CAPTURE_NAME in match.captures:
            self.memory.slots[rule.remember] = match.captures[FIRST_CAPTURE_NAME]

    def render_hints(self, state: State) -> list[Line]:
        return list(self.render_variants(state.hints, {}).values())
