"""Loads the scenarios, topics and shared dialogue files."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

from hanaseba.dialogue.scripts import Persona, Phrases, Reactions, Scenario, Topic, WordClasses

Content = TypeVar("Content")

DEFAULT_CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"


class DialogueContentError(ValueError):
    """A dialogue file is missing or does not follow the format."""


@dataclass(frozen=True)
class DialogueLibrary:
    scenarios: dict[str, Scenario]
    """By slug, in the order of the file names."""
    topics: dict[str, Topic]
    words: WordClasses
    intents: dict[str, str]
    phrases: Phrases
    reactions: Reactions
    persona: Persona

    def get_topic(self, topic_slug: str | None) -> Topic:
        if topic_slug not in self.topics:
            raise ValueError(f"topic_slug {topic_slug!r} is not a known topic")
        return self.topics[topic_slug]

    def get_topic_of_day(self, local_date: date) -> Topic:
        """Return the topic for the learner's local_date. All topics come up before one repeats."""
        topics = list(self.topics.values())
        return topics[local_date.toordinal() % len(topics)]


def load_dialogue_library(content_directory: Path) -> DialogueLibrary:
    shared_directory = content_directory / "dialogue"
    return DialogueLibrary(
        scenarios=_load_scripts(content_directory / "scenarios", Scenario),
        topics=_load_scripts(content_directory / "topics", Topic),
        words=_load_file(shared_directory / "words.yaml", WordClasses),
        intents=_load_file(shared_directory / "intents.yaml", dict[str, str]),
        phrases=_load_file(shared_directory / "phrases.yaml", Phrases),
        reactions=_load_file(shared_directory / "reactions.yaml", Reactions),
        persona=_load_file(shared_directory / "persona.yaml", Persona),
    )


def _load_scripts(directory: Path, model: type[Scenario] | type[Topic]) -> dict[str, Any]:
    scripts: dict[str, Scenario | Topic] = {}
    for path in sorted(directory.glob("*.yaml")):
        script: Scenario | Topic = _load_file(path, model)
        if script.slug in scripts:
            raise DialogueContentError(f"{path}: duplicate slug {script.slug!r}")
        scripts[script.slug] = script
    return scripts


def _load_file(path: Path, content_type: type[Content]) -> Content:
    try:
        # The base loader reads every scalar as a string, so the intents yes and no stay words.
        document = yaml.load(path.read_bytes(), Loader=yaml.CBaseLoader)
        return TypeAdapter(content_type).validate_python(document)
    except (OSError, yaml.YAMLError, ValidationError) as error:
        raise DialogueContentError(f"{path}: {error}") from error
