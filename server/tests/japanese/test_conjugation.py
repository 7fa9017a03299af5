import pytest

from hanaseba.japanese.conjugation import (
    ConjugationError,
    Form,
    WordClass,
    build_paradigm,
    get_word_class,
)


def test_godan_paradigm_has_every_form():
    assert build_paradigm("買う", WordClass.GODAN) == {
        Form.PLAIN: "買う",
        Form.PAST: "買った",
        Form.NEGATIVE: "買わない",
        Form.NEGATIVE_PAST: "買わなかった",
        Form.POLITE: "買います",
        Form.POLITE_PAST: "買いました",
        Form.POLITE_NEGATIVE: "買いません",
        Form.POLITE_NEGATIVE_PAST: "買いませんでした",
        Form.TE: "買って",
        Form.CONDITIONAL: "買えば",
        Form.STEM: "買い",
        Form.DESIDERATIVE: "買いたい",
        Form.VOLITIONAL: "買おう",
        Form.POLITE_VOLITIONAL: "買いましょう",
        Form.POTENTIAL: "買える",
        Form.PASSIVE: "買われる",
        Form.CAUSATIVE: "買わせる",
        Form.IMPERATIVE: "買え",
    }


@pytest.mark.parametrize(
    ("lemma", "expected"),
    [
        ("書く", "書いて"),
        ("泳ぐ", "泳いで"),
        ("話す", "話して"),
        ("待つ", "待って"),
        ("死ぬ", "死んで"),
        ("遊ぶ", "遊んで"),
        ("飲む", "飲んで"),
        ("帰る", "帰って"),
        ("行く", "行って"),
        ("もっていく", "もっていって"),
        ("問う", "問うて"),
    ],
)
def test_godan_te_form_follows_the_ending(lemma, expected):
    assert build_paradigm(lemma, WordClass.GODAN)[Form.TE] == expected


@pytest.mark.parametrize(
    ("lemma", "word_class", "form", "expected"),
    [
        ("食べる", WordClass.ICHIDAN, Form.POTENTIAL, "食べられる"),
        ("くれる", WordClass.ICHIDAN, Form.IMPERATIVE, "くれ"),
        ("勉強する", WordClass.SURU, Form.POTENTIAL, "勉強できる"),
        ("来る", WordClass.KURU, Form.NEGATIVE, "来ない"),
        ("くる", WordClass.KURU, Form.NEGATIVE, "こない"),
        ("ある", WordClass.GODAN, Form.NEGATIVE_PAST, "なかった"),
        ("いらっしゃる", WordClass.GODAN, Form.POLITE, "いらっしゃいます"),
        ("いい", WordClass.I_ADJECTIVE, Form.PAST, "よかった"),
        ("かっこいい", WordClass.I_ADJECTIVE, Form.NEGATIVE, "かっこよくない"),
        ("かわいい", WordClass.I_ADJECTIVE, Form.NEGATIVE, "かわいくない"),
        ("静か", WordClass.NA_ADJECTIVE, Form.POLITE_PAST, "静かでした"),
    ],
)
def test_other_classes_and_irregular_words_conjugate(lemma, word_class, form, expected):
    assert build_paradigm(lemma, word_class)[form] == expected


def test_lemma_of_another_class_is_refused():
    with pytest.raises(ConjugationError, match="飲む"):
        build_paradigm("飲む", WordClass.ICHIDAN)


def test_paradigm_omits_a_form_that_the_class_lacks():
    assert Form.PASSIVE not in build_paradigm("寒い", WordClass.I_ADJECTIVE)


@pytest.mark.parametrize(
    ("conjugation_type", "expected"),
    [("五段-カ行", WordClass.GODAN), ("下一段-バ行", WordClass.ICHIDAN), ("*", None)],
)
def test_word_class_comes_from_the_conjugation_type(conjugation_type, expected):
    assert get_word_class(conjugation_type) is expected
