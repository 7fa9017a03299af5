import logging
from uuid import UUID

from redis import RedisError

from hanaseba.redis_client import create_redis_client
from hanaseba.schemas import ApiModel
from hanaseba.settings import StorageSettings

logger = logging.getLogger(__name__)


def get_channel_prefix(settings: StorageSettings) -> str:
    """A learner's channel is this prefix followed by the user id."""
    return f"{settings.redis_prefix}:events:"


class EventPublisher:
    def __init__(self, settings: StorageSettings) -> None:
        self._redis = create_redis_client(settings.redis_url)
        self._channel_prefix = get_channel_prefix(settings)

    def publish_event(self, user_id: UUID, event: ApiModel) -> None:
        """Delivery is best effort: the state is in MySQL, and the app also polls it."""
        try:
            self._redis.publish(f"{self._channel_prefix}{user_id}", event.model_dump_json())
        except RedisError as error:
            logger.warning("Event was not published: %s", error)
