"""Finds the slot values that a message mentions."""

import re
from dataclasses import dataclass, replace

from hanaseba.dialogue.keywords import Keyword, Span, compile_keyword, find_keyword
from hanaseba.dialogue.lines import Line, parse_japanese
from hanaseba.dialogue.mention import Mention
from hanaseba.dialogue.message import Message
from hanaseba.dialogue.open_slots import describe_noun, find_name, find_nouns
from hanaseba.dialogue.quantities import QUANTITY_SLOT_NAMES, find_quantities
from hanaseba.dialogue.questions import offers_choices
from hanaseba.dialogue.relevance import Vocabulary, is_possible_answer
from hanaseba.dialogue.scripts import WordClasses
from hanaseba.japanese.tokenizer import tokenize_text

BUILT_IN_SLOT_NAMES = QUANTITY_SLOT_NAMES | {"name", "thing"}
_COUNT_CONNECTOR = re.compile("[をおはもが、]?")


@dataclass(frozen=True)
class ListedWord:
    class_name: str
    keyword: Keyword
    value: Line


def compile_words(word_classes: WordClasses) -> list[ListedWord]:
    words = []
    for class_name, entries in word_classes.items():
        for entry, en in entries.items():
            spellings = entry.split("/")
            value = parse_japanese(spellings[0], en)
            words += [
                ListedWord(class_name, compile_keyword(spelling), value) for spelling in spellings
            ]
    return words


def find_mentions(
    message: Message, words: list[ListedWord], question: str, vocabulary: Vocabulary
) -> list[Mention]:
    """Return the mentions in order. A noun that only repeats question is not a $thing."""
    quantities = list(find_quantities(message))
    listed_words = _find_words(message, words)
    mentions = quantities + [
        _add_count(mention, quantities, message)
        for mention in listed_words
        if not _is_asked_category(mention, question)
    ]
    mentions += [
        thing
        for thing in _find_things(message, listed_words, quantities, question)
        if is_possible_answer(thing.span, message, question, vocabulary)
    ]
    name = find_name(message)
    if name and not any(mention.value.jp == name.jp for mention in listed_words):
        mentions.append(Mention("name", Span(0, len(message.sounds)), name))
    return sorted(dict.fromkeys(mentions), key=lambda mention: mention.span.start)


def _find_words(message: Message, words: list[ListedWord]) -> list[Mention]:
    """Find the listed words, except those inside a longer one: 日本 in 日本酒."""
    hits = [(word, span) for word in words for span in find_keyword(word.keyword, message)]
    return [
        Mention(word.class_name, span, word.value)
        for word, span in hits
        if not any(_is_part_of(word, span, *other) for other in hits)
        and (_is_exact(word, span, message) or not _overlaps_exact_hit(span, hits, message))
    ]


def _is_exact(word: ListedWord, span: Span, message: Message) -> bool:
    return message.sounds[span.start : span.end] == word.keyword.sound


def _overlaps_exact_hit(span: Span, hits: list[tuple[ListedWord, Span]], message: Message) -> bool:
    """ともだちときょうと has 京都, and has 東京 only if a long vowel is taken to be missing."""
    return any(
        span.start < other_span.start < span.end < other_span.end
        and _is_exact(other_word, other_span, message)
        for other_word, other_span in hits
    )


def _is_asked_category(mention: Mention, question: str) -> bool:
    """写真 does not answer 何の写真が多い？"""
    return any(prefix + mention.value.jp in question for prefix in ("何の", "どんな"))


def _is_part_of(word: ListedWord, span: Span, other_word: ListedWord, other_span: Span) -> bool:
    text, other_text = word.keyword.text, other_word.keyword.text
    if span == other_span:
        return text != other_text and text in other_text
    return other_span.start <= span.start and span.end <= other_span.end


def _add_count(mention: Mention, quantities: list[Mention], message: Message) -> Mention:
    for quantity in quantities:
        if quantity.slot_name == "count" and _COUNT_CONNECTOR.fullmatch(
            message.sounds, mention.span.end, quantity.span.start
        ):
            item, count = mention.value, quantity.value
            value = Line(item.jp + count.jp, item.spoken + count.spoken, f"{item.en} ×{count.en}")
            return replace(mention, value=value)
    return mention


def _find_things(
    message: Message, listed_words: list[Mention], quantities: list[Mention], question: str
) -> list[Mention]:
    if offers_choices(question):
        question = ""
    question_sounds = "".join(token.reading for token in tokenize_text(question))
    return [
        Mention("thing", span, describe_noun(noun))
        for span, noun in find_nouns(message)
        if noun not in question
        and message.sounds[span.start : span.end] not in question_sounds
        and not any(_has_overlap(quantity.span, span) for quantity in quantities)
        and not any(_is_listed(span, word.span) for word in listed_words)
    ]


def _has_overlap(span: Span, other_span: Span) -> bool:
    return span.start < other_span.end and other_span.start < span.end


def _is_listed(span: Span, word_span: Span) -> bool:
    """Whether span is all or part of word_span. A compound of it, such as 東京駅, is not listed."""
    is_compound = span != word_span and span.start <= word_span.start and word_span.end <= span.end
    return _has_overlap(span, word_span) and not is_compound
