from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from hanaseba.accounts.users import lock_user
from hanaseba.billing.access import SUBSCRIPTION_MESSAGE, can_try_lesson, get_entitled_until
from hanaseba.billing.models import Entitlement, LessonTrial
from hanaseba.billing.schemas import EntitlementResponse, Plan
from hanaseba.billing.subscriptions import is_in_grace_period, refresh_entitlement
from hanaseba.catalogue.service import get_lesson
from hanaseba.clock import get_current_time
from hanaseba.database import insert_missing_rows
from hanaseba.errors import PaymentRequiredError


def get_entitlement(session: Session, *, user_id: UUID) -> EntitlementResponse:
    entitlement = session.get(Entitlement, user_id)
    entitled_until = get_entitled_until(entitlement)
    now = get_current_time()
    is_active = entitled_until is not None and now < entitled_until
    return EntitlementResponse(
        user_id=user_id,
        active=is_active,
        plan=entitlement.plan if entitlement else None,
        expires_at=entitled_until,
        will_renew=entitlement.will_renew if entitlement else False,
        is_in_grace_period=is_active and is_in_grace_period(session, user_id=user_id),
        updated_at=entitlement.updated_at if entitlement else now,
    )


def grant_entitlement(
    session: Session, *, user_id: UUID, plan: Plan, expires_at: datetime, will_renew: bool
) -> None:
    lock_user(session, user_id=user_id)
    session.merge(
        Entitlement(
            user_id=user_id,
            active=True,
            plan=plan,
            expires_at=expires_at,
            will_renew=will_renew,
            granted_until=expires_at,
            updated_at=get_current_time(),
        )
    )
    refresh_entitlement(session, user_id=user_id)


def revoke_entitlement(session: Session, *, user_id: UUID) -> None:
    lock_user(session, user_id=user_id)
    entitlement = session.get(Entitlement, user_id)
    if entitlement is not None and entitlement.active:
        entitlement.active = False
        entitlement.will_renew = False
        entitlement.granted_until = None
        entitlement.updated_at = get_current_time()


def start_lesson_trial(session: Session, *, user_id: UUID, lesson_id: UUID) -> None:
    if not can_try_lesson(get_lesson(session, lesson_id=lesson_id)):
        raise PaymentRequiredError(SUBSCRIPTION_MESSAGE)
    insert_missing_rows(session, LessonTrial, [{"user_id": user_id, "lesson_id": lesson_id}])
