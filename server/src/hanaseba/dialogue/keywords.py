"""Finds a keyword in a message, whatever its inflection and script."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache

from hanaseba.dialogue.lines import parse_japanese
from hanaseba.dialogue.message import Message, get_sound
from hanaseba.japanese.conjugation import GODAN_ENDINGS
from hanaseba.japanese.kana import contains_kanji, normalise_text, to_hiragana
from hanaseba.japanese.tokenizer import Token, tokenize_text

# Shorter runs of kana occur inside unrelated words, so they must lie on word boundaries.
_MIN_UNBOUNDED_LENGTH = 5
# From this length a keyword stays distinctive when a long vowel or a small っ is missing.
_MIN_TOLERANT_LENGTH = 4
_OPTIONAL_PARTICLES = frozenset("がをはも")
_PARTICLE_SOUNDS = "がをはもにでとのへやわお"
_WORD_END = re.compile(
    f"[{_PARTICLE_SOUNDS}]|だ[よねっ]|な|かな|から|まえ|さま|び|じゃ|すき|くださ|$"
)
# In kana, these look like a shorter word and a particle: ほんと is not 本と.
_UNSPLITTABLE_FORMS = frozenset({"本当", "本の", "一寸", "仕事"})
_EQUIVALENT_KANA = {"を": "[をお]", "づ": "[づず]", "ず": "[づず]", "ぢ": "[ぢじ]", "は": "[はわ]"}
_LONG_VOWEL = re.compile(
    "ー|(?<=[おこそとのほもよろごぞどぼぽょくすつゆゅふ])う|(?<=[えけせてねめれげ])い"
)
_STEM_SUFFIX = "(?=ま[すしせ]|た|て|な[いかきくけが]|よう|られ|に[いき]|ちゃ)"


@dataclass(frozen=True)
class Keyword:
    text: str
    sound: str
    forms: tuple[str, ...]
    sound_pattern: re.Pattern[str]
    is_inflected: bool


@dataclass(frozen=True)
class Span:
    start: int
    end: int


# Holds every keyword of the content, and bounds those that come from past questions.
@lru_cache(maxsize=32_768)
def compile_keyword(markup: str) -> Keyword:
    line = parse_japanese(normalise_text(markup), "")
    tokens = tokenize_text(line.jp)
    last_token = tokens[-1]
    is_inflected = (
        last_token.part_of_speech in {"動詞", "形容詞"} and last_token.surface == last_token.lemma
    )
    sound = "".join(
        "\0" if _is_optional_particle(token) and 0 < index < len(tokens) - 1 else get_sound(token)
        for index, token in enumerate(tokens)
    )
    if line.spoken != line.jp:
        sound = to_hiragana(line.spoken)
    pattern = _inflect_sound(sound, last_token) if is_inflected else _spell_sound(sound)
    # Only a whole word or a final predicate inflects: 行きたい must not match 行きたかった.
    has_forms = is_inflected or last_token.conjugation_type == "*"
    forms = tuple(token.normalised_form for token in tokens) if has_forms else ()
    return Keyword(line.jp, sound, forms, re.compile(pattern), is_inflected)


def find_keyword(keyword: Keyword, message: Message) -> list[Span]:
    # Nearly all keywords are absent, and this test is several times faster than the search.
    if not (
        keyword.sound_pattern.search(message.sounds)
        or keyword.text in message.text
        or (keyword.forms and keyword.forms[0] in message.forms)
    ):
        return []
    spans = [*_find_forms(keyword, message), *_find_sounds(keyword, message)]
    return spans or list(_find_in_compounds(keyword, message))


def _is_optional_particle(token: Token) -> bool:
    return token.part_of_speech == "助詞" and token.surface in _OPTIONAL_PARTICLES


def _spell_sound(sound: str) -> str:
    """Return a pattern for sound that accepts the usual slips of typing and recognition."""
    optional = "?" if len(sound) >= _MIN_TOLERANT_LENGTH else ""
    pieces = []
    for index, kana in enumerate(sound):
        if kana == "\0":
            pieces.append("[がをはもおわ、]?")
        elif _LONG_VOWEL.match(sound, index):
            pieces.append(f"[ー{'あいうえお' if kana == 'ー' else kana}]{optional}")
        elif kana == "っ":
            pieces.append(f"[っつ]{optional}")
        else:
            pieces.append(_EQUIVALENT_KANA.get(kana, re.escape(kana)))
    return "".join(pieces)


def _inflect_sound(sound: str, token: Token) -> str:
    """Return a pattern for each form of the predicate sound. A match stops before auxiliaries."""
    stem, ending = _spell_sound(sound[:-1]), sound[-1]
    if token.part_of_speech == "形容詞":
        return f"{stem}(?:い|かった|く|そう|すぎ)"
    if token.conjugation_type.startswith("サ行"):
        return f"{_spell_sound(sound[:-2])}(?:する|し{_STEM_SUFFIX})"
    if token.conjugation_type.startswith("カ行"):
        return f"{_spell_sound(sound[:-2])}(?:くる|き(?=ま[すしせ]|た|て)|こ(?=な[いか]))"
    if not token.conjugation_type.startswith("五段") or ending not in GODAN_ENDINGS:
        return f"{stem}(?:{ending}|{_STEM_SUFFIX})"
    a_row, i_row, e_row, o_row, past_ending = GODAN_ENDINGS[ending]
    te_stem = "っ" if token.normalised_form == "行く" else past_ending[0]
    return (
        f"{stem}(?:{ending}|{a_row}(?=な[いかきくけ])|{i_row}{_STEM_SUFFIX}"
        f"|{e_row}(?=る|ま[すせ]|な[いかく]|ば)|{o_row}う|{te_stem}[たてだで])"
    )


def _find_forms(keyword: Keyword, message: Message) -> Iterator[Span]:
    if not keyword.forms or not message.forms.issuperset(keyword.forms):
        return
    for index in range(len(message.morphemes)):
        window = message.morphemes[index : index + len(keyword.forms)]
        if tuple(morpheme.token.normalised_form for morpheme in window) == keyword.forms:
            yield Span(window[0].start, window[-1].end)


def _find_sounds(keyword: Keyword, message: Message) -> Iterator[Span]:
    for match in keyword.sound_pattern.finditer(message.sounds):
        span = Span(*match.span())
        if match[0] and _is_same_word(keyword, message, span):
            yield span


def _is_same_word(keyword: Keyword, message: Message, span: Span) -> bool:
    """Reject a match inside another word, or on a homophone that is written in other kanji."""
    length = span.end - span.start
    if length >= _MIN_UNBOUNDED_LENGTH:
        return True
    morphemes = message.list_morphemes(span.start, span.end)
    first, last = morphemes[0], morphemes[-1]
    surface = "".join(morpheme.token.surface for morpheme in morphemes)
    is_on_boundaries = first.start == span.start and last.end == span.end
    if contains_kanji(surface):
        if not contains_kanji(keyword.text):
            return is_on_boundaries and length > 2 and keyword.text == to_hiragana(keyword.text)
        is_same_spelling = all(char in keyword.text for char in surface if contains_kanji(char))
        return is_same_spelling and first.start == span.start
    if length == 1 and contains_kanji(keyword.text) and not keyword.is_inflected:
        # え is far more often an interjection than 絵.
        return is_on_boundaries and message.sounds.startswith(("が", "を"), span.end)
    is_function_word = all(m.token.part_of_speech in {"助詞", "助動詞"} for m in morphemes)
    if is_function_word and length <= 2 and not keyword.is_inflected:
        return span.start == 0
    if surface != to_hiragana(surface):
        return is_on_boundaries
    # 食べたこと has no たこ.
    if (
        first.token.surface == "た"
        and first.token.part_of_speech == "助動詞"
        and last.end > span.end
    ):
        return False
    if first.token.normalised_form in _UNSPLITTABLE_FORMS and first.end > span.end:
        return False
    # Tokenization of unspaced hiragana is unreliable, so a particle also counts as a boundary.
    has_start = first.start == span.start or (
        length + keyword.is_inflected > 2 and message.sounds[span.start - 1] in _PARTICLE_SOUNDS
    )
    has_end = keyword.is_inflected or last.end == span.end or length >= _MIN_TOLERANT_LENGTH
    return has_start and (has_end or _WORD_END.match(message.sounds, span.end) is not None)


def _find_in_compounds(keyword: Keyword, message: Message) -> Iterator[Span]:
    """Find 映画 in 日本映画 and 店 in お店, each of which is one token."""
    min_length = 2 if contains_kanji(keyword.text) else _MIN_TOLERANT_LENGTH
    for morpheme in message.morphemes:
        surface = morpheme.token.surface
        is_in_compound = len(keyword.text) >= min_length and keyword.text in surface
        if is_in_compound or (contains_kanji(surface) and surface == f"お{keyword.text}"):
            yield Span(morpheme.start, morpheme.end)
