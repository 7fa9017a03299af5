"""How a given slip is shown, on an alignment in which every mora lasts 10 frames."""

import numpy as np
import pytest

from hanaseba.japanese.pronunciation import convert_to_phones
from hanaseba.japanese.utterance import build_utterance
from hanaseba.speech.alignment import AlignedMora, Alignment
from hanaseba.speech.edits import Edit, EditKind
from hanaseba.speech.mora_feedback import list_spoken_morae
from hanaseba.speech.timeline import Timeline
from hanaseba.speech.word_feedback import describe_slip, describe_slips, list_spoken_words


def align_evenly(text):
    utterance = build_utterance(text)
    phones = convert_to_phones([mora.pronunciation for mora in utterance.morae])
    morae = [
        AlignedMora(index, mora, phones[index], 10 * index, 10 * index + 10)
        for index, mora in enumerate(utterance.morae)
    ]
    return Alignment(utterance, morae, segments=[], lattice=None, mismatch=None)


def build_slip_issue(text, slip):
    alignment = align_evenly(text)
    words = list_spoken_words(alignment.utterance, list_spoken_morae(alignment, [slip]))
    return describe_slip(slip, alignment, words, Timeline(np.arange(200) / 100))


def list_cells(text, slip):
    return [
        (mora.kana, mora.recognised_kana, round(mora.end_frame - mora.start_frame))
        for mora in list_spoken_morae(align_evenly(text), [slip])
    ]


@pytest.mark.parametrize(
    ("text", "slip", "expected"),
    [
        (
            "待って",
            Edit(EditKind.DROPPED_GEMINATE, 1, 2, ()),
            [("ま", "ま", 20), ("っ", "", 0), ("て", "て", 10)],
        ),
        (
            "音",
            Edit(EditKind.ADDED_GEMINATE, 1, 1, ("ッ",)),
            [("お", "お", 7), ("", "っ", 7), ("と", "と", 7)],
        ),
        (
            "ビル",
            Edit(EditKind.LENGTHENED_VOWEL, 1, 1, ("ー",)),
            [("び", "び", 5), ("", "ー", 5), ("る", "る", 10)],
        ),
        (
            "客",
            Edit(EditKind.SPLIT_GLIDE, 0, 1, ("キ", "ヤ")),
            [("きゃ", "き", 5), ("", "や", 5), ("く", "く", 10)],
        ),
        (
            "規約",
            Edit(EditKind.MERGED_GLIDE, 0, 2, ("キャ",)),
            [("き", "きゃ", 20), ("や", "", 0), ("く", "く", 10)],
        ),
    ],
)
def test_strip_shares_the_time_among_the_morae_that_were_said(text, slip, expected):
    assert list_cells(text, slip) == expected


def test_katakana_word_is_shown_in_katakana():
    issue = build_slip_issue("ビールです", Edit(EditKind.SHORTENED_VOWEL, 1, 2, ()))

    assert (issue.span, issue.suggestion) == ("ビル", "ビール")


def test_issue_has_the_seconds_of_its_word():
    issue = build_slip_issue("ちょっと待って", Edit(EditKind.DROPPED_GEMINATE, 4, 5, ()))

    assert (issue.start_seconds, issue.end_seconds) == (0.3, 0.6)


def test_wrong_particle_is_spelled_as_a_particle():
    assert build_slip_issue("雨が好き", Edit(EditKind.WRONG_PARTICLE, 2, 3, ("オ",))).span == "を"


def test_dropped_particle_is_shown_with_the_word_before_it():
    issue = build_slip_issue("雨が好き", Edit(EditKind.DROPPED_PARTICLE, 2, 3, ()))

    assert (issue.span, issue.suggestion) == ("あめ", "あめが")


@pytest.mark.parametrize(
    ("text", "slip", "expected"),
    [
        (
            "待って",
            Edit(EditKind.DROPPED_GEMINATE, 1, 2, ()),
            "The small っ needs a beat of its own. "
            "Stop for one silent beat, then let the next sound go.",
        ),
        (
            "雑誌",
            Edit(EditKind.DROPPED_GEMINATE, 1, 2, ()),
            "The small っ needs a beat of its own. "
            "Hold the hiss for one extra beat before the vowel.",
        ),
        (
            "月",
            Edit(EditKind.CONSONANT, 0, 1, ("ス",)),
            "We heard す (su) for つ (tsu). "
            "Start with your tongue on the ridge behind your teeth, like the end of “cats”.",
        ),
        (
            "雨は好き",
            Edit(EditKind.CONSONANT, 2, 3, ("ハ",)),
            "We heard は (ha) for は (wa). Here は is said “wa”.",
        ),
        (
            "雨が好き",
            Edit(EditKind.WRONG_PARTICLE, 2, 3, ("ニ",)),
            "We heard に (ni). This sentence needs が (ga), which marks the subject.",
        ),
    ],
)
def test_note_says_what_to_do(text, slip, expected):
    assert build_slip_issue(text, slip).note == expected


def test_particle_read_as_it_is_spelled_differs_from_its_target():
    issue = build_slip_issue("雨は好き", Edit(EditKind.CONSONANT, 2, 3, ("ハ",)))

    assert (issue.span, issue.suggestion) == ("ハ", "は")


def test_set_phrase_is_narrowed_to_the_part_with_the_slip():
    issue = build_slip_issue("おはようございます", Edit(EditKind.SHORTENED_VOWEL, 3, 4, ()))

    assert (issue.span, issue.start_offset, issue.end_offset) == ("おはよ", 0, 4)


def test_missing_particle_after_a_bracket_is_shown_with_its_word():
    issue = build_slip_issue("「雨」が好き", Edit(EditKind.DROPPED_PARTICLE, 2, 3, ()))

    assert (issue.span, issue.suggestion) == ("あめ", "あめが")
    assert (issue.start_offset, issue.end_offset) == (1, 4)


def test_same_slip_twice_in_one_word_is_one_issue():
    slips = [Edit(EditKind.DROPPED_NASAL, 1, 2, ()), Edit(EditKind.DROPPED_NASAL, 3, 4, ())]
    alignment = align_evenly("簡単")
    words = list_spoken_words(alignment.utterance, list_spoken_morae(alignment, slips))

    issues = describe_slips(slips, alignment, words, Timeline(np.arange(200) / 100))

    assert [(issue.span, issue.suggestion) for issue in issues] == [("かた", "かんたん")]


def test_issue_shows_a_noun_with_its_prefix_and_suffix():
    issue = build_slip_issue("おばあさんです", Edit(EditKind.SHORTENED_VOWEL, 2, 3, ()))

    assert (issue.span, issue.suggestion) == ("おばさん", "おばあさん")
