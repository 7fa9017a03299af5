"""Forms that come of conjugating a word by the wrong rule, such as 飲みて and 寒いくない."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.lexicon import Lemma, load_lexicon
from hanaseba.grammar.word_lists import get_na_adjectives, get_word_list
from hanaseba.grammar.words import parse_words
from hanaseba.japanese.conjugation import Form, WordClass, build_paradigm
from hanaseba.japanese.kana import contains_kanji

# Rarer words add false alarms, and beginners do not use them.
_MIN_LEMMA_COUNT = 25
_POLITE_ENDINGS = ("ます", "ました", "ません", "ましょう")
_NEGATIVE_ENDINGS = ("ない", "なかった", "なくて", "なければ")
_ADVERB_VERB_ENDINGS = ("なる", "なり", "なっ", "して", "しま")
_DEKIRU_LEMMAS = ("できる", "出来る")
_ADJECTIVE_ENDINGS = {
    "かった": (Form.PAST, IssueCode.ADJECTIVE_PAST),
    "くない": (Form.NEGATIVE, IssueCode.ADJECTIVE_NEGATIVE),
    "くなかった": (Form.NEGATIVE_PAST, IssueCode.ADJECTIVE_NEGATIVE),
    "くて": (Form.TE, IssueCode.ADJECTIVE_TE_FORM),
    "ければ": (Form.CONDITIONAL, IssueCode.ADJECTIVE_TE_FORM),
}

# The wrong form, the right form and the family.
_Row = tuple[str, str, IssueCode]


@dataclass(frozen=True, slots=True)
class Misconjugation:
    lemma: Lemma
    correct_form: str
    issue_code: IssueCode


@cache
def load_misconjugations() -> dict[str, Misconjugation]:
    """Return the wrong forms of common words, less those that are right for another word."""
    lexicon = load_lexicon()
    valid_forms = {entry.surface for entry in lexicon.entries} | get_word_list("valid_forms")
    for lemma in lexicon.lemmas + _list_na_adjectives():
        valid_forms.update(_list_valid_forms(lemma))
    # 好く is a real but rare verb, and 好きます is nearly always a mistake for 好きです.
    valid_forms -= {"好きます", "好きません"}
    misconjugations: dict[str, Misconjugation] = {}
    for lemma in _list_common_lemmas():
        for wrong_form, correct_form, issue_code in _list_wrong_forms(lemma):
            if wrong_form not in valid_forms:
                misconjugations.setdefault(
                    wrong_form, Misconjugation(lemma, correct_form, issue_code)
                )
    return misconjugations


def _list_common_lemmas() -> list[Lemma]:
    """Return verbs and adjectives of both kinds, the most frequent first."""
    lemmas = load_lexicon().lemmas + _list_na_adjectives()
    common_lemmas = [lemma for lemma in lemmas if lemma.count >= _MIN_LEMMA_COUNT]
    return sorted(common_lemmas, key=lambda lemma: -lemma.count)


def _list_na_adjectives() -> list[Lemma]:
    """Include nouns that often end a sentence, which conjugate in the same way."""
    return [
        Lemma(entry.surface, entry.typed_forms[0], WordClass.NA_ADJECTIVE, entry.count)
        for entry in load_lexicon().entries
        if entry.surface in get_na_adjectives() or entry.surface in get_word_list("occupations")
    ]


def _list_valid_forms(lemma: Lemma) -> Iterator[str]:
    forms = build_paradigm(lemma.text, lemma.word_class)
    yield from forms.values()
    yield forms[Form.PAST] + "ら"
    yield from (lemma.text + particle for particle in "ねよ")
    yield from (forms[Form.NEGATIVE][:-2] + ending for ending in _NEGATIVE_ENDINGS)
    if lemma.word_class is WordClass.I_ADJECTIVE:
        yield from (forms[Form.STEM] + ending for ending in _ADVERB_VERB_ENDINGS)
    elif (
        lemma.word_class is not WordClass.NA_ADJECTIVE
        and not parse_words(lemma.text)[0].is_potential
    ):
        yield forms[Form.VOLITIONAL] + "と思"
        # The second is the everyday 食べれる.
        for potential in (forms[Form.POTENTIAL], forms[Form.POTENTIAL].replace("られる", "れる")):
            if lemma.text not in _DEKIRU_LEMMAS:
                yield from build_paradigm(potential, WordClass.ICHIDAN).values()


def _list_wrong_forms(lemma: Lemma) -> Iterator[_Row]:
    forms = build_paradigm(lemma.text, lemma.word_class)
    if lemma.word_class is WordClass.I_ADJECTIVE:
        return _list_wrong_i_adjective_forms(lemma.text, forms)
    if lemma.word_class is WordClass.NA_ADJECTIVE:
        return _list_wrong_na_adjective_forms(lemma.text, forms)
    return _list_wrong_verb_forms(lemma, forms)


def _list_wrong_i_adjective_forms(lemma: str, forms: dict[Form, str]) -> Iterator[_Row]:
    # いい conjugates from よい, so いくない is wrong too.
    for base in (lemma, "い") if lemma == "いい" else (lemma,):
        for ending, (form, issue_code) in _ADJECTIVE_ENDINGS.items():
            yield base + ending, forms[form], issue_code
        yield base + "くありません", forms[Form.STEM] + "ありません", IssueCode.ADJECTIVE_NEGATIVE
    stem = forms[Form.STEM]
    yield stem + "かった", forms[Form.PAST], IssueCode.ADJECTIVE_PAST
    yield stem + "ないかった", forms[Form.NEGATIVE_PAST], IssueCode.ADJECTIVE_PAST
    yield lemma + "たら", forms[Form.PAST] + "ら", IssueCode.ADJECTIVE_PAST
    yield lemma + "ないです", forms[Form.POLITE_NEGATIVE], IssueCode.ADJECTIVE_NEGATIVE
    yield lemma + "ありません", stem + "ありません", IssueCode.ADJECTIVE_NEGATIVE
    if lemma not in get_word_list("adjectives_used_as_nouns"):
        yield stem + "でした", forms[Form.POLITE_PAST], IssueCode.ADJECTIVE_PAST
    yield stem + "じゃない", forms[Form.NEGATIVE], IssueCode.ADJECTIVE_NEGATIVE
    for ending in _ADVERB_VERB_ENDINGS:
        yield lemma + "く" + ending, stem + ending, IssueCode.ADVERB_FORM


def _list_wrong_na_adjective_forms(lemma: str, forms: dict[Form, str]) -> Iterator[_Row]:
    issue_code = IssueCode.NA_ADJECTIVE_FORM
    yield lemma + "ます", forms[Form.POLITE], IssueCode.COPULA
    yield lemma + "ません", forms[Form.POLITE_NEGATIVE], IssueCode.COPULA
    yield lemma + "ませんでした", forms[Form.POLITE_NEGATIVE_PAST], IssueCode.COPULA
    if lemma not in get_word_list("na_adjectives_before_nai"):
        yield lemma + "ないです", forms[Form.POLITE_NEGATIVE], issue_code
        yield lemma + "ありません", lemma + "じゃありません", issue_code
    yield lemma + "いです", forms[Form.POLITE], issue_code
    for particle in "ねよ":
        yield f"{lemma}い{particle}", forms[Form.PLAIN] + particle, issue_code
    # きれい and 嫌い look like い-adjectives, so learners also drop their い.
    for base in {lemma, lemma.removesuffix("い")}:
        for ending, (form, _) in _ADJECTIVE_ENDINGS.items():
            yield base + ending, forms[form], issue_code
        yield base + "かったです", forms[Form.POLITE_PAST], issue_code
        yield base + "くありません", lemma + "じゃありません", issue_code
        for ending in _ADVERB_VERB_ENDINGS:
            yield base + "く" + ending, forms[Form.STEM] + ending, IssueCode.ADVERB_FORM


def _list_wrong_verb_forms(lemma: Lemma, forms: dict[Form, str]) -> Iterator[_Row]:
    stem, negative_stem = forms[Form.STEM], forms[Form.NEGATIVE][:-2]
    polite_stem = forms[Form.POLITE][:-2]
    polite_bases, negative_bases, te_bases = _list_wrong_bases(lemma, forms)
    for base in polite_bases:
        for ending in _POLITE_ENDINGS:
            yield base + ending, polite_stem + ending, IssueCode.VERB_POLITE_FORM
        yield base + "たい", stem + "たい", IssueCode.VERB_PATTERN
    for base in negative_bases:
        for ending in _NEGATIVE_ENDINGS:
            yield base + ending, negative_stem + ending, IssueCode.VERB_NEGATIVE_FORM
    for te_form in te_bases:
        past = te_form[:-1] + ("だ" if te_form.endswith("で") else "た")
        yield te_form, forms[Form.TE], IssueCode.VERB_TE_FORM
        yield past, forms[Form.PAST], IssueCode.VERB_PAST_FORM
    yield forms[Form.NEGATIVE] + "かった", forms[Form.NEGATIVE_PAST], IssueCode.VERB_NEGATIVE_FORM
    if contains_kanji(negative_stem):
        yield negative_stem + "くない", forms[Form.NEGATIVE], IssueCode.VERB_NEGATIVE_FORM
        for base in (lemma.text, stem):
            yield base + "ようと思", forms[Form.VOLITIONAL] + "と思", IssueCode.VERB_PATTERN
            yield base + "れば", forms[Form.CONDITIONAL], IssueCode.VERB_PATTERN
        volitional = stem + ("よう" if lemma.word_class is WordClass.GODAN else "ろう")
        yield volitional, forms[Form.VOLITIONAL], IssueCode.VERB_PATTERN
        yield lemma.text + "ば", forms[Form.CONDITIONAL], IssueCode.VERB_PATTERN
    if lemma.word_class is WordClass.GODAN or lemma.text in _DEKIRU_LEMMAS:
        potential = forms[Form.POTENTIAL if lemma.word_class is WordClass.GODAN else Form.PLAIN]
        for ending in ("る", "た", "ない", *_POLITE_ENDINGS):
            # The causative of many verbs ends in す, and させられる is its passive.
            for suffix in ("れ",) if lemma.text.endswith("す") else ("れ", "られ"):
                wrong_form = potential[:-1] + suffix + ending
                yield wrong_form, potential[:-1] + ending, IssueCode.VERB_POTENTIAL_FORM


def _list_wrong_bases(lemma: Lemma, forms: dict[Form, str]) -> tuple[list[str], ...]:
    """Return wrong stems for ます, wrong stems for ない, and wrong て-forms."""
    text, root, stem = lemma.text, lemma.text[:-1], forms[Form.STEM]
    polite_bases, negative_bases, te_forms = [text], [text], [text + "て"]
    if lemma.word_class is WordClass.SURU:
        return [text, root + "り", root], [text, root + "ら"], te_forms
    if text in ("ある", "くる"):
        return polite_bases, [text, root + "ら", root + "り"], [*te_forms, root + "りて"]
    # The stems of a short word in kana are too easily parts of other words.
    if not contains_kanji(text) and len(text) < 3:
        return polite_bases, negative_bases, te_forms
    if lemma.word_class is not WordClass.GODAN:
        te_forms += [root + "って", root + "りて", root + "んで"]
        return [text, root + "り"], [text, root + "ら"], te_forms
    polite_bases += [forms[Form.NEGATIVE][:-2], forms[Form.PAST][:-1]]
    negative_bases += [stem, root + "あ"] if text.endswith("う") else [stem]
    te_forms.append(stem + "て")
    if not contains_kanji(text):
        return polite_bases, negative_bases, te_forms
    if text.endswith("す"):
        te_forms.append(stem + "って")
    te_forms += [root + ending for ending in ("って", "んで", "んて")]
    if text.endswith(("く", "ぐ")):
        te_forms.append(root + "いて")
    if text.endswith("る"):
        return [*polite_bases, root], [*negative_bases, root], [*te_forms, root + "て"]
    return polite_bases, negative_bases, te_forms
