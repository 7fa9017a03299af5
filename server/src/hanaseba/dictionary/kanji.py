from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.dictionary.models import Kanji
from hanaseba.dictionary.schemas import KanjiResponse
from hanaseba.japanese.kana import contains_kanji


def load_kanji(session: Session, characters: Iterable[str]) -> dict[str, KanjiResponse]:
    """Return the known kanji among characters, in their order. Empty before the import."""
    distinct_kanji = list(dict.fromkeys(filter(contains_kanji, characters)))
    rows = session.execute(select(Kanji.__table__).where(Kanji.character.in_(distinct_kanji)))
    found = {row.character: KanjiResponse.model_validate(row._asdict()) for row in rows}
    return {character: found[character] for character in distinct_kanji if character in found}
