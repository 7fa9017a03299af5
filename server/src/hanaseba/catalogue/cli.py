from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy import select
from sqlalchemy.orm import Session
from tqdm import tqdm

from hanaseba.catalogue.content.audio_checks import meets_targets, summarise_assessments
from hanaseba.catalogue.content.audio_report import AudioChecker
from hanaseba.catalogue.content.checks import check_course
from hanaseba.catalogue.content.faults import ContentError
from hanaseba.catalogue.content.listening import ListeningDrill, get_drill_file
from hanaseba.catalogue.content.models import Line
from hanaseba.catalogue.content.spoken_lines import list_spoken_lines
from hanaseba.catalogue.lines import get_clip_spec
from hanaseba.catalogue.publishing import publish_course
from hanaseba.catalogue.recordings import MANIFEST_NAME, RecordingFile, list_recording_files
from hanaseba.database import create_session_factory
from hanaseba.listening.kana_chart import build_kana_chart
from hanaseba.listening.service import load_shipped_drill, register_item_clips
from hanaseba.media.clips import ClipSpec
from hanaseba.media.models import AudioClip
from hanaseba.media.native import store_native_recording
from hanaseba.media.rendering import create_synthesiser, get_clip_path, render_clip
from hanaseba.media.storage import MediaStorage
from hanaseba.settings import (
    CONTENT_DIRECTORY,
    AnalyserSettings,
    DatabaseSettings,
    MediaSettings,
    VoiceSettings,
    load_settings,
)
from hanaseba.speech.analyser import SpeechAnalyser
from hanaseba.speech.manifest import ManifestError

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


@app.command("check-audio")
def check_audio(
    prefix: Annotated[
        str, typer.Argument(help="Check the files whose path starts so, as units/02 or listening.")
    ] = "units",
    content_directory: ContentDirectory = CONTENT_DIRECTORY,
) -> None:
    """Synthesise each line, analyse it as a learner's, and name those that fall short."""
    try:
        all_lines = list_spoken_lines(content_directory)
    except ContentError as error:
        raise SystemExit(f"{error}\nNothing was checked.") from None
    spoken_lines = [spoken for spoken in all_lines if spoken.file.startswith(prefix)]
    if not spoken_lines:
        raise typer.BadParameter(f"no content file's path starts with {prefix!r}")
    checker = AudioChecker(
        create_synthesiser(load_settings(VoiceSettings)),
        SpeechAnalyser(load_settings(AnalyserSettings).acoustic_model_path),
    )
    for fault in checker.check_lines(spoken_lines):
        tqdm.write(str(fault))
    has_pitch_drill = get_drill_file(ListeningDrill.PITCH_ACCENT).startswith(prefix)
    pair_faults = list(checker.check_pitch_pairs(content_directory)) if has_pitch_drill else []
    for fault in pair_faults:
        typer.echo(str(fault))
    typer.echo(summarise_assessments(checker.assessments))
    if pair_faults or not meets_targets(checker.assessments):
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
        # Publishing registers the course's clips, whereas these are registered on request.
        build_kana_chart(session)
        for drill in ListeningDrill:
            register_item_clips(session, drill=drill, items=load_shipped_drill(drill))
        session.commit()
        clips = session.scalars(select(AudioClip).filter_by(user_id=None, is_synthetic=True)).all()
    missing_clips = [clip for clip in clips if not get_clip_path(storage, clip).exists()]
    for clip in tqdm(missing_clips, desc="Rendering", unit="clip"):
        render_clip(synthesiser, clip, get_clip_path(storage, clip))
    typer.echo(f"Rendered {len(missing_clips)} of {len(clips)} clips.")


@app.command("import-audio")
def import_audio(
    path: Annotated[Path, typer.Argument(exists=True, help="An audio file, or a directory.")],
    text: Annotated[str | None, typer.Option(help="The line that a single file says.")] = None,
    reading: Annotated[str | None, typer.Option(help="Defaults to the content's.")] = None,
    content_directory: ContentDirectory = CONTENT_DIRECTORY,
) -> None:
    """Replace synthetic audio with recordings, and publish. Bad files are named and skipped."""
    files = _list_files(path, text, reading)
    storage = MediaStorage(load_settings(MediaSettings).media_directory)
    session_factory = create_session_factory(load_settings(DatabaseSettings).database_url)
    try:
        lines = [spoken.line for spoken in list_spoken_lines(content_directory)]
        with session_factory.begin() as session:
            specs = _store_recordings(session, storage, files, lines)
            publish_course(session, content_directory=content_directory)
    except ContentError as error:
        raise SystemExit(f"{error}\nNothing was imported.") from None
    line_digests = {get_clip_spec(line).line_digest for line in lines}
    match_count = sum(spec.line_digest in line_digests for spec in specs)
    typer.echo(
        f"Imported {len(specs)} of {len(files)} recordings; "
        f"{match_count} match a line of the course or the drills."
    )
    if len(specs) < len(files):
        raise typer.Exit(1)


def _list_files(path: Path, text: str | None, reading: str | None) -> list[RecordingFile]:
    if path.is_file():
        if text is None:
            raise typer.BadParameter("is required for a single file", param_hint="--text")
        return [RecordingFile(path, text, reading)]
    if text or reading:
        raise typer.BadParameter("--text and --reading apply to a single file, not a directory")
    try:
        files = list_recording_files(path)
    except ManifestError as error:
        raise SystemExit(str(error)) from None
    if not files:
        raise SystemExit(f"{path} has no {MANIFEST_NAME} rows and no files named TEXT【READING】")
    return files


def _store_recordings(
    session: Session, storage: MediaStorage, files: Sequence[RecordingFile], lines: Sequence[Line]
) -> list[ClipSpec]:
    specs = []
    for file in tqdm(files, desc="Importing", unit="file", disable=None):
        try:
            spec = file.build_spec(lines)
            store_native_recording(session, storage, spec=spec, audio_path=file.path)
        except (OSError, ValueError) as error:
            tqdm.write(f"{file.path}: {error}")
        else:
            specs.append(spec)
    return specs
