import pytest

from hanaseba.dialogue.partner import HistoryTurn, PartnerRequest, SessionSettings, TurnRole
from hanaseba.japanese.kana import to_hiragana
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register

CAFE_ORDER = ("コーヒーください", "店内で", "お願いします", "プリンにします", "カードで")
LINES_BEFORE_ALLERGY = ("熱があります", "昨日からです", "はい")


def test_each_unit_has_a_scenario(library):
    assert len({scenario.unit_slug for scenario in library.scenarios.values()}) == 18


def test_order_is_confirmed_with_its_count(play_scenario):
    reply = play_scenario("cafe-order", "こーひーをふたつください")[-1]
    assert reply.jp == "コーヒー2つですね。店内ですか、お持ち帰りですか。"


@pytest.mark.parametrize(
    ("name", "reading"), [("Sam", "さむ"), ("Ben", "べん"), ("Kate", "けいと"), ("John", "じょん")]
)
def test_name_in_latin_letters_is_not_spelled_out(play_scenario, name, reading):
    reply = play_scenario("first-meeting", f"{name}です。")[-1]
    assert to_hiragana(reply.reading).startswith(f"{reading}さんですね。")


def test_reply_has_a_reading_and_a_translation(play_scenario):
    opening = play_scenario("cafe-order")[0]
    assert (opening.reading, opening.en) == (
        "いらっしゃいませ。おのみものはなににしますか。",
        "Welcome. What would you like to drink?",
    )


def test_accepting_the_cake_leads_to_the_complication(play_scenario):
    assert "売り切れ" in play_scenario("cafe-order", *CAFE_ORDER[:3])[-1].jp


def test_last_reply_completes_all_goals_and_ends_the_talk(play_scenario):
    reply = play_scenario("cafe-order", *CAFE_ORDER)[-1]
    assert (reply.completed_goals, reply.is_over) == (("drink", "cake", "pay"), True)


def test_asking_the_price_does_not_order_the_drink(play_scenario):
    reply = play_scenario("cafe-order", "コーヒーはいくらですか")[-1]
    assert (reply.jp[:9], reply.completed_goals) == ("飲み物は400円、", ())


def test_answer_and_side_question_are_taken_in_the_learners_order(play_scenario):
    reply = play_scenario("cafe-order", "コーヒーをください。いくらですか")[-1]
    assert reply.jp.startswith("コーヒーですね。飲み物は400円、")


def test_changed_order_replaces_the_earlier_one(play_scenario):
    lines = "コーヒーをください", "あ、やっぱり紅茶にします", "ここで", "けっこうです", "現金で"
    assert "紅茶、すぐにご用意します" in play_scenario("cafe-order", *lines)[-1].jp


def test_question_that_was_answered_early_is_not_asked(play_scenario):
    reply = play_scenario("phone-reservation", "金曜日の7時に4人でお願いします")[-1]
    assert reply.jp.startswith("金曜日ですね。4人ですね。申し訳ございません、7時は満席でして。")


def test_state_of_a_removed_script_state_restarts_the_scenario(scripted_partner):
    request = PartnerRequest(
        SessionSettings("cafe-order", Register.POLITE, Level.BEGINNER),
        (HistoryTurn(TurnRole.USER, "はい"),),
        state={"script_slug": "cafe-order", "state_name": "removed"},
    )
    assert scripted_partner.generate_reply(request).jp.startswith("いらっしゃいませ。")


@pytest.mark.parametrize("text", ["誕生日は十二月三日です", "3月15日です", "先週の火曜日です"])
def test_date_is_not_an_allergy(play_scenario, text):
    reply = play_scenario("at-the-clinic", *LINES_BEFORE_ALLERGY, text)[-1]
    assert reply.state["state_name"] == "allergy"


def test_question_to_the_doctor_is_not_an_allergy(play_scenario):
    lines = *LINES_BEFORE_ALLERGY, "副作用はありませんか"
    assert play_scenario("at-the-clinic", *lines)[-1].jp.startswith("少し眠くなることがあります。")


def test_food_that_cannot_be_eaten_is_an_allergy(play_scenario):
    lines = *LINES_BEFORE_ALLERGY, "薬は大丈夫ですが、えびが食べられません"
    assert play_scenario("at-the-clinic", *lines)[-1].jp.startswith("えびですね。")


def test_each_of_two_side_questions_is_answered(play_scenario):
    reply = play_scenario("cafe-order", "トイレはどこですか。あと、値段を教えてください")[-1]
    assert reply.jp.startswith("お手洗いは奥の右側です。飲み物は400円、")


def test_side_question_without_an_answer_is_admitted(play_scenario):
    reply = play_scenario("cafe-order", "郵便局はどこですか")[-1]
    assert reply.jp.startswith("すみません、それはちょっとわかりません。")


def test_refusing_one_of_two_offers_does_not_end_the_call(play_scenario):
    reply = play_scenario("phone-reservation", "金曜日の7時に4人", "カウンターはちょっと…")[-1]

    assert not reply.is_over


@pytest.mark.parametrize(
    "text",
    [
        "予報によると、週末の天気は荒れるみたいなんです",
        "最近は忙しくて、映画館にも全然行けていません",
    ],
)
def test_long_unrelated_remark_is_not_an_answer(play_scenario, text):
    reply = play_scenario("at-the-clinic", *LINES_BEFORE_ALLERGY, text)[-1]
    assert reply.state["state_name"] == "allergy"
