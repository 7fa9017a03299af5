"""The `hanaseba text` commands."""

from enum import StrEnum
from typing import Annotated

import typer

from hanaseba.grammar.checker import TextTooLongError, check_text
from hanaseba.japanese.register import Register

app = typer.Typer(help="Check Japanese text.", no_args_is_help=True)


class RegisterOption(StrEnum):
    CASUAL = "casual"
    POLITE = "polite"
    FORMAL = "formal"
    MIXED = "mixed"


@app.command("check")
def check_file(
    file: Annotated[
        typer.FileText,
        typer.Argument(encoding="utf-8-sig", help="UTF-8 text, or - for standard input."),
    ],
    register: Annotated[
        RegisterOption, typer.Option(help="The register aimed for; mixed accepts any.")
    ] = RegisterOption.MIXED,
) -> None:
    """Print one JSON line of text, correction and issues for each line of FILE."""
    target_register = None if register is RegisterOption.MIXED else Register(register.value)
    try:
        lines = [line.removesuffix("\n") for line in file]
    except UnicodeDecodeError as error:
        message = f"{file.name} is not UTF-8 text. Save it as UTF-8 and try again."
        raise typer.BadParameter(message, param_hint="FILE") from error
    for line_number, line in enumerate(lines, start=1):
        try:
            typer.echo(check_text(line, target_register).model_dump_json())
        except TextTooLongError as error:
            raise typer.BadParameter(f"line {line_number}: {error}", param_hint="FILE") from error
