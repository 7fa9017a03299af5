import json

import pytest
from sqlalchemy import delete

from hanaseba.database import create_session_factory
from hanaseba.dictionary.importing import store_dictionary
from hanaseba.dictionary.models import DictionaryEntry, DictionaryTerm, Kanji
from hanaseba.dictionary.source import open_source

# The tested words, with the homophones, homographs and synonyms that compete with them.
SPELLINGS = """
たべる くう たべもの いく おこなう まいる ご みず すいぶん ウォーター だれ どなた ほん ゲーム
こんにちは がっこう きんえん きねん びょういん びよういん はは パパ しかる べんきょう すし くる いい
しずか いぬ とうきょう えき は からい つらい する のむ まつ イー シー シープラスプラス
まん ひと おとこ だんせい に とう おおきい
"""


@pytest.fixture(scope="module")
def dictionary(database_url):
    """Every JMdict entry that has a reading in SPELLINGS, and all kanji."""
    session_factory = create_session_factory(database_url)
    with open_source() as connection, session_factory.begin() as session:
        rows = connection.execute(
            "SELECT DISTINCT idseq FROM Kana WHERE text IN (SELECT value FROM json_each(?))",
            [json.dumps(SPELLINGS.split())],
        )
        store_dictionary(session, connection, [entry_id for (entry_id,) in rows])
    yield
    with session_factory.begin() as session:
        for model in (DictionaryEntry, DictionaryTerm, Kanji):
            session.execute(delete(model))
    session.bind.dispose()
