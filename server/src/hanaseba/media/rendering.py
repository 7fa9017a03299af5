from pathlib import Path

from hanaseba.japanese.utterance import build_utterance
from hanaseba.media.models import AudioClip
from hanaseba.media.storage import MediaStorage, write_atomically
from hanaseba.settings import VoiceSettings
from hanaseba.speech.encoding import write_aac
from hanaseba.speech.synthesis import SYNTHESIS_SAMPLE_RATE, Synthesiser, Voice, VoiceConfig


def get_clip_path(storage: MediaStorage, clip: AudioClip) -> Path:
    return storage.get_path(clip.key, user_id=clip.user_id, is_synthetic=clip.is_synthetic)


def render_clip(synthesiser: Synthesiser, clip: AudioClip, path: Path) -> None:
    utterance = build_utterance(clip.text, clip.reading, clip.accent)
    samples = synthesiser.synthesise_speech(utterance, clip.voice, clip.speed)
    with write_atomically(path) as temporary_path:
        write_aac(samples, SYNTHESIS_SAMPLE_RATE, temporary_path)


def create_synthesiser(settings: VoiceSettings) -> Synthesiser:
    return Synthesiser(
        {
            Voice.FEMALE: VoiceConfig(settings.female_voice_path),
            Voice.MALE: VoiceConfig(settings.male_voice_path),
        }
    )
