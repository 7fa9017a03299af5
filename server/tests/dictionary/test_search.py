import pytest

from hanaseba.dictionary.search import match_word, search_entries

pytestmark = pytest.mark.usefixtures("dictionary")


def list_words(session, query):
    return [match.entry.headword.word for match in search_entries(session, query)]


def get_entry(learner, query):
    match = learner.post("/dictionary/search", json={"search": query}).json()["matches"][0]
    return learner.get(f"/dictionary/entries/{match['id']}").json()


def assert_first_words(session, expected_words):
    first_words = {query: "".join(list_words(session, query)[:1]) for query in expected_words}
    assert first_words == expected_words


def test_conjugated_form_finds_its_dictionary_word(session):
    assert_first_words(
        session,
        {
            "食べなかった": "食べる",
            "行っちゃった": "行く",
            "tabemasu": "食べる",
            "こなかった": "来る",
            "食べさせられたくなかった": "食べる",
            "のんでる": "飲む",
            "勉強しました": "勉強",
            "静かでした": "静か",
            "待ってください": "待つ",
            "shinakya": "する",
        },
    )


def test_english_finds_the_common_word(session):
    assert_first_words(
        session,
        {
            "eat": "食べる",
            "go": "行く",
            "water": "水",
            "who": "誰",
            "To Eat": "食べる",
            "dogs": "犬",
            "eating": "食べる",
            "the station": "駅",
        },
    )


def test_every_way_of_typing_a_word_finds_it(session):
    assert_first_words(
        session,
        {
            **dict.fromkeys(["hon", "HON", "ほん", "ホン", "ﾎﾝ", "本　", "ｈｏｎ", "honn"], "本"),
            **dict.fromkeys(["げーむ", "ge-mu", "gēmu", "geemu", "ケ\u3099ーム"], "ゲーム"),
            **dict.fromkeys(["gakkō", "gakkou", "gakko", "gakkō e"], "学校"),
            "konnichiwa": "こんにちは",
            "kin'en": "禁煙",
            "kinen": "記念",
            "tokyo": "東京",
            "sizuka": "静か",
            "𠮟る": "しかる",
        },
    )


def test_unfinished_query_finds_its_completion(session):
    assert_first_words(
        session, {"たべも": "食べ物", "べ": "勉強", "tabemon": "食べ物", "wate": "水"}
    )


def test_small_kana_are_distinct_from_full_size_ones(session):
    assert "病院" not in list_words(session, "びよういん")


def test_voiced_kana_are_distinct_from_unvoiced_ones(session):
    assert "パパ" not in list_words(session, "ハハ")


def test_wildcards_and_symbols_are_text(session):
    assert_first_words(session, dict.fromkeys(["%", "_", "%%%", "\\", "'", "🙂", " ", "\x00"], ""))


def test_plus_signs_are_part_of_a_word(session):
    assert search_entries(session, "c++")[0].entry.headword.reading == "シープラスプラス"


def test_sentence_lists_its_words_in_order(session):
    assert list_words(session, "駅で寿司を食べたい") == ["駅", "寿司", "食べる"]


def test_match_names_its_inflections(learner):
    results = learner.post("/dictionary/search", json={"search": "行っちゃった"}).json()
    assert results["matches"][0]["inflections"] == ["end up", "past"]


def test_reading_decides_between_homographs(session):
    matches = [match_word(session, lemma="辛い", reading=text) for text in ("からかった", "つらい")]
    assert [items[0].entry.headword.reading for items in matches] == ["からい", "つらい"]


def test_tapped_particle_is_not_its_homophone(learner):
    results = learner.post("/dictionary/lookup", json={"lemma": "は", "reading": "は"}).json()
    assert results["matches"][0]["word"] == "は"


def test_search_past_the_limit_is_refused(learner):
    response = learner.post("/dictionary/search", json={"search": "あ" * 101})
    assert response.json()["message"] == "The search can have at most 100 characters."


def test_search_needs_a_signed_in_learner(client):
    assert client.post("/dictionary/search", json={"search": "eat"}).status_code == 401


def test_entry_has_its_pitch(learner):
    assert [mora["isHigh"] for mora in get_entry(learner, "食べる")["pitch"]] == [
        False,
        True,
        False,
    ]


def test_entry_has_its_senses(learner):
    assert get_entry(learner, "食べる")["senses"][0] == {
        "glosses": ["to eat"],
        "partsOfSpeech": ["る-verb", "transitive"],
        "notes": [],
    }


def test_entry_has_its_kanji_in_order(learner):
    kanji = get_entry(learner, "学校")["kanji"]
    assert [(item["character"], item["meanings"][0], item["onReadings"][0]) for item in kanji] == [
        ("学", "study", "ガク"),
        ("校", "exam", "コウ"),
    ]


def test_noun_that_takes_suru_is_conjugated_with_it(learner):
    assert get_entry(learner, "勉強")["conjugations"][0] == {"form": "polite", "text": "勉強します"}


def test_free_learner_can_play_an_entry(learner):
    assert learner.get(f"/media/{get_entry(learner, '水')['line']['audioKey']}").status_code == 200


def test_unknown_entry_is_not_found(learner):
    assert learner.get("/dictionary/entries/1").status_code == 404


def test_word_that_is_usually_in_kana_has_its_kanji(learner):
    assert [item["character"] for item in get_entry(learner, "どなた")["kanji"]] == ["何", "方"]


def test_lone_surrogate_is_refused(learner):
    headers = {"Content-Type": "application/json"}
    response = learner.post("/dictionary/search", content='{"search": "\\ud800"}', headers=headers)
    assert response.status_code == 422


def test_romaji_that_is_also_english_keeps_its_word_in_the_top_three(session):
    assert "万" in list_words(session, "man")[:3]


def test_query_with_a_macron_is_not_read_as_english(session):
    assert "に" not in list_words(session, "tō")


def test_macron_also_stands_for_a_double_o(session):
    assert list_words(session, "ōkikatta")[0] == "大きい"
