"""The `hanaseba conversation` commands."""

import json
import sys
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer

from hanaseba.catalogue.content.faults import ContentError
from hanaseba.dialogue.conversation import Conversation
from hanaseba.dialogue.corrections import check_turn
from hanaseba.dialogue.factory import PartnerSettings, create_partner
from hanaseba.dialogue.library import DialogueLibrary, load_dialogue_library
from hanaseba.dialogue.partner import (
    FREE_CHAT_SLUG,
    MAX_TURN_LENGTH,
    ConversationPartner,
    PartnerError,
    PartnerReply,
    SessionSettings,
)
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.settings import CONTENT_DIRECTORY, load_settings

app = typer.Typer(help="Try the conversation partner.", no_args_is_help=True)


@app.command("chat")
def run_chat(
    scenario: Annotated[str, typer.Option(help=f"A scenario's slug, or {FREE_CHAT_SLUG}.")],
    register: Annotated[
        Register | None, typer.Option(help="Default: the scenario's, or polite in free chat.")
    ] = None,
    level: Level = Level.ELEMENTARY,
    topic: Annotated[
        str | None, typer.Option(help="The first topic of a free chat. Default: today's.")
    ] = None,
    seed: Annotated[int, typer.Option(help="Varies the wording and the order of topics.")] = 0,
    content_directory: Path = CONTENT_DIRECTORY,
) -> None:
    """Read the learner's lines from standard input, and print one JSON line for each reply."""
    try:
        library = load_dialogue_library(content_directory)
        settings = SessionSettings(
            scenario_slug=scenario,
            register=register or _get_default_register(library, scenario),
            level=level,
            topic_slug=topic or library.get_topic_of_day(datetime.now(UTC).date()).slug,
            seed=seed,
        )
        _validate_slugs(library, settings)
        _exchange_lines(create_partner(library, load_settings(PartnerSettings)), settings)
    except (ContentError, PartnerError, ValueError) as error:
        raise SystemExit(str(error)) from error


def _get_default_register(library: DialogueLibrary, scenario_slug: str) -> Register:
    scenario = library.scenarios.get(scenario_slug)
    return scenario.speech_register if scenario else Register.POLITE


def _validate_slugs(library: DialogueLibrary, settings: SessionSettings) -> None:
    scenario_slugs = [FREE_CHAT_SLUG, *library.scenarios]
    if settings.scenario_slug not in scenario_slugs:
        raise typer.BadParameter(
            f"choose from {', '.join(scenario_slugs)}", param_hint="--scenario"
        )
    if settings.topic_slug not in library.topics:
        raise typer.BadParameter(f"choose from {', '.join(library.topics)}", param_hint="--topic")


def _exchange_lines(partner: ConversationPartner, settings: SessionSettings) -> None:
    conversation = Conversation(partner, settings)
    _print_reply(partner, conversation.last_reply, None)
    for line in sys.stdin:
        text = line.lstrip("\ufeff").strip()
        if len(text) > MAX_TURN_LENGTH:
            typer.echo(f"Skipped {len(text)} characters; the limit is {MAX_TURN_LENGTH}.", err=True)
        elif text:
            reply = conversation.send_message(text)
            text_check = check_turn(text, settings.register, reply.issues)
            _print_reply(partner, reply, text_check.correction if text_check.issues else None)
            if reply.is_over or conversation.is_wound_up:
                return


def _print_reply(partner: ConversationPartner, reply: PartnerReply, correction: str | None) -> None:
    en = reply.en or partner.translate_text(reply.jp)
    record = {"jp": reply.jp, "reading": reply.reading, "en": en, "correction": correction}
    typer.echo(json.dumps(record, ensure_ascii=False))
