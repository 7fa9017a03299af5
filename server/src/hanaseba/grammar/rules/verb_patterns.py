"""Patterns that take one particular form of a verb."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import (
    POLITE_TO_PLAIN,
    is_concrete_noun,
    is_marked_noun,
    read_predicate,
)
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

_PRESENT_FORMS = (Form.PLAIN, Form.POLITE)
# The text after the verb, the forms that are wrong before it, the right form, and the note.
_PATTERNS = [
    (re.compile(pattern), wrong_forms, form, note)
    for pattern, wrong_forms, form, note in (
        (
            "ください|下さい",
            (*_PRESENT_FORMS, Form.STEM, Form.PAST),
            Form.TE,
            "A request is the て-form and ください.",
        ),
        (
            "しま(いま|った|う)|みて[。!く]|みて$|みま[すし]|おきま",
            (Form.PLAIN,),
            Form.TE,
            "This ending follows the て-form.",
        ),
        (
            "いま(す|した|せん)",
            (Form.PLAIN, Form.STEM),
            Form.TE,
            "Something going on is the て-form and います.",
        ),
        (
            "も(いい|良い)ですか|は(いけません|だめです)",
            (*_PRESENT_FORMS, Form.STEM),
            Form.TE,
            "Use the て-form to say what is allowed or not.",
        ),
        (
            "に(行|いき|いっ|来|きま)",
            _PRESENT_FORMS,
            Form.STEM,
            "To say why you go, put に after the part of the verb before ます.",
        ),
        (
            "ながら|すぎ|過ぎ|やす[いかく]|にく[いかく]",
            _PRESENT_FORMS,
            Form.STEM,
            "This ending joins the part of a verb that comes before ます.",
        ),
        (
            "前に|まえに",
            (Form.PAST, Form.TE, Form.POLITE, Form.POLITE_PAST),
            Form.PLAIN,
            "前に follows the dictionary form, even in the past.",
        ),
        (
            "(後|あと)(で|に|、)",
            (*_PRESENT_FORMS, Form.POLITE_PAST),
            Form.PAST,
            "後で follows the plain past, even for the future.",
        ),
        (
            "ことが(でき|出来)|つもり|のが(好き|すき)",
            (Form.POLITE, Form.STEM, Form.TE),
            Form.PLAIN,
            "This pattern follows the dictionary form.",
        ),
        (
            "ことが(あり|ある|ない)",
            (Form.TE, Form.POLITE_PAST),
            Form.PAST,
            "For something you have done before, use the plain past and ことがある.",
        ),
        (
            "(ほう|方)がいい",
            (Form.POLITE, Form.TE, Form.POLITE_PAST),
            Form.PAST,
            "Advice is the plain past and ほうがいい.",
        ),
    )
]
_NOMINALISER_PATTERN = re.compile(
    "が(大?好き|すき|嫌い|上手|下手|得意|苦手)|は(楽しい|難しい|大変|面白い|簡単)|を(忘れ|やめ)"
)
_ABILITY_PATTERN = re.compile("が?(でき|出来)(ま|る|ない)")
_WANTING_PATTERN = re.compile("(こと)?[がを]?(欲|ほ)しい")
_CHANGE_PATTERN = re.compile("に?(?=なり(まし|たい)|なった)")
_QUOTING_PATTERN = re.compile(
    "と(思|おも)[いうっ]|かもしれ|かどうか|んです|そうです|はずです|らしい"
)
_QUOTING_NOTE = "Use a plain form here, and leave the politeness to the end of the sentence."
_NEGATIVE_REQUEST_PATTERN = re.compile("(ないて|なくて|ない|ませんで|ません)(?=ください|下さい)")


def find_wrong_form_before_pattern(word: Word) -> Finding | None:
    """座るください → 座ってください, and 見るに行く → 見に行く."""
    predicate = read_predicate(word) if word.is_verb else None
    # お待ちください and お気を付けください take the stem.
    if not predicate or word.text_before.endswith(("お", "ご", "お気を")):
        return None
    # In kana, お越しください reads as 起こしください.
    if predicate.form is Form.STEM and word.reading.startswith("お"):
        return None
    for pattern, wrong_forms, form, note in _PATTERNS:
        if predicate.form in wrong_forms and pattern.match(predicate.last.text_after):
            replacement = word.conjugate(form)
            last = predicate.last.next
            replacement += last.surface
            return replace_words(IssueCode.VERB_PATTERN, word, last, replacement, note)
    return None


def find_wrong_negative_request(word: Word) -> Finding | None:
    """行かなくてください → 行かないでください."""
    match = _NEGATIVE_REQUEST_PATTERN.match(word.text_after)
    if not match or not word.conjugates_as_verb:
        return None
    note = "To ask someone not to do something, say 〜ないでください."
    replacement = word.conjugate(Form.NEGATIVE) + "で"
    return Finding(IssueCode.VERB_PATTERN, word.start, word.end + match.end(), replacement, note)


def find_missing_nominaliser(word: Word) -> Finding | None:
    """泳ぐが好き → 泳ぐのが好き, and 泳ぐができる → 泳ぐことができる."""
    predicate = read_predicate(word) if word.is_verb else None
    if not predicate or predicate.form is not Form.PLAIN:
        return None
    if _NOMINALISER_PATTERN.match(word.text_after):
        note = "の turns a verb into something that you can like or describe."
        replacement = f"{word.surface}の{word.next.surface}"
        return replace_words(IssueCode.VERB_PATTERN, word, word.next, replacement, note)
    if _ABILITY_PATTERN.match(word.text_after):
        last = word.next if word.next.surface == "が" else word
        note = "A verb needs ことが before できる."
        return replace_words(IssueCode.VERB_PATTERN, word, last, word.surface + "ことが", note)
    return None


def find_wrong_pattern_after_verb(word: Word) -> Finding | None:
    """行くが欲しい → 行きたい, and 話せるになる → 話せるようになる."""
    if not (word.is_verb and word.conjugates_as_verb and word.is_dictionary_form):
        return None
    if match := _WANTING_PATTERN.match(word.text_after):
        note = "欲しい is for things, and 〜たい is for what you want to do."
        replacement = word.conjugate(Form.DESIDERATIVE)
        return Finding(
            IssueCode.VERB_PATTERN, word.start, word.end + match.end(), replacement, note
        )
    if word.text_after.startswith("思いま"):
        note = "と goes between a thought and 思う."
        return replace_words(IssueCode.VERB_PATTERN, word, word, word.surface + "と", note)
    if match := _CHANGE_PATTERN.match(word.text_after):
        note = "A verb joins なる with ように."
        replacement = word.surface + "ように"
        return Finding(
            IssueCode.VERB_PATTERN, word.start, word.end + match.end(), replacement, note
        )
    return None


def find_polite_verb_in_clause(word: Word) -> Finding | None:
    """買いました本 → 買った本, and 行きますと思う → 行くと思う."""
    predicate = read_predicate(word) if word.next.has_lemma("ます") else None
    if not predicate or predicate.form not in POLITE_TO_PLAIN or word.is_quoted:
        return None
    if predicate.form is Form.POLITE_VOLITIONAL:
        return None
    following = predicate.last.next
    if _QUOTING_PATTERN.match(predicate.last.text_after):
        note = _QUOTING_NOTE
    elif _is_modified_noun(following) and not word.is_in("humble_verbs"):
        note = "A verb that describes a noun stays in its plain form."
    else:
        return None
    replacement = word.conjugate(POLITE_TO_PLAIN[predicate.form])
    return replace_words(IssueCode.PLAIN_FORM_IN_CLAUSE, word, predicate.last, replacement, note)


def find_polite_copula_in_clause(word: Word) -> Finding | None:
    """学生ですと思う → 学生だと思う."""
    host = word.previous
    if word.surface != "です" or host.is_boundary or word.is_quoted:
        return None
    if not word.text_after.startswith(("と思", "とおも", "かもしれ")):
        return None
    takes_copula = not host.conjugates_as_adjective and not host.is_auxiliary
    copula = "だ" if takes_copula and word.text_after.startswith("と") else ""
    replacement = host.surface + copula
    return replace_words(IssueCode.PLAIN_FORM_IN_CLAUSE, host, word, replacement, _QUOTING_NOTE)


def _is_modified_noun(word: Word) -> bool:
    """Tell a described noun from the start of a sentence that follows without punctuation."""
    if word.has_lemma("時", "とき", "事") and "数詞" not in word.tags:
        return True
    if is_concrete_noun(word) and word.next.is_sentence_boundary:
        return True
    if not is_marked_noun(word) or word.tags & {"代名詞", "固有名詞", "数詞"}:
        return False
    if word.has_lemma("人") or word.next.surface == "です":
        return word.is_in("things", "foods", "places", "people")
    is_first_clause = not any(other.has_lemma("です") for other in word.iterate_preceding())
    return is_first_clause and "副詞可能" not in word.tags


RULES = (
    find_wrong_negative_request,
    find_wrong_form_before_pattern,
    find_missing_nominaliser,
    find_wrong_pattern_after_verb,
    find_polite_verb_in_clause,
    find_polite_copula_in_clause,
)
