"""Converts authored steps to the API's steps."""

from uuid import UUID

from hanaseba.catalogue import ids
from hanaseba.catalogue.content import models as content
from hanaseba.catalogue.lines import LineBuilder
from hanaseba.catalogue.schemas import (
    DialogueLine,
    GrammarStep,
    ListenStep,
    QuizStep,
    SpeakStep,
    Step,
    VocabStep,
)
from hanaseba.japanese.annotation import annotate_pattern
from hanaseba.speech.analysis import SpeechTarget

AuthoredSpeakStep = content.RepeatStep | content.RespondStep


def build_step(lesson: content.Lesson, step: content.Step, lines: LineBuilder) -> Step:
    step_id = ids.get_step_id(lesson.slug, step.slug)
    match step:
        case content.ListenStep():
            dialogue = [
                DialogueLine(**dict(lines.build_line(line)), speaker=line.speaker)
                for line in step.lines
            ]
            return ListenStep(type="listen", id=step_id, text=step.situation, lines=dialogue)
        case content.GrammarStep():
            return _build_grammar_step(step_id, step, lines)
        case content.RepeatStep() | content.RespondStep():
            return _build_speak_step(step_id, step, lines)
        case content.QuizStep():
            return _build_quiz_step(step_id, step, lines)
        case content.VocabStep():
            item_ids = [ids.get_vocab_item_id(item.slug) for item in lesson.vocabulary]
            return VocabStep(type="vocab", id=step_id, item_ids=item_ids)


def build_speech_targets(lesson: content.Lesson) -> dict[UUID, list[SpeechTarget]]:
    return {
        ids.get_step_id(lesson.slug, step.slug): [
            SpeechTarget(text=line.jp, reading=line.reading, accent=line.accent)
            for line in _list_answers(step)
        ]
        for step in lesson.steps
        if isinstance(step, AuthoredSpeakStep)
    }


def _list_answers(step: AuthoredSpeakStep) -> list[content.Line]:
    return [step.target] if isinstance(step, content.RepeatStep) else step.answers


def _build_grammar_step(step_id: UUID, step: content.GrammarStep, lines: LineBuilder) -> Step:
    pattern = annotate_pattern(step.pattern, step.pattern_reading)
    return GrammarStep(
        type="grammar",
        id=step_id,
        text=pattern.text,
        reading=pattern.reading,
        meaning=step.meaning,
        pattern=pattern,
        explanation=step.explanation,
        examples=[lines.build_line(line) for line in step.examples],
    )


def _build_speak_step(step_id: UUID, step: AuthoredSpeakStep, lines: LineBuilder) -> Step:
    answers = [lines.build_line(line) for line in _list_answers(step)]
    repeat_step = SpeakStep(
        type="speak",
        id=step_id,
        mode="repeat",
        text=answers[0].text,
        reading=answers[0].reading,
        meaning=answers[0].meaning,
        audio_key=answers[0].audio_key,
        prompt=None,
        answers=answers,
        tip=step.tip,
    )
    if isinstance(step, content.RepeatStep):
        return repeat_step
    prompt = lines.build_line(step.prompt) if step.prompt else None
    return repeat_step.model_copy(
        update={
            "mode": "respond",
            "text": step.cue,
            "reading": None,
            "meaning": None,
            "prompt": prompt,
        }
    )


def _build_quiz_step(step_id: UUID, step: content.QuizStep, lines: LineBuilder) -> Step:
    audio = lines.build_line(step.audio)
    return QuizStep(
        type="quiz",
        id=step_id,
        text=step.question,
        audio_key=audio.audio_key,
        audio=audio,
        choices=step.choices,
        answer_index=step.answer_index,
        explanation=step.explanation,
    )
