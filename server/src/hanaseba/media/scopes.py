"""Names for the groups of content that billing/access.py opens or locks."""

from typing import NewType
from uuid import UUID

AccessScope = NewType("AccessScope", str)

# Any signed-in learner: the dictionary and the deck.
OPEN_SCOPE = AccessScope("open")
# Subscribers only: free chat, listening drills and free-standing speaking practice.
SUBSCRIPTION_SCOPE = AccessScope("subscription")


def get_unit_scope(unit_id: UUID) -> AccessScope:
    """Return the scope of a unit's phrases and scenarios."""
    return AccessScope(f"unit:{unit_id}")


def get_lesson_scope(lesson_id: UUID) -> AccessScope:
    return AccessScope(f"lesson:{lesson_id}")
