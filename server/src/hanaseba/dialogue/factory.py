"""Chooses the conversation partner from the environment."""

from pydantic import SecretStr

from hanaseba.dialogue.language_model_client import LanguageModelClient, LanguageModelConfig
from hanaseba.dialogue.language_model_partner import LanguageModelPartner
from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.partner import ConversationPartner
from hanaseba.dialogue.scripted_partner import ScriptedPartner
from hanaseba.settings import EnvironmentSettings


class PartnerSettings(EnvironmentSettings):
    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr = SecretStr("")
    # Both attempts fit within the 15 s that the app waits.
    llm_timeout_seconds: float = 7.0


def create_partner(library: DialogueLibrary, settings: PartnerSettings) -> ConversationPartner:
    """Return the language-model partner if one is configured, and otherwise the built-in one."""
    if settings.llm_base_url is None and settings.llm_model is None:
        return ScriptedPartner(library)
    if settings.llm_base_url is None or settings.llm_model is None:
        raise ValueError("Set both HANASEBA_LLM_BASE_URL and HANASEBA_LLM_MODEL, or neither.")
    config = LanguageModelConfig(
        base_url=settings.llm_base_url,
        model=settings.llm_model,
        api_key=settings.llm_api_key.get_secret_value(),
        timeout_seconds=settings.llm_timeout_seconds,
    )
    return LanguageModelPartner(library, LanguageModelClient(config))
