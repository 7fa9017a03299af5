"""The view of a text that rules work on: morphemes linked to their neighbours."""

from collections.abc import Iterator
from itertools import pairwise

from hanaseba.grammar.word_lists import get_na_adjectives, get_word_list
from hanaseba.japanese.conjugation import (
    Form,
    WordClass,
    build_paradigm,
    can_conjugate,
    get_word_class,
)
from hanaseba.japanese.tokenizer import Token, tokenize_text

_SENTENCE_MARKS = frozenset("。!?♪")
_NOMINAL_PARTS_OF_SPEECH = ("名詞", "代名詞")


class Word:
    """A morpheme. Past either end of the text, previous and next give an empty boundary word."""

    def __init__(
        self, token: Token, text: str, *, is_quoted: bool = False, is_typed_in_kana: bool = False
    ) -> None:
        self.text = text
        self.surface = token.surface
        self.start = token.start_offset
        self.end = token.end_offset
        self.lemma = token.lemma
        self.normalised_form = token.normalised_form
        self.reading = token.reading
        self.form = token.conjugation_form
        self.tags = frozenset((token.part_of_speech, *token.part_of_speech_details))
        word_class = get_word_class(token.conjugation_type)
        is_conjugable = word_class is not None and can_conjugate(token.lemma, word_class)
        self.word_class = word_class if is_conjugable else None
        self.is_quoted = is_quoted
        # If True, any kanji in text were chosen by restore_spelling and not by the learner.
        self.is_typed_in_kana = is_typed_in_kana
        self.is_unknown = token.is_unknown
        self.is_boundary = token.is_punctuation or not token.surface
        self.is_verb = token.part_of_speech == "動詞"
        self.is_i_adjective = token.part_of_speech == "形容詞"
        self.is_auxiliary = token.part_of_speech == "助動詞"
        self.is_particle = token.part_of_speech == "助詞"
        self.is_noun = token.part_of_speech in _NOMINAL_PARTS_OF_SPEECH or "名詞的" in self.tags
        self.previous = self
        self.next = self

    @property
    def text_before(self) -> str:
        return self.text[: self.start]

    @property
    def text_after(self) -> str:
        return self.text[self.end :]

    @property
    def is_na_adjective(self) -> bool:
        """Whether the word can take な. Many such words, like 元気, are also nouns."""
        is_tagged = {"形状詞", "一般"} <= self.tags and not self.is_in("not_na_adjectives")
        return is_tagged or self.needs_na

    @property
    def needs_na(self) -> bool:
        """Whether な is the word's only way to join a noun."""
        adjectives = get_na_adjectives()
        is_listed = self.surface in adjectives or self.normalised_form in adjectives
        return is_listed and self.word_class is None

    @property
    def is_potential(self) -> bool:
        """Whether the word is a form such as 飲める, which Sudachi normalises to 飲む."""
        is_ichidan = self.word_class is WordClass.ICHIDAN
        return (
            is_ichidan
            and self.normalised_form[-2:] != self.lemma[-2:]
            and self.lemma[-2] in "えけげせてねべめれ"
        )

    @property
    def is_dictionary_form(self) -> bool:
        return self.form.startswith(("終止形", "連体形")) and self.surface == self.lemma

    @property
    def conjugates_as_verb(self) -> bool:
        """True of verbs, and of auxiliaries such as られる and てる."""
        return self.word_class not in (None, WordClass.I_ADJECTIVE)

    @property
    def conjugates_as_adjective(self) -> bool:
        """True of い-adjectives, and of the auxiliaries ない and たい."""
        return self.word_class is WordClass.I_ADJECTIVE

    @property
    def is_sentence_boundary(self) -> bool:
        return self.is_boundary and (not self.surface or self.surface[0] in _SENTENCE_MARKS)

    def has_lemma(self, *lemmas: str) -> bool:
        return self.lemma in lemmas or self.normalised_form in lemmas

    def is_in(self, *list_names: str) -> bool:
        """Return whether any of the named lists of data/word_lists.yaml holds the word."""
        return any(
            self.lemma in get_word_list(name) or self.normalised_form in get_word_list(name)
            for name in list_names
        )

    def is_particle_of(self, *surfaces: str) -> bool:
        return self.surface in surfaces and (self.is_particle or self.is_auxiliary)

    def conjugate(self, form: Form) -> str:
        """Return a form of the word. One that does not conjugate is given the copula."""
        if self.word_class:
            return build_paradigm(self.lemma, self.word_class)[form]
        return build_paradigm(self.surface, WordClass.NA_ADJECTIVE)[form]

    def iterate_following(self) -> Iterator["Word"]:
        """Yield the later words of the sentence."""
        word = self.next
        while not word.is_sentence_boundary:
            yield word
            word = word.next

    def iterate_preceding(self) -> Iterator["Word"]:
        """Yield the earlier words of the sentence, nearest first."""
        word = self.previous
        while not word.is_sentence_boundary:
            yield word
            word = word.previous


def parse_words(text: str, *, is_typed_in_kana: bool = False) -> list[Word]:
    words = []
    quote_depth = 0
    for token in tokenize_text(text):
        quote_depth += (token.surface in "「『") - (token.surface in "」』")
        words.append(
            Word(token, text, is_quoted=quote_depth > 0, is_typed_in_kana=is_typed_in_kana)
        )
    chain = [_create_boundary(text, 0), *words, _create_boundary(text, len(text))]
    for first, second in pairwise(chain):
        first.next, second.previous = second, first
    return words


def _create_boundary(text: str, offset: int) -> Word:
    return Word(Token("", offset, offset, "", "", "", "*", ("*", "*", "*"), "*", "*", False), text)
