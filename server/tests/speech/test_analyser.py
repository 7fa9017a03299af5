import numpy as np
import pytest

from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.audio import SAMPLE_RATE
from hanaseba.speech.tempo import change_tempo
from tests.speech.clips import create_noise, join_with_pauses, load_clip

TARGET_TEXT = "ちょっと待ってください。"


@pytest.fixture(scope="module")
def analyse(analyser):
    def run(samples, *texts):
        return analyser.analyse_speech(samples, [SpeechTarget(text=text) for text in texts])

    return run


def list_issues(analysis):
    return [
        (issue.issue_code, issue.span, issue.suggestion)
        for issue in analysis.issues
        if issue.issue_code != "pitch_accent"
    ]


def test_correct_sentence_has_no_issue(analyse):
    assert list_issues(analyse(load_clip("chotto-matte-kudasai"), TARGET_TEXT)) == []


def test_correct_sentence_scores_at_least_90(analyse):
    assert analyse(load_clip("chotto-matte-kudasai"), TARGET_TEXT).score >= 90


def test_slow_correct_sentence_scores_at_least_90(analyse):
    assert analyse(change_tempo(load_clip("chotto-matte-kudasai"), 0.6), TARGET_TEXT).score >= 90


def test_quiet_recording_scores_at_least_90(analyse):
    assert analyse(load_clip("chotto-matte-kudasai") / 100, TARGET_TEXT).score >= 90


class TestDroppedGeminate:
    @pytest.fixture(scope="class")
    @staticmethod
    def analysis(analyse):
        return analyse(load_clip("chotto-mate-kudasai"), TARGET_TEXT)

    def test_issue_shows_the_word_as_said_and_as_it_should_be(self, analysis):
        assert list_issues(analysis) == [("geminate", "まて", "まって")]

    def test_issue_points_at_the_word_in_the_target(self, analysis):
        assert (
            TARGET_TEXT[analysis.issues[0].start_offset : analysis.issues[0].end_offset] == "待って"
        )

    def test_transcript_has_the_slip_written_in(self, analysis):
        assert analysis.transcript == "ちょっとまてください。"

    def test_strip_marks_the_mora_as_deleted(self, analysis):
        assert (analysis.morae[4].kana, analysis.morae[4].verdict) == ("っ", "deleted")

    def test_score_is_below_90(self, analysis):
        assert analysis.score < 90


@pytest.mark.parametrize(
    ("clip", "text", "expected"),
    [
        ("chotto-matte-kudasai", "ちょっと待てください。", ("geminate", "まって", "まて")),
        ("ohayo-gozaimasu", "おはようございます。", ("long_vowel", "おはよ", "おはよう")),
        ("koohii-o-onegai-shimasu", "コヒーをお願いします。", ("long_vowel", "コーヒー", "コヒー")),
        ("futari-desu", "フターリです。", ("long_vowel", "フタリ", "フターリ")),
        ("obaasan-desu", "叔母さんです。", ("long_vowel", "おばーさん", "おばさん")),
        ("ii-tenki-desu-ne", "いい敵ですね。", ("moraic_nasal", "てんき", "てき")),
        ("eiga-ga-suki-desu", "沿岸が好きです。", ("moraic_nasal", "えが", "えんがん")),
        pytest.param(
            "ii-tenki-desu-ne",
            "いい電気ですね。",
            ("consonant", "てんき", "でんき"),
            marks=pytest.mark.xfail(
                strict=True, reason="Both models score the clip's 40 ms closure equally as t and d"
            ),
        ),
        ("ame-accented", "アメンが好きです。", ("moraic_nasal", "アメ", "アメン")),
        ("biyouin-desu", "病院です。", ("contracted_sound", "びよういん", "びょういん")),
        ("ame-accented", "汗が好きです。", ("consonant", "あめ", "あせ")),
        ("ame-accented", "海女が好きです。", ("vowel", "あめ", "あま")),
        ("ame-accented", "雨も好きです。", ("particle", "が", "も")),
        ("eiga-ga-suki-desu", "映画がとても好きです。", ("skipped_word", "", "とても")),
        ("chotto-matte", TARGET_TEXT, ("unfinished_sentence", "", "ください")),
    ],
)
def test_difference_from_the_target_is_named(analyse, clip, text, expected):
    assert list_issues(analyse(load_clip(clip), text)) == [expected]


def test_wrong_particle_is_a_grammar_issue(analyse):
    assert analyse(load_clip("ame-accented"), "雨も好きです。").issues[0].type == "grammar"


def test_another_valid_reading_is_accepted(analyser):
    analysis = analyser.analyse_speech(load_clip("futari-desu"), [SpeechTarget(text="2人です。")])

    assert list_issues(analysis) == []


def test_authored_reading_is_the_only_one_accepted(analyser):
    target = SpeechTarget(text="二人です。", reading="ににんです")

    assert analyser.analyse_speech(load_clip("futari-desu"), [target]).score < 70


