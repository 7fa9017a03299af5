"""One Redis subscription for each API process, fanned out to that process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Self
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from hanaseba.events.publisher import get_channel_prefix
from hanaseba.redis_client import REDIS_TIMEOUT_SECONDS
from hanaseba.settings import StorageSettings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 10
CANCEL_RETRY_SECONDS = 0.1
# Bounds the memory that a socket that has stopped reading can hold.
MAX_PENDING_EVENT_COUNT = 100


class EventSubscriber:
    def __init__(self, settings: StorageSettings) -> None:
        self._redis = Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
        )
        self._channel_prefix = get_channel_prefix(settings)
        self._queues: defaultdict[str, set[asyncio.Queue[str]]] = defaultdict(set)
        self._is_subscribed = asyncio.Event()

    async def __aenter__(self) -> Self:
        self._task = asyncio.create_task(self._keep_subscription())
        return self

    async def __aexit__(self, *_: object) -> None:
        # Python 3.11's asyncio.wait_for, which redis uses, can swallow a cancellation.
        while not self._task.done():
            self._task.cancel()
            await asyncio.wait([self._task], timeout=CANCEL_RETRY_SECONDS)
        await self._redis.aclose()

    async def wait_until_subscribed(self) -> None:
        await self._is_subscribed.wait()

    @contextmanager
    def open_queue(self, user_id: UUID) -> Iterator[asyncio.Queue[str]]:
        channel = f"{self._channel_prefix}{user_id}"
        queue: asyncio.Queue[str] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)
        self._queues[channel].add(queue)
        try:
            yield queue
        finally:
            self._queues[channel].remove(queue)
            if not self._queues[channel]:
                del self._queues[channel]

    async def _keep_subscription(self) -> None:
        while True:
            try:
                await self._dispatch_messages()
            except RedisError as error:
                self._is_subscribed.clear()
                logger.warning("Event subscription lost: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_messages(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{self._channel_prefix}*")
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS)
                if message is None:
                    continue
                self._is_subscribed.set()
                for queue in self._queues.get(message["channel"], ()):
                    with suppress(asyncio.QueueFull):
                        queue.put_nowait(message["data"])
