"""Runs the audio checks over the content directory."""

from collections.abc import Iterator, Sequence
from itertools import combinations, product
from pathlib import Path

from tqdm import tqdm

from hanaseba.catalogue.content.audio_checks import (
    MIN_AUDIBLE_SEMITONES,
    LineAssessment,
    assess_line,
    measure_pitch_contrast,
    synthesise_line,
)
from hanaseba.catalogue.content.faults import ContentFault
from hanaseba.catalogue.content.listening import (
    ListeningDrill,
    get_drill_file,
    get_spoken_line,
    load_drill,
)
from hanaseba.catalogue.content.models import Line
from hanaseba.catalogue.content.spoken_lines import SpokenLine
from hanaseba.speech.analyser import SpeechAnalyser
from hanaseba.speech.synthesis import Synthesiser, Voice


class AudioChecker:
    """Assesses each distinct sound once, however often it occurs in the content."""

    def __init__(self, synthesiser: Synthesiser, analyser: SpeechAnalyser) -> None:
        self._synthesiser = synthesiser
        self._analyser = analyser
        self._assessments: dict[tuple[str | None, ...], LineAssessment] = {}

    @property
    def assessments(self) -> list[LineAssessment]:
        return list(self._assessments.values())

    def check_lines(self, spoken_lines: Sequence[SpokenLine]) -> Iterator[ContentFault]:
        for spoken in tqdm(spoken_lines, desc="Checking audio", unit="line"):
            try:
                messages = list(self._assess_line(spoken.line).describe_faults())
            except ValueError as error:
                messages = [str(error)]
            for message in messages:
                yield ContentFault(file=spoken.file, field=spoken.field, message=message)

    def check_pitch_pairs(self, content_directory: Path) -> Iterator[ContentFault]:
        drill = ListeningDrill.PITCH_ACCENT
        for (index, item), voice in product(enumerate(load_drill(content_directory, drill)), Voice):
            lines = [get_spoken_line(drill, option, voice) for option in item.options]
            for first, second in combinations(map(self._assess_line, lines), 2):
                contrast = measure_pitch_contrast(first.analysis, second.analysis)
                if contrast < MIN_AUDIBLE_SEMITONES:
                    message = (
                        f"「{first.line.jp}」 and 「{second.line.jp}」 ({voice}) differ by "
                        f"{contrast:.1f} semitones, under {MIN_AUDIBLE_SEMITONES}; remove the pair"
                    )
                    yield ContentFault(
                        file=get_drill_file(drill), field=f"[{index}]", message=message
                    )

    def _assess_line(self, line: Line) -> LineAssessment:
        key = (line.jp, line.reading, line.accent, line.voice)
        if key not in self._assessments:
            samples = synthesise_line(self._synthesiser, line)
            self._assessments[key] = assess_line(self._analyser, line, samples)
        return self._assessments[key]
