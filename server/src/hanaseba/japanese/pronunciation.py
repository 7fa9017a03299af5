"""Pronunciations of morae: katakana in which ー is any lengthening, and their phones."""

from collections.abc import Sequence

from hanaseba.japanese.kana import split_morae, to_katakana

LONG_VOWEL = "ー"
VOWELS = ("a", "i", "u", "e", "o")

# For each of Open JTalk's consonants, its morae in the order of VOWELS; - marks a gap.
_MORA_ROWS = {
    "": "ア イ ウ エ オ",
    "k": "カ キ ク ケ コ",
    "g": "ガ ギ グ ゲ ゴ",
    "s": "サ スィ ス セ ソ",
    "z": "ザ ズィ ズ ゼ ゾ",
    "t": "タ ティ トゥ テ ト",
    "d": "ダ ディ ドゥ デ ド",
    "n": "ナ ニ ヌ ネ ノ",
    "h": "ハ ヒ - ヘ ホ",
    "b": "バ ビ ブ ベ ボ",
    "p": "パ ピ プ ペ ポ",
    "m": "マ ミ ム メ モ",
    "y": "ヤ - ユ イェ ヨ",
    "r": "ラ リ ル レ ロ",
    "w": "ワ ウィ - ウェ ウォ",
    "f": "ファ フィ フ フェ フォ",
    "v": "ヴァ ヴィ ヴ ヴェ ヴォ",
    "sh": "シャ シ シュ シェ ショ",
    "j": "ジャ ジ ジュ ジェ ジョ",
    "ch": "チャ チ チュ チェ チョ",
    "ts": "ツァ ツィ ツ ツェ ツォ",
    "ky": "キャ - キュ キェ キョ",
    "gy": "ギャ - ギュ ギェ ギョ",
    "ny": "ニャ - ニュ ニェ ニョ",
    "hy": "ヒャ - ヒュ ヒェ ヒョ",
    "by": "ビャ - ビュ ビェ ビョ",
    "py": "ピャ - ピュ ピェ ピョ",
    "my": "ミャ - ミュ ミェ ミョ",
    "ry": "リャ - リュ リェ リョ",
    "dy": "デャ - デュ - デョ",
}
MORA_PHONES: dict[str, tuple[str, ...]] = {
    mora: (consonant, vowel) if consonant else (vowel,)
    for consonant, row in _MORA_ROWS.items()
    for mora, vowel in zip(row.split(), VOWELS, strict=True)
    if mora != "-"
} | {"ン": ("N",), "ッ": ("cl",)}
"""Every pronunciation except ー."""

_HOMOPHONES = str.maketrans("ヲヂヅヰヱ", "オジズイエ")
_SMALL_TO_FULL_SIZE = str.maketrans("ァィゥェォャュョヮ", "アイウエオヤユヨワ")
_LENGTHENING_MORAE = {"a": "ア", "i": "イ", "u": "ウ", "e": "エイ", "o": "オウ"}


def get_plain_pronunciation(kana: str) -> str:
    """Return ー or the key of MORA_PHONES for one mora, without regard to its context."""
    mora = to_katakana(kana).translate(_HOMOPHONES)
    return mora if mora in MORA_PHONES else mora[0].translate(_SMALL_TO_FULL_SIZE)


def get_vowel(pronunciation: str) -> str | None:
    """Return the vowel phone of a mora; None for ン, ッ and ー."""
    phone = MORA_PHONES.get(pronunciation, ("",))[-1]
    return phone if phone in VOWELS else None


def can_lengthen(previous_pronunciation: str, pronunciation: str) -> bool:
    """Return whether the two morae can spell one long vowel, as コ and ウ do."""
    return pronunciation in _LENGTHENING_MORAE.get(get_vowel(previous_pronunciation) or "", "")


def pronounce_reading(reading: str) -> list[str]:
    """Return the pronunciations of one word's morae by the spelling rules alone."""
    pronunciations: list[str] = []
    for kana in split_morae(reading):
        pronunciation = get_plain_pronunciation(kana)
        is_long = bool(pronunciations) and can_lengthen(pronunciations[-1], pronunciation)
        pronunciations.append(LONG_VOWEL if is_long else pronunciation)
    return pronunciations


def convert_to_phones(pronunciations: Sequence[str]) -> list[tuple[str, ...]]:
    """Return the phones of each mora. ー repeats the phone before it, and is empty if first."""
    phones: list[tuple[str, ...]] = []
    for pronunciation in pronunciations:
        if pronunciation == LONG_VOWEL:
            phones.append(phones[-1][-1:] if phones else ())
        else:
            phones.append(MORA_PHONES[pronunciation])
    return phones
