from fastapi import APIRouter

from hanaseba.accounts import codes, profiles, service, sessions
from hanaseba.accounts.dependencies import ClientAddress, CurrentAuthSession, CurrentUserId
from hanaseba.accounts.schemas import (
    AccountResponse,
    CodeRequest,
    CodeVerificationRequest,
    LogInRequest,
    PasswordRequest,
    ProfileRequest,
    ProfileResponse,
    RefreshTokenRequest,
    SignInResponse,
    SignUpRequest,
    TokenResponse,
)
from hanaseba.dependencies import AppServices, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
def sign_up(
    body: SignUpRequest, client: ClientAddress, session: DatabaseSession, services: AppServices
) -> SignInResponse:
    return service.sign_up(
        session, services, email=body.email, password=body.password, client_address=client
    )


@router.post("/auth/login")
def log_in(
    body: LogInRequest, client: ClientAddress, session: DatabaseSession, services: AppServices
) -> SignInResponse:
    return service.log_in(
        session, services, email=body.email, password=body.password, client_address=client
    )


@router.post("/auth/code/request", status_code=204)
def request_code(
    body: CodeRequest, client: ClientAddress, session: DatabaseSession, services: AppServices
) -> None:
    """E-mails a code, whether or not the address has an account."""
    codes.send_code(session, services, email=body.email, client_address=client)


@router.post("/auth/code/verify")
def verify_code(
    body: CodeVerificationRequest, session: DatabaseSession, services: AppServices
) -> SignInResponse:
    """Signs in, creating the account if the address has none."""
    return service.log_in_with_code(session, services, email=body.email, code=body.code)


@router.post("/auth/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, services: AppServices
) -> TokenResponse:
    """A refresh token works until its successor is used, so a lost reply can be retried."""
    return sessions.rotate_tokens(session, services.settings, refresh_token=body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out(body: RefreshTokenRequest, session: DatabaseSession, services: AppServices) -> None:
    sessions.end_session(session, services.settings, refresh_token=body.refresh_token)


@router.get("/account")
def get_account(auth_session: CurrentAuthSession) -> AccountResponse:
    return AccountResponse.model_validate(auth_session.user)


@router.put("/account/password", status_code=204)
def set_password(
    body: PasswordRequest,
    auth_session: CurrentAuthSession,
    client: ClientAddress,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    """Sets or changes the password, and signs the other devices out."""
    service.confirm_identity(
        session, services, auth_session=auth_session, confirmation=body, client_address=client
    )
    service.set_password(session, auth_session=auth_session, password=body.new_password)


@router.get("/profile")
def get_profile(user_id: CurrentUserId, session: DatabaseSession) -> ProfileResponse | None:
    """Null until Onboarding is finished."""
    return profiles.get_profile(session, user_id=user_id)


@router.put("/profile")
def save_profile(
    body: ProfileRequest, user_id: CurrentUserId, session: DatabaseSession
) -> ProfileResponse:
    return profiles.save_profile(session, user_id=user_id, request=body)
