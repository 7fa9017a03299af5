"""Conjugation of verbs and adjectives, in kanji or kana."""

from enum import StrEnum


class WordClass(StrEnum):
    GODAN = "godan"
    ICHIDAN = "ichidan"
    SURU = "suru"
    KURU = "kuru"
    I_ADJECTIVE = "i_adjective"
    NA_ADJECTIVE = "na_adjective"
    """Also a noun that the copula follows. The lemma has no な or だ."""


class Form(StrEnum):
    PLAIN = "plain"
    PAST = "past"
    NEGATIVE = "negative"
    NEGATIVE_PAST = "negative_past"
    POLITE = "polite"
    POLITE_PAST = "polite_past"
    POLITE_NEGATIVE = "polite_negative"
    POLITE_NEGATIVE_PAST = "polite_negative_past"
    TE = "te"
    CONDITIONAL = "conditional"
    STEM = "stem"
    """The form before ます for a verb, and before なる for an adjective."""
    DESIDERATIVE = "desiderative"
    VOLITIONAL = "volitional"
    POLITE_VOLITIONAL = "polite_volitional"
    POTENTIAL = "potential"
    PASSIVE = "passive"
    CAUSATIVE = "causative"
    IMPERATIVE = "imperative"


class ConjugationError(ValueError):
    """The lemma does not belong to the word class."""


# Dictionary ending -> its kana in the a, i, e and o rows, and the past ending.
GODAN_ENDINGS = {
    "う": ("わ", "い", "え", "お", "った"),
    "く": ("か", "き", "け", "こ", "いた"),
    "ぐ": ("が", "ぎ", "げ", "ご", "いだ"),
    "す": ("さ", "し", "せ", "そ", "した"),
    "つ": ("た", "ち", "て", "と", "った"),
    "ぬ": ("な", "に", "ね", "の", "んだ"),
    "ぶ": ("ば", "び", "べ", "ぼ", "んだ"),
    "む": ("ま", "み", "め", "も", "んだ"),
    "る": ("ら", "り", "れ", "ろ", "った"),
}
_IKU_SUFFIXES = ("行く", "逝く", "ていく", "でいく")
_UNCONTRACTED_U_VERBS = ("問う", "請う", "乞う")
_ARU_LEMMAS = ("ある", "有る", "在る")
_HONORIFIC_SUFFIXES = ("くださる", "下さる", "なさる", "っしゃる", "仰る", "ござる")
_II_SUFFIXES = ("かっこいい", "カッコいい", "格好いい", "ちょうどいい", "気持ちいい", "がいい")

# The forms from which the rest of a verb's paradigm is derived.
_PRINCIPAL_FORMS = (
    Form.STEM,
    Form.NEGATIVE,
    Form.PAST,
    Form.CONDITIONAL,
    Form.VOLITIONAL,
    Form.POTENTIAL,
    Form.PASSIVE,
    Form.CAUSATIVE,
    Form.IMPERATIVE,
)
_ICHIDAN_ENDINGS = ("", "ない", "た", "れば", "よう", "られる", "られる", "させる", "ろ")
_SURU_ENDINGS = ("し", "しない", "した", "すれば", "しよう", "できる", "される", "させる", "しろ")
_KURU_ENDINGS = (
    "き",
    "こない",
    "きた",
    "くれば",
    "こよう",
    "こられる",
    "こられる",
    "こさせる",
    "こい",
)
_STEM_SUFFIXES = {
    Form.POLITE: "ます",
    Form.POLITE_PAST: "ました",
    Form.POLITE_NEGATIVE: "ません",
    Form.POLITE_NEGATIVE_PAST: "ませんでした",
    Form.POLITE_VOLITIONAL: "ましょう",
    Form.DESIDERATIVE: "たい",
}
_I_ADJECTIVE_ENDINGS = {
    Form.PAST: "かった",
    Form.NEGATIVE: "くない",
    Form.NEGATIVE_PAST: "くなかった",
    Form.POLITE_PAST: "かったです",
    Form.POLITE_NEGATIVE: "くないです",
    Form.POLITE_NEGATIVE_PAST: "くなかったです",
    Form.TE: "くて",
    Form.CONDITIONAL: "ければ",
    Form.STEM: "く",
}
_COPULA_FORMS = {
    Form.PLAIN: "だ",
    Form.PAST: "だった",
    Form.NEGATIVE: "じゃない",
    Form.NEGATIVE_PAST: "じゃなかった",
    Form.POLITE: "です",
    Form.POLITE_PAST: "でした",
    Form.POLITE_NEGATIVE: "じゃないです",
    Form.POLITE_NEGATIVE_PAST: "じゃなかったです",
    Form.TE: "で",
    Form.CONDITIONAL: "なら",
    Form.STEM: "に",
}
_LEMMA_ENDINGS = {
    WordClass.GODAN: tuple(GODAN_ENDINGS),
    WordClass.ICHIDAN: ("る",),
    WordClass.SURU: ("する",),
    WordClass.KURU: ("くる", "来る"),
    WordClass.I_ADJECTIVE: ("い",),
    WordClass.NA_ADJECTIVE: ("",),
}
_UNIDIC_TYPE_PREFIXES = {
    WordClass.GODAN: ("五段",),
    WordClass.ICHIDAN: ("上一段", "下一段", "助動詞-レル"),
    WordClass.SURU: ("サ行変格",),
    WordClass.KURU: ("カ行変格",),
    WordClass.I_ADJECTIVE: ("形容詞", "助動詞-ナイ", "助動詞-タイ", "助動詞-ラシイ"),
}


