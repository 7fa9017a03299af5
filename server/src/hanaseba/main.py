"""Production entry of the API: `uvicorn hanaseba.main:app`."""

from hanaseba.accounts.mail import SmtpMailer
from hanaseba.app import create_app
from hanaseba.logs import configure_logging
from hanaseba.media.rendering import create_synthesiser
from hanaseba.services import Services
from hanaseba.settings import ApiSettings, SmtpSettings, VoiceSettings, load_settings
from hanaseba.task_queue import CeleryTaskQueue, create_celery

configure_logging()
settings = load_settings(ApiSettings)
app = create_app(
    Services(
        settings=settings,
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        synthesiser=create_synthesiser(load_settings(VoiceSettings)),
        task_queue=CeleryTaskQueue(create_celery(settings)),
    )
)
