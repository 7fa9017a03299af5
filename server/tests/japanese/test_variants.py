import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hanaseba.japanese.utterance import build_utterance
from hanaseba.japanese.variants import annotate_variant


@pytest.mark.parametrize(
    ("original", "text", "romaji"),
    [
        ("おはようございます。", "おはよございます。", "ohayo gozaimasu."),
        ("ちょっと待ってください。", "ちょっとまてください。", "chotto mate kudasai."),
        ("私は学校へ行きます", "私はがこうへ行きます", "watashi wa gakō e ikimasu"),
        ("私は学生です", "私学生です", "watashi gakusei desu"),
        ("こんにちは", "こにちは", "konichiwa"),
    ],
)
def test_slip_keeps_the_words_of_the_original(original, text, romaji):
    assert annotate_variant(text, build_utterance(original)).romaji == romaji


def test_unchanged_word_keeps_its_authored_reading():
    original = build_utterance("辛いですね", "つらいですね")
    assert annotate_variant("辛いでしね", original).reading == "つらいでしね"


@settings(deadline=None, max_examples=50)
@given(st.text(st.sampled_from("私は学校へ行きますっーゃん。"), max_size=12))
def test_segments_spell_any_variant(text):
    phrases = annotate_variant(text, build_utterance("私は学校へ行きます。")).phrases
    segments = [segment for phrase in phrases for word in phrase.words for segment in word.segments]
    assert "".join(segment.text for segment in segments) == text
