"""What an entry point hands to create_app. Entry points differ only in these values."""

import asyncio
from dataclasses import dataclass
from functools import cached_property

from redis import Redis

from hanaseba.accounts.mail import Mailer
from hanaseba.billing.verification import PurchaseVerifier
from hanaseba.database import MAX_CONNECTION_COUNT, SessionFactory, create_session_factory
from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.partner import ConversationPartner
from hanaseba.media.storage import MediaStorage
from hanaseba.rate_limits import RateLimiter
from hanaseba.redis_client import create_redis_client
from hanaseba.settings import ApiSettings
from hanaseba.speech.synthesis import Synthesiser
from hanaseba.task_queue import TaskQueue


@dataclass(frozen=True, kw_only=True)
class Services:
    """Fields are injected; properties are clients that follow from the settings alone."""

    settings: ApiSettings
    mailer: Mailer
    synthesiser: Synthesiser
    task_queue: TaskQueue
    purchase_verifier: PurchaseVerifier
    dialogue_library: DialogueLibrary
    partner: ConversationPartner

    @cached_property
    def session_factory(self) -> SessionFactory:
        return create_session_factory(self.settings.database_url)

    @cached_property
    def session_semaphore(self) -> asyncio.Semaphore:
        """Leaves a few connections and threads for WebSocket authentication and file reads."""
        return asyncio.Semaphore(MAX_CONNECTION_COUNT - 8)

    @cached_property
    def redis(self) -> Redis:
        return create_redis_client(self.settings.redis_url)

    @cached_property
    def rate_limiter(self) -> RateLimiter:
        return RateLimiter(self.settings)

    @cached_property
    def media_storage(self) -> MediaStorage:
        return MediaStorage(self.settings.media_directory)
