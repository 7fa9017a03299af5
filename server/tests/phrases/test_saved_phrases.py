from uuid import uuid4

import pytest
from sqlalchemy import select

from hanaseba.catalogue.ids import get_phrase_id
from hanaseba.japanese.register import Register
from hanaseba.media.models import AudioClip


def save_phrase(learner, saved_id=None, **fields):
    return learner.put(f"/saved-phrases/{saved_id or uuid4()}", json={"jp": "学校", **fields})


def list_texts(learner):
    return [item["jp"] for item in learner.get("/saved-phrases").json()["items"]]


def test_reading_is_filled_in(learner):
    assert save_phrase(learner, reading=" ").json()["reading"] == "がっこう"


def test_page_starts_at_the_offset_with_the_newest_first(learner):
    for day, text in enumerate(["雨", "雪", "風", "雲"], start=1):
        save_phrase(learner, jp=text, createdAt=f"2026-03-0{day}T00:00:00Z")

    page = learner.get("/saved-phrases?limit=2&offset=1").json()

    assert ([item["jp"] for item in page["items"]], page["totalCount"]) == (["風", "雪"], 4)


def test_second_put_replaces_the_phrase(learner):
    saved_id = save_phrase(learner).json()["id"]
    save_phrase(learner, saved_id, jp="𠮟る🙂 100%_")
    assert list_texts(learner) == ["𠮟る🙂 100%_"]


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"jp": "hello"}, "Please write the phrase in Japanese."),
        ({"jp": " "}, "The Japanese is missing."),
        ({"note": "a" * 501}, "The note can have at most 500 characters."),
        (
            {"jp": "食べる", "reading": "のむ"},
            "That reading doesn't fit the Japanese. Write it in kana, or leave it empty.",
        ),
    ],
)
def test_invalid_phrase_names_the_cause(learner, fields, message):
    assert save_phrase(learner, **fields).json() == {"code": "invalid_input", "message": message}


def test_deleted_phrase_is_not_listed(learner):
    learner.delete(f"/saved-phrases/{save_phrase(learner).json()['id']}")
    assert list_texts(learner) == []


def test_another_learner_cannot_change_a_phrase(learner, subscriber):
    saved_id = save_phrase(learner).json()["id"]
    save_phrase(subscriber, saved_id, jp="先生")
    subscriber.delete(f"/saved-phrases/{saved_id}")
    assert list_texts(learner) == ["学校"]


def test_personal_phrase_audio_is_private(learner, subscriber):
    url = f"/media/{save_phrase(learner).json()['line']['audioKey']}"
    assert (subscriber.get(url).status_code, learner.get(url).status_code) == (404, 200)


def test_new_synthesis_past_the_daily_limit_is_refused(learner, settings):
    settings.private_synthesis_rate = "1/day"
    rain, snow = (save_phrase(learner, jp=jp).json()["line"]["audioKey"] for jp in ("雨", "雪"))
    keys = [rain, rain, snow]
    assert [learner.get(f"/media/{key}").status_code for key in keys] == [200, 200, 429]


def test_paid_catalogue_phrase_can_be_saved_but_not_played(learner):
    phrase_id = str(get_phrase_id("praise-food", Register.CASUAL))
    line = save_phrase(learner, phraseId=phrase_id).json()["line"]
    assert (line["text"], learner.get(f"/media/{line['audioKey']}").status_code) == (
        "おいしい。",
        402,
    )


def test_only_a_saved_phrase_of_a_paid_unit_requires_a_subscription(learner):
    save_phrase(learner)
    for intent in ("thank", "praise-food"):
        save_phrase(learner, phraseId=str(get_phrase_id(intent, Register.CASUAL)))
    items = learner.get("/saved-phrases").json()["items"]
    assert [item["requiresSubscription"] for item in items] == [True, False, False]


def test_reading_preview_gives_the_predicted_reading(learner):
    assert learner.post("/phrase-readings", json={"jp": "一人で"}).json() == {"reading": "ひとりで"}


def test_reading_preview_refuses_a_reading_that_does_not_fit(learner):
    response = learner.post("/phrase-readings", json={"jp": "食べる", "reading": "のむ"})
    assert response.status_code == 422


def test_reading_preview_stores_no_draft(learner, session):
    learner.post("/phrase-readings", json={"jp": "秘密"})
    assert session.scalars(select(AudioClip).filter_by(user_id=learner.user_id)).all() == []


def test_filled_in_reading_can_be_sent_back(learner):
    phrase = save_phrase(learner, jp="c++が好き").json()
    edited = save_phrase(learner, phrase["id"], jp=phrase["jp"], reading=phrase["reading"]).json()
    assert edited["line"] == phrase["line"]


def list_private_audio(learner, session, services):
    """Return the texts of the learner's clips and the number of their files."""
    texts = session.scalars(select(AudioClip.text).filter_by(user_id=learner.user_id)).all()
    return texts, len(list(services.media_storage.get_user_directory(learner.user_id).iterdir()))


def play_phrase(learner, phrase):
    return learner.get(f"/media/{phrase['line']['audioKey']}")


def test_deleted_phrase_leaves_no_clip_or_file(learner, session, services):
    phrase = save_phrase(learner).json()
    play_phrase(learner, phrase)
    learner.delete(f"/saved-phrases/{phrase['id']}")
    assert list_private_audio(learner, session, services) == ([], 0)


def test_edited_phrase_leaves_no_audio_of_its_old_text(learner, session, services):
    phrase = save_phrase(learner).json()
    play_phrase(learner, phrase)
    save_phrase(learner, phrase["id"], jp="先生")
    assert list_private_audio(learner, session, services) == (["先生"], 0)


@pytest.mark.parametrize("fields", [{}, {"phraseId": str(get_phrase_id("thank", Register.CASUAL))}])
def test_deleting_a_phrase_keeps_the_audio_of_its_duplicate(learner, fields):
    deleted, kept = (save_phrase(learner, **fields).json() for _ in range(2))
    learner.delete(f"/saved-phrases/{deleted['id']}")
    assert play_phrase(learner, kept).status_code == 200


@pytest.mark.parametrize("field", ["jp", "reading", "meaning", "note"])
def test_field_past_500_characters_is_refused(learner, field):
    assert "at most 500 characters" in save_phrase(learner, **{field: "あ" * 501}).json()["message"]


def test_phrase_of_500_characters_is_saved(learner):
    assert save_phrase(learner, jp="学校" * 250).json()["reading"] == "がっこう" * 250
