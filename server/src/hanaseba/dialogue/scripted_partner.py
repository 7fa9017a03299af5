"""The built-in partner: an interpreter of the scenario and topic scripts."""

from collections.abc import Iterator

from hanaseba.dialogue.free_chat import FreeChat
from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.lines import Line, join_lines, parse_japanese, render_sample
from hanaseba.dialogue.message import parse_message
from hanaseba.dialogue.partner import (
    FREE_CHAT_SLUG,
    Hint,
    PartnerError,
    PartnerReply,
    PartnerRequest,
)
from hanaseba.dialogue.patterns import Matcher, iterate_terms
from hanaseba.dialogue.relevance import Vocabulary, build_vocabulary
from hanaseba.dialogue.repair import answer_repair_request
from hanaseba.dialogue.role_play import RolePlay
from hanaseba.dialogue.scripts import Scenario, Topic
from hanaseba.dialogue.slots import compile_words, find_mentions
from hanaseba.dialogue.turn import Memory, Turn
from hanaseba.japanese.register import Register


class ScriptedPartner:
    is_scripted = True

    def __init__(self, library: DialogueLibrary) -> None:
        self._library = library
        self._shared_words = compile_words(library.words)
        self._vocabularies: dict[str, Vocabulary] = {}

    def generate_reply(self, request: PartnerRequest) -> PartnerReply:
        turn = Turn(self._library, request, Memory.model_validate(request.state))
        flow = self._create_flow(turn)
        if not self._has_current_state(turn.memory):
            flow.open_conversation()
        else:
            matcher = self.create_matcher(request.history[-1].jp, flow.script, turn.memory.question)
            if request.should_wind_up or not answer_repair_request(turn, matcher, flow.state):
                flow.answer_message(matcher)
        if turn.is_over:
            hints = []
        elif request.should_wind_up:
            flow.wind_up()
            hints = list(turn.render_variants(self._library.phrases.wind_up_hints, {}).values())
        else:
            hints = turn.render_hints(flow.state)
        return _build_reply(turn, hints)

    def translate_text(self, jp: str) -> str:
        raise PartnerError("The built-in partner only has translations of its own replies.")

    def create_matcher(self, text: str, script: Scenario | Topic, question: str) -> Matcher:
        message = parse_message(text)
        words = [*compile_words(script.words), *self._shared_words]
        intents = self._library.intents | script.intents
        if script.slug not in self._vocabularies:
            self._vocabularies[script.slug] = build_vocabulary(_iterate_texts(script))
        vocabulary = self._vocabularies[script.slug]
        mentions = find_mentions(message, words, question, vocabulary)
        return Matcher(message, mentions, intents, question, vocabulary)

    def _create_flow(self, turn: Turn) -> FreeChat | RolePlay:
        slug = turn.request.settings.scenario_slug
        if slug == FREE_CHAT_SLUG:
            return FreeChat(turn)
        return RolePlay(turn, self._library.scenarios[slug])

    def _has_current_state(self, memory: Memory) -> bool:
        """False at the opening, and when the script was edited while the session was open."""
        slug = memory.script_slug
        script = self._library.scenarios.get(slug) or self._library.topics.get(slug)
        return script is not None and memory.state_name in script.states


def _iterate_texts(script: Scenario | Topic) -> Iterator[str]:
    """Yield the Japanese of the questions, hints and keywords of script."""
    patterns = []
    if isinstance(script, Topic):
        patterns = [script.keywords, *(state.asked or "" for state in script.states.values())]
    for state in script.states.values():
        patterns += [rule.when for rule in state.replies]
        for template in [*state.ask, state.easier, *state.hints]:
            yield render_sample(template, Register.POLITE).jp
    for term in iterate_terms(" ".join(patterns)):
        if not term.slot_name and not term.is_intent:
            yield parse_japanese(term.body, "").jp


def _build_reply(turn: Turn, hints: list[Line]) -> PartnerReply:
    line = turn.memory.last_reply = join_lines(turn.lines)
    return PartnerReply(
        jp=line.jp,
        reading=line.build_reading(),
        en=line.en,
        is_slow=turn.is_slow,
        hints=tuple(Hint(hint.jp, hint.build_reading(), hint.en) for hint in hints),
        completed_goals=tuple(turn.memory.completed_goals),
        issues=(),
        is_over=turn.is_over,
        state=turn.memory.model_dump(mode="json"),
    )
