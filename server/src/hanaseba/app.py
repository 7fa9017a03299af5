"""The application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.json_schema import models_json_schema

from hanaseba.accounts.router import router as accounts_router
from hanaseba.attempts.router import router as attempts_router
from hanaseba.billing.router import router as billing_router
from hanaseba.catalogue.router import router as catalogue_router
from hanaseba.conversations.router import router as conversations_router
from hanaseba.dictionary.router import router as dictionary_router
from hanaseba.error_handlers import register_error_handlers
from hanaseba.errors import ErrorResponse
from hanaseba.events.router import router as events_router
from hanaseba.events.schemas import SOCKET_MESSAGE_MODELS
from hanaseba.events.subscriber import EventSubscriber
from hanaseba.grammar.checker import check_text
from hanaseba.health.router import router as health_router
from hanaseba.insights.router import router as insights_router
from hanaseba.japanese.annotation import annotate_text
from hanaseba.listening.router import router as listening_router
from hanaseba.media.router import router as media_router
from hanaseba.middleware import (
    REQUEST_ID_HEADER,
    BodyLimitResponseMiddleware,
    RequestLogMiddleware,
)
from hanaseba.phrases.router import router as phrases_router
from hanaseba.privacy.router import router as privacy_router
from hanaseba.progress.router import router as progress_router
from hanaseba.reviews.router import router as reviews_router
from hanaseba.services import Services

MAX_JSON_BODY_BYTES = 1_000_000
# Above what a large response allocates, so that reference counting frees it before a collection
# walks it. At Python's default, collections double the p95 of a page of saved phrases.
GC_ALLOCATION_THRESHOLD = 50_000
WARM_UP_TEXT = "きょうはいいてんきですね。"
ROUTERS = [
    accounts_router,
    attempts_router,
    billing_router,
    catalogue_router,
    events_router,
    health_router,
    media_router,
    phrases_router,
    progress_router,
    privacy_router,
    insights_router,
    listening_router,
    reviews_router,
    dictionary_router,
    conversations_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # The text engines load their dictionaries on first use, which would cost a learner 2 s.
    annotate_text(check_text(WARM_UP_TEXT, None).correction)
    # A full collection would otherwise walk the dictionaries, pausing a request for 200 ms.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with EventSubscriber(app.state.services.settings) as subscriber:
        app.state.event_subscriber = subscriber
        yield


def build_api() -> FastAPI:
    """Build the routes alone, which need no settings."""
    app = FastAPI(
        title="Hanaseba",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried."},
        },
        openapi_url=None,
    )
    # The limit is on a router, not the app, so that its response passes through the middleware.
    root_router = APIRouter(max_body_size=MAX_JSON_BODY_BYTES)
    for router in ROUTERS:
        root_router.include_router(router)
    app.include_router(root_router)
    register_error_handlers(app)
    return app


def create_app(services: Services) -> FastAPI:
    app = build_api()
    app.state.services = services
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=services.settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", REQUEST_ID_HEADER],
    )
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the routes, and add the WebSocket's messages, which OpenAPI has no route for."""
    document = build_api().openapi()
    _, socket_schemas = models_json_schema(
        [(model, "serialization") for model in SOCKET_MESSAGE_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((socket_schemas["$defs"] | components["schemas"]).items()))
    return document
