"""Verbs that English does not tell apart: ある and いる, transitive pairs, giving, collocations."""

from hanaseba.grammar.finding import Finding, replace_verb, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import (
    find_argument,
    find_governing_verb,
    find_last_auxiliary,
    is_concrete_noun,
    is_main_verb,
    is_person,
    is_sentence_final,
    list_clause_words,
    read_predicate,
)
from hanaseba.grammar.word_lists import get_word_table, load_collocations
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

_STATE_FORMS = {Form.POLITE: "います", Form.PLAIN: "いる"}


def find_wrong_existence_verb(word: Word) -> Finding | None:
    """猫があります → 猫がいます, and 本がいます → 本があります."""
    if not word.is_verb or not word.has_lemma("有る", "居る"):
        return None
    if word.previous.surface in ("て", "で", "く") or word.previous.previous.surface in (
        "て",
        "で",
    ):
        return None
    # In 友達が興味ある, the noun before the verb has dropped its が.
    if "普通名詞" in word.previous.tags and not word.previous.tags & {"副詞可能", "助数詞可能"}:
        return None
    subject = _find_existing_subject(word)
    if subject is None:
        return None
    if word.has_lemma("有る"):
        is_animate = subject.is_in("people", "animals") and not subject.is_in("edible_animals")
        if is_animate and is_main_verb(word):
            return replace_verb(
                IssueCode.EXISTENCE_VERB, word, "いる", "People and animals take いる."
            )
    # いる and いらない can also be 要る, "to need".
    elif (
        word.surface in ("い", "居")
        and subject.is_in("things", "places", "foods", "events")
        and not subject.is_in("first_person")
    ):
        note = "Things, places and events take ある."
        return replace_verb(IssueCode.EXISTENCE_VERB, word, "ある", note)
    return None


def find_nai_for_people(word: Word) -> Finding | None:
    """誰もない → 誰もいない."""
    if not word.has_lemma("無い") or not word.text_before.endswith(("誰も", "だれも")):
        return None
    note = "For people, the opposite of いる is いない."
    return replace_words(IssueCode.EXISTENCE_VERB, word, word, "い" + word.surface, note)


def find_wrong_adjective_for_noun(word: Word) -> Finding | None:
    """寒い水 → 冷たい水, and 多い人 → たくさんの人."""
    if not word.is_i_adjective or not word.is_dictionary_form or not is_concrete_noun(word.next):
        return None
    # 宿題が多い学校 describes 学校 with a whole clause.
    if (
        word.has_lemma("多い")
        and word.previous.is_sentence_boundary
        and word.next.next.surface in ("が", "を")
    ):
        note = "多い cannot start a noun phrase, so say たくさんの."
        return replace_words(IssueCode.COLLOCATION, word, word, "たくさんの", note)
    for collocation in load_collocations().get(word.next.normalised_form, []):
        if word.has_lemma(*collocation.wrong_words):
            return replace_words(
                IssueCode.COLLOCATION, word, word, collocation.correct_word, collocation.note
            )
    return None


def find_intransitive_with_object(word: Word) -> Finding | None:
    """ドアを閉まる → ドアを閉める."""
    verb = find_governing_verb(word) if word.is_particle_of("を") else None
    if not verb or not verb.is_verb or not is_main_verb(verb):
        return None
    transitive = get_word_table("transitive_verbs").get(verb.normalised_form)
    if word.previous.is_in("things", "foods", "plans") and not word.previous.has_lemma(
        "ドア", "ベッド", "電話"
    ):
        transitive = transitive or get_word_table("transitive_verbs_for_things").get(
            verb.normalised_form
        )
    if not transitive or word.previous.is_in("places", "paths", "positions"):
        return None
    note = f"{verb.lemma} happens by itself, so use {transitive} when someone does it."
    return replace_verb(IssueCode.TRANSITIVITY, verb, transitive, note)


def find_transitive_without_agent(word: Word) -> Finding | None:
    """授業が始めます → 授業が始まります."""
    subject = word.previous
    if not word.is_particle_of("が") or not subject.is_in("things", "events", "vehicles"):
        return None
    verb = find_governing_verb(word, across_arguments=True)
    if not verb or not verb.is_verb or not is_main_verb(verb) or find_argument(verb, "を"):
        return None
    intransitive = get_word_table("intransitive_verbs").get(verb.normalised_form)
    if not intransitive or verb.next.has_lemma("たい"):
        return None
    note = f"{verb.lemma} needs someone who does it, so use {intransitive} when it just happens."
    return replace_verb(IssueCode.TRANSITIVITY, verb, intransitive, note)


