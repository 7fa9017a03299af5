"""Words that constrain another part of the sentence: time words, negative adverbs and counters."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import Predicate, find_next_verb, is_sentence_final, read_predicate
from hanaseba.grammar.word_lists import get_word_table
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

_PAST_FORMS = {
    Form.POLITE: Form.POLITE_PAST,
    Form.POLITE_NEGATIVE: Form.POLITE_NEGATIVE_PAST,
    Form.PLAIN: Form.PAST,
}
_PRESENT_FORMS = {past: present for present, past in _PAST_FORMS.items()}
_NEGATIVE_FORMS = {
    Form.POLITE: Form.POLITE_NEGATIVE,
    Form.POLITE_PAST: Form.POLITE_NEGATIVE_PAST,
    Form.PLAIN: Form.NEGATIVE,
    Form.PAST: Form.NEGATIVE_PAST,
}
_CLAUSE_PARTICLES = ("と", "って", "より", "けど", "から", "まで")
# Shorter periods also mean "before an event": 三十分前に着きます.
_AGO_PATTERN = re.compile("(^|[。、は])[0-9一二三四五六七八九十]+年$")
_COPULA_FORMS = {"です": Form.POLITE, "でした": Form.POLITE_PAST}
_DIGIT = "[1-9一二三四五六七八九]"
_COUNTER = f"({_DIGIT})(つ|人|匹|本|枚|冊|台|個|杯)"
_COUNT_AFTER_NOUN_PATTERN = re.compile(f"[がをは]{_COUNTER}(?![でと目ずのもに分前暮当用]|だけで)")
_COUNT_BEFORE_NOUN_PATTERN = re.compile(f"{_COUNTER}の$")


def find_tense_conflict(word: Word) -> Finding | None:
    """昨日行きます → 昨日行きました, and 明日行きました → 明日行きます."""
    is_ago = (
        word.surface == "前" and word.next.surface == "に" and _AGO_PATTERN.search(word.text_before)
    )
    is_past = bool(is_ago) or word.is_in("past_times")
    if not (is_past or word.is_in("future_times")):
        return None
    following = word.next.next if is_ago else word.next
    if following.surface == "の" and following.next.has_lemma("夜", "朝", "晩", "午後", "週末"):
        following = following.next.next
    if (following.is_particle and following.surface != "は") or following.is_auxiliary:
        return None
    predicate = _find_only_predicate(word)
    if (
        not predicate
        or predicate.head.is_in("timeless_verbs")
        or following.has_lemma("中", "分", "頃", "以降", "以来")
    ):
        return None
    head = predicate.head
    # 昨日行っています reports a record, and 明日は休みでした recalls a plan.
    if head.previous.is_particle_of("て", "で") or not (is_past or head.is_verb):
        return None
    if not head.is_verb and (following.surface != "は" or predicate.last.next.is_particle):
        return None
    form = (_PAST_FORMS if is_past else _PRESENT_FORMS).get(predicate.form)
    if form is None:
        return None
    tense = "the past" if is_past else "the present, which also covers the future"
    note = f"With {word.surface}, end the sentence in {tense}."
    return replace_words(IssueCode.TENSE, head, predicate.last, head.conjugate(form), note)


def find_missing_negative(word: Word) -> Finding | None:
    """あまり食べます → あまり食べません, and 百円しかあります → 百円しかありません."""
    is_pronoun = word.has_lemma("何", "誰") and word.next.surface == "も" and word.next.next.is_verb
    is_pronoun = is_pronoun or (
        word.has_lemma("何処", "どこ") and word.text_after.startswith(("にも行", "へも行"))
    )
    is_adverb = word.has_lemma("滅多") or (
        word.is_in("negative_adverbs") and word.next.surface not in ("に", "の", "が", "は")
    )
    if not (is_pronoun or is_adverb or word.is_particle_of("しか")):
        return None
    if word.previous.surface == "の" or (word.previous.is_verb and not word.is_particle):
        return None
    predicate = _find_only_predicate(word)
    if not predicate or predicate.form not in _NEGATIVE_FORMS:
        return None
    head = predicate.head
    if head.has_lemma("ない", "無い", "らしい") or head.is_in("negative_in_meaning"):
        return None
    # 全然大丈夫 and 全然いける are everyday speech.
    if word.has_lemma("全然") and not head.is_in("negated_after_zenzen"):
        return None
    if (head.is_noun and not head.is_na_adjective) or predicate.last.next.surface == "か":
        return None
    note = "A question word with も" if is_pronoun else word.surface
    note += " goes with a negative ending."
    replacement = head.conjugate(_NEGATIVE_FORMS[predicate.form])
    return replace_words(IssueCode.NEGATIVE_ADVERB, head, predicate.last, replacement, note)


def find_wrong_counter(word: Word) -> Finding | None:
    """犬が二人います → 犬が二匹います."""
    counters = (
        "人" if word.is_in("people") else get_word_table("counters").get(word.normalised_form)
    )
    if not counters or word.previous.is_noun:
        return None
    match = _COUNT_AFTER_NOUN_PATTERN.match(word.text, word.end)
    if match is None and not word.next.is_noun:
        match = _COUNT_BEFORE_NOUN_PATTERN.search(word.text_before)
        # 二人の本 is a book that belongs to two people.
        if match and match.group(2) == "人" and not word.is_in("animals"):
            return None
    elif match and (
        word.next.surface == "は" or (word.next.surface == "が" and not _counts_subject(word))
    ):
        return None
    if match is None or match.group(2) in counters:
        return None
    note = f"{word.surface} is counted with {counters[0]}."
    return Finding(
        IssueCode.COUNTER, match.start(1), match.end(2), match.group(1) + counters[0], note
    )


def find_missing_counter(word: Word) -> Finding | None:
    """りんごを三ください → りんごを三つください."""
    if (
        word.previous.surface != "を"
        or not re.fullmatch(_DIGIT, word.surface)
        or not word.next.has_lemma("下さる", "買う")
    ):
        return None
    counter = get_word_table("counters").get(word.previous.previous.normalised_form, "つ")[0]
    note = "A number needs a counter, such as つ."
    return replace_words(IssueCode.COUNTER, word, word, word.surface + counter, note)


def find_wrong_number_reading(word: Word) -> Finding | None:
    """さんほん → さんぼん."""
    # In 田中さんほんとう, さん is a title.
    if word.previous.is_noun:
        return None
    for wrong_reading, reading in get_word_table("number_readings").items():
        if word.text.startswith(wrong_reading, word.start):
            note = f"This number changes its sound: say {reading}."
            end = word.start + len(wrong_reading)
            return Finding(IssueCode.COUNTER, word.start, end, reading, note)
    return None


def _counts_subject(noun: Word) -> bool:
    """Tell 子供が三ついます from 子供が三つ食べた, where the number counts something else."""
    verb = find_next_verb(noun)
    return verb is not None and verb.has_lemma("有る", "居る", "来る")


def _find_only_predicate(word: Word) -> Predicate | None:
    """Return the first predicate after word, if it ends the sentence."""
    for head in word.iterate_following():
        predicate = _read_copula_predicate(head) or read_predicate(head)
        if predicate and is_sentence_final(predicate.last):
            return predicate
        if _ends_clause(head):
            return None
    return None


def _ends_clause(word: Word) -> bool:
    """Adjectives that describe a later word, 見に行く and 〜ている stay inside their clause."""
    if word.is_particle:
        return word.surface in _CLAUSE_PARTICLES and not word.previous.is_noun
    if word.is_i_adjective:
        is_modifier = word.next.is_noun or word.form.startswith("連用")
        return word.has_lemma("無い") or not is_modifier
    if word.is_verb:
        return word.next.surface != "に" and not word.next.next.has_lemma("居る")
    return word.is_auxiliary and word.surface not in ("な", "に")


def _read_copula_predicate(head: Word) -> Predicate | None:
    if head.next.lemma != "です" or not (head.is_noun or head.is_na_adjective):
        return None
    last = head.next.next if head.next.surface == "でし" else head.next
    form = _COPULA_FORMS.get(head.text[head.end : last.end])
    return Predicate(head, last, form) if form else None


RULES = (
    find_tense_conflict,
    find_missing_negative,
    find_wrong_counter,
    find_missing_counter,
    find_wrong_number_reading,
)
