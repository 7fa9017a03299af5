"""Honorific and humble verbs, and the words for one's own family."""

import re
from dataclasses import replace

from hanaseba.grammar.finding import Finding, replace_verb, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import (
    find_argument,
    find_last_auxiliary,
    is_main_verb,
    is_question,
)
from hanaseba.grammar.word_lists import get_word_table
from hanaseba.grammar.words import Word

_KNOWING_FORMS = {
    "ていますか": "ご存じですか",
    "てますか": "ご存じですか",
    "ています": "ご存じです",
}


def find_missing_honorific(word: Word) -> Finding | None:
    """社長は何を食べますか → 社長は何を召し上がりますか."""
    if not _is_independent_verb(word) or word.next.has_lemma("たい"):
        return None
    subject = find_argument(word, "は", "が")
    asks_listener = subject is None and _asks_about_listener(word)
    if not (asks_listener or (subject and _is_respected(subject))):
        return None
    if word.has_lemma("知る"):
        for ending, replacement in _KNOWING_FORMS.items():
            if word.text_after.startswith(ending):
                note = "In formal talk, ご存じ is the respectful word for knowing."
                end = word.end + len(ending)
                return Finding(IssueCode.HONORIFIC_VERB, word.start, end, replacement, note)
    honorific = get_word_table("honorific_verbs").get(word.normalised_form)
    if not honorific:
        return None
    note = f"In formal talk, {honorific} shows respect for the person who does it."
    return replace_verb(IssueCode.HONORIFIC_VERB, word, honorific, note)


def find_missing_humble_verb(word: Word) -> Finding | None:
    """私が行きます → 私が参ります."""
    humble = get_word_table("humble_verbs").get(word.normalised_form)
    if not humble or not _is_independent_verb(word) or not word.next.has_lemma("ます"):
        return None
    subject = find_argument(word, "は", "が")
    is_own_action = subject.is_in("first_person") if subject else not _has_question(word)
    if not is_own_action or word.next.surface == "ましょう":
        return None
    note = f"In formal talk, {humble} is the modest way to say that you do it."
    return replace_verb(IssueCode.HUMBLE_VERB, word, humble, note)


def find_reversed_respect(word: Word) -> Finding | None:
    """私は召し上がります → 私はいただきます, and 先生が申しました → 先生がおっしゃいました."""
    subject = find_argument(word, "は", "が") if word.is_verb else None
    if subject is None or not _is_independent_verb(word):
        return None
    humble = get_word_table("humble_for_honorific").get(word.normalised_form)
    if humble and subject.is_in("first_person"):
        note = f"{word.lemma} honours other people, so use {humble} for yourself."
        return replace_verb(IssueCode.HUMBLE_VERB, word, humble, note)
    honorific = get_word_table("honorific_for_humble").get(word.normalised_form)
    if honorific and _is_respected(subject):
        note = f"{word.lemma} is for your own actions, so use {honorific} for theirs."
        return replace_verb(IssueCode.HONORIFIC_VERB, word, honorific, note)
    return None


def find_honorific_for_own_family(word: Word) -> Finding | None:
    """私のお母さん → 私の母."""
    is_own = word.previous.surface == "の" and word.previous.previous.is_in("first_person")
    return _replace_family_term(word) if is_own else None


def find_honorific_for_unowned_family(word: Word) -> Finding | None:
    """お母さんは医者です → 母は医者です. A question or a ね is about the listener's family."""
    if not word.previous.is_sentence_boundary or word.text.startswith(
        ("ご", "奥様", "お子"), word.start
    ):
        return None
    if any(
        other.surface in ("か", "ね")
        or other.next.surface.startswith("?")
        or other.is_in("honorific_words")
        for other in word.iterate_following()
    ):
        return None
    return _replace_family_term(word)


def find_plain_formal_request(word: Word) -> Finding | None:
    """待ってください → お待ちください."""
    honorific = get_word_table("honorific_requests").get(word.normalised_form)
    if (
        not honorific
        or word.is_quoted
        or not word.next.text_after.startswith(("ください", "下さい"))
    ):
        return None
    if not word.next.is_particle_of("て", "で") or word.previous.is_particle_of("て"):
        return None
    note = f"In formal talk, the request is {honorific}ください."
    last = word.next.next
    first = word.previous if "接頭辞" in word.previous.tags else word
    return replace_words(IssueCode.HONORIFIC_VERB, first, last, honorific + last.surface, note)


def find_humble_request(word: Word) -> Finding | None:
    """お座りしてください → お座りください, and 拝見してください → ご覧ください."""
    match = re.match("して(?=ください|下さい)", word.text_after)
    is_humble_stem = word.is_verb and word.previous.surface == "お"
    if not match or not (is_humble_stem or word.has_lemma("拝見")):
        return None
    note = "This is a modest form for your own actions, so it cannot make a request."
    replacement = word.surface if is_humble_stem else "ご覧"
    return Finding(IssueCode.HONORIFIC_VERB, word.start, word.end + match.end(), replacement, note)


def find_goran_for_oneself(word: Word) -> Finding | None:
    """私がご覧になりました → 私が拝見しました."""
    verb = word.next.next
    if (
        not word.has_lemma("御覧", "ご覧")
        or word.next.surface != "に"
        or not verb.has_lemma("成る")
    ):
        return None
    subject = find_argument(word, "は", "が")
    note = "ご覧になる honours other people, so use 拝見する for yourself."
    finding = replace_verb(IssueCode.HUMBLE_VERB, verb, "拝見する", note)
    if not finding or not subject or not subject.is_in("first_person"):
        return None
    return replace(finding, start=word.start)


def find_plain_term_for_other_family(word: Word) -> Finding | None:
    """田中さんの母 → 田中さんのお母さん."""
    term = get_word_table("other_family_terms").get(word.surface)
    owner = word.previous.previous
    if not term or word.previous.surface != "の" or word.next.is_noun:
        return None
    if not (_is_respected(owner) or owner.has_lemma("貴方")):
        return None
    note = f"{word.surface} is for your own family, so say {term} of someone else's."
    return replace_words(IssueCode.FAMILY_TERM, word, word, term, note)


def _replace_family_term(word: Word) -> Finding | None:
    for term, plain_term in get_word_table("own_family_terms").items():
        if word.text.startswith(term, word.start) and not word.is_quoted:
            note = f"Outside the family, call your own {term} {plain_term}."
            end = word.start + len(term)
            return Finding(IssueCode.FAMILY_TERM, word.start, end, plain_term, note)
    return None


def _is_independent_verb(word: Word) -> bool:
    """Leave out the いる of 〜ている and the する of お待ちする or 勉強する."""
    is_attached = word.previous.is_particle_of("て", "で") and word.previous.previous.is_verb
    is_suru_suffix = word.has_lemma("する") and word.previous.surface not in ("を", "に")
    is_candidate = word.is_verb and not (word.is_quoted or is_attached or is_suru_suffix)
    return is_candidate and is_main_verb(word)


def _is_respected(noun: Word) -> bool:
    return noun.is_in("respected_people") and not noun.previous.is_in("family")


def _has_question(verb: Word) -> bool:
    return is_question(find_last_auxiliary(verb))


def _asks_about_listener(verb: Word) -> bool:
    return _has_question(verb) and verb.next.surface != "ましょう"


POLITE_RULES = (
    find_reversed_respect,
    find_humble_request,
    find_goran_for_oneself,
    find_honorific_for_own_family,
    find_plain_term_for_other_family,
)
FORMAL_RULES = (
    find_honorific_for_unowned_family,
    find_plain_formal_request,
    find_missing_honorific,
    find_missing_humble_verb,
)
