"""What kind of answer the partner's own question invites."""

import re

from hanaseba.japanese.tokenizer import tokenize_text

_CHOICES = re.compile("どっち|どちらが|？.+？$|か[、。].+か。$")
_PLACE_INTERROGATIVE = re.compile("どこ|どちら(?:から|まで)|出身")
_INTERROGATIVE = re.compile("どちら|どんな|どこ|どの|どう|いつ[^もか]|誰[とが]|何[^かも]|は？$")


def offers_choices(question: str) -> bool:
    return _CHOICES.search(question) is not None


def asks_for_place(question: str) -> bool:
    return _PLACE_INTERROGATIVE.search(question) is not None


def asks_about_past(question: str) -> bool:
    return any(token.normalised_form == "た" for token in tokenize_text(question))


def is_polar_question(question: str) -> bool:
    """Return whether yes or no answers question."""
    is_open = offers_choices(question) or _INTERROGATIVE.search(question) is not None
    return question.endswith(("？", "か。")) and not is_open


def find_predicate(question: str) -> str | None:
    """Return the last verb or adjective of a polar question, other than the いる of ている."""
    if not is_polar_question(question):
        return None
    predicate = None
    previous_surface = ""
    for token in tokenize_text(question):
        is_predicate = token.part_of_speech in {"動詞", "形容詞", "形状詞"}
        if is_predicate and previous_surface not in {"て", "で"} and token.lemma != "ない":
            predicate = token.lemma
        previous_surface = token.surface
    return predicate
