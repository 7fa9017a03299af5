from enum import StrEnum


class Register(StrEnum):
    CASUAL = "casual"
    POLITE = "polite"
    FORMAL = "formal"
