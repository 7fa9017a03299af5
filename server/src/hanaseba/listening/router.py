from random import Random

from fastapi import APIRouter, Depends

from hanaseba.accounts.dependencies import get_user_id
from hanaseba.billing.dependencies import CurrentAccess
from hanaseba.dependencies import DatabaseSession
from hanaseba.listening import service
from hanaseba.listening.kana_chart import build_kana_chart
from hanaseba.listening.schemas import KanaChart, ListeningRound, ListeningRoundRequest
from hanaseba.media.scopes import SUBSCRIPTION_SCOPE

router = APIRouter(tags=["listening"], dependencies=[Depends(get_user_id)])


@router.post("/listening/rounds")
def create_listening_round(
    body: ListeningRoundRequest, access: CurrentAccess, session: DatabaseSession
) -> ListeningRound:
    """Ten questions, drawn at random. Needs a subscription."""
    access.require_content(SUBSCRIPTION_SCOPE)
    return service.create_round(session, drill=body.drill, rng=Random())


@router.get("/kana")
def get_kana_chart(session: DatabaseSession) -> KanaChart:
    return build_kana_chart(session)
