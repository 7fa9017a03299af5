"""The partner that is backed by a language model on the operator's own server."""

import json
import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from hanaseba.dialogue.language_model_client import LanguageModelClient
from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.partner import (
    MAX_TURN_LENGTH,
    Hint,
    PartnerReply,
    PartnerRequest,
    TurnRole,
)
from hanaseba.dialogue.prompts import OPENING_MESSAGE, TRANSLATION_PROMPT, build_system_prompt
from hanaseba.issues import Issue, IssueType
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.kana import extract_kana
from hanaseba.schemas import ApiModel

_MAX_HINT_COUNT = 3
# With 39 turns of history, this keeps the prompt near the 4k-token context that Ollama can have.
_MAX_DUE_WORD_COUNT = 8
# Chinese has no kana and English has no Japanese; ordinary speech is over half kana.
_MIN_KANA_SHARE = 0.25
_ISSUE_CODE = "partner_suggestion"


def _validate_japanese(text: str) -> str:
    letter_count = len(re.findall(r"\w", text))
    if letter_count == 0 or len(extract_kana(text)) < _MIN_KANA_SHARE * letter_count:
        raise ValueError("text is not Japanese")
    return text.strip()


_ShortText = Annotated[str, Field(min_length=1, max_length=MAX_TURN_LENGTH)]


class _HintOutput(ApiModel):
    jp: _ShortText
    en: _ShortText


class _CorrectionOutput(ApiModel):
    span: _ShortText
    suggestion: _ShortText
    note: _ShortText


class _ReplyOutput(ApiModel):
    jp: Annotated[_ShortText, AfterValidator(_validate_japanese)]
    hints: list[_HintOutput]
    completed_goals: list[str]
    corrections: list[_CorrectionOutput]
    is_slow: bool
    is_over: bool


class _TranslationOutput(ApiModel):
    en: str = Field(min_length=1)


class _State(BaseModel):
    completed_goals: list[str] = []


class LanguageModelPartner:
    is_scripted = False

    def __init__(self, library: DialogueLibrary, client: LanguageModelClient) -> None:
        self._library = library
        self._client = client

    def generate_reply(self, request: PartnerRequest) -> PartnerReply:
        output = self._client.request_output(self._build_messages(request), _ReplyOutput)
        state = _State(completed_goals=self._merge_goals(request, output))
        learner_text = request.history[-1].jp if request.history else ""
        return PartnerReply(
            jp=output.jp,
            reading=annotate_text(output.jp).reading,
            en=None,
            is_slow=output.is_slow,
            hints=tuple(
                Hint(hint.jp, annotate_text(hint.jp).reading, hint.en)
                for hint in output.hints[:_MAX_HINT_COUNT]
                if extract_kana(hint.jp)
            ),
            completed_goals=tuple(state.completed_goals),
            issues=tuple(
                _create_issue(correction, learner_text)
                for correction in output.corrections
                if correction.span in learner_text and correction.span != correction.suggestion
            ),
            is_over=output.is_over and bool(request.history) and not request.should_wind_up,
            state=state.model_dump(mode="json"),
        )

    def translate_text(self, jp: str) -> str:
        messages = [
            {"role": "system", "content": TRANSLATION_PROMPT},
            {"role": "user", "content": jp},
        ]
        return self._client.request_output(messages, _TranslationOutput).en

    def _build_messages(self, request: PartnerRequest) -> list[dict[str, str]]:
        # Chat templates need a user message first. Due words go there, as learners can write them.
        opening = OPENING_MESSAGE
        if request.due_words:
            due_words = json.dumps(request.due_words[:_MAX_DUE_WORD_COUNT], ensure_ascii=False)
            opening += f"\nWords to review: {due_words}"
        return [
            {"role": "system", "content": build_system_prompt(self._library, request)},
            {"role": "user", "content": opening},
            *(
                {"role": "user" if turn.role is TurnRole.USER else "assistant", "content": turn.jp}
                for turn in request.history
            ),
        ]

    def _merge_goals(self, request: PartnerRequest, output: _ReplyOutput) -> list[str]:
        """A completed goal stays completed, and a goal that the scenario lacks is dropped."""
        scenario = self._library.scenarios.get(request.settings.scenario_slug)
        if scenario is None or not request.history:
            return []
        completed = {*_State.model_validate(request.state).completed_goals, *output.completed_goals}
        return [goal for goal in scenario.goals if goal in completed]


def _create_issue(correction: _CorrectionOutput, learner_text: str) -> Issue:
    start_offset = learner_text.index(correction.span)
    return Issue(
        type=IssueType.GRAMMAR,
        issue_code=_ISSUE_CODE,
        span=correction.span,
        suggestion=correction.suggestion,
        note=correction.note,
        start_offset=start_offset,
        end_offset=start_offset + len(correction.span),
    )