def find_state_as_action(word: Word) -> Finding | None:
    """知りますか → 知っていますか, and 知っていません → 知りません."""
    predicate = read_predicate(word) if word.is_verb else None
    if not predicate:
        return None
    if (
        word.has_lemma("知る")
        and word.text_after.startswith("ていません")
        and predicate.last.text_after[4:5] != "か"
    ):
        note = "The opposite of 知っています is 知りません."
        end = predicate.last.end + len("いません")
        return Finding(
            IssueCode.STATE_VERB, word.start, end, word.conjugate(Form.POLITE_NEGATIVE), note
        )
    is_now = any(
        other.has_lemma("今") and other.next.surface != "から" for other in list_clause_words(word)
    )
    is_state = word.has_lemma("知る", "似る") or (is_now and word.is_in("state_verbs"))
    is_present = predicate.form is Form.POLITE or (
        predicate.form is Form.PLAIN and word.text_after.startswith("?")
    )
    if not is_state or not is_present or not is_main_verb(word):
        return None
    replacement = word.conjugate(Form.TE) + _STATE_FORMS[predicate.form]
    note = f"For how things are now, say {replacement}."
    return replace_words(IssueCode.STATE_VERB, word, predicate.last, replacement, note)


def find_past_after_mada(word: Word) -> Finding | None:
    """まだ食べませんでした → まだ食べていません."""
    predicate = read_predicate(word) if word.is_verb else None
    if not predicate or predicate.form is not Form.POLITE_NEGATIVE_PAST:
        return None
    has_mada = any(other.has_lemma("未だ") for other in list_clause_words(word))
    if (
        not has_mada
        or word.is_potential
        or word.has_lemma("有る", "居る", "知る", "分かる", "出来る")
    ):
        return None
    note = "For what has not happened yet, say まだ〜ていません."
    replacement = word.conjugate(Form.TE) + "いません"
    return replace_words(IssueCode.STATE_VERB, word, predicate.last, replacement, note)


def find_wrong_collocation(word: Word) -> Finding | None:
    """薬を食べる → 薬を飲む, by data/collocations.yaml."""
    collocations = load_collocations().get(word.normalised_form) or load_collocations().get(
        word.lemma
    )
    if not collocations or not word.next.is_particle_of("を", "が"):
        return None
    other = word.next.next
    while other.is_in("adverbs"):
        other = other.next
    for collocation in collocations:
        if not other.has_lemma(*collocation.wrong_words) or other.next.has_lemma("せる", "させる"):
            continue
        if other.is_verb and word.next.surface == "を":
            return replace_verb(
                IssueCode.COLLOCATION, other, collocation.correct_word, collocation.note
            )
        if other.is_i_adjective and word.next.surface == "が":
            replacement = collocation.correct_word[:-1] + other.surface[len(other.lemma) - 1 :]
            return replace_words(IssueCode.COLLOCATION, other, other, replacement, collocation.note)
    return None


def find_wrong_giving_verb(word: Word) -> Finding | None:
    """友達が私にあげた → 友達が私にくれた, and 私は友達にくれた → 私は友達にあげた."""
    gives_away = word.has_lemma("上げる", "あげる")
    if not word.is_verb or not (gives_away or word.has_lemma("呉れる", "くれる")):
        return None
    first = word.previous.previous if word.previous.is_particle_of("て", "で") else word
    recipient, giver = find_argument(first, "に"), find_argument(first, "は", "が")
    if recipient is None or not is_person(recipient):
        return None
    is_own_gift = giver is not None and giver.is_in("first_person")
    if gives_away and recipient.is_in("first_person") and not is_own_gift:
        note = "When someone gives to you, the verb is くれる."
        return replace_verb(IssueCode.GIVING_VERB, word, "くれる", note)
    if not gives_away and is_own_gift and is_sentence_final(find_last_auxiliary(word)):
        note = "When you give to someone, the verb is あげる."
        return replace_verb(IssueCode.GIVING_VERB, word, "あげる", note)
    return None


def _find_existing_subject(verb: Word) -> Word | None:
    """Return the noun that exists, unless it can be an owner: 父はあります, "Dad has one"."""
    for word in list_clause_words(verb):
        if word.is_particle_of("が"):
            return word.previous
        if word.is_particle_of("は", "も") and word.previous.is_noun:
            is_located = verb.previous.surface == "に"
            return (
                word.previous
                if is_located or (verb.has_lemma("居る") and word.next is verb)
                else None
            )
        if word.is_particle_of("は", "も", "って", "とか") or word.has_lemma("事"):
            return None
    return None


RULES = (
    find_wrong_existence_verb,
    find_nai_for_people,
    find_wrong_adjective_for_noun,
    find_intransitive_with_object,
    find_transitive_without_agent,
    find_state_as_action,
    find_past_after_mada,
    find_wrong_collocation,
    find_wrong_giving_verb,
)
