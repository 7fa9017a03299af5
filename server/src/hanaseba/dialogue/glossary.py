"""English glosses from JMdict, for a learner who asks what a word means."""

import re
import sqlite3
from contextlib import closing
from pathlib import Path

from jamdict_data import JAMDICT_DB_PATH

# Among homographs, an entry with priority tags is the common word.
_GLOSS_QUERY = """
    SELECT gloss.text
    FROM (
        SELECT idseq, (SELECT count(*) FROM KJP WHERE kid = Kanji.ID) AS priority
        FROM Kanji WHERE text = :word
        UNION ALL
        SELECT idseq, (SELECT count(*) FROM KNP WHERE kid = Kana.ID) FROM Kana WHERE text = :word
    ) AS entry
    JOIN Sense AS sense ON sense.idseq = entry.idseq
    JOIN SenseGloss AS gloss ON gloss.sid = sense.ID
    ORDER BY entry.priority DESC, sense.ID, gloss.rowid
    LIMIT 1
"""
_USAGE_NOTE = re.compile(r"\s*\(.*\)")


def find_gloss(word: str) -> str | None:
    uri = f"{Path(JAMDICT_DB_PATH).as_uri()}?mode=ro&immutable=1"
    with closing(sqlite3.connect(uri, uri=True)) as connection:
        row = connection.execute(_GLOSS_QUERY, {"word": word}).fetchone()
    return _USAGE_NOTE.sub("", row[0]) if row else None
