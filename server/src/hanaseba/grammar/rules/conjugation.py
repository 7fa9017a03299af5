"""Verbs and adjectives conjugated by the wrong rule."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.lexicon import Lemma
from hanaseba.grammar.misconjugations import load_misconjugations
from hanaseba.grammar.word_lists import get_word_list
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form, WordClass, build_paradigm
from hanaseba.japanese.kana import contains_kanji

ADVERB_NOTE = "Before a verb, an い-adjective ends in く and a な-adjective in に."
_MAX_FORM_LENGTH = 12
# After these, a final た is part of たい or of another word: 待ちたくない, 飲みたて.
_NOT_PAST_PATTERN = re.compile("[いくぃーっげてちまびめ]|か[っろ]|が[らりるっ]|そう|けれ|さ")
# These show that って is the topic or quoting particle, and that ば begins ばかり.
_NOT_VERB_ENDING_PATTERN = re.compile("あ[りる]|言|かり|っか")
_VOLITIONAL_FOLLOWER_PATTERN = re.compile("[。!?よかね]|$")
# After these, すきます is 空きます.
_STOMACH_PHRASES = ("腹", "腹が", "おなか", "おなかが")
_NOTES = {
    IssueCode.VERB_TE_FORM: "The て-form of {lemma} is {form}.",
    IssueCode.VERB_PAST_FORM: "The plain past of {lemma} is {form}.",
    IssueCode.VERB_POLITE_FORM: "In polite speech, {lemma} becomes {form}.",
    IssueCode.VERB_NEGATIVE_FORM: "In the negative, {lemma} becomes {form}.",
    IssueCode.VERB_POTENTIAL_FORM: "{form} already says what can be done, so it needs no extra れ.",
    IssueCode.VERB_PATTERN: "In this pattern, {lemma} becomes {form}.",
    IssueCode.ADJECTIVE_PAST: "In the past, {lemma} becomes {form}.",
    IssueCode.ADJECTIVE_NEGATIVE: "In the negative, {lemma} becomes {form}.",
    IssueCode.ADJECTIVE_TE_FORM: "To lead into what follows, {lemma} becomes {form}.",
    IssueCode.NA_ADJECTIVE_FORM: "{lemma} takes the endings of です, like any noun.",
    IssueCode.COPULA: "ます is for verbs, so nouns and adjectives end in です.",
    IssueCode.ADVERB_FORM: ADVERB_NOTE,
}
_ENDING_FORMS = {
    "て": (Form.TE, IssueCode.VERB_TE_FORM),
    "た": (Form.PAST, IssueCode.VERB_PAST_FORM),
    "ない": (Form.NEGATIVE, IssueCode.VERB_NEGATIVE_FORM),
    "なけれ": (Form.NEGATIVE, IssueCode.VERB_NEGATIVE_FORM),
}
_NOUN_ENDINGS = {
    "くなかった": "じゃなかった",
    "くありません": "じゃありません",
    "くない": "じゃない",
    "かったです": "でした",
    "かった": "だった",
}
_POLITE_ENDING_PATTERN = re.compile("ま(す|した|せんでした|せん|しょう)")
_POLITE_COPULA_FORMS = {
    "ます": Form.POLITE,
    "ました": Form.POLITE_PAST,
    "ません": Form.POLITE_NEGATIVE,
    "ませんでした": Form.POLITE_NEGATIVE_PAST,
}
_DOUBLED_ENDINGS = {
    "ますでした": "ました",
    "ましたでした": "ました",
    "ましたです": "ました",
    "ますです": "ます",
    "ませんかった": "ませんでした",
    "ませんだった": "ませんでした",
    "ませんました": "ませんでした",
    "ますない": "ません",
    "ますたい": "たい",
    "たいます": "たいです",
    "たいました": "たかったです",
    "たいません": "たくないです",
    "たいくない": "たくない",
    "たいかった": "たかった",
    "たいない": "たくない",
}


def find_misconjugation(word: Word) -> Finding | None:
    """飲みて → 飲んで, 来るない → 来ない and 有名くない → 有名じゃない."""
    for end in range(min(word.start + _MAX_FORM_LENGTH, len(word.text)), word.start + 1, -1):
        misconjugation = load_misconjugations().get(word.text[word.start : end])
        if (
            misconjugation
            and _is_whole_form(word, end, misconjugation.lemma)
            and not _has_valid_reading(word, end)
        ):
            form = misconjugation.correct_form
            note = _format_note(misconjugation.issue_code, misconjugation.lemma.text, form)
            return Finding(misconjugation.issue_code, word.start, end, form, note)
    return None


def find_noun_with_adjective_ending(word: Word) -> Finding | None:
    """学生くない → 学生じゃない, and 雨かった → 雨だった."""
    if not word.text_after.startswith(tuple(_NOUN_ENDINGS)):
        return None
    is_predicate = (
        word.is_na_adjective or "形状詞可能" in word.tags or word.is_in("predicate_nouns")
    )
    # After other nouns, かった can be 買った.
    is_noun = word.is_noun and len(word.surface) > 1 and word.text_after.startswith("く")
    if not (is_predicate or (is_noun and contains_kanji(word.surface))):
        return None
    ending = next(filter(word.text_after.startswith, _NOUN_ENDINGS))
    note = f"{word.surface} takes the endings of です, not those of an い-adjective."
    replacement = word.surface + _NOUN_ENDINGS[ending]
    return Finding(
        IssueCode.NA_ADJECTIVE_FORM, word.start, word.end + len(ending), replacement, note
    )


def find_noun_with_verb_ending(word: Word) -> Finding | None:
    """運転ました → 運転しました, 学生ます → 学生です and 寒います → 寒いです."""
    match = _POLITE_ENDING_PATTERN.match(word.text_after)
    if not match or word.text_after.startswith("ますます") or word.reading == "すき":
        return None
    ending, end = match.group(), word.end + match.end()
    if "サ変可能" in word.tags and not word.is_in("people"):
        note = f"{word.surface} is a noun, and する makes it a verb."
        return Finding(IssueCode.MISSING_SURU, word.start, end, f"{word.surface}し{ending}", note)
    is_adjective = word.is_na_adjective or (word.is_i_adjective and word.is_dictionary_form)
    # Sudachi reads the stems of some verbs as nouns: 汗かき + ます.
    is_noun = (
        word.is_noun
        and not word.is_unknown
        and word.surface[-1] not in "いきぎしちびみりえけげせてべめれ"
    )
    if ending in _POLITE_COPULA_FORMS and (is_adjective or is_noun):
        note = _NOTES[IssueCode.COPULA]
        replacement = word.conjugate(_POLITE_COPULA_FORMS[ending])
        return Finding(IssueCode.COPULA, word.start, end, replacement, note)
    return None


def find_doubled_ending(word: Word) -> Finding | None:
    """行きますでした → 行きました, and 食べたいます → 食べたいです."""
    if not word.conjugates_as_verb:
        return None
    for ending, correct_ending in _DOUBLED_ENDINGS.items():
        if word.text_after.startswith(ending):
            replacement = word.surface + correct_ending
            note = f"These endings do not stack: say {replacement}."
            end = word.end + len(ending)
            return Finding(IssueCode.VERB_POLITE_FORM, word.start, end, replacement, note)
    return None


def find_wrong_stem(word: Word) -> Finding | None:
    """なりて → なって. Covers verbs too rare or too short for the table of wrong forms."""
    following = word.next
    if not word.is_verb or not word.conjugates_as_verb:
        return None
    if word.is_dictionary_form and following.has_lemma("ます") and following.is_auxiliary:
        replacement = word.conjugate(Form.POLITE)[:-2] + following.surface
        note = _format_note(IssueCode.VERB_POLITE_FORM, word.lemma, word.conjugate(Form.POLITE))
        return replace_words(IssueCode.VERB_POLITE_FORM, word, following, replacement, note)
    is_stem = word.word_class is WordClass.GODAN and word.surface == word.conjugate(Form.STEM)
    if not is_stem or following.surface not in _ENDING_FORMS or word.is_in("stems_used_as_nouns"):
        return None
    if following.surface == "た" and _NOT_PAST_PATTERN.match(following.text_after):
        return None
    form, issue_code = _ENDING_FORMS[following.surface]
    replacement = word.conjugate(form)
    if following.surface == "なけれ":
        replacement = replacement[:-1] + "けれ"
    if replacement == word.surface + following.surface:
        return None
    note = _format_note(issue_code, word.lemma, word.conjugate(form))
    return replace_words(issue_code, word, following, replacement, note)


def find_wrong_obligation(word: Word) -> Finding | None:
    """なければなりない → なければならない. Sudachi reads this なり as the literary copula."""
    if word.previous.surface != "ば" or not word.text.startswith("なりない", word.start):
        return None
    note = _format_note(IssueCode.VERB_NEGATIVE_FORM, "なる", "ならない")
    return Finding(
        IssueCode.VERB_NEGATIVE_FORM, word.start, word.start + len("なりない"), "ならない", note
    )


def _format_note(issue_code: IssueCode, lemma: str, form: str) -> str:
    return _NOTES[issue_code].format(lemma=lemma, form=form)


def _has_valid_reading(first: Word, end: int) -> bool:
    """Return whether the text from first to offset end is also correct Japanese."""
    form, following = first.text[first.start : end], first.text[end:]
    if form.startswith(("好き", "すき")):
        return first.text_before.endswith(_STOMACH_PHRASES)
    # The form can be right for a word that is too rare for the lexicon: 探って of 探る.
    if first.word_class and form in build_paradigm(first.lemma, first.word_class).values():
        return True
    # Speech follows a noun with って or ない: 話って, 休みない.
    is_noun = first.is_noun or first.next.surface == "ない"
    if is_noun and first.surface in get_word_list("verbal_nouns") and first.text_after[0] in "っな":
        return True
    # 言いようがない has the noun よう.
    if form.endswith("よう"):
        return _VOLITIONAL_FOLLOWER_PATTERN.match(following) is None
    if form.endswith(("って", "ば")):
        return _NOT_VERB_ENDING_PATTERN.match(following) is not None
    return form[-1] in "ただ" and _NOT_PAST_PATTERN.match(following) is not None


def _is_whole_form(first: Word, end: int, lemma: Lemma) -> bool:
    """Return whether the text from first to offset end is not part of other words."""
    form = first.text[first.start : end]
    if first.end >= end:
        return False
    if contains_kanji(form):
        return "接頭辞" not in first.previous.tags or form.startswith(lemma.text)
    last = first
    while last.end < end:
        last = last.next
    is_adjective = lemma.word_class is WordClass.I_ADJECTIVE
    starts_inside_word = (first.is_particle or first.is_auxiliary) and not is_adjective
    if starts_inside_word or not (last.end == end or last.is_verb):
        return False
    follows_stem = first.previous.is_verb or first.previous.is_i_adjective
    return form.startswith(lemma.text) or not follows_stem


RULES = (
    find_misconjugation,
    find_doubled_ending,
    find_wrong_stem,
    find_wrong_obligation,
    find_noun_with_adjective_ending,
    find_noun_with_verb_ending,
)
