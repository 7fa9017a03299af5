"""Finds numbers with their counters, written in digits, kanji or kana."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from hanaseba.dialogue.keywords import Span
from hanaseba.dialogue.lines import Line
from hanaseba.dialogue.mention import Mention
from hanaseba.dialogue.message import Message

_DIGITS = {
    "いち": 1, "いっ": 1, "ひと": 1, "に": 2, "ふた": 2, "さん": 3, "みっ": 3, "よん": 4,
    "よっ": 4, "よ": 4, "ご": 5, "いつ": 5, "ろく": 6, "ろっ": 6, "むっ": 6, "なな": 7,
    "しち": 7, "はち": 8, "はっ": 8, "やっ": 8, "きゅう": 9, "く": 9,
}  # fmt: skip
_MULTIPLIERS = {
    "じゅう": 10, "じゅっ": 10, "じっ": 10, "ひゃく": 100, "びゃく": 100, "ぴゃく": 100,
    "せん": 1000, "ぜん": 1000, "まん": 10_000,
}  # fmt: skip
_KANJI_VALUES = {kanji: value for value, kanji in enumerate("一二三四五六七八九十", 1)}
_DIGIT = "|".join(sorted(_DIGITS, key=len, reverse=True))
_MULTIPLIER = "|".join(_MULTIPLIERS)
_NUMERAL_PART = re.compile(f"[0-9]+|{_MULTIPLIER}|{_DIGIT}")
_ARABIC_NUMERAL = "(?:[0-9]{1,3}(?:,[0-9]{3}){1,2}|[0-9]{1,9})(?:まん|せん)?"
_NUMERAL = f"{_ARABIC_NUMERAL}|(?:(?:{_DIGIT})?(?:{_MULTIPLIER}))+(?:{_DIGIT})?|{_DIGIT}"


@dataclass(frozen=True)
class _Counter:
    slot_name: str
    sound: str
    jp: str
    singular_en: str
    plural_en: str


# Longer counters come before their prefixes: じかん before じ.
_COUNTERS = (
    _Counter("duration", "じかんはん", "時間半", "an hour and a half", "{} and a half hours"),
    _Counter("duration", "じかん", "時間", "an hour", "{} hours"),
    _Counter("time", "じ(?:はん|(?:30|さんじゅっ)[ふぷ]ん)", "時半", "1:30", "{}:30"),
    _Counter("time", "じ(?![ゅゃょ])", "時", "1 o'clock", "{} o'clock"),
    _Counter("duration", "[ふぷ]ん", "分", "a minute", "{} minutes"),
    _Counter("duration", "しゅうかん", "週間", "a week", "{} weeks"),
    _Counter("duration", "[かゕゖけ]げつ", "か月", "a month", "{} months"),
    _Counter("grade", "ねんせい", "年生", "year 1", "year {}"),
    _Counter("duration", "ねんはん", "年半", "a year and a half", "{} and a half years"),
    _Counter("duration", "ねん", "年", "a year", "{} years"),
    _Counter("duration", "[はぱ]く", "泊", "one night", "{} nights"),
    _Counter("duration", "にち(?!よう)", "日", "a day", "{} days"),
    _Counter("count", "にんまえ", "人前", "1", "{}"),
    _Counter("people", "にん|めい|(?<=ひと|ふた)り|(?<=[12])り", "人", "one person", "{} people"),
    _Counter("count", "つ|こ(?![とのれこ])", "つ", "1", "{}"),
    _Counter("count", "[はばぱ]い", "杯", "1", "{}"),
    _Counter("count", "まい(?!にち|あさ)", "枚", "1", "{}"),
    _Counter("count", "(?<!に)[ほぼぽ]ん", "本", "1", "{}"),
    _Counter("occasions", "かい", "回", "once", "{} times"),
    _Counter("age", "さい", "歳", "1", "{}"),
    _Counter("price", "えん", "円", "1 yen", "{} yen"),
    _Counter("number", "", "", "1", "{}"),
)
QUANTITY_SLOT_NAMES = frozenset(counter.slot_name for counter in _COUNTERS)
_QUANTITY = re.compile(f"({_NUMERAL})(?:{'|'.join(f'({c.sound})' for c in _COUNTERS)})")
# These numerals are also particles and common syllables.
_AMBIGUOUS_NUMERALS = frozenset({"に", "よ", "ご", "く", "いつ", "さん", "ひと", "せん", "まん"})
_LARGEST_NATIVE_NUMERAL = 9


def find_quantities(message: Message) -> Iterator[Mention]:
    offset = 0
    while match := _QUANTITY.search(message.sounds, offset):
        counter = _COUNTERS[(match.lastindex or 0) - 2]
        if not _is_numeral(message, match, counter):
            offset = match.start() + 1
            continue
        offset = match.end()
        number = _parse_numeral(match[1])
        unit = "個" if counter.jp == "つ" and number > _LARGEST_NATIVE_NUMERAL else counter.jp
        en = counter.singular_en if number == 1 else counter.plural_en.format(number)
        jp = f"{number}{unit}"
        yield Mention(counter.slot_name, Span(*match.span()), Line(jp, jp, en))


def _is_numeral(message: Message, match: re.Match[str], counter: _Counter) -> bool:
    morphemes = message.list_morphemes(*match.span())
    first = morphemes[0]
    if first.token.surface[0].isdigit() or first.token.surface[0] in _KANJI_VALUES:
        # 一緒 and 一番 begin with a numeral but are not quantities.
        return bool(counter.sound) or first.token.part_of_speech_details[0] == "数詞"
    if first.token.part_of_speech_details[0] == "数詞":
        return bool(counter.sound) or match[1] not in _AMBIGUOUS_NUMERALS
    if not counter.sound or any(
        m.token.surface != message.sounds[m.start : m.end] for m in morphemes
    ):
        return False
    is_on_boundaries = first.start == match.start() and morphemes[-1].end == match.end()
    return is_on_boundaries or match[1] not in _AMBIGUOUS_NUMERALS


def _parse_numeral(numeral: str) -> int:
    total = digit = 0
    for part in _NUMERAL_PART.findall(numeral.replace(",", "")):
        if part == "まん":
            # Unlike the smaller multipliers, it applies to everything before it: にじゅうまん.
            total = (total + digit or 1) * _MULTIPLIERS[part]
            digit = 0
        elif part in _MULTIPLIERS:
            total += (digit or 1) * _MULTIPLIERS[part]
            digit = 0
        else:
            digit = _DIGITS.get(part) or int(part)
    return total + digit
