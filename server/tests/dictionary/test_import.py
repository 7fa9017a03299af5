import pytest

from hanaseba.dictionary import importing
from hanaseba.dictionary.index import is_dictionary_imported
from hanaseba.dictionary.search import search_entries

TABERU_ID = 1358280


@pytest.fixture
def import_dictionary(session, monkeypatch):
    """Imports one entry and no kanji, in the session's transaction."""
    monkeypatch.setattr(importing, "list_entry_ids", lambda *_, **__: [TABERU_ID])
    monkeypatch.setattr(importing, "read_kanji_rows", lambda _: [])
    return lambda force=False: importing.import_dictionary(
        session, is_common_only=False, force=force
    )


def test_search_says_so_until_the_import_commits(learner, import_dictionary):
    import_dictionary()
    results = learner.post("/dictionary/search", json={"search": "eat"}).json()
    assert results == {"isImported": False, "matches": []}


def test_import_marks_the_dictionary_as_imported(session, import_dictionary):
    import_dictionary()
    assert is_dictionary_imported(session)


def test_second_import_does_nothing(import_dictionary):
    assert [import_dictionary(), import_dictionary()] == [True, False]


def test_forced_import_replaces_the_entries(session, import_dictionary):
    import_dictionary()
    import_dictionary(force=True)
    assert [match.entry.id for match in search_entries(session, "eat")] == [TABERU_ID]
