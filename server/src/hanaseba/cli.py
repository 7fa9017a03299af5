"""The `hanaseba` command."""

import json
from importlib import import_module
from typing import Any

import typer
from typer.core import TyperGroup

# Each module has a typer app named `app`.
SUBCOMMAND_MODULES = {
    "catalogue": "hanaseba.catalogue.cli",
    "conversation": "hanaseba.dialogue.cli",
    "dictionary": "hanaseba.dictionary.cli",
    "entitlement": "hanaseba.billing.cli",
    "speech": "hanaseba.speech.cli",
    "text": "hanaseba.grammar.cli",
}


class LazyGroup(TyperGroup):
    """Imports a subcommand's module only when it is used, because the engines load slowly."""

    def list_commands(self, ctx: Any) -> list[str]:  # noqa: ANN401
        return sorted([*super().list_commands(ctx), *SUBCOMMAND_MODULES])

    def get_command(self, ctx: Any, cmd_name: str) -> Any:  # noqa: ANN401
        if cmd_name not in SUBCOMMAND_MODULES:
            return super().get_command(ctx, cmd_name)
        group = typer.main.get_group(import_module(SUBCOMMAND_MODULES[cmd_name]).app)
        group.name = cmd_name
        return group


app = typer.Typer(
    cls=LazyGroup, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@app.callback()
def describe_command() -> None:
    """Operator and editor tools of the Hanaseba server."""


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document. Needs no database or secrets."""
    from hanaseba.app import build_openapi_document

    typer.echo(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False))
