import pytest


@pytest.mark.parametrize(
    "text", ["もう一度お願いします", "もういちど", "すみません、もう一回言ってください"]
)
def test_request_to_repeat_repeats_the_last_turn(play_scenario, text):
    opening, reply = play_scenario("cafe-order", text)
    assert (reply.jp, reply.is_slow) == (opening.jp, False)


@pytest.mark.parametrize(
    "text", ["ゆっくり", "もっとゆっくり話してください", "ゆっくりおねがいします"]
)
def test_request_to_slow_down_repeats_the_last_turn_slowly(play_scenario, text):
    opening, reply = play_scenario("cafe-order", text)
    assert (reply.jp, reply.is_slow) == (opening.jp, True)


def test_yukkuri_in_an_answer_is_not_a_request(play_chat):
    assert not play_chat("weekend", "家でゆっくりしました")[-1].is_slow


@pytest.mark.parametrize("text", ["わかりません", "すみません、よく分かりません。"])
def test_not_understanding_gets_the_easier_question(play_scenario, text):
    assert play_scenario("cafe-order", text)[-1].jp.endswith("コーヒーですか、紅茶ですか。")


@pytest.mark.parametrize(
    "text", ["「趣味」ってどういう意味？", "しゅみってなんですか", "趣味の意味は何ですか"]
)
def test_question_about_a_word_gets_its_gloss(play_chat, text):
    assert "。「hobby」。" in play_chat("hobbies", text)[-1].jp


def test_gloss_is_not_spelled_out_in_the_reading(play_chat):
    assert "。「cooking」。" in play_chat("food", "料理ってどういう意味？")[-1].reading


@pytest.mark.parametrize("text", ["え、どういう意味？", "それってどういう意味ですか"])
def test_question_about_the_whole_turn_gets_the_easier_question(play_chat, text):
    assert play_chat("food", text)[-1].jp.endswith("寿司とラーメン、どっちが好きですか。")


def test_unknown_word_gets_no_invented_gloss(play_chat):
    assert "うまく説明できません" in play_chat("hobbies", "ヌポポってどういう意味？")[-1].jp


def test_english_gets_a_request_for_japanese_with_a_hint(play_scenario):
    reply = play_scenario("cafe-order", "Can I have a coffee?")[-1]
    assert reply.jp == "日本語で言ってみましょう。例えば、「紅茶をください」。"


def test_unrelated_replies_get_a_request_to_rephrase_then_the_easier_question(play_scenario):
    replies = play_scenario("cafe-order", "昨日は雨でした", "ぬぽぽ")[1:]
    assert [reply.jp for reply in replies] == [
        "すみません、よくわかりませんでした。別の言い方でお願いします。",
        "では、簡単に聞きますね。コーヒーですか、紅茶ですか。",
    ]


@pytest.mark.parametrize(
    "text", ["", "。", "😀", "$it (a/b) 《x》", "\ud800", "あ" * 300, "9" * 300]
)
def test_any_text_gets_a_reply(play_chat, text):
    assert play_chat("food", text)[-1].jp


@pytest.mark.parametrize("text", ["質問の意味がわかりません", "言っていることの意味がわからない"])
def test_not_understanding_the_question_is_not_a_query_for_a_word(play_chat, text):
    assert play_chat("food", text)[-1].jp.endswith("寿司とラーメン、どっちが好きですか。")


@pytest.mark.parametrize("text", ["「趣味」の読み方は何ですか", "趣味ってなんて読むの？"])
def test_question_about_a_reading_gets_the_kana(play_chat, text):
    assert play_chat("hobbies", text)[-1].jp.startswith("「趣味」は「しゅみ」と読みます。")


@pytest.mark.parametrize("text", ["How do you say layover?", "layoverは日本語で何ですか"])
def test_request_for_a_translation_is_referred_to_the_dictionary(play_chat, text):
    assert "辞書で調べてみてください" in play_chat("travel", text)[-1].jp
