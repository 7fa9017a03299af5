"""Checks of the Japanese in one file. Each yields (field path, message)."""

from collections.abc import Iterator

from hanaseba.catalogue.content.loader import FileContent
from hanaseba.catalogue.content.models import (
    GrammarStep,
    Headword,
    Lesson,
    Line,
    PhraseIntent,
    VocabItem,
)
from hanaseba.catalogue.content.traversal import FieldPath, find_models
from hanaseba.grammar.checker import check_text
from hanaseba.issues import IssueType
from hanaseba.japanese.alignment import needs_reading
from hanaseba.japanese.kana import contains_kanji, normalise_text
from hanaseba.japanese.register import Register
from hanaseba.japanese.tokenizer import tokenize_text
from hanaseba.japanese.utterance import AccentError, ReadingError, build_utterance

FieldFault = tuple[FieldPath, str]


def check_readings(content: object) -> Iterator[FieldFault]:
    for path, line in find_models(content, Line):
        if line.reading is None and needs_reading(line.jp):
            yield (*path, "reading"), f"is required: 「{line.jp}」 has kanji, digits or letters"
            continue
        if line.reading and needs_reading(line.reading):
            yield (*path, "reading"), f"「{line.reading}」 has kanji, digits or letters"
            continue
        try:
            if not build_utterance(line.jp, line.reading, line.accent).morae:
                yield (*path, "jp"), f"「{line.jp}」 has nothing to pronounce"
        except ReadingError as error:
            yield (*path, "reading"), str(error)
        except AccentError as error:
            yield (*path, "accent"), str(error)
    for path, headword in find_models(content, Headword):
        try:
            build_utterance(headword.word, headword.reading, headword.accent)
        except ReadingError as error:
            yield (*path, "reading"), str(error)
        except AccentError as error:
            yield (*path, "accent_position"), str(error)
    for path, step in find_models(content, GrammarStep):
        if step.pattern_reading is None and contains_kanji(step.pattern):
            yield (*path, "pattern_reading"), f"is required: 「{step.pattern}」 has kanji"
            continue
        try:
            build_utterance(step.pattern, step.pattern_reading)
        except ReadingError as error:
            yield (*path, "pattern_reading"), str(error)


def check_registers(content: FileContent) -> Iterator[FieldFault]:
    for path, line, register in _list_registers(content):
        for issue in check_text(line.jp, register).issues:
            if issue.type is IssueType.REGISTER:
                message = f"「{issue.span}」 in 「{line.jp}」 contradicts register {register}"
                yield (*path, "jp"), message


def _list_registers(content: FileContent) -> Iterator[tuple[FieldPath, Line, Register]]:
    if isinstance(content, Lesson):
        for path, line in find_models(content, Line):
            yield path, line, line.line_register or content.lesson_register
    for path, intent in find_models(content, PhraseIntent):
        for register, line in intent.lines_by_register.items():
            yield (*path, register.value), line, register


def check_examples(content: FileContent) -> Iterator[FieldFault]:
    for path, item in find_models(content, VocabItem):
        if not _contains_word(item.example.jp, item.word):
            message = f"「{item.example.jp}」 does not contain 「{item.word}」"
            yield (*path, "example", "jp"), message


def _contains_word(sentence: str, word: str) -> bool:
    """Return whether sentence has word as it is written, or its tokens in order in any form."""
    if normalise_text(word).strip("〜~") in normalise_text(sentence):
        return True
    # Particles are skipped because speech drops them: お腹が空く, お腹空いた.
    word_forms = [
        {token.normalised_form, token.lemma}
        for token in tokenize_text(word)
        if token.part_of_speech != "助詞" and not token.is_punctuation
    ]
    sentence_tokens = iter(tokenize_text(sentence))
    return bool(word_forms) and all(
        any(forms & {token.normalised_form, token.lemma} for token in sentence_tokens)
        for forms in word_forms
    )
