import json
from datetime import date, timedelta

import pytest

from hanaseba.dialogue.conversation import Conversation
from hanaseba.dialogue.partner import (
    FREE_CHAT_SLUG,
    HistoryTurn,
    PartnerRequest,
    SessionSettings,
    TurnRole,
)
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register

LEARNER_TURN_COUNT = 19


def create_settings(topic_slug, register=Register.POLITE):
    return SessionSettings(FREE_CHAT_SLUG, register, Level.ELEMENTARY, topic_slug)


def test_topic_of_day_does_not_repeat_within_a_month(library):
    dates = [date(2027, 1, 1) + timedelta(days=offset) for offset in range(31)]
    assert len({library.get_topic_of_day(day).slug for day in dates}) == 31


@pytest.mark.parametrize(
    ("register", "expected"),
    [(Register.CASUAL, "好きな食べ物は何？"), (Register.POLITE, "好きな食べ物は何ですか。")],
)
def test_question_follows_the_register(play_chat, register, expected):
    assert play_chat("food", register=register)[0].jp.endswith(expected)


def test_liked_food_is_used_in_the_next_question(play_chat):
    reply = play_chat("food", "ぴざがすきです")[-1]
    assert reply.jp == "ピザ、おいしいですよね。ピザは、よく食べますか。"


def test_disliked_food_is_not_praised(play_chat):
    assert play_chat("food", "納豆は好きじゃないです")[-1].jp.startswith(
        "納豆は好きじゃないんですね。"
    )


def test_asking_back_gets_the_personas_answer(play_chat):
    assert "味噌ラーメンが大好き" in play_chat("food", "寿司です。ゆいさんは？")[-1].jp


def test_asking_back_refers_to_the_learners_own_remark(play_chat):
    assert "元気です" in play_chat("films", "元気です。あなたは？")[-1].jp


@pytest.mark.parametrize("text", ["へえ、いいですね", "そうですか、すごいですね"])
def test_chain_of_backchannels_is_understood(play_chat, text):
    assert play_chat("films", text)[-1].jp.startswith("そうなんですよ。")


def test_question_about_the_personas_wish_is_not_the_learners_wish(play_chat):
    assert "できるといい" not in play_chat("travel", "ゆいさんはどこに行きたいですか")[-1].jp


def test_auxiliary_iru_is_not_a_yes(play_chat):
    assert "にぎやか" not in play_chat("family", "大学で経済を勉強しています")[-1].jp


def test_noun_in_a_reason_is_not_the_answer(play_chat):
    assert "アパート" not in play_chat("food", "アパートが小さいから無理です")[-1].jp


def test_time_in_kana_is_not_repeated_as_a_thing(play_chat):
    assert "一昨日" not in play_chat("food", "おとといの夜からです")[-1].jp


def test_past_event_is_not_an_answer_about_a_habit(play_chat):
    assert "落ち着き" not in play_chat("drinks", "コーヒーです", "週末は映画を見ました")[-1].jp


def test_question_about_the_persona_is_answered_in_any_topic(play_chat):
    assert play_chat("food", "ゆいさんは何歳ですか")[-1].jp.startswith("28歳です。")


def test_persona_admits_to_not_being_a_person(play_chat):
    assert "本物の人間ではありません" in play_chat("food", "あなたは人間ですか")[-1].jp


def test_unanswerable_question_is_admitted(play_chat):
    reply = play_chat("food", "フランスの大統領は誰ですか")[-1]
    assert reply.en.startswith("Hmm, I don't know the answer to that.")


@pytest.mark.parametrize("text", ["音楽の話をしましょう", "ところで、ジャズが好きです"])
def test_change_of_topic_is_followed(play_chat, text):
    assert play_chat("food", text)[-1].state["script_slug"] == "music"


def test_bereavement_gets_sympathy(play_chat):
    reply = play_chat("work", "うちの犬が昨日死にました")[-1]
    assert reply.jp.startswith("そうでしたか。それはつらかったですね。")


