"""Splits a learner's message into clauses, and finds its negations and questions."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from itertools import pairwise

from hanaseba.japanese.kana import contains_kanji, normalise_text, to_hiragana
from hanaseba.japanese.tokenizer import Token, tokenize_text

# Sudachi prefers the formal reading of these, which is not what a learner types.
_SPOKEN_READINGS = {
    "私": "わたし",
    "日本": "にほん",
    "明日": "あした",
    "言う": "いう",
    "何": "なに",
}
_SENTENCE_ENDS = frozenset("。.!?…")
_COMMAS = frozenset("、,")
_PREDICATES = frozenset({"動詞", "形容詞", "形状詞", "助動詞"})
_FUNCTION_WORDS = frozenset({"助詞", "助動詞", "接尾辞", "補助記号"})
_NEGATING_FORMS = frozenset(
    {"ない", "無い", "嫌い", "大嫌い", "苦手", "駄目", "無理", "抜き", "以外"}
)
# Negation that tokenization misses in kana, and refusals that trail off: お酒はちょっと.
_NEGATING_SOUNDS = re.compile(
    "ません|じゃない|くない|にがて|きらいで|はけっこう|なしで"
    "|(?:はちょっと|あん?まり|ぜんぜん)(?=(?:です)?(?:[ねー。.!…]|かな|$))"
)
# Set phrases that are negative in form only, and double negatives.
_FALSE_NEGATIONS = re.compile(
    "す[みい]ません|もうしわけ(?:ない|ありません|ございません)|かもしれ(?:ない|ません)"
    "|(?:なければ|なきゃ|なくちゃ|なくては|ないと)(?:(?:いけ|なら|なり)(?:ない|ません)|だめ)?"
    "|(?:しょうが|しかたが?|もんだい|まちがい)(?:ない|ありません|ございません)|かまいません"
    "|しか.{0,5}?(?:ない|ません)|わすれられ(?:ない|ません)"
    "|(?:きらい|にがて|ないこと|ないわけ)(?:じゃ|では|は)(?:ない|ありません)"
)
_INTERROGATIVES = frozenset({
    "何", "何処", "どこ", "誰", "いつ", "何時", "どう", "どんな", "どの", "どれ", "どちら",
    "どっち", "何故", "幾ら", "幾つ", "如何",
})  # fmt: skip
_QUESTION_ENDING = re.compile(
    r"(?:\?|(?:です|ます|ません|でした|ました|でしょう|ましょう)か|おしえて(?:ください)?)[。.!]*$"
)
_RHETORICAL_ENDING = re.compile(r"(?:かなあ?|かも|そうですか|そうなの|そうなんですか)[ー?。.!]*$")
# After an interrogative, these make a statement: 何も, どこかに, どこにあるかわからない.
_INDEFINITE_SUFFIX = re.compile("[にでとへ]?も|か(?!ら)|.*[かて]も|.*か(?:わか|しら)")
_REASON = re.compile("ので(?![すしはも])")
_TOPIC_ENDING = re.compile(r"(?:さん|ちゃん|あなた|そっち|そちら|きみ|ゆい)は[。.]*$")
# Nearly all hints and direct answers are shorter.
_LONG_MESSAGE_KANA_COUNT = 22


@dataclass(frozen=True)
class Morpheme:
    """A token with its range in Message.sounds."""

    token: Token
    start: int
    end: int


@dataclass(frozen=True)
class Clause:
    start: int
    end: int
    is_question: bool
    is_reason: bool
    negation_ends: tuple[int, ...]


@dataclass(frozen=True)
class Message:
    text: str
    sounds: str
    """The text in hiragana without spaces. All offsets in this package index it."""
    morphemes: tuple[Morpheme, ...]
    clauses: tuple[Clause, ...]
    forms: frozenset[str] = field(repr=False)

    def keep_clauses(self, clauses: Iterable[Clause]) -> "Message":
        """Return the message with only clauses open to matching."""
        return replace(self, clauses=tuple(clauses))

    def find_clause(self, offset: int) -> Clause | None:
        return next((c for c in self.clauses if c.start <= offset < c.end), None)

    def has_form(self, form: str) -> bool:
        """Whether a clause that is open to matching has a token with this normalised form."""
        return any(
            m.token.normalised_form == form and self.find_clause(m.start) for m in self.morphemes
        )

    def list_morphemes(self, start: int, end: int) -> list[Morpheme]:
        return [m for m in self.morphemes if m.start < end and m.end > start]

    @property
    def has_question(self) -> bool:
        return any(clause.is_question for clause in self.clauses)

    @property
    def has_negation(self) -> bool:
        return any(clause.negation_ends for clause in self.clauses)

    @property
    def is_long(self) -> bool:
        return sum(c.end - c.start for c in self.clauses) >= _LONG_MESSAGE_KANA_COUNT


def get_sound(token: Token) -> str:
    """Return token in hiragana. Kana, digits and Latin letters are kept as they were typed."""
    if not contains_kanji(token.surface):
        return to_hiragana(token.surface).lower()
    # Sudachi reads the digits of 3万5000 one by one, but normalises it to 35000.
    if token.surface[0].isdigit() and token.normalised_form.isdigit():
        return token.normalised_form
    return _SPOKEN_READINGS.get(token.surface, token.reading)


def parse_message(raw_text: str) -> Message:
    text = normalise_text(raw_text)
    sounds = ""
    morphemes = []
    for token in tokenize_text(text):
        if not token.surface.isspace():
            sound = get_sound(token)
            morphemes.append(Morpheme(token, len(sounds), len(sounds) + len(sound)))
            sounds += sound
    negation_ends = _find_negation_ends(sounds, morphemes)
    clauses = [_build_clause(sounds, group, negation_ends) for group in _split_clauses(morphemes)]
    forms = frozenset(morpheme.token.normalised_form for morpheme in morphemes)
    return Message(text, sounds, tuple(morphemes), tuple(clauses), forms)


def _find_negation_ends(sounds: str, morphemes: list[Morpheme]) -> list[int]:
    ends = {m.end for m in morphemes if m.token.normalised_form in _NEGATING_FORMS}
    ends.update(match.end() for match in _NEGATING_SOUNDS.finditer(sounds))
    exempt_spans = [match.span() for match in _FALSE_NEGATIONS.finditer(sounds)]
    return [end for end in ends if not any(start < end <= stop for start, stop in exempt_spans)]


def _split_clauses(morphemes: list[Morpheme]) -> list[list[Morpheme]]:
    groups = [morphemes[:1]] if morphemes else []
    for previous, current in pairwise(morphemes):
        if _starts_clause([m.token for m in groups[-1]], previous.token, current.token):
            groups.append([])
        groups[-1].append(current)
    return groups


def _starts_clause(clause: list[Token], previous: Token, current: Token) -> bool:
    if current.is_punctuation:
        return False
    if previous.surface[-1] in _SENTENCE_ENDS:
        return True
    if previous.surface in _COMMAS:
        # A comma after a noun often stands for a dropped particle: 納豆、好きじゃない.
        return len(clause) > 1 and (
            clause[-2].part_of_speech in {*_PREDICATES, "感動詞"}
            or clause[-2].part_of_speech_details[0] in {"接続助詞", "終助詞"}
        )
    is_after_ni_tsuite = "".join(token.surface for token in clause[-3:]).endswith("について")
    if current.part_of_speech in _FUNCTION_WORDS or is_after_ni_tsuite:
        return False
    if current.part_of_speech_details[0] == "非自立可能":
        return previous.surface == "けど"
    return previous.part_of_speech_details[0] in {"接続助詞", "終助詞"} or (
        previous.part_of_speech == "助動詞" and previous.surface in {"です", "ます", "ん", "で"}
    )


def _build_clause(sounds: str, morphemes: list[Morpheme], negation_ends: list[int]) -> Clause:
    start, end = morphemes[0].start, morphemes[-1].end
    is_question = _is_question(sounds[:end], morphemes)
    # A negative question is an invitation or a request: 行きませんか.
    ends = () if is_question else tuple(offset for offset in negation_ends if start < offset <= end)
    is_reason = any(
        (m.token.surface == "から" and m.token.part_of_speech_details[0] == "接続助詞")
        or (m.token.part_of_speech_details[0] == "準体助詞" and _REASON.match(sounds, m.start))
        for m in morphemes
    )
    return Clause(start, end, is_question, is_reason, ends)


def _is_question(sounds: str, morphemes: list[Morpheme]) -> bool:
    """sounds runs from the start of the message to the end of the clause."""
    if _RHETORICAL_ENDING.search(sounds):
        return False
    if _QUESTION_ENDING.search(sounds) or _TOPIC_ENDING.search(sounds):
        return True
    # A transcript has no question mark.
    return any(
        morpheme.token.normalised_form in _INTERROGATIVES
        and morpheme.end - morpheme.start > 1
        and not _INDEFINITE_SUFFIX.match(sounds, morpheme.end)
        for morpheme in morphemes
    )
