from sqlalchemy import update

from hanaseba.accounts.hashing import hash_secret
from hanaseba.accounts.models import User

PASSWORD = "correct horse"


def set_password(learner):
    with learner.app.state.services.session_factory.begin() as session:
        statement = update(User).where(User.id == learner.user_id)
        session.execute(statement.values(password_hash=hash_secret(PASSWORD)))


def delete_account(learner, password=PASSWORD):
    set_password(learner)
    return learner.request("DELETE", "/account", json={"currentPassword": password})