def test_different_sentence_scores_at_most_30(analyse):
    assert analyse(load_clip("unrelated"), TARGET_TEXT).score <= 30


def test_different_sentence_is_transcribed_instead_of_corrected(analyse):
    analysis = analyse(load_clip("konnichiwa"), TARGET_TEXT)

    assert (analysis.outcome, analysis.transcript, analysis.issues) == (
        "unmatched",
        "こんにちは。",
        [],
    )


def test_target_inside_a_longer_sentence_does_not_match(analyse):
    assert analyse(load_clip("unrelated"), "雨").outcome == "unmatched"


def test_closest_accepted_answer_is_chosen(analyse):
    analysis = analyse(load_clip("chotto-matte"), "はい。", TARGET_TEXT, "ちょっと待って。")

    assert analysis.target_index == 2


def test_recording_without_a_target_is_transcribed(analyse):
    analysis = analyse(load_clip("konnichiwa"))

    assert (analysis.outcome, analysis.transcript) == ("free_speech", "こんにちは。")


def test_word_shorter_than_a_second_is_heard(analyse):
    assert analyse(load_clip("hai"), "はい。").outcome == "matched"


def create_bursts(samples):
    return samples * (np.arange(len(samples)) // 6000 % 2 == 1) + create_noise(
        len(samples) / SAMPLE_RATE
    )


@pytest.mark.parametrize(
    "samples",
    [
        np.zeros(48_000, dtype=np.float32),
        np.ones(10, dtype=np.float32),
        create_noise(3, amplitude=0.1),
        np.convolve(create_noise(3, amplitude=0.01), np.ones(30, dtype=np.float32)),
        np.pad(create_noise(3, amplitude=0.1), 8000),
        create_bursts(create_noise(3, amplitude=0.1)),
        np.sin(np.arange(48_000, dtype=np.float32) / 20),
    ],
    ids=["silence", "ten samples", "hiss", "fan", "hiss between silences", "bursts", "hum"],
)
def test_sound_that_is_not_speech_gets_no_transcript(analyse, samples):
    analysis = analyse(samples, TARGET_TEXT)

    assert (analysis.outcome, analysis.transcript) == ("no_speech", "")


def test_leading_filler_does_not_lower_the_score_below_90(analyse):
    samples = join_with_pauses([load_clip("hai"), load_clip("chotto-matte-kudasai")])

    assert analyse(samples, TARGET_TEXT).score >= 90


class TestFalseStart:
    @pytest.fixture(scope="class")
    @staticmethod
    def analysis(analyse):
        clips = [load_clip("chotto-matte"), load_clip("chotto-matte-kudasai")]
        return analyse(join_with_pauses(clips), TARGET_TEXT)

    def test_restart_is_a_fluency_issue_and_nothing_else(self, analysis):
        assert [code for code, _, _ in list_issues(analysis)] == ["restart"]

    def test_score_stays_at_least_85(self, analysis):
        assert analysis.score >= 85


def insert_pause_before(samples, mora, seconds):
    return join_with_pauses(np.split(samples, [round(mora.start_seconds * SAMPLE_RATE)]), seconds)


def test_long_pause_inside_a_word_is_a_fluency_issue(analyse):
    samples = load_clip("koohii-o-onegai-shimasu")
    morae = analyse(samples, "コーヒーをお願いします。").morae

    analysis = analyse(insert_pause_before(samples, morae[2], 1), "コーヒーをお願いします。")

    assert ("pause", "コーヒー", "コーヒー") in list_issues(analysis)


def test_long_pause_between_phrases_is_not_an_issue(analyse):
    samples = load_clip("eiga-ga-suki-desu")
    morae = analyse(samples, "映画が好きです。").morae

    assert list_issues(analyse(insert_pause_before(samples, morae[4], 1), "映画が好きです。")) == []


def test_very_slow_speech_gets_a_fluency_tip(analyse):
    samples = change_tempo(change_tempo(load_clip("arigatou-gozaimasu"), 0.55), 0.55)

    assert "slow_speech" in [
        code for code, _, _ in list_issues(analyse(samples, "ありがとうございます。"))
    ]


def test_times_refer_to_the_recording_with_its_leading_silence(analyse):
    samples = np.concatenate([create_noise(2), load_clip("konnichiwa")])

    assert analyse(samples, "こんにちは。").morae[0].start_seconds == pytest.approx(2.1, abs=0.1)


def test_slip_at_the_end_of_a_long_recording_is_found(analyse):
    clips = [load_clip("eiga-ga-suki-desu")] * 12 + [load_clip("chotto-mate-kudasai")]

    analysis = analyse(join_with_pauses(clips), "映画が好きです。" * 12 + TARGET_TEXT)

    assert list_issues(analysis) == [("geminate", "まて", "まって")]


def test_target_past_the_length_limit_is_refused(analyse):
    with pytest.raises(ValueError, match="600 characters"):
        analyse(load_clip("hai"), "はい。" * 201)
