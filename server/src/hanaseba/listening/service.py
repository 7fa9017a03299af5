"""Draws rounds of listening questions. No result is stored."""

from collections.abc import Sequence
from functools import cache
from random import Random

from sqlalchemy.orm import Session

from hanaseba.catalogue.content import models as content
from hanaseba.catalogue.content.listening import (
    ROUND_QUESTION_COUNT,
    ListeningDrill,
    ListeningItem,
    get_spoken_line,
    load_drill,
)
from hanaseba.catalogue.lines import get_clip_spec
from hanaseba.japanese.romaji import convert_kana_to_romaji
from hanaseba.japanese.utterance import build_utterance
from hanaseba.listening.schemas import (
    ListeningOption,
    ListeningQuestion,
    ListeningRound,
    RomanisedMora,
)
from hanaseba.media.clips import ClipReference, ClipSpec, build_line, register_clips
from hanaseba.media.scopes import SUBSCRIPTION_SCOPE
from hanaseba.settings import CONTENT_DIRECTORY
from hanaseba.speech.synthesis import Voice

Clips = dict[ClipSpec, ClipReference]


@cache
def load_shipped_drill(drill: ListeningDrill) -> list[ListeningItem]:
    return load_drill(CONTENT_DIRECTORY, drill)


def create_round(session: Session, *, drill: ListeningDrill, rng: Random) -> ListeningRound:
    items = rng.sample(load_shipped_drill(drill), ROUND_QUESTION_COUNT)
    clips_by_item = register_item_clips(session, drill=drill, items=items)
    return ListeningRound(
        questions=[
            _build_question(drill, item, clips, rng)
            for item, clips in zip(items, clips_by_item, strict=True)
        ]
    )


def register_item_clips(
    session: Session, *, drill: ListeningDrill, items: Sequence[ListeningItem]
) -> list[Clips]:
    """Register every line of items in every voice, and return the clips that each item uses.

    An item uses editors' recordings only if all of its lines have one, because a learner could
    otherwise tell its options apart by the voice.
    """
    specs_by_item = [
        [_get_spec(drill, line, voice) for line in _list_lines(item) for voice in Voice]
        for item in items
    ]
    specs = [spec for item_specs in specs_by_item for spec in item_specs]
    preferred_clips = register_clips(session, specs, scope=SUBSCRIPTION_SCOPE)
    synthetic_clips = register_clips(session, specs, scope=SUBSCRIPTION_SCOPE, allow_native=False)
    return [
        synthetic_clips
        if any(preferred_clips[spec].is_synthetic for spec in item_specs)
        else preferred_clips
        for item_specs in specs_by_item
    ]


def _list_lines(item: ListeningItem) -> list[content.TranslatedLine]:
    return [item.audio, *item.options] if item.audio else item.options


def _get_spec(drill: ListeningDrill, line: content.Line, voice: Voice) -> ClipSpec:
    return get_clip_spec(get_spoken_line(drill, line, voice))


def _build_question(
    drill: ListeningDrill, item: ListeningItem, clips: Clips, rng: Random
) -> ListeningQuestion:
    # Varying the voice between questions teaches the contrast rather than one recording.
    voice = rng.choice(list(Voice))
    answer = item.options[0] if item.audio else rng.choice(item.options)
    options = rng.sample(item.options, len(item.options)) if item.audio else item.options
    prompt = item.audio or answer
    prompt_spec = _get_spec(drill, prompt, voice)
    return ListeningQuestion(
        prompt=build_line(prompt_spec, clips[prompt_spec], meaning=prompt.en),
        options=[
            ListeningOption(
                line=build_line(
                    get_clip_spec(option), clips[_get_spec(drill, option, voice)], meaning=option.en
                ),
                pitch=_list_pitch(option) if drill is ListeningDrill.PITCH_ACCENT else [],
            )
            for option in options
        ],
        answer_index=options.index(answer),
        note=item.note,
    )


def _list_pitch(word: content.Line) -> list[RomanisedMora]:
    sentence = get_spoken_line(ListeningDrill.PITCH_ACCENT, word, word.voice)
    utterance = build_utterance(sentence.jp, sentence.reading, sentence.accent)
    # The last phrase is the word and です, whose す is low whatever the word.
    morae = utterance.morae[utterance.phrases[-1].start_mora_index : -1]
    return [
        RomanisedMora(
            kana=mora.kana, romaji=convert_kana_to_romaji(mora.kana), is_high=mora.is_high
        )
        for mora in morae
    ]
