from typing import Annotated

from fastapi import Depends

from hanaseba.accounts.dependencies import CurrentUserId
from hanaseba.billing.access import Access, load_access
from hanaseba.dependencies import DatabaseSession


def get_access(user_id: CurrentUserId, session: DatabaseSession) -> Access:
    return load_access(session, user_id=user_id)


CurrentAccess = Annotated[Access, Depends(get_access)]
