from uuid import UUID

from fastapi import APIRouter

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing import purchases, service
from hanaseba.billing.schemas import EntitlementResponse, PurchaseRequest, StoreNotificationRequest
from hanaseba.dependencies import AppServices, DatabaseSession

router = APIRouter(tags=["billing"])


@router.get("/entitlement")
def get_entitlement(user_id: CurrentUserId, session: DatabaseSession) -> EntitlementResponse:
    return service.get_entitlement(session, user_id=user_id)


@router.post("/purchases")
def submit_purchase(
    body: PurchaseRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
    services: AppServices,
) -> EntitlementResponse:
    """Verifies the App Store's proof of a subscription. Repeating it changes nothing."""
    purchases.submit_purchase(session, services.purchase_verifier, user_id=user_id, request=body)
    return service.get_entitlement(session, user_id=user_id)


@router.post("/app-store/notifications", status_code=204)
def receive_store_notification(
    body: StoreNotificationRequest, session: DatabaseSession, services: AppServices
) -> None:
    """Takes version 2 of App Store Server Notifications. The signature authenticates the sender."""
    purchases.process_notification(
        session, services.purchase_verifier, signed_payload=body.signed_payload
    )


@router.post("/lessons/{lesson_id}/trial", status_code=204)
def start_lesson_trial(lesson_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    """Opens the first lesson of a paid unit to this learner permanently."""
    service.start_lesson_trial(session, user_id=user_id, lesson_id=lesson_id)
