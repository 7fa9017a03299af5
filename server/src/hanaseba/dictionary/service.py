from collections.abc import Sequence

from sqlalchemy.orm import Session

from hanaseba.dictionary import index
from hanaseba.dictionary.entries import Entry
from hanaseba.dictionary.kanji import load_kanji
from hanaseba.dictionary.schemas import (
    Conjugation,
    DictionaryEntryResponse,
    DictionaryMatch,
    DictionaryResults,
    Sense,
    WordForm,
)
from hanaseba.dictionary.search import Match
from hanaseba.dictionary.terms import VERB_PREFIX, get_gloss_term
from hanaseba.errors import NotFoundError
from hanaseba.japanese.annotation import list_pitch_morae
from hanaseba.japanese.conjugation import Form, WordClass, build_paradigm, can_conjugate
from hanaseba.japanese.kana import contains_kanji
from hanaseba.japanese.romaji import convert_kana_to_romaji
from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.clips import build_line, choose_headword_spec, register_clip
from hanaseba.media.scopes import OPEN_SCOPE

SUMMARY_GLOSS_COUNT = 3
SUMMARY_SENSE_COUNT = 2
MAX_CARD_MEANING_LENGTH = 200
EVERYDAY_FORMS = (
    Form.POLITE,
    Form.NEGATIVE,
    Form.PAST,
    Form.NEGATIVE_PAST,
    Form.TE,
    Form.DESIDERATIVE,
    Form.VOLITIONAL,
)


def build_results(session: Session, matches: Sequence[Match], query: str) -> DictionaryResults:
    gloss_term = get_gloss_term(query)
    return DictionaryResults(
        is_imported=bool(matches) or index.is_dictionary_imported(session),
        matches=[
            DictionaryMatch(
                id=match.entry.id,
                word=match.entry.headword.word,
                reading=match.entry.headword.reading,
                romaji=convert_kana_to_romaji(match.entry.headword.reading),
                summary=_summarise_entry(match.entry, gloss_term),
                is_common=match.entry.is_common,
                inflections=list(match.inflections),
            )
            for match in matches
        ],
    )


def get_entry(session: Session, *, entry_id: int) -> DictionaryEntryResponse:
    entry = index.load_entries(session, [entry_id]).get(entry_id)
    if entry is None:
        raise NotFoundError("We couldn't find that word.")
    spec = choose_headword_spec(entry.headword.word, entry.headword.reading)
    # The headword of a word that is usually written in kana has no kanji, but its next form does.
    kanji_spelling = next((form.word for form in entry.forms if contains_kanji(form.word)), "")
    meaning = "; ".join(entry.senses[0].glosses[:SUMMARY_GLOSS_COUNT])[:MAX_CARD_MEANING_LENGTH]
    return DictionaryEntryResponse(
        id=entry.id,
        word=entry.headword.word,
        reading=entry.headword.reading,
        is_common=entry.is_common,
        line=build_line(spec, register_clip(session, spec, scope=OPEN_SCOPE), meaning=meaning),
        pitch=list_pitch_morae(build_utterance(spec.text, spec.reading)),
        senses=[Sense.model_validate(sense) for sense in entry.senses],
        other_forms=[WordForm.model_validate(form) for form in entry.forms[1:]],
        kanji=list(load_kanji(session, kanji_spelling).values()),
        conjugations=_list_conjugations(entry),
    )


def _summarise_entry(entry: Entry, gloss_term: str) -> str:
    gloss_lists = [sense.glosses for sense in entry.senses]
    if gloss_term:
        terms = (gloss_term, VERB_PREFIX + gloss_term)
        matching_glosses = (
            (position, gloss)
            for position, glosses in enumerate(gloss_lists)
            for gloss in glosses
            if gloss_term in gloss.lower() and get_gloss_term(gloss) in terms
        )
        if first_match := next(matching_glosses, None):
            position, gloss = first_match
            gloss_lists.insert(0, list(dict.fromkeys([gloss, *gloss_lists.pop(position)])))
    return "; ".join(
        ", ".join(glosses[:SUMMARY_GLOSS_COUNT]) for glosses in gloss_lists[:SUMMARY_SENSE_COUNT]
    )


def _list_conjugations(entry: Entry) -> list[Conjugation]:
    if not entry.word_classes:
        return []
    word, word_class = entry.headword.word, entry.word_classes[0]
    if word_class is WordClass.SURU:
        word = word.removesuffix("する") + "する"
    paradigm = build_paradigm(word, word_class) if can_conjugate(word, word_class) else {}
    return [
        Conjugation(form=form, text=paradigm[form]) for form in EVERYDAY_FORMS if form in paradigm
    ]
