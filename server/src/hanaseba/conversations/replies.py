"""Calls the partner. A language model takes seconds, so callers hold no lock meanwhile."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from threading import BoundedSemaphore
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.attempts.service import BUSY_MESSAGE, BUSY_RETRY_SECONDS
from hanaseba.catalogue.models import VocabItem
from hanaseba.clock import get_current_time
from hanaseba.conversations.models import ConversationSession
from hanaseba.database import MAX_CONNECTION_COUNT
from hanaseba.dialogue.partner import (
    ConversationPartner,
    HistoryTurn,
    PartnerBusyError,
    PartnerError,
    PartnerReply,
    PartnerRequest,
    PartnerTimeoutError,
    SessionSettings,
)
from hanaseba.errors import ErrorCode, RateLimitError, UnavailableError
from hanaseba.reviews.models import ReviewCard

logger = logging.getLogger(__name__)

MAX_DUE_WORD_COUNT = 8
# A waiting request keeps a thread and a connection, so a slow model must not take them all.
MAX_MODEL_CALL_COUNT = MAX_CONNECTION_COUNT // 2
_model_call_semaphore = BoundedSemaphore(MAX_MODEL_CALL_COUNT)


def request_reply(
    session: Session,
    partner: ConversationPartner,
    conversation: ConversationSession,
    history: Sequence[HistoryTurn],
) -> PartnerReply:
    request = PartnerRequest(
        settings=SessionSettings(
            scenario_slug=conversation.scenario,
            register=conversation.register,
            level=conversation.level,
            topic_slug=conversation.topic,
            seed=conversation.id.int,
        ),
        history=tuple(history),
        due_words=_list_due_words(session, conversation.user_id, get_current_time()),
        state=conversation.partner_state,
    )
    with _convert_errors(), _limit_model_calls(partner):
        return partner.generate_reply(request)


def request_translation(partner: ConversationPartner, jp: str) -> str:
    with _convert_errors(), _limit_model_calls(partner):
        return partner.translate_text(jp)


@contextmanager
def _limit_model_calls(partner: ConversationPartner) -> Iterator[None]:
    if partner.is_scripted:
        yield
        return
    if not _model_call_semaphore.acquire(blocking=False):
        raise PartnerBusyError(f"{MAX_MODEL_CALL_COUNT} model calls are in progress")
    try:
        yield
    finally:
        _model_call_semaphore.release()


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except PartnerBusyError:
        raise RateLimitError(
            BUSY_MESSAGE, code=ErrorCode.FEEDBACK_BUSY, retry_after_seconds=BUSY_RETRY_SECONDS
        ) from None
    except PartnerTimeoutError as error:
        logger.warning("The partner produced no reply: %s", error)
        raise UnavailableError("Your partner took too long to answer. Please try again.") from None
    except PartnerError as error:
        # No traceback is logged, because the exception's cause can quote the conversation.
        logger.warning("The partner produced no reply: %s", error)
        raise UnavailableError("Your partner couldn't answer. Please try again.") from None


def _list_due_words(session: Session, user_id: UUID, now: datetime) -> tuple[str, ...]:
    words = session.scalars(
        select(func.coalesce(VocabItem.word, ReviewCard.custom_word))
        .outerjoin_from(ReviewCard, VocabItem)
        .where(ReviewCard.user_id == user_id, ReviewCard.due_at <= now)
        .order_by(ReviewCard.due_at)
        .limit(MAX_DUE_WORD_COUNT)
    )
    return tuple(words)
