"""The rules, in the order in which they run."""

from hanaseba.grammar.finding import Rule
from hanaseba.grammar.rules import (
    agreement,
    conjugation,
    copula,
    honorifics,
    modifiers,
    particles,
    phrasing,
    politeness,
    verb_choice,
    verb_patterns,
)
from hanaseba.japanese.register import Register

_COMMON_STAGES: list[tuple[Rule, ...]] = [
    conjugation.RULES,
    (*copula.RULES, *verb_patterns.RULES, *modifiers.RULES),
    (*verb_choice.RULES, *phrasing.RULES),
    (*particles.RULES, *agreement.RULES),
]
_REGISTER_STAGES: dict[Register | None, list[tuple[Rule, ...]]] = {
    None: [phrasing.INFORMAL_RULES],
    Register.CASUAL: [(*phrasing.INFORMAL_RULES, *phrasing.CASUAL_RULES), politeness.CASUAL_RULES],
    Register.POLITE: [
        (*phrasing.INFORMAL_RULES, *honorifics.POLITE_RULES),
        politeness.POLITE_RULES,
    ],
    Register.FORMAL: [
        politeness.POLITE_RULES,
        (*honorifics.POLITE_RULES, *honorifics.FORMAL_RULES),
    ],
}


def list_rule_stages(register: Register | None) -> list[tuple[Rule, ...]]:
    """Return groups of rules. Each group reads the text as the earlier groups corrected it."""
    return _COMMON_STAGES + _REGISTER_STAGES[register]
