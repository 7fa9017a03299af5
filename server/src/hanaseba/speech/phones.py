"""The acoustic model's phones and its tokens, which are transitions between two phones."""

from itertools import product

from hanaseba.japanese.pronunciation import VOWELS

CONSONANTS = (
    *("ry", "r", "my", "m", "ny", "n", "j", "z", "by", "b", "dy", "d", "gy", "g", "ky", "k"),
    *("ch", "ts", "sh", "s", "hy", "h", "v", "f", "py", "p", "t", "y", "w"),
)
DEVOICED_VOWELS = ("I", "U")
MORAIC_NASAL = "N"
GEMINATE = "cl"
PAUSE = "pau"

Transition = tuple[str, str]

# The order of the columns of the model's transition_logprobs output.
MODEL_TRANSITIONS: tuple[Transition, ...] = (
    *product(CONSONANTS, (*VOWELS, *DEVOICED_VOWELS)),
    *product(VOWELS, (*CONSONANTS, *VOWELS, MORAIC_NASAL, GEMINATE, PAUSE)),
    *product(DEVOICED_VOWELS, (*CONSONANTS, PAUSE)),
    *product((MORAIC_NASAL,), (*CONSONANTS, *VOWELS, GEMINATE, PAUSE, MORAIC_NASAL)),
    *product((GEMINATE,), (*CONSONANTS, *VOWELS, MORAIC_NASAL, PAUSE)),
    *product((PAUSE,), (*CONSONANTS, *VOWELS, MORAIC_NASAL, GEMINATE)),
)


def merge_devoiced_vowels(transition: Transition) -> Transition:
    source, destination = (
        phone.lower() if phone in DEVOICED_VOWELS else phone for phone in transition
    )
    return source, destination


# The columns of a log-probability matrix: every transition without devoicing, then blank.
TRANSITIONS = tuple(dict.fromkeys(map(merge_devoiced_vowels, MODEL_TRANSITIONS)))
TRANSITION_COLUMNS = {transition: column for column, transition in enumerate(TRANSITIONS)}
BLANK_COLUMN = len(TRANSITIONS)

_PHONES_BY_CLASS = {
    "open_vowel": "a e o",
    "close_vowel": "i u",
    "voiceless_stop": "k ky t p py",
    "voiced_stop": "g gy d dy b by v",
    "affricate": "ch ts",
    "sibilant": "s sh",
    "voiced_sibilant": "z j",
    "breath": "h hy f",
    "nasal": "n ny m my",
    "tap": "r ry",
    "glide": "y w",
    MORAIC_NASAL: MORAIC_NASAL,
    GEMINATE: GEMINATE,
    PAUSE: PAUSE,
}
_CLASSES_BY_PHONE = {
    phone: name for name, phones in _PHONES_BY_CLASS.items() for phone in phones.split()
}


def get_phone_class(phone: str) -> str:
    return _CLASSES_BY_PHONE[phone]
