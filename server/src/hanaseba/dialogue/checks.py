"""Proves that the dialogue content works: references resolve, hints and goals succeed."""

import re
from collections.abc import Collection, Iterator, Mapping
from pathlib import Path

from hanaseba.dialogue.library import DialogueContentError, DialogueLibrary, load_dialogue_library
from hanaseba.dialogue.lines import Line, list_placeholders, render_line
from hanaseba.dialogue.partner import HistoryTurn, PartnerRequest, SessionSettings, TurnRole
from hanaseba.dialogue.patterns import BUILT_IN_INTENTS, FIRST_CAPTURE_NAME, iterate_terms
from hanaseba.dialogue.scripted_partner import ScriptedPartner
from hanaseba.dialogue.scripts import END_STATE, SAME_STATE, Rule, Scenario, Script, State, Topic
from hanaseba.dialogue.slots import BUILT_IN_SLOT_NAMES
from hanaseba.dialogue.turn import Memory, find_rule
from hanaseba.japanese.register import Register

_CHAT_REGISTERS = (Register.CASUAL, Register.POLITE)
_UNRESOLVED_MARKUP = re.compile("[()/《》$]")


def check_dialogue_content(content_directory: Path, unit_slugs: Collection[str]) -> list[str]:
    """Return one message for each problem in the scenarios, topics and shared dialogue files."""
    try:
        library = load_dialogue_library(content_directory)
    except DialogueContentError as error:
        return [str(error)]
    problems = [*_check_units(library, unit_slugs), *_check_references(library)]
    if problems:
        # Scripts with broken references cannot be run.
        return problems
    partner = ScriptedPartner(library)
    for scenario in library.scenarios.values():
        problems += _check_hints(partner, scenario, scenario.states, scenario.speech_register)
        problems += _check_goals(partner, scenario)
    for topic in library.topics.values():
        for register in _CHAT_REGISTERS:
            problems += _check_hints(partner, topic, topic.states, register)
    return problems


def _check_units(library: DialogueLibrary, unit_slugs: Collection[str]) -> Iterator[str]:
    for scenario in library.scenarios.values():
        if scenario.unit_slug not in unit_slugs:
            yield f"{scenario.slug}: unknown unit {scenario.unit_slug!r}"


def _check_references(library: DialogueLibrary) -> Iterator[str]:
    reactions, persona = library.reactions, library.persona
    shared_rules = [*reactions.scenario, *reactions.chat, *reactions.chat_asides]
    shared_rules += [*persona.answers, *persona.opinions]
    shared_script = Script(slug="dialogue", title="", intents=library.intents)
    yield from _check_rules(library, shared_script, shared_rules, [], {})
    for scenario in library.scenarios.values():
        rules = [*_list_rules(scenario.states), *scenario.anytime]
        yield from _check_rules(library, scenario, rules, [], scenario.states)
        goals = {rule.goal for rule in rules if rule.goal}
        yield from (f"{scenario.slug}: unknown goal {g!r}" for g in goals - scenario.goals.keys())
    for topic in library.topics.values():
        patterns = [topic.keywords, *(s.asked for s in topic.states.values() if s.asked)]
        yield from _check_rules(library, topic, _list_rules(topic.states), patterns, topic.states)
        for slug in set(topic.related) - library.topics.keys():
            yield f"{topic.slug}: unknown related topic {slug!r}"


def _list_rules(states: Mapping[str, State]) -> list[Rule]:
    return [rule for state in states.values() for rule in state.replies]


def _check_rules(
    library: DialogueLibrary,
    script: Script,
    rules: list[Rule],
    other_patterns: list[str],
    states: Mapping[str, State],
) -> Iterator[str]:
    slot_names = {*BUILT_IN_SLOT_NAMES, *library.words, *script.words}
    intents = {*BUILT_IN_INTENTS, *library.intents, *script.intents}
    for pattern in [*(rule.when for rule in rules), *script.intents.values(), *other_patterns]:
        for term in iterate_terms(pattern):
            is_unknown_slot = term.slot_name and term.slot_name not in slot_names
            if is_unknown_slot or (term.is_intent and term.body not in intents):
                yield f"{script.slug}: unknown name {term.body!r} in {pattern!r}"
    for rule in rules:
        if rule.next and rule.next not in {*states, END_STATE, SAME_STATE}:
            yield f"{script.slug}: unknown next state {rule.next!r}"
    placeholders = {*slot_names, FIRST_CAPTURE_NAME, *_list_remembered_names(library)}
    templates = [template for rule in rules for template in rule.say]
    templates += [line for state in states.values() for line in (*state.ask, state.easier)]
    for template in templates:
        yield from (f"{script.slug}: {p}" for p in _check_template(template, placeholders))


def _list_remembered_names(library: DialogueLibrary) -> list[str]:
    rules = list(library.reactions.chat)
    scripts: list[Scenario | Topic] = [*library.scenarios.values(), *library.topics.values()]
    for script in scripts:
        rules += _list_rules(script.states)
    return [rule.remember for rule in rules if rule.remember]


def _check_template(template: str, placeholders: Collection[str]) -> Iterator[str]:
    names = list_placeholders(template)
    yield from (
        f"unknown slot ${name} in {template!r}" for name in names if name not in placeholders
    )
    line = render_line(template, Register.POLITE, dict.fromkeys(names, Line("", "", "")))
    if _UNRESOLVED_MARKUP.search(line.jp):
        yield f"malformed markup in {template!r}"


def _check_hints(
    partner: ScriptedPartner, script: Script, states: Mapping[str, State], register: Register
) -> Iterator[str]:
    """Each hint must match a rule of its own state, both as written and in kana."""
    for state_name, state in states.items():
        question = render_line(state.easier, register, _fill_slots(state.easier)).jp
        for template in state.hints:
            hint = render_line(template, register, _fill_slots(template))
            for text in dict.fromkeys([hint.jp, hint.build_reading()]):
                if not find_rule(state.replies, partner.create_matcher(text, script, question)):
                    yield f"{script.slug}/{state_name}: the hint {text!r} is not understood"


def _fill_slots(template: str) -> dict[str, Line]:
    return dict.fromkeys(list_placeholders(template), Line("これ", "これ", "this"))


def _check_goals(partner: ScriptedPartner, scenario: Scenario) -> Iterator[str]:
    """Play each sequence of hints. One must complete all goals, and all must be able to go on."""
    settings = SessionSettings(scenario.slug, scenario.speech_register, scenario.level)
    pending = [partner.generate_reply(PartnerRequest(settings))]
    seen_positions: set[tuple[str, frozenset[str]]] = set()
    is_completed = False
    while pending:
        reply = pending.pop()
        memory = Memory.model_validate(reply.state)
        position = (
            END_STATE if reply.is_over else memory.state_name,
            frozenset(reply.completed_goals),
        )
        if position in seen_positions:
            continue
        seen_positions.add(position)
        is_completed |= position == (END_STATE, frozenset(scenario.goals))
        for hint in reply.hints:
            history = (HistoryTurn(TurnRole.USER, hint.jp),)
            next_reply = partner.generate_reply(PartnerRequest(settings, history, (), reply.state))
            if Memory.model_validate(next_reply.state).miss_count or not next_reply.jp:
                yield f"{scenario.slug}/{memory.state_name}: the hint {hint.jp!r} gets no answer"
            pending.append(next_reply)
    if not is_completed:
        yield f"{scenario.slug}: no sequence of hints completes all goals and reaches the end"
