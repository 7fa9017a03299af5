from datetime import timedelta
from unittest.mock import Mock

import jwt
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from hanaseba.accounts.models import AuthSession, OneTimeCode
from hanaseba.accounts.schemas import IdentityConfirmation
from hanaseba.accounts.service import confirm_identity
from hanaseba.clock import get_current_time
from hanaseba.errors import ConfirmationError, UnavailableError

EMAIL = "sam@example.com"
PASSWORD = "correct horse"
FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


def sign_up(client, password=PASSWORD):
    return client.post("/auth/signup", json={"email": EMAIL, "password": password})


def log_in(client, password=PASSWORD, email=EMAIL):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_code(client):
    client.post("/auth/code/request", json={"email": EMAIL})
    return client.app.state.services.mailer.get_code(EMAIL)


def verify_code(client, code):
    return client.post("/auth/code/verify", json={"email": EMAIL, "code": code})


def alter_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def get_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def set_password(client, tokens, **confirmation):
    body = {"newPassword": "battery staple", **confirmation}
    return client.put("/account/password", json=body, headers=get_headers(tokens))


def test_sign_up_returns_a_working_access_token(client):
    response = client.get("/account", headers=get_headers(sign_up(client).json()))
    assert response.json()["email"] == EMAIL


def test_second_sign_up_with_an_address_is_a_conflict(client):
    sign_up(client)
    assert sign_up(client).json()["code"] == "email_taken"


@pytest.mark.parametrize(
    ("password", "message"),
    [
        ("short", "The password needs at least 8 characters."),
        ("x" * 257, "The password can have at most 256 characters."),
    ],
)
def test_password_length_error_names_the_limit(client, password, message):
    assert sign_up(client, password).json() == {"code": "invalid_input", "message": message}


def test_address_ignores_case_and_surrounding_spaces(client):
    sign_up(client)
    assert log_in(client, email=" Sam@Example.com ").status_code == 200


def test_wrong_password_and_unknown_address_get_the_same_401(client):
    sign_up(client)
    wrong, unknown = log_in(client, "wrong"), log_in(client, email="kim@example.com")
    assert (wrong.status_code, wrong.json()) == (401, unknown.json())


def test_ten_failed_sign_ins_block_the_right_password(client):
    sign_up(client)
    statuses = [log_in(client, "wrong").status_code for _ in range(10)]
    assert [*statuses, log_in(client).status_code] == [401] * 10 + [429]


def test_code_requests_count_towards_the_sign_up_limit(client, settings):
    settings.signup_client_rate = "1/hour"
    request_code(client)
    assert sign_up(client).status_code == 429


def test_code_for_an_unknown_address_creates_the_account(client):
    body = verify_code(client, request_code(client)).json()
    assert (body["account"]["email"], body["hasProfile"]) == (EMAIL, False)


def test_code_is_accepted_in_full_width_with_a_space(client):
    code = request_code(client).translate(FULL_WIDTH_DIGITS)
    assert verify_code(client, f"{code[:3]}\u3000{code[3:]}").status_code == 200


def test_code_works_once(client):
    code = request_code(client)
    verify_code(client, code)
    assert verify_code(client, code).status_code == 401


def test_expired_code_is_refused(client, session):
    code = request_code(client)
    session.execute(update(OneTimeCode).values(expires_at=get_current_time()))
    session.commit()
    assert verify_code(client, code).json()["code"] == "wrong_code"


def test_five_wrong_guesses_block_the_right_code(client):
    code = request_code(client)
    statuses = [verify_code(client, alter_code(code)).status_code for _ in range(5)]
    assert [*statuses, verify_code(client, code).status_code] == [401] * 5 + [429]


def test_daily_wrong_guess_limit_spans_codes(client, settings):
    settings.code_failure_address_rate = "1/day"
    verify_code(client, alter_code(request_code(client)))
    assert verify_code(client, request_code(client)).status_code == 429


