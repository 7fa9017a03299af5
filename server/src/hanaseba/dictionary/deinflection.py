"""Finds the dictionary forms that a text could be an inflection of.

The rules are the conjugator's paradigms in reverse. They overgenerate, so a caller keeps only the
candidates that the dictionary lists with the same word class.
"""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from hanaseba.japanese.conjugation import Form, WordClass, build_paradigm

STEM_LABEL = "stem"
# 食べさせられたくなかった takes four.
_MAX_STEP_COUNT = 5
# Stands for the part of a lemma that does not change.
_ROOT = "*"
_MODEL_LEMMAS = {
    WordClass.GODAN: [
        *(_ROOT + ending for ending in "うくぐすつぬぶむる"),
        *("行く", "いく", "くださる", "下さる", "なさる", "っしゃる", "ござる"),
    ],
    WordClass.ICHIDAN: [f"{_ROOT}る"],
    WordClass.SURU: ["する"],
    WordClass.KURU: ["くる", "来る"],
    WordClass.I_ADJECTIVE: [f"{_ROOT}い", "いい"],
    WordClass.NA_ADJECTIVE: [_ROOT],
}
_FORM_LABELS = {Form.TE: "て-form", Form.DESIDERATIVE: "want to", Form.POLITE_VOLITIONAL: "let's"}
# The forms that inflect again, and as what.
_FORM_CLASSES = {
    Form.NEGATIVE: WordClass.I_ADJECTIVE,
    Form.DESIDERATIVE: WordClass.I_ADJECTIVE,
    Form.POTENTIAL: WordClass.ICHIDAN,
    Form.PASSIVE: WordClass.ICHIDAN,
    Form.CAUSATIVE: WordClass.ICHIDAN,
}
# Base form, the ending that it loses, the ending that it gains, label, and class of the result.
_SPOKEN_ENDINGS: list[tuple[Form, str, str, str, WordClass | None]] = [
    (Form.PAST, "", "ら", "conditional", None),
    (Form.PAST, "", "り", "listing", None),
    (Form.TE, "", "いる", "ongoing", WordClass.ICHIDAN),
    (Form.TE, "", "る", "ongoing", WordClass.ICHIDAN),
    (Form.TE, "", "しまう", "end up", WordClass.GODAN),
    (Form.TE, "て", "ちゃう", "end up", WordClass.GODAN),
    (Form.TE, "で", "じゃう", "end up", WordClass.GODAN),
    (Form.TE, "", "おく", "in advance", WordClass.GODAN),
    (Form.TE, "て", "とく", "in advance", WordClass.GODAN),
    (Form.TE, "で", "どく", "in advance", WordClass.GODAN),
    (Form.TE, "", "みる", "try", WordClass.ICHIDAN),
    (Form.TE, "", "ください", "request", None),
    (Form.NEGATIVE, "", "で", "negative て-form", None),
    (Form.NEGATIVE, "", "でください", "negative request", None),
    (Form.NEGATIVE, "ない", "なきゃ", "must", None),
    (Form.NEGATIVE, "ない", "なくちゃ", "must", None),
    (Form.NEGATIVE, "ない", "ず", "without", None),
    (Form.STEM, "", "ながら", "while", None),
    (Form.STEM, "", "なさい", "command", None),
    (Form.POTENTIAL, "られる", "れる", "potential", WordClass.ICHIDAN),
    (Form.PLAIN, "だ", "な", "before a noun", None),
]


@dataclass(frozen=True, slots=True)
class Deinflection:
    lemma: str
    word_class: WordClass | None
    """None for the text itself."""
    labels: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class _Rule:
    lemma_ending: str
    lemma_class: WordClass
    label: str
    inflected_class: WordClass | None


def _list_inflections(
    lemma: str, word_class: WordClass
) -> Iterator[tuple[str, str, WordClass | None]]:
    paradigm = build_paradigm(lemma, word_class)
    for form, text in paradigm.items():
        if text != lemma:
            yield text, _FORM_LABELS.get(form, form.replace("_", " ")), _FORM_CLASSES.get(form)
    for form, old_ending, new_ending, label, inflected_class in _SPOKEN_ENDINGS:
        if form in paradigm and paradigm[form].endswith(old_ending):
            yield paradigm[form].removesuffix(old_ending) + new_ending, label, inflected_class


@cache
def _build_rules() -> dict[str, list[_Rule]]:
    """Map each inflected ending to the rules that produce it."""
    rules = defaultdict(list)
    for word_class, lemmas in _MODEL_LEMMAS.items():
        for lemma in lemmas:
            for text, label, inflected_class in _list_inflections(lemma, word_class):
                rule = _Rule(lemma.removeprefix(_ROOT), word_class, label, inflected_class)
                rules[text.removeprefix(_ROOT)].append(rule)
    return dict(rules)


def _undo_inflection(candidate: Deinflection) -> Iterator[Deinflection]:
    text = candidate.lemma
    for index in range(len(text) + 1):
        for rule in _build_rules().get(text[index:], []):
            if candidate.word_class in (None, rule.inflected_class):
                lemma = text[:index] + rule.lemma_ending
                yield Deinflection(lemma, rule.lemma_class, (rule.label, *candidate.labels))


def list_deinflections(text: str) -> list[Deinflection]:
    """Return text itself, then its possible dictionary forms, fewest steps first."""
    candidates = [Deinflection(text, None, ())]
    latest_candidates = candidates
    for _ in range(_MAX_STEP_COUNT):
        latest_candidates = [new for old in latest_candidates for new in _undo_inflection(old)]
        candidates = candidates + latest_candidates
    # JMdict lists 勉強する as the noun 勉強.
    return candidates + [
        Deinflection(candidate.lemma.removesuffix("する"), WordClass.SURU, candidate.labels)
        for candidate in candidates
        if candidate.lemma.endswith("する") and candidate.word_class in (None, WordClass.SURU)
    ]