def test_bereavement_gets_no_question_about_pets(play_chat):
    assert play_chat("work", "うちの犬が昨日死にました")[-1].state["script_slug"] != "pets"


def test_bare_yes_gets_only_the_follow_up_question(play_chat):
    assert play_chat("sport", "はい")[-1].jp == "何をするんですか。"


def test_liking_something_else_is_not_a_yes(play_chat):
    assert play_chat("games", "私は猫が大好きです")[-1].state["script_slug"] == "pets"


def test_earlier_answer_is_recalled(play_chat):
    reply = play_chat("food", "カレーです", "毎日", "私の好きな食べ物、覚えていますか")[-1]
    assert reply.jp.startswith("カレーが好きって言ってましたよね。")


def test_due_word_chooses_the_next_topic(scripted_partner):
    settings = create_settings("food")
    opening = scripted_partner.generate_reply(PartnerRequest(settings))
    history = (HistoryTurn(TurnRole.USER, "別の話をしましょう"),)
    request = PartnerRequest(settings, history, ("誕生日",), opening.state)
    assert "誕生日" in scripted_partner.generate_reply(request).jp


def test_goodbye_ends_the_chat(play_chat):
    assert play_chat("food", "さようなら")[-1].is_over


@pytest.mark.parametrize("text", ["はい", "ぬぽぽ", "わかりません", "hello there", "楽しいです"])
def test_no_turn_is_repeated_in_a_whole_session(play_chat, text):
    replies = play_chat("food", *[text] * LEARNER_TURN_COUNT)
    assert len({reply.jp for reply in replies if reply.jp}) == 20


def test_turn_39_winds_up_without_a_question(scripted_partner):
    conversation = Conversation(scripted_partner, create_settings("travel"))
    for _ in range(LEARNER_TURN_COUNT):
        reply = conversation.send_message(conversation.last_reply.hints[0].jp)
    assert reply.jp.endswith("また話しましょう。")
    assert not reply.is_over


def test_state_survives_json(play_chat):
    state = play_chat("food", "寿司です")[-1].state
    assert json.loads(json.dumps(state)) == state


def test_negation_in_an_unrelated_story_is_not_a_no(play_chat):
    story = "昨日、駅まで走ったんですけど、結局間に合いませんでした"
    assert play_chat("food", "寿司です", story)[-1].state["state_name"] == "frequency"


def test_long_reply_that_matches_no_rule_is_acknowledged(play_chat):
    reply = play_chat("pets", "いいえ", "アパートがペット禁止だから、どっちも飼えません")[-1]
    assert reply.jp == "へえ、そうなんですね。犬と猫、どっちが好きですか。"


def test_mishap_gets_sympathy_and_not_praise_of_the_place(play_chat):
    reply = play_chat("travel", "北海道に行きましたけど、飛行機が遅れて、最悪でした")[-1]
    assert reply.jp.startswith("それは大変でしたね。")


def test_another_persons_liking_is_not_the_learners(play_chat):
    assert "犬が好きなんですね" not in play_chat("dreams", "友達は犬が好きです")[-1].jp


def test_new_topic_skips_the_question_that_the_remark_answered(play_chat):
    reply = play_chat("photos", "弟は来月アメリカに行きます")[-1]
    assert reply.jp.endswith("家族とはよく話しますか。")


def test_opinion_on_another_subject_is_not_the_personas_last_answer(play_chat):
    reply = play_chat("pets", "日本の政治についてどう思いますか")[-1]
    assert reply.en.startswith("Hmm, I don't know the answer to that.")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ほんとに？", "本当ですよ。"),
        ("なんで？", "うーん、なんとなくです。"),
        ("日本語が下手ですみません", "大丈夫、ちゃんと伝わっていますよ。"),
    ],
)
def test_aside_gets_its_own_reaction(play_chat, text, expected):
    assert play_chat("food", text)[-1].jp.startswith(expected)
