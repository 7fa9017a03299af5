from random import Random

import pytest

from hanaseba.catalogue.content.listening import ListeningDrill, ListeningItem
from hanaseba.listening.service import create_round, register_item_clips
from hanaseba.media.clips import ClipSpec
from hanaseba.media.native import store_native_recording
from tests.factories import SPEECH_DIRECTORY

PAIR = ListeningItem(
    options=[
        {"jp": "音", "reading": "おと", "en": "sound"},
        {"jp": "夫", "reading": "おっと", "en": "husband"},
    ]
)


def post_round(learner, drill="long_vowel"):
    return learner.post("/listening/rounds", json={"drill": drill})


def list_questions(session, drill, seed_count=1):
    return [
        question
        for seed in range(seed_count)
        for question in create_round(session, drill=drill, rng=Random(seed)).questions
    ]


def list_synthetic_flags(session, services, recorded_options):
    for option in recorded_options:
        store_native_recording(
            session,
            services.media_storage,
            spec=ClipSpec(option.jp, option.reading),
            audio_path=SPEECH_DIRECTORY / "chotto-matte-kudasai.flac",
        )
    [clips] = register_item_clips(session, drill=ListeningDrill.GEMINATE, items=[PAIR])
    return [clips[ClipSpec(option.jp, option.reading)].is_synthetic for option in PAIR.options]


@pytest.mark.parametrize("drill", ListeningDrill)
def test_round_has_ten_different_questions(subscriber, drill):
    questions = post_round(subscriber, drill).json()["questions"]

    option_texts = {frozenset(it["line"]["text"] for it in q["options"]) for q in questions}
    assert len(option_texts) == 10


def test_round_needs_a_subscription(learner):
    assert post_round(learner).status_code == 402


def test_unknown_drill_is_refused(subscriber):
    assert post_round(subscriber, "poetry").status_code == 422


def test_drill_audio_needs_a_subscription(subscriber, learner):
    key = post_round(subscriber).json()["questions"][0]["prompt"]["audioKey"]

    assert subscriber.get(f"/media/{key}").status_code == 200
    assert learner.get(f"/media/{key}").status_code == 402


def test_only_the_answer_has_the_audio_of_the_prompt(session):
    for question in list_questions(session, ListeningDrill.GEMINATE):
        keys = [option.line.audio_key for option in question.options]

        assert keys.count(question.prompt.audio_key) == 1
        assert keys.index(question.prompt.audio_key) == question.answer_index


def test_answer_to_a_contraction_is_its_full_form(session):
    questions = list_questions(session, ListeningDrill.CONTRACTIONS, seed_count=5)

    answers = {it.prompt.text: it.options[it.answer_index].line.text for it in questions}
    assert answers["買っとく。"] == "買っておく。"


def test_answer_to_a_contraction_takes_every_position(session):
    questions = list_questions(session, ListeningDrill.CONTRACTIONS, seed_count=3)

    assert {question.answer_index for question in questions} == {0, 1, 2}


def test_pitch_word_is_played_in_a_carrier_sentence(session):
    questions = list_questions(session, ListeningDrill.PITCH_ACCENT, seed_count=10)

    prompts = {it.options[it.answer_index].line.text: it.prompt.text for it in questions}
    assert prompts["雨"] == "これは雨です。"


def test_pitch_line_includes_the_mora_after_the_word(session):
    questions = list_questions(session, ListeningDrill.PITCH_ACCENT, seed_count=10)

    pitches = {
        option.line.text: [(mora.romaji, mora.is_high) for mora in option.pitch]
        for question in questions
        for option in question.options
    }
    assert pitches["雨"] == [("a", True), ("me", False), ("de", False)]
    assert pitches["飴"] == [("a", False), ("me", True), ("de", True)]


def test_pair_with_both_recordings_is_native(session, services):
    assert list_synthetic_flags(session, services, PAIR.options) == [False, False]


def test_pair_with_one_recording_stays_synthetic(session, services):
    assert list_synthetic_flags(session, services, PAIR.options[:1]) == [True, True]


def test_kana_chart_has_basic_voiced_and_combined_sounds(learner):
    sections = learner.get("/kana").json()["sections"]

    assert [sum(bool(cell) for row in it["rows"] for cell in row) for it in sections] == [
        46,
        25,
        33,
    ]


def test_kana_has_both_scripts_and_romaji(learner):
    cell = learner.get("/kana").json()["sections"][2]["rows"][1][0]

    assert (cell["hiragana"], cell["katakana"], cell["romaji"]) == ("しゃ", "シャ", "sha")


def test_kana_audio_is_free(learner):
    key = learner.get("/kana").json()["sections"][0]["rows"][-1][0]["audioKey"]

    assert learner.get(f"/media/{key}").status_code == 200
