"""Reads JMdict and KANJIDIC2 from the SQLite file of the jamdict-data package."""

import json
import sqlite3
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from jamdict_data import JAMDICT_DB_PATH

from hanaseba.dictionary.entries import Entry, EntryForm, EntrySense
from hanaseba.dictionary.labels import USUALLY_KANA_TAG, describe_note, describe_part_of_speech

# JMdict's definition of a common word.
COMMON_TAGS = frozenset({"ichi1", "news1", "spec1", "spec2", "gai1"})
# The tables that hold a sense's notes, with the wording of each.
NOTE_TEMPLATES = {
    **dict.fromkeys(("misc", "field", "dialect", "SenseInfo"), "{}"),
    **dict.fromkeys(("stagk", "stagr"), "only {}"),
}


@dataclass(slots=True)
class Spelling:
    text: str
    priority_tags: list[str]


@dataclass(slots=True)
class SourceEntry:
    """An entry with what only the ranking needs."""

    entry: Entry
    kanji_spellings: list[Spelling]
    kana_spellings: list[Spelling]


@contextmanager
def open_source() -> Iterator[sqlite3.Connection]:
    uri = f"{Path(JAMDICT_DB_PATH).as_uri()}?mode=ro&immutable=1"
    with closing(sqlite3.connect(uri, uri=True)) as connection:
        yield connection


def _group_values(rows: Iterable[Sequence[Any]]) -> defaultdict[int, list[Any]]:
    """Map the first column of rows to the list of their second columns."""
    groups = defaultdict(list)
    for key, value in rows:
        groups[key].append(value)
    return groups


def list_entry_ids(connection: sqlite3.Connection, *, is_common_only: bool) -> list[int]:
    if not is_common_only:
        return [key for (key,) in connection.execute("SELECT idseq FROM Entry ORDER BY idseq")]
    rows = connection.execute(
        "SELECT idseq, KJP.text FROM Kanji JOIN KJP ON kid = ID "
        "UNION SELECT idseq, KNP.text FROM Kana JOIN KNP ON kid = ID"
    )
    return sorted({key for key, tag in rows if tag in COMMON_TAGS})


class EntryReader:
    """Reads each table in one query, which is many times quicker than a query for each entry."""

    def __init__(self, connection: sqlite3.Connection, entry_ids: Sequence[int]) -> None:
        self._connection = connection
        self._entry_ids_json = json.dumps(entry_ids)
        self._kanji = _group_values(
            (entry_id, row) for entry_id, *row in self._select("idseq, ID, text", "Kanji")
        )
        self._kana = _group_values(
            (entry_id, row) for entry_id, *row in self._select("idseq, ID, text, nokanji", "Kana")
        )
        self._kanji_tags = _group_values(self._select_details("Kanji", "KJP"))
        self._kana_tags = _group_values(self._select_details("Kana", "KNP"))
        self._restrictions = _group_values(self._select_details("Kana", "KNR"))
        self._sense_ids = _group_values(self._select("idseq, ID", "Sense"))
        self._glosses = _group_values(self._select_details("Sense", "SenseGloss"))
        self._parts_of_speech = _group_values(self._select_details("Sense", "pos"))
        self._notes = _group_values(
            (key, template.format(text))
            for table, template in NOTE_TEMPLATES.items()
            for key, text in self._select_details("Sense", table)
        )

    def _select(self, columns: str, table: str, join: str = "") -> sqlite3.Cursor:
        """Select the rows of the reader's entries, in JMdict's order."""
        return self._connection.execute(
            f"SELECT {columns} FROM {table} {join} "
            f"WHERE idseq IN (SELECT value FROM json_each(?)) ORDER BY {table}.rowid",
            [self._entry_ids_json],
        )

    def _select_details(self, parent_table: str, table: str) -> sqlite3.Cursor:
        key = "sid" if parent_table == "Sense" else "kid"
        return self._select(f"{key}, {table}.text", table, f"JOIN {parent_table} ON ID = {key}")

    def read_entry(self, entry_id: int) -> SourceEntry:
        kanji = [Spelling(text, self._kanji_tags[key]) for key, text in self._kanji[entry_id]]
        kana = [Spelling(text, self._kana_tags[key]) for key, text, _ in self._kana[entry_id]]
        sense_ids = self._sense_ids[entry_id]
        word_classes = (
            describe_part_of_speech(tag)[1]
            for key in sense_ids
            for tag in self._parts_of_speech[key]
        )
        entry = Entry(
            id=entry_id,
            forms=self._list_forms(entry_id),
            senses=[self._read_sense(key) for key in sense_ids if self._glosses[key]],
            is_common=any(not COMMON_TAGS.isdisjoint(item.priority_tags) for item in kanji + kana),
            word_classes=list(dict.fromkeys(filter(None, word_classes))),
        )
        return SourceEntry(entry, kanji, kana)

    def _list_forms(self, entry_id: int) -> list[EntryForm]:
        forms = []
        for key, reading, has_no_kanji in self._kana[entry_id]:
            words = self._restrictions.get(key) or [text for _, text in self._kanji[entry_id]]
            if has_no_kanji or not words:
                words = [reading]
            forms += [EntryForm(word, reading) for word in words]
        kana_form = EntryForm(forms[0].reading, forms[0].reading)
        is_usually_kana = USUALLY_KANA_TAG in self._notes[self._sense_ids[entry_id][0]]
        return [kana_form, *forms] if is_usually_kana and forms[0] != kana_form else forms

    def _read_sense(self, sense_id: int) -> EntrySense:
        labels = (describe_part_of_speech(tag)[0] for tag in self._parts_of_speech[sense_id])
        return EntrySense(
            glosses=self._glosses[sense_id],
            parts_of_speech=list(dict.fromkeys(labels)),
            notes=[describe_note(tag) for tag in self._notes[sense_id]],
        )


def read_kanji_rows(connection: sqlite3.Connection) -> list[tuple[object, ...]]:
    """Return rows with the columns of models.Kanji."""
    query = "SELECT cid, value FROM {} JOIN rm_group ON rm_group.ID = gid WHERE {}"
    meanings = _group_values(connection.execute(query.format("meaning", "m_lang = ''")))
    on_readings = _group_values(connection.execute(query.format("reading", "r_type = 'ja_on'")))
    kun_readings = _group_values(connection.execute(query.format("reading", "r_type = 'ja_kun'")))
    characters = connection.execute("SELECT ID, literal, stroke_count FROM character")
    return [
        (character, meanings[key], on_readings[key], kun_readings[key], stroke_count)
        for key, character, stroke_count in characters
    ]
