"""Turns authored lines into annotated lines with audio keys."""

from sqlalchemy.orm import Session

from hanaseba.catalogue.content import models as content
from hanaseba.catalogue.content.traversal import find_models
from hanaseba.japanese.annotated_text import PitchMora
from hanaseba.japanese.annotation import list_pitch_morae
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.clips import ClipSpec, build_line, register_clips
from hanaseba.media.schemas import Line
from hanaseba.media.scopes import AccessScope


def get_clip_spec(line: content.Line) -> ClipSpec:
    return ClipSpec(line.jp, line.reading, line.accent, line.voice)


def get_headword_line(headword: content.VocabItem, meaning: str) -> content.Line:
    return content.Line(
        jp=headword.word,
        reading=headword.reading,
        accent=headword.accent,
        voice=headword.voice,
        en=meaning,
    )


def get_headword_pitch(headword: content.Headword) -> list[PitchMora]:
    return list_pitch_morae(build_utterance(headword.word, headword.reading, headword.accent))


class LineBuilder:
    """Registers the audio of all the lines in source at once, then builds any of them."""

    def __init__(self, session: Session, source: object, scope: AccessScope) -> None:
        specs = [get_clip_spec(line) for _, line in find_models(source, content.Line)]
        self.clips = register_clips(session, specs, scope=scope)

    def build_line(self, line: content.Line) -> Line:
        if line.accent is not None:
            # Raises AccentError now, not when a learner first plays the line.
            build_utterance(line.jp, line.reading, line.accent)
        spec = get_clip_spec(line)
        return build_line(spec, self.clips[spec], meaning=line.en)
