"""A session that is kept in memory, for the `chat` command, tests and benchmarks."""

from dataclasses import replace

from hanaseba.dialogue.partner import (
    ConversationPartner,
    HistoryTurn,
    PartnerReply,
    PartnerRequest,
    SessionSettings,
    TurnRole,
)


class Conversation:
    def __init__(self, partner: ConversationPartner, settings: SessionSettings) -> None:
        self._partner = partner
        self._request = PartnerRequest(settings)
        self.last_reply = partner.generate_reply(self._request)

    @property
    def is_wound_up(self) -> bool:
        """Whether the partner has had its last turn under the cap."""
        return self._request.should_wind_up

    def send_message(self, text: str) -> PartnerReply:
        turns = HistoryTurn(TurnRole.AI, self.last_reply.jp), HistoryTurn(TurnRole.USER, text)
        history = self._request.history + turns
        request = replace(self._request, history=history, state=self.last_reply.state)
        self.last_reply = self._partner.generate_reply(request)
        self._request = request
        return self.last_reply
