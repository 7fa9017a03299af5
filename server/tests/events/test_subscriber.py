import asyncio
from contextlib import suppress

from hanaseba.events.subscriber import EventSubscriber


def test_subscriber_stops_after_a_swallowed_cancellation(settings, monkeypatch):
    async def swallow_first_cancellation(self):
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        await asyncio.Event().wait()

    async def start_and_stop():
        async with EventSubscriber(settings):
            await asyncio.sleep(0)
        return len(asyncio.all_tasks())

    monkeypatch.setattr(EventSubscriber, "_dispatch_messages", swallow_first_cancellation)
    assert asyncio.run(start_and_stop()) == 1
