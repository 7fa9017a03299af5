"""JMdict's tags, as word classes and as the short labels that learners read."""

from functools import cache

from hanaseba.japanese.conjugation import WordClass

USUALLY_KANA_TAG = "word usually written using kana alone"

# By the start of the tag.
_PARTS_OF_SPEECH: dict[str, tuple[str, WordClass | None]] = {
    "Godan": ("う-verb", WordClass.GODAN),
    "Ichidan": ("る-verb", WordClass.ICHIDAN),
    "Kuru": ("irregular verb", WordClass.KURU),
    "suru verb - included": ("する-verb", WordClass.SURU),
    "suru verb - special": ("する-verb", None),
    "noun or participle": ("する-verb", WordClass.SURU),
    "adjective (keiyoushi)": ("い-adjective", WordClass.I_ADJECTIVE),
    "adjectival nouns": ("な-adjective", WordClass.NA_ADJECTIVE),
    "nouns which may": ("の-adjective", None),
    "noun or verb acting": ("before a noun", None),
    "pre-noun": ("before a noun", None),
    "noun, used as a suffix": ("suffix", None),
    "noun, used as a prefix": ("prefix", None),
    "adverb": ("adverb", None),
    "expressions": ("expression", None),
    "transitive": ("transitive", None),
    "intransitive": ("intransitive", None),
    "Nidan": ("classical verb", None),
    "Yodan": ("classical verb", None),
}
_NOTES = {
    USUALLY_KANA_TAG: "usually in kana",
    "honorific or respectful (sonkeigo) language": "respectful",
    "polite (teineigo) language": "polite",
    "humble (kenjougo) language": "humble",
    "colloquialism": "casual",
    "archaism": "archaic",
    "yojijukugo": "four-kanji idiom",
    "onomatopoeic or mimetic word": "sound word",
    "vulgar expression or word": "vulgar",
}


@cache
def describe_part_of_speech(tag: str) -> tuple[str, WordClass | None]:
    default = (tag.partition(" (")[0], None)
    return next((value for key, value in _PARTS_OF_SPEECH.items() if tag.startswith(key)), default)


def describe_note(tag: str) -> str:
    return _NOTES.get(tag, tag.removesuffix(" term"))
