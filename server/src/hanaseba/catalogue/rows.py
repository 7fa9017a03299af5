"""Builds the catalogue rows of one authored unit."""

import hashlib
from collections.abc import Iterator, Sequence

from sqlalchemy.orm import Session

from hanaseba.catalogue import ids
from hanaseba.catalogue.content import models as content
from hanaseba.catalogue.lines import LineBuilder, get_headword_line, get_headword_pitch
from hanaseba.catalogue.models import CatalogueRow, Lesson, Phrase, Unit, VocabItem
from hanaseba.catalogue.schemas import (
    LessonResponse,
    Passage,
    PassageQuestion,
    SpeakStep,
    Step,
    ThemeWord,
)
from hanaseba.catalogue.steps import build_speech_targets, build_step
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.kana import contains_kanji
from hanaseba.media.schemas import Line
from hanaseba.media.scopes import OPEN_SCOPE, get_lesson_scope, get_unit_scope

# AAC at 6 kB a second: about 0.14 s a character, and 0.3 s of margins and headers a clip.
BYTES_PER_READING_CHARACTER = 850
BYTES_PER_CLIP = 3_000
CONTENT_VERSION_LENGTH = 16


def build_unit_rows(session: Session, unit: content.Unit, order: int) -> Iterator[CatalogueRow]:
    yield Unit(
        id=ids.get_unit_id(unit.slug),
        order=order,
        theme=unit.slug,
        title=unit.title,
        description=unit.description,
        level=unit.level,
        colour=unit.colour,
        cover_kanji=unit.cover_kanji,
        theme_word=ThemeWord(
            word=unit.theme_word.word,
            reading=unit.theme_word.reading,
            pitch=get_headword_pitch(unit.theme_word),
        ),
        free_preview=unit.free_preview,
    )
    for lesson_order, lesson in enumerate(unit.lessons, start=1):
        yield from _build_lesson_rows(session, unit, lesson, lesson_order)
    yield from _build_phrases(session, unit)


def _build_lesson_rows(
    session: Session, unit: content.Unit, lesson: content.Lesson, order: int
) -> list[CatalogueRow]:
    lesson_id = ids.get_lesson_id(lesson.slug)
    lines = LineBuilder(session, [lesson.steps, lesson.passage], get_lesson_scope(lesson_id))
    vocabulary = _build_vocabulary(session, lesson)
    steps = [build_step(lesson, step, lines) for step in lesson.steps]
    vocabulary_lines = [line for item in vocabulary for line in (item.line, item.example)]
    readings_by_key = {clip.key: spec.reading or spec.text for spec, clip in lines.clips.items()}
    readings_by_key |= {line.audio_key: line.reading for line in vocabulary_lines}
    row = Lesson(
        id=lesson_id,
        unit_id=ids.get_unit_id(unit.slug),
        order=order,
        title=lesson.title,
        register=lesson.lesson_register,
        content_version="",
        step_count=len(steps),
        download_bytes=sum(
            BYTES_PER_CLIP + BYTES_PER_READING_CHARACTER * len(reading)
            for reading in readings_by_key.values()
        ),
        headline=_choose_headline(steps, fallback=vocabulary[0].example),
        steps=steps,
        passage=Passage(
            title=lesson.passage.title,
            lines=[lines.build_line(line) for line in lesson.passage.lines],
            questions=[PassageQuestion.model_validate(item) for item in lesson.passage.questions],
        ),
        audio_keys=list(readings_by_key),
        speech_targets=build_speech_targets(lesson),
        vocabulary=vocabulary,
    )
    document = LessonResponse.model_validate(row).model_dump_json().encode()
    row.content_version = hashlib.sha256(document).hexdigest()[:CONTENT_VERSION_LENGTH]
    return [row, *vocabulary]


def _choose_headline(steps: Sequence[Step], fallback: Line) -> AnnotatedText:
    """Return the first sentence that the learner says."""
    line = next((step.answers[0] for step in steps if isinstance(step, SpeakStep)), fallback)
    return AnnotatedText(**line.model_dump(include=set(AnnotatedText.model_fields)))


def _build_vocabulary(session: Session, lesson: content.Lesson) -> list[VocabItem]:
    word_lines = [get_headword_line(item, ", ".join(item.meanings)) for item in lesson.vocabulary]
    # Vocabulary goes into the learner's deck, which stays open after a subscription ends.
    lines = LineBuilder(session, [word_lines, lesson.vocabulary], OPEN_SCOPE)
    return [
        VocabItem(
            id=ids.get_vocab_item_id(item.slug),
            lesson_id=ids.get_lesson_id(lesson.slug),
            order=index + 1,
            word=item.word,
            reading=item.reading,
            meanings=item.meanings,
            kanji="".join(dict.fromkeys(filter(contains_kanji, item.word))) or None,
            line=lines.build_line(word_lines[index]),
            pitch=get_headword_pitch(item),
            example=lines.build_line(item.example),
        )
        for index, item in enumerate(lesson.vocabulary)
    ]


def _build_phrases(session: Session, unit: content.Unit) -> Iterator[Phrase]:
    unit_id = ids.get_unit_id(unit.slug)
    lines = LineBuilder(session, unit.phrases, get_unit_scope(unit_id))
    entries = [
        (intent, register, lines.build_line(line))
        for intent in unit.phrases
        for register, line in intent.lines_by_register.items()
    ]
    for order, (intent, register, line) in enumerate(entries, start=1):
        yield Phrase(
            id=ids.get_phrase_id(intent.intent, register),
            unit_id=unit_id,
            order=order,
            intent=intent.intent,
            theme=unit.slug,
            register=register,
            jp=line.text,
            reading=line.reading,
            meaning=line.meaning,
            line=line,
        )
