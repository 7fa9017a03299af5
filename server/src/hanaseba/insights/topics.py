"""What learners read about each issue code of the speech analyser and the grammar checker."""

from hanaseba.grammar.issue_codes import ISSUE_TITLES

_SPEECH_TOPICS = {
    "geminate": ("The small っ", "Hold a silent beat for っ, the double letter in matte."),
    "long_vowel": ("Long vowels", "A long vowel lasts two full beats. Tap them out as you speak."),
    "moraic_nasal": ("The beat of ん", "Hum ん (n) for a whole beat before you move on."),
    "contracted_sound": ("Small ゃ, ゅ and ょ", "きょ (kyo) is one beat; きよ (kiyo) is two."),
    "consonant": ("Consonants", "Listen once at slow speed, and copy how each beat begins."),
    "vowel": ("Vowels", "Keep all five vowels short and steady, with no glide at the end."),
    "sound": ("Unclear sounds", "Listen once at slow speed, then copy it beat by beat."),
    "added_sound": ("Extra beats", "Count the beats of the example, and say just that many."),
    "dropped_sound": ("Dropped beats", "Give every beat the same time, even the quiet ones."),
    "skipped_word": ("Skipped words", "Read the whole sentence through before you record."),
    "unfinished_sentence": ("Finishing sentences", "Keep holding the button until the very end."),
    "particle": ("Particles", "Say each particle together with the word before it."),
    "pitch_accent": ("Pitch accent", "Hum the example first, and notice where the voice drops."),
    "pause": ("Long pauses", "Say it once under your breath, then record it in one go."),
    "restart": ("False starts", "If you stumble, carry on. You can always try again after."),
    "slow_speech": ("Natural pace", "Speak along with the example, then record at that pace."),
}
_TITLES = ISSUE_TITLES | {code: title for code, (title, _) in _SPEECH_TOPICS.items()}
# A language model partner can report a code that the built-in checker lacks.
OTHER_TITLE = "Natural phrasing"
# These name no one thing to practise, so Today suggests another issue when there is one.
VAGUE_ISSUE_CODES = {"sound", "skipped_word", "unfinished_sentence"}


def get_issue_title(issue_code: str) -> str:
    return _TITLES.get(issue_code, OTHER_TITLE)


def get_issue_tip(issue_code: str) -> str | None:
    return _SPEECH_TOPICS[issue_code][1] if issue_code in _SPEECH_TOPICS else None
