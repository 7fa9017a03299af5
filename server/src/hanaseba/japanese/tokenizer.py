"""Morphological analysis with Sudachi."""

import re
from dataclasses import dataclass
from functools import cache

from sudachipy import Dictionary, SplitMode

from hanaseba.japanese.kana import is_kana, to_hiragana

# Sudachi rejects input above 49,149 bytes after its NFKC pass, which can turn 1 code point into 33
# bytes; Open JTalk's buffer is 16,384 bytes. A chunk ends at a sentence boundary where possible.
_CHUNK_PATTERN = re.compile(r".{1,400}(?:\Z|[。！？\n])|.{1,400}", re.DOTALL)
_SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")
_CONTROL_PATTERN = re.compile("[\x00-\x08\x0e-\x1f]")
# These four jōyō kanji are outside JIS X 0208, and the dictionaries list their older variants.
_KANJI_VARIANTS = str.maketrans("𠮟塡剝頰", "叱填剥頬")
_PUNCTUATION_PARTS_OF_SPEECH = frozenset({"補助記号", "空白"})


@dataclass(frozen=True, slots=True)
class Token:
    """A morpheme. Tags are UniDic's, and a tag that does not apply is "*"."""

    surface: str
    start_offset: int
    end_offset: int
    lemma: str
    normalised_form: str
    """The lemma in its standard spelling: 下さる for ください."""
    reading: str
    """Sudachi's reading in hiragana, or the surface if it has none. Utterances have better ones."""
    part_of_speech: str
    """The major class, such as 名詞, 動詞 or 助詞."""
    part_of_speech_details: tuple[str, str, str]
    """The subclasses, such as ("格助詞", "*", "*")."""
    conjugation_type: str
    conjugation_form: str
    is_unknown: bool

    @property
    def is_punctuation(self) -> bool:
        return self.part_of_speech in _PUNCTUATION_PARTS_OF_SPEECH


@cache
def _load_dictionary() -> Dictionary:
    return Dictionary()


def replace_surrogates(text: str) -> str:
    """Replace each lone surrogate, which UTF-8 cannot encode, with U+FFFD. Offsets are kept."""
    return _SURROGATE_PATTERN.sub("\ufffd", text)


def split_into_chunks(text: str) -> list[tuple[int, str]]:
    """Return (offset, chunk) pairs that the analysers accept, with code point offsets intact."""
    supported_text = _CONTROL_PATTERN.sub(" ", replace_surrogates(text)).translate(_KANJI_VARIANTS)
    return [(match.start(), match.group()) for match in _CHUNK_PATTERN.finditer(supported_text)]


def tokenize_text(text: str) -> list[Token]:
    """Return the morphemes of text. Their surfaces join to text; offsets count code points."""
    return [
        token
        for chunk_offset, chunk in split_into_chunks(text)
        for token in _tokenize_chunk(text, chunk_offset, chunk)
    ]


def _tokenize_chunk(text: str, chunk_offset: int, chunk: str) -> list[Token]:
    # A tokenizer is not thread-safe, and creating one is cheap.
    morphemes = _load_dictionary().tokenizer(SplitMode.C).tokenize(chunk)
    tokens = []
    for morpheme in morphemes:
        start_offset, end_offset = chunk_offset + morpheme.begin(), chunk_offset + morpheme.end()
        surface = text[start_offset:end_offset]
        # A character that NFKC expands, such as …, is followed by empty morphemes.
        if not surface:
            continue
        tags = morpheme.part_of_speech()
        reading = morpheme.reading_form()
        has_reading = is_kana(reading) and tags[0] not in _PUNCTUATION_PARTS_OF_SPEECH
        tokens.append(
            Token(
                surface=surface,
                start_offset=start_offset,
                end_offset=end_offset,
                lemma=morpheme.dictionary_form(),
                normalised_form=morpheme.normalized_form(),
                reading=to_hiragana(reading) if has_reading else surface,
                part_of_speech=tags[0],
                part_of_speech_details=(tags[1], tags[2], tags[3]),
                conjugation_type=tags[4],
                conjugation_form=tags[5],
                is_unknown=morpheme.is_oov(),
            )
        )
    return tokens


def list_dictionary_readings(surface: str) -> list[str]:
    """Return the hiragana readings of the dictionary entries for surface, personal names apart."""
    readings = [
        to_hiragana(morpheme.reading_form())
        for morpheme in _load_dictionary().lookup(surface)
        if morpheme.part_of_speech()[2] != "人名" and is_kana(morpheme.reading_form())
    ]
    return list(dict.fromkeys(readings))
