"""Loads the scenarios, topics and shared dialogue files."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from hanaseba.catalogue.content.faults import ContentError, ContentFault
from hanaseba.catalogue.content.yaml_files import read_yaml_file
from hanaseba.dialogue.scripts import Persona, Phrases, Reactions, Scenario, Topic, WordClasses

ContentT = TypeVar("ContentT")
ScriptT = TypeVar("ScriptT", Scenario, Topic)


@dataclass(frozen=True)
class DialogueLibrary:
    scenarios: dict[str, Scenario]
    """By slug, in the order of the file names."""
    topics: dict[str, Topic]
    files_by_slug: dict[str, str]
    """The file of each scenario and topic, relative to the content directory."""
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
    """Raise ContentError with the faults of the first file that does not follow the format."""

    def read_shared_file(name: str, content_type: type[ContentT]) -> ContentT:
        path = content_directory / "dialogue" / name
        return read_yaml_file(content_directory, path, TypeAdapter(content_type))

    files_by_slug: dict[str, str] = {}
    return DialogueLibrary(
        scenarios=_read_scripts(content_directory, "scenarios", Scenario, files_by_slug),
        topics=_read_scripts(content_directory, "topics", Topic, files_by_slug),
        files_by_slug=files_by_slug,
        words=read_shared_file("words.yaml", WordClasses),
        intents=read_shared_file("intents.yaml", dict[str, str]),
        phrases=read_shared_file("phrases.yaml", Phrases),
        reactions=read_shared_file("reactions.yaml", Reactions),
        persona=read_shared_file("persona.yaml", Persona),
    )


def _read_scripts(
    content_directory: Path, subdirectory: str, model: type[ScriptT], files_by_slug: dict[str, str]
) -> dict[str, ScriptT]:
    """Return the scripts of subdirectory by slug, and add their files to files_by_slug."""
    scripts = {}
    for path in sorted((content_directory / subdirectory).glob("*.yaml")):
        script = read_yaml_file(content_directory, path, TypeAdapter(model))
        file = f"{subdirectory}/{path.name}"
        if script.slug in files_by_slug:
            message = f"{script.slug!r} is also the slug of {files_by_slug[script.slug]}"
            raise ContentError([ContentFault(file=file, field="slug", message=message)])
        files_by_slug[script.slug] = file
        scripts[script.slug] = script
    return scripts
