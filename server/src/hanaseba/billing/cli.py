from datetime import timedelta
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.orm import Session

from hanaseba.accounts.schemas import normalise_email
from hanaseba.accounts.users import find_user
from hanaseba.billing import service
from hanaseba.billing.schemas import Plan
from hanaseba.clock import get_current_time
from hanaseba.database import create_session_factory
from hanaseba.settings import DatabaseSettings, load_settings

# The longest that three and six calendar months can be.
PLAN_DAYS = {Plan.THREE_MONTH: 92, Plan.SIX_MONTH: 184}

app = typer.Typer(help="Grant or revoke paid access, for support cases.", no_args_is_help=True)


@app.command("grant")
def grant_entitlement(
    email: str,
    plan: Plan = Plan.THREE_MONTH,
    days: Annotated[
        int | None, typer.Option(min=1, max=36_500, help="By default the length of the plan.")
    ] = None,
) -> None:
    """Give access from now, replacing any earlier grant. It never shortens a subscription."""
    expires_at = get_current_time() + timedelta(days=days or PLAN_DAYS[plan])
    with create_session_factory(load_settings(DatabaseSettings).database_url).begin() as session:
        user_id = get_user_id(session, email)
        service.grant_entitlement(
            session, user_id=user_id, plan=plan, expires_at=expires_at, will_renew=False
        )
        entitlement = service.get_entitlement(session, user_id=user_id)
    typer.echo(f"{email} has access until {entitlement.expires_at:%Y-%m-%d %H:%M} UTC")


@app.command("revoke")
def revoke_entitlement(email: str) -> None:
    """End the account's paid access now."""
    with create_session_factory(load_settings(DatabaseSettings).database_url).begin() as session:
        service.revoke_entitlement(session, user_id=get_user_id(session, email))
    typer.echo(f"{email} has no paid access")


def get_user_id(session: Session, email: str) -> UUID:
    try:
        user = find_user(session, email=normalise_email(email))
    except ValueError:
        raise typer.BadParameter(f"{email} is not an e-mail address") from None
    if user is None:
        raise typer.BadParameter(f"no account has the address {email}")
    return user.id
