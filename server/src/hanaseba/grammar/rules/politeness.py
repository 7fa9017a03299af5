"""Plain endings in polite talk, and です or ます among friends."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import (
    PLAIN_TO_POLITE,
    POLITE_TO_PLAIN,
    is_sentence_final,
    read_predicate,
    skip_final_particles,
)
from hanaseba.grammar.word_lists import get_word_list, get_word_table
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

_CASUAL_NOTE = "With friends, plain endings sound warmer than です and ます."
_POLITE_NOTE = "In polite talk, end the sentence with です or ます."
# Thinking aloud stays plain in polite talk too.
_MONOLOGUE_PATTERN = re.compile("か?な(?!の|ん)|っけ")
_POLITE_PARTICLES = {
    "の": "",
    "わ": "",
    "さ": "よ",
    "ぞ": "よ",
    "ぜ": "よ",
    "かい": "か",
    "い": "か",
}
_POLITE_COPULAS = {
    "だ": "です",
    "だった": "でした",
    "だろう": "でしょう",
    "だろ": "でしょう",
    "でしょ": "でしょう",
}
_TRAILING_CONJUNCTIONS = ("けど", "から", "し", "が", "けれど")


def find_polite_verb(word: Word) -> Finding | None:
    """行きます → 行く."""
    if not word.next.has_lemma("ます") or _is_exempt(word) or word.has_lemma("ござる"):
        return None
    predicate = read_predicate(word)
    if not predicate or predicate.form not in POLITE_TO_PLAIN:
        return None
    if predicate.last.text_after.startswith("ように"):
        return None
    plain = word.conjugate(POLITE_TO_PLAIN[predicate.form])
    if predicate.form is Form.POLITE_VOLITIONAL:
        return replace_words(IssueCode.TOO_POLITE, word, predicate.last, plain, _CASUAL_NOTE)
    return _create_plain_finding(word, predicate.last, plain)


def find_polite_copula(word: Word) -> Finding | None:
    """学生です → 学生だ, and 寒いです → 寒い."""
    host = word.previous
    if word.lemma != "です" or host.is_boundary or _is_exempt(word):
        return None
    is_inflected = host.conjugates_as_adjective or host.has_lemma("た")
    if word.surface == "でし" and word.next.surface == "た":
        return _create_plain_finding(host, word.next, host.surface + "だった")
    if word.surface == "でしょう" and not word.text_after.startswith("?"):
        if word.next.surface == "か":
            return _create_plain_finding(host, word.next, host.surface + "かな")
        return _create_plain_finding(host, word, host.surface + "だろう")
    if word.surface != "です":
        return None
    copula = "" if is_inflected else "な" if word.text_after.startswith("の") else "だ"
    question = "の" if "準体助詞" in host.tags else host.surface
    if host.has_lemma("そう") and word.next.surface == "か":
        return _create_plain_finding(host, word.next, "そうなんだ")
    return _create_plain_finding(host, word, host.surface + copula, question)


def find_polite_request(word: Word) -> Finding | None:
    """待ってください → 待って."""
    if word.surface not in ("ください", "下さい") or not word.previous.is_particle_of("て", "で"):
        return None
    if word.is_quoted or not is_sentence_final(word):
        return None
    verb = word.previous.previous
    note = "With friends, the て-form alone makes a request."
    return replace_words(IssueCode.TOO_POLITE, verb, word, word.text[verb.start : word.start], note)


def find_plain_predicate(word: Word) -> Finding | None:
    """行く → 行きます, and 寒いね → 寒いですね."""
    predicate = read_predicate(word)
    if not predicate or predicate.form not in PLAIN_TO_POLITE or _is_exempt(word):
        return None
    if word.is_in("exclamations") and word.next.is_boundary and word.previous.is_boundary:
        return None
    following = predicate.last.next
    if following.surface == "の" and is_sentence_final(following):
        polite = word.text[word.start : following.start] + "んです"
        return _create_polite_finding(word, following, polite)
    polite = word.conjugate(PLAIN_TO_POLITE[predicate.form])
    return _create_polite_finding(word, predicate.last, polite)


def find_plain_copula(word: Word) -> Finding | None:
    """学生だ → 学生です, and 本当なの？ → 本当なんですか？."""
    host = word.previous
    if (
        not (word.lemma == "だ" or word.surface == "でしょ")
        or word.has_lemma("た")
        or _is_exempt(word)
    ):
        return None
    first = word if host.is_boundary else host
    prefix = word.text[first.start : word.start]
    if word.surface == "な" and word.next.surface == "の":
        return _create_polite_finding(first, word.next, prefix + "なんです")
    last = word.next if word.next.surface == "た" else word
    polite = _POLITE_COPULAS.get(word.text[word.start : last.end])
    if polite and host.is_in("question_words") and last.next.surface in ("", "。"):
        polite += "か"
    return _create_polite_finding(first, last, prefix + polite) if polite else None


def find_missing_polite_copula(word: Word) -> Finding | None:
    """そうね → そうですね, and 駅はどこ？ → 駅はどこですか？."""
    if not (word.is_noun or "形状詞" in word.tags or word.has_lemma("そう", "どう", "幾ら")):
        return None
    has_particle = word.next.is_particle_of("ね", "よ", "さ", "かい")
    is_asked = word.next.is_sentence_boundary and word.is_in("question_words")
    asks = is_asked or (word.text_after.startswith("?") and word.is_na_adjective)
    if _is_exempt(word) or not (has_particle or asks):
        return None
    needs_ka = is_asked and not word.text_after.startswith("?")
    return _create_polite_finding(word, word, word.surface + ("ですか" if needs_ka else "です"))


def find_plain_request(word: Word) -> Finding | None:
    """ちょっと待って → ちょっと待ってください."""
    predicate = read_predicate(word) if word.is_in("request_verbs") else None
    if not predicate or predicate.form is not Form.TE or not is_sentence_final(predicate.last):
        return None
    if word.is_quoted or any(other.surface in ("が", "は") for other in word.iterate_preceding()):
        return None
    note = "In polite talk, add ください to a request."
    request = word.conjugate(Form.TE) + "ください"
    return replace_words(IssueCode.TOO_CASUAL, word, predicate.last, request, note)


def find_casual_word(word: Word) -> Finding | None:
    """うん → はい, and ありがとう → ありがとうございます."""
    polite = get_word_table("polite_words").get(word.surface)
    if not polite or word.is_quoted:
        return None
    is_alone = skip_final_particles(word).is_boundary
    if "代名詞" not in word.tags and not is_alone:
        return None
    last = word if "代名詞" in word.tags else skip_final_particles(word).previous
    note = f"{word.surface} is for friends, so say {polite} in polite talk."
    return replace_words(IssueCode.TOO_CASUAL, word, last, polite, note)


def _is_exempt(word: Word) -> bool:
    """Return whether word is quoted, or lies in a phrase that is the same in every register."""
    return word.is_quoted or any(
        word.text.find(phrase, max(0, word.end - len(phrase)), word.start + len(phrase)) >= 0
        for phrase in get_word_list("set_phrases")
    )


def _create_plain_finding(
    first: Word, last: Word, statement: str, question: str | None = None
) -> Finding:
    """question is the replacement before か, if it differs from statement."""
    question = question or statement
    following = last.next
    if following.surface == "か" and following.next.is_boundary:
        mark = following.next
        if mark.surface.startswith("?"):
            return replace_words(IssueCode.TOO_POLITE, first, following, question, _CASUAL_NOTE)
        last = mark if mark.surface == "。" else following
        return replace_words(IssueCode.TOO_POLITE, first, last, question + "？", _CASUAL_NOTE)
    if following.surface == "が":
        last, statement = following, statement + "けど"
    elif following.surface == "か":
        statement = question
    return replace_words(IssueCode.TOO_POLITE, first, last, statement, _CASUAL_NOTE)


def _create_polite_finding(first: Word, last: Word, polite: str) -> Finding | None:
    """Return a finding if last ends its sentence, with the final particles made polite too."""
    if last.next.surface in _TRAILING_CONJUNCTIONS and is_sentence_final(last.next):
        if any(other.has_lemma("です", "ます") for other in last.iterate_preceding()):
            return None
        return replace_words(IssueCode.TOO_CASUAL, first, last, polite, _POLITE_NOTE)
    if not is_sentence_final(last) or _MONOLOGUE_PATTERN.match(last.text_after):
        return None
    mark = skip_final_particles(last)
    particles = ""
    while last.next is not mark:
        last = last.next
        particles += _POLITE_PARTICLES.get(last.surface, last.surface)
    if not particles and mark.surface.startswith("?") and not polite.endswith("でしょう"):
        particles = "か"
    return replace_words(IssueCode.TOO_CASUAL, first, last, polite + particles, _POLITE_NOTE)


CASUAL_RULES = (find_polite_verb, find_polite_copula, find_polite_request)
POLITE_RULES = (
    find_casual_word,
    find_plain_predicate,
    find_plain_copula,
    find_missing_polite_copula,
    find_plain_request,
)
