"""Calls the chat completions endpoint of Ollama, llama.cpp or vLLM."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, TypeVar

import httpx2
from pydantic import BaseModel, Field, ValidationError

from hanaseba.dialogue.partner import PartnerBusyError, PartnerError, PartnerTimeoutError

Output = TypeVar("Output", bound=BaseModel)

_MAX_ATTEMPT_COUNT = 2
# Several times the longest valid reply, so that a model that loops is cut off.
_MAX_OUTPUT_TOKENS = 700
_BUSY_STATUSES = frozenset({HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE})


@dataclass(frozen=True)
class LanguageModelConfig:
    base_url: str
    """Up to and including the version, such as http://localhost:11434/v1."""
    model: str
    api_key: str
    """Empty if the server needs none."""
    timeout_seconds: float


class _ChatMessage(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _ChatMessage


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class LanguageModelClient:
    def __init__(self, config: LanguageModelConfig) -> None:
        self._model = config.model
        self._http_client = httpx2.Client(
            base_url=config.base_url,
            headers={"Authorization": f"Bearer {config.api_key}"} if config.api_key else None,
            timeout=config.timeout_seconds,
        )

    def request_output(self, messages: list[dict[str, str]], output_type: type[Output]) -> Output:
        """Return the model's answer as output_type. An invalid answer is requested once more."""
        schema = output_type.model_json_schema()
        body = {
            "model": self._model,
            "messages": messages,
            "max_tokens": _MAX_OUTPUT_TOKENS,
            "reasoning_effort": "none",
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "output", "schema": _inline_references(schema, schema)},
            },
        }
        last_error = None
        for _ in range(_MAX_ATTEMPT_COUNT):
            try:
                completion = _Completion.model_validate_json(self._post_completion(body))
                return output_type.model_validate_json(completion.choices[0].message.content)
            except ValidationError as error:
                last_error = error
        message = f"The model's output was invalid in {_MAX_ATTEMPT_COUNT} attempts."
        raise PartnerError(message) from last_error

    def _post_completion(self, body: dict[str, Any]) -> bytes:
        try:
            response = self._http_client.post("chat/completions", json=body)
        except httpx2.TimeoutException as error:
            raise PartnerTimeoutError("The model server timed out.") from error
        except httpx2.HTTPError as error:
            raise PartnerError(f"The request to the model server failed: {error}") from error
        if not response.is_success:
            error_type = (
                PartnerBusyError if response.status_code in _BUSY_STATUSES else PartnerError
            )
            raise error_type(f"The model server answered with status {response.status_code}.")
        return response.content


def _inline_references(node: object, root: dict[str, Any]) -> object:
    """Replace each $ref with its definition, because llama.cpp mishandles nested references."""
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return _inline_references(root["$defs"][node["$ref"].rpartition("/")[2]], root)
    return {key: _inline_references(value, root) for key, value in node.items() if key != "$defs"}
