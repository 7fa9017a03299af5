"""Phrasing that is grammatical but that a Japanese speaker would not choose."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.words import Word

_SELF_INTRODUCTION_PATTERN = re.compile(
    "((私|わたし|僕|ぼく)(は|の名前は)|(はじめ|初め)まして[、。!]?)[^、。はがをのに]{1,10}$"
)


def find_title_on_own_name(word: Word) -> Finding | None:
    """私はスミスさんです → 私はスミスです."""
    name = word.previous
    if word.surface not in ("さん", "様", "さま") or name.is_in("people", "places"):
        return None
    introduces = word.text_after.startswith(("と申し", "ともうし")) or (
        re.match("です(?![かね])|だよ|と(言|い)います", word.text_after)
        and _SELF_INTRODUCTION_PATTERN.search(word.text_before)
    )
    if not introduces:
        return None
    note = f"{word.surface} is for other people's names, never your own."
    return replace_words(IssueCode.OWN_NAME_TITLE, name, word, name.surface, note)


def find_second_person_pronoun(word: Word) -> Finding | None:
    """あなたは学生ですか → 学生ですか."""
    particle = word.next
    if not word.has_lemma("貴方", "あなた") or word.is_quoted or particle.next.is_boundary:
        return None
    note = "あなた can sound distant, so leave it out or use the person's name."
    if particle.surface == "の" and particle.next.has_lemma("名前", "仕事"):
        noun = particle.next
        return replace_words(IssueCode.TEXTBOOK_PHRASING, word, noun, "お" + noun.surface, note)
    if particle.surface != "は" and (particle.surface != "の" or not word.previous.is_boundary):
        return None
    return _omit_words(word, particle, note)


def find_repeated_first_person(word: Word) -> Finding | None:
    """私は学生です。私は二十歳です。 → 私は学生です。二十歳です。"""
    if word.normalised_form != "私" or word.next.surface != "は" or word.next.next.is_boundary:
        return None
    previous_sentence = re.search("([^。!?]+)[。!]+$", word.text_before)
    if not previous_sentence or not previous_sentence.group(1).startswith(word.surface + "は"):
        return None
    return _omit_words(word, word.next, "Once it is clear that you mean yourself, leave 私は out.")


def find_written_negative(word: Word) -> Finding | None:
    """学生ではありません → 学生じゃないです."""
    match = re.match("ではありません(でした)?(?!か)", word.text_after)
    if not match or word.is_quoted:
        return None
    ending = "じゃなかったです" if match.group(1) else "じゃないです"
    note = "ではありません sounds like writing, and people say じゃない in conversation."
    end = word.end + match.end()
    return Finding(IssueCode.TEXTBOOK_PHRASING, word.start, end, word.surface + ending, note)


def find_final_farewell(word: Word) -> Finding | None:
    """さようなら → またね."""
    if (
        word.surface not in ("さようなら", "さよなら")
        or word.is_quoted
        or not word.next.is_boundary
    ):
        return None
    note = "さようなら sounds like a long goodbye, so friends say またね."
    return replace_words(IssueCode.TEXTBOOK_PHRASING, word, word, "またね", note)


def _omit_words(first: Word, last: Word, note: str) -> Finding:
    """Include the word after last, so that the suggestion is not empty."""
    next_word = last.next
    return replace_words(IssueCode.TEXTBOOK_PHRASING, first, next_word, next_word.surface, note)


RULES = (find_title_on_own_name, find_second_person_pronoun, find_repeated_first_person)
INFORMAL_RULES = (find_written_negative,)
CASUAL_RULES = (find_final_farewell,)
