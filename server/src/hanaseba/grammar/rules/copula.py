"""だ and です where they do not belong, or missing where they do."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import PLAIN_TO_POLITE, is_clause_final, read_predicate
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

_PAST_COPULA_PATTERN = re.compile("でした(?!っけ)|だった(?![らりっ])")
# With か, ね or nothing after じゃない, this is the natural 寒いじゃないですか.
_NEGATIVE_COPULA_PATTERN = re.compile(
    "(?:じゃ|では)(ありませんでした|ありません(?!でした)|なかったです|ないです|なかった(?!です))(?![かけっ?])"
)
_PLAIN_COPULA_PATTERN = re.compile("だ(と(思|おも|言|聞)|から|けど|し、|そうです|[よね]?([。!]|$))")
_COPULA_BEFORE_POLITE_PATTERN = re.compile("[だな](?=です|でした)|(だった|です)(?=でした)")


def find_copula_as_adjective_past(word: Word) -> Finding | None:
    """楽しいでした → 楽しかったです."""
    predicate = read_predicate(word) if word.conjugates_as_adjective else None
    if not predicate or predicate.form not in (Form.PLAIN, Form.PAST) or _is_misparsed(word):
        return None
    match = _PAST_COPULA_PATTERN.match(predicate.last.text_after)
    if not match:
        return None
    first = word.previous if word.is_auxiliary else word
    form = Form.POLITE_PAST if match.group() == "でした" else Form.PAST
    replacement = word.text[first.start : word.start] + word.conjugate(form)
    ending = "and です stays as it is" if form is Form.POLITE_PAST else "with no だった after it"
    note = f"For the past, the final い becomes かった, {ending}."
    end = predicate.last.end + match.end()
    return Finding(IssueCode.ADJECTIVE_PAST, first.start, end, replacement, note)


def find_copula_as_adjective_negative(word: Word) -> Finding | None:
    """高いじゃありません → 高くありません."""
    if not word.conjugates_as_adjective or not word.is_dictionary_form or word.has_lemma("ない"):
        return None
    match = _NEGATIVE_COPULA_PATTERN.match(word.text_after)
    if not match and any(other.has_lemma("余り", "全然") for other in word.iterate_preceding()):
        match = re.match("(?:じゃ)?(ない)(?!です?か)", word.text_after)
    if not match or _is_misparsed(word):
        return None
    note = "In the negative, the final い becomes く, with no じゃ."
    replacement = word.conjugate(Form.STEM) + match.group(1)
    return Finding(
        IssueCode.ADJECTIVE_NEGATIVE, word.start, word.end + match.end(), replacement, note
    )


def find_copula_as_verb_negative(word: Word) -> Finding | None:
    """行くじゃありません → 行きません."""
    match = _NEGATIVE_COPULA_PATTERN.match(word.text_after)
    if not match or not (word.is_verb and word.conjugates_as_verb and word.is_dictionary_form):
        return None
    is_past = match.group(1).endswith(("た", "たです"))
    replacement = word.conjugate(Form.POLITE_NEGATIVE_PAST if is_past else Form.POLITE_NEGATIVE)
    note = "A verb has its own negative, with no じゃ."
    return Finding(
        IssueCode.VERB_NEGATIVE_FORM, word.start, word.end + match.end(), replacement, note
    )


def find_plain_copula_after_predicate(word: Word) -> Finding | None:
    """高いだと思う → 高いと思う, and 行くだから → 行くから."""
    predicate = read_predicate(word)
    if not predicate or predicate.form not in PLAIN_TO_POLITE or _is_misparsed(word):
        return None
    last = predicate.last
    if last.next.surface != "だ" or not _PLAIN_COPULA_PATTERN.match(last.text_after):
        return None
    note = "だ follows nouns and な-adjectives, never a verb or an い-adjective."
    return replace_words(IssueCode.COPULA, word, last.next, word.text[word.start : last.end], note)


def find_polite_copula_after_verb(word: Word) -> Finding | None:
    """行くです → 行きます, and 食べたです → 食べました."""
    predicate = read_predicate(word) if word.conjugates_as_verb else None
    if not predicate or predicate.form not in (Form.PLAIN, Form.PAST):
        return None
    copula = predicate.last.next
    if word.previous.surface == word.surface:
        return None  # あるあるです
    is_past = copula.surface == "でし" and copula.next.surface == "た"
    last = copula.next if is_past else copula
    if not (is_past or copula.surface == "です") or not is_clause_final(last):
        return None
    if any(
        other.has_lemma("趣味", "夢") and other.next.surface == "は"
        for other in word.iterate_preceding()
    ):
        note = "こと turns a verb into a noun, so that です can follow."
        replacement = (
            f"{word.text[word.start : copula.start]}こと{word.text[copula.start : last.end]}"
        )
        return replace_words(IssueCode.VERB_PATTERN, word, last, replacement, note)
    form = Form.POLITE_PAST if is_past else PLAIN_TO_POLITE[predicate.form]
    note = "A verb is made polite with ます, not です."
    return replace_words(IssueCode.VERB_POLITE_FORM, word, last, word.conjugate(form), note)


def find_doubled_copula(word: Word) -> Finding | None:
    """学生だです → 学生です, and 静かなでした → 静かでした."""
    match = _COPULA_BEFORE_POLITE_PATTERN.match(word.text_after)
    if not match or not (word.is_noun or word.is_na_adjective):
        return None
    note = f"です follows {word.surface} directly, with no {match.group()}."
    return Finding(IssueCode.COPULA, word.start, word.end + match.end(), word.surface, note)


def find_wrong_copula_before_conjunction(word: Word) -> Finding | None:
    """暇から → 暇だから, and 雨だので → 雨なので."""
    # Sudachi reads the 好き of 好きけど as the verb 好く.
    is_adjective = word.needs_na or (word.surface == "好き" and word.next.surface == "けど")
    if not (is_adjective or word.is_noun):
        return None
    is_predicate = is_adjective or (
        word.is_in("predicate_nouns") and word.previous.previous.is_in("relative_times")
    )
    is_known = is_predicate or word.is_in("predicate_nouns", "people")
    if match := re.match("だ(ので|のに|んです)", word.text_after):
        end, replacement = word.end + match.end(), f"{word.surface}な{match.group(1)}"
    elif (is_known and word.text_after.startswith("んです")) or (
        word.needs_na and re.match("ので(?![はも])", word.text_after)
    ):
        end, replacement = word.next.end, f"{word.surface}な{word.next.surface}"
    elif (is_known and word.text_after.startswith("けど")) or (
        is_predicate and re.match("から(?!始|はじ)|と思い?[まう]", word.text_after)
    ):
        end, replacement = word.next.end, f"{word.surface}だ{word.next.surface}"
    else:
        return None
    note = "A noun or a な-adjective takes だ before から and けど, and な before ので and んです."
    return Finding(IssueCode.COPULA, word.start, end, replacement, note)


def find_negated_polite_copula(word: Word) -> Finding | None:
    """学生ですない → 学生じゃないです."""
    match = re.match("です(ない(です)?|ません)", word.text_after)
    if not match or word.word_class or word.is_auxiliary:
        return None
    note = "The negative of です is じゃないです."
    return Finding(
        IssueCode.COPULA, word.start, word.end + match.end(), word.surface + "じゃないです", note
    )


def _is_misparsed(word: Word) -> bool:
    """Sudachi reads some nouns, such as 出会い and 勘違い, as a noun and an adjective or たい."""
    return word.has_lemma("らしい") or (word.has_lemma("たい") and word.previous.surface == "み")


RULES = (
    find_copula_as_adjective_past,
    find_copula_as_adjective_negative,
    find_copula_as_verb_negative,
    find_plain_copula_after_predicate,
    find_polite_copula_after_verb,
    find_doubled_copula,
    find_negated_polite_copula,
    find_wrong_copula_before_conjunction,
)
