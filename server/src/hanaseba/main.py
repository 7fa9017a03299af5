"""Production entry of the API: `uvicorn hanaseba.main:app`."""

from hanaseba.accounts.mail import SmtpMailer
from hanaseba.app import create_app
from hanaseba.billing.settings import StoreSettings
from hanaseba.billing.verification import AppStoreVerifier
from hanaseba.dialogue.factory import PartnerSettings, create_partner
from hanaseba.dialogue.library import load_dialogue_library
from hanaseba.logs import configure_logging
from hanaseba.media.rendering import create_synthesiser
from hanaseba.services import Services
from hanaseba.settings import (
    CONTENT_DIRECTORY,
    ApiSettings,
    SmtpSettings,
    VoiceSettings,
    load_settings,
)
from hanaseba.task_queue import CeleryTaskQueue, create_celery

configure_logging()
settings = load_settings(ApiSettings)
dialogue_library = load_dialogue_library(CONTENT_DIRECTORY)
app = create_app(
    Services(
        settings=settings,
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        synthesiser=create_synthesiser(load_settings(VoiceSettings)),
        task_queue=CeleryTaskQueue(create_celery(settings)),
        purchase_verifier=AppStoreVerifier(load_settings(StoreSettings)),
        dialogue_library=dialogue_library,
        partner=create_partner(dialogue_library, load_settings(PartnerSettings)),
    )
)
