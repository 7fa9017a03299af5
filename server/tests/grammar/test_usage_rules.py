import pytest

from tests.grammar.outcomes import get_outcome


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("友達を会う", "友達に会う", "verb_particle"),
        ("電車を乗る", "電車に乗る", "verb_particle"),
        ("バスに学校へ行きます", "バスで学校へ行きます", "verb_particle"),
        ("友達を本をあげます", "友達に本をあげます", "verb_particle"),
        ("図書館に勉強する", "図書館で勉強する", "place_particle"),
        ("歴史を興味があります", "歴史に興味があります", "verb_particle"),
        ("家族を一緒に行きます", "家族と一緒に行きます", "verb_particle"),
        ("公園にサッカーをしました", "公園でサッカーをしました", "place_particle"),
        ("九時から五時までに働きます", "九時から五時まで働きます", "time_particle"),
        ("大阪で住む", "大阪に住む", "place_particle"),
        ("おおさかですむ", "おおさかにすむ", "place_particle"),
        ("とうきょうですみます", "とうきょうにすみます", "place_particle"),
        ("部屋で猫がいます", "部屋に猫がいます", "place_particle"),
        ("公園に祭りがあります", "公園で祭りがあります", "place_particle"),
        ("寿司を好きです", "寿司が好きです", "preference_particle"),
        ("明日に行きます", "明日行きます", "time_particle"),
        ("七時で起きます", "七時に起きます", "time_particle"),
        ("二時間に勉強しました", "二時間勉強しました", "time_particle"),
        ("誰は来る", "誰が来る", "subject_particle"),
        ("頭を痛いです", "頭が痛いです", "subject_particle"),
        ("パンをも食べます", "パンも食べます", "extra_particle"),
    ],
)
def test_particle_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("猫があります", "猫がいます", "existence_verb"),
        ("机の上に本がいます", "机の上に本があります", "existence_verb"),
        ("ドアを閉まってください", "ドアを閉めてください", "transitivity"),
        ("かばんに本を入りました", "かばんに本を入れました", "transitivity"),
        ("部屋に誰もない", "部屋に誰もいない", "existence_verb"),
        ("りんごを三ください", "りんごを三つください", "counter"),
        ("授業が始めます", "授業が始まります", "transitivity"),
        ("田中さんを知りますか", "田中さんを知っていますか", "state_verb"),
        ("知っていません", "知りません", "state_verb"),
        ("まだ食べませんでした", "まだ食べていません", "state_verb"),
        ("昨日映画を見ます", "昨日映画を見ました", "tense"),
        ("明日東京に行きました", "明日東京に行きます", "tense"),
        ("全然分かります", "全然分かりません", "negative_adverb"),
        ("肉はあまり食べます", "肉はあまり食べません", "negative_adverb"),
        ("百円しかあります", "百円しかありません", "negative_adverb"),
        ("犬が二人います", "犬が二匹います", "counter"),
        ("本を三枚買いました", "本を三冊買いました", "counter"),
    ],
)
def test_verb_that_does_not_fit_the_sentence_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("薬を食べる", "薬を飲む", "collocation"),
        ("帽子を着ています", "帽子をかぶっています", "collocation"),
        ("テニスを遊びたい", "テニスをしたい", "collocation"),
        ("寒い水をください", "冷たい水をください", "collocation"),
        ("ピアノを遊べる？", "ピアノを弾ける？", "collocation"),
        ("背が長いです", "背が高いです", "collocation"),
        ("友達が私に本をあげた", "友達が私に本をくれた", "giving_verb"),
        ("私は友達に本をくれました", "私は友達に本をあげました", "giving_verb"),
        ("私はスミスさんです", "私はスミスです", "own_name_title"),
    ],
)
def test_word_choice_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("あなたは学生ですか", "学生ですか", "textbook_phrasing"),
        ("あなたの名前は何ですか", "お名前は何ですか", "textbook_phrasing"),
        ("私は学生です。私は二十歳です。", "私は学生です。二十歳です。", "textbook_phrasing"),
        ("学生ではありません", "学生じゃないです", "textbook_phrasing"),
    ],
)
def test_textbook_phrasing_gets_a_tip(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])
