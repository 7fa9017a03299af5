"""Publishes the content directory to the catalogue tables, in the caller's transaction."""

import hashlib
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session
from tqdm import tqdm

from hanaseba.catalogue.content.duplicate_checks import check_duplicates
from hanaseba.catalogue.content.faults import ContentError, ContentFault
from hanaseba.catalogue.content.line_checks import check_readings
from hanaseba.catalogue.content.loader import CourseFiles, read_course_files
from hanaseba.catalogue.content.traversal import format_field_path
from hanaseba.catalogue.models import CatalogueRow, Lesson, Phrase, Publication, Unit, VocabItem
from hanaseba.catalogue.rows import build_unit_rows
from hanaseba.database import insert_missing_rows
from hanaseba.japanese.accent import AccentError
from hanaseba.japanese.alignment import ReadingError
from hanaseba.media.models import NativeRecording
from hanaseba.reviews.deck import update_card_keys

PUBLICATION_ID = 1
# In foreign key order.
CATALOGUE_MODELS: list[type[CatalogueRow]] = [Unit, Lesson, VocabItem, Phrase]
# Rows are also derived from this code, so a release that changes it publishes again.
SOURCE_DIRECTORIES = [Path(__file__).parent, Path(__file__).parents[1] / "japanese"]


def publish_course(session: Session, *, content_directory: Path, force: bool = False) -> bool:
    """Return False if nothing has changed since the last publish. Raises ContentError."""
    insert_missing_rows(session, Publication, [{"id": PUBLICATION_ID, "source_digest": ""}])
    # The row lock makes a concurrent publish wait.
    publication = session.get_one(Publication, PUBLICATION_ID, with_for_update=True)
    source_digest = _compute_source_digest(session, content_directory)
    if publication.source_digest == source_digest and not force:
        return False
    rows = _build_rows(session, _read_valid_files(content_directory))
    update_card_keys(session, _list_edited_items(session, rows))
    for model in CATALOGUE_MODELS:
        _replace_rows(session, model, [row for row in rows if isinstance(row, model)])
    publication.source_digest = source_digest
    return True


def _compute_source_digest(session: Session, content_directory: Path) -> str:
    digest = hashlib.sha256()
    inputs = [(content_directory, "units/**/*"), *((path, "*.py") for path in SOURCE_DIRECTORIES)]
    for directory, pattern in inputs:
        for path in sorted(filter(Path.is_file, directory.glob(pattern))):
            digest.update(bytes(path.relative_to(directory)) + b"\0" + path.read_bytes())
    for key in session.scalars(select(NativeRecording.key).order_by(NativeRecording.key)):
        digest.update(key.encode())
    return digest.hexdigest()


def _read_valid_files(content_directory: Path) -> CourseFiles:
    """Refuse the faults that would publish wrong rows; `catalogue check` also finds the rest."""
    files = read_course_files(content_directory)
    id_faults = [
        fault
        for fault in check_duplicates(files.contents_by_file)
        if fault.field.endswith(("slug", "intent"))
    ]
    if faults := [*files.faults, *id_faults]:
        raise ContentError(faults)
    return files


def _build_rows(session: Session, files: CourseFiles) -> list[CatalogueRow]:
    units = tqdm(files.units, desc="Publishing", unit="unit", disable=None)
    try:
        return [
            row
            for order, unit in enumerate(units, start=1)
            for row in build_unit_rows(session, unit, order)
        ]
    except (AccentError, ReadingError) as error:
        # Locating the faults costs as much as building the rows, so it is done only on failure.
        faults = [
            ContentFault(file=file, field=format_field_path(path), message=message)
            for file, file_content in files.contents_by_file.items()
            for path, message in check_readings(file_content)
        ]
        raise ContentError(faults) from error


def _list_edited_items(session: Session, rows: Sequence[CatalogueRow]) -> list[VocabItem]:
    """Return the vocabulary in rows whose word, reading or meanings differ from those stored."""
    query = select(VocabItem.id, VocabItem.word, VocabItem.reading, VocabItem.meanings)
    stored_texts = {item_id: texts for item_id, *texts in session.execute(query)}
    return [
        row
        for row in rows
        if isinstance(row, VocabItem)
        and stored_texts.get(row.id) not in (None, [row.word, row.reading, row.meanings])
    ]


def _replace_rows(
    session: Session, model: type[CatalogueRow], rows: Sequence[CatalogueRow]
) -> None:
    """Upsert rows, and retire every other row of the table."""
    session.execute(update(model).values(is_retired=True))
    if not rows:
        return
    names = model.__table__.columns.keys()
    statement = insert(model)
    session.execute(
        statement.on_duplicate_key_update({name: statement.inserted[name] for name in names}),
        [{name: getattr(row, name) for name in names} | {"is_retired": False} for row in rows],
        execution_options={"render_nulls": True},
    )
