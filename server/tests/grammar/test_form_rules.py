import pytest

from tests.grammar.outcomes import get_outcome


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("水を飲みて", "水を飲んで", "verb_te_form"),
        ("パンを食べって寝た", "パンを食べて寝た", "verb_te_form"),
        ("元気になりて", "元気になって", "verb_te_form"),
        ("駅で待ちた", "駅で待った", "verb_past_form"),
        ("毎朝走るます", "毎朝走ります", "verb_polite_form"),
        ("家に帰ます", "家に帰ります", "verb_polite_form"),
        ("学校に行くです", "学校に行きます", "verb_polite_form"),
        ("学校に行きますでした", "学校に行きました", "verb_polite_form"),
        ("彼は来るない", "彼は来ない", "verb_negative_form"),
        ("行かなければなりない", "行かなければならない", "verb_negative_form"),
        ("何も買いない", "何も買わない", "verb_negative_form"),
        ("行くじゃありません", "行きません", "verb_negative_form"),
        ("少し泳げれる", "少し泳げる", "verb_potential_form"),
        ("車を運転ました", "車を運転しました", "missing_suru"),
    ],
)
def test_verb_built_by_the_wrong_rule_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("一緒に帰りよう。", "一緒に帰ろう。", "verb_pattern"),
        ("鍵を忘れるしまいました", "鍵を忘れてしまいました", "verb_pattern"),
        ("晴れる思います", "晴れると思います", "verb_pattern"),
        ("趣味は泳ぐです", "趣味は泳ぐことです", "verb_pattern"),
        ("ここに座るください", "ここに座ってください", "verb_pattern"),
        ("行かなくてください", "行かないでください", "verb_pattern"),
        ("映画を見るに行きます", "映画を見に行きます", "verb_pattern"),
        ("寝た前に歯を磨く", "寝る前に歯を磨く", "verb_pattern"),
        ("泳ぐが好きです", "泳ぐのが好きです", "verb_pattern"),
        ("泳ぐができます", "泳ぐことができます", "verb_pattern"),
        ("日本に行くが欲しいです", "日本に行きたいです", "verb_pattern"),
        ("話せるになりました", "話せるようになりました", "verb_pattern"),
    ],
)
def test_wrong_form_before_a_pattern_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("楽しいでした", "楽しかったです", "adjective_past"),
        ("いいでした", "よかったです", "adjective_past"),
        ("寒いくない", "寒くない", "adjective_negative"),
        ("高いじゃありません", "高くありません", "adjective_negative"),
        ("有名くない", "有名じゃない", "na_adjective_form"),
        ("元気かった", "元気だった", "na_adjective_form"),
        ("雨かったです", "雨でした", "na_adjective_form"),
        ("高いだと思う", "高いと思う", "copula"),
        ("学生ます", "学生です", "copula"),
        ("雨けど行く", "雨だけど行く", "copula"),
        ("学生ですない", "学生じゃないです", "copula"),
        ("寿司が好きます", "寿司が好きです", "copula"),
        ("学生だです", "学生です", "copula"),
        ("暇から行きます", "暇だから行きます", "copula"),
        ("広いで明るい", "広くて明るい", "adjective_te_form"),
        ("親切ときれいです", "親切できれいです", "adjective_te_form"),
        ("早いに起きる", "早く起きる", "adverb_form"),
        ("高いすぎる", "高すぎる", "adverb_form"),
        ("上手なる", "上手になる", "adverb_form"),
    ],
)
def test_adjective_or_copula_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("白いの車", "白い車", "noun_modifier"),
        ("有名の店", "有名な店", "noun_modifier"),
        ("親切人", "親切な人", "noun_modifier"),
        ("日本な料理", "日本の料理", "noun_modifier"),
        ("昨日買ったの本", "昨日買った本", "noun_modifier"),
        ("私名前はケンです", "私の名前はケンです", "noun_modifier"),
        ("同じな本を買った", "同じ本を買った", "noun_modifier"),
        ("それ本を買いました", "その本を買いました", "demonstrative"),
        ("このは本です", "これは本です", "demonstrative"),
        ("昨日買いました本", "昨日買った本", "plain_form_in_clause"),
        ("行きますと思う", "行くと思う", "plain_form_in_clause"),
        ("学生ですと思います", "学生だと思います", "plain_form_in_clause"),
    ],
)
def test_link_between_words_is_corrected(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])


@pytest.mark.parametrize(
    ("text", "expected_correction", "expected_code"),
    [
        ("寿司が好きけど、高い", "寿司が好きだけど、高い", "copula"),
        ("自然が多いの町です", "自然が多い町です", "noun_modifier"),
    ],
)
def test_adjective_that_ends_a_clause_is_joined_correctly(text, expected_correction, expected_code):
    assert get_outcome(text, None) == (expected_correction, [expected_code])
