"""Imports every feature's tables, for code that needs the complete metadata."""

from hanaseba.accounts import models as accounts
from hanaseba.attempts import models as attempts
from hanaseba.billing import models as billing
from hanaseba.catalogue import models as catalogue
from hanaseba.conversations import models as conversations
from hanaseba.database import Base
from hanaseba.dictionary import models as dictionary
from hanaseba.media import models as media
from hanaseba.phrases import models as phrases
from hanaseba.progress import models as progress
from hanaseba.reviews import models as reviews

__all__ = [
    "Base",
    "accounts",
    "attempts",
    "billing",
    "catalogue",
    "conversations",
    "dictionary",
    "media",
    "phrases",
    "progress",
    "reviews",
]
