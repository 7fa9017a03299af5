"""Scores a typed answer, for grammar only."""

import re
import unicodedata
from difflib import SequenceMatcher

from hanaseba.attempts.schemas import AttemptOutcome, AttemptResult, Prompt
from hanaseba.grammar.checker import check_text
from hanaseba.issues import Issue, IssueType
from hanaseba.japanese.annotated_text import AnnotatedText
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.kana import (
    contains_japanese,
    extract_kana,
    normalise_text,
    split_morae,
    to_hiragana,
)
from hanaseba.japanese.pronunciation import pronounce_reading
from hanaseba.japanese.romaji import convert_kana_to_romaji
from hanaseba.japanese.tokenizer import tokenize_text
from hanaseba.japanese.utterance import build_utterance
from hanaseba.japanese.variants import annotate_kana_variant
from hanaseba.media.schemas import Line

GRAMMAR_ISSUE_PENALTY = 25
DIFFERENT_WORDING_CODE = "different_wording"
# An answer is related if it shares a content word with an accepted answer, or this share of its
# sounds. The second test covers all-kana text, whose words the tokenizer can miss: changing one
# word of a short answer leaves over half, and unrelated sentences share only scattered morae.
MIN_RELATED_SIMILARITY = 0.5
# Any two sentences have single morae in common.
MIN_MATCH_MORA_COUNT = 2
CONTENT_PARTS_OF_SPEECH = {"名詞", "動詞", "形容詞", "形状詞", "副詞", "感動詞"}
# These verbs occur in sentences on any topic.
LIGHT_VERB_READINGS = {"する", "いる", "ある", "なる", "くださる", "ござる"}
POLITE_ENDINGS = ("ください", "ございます", "でした", "です", "ました", "ません", "ます")
# Someone typing by sound writes the particles は, を and へ as わ, お and え.
HOMOPHONE_SPELLINGS = str.maketrans("はをへぢづ", "わおえじず")
CONVERTED_ROMAJI_PATTERN = re.compile("[ぁ-ゖー、。？！]+")
# Romaji has no letter for the っ of えっ.
FINAL_GEMINATE_PATTERN = re.compile(r"[っッ](?!\w)")
LENGTHENING_LETTER_PATTERN = re.compile(r"(?<=o)[ou]+|(?<=([aue]))\1+")


def assess_typed_answer(typed_text: str, prompt: Prompt) -> AttemptResult:
    text = normalise_text(typed_text)
    if not contains_japanese(text):
        return AttemptResult(outcome=AttemptOutcome.NOT_JAPANESE, transcript=typed_text)
    reading = build_utterance(text).reading
    result = AttemptResult(
        outcome=AttemptOutcome.TYPED,
        transcript=typed_text,
        annotated_transcript=annotate_text(typed_text),
        score=100,
    )
    for index, answer in enumerate(prompt.answers):
        if _is_same_sentence(text, reading, answer):
            result.target_index = index
            result.annotated_transcript = _annotate_attempt(typed_text, answer)
            return result
    if prompt.answers:
        similarities = [_compute_similarity(reading, answer.reading) for answer in prompt.answers]
        if max(similarities) < MIN_RELATED_SIMILARITY and not _shares_content_word(text, prompt):
            return result.model_copy(update={"outcome": AttemptOutcome.UNRELATED, "score": None})
        result.target_index = similarities.index(max(similarities))
    check = check_text(typed_text, prompt.speech_register)
    grammar_issue_count = sum(issue.type is IssueType.GRAMMAR for issue in check.issues)
    result.score = max(0, 100 - GRAMMAR_ISSUE_PENALTY * grammar_issue_count)
    result.issues = check.issues
    result.correction = annotate_text(check.correction) if check.issues else None
    if prompt.answers and not prompt.is_open_ended and not check.issues:
        result.issues = [_describe_difference(typed_text, prompt.answers[0])]
        result.annotated_transcript = _annotate_attempt(typed_text, prompt.answers[0])
    return result


def _annotate_attempt(typed_text: str, answer: Line) -> AnnotatedText:
    """Split hiragana as answer is split. The tokenizer reads おはよ as owa yo."""
    if not CONVERTED_ROMAJI_PATTERN.fullmatch(typed_text):
        return annotate_text(typed_text)
    return annotate_kana_variant(typed_text, build_utterance(answer.text, answer.reading))


def _describe_difference(typed_text: str, target: Line) -> Issue:
    """Only grammar is scored, but a mistyped target must not pass without a remark."""
    return Issue(
        type=IssueType.WORD_CHOICE,
        issue_code=DIFFERENT_WORDING_CODE,
        span=typed_text,
        suggestion=target.text,
        note="That's a little different from the sentence shown, so compare the two.",
        start_offset=0,
        end_offset=len(typed_text),
    )


def _is_same_sentence(text: str, reading: str, answer: Line) -> bool:
    """The written forms are compared too, because a predicted reading can be wrong."""
    return (
        _strip_punctuation(text) == _strip_punctuation(normalise_text(answer.text))
        or _list_sounds(reading) == _list_sounds(answer.reading)
        or _fold_sounds(reading) == _fold_sounds(answer.reading)
    )


def _shares_content_word(text: str, prompt: Prompt) -> bool:
    words = _list_content_words(text)
    return any(words & _list_content_words(answer.text) for answer in prompt.answers)


def _list_content_words(text: str) -> set[str]:
    """Return the readings of dictionary forms, which are the same for kana and kanji."""
    readings = {
        build_utterance(token.lemma).reading
        for token in tokenize_text(text)
        if token.part_of_speech in CONTENT_PARTS_OF_SPEECH
    }
    return {to_hiragana(reading) for reading in readings} - LIGHT_VERB_READINGS


def _strip_punctuation(text: str) -> str:
    return "".join(filter(str.isalnum, text))


def _list_sounds(reading: str) -> list[str]:
    return pronounce_reading(_normalise_spelling(reading))


def _fold_sounds(reading: str) -> str:
    """Return romaji without what typed romaji often omits: macrons, apostrophes and spaces.

    Without its space, nannin imasu arrives as なんににます. A lengthening い stays: romaji writes
    it out, and it can be an adjective's ending.
    """
    kana = _normalise_spelling(FINAL_GEMINATE_PATTERN.sub("", reading))
    letters = re.sub("[^a-z]", "", unicodedata.normalize("NFD", convert_kana_to_romaji(kana)))
    return LENGTHENING_LETTER_PATTERN.sub("", letters)


def _normalise_spelling(reading: str) -> str:
    return to_hiragana(extract_kana(reading)).translate(HOMOPHONE_SPELLINGS)


def _list_content_morae(reading: str) -> list[str]:
    kana = _normalise_spelling(reading)
    for ending in POLITE_ENDINGS:
        kana = kana.replace(ending, "")
    return split_morae(kana)


def _compute_similarity(reading: str, answer_reading: str) -> float:
    """Return the Dice coefficient of the two sentences, from 0 to 1."""
    morae, answer_morae = _list_content_morae(reading), _list_content_morae(answer_reading)
    blocks = SequenceMatcher(None, morae, answer_morae, autojunk=False).get_matching_blocks()
    shared_count = sum(block.size for block in blocks if block.size >= MIN_MATCH_MORA_COUNT)
    return 2 * shared_count / max(1, len(morae) + len(answer_morae))
