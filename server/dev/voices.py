import os
from pathlib import Path

import pyopenjtalk

from hanaseba.speech.synthesis import Synthesiser, Voice, VoiceConfig

MEI_PATH = Path(os.fsdecode(pyopenjtalk.DEFAULT_HTS_VOICE))
# Mei is the only packaged voice. It is more intelligible played below its native 48 kHz.
PACKAGED_FEMALE_VOICE = VoiceConfig(MEI_PATH, playback_sample_rate=44_000)
PACKAGED_MALE_VOICE = VoiceConfig(MEI_PATH, playback_sample_rate=42_000, pitch_shift_semitones=-12)


def create_dev_synthesiser(
    female_voice_path: Path | None = None, male_voice_path: Path | None = None
) -> Synthesiser:
    female = VoiceConfig(female_voice_path) if female_voice_path else PACKAGED_FEMALE_VOICE
    male = VoiceConfig(male_voice_path) if male_voice_path else PACKAGED_MALE_VOICE
    return Synthesiser({Voice.FEMALE: female, Voice.MALE: male})
