from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy import select
from tqdm import tqdm

from hanaseba.catalogue.content.checks import check_course
from hanaseba.catalogue.content.faults import ContentError
from hanaseba.catalogue.publishing import publish_course
from hanaseba.database import create_session_factory
from hanaseba.media.models import AudioClip
from hanaseba.media.rendering import create_synthesiser, get_clip_path, render_clip
from hanaseba.media.storage import MediaStorage
from hanaseba.settings import (
    CONTENT_DIRECTORY,
    DatabaseSettings,
    MediaSettings,
    VoiceSettings,
    load_settings,
)

ContentDirectory = Annotated[
    Path, typer.Option(exists=True, file_okay=False, envvar="HANASEBA_CONTENT_DIRECTORY")
]

app = typer.Typer(help="Check, publish and render the course.", no_args_is_help=True)


@app.command("check")
def check_catalogue(
    content_directory: ContentDirectory = CONTENT_DIRECTORY,
    as_json: Annotated[bool, typer.Option("--json", help="Print one JSON object.")] = False,
) -> None:
    """Name the file and field of each fault in the content. Needs no database."""
    report = check_course(content_directory)
    if as_json:
        typer.echo(report.model_dump_json())
    else:
        for fault in report.errors:
            typer.echo(str(fault))
        typer.echo(
            f"{report.unit_count} units, {report.lesson_count} lessons, "
            f"{report.phrase_count} phrases, {report.vocab_item_count} vocabulary items, "
            f"{report.scenario_count} scenarios, {len(report.errors)} errors"
        )
    if report.errors:
        raise typer.Exit(1)


@app.command("publish")
def publish_catalogue(
    content_directory: ContentDirectory = CONTENT_DIRECTORY,
    force: Annotated[bool, typer.Option(help="Publish even if nothing has changed.")] = False,
) -> None:
    """Write the course to the database in one transaction."""
    session_factory = create_session_factory(load_settings(DatabaseSettings).database_url)
    try:
        with session_factory.begin() as session:
            has_changed = publish_course(session, content_directory=content_directory, force=force)
    except ContentError as error:
        raise SystemExit(f"{error}\nNothing was published.") from None
    typer.echo("Published the course." if has_changed else "The course is up to date.")


@app.command("render")
def render_catalogue() -> None:
    """Synthesise every shared clip that has no file yet. It can be interrupted and resumed."""
    storage = MediaStorage(load_settings(MediaSettings).media_directory)
    synthesiser = create_synthesiser(load_settings(VoiceSettings))
    with create_session_factory(load_settings(DatabaseSettings).database_url)() as session:
        clips = session.scalars(select(AudioClip).filter_by(user_id=None, is_synthetic=True)).all()
    missing_clips = [clip for clip in clips if not get_clip_path(storage, clip).exists()]
    for clip in tqdm(missing_clips, desc="Rendering", unit="clip"):
        render_clip(synthesiser, clip, get_clip_path(storage, clip))
    typer.echo(f"Rendered {len(missing_clips)} of {len(clips)} clips.")
