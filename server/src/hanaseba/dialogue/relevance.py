"""Tells whether a learner's words belong to the subject of a script."""

from collections.abc import Iterable

from hanaseba.dialogue.message import Message, Morpheme
from hanaseba.japanese.kana import contains_kanji
from hanaseba.japanese.tokenizer import Token, tokenize_text

Vocabulary = frozenset[str]

_PREDICATES = frozenset({"動詞", "形容詞", "形状詞"})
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


def find_unrelated_predicate(
    morphemes: Iterable[Morpheme], vocabulary: Vocabulary
) -> Morpheme | None:
    for morpheme in morphemes:
        token = morpheme.token
        is_predicate = token.part_of_speech in _PREDICATES and _is_content_word(token)
        if is_predicate and token.normalised_form not in vocabulary:
            return morpheme
    return None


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


def _is_content_word(token: Token) -> bool:
    is_noun = token.part_of_speech == "名詞" and token.part_of_speech_details[0] != "数詞"
    return (
        is_noun or token.part_of_speech in _PREDICATES
    ) and token.normalised_form not in _NEUTRAL_FORMS
