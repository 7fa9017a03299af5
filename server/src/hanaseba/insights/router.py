from fastapi import APIRouter

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.clock import get_current_time
from hanaseba.dependencies import DatabaseSession
from hanaseba.fields import TimezoneName
from hanaseba.insights import rounds, service
from hanaseba.insights.schemas import InsightsResponse, RoundRequest, RoundResponse

router = APIRouter(tags=["insights"])


@router.get("/insights")
def get_insights(
    user_id: CurrentUserId, session: DatabaseSession, timezone: TimezoneName | None = None
) -> InsightsResponse:
    """timezone is the device's current zone; by default the profile's."""
    return service.get_insights(session, user_id=user_id, timezone=timezone, now=get_current_time())


@router.post("/insights/round")
def create_round(
    body: RoundRequest, access: CurrentAccess, session: DatabaseSession
) -> RoundResponse:
    """Answers 402 if the learner has no subscription and no free sentence fits."""
    return rounds.create_round(session, access=access, issue_code=body.issue_code)
