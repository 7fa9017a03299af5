import pytest

from hanaseba.dialogue.conversation import Conversation
from hanaseba.dialogue.library import load_dialogue_library
from hanaseba.dialogue.partner import FREE_CHAT_SLUG, SessionSettings
from hanaseba.dialogue.scripted_partner import ScriptedPartner
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.settings import CONTENT_DIRECTORY


@pytest.fixture(scope="session")
def library():
    return load_dialogue_library(CONTENT_DIRECTORY)


@pytest.fixture(scope="session")
def scripted_partner(library):
    return ScriptedPartner(library)


@pytest.fixture
def play_scenario(library, scripted_partner):
    """Send lines in a new scenario session, and return the opening and the replies."""

    def play(slug, *lines):
        scenario = library.scenarios[slug]
        settings = SessionSettings(slug, scenario.speech_register, scenario.level)
        return send_lines(Conversation(scripted_partner, settings), lines)

    return play


@pytest.fixture
def play_chat(scripted_partner):
    """Send lines in a new free chat, and return the opening and the replies."""

    def play(topic_slug, *lines, register=Register.POLITE):
        settings = SessionSettings(FREE_CHAT_SLUG, register, Level.ELEMENTARY, topic_slug)
        return send_lines(Conversation(scripted_partner, settings), lines)

    return play


def send_lines(conversation, lines):
    return [conversation.last_reply, *(conversation.send_message(line) for line in lines)]
