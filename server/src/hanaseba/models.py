"""Imports every feature's tables, for code that needs the complete metadata."""

from hanaseba.accounts import models as accounts
from hanaseba.attempts import models as attempts
from hanaseba.billing import models as billing
from hanaseba.catalogue import models as catalogue
from hanaseba.database import Base
from hanaseba.media import models as media
from hanaseba.phrases import models as phrases
from hanaseba.progress import models as progress

__all__ = ["Base", "accounts", "attempts", "billing", "catalogue", "media", "phrases", "progress"]
