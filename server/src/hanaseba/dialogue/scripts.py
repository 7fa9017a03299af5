"""Models of the scenario, topic and shared YAML files. See docs/editing-conversations.md."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field

from hanaseba.dialogue.lines import validate_template
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register

END_STATE = "end"
SAME_STATE = "stay"

LineTemplate = Annotated[str, AfterValidator(validate_template)]
# Alternative wordings in order of preference. A single line may be written without the list.
Variants = Annotated[
    list[LineTemplate], BeforeValidator(lambda value: [value] if isinstance(value, str) else value)
]
# Class name to {spellings separated by "/": English}.
WordClasses = dict[str, dict[str, str]]


class ScriptModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Rule(ScriptModel):
    when: str
    say: Variants = []
    goal: str | None = None
    remember: str | None = None
    next: str | None = None


class State(ScriptModel):
    ask: Variants = Field(min_length=1)
    easier: LineTemplate
    hints: Variants = Field(min_length=1)
    replies: list[Rule] = Field(min_length=1)


class ScenarioState(State):
    # If set, the reply that leads to this state can also answer it, and it is then not asked.
    may_be_answered_early: bool = False


class TopicState(State):
    answer: LineTemplate
    asked: str | None = None


class Script(ScriptModel):
    slug: str
    title: str
    words: WordClasses = {}
    intents: dict[str, str] = {}


class Scenario(Script):
    description: str
    role: str
    unit_slug: str = Field(alias="unit")
    level: Level
    # BaseModel inherits a register method from ABCMeta, so the field needs another name.
    speech_register: Register = Field(alias="register")
    voice: Literal["female", "male"]
    goals: dict[str, str] = Field(min_length=3, max_length=3)
    """Goal slug to its English label, in display order."""
    opening: Variants = []
    states: dict[str, ScenarioState] = Field(min_length=1)
    anytime: list[Rule] = []


class Topic(Script):
    keywords: str
    related: list[str]
    states: dict[str, TopicState] = Field(min_length=1)


class Persona(ScriptModel):
    name: str
    voice: Literal["female", "male"]
    description: str
    answers: list[Rule]
    opinions: list[Rule]


class Phrases(ScriptModel):
    """What the partner says to manage the conversation, whatever its subject."""

    greeting: Variants
    topic_change: Variants
    topic_accepted: Variants
    topic_noticed: Variants
    rephrase: Variants
    simplify: Variants
    move_on: Variants
    suggest: Variants
    use_japanese: Variants
    meaning: Variants
    unknown_meaning: Variants
    reading: Variants
    use_dictionary: Variants
    acknowledgement: Variants
    unknown_answer: Variants
    said_before: Variants
    your_turn: Variants
    goodbye: Variants
    chat_wind_up: Variants
    scenario_wind_up: Variants
    wind_up_hints: Variants


class Reactions(ScriptModel):
    """Rules that are shared by all scenarios or all topics."""

    scenario: list[Rule]
    chat_first: list[Rule]
    chat_asides: list[Rule]
    chat: list[Rule]


def get_next_state(states: list[str], current_state: str, rule: Rule) -> str:
    """Return the state that rule leads to: by default the following one, then END_STATE."""
    if rule.next == SAME_STATE:
        return current_state
    return rule.next or [*states, END_STATE][states.index(current_state) + 1]
