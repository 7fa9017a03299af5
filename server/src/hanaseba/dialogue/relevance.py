"""Tells whether a learner's words belong to the subject of a script."""

import re
from collections.abc import Iterable

from hanaseba.dialogue.keywords import Span
from hanaseba.dialogue.message import Message, Morpheme
from hanaseba.dialogue.questions import asks_about_past, asks_for_place
from hanaseba.japanese.kana import contains_kanji
from hanaseba.japanese.tokenizer import Token, tokenize_text

Vocabulary = frozenset[str]

_PREDICATES = frozenset({"動詞", "形容詞", "形状詞"})
_LIKING = re.compile(r"が(?:いちばん)?(?:だい)?すき(?:です|だよ)?\W*$")
_SOURCE = re.compile("によると|によれば|にとって")
_PAST_ENDING = re.compile("(?:まし|ちゃっ)?た(?![いくかりら])")
# Normalised forms that fit a reply on any subject, so they are evidence for neither side.
_NEUTRAL_FORMS = frozenset({
    "為る", "遣る", "有る", "居る", "成る", "思う", "言う", "出来る", "持つ",
    "知る", "分かる", "要る", "下さる", "願う", "頂く", "貰う", "仕舞う", "すむ",
    "御座る", "致す", "申す", "参る", "習う", "好き", "大好き", "嫌い", "苦手",
    "駄目", "気に入る", "嵌まる", "欲しい", "良い", "無い", "多い", "美味しい", "楽しい",
    "面白い", "可愛い", "奇麗", "有名", "得意", "凄い", "最高", "そう", "みたい",
    "いる", "こと", "物", "人", "今", "今日", "昨日", "一番", "本当",
    "ゆい", "ユイ",
})  # fmt: skip


def build_vocabulary(texts: Iterable[str]) -> Vocabulary:
    """Return the normalised forms of the nouns and predicates of texts."""
    tokens = tokenize_text("。".join(texts))
    return frozenset(token.normalised_form for token in tokens if _is_content_word(token))


def is_off_topic(message: Message, vocabulary: Vocabulary) -> bool:
    """Whether the open clauses have content words, and none of them is in vocabulary."""
    # The words of unspaced kana are too often split wrongly to judge.
    if not contains_kanji(message.text):
        return False
    forms = {
        morpheme.token.normalised_form
        for morpheme in message.morphemes
        if message.find_clause(morpheme.start) and _is_content_word(morpheme.token)
    }
    return bool(forms) and forms.isdisjoint(vocabulary)


def is_unrelated_remark(message: Message, vocabulary: Vocabulary) -> bool:
    """A short reply is taken to be an answer even if it shares no word with the script."""
    return message.is_long and is_off_topic(message, vocabulary)


def is_possible_answer(span: Span, message: Message, question: str, vocabulary: Vocabulary) -> bool:
    """Whether the noun at span, whose meaning is unknown, stands where an answer would."""
    if _LIKING.match(message.sounds, span.end):
        return True
    clause = message.find_clause(span.start)
    if clause is None or is_unrelated_remark(message, vocabulary):
        return False
    if _SOURCE.match(message.sounds, span.end):
        return False
    particle = message.sounds[span.end : span.end + 1]
    if particle == "を" and asks_for_place(question):
        noun = message.list_morphemes(span.start, span.end)[0].token
        return noun.part_of_speech_details[0] == "固有名詞"
    following = message.list_morphemes(span.end, clause.end)
    predicate = _find_unrelated_predicate(following, vocabulary)
    # An unrelated event: 車を買いました.
    if predicate and _PAST_ENDING.match(message.sounds, predicate.end):
        return asks_about_past(question) and particle != "が"
    # A topic that another noun describes: 誕生日は3月です.
    if particle == "は" and any(
        m.token.part_of_speech == "名詞" and m.token.normalised_form not in vocabulary
        for m in following
    ):
        return False
    # The subject of a reason or of an unrelated predicate: 部屋が狭いから, 猫が鳴く.
    return particle not in {"が", "は"} or not (predicate or clause.is_reason)


def _find_unrelated_predicate(
    morphemes: Iterable[Morpheme], vocabulary: Vocabulary
) -> Morpheme | None:
    for morpheme in morphemes:
        token = morpheme.token
        is_predicate = token.part_of_speech in _PREDICATES and _is_content_word(token)
        if is_predicate and token.normalised_form not in vocabulary:
            return morpheme
    return None


def _is_content_word(token: Token) -> bool:
    is_noun = token.part_of_speech == "名詞" and token.part_of_speech_details[0] != "数詞"
    return (
        is_noun or token.part_of_speech in _PREDICATES
    ) and token.normalised_form not in _NEUTRAL_FORMS
