"""Every rule about what needs a subscription."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hanaseba.billing.models import Entitlement, LessonTrial
from hanaseba.catalogue.models import Lesson, Unit
from hanaseba.clock import get_current_time
from hanaseba.errors import PaymentRequiredError
from hanaseba.media.scopes import OPEN_SCOPE, AccessScope, get_lesson_scope, get_unit_scope

ANALYSIS_GRACE_PERIOD = timedelta(days=7)
SUBSCRIPTION_MESSAGE = "This is part of the full course. Subscribe to open it."


@dataclass(frozen=True, kw_only=True)
class Access:
    """What one learner may use at the time of one request."""

    user_id: UUID
    now: datetime
    entitled_until: datetime | None
    free_scopes: frozenset[AccessScope]

    @property
    def is_entitled(self) -> bool:
        return self.was_entitled_at(self.now)

    def was_entitled_at(self, time: datetime) -> bool:
        return self.entitled_until is not None and time < self.entitled_until

    def is_free(self, scope: AccessScope) -> bool:
        return scope in self.free_scopes

    def can_open(self, scope: AccessScope) -> bool:
        return self.is_entitled or self.is_free(scope)

    def require_content(self, *scopes: AccessScope) -> None:
        """Require that at least one of scopes is open now."""
        if not any(self.can_open(scope) for scope in scopes):
            raise PaymentRequiredError(SUBSCRIPTION_MESSAGE)

    def require_sync(self, scope: AccessScope, *, occurred_at: datetime) -> None:
        """Work done while entitled still syncs after expiry."""
        if not (self.is_free(scope) or self.was_entitled_at(occurred_at)):
            raise PaymentRequiredError(SUBSCRIPTION_MESSAGE)

    def require_analysis(self, scope: AccessScope, *, recorded_at: datetime) -> None:
        """recorded_at is the client's claim, so the server's clock bounds how long it counts."""
        self.require_sync(scope, occurred_at=recorded_at)
        if not (self.is_free(scope) or self.was_entitled_at(self.now - ANALYSIS_GRACE_PERIOD)):
            raise PaymentRequiredError(
                "Your subscription ended over 7 days ago, so we can't give feedback on this."
            )


def can_try_lesson(lesson: Lesson) -> bool:
    return lesson.order == 1 and not lesson.is_retired


def get_entitled_until(entitlement: Entitlement | None) -> datetime | None:
    """Return when access ends or ended. A revoked entitlement ended no later than its update."""
    if entitlement is None or entitlement.expires_at is None:
        return None
    if entitlement.active:
        return entitlement.expires_at
    return min(entitlement.expires_at, entitlement.updated_at)


def load_access(session: Session, *, user_id: UUID) -> Access:
    trial_lesson_ids = select(LessonTrial.lesson_id).where(LessonTrial.user_id == user_id)
    free_lesson_rows = session.execute(
        select(Lesson.id, Unit.id, Unit.free_preview)
        .join(Unit)
        .where(Unit.free_preview | Lesson.id.in_(trial_lesson_ids))
    )
    free_scopes = {OPEN_SCOPE}
    for lesson_id, unit_id, is_free_preview in free_lesson_rows:
        free_scopes.add(get_lesson_scope(lesson_id))
        if is_free_preview:
            free_scopes.add(get_unit_scope(unit_id))
    return Access(
        user_id=user_id,
        entitled_until=get_entitled_until(session.get(Entitlement, user_id)),
        now=get_current_time(),
        free_scopes=frozenset(free_scopes),
    )
