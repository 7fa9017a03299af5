"""What a learner is told about each kind of slip."""

from collections.abc import Sequence

from hanaseba.japanese.kana import to_hiragana
from hanaseba.japanese.pronunciation import MORA_PHONES
from hanaseba.speech.alignment import AlignedMora
from hanaseba.speech.edits import Edit, EditKind

_VOWEL_ADVICE = {
    "a": "Open your mouth wide, as in “father”.",
    "i": "Spread your lips, as in “see”, and keep it short.",
    "u": "Say the “oo” of “foot” with relaxed, unrounded lips.",
    "e": "Say the “e” of “bed”, without sliding towards “ay”.",
    "o": "Round your lips, as in “or”, and keep them still.",
}
_CONSONANT_ADVICE = {
    "k": "Start with a light, crisp “k” and no hum in your throat.",
    "g": "Start your voice early for a firm “g”, as in “go”.",
    "s": "Hiss with your tongue behind your teeth, with no buzz and no “t” before it.",
    "z": "Buzz with your tongue behind your teeth, as in “zoo”.",
    "t": "Touch your tongue to your top teeth and let go crisply, with no hum.",
    "d": "Press your tongue behind your top teeth and start your voice early.",
    "n": "Put your tongue behind your top teeth and hum through your nose.",
    "h": "Breathe out gently before the vowel, as in “hat”.",
    "b": "Close your lips fully and start your voice before they open.",
    "p": "Close your lips fully and pop them open, with no hum.",
    "m": "Close your lips and hum through your nose.",
    "y": "Glide into the vowel, as in “yes”.",
    "r": "Tap your tongue once behind your top teeth, between an English “l” and “d”.",
    "w": "Bring your lips together loosely, then open them into the vowel.",
    "f": "Blow softly between both lips, without using your teeth.",
    "v": "Bring your lips together and start your voice, close to a “b”.",
    "sh": "Say a soft “sh” with flat lips, as in “sheep”.",
    "j": "Start your voice early, as in “jeep”.",
    "ch": "Stop the air with your tongue, then let it go, as in “cheap”.",
    "ts": "Start with your tongue on the ridge behind your teeth, like the end of “cats”.",
}
_GLIDE_ADVICE = "Blend a quick “y” into the consonant, all in one beat."
_BARE_VOWEL_ADVICE = "Go straight into the vowel, with no consonant before it."
_NASAL_ADVICE = "Hum through your nose for one full beat."
_GEMINATE_ADVICE = "Stop for one silent beat, then let the next sound go."
_HISSED_GEMINATE_ADVICE = "Hold the hiss for one extra beat before the vowel."
_PARTICLE_SPELLINGS = {"ワ": "は", "オ": "を", "エ": "へ"}
_PARTICLE_ROLES = {
    "は": "marks the topic",
    "が": "marks the subject",
    "を": "marks the object",
    "に": "marks a time, place or target",
    "で": "marks where or how something is done",
    "と": "means “and” or “with”, or closes a quote",
    "の": "links two nouns",
    "も": "means “also”",
    "へ": "marks a direction",
    "から": "means “from”",
    "より": "means “than”",
}


def spell_replacement(edit: Edit) -> list[str]:
    """Return the hiragana of each mora that was said."""
    spellings = _PARTICLE_SPELLINGS if edit.kind == EditKind.WRONG_PARTICLE else {}
    return [spellings.get(mora, to_hiragana(mora)) for mora in edit.replacement]


def write_note(edit: Edit, morae: Sequence[AlignedMora]) -> str:
    expected_morae = morae[edit.position : edit.end]
    expected = _name_morae(expected_morae)
    spoken = _name_sound(
        "".join(spell_replacement(edit)),
        [phone for mora in edit.replacement for phone in MORA_PHONES.get(mora, ())],
    )
    vowel = morae[max(edit.start - 1, 0)].phones[-1]
    match edit.kind:
        case EditKind.DROPPED_GEMINATE:
            is_hissed = any(mora.phones[0] in ("s", "sh") for mora in morae[edit.end :][:1])
            advice = _HISSED_GEMINATE_ADVICE if is_hissed else _GEMINATE_ADVICE
            return f"The small っ needs a beat of its own. {advice}"
        case EditKind.ADDED_GEMINATE:
            following = _name_morae(morae[edit.end : edit.end + 1])
            return f"That sounded like a small っ. Go straight on to {following} without holding."
        case EditKind.SHORTENED_VOWEL:
            return f"The “{vowel}” is long here. Hold it for two full beats."
        case EditKind.LENGTHENED_VOWEL:
            return f"The “{vowel}” of {expected} is short. Give it one beat and move on."
        case EditKind.DROPPED_NASAL:
            return f"ん (n) needs a beat of its own. {_NASAL_ADVICE}"
        case EditKind.ADDED_NASAL:
            return f"We heard ん (n) after {expected}. Move straight on without humming."
        case EditKind.SPLIT_GLIDE:
            return f"We heard two beats, {spoken}, for {expected}. {_GLIDE_ADVICE}"
        case EditKind.MERGED_GLIDE:
            return f"We heard one beat, {spoken}. Give each half of {expected} its own beat."
        case EditKind.WRONG_PARTICLE:
            return f"We heard {spoken}. {_explain_particle(expected_morae)}"
        case EditKind.DROPPED_PARTICLE:
            return f"We didn’t hear the particle. {_explain_particle(expected_morae)}"
        case EditKind.DROPPED_MORA:
            return f"We didn’t hear {expected}. Give every beat the same time."
        case EditKind.ADDED_MORA:
            return f"We heard an extra {spoken} after {expected}. Move straight on without it."
        case EditKind.CONSONANT | EditKind.VOWEL | EditKind.OTHER_MORA:
            return f"We heard {spoken} for {expected}. {_advise_sound(edit, expected_morae[0])}"


def _advise_sound(edit: Edit, expected: AlignedMora) -> str:
    first_phone = _get_phones(expected)[0]
    if spell_replacement(edit) == [expected.mora.kana]:
        return f"Here {expected.mora.kana} is said “{''.join(expected.phones)}”."
    if first_phone in ("N", "cl"):
        return _NASAL_ADVICE if first_phone == "N" else _GEMINATE_ADVICE
    if edit.kind == EditKind.VOWEL:
        return _VOWEL_ADVICE[expected.phones[-1]]
    if first_phone in _VOWEL_ADVICE:
        return _BARE_VOWEL_ADVICE if edit.kind == EditKind.CONSONANT else _VOWEL_ADVICE[first_phone]
    return _CONSONANT_ADVICE.get(first_phone, _GLIDE_ADVICE)


def _explain_particle(morae: Sequence[AlignedMora]) -> str:
    role = _PARTICLE_ROLES.get("".join(aligned.mora.kana for aligned in morae))
    return f"This sentence needs {_name_morae(morae)}" + (f", which {role}." if role else ".")


def _name_morae(morae: Sequence[AlignedMora]) -> str:
    kana = "".join(aligned.mora.kana for aligned in morae)
    return _name_sound(kana, [phone for aligned in morae for phone in _get_phones(aligned)])


def _get_phones(aligned: AlignedMora) -> tuple[str, ...]:
    """Return the standard phones, even where a native variant was aligned."""
    return MORA_PHONES.get(aligned.mora.pronunciation, aligned.phones)


def _name_sound(kana: str, phones: Sequence[str]) -> str:
    if kana == "っ":
        return "the small っ"
    return f"{kana} ({''.join(phones).lower()})"
