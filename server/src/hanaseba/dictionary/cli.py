import gc
from typing import Annotated

import typer

from hanaseba.database import create_session_factory
from hanaseba.dictionary.importing import import_dictionary
from hanaseba.settings import DatabaseSettings, load_settings

app = typer.Typer(help="Import the dictionary.", no_args_is_help=True)


@app.command("import")
def run_import(
    common_only: Annotated[
        bool,
        typer.Option(
            help="Import only the common words, about a tenth of the entries.",
            envvar="HANASEBA_DICTIONARY_COMMON_ONLY",
        ),
    ] = False,
    force: Annotated[bool, typer.Option(help="Import even if this version is imported.")] = False,
) -> None:
    """Write JMdict, KANJIDIC2 and their search index to the database in one transaction."""
    # The import keeps millions of objects without cycles, which the collector would scan in vain.
    gc.disable()
    with create_session_factory(load_settings(DatabaseSettings).database_url).begin() as session:
        has_changed = import_dictionary(session, is_common_only=common_only, force=force)
    typer.echo("Imported the dictionary." if has_changed else "The dictionary is up to date.")
