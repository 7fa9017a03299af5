"""Open JTalk's prediction of readings, pronunciations and accents."""

from dataclasses import dataclass, replace

import pyopenjtalk
from pyopenjtalk.types import SurfacePhonemeMapping

from hanaseba.japanese.kana import extract_kana, split_morae, to_hiragana
from hanaseba.japanese.pronunciation import LONG_VOWEL
from hanaseba.japanese.tokenizer import split_into_chunks

DEVOICING_MARK = "’"
# Misspellings in Open JTalk's dictionary, by surface and reading.
_CORRECTED_READINGS = {("十日", "トウカ"): "トオカ"}


@dataclass(frozen=True, slots=True)
class PredictedMora:
    kana: str
    pronunciation: str | None
    """Katakana; None in a word that the dictionary lacks."""
    is_devoiced: bool
    start_offset: int
    """With end_offset, the code point range of the mora's morpheme."""
    end_offset: int
    is_phrase_start: bool = False
    is_accent_nucleus: bool = False


def predict_morae(text: str) -> list[PredictedMora]:
    morae: list[PredictedMora] = []
    for chunk_offset, chunk in split_into_chunks(text):
        for phrase in _group_phrases(_analyse_chunk(chunk)):
            morae += _build_phrase_morae(phrase, chunk_offset)
    return morae


def _analyse_chunk(chunk: str) -> list[SurfacePhonemeMapping]:
    try:
        return pyopenjtalk.g2p_mapping(chunk, normalize_mode="NFC", iu_pronunciation="YuuBase")
    except ValueError:
        # Its offsets fail on text such as a stray ﾞ. The words then keep Sudachi's readings.
        return []


def _group_phrases(morphemes: list[SurfacePhonemeMapping]) -> list[list[SurfacePhonemeMapping]]:
    phrases: list[list[SurfacePhonemeMapping]] = []
    previous_span = (0, 0)
    for morpheme in morphemes:
        # A morpheme that the text does not spell, such as the 十 of 25, has the span (0, 0).
        if morpheme["char_span"] == (0, 0):
            morpheme["char_span"] = previous_span
        previous_span = morpheme["char_span"]
        if not extract_kana(morpheme["read"]):
            continue
        if phrases and morpheme["chain_flag"] == 1:
            phrases[-1].append(morpheme)
        else:
            phrases.append([morpheme])
    return phrases


def _build_phrase_morae(
    phrase: list[SurfacePhonemeMapping], chunk_offset: int
) -> list[PredictedMora]:
    morae = [mora for morpheme in phrase for mora in _build_morae(morpheme, chunk_offset)]
    morae[0] = replace(morae[0], is_phrase_start=True)
    # The first morpheme holds the accent position of the whole phrase.
    accent_position = phrase[0]["accent_nucleus"]
    if 0 < accent_position <= len(morae):
        morae[accent_position - 1] = replace(morae[accent_position - 1], is_accent_nucleus=True)
    return morae


def _build_morae(morpheme: SurfacePhonemeMapping, chunk_offset: int) -> list[PredictedMora]:
    reading = _CORRECTED_READINGS.get((morpheme["surface"], morpheme["read"]), morpheme["read"])
    kana_morae = split_morae(to_hiragana(extract_kana(reading)))
    pronunciations: list[str] = []
    devoiced_indices = set()
    for mora in split_morae(morpheme["pron"]):
        if mora == DEVOICING_MARK:
            devoiced_indices.add(len(pronunciations) - 1)
        else:
            pronunciations.append(mora)
    if morpheme["pos_group1"] == "数" or morpheme["pos_group2"] == "助数詞":
        kana_morae = _apply_sound_changes(kana_morae, pronunciations)
    has_pronunciation = len(pronunciations) == len(kana_morae) and not morpheme["is_unknown"]
    start_offset, end_offset = morpheme["char_span"]
    return [
        PredictedMora(
            kana=kana,
            pronunciation=pronunciations[index] if has_pronunciation else None,
            is_devoiced=has_pronunciation and index in devoiced_indices,
            start_offset=chunk_offset + start_offset,
            end_offset=chunk_offset + end_offset,
        )
        for index, kana in enumerate(kana_morae)
    ]


def _apply_sound_changes(kana_morae: list[str], pronunciations: list[str]) -> list[str]:
    """Open JTalk applies the changes of じゅっこ and さんぼん to the pronunciation alone."""
    return [
        kana_morae[index] if mora == LONG_VOWEL and index < len(kana_morae) else to_hiragana(mora)
        for index, mora in enumerate(pronunciations)
    ] or kana_morae
