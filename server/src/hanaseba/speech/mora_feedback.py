"""Builds the mora strip: every target mora and every added one, with its verdict and timing."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import zip_longest

from hanaseba.japanese.kana import to_katakana
from hanaseba.japanese.utterance import Mora
from hanaseba.speech.alignment import Alignment
from hanaseba.speech.analysis import MoraVerdict
from hanaseba.speech.edits import Edit, EditKind
from hanaseba.speech.notes import spell_replacement


@dataclass(frozen=True)
class SpokenMora:
    """An inserted mora has no kana, and takes the word, phrase and pitch of the mora before it."""

    mora: Mora
    kana: str
    recognised_kana: str
    start_frame: float
    end_frame: float

    @property
    def verdict(self) -> MoraVerdict:
        if not self.kana:
            return MoraVerdict.INSERTED
        if not self.recognised_kana:
            return MoraVerdict.DELETED
        return MoraVerdict.CORRECT if self.kana == self.recognised_kana else MoraVerdict.SUBSTITUTED


def list_spoken_morae(alignment: Alignment, slips: Sequence[Edit]) -> list[SpokenMora]:
    """Return the morae in order. One that was not said has no duration."""
    cells = [
        [SpokenMora(it.mora, it.mora.kana, it.mora.kana, it.start_frame, it.end_frame)]
        for it in alignment.morae
    ]
    for slip in slips:
        _apply_slip(cells, slip)
    cells_by_index = {it.index: cell for it, cell in zip(alignment.morae, cells, strict=True)}
    spoken: list[SpokenMora] = []
    for index, mora in enumerate(alignment.utterance.morae):
        frame = spoken[-1].end_frame if spoken else alignment.morae[0].start_frame
        spoken += cells_by_index.get(index, [SpokenMora(mora, mora.kana, "", frame, frame)])
    return spoken


def _apply_slip(cells: list[list[SpokenMora]], slip: Edit) -> None:
    """Rewrite the slip's morae, and share their time among the morae that were really said."""
    first = max(slip.position - 1, 0) if not slip.replacement else slip.position
    # The silence of an added っ was aligned to the consonant after it.
    end = slip.end + 1 if slip.kind == EditKind.ADDED_GEMINATE else slip.end
    start_frame, end_frame = cells[first][0].start_frame, cells[end - 1][-1].end_frame

    for position, kana in zip_longest(range(slip.start, slip.end), spell_replacement(slip)):
        if position is None:
            cell = cells[slip.end - 1]
            cell.append(replace(cell[-1], kana="", recognised_kana=kana))
        else:
            target = cells[position][0]
            # The particle は said as "ha" would otherwise look the same as its target.
            spelling = to_katakana(kana) if kana == target.kana else kana or ""
            cells[position][0] = replace(target, recognised_kana=spelling)

    spoken_count = sum(bool(it.recognised_kana) for cell in cells[first:end] for it in cell)
    length = (end_frame - start_frame) / max(spoken_count, 1)
    frame = start_frame
    for cell in cells[first:end]:
        for offset, it in enumerate(cell):
            next_frame = frame + length if it.recognised_kana else frame
            cell[offset] = replace(it, start_frame=frame, end_frame=next_frame)
            frame = next_frame
