from dev.mailer import ConsoleMailer
from dev.purchases import FakePurchaseVerifier
from dev.settings import DevSettings
from dev.voices import create_dev_synthesiser
from hanaseba.dialogue.factory import PartnerSettings, create_partner
from hanaseba.dialogue.library import load_dialogue_library
from hanaseba.services import Services
from hanaseba.settings import load_settings
from hanaseba.task_queue import CeleryTaskQueue, create_celery


def create_dev_services(settings: DevSettings) -> Services:
    dialogue_library = load_dialogue_library(settings.content_directory)
    return Services(
        settings=settings,
        mailer=ConsoleMailer(settings.data_directory / "mail"),
        synthesiser=create_dev_synthesiser(settings.female_voice_path, settings.male_voice_path),
        task_queue=CeleryTaskQueue(create_celery(settings)),
        purchase_verifier=FakePurchaseVerifier(),
        dialogue_library=dialogue_library,
        partner=create_partner(dialogue_library, load_settings(PartnerSettings)),
    )
