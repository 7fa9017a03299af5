"""Questions about clause structure that several rules ask."""

from dataclasses import dataclass

from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form, build_paradigm, get_word_class
from hanaseba.japanese.tokenizer import tokenize_text

POLITE_TO_PLAIN = {
    Form.POLITE: Form.PLAIN,
    Form.POLITE_PAST: Form.PAST,
    Form.POLITE_NEGATIVE: Form.NEGATIVE,
    Form.POLITE_NEGATIVE_PAST: Form.NEGATIVE_PAST,
    Form.POLITE_VOLITIONAL: Form.VOLITIONAL,
}
PLAIN_TO_POLITE = {plain: polite for polite, plain in POLITE_TO_PLAIN.items()}
_PLACE_SUFFIXES = (*"店町市駅館園校室院村島県", "ハウス")
_CASE_PARTICLES = ("が", "を", "に", "で", "へ", "と", "から", "まで", "は", "も")


@dataclass(frozen=True, slots=True)
class Predicate:
    """A verb or an い-adjective with its ending, such as 行き + ませ + ん."""

    head: Word
    last: Word
    form: Form


def read_predicate(head: Word) -> Predicate | None:
    """Return the longest form of head that the text has at head, ending on a word boundary."""
    if not head.word_class:
        return None
    paradigm = build_paradigm(head.lemma, head.word_class)
    forms = {text: form for form, text in reversed(paradigm.items())}
    predicate = None
    last = head
    while not last.is_boundary and (
        last is head or last.is_auxiliary or last.surface in "てでばないなかっ"
    ):
        if form := forms.get(head.text[head.start : last.end]):
            predicate = Predicate(head, last, form)
        last = last.next
    return predicate


def conjugate_lemma(lemma: str, form: Form) -> str:
    """Return a form of a verb or an い-adjective that is given as text."""
    word_class = get_word_class(tokenize_text(lemma + "。")[-2].conjugation_type)
    if word_class is None:
        raise ValueError(f"lemma {lemma!r} is not a verb or an い-adjective")
    return build_paradigm(lemma, word_class)[form]


def skip_prefix(word: Word) -> Word:
    """Return the word after a prefix such as お, and otherwise word itself."""
    return word.next if "接頭辞" in word.tags else word


def skip_final_particles(word: Word) -> Word:
    """Return the first word after word that is not a sentence-final particle."""
    following = word.next
    while "終助詞" in following.tags or following.is_particle_of("か"):
        following = following.next
    return following


def is_sentence_final(word: Word) -> bool:
    return skip_final_particles(word).is_sentence_boundary


def is_clause_final(word: Word) -> bool:
    """Return whether word ends a sentence, or a clause that keeps its own tense and politeness."""
    following = skip_final_particles(word)
    return following.is_boundary or (
        "接続助詞" in following.tags and following.surface in ("が", "から", "けど", "けれど", "し")
    )


def is_question(word: Word) -> bool:
    """Return whether the sentence that word ends is a question."""
    return word.next.surface == "か" or skip_final_particles(word).surface.startswith("?")


def find_governing_verb(particle: Word, *, across_arguments: bool = False) -> Word | None:
    """Return the verb that follows particle, past adverbs and, if asked, other arguments.

    For a する verb, such as 勉強する or テニスをする, the noun is returned.
    """
    for word in particle.iterate_following():
        is_suru_noun = (
            "サ変可能" in word.tags and word.next.is_verb and word.next.has_lemma("する", "できる")
        )
        is_activity = (
            word.next.surface == "を"
            and word.next.next.is_verb
            and word.next.next.has_lemma("する")
        )
        if word.is_verb or is_suru_noun or (is_activity and word.is_in("action_verbs")):
            return word
        is_adverbial = word.is_in("adverbs") or word.text_before.endswith("一緒")
        is_quantity = "数詞" in word.tags or "数詞" in word.previous.tags
        is_argument = (
            word.is_noun or "接頭辞" in word.tags or word.surface in ("を", "と", "の", "に", "へ")
        )
        if not (is_adverbial or is_quantity or (across_arguments and is_argument)):
            return None
    return None


def find_next_verb(word: Word) -> Word | None:
    """Return the first verb after word in its sentence."""
    return next((other for other in word.iterate_following() if other.is_verb), None)


def find_conjugated_word(verb: Word) -> Word:
    """Return verb, or its する if it is a noun that find_governing_verb returned."""
    return verb if verb.is_verb else next(word for word in verb.iterate_following() if word.is_verb)


def find_last_auxiliary(verb: Word) -> Word:
    """Return the last word of the verb phrase that verb begins, such as た in 見ていました."""
    last = find_conjugated_word(verb)
    while True:
        if last.next.is_auxiliary:
            last = last.next
        elif last.next.is_particle_of("て", "で") and last.next.next.is_in("helper_verbs"):
            last = last.next.next
        else:
            return last


def is_causative_or_passive(verb: Word) -> bool:
    return find_conjugated_word(verb).next.has_lemma("せる", "させる", "れる", "られる")


def is_main_verb(verb: Word) -> bool:
    """Return whether verb is active and ends its clause, and so owns the earlier particles."""
    if is_causative_or_passive(verb):
        return False
    last = find_last_auxiliary(verb)
    return is_clause_final(last) or (last.next.surface == "ん" and last.next.next.is_auxiliary)


def list_clause_words(word: Word) -> list[Word]:
    """Return the words before word, nearest first, back to the previous predicate."""
    words = []
    for earlier in word.iterate_preceding():
        if earlier.is_verb or (earlier.is_auxiliary and earlier.surface not in ("な", "に", "で")):
            break
        words.append(earlier)
    return words


def find_argument(word: Word, *particles: str) -> Word | None:
    """Return the nearest noun in the clause before word that one of particles marks."""
    for earlier in list_clause_words(word):
        if earlier.is_particle_of(*particles) and earlier.previous.is_noun:
            return earlier.previous
    return None


def is_marked_noun(word: Word) -> bool:
    """Return whether a noun begins at word and a case particle or the copula follows it."""
    word = skip_prefix(word)
    if not word.is_noun or "接尾辞" in word.tags:
        return False
    while word.next.is_noun:
        word = word.next
    return word.next.is_particle_of(*_CASE_PARTICLES) or word.next.has_lemma("です", "だ")


def is_person(noun: Word) -> bool:
    return noun.is_in("people", "first_person") or "人名" in noun.tags


def is_place(noun: Word) -> bool:
    # 〜ないうちに is "before".
    if noun.surface == "うち":
        return noun.previous.word_class is None and not noun.previous.is_auxiliary
    has_place_suffix = len(noun.surface) > 1 and noun.surface.endswith(_PLACE_SUFFIXES)
    return noun.is_in("places") or "地名" in noun.tags or (noun.is_noun and has_place_suffix)


def is_concrete_noun(word: Word) -> bool:
    """Return whether a whole noun from the lists of people, places and things begins at word."""
    head = skip_prefix(word)
    is_listed = head.is_in("people", "animals", "places", "things", "foods", "vehicles")
    is_whole = not head.next.is_noun and "形状詞" not in head.next.tags
    return is_listed and (is_whole or head.next.has_lemma("さん")) and not head.is_in("suffixes")