def get_word_class(conjugation_type: str) -> WordClass | None:
    """Return the class of a Token.conjugation_type, or None if it has no modern paradigm."""
    for word_class, prefixes in _UNIDIC_TYPE_PREFIXES.items():
        if conjugation_type.startswith(prefixes):
            return word_class
    return None


def can_conjugate(lemma: str, word_class: WordClass) -> bool:
    """Return whether lemma ends as word_class requires. Literary and slang lemmas may not."""
    return lemma.endswith(_LEMMA_ENDINGS[word_class])


def build_paradigm(lemma: str, word_class: WordClass) -> dict[Form, str]:
    """Return every form of lemma. Raises ConjugationError if its ending does not fit word_class."""
    if not can_conjugate(lemma, word_class):
        raise ConjugationError(f"lemma {lemma!r} does not end as word_class {word_class} requires")
    if word_class is WordClass.NA_ADJECTIVE:
        return {form: lemma + copula for form, copula in _COPULA_FORMS.items()}
    if word_class is WordClass.I_ADJECTIVE:
        return _build_adjective_paradigm(lemma)
    forms = dict(zip(_PRINCIPAL_FORMS, _list_principal_parts(lemma, word_class), strict=True))
    past = forms[Form.PAST]
    return {
        Form.PLAIN: lemma,
        **forms,
        **{form: forms[Form.STEM] + suffix for form, suffix in _STEM_SUFFIXES.items()},
        **_get_irregular_forms(lemma, word_class),
        Form.TE: past[:-1] + ("で" if past.endswith("だ") else "て"),
        Form.NEGATIVE_PAST: forms[Form.NEGATIVE][:-1] + "かった",
    }


def _build_adjective_paradigm(lemma: str) -> dict[Form, str]:
    is_ii = lemma == "いい" or lemma.endswith(_II_SUFFIXES)
    stem = lemma[:-2] + "よ" if is_ii else lemma[:-1]
    forms = {form: stem + ending for form, ending in _I_ADJECTIVE_ENDINGS.items()}
    return {Form.PLAIN: lemma, Form.POLITE: lemma + "です", **forms}


def _list_principal_parts(lemma: str, word_class: WordClass) -> list[str]:
    if word_class is WordClass.GODAN:
        return _list_godan_parts(lemma)
    if word_class is WordClass.ICHIDAN:
        return [lemma[:-1] + ending for ending in _ICHIDAN_ENDINGS]
    if word_class is WordClass.SURU:
        return [lemma[:-2] + ending for ending in _SURU_ENDINGS]
    if lemma.endswith("くる"):
        return [lemma[:-2] + ending for ending in _KURU_ENDINGS]
    return [lemma[:-1] + ending[1:] for ending in _KURU_ENDINGS]


def _list_godan_parts(lemma: str) -> list[str]:
    root = lemma[:-1]
    a_row, i_row, e_row, o_row, past = GODAN_ENDINGS[lemma[-1]]
    if lemma == "いく" or lemma.endswith(_IKU_SUFFIXES):
        past = "った"
    elif lemma.endswith(_UNCONTRACTED_U_VERBS):
        past = "うた"
    return [
        root + i_row,
        "ない" if lemma in _ARU_LEMMAS else root + a_row + "ない",
        root + past,
        root + e_row + "ば",
        root + o_row + "う",
        root + e_row + "る",
        root + a_row + "れる",
        root + a_row + "せる",
        root + e_row,
    ]


def _get_irregular_forms(lemma: str, word_class: WordClass) -> dict[Form, str]:
    if word_class is WordClass.ICHIDAN and lemma in ("くれる", "呉れる"):
        return {Form.IMPERATIVE: lemma[:-1]}
    if word_class is WordClass.GODAN and lemma.endswith(_HONORIFIC_SUFFIXES):
        stem = lemma[:-1] + "い"
        polite_forms: dict[Form, str] = {
            form: stem + suffix
            for form, suffix in _STEM_SUFFIXES.items()
            if form is not Form.DESIDERATIVE
        }
        return {**polite_forms, Form.IMPERATIVE: stem}
    return {}