def test_sixth_code_in_an_hour_is_refused(client):
    responses = [client.post("/auth/code/request", json={"email": EMAIL}) for _ in range(6)]
    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_failed_mail_does_not_count_towards_the_hourly_limit(client, services, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(services.mailer, "send_mail", Mock(side_effect=UnavailableError("down")))
        for _ in range(5):
            client.post("/auth/code/request", json={"email": EMAIL})
    assert client.post("/auth/code/request", json={"email": EMAIL}).status_code == 204


def test_refused_code_request_keeps_the_latest_code(client, settings):
    settings.code_request_address_rate = "1/hour"
    code = request_code(client)
    client.post("/auth/code/request", json={"email": EMAIL})
    assert verify_code(client, code).status_code == 200


def test_code_routes_answer_alike_with_and_without_an_account(client, services):
    def list_replies(email):
        responses = [client.post("/auth/code/request", json={"email": email}) for _ in range(6)]
        body = {"email": email, "code": alter_code(services.mailer.get_code(email))}
        responses += [client.post("/auth/code/verify", json=body) for _ in range(6)]
        return [(response.status_code, response.text) for response in responses]

    sign_up(client)
    assert list_replies(EMAIL) == list_replies("kim@example.com")


def test_failed_sign_ins_from_all_clients_block_the_address(client, settings):
    settings.login_failure_address_rate = "2/day"
    sign_up(client)
    for host in ("192.0.2.1", "192.0.2.2"):
        log_in(TestClient(client.app, client=(host, 50000)), "wrong")
    assert log_in(client).status_code == 429


def test_failed_sign_ins_of_one_client_do_not_block_another(client, settings):
    settings.login_failure_client_rate = "1/hour"
    sign_up(client)
    log_in(TestClient(client.app, client=("192.0.2.1", 50000)), "wrong")
    assert log_in(client).status_code == 200


def test_default_limits_are_the_documented_ones(settings):
    assert (
        settings.signup_client_rate,
        settings.code_failure_address_rate,
        settings.login_failure_address_rate,
        settings.analysis_rate,
        settings.private_synthesis_rate,
        settings.daily_upload_bytes,
    ) == ("100/hour", "20/day", "100/day", "60/minute", "2000/day", 500_000_000)


def test_password_cleared_during_a_request_confirms_nothing(client, session, services):
    sign_up(client)
    auth_session = session.scalars(select(AuthSession).options(joinedload(AuthSession.user))).one()
    verify_code(client, request_code(client))
    with pytest.raises(ConfirmationError):
        confirm_identity(
            session,
            services,
            auth_session=auth_session,
            confirmation=IdentityConfirmation(current_password=PASSWORD),
            client_address="",
        )


def test_first_code_clears_the_password(client):
    sign_up(client)
    body = verify_code(client, request_code(client)).json()
    assert (body["wasPasswordCleared"], log_in(client).status_code) == (True, 401)


def test_first_code_revokes_earlier_sessions(client):
    tokens = sign_up(client).json()
    verify_code(client, request_code(client))
    assert client.get("/account", headers=get_headers(tokens)).status_code == 401


def test_later_code_keeps_the_password(client):
    set_password(client, verify_code(client, request_code(client)).json())
    verify_code(client, request_code(client))
    assert log_in(client, "battery staple").status_code == 200


def test_refresh_token_works_again_after_a_lost_reply(client):
    tokens = sign_up(client).json()
    refresh_tokens(client, tokens)
    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_token_stops_once_its_successor_is_used(client):
    tokens = sign_up(client).json()
    refresh_tokens(client, refresh_tokens(client, tokens).json())
    assert refresh_tokens(client, tokens).status_code == 401


def test_refresh_token_without_the_user_id_claim_works(client, settings):
    key = jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")
    claims = jwt.decode(sign_up(client).json()["refreshToken"], key, ["HS256"], audience="refresh")
    del claims["user_id"]
    tokens = {"refreshToken": jwt.encode(claims, key, "HS256")}
    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_token_is_not_an_access_token(client):
    headers = get_headers({"accessToken": sign_up(client).json()["refreshToken"]})
    assert client.get("/account", headers=headers).status_code == 401


def test_expired_access_token_is_refused(client, settings):
    settings.access_token_seconds = -1
    headers = get_headers(sign_up(client).json())
    assert client.get("/account", headers=headers).json()["code"] == "unauthenticated"


def test_sign_out_ends_the_access_token_at_once(client):
    tokens = sign_up(client).json()
    client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})
    assert client.get("/account", headers=get_headers(tokens)).status_code == 401


@pytest.mark.parametrize("confirmation", [{}, {"currentPassword": "wrong"}, {"code": "123456"}])
def test_password_change_needs_confirmation(client, confirmation):
    assert set_password(client, sign_up(client).json(), **confirmation).status_code == 403


def test_password_change_accepts_a_mailed_code(client):
    set_password(client, sign_up(client).json(), code=request_code(client))
    assert log_in(client, "battery staple").status_code == 200


def test_password_change_signs_out_only_other_devices(client):
    current, other = sign_up(client).json(), log_in(client).json()
    set_password(client, current, currentPassword=PASSWORD)
    assert [refresh_tokens(client, tokens).status_code for tokens in (current, other)] == [200, 401]


def test_code_sign_in_stops_confirming_after_ten_minutes(client, session):
    tokens = verify_code(client, request_code(client)).json()
    verified_at = get_current_time() - timedelta(minutes=10)
    session.execute(update(AuthSession).values(code_verified_at=verified_at))
    session.commit()
    assert set_password(client, tokens).json()["code"] == "confirmation_required"
