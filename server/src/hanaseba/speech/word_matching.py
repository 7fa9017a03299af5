"""Decides which reading of each word was said, and which words were skipped."""

from contextlib import suppress
from dataclasses import dataclass
from itertools import chain, groupby

from hanaseba.japanese.kana import split_morae, to_hiragana
from hanaseba.japanese.pronunciation import convert_to_phones
from hanaseba.japanese.readings import list_alternative_readings
from hanaseba.japanese.utterance import ReadingError, Utterance, build_utterance
from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.search import Option, Phones, Trellis, build_lattice

# More than anyone says in the longest recording. Search memory grows with it.
MAX_TARGET_CHARACTERS = 600

_ALTERNATIVE_READING_PENALTY = 2.0
# Well below the cost of forcing a mora that was not said. With these penalties 1% of the fit
# split's correct sentences lose a word.
_SKIP_PENALTY_PER_MORA = 8.0
_SKIP_PENALTY_PER_WORD = 4.0
# A target of one word is likelier to be mispronounced than to be left out.
_SKIP_PENALTY_FOR_LONE_WORD = 16.0


class TargetError(ValueError):
    """The target text is too long, or has nothing to pronounce."""


@dataclass(frozen=True)
class WordMatch:
    utterance: Utterance
    spoken_mora_indices: list[int]
    search_score: float


def match_words(trellis: Trellis, target: SpeechTarget) -> WordMatch:
    if len(target.text) > MAX_TARGET_CHARACTERS:
        raise TargetError(f"target text is longer than {MAX_TARGET_CHARACTERS} characters")
    utterance = build_utterance(target.text, target.reading, target.accent)
    if not any(_list_word_phones(utterance)):
        raise TargetError(f"target text {target.text!r} has nothing to pronounce")
    if not target.reading and not target.accent:
        utterance = _choose_readings(trellis, utterance)
    is_lone_word = len({mora.word_index for mora in utterance.morae}) == 1
    word_penalty = _SKIP_PENALTY_FOR_LONE_WORD if is_lone_word else _SKIP_PENALTY_PER_WORD
    slots = [
        [
            Option(phones),
            Option((), word_penalty + _SKIP_PENALTY_PER_MORA * len(split_morae(word.reading))),
        ]
        for word, phones in zip(utterance.words, _list_word_phones(utterance), strict=True)
    ]
    lattice = build_lattice(trellis, slots)
    is_word_spoken = [bool(lattice.choose_option(index).phones) for index in range(len(slots))]
    return WordMatch(utterance, _list_spoken_morae(utterance, is_word_spoken), lattice.best_score)


def _list_word_phones(utterance: Utterance) -> list[Phones]:
    phones = convert_to_phones([mora.pronunciation for mora in utterance.morae])
    return [
        tuple(chain(*phones[word.start_mora_index : word.end_mora_index]))
        for word in utterance.words
    ]


def _choose_readings(trellis: Trellis, utterance: Utterance) -> Utterance:
    """Return utterance with the readings that fit the audio, as わたくし or わたし for 私."""
    readings_by_word = [
        {
            Option(phones): word.reading,
            **{
                Option(
                    tuple(chain(*convert_to_phones(split_morae(pronunciation)))),
                    _ALTERNATIVE_READING_PENALTY,
                ): to_hiragana(pronunciation)
                for pronunciation in list_alternative_readings(word)
            },
        }
        for word, phones in zip(utterance.words, _list_word_phones(utterance), strict=True)
    ]
    if all(len(readings) == 1 for readings in readings_by_word):
        return utterance
    lattice = build_lattice(trellis, [list(readings) for readings in readings_by_word])
    chosen = [
        readings[lattice.choose_option(index)] for index, readings in enumerate(readings_by_word)
    ]
    if chosen != [word.reading for word in utterance.words]:
        # A dictionary reading can contradict the word's own kana, and is then not an alternative.
        with suppress(ReadingError):
            return build_utterance(utterance.text, "".join(chosen))
    return utterance


def _list_spoken_morae(utterance: Utterance, is_word_spoken: list[bool]) -> list[int]:
    """A single missing mora counts as spoken here, because slip detection judges it better."""
    runs = [
        (is_spoken, list(indices))
        for is_spoken, indices in groupby(
            range(len(utterance.morae)),
            key=lambda index: is_word_spoken[utterance.morae[index].word_index],
        )
    ]
    return [index for is_spoken, run in runs if is_spoken or len(run) == 1 for index in run]
