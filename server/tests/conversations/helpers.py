from uuid import uuid4

from hanaseba.dialogue.partner import Hint, PartnerReply

FREE_SCENARIO = "first-meeting"
PAID_SCENARIO = "cafe-order"


class ModelPartner:
    """Behaves as the language-model partner does: no translation, and no end of its own."""

    is_scripted = False

    def __init__(self):
        self.requests = []
        self.translation_count = 0
        self.before_reply = lambda: None

    def generate_reply(self, request):
        self.requests.append(request)
        self.before_reply()
        hints = (
            Hint("はい。", "はい。", "Yes."),
            Hint("そうですね。", "そうですね。", "That's right."),
        )
        return PartnerReply("いいですね。", "いいですね。", None, False, hints, (), (), False, {})

    def translate_text(self, jp):
        self.translation_count += 1
        return "Nice."


def post_session(learner, scenario=FREE_SCENARIO, **fields):
    return learner.post("/sessions", json={"id": str(uuid4()), "scenario": scenario, **fields})


def start_session(learner, scenario=FREE_SCENARIO, **fields):
    return post_session(learner, scenario, **fields).raise_for_status().json()["id"]


def post_turn(learner, session_id, jp="はい。", **fields):
    body = {"id": str(uuid4()), "jp": jp, **fields}
    return learner.post(f"/sessions/{session_id}/turns", json=body)


def send_turns(learner, session_id, *lines):
    """Return the session after the last of lines."""
    return [post_turn(learner, session_id, line).raise_for_status() for line in lines][-1].json()


def get_turn_count(learner, session_id):
    return len(learner.get(f"/sessions/{session_id}").json()["turns"])
