import pytest

from hanaseba.grammar.checker import check_text


@pytest.mark.parametrize(
    "text",
    [
        "ご飯食べた？",
        "何してるの？",
        "千円で済むよ。",
        "おおさかです。すみません。",
        "全部食べちゃった。",
        "もう行かなきゃ。",
        "納豆食べれる？",
        "えっと、その、明日。",
        "おいしいね、これ。",
        "全然大丈夫。",
        "それ本当？",
        "安いの買った。",
        "映画見るの好き。",
        "最近休みないんだよね。",
    ],
)
def test_casual_speech_is_accepted(text):
    assert check_text(text, None).issues == []


@pytest.mark.parametrize(
    "text",
    [
        "寒いじゃない！",
        "寒いじゃないですか。",
        "広いと明るい。",
        "彼を好きになる。",
        "合格できますように。",
        "明日にする。",
        "明日には着く。",
        "明日だったっけ。",
        "楽しいですね。",
        "良かったです。",
        "少し待ちたい。",
        "駅で電車に乗る。",
        "駅に買いに行く。",
        "手続きは東京で済みます。",
        "公園で祭りがあります。",
        "お金がいる。",
        "お待ちください。",
        "ケーキが食べたい。",
        "嘘をついた。",
        "得意料理は何？",
        "昨日買った本を読みます。",
        "田中さんですか。",
        "止められません。",
        "妹さんはいますか。",
        "原因を探ってる。",
    ],
)
def test_look_alike_of_an_error_is_accepted(text):
    assert check_text(text, None).issues == []


@pytest.mark.parametrize(
    "text",
    [
        "わたしわがくせいです",
        "こんにちわ",
        "がっこうえいきます",
        "みずおのみます",
        "きのうわたのしかったです",
        "えきでともだちにあいました",
        "おちゃおください",
        "おなかがすきます",
        "らいしゅういつあいてる？",
        "にほんごおべんきょうしています",
    ],
)
def test_kana_with_phonetic_particles_is_accepted(text):
    assert check_text(text, None).issues == []
