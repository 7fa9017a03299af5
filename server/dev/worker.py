from dev.settings import DevSettings
from hanaseba.settings import load_settings
from hanaseba.tasks import create_worker

settings = load_settings(DevSettings)
app = create_worker(settings, settings.acoustic_model_path)
