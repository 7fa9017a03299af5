"""Production entry of the workers and of beat: `celery -A hanaseba.worker worker`."""

from hanaseba.settings import AnalyserSettings, StorageSettings, load_settings
from hanaseba.tasks import create_worker

# Errors in a child process's start-up are only logged, so the model path is validated here.
app = create_worker(
    load_settings(StorageSettings), load_settings(AnalyserSettings).acoustic_model_path
)
