"""The checker's rule families. The values are stored with attempts, so they never change."""

from enum import StrEnum

from hanaseba.issues import IssueType


class IssueCode(StrEnum):
    VERB_TE_FORM = "verb_te_form"
    VERB_PAST_FORM = "verb_past_form"
    VERB_POLITE_FORM = "verb_polite_form"
    VERB_NEGATIVE_FORM = "verb_negative_form"
    VERB_POTENTIAL_FORM = "verb_potential_form"
    VERB_PATTERN = "verb_pattern"
    MISSING_SURU = "missing_suru"
    ADJECTIVE_PAST = "adjective_past"
    ADJECTIVE_NEGATIVE = "adjective_negative"
    ADJECTIVE_TE_FORM = "adjective_te_form"
    NA_ADJECTIVE_FORM = "na_adjective_form"
    ADVERB_FORM = "adverb_form"
    COPULA = "copula"
    NOUN_MODIFIER = "noun_modifier"
    DEMONSTRATIVE = "demonstrative"
    PLAIN_FORM_IN_CLAUSE = "plain_form_in_clause"
    VERB_PARTICLE = "verb_particle"
    PLACE_PARTICLE = "place_particle"
    TIME_PARTICLE = "time_particle"
    SUBJECT_PARTICLE = "subject_particle"
    EXTRA_PARTICLE = "extra_particle"
    EXISTENCE_VERB = "existence_verb"
    TRANSITIVITY = "transitivity"
    STATE_VERB = "state_verb"
    TENSE = "tense"
    NEGATIVE_ADVERB = "negative_adverb"
    COUNTER = "counter"
    PREFERENCE_PARTICLE = "preference_particle"
    COLLOCATION = "collocation"
    GIVING_VERB = "giving_verb"
    OWN_NAME_TITLE = "own_name_title"
    TEXTBOOK_PHRASING = "textbook_phrasing"
    TOO_CASUAL = "too_casual"
    TOO_POLITE = "too_polite"
    HONORIFIC_VERB = "honorific_verb"
    HUMBLE_VERB = "humble_verb"
    FAMILY_TERM = "family_term"


_GRAMMAR_TITLES = {
    IssueCode.VERB_TE_FORM: "The て-form of verbs",
    IssueCode.VERB_PAST_FORM: "Past tense of verbs",
    IssueCode.VERB_POLITE_FORM: "The ます form of verbs",
    IssueCode.VERB_NEGATIVE_FORM: "Negative verbs",
    IssueCode.VERB_POTENTIAL_FORM: "Saying what you can do",
    IssueCode.VERB_PATTERN: "The right verb form for a pattern",
    IssueCode.MISSING_SURU: "Verbs made with する",
    IssueCode.ADJECTIVE_PAST: "Past tense of い-adjectives",
    IssueCode.ADJECTIVE_NEGATIVE: "Negative い-adjectives",
    IssueCode.ADJECTIVE_TE_FORM: "Joining descriptions",
    IssueCode.NA_ADJECTIVE_FORM: "Endings of な-adjectives and nouns",
    IssueCode.ADVERB_FORM: "Adjectives before verbs",
    IssueCode.COPULA: "When to use だ and です",
    IssueCode.NOUN_MODIFIER: "Describing a noun with の or な",
    IssueCode.DEMONSTRATIVE: "これ or この",
    IssueCode.PLAIN_FORM_IN_CLAUSE: "Plain forms inside a sentence",
    IssueCode.VERB_PARTICLE: "The particle that a verb takes",
    IssueCode.PLACE_PARTICLE: "Particles for places",
    IssueCode.TIME_PARTICLE: "Particles for times",
    IssueCode.SUBJECT_PARTICLE: "は or が",
    IssueCode.EXTRA_PARTICLE: "One particle too many",
    IssueCode.EXISTENCE_VERB: "ある or いる",
    IssueCode.TRANSITIVITY: "Verb pairs like 開く and 開ける",
    IssueCode.STATE_VERB: "States with 〜ている",
    IssueCode.TENSE: "Matching the tense to the time",
    IssueCode.NEGATIVE_ADVERB: "Words that need a negative",
    IssueCode.COUNTER: "Counting things",
}
_WORD_CHOICE_TITLES = {
    IssueCode.PREFERENCE_PARTICLE: "が with 好き and 上手",
    IssueCode.COLLOCATION: "Words that go together",
    IssueCode.GIVING_VERB: "Giving and receiving",
    IssueCode.OWN_NAME_TITLE: "No さん for yourself",
    IssueCode.TEXTBOOK_PHRASING: "Sounding less like a textbook",
}
_REGISTER_TITLES = {
    IssueCode.TOO_CASUAL: "Staying polite",
    IssueCode.TOO_POLITE: "Relaxing with friends",
    IssueCode.HONORIFIC_VERB: "Respectful verbs for others",
    IssueCode.HUMBLE_VERB: "Humble verbs for yourself",
    IssueCode.FAMILY_TERM: "Talking about your family",
}

ISSUE_TITLES: dict[str, str] = {
    code.value: title
    for code, title in (_GRAMMAR_TITLES | _WORD_CHOICE_TITLES | _REGISTER_TITLES).items()
}
"""Issue.issue_code -> a short title for learners."""

ISSUE_TYPES = (
    dict.fromkeys(_GRAMMAR_TITLES, IssueType.GRAMMAR)
    | dict.fromkeys(_WORD_CHOICE_TITLES, IssueType.WORD_CHOICE)
    | dict.fromkeys(_REGISTER_TITLES, IssueType.REGISTER)
)
