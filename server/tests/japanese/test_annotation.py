from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hanaseba.japanese.annotation import annotate_pattern, annotate_text
from hanaseba.japanese.romaji import convert_kana_to_romaji

WORDS = [
    ("飼い犬", "かいいぬ"),
    ("今日", "きょう"),
    ("は", "は"),
    ("の", "の"),
    ("、", "、"),
    ("取り消し", "とりけし"),
    ("3本", "さんぼん"),
    ("お父さん", "おとうさん"),
    ("行った", "おこなった"),
    ("パン", "ぱん"),
]
LEARNER_TEXT = st.text(st.sampled_from("あはっーんょカｶﾞ\u3099日本𠮟々ヶ19¥:aＡ😀 \n\0。？「\ud800"))


def list_segments(annotated):
    return [
        segment
        for phrase in annotated.phrases
        for word in phrase.words
        for segment in word.segments
    ]


def format_furigana(annotated):
    return "".join(
        f"{segment.text}({segment.furigana})" if segment.furigana else segment.text
        for segment in list_segments(annotated)
    )


@pytest.mark.parametrize(
    ("text", "reading", "expected"),
    [
        ("飼い犬", "かいいぬ", "飼(か)い犬(いぬ)"),
        ("飼い犬", None, "飼(か)い犬(いぬ)"),
        ("一人で", None, "一人(ひとり)で"),
        ("Alexです", "えーえるいーえっくすです", "Alexです"),
        ("Suicaで", "すいかで", "Suica(すいか)で"),
        ("𠮟る", None, "𠮟(しか)る"),
        ("コーヒー、2つ", "コーヒー、ふたつ", "コーヒー、2(ふた)つ"),
        ("hello です", None, "hello です"),
    ],
)
def test_furigana_covers_only_what_needs_a_reading(text, reading, expected):
    assert format_furigana(annotate_text(text, reading)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("こんにちは", "konnichiwa"),
        ("学校へ", "gakkō e"),
        ("禁煙", "kin'en"),
        ("三十分かかります", "sanjuppun kakarimasu"),
        ("どうも、皆様", "dōmo, minasama"),
        ("お母さん", "okāsan"),
        ("でも、日本ではなんか高い", "demo, nihon de wa nanka takai"),
        ("先生、いいですか？", "sensei, ii desu ka?"),
        ("抹茶を飲んだ。", "matcha o nonda."),
        ("田中さんはそう思います", "tanaka san wa sō omoimasu"),
        ("コーヒー", "kōhī"),
        ("おはようございます", "ohayō gozaimasu"),
        ("ありがとうございました", "arigatō gozaimashita"),
        ("お願いします", "onegai shimasu"),
    ],
)
def test_romaji_is_modified_hepburn(text, expected):
    assert annotate_text(text).romaji == expected


@pytest.mark.parametrize(
    ("kana", "expected"), [("まって", "matte"), ("ビョー", "byō"), ("は", "ha")]
)
def test_bare_kana_is_romanised_by_its_spelling(kana, expected):
    assert convert_kana_to_romaji(kana) == expected


def test_phrases_keep_particles_and_punctuation_with_their_word():
    phrases = annotate_text("私は、「お茶」を飲みます。").phrases

    assert [
        "".join(segment.text for word in phrase.words for segment in word.segments)
        for phrase in phrases
    ] == ["私は、", "「お茶」を", "飲みます。"]


def test_inflected_word_has_one_lemma():
    words = annotate_text("食べました。").phrases[0].words

    assert [word.lemma for word in words] == ["食べる", None]


def test_empty_text_has_no_phrases():
    assert annotate_text("").phrases == []


@pytest.mark.parametrize(
    ("pattern", "expected"),
    [
        ("お〜いたします", "o ~ itashimasu"),
        ("どっちが〜ですか", "dotchi ga ~ desu ka"),
        ("〜、いいですか", "~, ii desu ka"),
    ],
)
def test_pattern_keeps_its_gap_in_romaji(pattern, expected):
    assert annotate_pattern(pattern).romaji == expected


def test_threads_annotate_independently():
    texts = [f"{number}人で学校へ行きます" for number in range(100, 164)]

    with ThreadPoolExecutor(8) as executor:
        romaji = [annotated.romaji for annotated in executor.map(annotate_text, texts)]

    assert {text.split(" ", 1)[1] for text in romaji} == {"de gakkō e ikimasu"}


@settings(deadline=None)
@given(LEARNER_TEXT | st.text())
def test_segments_of_any_text_join_to_that_text(text):
    assert "".join(segment.text for segment in list_segments(annotate_text(text))) == text


@settings(deadline=None)
@given(st.lists(st.sampled_from(WORDS), min_size=1, max_size=8))
def test_furigana_spells_the_authored_reading(words):
    text, reading = ("".join(parts) for parts in zip(*words, strict=True))

    segments = list_segments(annotate_text(text, reading))

    spelled = "".join(segment.furigana or segment.text for segment in segments)
    assert spelled.replace("パン", "ぱん") == reading


@pytest.mark.parametrize(
    ("name", "expected"), [("Dwayne", "どうぇいん"), ("Olga", "おるが"), ("García", "がーしあ")]
)
def test_unknown_name_in_latin_letters_is_pronounced(name, expected):
    assert annotate_text(f"{name}と行きました").reading == f"{expected}といきました"


def test_acronym_is_spelled_out():
    assert annotate_text("BTSが好き").reading == "びーてぃーえすがすき"


def test_tenth_day_is_spelled_with_two_o():
    assert annotate_text("2月10日です").reading == "にがつとおかです"
