"""Proves that the dialogue content works: each hint is understood and each goal is reachable."""

from collections.abc import Collection, Iterator
from pathlib import Path

from hanaseba.catalogue.content.faults import ContentError, ContentFault
from hanaseba.dialogue.library import load_dialogue_library
from hanaseba.dialogue.lines import render_sample
from hanaseba.dialogue.partner import HistoryTurn, PartnerRequest, SessionSettings, TurnRole
from hanaseba.dialogue.reference_checks import check_references
from hanaseba.dialogue.scripted_partner import ScriptedPartner
from hanaseba.dialogue.scripts import END_STATE, Scenario, Topic
from hanaseba.dialogue.turn import Memory, find_rule
from hanaseba.japanese.register import Register


def check_dialogue_content(
    content_directory: Path, unit_slugs: Collection[str]
) -> list[ContentFault]:
    try:
        library = load_dialogue_library(content_directory)
    except ContentError as error:
        return error.faults
    # Scripts with broken references cannot be run.
    if faults := list(check_references(library, unit_slugs)):
        return faults
    partner = ScriptedPartner(library)
    scripts: list[Scenario | Topic] = [*library.scenarios.values(), *library.topics.values()]
    return [
        ContentFault(file=library.files_by_slug[script.slug], field=field, message=message)
        for script in scripts
        for field, message in _check_script(partner, script)
    ]


def _check_script(partner: ScriptedPartner, script: Scenario | Topic) -> Iterator[tuple[str, str]]:
    if isinstance(script, Scenario):
        yield from _check_hints(partner, script, script.speech_register)
        yield from _check_goals(partner, script)
    else:
        yield from _check_hints(partner, script, Register.CASUAL)
        yield from _check_hints(partner, script, Register.POLITE)


def _check_hints(
    partner: ScriptedPartner, script: Scenario | Topic, register: Register
) -> Iterator[tuple[str, str]]:
    """Each hint must match a rule of the script, both as written and in kana."""
    side_rules = script.anytime if isinstance(script, Scenario) else []
    for state_name, state in script.states.items():
        question = render_sample(state.ask[-1], register).jp
        for index, template in enumerate(state.hints):
            hint = render_sample(template, register)
            for text in dict.fromkeys([hint.jp, hint.build_reading()]):
                matcher = partner.create_matcher(text, script, question)
                if not find_rule([*state.replies, *side_rules], matcher):
                    yield f"states.{state_name}.hints[{index}]", f"{text} matches no rule"


def _check_goals(partner: ScriptedPartner, scenario: Scenario) -> Iterator[tuple[str, str]]:
    """Play each sequence of hints. At least one must complete all goals and reach the end."""
    settings = SessionSettings(scenario.slug, scenario.speech_register, scenario.level)
    pending_replies = [partner.generate_reply(PartnerRequest(settings))]
    positions: set[tuple[str, frozenset[str]]] = set()
    while pending_replies:
        reply = pending_replies.pop()
        state_name = END_STATE if reply.is_over else Memory.model_validate(reply.state).state_name
        position = state_name, frozenset(reply.completed_goals)
        if position in positions:
            continue
        positions.add(position)
        for hint in reply.hints:
            request = PartnerRequest(
                settings, (HistoryTurn(TurnRole.USER, hint.jp),), state=reply.state
            )
            next_reply = partner.generate_reply(request)
            if Memory.model_validate(next_reply.state).miss_count or not next_reply.jp:
                yield f"states.{state_name}.hints", f"{hint.jp} gets no answer"
            pending_replies.append(next_reply)
    if (END_STATE, frozenset(scenario.goals)) not in positions:
        yield "goals", "no sequence of hints completes all the goals and reaches the end"
