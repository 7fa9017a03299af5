"""The kana chart, which is free."""

from sqlalchemy.orm import Session

from hanaseba.japanese.kana import to_katakana
from hanaseba.japanese.romaji import convert_kana_to_romaji
from hanaseba.listening.schemas import KanaCell, KanaChart, KanaSection
from hanaseba.media.clips import ClipSpec, register_clips
from hanaseba.media.scopes import OPEN_SCOPE
from hanaseba.speech.synthesis import Voice

# Of the 104 sounds, the analyser scores 82 at 85 or more in this voice, and 66 in the other.
_VOICE = Voice.MALE
_GAP = "・"
_ROWS_BY_TITLE: dict[str, list[list[str]]] = {
    "Basic sounds": [
        list(row)
        for row in (
            *("あいうえお", "かきくけこ", "さしすせそ", "たちつてと", "なにぬねの", "はひふへほ"),
            *("まみむめも", "や・ゆ・よ", "らりるれろ", "わ・・・を", "ん・・・・"),
        )
    ],
    "Voiced sounds": [
        list(row) for row in ("がぎぐげご", "ざじずぜぞ", "だぢづでど", "ばびぶべぼ", "ぱぴぷぺぽ")
    ],
    "Combined sounds": [[kana + glide for glide in "ゃゅょ"] for kana in "きしちにひみりぎじびぴ"],
}


def build_kana_chart(session: Session) -> KanaChart:
    # Katakana, because a lone は or へ would be read as the particle.
    specs_by_kana = {
        kana: ClipSpec(to_katakana(kana), voice=_VOICE)
        for rows in _ROWS_BY_TITLE.values()
        for row in rows
        for kana in row
        if kana != _GAP
    }
    clips = register_clips(session, list(specs_by_kana.values()), scope=OPEN_SCOPE)
    cells_by_kana = {
        kana: KanaCell(
            hiragana=kana,
            katakana=spec.text,
            romaji=convert_kana_to_romaji(kana),
            audio_key=clips[spec].key,
            is_synthetic=clips[spec].is_synthetic,
        )
        for kana, spec in specs_by_kana.items()
    }
    return KanaChart(
        sections=[
            KanaSection(
                title=title, rows=[[cells_by_kana.get(kana) for kana in row] for row in rows]
            )
            for title, rows in _ROWS_BY_TITLE.items()
        ]
    )
