import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hanaseba.error_handlers import TOO_LARGE_MESSAGE, build_error_response
from hanaseba.errors import ErrorCode
from hanaseba.logs import request_id_variable

logger = logging.getLogger("hanaseba.requests")

REQUEST_ID_HEADER = "X-Request-ID"


class RequestLogMiddleware:
    """Assigns a request id and logs one line, without the query string, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = secrets.token_hex(8)
        request_id_variable.set(request_id)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
                elapsed_ms = (time.perf_counter() - start_time) * 1000
                method, path, status = scope["method"], scope["path"], message["status"]
                logger.info("%s %r %d %.0f ms", method, path, status, elapsed_ms)
            await send(message)

        await self.app(scope, receive, send_and_log)


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                response = build_error_response(413, ErrorCode.TOO_LARGE, TOO_LARGE_MESSAGE)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == 413
        and MutableHeaders(scope=message)["content-type"].startswith("text/plain")
    )
