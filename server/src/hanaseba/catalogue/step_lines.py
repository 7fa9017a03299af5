from collections.abc import Sequence

from hanaseba.catalogue.schemas import GrammarStep, SpeakStep, Step
from hanaseba.media.schemas import Line


def list_step_lines(steps: Sequence[Step]) -> list[Line]:
    """Return the sentences that are written for the learner to say: answers and examples."""
    lines: list[Line] = []
    for step in steps:
        if isinstance(step, SpeakStep):
            lines += step.answers
        elif isinstance(step, GrammarStep):
            lines += step.examples
    return lines
