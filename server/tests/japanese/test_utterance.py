import pytest

from hanaseba.japanese.readings import list_alternative_readings
from hanaseba.japanese.utterance import AccentError, ReadingError, build_utterance


def get_pronunciation(utterance):
    return "".join(mora.pronunciation for mora in utterance.morae)


def get_pitch_levels(utterance):
    return "".join("H" if mora.is_high else "L" for mora in utterance.morae)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("一人で", "ひとりで"),
        ("Samさん", "さむさん"),
        ("3本と10個", "さんぼんとじゅっこ"),
        ("私は日本へ", "わたしはにほんへ"),
    ],
)
def test_reading_is_predicted_in_context(text, expected):
    assert build_utterance(text).reading == expected


@pytest.mark.parametrize(
    ("text", "reading", "expected"),
    [
        ("何曜日？", "なんようび？", "ナンヨービ"),
        ("お腹空いた", "おなかすいた", "オナカスイタ"),
        ("¥1,200です", "せんにひゃくえんです", "センニヒャクエンデス"),
        ("9:30に", "くじはんに", "クジハンニ"),
        ("Wi-Fiは？", "ワイファイは？", "ワイファイワ"),
    ],
)
def test_authored_reading_is_pronounced(text, reading, expected):
    assert get_pronunciation(build_utterance(text, reading)) == expected


def test_authored_reading_is_aligned_to_the_words():
    utterance = build_utterance("明日東京で20歳", "あすとうきょうではたち")

    assert [word.reading for word in utterance.words] == ["あす", "とうきょう", "で", "はたち"]


@pytest.mark.parametrize(
    ("reading", "cause"),
    [
        ("みずがください", "no match for 「を」"),
        ("みずをくださいね", "extra kana 「ね」"),
        ("をください", "no match for 「を」"),
        ("水をください", "has kanji"),
    ],
)
def test_reading_that_does_not_fit_names_the_cause(reading, cause):
    with pytest.raises(ReadingError, match=cause):
        build_utterance("水をください", reading)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("母は学校へ本を", "ハハワガッコーエホンオ"),
        ("こんばんは", "コンバンワ"),
        ("先生", "センセー"),
        ("そう思う", "ソーオモウ"),
        ("大きい", "オーキー"),
        ("行こう", "イコー"),
    ],
)
def test_particles_and_long_vowels_get_their_pronunciation(text, expected):
    assert get_pronunciation(build_utterance(text)) == expected


@pytest.mark.parametrize(("text", "expected"), [("雨が", "HLL"), ("飴が", "LHH"), ("花が", "LHL")])
def test_accent_is_predicted(text, expected):
    assert get_pitch_levels(build_utterance(text)) == expected


def test_homograph_takes_the_accent_of_its_authored_reading():
    assert get_pitch_levels(build_utterance("風車が", "かざぐるまが")) == "LHHLLL"


def test_accent_notation_overrides_phrases_and_pitch():
    utterance = build_utterance("ちょっと待ってください", accent="ちょっと/まってくださ'い")

    assert get_pitch_levels(utterance) == "LHH" + "LHHHHHL"


@pytest.mark.parametrize("accent", ["きょ'うは", "キョ'ーワ", "きょ’おわ"])
def test_accent_notation_accepts_spelling_or_pronunciation(accent):
    assert get_pronunciation(build_utterance("今日は", "きょうは", accent)) == "キョーワ"


def test_accent_position_overrides_the_accent_of_a_word():
    assert get_pitch_levels(build_utterance("卵", accent_position=1)) == "HLL"


@pytest.mark.parametrize(
    ("accent", "cause"),
    [("ま'て", "2 morae, not 3"), ("か'って", "「か」 for 「ま」"), ("ま'っ'て", "can have one '")],
)
def test_accent_notation_that_does_not_fit_names_the_cause(accent, cause):
    with pytest.raises(AccentError, match=cause):
        build_utterance("待って", accent=accent)


def test_accent_position_beyond_the_word_is_rejected():
    with pytest.raises(AccentError, match="outside 0 to 3"):
        build_utterance("卵", accent_position=4)


def test_punctuation_marks_pauses_and_questions():
    phrases = build_utterance("ねえ、行く？").phrases

    assert [(phrase.is_followed_by_pause, phrase.is_question) for phrase in phrases] == [
        (True, False),
        (True, True),
    ]


@pytest.mark.parametrize(
    ("text", "expected"), [("日本", ["ニッポン"]), ("10個", ["ジッコ"]), ("これ", [])]
)
def test_alternative_readings_exclude_the_reading_of_the_word(text, expected):
    assert list_alternative_readings(build_utterance(text).words[0]) == expected


def test_predicted_reading_with_an_unreadable_character_is_accepted_as_authored():
    assert build_utterance("김さんは友達", "김さんはともだち").reading == "김さんはともだち"
