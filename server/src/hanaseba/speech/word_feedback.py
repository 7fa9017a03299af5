"""Describes slips and skipped words as issues, and writes them into the transcript."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from hanaseba.issues import Issue, IssueType
from hanaseba.japanese.grouping import group_inflections
from hanaseba.japanese.kana import to_hiragana, to_katakana
from hanaseba.japanese.utterance import Mora, Utterance
from hanaseba.japanese.words import Word
from hanaseba.speech.alignment import Alignment
from hanaseba.speech.edits import Edit, EditKind
from hanaseba.speech.mora_feedback import SpokenMora
from hanaseba.speech.notes import write_note
from hanaseba.speech.timeline import Timeline

ISSUE_CODES = {
    EditKind.CONSONANT: "consonant",
    EditKind.VOWEL: "vowel",
    EditKind.OTHER_MORA: "sound",
    EditKind.DROPPED_MORA: "dropped_sound",
    EditKind.ADDED_MORA: "added_sound",
    EditKind.DROPPED_NASAL: "moraic_nasal",
    EditKind.ADDED_NASAL: "moraic_nasal",
    EditKind.DROPPED_GEMINATE: "geminate",
    EditKind.ADDED_GEMINATE: "geminate",
    EditKind.SHORTENED_VOWEL: "long_vowel",
    EditKind.LENGTHENED_VOWEL: "long_vowel",
    EditKind.SPLIT_GLIDE: "contracted_sound",
    EditKind.MERGED_GLIDE: "contracted_sound",
    EditKind.WRONG_PARTICLE: "particle",
    EditKind.DROPPED_PARTICLE: "particle",
}


@dataclass(frozen=True)
class SpokenWord:
    """A word with its affixes and inflections, or a punctuation mark, which has no morae."""

    surface: str
    start_offset: int
    end_offset: int
    morae: Sequence[SpokenMora]

    @property
    def expected_kana(self) -> str:
        return self._match_script("".join(mora.kana for mora in self.morae))

    @property
    def spoken_kana(self) -> str:
        return self._match_script("".join(mora.recognised_kana for mora in self.morae))

    def _match_script(self, kana: str) -> str:
        is_katakana = to_hiragana(self.surface) != self.surface == to_katakana(self.surface)
        return to_katakana(kana) if is_katakana else kana


def list_spoken_words(utterance: Utterance, morae: Sequence[SpokenMora]) -> list[SpokenWord]:
    morae_by_offset = {
        offset: list(run)
        for offset, run in groupby(
            morae, key=lambda spoken: utterance.words[spoken.mora.word_index].start_offset
        )
    }
    words = [
        SpokenWord(
            "".join(word.surface for word in group),
            group[0].start_offset,
            group[-1].end_offset,
            [mora for word in group for mora in morae_by_offset.get(word.start_offset, [])],
        )
        for group in _join_affixes(group_inflections(utterance.words))
    ]
    return [part for word in words for part in _split_by_phrase(word)]


def _join_affixes(groups: Sequence[list[Word]]) -> list[list[Word]]:
    """The tokenizer splits おばあさん into three, but a learner knows it as one word."""
    joined = list(groups[:1])
    for group in groups[1:]:
        previous, word = joined[-1][-1], group[0]
        is_affixed = previous.part_of_speech == "接頭辞" or word.part_of_speech == "接尾辞"
        if is_affixed and previous.reading and word.reading:
            joined[-1] = [*joined[-1], *group]
        else:
            joined.append(group)
    return joined


def _split_by_phrase(word: SpokenWord) -> list[SpokenWord]:
    """The tokenizer keeps おはようございます whole, but an issue reads better on おはよう alone."""
    if not word.morae or word.surface != word.expected_kana:
        return [word]
    parts = []
    offset = word.start_offset
    for _, run in groupby(word.morae, key=lambda spoken: spoken.mora.phrase_index):
        morae = list(run)
        end_offset = offset + sum(len(spoken.kana) for spoken in morae)
        surface = word.surface[offset - word.start_offset : end_offset - word.start_offset]
        parts.append(SpokenWord(surface, offset, end_offset, morae))
        offset = end_offset
    return parts


def find_word_index(words: Sequence[SpokenWord], mora: Mora) -> int:
    """Return the index of the word that has mora. Equal morae can occur in several words."""
    return next(i for i, word in enumerate(words) if any(it.mora is mora for it in word.morae))


def write_transcript(words: Sequence[SpokenWord]) -> str:
    """Return the target text, with each word that differed in kana as it was said."""
    return "".join(
        word.surface if word.spoken_kana == word.expected_kana else word.spoken_kana
        for word in words
    )


def describe_slips(
    slips: Sequence[Edit], alignment: Alignment, words: Sequence[SpokenWord], timeline: Timeline
) -> list[Issue]:
    """Return the distinct issues: the same slip twice in one word gives two equal ones."""
    issues = [describe_slip(slip, alignment, words, timeline) for slip in slips]
    return [issue for index, issue in enumerate(issues) if issue not in issues[:index]]


def describe_slip(
    slip: Edit, alignment: Alignment, words: Sequence[SpokenWord], timeline: Timeline
) -> Issue:
    start = find_word_index(words, alignment.morae[slip.position].mora)
    end = find_word_index(words, alignment.morae[slip.end - 1].mora) + 1
    # A missing particle has no text or sound of its own, so it is shown with the word before it.
    if slip.kind == EditKind.DROPPED_PARTICLE:
        start = max((index for index in range(start) if words[index].morae), default=start)
    code = ISSUE_CODES[slip.kind]
    issue_type = IssueType.GRAMMAR if code == "particle" else IssueType.PRONUNCIATION
    note = write_note(slip, alignment.morae)
    return build_issue(issue_type, code, note, words[start:end], timeline)


def describe_skipped_words(
    alignment: Alignment, words: Sequence[SpokenWord], timeline: Timeline
) -> list[Issue]:
    aligned_words = {aligned.mora.word_index for aligned in alignment.morae}
    pronounced = [word for word in words if word.morae]
    issues = []
    for is_skipped, group in groupby(
        pronounced, key=lambda word: any(m.mora.word_index not in aligned_words for m in word.morae)
    ):
        run = list(group)
        if not is_skipped:
            continue
        if run[-1] is pronounced[-1] and run[-1].morae[-1].mora.word_index not in aligned_words:
            code, note = "unfinished_sentence", "The end was missing. Keep going to the last beat."
        else:
            code, note = "skipped_word", "We didn’t hear this part. Listen again, then put it in."
        issues.append(build_issue(IssueType.PRONUNCIATION, code, note, run, timeline))
    return issues


def build_issue(
    issue_type: IssueType, code: str, note: str, words: Sequence[SpokenWord], timeline: Timeline
) -> Issue:
    morae = [mora for word in words for mora in word.morae]
    return Issue(
        type=issue_type,
        issue_code=code,
        span="".join(word.spoken_kana for word in words),
        suggestion="".join(word.expected_kana for word in words),
        note=note,
        start_offset=words[0].start_offset,
        end_offset=words[-1].end_offset,
        start_seconds=timeline.get_seconds(morae[0].start_frame),
        end_seconds=timeline.get_seconds(morae[-1].end_frame),
    )
