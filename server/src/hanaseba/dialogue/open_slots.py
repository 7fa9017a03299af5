"""Slots that no word list can cover: the learner's name, and any other noun."""

import re
from collections.abc import Iterator
from itertools import groupby

from hanaseba.dialogue.glossary import find_gloss
from hanaseba.dialogue.keywords import Span
from hanaseba.dialogue.lines import Line
from hanaseba.dialogue.message import Message, Morpheme
from hanaseba.japanese.kana import contains_kanji, is_kana, to_hiragana, to_katakana
from hanaseba.japanese.tokenizer import tokenize_text

_MAX_NOUN_LENGTH = 14
_MIN_HIRAGANA_NOUN_LENGTH = 3
_AFTER_NOUN = re.compile(r"[がをはもにでとのへやだか]|すき|\W|$")
_INNER_SPACE = re.compile("(?<![A-Za-zÀ-ž]) | (?![A-Za-zÀ-ž])")
_NAME_PREAMBLE = re.compile(
    "はじめまして|初めまして|こんにち[はわ]|こんばん[はわ]|おはようございます|どうも|^はい|^あの[うー]?"
    "|えー?っ?と|(?:私|わたし|わたくし|僕|ぼく|俺|おれ)[はのわ]?|(?:名前|なまえ)[はわ]?"
    "|[^、。]*(?:から(?:来|き|参り|まいり)ました|予約し(?:た|ている|ております|てる)|よやくした|おります)"
)
_NAME = re.compile(
    r"(?:^|[、。,.!]|(?<=[^ぁ-ん])の|の(?=[ァ-ヴ]))"
    r"(?P<name>[A-Za-zÀ-ž' -]{2,30}|[ァ-ヴー・]{2,20}|[一-鿿々]{1,4}|[ぁ-んー]{2,7}?)"
    r"(?:(?P<cue>(?:と|って)(?:言|い|申|もう|呼|よん))|です|でお|でござ|で予約|だよ|[、。.!]|$)"
)


def find_name(message: Message) -> Line | None:
    text = _NAME_PREAMBLE.sub("、", _INNER_SPACE.sub("", message.text))
    # An explicit introduction, such as と申します, wins over a noun with です.
    for match in sorted(_NAME.finditer(text), key=lambda match: not match["cue"]):
        name = match["name"]
        if match["cue"] or _resembles_name(name):
            written_name = to_katakana(name)
            return Line(written_name, written_name, name)
    return None


def _resembles_name(text: str) -> bool:
    tokens = tokenize_text(text)
    if contains_kanji(text):
        return any(token.part_of_speech_details[1] == "人名" for token in tokens)
    if is_kana(text) and text == to_hiragana(text) and "ー" not in text:
        katakana_tokens = tokenize_text(to_katakana(text))
        return len(katakana_tokens) == 1 and (
            "人名"
            in (tokens[0].part_of_speech_details[1], katakana_tokens[0].part_of_speech_details[1])
            or tokens[0].normalised_form == to_katakana(text)
        )
    return True


def find_nouns(message: Message) -> Iterator[tuple[Span, str]]:
    """Yield each noun or compound noun that is safe to repeat to the learner."""
    for is_noun, group in groupby(message.morphemes, _is_noun):
        morphemes = list(group)
        surface = "".join(morpheme.token.surface for morpheme in morphemes)
        if is_noun and len(surface) <= _MAX_NOUN_LENGTH and _is_word(surface, morphemes, message):
            # A word typed in hiragana is repeated in its standard spelling.
            is_hiragana = is_kana(surface) and surface == to_hiragana(surface)
            spelling = morphemes[0].token.normalised_form if is_hiragana else surface
            yield Span(morphemes[0].start, morphemes[-1].end), spelling


def describe_noun(noun: str) -> Line:
    tokens = tokenize_text(noun)
    is_proper_noun = tokens[0].part_of_speech_details[0] == "固有名詞"
    gloss = None if is_proper_noun else find_gloss(noun)
    return Line(noun, noun, gloss or f"“{noun}”")


def _is_noun(morpheme: Morpheme) -> bool:
    token = morpheme.token
    kind, usage, _ = token.part_of_speech_details
    if token.part_of_speech == "接尾辞":
        return kind == "名詞的" and contains_kanji(token.surface)
    return (
        token.part_of_speech == "名詞"
        and kind in {"普通名詞", "固有名詞"}
        and usage not in {"副詞可能", "助数詞可能", "形状詞可能"}
    )


def _is_word(surface: str, morphemes: list[Morpheme], message: Message) -> bool:
    """Tell a word from a fragment of mistyped or misrecognised hiragana."""
    first_token = morphemes[0].token
    if first_token.part_of_speech == "接尾辞":
        return False
    if contains_kanji(surface) or surface != to_hiragana(surface) or surface.isascii():
        return True
    return (
        len(morphemes) == 1
        and not first_token.is_unknown
        and len(surface) >= _MIN_HIRAGANA_NOUN_LENGTH
        and _AFTER_NOUN.match(message.sounds, morphemes[0].end) is not None
    )
